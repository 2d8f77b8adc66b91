import { z } from 'zod';
import { endpoints } from './core/endpoint';
import {
  ById,
  DateText,
  Id,
  InstantText,
  Latitude,
  Longitude,
  Paging,
  TimeZone,
  WorkWeek,
  pageOf,
  text,
} from './core/fields';

export const CompanySettings = z.object({
  name: text(200),
  approvalLevels: z.int().min(1).max(3),
  workWeek: WorkWeek,
  startsOn: DateText,
  cutoffDay: z.int().min(1).max(28).nullable(),
  selfieRetentionDays: z.int().min(1).max(3650),
  /** The largest distance between two faces that counts as one person. */
  faceMatchDistance: z.number().min(0.3).max(0.6),
});

export const Company = CompanySettings.extend({ id: Id });
export type Company = z.output<typeof Company>;

export const BranchFields = z.object({
  name: text(200),
  lat: Latitude,
  lng: Longitude,
  radiusM: z.int().min(50).max(1000),
  timeZone: TimeZone,
  active: z.boolean().optional(),
});

export const Branch = BranchFields.extend({
  id: Id,
  companyId: Id,
  active: z.boolean(),
});
export type Branch = z.output<typeof Branch>;

export const AuditEntry = z.object({
  id: z.number(),
  at: InstantText,
  actorId: Id.nullable(),
  actorName: z.string().nullable(),
  action: z.string(),
  subjectId: z.string().nullable(),
  /** Set when the subject is an employee. */
  subjectName: z.string().nullable(),
  detail: z.record(z.string(), z.unknown()),
});
export type AuditEntry = z.output<typeof AuditEntry>;

export const companyCalls = endpoints({
  read: {
    method: 'GET',
    path: '/admin/company',
    summary: "The company's settings",
    access: 'hr',
    response: Company,
    topics: ['company'],
  },
  update: {
    method: 'PATCH',
    path: '/admin/company',
    summary: 'Change settings. A work week applies from today or `from`.',
    access: 'hr',
    body: CompanySettings.partial().extend({ from: DateText.optional() }),
    response: Company,
  },
  branches: {
    method: 'GET',
    path: '/admin/branches',
    summary: 'Branches, by name',
    access: 'hr',
    query: Paging,
    response: pageOf(Branch),
    topics: ['company'],
  },
  createBranch: {
    method: 'POST',
    path: '/admin/branches',
    summary: 'Add a branch',
    access: 'hr',
    body: BranchFields,
    response: Branch,
    creates: true,
  },
  updateBranch: {
    method: 'PATCH',
    path: '/admin/branches/:id',
    summary: 'Change a branch',
    access: 'hr',
    params: ById,
    body: BranchFields.partial(),
    response: Branch,
  },
  audit: {
    method: 'GET',
    path: '/admin/audit',
    summary: 'The audit log, newest first',
    access: 'hr',
    query: Paging.extend({ subjectId: Id.optional() }),
    response: pageOf(AuditEntry),
  },
});
