import {
  DAY_FIGURES,
  DAY_STATUSES,
  DOUBTS,
  type Doubt,
  type Totals,
} from '@attendance/rules';
import { z } from 'zod';
import { endpoints } from './core/endpoint';
import { DateText, Id, InstantText, TimeText, TimeZone } from './core/fields';
import type { Wording } from './core/wording';

/** Every day figure, of one day or summed over many. */
export const Figures = z.object(
  Object.fromEntries(
    DAY_FIGURES.flatMap(({ name, asHours }) =>
      (asHours ? [name, asHours] : [name]).map(key => [key, z.number()]),
    ),
  ) as Record<keyof Totals, z.ZodNumber>,
);

export const doubtSentences: Record<Doubt, Wording> = {
  unpaired_scans: [
    'The punches do not pair up, so one seems to be missing.',
    'Absen masuk dan pulang tidak berpasangan, jadi tampaknya ada yang terlewat.',
  ],
  other_shift: [
    'The punches fit another shift far better than the roster.',
    'Jam absennya jauh lebih cocok dengan shift lain daripada dengan jadwal.',
  ],
  short_day: [
    'Far less work was counted than the shift has.',
    'Jam kerja yang terhitung jauh lebih sedikit daripada jam shift.',
  ],
  long_day: [
    'Far more work was counted than the shift and its overtime have.',
    'Jam kerja yang terhitung jauh lebih banyak daripada jam shift dan lemburnya.',
  ],
  break_not_clocked: [
    'The break was not clocked, so the return from it is unknown.',
    'Istirahat tidak diabsen, jadi jam kembalinya tidak diketahui.',
  ],
  night_before: [
    'The first punch may belong to the night before.',
    'Absen pertamanya mungkin milik malam sebelumnya.',
  ],
  morning_after: [
    "The next day's first punch may belong to this day.",
    'Absen pertama esok harinya mungkin milik tanggal ini.',
  ],
};

const Hours = z.object({ start: TimeText, end: TimeText });

export const DayView = z.object({
  date: DateText,
  status: z.enum(DAY_STATUSES),
  /** False outside employment, where nothing counts. */
  employed: z.boolean(),
  timeZone: TimeZone,
  shiftId: Id.nullable(),
  shiftName: z.string().nullable(),
  shiftHours: Hours.extend({
    break: Hours.extend({ clocked: z.boolean() }).nullable(),
  }).nullable(),
  firstIn: InstantText.nullable(),
  lastOut: InstantText.nullable(),
  ...Figures.shape,
  /** `kind` is `annual`, `sick`, or the id of one of the company's own kinds. */
  leave: z.array(
    z.object({ requestId: Id, kind: z.string(), days: z.number() }),
  ),
  doubts: z.array(z.enum(DOUBTS)),
  /** HR has marked the day as right, so it has no doubts. */
  confirmed: z.boolean(),
  corrected: z.boolean(),
});
export type DayView = z.output<typeof DayView>;

export const WorkedDaysFilter = z.object({
  from: DateText,
  to: DateText.optional(),
  employeeId: Id.optional(),
  shiftId: Id.optional(),
  branchId: Id.optional(),
});
export type WorkedDaysFilter = z.output<typeof WorkedDaysFilter>;

export const WorkedDays = z.object({ people: z.number(), days: z.number() });
export type WorkedDays = z.output<typeof WorkedDays>;

export const dayCalls = endpoints({
  worked: {
    method: 'GET',
    path: '/admin/days/worked',
    summary:
      'How many people and worked days in open months a change from a date would recount',
    access: 'hr',
    query: WorkedDaysFilter,
    response: WorkedDays,
  },
  confirm: {
    method: 'POST',
    path: '/admin/days/confirm',
    summary:
      'Marks days as right, which clears their doubts until they change, or takes the mark back',
    access: 'hr',
    body: z.object({
      days: z
        .array(z.object({ employeeId: Id, date: DateText }))
        .min(1)
        .max(500),
      confirmed: z.boolean().default(true),
    }),
    response: z.object({ changed: z.number() }),
  },
});
