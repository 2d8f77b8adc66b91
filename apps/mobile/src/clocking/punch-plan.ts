import {
  punchRefusalValues,
  punchRefusals,
  say,
  toAttempt,
  type AppMethod,
  type Branch,
  type NewPunch,
  type RefusalBody,
  type Today,
  type WordingValues,
} from '@attendance/contract';
import { currentLanguage } from '@attendance/client';
import {
  branchFor,
  refusalFor,
  toIso,
  type Fix,
  type Point,
  type PunchType,
} from '@attendance/rules';
import { deviceNow, deviceTimeZone } from '../services/device';
import type { LocationReading } from '../services/location';

/** A punch that waits for its proof. */
export interface PunchPlan {
  /** One id serves every try, so that a repeat can never store a second punch. */
  id: string;
  type: PunchType;
  reading: LocationReading;
  fieldDuty: boolean;
  note: string;
  correction?: NewPunch['correction'];
}

function toSentFix({
  at,
  lat,
  lng,
  accuracyM,
}: Fix): NonNullable<NewPunch['previousFix']> {
  return { lat, lng, accuracyM, fixTime: toIso(at) };
}

export function toNewPunch(
  { reading, note, ...plan }: PunchPlan,
  method: AppMethod,
  challenge: string,
): NewPunch {
  return {
    ...plan,
    ...toSentFix(reading.fix),
    method,
    challenge,
    note: plan.fieldDuty ? note : null,
    mockDetected: reading.mocked,
    previousFix: reading.previousFix && toSentFix(reading.previousFix),
    hints: reading.firstFixWrong ? ['first_fix_wrong'] : [],
    deviceTime: toIso(deviceNow()),
    deviceTz: deviceTimeZone(),
  };
}

/** The branch against which a position is judged. */
export function branchAt(
  point: Point | undefined,
  { branch, extraBranches }: Today,
): Branch | null {
  return branch && point ? branchFor(point, branch, extraBranches) : branch;
}

export function refusalOf(
  reason: keyof typeof punchRefusals,
  values?: WordingValues,
): RefusalBody {
  const { code, detail, wording } = punchRefusals[reason];
  return { code, detail, message: say(wording, currentLanguage(), values) };
}

/** The refusal that the server would give, so that nobody proves themselves in vain. */
export function foreseeRefusal(
  punch: NewPunch,
  today: Today,
): RefusalBody | undefined {
  const attempt = toAttempt(punch);
  const branch = branchAt(attempt.fix, today);
  // Only the server can judge the phone's clock.
  const reason = branch
    ? refusalFor(attempt, { ...today, branch, serverTime: attempt.deviceTime })
    : 'no_branch';
  if (!reason) return undefined;
  const values = branch
    ? punchRefusalValues(attempt, { ...today, branch })
    : {};
  return refusalOf(reason, values);
}
