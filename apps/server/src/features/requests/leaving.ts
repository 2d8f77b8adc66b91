import type { LeaveRequest } from '@attendance/contract';
import {
  addDays,
  isWithdrawable,
  sharedDates,
  type Instant,
  type LocalDate,
} from '@attendance/rules';
import { claimOf } from '../../days/leave/claims';
import { loadCompany } from '../../organisation/company/company';
import type { Person } from '../../organisation/people/person';
import type { User } from '../../organisation/permissions/permissions';
import type { Db } from '../../platform/database/database';
import { orNotFound } from '../../platform/refusal';
import { Chains } from './chains';
import { endDeputiesAfter } from './deputy-queries';
import { takeDatesOff } from './effects';
import { findRequest, requestsOutlasting, type RequestRow } from './queries';
import { viewAll } from './views';
import { openDatesOf } from './withdrawals';

/** An approved swap or withdrawal has done its work, and leaves nothing to end. */
async function outlasting(
  db: Db,
  person: Person,
  lastDate: LocalDate,
): Promise<RequestRow[]> {
  return (await requestsOutlasting(db, person, lastDate)).filter(
    row => row.status === 'pending' || isWithdrawable(row.type),
  );
}

/** A leaver's pending requests, and their approved ones that reach past the last date. */
export async function requestsAtLeaving(
  db: Db,
  hr: User,
  person: Person,
  lastDate: LocalDate,
  now: Instant,
): Promise<LeaveRequest[]> {
  return viewAll(db, hr, await outlasting(db, person, lastDate), now);
}

/** Cancels or shortens a leaver's requests and deputies after the last date. `cancelPending` also cancels the earlier pending ones. */
export async function endRequestsAfter(
  tx: Db,
  hr: User,
  person: Person,
  lastDate: LocalDate,
  now: Instant,
  { cancelPending = false } = {},
): Promise<void> {
  const company = await loadCompany(tx, hr.companyId);
  const rows = await outlasting(tx, person, lastDate);
  const chains = await Chains.load(tx, company, rows, now);
  const change = { tx, author: hr, chains, now };
  for (const { id } of rows) {
    // Ending one request can end another.
    const row = orNotFound(await findRequest(tx, company.id, id));
    if (row.status === 'cancelled') continue;
    const claim = claimOf(row);
    const later = sharedDates(claim, { ...claim, from: addDays(lastDate, 1) });
    const endsWhole =
      row.status === 'pending' &&
      (cancelPending || (later && !isWithdrawable(row.type)));
    const dates = endsWhole
      ? openDatesOf(company, claim) && claim
      : later && openDatesOf(company, later);
    if (dates) await takeDatesOff(change, row, dates, 'leaving');
  }
  await endDeputiesAfter(tx, person, lastDate);
}
