import type { Page, Paging } from '@attendance/contract';
import type { Db } from '../../platform/database/database';
import { contains, readPage } from '../../platform/database/paging';
import { inserter, prepared } from '../../platform/database/prepared';
import type { Row } from '../../platform/schema/tables';

export const insertEvents = inserter('events');
export const insertNotices = inserter('notices');

export const EVENTS_PER_READ = 2000;

export const eventsAfter = prepared((db, { id }: { id: number }) =>
  db
    .selectFrom('events')
    .selectAll()
    .where('id', '>', id)
    .orderBy('id')
    .limit(EVENTS_PER_READ),
);

export const eventsWithIds = prepared((db, { ids }: { ids: number[] }) =>
  db.selectFrom('events').selectAll().where('id', 'in', ids).orderBy('id'),
);

export function eventsFor(
  db: Db,
  companyId: string,
  audiences: string[],
  range: { after: number; through: number },
): Promise<Row<'events'>[]> {
  return db
    .selectFrom('events')
    .selectAll()
    .where('id', '>', range.after)
    .where('id', '<=', range.through)
    .where('companyId', '=', companyId)
    .where(eb =>
      eb.or(audiences.map(audience => contains('audience', audience))),
    )
    .orderBy('id')
    .limit(EVENTS_PER_READ)
    .execute();
}

export async function lastEventId(db: Db): Promise<number> {
  const row = await db
    .selectFrom('events')
    .select('id')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.id ?? 0;
}

/** Deletes one batch of the oldest events, and tells whether there were any. The newest always stays. */
export async function deleteOldEvents(
  db: Db,
  before: number,
): Promise<boolean> {
  const oldest = db.selectFrom('events').select('id').orderBy('id').limit(5000);
  const { numDeletedRows } = await db
    .deleteFrom('events')
    .where('id', 'in', oldest)
    .where('id', '<', await lastEventId(db))
    .where('at', '<', before)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

/** Deletes one batch of old notices, and tells whether there were any. */
export async function deleteOldNotices(
  db: Db,
  before: number,
): Promise<boolean> {
  const old = db
    .selectFrom('notices')
    .select('id')
    .where('at', '<', before)
    .limit(500);
  const { numDeletedRows } = await db
    .deleteFrom('notices')
    .where('id', 'in', old)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export function noticesOf(
  db: Db,
  employeeId: string,
  paging: Paging,
): Promise<Page<Row<'notices'>>> {
  const query = db
    .selectFrom('notices')
    .selectAll()
    .where('employeeId', '=', employeeId);
  return readPage(query, ['at', 'id'], 'desc', paging);
}

export async function countUnread(db: Db, employeeId: string): Promise<number> {
  const { count } = await db
    .selectFrom('notices')
    .select(eb => eb.fn.countAll<number>().as('count'))
    .where('employeeId', '=', employeeId)
    .where('read', '=', 0)
    .executeTakeFirstOrThrow();
  return count;
}

export async function markNoticesRead(
  db: Db,
  employeeId: string,
  ids?: string[],
): Promise<void> {
  await db
    .updateTable('notices')
    .set({ read: 1 })
    .where('employeeId', '=', employeeId)
    .where('read', '=', 0)
    .$if(ids !== undefined, query => query.where('id', 'in', ids ?? []))
    .execute();
}
