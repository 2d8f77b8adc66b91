import {
  bulkOutcomeWords,
  requestWords,
  useRead,
  useWrite,
} from '@attendance/client';
import { teamRequestCalls, type Decision } from '@attendance/contract';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Chip,
  Detail,
  Page,
  PagedList,
  Text,
  toast,
} from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { useOpenRequest } from '../../requesting/useOpenRequest';
import { Briefing } from '../requests/FactList';
import { ApproveOrReject } from './ApproveOrReject';

/** The requests that were entered together, with one decision for all. */
export function EntryScreen({
  route: { params },
  navigation,
}: ScreenProps<'Entry'>): ReactElement {
  const { t } = useTranslation();
  const open = useOpenRequest();
  const query = useRead(teamRequestCalls.entry, { params });
  const write = useWrite(teamRequestCalls.decideEntry);
  const items = query.data?.items ?? [];
  const number = items.filter(({ can }) => can.decide).length;
  const [first] = items;
  const { title = '', period = '' } = first ? requestWords(first) : {};

  async function decide(decision: Decision, comment: string): Promise<void> {
    const { decided, refused } = await write.mutateAsync({
      params,
      body: { decision, comment },
    });
    const done =
      decision === 'approved'
        ? bulkOutcomeWords({ approved: decided, refused })
        : t('requests.entry.rejectedMany', { number: decided.length });
    if (refused[0]) return toast(`${done}: ${refused[0].message}`, 'warn');
    toast(done);
    navigation.goBack();
  }

  const footer = number > 0 && (
    <ApproveOrReject
      subject={`${number} ${params.id}`}
      message={`${title}, ${period}`}
      approve={{
        label: t('requests.entry.approveAll', { number }),
        question: t('phone.team.approveQuestion', { number }),
      }}
      reject={{
        label: t('requests.entry.rejectAll', { number }),
        question: t('phone.team.rejectQuestion', { number }),
      }}
      onDecide={decide}
    />
  );
  return (
    <Page title={title} scroll={false} footer={footer}>
      <PagedList
        query={{ ...query, items }}
        header={
          first && (
            <>
              <Detail
                label={t('requests.entry.enteredBy')}
                value={first.enteredByName}
              />
              <Detail label={t('common.reason')} value={first.reason} />
            </>
          )
        }
        empty={{ icon: Users, title: t('requests.noMatch') }}
        renderItem={request => {
          const { status, period: when } = requestWords(request);
          return (
            <Card tone={status.tone} onPress={() => open(request)}>
              <Text variant="label">{request.employeeName}</Text>
              <Text variant="caption">{when}</Text>
              {request.can.decide ? (
                <Briefing request={request} />
              ) : (
                <Chip {...status} />
              )}
            </Card>
          );
        }}
      />
    </Page>
  );
}
