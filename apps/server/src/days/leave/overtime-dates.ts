import {
  REQUEST_RULES,
  inRange,
  workDateOfHours,
  type DateRange,
} from '@attendance/rules';
import type { Db } from '../../platform/database/database';
import { timelineOf, type Ledger } from '../ledger';
import { changeRequest } from './queries';

/** Keeps overtime and permits on the date of the shift that they adjoin, in the ledger too. It moves them only within `reach`. */
export async function redateOvertime(
  tx: Db,
  ledger: Ledger,
  reach: DateRange,
): Promise<void> {
  const { company, requests } = ledger;
  const hours = requests.filter(
    ({ type }) => REQUEST_RULES[type].sends === 'hours',
  );
  if (hours.length === 0) return;
  const plans = timelineOf({ ...ledger, punches: [] }, 0);
  for (const request of hours) {
    const { id, fromDate, startAt, endAt } = request;
    const date = workDateOfHours(plans, {
      start: startAt ?? 0,
      end: endAt ?? 0,
    });
    const movable = [fromDate, date].every(
      each => inRange(each, reach) && !company.lockOn(each),
    );
    if (date === fromDate || !movable) continue;
    const dates = { fromDate: date, toDate: date };
    await changeRequest(tx, { id, companyId: company.id }, dates);
    Object.assign(request, dates);
  }
}
