import { useSchemaForm } from '@attendance/client';
import { ACTIVATION_CODE_DIGITS, ActivationFields } from '@attendance/contract';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Page, TextField, bound } from '../../components';
import { CodeInput } from '../../components/inputs/CodeInput';
import { useUnsavedGuard } from '../../hooks/useUnsavedGuard';
import type { ScreenProps } from '../../navigation/routes';
import { useSignIn } from '../../session/useSignIn';
import { sizes } from '../../themes/theme';
import { EmailField } from './EmailField';
import { RefusalBanner } from './RefusalBanner';
import { Welcome } from './Welcome';

const CodeField = bound(CodeInput);

export function ActivationScreen({
  route,
}: ScreenProps<'Activation'>): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useSchemaForm(ActivationFields, {
    email: route.params.email,
    code: '',
    password: '',
  });
  const activate = useSignIn();
  const submit = handleSubmit(credentials => activate.mutate(credentials));
  useUnsavedGuard(formState.isDirty);

  return (
    <Page gutter={sizes.wideGutter}>
      <Welcome
        title={t('auth.activation.title')}
        subtitle={t('auth.activation.subtitle')}
      />
      <EmailField control={control} name="email" />
      <CodeField
        control={control}
        name="code"
        label={t('auth.activation.code')}
        digits={ACTIVATION_CODE_DIGITS}
      />
      <TextField
        control={control}
        name="password"
        label={t('auth.activation.password')}
        hint={t('auth.activation.passwordHint')}
        icon={LockKeyhole}
        secret
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <RefusalBanner
        error={activate.error}
        hint={t('auth.activation.refusedHint')}
      />
      <Button
        label={t('auth.activation.submit')}
        busy={activate.isPending}
        onPress={submit}
      />
    </Page>
  );
}
