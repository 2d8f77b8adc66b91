import { distanceM, type Point } from '../punches/distance';
import type { LocalDate } from '../time/calendar';
import { DEVICE_HINTS, type Hint, type LocationHint } from './signals';

/** No receiver lands this close to a point that someone typed in. */
const ON_PIN_M = 0.25;
const EARLIER_DAYS = 2;

/** An earlier punch at the very same coordinates. */
export interface SameSpot {
  employeeId: string;
  workDate: LocalDate;
}

export function locationHints(
  punch: Point & SameSpot,
  branch: Point,
  sameSpot: readonly SameSpot[],
): LocationHint[] {
  const own = sameSpot.filter(other => other.employeeId === punch.employeeId);
  const days = new Set(own.map(other => other.workDate));
  days.delete(punch.workDate);
  const hints: LocationHint[] = [];
  if (distanceM(punch, branch) <= ON_PIN_M) hints.push('on_branch_pin');
  if (days.size >= EARLIER_DAYS) hints.push('same_spot_daily');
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
