import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type CSSProperties,
  type JSX,
} from 'react';
import {
  JPEG_QUALITY,
  shotSize,
  type CameraFault,
  type FrontCameraProps,
  type Shot,
} from './types';

export type * from './types';

const FAULTS: Record<string, CameraFault> = {
  NotAllowedError: 'denied',
  NotFoundError: 'missing',
};

async function takeShot(video: HTMLVideoElement | null): Promise<Shot> {
  if (!video) throw new Error('The camera is closed');
  const [width, height] = shotSize(video.videoWidth, video.videoHeight);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  context?.scale(-1, 1);
  context?.drawImage(video, -width, 0, width, height);
  const type = 'image/jpeg';
  const jpeg = await canvas.convertToBlob({
    type,
    quality: JPEG_QUALITY / 100,
  });
  const uri = URL.createObjectURL(jpeg);
  return {
    uri,
    upload: new File([jpeg], 'selfie.jpg', { type }),
    discard: () => URL.revokeObjectURL(uri),
  };
}

export function FrontCamera({
  ref,
  onReady,
  onFault,
}: FrontCameraProps): JSX.Element {
  const video = useRef<HTMLVideoElement>(null);
  const report = useEffectEvent(onFault);

  useImperativeHandle(ref, () => ({ capture: () => takeShot(video.current) }));

  useEffect(() => {
    const opening = navigator.mediaDevices.getUserMedia({
      video: { facingMode: 'user', width: 1024, height: 768 },
    });
    opening.then(
      stream => {
        if (video.current) video.current.srcObject = stream;
      },
      (error: Error) => report(FAULTS[error.name] ?? 'failed'),
    );
    return () =>
      void opening.then(
        stream => stream.getTracks().forEach(track => track.stop()),
        () => undefined,
      );
  }, []);

  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      onPlaying={onReady}
      style={mirror}
    />
  );
}

const mirror: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  transform: 'scaleX(-1)',
};
