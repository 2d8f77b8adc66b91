import {
  LUNCH_BREAK,
  chooseWeekdays,
  shiftLines,
  useLanguage,
  useShiftEditor,
  useShifts,
  useWrite,
  type HoursPath,
  type ShiftEditor,
  type Weekday,
} from '@attendance/client';
import { rosterCalls, type ListedShift } from '@attendance/contract';
import { formatWeekday } from '@attendance/rules';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ChoicesInput,
  DateField,
  IconButton,
  NumberField,
  Row,
  Section,
  SwitchField,
  SwitchInput,
  TextField,
  TimeField,
  confirm,
} from '../../../components';
import { Pair } from '../../../components/layout/Pair';
import { FormSheet } from '../../../components/modals/FormSheet';
import { useCalendar } from '../../../hooks/useCalendar';
import { useDates } from '../../../hooks/useDates';

function HoursFields({
  form,
  at,
}: {
  form: ShiftEditor['form'];
  at: HoursPath;
}): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const pause = useWatch({ control, name: `${at}break` });
  return (
    <>
      <TimeField
        control={control}
        name={`${at}start`}
        label={t('roster.start')}
      />
      <TimeField
        control={control}
        name={`${at}end`}
        label={t('roster.end')}
        hint={at ? undefined : t('roster.endHint')}
      />
      <SwitchInput
        label={t('roster.hasBreak')}
        hint={t('roster.hasBreakHint')}
        value={Boolean(pause)}
        onChange={on =>
          form.setValue(`${at}break`, on ? { ...LUNCH_BREAK } : null, {
            shouldDirty: true,
          })
        }
      />
      {pause && (
        <>
          <Pair>
            <TimeField
              control={control}
              name={`${at}break.start`}
              label={t('roster.breakStart')}
            />
            <TimeField
              control={control}
              name={`${at}break.end`}
              label={t('roster.breakEnd')}
            />
          </Pair>
          <SwitchField
            control={control}
            name={`${at}break.clocked`}
            label={t('roster.clocked')}
            hint={t('roster.clockedHint')}
          />
        </>
      )}
    </>
  );
}

function PlannedRows({ id }: { id: string }): ReactElement[] {
  const { t } = useTranslation();
  const dates = useDates();
  const cancel = useWrite(rosterCalls.cancelPlannedTimes);
  const planned = useShifts().find(shift => shift.id === id)?.planned ?? [];
  return planned.map(({ from, ...times }) => {
    const title = t('roster.cancelPlan', { date: dates.date(from) });
    const ask = (): void =>
      void confirm({
        title,
        message: t('roster.cancelPlanWarning'),
        confirmLabel: t('roster.cancelPlanAction'),
        cancelLabel: t('common.back'),
        danger: true,
        action: () => cancel.mutateAsync({ params: { id, from } }),
      });
    return (
      <Row
        key={from}
        title={t('roster.plannedFrom', { date: dates.date(from) })}
        subtitle={shiftLines(times).join('\n')}
        trailing={<IconButton icon={X} label={title} onPress={ask} />}
      />
    );
  });
}

export function ShiftSheet({
  shift,
  onClose,
}: {
  shift?: ListedShift;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const editor = useShiftEditor(shift, useCalendar().today);
  const { form } = editor;
  const { control } = form;
  const weekdays = Object.keys(
    useWatch({ control, name: 'weekdays' }) ?? {},
  ) as Weekday[];
  return (
    <FormSheet
      title={t(shift ? 'roster.editShift' : 'roster.newShift')}
      {...editor}
      onClose={onClose}
    >
      {shift && <PlannedRows id={shift.id} />}
      <TextField control={control} name="name" label={t('common.name')} />
      <HoursFields form={form} at="" />
      <ChoicesInput
        label={t('roster.otherHours')}
        options={[1, 2, 3, 4, 5, 6, 7].map(day => ({
          value: String(day),
          label: formatWeekday(day, language),
        }))}
        value={weekdays}
        onChange={days => chooseWeekdays(form, days)}
      />
      {weekdays.map(day => (
        <Section key={day} title={formatWeekday(Number(day), language)}>
          <HoursFields form={form} at={`weekdays.${day}.`} />
        </Section>
      ))}
      <NumberField
        control={control}
        name="graceMin"
        label={t('roster.grace')}
      />
      {shift && (
        <>
          <DateField
            control={control}
            name="from"
            label={t('roster.appliesFrom')}
            hint={t('roster.appliesFromHint')}
          />
          <DateField
            control={control}
            name="until"
            label={t('roster.appliesUntil')}
            hint={t('roster.appliesUntilHint')}
            clearable
          />
          <SwitchField
            control={control}
            name="active"
            label={t('roster.inUse')}
            hint={t('roster.inUseHint')}
          />
        </>
      )}
    </FormSheet>
  );
}
