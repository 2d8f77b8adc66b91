import {
  bulkOutcomeWords,
  requestWords,
  useApprovalSelection,
  usePages,
} from '@attendance/client';
import { approvalCalls } from '@attendance/contract';
import { Button, Checkbox, Text } from '@mantine/core';
import { Inbox } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ErrorNote,
  PagedTable,
  Toolbar,
  showDone,
  showFailure,
} from '../../kit';
import { Briefing } from './Briefing';
import { useOpenRequest, useRequestColumns } from './columns';

export function InboxTable(): ReactNode {
  const { t } = useTranslation();
  const [, open] = useOpenRequest();
  const { employee, what, reason } = useRequestColumns();
  const inbox = usePages(approvalCalls.inbox, { query: { limit: 50 } });
  const selection = useApprovalSelection(inbox.items, outcome => {
    const message = bulkOutcomeWords(outcome);
    if (outcome.refused.length > 0) showFailure(new Error(message));
    else showDone(message);
  });
  return (
    <>
      {inbox.items.length > 0 && (
        <Toolbar>
          <Button
            disabled={selection.count === 0}
            loading={selection.busy}
            onClick={selection.approve}
          >
            {t('requests.approvals.approveSelected', {
              number: selection.count,
            })}
          </Button>
          <Button
            variant="default"
            onClick={
              selection.count > 0 ? selection.clear : selection.selectAll
            }
          >
            {t(
              `requests.approvals.${selection.count > 0 ? 'selectNone' : 'selectAll'}`,
            )}
          </Button>
        </Toolbar>
      )}
      <ErrorNote error={selection.error} />
      <PagedTable
        label={t('requests.approvals.waiting')}
        query={inbox}
        rowKey={request => request.id}
        onOpen={request => open(request.id)}
        empty={{
          icon: Inbox,
          title: t('requests.approvals.empty'),
          hint: t('requests.approvals.emptyHint'),
        }}
        columns={[
          employee,
          what,
          { ...reason, width: '22%' },
          {
            header: t('requests.facts.title'),
            width: '32%',
            cell: request => (
              <>
                <Briefing request={request} size="xs" />
                <Text size="xs" c="red" role="status">
                  {selection.refusalOf(request)}
                </Text>
              </>
            ),
          },
          {
            header: t('requests.approvals.select'),
            width: 64,
            cell: request => (
              <Checkbox
                aria-label={t('requests.approvals.selectOne', {
                  name: request.employeeName,
                  period: requestWords(request).period,
                })}
                checked={selection.has(request)}
                onChange={() => selection.toggle(request)}
              />
            ),
          },
        ]}
      />
    </>
  );
}
