import type { Fix } from '@attendance/rules';
import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Stack, Text } from '../../../components';
import { readLocation } from '../../../services/location';
import {
  openPhoneSettings,
  requestLocationPermission,
} from '../../../services/permissions';

export function MyLocationButton({
  onFix,
}: {
  onFix(fix: Fix): void;
}): ReactElement {
  const { t } = useTranslation();
  const locate = useMutation({
    async mutationFn() {
      await requestLocationPermission();
      return (await readLocation()).fix;
    },
    onSuccess: fix => onFix(fix),
  });
  return (
    <Stack gap={6}>
      <Button
        compact
        variant="secondary"
        icon={LocateFixed}
        label={t('people.branches.useLocation')}
        busy={locate.isPending}
        onPress={() => locate.mutate()}
      />
      {locate.data && (
        <Text center variant="caption" color="muted">
          {t('people.branches.accuracy', {
            metres: Math.ceil(locate.data.accuracyM),
          })}
        </Text>
      )}
      {locate.isError && (
        <Banner
          tone="warn"
          message={t('people.branches.noLocation')}
          action={{
            label: t('shell.openSettings'),
            onPress: openPhoneSettings,
          }}
        />
      )}
    </Stack>
  );
}
