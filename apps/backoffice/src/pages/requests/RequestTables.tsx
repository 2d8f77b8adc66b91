import { useLanguage, usePages, type PagesResult } from '@attendance/client';
import { REQUEST_TITLES, approvalCalls, say } from '@attendance/contract';
import { REQUEST_STATUSES, REQUEST_TYPES } from '@attendance/rules';
import { ClipboardList } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Choice,
  EmployeePicker,
  PagedTable,
  Toolbar,
  useUrlState,
} from '../../kit';
import {
  useOpenRequest,
  useRequestColumns,
  useStackedWhenNarrow,
} from './columns';

interface Props {
  label: string;
  emptyTitle: string;
  query: PagesResult<typeof approvalCalls.all>;
}

function RequestTable({ label, emptyTitle, query }: Props): ReactNode {
  const [, open] = useOpenRequest();
  return (
    <PagedTable
      label={label}
      query={query}
      columns={useStackedWhenNarrow(Object.values(useRequestColumns()))}
      rowKey={request => request.id}
      onOpen={({ id, shown }) => shown !== 'decision' && open(id)}
      empty={{ icon: ClipboardList, title: emptyTitle }}
    />
  );
}

export function OverdueRequests(): ReactNode {
  const { t } = useTranslation();
  return (
    <RequestTable
      label={t('requests.admin.overdue')}
      emptyTitle={t('requests.admin.overdueEmpty')}
      query={usePages(approvalCalls.overdue)}
    />
  );
}

export function DecidedRequests(): ReactNode {
  const { t } = useTranslation();
  return (
    <RequestTable
      label={t('requests.approvals.decided')}
      emptyTitle={t('requests.approvals.noneDecided')}
      query={usePages(approvalCalls.decided)}
    />
  );
}

export function AllRequests(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [employeeId, setEmployeeId] = useUrlState('employee');
  const [statusName, setStatus] = useUrlState('status');
  const [typeName, setType] = useUrlState('type');
  const status = REQUEST_STATUSES.find(each => each === statusName);
  const type = REQUEST_TYPES.find(each => each === typeName);
  const query = usePages(approvalCalls.all, {
    query: { employeeId, status, type },
  });
  return (
    <>
      <Toolbar>
        <EmployeePicker clearable value={employeeId} onChange={setEmployeeId} />
        <Choice
          clearable
          aria-label={t('common.status')}
          placeholder={t('requests.allStatuses')}
          data={REQUEST_STATUSES.map(value => ({
            value,
            label: t(`requests.status.${value}`),
          }))}
          value={status ?? null}
          onChange={setStatus}
        />
        <Choice
          clearable
          aria-label={t('requests.type')}
          placeholder={t('requests.allTypes')}
          data={REQUEST_TYPES.map(value => ({
            value,
            label: say(REQUEST_TITLES[value], language),
          }))}
          value={type ?? null}
          onChange={setType}
        />
      </Toolbar>
      <RequestTable
        label={t('requests.admin.all')}
        emptyTitle={t('requests.noMatch')}
        query={query}
      />
    </>
  );
}
