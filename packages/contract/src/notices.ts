import type { Language } from '@attendance/rules';
import { z } from 'zod';
import { endpoints } from './core/endpoint';
import { Id, InstantText, Paging, pageOf } from './core/fields';
import { say } from './core/wording';
import { fraudNotices } from './fraud/notices';
import { monthNotices } from './months/notices';
import { recordNotices } from './records/notices';
import { requestNotices } from './requests/notices';
import { supportNotices } from './support/notices';
import { terminalNotices } from './terminals/notices';
import { peopleNotices } from './people-notices';
import { rosterNotices } from './roster-notices';
import { operationNotices } from './operations';

const NOTICES = {
  ...fraudNotices,
  ...monthNotices,
  ...operationNotices,
  ...recordNotices,
  ...requestNotices,
  ...peopleNotices,
  ...rosterNotices,
  ...supportNotices,
  ...terminalNotices,
};
export type NoticeCode = keyof typeof NOTICES;

/** Where a tap on a notice leads. */
export const NoticeLink = z.object({
  to: z.enum([
    'request',
    'approvals',
    'summary',
    'balance',
    'flagged',
    'terminals',
    'employee',
    'help',
    'help-inbox',
    'deletions',
    'months',
    'schedule',
    'roster',
  ]),
  id: z.string().optional(),
});
export type NoticeLink = z.output<typeof NoticeLink>;

export const Notice = z.object({
  id: Id,
  code: z.string(),
  values: z.record(
    z.string(),
    z.union([
      z.string(),
      z.number(),
      z.tuple([z.string(), z.string()]).readonly(),
    ]),
  ),
  link: NoticeLink.nullable(),
  at: InstantText,
  read: z.boolean(),
});
export type Notice = z.output<typeof Notice>;

export function noticeText(notice: Notice, language: Language): string {
  const wording = NOTICES[notice.code as NoticeCode];
  // A newer server may send a code that this app has not met.
  return say(
    wording ?? ['There is news', 'Ada kabar baru'],
    language,
    notice.values,
  );
}

export const noticeCalls = endpoints({
  list: {
    method: 'GET',
    path: '/notices',
    summary: "The caller's inbox, newest first",
    access: 'employee',
    query: Paging,
    response: pageOf(Notice).extend({ unread: z.number() }),
    topics: ['notice'],
  },
  markRead: {
    method: 'POST',
    path: '/notices/read',
    summary: 'Mark some notices as read, or all of them',
    access: 'employee',
    body: z.object({ ids: z.array(Id).min(1).max(500).optional() }),
  },
  events: {
    method: 'GET',
    path: '/events',
    summary:
      'Server-sent events, named by topic. It resumes from `Last-Event-ID`.',
    access: 'employee',
    download: true,
  },
});
