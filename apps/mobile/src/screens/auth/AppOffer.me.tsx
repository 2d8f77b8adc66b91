import { useQuery } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Text } from '../../components';
import { appLink } from '../../session/slip';

const APK = '/me/hadir.apk';

/** The company's own build, if the server has one, and the way from a slip into the installed app. */
export function AppOffer({ login }: { login?: string }): ReactElement {
  const { t } = useTranslation();
  const { data: hasApk } = useQuery({
    queryKey: [APK],
    queryFn: async () => (await fetch(APK, { method: 'HEAD' })).ok,
  });
  return (
    <Card>
      <Text variant="caption" color="muted">
        {t('phone.app.needed')}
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
      {login ? (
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
