import { usePages } from '@attendance/client';
import { supportCalls, type SupportThread } from '@attendance/contract';
import { Checkbox, Paper, SimpleGrid, Text } from '@mantine/core';
import { MessageCircle } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  Page,
  PagedTable,
  PersonCell,
  StatusBadge,
  useFormat,
  useUrlState,
  type Column,
} from '../../kit';
import { HelpThread } from './HelpThread';

export default function HelpInboxPage(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [employeeId, open] = useUrlState('employee');
  const [unread, setUnread] = useUrlState('unread');
  // A half-written answer survives a look at another thread.
  const [drafts, setDrafts] = useState<Record<string, string>>({});
  const threads = usePages(supportCalls.inbox, {
    query: { unread: Boolean(unread) },
  });
  const twoPanes = Boolean(employeeId) || threads.items.length > 0;
  const title = t('support.inbox.title');

  const columns: Column<SupportThread>[] = [
    {
      header: t('common.employee'),
      cell: ({ employeeName, lastMessage }) => (
        <PersonCell
          name={employeeName}
          details={[format.instant(lastMessage.at)]}
        />
      ),
      width: 190,
    },
    {
      header: t('support.message'),
      cell: ({ lastMessage: { from, text } }) => (
        <Text size="sm" lineClamp={2} style={{ overflowWrap: 'anywhere' }}>
          {from === 'agent' ? t('support.inbox.answered', { text }) : text}
        </Text>
      ),
    },
    {
      header: t('support.inbox.unread'),
      hideHeader: true,
      align: 'right',
      cell: thread =>
        thread.unread > 0 && (
          <StatusBadge tone="warn">
            {t('support.inbox.newCount', { number: thread.unread })}
          </StatusBadge>
        ),
    },
  ];

  return (
    <Page
      title={title}
      actions={
        <Checkbox
          label={t('support.inbox.unread')}
          checked={Boolean(unread)}
          onChange={event => setUnread(event.target.checked ? 'true' : null)}
        />
      }
    >
      <SimpleGrid
        cols={{ base: 1, md: twoPanes ? 2 : 1 }}
        style={{ alignItems: 'start' }}
      >
        <div>
          <PagedTable
            label={title}
            query={threads}
            columns={columns}
            rowKey={thread => thread.employeeId}
            currentKey={employeeId}
            onOpen={thread => open(thread.employeeId)}
            empty={{
              title: t(
                unread ? 'support.inbox.allRead' : 'support.inbox.empty',
              ),
              hint: t('support.inbox.emptyText'),
            }}
          />
        </div>
        {employeeId && (
          <HelpThread
            key={employeeId}
            employeeId={employeeId}
            typed={drafts[employeeId] ?? ''}
            onType={text => setDrafts({ ...drafts, [employeeId]: text })}
          />
        )}
        {twoPanes && !employeeId && (
          <Paper>
            <EmptyState icon={MessageCircle} title={t('support.inbox.pick')} />
          </Paper>
        )}
      </SimpleGrid>
    </Page>
  );
}
