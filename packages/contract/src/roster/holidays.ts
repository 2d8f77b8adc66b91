import { z } from 'zod';
import { endpoints } from '../core/endpoint';
import { ById, DateText, Id, Paging, pageOf, text } from '../core/fields';

export const HolidayFields = z.object({
  date: DateText,
  name: text(200),
  branchId: Id.nullable().optional(),
});

export const Holiday = HolidayFields.extend({
  id: Id,
  branchId: Id.nullable(),
});
export type Holiday = z.output<typeof Holiday>;

const Year = z.coerce.number<number>().int().min(1900).max(2199);

export const HolidayAdvice = z.object({
  year: z.number(),
  /** The year has no holidays, so every one of them would count as a working day. */
  empty: z.boolean(),
  /** The decreed dates that the company has not taken up. */
  offers: z.array(
    z.object({
      date: DateText,
      name: z.string(),
      kind: z.enum(['national', 'cuti_bersama']),
    }),
  ),
});
export type HolidayAdvice = z.output<typeof HolidayAdvice>;

export const holidayCalls = endpoints({
  holidayAdvice: {
    method: 'GET',
    path: '/admin/holiday-advice',
    summary: 'Whether a year lacks holidays, and the decreed dates on offer',
    access: 'hr',
    query: z.object({ year: Year }),
    response: HolidayAdvice,
    topics: ['roster'],
  },
  holidays: {
    method: 'GET',
    path: '/admin/holidays',
    summary: 'Holidays, by date',
    access: 'hr',
    query: Paging.extend({
      year: Year.optional(),
    }),
    response: pageOf(Holiday),
    topics: ['roster'],
  },
  createHoliday: {
    method: 'POST',
    path: '/admin/holidays',
    summary: 'Add a holiday, for the company or one branch',
    access: 'hr',
    body: HolidayFields.extend({ id: Id.optional() }),
    response: Holiday,
    creates: true,
  },
  updateHoliday: {
    method: 'PATCH',
    path: '/admin/holidays/:id',
    summary: 'Move or rename a holiday',
    access: 'hr',
    params: ById,
    body: HolidayFields.partial(),
    response: Holiday,
  },
  deleteHoliday: {
    method: 'DELETE',
    path: '/admin/holidays/:id',
    summary: 'Remove a holiday',
    access: 'hr',
    params: ById,
  },
});
