import { z } from 'zod';
import { endpoints } from './core/endpoint';
import { DateText, Id, InstantText, MonthText } from './core/fields';
import { DayView, Figures } from './days';
import { Punch } from './punches';

export const MonthTotals = z.object({
  presentDays: z.number(),
  lateMinutes: z.number(),
  absentDays: z.number(),
  leaveDays: z.number(),
  overtimeHours: z.number(),
  incompleteDays: z.number(),
  reviewDays: z.number(),
});

export const TOTAL_NAMES = MonthTotals.keyof().options;

export const MonthSummary = z.object({
  id: Id,
  employeeId: Id,
  month: MonthText,
  from: DateText,
  to: DateText,
  ...MonthTotals.shape,
  locked: z.boolean(),
  exportedAt: InstantText.nullable(),
});
export type MonthSummary = z.output<typeof MonthSummary>;

export const Summary = MonthSummary.extend({
  ...Figures.shape,
  days: z.array(DayView),
  punches: z.array(Punch),
});
export type Summary = z.output<typeof Summary>;

export const summaryCalls = endpoints({
  read: {
    method: 'GET',
    path: '/summary',
    summary:
      "A month's totals, days and punches, for the caller or someone they may see",
    access: 'employee',
    query: z.object({ month: MonthText.optional(), employeeId: Id.optional() }),
    response: Summary,
    topics: ['punch', 'request', 'roster', 'month'],
  },
});
