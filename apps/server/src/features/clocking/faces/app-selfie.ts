import { faceRefusals } from '@attendance/contract';
import { ownScope } from '../../../organisation/accounts/callers';
import type { Db } from '../../../platform/database/database';
import { Refusal, orNotFound } from '../../../platform/refusal';
import type { Services } from '../../../platform/services';
import { savePhones } from '../fraud/phone-queries';
import { phoneOf } from '../fraud/phones';
import { vouchedFor } from '../fraud/trust';
import { admit, type Arrival, type Clocked } from '../punches/admission';
import { turnFor } from '../punches/challenge';
import { storePunches } from '../punches/service';
import type { FacePool } from './engine/pool';
import { faceOf, type Face } from './queries';
import {
  checkSelfie,
  dropSelfie,
  keepSelfie,
  type CheckedSelfie,
  type SelfieFiles,
} from './selfie';
import { learnFrom, takesSelfies } from './verdict';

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

/** The rules are asked again, since another punch may have been stored while the face was checked. */
async function conclude(
  tx: Db,
  arrival: Arrival,
  checked: CheckedSelfie,
): Promise<Clocked | Refusal> {
  const { caller } = arrival;
  const admitted = await admit(tx, arrival);
  if ('repeated' in admitted) {
    await dropSelfie(tx, caller.companyId, checked);
    return admitted;
  }
  const face = await faceFor(tx, arrival);
  const selfie = await keepSelfie(tx, admitted, face, checked);
  if (selfie instanceof Refusal) return selfie;

  const phones = await phoneOf(tx, caller);
  const matched = checked.verdict?.matched;
  const phone = matched
    ? vouchedFor(phones, face, phones.phone.keyHash)
    : phones.phone;
  await savePhones(tx, [phone]);
  const [clocked] = await storePunches(tx, [{ admitted, phone, selfie }]);
  if (matched && phones.phone.trusted && clocked?.punch.status === 'valid')
    await learnFrom(
      tx,
      face,
      matched,
      admitted.ledger.company.settings.faceMatchDistance,
    );
  return orNotFound(clocked);
}

export async function clockWithSelfie(
  services: Services,
  pool: FacePool,
  arrival: Arrival,
  files: SelfieFiles,
): Promise<Clocked> {
  const { db } = services;
  const scope = ownScope(arrival.caller);
  const admitted = await db.write(scope, tx => admit(tx, arrival));
  if ('repeated' in admitted) return admitted;
  const checked = await checkSelfie(services, pool, admitted, {
    face: await faceFor(db.read, arrival),
    turn: turnFor(arrival.sent.challenge),
    files,
  });
  const outcome = await db.write(scope, tx => conclude(tx, arrival, checked));
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
