import { dateAt, nationalIdProblem, tidyNationalId } from '@attendance/rules';
import { z } from 'zod';
import { endpoints } from './core/endpoint';
import {
  ById,
  DateText,
  Flag,
  Id,
  InstantText,
  Paging,
  TimeZone,
  WorkWeek,
  optionalText,
  pageOf,
  saying,
  text,
} from './core/fields';
import { refusals } from './core/refusals';

export const DEFAULT_LEAVE_DAYS = 12;

export const Role = z.enum(['employee', 'approver', 'hr']);
export type Role = z.output<typeof Role>;
export const EmployeeStatus = z.enum(['active', 'inactive']);

/** A login name: it need not receive mail. */
export const Email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .refine(
    value => /^[^\s@]+@[^\s@]+$/.test(value),
    saying([
      'Write an email such as name@company.co.id',
      'Tulis email seperti nama@perusahaan.co.id',
    ]),
  );

const NationalId = optionalText(40)
  .refine(
    id => !id || nationalIdProblem(id) !== 'shortened_by_excel',
    saying([
      'Excel has shortened this NIK. Format the cell as text and type it again.',
      'Excel telah memotong NIK ini. Ubah format sel menjadi teks lalu ketik ulang.',
    ]),
  )
  .refine(
    id => !id || nationalIdProblem(id) !== 'malformed',
    saying([
      'A NIK has 16 digits. Foreign staff may give a passport number.',
      'NIK terdiri dari 16 angka. Karyawan asing boleh memakai nomor paspor.',
    ]),
  )
  .overwrite(id => id && tidyNationalId(id));

const BirthDate = DateText.refine(
  date => date <= dateAt(Date.now(), 'Asia/Jayapura'),
  saying([
    'A birth date cannot be in the future',
    'Tanggal lahir tidak boleh di masa depan',
  ]),
);

/** What an employee may change themselves. The server stores the phone number as +62…. */
export const PersonalFields = z.object({
  phoneNumber: optionalText(40),
  birthDate: BirthDate.nullable().optional(),
  nationalId: NationalId,
  address: optionalText(500),
});

export type PersonalFields = z.output<typeof PersonalFields>;

export const EmployeeFields = PersonalFields.extend({
  /** Left out or blank, the server makes a login name for someone new. */
  email: optionalText(254).pipe(Email.nullish()),
  fullName: text(200),
  role: Role,
  branchId: Id,
  joinDate: DateText,
  employeeNumber: optionalText(40),
  managerId: Id.nullable().optional(),
  jobTitle: optionalText(200),
  department: optionalText(200),
  leaveDate: DateText.nullable().optional(),
  annualLeaveDays: z.int().min(0).max(365).optional(),
  defaultShiftId: Id.nullable().optional(),
  workWeek: WorkWeek.nullable().optional(),
  extraBranchIds: z.array(Id).max(500).optional(),
  /** Their field-duty punches need no review of their place. */
  fieldWorker: z.boolean().optional(),
  status: EmployeeStatus.optional(),
});
export type EmployeeFields = z.output<typeof EmployeeFields>;

export const NewEmployeeFields = EmployeeFields.extend({
  /** A UUID, with or without its dashes. */
  id: z
    .string()
    .regex(/^[\da-f-]{32,36}$/)
    .optional(),
});
export type NewEmployeeFields = z.output<typeof NewEmployeeFields>;

export const EmployeeChange = EmployeeFields.partial().extend({
  /** The first date of a new branch, manager, default shift or work week; an allowance takes its whole year. Today, if left out. */
  from: DateText.optional(),
});
export type EmployeeChange = z.output<typeof EmployeeChange>;

/** A person as they stand today. What is planned for them is not in it. */
export const Employee = z.object({
  id: Id,
  companyId: Id,
  email: z.string(),
  fullName: z.string(),
  role: Role,
  employeeNumber: z.string().nullable(),
  /** Null only for the first HR user, until the first branch is added. */
  branchId: Id.nullable(),
  branchName: z.string().nullable(),
  timeZone: TimeZone,
  extraBranchIds: z.array(Id),
  managerId: Id.nullable(),
  managerName: z.string().nullable(),
  jobTitle: z.string().nullable(),
  department: z.string().nullable(),
  joinDate: DateText,
  leaveDate: DateText.nullable(),
  /** The periods of employment before a rehire, oldest first. */
  earlierPeriods: z.array(z.object({ from: DateText, to: DateText })),
  defaultShiftId: Id.nullable(),
  defaultShiftName: z.string().nullable(),
  workWeek: z.array(z.number()).nullable(),
  phoneNumber: z.string().nullable(),
  birthDate: DateText.nullable(),
  nationalId: z.string().nullable(),
  address: z.string().nullable(),
  annualLeaveDays: z.number(),
  fieldWorker: z.boolean(),
  activeDeviceId: z.string().nullable(),
  /** `inactive` once deactivated, or once the last working date is over. */
  status: EmployeeStatus,
  /** Inactive, with the last working date over. */
  left: z.boolean(),
  /** The first day back of a leaver who has been rehired. Their access begins then. */
  returnsOn: DateText.nullable(),
  /** Whether a password has been set. */
  activated: z.boolean(),
  companyName: z.string(),
  /** The company's payroll cut-off, which decides the month that a date belongs to. */
  cutoffDay: z.number().nullable(),
});
export type Employee = z.output<typeof Employee>;

