import type { AuditAction, AuditFilter, Page } from '@attendance/contract';
import type { Db } from '../../platform/database/database';
import { readPage } from '../../platform/database/paging';
import {
  chunksOf,
  inserter,
  ofCompany,
} from '../../platform/database/prepared';
import type { Row } from '../../platform/schema/tables';
import type { PersonRef } from '../people/queries';

export const insertAuditEntries = inserter('auditLog', insert =>
  insert.returning('id'),
);
export const insertAuditPeople = inserter('auditPeople');

function entriesAbout(db: Db, { id, companyId }: PersonRef) {
  const ids = db
    .selectFrom('auditLog')
    .select('id')
    .where('subjectId', '=', id)
    .unionAll(
      db
        .selectFrom('auditPeople')
        .select('entryId as id')
        .where('employeeId', '=', id),
    );
  return db
    .selectFrom('auditLog')
    .where('auditLog.id', 'in', ids)
    .where(ofCompany('auditLog', companyId));
}

export function auditEntriesAbout(
  db: Db,
  person: PersonRef,
): Promise<Row<'auditLog'>[]> {
  return entriesAbout(db, person).selectAll().orderBy('id').execute();
}

export function auditPage(
  db: Db,
  companyId: string,
  { subjectId, actorId, ...paging }: AuditFilter,
  actions: string[] | undefined,
): Promise<Page<Row<'auditLog'>>> {
  let query = subjectId
    ? entriesAbout(db, { id: subjectId, companyId })
    : db.selectFrom('auditLog').where('companyId', '=', companyId);
  if (actorId) query = query.where('actorId', '=', actorId);
  if (actions) query = query.where('action', 'in', actions);
  return readPage(query.selectAll(), ['id'], 'desc', paging);
}

export async function lastAuditId(db: Db, companyId: string): Promise<number> {
  const last = await db
    .selectFrom('auditLog')
    .select('id')
    .where('companyId', '=', companyId)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last?.id ?? 0;
}

export async function isLoggedAfter(
  db: Db,
  companyId: string,
  id: number,
  actions: AuditAction[],
): Promise<boolean> {
  const entry = await db
    .selectFrom('auditLog')
    .select('id')
    .where('companyId', '=', companyId)
    .where('id', '>', id)
    .where('action', 'in', actions)
    .limit(1)
    .executeTakeFirst();
  return entry !== undefined;
}

/** The names of those of the ids that are in a table. */
export async function namesIn(
  db: Db,
  table: 'employees' | 'terminals',
  companyId: string,
  ids: readonly string[],
): Promise<Map<string, string>> {
  const names = new Map<string, string>();
  for (const chunk of chunksOf([...new Set(ids)])) {
    const rows = await db
      .selectFrom(table)
      .select(['id', table === 'employees' ? 'fullName as name' : 'name'])
      .where('id', 'in', chunk)
      .where(ofCompany(table, companyId))
      .execute();
    for (const { id, name } of rows) names.set(id, name);
  }
  return names;
}
