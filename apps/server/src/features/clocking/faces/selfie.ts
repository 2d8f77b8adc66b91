import { faceCheckRefusals, faceRefusals } from '@attendance/contract';
import type { FaceFault, PunchFlag } from '@attendance/rules';
import { setTimeout as after } from 'node:timers/promises';
import { ownScope } from '../../../organisation/accounts/callers';
import type { Db } from '../../../platform/database/database';
import { discardFiles } from '../../../organisation/files/queries';
import { keepAttempt, outOfTries } from '../fraud/attempts';
import { savePhones } from '../fraud/phone-queries';
import { phoneOf, vouchedFor } from '../fraud/phones';
import { closeAttempts } from '../fraud/signal-queries';
import { Refusal, orNotFound } from '../../../platform/refusal';
import {
  Blocked,
  admit,
  type Admitted,
  type Arrival,
  type Clocked,
} from '../punches/admission';
import { turnFor } from '../punches/challenge';
import { storePunches } from '../punches/service';
import type { Services } from '../../../platform/services';
import type { FacePool } from './engine/pool';
import { checkFaceLater } from './pending';
import { faceOf, usesOf, type Face } from './queries';
import {
  keepAsUsed,
  savePhoto,
  toPhoto,
  type Photo,
  type SavedPhoto,
} from './uploads';
import { judge, takesSelfies, type Selfie, type Verdict } from './verdict';
import { loggable } from '../../../platform/logging';
import { requiredFile, type UploadedFile } from '../../../platform/uploads';

function failed(
  fault: FaceFault,
  punch: Admitted,
  selfieRef?: string,
): Blocked {
  return new Blocked(faceCheckRefusals[fault], fault, punch, selfieRef);
}

async function faceFor(
  db: Db,
  { caller: { id, companyId } }: Arrival,
): Promise<Face> {
  const [face] = await faceOf(db, { id, companyId });
  const withdrawn = face?.state === 'withdrawn';
  if (takesSelfies(face)) return face;
  throw new Refusal(
    withdrawn ? faceRefusals.consent_withdrawn : faceRefusals.face_not_enrolled,
  );
}

/**
 * Refuses a photo that has served as proof or came from someone else, and a refused selfie with no new photo.
 * It tells whether this is that very try again, as a phone sends it after a timeout.
 */
async function assertUnused(
  db: Db,
  punch: Admitted,
  photos: Photo[],
): Promise<boolean> {
  const digests = photos.map(photo => photo.digest);
  const uses = await usesOf(db, punch.caller.companyId, digests);
  const ownRefused = uses.every(
    use => use.employeeId === punch.caller.id && use.punchId && !use.status,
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

/** The rules are asked again, since another punch may have been stored while the face was checked. */
async function conclude(
  tx: Db,
  arrival: Arrival,
  [front, turned]: [SavedPhoto, SavedPhoto],
  verdict: Verdict | undefined,
): Promise<Clocked | Refusal> {
  const { caller, sent } = arrival;
  const fileRefs = [front.fileRef, turned.fileRef];
  const admitted = await admit(tx, arrival);
  if ('repeated' in admitted) {
    await discardFiles(tx, caller.companyId, fileRefs);
    return admitted;
  }
  const face = await faceFor(tx, arrival);
  const refusedBefore = await assertUnused(tx, admitted, [front, turned]);
  if (refusedBefore) {
    // The phone may have missed that answer. It gets the advice again, and spends no try.
    await discardFiles(tx, caller.companyId, fileRefs);
    return new Refusal(faceCheckRefusals[verdict?.fault ?? 'reused']);
  }
  if (verdict?.fault && !(await outOfTries(tx, admitted))) {
    const refusal = failed(verdict.fault, admitted, front.fileRef);
    await keepAttempt(tx, refusal);
    await keepAsUsed(tx, caller, [front, turned], {
      id: sent.id,
      workDate: admitted.workDate,
    });
    await discardFiles(tx, caller.companyId, [turned.fileRef]);
    return refusal;
  }

  const phones = await phoneOf(tx, caller);
  const phone = verdict?.matched
    ? vouchedFor(phones, face, phones.phone.keyHash)
    : phones.phone;
  await savePhones(tx, [phone]);
  const faceFlags: PunchFlag[] = !verdict
    ? ['face_pending']
    : verdict.fault
      ? ['face_check']
      : [];
  const selfie = {
    selfieRef: front.fileRef,
    turnedRef: turned.fileRef,
    faceFault: verdict?.fault ?? null,
  };
  const [stored] = await storePunches(tx, [
    { admitted, phone, faceFlags, selfie },
  ]);
  const clocked = orNotFound(stored);
  await keepAsUsed(
    tx,
    caller,
    [{ ...front, print: verdict?.print }, turned],
    clocked.punch,
  );
  await closeAttempts(tx, caller);
  if (!verdict) await checkFaceLater(tx, arrival);
  return clocked;
}

export async function clockWithSelfie(
  services: Services,
  pool: FacePool,
  arrival: Arrival,
  files: Record<'front' | 'turned', UploadedFile[]>,
): Promise<Clocked> {
  const { db } = services;
  const { caller, sent } = arrival;
  const scope = ownScope(caller);
  const admitted = await db.write(scope, tx => admit(tx, arrival));
  if ('repeated' in admitted) return admitted;
  const face = await faceFor(db.read, arrival);
  const uploads = [
    requiredFile(files.front, 'front'),
    requiredFile(files.turned, 'turned'),
  ];
  const [front, turned] = await Promise.all(uploads.map(toPhoto));
  if (!front || !turned) throw failed('unreadable', admitted);
  await assertUnused(db.read, admitted, [front, turned]);

  const [verdict, ...saved] = await Promise.all([
    verdictInTime(services, pool, {
      face,
      front: front.bytes,
      turned: turned.bytes,
      turn: turnFor(sent.challenge),
      matchDistance: admitted.ledger.company.settings.faceMatchDistance,
    }),
    savePhoto(services, caller, 'selfie', front),
    savePhoto(services, caller, 'selfie', turned),
  ]);
  const outcome = await db.write(scope, tx =>
    conclude(tx, arrival, saved, verdict),
  );
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
