import { kindWords, useLanguage } from '@attendance/client';
import { HALF_DAY_TITLES, kindTitle, say } from '@attendance/contract';
import { ZONES, isLeave, zoneLabel } from '@attendance/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ChoiceField,
  ChoiceInput,
  DateField,
  DateInput,
  SelectField,
  SwitchField,
} from '../../components';
import { Pair } from '../../components/layout/Pair';
import { useLeaveKinds, type PeriodForm } from '../../requesting/usePeriodForm';

/** The dates of leave or a trip. */
export function DateFields(props: PeriodForm): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { form, values } = props;
  const { control } = form;
  const kinds = useLeaveKinds();
  const kind = kinds.find(({ id }) => id === values.kindId);

  /** The end follows the start, until it has been moved past it. */
  function startOn(date: string | null): void {
    if (!date) return;
    if (values.endDate === values.date || values.endDate < date)
      form.setValue('endDate', date);
    form.setValue('date', date, { shouldDirty: true });
  }

  return (
    <>
      {values.type === 'other' && (
        <SelectField
          control={control}
          name="kindId"
          label={t('requests.form.kind')}
          hint={kind && kindWords(kind)}
          options={kinds.map(each => ({
            value: each.id,
            label: say(kindTitle(each), language),
          }))}
        />
      )}
      <Pair>
        <DateInput
          label={t('requests.form.startDate')}
          value={values.date}
          onChange={startOn}
          error={form.formState.errors.date?.message}
        />
        <DateField
          control={control}
          name="endDate"
          label={t('requests.form.endDate')}
          min={values.date}
        />
      </Pair>
      {!isLeave(values.type) && <TripFields {...props} />}
      {isLeave(values.type) && values.date === values.endDate && (
        <ChoiceField
          control={control}
          name="halfDay"
          label={t('requests.form.partOfDay')}
          options={[
            { value: null, label: t('requests.form.wholeDay') },
            { value: 'first', label: say(HALF_DAY_TITLES.first, language) },
            { value: 'second', label: say(HALF_DAY_TITLES.second, language) },
          ]}
        />
      )}
    </>
  );
}

function TripFields({ form, values, clock }: PeriodForm): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceInput
        label={t('requests.trip.zone')}
        options={ZONES.map(zone => ({ value: zone, label: zoneLabel(zone) }))}
        value={values.timeZone ?? clock.zone}
        onChange={zone =>
          form.setValue('timeZone', zone, { shouldDirty: true })
        }
      />
      <SwitchField
        control={form.control}
        name="mustClock"
        label={t('requests.trip.mustClock')}
        hint={t(`requests.trip.${values.mustClock ? 'clocks' : 'noPunches'}`)}
      />
    </>
  );
}
