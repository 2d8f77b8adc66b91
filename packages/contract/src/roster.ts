import { z } from 'zod';
import { endpoints } from './core/endpoint';
import {
  ById,
  DateText,
  Id,
  Paging,
  TimeText,
  pageOf,
  text,
} from './core/fields';

/** People times dates in one call. */
export const MAX_ASSIGNMENTS = 50_000;

export const ShiftFields = z.object({
  name: text(100),
  start: TimeText,
  end: TimeText,
  graceMin: z.int().min(0).max(60),
});

export const Shift = ShiftFields.extend({ id: Id, companyId: Id });
export type Shift = z.output<typeof Shift>;

export const ShiftAssignment = z.object({
  id: Id,
  employeeId: Id,
  /** Null is a day off. */
  shiftId: Id.nullable(),
  date: DateText,
});
export type ShiftAssignment = z.output<typeof ShiftAssignment>;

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

export const rosterCalls = endpoints({
  shifts: {
    method: 'GET',
    path: '/admin/shifts',
    summary: 'Shifts, by name',
    access: 'hr',
    query: Paging,
    response: pageOf(Shift),
    topics: ['roster'],
  },
  createShift: {
    method: 'POST',
    path: '/admin/shifts',
    summary: 'Add a shift',
    access: 'hr',
    body: ShiftFields,
    response: Shift,
    creates: true,
  },
  updateShift: {
    method: 'PATCH',
    path: '/admin/shifts/:id',
    summary: 'Change a shift. New times apply from today or `from`.',
    access: 'hr',
    params: ById,
    body: ShiftFields.partial().extend({ from: DateText.optional() }),
    response: Shift,
  },
  assign: {
    method: 'POST',
    path: '/admin/shift-assignments',
    summary: 'Give people a shift, or a day off, on some dates',
    access: 'hr',
    body: z.object({
      employeeIds: z.array(Id).min(1).max(10_000),
      dates: z.array(DateText).min(1).max(366),
      shiftId: Id.nullable(),
    }),
    response: pageOf(ShiftAssignment),
    creates: true,
  },
  holidays: {
    method: 'GET',
    path: '/admin/holidays',
    summary: 'Holidays, by date',
    access: 'hr',
    query: Paging.extend({
      year: z.coerce.number<number>().int().min(1900).max(2199).optional(),
    }),
    response: pageOf(Holiday),
    topics: ['roster'],
  },
  createHoliday: {
    method: 'POST',
    path: '/admin/holidays',
    summary: 'Add a holiday, for the company or one branch',
    access: 'hr',
    body: HolidayFields,
    response: Holiday,
    creates: true,
  },
  deleteHoliday: {
    method: 'DELETE',
    path: '/admin/holidays/:id',
    summary: 'Remove a holiday',
    access: 'hr',
    params: ById,
  },
});
