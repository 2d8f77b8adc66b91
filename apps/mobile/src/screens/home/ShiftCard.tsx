import { breakText, useLanguage } from '@attendance/client';
import type { Today } from '@attendance/contract';
import {
  dateAt,
  formatDate,
  formatInstant,
  zoneLabel,
} from '@attendance/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Chip, ChipLine, Stack, Text } from '../../components';
import { DAY_TONES } from '../../constants/tones';
import { formatMinutes } from '../../i18n/format';
import { makeStyles, radii } from '../../themes/theme';

export function ShiftCard({ today }: { today: Today }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { shift, day, branch, workDate } = today;
  // Around midnight, the shift at hand belongs to another date.
  const caption =
    workDate === dateAt(Date.parse(today.serverTime), day.timeZone)
      ? t('home.shift.today')
      : t('home.shift.of', {
          date: formatDate(workDate, 'ddd D MMM', language),
        });
  // A day with only an out stays open, yet its owner is not at work.
  const showsStatus =
    day.status === 'working' ? today.next === 'out' : day.status !== 'upcoming';
  return (
    <Card>
      <Stack gap={0}>
        <ChipLine
          chip={
            showsStatus && (
              <Chip
                label={t(`common.dayStatus.${day.status}`)}
                tone={DAY_TONES[day.status]}
              />
            )
          }
        >
          <Text variant="caption" color="muted">
            {[caption, shift?.name].filter(Boolean).join(' · ')}
          </Text>
        </ChipLine>
        <Text variant="figure">
          {shift
            ? `${shift.start} – ${shift.end} `
            : (today.holiday ?? t('home.shift.none'))}
          {shift && (
            <Text variant="label" color="muted">
              {shift.start === shift.end
                ? t('roster.allDay', { hours: zoneLabel(day.timeZone) })
                : zoneLabel(day.timeZone)}
            </Text>
          )}
        </Text>
        {shift?.break && <Text color="muted">{breakText(shift)}</Text>}
        <Text color="muted">{branch?.name ?? t('home.shift.noBranch')}</Text>
      </Stack>
      {shift && day.firstIn && (
        <Progress
          from={shift.startsAt}
          to={shift.endsAt}
          now={today.serverTime}
          active={today.next === 'out'}
        />
      )}
      {(day.firstIn ?? day.lastOut) && <DayTimes day={day} />}
      {today.missedIn && (
        <Text variant="caption" color="warn">
          {t('home.shift.missedIn')}
        </Text>
      )}
    </Card>
  );
}

function Progress({
  active,
  ...times
}: Record<'from' | 'to' | 'now', string> & { active: boolean }): ReactElement {
  const styles = useStyles();
  const from = Date.parse(times.from);
  const share = (Date.parse(times.now) - from) / (Date.parse(times.to) - from);
  return (
    <View style={styles.track}>
      <View
        style={[
          styles.passed,
          active && styles.active,
          { width: `${100 * Math.min(1, Math.max(0, share))}%` },
        ]}
      />
    </View>
  );
}

function DayTimes({ day }: Pick<Today, 'day'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const time = (at: string | null): string =>
    at ? formatInstant(at, day.timeZone, 'HH:mm') : '–';
  return (
    <Stack row gap={8} style={styles.times}>
      <Text variant="caption" weight="medium">
        {t('home.shift.firstIn', { time: time(day.firstIn) })}
      </Text>
      {day.lateMinutes > 0 && (
        <Text
          variant="caption"
          weight="medium"
          color="warn"
          center
          style={styles.late}
        >
          {t('home.shift.late', {
            duration: formatMinutes(day.lateMinutes, language),
          })}
        </Text>
      )}
      <Text variant="caption" weight="medium">
        {t('home.shift.lastOut', { time: time(day.lastOut) })}
      </Text>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    height: 6,
    marginTop: 4,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  passed: {
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.ringOut,
  },
  active: { backgroundColor: colors.accent },
  times: { justifyContent: 'space-between' },
  late: { flex: 1 },
}));
