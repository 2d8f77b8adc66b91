import { useRead } from '@attendance/client';
import { peopleCalls, type Employee } from '@attendance/contract';
import { Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { Page, PageTabs, QueryState } from '../../kit';
import type { EmployeePanel } from '../area';
import { areas } from '../areas';
import { AuditTable } from '../company/AuditTable';
import { AccountBadge } from './AccountBadge';
import { DocumentsPanel } from './DocumentsPanel';
import { EducationPanel } from './EducationPanel';
import { EmployeeActions } from './EmployeeActions';
import { RecordPanel } from './RecordPanel';

const PANELS: EmployeePanel[] = [
  { id: 'record', label: 'office.employees.record', Panel: RecordPanel },
  ...areas.flatMap(area => area.employeePanels ?? []),
  { id: 'documents', label: 'people.profile.documents', Panel: DocumentsPanel },
  { id: 'education', label: 'people.profile.education', Panel: EducationPanel },
  {
    id: 'history',
    label: 'office.employees.history',
    Panel: ({ employee }) => <AuditTable subjectId={employee.id} />,
  },
];

function Heading({ employee }: { employee: Employee }): ReactNode {
  return (
    <Group gap="xs">
      <AccountBadge employee={employee} />
      {[employee.jobTitle, employee.branchName, employee.employeeNumber]
        .filter(Boolean)
        .join(' · ')}
    </Group>
  );
}

export default function EmployeePage(): ReactNode {
  const { t } = useTranslation();
  const { id = '' } = useParams();
  const read = useRead(peopleCalls.read, { params: { id } });
  return (
    <Page
      title={read.data?.fullName ?? t('common.employee')}
      subtitle={read.data && <Heading employee={read.data} />}
      actions={read.data && <EmployeeActions employee={read.data} />}
      back={{ to: '/employees', label: t('people.employees.title') }}
    >
      <QueryState query={read}>
        {employee => (
          <PageTabs
            key={employee.id}
            tabs={PANELS.map(({ id: tab, label, Panel }) => ({
              id: tab,
              label: t(label),
              content: <Panel employee={employee} />,
            }))}
          />
        )}
      </QueryState>
    </Page>
  );
}
