import {
  faceCheckRefusals,
  faceRefusals,
  type Enrolment,
} from '@attendance/contract';
import {
  enrolmentFault,
  templateOf,
  toIso,
  type Instant,
} from '@attendance/rules';
import { ownScope, type Caller } from '../../../organisation/accounts/callers';
import { audit } from '../../../organisation/audit/audit';
import type { Db } from '../../../platform/database/database';
import { HR, notify, publish } from '../../../organisation/events/publish';
import { savePhones } from '../fraud/phone-queries';
import { phoneOf } from '../fraud/phones';
import { Refusal } from '../../../platform/refusal';
import { loadPerson } from '../../../organisation/people/person';
import type { PersonRef } from '../../../organisation/people/queries';
import type { Services } from '../../../platform/services';
import type { FacePool } from './engine/pool';
import { eraseTemplate } from './erasure';
import { faceOf, saveFace } from './queries';
import { searchLater } from './same-face';
import { packTemplate } from './template';
import { keepAsUsed, savePhoto, toPhoto } from './uploads';
import { requiredFile, type UploadedFile } from '../../../platform/uploads';

export async function readEnrolment(
  db: Db,
  { id, companyId }: PersonRef,
): Promise<Enrolment> {
  const [face] = await faceOf(db, { id, companyId });
  return {
    employeeId: id,
    state: face?.state ?? 'none',
    consentAt: face?.consentAt ? toIso(face.consentAt) : null,
    withdrawnAt: face?.withdrawnAt ? toIso(face.withdrawnAt) : null,
    photoRef: face?.photoRef ?? null,
  };
}

/** Otherwise anyone with the password could swap in their own face. */
async function assertMayEnrol(db: Db, owner: PersonRef): Promise<void> {
  const { state } = await readEnrolment(db, owner);
  if (state !== 'none') throw new Refusal(faceRefusals.enrolment_needs_hr);
}

export async function enrol(
  services: Services,
  pool: FacePool,
  caller: Caller,
  uploads: UploadedFile[],
  now: Instant,
): Promise<Enrolment> {
  const { id: employeeId, companyId, deviceId } = caller;
  requiredFile(uploads, 'photo');
  await assertMayEnrol(services.db.read, caller);
  const photos = (await Promise.all(uploads.map(toPhoto))).filter(
    photo => photo !== null,
  );
  if (photos.length < uploads.length)
    throw new Refusal(faceCheckRefusals.unreadable);
  if (pool.swamped) throw new Refusal(faceRefusals.face_busy);
  const faces = await pool.read(
    photos.map(({ bytes }) => ({ photo: bytes, describe: true, print: true })),
  );
  const fault = enrolmentFault(faces);
  if (fault) throw new Refusal(faceCheckRefusals[fault]);
  const saved = await Promise.all(
    photos.map(async (photo, index) => ({
      ...(await savePhoto(services, caller, 'face', photo)),
      print: faces[index]?.print,
    })),
  );

  return services.db.write(ownScope(caller), async tx => {
    await assertMayEnrol(tx, caller);
    await savePhones(tx, [(await phoneOf(tx, caller)).phone]);
    await keepAsUsed(tx, caller, saved);
    await saveFace(tx, {
      employeeId,
      companyId,
      state: 'enrolled',
      template: packTemplate(templateOf(faces)),
      photoRef: saved[0]?.fileRef ?? null,
      deviceId,
      consentAt: now,
      withdrawnAt: null,
    });
    await searchLater(tx, caller, now);
    await audit(tx, caller, 'face.enrol', employeeId, { consent: true });
    await publish(tx, companyId, 'people', [employeeId, HR], {
      id: employeeId,
    });
    return readEnrolment(tx, caller);
  });
}

export async function withdrawConsent(
  tx: Db,
  caller: Caller,
): Promise<Enrolment> {
  if ((await readEnrolment(tx, caller)).state === 'enrolled') {
    await eraseTemplate(tx, caller, 'withdrawn');
    await audit(tx, caller, 'face.withdraw', caller.id);
  }
  return readEnrolment(tx, caller);
}

export async function resetFace(
  tx: Db,
  caller: Caller,
  id: string,
  photoOnly: boolean,
): Promise<Enrolment> {
  const { person } = await loadPerson(tx, caller.companyId, id);
  await eraseTemplate(tx, person, photoOnly ? 'photo_only' : 'none');
  await audit(tx, caller, photoOnly ? 'face.photo_only' : 'face.reset', id, {
    name: person.fullName,
  });
  await notify(tx, caller.companyId, [id], {
    code: photoOnly ? 'face_photo_only' : 'face_reset',
  });
  return readEnrolment(tx, person);
}
