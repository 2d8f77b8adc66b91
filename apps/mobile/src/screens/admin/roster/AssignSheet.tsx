import {
  outcomeText,
  skippedText,
  useAssignmentEditor,
} from '@attendance/client';
import { addDays } from '@attendance/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DateField,
  MultiPickerField,
  SelectField,
  SwitchField,
  toast,
} from '../../../components';
import { WorkWeekField } from '../../../components/inputs/WorkWeekField';
import { FormSheet } from '../../../components/modals/FormSheet';
import { useEmployeeOptions } from '../../../hooks/option-sources';
import { useCalendar } from '../../../hooks/useCalendar';

export function AssignSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { today } = useCalendar();
  const { form, choices, ...fill } = useAssignmentEditor(
    {
      from: today,
      to: addDays(today, 6),
      employeeIds: [],
      shift: '',
      weekdays: [1, 2, 3, 4, 5],
      keepHolidays: true,
    },
    outcome =>
      toast(outcomeText(outcome), skippedText(outcome) ? 'warn' : 'good'),
  );
  const { control } = form;
  return (
    <FormSheet
      title={t('roster.assign')}
      form={form}
      {...fill}
      savedMessage={false}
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
      <WorkWeekField
        control={control}
        name="weekdays"
        label={t('roster.weekdays')}
      />
      <SwitchField
        control={control}
        name="keepHolidays"
        label={t('roster.keepHolidays')}
      />
    </FormSheet>
  );
}
