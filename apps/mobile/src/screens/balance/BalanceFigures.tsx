import { dayCount } from '@attendance/client';
import type { LeaveBalance } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider, Figure, Stack } from '../../components';

export function BalanceFigures({
  balance,
}: {
  balance: LeaveBalance | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const figure = (name: 'remaining' | 'pending' | 'used') => ({
    caption: t(`requests.balance.${name}`),
    value: balance ? dayCount(balance[name]) : '–',
  });
  return (
    <Stack row gap={4}>
      <Figure
        {...figure('remaining')}
        color={balance && balance.remaining < 0 ? 'bad' : 'good'}
      />
      <Divider vertical />
      <Figure
        {...figure('pending')}
        color={balance?.pending ? 'warn' : 'text'}
      />
      <Divider vertical />
      <Figure {...figure('used')} color="text" />
    </Stack>
  );
}
