import { DAY } from '@attendance/rules';
import { z } from 'zod';
import { endpoints } from '../core/endpoint';
import {
  ById,
  DateText,
  Flag,
  Id,
  MonthText,
  Paging,
  optionalText,
  pageOf,
  saying,
  text,
} from '../core/fields';
import { RefusalBody } from '../core/refusals';
import { Role } from '../people';
import {
  Decision,
  LeaveRequest,
  NameFilter,
  RequestFilter,
  TeamLeave,
} from './request';

export const OVERDUE_AFTER_MS = 2 * DAY;
export const MAX_DECISIONS = 100;

/** What the approver saw. A request that has moved on since is refused. */
const seen = {
  level: z.int().min(1).nullish(),
  revision: z.int().min(1).nullish(),
};

export const DecisionFields = z.object({
  decision: Decision,
  comment: optionalText(500),
  ...seen,
});
export type DecisionFields = z.output<typeof DecisionFields>;

export const ReasonFields = z.object({ reason: text(500) });
export const ReassignFields = ReasonFields.extend({ approverId: Id });
export type ReassignFields = z.output<typeof ReassignFields>;

export const DeputyFields = z
  .object({
    id: Id.optional(),
    /** Only HR may name a deputy for someone else. */
    approverId: Id.optional(),
    deputyId: Id,
    from: DateText,
    to: DateText,
  })
  .refine(
    ({ from, to }) => from <= to,
    saying(
      [
        'The last day is before the first',
        'Hari terakhir mendahului hari pertama',
      ],
      ['to'],
    ),
  );
export type DeputyFields = z.output<typeof DeputyFields>;

export const Deputy = z.object({
  id: Id,
  approverId: Id,
  approverName: z.string(),
  deputyId: Id,
  deputyName: z.string(),
  from: DateText,
  to: DateText,
});
export type Deputy = z.output<typeof Deputy>;

/** Someone to pick from a list, with enough to tell namesakes apart. */
export const ListedPerson = z.object({
  id: Id,
  fullName: z.string(),
  employeeNumber: z.string().nullable(),
  jobTitle: z.string().nullable(),
  department: z.string().nullable(),
  branchName: z.string().nullable(),
});
export type ListedPerson = z.output<typeof ListedPerson>;

export const Approver = ListedPerson.extend({ role: Role });
export type Approver = z.output<typeof Approver>;

export const ApproverFilter = NameFilter.extend({
  role: z.enum(['approver', 'hr']).optional(),
});
export type ApproverFilter = z.output<typeof ApproverFilter>;

export const CompanyRequestFilter = RequestFilter.extend({
  employeeId: Id.optional(),
});
export type CompanyRequestFilter = z.output<typeof CompanyRequestFilter>;

export const InboxFilter = Paging.extend({
  /** Of requests that were entered together, one stands for them all. */
  oncePerEntry: Flag.optional(),
});
export type InboxFilter = z.output<typeof InboxFilter>;

export const CalendarFilter = Paging.extend({
  month: MonthText,
  branchId: Id.optional(),
});
export type CalendarFilter = z.output<typeof CalendarFilter>;

const CountedRequests = pageOf(LeaveRequest).extend({ total: z.number() });
export type CountedRequests = z.output<typeof CountedRequests>;

export const BulkOutcome = z.object({
  approved: z.array(Id),
  refused: z.array(RefusalBody.extend({ id: Id })),
});
export type BulkOutcome = z.output<typeof BulkOutcome>;

// Any employee may have a swap to agree to, so the inbox and the decision are open to all.
export const approvalCalls = endpoints({
  inbox: {
    method: 'GET',
    path: '/approvals',
    summary: 'Requests that await the caller, oldest first',
    access: 'employee',
    query: InboxFilter,
    response: CountedRequests,
    topics: ['request', 'people'],
  },
  decided: {
    method: 'GET',
    path: '/approvals/decided',
    summary: 'Requests that the caller has decided, latest first',
    access: 'employee',
    query: Paging,
    response: pageOf(LeaveRequest),
    topics: ['request'],
  },
  decide: {
    method: 'POST',
    path: '/requests/:id/decision',
    summary:
      'Approve or reject the waiting level. A rejection needs a comment.',
    access: 'employee',
    params: ById,
    body: DecisionFields,
    response: LeaveRequest,
  },
  approveMany: {
    method: 'POST',
    path: '/approvals/approve',
    summary: 'Approve several requests. A refused one does not stop the rest.',
    access: 'approver',
    body: z.object({
      requests: z.array(ById.extend(seen)).min(1).max(MAX_DECISIONS),
    }),
    response: BulkOutcome,
  },
  calendar: {
    method: 'GET',
    path: '/team/leave',
    summary:
      "A calendar month's leave and trips, of the caller's reports or the company",
    access: 'approver',
    query: CalendarFilter,
    response: pageOf(TeamLeave),
    topics: ['request', 'people'],
  },
  approvers: {
    method: 'GET',
    path: '/approvers',
    summary: 'Active approvers and HR users, by name',
    access: 'approver',
    query: ApproverFilter,
    response: pageOf(Approver),
    topics: ['people'],
  },
  deputies: {
    method: 'GET',
    path: '/deputies',
    summary: 'Present and coming deputies: those of or by the caller, or all',
    access: 'approver',
    query: Paging,
    response: pageOf(Deputy),
    topics: ['request'],
  },
  nameDeputy: {
    method: 'POST',
    path: '/deputies',
    summary: 'Let another approver decide too, between two dates',
    access: 'approver',
    body: DeputyFields,
    response: Deputy,
    creates: true,
  },
  removeDeputy: {
    method: 'DELETE',
    path: '/deputies/:id',
    summary: 'End a deputy',
    access: 'approver',
    params: ById,
  },
  all: {
    method: 'GET',
    path: '/admin/requests',
    summary: "The company's requests, newest first",
    access: 'hr',
    query: CompanyRequestFilter,
    response: pageOf(LeaveRequest),
    topics: ['request'],
  },
  overdue: {
    method: 'GET',
    path: '/admin/requests/overdue',
    summary: 'Requests that are stuck, or have waited over two days at a level',
    access: 'hr',
    query: Paging,
    response: CountedRequests,
    topics: ['request', 'people'],
  },
  reassign: {
    method: 'POST',
    path: '/admin/requests/:id/reassign',
    summary: 'Hand the waiting level to someone else',
    access: 'hr',
    params: ById,
    body: ReassignFields,
    response: LeaveRequest,
  },
  revoke: {
    method: 'POST',
    path: '/admin/requests/:id/revoke',
    summary: 'Cancel an approved request, or its dates in open months',
    access: 'hr',
    params: ById,
    body: ReasonFields,
    response: LeaveRequest,
  },
});
