import { z } from 'zod';
import { endpoints } from '../core/endpoint';
import {
  ById,
  Flag,
  Id,
  InstantText,
  Paging,
  pageOf,
  text,
} from '../core/fields';

export const MAX_MESSAGE_LENGTH = 2000;

export const SupportMessage = z.object({
  id: Id,
  employeeId: Id,
  from: z.enum(['user', 'agent']),
  authorName: z.string(),
  text: z.string(),
  at: InstantText,
  /** Whether the other side has seen it. */
  read: z.boolean(),
});
export type SupportMessage = z.output<typeof SupportMessage>;

export const NewMessage = z.object({
  /** Made by the client, so that a retry never says it twice. */
  id: Id.optional(),
  text: text(MAX_MESSAGE_LENGTH),
});
export type NewMessage = z.output<typeof NewMessage>;

export const SupportThread = z.object({
  employeeId: Id,
  employeeName: z.string(),
  lastMessage: SupportMessage,
  /** The employee's messages that HR has not seen. */
  unread: z.number(),
});
export type SupportThread = z.output<typeof SupportThread>;

/** The newest message on screen. One that arrives meanwhile stays unread. */
const ReadMark = z.object({ upTo: Id });

export const supportCalls = endpoints({
  messages: {
    method: 'GET',
    path: '/support/messages',
    summary: "The caller's help chat, newest first",
    access: 'employee',
    query: Paging,
    response: pageOf(SupportMessage),
    topics: ['support'],
  },
  send: {
    method: 'POST',
    path: '/support/messages',
    summary: 'Write to HR',
    access: 'employee',
    body: NewMessage,
    response: SupportMessage,
    creates: true,
  },
  markRead: {
    method: 'POST',
    path: '/support/read',
    summary: "Mark HR's replies as read",
    access: 'employee',
    body: ReadMark,
  },
  unread: {
    method: 'GET',
    path: '/support/unread',
    summary: "The caller's unread replies and, for HR, the unread threads",
    access: 'employee',
    response: z.object({ replies: z.number(), threads: z.number() }),
    topics: ['support'],
  },
  inbox: {
    method: 'GET',
    path: '/admin/support/threads',
    summary: 'Help threads, the latest first',
    access: 'hr',
    query: Paging.extend({ unread: Flag.optional() }),
    response: pageOf(SupportThread),
    topics: ['support'],
  },
  thread: {
    method: 'GET',
    path: '/admin/employees/:id/support/messages',
    summary: "An employee's help chat, newest first",
    access: 'hr',
    params: ById,
    query: Paging,
    response: pageOf(SupportMessage),
    topics: ['support'],
  },
  reply: {
    method: 'POST',
    path: '/admin/employees/:id/support/messages',
    summary: 'Answer an employee',
    access: 'hr',
    params: ById,
    body: NewMessage,
    response: SupportMessage,
    creates: true,
  },
  markThreadRead: {
    method: 'POST',
    path: '/admin/employees/:id/support/read',
    summary: "Mark an employee's messages as read",
    access: 'hr',
    params: ById,
    body: ReadMark,
  },
});
