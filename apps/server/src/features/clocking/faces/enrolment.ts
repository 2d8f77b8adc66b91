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
import { bit } from '../../../platform/schema/columns';
import {
  assertMay,
  hasSoleHr,
  may,
  type User,
} from '../../../organisation/permissions/permissions';
import { loadPerson, type Person } from '../../../organisation/people/person';
import type { PersonRef } from '../../../organisation/people/queries';
import type { Services } from '../../../platform/services';
import { rereadColleagues } from './colleagues';
import type { FacePool } from './engine/pool';
import { eraseTemplate } from './erasure';
import { faceOf, saveFace, type Face } from './queries';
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
    awaitsHr: face?.awaitsHr === 1,
  };
}

/** Otherwise anyone with the password could swap in their own face. */
async function assertMayEnrol(db: Db, owner: PersonRef): Promise<void> {
  const { state } = await readEnrolment(db, owner);
  if (state !== 'none') throw new Refusal(faceRefusals.enrolment_needs_hr);
}

/** Reads the photos, and stores their template in one transaction with what `witness` records and gives. */
async function enrol(
  services: Services,
  pool: FacePool,
  {
    owner,
    uploads,
    now,
  }: { owner: PersonRef; uploads: UploadedFile[]; now: Instant },
  witness: (tx: Db) => Promise<Partial<Face>>,
): Promise<Enrolment> {
  const { id: employeeId, companyId } = owner;
  requiredFile(uploads, 'photo');
  await assertMayEnrol(services.db.read, owner);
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
      ...(await savePhoto(services, owner, 'face', photo)),
      print: faces[index]?.print,
    })),
  );

  await services.db.write(ownScope(owner), async tx => {
    await assertMayEnrol(tx, owner);
    await keepAsUsed(tx, owner, saved);
    await saveFace(tx, {
      employeeId,
      companyId,
      state: 'enrolled',
      template: packTemplate(templateOf(faces)),
      photoRef: saved[0]?.fileRef ?? null,
      consentAt: now,
      ...(await witness(tx)),
    });
    await searchLater(tx, owner, now);
    await publish(tx, companyId, 'people', [employeeId, HR], {
      id: employeeId,
    });
  });
  rereadColleagues();
  return readEnrolment(services.db.read, owner);
}

export function enrolOnPhone(
  services: Services,
  pool: FacePool,
  caller: Caller,
  uploads: UploadedFile[],
  now: Instant,
): Promise<Enrolment> {
  return enrol(services, pool, { owner: caller, uploads, now }, async tx => {
    await savePhones(tx, [(await phoneOf(tx, caller)).phone]);
    await audit(tx, caller, 'face.enrol', caller.id, { consent: true });
    return { deviceId: caller.deviceId };
  });
}

/** HR or the person's manager enrols someone who has consented. A manager's enrolment then awaits HR. */
export async function enrolAtKiosk(
  services: Services,
  pool: FacePool,
  { by, person }: { by: User; person: Person },
  uploads: UploadedFile[],
  now: Instant,
): Promise<Enrolment> {
  const { companyId } = by;
  await assertMay(services.db.read, by, 'face.enrol', person);
  return enrol(services, pool, { owner: person, uploads, now }, async tx => {
    const soleHr = await hasSoleHr(tx, companyId);
    const awaitsHr = !may(by, 'face.confirm', person, { soleHr });
    const witness = await loadPerson(tx, companyId, by.id);
    const values = { name: person.fullName, by: witness.person.fullName };
    await audit(tx, by, 'face.enrol_other', person.id, {
      name: person.fullName,
      consent: true,
    });
    await notify(tx, companyId, [person.id], { code: 'face_enrolled', values });
    if (awaitsHr) {
      await notify(tx, companyId, [HR], {
        code: 'face_to_confirm',
        values,
        link: { to: 'flagged' },
      });
    }
    return { enrolledBy: by.id, awaitsHr: bit(awaitsHr) };
  });
}

export async function withdrawConsent(
  tx: Db,
  caller: Caller,
): Promise<Enrolment> {
  if ((await readEnrolment(tx, caller)).state === 'enrolled') {
    await eraseTemplate(tx, caller, 'withdrawn');
    await audit(
      tx,
      caller,
      'face.withdraw',
      caller.id,
      {},
      { before: { face: 'enrolled' }, after: { face: 'withdrawn' } },
    );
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
  const before = await readEnrolment(tx, person);
  const face = photoOnly ? 'photo_only' : 'none';
  await eraseTemplate(tx, person, face);
  await audit(
    tx,
    caller,
    photoOnly ? 'face.photo_only' : 'face.reset',
    id,
    { name: person.fullName },
    { before: { face: before.state }, after: { face } },
  );
  await notify(tx, caller.companyId, [id], {
    code: photoOnly ? 'face_photo_only' : 'face_reset',
  });
  return readEnrolment(tx, person);
}
