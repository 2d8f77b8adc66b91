import { useRead } from '@attendance/client';
import { balanceCalls } from '@attendance/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Icon, Stack, Text } from '../../components';
import { useStack } from '../../navigation/routes';
import { BalanceFigures } from './BalanceFigures';

export function LeaveBalanceCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStack();
  const { data, error } = useRead(balanceCalls.read);
  return (
    <Card onPress={() => navigation.navigate('LeaveBalance')}>
      <Stack row gap={8}>
        <Icon icon={TreePalm} color="good" size={20} />
        <Stack grow>
          <Text variant="label">
            {t('requests.balance.title')} {data?.year}
          </Text>
        </Stack>
        <Icon icon={ChevronRight} color="muted" size={20} />
      </Stack>
      {error && !data ? (
        <Text color="muted">{t('requests.balance.unavailable')}</Text>
      ) : (
        <BalanceFigures balance={data} />
      )}
    </Card>
  );
}
