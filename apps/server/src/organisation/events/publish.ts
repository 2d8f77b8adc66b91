import type {
  Notice,
  NoticeCode,
  NoticeLink,
  Topic,
  WordingValues,
} from '@attendance/contract';
import { toIso } from '@attendance/rules';
import { randomUUID } from 'node:crypto';
import type { Db } from '../../platform/database/database';
import type { Row } from '../../platform/schema/tables';
import { activeHrIds } from '../people/queries';
import { insertEvents, insertNotices } from './queries';

export const HR = 'hr';
export const EVERYONE = 'everyone';

/** Employee ids, `HR` or `EVERYONE`. Nulls are skipped. */
export type Audience = readonly (string | null | undefined)[];

/** Those who follow a person's attendance: they, their manager and HR. */
export function watchersOf(person: {
  id: string;
  managerId: string | null;
}): Audience {
  return [person.id, person.managerId, HR];
}

export async function publishAll(
  tx: Db,
  companyId: string,
  topic: Topic,
  events: readonly { to: Audience; data: object }[],
): Promise<void> {
  await insertEvents(
    tx,
    events.map(({ to, data }) => ({
      companyId,
      topic,
      audience: [...new Set(to.filter(Boolean))].join(' '),
      data: JSON.stringify(data),
      at: Date.now(),
    })),
  );
}

/** Tells open streams, once the transaction commits, that something on a topic has changed. */
export function publish(
  tx: Db,
  companyId: string,
  topic: Topic,
  to: Audience,
  data: object = {},
): Promise<void> {
  return publishAll(tx, companyId, topic, [{ to, data }]);
}

export function toNotice(row: Row<'notices'>): Notice {
  return {
    id: row.id,
    code: row.code,
    values: JSON.parse(row.values) as Notice['values'],
    link: row.link ? (JSON.parse(row.link) as NoticeLink) : null,
    at: toIso(row.at),
    read: row.read === 1,
  };
}

export interface NewNotice {
  code: NoticeCode;
  values?: WordingValues;
  link?: NoticeLink;
}

/** Puts notices in people's inboxes and on their streams. `to` takes employee ids and `HR`. */
export async function notifyAll(
  tx: Db,
  companyId: string,
  notices: readonly { to: Audience; notice: NewNotice }[],
): Promise<void> {
  const hr = notices.some(({ to }) => to.includes(HR))
    ? await activeHrIds(tx, companyId)
    : [];
  const rows = notices.flatMap(({ to, notice }) =>
    [...new Set(to.flatMap(id => (id === HR ? hr : id || [])))].map(
      (employeeId): Row<'notices'> => ({
        id: randomUUID(),
        companyId,
        employeeId,
        code: notice.code,
        values: JSON.stringify(notice.values ?? {}),
        link: notice.link ? JSON.stringify(notice.link) : null,
        at: Date.now(),
        read: 0,
      }),
    ),
  );
  await insertNotices(tx, rows);
  const events = rows.map(row => ({
    to: [row.employeeId],
    data: toNotice(row),
  }));
  await publishAll(tx, companyId, 'notice', events);
}

export function notify(
  tx: Db,
  companyId: string,
  to: Audience,
  notice: NewNotice,
): Promise<void> {
  return notifyAll(tx, companyId, [{ to, notice }]);
}
