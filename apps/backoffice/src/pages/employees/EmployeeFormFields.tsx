import { usePages } from '@attendance/client';
import {
  DateText,
  EmployeeFields,
  MAX_PAGE,
  Role,
  rosterCalls,
} from '@attendance/contract';
import { nikContradictsBirthDate } from '@attendance/rules';
import { Divider, SimpleGrid } from '@mantine/core';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import {
  BranchField,
  DateField,
  EmployeeField,
  MultiSelectField,
  Note,
  NumberField,
  SelectField,
  TextAreaField,
  TextField,
  WeekdaysField,
  useBranches,
  useEveryItem,
} from '../../kit';

export const EmployeeForm = EmployeeFields.extend({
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

export function EmployeeFormFields({ form }: { form: Form }): ReactNode {
  const { t } = useTranslation();
  const branches = useBranches();
  const shifts = useEveryItem<typeof rosterCalls.shifts>(
    usePages(rosterCalls.shifts, { query: { limit: MAX_PAGE } }),
  );
  const [nationalId, birthDate] = useWatch({
    control: form.control,
    name: ['nationalId', 'birthDate'],
  });
  const field = (name: Name) => ({
    form,
    name,
    label: t(`people.field.${name}`),
  });
  const asOptions = (items: { id: string; name: string }[]) =>
    items.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      <FieldGroup label={t('people.employees.account')}>
        <TextField {...field('fullName')} required data-autofocus />
        <TextField
          {...field('email')}
          required
          type="email"
          description={t('office.employees.emailHint')}
        />
        <SelectField
          {...field('role')}
          data={Role.options.map(value => ({
            value,
            label: t(`common.role.${value}`),
          }))}
        />
      </FieldGroup>
      <FieldGroup label={t('people.profile.job')}>
        <BranchField {...field('branchId')} required />
        <DateField {...field('joinDate')} required />
        <TextField {...field('employeeNumber')} />
        <TextField {...field('jobTitle')} />
        <TextField {...field('department')} />
        <EmployeeField {...field('managerId')} managersOnly clearable />
        <SelectField
          {...field('defaultShiftId')}
          clearable
          placeholder={t('common.none')}
          data={asOptions(shifts)}
        />
        <NumberField {...field('annualLeaveDays')} allowDecimal={false} />
        <DateField {...field('leaveDate')} />
      </FieldGroup>
      <MultiSelectField
        {...field('extraBranchIds')}
        data={asOptions(branches)}
      />
      <WeekdaysField
        {...field('workWeek')}
        description={t('people.employees.workWeekHint')}
      />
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
