import type { DayView } from '@attendance/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { Card, Section, Stack, Text } from '../../components';
import { DAY_TONES } from '../../constants/tones';
import { makeStyles, typeScale, useTheme, type Tone } from '../../themes/theme';

const AXIS_WIDTH = 24;
const LABEL_WIDTH = 24;
const HOURS_PER_LINE = 4;
/** A day that has no hours, yet is no day off, still needs a mark. */
const STUB_HOURS = 0.8;
const TONES: Tone[] = ['good', 'warn', 'bad', 'neutral'];

function toneOf({ status, lateMinutes }: DayView): Tone {
  if (status === 'leave') return 'neutral';
  return DAY_TONES[status] === 'good' && lateMinutes > 0
    ? 'warn'
    : DAY_TONES[status];
}

function heightOf({ status, workedMinutes }: DayView): number {
  return DAY_TONES[status] === 'neutral'
    ? 0
    : Math.max(STUB_HOURS, workedMinutes / 60);
}

export function HoursChart({ days }: { days: DayView[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, fills } = useTheme();
  const [width, setWidth] = useState(0);
  const slot = (width - AXIS_WIDTH - LABEL_WIDTH / 4) / days.length;
  const lines = Math.max(
    2,
    Math.ceil(Math.max(...days.map(heightOf)) / HOURS_PER_LINE),
  );
  const bars = days.map((day, index) => ({
    value: heightOf(day),
    frontColor: fills[toneOf(day)],
    labelComponent: () =>
      index % 7 === 0 && (
        <Text
          variant="caption"
          color="muted"
          center
          style={[styles.label, { marginLeft: (slot - LABEL_WIDTH) / 2 }]}
        >
          {Number(day.date.slice(8))}
        </Text>
      ),
  }));
  return (
    <Section title={t('months.chart')}>
      <Card>
        {/* The day cards below give a screen reader the same facts. */}
        <View
          accessible
          role="img"
          aria-label={t('months.chart')}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
        >
          {width > 0 && (
            <BarChart
              data={bars}
              width={width - AXIS_WIDTH}
              height={110}
              barWidth={slot * 0.66}
              spacing={slot * 0.34}
              initialSpacing={LABEL_WIDTH / 4}
              endSpacing={0}
              barBorderRadius={2}
              maxValue={lines * HOURS_PER_LINE}
              noOfSections={lines}
              yAxisLabelWidth={AXIS_WIDTH}
              yAxisThickness={0}
              yAxisTextStyle={styles.axis}
              xAxisColor={colors.divider}
              rulesColor={colors.divider}
              disableScroll
              disablePress
            />
          )}
        </View>
        <Stack row wrap gap={4} style={styles.legend}>
          {TONES.map(tone => (
            <Stack key={tone} row gap={6}>
              <View style={[styles.dot, { backgroundColor: fills[tone] }]} />
              <Text variant="caption" color="muted">
                {t(`months.legend.${tone}`)}
              </Text>
            </Stack>
          ))}
        </Stack>
      </Card>
    </Section>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  axis: { ...typeScale.caption, color: colors.muted },
  label: { width: LABEL_WIDTH },
  legend: { columnGap: 14 },
  dot: { width: 8, height: 8, borderRadius: 4 },
}));
