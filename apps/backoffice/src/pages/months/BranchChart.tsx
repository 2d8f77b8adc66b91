import { figureText } from '@attendance/client';
import type { BranchTotals } from '@attendance/contract';
import { ColorSwatch, Group, Progress, Text } from '@mantine/core';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../kit';
import classes from './BranchChart.module.css';

const MOST_CHARTED = 10;
const SERIES = [
  { name: 'lateDays', label: 'months.lateDays', colour: 'orange' },
  { name: 'absentDays', label: 'months.totals.absentDays', colour: 'red' },
] as const;

const trouble = (branch: BranchTotals): number =>
  branch.lateDays + branch.absentDays;

export function BranchChart({ items }: { items: BranchTotals[] }): ReactNode {
  const { t } = useTranslation();
  const charted = items
    .toSorted((a, b) => trouble(b) - trouble(a))
    .slice(0, MOST_CHARTED);
  const longest = Math.max(0, ...charted.map(trouble));
  if (longest === 0) return null;
  return (
    <Section
      title={t('months.branchChart')}
      subtitle={
        items.length > MOST_CHARTED &&
        t('months.branchChartHint', { number: MOST_CHARTED })
      }
      actions={SERIES.map(({ name, label, colour }) => (
        <Group key={name} gap={6} fz="sm">
          <ColorSwatch size={12} color={`var(--mantine-color-${colour}-6)`} />
          {t(label)}
        </Group>
      ))}
    >
      {/* The table below gives a screen reader the same figures. */}
      <div aria-hidden className={classes.chart}>
        {charted.map(branch => (
          <Fragment key={branch.branchId}>
            <Text size="sm" truncate>
              {branch.branchName}
            </Text>
            <Progress.Root size={14} bg="none">
              {SERIES.map(({ name, colour }) => (
                <Progress.Section
                  key={name}
                  withAria={false}
                  color={`${colour}.6`}
                  value={(100 * branch[name]) / longest}
                />
              ))}
            </Progress.Root>
            <Text size="sm" c="dimmed" ta="right">
              {SERIES.map(({ name }) => figureText(branch[name])).join(' + ')}
            </Text>
          </Fragment>
        ))}
      </div>
    </Section>
  );
}
