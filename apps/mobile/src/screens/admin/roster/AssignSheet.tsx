import { useAssignmentEditor, useLanguage } from '@attendance/client';
import { addDays, datesIn, formatDate, isoWeekday } from '@attendance/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ChoicesField,
  DateField,
  MultiPickerField,
  SelectField,
  SwitchField,
} from '../../../components';
import { FormSheet } from '../../../components/modals/FormSheet';
import { useEmployeeOptions } from '../../../hooks/option-sources';
import { useCalendar } from '../../../hooks/useCalendar';

export function AssignSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { today } = useCalendar();
  const week = { from: today, to: addDays(today, 6) };
  const weekdays = datesIn(week)
    .map(date => ({
      value: isoWeekday(date),
      label: formatDate(date, 'ddd', language),
    }))
    .sort((a, b) => a.value - b.value);
  const { form, save, choices } = useAssignmentEditor({
    ...week,
    employeeIds: [],
    shift: '',
    weekdays: [1, 2, 3, 4, 5],
    keepHolidays: true,
  });
  const { control } = form;
  return (
    <FormSheet
      title={t('roster.assign')}
      form={form}
      onSubmit={save}
      savedMessage={t('roster.saved')}
      onClose={onClose}
    >
      <MultiPickerField
        control={control}
        name="employeeIds"
        label={t('roster.people')}
        source={useEmployeeOptions}
      />
      <SelectField
        control={control}
        name="shift"
        label={t('roster.shift')}
        options={choices}
      />
      <DateField control={control} name="from" label={t('roster.from')} />
      <DateField control={control} name="to" label={t('roster.to')} />
      <ChoicesField
        control={control}
        name="weekdays"
        label={t('roster.weekdays')}
        options={weekdays}
      />
      <SwitchField
        control={control}
        name="keepHolidays"
        label={t('roster.keepHolidays')}
      />
    </FormSheet>
  );
}
