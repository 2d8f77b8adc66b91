import { figureText, useRead } from '@attendance/client';
import {
  TOTAL_NAMES,
  recapCalls,
  type BranchTotals,
} from '@attendance/contract';
import type { Month } from '@attendance/rules';
import { BarChart } from '@mantine/charts';
import '@mantine/charts/styles.css';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DataTable, QueryState, Section, type Column } from '../../kit';

const MOST_CHARTED = 12;
const trouble = (branch: BranchTotals): number =>
  branch.lateDays + branch.absentDays;

export default function BranchesTab({ month }: { month: Month }): ReactNode {
  const { t } = useTranslation();
  const branches = useRead(recapCalls.branches, { params: { month } });
  const figure = (
    name: (typeof TOTAL_NAMES)[number] | 'lateDays',
  ): Column<BranchTotals> => ({
    header: t(
      name === 'lateDays' ? 'months.lateDays' : `months.totals.${name}`,
    ),
    align: 'right',
    cell: branch => figureText(branch[name]),
  });
  return (
    <QueryState query={branches}>
      {({ items }) => (
        <>
          {items.some(trouble) && (
            <Section
              title={t('months.branchChart')}
              subtitle={
                items.length > MOST_CHARTED &&
                t('months.branchChartHint', { number: MOST_CHARTED })
              }
            >
              {/* The table below gives a screen reader the same figures. */}
              <BarChart
                aria-hidden
                h={280}
                data={[...items]
                  .sort((a, b) => trouble(b) - trouble(a))
                  .slice(0, MOST_CHARTED)}
                dataKey="branchName"
                withLegend
                maxBarWidth={40}
                barChartProps={{ accessibilityLayer: false }}
                yAxisProps={{ allowDecimals: false }}
                series={[
                  {
                    name: 'lateDays',
                    label: t('months.lateDays'),
                    color: 'orange.6',
                  },
                  {
                    name: 'absentDays',
                    label: t('months.totals.absentDays'),
                    color: 'red.6',
                  },
                ]}
              />
            </Section>
          )}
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