export const Activation = z.object({
  activationCode: z.string(),
  activationExpiresAt: InstantText,
  /** Only where the code waits for a rehire's first day back. */
  activationStartsAt: InstantText.optional(),
});
export type Activation = z.output<typeof Activation>;

export const EmployeeFilter = Paging.extend({
  search: z.string().trim().max(200).optional(),
  branchId: Id.optional(),
  role: Role.optional(),
  /** Only those who may be a manager: approvers and HR. */
  managers: Flag.optional(),
  status: EmployeeStatus.optional(),
});
export type EmployeeFilter = z.output<typeof EmployeeFilter>;

/** A list of the caller's own records or, for HR, of one employee's. */
export const OwnedPaging = Paging.extend({ employeeId: Id.optional() });
export type OwnedPaging = z.output<typeof OwnedPaging>;

export const peopleRefusals = refusals({
  last_hr: {
    wording: [
      'The last active HR user cannot be demoted, deactivated or given a last working date. Make someone else HR first.',
      'Pengguna HRD aktif terakhir tidak dapat diturunkan, dinonaktifkan, atau diberi tanggal keluar. Jadikan orang lain HRD dahulu.',
    ],
  },
  manager_role: {
    wording: [
      'A manager must be an approver or HR',
      'Atasan harus berperan sebagai penyetuju atau HRD',
    ],
  },
  manager_left: {
    code: 'manager_role',
    wording: [
      '{{name}} cannot be the manager: their last working date is {{date}}',
      '{{name}} tidak dapat menjadi atasan: tanggal keluarnya {{date}}',
    ],
  },
  has_left: {
    wording: [
      '{{name}} left on {{date}}. Rehire them, or mend the last working date.',
      '{{name}} sudah keluar pada {{date}}. Pekerjakan kembali, atau perbaiki tanggal keluarnya.',
    ],
  },
  not_back_yet: {
    code: 'has_left',
    wording: [
      '{{name}} is rehired from {{date}}. Change the join date, or take the rehire back.',
      '{{name}} dipekerjakan kembali mulai {{date}}. Ubah tanggal masuknya, atau batalkan penerimaannya.',
    ],
  },
  own_reset: {
    wording: [
      'Resetting your own access would sign you out. Change your password instead, or ask another HR user.',
      'Mengatur ulang akses sendiri akan mengeluarkan Anda. Ubah kata sandi saja, atau minta pengguna HRD lain.',
    ],
  },
  has_reports: {
    code: 'manager_role',
    wording: [
      '{{name}} is the manager of {{reports}} active staff. Give them another manager first.',
      '{{name}} masih menjadi atasan {{reports}} karyawan aktif. Tetapkan atasan lain untuk mereka dahulu.',
    ],
  },
  email_taken: {
    status: 409,
    code: 'conflict',
    wording: ['That email is already in use', 'Email itu sudah dipakai'],
  },
  number_taken: {
    status: 409,
    code: 'conflict',
    wording: [
      'That employee number is already in use: {{name}} has {{number}}',
      'Nomor karyawan itu sudah dipakai: {{name}} bernomor {{number}}',
    ],
  },
  number_alike: {
    status: 409,
    code: 'conflict',
    wording: [
      '{{name}} has the employee number {{number}}, which a terminal cannot tell from this one',
      '{{name}} memakai no. karyawan {{number}}, yang tidak dapat dibedakan mesin absensi dari nomor ini',
    ],
  },
  manager_loop: {
    wording: [
      'That would make someone their own manager',
      'Pilihan ini membuat seseorang menjadi atasannya sendiri',
    ],
  },
});

export const peopleCalls = endpoints({
  profile: {
    method: 'GET',
    path: '/profile',
    summary: "The caller's own record",
    access: 'employee',
    response: Employee,
    topics: ['people', 'company'],
  },
  updateProfile: {
    method: 'PUT',
    path: '/profile',
    summary: "Change the caller's personal fields",
    access: 'employee',
    body: PersonalFields,
    response: Employee,
  },
  list: {
    method: 'GET',
    path: '/admin/employees',
    summary: 'Employees, by name',
    access: 'hr',
    query: EmployeeFilter,
    response: pageOf(Employee),
    topics: ['people'],
  },
  read: {
    method: 'GET',
    path: '/admin/employees/:id',
    summary: 'One employee',
    access: 'hr',
    params: ById,
    response: Employee,
    topics: ['people'],
  },
  create: {
    method: 'POST',
    path: '/admin/employees',
    summary: 'Add an employee, and get their activation code',
    access: 'hr',
    body: NewEmployeeFields,
    response: Employee.extend(Activation.shape),
    creates: true,
  },
  update: {
    method: 'PATCH',
    path: '/admin/employees/:id',
    summary: 'Change or deactivate an employee',
    access: 'hr',
    params: ById,
    body: EmployeeChange,
    response: Employee,
  },
  resetAccess: {
    method: 'POST',
    path: '/admin/employees/:id/reset-access',
    summary: 'Clear the password, end every session and get a new code',
    access: 'hr',
    params: ById,
    response: Activation,
  },
});
