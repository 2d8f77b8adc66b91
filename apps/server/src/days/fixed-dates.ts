import {
  addDays,
  hasBegun,
  isWithdrawable,
  planFor,
  withEntries,
  type Instant,
  type LocalDate,
  type RosterEntry,
} from '@attendance/rules';
import { timelineOf, type Ledger } from './ledger';

/** A shift that starts at midnight can draw a late arrival of the evening before onto its own date. */
function hasPunch(ledger: Ledger, date: LocalDate, now: Instant): boolean {
  const punchedOn = (day: LocalDate): boolean =>
    ledger.punches.some(punch => punch.workDate === day);
  return (
    punchedOn(date) ||
    (punchedOn(addDays(date, -1)) &&
      timelineOf(ledger, now).marks.some(mark => mark.date === date))
  );
}

/**
 * Why only HR may make this change to the roster, if so. For anyone else it could erase
 * lateness or make a paid rest day. The ledger must be good for the entry's date.
 */
export function whyFixed(
  ledger: Ledger,
  entry: RosterEntry,
  now: Instant,
): 'begun' | 'punch' | 'request' | undefined {
  const { date } = entry;
  const changed = {
    ...ledger,
    schedule: withEntries(ledger.schedule, [entry]),
  };
  if (
    [ledger, changed].some(({ schedule }) =>
      hasBegun(planFor(schedule, date), now),
    )
  )
    return 'begun';
  if (hasPunch(changed, date, now)) return 'punch';
  if (
    ledger.requests.some(
      ({ status, type, fromDate, toDate }) =>
        status === 'approved' &&
        isWithdrawable(type) &&
        fromDate <= date &&
        date <= toDate,
    )
  )
    return 'request';
  return undefined;
}
