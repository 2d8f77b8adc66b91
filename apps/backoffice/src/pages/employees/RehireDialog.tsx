import { useSchemaForm, useWrite } from '@attendance/client';
import {
  RehireFields,
  employmentCalls,
  type ActivationSlip,
  type Employee,
} from '@attendance/contract';
import { SimpleGrid, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BranchField,
  DateField,
  EmployeeField,
  FormDialog,
  useFormat,
} from '../../kit';
import { DefaultShiftField, RoleField } from './JobFields';

interface Props {
  employee: Employee;
  onRehired(slip: ActivationSlip): void;
  onClose(): void;
}

export function RehireDialog({
  employee,
  onRehired,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { id, role, branchId, managerId, defaultShiftId } = employee;
  const form = useSchemaForm(RehireFields, {
    from: useFormat().today,
    role,
    branchId: branchId ?? undefined,
    managerId,
    defaultShiftId,
  });
  const rehire = useWrite(employmentCalls.rehire, {
    onSuccess: person => onRehired({ ...person, employeeId: id }),
  });
  const field = (name: Exclude<keyof RehireFields, 'from'>) => ({
    form,
    name,
    label: t(`people.field.${name}`),
  });
  return (
    <FormDialog
      title={t('office.rehire.title')}
      action={t('office.rehire.title')}
      size="lg"
      form={form}
      onSubmit={body => rehire.mutateAsync({ params: { id }, body })}
      onClose={onClose}
    >
      <Text>{t('office.rehire.intro', { name: employee.fullName })}</Text>
      <DateField
        form={form}
        name="from"
        label={t('office.rehire.from')}
        description={t('office.rehire.fromHint')}
        data-autofocus
      />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <BranchField {...field('branchId')} />
        <RoleField {...field('role')} />
        <EmployeeField {...field('managerId')} managersOnly clearable />
        <DefaultShiftField {...field('defaultShiftId')} />
      </SimpleGrid>
    </FormDialog>
  );
}
