import { requestRefusals } from '@attendance/contract';
import type { Instant } from '@attendance/rules';
import { loadCompany } from '../company/company';
import type { Database, Db } from '../database/database';
import { activeHrIds } from '../people/queries';
import { Refusal, forbidden, found } from '../http/refusal';
import { Chains } from './chains';
import { claimOf, type Owner, type Acting } from './claims';
import { findRequest, type RequestRow } from './queries';

export type Transactions = Pick<Database, 'read' | 'write'>;

export interface Opened {
  row: RequestRow;
  chains: Chains;
  owner: Owner;
}

/** A request that the caller may read, or a 403 or 404. */
export async function openRequest(
  db: Db,
  caller: Acting,
  id: string,
  now: Instant,
): Promise<Opened> {
  const row = found(await findRequest(db, caller.companyId, id));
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
  caller: Acting,
  id: string,
  now: Instant,
  work: (tx: Db, opened: Opened) => Promise<Result>,
): Promise<Result> {
  const { companyId, employeeId } = found(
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

/** An HR user leaves their own leave to a colleague, if they have one. It tells whether the record is their own. */
export async function assertMayHandle(
  db: Db,
  hr: Acting,
  employeeId: string,
): Promise<boolean> {
  const own = hr.id === employeeId;
  if (own && (await activeHrIds(db, hr.companyId)).length > 1)
    throw new Refusal(requestRefusals.own_record);
  return own;
}
