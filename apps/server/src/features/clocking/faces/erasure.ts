import type { FaceState } from '@attendance/contract';
import { datesIn, type DateRange } from '@attendance/rules';
import { companyScope } from '../../../organisation/accounts/callers';
import type { Db } from '../../../platform/database/database';
import { chunksOf } from '../../../platform/database/prepared';
import { HR, publish } from '../../../organisation/events/publish';
import { discardFiles, fileIdsOf } from '../../../organisation/files/queries';
import { updateEvidence } from '../fraud/review-queries';
import { deleteFacePairs } from '../fraud/signal-queries';
import type { PersonRef } from '../../../organisation/people/queries';
import { updatePunches } from '../punches/queries';
import type { Services } from '../../../platform/services';
import {
  faceOf,
  saveFace,
  setPrints,
  takeAttemptPhotos,
  usedPhotosOf,
  usedPhotosOn,
  type UsedPhoto,
} from './queries';

async function dropSelfies(
  tx: Db,
  companyId: string,
  photos: UsedPhoto[],
): Promise<void> {
  const fileRefs = photos.map(photo => photo.fileRef);
  const punchIds = [...new Set(photos.flatMap(photo => photo.punchId ?? []))];
  await discardFiles(tx, companyId, fileRefs);
  await setPrints(tx, companyId, fileRefs, null);
  await updatePunches(tx, companyId, punchIds, { selfieRef: null });
  await updateEvidence(tx, companyId, punchIds, { turnedRef: null });
}

/** Erases the template, the enrolment's photos and all that was measured from the face. Past selfies stay with their punches. */
export async function eraseTemplate(
  tx: Db,
  owner: PersonRef,
  state: Exclude<FaceState, 'enrolled'>,
): Promise<void> {
  const { id: employeeId, companyId } = owner;
  const photos = await usedPhotosOf(tx, owner);
  await setPrints(
    tx,
    companyId,
    photos.map(photo => photo.fileRef),
    null,
  );
  await discardFiles(tx, companyId, await fileIdsOf(tx, owner, 'face'));
  await deleteFacePairs(tx, owner);
  await saveFace(tx, {
    employeeId,
    companyId,
    state,
    withdrawnAt: state === 'withdrawn' ? Date.now() : null,
  });
  await publish(tx, companyId, 'people', [employeeId, HR], { id: employeeId });
}

/** For a deletion request: the template and every selfie. The punches stay, and only a consent that was given ends. */
export async function eraseFaceData(tx: Db, owner: PersonRef): Promise<void> {
  const { id, companyId } = owner;
  const state = (await faceOf(tx, { id, companyId }))[0]?.state ?? 'none';
  await eraseTemplate(tx, owner, state === 'enrolled' ? 'withdrawn' : state);
  await dropSelfies(tx, companyId, await usedPhotosOf(tx, owner));
  await takeAttemptPhotos(tx, companyId, { id });
  await discardFiles(tx, companyId, await fileIdsOf(tx, owner, 'selfie'));
}

/** Erases the selfies of some work dates, a few hundred to a transaction. It is safe to repeat. */
export async function purgeSelfies(
  { db }: Services,
  companyId: string,
  range: DateRange,
): Promise<void> {
  const scope = companyScope({ companyId });
  for (const date of datesIn(range)) {
    for (const photos of chunksOf(
      await usedPhotosOn(db.read, companyId, date),
    )) {
      await db.write(scope, tx => dropSelfies(tx, companyId, photos));
    }
  }
  await db.write(scope, async tx =>
    discardFiles(tx, companyId, await takeAttemptPhotos(tx, companyId, range)),
  );
}
