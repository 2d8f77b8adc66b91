import { DAY_STATUSES, STANDINGS } from '@attendance/rules';
import { z } from 'zod';
import { endpoints } from '../core/endpoint';
import {
  DateText,
  Id,
  InstantText,
  Paging,
  TimeZone,
  pageOf,
} from '../core/fields';

/** `late` and `overdue` are counted beside a person's standing; the others exclude each other. */
export const BOARD_STATES = [...STANDINGS, 'late', 'overdue'] as const;
export const BoardState = z.enum(BOARD_STATES);
export type BoardState = z.output<typeof BoardState>;

export const BoardCounts = z.record(
  z.enum([...BOARD_STATES, 'people']),
  z.number(),
);
export type BoardCounts = z.output<typeof BoardCounts>;

export const TeamMember = z.object({
  employeeId: Id,
  fullName: z.string(),
  employeeNumber: z.string().nullable(),
  branchId: Id,
  branchName: z.string(),
  timeZone: TimeZone,
  /** The work date: yesterday's, while a night shift runs. */
  date: DateText,
  status: z.enum(DAY_STATUSES),
  state: z.enum(STANDINGS),
  shiftName: z.string().nullable(),
  firstIn: InstantText.nullable(),
  lastOut: InstantText.nullable(),
  lateMinutes: z.number(),
  /** Since they were due, for someone who is not in and whose grace has run out. Else 0. */
  overdueMinutes: z.number(),
  /** Their own branch's name, while they are lent to this one. */
  lentFrom: z.string().nullable(),
});
export type TeamMember = z.output<typeof TeamMember>;

export const TeamFilter = Paging.extend({
  branchId: Id.optional(),
  state: BoardState.optional(),
  search: z.string().trim().max(200).optional(),
});
export type TeamFilter = z.output<typeof TeamFilter>;

export const BranchToday = z.object({
  branchId: Id,
  name: z.string(),
  timeZone: TimeZone,
  counts: BoardCounts,
  /** The few who have been overdue longest. */
  overdue: z.array(
    TeamMember.pick({
      employeeId: true,
      fullName: true,
      shiftName: true,
      overdueMinutes: true,
    }),
  ),
});
export type BranchToday = z.output<typeof BranchToday>;

export const Board = z.object({
  serverTime: InstantText,
  totals: BoardCounts,
  branches: z.array(BranchToday),
});
export type Board = z.output<typeof Board>;

const topics = ['punch', 'request', 'roster', 'people', 'company'] as const;

export const boardCalls = endpoints({
  team: {
    method: 'GET',
    path: '/team/today',
    summary: "Today's status of each person whom the caller may see, by name",
    access: 'approver',
    query: TeamFilter,
    response: pageOf(TeamMember),
    topics,
  },
  board: {
    method: 'GET',
    path: '/team/board',
    summary:
      "Today's counts for each branch, over the people whom the caller may see",
    access: 'approver',
    response: Board,
    topics,
  },
});
