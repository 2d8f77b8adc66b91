import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Page } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { BalanceStatement } from './BalanceStatement';

export function LeaveBalanceScreen({
  navigation,
}: ScreenProps<'LeaveBalance'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Page
      title={t('requests.balance.title')}
      refreshable
      footer={
        <Button
          label={t('requests.balance.ask')}
          onPress={() => navigation.navigate('NewRequest', { type: 'annual' })}
        />
      }
    >
      <BalanceStatement />
    </Page>
  );
}
