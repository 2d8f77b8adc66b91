import { useRead } from '@attendance/client';
import { faceCalls, type Employee } from '@attendance/contract';
import { Anchor, SimpleGrid, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Facts, Section, useBranches, useFormat } from '../../kit';
import { PlannedChanges } from './PlannedChanges';

export function RecordPanel({ employee }: { employee: Employee }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: face } = useRead(faceCalls.readFor, {
    params: { id: employee.id },
  });
  const extraBranches = useBranches().filter(({ id }) =>
    employee.extraBranchIds.includes(id),
  );
  const date = (value: string | null): string | null =>
    value && format.date(value);
  const manager = employee.managerId && (
    <Anchor component={Link} to={`/employees/${employee.managerId}`}>
      {employee.managerName}
    </Anchor>
  );
  return (
    <Stack>
      <PlannedChanges employee={employee} />
      <SimpleGrid cols={{ base: 1, lg: 2 }}>
        <Section title={t('people.profile.job')}>
          <Facts
            facts={[
              [t('people.field.employeeNumber'), employee.employeeNumber],
              [t('people.field.jobTitle'), employee.jobTitle],
              [t('people.field.department'), employee.department],
              [t('people.field.managerId'), manager],
              [t('people.field.branchId'), employee.branchName],
              [
                t('people.field.extraBranchIds'),
                extraBranches.map(({ name }) => name).join(', ') || null,
              ],
              [t('people.field.defaultShiftId'), employee.defaultShiftName],
              [
                t('people.field.workWeek'),
                employee.workWeek?.map(format.weekday).join(', ') ??
                  t('office.employees.companyWeek'),
              ],
              [t('people.field.joinDate'), date(employee.joinDate)],
              [t('people.field.leaveDate'), date(employee.leaveDate)],
              [t('people.field.annualLeaveDays'), employee.annualLeaveDays],
              [
                t('people.field.fieldWorker'),
                t(
                  employee.fieldWorker
                    ? 'office.audit.value.true'
                    : 'office.audit.value.false',
                ),
              ],
              [
                t('office.employees.earlierPeriods'),
                employee.earlierPeriods
                  .map(({ from, to }) => `${date(from)} – ${date(to)}`)
                  .join(', ') || null,
              ],
            ]}
          />
        </Section>
        <Stack>
          <Section title={t('people.profile.personal')}>
            <Facts
              facts={[
                [t('people.field.phoneNumber'), employee.phoneNumber],
                [t('people.field.birthDate'), date(employee.birthDate)],
                [t('people.field.nationalId'), employee.nationalId],
                [t('people.field.address'), employee.address],
              ]}
            />
          </Section>
          <Section title={t('people.employees.account')}>
            <Facts
              facts={[
                [t('people.field.email'), employee.email],
                [t('people.field.role'), t(`common.role.${employee.role}`)],
                [
                  t('office.employees.phone'),
                  t(
                    employee.activeDeviceId
                      ? 'office.employees.signedIn'
                      : 'office.employees.signedOut',
                  ),
                ],
                [
                  t('people.profile.face'),
                  face && t(`people.face.${face.state}`),
                ],
              ]}
            />
          </Section>
        </Stack>
      </SimpleGrid>
    </Stack>
  );
}
