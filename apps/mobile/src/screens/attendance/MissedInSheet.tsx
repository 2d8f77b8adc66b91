import { useSchemaForm } from '@attendance/client';
import {
  RequestReason,
  TimeText,
  type NewPunch,
  type Today,
} from '@attendance/contract';
import {
  DAY,
  dateAt,
  formatInstant,
  instantAt,
  toIso,
} from '@attendance/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  BottomSheet,
  Button,
  Text,
  TextField,
  TimeField,
} from '../../components';
import { deviceNow } from '../../services/device';

const Arrival = z.object({ time: TimeText, reason: RequestReason });
type Correction = NonNullable<NewPunch['correction']>;

interface Props {
  today: Today;
  /** What was entered for a try that failed. */
  entered: Correction | undefined;
  onClockOut(correction: Correction): void;
  onClose(): void;
}

/** Asks someone who is going home with no in when they came. */
export function MissedInSheet({
  today,
  entered,
  onClockOut,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const zone = today.day.timeZone;
  const came = entered?.inAt ?? today.shift?.startsAt ?? today.serverTime;
  const { control, handleSubmit, formState } = useSchemaForm(Arrival, {
    time: formatInstant(came, zone, 'HH:mm'),
    reason: entered?.reason ?? t('clock.missedIn.usualReason'),
  });

  const clockOut = handleSubmit(({ time, reason }) => {
    const now = deviceNow();
    // The last time that the clock showed it, which after a night shift was yesterday.
    const onThisDate = instantAt(dateAt(now, zone), time, zone);
    onClockOut({
      inAt: toIso(onThisDate > now ? onThisDate - DAY : onThisDate),
      reason,
    });
  });

  return (
    <BottomSheet
      title={t('clock.missedIn.title')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.punchType.out')} onPress={clockOut} />}
    >
      <Text color="muted">{t('clock.missedIn.explanation')}</Text>
      <TimeField
        control={control}
        name="time"
        label={t('clock.missedIn.time')}
      />
      <TextField control={control} name="reason" label={t('common.reason')} />
    </BottomSheet>
  );
}
