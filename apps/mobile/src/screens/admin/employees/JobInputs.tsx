import { identityOf, usePages } from '@attendance/client';
import {
  MAX_PAGE,
  peopleCalls,
  rosterCalls,
  type Employee,
  type EmployeeFields,
} from '@attendance/contract';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  DateField,
  MultiPickerField,
  NumberField,
  PickerField,
  TextField,
  type ListQuery,
  type Option,
} from '../../../components';
import { WorkWeekField } from '../../../components/inputs/WorkWeekField';
import { useBranchOptions } from '../../../hooks/option-sources';

function useManagerOptions(search: string): ListQuery<Option> {
  const pages = usePages(
    peopleCalls.list,
    { query: { search, status: 'active', managers: true, limit: 50 } },
    { keepLast: true },
  );
  const items = pages.items.map(person => ({
    value: person.id,
    label: person.fullName,
    detail: identityOf(person),
  }));
  return { ...pages, items };
}

function useShiftOptions(search: string): ListQuery<Option> {
  const pages = usePages(rosterCalls.shifts, { query: { limit: MAX_PAGE } });
  const items = pages.items
    .filter(
      ({ active, name }) =>
        active && name.toLowerCase().includes(search.toLowerCase()),
    )
    .map(({ id, name, start, end }) => ({
      value: id,
      label: name,
      detail: `${start}–${end}`,
    }));
  return { ...pages, items };
}

/** The fields that only HR changes. It needs a `FormProvider`. */
export function JobInputs({ employee }: { employee?: Employee }): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<EmployeeFields>();
  const none = t('common.none');
  const names = {
    [employee?.branchId ?? '']: employee?.branchName,
    [employee?.managerId ?? '']: employee?.managerName,
    [employee?.defaultShiftId ?? '']: employee?.defaultShiftName,
  };
  return (
    <>
      <PickerField
        control={control}
        name="branchId"
        label={t('people.field.branchId')}
        source={useBranchOptions}
        names={names}
      />
      <DateField
        control={control}
        name="joinDate"
        label={t('people.field.joinDate')}
      />
      <TextField
        control={control}
        name="employeeNumber"
        label={t('people.field.employeeNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="jobTitle"
        label={t('people.field.jobTitle')}
      />
      <TextField
        control={control}
        name="department"
        label={t('people.field.department')}
      />
      <PickerField
        control={control}
        name="managerId"
        label={t('people.field.managerId')}
        source={useManagerOptions}
        names={names}
        placeholder={none}
        clearable
      />
      <PickerField
        control={control}
        name="defaultShiftId"
        label={t('people.field.defaultShiftId')}
        source={useShiftOptions}
        names={names}
        placeholder={none}
        clearable
      />
      <WorkWeekField
        control={control}
        name="workWeek"
        label={t('people.field.workWeek')}
        hint={t('people.employees.workWeekHint')}
      />
      <MultiPickerField
        control={control}
        name="extraBranchIds"
        label={t('people.field.extraBranchIds')}
        source={useBranchOptions}
        placeholder={none}
        clearable
      />
      <NumberField
        control={control}
        name="annualLeaveDays"
        label={t('people.field.annualLeaveDays')}
      />
      {employee && (
        <DateField
          control={control}
          name="leaveDate"
          label={t('people.field.leaveDate')}
          clearable
        />
      )}
    </>
  );
}
