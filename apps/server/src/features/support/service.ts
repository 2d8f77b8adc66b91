import {
  commonRefusals,
  type NewMessage,
  type SupportMessage,
  type SupportThread,
} from '@attendance/contract';
import { HOUR, MINUTE, toIso, type Instant } from '@attendance/rules';
import { randomUUID } from 'node:crypto';
import type { Db } from '../../platform/database/database';
import { HR, notify, publish } from '../../organisation/events/publish';
import { Refusal, orNotFound } from '../../platform/refusal';
import type { PersonRef } from '../../organisation/people/queries';
import {
  countUnread,
  findMessage,
  insertMessages,
  markMessagesRead,
  nthLatestMessage,
  saveThreads,
  type MessageRow,
  type Side,
  type ThreadRow,
} from './queries';

const MAX_MESSAGES_AN_HOUR = 300;

export interface Author {
  id: string;
  side: Side;
}

const otherSide = (side: Side): Side => (side === 'user' ? 'agent' : 'user');

export function toMessage({
  id,
  employeeId,
  from,
  authorName,
  text,
  at,
  read,
}: MessageRow): SupportMessage {
  return {
    id,
    employeeId,
    from,
    authorName,
    text,
    at: toIso(at),
    read: read === 1,
  };
}

export function toThread(row: ThreadRow): SupportThread {
  const { employeeId, employeeName, unread } = row;
  return { employeeId, employeeName, unread, lastMessage: toMessage(row) };
}

/** Brings the inbox's row up to date with the messages, and tells both sides. */
async function refreshThread(
  tx: Db,
  owner: PersonRef,
  event: object = {},
): Promise<void> {
  const { id: employeeId, companyId } = owner;
  const last = orNotFound(await nthLatestMessage(tx, owner, 1));
  const unread = await countUnread(tx, owner, 'user');
  await saveThreads(tx, [
    {
      companyId,
      employeeId,
      lastPosition: last.position,
      lastAt: last.at,
      unread,
    },
  ]);
  await publish(tx, companyId, 'support', [employeeId, HR], {
    employeeId,
    ...event,
  });
}

async function assertNoFlood(
  tx: Db,
  owner: PersonRef,
  now: Instant,
): Promise<void> {
  const wait =
    ((await nthLatestMessage(tx, owner, MAX_MESSAGES_AN_HOUR))?.at ?? 0) +
    HOUR -
    now;
  if (wait > 0)
    throw new Refusal(commonRefusals.too_many_attempts, {
      minutes: Math.ceil(wait / MINUTE),
    });
}

function tellOtherSide(
  tx: Db,
  owner: PersonRef,
  { from, authorName }: MessageRow,
): Promise<void> {
  return from === 'user'
    ? notify(tx, owner.companyId, [HR], {
        code: 'help_asked',
        values: { name: authorName },
        link: { to: 'help-inbox', id: owner.id },
      })
    : notify(tx, owner.companyId, [owner.id], {
        code: 'help_answered',
        link: { to: 'help' },
      });
}

/** Adds to `owner`'s thread. An id that the thread already holds gives the stored message. */
export async function sendMessage(
  tx: Db,
  owner: PersonRef,
  author: Author,
  { id = randomUUID(), text }: NewMessage,
  now: Instant,
): Promise<{ message: SupportMessage; created: boolean }> {
  const stored = await findMessage(tx, owner, id);
  if (stored) return { message: toMessage(stored), created: false };
  await assertNoFlood(tx, owner, now);

  const position = ((await nthLatestMessage(tx, owner, 1))?.position ?? 0) + 1;
  await insertMessages(tx, [
    {
      id,
      companyId: owner.companyId,
      employeeId: owner.id,
      position,
      from: author.side,
      authorId: author.id,
      text,
      at: now,
      read: 0,
    },
  ]);
  // Whoever writes has seen what came before.
  await markMessagesRead(tx, owner, otherSide(author.side), position);
  const row = orNotFound(await findMessage(tx, owner, id));
  // One notice stands for a run of unread messages.
  if ((await countUnread(tx, owner, author.side)) === 1)
    await tellOtherSide(tx, owner, row);
  await refreshThread(tx, owner, { messageId: id, from: author.side });
  return { message: toMessage(row), created: true };
}

export async function markRead(
  tx: Db,
  owner: PersonRef,
  reader: Side,
  upTo: string,
): Promise<void> {
  const { position } = orNotFound(await findMessage(tx, owner, upTo));
  await markMessagesRead(tx, owner, otherSide(reader), position);
  await refreshThread(tx, owner);
}
