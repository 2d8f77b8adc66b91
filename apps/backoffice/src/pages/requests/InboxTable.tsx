import {
  bulkOutcomeWords,
  requestDetails,
  requestWords,
  useApprovalSelection,
  usePages,
} from '@attendance/client';
import { approvalCalls, type LeaveRequest } from '@attendance/contract';
import { Button, Checkbox, Text } from '@mantine/core';
import { Inbox } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ErrorNote,
  PagedTable,
  PersonCell,
  Toolbar,
  showDone,
  showFailure,
  type Column,
} from '../../kit';
import { Briefing, FactLines } from './Briefing';
import {
  useOpenEntry,
  useOpenRequest,
  useRequestColumns,
  useStackedWhenNarrow,
} from './columns';

/** What awaits the user. Requests that were entered together take one row, and one decision. */
export function InboxTable(): ReactNode {
  const { t } = useTranslation();
  const [, open] = useOpenRequest();
  const [, openEntry] = useOpenEntry();
  const { employee, what, reason } = useRequestColumns();
  const inbox = usePages(approvalCalls.inbox, {
    query: { limit: 50, oncePerEntry: true },
  });
  const singles = inbox.items.filter(({ entry }) => !entry);
  const selection = useApprovalSelection(singles, outcome => {
    const message = bulkOutcomeWords(outcome);
    if (outcome.refused.length > 0) showFailure(new Error(message));
    else showDone(message);
  });

  const who: Column<LeaveRequest> = {
    ...employee,
    cell: request =>
      request.entry ? (
        <PersonCell
          name={t('requests.entry.several', { number: request.entry.size })}
        />
      ) : (
        employee.cell(request)
      ),
  };
  const facts: Column<LeaveRequest> = {
    header: t('requests.facts.title'),
    width: '32%',
    cell: request => (
      <>
        <FactLines
          size="xs"
          lines={requestDetails(request).map(({ label, value }) => ({
            text: `${label}: ${value}`,
            warns: false,
          }))}
        />
        {!request.entry && <Briefing request={request} size="xs" />}
        <Text size="xs" c="red" role="status">
          {selection.refusalOf(request)}
        </Text>
      </>
    ),
  };
  const tick: Column<LeaveRequest> = {
    header: t('requests.approvals.select'),
    width: 64,
    cell: request =>
      !request.entry && (
        <Checkbox
          aria-label={t('requests.approvals.selectOne', {
            name: request.employeeName,
            period: requestWords(request).period,
          })}
          checked={selection.has(request)}
          onChange={() => selection.toggle(request)}
        />
      ),
  };
  const columns = useStackedWhenNarrow([
    who,
    what,
    { ...reason, width: '22%' },
    facts,
  ]);

  return (
    <>
      {singles.length > 0 && (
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
        onOpen={({ id, entry }) => (entry ? openEntry(entry.id) : open(id))}
        empty={{
          icon: Inbox,
          title: t('requests.approvals.empty'),
          hint: t('requests.approvals.emptyHint'),
        }}
        columns={[...columns, tick]}
      />
    </>
  );
}
