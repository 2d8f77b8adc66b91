import { usePages } from '@attendance/client';
import {
  EmployeeStatus,
  Role,
  peopleCalls,
  type ActivationSlip,
} from '@attendance/contract';
import { Button } from '@mantine/core';
import { FileUp, Printer, Users } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useNavigate } from 'react-router';
import {
  BranchPicker,
  Choice,
  Page,
  PagedTable,
  PersonCell,
  SearchBox,
  Toolbar,
  useUrlState,
} from '../../kit';
import { AccountBadge } from './AccountBadge';
import { NewEmployeeDialog } from './EmployeeDialogs';
import { IssueSlipsDialog, SlipsDialog } from './SlipDialogs';

export default function EmployeesPage(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const [search, setSearch] = useUrlState('search');
  const [branchId, setBranchId] = useUrlState('branch');
  const [role, setRole] = useUrlState('role');
  const [status, setStatus] = useUrlState('status');
  const [dialog, setDialog] = useState<'add' | 'issue'>();
  const [slips, setSlips] = useState<ActivationSlip[]>();
  const employees = usePages(
    peopleCalls.list,
    {
      query: {
        search,
        branchId,
        role: Role.safeParse(role).data,
        status: EmployeeStatus.safeParse(status).data,
      },
    },
    { keepLast: true },
  );
  const close = (): void => setDialog(undefined);
  return (
    <Page
      title={t('people.employees.title')}
      actions={
        <>
          <Button
            variant="default"
            leftSection={<Printer size={16} />}
            onClick={() => setDialog('issue')}
          >
            {t('office.slips.title')}
          </Button>
          <Button
            variant="default"
            leftSection={<FileUp size={16} />}
            component={Link}
            to="/employees/import"
          >
            {t('office.import.open')}
          </Button>
          <Button onClick={() => setDialog('add')}>
            {t('people.employees.add')}
          </Button>
        </>
      }
    >
      <Toolbar>
        <SearchBox
          label={t('people.employees.search')}
          initial={search}
          onSearch={setSearch}
        />
        <BranchPicker value={branchId} onChange={setBranchId} />
        <Choice
          aria-label={t('people.field.role')}
          placeholder={t('office.employees.allRoles')}
          clearable
          w={160}
          data={Role.options.map(value => ({
            value,
            label: t(`common.role.${value}`),
          }))}
          value={role ?? null}
          onChange={setRole}
        />
        <Choice
          aria-label={t('common.status')}
          placeholder={t('office.employees.anyStatus')}
          clearable
          w={160}
          data={EmployeeStatus.options.map(value => ({
            value,
            label: t(`people.employees.${value}`),
          }))}
          value={status ?? null}
          onChange={setStatus}
        />
      </Toolbar>
      <PagedTable
        label={t('people.employees.title')}
        query={employees}
        rowKey={person => person.id}
        onOpen={person => navigate(`/employees/${person.id}`)}
        empty={{
          icon: Users,
          title: t('people.employees.empty'),
          hint: t('people.employees.emptyText'),
        }}
        columns={[
          {
            header: t('common.name'),
            cell: person => (
              <PersonCell name={person.fullName} details={[person.email]} />
            ),
          },
          {
            header: t('people.field.employeeNumber'),
            cell: person => person.employeeNumber,
          },
          { header: t('common.branch'), cell: person => person.branchName },
          {
            header: t('people.field.jobTitle'),
            cell: person => person.jobTitle,
          },
          {
            header: t('people.field.managerId'),
            cell: person => person.managerName,
          },
          {
            header: t('people.field.role'),
            cell: person => t(`common.role.${person.role}`),
          },
          {
            header: t('common.status'),
            cell: person => <AccountBadge employee={person} />,
          },
        ]}
      />
      {dialog === 'add' && (
        <NewEmployeeDialog
          onCreated={slip => setSlips([slip])}
          onClose={close}
        />
      )}
      {dialog === 'issue' && (
        <IssueSlipsDialog
          branchId={branchId}
          onIssued={setSlips}
          onClose={close}
        />
      )}
      {slips && !dialog && (
        <SlipsDialog slips={slips} onClose={() => setSlips(undefined)} />
      )}
    </Page>
  );
}
