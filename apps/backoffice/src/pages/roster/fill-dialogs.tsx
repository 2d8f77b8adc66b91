import {
  call,
  outcomeText,
  useAssignmentEditor,
  useFill,
  useRead,
  useSchemaForm,
} from '@attendance/client';
import {
  DateSpan,
  Id,
  WeekCopy,
  rosterCalls,
  type ListedEmployee,
  type RosterChange,
} from '@attendance/contract';
import { addDays, datesIn, type DateRange } from '@attendance/rules';
import { SimpleGrid, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import type { Path, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  CheckField,
  DateField,
  FormDialog,
  SelectField,
  WeekdaysField,
  showDone,
  showFailure,
  useFormat,
} from '../../kit';

export interface FillProps {
  people: ListedEmployee[];
  /** The dates in view. */
  range: DateRange;
  onClose(): void;
}

const OWN_BRANCH = 'own';
const LendingForm = DateSpan.safeExtend({ branchId: Id });

export function showOutcome(outcome: RosterChange): void {
  const allSkipped =
    outcome.assigned + outcome.cleared === 0 &&
    Object.values(outcome.skipped).some(Boolean);
  if (allSkipped) showFailure(new Error(outcomeText(outcome)));
  else showDone(outcomeText(outcome));
}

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
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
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
      </SimpleGrid>
      {'keepHolidays' in form.getValues() && (
        <CheckField
          form={form}
          name={'keepHolidays' as Path<Values>}
          label={t('roster.keepHolidays')}
        />
      )}
    </>
  );
}

export function AssignDialog({ people, range, onClose }: FillProps): ReactNode {
  const { t } = useTranslation();
  const { form, choices, ...fill } = useAssignmentEditor(
    {
      ...range,
      employeeIds: idsOf(people),
      shift: '',
      weekdays: [1, 2, 3, 4, 5],
      keepHolidays: true,
    },
    showOutcome,
  );
  return (
    <FormDialog
      title={t('roster.assign')}
      size="lg"
      form={form}
      {...fill}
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

export function LendDialog({ people, range, onClose }: FillProps): ReactNode {
  const { t } = useTranslation();
  const tomorrow = addDays(useFormat().today, 1);
  const from = range.from > tomorrow ? range.from : tomorrow;
  const form = useSchemaForm(LendingForm, { from, to: from, branchId: '' });
  const branches = useRead(rosterCalls.branches).data?.items ?? [];
  const fill = useFill<DateRange & { branchId: string }>(
    ({ branchId, ...span }, query, options) => {
      const body = {
        employeeIds: idsOf(people),
        dates: datesIn(span),
        branchId: branchId === OWN_BRANCH ? null : branchId,
      };
      return call(rosterCalls.lend, { query, body }, options);
    },
    showOutcome,
  );
  return (
    <FormDialog
      title={t('roster.lendTitle')}
      form={form}
      {...fill}
      onClose={onClose}
    >
      <Text c="dimmed">
        {t('roster.selected', { number: people.length })}.{' '}
        {t('roster.lendHint')}
      </Text>
      <SelectField
        form={form}
        name="branchId"
        label={t('common.branch')}
        searchable
        data={[
          ...branches.map(({ id, name }) => ({ value: id, label: name })),
          { value: OWN_BRANCH, label: t('roster.ownBranch') },
        ]}
      />
      <SpanFields form={form} />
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
    // The last week on show is filled from the one before it.
    weekStart: addDays(range.to, -13),
    from: addDays(range.to, -6),
    to: range.to,
    keepHolidays: true,
  });
  const fill = useFill<WeekCopy>(
    (body, query, options) =>
      call(rosterCalls.copyWeek, { query, body }, options),
    showOutcome,
  );
  return (
    <FormDialog
      title={t('roster.copyWeek')}
      form={form}
      {...fill}
      onClose={onClose}
    >
      <Text c="dimmed">{t('roster.copyWeekHint')}</Text>
      <DateField form={form} name="weekStart" label={t('roster.weekStart')} />
      <SpanFields form={form} />
    </FormDialog>
  );
}
