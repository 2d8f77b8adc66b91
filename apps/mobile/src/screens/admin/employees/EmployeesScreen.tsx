import { usePages } from '@attendance/client';
import {
  EmployeeStatus,
  peopleCalls,
  type Employee,
} from '@attendance/contract';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  FilterChips,
  IconButton,
  Page,
  PagedList,
  Row,
  SearchInput,
} from '../../../components';
import { useDebounced } from '../../../hooks/useDebounced';
import { useStack } from '../../../navigation/routes';

export function EmployeesScreen(): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const [typed, setTyped] = useState('');
  const [status, setStatus] = useState<Employee['status']>('active');
  const search = useDebounced(typed.trim());
  const employees = usePages(
    peopleCalls.list,
    { query: { search, status, limit: 50 } },
    { keepLast: true },
  );

  const header = (
    <>
      <SearchInput
        label={t('people.employees.search')}
        value={typed}
        onChange={setTyped}
      />
      <FilterChips
        label={t('common.status')}
        options={EmployeeStatus.options.map(value => ({
          value,
          label: t(`people.employees.${value}`),
        }))}
        value={status}
        onChange={setStatus}
      />
    </>
  );
  return (
    <Page
      title={t('people.employees.title')}
      scroll={false}
      actions={
        <IconButton
          filled
          icon={Plus}
          label={t('people.employees.add')}
          onPress={() => stack.navigate('EmployeeForm')}
        />
      }
    >
      <PagedList
        query={employees}
        header={header}
        gap={0}
        renderItem={employee => <EmployeeRow employee={employee} />}
        empty={{
          icon: Users,
          title: t('people.employees.empty'),
          message: t('people.employees.emptyText'),
        }}
      />
    </Page>
  );
}

/** Memoised, so that a new page or a typed letter does not draw every row again. */
const EmployeeRow = memo(function EmployeeRow({
  employee,
}: {
  employee: Employee;
}): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const { id, fullName, jobTitle, role, branchName, status, activated } =
    employee;
  const waits = status === 'active' && !activated;
  return (
    <Row
      leading={<Avatar name={fullName} />}
      title={fullName}
      subtitle={[
        jobTitle ?? t(`common.role.${role}`),
        branchName,
        waits && t('people.employees.notActivated'),
      ]
        .filter(Boolean)
        .join(' · ')}
      onPress={() => stack.navigate('EmployeeForm', { id })}
    />
  );
});
