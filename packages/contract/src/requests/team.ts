import { z } from 'zod';
import { endpoints } from '../core/endpoint';
import { ById, Id, pageOf } from '../core/fields';
import { RefusalBody } from '../core/refusals';
import {
  BulkOutcome,
  DecisionFields,
  ListedPerson,
  ReasonFields,
} from './approvals';
import { TeamRequestFields, TeamRequestPeriod } from './fields';
import { LeaveRequest, NameFilter, RequestPreview } from './request';

export const EntryPeopleFilter = NameFilter.extend({ branchId: Id.optional() });
export type EntryPeopleFilter = z.output<typeof EntryPeopleFilter>;

/** What entering would do for each person. With any refusal, nothing would be saved. */
export const EntryPreview = z.object({
  items: z.array(
    RequestPreview.extend({ employeeId: Id, employeeName: z.string() }),
  ),
  refused: z.array(RefusalBody.extend({ employeeId: Id })),
});
export type EntryPreview = z.output<typeof EntryPreview>;

/** Requests that were entered together, with what their printed sheet says of each person. */
export const EntrySheet = z.object({
  companyName: z.string(),
  items: z.array(LeaveRequest),
  people: z.array(ListedPerson),
});
export type EntrySheet = z.output<typeof EntrySheet>;

export const teamRequestCalls = endpoints({
  people: {
    method: 'GET',
    path: '/team/people',
    summary: 'Those for whom the caller may enter requests, by name',
    access: 'approver',
    query: EntryPeopleFilter,
    response: pageOf(ListedPerson.extend({ active: z.boolean() })),
    topics: ['people'],
  },
  preview: {
    method: 'POST',
    path: '/team/requests/preview',
    summary: 'What entering a request would do for each person, or why not',
    access: 'approver',
    body: TeamRequestPeriod,
    response: EntryPreview,
    topics: ['roster'],
  },
  enter: {
    method: 'POST',
    path: '/team/requests',
    summary:
      "Enter a request for each of some people, all or none. HR's are approved at once.",
    access: 'approver',
    body: TeamRequestFields,
    response: pageOf(LeaveRequest),
    creates: true,
  },
  entry: {
    method: 'GET',
    path: '/team/requests/:id',
    summary:
      'The requests that were entered together, by their `entry.id`, or one by its own id',
    access: 'approver',
    params: ById,
    response: EntrySheet,
    topics: ['request'],
  },
  decideEntry: {
    method: 'POST',
    path: '/team/requests/:id/decision',
    summary: 'Decide every request of an entry that awaits the caller',
    access: 'approver',
    params: ById,
    body: DecisionFields.pick({ decision: true, comment: true }),
    response: z.object({
      decided: z.array(Id),
      refused: BulkOutcome.shape.refused,
    }),
  },
  revokeEntry: {
    method: 'POST',
    path: '/team/requests/:id/revoke',
    summary: 'Revoke every approved request of an entry',
    access: 'hr',
    params: ById,
    body: ReasonFields,
    response: z.object({
      revoked: z.array(Id),
      refused: BulkOutcome.shape.refused,
    }),
  },
});
