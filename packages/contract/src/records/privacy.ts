import { z } from 'zod';
import { endpoints } from '../core/endpoint';
import { ById, Id, InstantText, Paging, pageOf } from '../core/fields';

export const DeletionStatus = z.enum(['open', 'done']);
export type DeletionStatus = z.output<typeof DeletionStatus>;

export const DeletionRequest = z.object({
  id: Id,
  employeeId: Id,
  employeeName: z.string(),
  at: InstantText,
  status: DeletionStatus,
  doneAt: InstantText.nullable(),
});
export type DeletionRequest = z.output<typeof DeletionRequest>;

export const PrivacyState = z.object({
  selfieRetentionDays: z.number(),
  /** The caller's latest deletion request. */
  deletion: DeletionRequest.nullable(),
});
export type PrivacyState = z.output<typeof PrivacyState>;

export const privacyCalls = endpoints({
  read: {
    method: 'GET',
    path: '/privacy',
    summary: "How long selfies are kept, and the caller's deletion request",
    access: 'employee',
    response: PrivacyState,
    topics: ['people', 'company'],
  },
  download: {
    method: 'GET',
    path: '/privacy/data',
    summary: 'What is stored about the caller, as one JSON file',
    access: 'employee',
    download: true,
  },
  requestDeletion: {
    method: 'POST',
    path: '/deletion-requests',
    summary: 'Ask HR to erase personal data. An open request is returned.',
    access: 'employee',
    response: DeletionRequest,
    creates: true,
  },
  withdrawDeletion: {
    method: 'DELETE',
    path: '/deletion-requests/:id',
    summary: "Withdraw the caller's open deletion request",
    access: 'employee',
    params: ById,
  },
  deletions: {
    method: 'GET',
    path: '/admin/deletion-requests',
    summary: 'Deletion requests, newest first',
    access: 'hr',
    query: Paging.extend({ status: DeletionStatus.optional() }),
    response: pageOf(DeletionRequest),
    topics: ['people'],
  },
  completeDeletion: {
    method: 'POST',
    path: '/admin/deletion-requests/:id/complete',
    summary: 'Erase selfies, face template, documents and optional fields',
    access: 'hr',
    params: ById,
    response: DeletionRequest,
  },
});
