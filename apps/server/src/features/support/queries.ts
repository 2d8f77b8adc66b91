import type { Page, Paging, SupportMessage } from '@attendance/contract';
import type { Db } from '../../platform/database/database';
import { readPage } from '../../platform/database/paging';
import { inserter, ofCompany } from '../../platform/database/prepared';
import type { Row } from '../../platform/schema/tables';
import type { PersonRef } from '../../organisation/people/queries';

export type Side = SupportMessage['from'];
export type MessageRow = Row<'supportMessages'> & { authorName: string };
export type ThreadRow = MessageRow & { employeeName: string; unread: number };

export const insertMessages = inserter('supportMessages');

export const saveThreads = inserter('supportThreads', insert =>
  insert.onConflict(conflict =>
    conflict.column('employeeId').doUpdateSet(eb => ({
      lastPosition: eb.ref('excluded.lastPosition'),
      lastAt: eb.ref('excluded.lastAt'),
      unread: eb.ref('excluded.unread'),
    })),
  ),
);

function messagesOf(db: Db, owner: PersonRef) {
  return db
    .selectFrom('supportMessages')
    .innerJoin('employees as author', 'author.id', 'supportMessages.authorId')
    .selectAll('supportMessages')
    .select('author.fullName as authorName')
    .where('employeeId', '=', owner.id)
    .where(ofCompany('supportMessages', owner.companyId));
}

export function messagePage(
  db: Db,
  owner: PersonRef,
  paging: Paging,
): Promise<Page<MessageRow>> {
  return readPage(messagesOf(db, owner), ['position'], 'desc', paging);
}

export function findMessage(
  db: Db,
  owner: PersonRef,
  id: string,
): Promise<MessageRow | undefined> {
  return messagesOf(db, owner)
    .where('supportMessages.id', '=', id)
    .executeTakeFirst();
}

/** Counting back from the newest message, which is the first. */
export function nthLatestMessage(
  db: Db,
  owner: PersonRef,
  nth: number,
): Promise<MessageRow | undefined> {
  return messagesOf(db, owner)
    .orderBy('position', 'desc')
    .limit(1)
    .offset(nth - 1)
    .executeTakeFirst();
}

export async function countUnread(
  db: Db,
  owner: PersonRef,
  from: Side,
): Promise<number> {
  const { count } = await messagesOf(db, owner)
    .clearSelect()
    .select(eb => eb.fn.countAll<number>().as('count'))
    .where('from', '=', from)
    .where('read', '=', 0)
    .executeTakeFirstOrThrow();
  return count;
}

export async function markMessagesRead(
  db: Db,
  owner: PersonRef,
  from: Side,
  upToPosition: number,
): Promise<void> {
  await db
    .updateTable('supportMessages')
    .set({ read: 1 })
    .where('employeeId', '=', owner.id)
    .where(ofCompany('supportMessages', owner.companyId))
    .where('from', '=', from)
    .where('read', '=', 0)
    .where('position', '<=', upToPosition)
    .execute();
}

export async function countUnreadThreads(
  db: Db,
  companyId: string,
): Promise<number> {
  const { count } = await db
    .selectFrom('supportThreads')
    .select(eb => eb.fn.countAll<number>().as('count'))
    .where('companyId', '=', companyId)
    .where('unread', '>', 0)
    .executeTakeFirstOrThrow();
  return count;
}

export function threadPage(
  db: Db,
  companyId: string,
  { unread, ...paging }: Paging & { unread?: boolean },
): Promise<Page<ThreadRow>> {
  const all = db
    .selectFrom('supportThreads as thread')
    .innerJoin('supportMessages as last', join =>
      join
        .onRef('last.employeeId', '=', 'thread.employeeId')
        .onRef('last.position', '=', 'thread.lastPosition'),
    )
    .innerJoin('employees', 'employees.id', 'thread.employeeId')
    .innerJoin('employees as author', 'author.id', 'last.authorId')
    .selectAll('last')
    .select([
      'unread',
      'lastAt',
      'employees.fullName as employeeName',
      'author.fullName as authorName',
    ])
    .where('thread.companyId', '=', companyId);
  const query = unread ? all.where('unread', '>', 0) : all;
  return readPage(
    query,
    ['thread.lastAt', 'thread.employeeId'],
    'desc',
    paging,
  );
}
