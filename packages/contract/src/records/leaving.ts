import { z } from 'zod';
import { endpoints } from '../core/endpoint';
import { ById, DateText, Id } from '../core/fields';
import { ApiKey } from '../months/api-keys';
import { Employee } from '../people';
import { LeaveRequest } from '../requests/request';
import { ChangeEffect } from './employment';

/** What someone leaves behind, if a date is their last. */
export const LeavingBriefing = z.object({
  dropped: ChangeEffect.shape.dropped,
  /** The names of those who report to them, or are to. */
  reports: z.array(z.string()),
  /** Their pending requests, and the approved ones that reach past the date. */
  requests: z.array(LeaveRequest),
  /** Annual leave not taken by the date. */
  leaveLeft: z.number(),
  apiKeys: z.array(ApiKey),
});
export type LeavingBriefing = z.output<typeof LeavingBriefing>;

export const LeavingFields = z.object({
  lastDate: DateText,
  /** Who manages their reports afterwards. With nobody, those people's requests go to HR. */
  successorId: Id.nullish(),
  /** Requests for later dates always end. This also cancels the pending ones for earlier dates. */
  cancelPending: z.boolean().default(false),
  removePins: z.boolean().default(true),
  /** If not, the caller takes the keys over. */
  revokeKeys: z.boolean().default(true),
});
export type LeavingFields = z.output<typeof LeavingFields>;

export const leavingCalls = endpoints({
  briefing: {
    method: 'GET',
    path: '/admin/employees/:id/leaving',
    summary: 'What someone would leave behind on a last working date',
    access: 'hr',
    params: ById,
    query: z.object({ lastDate: DateText }),
    response: LeavingBriefing,
  },
  record: {
    method: 'POST',
    path: '/admin/employees/:id/leaving',
    summary:
      "Set the last working date, and settle the person's reports, requests, PINs and API keys",
    access: 'hr',
    params: ById,
    body: LeavingFields,
    response: Employee,
  },
});
