import { useSchemaForm, useWrite } from '@attendance/client';
import {
  DEFAULT_LEAVE_DAYS,
  peopleCalls,
  type ActivationSlip,
  type Employee,
} from '@attendance/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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
  const form = useSchemaForm(EmployeeForm, {
    ...employee,
    branchId: employee.branchId ?? undefined,
    from: useFormat().today,
  });
  const update = useWrite(peopleCalls.update, { onSuccess: () => showDone() });
  const { dirtyFields } = form.formState;
  const datedChange =
    dirtyFields.branchId ?? dirtyFields.defaultShiftId ?? dirtyFields.workWeek;
  return (
    <FormDialog
      title={t('people.employees.edit')}
      size={WIDTH}
      form={form}
      onSubmit={values =>
        update.mutateAsync({
          params: { id: employee.id },
          body: changedValues(form, values),
        })
      }
      onClose={onClose}
    >
      <EmployeeFormFields form={form} />
      {datedChange && (
        <DateField
          form={form}
          name="from"
          label={t('office.employees.from')}
          description={t('office.employees.fromHint')}
        />
      )}
    </FormDialog>
  );
}
