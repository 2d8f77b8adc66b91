import type { Deputy, Page, Paging } from '@attendance/contract';
import type { DateRange, LocalDate } from '@attendance/rules';
import type { Db } from '../../platform/database/database';
import { readPage } from '../../platform/database/paging';
import { inserter, prepared } from '../../platform/database/prepared';
import type { Row } from '../../platform/schema/tables';

export type DeputyRow = Row<'deputies'>;

/** It gives back only the rows whose id was free. */
export const insertDeputies = inserter('deputies', insert =>
  insert.onConflict(conflict => conflict.doNothing()).returning('id'),
);

export function findDeputy(
  db: Db,
  companyId: string,
  id: string,
): Promise<DeputyRow | undefined> {
  return db
    .selectFrom('deputies')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .executeTakeFirst();
}

export const deputiesIn = prepared(
  (db, { companyId, from, to }: DateRange & { companyId: string }) =>
    db
      .selectFrom('deputies')
      .selectAll()
      .where('companyId', '=', companyId)
      .where('toDate', '>=', from)
      .where('fromDate', '<=', to),
);

export function deleteDeputy(
  tx: Db,
  companyId: string,
  id: string,
): Promise<DeputyRow | undefined> {
  return tx
    .deleteFrom('deputies')
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
}

/** Ends with someone's last date the spells in which they are or have a deputy. */
export async function endDeputiesAfter(
  tx: Db,
  { id, companyId }: { id: string; companyId: string },
  lastDate: LocalDate,
): Promise<void> {
  await tx
    .updateTable('deputies')
    .set({ toDate: lastDate })
    .where('companyId', '=', companyId)
    .where('toDate', '>', lastDate)
    .where(eb => eb('approverId', '=', id).or('deputyId', '=', id))
    .execute();
  await tx
    .deleteFrom('deputies')
    .where('companyId', '=', companyId)
    .whereRef('fromDate', '>', 'toDate')
    .execute();
}

/** The deputies that have not ended. With `involving`, only those who are or stand in for that person. */
export function deputyPage(
  db: Db,
  companyId: string,
  today: LocalDate,
  involving: string | undefined,
  paging: Paging,
): Promise<Page<Deputy>> {
  let query = db
    .selectFrom('deputies')
    .innerJoin('employees as approver', 'approver.id', 'approverId')
    .innerJoin('employees as deputy', 'deputy.id', 'deputyId')
    .select([
      'deputies.id',
      'approverId',
      'approver.fullName as approverName',
      'deputyId',
      'deputy.fullName as deputyName',
      'fromDate as from',
      'toDate as to',
    ])
    .where('deputies.companyId', '=', companyId)
    .where('approver.status', '=', 'active')
    .where('deputy.status', '=', 'active')
    .where('toDate', '>=', today);
  if (involving)
    query = query.where(eb =>
      eb('approverId', '=', involving).or('deputyId', '=', involving),
    );
  return readPage(
    db.selectFrom(query.as('named')).selectAll(),
    ['from', 'id'],
    'asc',
    paging,
  );
}
