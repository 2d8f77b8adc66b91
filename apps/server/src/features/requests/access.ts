import { requestRefusals } from '@attendance/contract';
import type { Instant } from '@attendance/rules';
import { claimOf } from '../../days/leave/claims';
import { loadCompany } from '../../organisation/company/company';
import type { User } from '../../organisation/permissions/permissions';
import type { Database, Db } from '../../platform/database/database';
import { Refusal, forbidden, orNotFound } from '../../platform/refusal';
import { Chains } from './chains';
import type { Change } from './effects';
import { findRequest, type RequestRow } from './queries';
import { openDatesOrRefuse } from './withdrawals';

export type Transactions = Pick<Database, 'read' | 'write'>;

/** For a caller whose own transaction has the whole company. */
export function within(tx: Db): Transactions {
  return { read: tx, write: (_, work) => work(tx) };
}

/** A request that the user may read at least in outline, or a 403 or 404. */
export async function openRequest(
  db: Db,
  user: User,
  id: string,
  now: Instant,
): Promise<{ row: RequestRow; chains: Chains }> {
  const row = orNotFound(await findRequest(db, user.companyId, id));
  const company = await loadCompany(db, user.companyId);
  const chains = await Chains.load(db, company, [row], now);
  if (!chains.shownTo(user, row)) throw forbidden();
  return { row, chains };
}

/**
 * Runs `work` on a request that has dates in an open month. The transaction has the
 * owner's records to itself, so of two racing changes the second sees the first.
 */
export async function withRequest<Result>(
  db: Transactions,
  author: User,
  id: string,
  now: Instant,
  work: (change: Change, row: RequestRow) => Promise<Result>,
): Promise<Result> {
  const { companyId, employeeId, colleagueId } = orNotFound(
    await findRequest(db.read, author.companyId, id),
  );
  const employeeIds = colleagueId ? undefined : [employeeId];
  return db.write({ companyId, employeeIds }, async tx => {
    const { row, chains } = await openRequest(tx, author, id, now);
    openDatesOrRefuse(chains.company, claimOf(row));
    return work({ tx, author, chains, now }, row);
  });
}

export function assertPending({ status }: RequestRow): void {
  if (status !== 'pending') throw new Refusal(requestRefusals.not_pending);
}
