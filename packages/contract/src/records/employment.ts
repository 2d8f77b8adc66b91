import { z } from 'zod';
import { endpoints } from '../core/endpoint';
import { ById, DateText, pageOf } from '../core/fields';
import { refusals } from '../core/refusals';
import { Activation, Employee, EmployeeChange } from '../people';

export const PlannedFields = EmployeeChange.pick({
  branchId: true,
  managerId: true,
  defaultShiftId: true,
  workWeek: true,
  annualLeaveDays: true,
}).extend({ from: DateText });
export type PlannedFields = z.output<typeof PlannedFields>;

/** What changes for someone on a later date. It has only the fields that do. */
export const PlannedChange = PlannedFields.extend({
  branchName: z.string().optional(),
  managerName: z.string().optional(),
  defaultShiftName: z.string().optional(),
});
export type PlannedChange = z.output<typeof PlannedChange>;

/** What saving a change would do to a person's days. */
export const ChangeEffect = z.object({
  /** Worked days that get another branch, shift or work week. */
  recountedDays: z.number(),
  /** What would lie outside the employment, and so no longer count. */
  dropped: z.object({
    workedDays: z.number(),
    absentDays: z.number(),
    leaveDays: z.number(),
    overtimeHours: z.number(),
  }),
  /** Absences on the dates that would join the employment. */
  addedAbsences: z.number(),
});
export type ChangeEffect = z.output<typeof ChangeEffect>;

export const RehireFields = EmployeeChange.pick({
  role: true,
  branchId: true,
  managerId: true,
  defaultShiftId: true,
}).extend({ from: DateText });
export type RehireFields = z.output<typeof RehireFields>;

export const employmentRefusals = refusals({
  not_left: {
    wording: [
      '{{name}} has not left, so there is nobody to rehire',
      '{{name}} belum keluar, jadi tidak perlu dipekerjakan kembali',
    ],
  },
  not_rehired: {
    wording: [
      '{{name}} has not been rehired',
      '{{name}} tidak pernah dipekerjakan kembali',
    ],
  },
  not_planned: {
    status: 409,
    code: 'conflict',
    wording: [
      'No change is waiting for {{date}}. It may have begun already.',
      'Tidak ada perubahan yang menunggu {{date}}. Mungkin sudah berlaku.',
    ],
  },
});

const ByDate = ById.extend({ date: DateText });

export const employmentCalls = endpoints({
  preview: {
    method: 'POST',
    path: '/admin/employees/:id/preview',
    summary: 'What a change would recount, drop and add. Nothing is saved.',
    access: 'hr',
    params: ById,
    body: EmployeeChange,
    response: ChangeEffect,
  },
  planned: {
    method: 'GET',
    path: '/admin/employees/:id/planned-changes',
    summary: 'The changes that wait for a later date, soonest first',
    access: 'hr',
    params: ById,
    response: pageOf(PlannedChange),
    topics: ['people'],
  },
  replacePlanned: {
    method: 'PUT',
    path: '/admin/employees/:id/planned-changes/:date',
    summary: 'Replace the change that is planned for a date',
    access: 'hr',
    params: ByDate,
    body: PlannedFields,
  },
  cancelPlanned: {
    method: 'DELETE',
    path: '/admin/employees/:id/planned-changes/:date',
    summary: 'Cancel the change that is planned for a date',
    access: 'hr',
    params: ByDate,
  },
  rehire: {
    method: 'POST',
    path: '/admin/employees/:id/rehire',
    summary: 'Start a new period of employment, and get a new activation code',
    access: 'hr',
    params: ById,
    body: RehireFields,
    response: Employee.extend(Activation.shape),
  },
  undoRehire: {
    method: 'DELETE',
    path: '/admin/employees/:id/rehire',
    summary: 'Take back the latest rehire',
    access: 'hr',
    params: ById,
  },
});
