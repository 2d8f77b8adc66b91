import { z } from 'zod';
import { Id, InstantText, Paging } from '../core/fields';

/** One field's old and new value. A personal field's are `withheld`, and both null. */
export const AuditChange = z.object({
  field: z.string(),
  from: z.unknown(),
  to: z.unknown(),
  withheld: z.boolean().optional(),
});
export type AuditChange = z.output<typeof AuditChange>;

export const AuditLogEntry = z.object({
  id: z.number(),
  at: InstantText,
  actorId: Id.nullable(),
  actorName: z.string().nullable(),
  action: z.string(),
  subjectId: z.string().nullable(),
  /** Set when the subject is an employee. */
  subjectName: z.string().nullable(),
  /** For an entry with no one subject: the first few of the people whom it concerns. */
  employeeNames: z.array(z.string()),
  detail: z.record(z.string(), z.unknown()),
  changes: z.array(AuditChange),
  /** The name of each person, branch, shift and terminal whose id is in `changes`. */
  names: z.record(z.string(), z.string()),
});
export type AuditLogEntry = z.output<typeof AuditLogEntry>;

export const AuditFilter = Paging.extend({
  /** A record's id. An employee's also finds what was done to their punches, requests and roster. */
  subjectId: Id.optional(),
  actorId: Id.optional(),
  /** One action, such as `punch.void`, or all of a noun's, such as `punch`. */
  action: z.string().max(100).optional(),
});
export type AuditFilter = z.output<typeof AuditFilter>;
