import {
  bulkOutcomeWords,
  useApprovalSelection,
  usePages,
} from '@attendance/client';
import { approvalCalls } from '@attendance/contract';
import Inbox from 'lucide-react-native/icons/inbox';
import ListChecks from 'lucide-react-native/icons/list-checks';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorBanner,
  IconButton,
  Page,
  PagedList,
  SegmentedTabs,
  toast,
} from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { RequestCard } from '../requests/RequestCard';
import { ApprovalCard } from './ApprovalCard';
import { DeputyList } from './DeputyList';
import { EntryCard } from './EntryCard';

type Tab = 'waiting' | 'decided' | 'deputies';

export function ApprovalsScreen({
  navigation,
}: ScreenProps<'Approvals'>): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<Tab>('waiting');
  const [selecting, setSelecting] = useState(false);
  const inbox = usePages(approvalCalls.inbox, {
    query: { limit: 20, oncePerEntry: !selecting },
  });
  const selection = useApprovalSelection(inbox.items, outcome => {
    setSelecting(false);
    toast(
      bulkOutcomeWords(outcome),
      outcome.refused.length > 0 ? 'warn' : 'good',
    );
  });

  function toggleSelecting(): void {
    selection.clear();
    setSelecting(!selecting);
  }

  const tabs = !selecting && (
    <SegmentedTabs<Tab>
      value={tab}
      onChange={setTab}
      options={[
        { value: 'waiting', label: t('requests.approvals.waiting') },
        { value: 'decided', label: t('requests.approvals.decided') },
        { value: 'deputies', label: t('requests.deputies.title') },
      ]}
    />
  );
  const selector = (selecting ||
    (tab === 'waiting' && inbox.items.length > 1)) && (
    <IconButton
      icon={selecting ? X : ListChecks}
      label={t(
        `requests.approvals.${selecting ? 'stopSelecting' : 'selectSeveral'}`,
      )}
      onPress={toggleSelecting}
    />
  );
  const footer = selecting ? (
    <>
      <ErrorBanner error={selection.error} />
      <Button
        label={t('requests.approvals.approveSelected', {
          number: selection.count,
        })}
        disabled={selection.count === 0}
        busy={selection.busy}
        onPress={selection.approve}
      />
    </>
  ) : (
    tab !== 'deputies' && (
      <Button
        compact
        variant="secondary"
        icon={UserRoundPlus}
        label={t('requests.entry.action')}
        onPress={() => navigation.navigate('TeamRequest')}
      />
    )
  );
  return (
    <Page
      title={t('requests.approvals.title')}
      scroll={false}
      actions={selector}
      footer={footer}
    >
      {tab === 'waiting' && (
        <PagedList
          query={inbox}
          header={
            tabs || (
              <Button
                compact
                variant="secondary"
                label={t('requests.approvals.selectAll')}
                onPress={selection.selectAll}
              />
            )
          }
          empty={{
            icon: Inbox,
            title: t('requests.approvals.empty'),
            message: t('requests.approvals.emptyHint'),
          }}
          renderItem={request =>
            request.entry && !selecting ? (
              <EntryCard request={request} entry={request.entry} />
            ) : (
              <ApprovalCard {...{ request, selection, selecting }} />
            )
          }
        />
      )}
      {tab === 'decided' && <DecidedList header={tabs} />}
      {tab === 'deputies' && <DeputyList header={tabs} />}
    </Page>
  );
}

function DecidedList({ header }: { header: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      query={usePages(approvalCalls.decided, { query: { limit: 30 } })}
      header={header}
      empty={{
        icon: Inbox,
        tone: 'neutral',
        title: t('requests.approvals.noneDecided'),
      }}
      renderItem={request => <RequestCard request={request} named />}
    />
  );
}
