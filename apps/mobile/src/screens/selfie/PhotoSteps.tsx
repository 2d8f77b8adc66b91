import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ErrorBanner, Loading, Page } from '../../components';
import type { CameraFault } from '../../services/camera';
import { CameraProblem } from './CameraProblem';
import { CaptureStep } from './CaptureStep';
import { ReviewCircles } from './ReviewCircles';
import { useCameraAccess } from './useCameraAccess';
import { usePhotoSeries, type Script } from './usePhotoSeries';

interface Props {
  title: string;
  script: Script;
  sendLabel: string;
  /** Says why sending is taking long. */
  progress?: string;
  /** Follows the advice after a failed face check. */
  reassurance?: string;
}

/** Takes a script's photos one by one, shows them, and sends them. */
export function PhotoSteps({
  title,
  script,
  sendLabel,
  progress,
  reassurance,
}: Props): ReactElement {
  const { t } = useTranslation();
  const series = usePhotoSeries(script);
  const [permission, ask] = useCameraAccess();
  const [fault, setFault] = useState<CameraFault>();
  const { nextPose, refusal } = series;
  const problem = permission === 'granted' ? fault : 'denied';

  if (!nextPose) {
    return (
      <Page
        title={title}
        footer={
          <>
            <ErrorBanner error={refusal} />
            {progress && <Banner message={progress} />}
            <Button
              label={sendLabel}
              busy={series.sending}
              onPress={series.send}
            />
            <Button
              variant="secondary"
              label={t('selfie.retake')}
              disabled={series.sending}
              onPress={series.retake}
            />
          </>
        }
      >
        <ReviewCircles shots={series.shots} />
      </Page>
    );
  }

  if (problem) {
    const retry = (): void => {
      setFault(undefined);
      ask();
    };
    return (
      <Page title={title}>
        {permission ? (
          <CameraProblem
            fault={problem}
            onRetry={permission === 'blocked' ? undefined : retry}
          />
        ) : (
          <Loading />
        )}
      </Page>
    );
  }

  return (
    <CaptureStep
      title={title}
      pose={nextPose}
      step={series.shots.length + 1}
      steps={series.total}
      advice={refusal?.message}
      reassurance={refusal?.code === 'face_check' ? reassurance : undefined}
      onShot={series.add}
      onFault={setFault}
    />
  );
}
