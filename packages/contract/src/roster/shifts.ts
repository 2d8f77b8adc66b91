import { breakFits } from '@attendance/rules';
import { z } from 'zod';
import { endpoints } from '../core/endpoint';
import {
  ById,
  DateText,
  Id,
  Paging,
  TimeText,
  optionalText,
  pageOf,
  saying,
  text,
} from '../core/fields';

export const SHIFT_COLORS = [
  'teal',
  'orange',
  'indigo',
  'pink',
  'cyan',
  'lime',
  'grape',
  'yellow',
] as const;
export type ShiftColor = (typeof SHIFT_COLORS)[number];

const Hours = z.object({ start: TimeText, end: TimeText });

export const ShiftBreak = Hours.extend({
  /** People clock out and in around it, which makes a split shift. */
  clocked: z.boolean().default(false),
});
export type ShiftBreak = z.output<typeof ShiftBreak>;

const HoursAndBreak = Hours.extend({
  break: ShiftBreak.nullable().default(null),
});

export const BREAK_OUTSIDE = [
  'The break must begin after the shift starts and finish before it ends',
  'Istirahat harus dimulai setelah shift mulai dan selesai sebelum shift berakhir',
] as const;

/** One day's hours. An end that is not after the start is on the next day. */
export const WorkHours = HoursAndBreak.refine(
  hours => !hours.break || breakFits(hours, hours.break),
  saying(BREAK_OUTSIDE, ['break', 'end']),
);
export type WorkHours = z.output<typeof WorkHours>;

/** By ISO weekday. An entry stands in for the shift's hours and its break. */
const Weekdays = z.partialRecord(
  z.enum(['1', '2', '3', '4', '5', '6', '7']),
  WorkHours,
);
const GraceMin = z.int().min(0).max(60);

export const ShiftTimesFields = WorkHours.safeExtend({
  graceMin: GraceMin,
  weekdays: Weekdays.default({}),
});
export type ShiftTimesFields = z.output<typeof ShiftTimesFields>;

const ShiftLabel = z.object({
  name: text(100),
  /** What a roster sheet calls it, such as P. Without one, its name serves. */
  code: optionalText(6),
  color: z.enum(SHIFT_COLORS).optional(),
});

export const ShiftFields = ShiftTimesFields.safeExtend({
  id: Id.optional(),
  ...ShiftLabel.shape,
});
export type ShiftFields = z.output<typeof ShiftFields>;

/** A shift with the hours that it has on one date. */
export const Shift = HoursAndBreak.extend({
  id: Id,
  companyId: Id,
  name: z.string(),
  code: z.string().nullable(),
  color: z.enum(SHIFT_COLORS),
  graceMin: GraceMin,
});
export type Shift = z.output<typeof Shift>;

export const PlannedTimes = ShiftTimesFields.safeExtend({ from: DateText });
export type PlannedTimes = z.output<typeof PlannedTimes>;

/** A shift with the times that apply today, and those that are planned. */
export const ListedShift = Shift.extend({
  weekdays: Weekdays,
  /** A retired shift stays on the days that have it, and is given to no more. */
  active: z.boolean(),
  planned: z.array(PlannedTimes),
});
export type ListedShift = z.output<typeof ListedShift>;

export const ShiftChange = z
  .object({
    ...ShiftLabel.shape,
    ...Hours.shape,
    graceMin: GraceMin,
    break: ShiftBreak.nullable(),
    weekdays: Weekdays.nullable(),
    active: z.boolean(),
    from: DateText,
    /** The last date of the new times. After it, the shift is as it would have been. */
    until: DateText,
  })
  .partial();
export type ShiftChange = z.output<typeof ShiftChange>;

export const shiftCalls = endpoints({
  shifts: {
    method: 'GET',
    path: '/admin/shifts',
    summary: "Shifts by name, each with today's times and the planned ones",
    access: 'approver',
    query: Paging,
    response: pageOf(ListedShift),
    topics: ['roster'],
  },
  createShift: {
    method: 'POST',
    path: '/admin/shifts',
    summary: 'Add a shift',
    access: 'hr',
    body: ShiftFields,
    response: ListedShift,
    creates: true,
  },
  updateShift: {
    method: 'PATCH',
    path: '/admin/shifts/:id',
    summary:
      'Change or retire a shift. New times apply from today or `from`, for good or through `until`.',
    access: 'hr',
    params: ById,
    body: ShiftChange,
    response: ListedShift,
  },
  cancelPlannedTimes: {
    method: 'DELETE',
    path: '/admin/shifts/:id/planned/:from',
    summary:
      'Cancel the times that are planned from a date, and the return from them',
    access: 'hr',
    params: ById.extend({ from: DateText }),
    response: ListedShift,
  },
});
