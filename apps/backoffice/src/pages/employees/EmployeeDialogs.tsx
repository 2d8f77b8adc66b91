import {
  useNewId,
  changeQuestion,
  useSchemaForm,
  useWrite,
} from '@attendance/client';
import {
  DEFAULT_LEAVE_DAYS,
  peopleCalls,
  type ActivationSlip,
  type Employee,
  type EmployeeChange,
} from '@attendance/contract';
import { yearOf } from '@attendance/rules';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import {
  DateField,
  FormDialog,
  changedValues,
  showDone,
  useFormat,
} from '../../kit';
import { EmployeeForm, EmployeeFormFields } from './EmployeeFormFields';

const WIDTH = 860;

interface NewProps {
  onCreated(slip: ActivationSlip): void;
  onClose(): void;
}

export function NewEmployeeDialog({ onCreated, onClose }: NewProps): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(EmployeeForm, {
    id: useNewId(),
    fullName: '',
    email: '',
    role: 'employee',
    joinDate: useFormat().today,
    annualLeaveDays: DEFAULT_LEAVE_DAYS,
  });
  const create = useWrite(peopleCalls.create, {
    onSuccess: person => onCreated({ ...person, employeeId: person.id }),
  });
  return (
    <FormDialog
      title={t('people.employees.add')}
      size={WIDTH}
      form={form}
      onSubmit={body => create.mutateAsync({ body })}
      onClose={onClose}
    >
      <EmployeeFormFields form={form} />
    </FormDialog>
  );
}

export function EditEmployeeDialog({
  employee,
  onClose,
}: {
  employee: Employee;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useSchemaForm(EmployeeForm, {
    ...employee,
    branchId: employee.branchId ?? undefined,
    from: format.today,
  });
  const from = useWatch({ control: form.control, name: 'from' }) ?? '';
  const { branchId, managerId, defaultShiftId, workWeek, annualLeaveDays } =
    form.formState.dirtyFields;
  const moves = Boolean(branchId ?? managerId ?? defaultShiftId ?? workWeek);
  const update = useWrite(peopleCalls.update, {
    onSuccess: () =>
      showDone(
        moves && from > format.today
          ? t('office.planned.saved', { date: format.date(from) })
          : undefined,
      ),
  });
  const changeIn = (values: z.output<typeof EmployeeForm>): EmployeeChange =>
    changedValues(form, values);
  return (
    <FormDialog
      title={t('people.employees.edit')}
      size={WIDTH}
      form={form}
      question={values => changeQuestion(employee, changeIn(values))}
      onSubmit={values =>
        update.mutateAsync({
          params: { id: employee.id },
          body: changeIn(values),
        })
      }
      onClose={onClose}
    >
      <EmployeeFormFields form={form}>
        {(moves || annualLeaveDays) && (
          <DateField
            form={form}
            name="from"
            label={t(
              moves
                ? 'office.employees.from'
                : 'office.employees.allowanceFrom',
            )}
            description={
              annualLeaveDays && from
                ? t('office.employees.allowanceHint', { year: yearOf(from) })
                : t('office.employees.fromHint')
            }
          />
        )}
      </EmployeeFormFields>
    </FormDialog>
  );
}
