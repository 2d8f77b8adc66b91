import type { Employee } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../kit';

const TONES = {
  active: 'good',
  notActivated: 'warn',
  inactive: 'muted',
} as const;

export function AccountBadge({
  employee: { status, activated },
}: {
  employee: Employee;
}): ReactNode {
  const { t } = useTranslation();
  const state = status === 'active' && !activated ? 'notActivated' : status;
  return (
    <StatusBadge tone={TONES[state]}>
      {t(`people.employees.${state}`)}
    </StatusBadge>
  );
}
