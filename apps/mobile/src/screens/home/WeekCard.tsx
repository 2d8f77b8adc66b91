import {
  noShiftText,
  shiftHours,
  timeAwayText,
  useLanguage,
} from '@attendance/client';
import type { ScheduledDay } from '@attendance/contract';
import { formatDate } from '@attendance/rules';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Stack, Text } from '../../components';
import { useCalendar } from '../../hooks/useCalendar';
import { useStack } from '../../navigation/routes';
import { useComingDays } from '../../scheduling/useSchedule';
import { makeStyles, radii } from '../../themes/theme';

const wholeLeaveOf = ({ leave }: ScheduledDay): ScheduledDay['leave'] =>
  leave?.status === 'approved' && !leave.halfDay ? leave : null;

/** Seven columns leave no room for larger text. The schedule that the card opens has it. */
const SMALL = {
  variant: 'caption',
  numberOfLines: 1,
  maxFontSizeMultiplier: 1,
} as const;

function DayColumn({
  day,
  isToday,
}: {
  day: ScheduledDay;
  isToday: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const leave = wholeLeaveOf(day);
  const { date, shift } = day;
  return (
    <View style={[styles.day, isToday && styles.today]}>
      <Text {...SMALL} color="muted">
        {formatDate(date, 'ddd', language)}
      </Text>
      <Text {...SMALL} variant="title" color={day.holiday ? 'bad' : 'text'}>
        {formatDate(date, 'D', language)}
      </Text>
      {shift && !leave ? (
        <>
          <Text {...SMALL} weight="medium" style={styles.time}>
            {shift.start}
          </Text>
          <Text {...SMALL} color="muted" style={styles.time}>
            {shift.end}
          </Text>
        </>
      ) : (
        <Text {...SMALL} color={leave ? 'good' : 'muted'} style={styles.time}>
          {t(
            leave
              ? `roster.away.${leave.type}`
              : day.working
                ? 'roster.schedule.work'
                : 'roster.schedule.off',
          )}
        </Text>
      )}
    </View>
  );
}

export function WeekCard(): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const navigation = useStack();
  const { today } = useCalendar();
  const week = useComingDays()
    ?.filter(day => day.date >= today)
    .slice(0, 7);
  if (!week) return null;

  function spoken(day: ScheduledDay): string {
    const leave = wholeLeaveOf(day);
    const duty = day.shift ? shiftHours(day.shift) : noShiftText(day);
    return `${formatDate(day.date, 'dddd', language)} ${leave ? timeAwayText(leave) : duty}`;
  }
  const lent = week.filter(day => day.lent && day.working);
  return (
    <Card
      aria-label={[
        t('roster.schedule.week'),
        ...week.map(spoken),
        t('roster.schedule.open'),
      ].join('. ')}
      style={styles.card}
      onPress={() => navigation.navigate('Schedule')}
    >
      <Stack row style={styles.line}>
        <Text variant="label">{t('roster.schedule.week')}</Text>
        <Icon icon={ChevronRight} color="muted" />
      </Stack>
      <View style={styles.days}>
        {week.map(day => (
          <DayColumn key={day.date} day={day} isToday={day.date === today} />
        ))}
      </View>
      {[...new Set(lent.map(day => day.branch?.name))].map(branch => (
        <Text key={branch} variant="caption" color="warn" style={styles.line}>
          {lent
            .filter(day => day.branch?.name === branch)
            .map(day => formatDate(day.date, 'ddd', language))
            .join(', ')}
          : {t('roster.lentTo', { branch })}
        </Text>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ tints }) => ({
  card: { paddingHorizontal: 6, paddingVertical: 12 },
  line: { justifyContent: 'space-between', paddingHorizontal: 10 },
  days: { flexDirection: 'row' },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: radii.card,
  },
  today: { backgroundColor: tints.good },
  time: { fontSize: 12 },
}));
