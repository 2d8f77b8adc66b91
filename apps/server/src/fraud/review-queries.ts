import { PunchStatus, type Page, type PunchFilter } from '@attendance/contract';
import type { DateRange } from '@attendance/rules';
import type { Db } from '../database/database';
import { readPage } from '../database/paging';
import { chunksOf, inserter, ofCompany } from '../database/prepared';
import type { Row } from '../database/tables';
import type { PunchRow } from '../punches/queries';

export type Evidence = Row<'evidence'>;

export const insertEvidence = inserter('evidence');

export async function evidenceOf(
  db: Db,
  companyId: string,
  punchIds: string[],
): Promise<Map<string, Evidence>> {
  if (punchIds.length === 0) return new Map();
  const rows = await db
    .selectFrom('evidence')
    .selectAll()
    .where('punchId', 'in', punchIds)
    .where(ofCompany('evidence', companyId))
    .execute();
  return new Map(rows.map(row => [row.punchId, row]));
}

export async function updateEvidence(
  tx: Db,
  companyId: string,
  punchIds: readonly string[],
  change: Partial<Pick<Evidence, 'signal' | 'faceFault' | 'turnedRef'>>,
): Promise<void> {
  for (const chunk of chunksOf(punchIds)) {
    await tx
      .updateTable('evidence')
      .set(change)
      .where('punchId', 'in', chunk)
      .where(ofCompany('evidence', companyId))
      .execute();
  }
}

export function punchPage(
  db: Db,
  companyId: string,
  filter: PunchFilter,
): Promise<Page<PunchRow>> {
  const { status, employeeId, branchId, from, to } = filter;
  let query = db
    .selectFrom('punches')
    .selectAll()
    // Naming every status lets the index on company, status and time serve the whole list too.
    .where('status', 'in', status ? [status] : PunchStatus.options)
    .where('merged', '=', 0);
  if (branchId) query = query.where('branchId', '=', branchId);
  if (from) query = query.where('workDate', '>=', from);
  if (to) query = query.where('workDate', '<=', to);
  if (!employeeId)
    return readPage(
      query.where('companyId', '=', companyId),
      ['at', 'id'],
      'desc',
      filter,
    );
  const own = query
    .where('employeeId', '=', employeeId)
    .where(ofCompany('punches', companyId));
  return readPage(own, ['workDate', 'at', 'id'], 'desc', filter);
}

export function punchesByIds(
  db: Db,
  companyId: string,
  ids: string[],
): Promise<PunchRow[]> {
  return db
    .selectFrom('punches')
    .selectAll()
    .where('id', 'in', ids)
    .where(ofCompany('punches', companyId))
    .execute();
}

const flagged = (db: Db, companyId: string) =>
  db
    .selectFrom('punches')
    .where('companyId', '=', companyId)
    .where('status', '=', 'flagged');

export function flaggedIn(
  db: Db,
  companyId: string,
  { from, to }: DateRange,
): Promise<PunchRow[]> {
  return flagged(db, companyId)
    .selectAll()
    .where('workDate', '>=', from)
    .where('workDate', '<=', to)
    .execute();
}

export function countFlagged(
  db: Db,
  companyId: string,
): Promise<{ count: number }> {
  return flagged(db, companyId)
    .select(eb => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
}
