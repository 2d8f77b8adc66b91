import { unlink } from '@dr.pogodin/react-native-fs';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useState,
  type JSX,
} from 'react';
import { AppState, StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
  type CameraPhotoOutput,
} from 'react-native-vision-camera';
import {
  JPEG_QUALITY,
  shotSize,
  type FrontCameraProps,
  type Shot,
} from './types';

export type * from './types';

/** The list of cameras is empty for a moment after start-up. */
const DISCOVERY_MS = 3000;

/**
 * The camera's own file keeps rotation and mirroring as an EXIF tag, at a size
 * of its choosing. Drawing it again puts both into the pixels.
 */
async function takeShot(output: CameraPhotoOutput): Promise<Shot> {
  const photo = await output.capturePhoto({ enableShutterSound: false }, {});
  const full = await photo.toImageAsync().finally(() => photo.dispose());
  const small = await full.resizeAsync(...shotSize(full.width, full.height));
  const path = await small.saveToTemporaryFileAsync('jpg', JPEG_QUALITY);
  const uri = `file://${path}`;
  return {
    uri,
    upload: { uri, name: 'selfie.jpg', type: 'image/jpeg' },
    discard: () => void unlink(path).catch(() => undefined),
  };
}

/** The front camera's viewfinder, filling its parent. Mount it only with the permission. */
export function FrontCamera({
  ref,
  onReady,
  onFault,
}: FrontCameraProps): JSX.Element | null {
  const device = useCameraDevice('front');
  const output = usePhotoOutput({
    targetResolution: CommonResolutions.HD_4_3,
    containerFormat: 'jpeg',
  });
  const outputs = useMemo(() => [output], [output]);
  const [inFront, setInFront] = useState(true);
  const reportMissing = useEffectEvent(() => onFault('missing'));

  useImperativeHandle(ref, () => ({ capture: () => takeShot(output) }));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      setInFront(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (device) return;
    const timer = setTimeout(() => reportMissing(), DISCOVERY_MS);
    return () => clearTimeout(timer);
  }, [device]);

  if (!device) return null;
  return (
    <Camera
      device={device}
      outputs={outputs}
      isActive={inFront}
      mirrorMode="on"
      orientationSource="interface"
      resizeMode="cover"
      // Android's default surface ignores clipping.
      implementationMode="compatible"
      onStarted={onReady}
      onError={() => onFault('failed')}
      style={StyleSheet.absoluteFill}
    />
  );
}
