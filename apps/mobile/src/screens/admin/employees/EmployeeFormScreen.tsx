import { useRead } from '@attendance/client';
import { peopleCalls } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, QueryState } from '../../../components';
import type { ScreenProps } from '../../../navigation/routes';
import { EmployeeForm } from './EmployeeForm';

export function EmployeeFormScreen({
  route,
}: ScreenProps<'EmployeeForm'>): ReactElement {
  const { t } = useTranslation();
  const id = route.params?.id ?? '';
  const employee = useRead(
    peopleCalls.read,
    { params: { id } },
    { enabled: id !== '' },
  );
  if (!id || (employee.data && employee.error?.status !== 403))
    return <EmployeeForm employee={employee.data} />;
  return (
    <Page title={t('people.employees.edit')}>
      <QueryState query={employee}>{() => null}</QueryState>
    </Page>
  );
}
