import { usePages, useRead, type PagesResult } from '@attendance/client';
import {
  MAX_PAGE,
  companyCalls,
  peopleCalls,
  type Branch,
  type Employee,
} from '@attendance/contract';
import { Text, type SelectProps } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { useEffect, useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Choice, useBinding, type FieldProps } from './fields';
import { useMe } from './me';

/** Every item of a list that is known to be short, such as branches or shifts. */
export function useEveryItem<E>(
  pages: PagesResult<E>,
): PagesResult<E>['items'] {
  const { loadMore, error } = pages;
  useEffect(() => {
    if (!error) loadMore();
  }, [loadMore, error]);
  return pages.items;
}

/** The company's branches. An approver gets none. */
export function useBranches(): Branch[] {
  const enabled = useMe().role === 'hr';
  return useEveryItem<typeof companyCalls.branches>(
    usePages(
      companyCalls.branches,
      { query: { limit: MAX_PAGE } },
      { enabled },
    ),
  );
}

type PickerProps = Omit<SelectProps, 'data' | 'value' | 'onChange'> & {
  value: string | null | undefined;
  onChange(id: string | null): void;
};

/** With no `label` it is a filter, whose blank means all branches. */
export function BranchPicker({
  value = null,
  onChange,
  ...props
}: PickerProps): ReactNode {
  const { t } = useTranslation();
  const branches = useBranches().filter(
    branch => !props.label || branch.active || branch.id === value,
  );
  const asFilter = !props.label && {
    'aria-label': t('common.branch'),
    placeholder: t('office.kit.allBranches'),
    clearable: true,
  };
  return (
    <Choice
      searchable
      {...asFilter}
      {...props}
      data={branches.map(({ id, name }) => ({ value: id, label: name }))}
      value={value}
      onChange={id => onChange(id)}
    />
  );
}

const SUGGESTIONS = 20;
const labelOf = ({ fullName, employeeNumber, email }: Employee): string =>
  `${fullName} (${employeeNumber ?? email})`;

type EmployeePickerProps = PickerProps & {
  /** Offer only approvers and HR. */
  managersOnly?: boolean;
  /** Also offer those who have left or are deactivated. */
  leaversToo?: boolean;
};

/** Searches on the server, so it suits a company of any size. For HR. */
export function EmployeePicker({
  value = null,
  onChange,
  managersOnly,
  leaversToo,
  ...props
}: EmployeePickerProps): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [settled] = useDebouncedValue(typed, 200);
  const { data: chosen } = useRead(
    peopleCalls.read,
    { params: { id: value ?? '' } },
    { enabled: value !== null },
  );
  const search =
    chosen && settled === labelOf(chosen) ? '' : settled.slice(0, 200);
  const { data: matches } = useRead(
    peopleCalls.list,
    {
      query: {
        search,
        managers: managersOnly,
        status: leaversToo ? undefined : 'active',
        limit: SUGGESTIONS,
      },
    },
    { keepLast: true },
  );
  const found = [chosen ?? [], matches?.items ?? []].flat();
  const options = new Map(found.map(person => [person.id, person]));
  return (
    <Choice
      searchable
      placeholder={t('office.kit.findEmployee')}
      aria-label={props.label ? undefined : t('common.employee')}
      {...props}
      data={[...options].map(([id, person]) => ({
        value: id,
        label: labelOf(person),
      }))}
      renderOption={({ option }) => {
        const { jobTitle, branchName, left } = options.get(option.value) ?? {};
        return (
          <div>
            {option.label}
            <Text size="xs" aria-hidden>
              {[jobTitle, branchName, left && t('people.employees.left')]
                .filter(Boolean)
                .join(' · ')}
            </Text>
          </div>
        );
      }}
      filter={({ options: all }) => all}
      onSearchChange={setTyped}
      value={value}
      onChange={id => onChange(id)}
    />
  );
}

type Unbound<Props> = Omit<Props, 'value' | 'onChange'>;

export function BranchField<V extends FieldValues, R>({
  form,
  name,
  ...props
}: FieldProps<V, R, Unbound<PickerProps>>): ReactNode {
  return (
    <BranchPicker
      {...props}
      {...useBinding<V, R, string | null>(form, name, null)}
    />
  );
}

export function EmployeeField<V extends FieldValues, R>({
  form,
  name,
  ...props
}: FieldProps<V, R, Unbound<EmployeePickerProps>>): ReactNode {
  return (
    <EmployeePicker
      {...props}
      {...useBinding<V, R, string | null>(form, name, null)}
    />
  );
}
