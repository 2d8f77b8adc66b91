import Camera from 'lucide-react-native/icons/camera';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { Banner, Button, Page, Text, toast } from '../../components';
import {
  FrontCamera,
  type CameraFault,
  type FrontCameraHandle,
} from '../../services/camera';
import { makeStyles, radii } from '../../themes/theme';
import { OvalGuide } from './OvalGuide';
import type { Pose, PosedShot } from './usePhotoSeries';

interface Props {
  title: string;
  pose: Pose;
  step: number;
  steps: number;
  /** What was wrong with the last try. */
  advice?: string;
  reassurance?: string;
  onShot(shot: PosedShot): void;
  onFault(fault: CameraFault): void;
}

export function CaptureStep({
  title,
  pose,
  step,
  steps,
  advice,
  reassurance,
  onShot,
  onFault,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const camera = useRef<FrontCameraHandle>(null);
  const [state, setState] = useState<'starting' | 'ready' | 'taking'>(
    'starting',
  );
  const instruction = t(`selfie.pose.${pose}.title`);

  // The focus stays on the button, so a screen reader would miss the next instruction.
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(instruction),
    [instruction],
  );

  async function take(): Promise<void> {
    setState('taking');
    const shot = await camera.current?.capture().catch(() => undefined);
    setState('ready');
    if (shot) onShot({ ...shot, pose });
    else toast(t('selfie.captureFailed'), 'bad');
  }

  return (
    <Page
      title={title}
      footer={
        <Button
          icon={Camera}
          label={t('selfie.take')}
          disabled={state === 'starting'}
          busy={state === 'taking'}
          onPress={take}
        />
      }
    >
      {advice && <Banner tone="bad" title={advice} message={reassurance} />}
      {/* Above the viewfinder, so that the eyes stay near the lens. */}
      <View>
        <Text variant="caption" color="good" weight="bold" center>
          {t('selfie.step', { step, steps })}
        </Text>
        <Text variant="heading" center>
          {instruction}
        </Text>
        {!advice && (
          <Text color="muted" center>
            {t(`selfie.pose.${pose}.hint`)}
          </Text>
        )}
      </View>
      <View style={styles.viewfinder}>
        <FrontCamera
          ref={camera}
          onReady={() => setState('ready')}
          onFault={onFault}
        />
        <OvalGuide
          turn={pose === 'left' || pose === 'right' ? pose : undefined}
        />
      </View>
    </Page>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  viewfinder: {
    flexGrow: 1,
    minHeight: 160,
    borderRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: colors.field,
  },
}));
