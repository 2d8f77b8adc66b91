import { usePages } from '@attendance/client';
import { educationCalls, type Employee } from '@attendance/contract';
import { GraduationCap } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedTable } from '../../kit';

export function EducationPanel({
  employee,
}: {
  employee: Employee;
}): ReactNode {
  const { t } = useTranslation();
  const entries = usePages(educationCalls.list, {
    query: { employeeId: employee.id },
  });
  return (
    <PagedTable
      label={t('people.profile.education')}
      query={entries}
      rowKey={entry => entry.id}
      empty={{
        icon: GraduationCap,
        title: t('people.education.empty'),
        hint: t('office.employees.educationHint'),
      }}
      columns={[
        {
          header: t('people.education.level'),
          cell: entry => t(`people.education.levels.${entry.level}`),
        },
        {
          header: t('people.education.institution'),
          cell: entry => entry.institution,
        },
        { header: t('office.employees.major'), cell: entry => entry.major },
        {
          header: t('people.education.startYear'),
          cell: entry => entry.startYear,
        },
        {
          header: t('people.education.endYear'),
          cell: entry => entry.endYear ?? '–',
        },
      ]}
    />
  );
}
