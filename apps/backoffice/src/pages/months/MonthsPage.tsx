import { periodText } from '@attendance/client';
import { monthRange } from '@attendance/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MonthSwitcher,
  Page,
  PageTabs,
  useMe,
  useMonth,
  type PageTab,
} from '../../kit';
import { OpenRequest } from '../requests/RequestDialog';
import { BranchesTab } from './BranchesTab';
import { CloseTab } from './CloseTab';
import { RecapTab } from './RecapTab';
import { ReportTab } from './ReportTab';

export default function MonthsPage(): ReactNode {
  const { t } = useTranslation();
  const { role, cutoffDay } = useMe();
  const [month, setMonth] = useMonth();
  const tabs: PageTab[] = [
    {
      id: 'recap',
      label: t('months.recap'),
      content: <RecapTab month={month} />,
    },
    {
      id: 'branches',
      label: t('months.byBranch'),
      content: <BranchesTab month={month} />,
    },
    {
      id: 'report',
      label: t('months.report.tab'),
      content: <ReportTab key={month} month={month} />,
    },
  ];
  if (role === 'hr') {
    tabs.push({
      id: 'close',
      label: t('months.close.tab'),
      content: <CloseTab key={month} month={month} />,
    });
  }
  return (
    <Page
      title={t('months.title')}
      subtitle={periodText(monthRange(month, cutoffDay))}
      actions={<MonthSwitcher month={month} onChange={setMonth} />}
    >
      <PageTabs tabs={tabs} />
      <OpenRequest />
    </Page>
  );
}
