import {
  DateText,
  ShiftFields,
  rosterCalls,
  type ListedShift,
} from '@attendance/contract';
import type { LocalDate } from '@attendance/rules';
import { useState } from 'react';
import { z } from 'zod';
import { useSchemaForm } from '../forms';
import { useWrite } from '../hooks';
import { TRANSFER_TIMEOUT_MS } from '../http';
import { newId } from '../new-id';
import { differences, recountQuestion, type Editor } from './editor';

const ShiftForm = ShiftFields.safeExtend({
  active: z.boolean(),
  from: DateText,
  until: DateText.nullable(),
});
type ShiftValues = z.output<typeof ShiftForm>;
export type ShiftEditor = Editor<z.input<typeof ShiftForm>, ShiftValues>;
export type Weekday = keyof ListedShift['weekdays'];
/** Where a form holds one day's hours: at its top, or under a weekday. */
export type HoursPath = '' | `weekdays.${Weekday}.`;

export const LUNCH_BREAK = { start: '12:00', end: '13:00', clocked: false };

const BLANK = {
  name: '',
  code: '',
  start: '08:00',
  end: '17:00',
  graceMin: 10,
  break: null,
  weekdays: {},
  active: true,
};

/** Each chosen weekday keeps the hours that it has, or starts from the usual ones. */
export function chooseWeekdays(
  form: ShiftEditor['form'],
  days: readonly string[],
): void {
  const { start, end, break: pause, weekdays } = form.getValues();
  const entries = days.map(
    day =>
      [
        day,
        weekdays?.[day as Weekday] ?? {
          start,
          end,
          break: pause && { ...pause },
        },
      ] as const,
  );
  form.setValue('weekdays', Object.fromEntries(entries), { shouldDirty: true });
}

/** Adds a shift, or changes the given one. */
export function useShiftEditor(
  shift: ListedShift | undefined,
  today: LocalDate,
  onSuccess?: () => void,
): ShiftEditor {
  const [{ opened, openedOn }] = useState({ opened: shift, openedOn: today });
  const form = useSchemaForm(ShiftForm, {
    ...(opened ?? { ...BLANK, id: newId() }),
    from: today,
    until: null,
  });
  const create = useWrite(rosterCalls.createShift, { onSuccess });
  const update = useWrite(rosterCalls.updateShift, {
    onSuccess,
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });

  /**
   * Only what was changed. For other dates, which may have other hours than the form shows, hours go
   * whole, and with nothing changed the shift returns to today's times.
   */
  function newTimes({
    id,
    name,
    code,
    color,
    active,
    from,
    until,
    ...times
  }: ShiftValues) {
    const changed = differences(opened ?? {}, times);
    const { graceMin, ...newHours } = changed;
    const isEmpty = (fields: object) => Object.keys(fields).length === 0;
    if (from === openedOn && !until)
      return isEmpty(changed) ? undefined : changed;
    const dates = { from, until: until ?? undefined };
    if (isEmpty(changed)) return { ...times, ...dates };
    return { ...(!isEmpty(newHours) && times), graceMin, ...dates };
  }

  return {
    form,
    question: async values =>
      opened &&
      newTimes(values) &&
      recountQuestion({
        from: values.from,
        to: values.until ?? undefined,
        shiftId: opened.id,
      }),
    onSubmit(values) {
      if (!opened) return create.mutateAsync({ body: values });
      const { name, code, color, active } = values;
      const body = {
        ...differences(opened, { name, code, color, active }),
        ...newTimes(values),
      };
      return update.mutateAsync({ params: { id: opened.id }, body });
    },
  };
}
