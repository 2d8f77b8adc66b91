import {
  dayRemarks,
  hoursAndBreak,
  hoursText,
  punchTimeText,
  useLanguage,
} from '@attendance/client';
import type { DayView, Punch } from '@attendance/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Chip,
  DateBlock,
  Divider,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../components';
import { DAY_TONES, PUNCH_TONES } from '../../constants/tones';
import { formatMinutes } from '../../i18n/format';

interface Props {
  day: DayView;
  punches: Punch[];
  onCorrect?(day: DayView): void;
}

export function DayCard({ day, ...details }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [open, setOpen] = useState(false);
  const doubtful = day.doubts.length > 0;
  const tone = DAY_TONES[day.status];
  const hours = hoursText(day);
  const remarks = [
    day.shiftName,
    day.workedMinutes > 0 && formatMinutes(day.workedMinutes, language),
    ...dayRemarks(day),
    doubtful && t('months.day.doubtful'),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card
      tone={doubtful && tone === 'good' ? 'warn' : tone}
      style={styles.card}
    >
      <Touchable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.head}
      >
        <DateBlock date={day.date} />
        <Divider vertical />
        <Stack grow gap={2}>
          <Stack row wrap gap={4} style={styles.spread}>
            {hours && <Text variant="label">{hours}</Text>}
            <Chip label={t(`common.dayStatus.${day.status}`)} tone={tone} />
          </Stack>
          {remarks ? (
            <Text variant="caption" color="muted">
              {remarks}
            </Text>
          ) : null}
        </Stack>
      </Touchable>
      {open && <DayPunches day={day} {...details} />}
    </Card>
  );
}

function DayPunches({ day, punches, onCorrect }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.details}>
      <Divider />
      {day.shiftHours && (
        <Text variant="caption" color="muted" style={styles.shift}>
          {day.shiftName} · {hoursAndBreak(day.shiftHours)}
        </Text>
      )}
      {punches.map(punch => (
        <Row
          key={punch.id}
          title={`${t(`common.punchType.${punch.type}`)} · ${punchTimeText(punch)}`}
          subtitle={[
            t(`common.method.${punch.method}`),
            punch.note,
            punch.reviewReason,
          ]
            .filter(Boolean)
            .join(' · ')}
          trailing={
            <Chip
              label={t(`common.punchStatus.${punch.status}`)}
              tone={PUNCH_TONES[punch.status]}
            />
          }
        />
      ))}
      {punches.length === 0 && (
        <Text color="muted" style={styles.none}>
          {t('months.day.noPunches')}
        </Text>
      )}
      {onCorrect && (
        <Button
          variant="link"
          label={t('months.day.correct')}
          onPress={() => onCorrect(day)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, paddingLeft: 5 },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
    paddingHorizontal: 12,
  },
  spread: { justifyContent: 'space-between' },
  details: { paddingHorizontal: 12 },
  shift: { paddingTop: 10 },
  none: { paddingVertical: 12 },
});
