import { usePages } from '@attendance/client';
import { approvalCalls } from '@attendance/contract';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, PagedList, PickerInput, SegmentedTabs } from '../../components';
import { useEmployeeOptions } from '../../hooks/option-sources';
import { BalanceStatement } from '../balance/BalanceStatement';
import { RequestCard } from '../requests/RequestCard';
import { RequestFilters, type Filters } from '../requests/RequestFilters';

type Tab = 'overdue' | 'all' | 'balances';

interface TabProps {
  tabs: ReactNode;
}

const CONTENTS = { overdue: Overdue, all: AllRequests, balances: Balances };

export function RequestsAdminScreen(): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<Tab>('overdue');
  const Contents = CONTENTS[tab];
  const options: { value: Tab; label: string }[] = [
    { value: 'overdue', label: t('requests.admin.overdueShort') },
    { value: 'all', label: t('common.all') },
    { value: 'balances', label: t('requests.admin.balances') },
  ];
  return (
    <Page title={t('requests.admin.title')} scroll={tab === 'balances'}>
      <Contents
        tabs={<SegmentedTabs options={options} value={tab} onChange={setTab} />}
      />
    </Page>
  );
}

function Overdue({ tabs }: TabProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      query={usePages(approvalCalls.overdue, { query: { limit: 30 } })}
      header={tabs}
      empty={{ icon: Hourglass, title: t('requests.admin.overdueEmpty') }}
      renderItem={request => <RequestCard request={request} named />}
    />
  );
}

function AllRequests({ tabs }: TabProps): ReactElement {
  const { t } = useTranslation();
  const [filters, setFilters] = useState<Filters>({});
  return (
    <PagedList
      query={usePages(approvalCalls.all, { query: { ...filters, limit: 30 } })}
      header={
        <>
          {tabs}
          <RequestFilters value={filters} onChange={setFilters} />
        </>
      }
      empty={{
        icon: ClipboardList,
        tone: 'neutral',
        title: t('requests.noMatch'),
      }}
      renderItem={request => <RequestCard request={request} named />}
    />
  );
}

function Balances({ tabs }: TabProps): ReactElement {
  const { t } = useTranslation();
  const [employeeId, setEmployeeId] = useState<string | null>(null);
  return (
    <>
      {tabs}
      <PickerInput
        label={t('common.employee')}
        hint={employeeId ? undefined : t('requests.admin.chooseEmployee')}
        source={useEmployeeOptions}
        value={employeeId}
        onChange={setEmployeeId}
      />
      {employeeId && <BalanceStatement employeeId={employeeId} />}
    </>
  );
}
