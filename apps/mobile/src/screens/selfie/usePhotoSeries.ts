import type { UploadFile } from '@attendance/client';
import type { RefusalBody, Turn } from '@attendance/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Shot } from '../../services/camera';

export type Pose = Turn | 'front' | 'smile' | 'farther';

/** Which photos to take, and where they go. `send` gives the refusal, if there is one. */
export interface Script {
  poses: Pose[];
  send(photos: UploadFile[]): Promise<RefusalBody | undefined>;
}

export interface PosedShot extends Shot {
  pose: Pose;
}

export interface PhotoSeries {
  shots: PosedShot[];
  total: number;
  /** None once every photo is taken. */
  nextPose: Pose | undefined;
  sending: boolean;
  refusal: RefusalBody | undefined;
  add(shot: PosedShot): void;
  retake(): void;
  send(): Promise<void>;
}

/** Sending the same photos again would get these again. Any other failure keeps the photos. */
const NEEDS_NEW_PHOTOS = ['face_check', 'bad_proof'];

export function usePhotoSeries(latest: Script): PhotoSeries {
  // The server's turn and challenge change at any moment, so the first photo fixes the script.
  const [begun, setBegun] = useState<{ script: Script; shots: PosedShot[] }>();
  const [sending, setSending] = useState(false);
  const [refusal, setRefusal] = useState<RefusalBody>();
  const { script, shots } = begun ?? { script: latest, shots: [] };

  const discardShots = (): void => shots.forEach(shot => shot.discard());
  const onLeave = useEffectEvent(discardShots);
  useEffect(() => () => onLeave(), []);

  function startOver(reason?: RefusalBody): void {
    discardShots();
    setBegun(undefined);
    setRefusal(reason);
  }

  function add(shot: PosedShot): void {
    setBegun({ script, shots: [...shots, shot] });
    // The advice stays for as long as there is a photo to take.
    if (shots.length + 1 === script.poses.length) setRefusal(undefined);
  }

  async function send(): Promise<void> {
    setSending(true);
    setRefusal(undefined);
    const refused = await script
      .send(shots.map(shot => shot.upload))
      .finally(() => setSending(false));
    if (refused && NEEDS_NEW_PHOTOS.includes(refused.code)) startOver(refused);
    else setRefusal(refused);
  }

  return {
    shots,
    total: script.poses.length,
    nextPose: script.poses[shots.length],
    sending,
    refusal,
    add,
    retake: () => startOver(),
    send,
  };
}
