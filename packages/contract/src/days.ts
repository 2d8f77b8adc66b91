import { DAY_STATUSES } from '@attendance/rules';
import { z } from 'zod';
import { DateText, Id, InstantText, TimeZone } from './core/fields';

export const DayView = z.object({
  date: DateText,
  status: z.enum(DAY_STATUSES),
  timeZone: TimeZone,
  shiftId: Id.nullable(),
  shiftName: z.string().nullable(),
  firstIn: InstantText.nullable(),
  lastOut: InstantText.nullable(),
  lateMinutes: z.number(),
  earlyLeaveMinutes: z.number(),
  workedMinutes: z.number(),
  overtimeHours: z.number(),
  leaveDays: z.number(),
  /** `kind` is `annual`, `sick`, or the id of one of the company's own kinds. */
  leave: z.array(
    z.object({ requestId: Id, kind: z.string(), days: z.number() }),
  ),
  corrected: z.boolean(),
});
export type DayView = z.output<typeof DayView>;
