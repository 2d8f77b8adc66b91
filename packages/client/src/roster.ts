import {
  DateText,
  EmployeeIds,
  FilledSpan,
  Id,
  MAX_PAGE,
  ShiftFields,
  WorkWeek,
  rosterCalls,
  saying,
  type Shift,
} from '@attendance/contract';
import {
  datesIn,
  isoWeekday,
  type DateRange,
  type LocalDate,
} from '@attendance/rules';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useSchemaForm } from './forms';
import { useRead, useWrite } from './hooks';
import { i18n } from './i18n';

/** What a form offers beside the company's shifts. */
export const DAY_OFF = 'off';
export const USUAL_SCHEDULE = 'usual';

export interface Editor<Values extends FieldValues, Result> {
  form: UseFormReturn<Values, unknown, Result>;
  save(values: Result): Promise<unknown>;
}

export function shiftHours({ start, end }: Shift): string {
  const hours = `${start}–${end}`;
  return end > start ? hours : i18n.t('roster.overnight', { hours });
}

export function useShifts(): Shift[] {
  const query = { limit: MAX_PAGE };
  return useRead(rosterCalls.shifts, { query }).data?.items ?? [];
}

/** Each shift, then a day off. */
export function useShiftChoices(): { value: string; label: string }[] {
  const { t } = useTranslation();
  return [
    ...useShifts().map(shift => ({
      value: shift.id,
      label: `${shift.name} ${shiftHours(shift)}`,
    })),
    { value: DAY_OFF, label: t('roster.dayOff') },
  ];
}

const ShiftForm = ShiftFields.extend({ from: DateText });
type ShiftForm = z.output<typeof ShiftForm>;

/** Adds a shift, or changes the given one. */
export function useShiftEditor(
  shift: Shift | undefined,
  today: LocalDate,
  onSuccess?: () => void,
): Editor<z.input<typeof ShiftForm>, ShiftForm> {
  const blank = { name: '', start: '08:00', end: '17:00', graceMin: 10 };
  const form = useSchemaForm(ShiftForm, { ...(shift ?? blank), from: today });
  const create = useWrite(rosterCalls.createShift, { onSuccess });
  const update = useWrite(rosterCalls.updateShift, { onSuccess });
  return {
    form,
    save: body =>
      shift
        ? update.mutateAsync({ params: { id: shift.id }, body })
        : create.mutateAsync({ body }),
  };
}

const chosenDates = (span: DateRange & { weekdays: number[] }): LocalDate[] =>
  datesIn(span).filter(date => span.weekdays.includes(isoWeekday(date)));

const AssignmentForm = FilledSpan.safeExtend({
  employeeIds: EmployeeIds,
  shift: Id,
  weekdays: WorkWeek,
}).refine(
  values => chosenDates(values).length > 0,
  saying(
    [
      'None of these days falls between the dates',
      'Tidak ada hari tersebut di antara kedua tanggal',
    ],
    ['weekdays'],
  ),
);
type AssignmentDraft = z.input<typeof AssignmentForm>;

/** Gives people a shift, a day off or their usual schedule, on some weekdays of a range. */
export function useAssignmentEditor(
  draft: AssignmentDraft,
  onSuccess?: () => void,
): Editor<AssignmentDraft, z.output<typeof AssignmentForm>> & {
  choices: ReturnType<typeof useShiftChoices>;
} {
  const { t } = useTranslation();
  const form = useSchemaForm(AssignmentForm, draft);
  const assign = useWrite(rosterCalls.assign, { onSuccess });
  const clear = useWrite(rosterCalls.clear, { onSuccess });
  return {
    form,
    choices: [
      ...useShiftChoices(),
      { value: USUAL_SCHEDULE, label: t('roster.usual') },
    ],
    save(values) {
      const { employeeIds, shift, keepHolidays } = values;
      const body = { employeeIds, dates: chosenDates(values) };
      const shiftId = shift === DAY_OFF ? null : shift;
      return shift === USUAL_SCHEDULE
        ? clear.mutateAsync({ body })
        : assign.mutateAsync({ body: { ...body, shiftId, keepHolidays } });
    },
  };
}
