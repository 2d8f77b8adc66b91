import { useQuery } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Text } from '../../components';
import { ServerFields } from '../../session/server-address';
import { appLink } from '../../session/slip';

const APK = '/me/hadir.apk';
const APP_CONNECTS = ServerFields.safeParse({
  address: location.origin,
}).success;

/** The company's own build, if the server has one, and the way from a slip into the installed app. */
export function AppOffer({ login }: { login?: string }): ReactElement {
  const { t } = useTranslation();
  const { data: hasApk } = useQuery({
    queryKey: [APK],
    enabled: APP_CONNECTS,
    queryFn: async () => (await fetch(APK, { method: 'HEAD' })).ok,
  });
  return (
    <Card>
      <Text variant="caption" color="muted">
        {t(APP_CONNECTS ? 'phone.app.needed' : 'phone.app.needsHttps')}
      </Text>
      {hasApk && (
        <Button
          compact
          variant="secondary"
          icon={Download}
          label={t('phone.app.download')}
          onPress={() => location.assign(APK)}
        />
      )}
      {login && APP_CONNECTS ? (
        <Button
          compact
          variant="secondary"
          icon={Smartphone}
          label={t('phone.app.open')}
          onPress={() =>
            location.assign(appLink({ server: location.origin, login }))
          }
        />
      ) : null}
    </Card>
  );
}
