import {
  DAY_OFF,
  USUAL_SCHEDULE,
  i18n,
  useAssignmentEditor,
  useSchemaForm,
  useWrite,
} from '@attendance/client';
import {
  WeekCopy,
  rosterCalls,
  type ListedEmployee,
  type RosterCell,
} from '@attendance/contract';
import { addDays, isoWeekday, type DateRange } from '@attendance/rules';
import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import type { Path, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  CheckField,
  DateField,
  FormDialog,
  Note,
  SelectField,
  WeekdaysField,
  showDone,
  useFormat,
} from '../../kit';

export interface FillProps {
  people: ListedEmployee[];
  /** The dates in view. */
  range: DateRange;
  onClose(): void;
}

export const showSaved = (): void => showDone(i18n.t('roster.saved'));

export const idsOf = (people: ListedEmployee[]): string[] =>
  people.map(person => person.employeeId);

export function SpanFields<Values extends DateRange, Result>({
  form,
}: {
  form: UseFormReturn<Values, unknown, Result>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Group grow align="flex-start">
        <DateField
          form={form}
          name={'from' as Path<Values>}
          label={t('roster.from')}
        />
        <DateField
          form={form}
          name={'to' as Path<Values>}
          label={t('roster.to')}
        />
      </Group>
      <CheckField
        form={form}
        name={'keepHolidays' as Path<Values>}
        label={t('roster.keepHolidays')}
      />
    </>
  );
}

export function AssignDialog({ people, range, onClose }: FillProps): ReactNode {
  const { t } = useTranslation();
  const { form, save, choices } = useAssignmentEditor(
    {
      ...range,
      employeeIds: idsOf(people),
      shift: '',
      weekdays: [1, 2, 3, 4, 5],
      keepHolidays: true,
    },
    showSaved,
  );
  return (
    <FormDialog
      title={t('roster.assign')}
      size="lg"
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      <Text c="dimmed">{t('roster.selected', { number: people.length })}</Text>
      <SelectField
        form={form}
        name="shift"
        label={t('roster.shift')}
        data={choices}
      />
      <WeekdaysField form={form} name="weekdays" label={t('roster.weekdays')} />
      <SpanFields form={form} />
    </FormDialog>
  );
}

interface DayProps {
  person: ListedEmployee;
  cell: RosterCell;
  onClose(): void;
}

export function DayAssignDialog({
  person,
  cell,
  onClose,
}: DayProps): ReactNode {
  const { t } = useTranslation();
  const { date, holiday } = cell;
  const { form, save, choices } = useAssignmentEditor(
    {
      from: date,
      to: date,
      employeeIds: [person.employeeId],
      shift: cell.assigned ? (cell.shiftId ?? DAY_OFF) : USUAL_SCHEDULE,
      weekdays: [isoWeekday(date)],
      keepHolidays: false,
    },
    showSaved,
  );
  const title = `${person.fullName}, ${useFormat().date(date, 'ddd D MMM')}`;
  return (
    <FormDialog title={title} form={form} onSubmit={save} onClose={onClose}>
      {holiday && (
        <Note tone="info">{t('roster.holidayWork', { holiday })}</Note>
      )}
      <SelectField
        form={form}
        name="shift"
        label={t('roster.shift')}
        data={choices}
        data-autofocus
      />
    </FormDialog>
  );
}

export function CopyWeekDialog({
  people,
  range,
  onClose,
}: FillProps): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(WeekCopy, {
    employeeIds: idsOf(people),
    weekStart: range.from,
    from: addDays(range.from, 7),
    to: range.to,
    keepHolidays: true,
  });
  const copy = useWrite(rosterCalls.copyWeek, { onSuccess: showSaved });
  return (
    <FormDialog
      title={t('roster.copyWeek')}
      form={form}
      onSubmit={body => copy.mutateAsync({ body })}
      onClose={onClose}
    >
      <Text c="dimmed">{t('roster.copyWeekHint')}</Text>
      <DateField form={form} name="weekStart" label={t('roster.weekStart')} />
      <SpanFields form={form} />
    </FormDialog>
  );
}
