import { PunchStatus, type Page, type PunchFilter } from '@attendance/contract';
import { DAY, type DateRange } from '@attendance/rules';
import type { Db } from '../../../platform/database/database';
import { readPage } from '../../../platform/database/paging';
import {
  chunksOf,
  inserter,
  ofCompany,
} from '../../../platform/database/prepared';
import type { Row } from '../../../platform/schema/tables';
import { workDateIn } from '../../../days/indexes';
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

export async function punchPage(
  db: Db,
  companyId: string,
  filter: PunchFilter,
): Promise<Page<PunchRow>> {
  const { status, employeeId, branchId, from, to } = filter;
  let query = db.selectFrom('punches').selectAll().where('merged', '=', 0);
  if (status) query = query.where('status', '=', status);
  if (branchId) query = query.where('branchId', '=', branchId);
  // The bounds on time say nothing new, but the index can use them.
  if (from)
    query = query
      .where('workDate', '>=', from)
      .where('at', '>', Date.parse(from) - 2 * DAY);
  if (to)
    query = query
      .where('workDate', '<=', to)
      .where('at', '<', Date.parse(to) + 3 * DAY);
  if (employeeId) {
    const own = query
      .where(workDateIn(db, { from, to }))
      .where('employeeId', '=', employeeId)
      .where(ofCompany('punches', companyId));
    return readPage(own, ['workDate', 'at', 'id'], 'desc', filter);
  }

  const newest = (punches: typeof query, limit = filter.limit) =>
    readPage(punches, ['at', 'id'], 'desc', { ...filter, limit });
  const all = query.where('companyId', '=', companyId);
  if (status) return newest(all);
  // The index is in time order within each status, so the page is picked from the head of each.
  const ids = [''];
  for (const each of PunchStatus.options) {
    const head = await newest(all.where('status', '=', each), filter.limit + 1);
    ids.push(...head.items.map(punch => punch.id));
  }
  return newest(query.where('id', 'in', ids));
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

/** The punches with flags that nobody has decided: those that wait, and those that a close let pass. */
export function unreviewedIn(
  db: Db,
  companyId: string,
  { from, to }: DateRange,
): Promise<Pick<PunchRow, 'id' | 'employeeId' | 'workDate' | 'status'>[]> {
  return db
    .selectFrom('punches')
    .select(['id', 'employeeId', 'workDate', 'status'])
    .where('companyId', '=', companyId)
    .where('workDate', '>=', from)
    .where('workDate', '<=', to)
    .where('flags', 'is not', null)
    .where('reviewedAt', 'is', null)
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
