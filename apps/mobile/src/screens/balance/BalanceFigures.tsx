import { balanceWarning, dayCount } from '@attendance/client';
import type { BalanceStatement } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider, Figure, Stack, Text } from '../../components';

export function BalanceFigures({
  balance,
}: {
  balance: BalanceStatement | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const figure = (name: 'remaining' | 'pending' | 'used') => ({
    caption: t(`requests.balance.${name}`),
    value: balance ? dayCount(balance[name]) : '–',
  });
  const warning = balance && balanceWarning(balance);
  return (
    <>
      {' '}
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
      {warning && (
        <Text center variant="caption" color="warn">
          {warning}
        </Text>
      )}
    </>
  );
}
