import { z } from 'zod';
import { endpoints } from '../core/endpoint';
import { ById, Id, optionalText, pageOf, text } from '../core/fields';
import type { Wording } from '../core/wording';

export const LeaveKindFields = z.object({
  name: text(100),
  indonesianName: optionalText(100),
  paid: z.boolean(),
  /** The most working days in a row. */
  maxDays: z.int().min(1).max(366).nullable(),
  attachmentRequired: z.boolean(),
  /** An inactive kind is no longer offered. Its requests stay. */
  active: z.boolean(),
});
export type LeaveKindFields = z.output<typeof LeaveKindFields>;

export const LeaveKind = LeaveKindFields.extend({
  id: Id,
  indonesianName: z.string().nullable(),
});
export type LeaveKind = z.output<typeof LeaveKind>;

export function kindTitle({ name, indonesianName }: LeaveKind): Wording {
  return [name, indonesianName ?? name];
}

export const leaveKindCalls = endpoints({
  list: {
    method: 'GET',
    path: '/leave-kinds',
    summary: 'The kinds of `other` leave, which spare the annual balance',
    access: 'employee',
    response: pageOf(LeaveKind),
    topics: ['company'],
  },
  create: {
    method: 'POST',
    path: '/admin/leave-kinds',
    summary: 'Add a kind of leave',
    access: 'hr',
    body: LeaveKindFields.extend({ id: Id.optional() }),
    response: LeaveKind,
    creates: true,
  },
  update: {
    method: 'PUT',
    path: '/admin/leave-kinds/:id',
    summary: 'Change a kind of leave, or stop offering it',
    access: 'hr',
    params: ById,
    body: LeaveKindFields,
    response: LeaveKind,
  },
});
