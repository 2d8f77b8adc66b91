/** The app's own copy of a file. It is plain JSON, so a draft can keep it across restarts. */
export interface PickedFile {
  /** Relative, since iOS moves the app's folders at each update. */
  path: string;
  name: string;
  type: string;
  sizeBytes: number;
}

export type PickResult =
  | { status: 'picked'; file: PickedFile }
  | { status: 'cancelled' | 'too_large' | 'wrong_type' | 'failed' };

export const PDF_TYPE = 'application/pdf';
export const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
