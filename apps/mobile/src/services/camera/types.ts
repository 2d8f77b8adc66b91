import type { UploadFile } from '@attendance/client';
import type { Ref } from 'react';

/**
 * An upright JPEG, mirrored just as the viewfinder is. So the left of the
 * image is the left of the screen, and the person's own left.
 */
export interface Shot {
  uri: string;
  upload: UploadFile;
  /** Deletes the photo from the phone. */
  discard(): void;
}

export interface FrontCameraHandle {
  capture(): Promise<Shot>;
}

export type CameraFault = 'denied' | 'missing' | 'failed';

export interface FrontCameraProps {
  ref: Ref<FrontCameraHandle>;
  onReady(): void;
  onFault(fault: CameraFault): void;
}

/** With `JPEG_QUALITY`, this aims at 200 kB or less, which a weak signal sends in seconds. */
const LONGEST_SIDE = 1024;
export const JPEG_QUALITY = 85;

export function shotSize(width: number, height: number): [number, number] {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  return [Math.round(width * scale), Math.round(height * scale)];
}
