import { distanceM } from '@attendance/rules';
import { bit } from '../../../platform/schema/columns';
import type { Db } from '../../../platform/database/database';
import { addPunches, type UnplacedPunch } from '../../../days/recount';
import { publishAll, watchersOf } from '../../../organisation/events/publish';
import { saveEvidence } from '../fraud/evidence';
import { phonesOf } from '../fraud/phones';
import { weigh, type Proven, type Weighed } from '../fraud/weighing';
import { Refusal, orNotFound } from '../../../platform/refusal';
import {
  badProof,
  loadStandings,
  passRules,
  type Arrival,
  type Clocked,
} from './admission';
import { signatureHolds } from './signature';
import { joinCodes, toPunch } from './views';

function toRow(
  { admitted, selfie }: Proven,
  { flags }: Weighed,
): UnplacedPunch {
  const { ledger, deviceId, sent, now, branch, attempt } = admitted;
  return {
    id: sent.id,
    companyId: ledger.company.id,
    employeeId: ledger.person.id,
    branchId: branch.id,
    type: sent.type,
    at: now,
    deviceTime: attempt.deviceTime,
    serverTime: now,
    lat: sent.lat,
    lng: sent.lng,
    accuracyM: sent.accuracyM,
    distanceM: distanceM(attempt.fix, branch),
    deviceTz: sent.deviceTz,
    method: sent.method,
    selfieRef: selfie?.selfieRef ?? null,
    fieldDuty: bit(sent.fieldDuty),
    note: sent.note ?? null,
    mockDetected: bit(false),
    status: flags.length > 0 ? 'flagged' : 'valid',
    flags: joinCodes(flags),
    source: 'app',
    deviceId,
    reviewedAt: null,
    reviewReason: null,
  };
}

/** Weighs and stores one company's punches, one for each person at most, and gives them in the same order. */
export async function storePunches(
  tx: Db,
  punches: readonly Proven[],
): Promise<Clocked[]> {
  const company = punches[0]?.admitted.ledger.company;
  if (!company) return [];
  const weights = await weigh(tx, company.id, punches);
  const additions = [];
  const events = [];
  for (const [index, punch] of punches.entries()) {
    const { ledger } = punch.admitted;
    const weighed = orNotFound(weights[index]);
    const row = toRow(punch, weighed);
    await saveEvidence(tx, row, weighed, punch.selfie);
    additions.push({ ledger, punches: [row] });
    events.push({
      to: watchersOf(ledger.person),
      data: { id: row.id, employeeId: row.employeeId, status: row.status },
    });
  }
  const now = Math.max(...punches.map(({ admitted }) => admitted.now));
  const rows = await addPunches(tx, additions, now);
  for (const { admitted } of punches)
    if (admitted.alongside) await admitted.alongside(tx, admitted.workDate);
  await publishAll(tx, company.id, 'punch', events);
  return rows.map(row => ({ punch: toPunch(company, row), repeated: false }));
}

/** Fingerprint and face-unlock punches of different people. It gives what became of each, by its id. */
export async function clockSigned(
  tx: Db,
  companyId: string,
  arrivals: readonly Arrival[],
): Promise<Map<string, Clocked | Refusal>> {
  const standings = await loadStandings(tx, companyId, arrivals);
  const callers = arrivals.map(({ caller }) => caller);
  const phones = await phonesOf(tx, companyId, callers);
  const outcomes = new Map<string, Clocked | Refusal>();
  const proven: Proven[] = [];
  for (const [index, standing] of standings.entries()) {
    const { sent } = standing.arrival;
    const { phone } = orNotFound(phones[index]);
    const admitted = passRules(standing);
    if (admitted instanceof Refusal || 'repeated' in admitted)
      outcomes.set(sent.id, admitted);
    else if (phone.bareKey && signatureHolds(sent, phone.bareKey))
      proven.push({ admitted, phone });
    else outcomes.set(sent.id, badProof(admitted));
  }
  for (const clocked of await storePunches(tx, proven))
    outcomes.set(clocked.punch.id, clocked);
  return outcomes;
}
