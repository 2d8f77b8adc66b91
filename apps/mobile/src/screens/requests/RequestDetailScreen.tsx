import {
  momentWords,
  requestDetails,
  requestWords,
  useRead,
} from '@attendance/client';
import { requestCalls, type LeaveRequest } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Card,
  Chip,
  Detail,
  Page,
  QueryState,
  Section,
  Text,
} from '../../components';
import { useMe } from '../../hooks/useMe';
import type { ScreenProps } from '../../navigation/routes';
import { DecisionButtons } from '../approvals/DecisionButtons';
import { EntryButton } from '../approvals/EntryCard';
import { AttachmentRow } from './AttachmentRow';
import { ChainTimeline } from './ChainTimeline';
import { Briefing, DetailList } from './FactList';
import {
  OwnerActions,
  ReassignButton,
  RevokeButton,
  WithdrawButton,
} from './RequestActions';

export function RequestDetailScreen({
  route,
}: ScreenProps<'RequestDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useRead(requestCalls.read, { params: route.params });
  const request = query.error && !query.error.passing ? undefined : query.data;
  const footer =
    (request?.can.decide && (
      <DecisionButtons request={request} offerComment />
    )) ||
    (request?.can.cancel && <OwnerActions request={request} />) ||
    (request?.can.withdraw && <WithdrawButton request={request} />);
  return (
    <Page title={t('requests.detail')} refreshable footer={footer}>
      <QueryState query={query}>
        {data => <Details request={data} />}
      </QueryState>
    </Page>
  );
}

function Details({ request }: { request: LeaveRequest }): ReactElement {
  const { t } = useTranslation();
  const own = useMe().id === request.employeeId;
  const { title, period, amount, status } = requestWords(request);
  const { chain, earlierDecisions, revocation, attachment, can } = request;
  const whole = request.shown === 'whole';
  return (
    <>
      <Card tone={status.tone}>
        <Chip {...status} />
        <Text role="heading" variant="heading">
          {own ? title : `${request.employeeName}: ${title}`}
        </Text>
        <Text>{[period, amount].filter(Boolean).join(' · ')}</Text>
        <Briefing request={request} />
      </Card>
      {revocation && (
        <Banner
          tone="warn"
          title={t('requests.chain.revokedBy', { name: revocation.byName })}
          message={revocation.reason}
        />
      )}
      {request.stuck && (
        <Banner
          tone="warn"
          title={t('requests.chain.stuck')}
          message={t('requests.chain.stuckHint')}
        />
      )}
      <DetailList details={requestDetails(request)} />
      {whole && <Detail label={t('common.reason')} value={request.reason} />}
      <Detail
        label={t('requests.submitted')}
        value={momentWords(request.createdAt, request.timeZone)}
      />
      {attachment && <AttachmentRow file={attachment} />}
      {chain.length > 0 && (
        <Section title={t('requests.chain.title')}>
          <ChainTimeline request={request} levels={chain} />
        </Section>
      )}
      {earlierDecisions.length > 0 && (
        <Section title={t('requests.chain.earlier')}>
          <ChainTimeline request={request} levels={earlierDecisions} />
        </Section>
      )}
      {whole && !own && request.entry && <EntryButton {...request.entry} />}
      {can.reassign && <ReassignButton request={request} />}
      {can.revoke && <RevokeButton request={request} />}
    </>
  );
}
