import {
  WHOLE_COMPANY_TIMEOUT_MS,
  figureText,
  useRead,
} from '@attendance/client';
import {
  TOTAL_NAMES,
  recapCalls,
  type BranchTotals,
} from '@attendance/contract';
import type { Month } from '@attendance/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DataTable, QueryState, type Column } from '../../kit';
import { BarChart } from './BarChart';

export function BranchesTab({ month }: { month: Month }): ReactNode {
  const { t } = useTranslation();
  const branches = useRead(
    recapCalls.branches,
    { params: { month } },
    { timeoutMs: WHOLE_COMPANY_TIMEOUT_MS },
  );
  const figure = (
    name: (typeof TOTAL_NAMES)[number] | 'lateDays',
  ): Column<BranchTotals> => ({
    header: t(`months.totals.${name}`),
    align: 'right',
    cell: branch => figureText(branch[name]),
  });
  return (
    <QueryState query={branches}>
      {({ items }) => (
        <>
          <BarChart
            title={t('months.branchChart')}
            rows={items}
            nameOf={branch => branch.branchName}
            series={[
              {
                figure: 'lateDays',
                label: t('months.totals.lateDays'),
                colour: 'orange',
              },
              {
                figure: 'absentDays',
                label: t('months.totals.absentDays'),
                colour: 'red',
              },
            ]}
          />
          <DataTable
            label={t('months.byBranch')}
            rows={items}
            rowKey={branch => branch.branchId}
            empty={{ title: t('months.noDays') }}
            columns={[
              {
                header: t('common.branch'),
                width: '20%',
                cell: branch => branch.branchName,
              },
              figure('lateDays'),
              ...TOTAL_NAMES.map(figure),
            ]}
          />
        </>
      )}
    </QueryState>
  );
}
