import { hash } from 'node:crypto';
import type { Db } from '../../../platform/database/database';
import { keepFiles } from '../../../organisation/files/queries';
import { saveFile } from '../../../organisation/files/service';
import type { PersonRef } from '../../../organisation/people/queries';
import type { Services } from '../../../platform/services';
import { cleanPhoto } from './engine/photos';
import type { Print } from './engine/reuse';
import { insertUsedPhotos } from './queries';
import type { UploadedFile } from '../../../platform/uploads';

export interface Photo {
  /** Of the upload as it came. */
  digest: string;
  bytes: Buffer;
}

export interface SavedPhoto extends Photo {
  fileRef: string;
}

/** Null if the upload is not a photo. */
export async function toPhoto(upload: UploadedFile): Promise<Photo | null> {
  const bytes = await cleanPhoto(upload.bytes);
  return bytes && { digest: hash('sha256', upload.bytes, 'base64'), bytes };
}

export async function savePhoto(
  services: Services,
  owner: PersonRef,
  purpose: 'selfie' | 'face',
  photo: Photo,
): Promise<SavedPhoto> {
  const { id } = await saveFile(services, owner, purpose, {
    name: '',
    bytes: photo.bytes,
  });
  return { ...photo, fileRef: id };
}

/** Keeps saved photos for good, and remembers them so that none can serve again. */
export async function keepAsUsed(
  tx: Db,
  { id: employeeId, companyId }: PersonRef,
  photos: (SavedPhoto & { print?: Print | null })[],
  punch?: { id: string; workDate: string },
): Promise<void> {
  await keepFiles(
    tx,
    companyId,
    photos.map(photo => photo.fileRef),
  );
  await insertUsedPhotos(
    tx,
    photos.map(({ fileRef, digest, print }) => ({
      fileRef,
      companyId,
      employeeId,
      punchId: punch?.id ?? null,
      workDate: punch?.workDate ?? null,
      digest,
      hash: print?.hash ?? null,
      detail: print?.detail ?? null,
    })),
  );
}
