import { requestRefusals } from '@attendance/contract';
import type { Instant } from '@attendance/rules';
import { loadCompany } from '../../organisation/company/company';
import type { Database, Db } from '../../platform/database/database';
import { Refusal, forbidden, orNotFound } from '../../platform/refusal';
import { Chains } from './chains';
import { findRequest, type RequestRow } from './queries';
import type { User } from '../../organisation/permissions/permissions';
import type { PersonInCompany } from '../../organisation/people/person';
import { claimOf } from '../../days/leave/claims';

export type Transactions = Pick<Database, 'read' | 'write'>;

export interface Opened {
  row: RequestRow;
  chains: Chains;
  owner: PersonInCompany;
}

/** A request that the caller may read, or a 403 or 404. */
export async function openRequest(
  db: Db,
  caller: User,
  id: string,
  now: Instant,
): Promise<Opened> {
  const row = orNotFound(await findRequest(db, caller.companyId, id));
  const company = await loadCompany(db, caller.companyId);
  const chains = await Chains.load(db, company, [row], now);
  if (!chains.mayRead(caller, row)) throw forbidden();
  return {
    row,
    chains,
    owner: { company, person: chains.person(row.employeeId) },
  };
}

/**
 * Runs `work` on a request in an open month. The transaction has the owner's
 * records to itself, so of two racing changes the second sees the first.
 */
export async function withRequest<Result>(
  db: Transactions,
  caller: User,
  id: string,
  now: Instant,
  work: (tx: Db, opened: Opened) => Promise<Result>,
): Promise<Result> {
  const { companyId, employeeId } = orNotFound(
    await findRequest(db.read, caller.companyId, id),
  );
  return db.write({ companyId, employeeIds: [employeeId] }, async tx => {
    const opened = await openRequest(tx, caller, id, now);
    opened.owner.company.assertOpen(claimOf(opened.row));
    return work(tx, opened);
  });
}

export function assertPending({ status }: RequestRow): void {
  if (status !== 'pending') throw new Refusal(requestRefusals.not_pending);
}
