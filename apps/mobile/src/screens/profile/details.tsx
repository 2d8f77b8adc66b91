import { useLanguage } from '@attendance/client';
import type { Employee } from '@attendance/contract';
import { formatWeekday, zoneLabel } from '@attendance/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Detail, Text } from '../../components';
import { useDates } from '../../hooks/useDates';

interface Props {
  employee: Employee;
}

export function PersonalDetails({ employee }: Props): ReactElement {
  const { t } = useTranslation();
  const dates = useDates();
  const notSet = t('people.notSet');
  return (
    <Card>
      <Detail label={t('people.field.email')} value={employee.email} />
      <Detail
        label={t('people.field.phoneNumber')}
        value={employee.phoneNumber ?? notSet}
      />
      <Detail
        label={t('people.field.birthDate')}
        value={employee.birthDate ? dates.date(employee.birthDate) : notSet}
      />
      <Detail
        label={t('people.field.nationalId')}
        value={employee.nationalId ?? notSet}
      />
      <Detail
        label={t('people.field.address')}
        value={employee.address ?? notSet}
      />
    </Card>
  );
}

export function JobDetails({ employee }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const dates = useDates();
  const { branchName, timeZone, workWeek, leaveDate } = employee;
  return (
    <>
      <Card>
        <Detail
          label={t('people.field.employeeNumber')}
          value={employee.employeeNumber}
        />
        <Detail label={t('people.field.jobTitle')} value={employee.jobTitle} />
        <Detail
          label={t('people.field.department')}
          value={employee.department}
        />
        <Detail
          label={t('people.field.role')}
          value={t(`common.role.${employee.role}`)}
        />
        <Detail
          label={t('people.field.branchId')}
          value={branchName && `${branchName} (${zoneLabel(timeZone)})`}
        />
        <Detail
          label={t('people.field.managerId')}
          value={employee.managerName}
        />
        <Detail
          label={t('people.field.defaultShiftId')}
          value={employee.defaultShiftName}
        />
        {workWeek && (
          <Detail
            label={t('people.field.workWeek')}
            value={workWeek.map(day => formatWeekday(day, language)).join(', ')}
          />
        )}
        <Detail
          label={t('people.field.joinDate')}
          value={dates.date(employee.joinDate)}
        />
        {leaveDate && (
          <Detail
            label={t('people.field.leaveDate')}
            value={dates.date(leaveDate)}
          />
        )}
        <Detail
          label={t('people.field.annualLeaveDays')}
          value={employee.annualLeaveDays}
        />
      </Card>
      <Text variant="caption" color="muted">
        {t('people.profile.jobNote')}
      </Text>
    </>
  );
}
