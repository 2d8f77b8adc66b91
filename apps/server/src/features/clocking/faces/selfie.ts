// The steps of a selfie that the app and the kiosk share.
import { faceCheckRefusals, type Turn } from '@attendance/contract';
import type { FaceFault, PunchFlag } from '@attendance/rules';
import { setTimeout as after } from 'node:timers/promises';
import { discardFiles } from '../../../organisation/files/queries';
import type { Db } from '../../../platform/database/database';
import { loggable } from '../../../platform/logging';
import { Refusal } from '../../../platform/refusal';
import type { Services } from '../../../platform/services';
import { requiredFile, type UploadedFile } from '../../../platform/uploads';
import { keepAttempt, outOfTries } from '../fraud/attempts';
import { closeAttempts } from '../fraud/signal-queries';
import type { SelfieProof } from '../fraud/weighing';
import { Blocked, type PunchTry } from '../punches/admission';
import type { FacePool } from './engine/pool';
import { checkFaceLater } from './pending';
import { usesOf, type Face } from './queries';
import {
  keepAsUsed,
  savePhoto,
  toPhoto,
  type Photo,
  type SavedPhoto,
} from './uploads';
import { judge, takesSelfies, type Selfie, type Verdict } from './verdict';

export type SelfieFiles = Record<'front' | 'turned', UploadedFile[]>;

export interface CheckedSelfie {
  front: SavedPhoto;
  turned: SavedPhoto;
  turn: Turn;
  verdict: Verdict | undefined;
}

function failed(
  fault: FaceFault,
  punch: PunchTry,
  selfieRef?: string,
): Blocked {
  return new Blocked(faceCheckRefusals[fault], fault, punch, selfieRef);
}

/**
 * Refuses a photo that has served as proof or came from someone else, and a refused selfie with no new photo.
 * It tells whether this is that very try again, as a phone sends it after a timeout.
 */
async function assertUnused(
  db: Db,
  punch: PunchTry,
  photos: Photo[],
): Promise<boolean> {
  const { person } = punch.ledger;
  const digests = photos.map(photo => photo.digest);
  const uses = await usesOf(db, person.companyId, digests);
  const ownRefused = uses.every(
    use => use.employeeId === person.id && use.punchId && !use.status,
  );
  const allAmong = (known: typeof uses): boolean =>
    digests.every(digest => known.some(use => use.digest === digest));
  const repeat = allAmong(uses.filter(use => use.punchId === punch.sent.id));
  if (!ownRefused || (allAmong(uses) && !repeat)) throw failed('reused', punch);
  return repeat;
}

/** No verdict when the queue is full, the time is up or the worker has died. None of that is the employee's doing. */
async function verdictInTime(
  { db, log }: Services,
  pool: FacePool,
  selfie: Selfie,
): Promise<Verdict | undefined> {
  if (pool.full) return undefined;
  const verdict = judge(db.read, pool, selfie).catch((error: unknown) => {
    log.warn(loggable(error), 'A face check failed, and will run again');
    return undefined;
  });
  return Promise.race([
    verdict,
    after(pool.verdictWithin, undefined, { ref: false }),
  ]);
}

/** Stores the two photos and reads them, outside any transaction. `keepSelfie` or `dropSelfie` follows. */
export async function checkSelfie(
  services: Services,
  pool: FacePool,
  punch: PunchTry,
  sent: { face: Face | undefined; turn: Turn; files: SelfieFiles },
): Promise<CheckedSelfie> {
  const { face, turn, files } = sent;
  const { person, company } = punch.ledger;
  const uploads = [
    requiredFile(files.front, 'front'),
    requiredFile(files.turned, 'turned'),
  ];
  const [first, second] = await Promise.all(uploads.map(toPhoto));
  if (!first || !second) throw failed('unreadable', punch);
  await assertUnused(services.db.read, punch, [first, second]);

  const [verdict, front, turned] = await Promise.all([
    verdictInTime(services, pool, {
      owner: person,
      branchId: punch.branch.id,
      face,
      front: first.bytes,
      turned: second.bytes,
      turn,
      matchDistance: company.settings.faceMatchDistance,
    }),
    savePhoto(services, person, 'selfie', first),
    savePhoto(services, person, 'selfie', second),
  ]);
  return { front, turned, turn, verdict };
}

export function dropSelfie(
  tx: Db,
  companyId: string,
  { front, turned }: CheckedSelfie,
): Promise<void> {
  return discardFiles(tx, companyId, [front.fileRef, turned.fileRef]);
}

/**
 * Counts the try, and gives either what its punch is stored with or a refusal.
 * Throw that only after the transaction, which holds the count.
 */
export async function keepSelfie(
  tx: Db,
  punch: PunchTry,
  face: Face | undefined,
  selfie: CheckedSelfie,
): Promise<SelfieProof | Refusal> {
  const { front, turned, turn, verdict } = selfie;
  const { id, companyId } = punch.ledger.person;
  const owner = { id, companyId };
  const use = { id: punch.sent.id, workDate: punch.workDate };
  if (await assertUnused(tx, punch, [front, turned])) {
    // The phone may have missed that answer. It gets the advice again, and spends no try.
    await dropSelfie(tx, companyId, selfie);
    return new Refusal(faceCheckRefusals[verdict?.fault ?? 'reused']);
  }
  if (verdict?.fault && !(await outOfTries(tx, punch))) {
    const refusal = failed(verdict.fault, punch, front.fileRef);
    await keepAttempt(tx, refusal);
    await keepAsUsed(tx, owner, [front, turned], use);
    await discardFiles(tx, companyId, [turned.fileRef]);
    return refusal;
  }

  const print = takesSelfies(face) ? verdict?.print : null;
  await keepAsUsed(tx, owner, [{ ...front, print }, turned], use);
  await closeAttempts(tx, owner);
  const flags: PunchFlag[] = [];
  if (!verdict) {
    flags.push('face_pending');
    await checkFaceLater(tx, { owner, punchId: use.id, turn });
  }
  if (verdict?.fault) flags.push('face_check');
  if (face?.awaitsHr) flags.push('enrolment_unconfirmed');
  return {
    flags,
    selfieRef: front.fileRef,
    turnedRef: turned.fileRef,
    faceFault: verdict?.fault ?? null,
  };
}
