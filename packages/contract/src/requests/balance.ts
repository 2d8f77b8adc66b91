import { z } from 'zod';
import { endpoints } from '../core/endpoint';
import { DateText, Id, saying, text } from '../core/fields';

const Year = z.coerce.number<number>().int().min(1900).max(2199);

export const LeaveBalance = z.object({
  year: z.number(),
  /** The yearly allowance with HR's adjustments. */
  entitled: z.number(),
  used: z.number(),
  pending: z.number(),
  /** `entitled` less `used`. */
  remaining: z.number(),
});
export type LeaveBalance = z.output<typeof LeaveBalance>;

/** One line of the sum. All but the pending ones add up to `remaining`. */
export const BalanceEntry = z.object({
  /** The id of the request or adjustment. */
  id: Id,
  kind: z.enum(['allowance', 'adjustment', 'used', 'pending']),
  days: z.number(),
  from: DateText,
  to: DateText,
  reason: z.string().nullable(),
  byName: z.string().nullable(),
});
export type BalanceEntry = z.output<typeof BalanceEntry>;

export const BalanceStatement = LeaveBalance.extend({
  history: z.array(BalanceEntry),
});
export type BalanceStatement = z.output<typeof BalanceStatement>;

export const AdjustmentFields = z.object({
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

export const balanceCalls = endpoints({
  read: {
    method: 'GET',
    path: '/leave-balance',
    summary: "A year's annual leave, for the caller or someone they may see",
    access: 'employee',
    query: z.object({ year: Year.optional(), employeeId: Id.optional() }),
    response: BalanceStatement,
    topics: ['request', 'roster', 'people'],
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
