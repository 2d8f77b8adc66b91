import { figureText } from '@attendance/client';
import type { Totals } from '@attendance/rules';
import { ColorSwatch, Group, Progress, Text } from '@mantine/core';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../kit';
import classes from './BarChart.module.css';

const MOST_CHARTED = 10;

interface Props<Row> {
  title: string;
  rows: Row[];
  nameOf(row: Row): string;
  series: { figure: keyof Totals; label: string; colour: string }[];
}

/** The rows with the most, each as one bar of stacked figures. */
export function BarChart<Row extends Totals>({
  title,
  rows,
  nameOf,
  series,
}: Props<Row>): ReactNode {
  const { t } = useTranslation();
  const lengthOf = (row: Row): number =>
    series.reduce((sum, { figure }) => sum + row[figure], 0);
  const withAny = rows.filter(row => lengthOf(row) > 0);
  const charted = withAny
    .sort((a, b) => lengthOf(b) - lengthOf(a))
    .slice(0, MOST_CHARTED);
  if (charted.length === 0) return null;
  const longest = Math.max(...charted.map(lengthOf));
  return (
    <Section
      title={title}
      subtitle={
        withAny.length > MOST_CHARTED &&
        t('months.chartHint', { number: MOST_CHARTED })
      }
      actions={
        series.length > 1 &&
        series.map(({ figure, label, colour }) => (
          <Group key={figure} gap={6} fz="sm">
            <ColorSwatch size={12} color={`var(--mantine-color-${colour}-6)`} />
            {label}
          </Group>
        ))
      }
    >
      {/* The table below gives a screen reader the same figures. */}
      <div aria-hidden className={classes.chart}>
        {charted.map((row, index) => (
          <Fragment key={index}>
            <Text size="sm" truncate>
              {nameOf(row)}
            </Text>
            <Progress.Root size={14} radius={0} bg="none">
              {series.map(({ figure, colour }) => (
                <Progress.Section
                  key={figure}
                  withAria={false}
                  color={`${colour}.6`}
                  value={(100 * row[figure]) / longest}
                />
              ))}
            </Progress.Root>
            <Text size="sm" c="dimmed" ta="right">
              {series.map(({ figure }) => figureText(row[figure])).join(' + ')}
            </Text>
          </Fragment>
        ))}
      </div>
    </Section>
  );
}
