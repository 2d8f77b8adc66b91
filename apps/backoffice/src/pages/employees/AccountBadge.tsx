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
  employee: { status, activated, left, leaveDate, returnsOn },
}: {
  employee: Employee;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const date = returnsOn ?? (status === 'active' && leaveDate);
  if (date) {
    return (
      <StatusBadge tone="info">
        {t(`people.employees.${returnsOn ? 'returnsOn' : 'leavesOn'}`, {
          date: format.date(date),
        })}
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
