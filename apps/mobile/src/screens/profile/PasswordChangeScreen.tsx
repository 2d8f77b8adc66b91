import { useSchemaForm, useWrite } from '@attendance/client';
import { PasswordChange, accountCalls } from '@attendance/contract';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, TextField, toast } from '../../components';
import { SaveButton } from '../../components/buttons/SaveButton';
import type { ScreenProps } from '../../navigation/routes';

export function PasswordChangeScreen({
  navigation,
}: ScreenProps<'PasswordChange'>): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(PasswordChange, {
    currentPassword: '',
    newPassword: '',
  });
  const change = useWrite(accountCalls.changePassword, {
    onSuccess() {
      toast(t('people.password.changed'));
      navigation.goBack();
    },
  });
  return (
    <Page
      title={t('people.password.title')}
      footer={
        <SaveButton form={form} onSave={body => change.mutateAsync({ body })} />
      }
    >
      <TextField
        control={form.control}
        name="currentPassword"
        label={t('people.password.current')}
        icon={KeyRound}
        secret
        autoComplete="current-password"
      />
      <TextField
        control={form.control}
        name="newPassword"
        label={t('people.password.next')}
        hint={t('people.password.hint')}
        icon={KeyRound}
        secret
        autoComplete="new-password"
      />
    </Page>
  );
}
