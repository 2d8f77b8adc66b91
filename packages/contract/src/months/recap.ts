import { DAY_STATUSES, DOUBTS, RECAP_LETTERS } from '@attendance/rules';
import { z } from 'zod';
import { endpoints } from '../core/endpoint';
import { DateText, Id, pageOf } from '../core/fields';
import { Figures } from '../days';
import { PeopleFilter, ListedEmployee } from '../roster';
import { ByMonth } from './close';

export const RecapDay = z.object({
  date: DateText,
  status: z.enum(DAY_STATUSES),
  /** False outside employment, where the day is blank. */
  employed: z.boolean(),
  letter: z.enum(RECAP_LETTERS).nullable(),
  lateMinutes: z.number(),
  permitMinutes: z.number(),
  halfDayLeave: z.boolean(),
  doubts: z.array(z.enum(DOUBTS)),
});
export type RecapDay = z.output<typeof RecapDay>;

export const RecapRow = ListedEmployee.extend({
  ...Figures.shape,
  days: z.array(RecapDay),
});
export type RecapRow = z.output<typeof RecapRow>;

/** `problems` are what the month's checklist lists. */
export const RecapOnly = z.enum(['problems', 'absences']);

export const RecapFilter = PeopleFilter.extend({ only: RecapOnly.optional() });
export type RecapFilter = z.output<typeof RecapFilter>;

export const BranchTotals = Figures.extend({
  branchId: Id,
  branchName: z.string(),
});
export type BranchTotals = z.output<typeof BranchTotals>;

export const recapCalls = endpoints({
  grid: {
    method: 'GET',
    path: '/team/months/:month/recap',
    summary: 'A letter for each day of each person whom the caller may see',
    access: 'approver',
    params: ByMonth,
    query: RecapFilter,
    response: pageOf(RecapRow),
    topics: ['month', 'request', 'roster'],
  },
  branches: {
    method: 'GET',
    path: '/team/months/:month/branches',
    summary:
      "The month's totals by each person's branch at its end, or today while it runs",
    access: 'approver',
    params: ByMonth,
    response: pageOf(BranchTotals),
    topics: ['month'],
  },
});
