import Camera from 'lucide-react-native/icons/camera';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconDisc, Page, Stack, Text } from '../../components';
import { usePreferences } from '../../hooks/usePreferences';
import type { ScreenProps } from '../../navigation/routes';
import { requestLocationPermission } from '../../services/permissions';
import { sizes } from '../../themes/theme';
import { Welcome } from './Welcome';

const NEEDS = [
  { name: 'location', icon: MapPin },
  { name: 'biometrics', icon: FingerprintPattern },
  { name: 'camera', icon: Camera },
] as const;

export function PermissionPrimerScreen({
  navigation,
}: ScreenProps<'PermissionPrimer'>): ReactElement {
  const { t } = useTranslation();
  const [, change] = usePreferences();

  /** Whatever the answer, Clock asks again or points to the settings. */
  function moveOn(): void {
    change({ primerSeen: true });
    navigation.replace('Tabs');
  }

  return (
    <Page
      gutter={sizes.wideGutter}
      footer={
        <>
          <Button
            label={t('auth.primer.allow')}
            onPress={() => requestLocationPermission().finally(moveOn)}
          />
          <Button
            variant="link"
            label={t('auth.primer.later')}
            onPress={moveOn}
          />
        </>
      }
    >
      <Welcome
        title={t('auth.primer.title')}
        subtitle={t('auth.primer.subtitle')}
      />
      <Stack gap={16}>
        {NEEDS.map(({ name, icon }) => (
          <Stack key={name} row gap={16}>
            <IconDisc icon={icon} size={52} />
            <Stack grow gap={0}>
              <Text variant="title">{t(`auth.primer.${name}.name`)}</Text>
              <Text color="muted">{t(`auth.primer.${name}.reason`)}</Text>
            </Stack>
          </Stack>
        ))}
      </Stack>
    </Page>
  );
}
