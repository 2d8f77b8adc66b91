import { requestInstants } from '@attendance/client';
import { dateAt, formatInstant, type Instant } from '@attendance/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, TimeField } from '../../components';
import { Pair } from '../../components/layout/Pair';
import type { PeriodForm } from '../../requesting/usePeriodForm';
import { ShiftDateField } from './ShiftDateField';

/** The date and two times of overtime, a permit or a correction. */
export function TimeFields(props: PeriodForm): ReactElement {
  const { t } = useTranslation();
  const {
    form: { control },
    values,
    clock,
  } = props;
  const { zone } = clock;
  const day = clock.workDay?.day;
  const corrects = values.type === 'correction';
  const { start, end } = requestInstants(values, clock);

  function hintFor(
    chosen: Instant | null,
    recorded: string | null | undefined,
  ): string | undefined {
    const date = chosen === null ? values.date : dateAt(chosen, zone);
    if (date > values.date) return t('requests.form.nextDay');
    if (date < values.date) return t('phone.dayBefore');
    if (!corrects || !day) return undefined;
    return recorded
      ? t('requests.form.recorded', {
          time: formatInstant(recorded, zone, 'HH:mm z'),
        })
      : t('requests.form.notRecorded');
  }

  return (
    <>
      <ShiftDateField
        {...props}
        label={t(corrects ? 'requests.form.workDate' : 'common.date')}
      />
      <Pair>
        <TimeField
          control={control}
          name="startTime"
          label={t(
            corrects ? 'requests.form.timeIn' : 'requests.form.startTime',
          )}
          hint={hintFor(start, day?.firstIn)}
          clearable={corrects}
        />
        <TimeField
          control={control}
          name="endTime"
          label={t(
            corrects ? 'requests.form.timeOut' : 'requests.form.endTime',
          )}
          hint={hintFor(end, day?.lastOut)}
          clearable={corrects}
        />
      </Pair>
      {values.type !== 'overtime' && (
        <Text variant="caption" color="muted">
          {t(
            corrects ? 'requests.form.correctionHint' : 'requests.permit.hint',
          )}
        </Text>
      )}
    </>
  );
}
