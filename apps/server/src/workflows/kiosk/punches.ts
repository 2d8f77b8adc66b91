import {
  kioskRefusals,
  type KioskPunch,
  type KioskReceipt,
  type Turn,
} from '@attendance/contract';
import { HOLDS, formatInstant, pinKey, toIso } from '@attendance/rules';
import type { FacePool } from '../../features/clocking/faces/engine/pool';
import {
  withKioskSelfie,
  type KioskProof,
} from '../../features/clocking/faces/kiosk-selfie';
import type { SelfieFiles } from '../../features/clocking/faces/selfie';
import { keepIfBlocked } from '../../features/clocking/fraud/attempts';
import {
  challengeHolds,
  issueChallenge,
  turnFor,
} from '../../features/clocking/punches/challenge';
import { punchesWithIds } from '../../features/clocking/punches/queries';
import { reapplyScans } from '../../features/terminals/apply';
import { toNewScan } from '../../features/terminals/arrivals';
import { admit, type Contact } from '../../features/terminals/contact';
import { heldScansOf } from '../../features/terminals/held-queries';
import { tellOfLateScans } from '../../features/terminals/intake';
import { storedAlike } from '../../features/terminals/scan-queries';
import { loadSite, type Site } from '../../features/terminals/site';
import type { Person } from '../../organisation/people/person';
import type { Db } from '../../platform/database/database';
import { Refusal, conflict, orNotFound } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { signerFor, workerAt } from './workers';

export async function challengeAt(
  db: Db,
  site: Site,
  number: string,
): Promise<{ challenge: string; turn: Turn }> {
  const { id } = await workerAt(db, site, number);
  const challenge = issueChallenge(signerFor(site, id), site.now);
  return { challenge, turn: turnFor(challenge) };
}

/** What is stored under a punch's id: the punch, or else its held scan. */
async function receiptOf(
  db: Db,
  { terminal }: Site,
  person: Person,
  { id, number }: KioskPunch,
): Promise<KioskReceipt | undefined> {
  const [punch] = await punchesWithIds(db, { ids: [id] });
  if (punch) {
    const { at, type, status, employeeId, deviceId } = punch;
    if (employeeId !== person.id || deviceId !== terminal.id)
      throw conflict(['This id is in use', 'ID ini sudah dipakai'], 'id');
    return {
      at: toIso(at),
      type,
      status,
      fullName: status === 'valid' ? person.fullName : null,
    };
  }
  const held = await heldScansOf(db, terminal, {
    holds: HOLDS,
    pins: [pinKey(number)],
  });
  const scan = held.find(({ selfie }) => selfie?.includes(id));
  return (
    scan && { at: toIso(scan.at), type: null, status: 'held', fullName: null }
  );
}

async function storeScan(
  tx: Db,
  contact: Contact,
  person: Person,
  pin: string,
  proof: KioskProof,
): Promise<void> {
  const { zone, now } = contact;
  const site = await loadSite(tx, contact.terminal, now);
  if (site.terminal.callKey !== contact.terminal.callKey)
    throw new Refusal(kioskRefusals.not_paired);
  const address = await admit(tx, site.terminal, contact);
  const wallTime = formatInstant(now, zone, 'YYYY-MM-DD HH:mm:ss');
  const scan = {
    ...toNewScan(
      { ...site, address },
      { pin, wallTime, status: '', verify: '', zoned: true },
    ),
    employeeId: person.id,
    selfie: JSON.stringify(proof),
  };
  if ((await storedAlike(tx, site.terminal, [scan])).length > 0)
    throw conflict(['You have just clocked', 'Anda baru saja absen']);
  await tellOfLateScans(tx, site, await reapplyScans(tx, site, [scan]));
}

/** A kiosk's punch is a terminal's scan that has passed the app's face checks. */
export async function punchAtKiosk(
  services: Services,
  pool: FacePool,
  contact: Contact,
  punch: KioskPunch,
  files: SelfieFiles,
): Promise<{ receipt: KioskReceipt; repeated: boolean }> {
  const { db } = services;
  const site = await loadSite(db.read, contact.terminal, contact.now);
  const { company, terminal, now } = site;
  const person = await workerAt(db.read, site, punch.number);
  const stored = (handle: Db) => receiptOf(handle, site, person, punch);
  const earlier = await stored(db.read);
  if (earlier) return { receipt: earlier, repeated: true };
  if (!challengeHolds(signerFor(site, person.id), punch.challenge, now))
    throw new Refusal(kioskRefusals.took_too_long);
  const scope = {
    companyId: company.id,
    employeeIds: [person.id, terminal.id],
  };
  const receipt = await withKioskSelfie(
    services,
    pool,
    {
      id: punch.id,
      company,
      person,
      branchId: terminal.branchId,
      terminalId: terminal.id,
      turn: turnFor(punch.challenge),
      files,
      now,
    },
    {
      scope,
      stored,
      async store(tx, proof) {
        await storeScan(tx, contact, person, punch.number, proof);
        return orNotFound(await stored(tx));
      },
    },
  ).catch(keepIfBlocked(db));
  return { receipt, repeated: false };
}
