import {
  changeQuestion,
  useRead,
  useSchemaForm,
  useWrite,
} from '@attendance/client';
import {
  PlannedFields,
  employmentCalls,
  type Employee,
  type PlannedChange,
} from '@attendance/contract';
import { DATED_TERMS, type DatedTerm } from '@attendance/rules';
import { Group, Text } from '@mantine/core';
import { Pencil, X } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BranchField,
  ConfirmDialog,
  DateField,
  EmployeeField,
  FormDialog,
  IconButton,
  NumberField,
  Section,
  WeekdaysField,
  showDone,
  useFormat,
} from '../../kit';
import { DefaultShiftField } from './JobFields';

/** What waits for a later date. With nothing planned, it shows nothing. */
export function PlannedChanges({
  employee,
}: {
  employee: Employee;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = employee;
  const [editing, setEditing] = useState<PlannedChange>();
  const [doomed, setDoomed] = useState<PlannedChange>();
  const plans =
    useRead(employmentCalls.planned, { params: { id } }).data?.items ?? [];
  const cancel = useWrite(employmentCalls.cancelPlanned, {
    onSuccess: () => showDone(),
  });

  function inWords(plan: PlannedChange): string {
    const values = {
      branchId: plan.branchName,
      managerId: plan.managerName,
      defaultShiftId: plan.defaultShiftName,
      workWeek:
        plan.workWeek?.map(format.weekday).join(', ') ??
        t('office.employees.companyWeek'),
      annualLeaveDays: plan.annualLeaveDays,
    };
    return DATED_TERMS.filter(term => term in plan)
      .map(
        term =>
          `${t(`people.field.${term}`)}: ${values[term] ?? t('common.none')}`,
      )
      .join(' · ');
  }

  if (plans.length === 0) return null;
  return (
    <Section title={t('office.planned.title')}>
      {plans.map(plan => {
        const date = format.date(plan.from);
        return (
          <Group key={plan.from} gap="xs" wrap="nowrap">
            <Text fw={500} w={120}>
              {date}
            </Text>
            <Text flex={1}>{inWords(plan)}</Text>
            <IconButton
              icon={Pencil}
              label={t('office.planned.edit', { date })}
              onClick={() => setEditing(plan)}
            />
            <IconButton
              icon={X}
              danger
              label={t('office.planned.cancel', { date })}
              onClick={() => setDoomed(plan)}
            />
          </Group>
        );
      })}
      {editing && (
        <PlanDialog
          employee={employee}
          plan={editing}
          onClose={() => setEditing(undefined)}
        />
      )}
      {doomed && (
        <ConfirmDialog
          title={t('office.planned.cancel', { date: format.date(doomed.from) })}
          action={t('office.planned.cancelAction')}
          danger
          onConfirm={() =>
            cancel.mutateAsync({ params: { id, date: doomed.from } })
          }
          onClose={() => setDoomed(undefined)}
        >
          {t('office.planned.cancelText', { change: inWords(doomed) })}
        </ConfirmDialog>
      )}
    </Section>
  );
}

function PlanDialog({
  employee,
  plan,
  onClose,
}: {
  employee: Employee;
  plan: PlannedChange;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(PlannedFields, plan);
  const replace = useWrite(employmentCalls.replacePlanned, {
    onSuccess: () => showDone(),
  });
  const field = (name: DatedTerm) => ({
    form,
    name,
    label: t(`people.field.${name}`),
  });
  return (
    <FormDialog
      title={t('office.planned.edit', { date: useFormat().date(plan.from) })}
      form={form}
      question={values => changeQuestion(employee, values)}
      onSubmit={body =>
        replace.mutateAsync({
          params: { id: employee.id, date: plan.from },
          body,
        })
      }
      onClose={onClose}
    >
      <DateField
        form={form}
        name="from"
        label={t('office.planned.from')}
        data-autofocus
      />
      {'branchId' in plan && <BranchField {...field('branchId')} />}
      {'managerId' in plan && (
        <EmployeeField {...field('managerId')} managersOnly clearable />
      )}
      {'defaultShiftId' in plan && (
        <DefaultShiftField {...field('defaultShiftId')} />
      )}
      {'workWeek' in plan && (
        <WeekdaysField
          {...field('workWeek')}
          description={t('people.employees.workWeekHint')}
        />
      )}
      {'annualLeaveDays' in plan && (
        <NumberField {...field('annualLeaveDays')} allowDecimal={false} />
      )}
    </FormDialog>
  );
}
