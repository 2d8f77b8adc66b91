import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Detail, Page, Stack } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { chooseServer, serverUrl } from '../../session/session';
import { sizes } from '../../themes/theme';
import { AppOffer } from './AppOffer';
import { Welcome } from './Welcome';

/** Anyone can send a link, so its server is shown, and is used only after a tap. */
export function SlipScreen({
  navigation,
  route,
}: ScreenProps<'Slip'>): ReactElement {
  const { t } = useTranslation();
  const { server, login } = route.params;
  const usual = serverUrl();

  function goOn(screen: 'Activation' | 'SignIn'): void {
    chooseServer(server);
    navigation.navigate(screen, { email: login });
  }

  return (
    <Page gutter={sizes.wideGutter}>
      <Welcome title={t('auth.welcome')} subtitle={t('phone.slip.subtitle')} />
      <Detail label={t('phone.slip.login')} value={login} />
      <Detail label={t('auth.server.title')} value={server} />
      {usual !== '' && usual !== server && (
        <Banner
          tone="warn"
          title={t('phone.slip.otherServer')}
          message={t('phone.slip.otherServerHint', { usual })}
          action={{
            label: t('auth.server.reset'),
            onPress: () => navigation.replace('SignIn'),
          }}
        />
      )}
      <Stack gap={4}>
        <Button
          label={t('phone.slip.activate')}
          onPress={() => goOn('Activation')}
        />
        <Button
          variant="link"
          label={t('phone.slip.havePassword')}
          onPress={() => goOn('SignIn')}
        />
      </Stack>
      <AppOffer login={login} />
    </Page>
  );
}
