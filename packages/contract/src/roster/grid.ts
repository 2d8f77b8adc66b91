import { z } from 'zod';
import { endpoints } from '../core/endpoint';
import { DateText, Id, Paging, pageOf } from '../core/fields';
import { spanOfAtMost } from './assignments';
import { TimeAway } from './schedule';
import { WorkHours } from './shifts';

export const PeopleFilter = Paging.extend({
  search: z.string().trim().max(200).optional(),
  branchId: Id.optional(),
});
export type PeopleFilter = z.output<typeof PeopleFilter>;

/** The people and dates on show. A manager gets their own people alone. */
export const RosterView = spanOfAtMost(62).safeExtend(
  PeopleFilter.pick({ search: true, branchId: true }).shape,
);
export type RosterView = z.output<typeof RosterView>;

export const ListedEmployee = z.object({
  employeeId: Id,
  fullName: z.string(),
  employeeNumber: z.string().nullable(),
  branchName: z.string().nullable(),
});
export type ListedEmployee = z.output<typeof ListedEmployee>;

const NamedBranch = z.object({ id: Id, name: z.string() });

export const RosterCell = z.object({
  date: DateText,
  employed: z.boolean(),
  shiftId: Id.nullable(),
  hours: WorkHours.nullable(),
  working: z.boolean(),
  /** False where the date follows the work week and the default shift. */
  assigned: z.boolean(),
  holiday: z.string().nullable(),
  lentTo: NamedBranch.nullable(),
  leave: TimeAway.nullable(),
  /** The caller is a manager, and this date is HR's to change. */
  fixed: z.boolean(),
});
export type RosterCell = z.output<typeof RosterCell>;

export const RosterRow = ListedEmployee.extend({ days: z.array(RosterCell) });
export type RosterRow = z.output<typeof RosterRow>;

/** How many work a shift on each date of the view, in order. */
export const Headcount = z.object({ shiftId: Id, people: z.array(z.number()) });
export type Headcount = z.output<typeof Headcount>;

const reading = {
  method: 'GET',
  access: 'approver',
  topics: ['roster', 'request', 'people', 'company'],
} as const;

export const gridCalls = endpoints({
  grid: {
    ...reading,
    path: '/admin/roster',
    summary:
      "What each date holds for each person, for up to 62 days. A branch's visitors come last.",
    query: RosterView.safeExtend(Paging.shape),
    response: pageOf(RosterRow),
  },
  people: {
    ...reading,
    path: '/admin/roster/people',
    summary: 'The people of the roster, without their dates',
    query: RosterView.safeExtend(Paging.shape),
    response: pageOf(ListedEmployee),
  },
  headcount: {
    ...reading,
    path: '/admin/roster/headcount',
    summary:
      'How many work each shift on each date, less those on approved leave or a trip',
    query: RosterView,
    response: pageOf(Headcount),
  },
  branches: {
    ...reading,
    path: '/admin/roster/branches',
    summary: 'The branches that people can be lent to',
    response: pageOf(NamedBranch),
    topics: ['company'],
  },
});
