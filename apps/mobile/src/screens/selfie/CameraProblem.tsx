import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Stack } from '../../components';
import { useStack } from '../../navigation/routes';
import type { CameraFault } from '../../services/camera';
import { openPhoneSettings } from '../../services/permissions';

interface Props {
  fault: CameraFault;
  /** Left out when the system will not ask again. */
  onRetry?(): void;
}

export function CameraProblem({ fault, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useStack();
  const denied = fault === 'denied';
  return (
    <>
      <EmptyState
        icon={CameraOff}
        tone="warn"
        title={t(`selfie.camera.${fault}.title`)}
        message={t(`selfie.camera.${fault}.message`)}
      />
      <Stack gap={8}>
        {onRetry && (
          <Button
            label={t(denied ? 'selfie.camera.allow' : 'common.retry')}
            onPress={onRetry}
          />
        )}
        {denied && (
          <Button
            variant={onRetry ? 'secondary' : 'primary'}
            label={t('shell.openSettings')}
            onPress={openPhoneSettings}
          />
        )}
        <Button
          variant="link"
          label={t('selfie.otherMethod')}
          onPress={navigation.goBack}
        />
      </Stack>
    </>
  );
}
