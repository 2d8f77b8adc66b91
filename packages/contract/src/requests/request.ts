import { REQUEST_STATUSES, REQUEST_TYPES, SEATS } from '@attendance/rules';
import { z } from 'zod';
import { endpoints } from '../core/endpoint';
import {
  ById,
  DateText,
  Id,
  InstantText,
  Paging,
  TimeZone,
  pageOf,
} from '../core/fields';
import { DayView } from '../days';
import { StoredFile } from '../files';
import { Punch } from '../punches';
import { LeaveBalance } from './balance';
import {
  HalfDayChoice,
  RequestFields,
  RequestPeriod,
  WithdrawalFields,
} from './fields';

export const Decision = z.enum(['approved', 'rejected']);
export type Decision = z.output<typeof Decision>;

export const ChainLevel = z.object({
  /** These two are set once the level is decided. */
  id: Id.optional(),
  requestId: Id.optional(),
  level: z.number(),
  seat: z.enum(SEATS),
  /** Who decided, or who is to. Null for a level that is open to any HR user. */
  approverId: Id.nullable(),
  approverName: z.string().nullable(),
  /** Who else may decide a level that is still open. */
  deputyNames: z.array(z.string()),
  /** For whom a deputy decided. */
  onBehalfOfName: z.string().nullable(),
  decision: Decision.nullable(),
  comment: z.string().nullable(),
  at: InstantText.nullable(),
});
export type ChainLevel = z.output<typeof ChainLevel>;

const InBothLanguages = z.tuple([z.string(), z.string()]).readonly();

/** What a stored request asks for, and when. */
export const RequestTerms = z.object({
  type: z.enum(REQUEST_TYPES),
  kindId: Id.nullable(),
  /** Instants for overtime, permits and corrections, and dates for the rest. */
  start: z.string(),
  end: z.string(),
  halfDay: HalfDayChoice.nullable(),
  /** The date on which hours or punch times count, or the owner's date of a swap. */
  workDate: DateText.nullable(),
  inAt: InstantText.nullable(),
  outAt: InstantText.nullable(),
  /** The branch's, or a trip's own. */
  timeZone: TimeZone,
  mustClock: z.boolean(),
  colleagueId: Id.nullable(),
  colleagueDate: DateText.nullable(),
  /** The request whose dates a withdrawal gives up. */
  withdrawsId: Id.nullable(),
});
export type RequestTerms = z.output<typeof RequestTerms>;

/** A shift by its name and hours. Null is a day off. */
export const NamedShift = z
  .object({ name: z.string(), start: InstantText, end: InstantText })
  .nullable();
export type NamedShift = z.output<typeof NamedShift>;

/** What each of the two has before a swap. Afterwards each has the other's. */
const Exchanges = z.array(
  z.object({ date: DateText, own: NamedShift, colleague: NamedShift }),
);

export const LeaveRequest = RequestTerms.extend({
  id: Id,
  employeeId: Id,
  employeeName: z.string(),
  /** The type or the kind of leave, in English and Indonesian. */
  title: InBothLanguages,
  /**
   * How much of it the caller gets. An `outline` lacks the reason, the attachment and others' comments.
   * A `decision` is the outline of what the caller once decided, with their decision as its status.
   */
  shown: z.enum(['whole', 'outline', 'decision']),
  colleagueName: z.string().nullable(),
  exchanges: Exchanges,
  /** The dates first asked for, once some have been taken off. */
  askedFor: z.object({ start: DateText, end: DateText }).nullable(),
  /** What cancelled it, where neither its owner nor a revocation did. */
  cancelledBy: z.enum(['withdrawal', 'sickness', 'leaving']).nullable(),
  /** The manager or HR user who entered it for the employee. */
  enteredBy: Id.nullable(),
  enteredByName: z.string().nullable(),
  /** Set when it was entered for several people at once, as an overtime order is. */
  entry: z.object({ id: Id, size: z.number() }).nullable(),
  days: z.number(),
  hours: z.number(),
  reason: z.string(),
  attachmentRef: Id.nullable(),
  attachment: StoredFile.nullable(),
  status: z.enum(REQUEST_STATUSES),
  currentLevel: z.number(),
  /** Goes up with each edit. */
  revision: z.number(),
  chain: z.array(ChainLevel),
  /** The decisions that an edit set aside. */
  earlierDecisions: z.array(ChainLevel),
  /** Set when HR cancelled an approved request, or its dates in open months. */
  revocation: z
    .object({ byName: z.string(), reason: z.string(), at: InstantText })
    .nullable(),
  waitingSince: InstantText.nullable(),
  /** Pending, with nobody who may decide it. */
  stuck: z.boolean(),
  createdAt: InstantText,
  /** What the caller may do. */
  can: z.object({
    edit: z.boolean(),
    cancel: z.boolean(),
    withdraw: z.boolean(),
    decide: z.boolean(),
    reassign: z.boolean(),
    revoke: z.boolean(),
  }),
});
export type LeaveRequest = z.output<typeof LeaveRequest>;

/** Someone's pending or approved leave, without its reason. */
export const TeamLeave = LeaveRequest.pick({
  id: true,
  employeeId: true,
  employeeName: true,
  type: true,
  title: true,
  halfDay: true,
  status: true,
}).extend({ start: DateText, end: DateText });
export type TeamLeave = z.output<typeof TeamLeave>;

