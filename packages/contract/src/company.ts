import { z } from 'zod';
import { AuditFilter, AuditLogEntry } from './audit/log';
import { endpoints } from './core/endpoint';
import {
  ById,
  DateText,
  Id,
  Latitude,
  Longitude,
  Paging,
  TimeZone,
  WorkWeek,
  pageOf,
  saying,
  text,
} from './core/fields';

export const LeavePolicySettings = z.object({
  /** Months after joining in which no annual leave may be dated. */
  waitingMonths: z.int().min(0).max(36),
  /** The year of joining gives a twelfth for each month, the joining month included. */
  prorate: z.boolean(),
  /** The most days that pass into the next year. */
  carryOverDays: z.number().min(0).max(366).multipleOf(0.5),
  /** `MM-DD`: the last date on which carried days can be taken. Null is the year's end. */
  carryOverUntil: z
    .string()
    .refine(
      // Not a leap year, since the date must exist in every year.
      value => DateText.safeParse(`2027-${value}`).success,
      saying([
        'Write a date of every year as MM-DD',
        'Tulis tanggal yang ada setiap tahun sebagai MM-DD',
      ]),
    )
    .nullable(),
});
export type LeavePolicySettings = z.output<typeof LeavePolicySettings>;

export const NO_LEAVE_POLICY: LeavePolicySettings = {
  waitingMonths: 0,
  prorate: false,
  carryOverDays: 0,
  carryOverUntil: null,
};

export const CompanySettings = z.object({
  name: text(200),
  approvalLevels: z.int().min(1).max(3),
  workWeek: WorkWeek,
  startsOn: DateText,
  cutoffDay: z.int().min(1).max(28).nullable(),
  selfieRetentionDays: z.int().min(1).max(3650),
  /** The largest distance between two faces that counts as one person. */
  faceMatchDistance: z.number().min(0.3).max(0.6),
  leavePolicy: LeavePolicySettings,
});

/** `workWeek` is today's. */
export const Company = CompanySettings.extend({
  id: Id,
  plannedWorkWeeks: z.array(z.object({ from: DateText, days: WorkWeek })),
});
export type Company = z.output<typeof Company>;

export const SettingsChange = CompanySettings.extend({
  /** Parts that are left out stay as they are. Null turns the policy off. */
  leavePolicy: LeavePolicySettings.partial().nullable(),
  from: DateText,
}).partial();
export type SettingsChange = z.output<typeof SettingsChange>;

export const BranchFields = z.object({
  name: text(200),
  lat: Latitude,
  lng: Longitude,
  radiusM: z.int().min(50).max(1000),
  timeZone: TimeZone,
  active: z.boolean().optional(),
  /** Its people follow their work week on public holidays too. */
  worksOnHolidays: z.boolean().optional(),
});

export const Branch = BranchFields.extend({
  id: Id,
  companyId: Id,
  active: z.boolean(),
  worksOnHolidays: z.boolean(),
});
export type Branch = z.output<typeof Branch>;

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
    body: SettingsChange,
    response: Company,
  },
  cancelWorkWeek: {
    method: 'DELETE',
    path: '/admin/company/work-weeks/:date',
    summary: 'Cancel the work week that is planned from a date',
    access: 'hr',
    params: z.object({ date: DateText }),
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
    body: BranchFields.extend({ id: Id.optional() }),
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
    query: AuditFilter,
    response: pageOf(AuditLogEntry),
  },
});
