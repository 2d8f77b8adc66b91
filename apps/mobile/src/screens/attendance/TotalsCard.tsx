import { figureText } from '@attendance/client';
import type { Summary, TOTAL_NAMES } from '@attendance/contract';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Divider, Figure, Stack } from '../../components';
import type { Tone } from '../../themes/theme';

type Total = (typeof TOTAL_NAMES)[number];

const ROWS: Total[][] = [
  ['presentDays', 'lateMinutes', 'absentDays'],
  ['leaveDays', 'overtimeHours'],
  ['incompleteDays', 'reviewDays'],
];

/** Shown only in a month that has some. */
const OCCASIONAL = ['tripDays', 'permitMinutes'] as const;

/** The totals that want attention when they are not zero. */
const WORRIES: Partial<Record<Total, Tone>> = {
  lateMinutes: 'warn',
  absentDays: 'bad',
  incompleteDays: 'bad',
  reviewDays: 'warn',
};

export function TotalsCard({ summary }: { summary: Summary }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      {ROWS.map((totals, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <Stack row gap={4} style={styles.row}>
            {totals.map(total => (
              <Figure
                key={total}
                value={figureText(summary[total])}
                caption={t(`months.totals.${total}`)}
                color={summary[total] > 0 ? WORRIES[total] : 'good'}
              />
            ))}
          </Stack>
        </Fragment>
      ))}
      {OCCASIONAL.some(total => summary[total] > 0) && (
        <>
          <Divider />
          <Stack row gap={4} style={styles.row}>
            {OCCASIONAL.map(total => (
              <Figure
                key={total}
                value={figureText(summary[total])}
                caption={t(`days.totals.${total}`)}
              />
            ))}
          </Stack>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
