import {
  DAY_OFF,
  EmployeeIds,
  FilledSpan,
  Id,
  WorkWeek,
  rosterCalls,
  saying,
  type FillOptions,
  type RosterChange,
} from '@attendance/contract';
import {
  datesIn,
  isoWeekday,
  type DateRange,
  type LocalDate,
} from '@attendance/rules';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useSchemaForm } from '../forms';
import { TRANSFER_TIMEOUT_MS, call, type CallOptions } from '../http';
import { paragraphs, type Editor } from './editor';
import { useShiftChoices } from './shifts';
import { overtimeClashText, recountText, skippedText } from './words';

/** What a form offers beside the company's shifts and a day off. */
export const USUAL_SCHEDULE = 'usual';

export type SendFill<Values> = (
  values: Values,
  query: FillOptions,
  options: CallOptions,
) => Promise<RosterChange>;

/** A change of the roster. It is previewed first, and asked about where it changes pay or leaves dates to HR. */
export function useFill<Values>(
  send: SendFill<Values>,
  onSuccess: (outcome: RosterChange) => void,
): Omit<Editor<never, Values>, 'form'> {
  const queries = useQueryClient();
  const options = { timeoutMs: TRANSFER_TIMEOUT_MS };
  const save = useMutation({
    mutationFn: (values: Values) => send(values, { skipFixed: true }, options),
    onSuccess: outcome => onSuccess(outcome),
    onSettled: () => void queries.invalidateQueries(),
  });
  return {
    async question(values) {
      const outcome = await send(
        values,
        { skipFixed: true, preview: true },
        options,
      );
      return paragraphs(
        recountText(outcome.recounted),
        overtimeClashText(outcome),
        outcome.skipped.fixed > 0 && skippedText(outcome),
      );
    },
    onSubmit: values => save.mutateAsync(values),
  };
}

/** `shift` is a shift's id, a day off or the usual schedule. */
export const sendAssignment: SendFill<{
  employeeIds: string[];
  dates: LocalDate[];
  shift: string;
  keepHolidays?: boolean;
}> = ({ employeeIds, dates, shift, keepHolidays }, query, options) =>
  shift === USUAL_SCHEDULE
    ? call(rosterCalls.clear, { query, body: { employeeIds, dates } }, options)
    : call(
        rosterCalls.assign,
        {
          query,
          body: {
            employeeIds,
            dates,
            keepHolidays,
            shiftId: shift === DAY_OFF ? null : shift,
          },
        },
        options,
      );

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
  onSuccess: (outcome: RosterChange) => void,
): Editor<AssignmentDraft, z.output<typeof AssignmentForm>> & {
  choices: ReturnType<typeof useShiftChoices>;
} {
  const { t } = useTranslation();
  return {
    form: useSchemaForm(AssignmentForm, draft),
    choices: [
      ...useShiftChoices(),
      { value: USUAL_SCHEDULE, label: t('roster.usual') },
    ],
    ...useFill<z.output<typeof AssignmentForm>>(
      (values, ...rest) =>
        sendAssignment({ ...values, dates: chosenDates(values) }, ...rest),
      onSuccess,
    ),
  };
}
