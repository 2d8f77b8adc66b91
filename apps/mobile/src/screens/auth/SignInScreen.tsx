import { useLanguage, useSchemaForm } from '@attendance/client';
import { SignInFields, accountRefusals, say } from '@attendance/contract';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Server from 'lucide-react-native/icons/server';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  IconButton,
  Page,
  Stack,
  TextField,
} from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { useStoreSelector } from '../../redux/store';
import { inBrowser } from '../../services/config';
import { serverUrl } from '../../session/session';
import { useSignIn } from '../../session/useSignIn';
import { sizes } from '../../themes/theme';
import { SignInExtras } from './SignInExtras';
import { EmailField } from './EmailField';
import { RefusalBanner } from './RefusalBanner';
import { ServerSheet } from './ServerSheet';
import { Welcome } from './Welcome';

export function SignInScreen({
  navigation,
  route,
}: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { endedBy, lastEmail } = useStoreSelector(state => state.session);
  const [choosingServer, setChoosingServer] = useState(!serverUrl());
  const form = useSchemaForm(SignInFields, {
    email: route.params?.email ?? lastEmail,
    password: '',
  });
  const signIn = useSignIn();

  const withServer = (go: () => void) => () =>
    serverUrl() ? go() : setChoosingServer(true);
  const submit = withServer(
    form.handleSubmit(credentials => signIn.mutate(credentials)),
  );

  return (
    <Page
      gutter={sizes.wideGutter}
      actions={
        !inBrowser && (
          <IconButton
            icon={Server}
            color="muted"
            label={t('auth.server.title')}
            onPress={() => setChoosingServer(true)}
          />
        )
      }
    >
      <Welcome title={t('auth.welcome')} subtitle={t('auth.subtitle')} />
      {endedBy && signIn.isIdle && (
        <Banner
          tone="warn"
          title={say(accountRefusals[endedBy].wording, language)}
          message={
            endedBy === 'other_device' ? t('auth.otherDeviceHint') : undefined
          }
        />
      )}
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        control={form.control}
        name="password"
        label={t('auth.password')}
        icon={LockKeyhole}
        secret
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <RefusalBanner error={signIn.error} hint={t('auth.noAccountHint')} />
      <Stack gap={4}>
        <Button
          label={t('auth.signIn')}
          busy={signIn.isPending}
          onPress={submit}
        />
        <Button
          variant="link"
          label={t('auth.haveCode')}
          onPress={withServer(() =>
            navigation.navigate('Activation', {
              email: form.getValues('email'),
            }),
          )}
        />
      </Stack>
      <SignInExtras onChoose={signIn.mutate} />
      {choosingServer && (
        <ServerSheet onClose={() => setChoosingServer(false)} />
      )}
    </Page>
  );
}
