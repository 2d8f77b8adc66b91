import { daysBetween } from '@attendance/rules';
import { z } from 'zod';
import { endpoints } from '../core/endpoint';
import { DateText, Id, Paging, pageOf, saying } from '../core/fields';

/** People times dates in one call. */
export const MAX_ASSIGNMENTS = 50_000;

export const ShiftAssignment = z.object({
  id: Id,
  employeeId: Id,
  /** Null is a day off. */
  shiftId: Id.nullable(),
  date: DateText,
});
export type ShiftAssignment = z.output<typeof ShiftAssignment>;

export const EmployeeIds = z.array(Id).min(1).max(10_000);

export const PeopleOnDates = z.object({
  employeeIds: EmployeeIds,
  dates: z.array(DateText).min(1).max(366),
});

export const Assignment = PeopleOnDates.extend({
  shiftId: Id.nullable(),
  /** Leaves out the dates that are a holiday for the person. */
  keepHolidays: z.boolean().optional(),
});
export type Assignment = z.output<typeof Assignment>;

/** For an object with `from` and `to`: the dates run forward, over a limited stretch. */
const spanningAtMost = (days: number) =>
  z.refine<{ from: string; to: string }>(
    ({ from, to }) => to >= from && daysBetween(from, to) < days,
    saying(
      [
        `End on or after the start, within ${days} days`,
        `Akhiri pada atau setelah tanggal mulai, dalam ${days} hari`,
      ],
      ['to'],
    ),
  );

export const spanOfAtMost = (days: number) =>
  z.object({ from: DateText, to: DateText }).check(spanningAtMost(days));

export const DateSpan = spanOfAtMost(366);

export const FilledSpan = DateSpan.safeExtend({
  /** An assignment outranks a holiday, so by default a holiday gets none. */
  keepHolidays: z.boolean().default(true),
});

export const WeekCopy = FilledSpan.safeExtend({
  employeeIds: EmployeeIds,
  /** The first of the seven days to copy. Each lands on the same weekday. */
  weekStart: DateText,
});
export type WeekCopy = z.output<typeof WeekCopy>;

export const RotationFields = FilledSpan.safeExtend({
  crews: z.array(EmployeeIds).min(1).max(12),
  steps: z
    .array(z.object({ shiftId: Id.nullable(), days: z.int().min(1).max(31) }))
    .min(1)
    .max(62),
  offsetDays: z.int().min(0).max(366).nullable().optional(),
});
export type RotationFields = z.output<typeof RotationFields>;

export const RosterChange = z.object({
  assigned: z.number(),
  cleared: z.number(),
});
export type RosterChange = z.output<typeof RosterChange>;

export const PeopleFilter = Paging.extend({
  search: z.string().trim().max(200).optional(),
  branchId: Id.optional(),
});
export type PeopleFilter = z.output<typeof PeopleFilter>;

export const ListedEmployee = z.object({
  employeeId: Id,
  fullName: z.string(),
  employeeNumber: z.string().nullable(),
  branchName: z.string().nullable(),
});
export type ListedEmployee = z.output<typeof ListedEmployee>;

export const RosterCell = z.object({
  date: DateText,
  shiftId: Id.nullable(),
  working: z.boolean(),
  /** False where the date follows the work week and the default shift. */
  assigned: z.boolean(),
  holiday: z.string().nullable(),
});
export type RosterCell = z.output<typeof RosterCell>;

export const RosterRow = ListedEmployee.extend({ days: z.array(RosterCell) });
export type RosterRow = z.output<typeof RosterRow>;

export const assignmentCalls = endpoints({
  assign: {
    method: 'POST',
    path: '/admin/shift-assignments',
    summary: 'Give people a shift, or a day off, on some dates',
    access: 'hr',
    body: Assignment,
    response: pageOf(ShiftAssignment),
    creates: true,
  },
  clear: {
    method: 'POST',
    path: '/admin/shift-assignments/clear',
    summary: 'Remove assignments, so that the dates follow the work week again',
    access: 'hr',
    body: PeopleOnDates,
    response: RosterChange,
  },
  copyWeek: {
    method: 'POST',
    path: '/admin/shift-assignments/copy-week',
    summary: "Repeat one week's assignments over other dates",
    access: 'hr',
    body: WeekCopy,
    response: RosterChange,
  },
  rotate: {
    method: 'POST',
    path: '/admin/shift-assignments/rotate',
    summary: 'Put crews on a repeating cycle of shifts and days off',
    access: 'hr',
    body: RotationFields,
    response: RosterChange,
  },
  grid: {
    method: 'GET',
    path: '/admin/roster',
    summary: 'What each date holds for each person, for up to 62 days',
    access: 'hr',
    query: PeopleFilter.extend(DateSpan.shape).check(spanningAtMost(62)),
    response: pageOf(RosterRow),
    topics: ['roster', 'people', 'company'],
  },
});
