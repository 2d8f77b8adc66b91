import { REQUEST_STATUSES, REQUEST_TYPES } from '@attendance/rules';
import { z } from 'zod';
import { endpoints } from '../core/endpoint';
import { DateText, Id, InstantText, Paging, pageOf } from '../core/fields';
import { DayView } from '../days';
import { Punch } from '../punches';
import { RequestPeriod, RequestReason } from '../requests/fields';
import { Decision, LeaveRequest } from '../requests/request';
import { RosterChange } from '../roster/assignments';
import { ByMonth, UnsettledItem, UnsettledKind } from './close';

export const MAX_REMEDIES = 2000;
const MOST_REQUESTS_A_DAY = 12;

const Hours = z.object({ start: InstantText, end: InstantText });

/** A person's day, with what its facts suggest for mending it. */
export const DayCase = z.object({
  day: DayView,
  shift: Hours.nullable(),
  punchTimes: z.array(InstantText),
  requests: z.array(
    z.object({
      id: Id,
      type: z.enum(REQUEST_TYPES),
      status: z.enum(REQUEST_STATUSES),
    }),
  ),
  /** The shift's own time for the in, the out or both, where they seem to be missing. */
  shiftTime: z
    .object({ inAt: InstantText.nullable(), outAt: InstantText.nullable() })
    .nullable(),
  /** Another shift that the punches fit. */
  shiftWorked: z.object({ id: Id, name: z.string() }).nullable(),
  /** The overtime that the punches bear out, and the approved requests that it would replace. */
  overtimeWorked: z
    .object({ hours: z.array(Hours), inPlaceOf: z.array(Id) })
    .nullable(),
});
export type DayCase = z.output<typeof DayCase>;

export const ChecklistItem = UnsettledItem.extend({
  employeeNumber: z.string().nullable(),
  branchName: z.string().nullable(),
  case: DayCase.nullable(),
  punch: Punch.nullable(),
  request: LeaveRequest.nullable(),
});
export type ChecklistItem = z.output<typeof ChecklistItem>;

export const ChecklistFilter = Paging.extend({
  kind: UnsettledKind,
  branchId: Id.optional(),
});
export type ChecklistFilter = z.output<typeof ChecklistFilter>;

const OfDay = z.object({ employeeId: Id, date: DateText });

export const Remedy = z.discriminatedUnion('action', [
  OfDay.extend({
    action: z.literal('enter'),
    requests: z.array(RequestPeriod).max(MOST_REQUESTS_A_DAY),
    /** Approved requests that are revoked first. */
    inPlaceOf: z.array(Id).max(MOST_REQUESTS_A_DAY).optional(),
  }),
  /** A null shift is a day off. */
  OfDay.extend({ action: z.literal('roster'), shiftId: Id.nullable() }),
  OfDay.extend({ action: z.literal('confirm') }),
  z.object({
    action: z.literal('review'),
    punchId: Id,
    decision: z.enum(['accept', 'void']),
  }),
  /** HR takes over any level that still waits for a manager. */
  z.object({
    action: z.literal('decide'),
    requestId: Id,
    decision: Decision,
    revision: z.int().min(1).optional(),
  }),
]);
export type Remedy = z.output<typeof Remedy>;

export const RemedyOrder = z.object({
  /** Made by the client, so that sending twice enters each request once. */
  id: Id.optional(),
  reason: RequestReason,
  remedies: z.array(Remedy).min(1).max(MAX_REMEDIES),
});
export type RemedyOrder = z.output<typeof RemedyOrder>;

export const RemedyOutcome = z.object({
  done: z.number(),
  /** HR's own requests, which go through their chain. */
  waiting: z.number(),
  /** Approved overtime that a rostered shift now overlaps. Those hours count as the shift alone. */
  overtime: RosterChange.shape.overtime,
  /** By their place in `remedies`. Each of these changed nothing. */
  refused: z.array(
    z.object({ index: z.number(), code: z.string(), message: z.string() }),
  ),
});
export type RemedyOutcome = z.output<typeof RemedyOutcome>;

export const remedyCalls = endpoints({
  unsettled: {
    method: 'GET',
    path: '/admin/months/:month/unsettled',
    summary: "Every item of one kind on a month's checklist, by date and name",
    access: 'hr',
    params: ByMonth,
    query: ChecklistFilter,
    response: pageOf(ChecklistItem),
    topics: ['month'],
  },
  day: {
    method: 'GET',
    path: '/admin/remedies',
    summary: "One person's day, with what its facts suggest for mending it",
    access: 'hr',
    query: OfDay,
    response: DayCase,
    topics: ['month', 'request', 'roster'],
  },
  apply: {
    method: 'POST',
    path: '/admin/remedies',
    summary: 'Mend many days at once. A refused remedy does not stop the rest.',
    access: 'hr',
    body: RemedyOrder,
    response: RemedyOutcome,
  },
});
