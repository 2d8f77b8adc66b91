import {
  PunchStatus,
  type Page,
  type PunchFilter,
  type QueueFilter,
} from '@attendance/contract';
import { PLACE_FLAGS, type DateRange } from '@attendance/rules';
import type { Db } from '../../../platform/database/database';
import { readPage } from '../../../platform/database/paging';
import {
  chunksOf,
  inserter,
  ofCompany,
} from '../../../platform/database/prepared';
import type { Row } from '../../../platform/schema/tables';
import { workDateIn } from '../../../days/indexes';
import type { PersonRef } from '../../../organisation/people/queries';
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
  change: Partial<
    Pick<Evidence, 'signal' | 'faceFault' | 'turnedRef' | 'reviewerId'>
  >,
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
  if (from) query = query.where('workDate', '>=', from);
  if (to) query = query.where('workDate', '<=', to);
  const newest = (punches: typeof query, limit = filter.limit) =>
    readPage(punches, ['workDate', 'at', 'id'], 'desc', { ...filter, limit });
  if (employeeId) {
    return newest(
      query
        .where(workDateIn(db, { from, to }))
        .where('employeeId', '=', employeeId)
        .where(ofCompany('punches', companyId)),
    );
  }

  const all = query.where('companyId', '=', companyId);
  if (status) return newest(all);
  // The index is in date order within each status, so the page is picked from the head of each.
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

/** The accepted punches of some people, in the order of their accepts. */
export function acceptsOf(
  db: Db,
  companyId: string,
  employeeIds: string[],
): Promise<
  (Pick<PunchRow, 'id' | 'employeeId' | 'deviceId' | 'flags'> &
    Pick<Evidence, 'hints' | 'keyHash'>)[]
> {
  return db
    .selectFrom('evidence')
    .innerJoin('punches', 'punches.id', 'evidence.punchId')
    .select([
      'id',
      'evidence.employeeId',
      'deviceId',
      'flags',
      'hints',
      'keyHash',
    ])
    .where('evidence.employeeId', 'in', employeeIds)
    .where('signal', '=', 1)
    .where('status', '=', 'valid')
    .where('reviewedAt', 'is not', null)
    .where(ofCompany('evidence', companyId))
    .orderBy('reviewedAt')
    .execute();
}

/** A person's punches since an instant that have evidence. */
export function punchesWithEvidence(
  db: Db,
  { id, companyId }: PersonRef,
  since: number,
): Promise<
  (Pick<PunchRow, 'id' | 'employeeId' | 'workDate' | 'status' | 'flags'> &
    Pick<Evidence, 'hints'>)[]
> {
  return db
    .selectFrom('evidence')
    .innerJoin('punches', 'punches.id', 'evidence.punchId')
    .select([
      'id',
      'evidence.employeeId',
      'workDate',
      'status',
      'flags',
      'hints',
    ])
    .where('evidence.employeeId', '=', id)
    .where('evidence.at', '>=', since)
    .where(ofCompany('evidence', companyId))
    .execute();
}

/** The punches with flags that nobody has decided: those that wait, and those that a close let pass. */
export function unreviewedIn(
  db: Db,
  companyId: string,
  { from, to }: DateRange,
): Promise<Pick<PunchRow, 'id' | 'status'>[]> {
  return db
    .selectFrom('punches')
    .select(['id', 'status'])
    .where('companyId', '=', companyId)
    .where('workDate', '>=', from)
    .where('workDate', '<=', to)
    .where('flags', 'is not', null)
    .where('reviewedAt', 'is', null)
    .orderBy('workDate')
    .execute();
}

/** HR's reach, or with `managerId` a manager's. */
export interface Reviewer {
  companyId: string;
  managerId: string | undefined;
}

function punchesFor(db: Db, { companyId, managerId }: Reviewer) {
  const all = db.selectFrom('punches').where('companyId', '=', companyId);
  if (!managerId) return all;
  const reports = db
    .selectFrom('employees')
    .select('id')
    .where('managerId', '=', managerId);
  return all
    .where('flags', 'in', [...PLACE_FLAGS, PLACE_FLAGS.join(' ')])
    .where('employeeId', 'in', reports);
}

export function queuePage(
  db: Db,
  reviewer: Reviewer,
  { decided, employeeId, branchId, ...paging }: QueueFilter,
): Promise<Page<PunchRow>> {
  let query = punchesFor(db, reviewer).selectAll();
  if (employeeId) query = query.where('employeeId', '=', employeeId);
  if (branchId) query = query.where('branchId', '=', branchId);
  return decided
    ? readPage(
        query.where('reviewedAt', 'is not', null),
        ['reviewedAt', 'id'],
        'desc',
        paging,
      )
    : readPage(
        query.where('status', '=', 'flagged'),
        ['at', 'id'],
        'desc',
        paging,
      );
}

export function countFlagged(
  db: Db,
  reviewer: Reviewer,
): Promise<{ count: number }> {
  return punchesFor(db, reviewer)
    .where('status', '=', 'flagged')
    .select(eb => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
}
