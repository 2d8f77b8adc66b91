import { z } from 'zod';
import { endpoints } from './core/endpoint';
import { DateText, Id, InstantText, MonthText } from './core/fields';
import { DayView, Figures } from './days';
import { Punch } from './punches';

/** The totals that every screen of a month shows. */
export const TOTAL_NAMES = [
  'presentDays',
  'lateMinutes',
  'absentDays',
  'leaveDays',
  'overtimeHours',
  'incompleteDays',
  'reviewDays',
] as const;

export const MonthSummary = z.object({
  id: Id,
  employeeId: Id,
  month: MonthText,
  from: DateText,
  to: DateText,
  ...Figures.shape,
  locked: z.boolean(),
  exportedAt: InstantText.nullable(),
});
export type MonthSummary = z.output<typeof MonthSummary>;

export const Summary = MonthSummary.extend({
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
