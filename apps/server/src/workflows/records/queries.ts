import type { DeletionStatus, Page, Paging } from '@attendance/contract';
import type { Db } from '../../platform/database/database';
import { readPage } from '../../platform/database/paging';
import { inserter, ofCompany } from '../../platform/database/prepared';
import type { Row, Tables } from '../../platform/schema/tables';
import { daysByPerson, workDateIn } from '../../days/indexes';
import type { PersonRef } from '../../organisation/people/queries';
import type { RecordTables } from '../../platform/schema/records';

/** The tables whose rows each belong to one employee. */
export type OwnedTable = {
  [Table in keyof Tables]: Tables[Table] extends {
    companyId: string;
    employeeId: string | null;
  }
    ? Table
    : never;
}[keyof Tables];

export const insertEducation = inserter('education');
export const insertDocuments = inserter('documents');
export const insertDeletionRequests = inserter('deletionRequests');

export async function rowsOf<Table extends OwnedTable>(
  db: Db,
  table: Table,
  owner: PersonRef,
): Promise<Row<Table>[]> {
  const all = db.selectFrom<OwnedTable>(table);
  const rows = await (
    table === 'days' ? (daysByPerson(db).orderBy('date') as typeof all) : all
  )
    .$if(table === 'punches', punches => punches.where(workDateIn(db, {})))
    .selectAll()
    .where('employeeId', '=', owner.id)
    .where(ofCompany(table, owner.companyId))
    .execute();
  return rows as Row<Table>[];
}

export async function deleteRowsOf(
  db: Db,
  table: OwnedTable,
  owner: PersonRef,
): Promise<void> {
  await db
    .deleteFrom(table)
    .where('employeeId', '=', owner.id)
    .where(ofCompany(table, owner.companyId))
    .execute();
}

/** In any company, since an id is unique on the server. */
export async function findRecord<Table extends keyof RecordTables>(
  db: Db,
  table: Table,
  id: string,
): Promise<Row<Table> | undefined> {
  const row = await db
    .selectFrom<keyof RecordTables>(table)
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return row as Row<Table> | undefined;
}

export async function deleteRecord(
  db: Db,
  table: keyof RecordTables,
  { id, companyId }: { id: string; companyId: string },
): Promise<void> {
  await db
    .deleteFrom(table)
    .where('id', '=', id)
    .where('companyId', '=', companyId)
    .execute();
}

export type DeletionRow = Row<'deletionRequests'> & { employeeName: string };

function deletionViews(db: Db, companyId: string) {
  return db
    .selectFrom('deletionRequests')
    .innerJoin('employees', 'employees.id', 'deletionRequests.employeeId')
    .selectAll('deletionRequests')
    .select('employees.fullName as employeeName')
    .where('deletionRequests.companyId', '=', companyId);
}

export function findDeletion(
  db: Db,
  companyId: string,
  id: string,
): Promise<DeletionRow | undefined> {
  return deletionViews(db, companyId)
    .where('deletionRequests.id', '=', id)
    .executeTakeFirst();
}

/** The open request if there is one, else the last that was done. */
export function latestDeletion(
  db: Db,
  owner: PersonRef,
): Promise<DeletionRow | undefined> {
  return deletionViews(db, owner.companyId)
    .where('employeeId', '=', owner.id)
    .orderBy('deletionRequests.status', 'desc')
    .orderBy('at', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export function deletionPage(
  db: Db,
  companyId: string,
  { status, ...paging }: Paging & { status?: DeletionStatus },
): Promise<Page<DeletionRow>> {
  const all = deletionViews(db, companyId);
  const query = status
    ? all.where('deletionRequests.status', '=', status)
    : all;
  return readPage(
    query,
    ['deletionRequests.at', 'deletionRequests.id'],
    'desc',
    paging,
  );
}

export async function markDeletionDone(
  db: Db,
  { id, companyId }: DeletionRow,
  doneAt: number,
): Promise<void> {
  await db
    .updateTable('deletionRequests')
    .set({ status: 'done', doneAt })
    .where('id', '=', id)
    .where('companyId', '=', companyId)
    .execute();
}

export function approvalsFor(
  db: Db,
  owner: PersonRef,
): Promise<Row<'approvals'>[]> {
  return db
    .selectFrom('requests')
    .innerJoin('approvals', 'approvals.requestId', 'requests.id')
    .selectAll('approvals')
    .where('employeeId', '=', owner.id)
    .where(ofCompany('requests', owner.companyId))
    .execute();
}
