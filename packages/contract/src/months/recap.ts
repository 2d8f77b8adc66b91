import { DAY_STATUSES, RECAP_LETTERS } from '@attendance/rules';
import { z } from 'zod';
import { endpoints } from '../core/endpoint';
import { DateText, Id, pageOf } from '../core/fields';
import { PeopleFilter, ListedEmployee } from '../roster';
import { MonthTotals } from '../summary';
import { ByMonth } from './close';

export const RecapRow = ListedEmployee.extend({
  ...MonthTotals.shape,
  days: z.array(
    z.object({
      date: DateText,
      status: z.enum(DAY_STATUSES),
      letter: z.enum(RECAP_LETTERS).nullable(),
      lateMinutes: z.number(),
      halfDayLeave: z.boolean(),
    }),
  ),
});
export type RecapRow = z.output<typeof RecapRow>;

export const BranchTotals = MonthTotals.extend({
  branchId: Id,
  branchName: z.string(),
  lateDays: z.number(),
});
export type BranchTotals = z.output<typeof BranchTotals>;

export const recapCalls = endpoints({
  grid: {
    method: 'GET',
    path: '/team/months/:month/recap',
    summary: 'A letter for each day of each person whom the caller may see',
    access: 'approver',
    params: ByMonth,
    query: PeopleFilter,
    response: pageOf(RecapRow),
    topics: ['month', 'request', 'roster'],
  },
  branches: {
    method: 'GET',
    path: '/team/months/:month/branches',
    summary: "The month's totals by each person's branch at its end",
    access: 'approver',
    params: ByMonth,
    response: pageOf(BranchTotals),
    topics: ['month'],
  },
});
