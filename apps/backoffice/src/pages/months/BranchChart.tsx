import type { BranchTotals } from '@attendance/contract';
import { BarChart } from '@mantine/charts';
import '@mantine/charts/styles.css';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../kit';

const MOST_CHARTED = 12;
const trouble = (branch: BranchTotals): number =>
  branch.lateDays + branch.absentDays;

/** Its frame stands while the figures load, so that the table below does not jump. */
function BranchChart({
  items = [],
  loading,
}: {
  items?: BranchTotals[];
  loading: boolean;
}): ReactNode {
  const { t } = useTranslation();
  if (!loading && !items.some(trouble)) return null;
  return (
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
  );
}

export default memo(BranchChart);
