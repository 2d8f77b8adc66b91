import {
  deciderName,
  levelMark,
  momentWords,
  requestDetails,
  requestWords,
  useJustAppeared,
  useRead,
} from '@attendance/client';
import {
  requestCalls,
  type ChainLevel,
  type LeaveRequest,
} from '@attendance/contract';
import { covers } from '@attendance/rules';
import { Anchor, Button, Group, Stack, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Actions, Dialog, Facts, Note, QueryState, fileUrl } from '../../kit';
import {
  ApproveDialog,
  CancelDialog,
  ReassignDialog,
  RejectDialog,
  RevokeDialog,
  ShortenDialog,
} from './action-dialogs';
import { Briefing } from './Briefing';
import { MarkBadge, useOpenEntry, useOpenRequest } from './columns';

const ACTION_DIALOGS = {
  approve: ApproveDialog,
  reject: RejectDialog,
  reassign: ReassignDialog,
  revoke: RevokeDialog,
  shorten: ShortenDialog,
  cancel: CancelDialog,
};
type Action = keyof typeof ACTION_DIALOGS;
type Fact = [label: string, value: ReactNode];

/** The request that the address names. */
export function OpenRequest(): ReactNode {
  const [id, open] = useOpenRequest();
  return id && <RequestDialog key={id} id={id} onClose={() => open(null)} />;
}

function RequestDialog({
  id,
  onClose,
}: {
  id: string;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const query = useRead(requestCalls.read, { params: { id } });
  // An action keeps the request as it was read, so that an edit meanwhile is refused and not approved unseen.
  const [acting, setActing] = useState<{
    action: Action;
    request: LeaveRequest;
  }>();
  if (acting) {
    const ActionDialog = ACTION_DIALOGS[acting.action];
    return (
      <ActionDialog
        request={acting.request}
        onDone={onClose}
        onClose={() => setActing(undefined)}
      />
    );
  }
  return (
    <Dialog
      title={query.data?.employeeName ?? t('requests.detail')}
      size="lg"
      onClose={onClose}
    >
      <QueryState query={query}>
        {request => (
          <>
            <Details request={request} />
            <ActionButtons
              request={request}
              onChoose={action => setActing({ action, request })}
            />
          </>
        )}
      </QueryState>
    </Dialog>
  );
}

function Details({ request }: { request: LeaveRequest }): ReactNode {
  const { t } = useTranslation();
  const { title, period, amount, status } = requestWords(request);
  const { attachment, revocation } = request;
  const link = attachment && (
    <Anchor
      href={fileUrl(attachment.fileRef)}
      target="_blank"
      underline="always"
    >
      {attachment.name}
    </Anchor>
  );
  const written: Fact[] = [
    [t('common.reason'), request.reason],
    [t('requests.attachment.title'), link],
  ];
  return (
    <>
      <Group gap="xs">
        <Text fw={700}>{title}</Text>
        <MarkBadge {...status} />
      </Group>
      <Facts
        facts={[
          [t('requests.when'), [period, amount].filter(Boolean).join(' · ')],
          [
            t('requests.submitted'),
            momentWords(request.createdAt, request.timeZone),
          ],
          ...requestDetails(request).map<Fact>(({ label, value }) => [
            label,
            value,
          ]),
          ...(request.shown === 'whole' ? written : []),
        ]}
      />
      <Briefing request={request} size="sm" />
      {revocation && (
        <Note
          tone="warn"
          title={t('requests.chain.revokedBy', { name: revocation.byName })}
        >
          {revocation.reason}
        </Note>
      )}
      {request.stuck && (
        <Note tone="bad" title={t('requests.chain.stuck')}>
          {t('requests.chain.stuckHint')}
        </Note>
      )}
      <Levels
        title={t('requests.chain.title')}
        request={request}
        levels={request.chain}
      />
      <Levels
        title={t('requests.chain.earlier')}
        request={request}
        levels={request.earlierDecisions}
      />
    </>
  );
}

function Levels({
  title,
  request,
  levels,
}: {
  title: string;
  request: LeaveRequest;
  levels: ChainLevel[];
}): ReactNode {
  const { t } = useTranslation();
  if (levels.length === 0) return null;
  return (
    <Stack gap="xs">
      <Text fw={700}>{title}</Text>
      {levels.map((level, index) => (
        <Group
          key={index}
          justify="space-between"
          align="flex-start"
          wrap="nowrap"
        >
          <div>
            <Text size="sm">
              {t('requests.chain.level', { level: level.level })} ·{' '}
              {deciderName(level)}
            </Text>
            <Text size="xs" c="dimmed">
              {level.at && momentWords(level.at, request.timeZone)}
            </Text>
            {level.comment && <Text size="sm">“{level.comment}”</Text>}
          </div>
          <MarkBadge {...levelMark(level, request)} />
        </Group>
      ))}
    </Stack>
  );
}

function ActionButtons({
  request,
  onChoose,
}: {
  request: LeaveRequest;
  onChoose(action: Action): void;
}): ReactNode {
  const { t } = useTranslation();
  const [, openRequest] = useOpenRequest();
  const [, openEntry] = useOpenEntry();
  const { id, can, entry, status, revision, currentLevel } = request;
  const justAppeared = useJustAppeared(
    [id, status, revision, currentLevel].join(),
  );
  const button = (action: Action, label: string): ReactNode => (
    <Button
      variant={action === 'approve' ? undefined : 'default'}
      disabled={justAppeared}
      onClick={() => onChoose(action)}
    >
      {label}
    </Button>
  );
  const hasOrder = covers(request, 'extra hours') && status === 'approved';
  const hasSeveralDates =
    covers(request, 'days off', 'days elsewhere') &&
    request.start < request.end;
  return (
    <Actions>
      {(entry ?? hasOrder) && (
        <Button
          variant="default"
          onClick={() => {
            openRequest(null);
            openEntry(entry?.id ?? id);
          }}
        >
          {entry
            ? t('requests.entry.open', { number: entry.size })
            : t('requests.order.title')}
        </Button>
      )}
      {can.cancel && button('cancel', t('requests.cancel.action'))}
      {can.revoke &&
        hasSeveralDates &&
        button('shorten', t('requests.withdraw.shorten'))}
      {can.revoke && button('revoke', t('requests.admin.revoke'))}
      {can.reassign && button('reassign', t('requests.admin.reassign'))}
      {can.decide && button('reject', t('requests.approvals.reject'))}
      {can.decide && button('approve', t('requests.approvals.approve'))}
    </Actions>
  );
}
