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
  /** Headings that name nothing that we keep. */
  ignoredColumns: z.array(z.string()),
});
export type EmployeeImport = z.output<typeof EmployeeImport>;

export const importRefusals = refusals({
  /** It comes with `errors`, a list of `CellRemark`. */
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
    query: z.object({ preview: Flag.optional() }),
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
