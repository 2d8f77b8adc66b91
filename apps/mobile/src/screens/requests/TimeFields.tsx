import { dateAt, formatInstant, type Instant } from '@attendance/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField, Text, TimeField } from '../../components';
import { instantsOf } from '../../requesting/form-values';
import type { RequestForm } from '../../requesting/useRequestForm';
import { Pair } from '../../components/layout/Pair';

/** The date and two times of overtime or a correction. */
export function TimeFields({
  form: { control },
  values,
  clock,
}: RequestForm): ReactElement {
  const { t } = useTranslation();
  const { zone, workDay } = clock;
  const corrects = values.type === 'correction';
  const { start, end } = instantsOf(values, clock);
  const shift = workDay?.shift;
  const shiftTimes =
    shift &&
    `${formatInstant(shift.start, zone, 'HH:mm')}–${formatInstant(shift.end, zone, 'HH:mm z')}`;

  function hintFor(
    chosen: Instant | null,
    recorded: string | null | undefined,
  ): string | undefined {
    if (chosen !== null && dateAt(chosen, zone) > values.date)
      return t('requests.form.nextDay');
    if (!corrects || !workDay) return undefined;
    return recorded
      ? t('requests.form.recorded', {
          time: formatInstant(recorded, zone, 'HH:mm z'),
        })
      : t('requests.form.notRecorded');
  }

  return (
    <>
      <DateField
        control={control}
        name="date"
        label={t(corrects ? 'requests.form.workDate' : 'common.date')}
        hint={
          shiftTimes
            ? t('requests.form.shift', { times: shiftTimes })
            : undefined
        }
      />
      <Pair>
        <TimeField
          control={control}
          name="startTime"
          label={t(
            corrects ? 'requests.form.timeIn' : 'requests.form.startTime',
          )}
          hint={hintFor(start, workDay?.day.firstIn)}
          clearable={corrects}
        />
        <TimeField
          control={control}
          name="endTime"
          label={t(
            corrects ? 'requests.form.timeOut' : 'requests.form.endTime',
          )}
          hint={hintFor(end, workDay?.day.lastOut)}
          clearable={corrects}
        />
      </Pair>
      {corrects && (
        <Text variant="caption" color="muted">
          {t('requests.form.correctionHint')}
        </Text>
      )}
    </>
  );
}
