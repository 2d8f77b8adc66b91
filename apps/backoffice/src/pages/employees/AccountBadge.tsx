import type { Employee } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge, useFormat } from '../../kit';

const TONES = {
  active: 'good',
  notActivated: 'warn',
  inactive: 'muted',
  left: 'muted',
} as const;

export function AccountBadge({
  employee: { status, activated, left, leaveDate },
}: {
  employee: Employee;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (status === 'active' && leaveDate) {
    return (
      <StatusBadge tone="info">
        {t('office.employees.leavesOn', { date: format.date(leaveDate) })}
      </StatusBadge>
    );
  }
  const state = left
    ? 'left'
    : status === 'active' && !activated
      ? 'notActivated'
      : status;
  return (
    <StatusBadge tone={TONES[state]}>
      {t(`people.employees.${state}`)}
    </StatusBadge>
  );
}
