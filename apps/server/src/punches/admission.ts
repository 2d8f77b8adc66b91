import {
  punchRefusalValues,
  punchRefusals,
  toAttempt,
  type Branch,
  type NewPunch,
  type Punch,
  type RefusalKind,
} from '@attendance/contract';
import {
  branchFor,
  refusalFor,
  spoofingSign,
  type AttemptReason,
  type Instant,
  type LocalDate,
  type PunchAttempt,
} from '@attendance/rules';
import type { Caller } from '../accounts/callers';
import type { Db } from '../database/database';
import { loadLedger, timelineOf, type Ledger } from '../days/ledger';
import { Refusal, conflict } from '../http/refusal';
import { loadPerson } from '../people/person';
import { challengeHolds } from './challenge';
import { branchesOf, lastFixIn, todayOf } from './context';
import { punchById } from './queries';
import { toPunch } from './views';

/** A punch as it came in. `now` is its time, however long the checks take. */
export interface Arrival {
  caller: Caller;
  sent: NewPunch;
  now: Instant;
}

/** A punch that keeps every rule, and has only its proof left to check. */
export interface Admitted extends Arrival {
  ledger: Ledger;
  branch: Branch;
  attempt: PunchAttempt;
  workDate: LocalDate;
}

export interface Clocked {
  punch: Punch;
  repeated: boolean;
}

/** A refusal that HR gets to see. `selfieRef` is the photo of a failed face check. */
export class Blocked extends Refusal {
  constructor(
    kind: RefusalKind,
    readonly reason: AttemptReason,
    readonly punch: Admitted,
    readonly selfieRef: string | null = null,
  ) {
    super(kind);
  }
}

export function badProof(punch: Admitted): Blocked {
  return new Blocked(punchRefusals.bad_proof, 'bad_proof', punch);
}

/** Refuses a punch that breaks a rule or whose challenge has lapsed. A repeat of a stored one gives that one back. */
export async function admit(
  tx: Db,
  arrival: Arrival,
): Promise<Admitted | Clocked> {
  const { caller, sent, now } = arrival;
  const { person, company } = await loadPerson(tx, caller.companyId, caller.id);
  const [stored] = await punchById(tx, { id: sent.id });
  if (stored?.employeeId === person.id) {
    return { punch: toPunch(company, stored), repeated: true };
  }
  if (stored)
    throw conflict(['That id is already in use', 'Id itu sudah dipakai'], 'id');

  const today = todayOf(company, person, now);
  const ledger = await loadLedger(tx, company, person, {
    from: today,
    to: today,
  });
  const { allowed, date } = timelineOf(ledger, now).clockState();
  const [own, ...others] = branchesOf(company, person, date);
  if (!own) throw new Refusal(punchRefusals.no_branch);
  const attempt = toAttempt(sent);
  const branch = branchFor(attempt.fix, own, others);
  const context = {
    serverTime: now,
    branch,
    allowed,
    monthLocked: company.lockOn(date) !== undefined,
    lastFix: lastFixIn(ledger),
  };
  const punch = { caller, sent, now, ledger, branch, attempt, workDate: date };

  const refusal = refusalFor(attempt, context);
  const spoofing = refusal === 'mock' && spoofingSign(attempt, context);
  if (spoofing) throw new Blocked(punchRefusals.mock, spoofing, punch);
  if (refusal) {
    throw new Refusal(
      punchRefusals[refusal],
      punchRefusalValues(attempt, branch),
    );
  }
  if (!challengeHolds(caller, sent.challenge, now)) throw badProof(punch);
  return punch;
}
