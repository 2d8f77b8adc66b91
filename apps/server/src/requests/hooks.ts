import type { Day, Instant } from '@attendance/rules';
import type { Caller } from '../accounts/callers';
import type { Company } from '../company/company';
import type { Db } from '../database/database';
import type { Ledger } from '../days/ledger';
import type { ApprovedRequest } from '../days/queries';
import type { FileRow } from '../files/queries';

/** Runs after days that approved leave covers have been stored again. */
export async function onLeaveRecounted(
  _tx: Db,
  _ledger: Ledger,
  _leave: ApprovedRequest[],
  _days: Day[],
  _now: Instant,
): Promise<void> {}

/** Runs after a role, status, manager or the number of levels has changed. */
export async function onOrganisationChanged(
  _tx: Db,
  _company: Company,
  _now: Instant,
): Promise<void> {}

export async function standsInChainOf(
  _db: Db,
  _caller: Caller,
  _attachment: FileRow,
): Promise<boolean> {
  return false;
}
