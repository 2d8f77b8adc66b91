import {
  requestWords,
  useJustAppeared,
  useRead,
  useWrite,
} from '@attendance/client';
import {
  teamRequestCalls,
  type Decision,
  type EntrySheet,
} from '@attendance/contract';
import { covers } from '@attendance/rules';
import { Button, Text } from '@mantine/core';
import { Printer } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Actions,
  DataTable,
  Dialog,
  ErrorNote,
  Facts,
  PersonCell,
  QueryState,
  ReasonDialog,
  showDone,
} from '../../kit';
import { Briefing } from './Briefing';
import { MarkBadge, useOpenEntry, useOpenRequest } from './columns';
import { OvertimeOrder } from './OvertimeOrder';

/** The requests that were entered together, as the address names them. One of them opens on top. */
export function OpenEntry(): ReactNode {
  const [id, open] = useOpenEntry();
  const [request] = useOpenRequest();
  return (
    id &&
    !request && <EntrySheetDialog key={id} id={id} onClose={() => open(null)} />
  );
}

function EntrySheetDialog({
  id,
  onClose,
}: {
  id: string;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const query = useRead(teamRequestCalls.entry, { params: { id } });
  const first = query.data?.items[0];
  const title =
    first && covers(first, 'extra hours')
      ? t('requests.order.title')
      : first && requestWords(first).title;
  return (
    <Dialog title={title ?? t('requests.detail')} size="xl" onClose={onClose}>
      <QueryState query={query}>
        {sheet => <Entry id={id} sheet={sheet} />}
      </QueryState>
    </Dialog>
  );
}

function Entry({ id, sheet }: { id: string; sheet: EntrySheet }): ReactNode {
  const { t } = useTranslation();
  const [, openRequest] = useOpenRequest();
  const [askingWhy, askWhy] = useState<'reject' | 'revoke' | null>(null);
  const decide = useWrite(teamRequestCalls.decideEntry);
  const revoke = useWrite(teamRequestCalls.revokeEntry, {
    onSuccess: ({ revoked }) =>
      showDone(t('requests.entry.revokedMany', { number: revoked.length })),
  });
  const refused = [decide, revoke].flatMap(({ data }) => data?.refused ?? []);
  const revocable = sheet.items.filter(({ can }) => can.revoke).length;
  const revokeAll = t('requests.entry.revokeAll', { number: revocable });
  const number = sheet.items.filter(({ can }) => can.decide).length;
  const justAppeared = useJustAppeared(`${id} ${number}`);
  const [first] = sheet.items;
  if (!first) return null;
  const { period, amount } = requestWords(first);

  async function decideAll(
    decision: Decision,
    comment?: string,
  ): Promise<void> {
    const { decided } = await decide.mutateAsync({
      params: { id },
      body: { decision, comment },
    });
    const done =
      decision === 'approved'
        ? 'requests.approvals.approvedMany'
        : 'requests.entry.rejectedMany';
    showDone(t(done, { number: decided.length }));
  }

  return (
    <>
      <Facts
        facts={[
          [t('requests.when'), [period, amount].filter(Boolean).join(' · ')],
          [
            t('requests.entry.enteredBy'),
            first.enteredByName ?? first.employeeName,
          ],
          [t('common.reason'), first.reason],
        ]}
      />
      <DataTable
        label={t('requests.entry.people')}
        rows={sheet.items}
        rowKey={request => request.id}
        onOpen={request => openRequest(request.id)}
        maxHeight="45dvh"
        empty={{ title: t('common.none') }}
        columns={[
          {
            header: t('common.employee'),
            cell: request => (
              <>
                <PersonCell name={request.employeeName} />
                <MarkBadge {...requestWords(request).status} />
              </>
            ),
          },
          {
            header: t('requests.facts.title'),
            cell: request => (
              <>
                <Briefing request={request} size="xs" />
                <Text size="xs" c="red" role="status">
                  {refused.find(each => each.id === request.id)?.message}
                </Text>
              </>
            ),
          },
        ]}
      />
      <ErrorNote error={decide.error} />
      <Actions>
        {covers(first, 'extra hours') && (
          <Button
            variant="default"
            leftSection={<Printer size={16} />}
            onClick={() => window.print()}
          >
            {t('requests.order.print')}
          </Button>
        )}
        {revocable > 1 && (
          <Button
            variant="default"
            disabled={justAppeared}
            onClick={() => askWhy('revoke')}
          >
            {revokeAll}
          </Button>
        )}
        {number > 0 && (
          <>
            <Button
              variant="default"
              disabled={justAppeared}
              onClick={() => askWhy('reject')}
            >
              {t('requests.entry.rejectAll', { number })}
            </Button>
            <Button
              disabled={justAppeared}
              loading={decide.isPending}
              // The refusal shows above.
              onClick={() => void decideAll('approved').catch(() => undefined)}
            >
              {t('requests.entry.approveAll', { number })}
            </Button>
          </>
        )}
      </Actions>
      {covers(first, 'extra hours') && <OvertimeOrder id={id} sheet={sheet} />}
      {askingWhy === 'reject' && (
        <ReasonDialog
          danger
          title={t('requests.entry.rejectAll', { number })}
          action={t('requests.approvals.reject')}
          label={t('requests.approvals.comment')}
          onConfirm={comment => decideAll('rejected', comment)}
          onClose={() => askWhy(null)}
        />
      )}
      {askingWhy === 'revoke' && (
        <ReasonDialog
          danger
          title={revokeAll}
          action={t('requests.admin.revoke')}
          onConfirm={reason =>
            revoke.mutateAsync({ params: { id }, body: { reason } })
          }
          onClose={() => askWhy(null)}
        >
          {t('requests.admin.revokeMessage')}
        </ReasonDialog>
      )}
    </>
  );
}
