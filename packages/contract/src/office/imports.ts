import { z } from 'zod';
import { endpoints } from '../core/endpoint';
import {
  DateText,
  Flag,
  Id,
  InstantText,
  MAX_FILE_BYTES,
} from '../core/fields';
import { refusals } from '../core/refusals';
import { Role } from '../people';

export const MAX_IMPORT_ROWS = 20_000;
/** A file with more faults than this has one cause, and the first ones show it. */
export const MAX_IMPORT_ERRORS = 1000;

/** `row` is the number that the spreadsheet shows, and `column` the heading as the file spells it. */
export const CellRemark = z.object({
  row: z.number(),
  column: z.string(),
  message: z.string(),
});
export type CellRemark = z.output<typeof CellRemark>;

/** What a column can fill: an employee's field, or their leave left this year. */
export const ImportField = z.enum([
  'fullName',
  'email',
  'branchId',
  'joinDate',
  'employeeNumber',
  'role',
  'managerId',
  'jobTitle',
  'department',
  'defaultShiftId',
  'annualLeaveDays',
  'leaveLeft',
  'phoneNumber',
  'nationalId',
  'birthDate',
  'address',
  'leaveDate',
]);
export type ImportField = z.output<typeof ImportField>;

/** One of the file's columns, counted from 0, and what it is read as. */
export const ImportColumn = z.object({
  index: z.number(),
  heading: z.string(),
  field: ImportField.nullable(),
});
export type ImportColumn = z.output<typeof ImportColumn>;

/** What a refused file comes with. `needs` names the options that would mend some of the errors. */
export const ImportFaults = z.object({
  errors: z.array(CellRemark),
  needs: z.array(z.enum(['branchId', 'joinDate'])),
  columns: z.array(ImportColumn),
  /** The first few branches that the file names and the company does not have. */
  unknownBranches: z.array(z.string()),
});
export type ImportFaults = z.output<typeof ImportFaults>;

const COLUMN_CHOICE = `\\d{1,3}:(${ImportField.options.join('|')})?`;

export const ImportOptions = z.object({
  preview: Flag.optional(),
  /** These two serve where a new person's row has none. */
  branchId: Id.optional(),
  joinDate: DateText.optional(),
  /** What columns are, in place of what their headings say: `2:jobTitle,5:` also leaves column 5 out. */
  columns: z
    .string()
    .max(4000)
    .regex(new RegExp(`^${COLUMN_CHOICE}(,${COLUMN_CHOICE})*$`))
    .optional(),
});
export type ImportOptions = z.output<typeof ImportOptions>;

export const ImportedRow = z.object({
  row: z.number(),
  action: z.enum(['create', 'update']),
  /** The fields of a known employee that the row changes. */
  changes: z.array(z.string()),
  /** Null in a preview, for someone new. */
  employeeId: Id.nullable(),
  fullName: z.string(),
  email: z.string(),
  employeeNumber: z.string().nullable(),
  role: Role,
  branchName: z.string(),
  joinDate: DateText,
  birthDate: DateText.nullable(),
  managerName: z.string().nullable(),
  /** The leave left that the row sets, if it does. */
  leaveLeft: z.number().nullable(),
  /** Only for someone whom this call has just created. */
  activationCode: z.string().optional(),
  activationExpiresAt: InstantText.optional(),
});
export type ImportedRow = z.output<typeof ImportedRow>;

export const EmployeeImport = z.object({
  preview: z.boolean(),
  created: z.number(),
  updated: z.number(),
  rows: z.array(ImportedRow),
  warnings: z.array(CellRemark),
  ...ImportFaults.pick({ columns: true, unknownBranches: true }).shape,
  /** Headings that name nothing that we keep. */
  ignoredColumns: z.array(z.string()),
});
export type EmployeeImport = z.output<typeof EmployeeImport>;

export const importRefusals = refusals({
  staff_changed: {
    status: 409,
    code: 'conflict',
    wording: [
      'The staff, a branch or a month changed while this file was being checked. Import it again.',
      'Data karyawan, cabang, atau periode berubah saat berkas ini diperiksa. Impor sekali lagi.',
    ],
  },
  /** It comes with the fields of `ImportFaults`. */
  import_errors: {
    wording: [
      'Nothing was saved. Problems found in the file: {{count}}.',
      'Tidak ada yang disimpan. Masalah yang ditemukan dalam berkas: {{count}}.',
    ],
  },
});

export const importCalls = endpoints({
  employees: {
    method: 'POST',
    path: '/admin/employees/import',
    summary:
      'Add and update employees from xlsx, xls or CSV, all or nothing. A 422 lists `errors` by row and column.',
    access: 'hr',
    query: ImportOptions,
    upload: { files: { file: 1 }, maxBytes: 2 * MAX_FILE_BYTES },
    response: EmployeeImport,
  },
  template: {
    method: 'GET',
    path: '/admin/employees/import/template',
    summary: 'An empty xlsx to fill in, with a guide to its columns',
    access: 'hr',
    download: true,
  },
});
