import type { Db } from '../../platform/database/database';
import { ofCompany } from '../../platform/database/prepared';
import type { RequestRow } from './queries';

/** With `under`, only those that one of these people asked for, or in whose chain one may stand. */
export async function pendingRequestIds(
  db: Db,
  companyId: string,
  under?: readonly string[],
): Promise<string[]> {
  let query = db
    .selectFrom('requests')
    .select('id')
    .where('companyId', '=', companyId)
    .where('status', '=', 'pending');
  if (under)
    query = query.where(eb => {
      const theirs = eb
        .selectFrom('employees as owner')
        .leftJoin('employees as manager', 'manager.id', 'owner.managerId')
        .select('owner.id')
        .whereRef('owner.id', '=', 'requests.employeeId')
        .where(inner =>
          inner('owner.id', 'in', under)
            .or('manager.id', 'in', under)
            .or('manager.managerId', 'in', under),
        );
      return eb('reassigned', 'is not', null)
        .or('colleagueId', 'in', under)
        .or(eb.exists(theirs));
    });
  return (await query.orderBy('createdAt').execute()).map(({ id }) => id);
}

export async function companiesWithPendingRequests(db: Db): Promise<string[]> {
  const rows = await db
    .selectFrom('companies')
    .select('id')
    .where(eb =>
      eb.exists(
        eb
          .selectFrom('requests')
          .select('requests.id')
          .whereRef('companyId', '=', 'companies.id')
          .where('status', '=', 'pending'),
      ),
    )
    .execute();
  return rows.map(({ id }) => id);
}

/** Moves a request to another inbox, unless a decision got there first. */
export async function moveWaiting(
  tx: Db,
  row: RequestRow,
  waiting: Pick<RequestRow, 'waitingOn' | 'waitingSeat'>,
): Promise<boolean> {
  const moved = await tx
    .updateTable('requests')
    .set(waiting)
    .where('id', '=', row.id)
    .where('waitingOn', '=', row.waitingOn ?? '')
    .where(ofCompany('requests', row.companyId))
    .returning('id')
    .execute();
  return moved.length > 0;
}
