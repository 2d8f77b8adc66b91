import { z } from 'zod';
import { Branch } from '../company';
import { endpoints } from '../core/endpoint';
import { DateText, Id, InstantText, pageOf } from '../core/fields';
import { spanOfAtMost } from './assignments';
import { Shift } from './shifts';

/** Leave or a trip on a date, approved or still pending. */
export const TimeAway = z.object({
  requestId: Id,
  type: z.enum(['annual', 'sick', 'other', 'trip']),
  status: z.enum(['approved', 'pending']),
  halfDay: z.enum(['first', 'second']).nullable(),
});
export type TimeAway = z.output<typeof TimeAway>;

export const ScheduledDay = z.object({
  date: DateText,
  shift: Shift.extend({
    startsAt: InstantText,
    endsAt: InstantText,
  }).nullable(),
  /** True also on a working day that has no shift. */
  working: z.boolean(),
  holiday: z.string().nullable(),
  branch: Branch.pick({ id: true, name: true, timeZone: true }).nullable(),
  /** The person is lent to `branch` on this date. */
  lent: z.boolean(),
  leave: TimeAway.nullable(),
  /** When the person is due to clock in and out: twice on a split shift, and never on a day of leave. */
  clockTimes: z.array(z.object({ inAt: InstantText, outAt: InstantText })),
});
export type ScheduledDay = z.output<typeof ScheduledDay>;

export const scheduleCalls = endpoints({
  schedule: {
    method: 'GET',
    path: '/schedule',
    summary:
      "The caller's shift, branch and leave on each date, for up to 366 days",
    access: 'employee',
    query: spanOfAtMost(366),
    response: pageOf(ScheduledDay),
    topics: ['roster', 'request', 'people', 'company'],
  },
});
