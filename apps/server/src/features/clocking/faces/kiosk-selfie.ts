import type { Turn } from '@attendance/contract';
import { spanOf, type Instant } from '@attendance/rules';
import { loadLedger, timelineOf } from '../../../days/ledger';
import type { PersonInCompany } from '../../../organisation/people/person';
import type { Db, WriteScope } from '../../../platform/database/database';
import { Refusal, orNotFound } from '../../../platform/refusal';
import type { Services } from '../../../platform/services';
import { saveEvidence } from '../fraud/evidence';
import { enrolledOnNewPhone } from '../fraud/trust';
import type { PunchTry } from '../punches/admission';
import { todayOf } from '../punches/context';
import type { PunchRow } from '../punches/queries';
import { joinCodes } from '../punches/views';
import type { FacePool } from './engine/pool';
import { faceOf } from './queries';
import {
  checkSelfie,
  dropSelfie,
  keepSelfie,
  type SelfieFiles,
} from './selfie';

export interface KioskSelfie extends PersonInCompany {
  /** The id that the punch will have. */
  id: string;
  branchId: string;
  terminalId: string;
  turn: Turn;
  files: SelfieFiles;
  now: Instant;
}

/** The columns that the face check decides. */
export type KioskProof = Pick<
  PunchRow,
  'id' | 'status' | 'flags' | 'selfieRef'
>;

/** How the kiosk keeps its scan. Both run in the one transaction that ends the try. */
interface ScanKeeper<Result> {
  scope: WriteScope;
  /** What a try with this id has stored meanwhile, if anything. */
  stored(tx: Db): Promise<Result | undefined>;
  store(tx: Db, proof: KioskProof): Promise<Result>;
}

/** A failed try is shown to HR as made at the branch's pin. */
async function tryOf(db: Db, selfie: KioskSelfie): Promise<PunchTry> {
  const { id, company, person, now } = selfie;
  const today = spanOf([todayOf(company, person, now)]);
  const ledger = await loadLedger(db, company, person, today);
  const { next, date } = timelineOf(ledger, now).clockState();
  const branch = orNotFound(company.branches.get(selfie.branchId));
  const { lat, lng } = branch;
  return {
    ledger,
    branch,
    workDate: date,
    deviceId: selfie.terminalId,
    sent: { id, type: next, method: 'selfie', lat, lng },
    now,
  };
}

/** Checks a kiosk's selfie as the app's is checked. Someone with no template passes too, as flagged. */
export async function withKioskSelfie<Result>(
  services: Services,
  pool: FacePool,
  selfie: KioskSelfie,
  keeper: ScanKeeper<Result>,
): Promise<Result> {
  const { db } = services;
  const { id, branchId, turn, files, now } = selfie;
  const { id: employeeId, companyId } = selfie.person;
  const punch = await tryOf(db.read, selfie);
  const [face] = await faceOf(db.read, { id: employeeId, companyId });
  const checked = await checkSelfie(services, pool, punch, {
    face,
    turn,
    files,
  });
  const outcome = await db.write(keeper.scope, async tx => {
    const stored = await keeper.stored(tx);
    if (stored !== undefined) {
      await dropSelfie(tx, companyId, checked);
      return stored;
    }
    const proof = await keepSelfie(tx, punch, face, checked);
    if (proof instanceof Refusal) return proof;
    const { flags, selfieRef } = proof;
    if (!face?.template) flags.push('no_template');
    else if (await enrolledOnNewPhone(tx, face))
      flags.push('enrolled_on_new_device');
    await saveEvidence(
      tx,
      { id, companyId, employeeId, branchId, at: now },
      { flags, hints: [], sharedWith: [], keyHash: null },
      proof,
    );
    return keeper.store(tx, {
      id,
      status: flags.length > 0 ? 'flagged' : 'valid',
      flags: joinCodes(flags),
      selfieRef,
    });
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
