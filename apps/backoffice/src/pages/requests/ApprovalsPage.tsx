import { useInboxCount, useOverdueCount } from '@attendance/client';
import { Button } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, PageTabs, useMe } from '../../kit';
import { Deputies } from './Deputies';
import { EntryDialog } from './EntryDialog';
import { OpenEntry } from './EntrySheetDialog';
import { InboxTable } from './InboxTable';
import { LeaveCalendar } from './LeaveCalendar';
import { OpenRequest } from './RequestDialog';
import { AllRequests, DecidedRequests, OverdueRequests } from './RequestTables';

export default function ApprovalsPage(): ReactNode {
  const { t } = useTranslation();
  const [entering, setEntering] = useState(false);
  const lists =
    useMe().role === 'hr'
      ? [
          {
            id: 'overdue',
            label: (
              <LabelWithCount
                label={t('requests.admin.overdue')}
                useCount={useOverdueCount}
              />
            ),
            content: <OverdueRequests />,
          },
          {
            id: 'all',
            label: t('requests.admin.all'),
            content: <AllRequests />,
          },
        ]
      : [
          {
            id: 'decided',
            label: t('requests.approvals.decided'),
            content: <DecidedRequests />,
          },
        ];
  return (
    <Page
      title={t('requests.approvals.title')}
      actions={
        <Button variant="default" onClick={() => setEntering(true)}>
          {t('requests.entry.action')}
        </Button>
      }
    >
      <PageTabs
        tabs={[
          {
            id: 'waiting',
            label: (
              <LabelWithCount
                label={t('requests.approvals.waiting')}
                useCount={useInboxCount}
              />
            ),
            content: <InboxTable />,
          },
          ...lists,
          {
            id: 'calendar',
            label: t('requests.calendar.title'),
            content: <LeaveCalendar />,
          },
          {
            id: 'deputies',
            label: t('requests.deputies.title'),
            content: <Deputies />,
          },
        ]}
      />
      <OpenRequest />
      <OpenEntry />
      {entering && <EntryDialog onClose={() => setEntering(false)} />}
    </Page>
  );
}

function LabelWithCount({
  label,
  useCount,
}: {
  label: string;
  useCount(): number | undefined;
}): ReactNode {
  const count = useCount();
  return count ? `${label} (${count})` : label;
}
