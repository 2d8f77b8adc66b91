import {
  DateText,
  NewEmployeeFields,
  type EmployeeFields,
} from '@attendance/contract';
import { nikContradictsBirthDate } from '@attendance/rules';
import { Divider, SimpleGrid } from '@mantine/core';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import {
  BranchField,
  CheckField,
  DateField,
  EmployeeField,
  MultiSelectField,
  Note,
  NumberField,
  TextAreaField,
  TextField,
  WeekdaysField,
  useBranches,
} from '../../kit';
import { DefaultShiftField, RoleField } from './JobFields';

export const EmployeeForm = NewEmployeeFields.extend({
  from: DateText.optional(),
});
type Form = UseFormReturn<
  z.input<typeof EmployeeForm>,
  unknown,
  z.output<typeof EmployeeForm>
>;
type Name = Exclude<keyof EmployeeFields, 'status'>;

function FieldGroup({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactNode {
  return (
    <>
      <Divider label={label} labelPosition="left" />
      <SimpleGrid cols={{ base: 1, xs: 2, sm: 3 }} verticalSpacing="sm">
        {children}
      </SimpleGrid>
    </>
  );
}

/** The children stand under the job's fields. */
export function EmployeeFormFields({
  form,
  children,
}: {
  form: Form;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const branches = useBranches();
  const [nationalId, birthDate] = useWatch({
    control: form.control,
    name: ['nationalId', 'birthDate'],
  });
  const field = (name: Name) => ({
    form,
    name,
    label: t(`people.field.${name}`),
  });
  return (
    <>
      <FieldGroup label={t('people.employees.account')}>
        <TextField {...field('fullName')} required data-autofocus />
        <TextField
          {...field('email')}
          type="email"
          description={t('people.employees.emailHint')}
        />
        <RoleField {...field('role')} />
      </FieldGroup>
      <FieldGroup label={t('people.profile.job')}>
        <BranchField {...field('branchId')} required />
        <DateField {...field('joinDate')} required />
        <TextField {...field('employeeNumber')} />
        <TextField {...field('jobTitle')} />
        <TextField {...field('department')} />
        <EmployeeField {...field('managerId')} managersOnly clearable />
        <DefaultShiftField {...field('defaultShiftId')} />
        <NumberField {...field('annualLeaveDays')} allowDecimal={false} />
        <DateField {...field('leaveDate')} />
      </FieldGroup>
      <MultiSelectField
        {...field('extraBranchIds')}
        data={branches.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <WeekdaysField
        {...field('workWeek')}
        description={t('people.employees.workWeekHint')}
      />
      <CheckField
        {...field('fieldWorker')}
        description={t('people.employees.fieldWorkerHint')}
      />
      {children}
      <FieldGroup label={t('people.profile.personal')}>
        <TextField {...field('phoneNumber')} type="tel" />
        <DateField {...field('birthDate')} />
        <TextField {...field('nationalId')} />
      </FieldGroup>
      {nationalId &&
        birthDate &&
        nikContradictsBirthDate(nationalId, birthDate) && (
          <Note tone="warn">{t('people.nikMismatch')}</Note>
        )}
      <TextAreaField {...field('address')} rows={2} />
    </>
  );
}
