import {
  accountRefusals,
  faceRefusals,
  kioskRefusals,
  type KioskEnrolment,
  type KioskWitness,
  type ResponseOf,
  type kioskCalls,
} from '@attendance/contract';
import type { FacePool } from '../../features/clocking/faces/engine/pool';
import {
  enrolAtKiosk,
  readEnrolment,
} from '../../features/clocking/faces/enrolment';
import {
  challengeHolds,
  issueChallenge,
} from '../../features/clocking/punches/challenge';
import { heartbeat, type Contact } from '../../features/terminals/contact';
import { loadSite, type Site } from '../../features/terminals/site';
import { identify } from '../../organisation/accounts/service';
import { loadPerson } from '../../organisation/people/person';
import { may } from '../../organisation/permissions/permissions';
import type { Database } from '../../platform/database/database';
import { Refusal } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import type { UploadedFile } from '../../platform/uploads';
import { signerFor, workerAt } from './workers';

/** An enrolment cannot be held as a scan can, so a kiosk that has been carried off makes none. */
async function trustedSite(db: Database, contact: Contact): Promise<Site> {
  if (!(await heartbeat(db, contact)))
    throw new Refusal(kioskRefusals.untrusted_address);
  return loadSite(db.read, contact.terminal, contact.now);
}

/** The witness gets a ticket for one worker and no session, which they could leave behind on the tablet. */
export async function admitWitness(
  db: Database,
  contact: Contact,
  { number, ...credentials }: KioskWitness,
): Promise<ResponseOf<typeof kioskCalls.witness>> {
  const site = await trustedSite(db, contact);
  const person = await workerAt(db.read, site, number);
  const witness = await identify(db, credentials, contact.address).catch(
    (error: unknown) => {
      if (!(
        error instanceof Refusal && error.kind === accountRefusals.no_account
      ))
        throw error;
    },
  );
  if (
    witness?.companyId !== person.companyId ||
    !may(witness, 'face.enrol', person)
  )
    throw new Refusal(kioskRefusals.wrong_witness);
  if ((await readEnrolment(db.read, person)).state !== 'none')
    throw new Refusal(faceRefusals.enrolment_needs_hr);
  return {
    fullName: person.fullName,
    witnessId: witness.id,
    ticket: issueChallenge(signerFor(site, person.id, witness.id), site.now),
  };
}

export async function enrolWorker(
  services: Services,
  pool: FacePool,
  contact: Contact,
  { number, witnessId, ticket }: KioskEnrolment,
  photos: UploadedFile[],
): Promise<{ awaitsHr: boolean }> {
  const { db } = services;
  const site = await trustedSite(db, contact);
  const person = await workerAt(db.read, site, number);
  if (!challengeHolds(signerFor(site, person.id, witnessId), ticket, site.now))
    throw new Refusal(kioskRefusals.took_too_long);
  const { person: by } = await loadPerson(db.read, site.company.id, witnessId);
  if (by.status !== 'active') throw new Refusal(kioskRefusals.wrong_witness);
  const { awaitsHr } = await enrolAtKiosk(
    services,
    pool,
    { by, person },
    photos,
    site.now,
  );
  return { awaitsHr };
}
