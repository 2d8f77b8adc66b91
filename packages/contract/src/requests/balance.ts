import { z } from 'zod';
import { endpoints } from '../core/endpoint';
import { DateText, Id, saying, text } from '../core/fields';
import { refusals } from '../core/refusals';

const Year = z.coerce.number<number>().int().min(1900).max(2199);

export const LeaveBalance = z.object({
  year: z.number(),
  /** The year's allowance, HR's adjustments, and the carried days that have not lapsed. */
  entitled: z.number(),
  used: z.number(),
  pending: z.number(),
  /** `entitled` less `used`. */
  remaining: z.number(),
});
export type LeaveBalance = z.output<typeof LeaveBalance>;

/** One line of the sum. All but the pending ones add up to `remaining`. */
export const StatementEntry = z.object({
  /** The id of the request or adjustment. */
  id: Id,
  kind: z.enum([
    'allowance',
    'carried',
    'lapsed',
    'adjustment',
    'used',
    'pending',
  ]),
  days: z.number(),
  from: DateText,
  to: DateText,
  reason: z.string().nullable(),
  byName: z.string().nullable(),
});
export type StatementEntry = z.output<typeof StatementEntry>;

export const BalanceStatement = LeaveBalance.extend({
  history: z.array(StatementEntry),
  /** The months that the allowance is for. */
  months: z.number(),
  /** Carried days that will lapse unless they are taken by a date. */
  lapsing: z.object({ days: z.number(), after: DateText }).nullable(),
  /** The first date for annual leave, while a waiting time reaches into the year and has not ended. */
  usableFrom: DateText.nullable(),
});
export type BalanceStatement = z.output<typeof BalanceStatement>;

export const AdjustmentFields = z.object({
  id: Id.optional(),
  employeeId: Id,
  year: Year,
  days: z
    .number()
    .min(-365)
    .max(365)
    .refine(
      days => days !== 0 && Number.isInteger(days * 2),
      saying([
        'Use whole or half days, such as 3 or -1.5',
        'Gunakan hari penuh atau setengah, misalnya 3 atau -1,5',
      ]),
    ),
  reason: text(500),
});
export type AdjustmentFields = z.output<typeof AdjustmentFields>;

export const balanceRefusals = refusals({
  waiting_time: {
    code: 'balance',
    wording: [
      'Annual leave can be taken from {{date}}, after the waiting time.',
      'Cuti tahunan baru dapat diambil mulai {{date}}, setelah masa tunggu.',
    ],
  },
  carried_away: {
    code: 'balance',
    wording: [
      'Not enough annual leave: leave in {{year}} already uses the days that this would no longer carry over.',
      'Sisa cuti tidak cukup: cuti pada {{year}} sudah memakai sisa hari yang dibawa dari tahun sebelumnya.',
    ],
  },
});

export const balanceCalls = endpoints({
  read: {
    method: 'GET',
    path: '/leave-balance',
    summary: "A year's annual leave, for the caller or someone they may see",
    access: 'employee',
    query: z.object({ year: Year.optional(), employeeId: Id.optional() }),
    response: BalanceStatement,
    topics: ['request', 'roster', 'people', 'company'],
  },
  adjust: {
    method: 'POST',
    path: '/admin/leave-adjustments',
    summary: "Add days to a year's balance, or take them away",
    access: 'hr',
    body: AdjustmentFields,
    response: BalanceStatement,
    creates: true,
  },
});