/** What a request would change. */
export const RequestImpact = z.object({
  /** One for each year that annual leave draws on. `pending` leaves this request out. */
  balances: z.array(
    LeaveBalance.extend({ cost: z.number(), after: z.number() }),
  ),
  /** Totals with the person's other pending and approved overtime. */
  overtime: z
    .object({
      dayHours: z.number(),
      weekHours: z.number(),
      weekRestDayHours: z.number(),
      overDayCap: z.boolean(),
      overWeekCap: z.boolean(),
    })
    .nullable(),
  /** The work date of a correction or a permit, as it stands with the request approved. */
  day: DayView.pick({
    date: true,
    timeZone: true,
    firstIn: true,
    lastOut: true,
    workedMinutes: true,
    lateMinutes: true,
    earlyLeaveMinutes: true,
  })
    .extend({ shiftMinutes: z.number().nullable() })
    .nullable(),
  /** The annual leave that goes back to the balance, and the overtime that lapses. */
  takesOver: z.object({ annualDays: z.number(), overtimeHours: z.number() }),
  /** Some of its dates are not on the roster yet. */
  costMayChange: z.boolean(),
  /** The dates that an approval would cover, where the rest lie in a closed month. */
  openDates: z.object({ from: DateText, to: DateText }).nullable(),
});
export type RequestImpact = z.output<typeof RequestImpact>;

export const RequestPreview = RequestImpact.extend({
  days: z.number(),
  hours: z.number(),
  workDate: DateText.nullable(),
  timeZone: TimeZone,
  exchanges: Exchanges,
  attachmentRequired: z.boolean(),
  chain: z.array(ChainLevel),
});
export type RequestPreview = z.output<typeof RequestPreview>;

export const RequestBriefing = RequestImpact.extend({
  /** Colleagues under the same manager who are off on the same dates. Only that manager and HR get it, while it is pending. */
  othersOff: z
    .array(
      TeamLeave.pick({
        employeeName: true,
        start: true,
        end: true,
        status: true,
      }),
    )
    .nullable(),
  /** The original punches on the work date of hours or a correction. */
  punches: z.array(
    Punch.pick({ type: true, at: true, timeZone: true, status: true }),
  ),
});
export type RequestBriefing = z.output<typeof RequestBriefing>;

/** What a form needs to know about the date that it asks about. */
export const WorkDay = z.object({
  day: DayView,
  shift: z.object({ start: InstantText, end: InstantText }).nullable(),
});
export type WorkDay = z.output<typeof WorkDay>;

export const Colleague = z.object({
  id: Id,
  fullName: z.string(),
  shift: NamedShift,
});
export type Colleague = z.output<typeof Colleague>;

export const NameFilter = Paging.extend({
  search: z.string().trim().max(200).optional(),
});
export type NameFilter = z.output<typeof NameFilter>;

export const RequestFilter = Paging.extend({
  status: z.enum(REQUEST_STATUSES).optional(),
  type: z.enum(REQUEST_TYPES).optional(),
});
export type RequestFilter = z.output<typeof RequestFilter>;

export const requestCalls = endpoints({
  list: {
    method: 'GET',
    path: '/requests',
    summary: "The caller's own requests, newest first",
    access: 'employee',
    query: RequestFilter,
    response: pageOf(LeaveRequest),
    topics: ['request'],
  },
  create: {
    method: 'POST',
    path: '/requests',
    summary:
      'Ask for leave, overtime, a correction, a permit, a trip or a swap',
    access: 'employee',
    body: RequestFields,
    response: LeaveRequest,
    creates: true,
  },
  preview: {
    method: 'POST',
    path: '/requests/preview',
    summary:
      'What a request would cost and who would decide it, or its refusal',
    access: 'employee',
    query: z.object({ replaces: Id.optional() }),
    body: RequestPeriod,
    response: RequestPreview,
    topics: ['request', 'roster'],
  },
  workDay: {
    method: 'GET',
    path: '/work-days/:date',
    summary:
      'The shift and recorded times on a date, of the caller or someone they may see',
    access: 'employee',
    params: z.object({ date: DateText }),
    query: z.object({ employeeId: Id.optional() }),
    response: WorkDay,
    topics: ['punch', 'request', 'roster'],
  },
  colleagues: {
    method: 'GET',
    path: '/colleagues',
    summary:
      'Whom the caller, or someone they enter for, may swap with, and the shift of each on a date',
    access: 'employee',
    query: NameFilter.extend({ date: DateText, employeeId: Id.optional() }),
    response: pageOf(Colleague),
    topics: ['roster', 'people'],
  },
  read: {
    method: 'GET',
    path: '/requests/:id',
    summary: 'One request, for its owner, its chain and HR',
    access: 'employee',
    params: ById,
    response: LeaveRequest,
    topics: ['request', 'people'],
  },
  briefing: {
    method: 'GET',
    path: '/requests/:id/briefing',
    summary: 'The balance, colleagues off, punches and overtime totals',
    access: 'employee',
    params: ById,
    response: RequestBriefing,
    topics: ['request', 'roster'],
  },
  update: {
    method: 'PUT',
    path: '/requests/:id',
    summary: 'Change a pending request, which restarts its chain',
    access: 'employee',
    params: ById,
    body: RequestFields,
    response: LeaveRequest,
  },
  cancel: {
    method: 'POST',
    path: '/requests/:id/cancel',
    summary: 'Cancel a pending request',
    access: 'employee',
    params: ById,
    response: LeaveRequest,
  },
  withdraw: {
    method: 'POST',
    path: '/requests/:id/withdraw',
    summary: 'Ask to give up an approved request, or its dates from one day on',
    access: 'employee',
    params: ById,
    body: WithdrawalFields,
    response: LeaveRequest,
    creates: true,
  },
});
