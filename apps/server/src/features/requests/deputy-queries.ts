import type {
  Approver,
  ApproverFilter,
  Deputy,
  Page,
  Paging,
} from '@attendance/contract';
import type { DateRange, LocalDate } from '@attendance/rules';
import type { Db } from '../../platform/database/database';
import { contains, mapPage, readPage } from '../../platform/database/paging';
import { inserter, prepared } from '../../platform/database/prepared';
import type { Row } from '../../platform/schema/tables';

export type DeputyRow = Row<'deputies'>;

export const insertDeputies = inserter('deputies');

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

export async function approverPage(
  db: Db,
  companyId: string,
  { search, role, ...paging }: ApproverFilter,
): Promise<Page<Approver>> {
  let query = db
    .selectFrom('employees')
    .select(['id', 'fullName', 'role', 'nameKey'])
    .where('companyId', '=', companyId)
    .where('role', 'in', role ? [role] : ['approver', 'hr'])
    .where('status', '=', 'active');
  if (search) query = query.where(contains('nameKey', search));
  return mapPage(
    await readPage(query, ['nameKey', 'id'], 'asc', paging),
    ({ nameKey, ...approver }) => approver,
  );
}
