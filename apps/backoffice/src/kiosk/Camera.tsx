import { useJustAppeared } from '@attendance/client';
import type { Turn } from '@attendance/contract';
import { ArrowLeft, ArrowRight } from 'lucide-react';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Cancel, Problem, useWhenIdle } from './parts';

const GIVEN_UP_AFTER_MS = 30_000;

/** The upright middle of the picture, mirrored, just as the viewfinder shows it. The queue at its sides stays out. */
function takePhoto(video: HTMLVideoElement): Promise<Blob | null> {
  const { videoWidth, videoHeight: height } = video;
  const width = Math.min(videoWidth, Math.round(0.75 * height));
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  const pen = canvas.getContext('2d');
  pen?.scale(-1, 1);
  pen?.drawImage(video, -(videoWidth + width) / 2, 0);
  return new Promise(done => canvas.toBlob(done, 'image/jpeg', 0.85));
}

interface Props {
  poses: ('front' | 'smile' | Turn)[];
  sending: boolean;
  problem: ReactNode;
  onTaken(photos: Blob[]): void;
  onCancel(): void;
}

export function Camera({
  poses,
  sending,
  problem,
  onTaken,
  onCancel,
}: Props): ReactNode {
  const { t } = useTranslation();
  const video = useRef<HTMLVideoElement>(null);
  const [camera, setCamera] = useState<'ready' | 'failed'>();
  const [photos, setPhotos] = useState<Blob[]>([]);
  const pose = poses[photos.length] ?? 'front';
  const justAsked = useJustAppeared(pose);
  useWhenIdle(GIVEN_UP_AFTER_MS, onCancel, sending);

  useEffect(() => {
    async function open(): Promise<MediaStream> {
      const stream = await navigator.mediaDevices.getUserMedia({
        video: { facingMode: 'user', height: 768 },
      });
      if (video.current) video.current.srcObject = stream;
      return stream;
    }
    const opening = open().catch(() => setCamera('failed'));
    return () =>
      void opening.then(stream =>
        stream?.getTracks().forEach(track => track.stop()),
      );
  }, []);

  async function take(): Promise<void> {
    const photo = video.current && (await takePhoto(video.current));
    if (!photo) return;
    const taken = [...photos, photo];
    setPhotos(taken.length < poses.length ? taken : []);
    if (taken.length === poses.length) onTaken(taken);
  }

  return (
    <section className="step">
      <h1 aria-live="polite">
        {t(sending ? 'terminals.kiosk.checking' : `selfie.pose.${pose}.title`)}
      </h1>
      <Problem>
        {camera === 'failed' ? t('terminals.kiosk.noCamera') : problem}
      </Problem>
      <div className="viewfinder">
        <video
          ref={video}
          aria-hidden
          autoPlay
          muted
          playsInline
          onPlaying={() => setCamera('ready')}
        />
        {pose === 'left' && <ArrowLeft className="disc good left" />}
        {pose === 'right' && <ArrowRight className="disc good right" />}
      </div>
      <button
        className="main"
        disabled={camera !== 'ready' || sending || justAsked}
        onClick={() => void take()}
      >
        {t('selfie.take')}
      </button>
      <Cancel onClick={onCancel} />
    </section>
  );
}
