import {
  hasBegun,
  isWithdrawable,
  planFor,
  withEntries,
  type Instant,
  type RosterEntry,
} from '@attendance/rules';
import type { Ledger } from './ledger';

/**
 * Why only HR may make this change to the roster, if so. For anyone else it could erase
 * lateness or make a paid rest day. The ledger must be good for the entry's date.
 */
export function whyFixed(
  { schedule, punches, requests }: Ledger,
  entry: RosterEntry,
  now: Instant,
): 'begun' | 'punch' | 'request' | undefined {
  const { date } = entry;
  const plans = [schedule, withEntries(schedule, [entry])].map(each =>
    planFor(each, date),
  );
  if (plans.some(plan => hasBegun(plan, now))) return 'begun';
  if (punches.some(punch => punch.workDate === date)) return 'punch';
  if (
    requests.some(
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
