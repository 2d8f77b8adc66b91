import { daysBetween } from '@attendance/rules';
import { z } from 'zod';
import { endpoints } from '../core/endpoint';
import {
  DateText,
  Flag,
  Id,
  InstantText,
  TimeZone,
  pageOf,
  saying,
} from '../core/fields';
import { refusals } from '../core/refusals';

/** People times dates in one call that lists what it stored. */
export const MAX_ASSIGNMENTS = 50_000;
/** The same for a call that only counts: two months for 10,000 people. */
export const MAX_ROSTER_CELLS = 620_000;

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
export type PeopleOnDates = z.output<typeof PeopleOnDates>;

export const Assignment = PeopleOnDates.extend({
  shiftId: Id.nullable(),
  /** Leaves alone the holidays on which the person's branch is closed. */
  keepHolidays: z.boolean().optional(),
});
export type Assignment = z.output<typeof Assignment>;

/** Null brings the people back to their own branch. */
export const Lending = PeopleOnDates.extend({ branchId: Id.nullable() });
export type Lending = z.output<typeof Lending>;

/** Dates that run forward, over a limited stretch. */
export const spanOfAtMost = (
  days: number,
): z.ZodObject<Record<'from' | 'to', typeof DateText>> =>
  z
    .object({ from: DateText, to: DateText })
    .refine(({ from, to }) => to >= from && daysBetween(from, to) < days, {
      when: ({ issues }) => issues.length === 0,
      ...saying(
        [
          `End on or after the start, within ${days} days`,
          `Akhiri pada atau setelah tanggal mulai, dalam ${days} hari`,
        ],
        ['to'],
      ),
    });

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

/** What every change of the roster takes in its query. */
export const FillOptions = z.object({
  preview: Flag.optional(),
  /** For a manager: leave out the dates that only HR may change, where they would refuse the whole. */
  skipFixed: Flag.optional(),
});
export type FillOptions = z.output<typeof FillOptions>;

export const SKIP_CAUSES = ['holiday', 'notEmployed', 'fixed'] as const;

/** What a change did, or would do. It counts dates of people. */
export const RosterChange = z.object({
  assigned: z.number(),
  cleared: z.number(),
  skipped: z.record(z.enum(SKIP_CAUSES), z.number()),
  /** The days that have begun, and are counted again under another shift. */
  recounted: z.object({ people: z.number(), days: z.number() }),
  /** The first 100 approved overtimes that a new shift overlaps. Those hours count as the shift alone. */
  overtime: z.array(
    z.object({
      employeeId: Id,
      fullName: z.string(),
      start: InstantText,
      end: InstantText,
      timeZone: TimeZone,
    }),
  ),
});
export type RosterChange = z.output<typeof RosterChange>;

const hrOnly = { status: 403, code: 'forbidden' };

export const rosterRefusals = refusals({
  date_begun: {
    ...hrOnly,
    wording: [
      "{{name}}'s shift on {{date}} has begun, or would have, so only HR can change that date",
      'Shift {{name}} pada {{date}} sudah atau seharusnya sudah dimulai, jadi hanya HRD yang dapat mengubah tanggal itu',
    ],
  },
  date_punch: {
    ...hrOnly,
    wording: [
      '{{name}} has clocked on {{date}}, so only HR can change that date',
      '{{name}} sudah absen pada {{date}}, jadi hanya HRD yang dapat mengubah tanggal itu',
    ],
  },
  date_request: {
    ...hrOnly,
    wording: [
      '{{name}} has an approved request on {{date}}, so only HR can change that date',
      '{{name}} memiliki pengajuan yang disetujui pada {{date}}, jadi hanya HRD yang dapat mengubah tanggal itu',
    ],
  },
  shift_retired: {
    wording: [
      'The shift {{name}} is retired',
      'Shift {{name}} sudah tidak dipakai',
    ],
  },
});

const filling = {
  method: 'POST',
  access: 'approver',
  query: FillOptions,
  response: RosterChange,
} as const;

export const assignmentCalls = endpoints({
  assign: {
    ...filling,
    path: '/admin/shift-assignments',
    summary: 'Give people a shift, or a day off, on some dates',
    body: Assignment,
    response: pageOf(ShiftAssignment).extend(RosterChange.shape),
    creates: true,
  },
  clear: {
    ...filling,
    path: '/admin/shift-assignments/clear',
    summary: 'Remove assignments, so that the dates follow the work week again',
    body: PeopleOnDates,
  },
  copyWeek: {
    ...filling,
    path: '/admin/shift-assignments/copy-week',
    summary: "Repeat one week's assignments over other dates",
    body: WeekCopy,
  },
  lend: {
    ...filling,
    path: '/admin/shift-assignments/lend',
    summary: 'Lend people to another branch on some dates, or take them back',
    body: Lending,
  },
});
