import {
  DAY,
  deviceHints,
  hintsFlag,
  locationFaults,
  locationHints,
  recurs,
  type FaceFault,
  type Hint,
  type KeyFault,
  type PunchFlag,
} from '@attendance/rules';
import type { Db } from '../../../platform/database/database';
import type { Admitted } from '../punches/admission';
import { splitCodes } from '../punches/views';
import { notePairs } from './pairs';
import {
  othersOnPhone,
  possibleSharers,
  punchesAtSpot,
  savePhoneUse,
  type Phone,
} from './phone-queries';
import { punchesWithEvidence } from './review-queries';
import { isTrusted } from './trust';

/** A phone that its earlier owner gave up this long ago is no longer shared. */
const SHARED_WITHIN = 45 * DAY;
const RECURS_WITHIN = 30 * DAY;
/** A phone's use is written at most this often, to keep a write off every punch. */
const NOTE_USE_EVERY = 7 * DAY;

/** What a selfie adds to its punch. */
export interface SelfieProof {
  flags: PunchFlag[];
  selfieRef: string;
  turnedRef: string;
  faceFault: FaceFault | null;
}

/** A punch with sound proof, and the phone that it came from. */
export interface Proven {
  admitted: Admitted;
  phone: Phone;
  selfie?: SelfieProof;
}

export interface Weighed {
  flags: PunchFlag[];
  hints: Hint[];
  sharedWith: string[];
  keyHash: string | null;
}

/** The colleagues who clock with this phone or key without HR's leave. */
async function unallowedSharers(
  tx: Db,
  { phone, admitted: { now } }: Proven,
): Promise<string[]> {
  const { companyId, employeeId, deviceId } = phone;
  const others = await othersOnPhone(tx, {
    companyId,
    employeeId,
    deviceId,
    keyHash: phone.keyHash ?? '',
    since: now - SHARED_WITHIN,
  });
  const ids = others.map(other => other.employeeId);
  return notePairs(tx, 'device', { id: employeeId, companyId }, ids, now);
}

/** `ahead` are the punches before it in its batch, which are not stored yet. */
async function spotHints(
  tx: Db,
  { ledger, sent: { lat, lng }, branch, workDate, now }: Admitted,
  ahead: readonly Proven[],
): Promise<Hint[]> {
  const { id: employeeId, companyId } = ledger.person;
  const since = now - RECURS_WITHIN;
  const sameSpot = await punchesAtSpot(tx, { companyId, lat, lng, since });
  for (const { admitted: other } of ahead) {
    if (other.sent.lat === lat && other.sent.lng === lng)
      sameSpot.push({
        employeeId: other.ledger.person.id,
        workDate: other.workDate,
      });
  }
  return locationHints({ lat, lng, employeeId, workDate }, branch, sameSpot);
}

async function firstFixOftenWrong(
  tx: Db,
  { ledger, workDate, now }: Admitted,
): Promise<boolean> {
  const earlier = await punchesWithEvidence(
    tx,
    ledger.person,
    now - RECURS_WITHIN,
  );
  return recurs(
    workDate,
    earlier.filter(({ hints }) =>
      splitCodes(hints).includes('first_fix_wrong'),
    ),
  );
}

async function weighOne(
  tx: Db,
  { admitted, phone, selfie }: Proven,
  sharedWith: string[],
  ahead: readonly Proven[],
): Promise<Weighed> {
  const { sent, attempt, branch, placeApproved } = admitted;
  const found: PunchFlag[] = [
    ...(placeApproved ? [] : locationFaults(attempt.fix, branch)),
    ...(selfie?.flags ?? []),
    ...(splitCodes(phone.keyFaults) as KeyFault[]),
  ];
  if (!isTrusted(phone, !selfie)) found.push('new_device');
  if (sharedWith.length > 0) found.push('shared_device');
  const hints = deviceHints(sent.hints);
  if (sent.hints?.includes('first_fix_wrong')) {
    hints.push('first_fix_wrong');
    if (await firstFixOftenWrong(tx, admitted))
      found.push('first_fix_often_wrong');
  }
  const accepted = splitCodes(phone.acceptedHints);
  const flags = found.filter(flag => !accepted.includes(flag));

  // Alone, a location hint changes nothing and nobody reads it, so most punches skip the search.
  if (hints.length > 0 || flags.length > 0)
    hints.push(...(await spotHints(tx, admitted, ahead)));
  if (hintsFlag(hints, accepted)) flags.push('hints');
  return { flags, hints, sharedWith, keyHash: phone.keyHash };
}

/** Why each punch should still wait for HR, if it should. */
export async function weigh(
  tx: Db,
  companyId: string,
  punches: readonly Proven[],
): Promise<Weighed[]> {
  await savePhoneUse(
    tx,
    punches.flatMap(({ phone, admitted: { now } }) =>
      now - (phone.clockedAt ?? 0) > NOTE_USE_EVERY
        ? { ...phone, clockedAt: now }
        : [],
    ),
  );
  const ids = punches.map(({ phone }) => phone.employeeId);
  const sharers = await possibleSharers(tx, { companyId, ids });
  const weighed: Weighed[] = [];
  for (const punch of punches) {
    const { employeeId } = punch.phone;
    const sharedWith = sharers.some(one => one.employeeId === employeeId)
      ? await unallowedSharers(tx, punch)
      : [];
    const ahead = punches.slice(0, weighed.length);
    weighed.push(await weighOne(tx, punch, sharedWith, ahead));
  }
  return weighed;
}
