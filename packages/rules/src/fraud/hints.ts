import { distanceM, type Point } from '../punches/distance';
import type { LocalDate } from '../time/calendar';
import {
  DEVICE_HINTS,
  KEY_FAULTS,
  type Hint,
  type LocationHint,
  type PunchFlag,
} from './signals';

/** No receiver lands this close to a point that someone typed in. */
const ON_PIN_M = 0.25;
/** A hint recurs once it has come on this many other days. */
const EARLIER_DAYS = 2;

/** An earlier punch at the very same coordinates. */
export interface SameSpot {
  employeeId: string;
  workDate: LocalDate;
}

export function recurs(
  workDate: LocalDate,
  earlier: readonly { workDate: LocalDate }[],
): boolean {
  const days = new Set(earlier.map(other => other.workDate));
  days.delete(workDate);
  return days.size >= EARLIER_DAYS;
}

export function locationHints(
  punch: Point & SameSpot,
  branch: Point,
  sameSpot: readonly SameSpot[],
): LocationHint[] {
  const own = sameSpot.filter(other => other.employeeId === punch.employeeId);
  const hints: LocationHint[] = [];
  if (distanceM(punch, branch) <= ON_PIN_M) hints.push('on_branch_pin');
  if (recurs(punch.workDate, own)) hints.push('same_spot_daily');
  if (own.length < sameSpot.length) hints.push('same_spot_as_colleague');
  return hints;
}

/** The known codes among those that a phone sent. */
export function deviceHints(sent: readonly string[] = []): Hint[] {
  return DEVICE_HINTS.filter(hint => sent.includes(hint));
}

/** Each device hint with each location hint. One kind alone makes none, since honest phones trip them. */
export function hintCombinations(hints: readonly string[]): string[] {
  const device: string[] = deviceHints(hints);
  const location = hints.filter(hint => !device.includes(hint));
  return device.flatMap(one => location.map(other => `${one}+${other}`));
}

/** `accepted` are the combinations that HR has accepted from this phone. */
export function hintsFlag(
  hints: readonly string[],
  accepted: readonly string[],
): boolean {
  return hintCombinations(hints).some(pair => !accepted.includes(pair));
}

/** The flags that say the same of every punch from a phone, so that one accept settles them. */
const PHONE_FLAGS: readonly PunchFlag[] = [
  ...KEY_FAULTS,
  'first_fix_often_wrong',
];

/** What an accepted punch stops its phone from being flagged for. */
export function acceptedWith(
  flags: readonly string[],
  hints: readonly string[],
): string[] {
  return [
    ...PHONE_FLAGS.filter(flag => flags.includes(flag)),
    ...(flags.includes('hints') ? hintCombinations(hints) : []),
  ];
}
