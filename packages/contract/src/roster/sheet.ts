import { z } from 'zod';
import { endpoints } from '../core/endpoint';
import { DateText, Id, MAX_FILE_BYTES, MonthText } from '../core/fields';
import { refusals } from '../core/refusals';
import { FillOptions, RosterChange } from './assignments';
import { RosterView } from './grid';

/** What a form or a sheet's code can mean beside the company's shifts. */
export const DAY_OFF = 'off';
export const KEEP_AS_IS = 'keep';

export const SheetReading = z
  .object({
    /** The month of the first column, where the sheet has only day numbers. */
    month: MonthText,
    /** What codes mean: a shift's id, `off`, or `keep` to leave the date as it is. */
    codes: z.array(z.object({ code: z.string().max(200), means: Id })).max(100),
    /** Save the rest where rows have errors. */
    skipErrors: z.boolean(),
  })
  .partial();
export type SheetReading = z.output<typeof SheetReading>;

export const RosterImport = RosterChange.extend({
  from: DateText,
  to: DateText,
  /** The people who were found in the sheet. */
  people: z.number(),
  /** The first 100 people whose roster changes, with each date's new shift. */
  changes: z.array(
    z.object({
      employeeId: Id,
      fullName: z.string(),
      days: z.array(z.object({ date: DateText, shiftId: Id.nullable() })),
    }),
  ),
  /** Codes that are no shift's code or name, and that `codes` does not explain. */
  unknownCodes: z.array(z.string()),
  errorCount: z.number(),
  /** The first 100. */
  errors: z.array(z.object({ row: z.number(), message: z.string() })),
});
export type RosterImport = z.output<typeof RosterImport>;

export const rosterSheetRefusals = refusals({
  not_a_roster: {
    wording: [
      'No roster was found. It needs a column headed Nama or Nomor Karyawan, and a column for each date.',
      'Jadwal tidak ditemukan. Perlu kolom berjudul Nama atau Nomor Karyawan, dan satu kolom untuk tiap tanggal.',
    ],
  },
  month_needed: {
    wording: [
      'Row {{row}} has day numbers, and the sheet does not settle their month. Choose the month of the first one.',
      'Baris {{row}} hanya berisi angka tanggal, dan bulannya tidak dapat dipastikan. Pilih bulan untuk tanggal pertama.',
    ],
  },
  unreadable_date: {
    wording: [
      'Row {{row}}, column {{column}}: "{{text}}" is not a date, or stands there twice',
      'Baris {{row}}, kolom {{column}}: "{{text}}" bukan tanggal, atau tercantum dua kali',
    ],
  },
  dates_far_apart: {
    wording: [
      'The dates run from {{from}} to {{to}}. One sheet can cover at most 366 days.',
      'Tanggalnya dari {{from}} sampai {{to}}. Satu berkas paling banyak mencakup 366 hari.',
    ],
  },
  unknown_codes: {
    wording: [
      'Nothing was saved. These codes match no single shift: {{codes}}',
      'Tidak ada yang disimpan. Kode ini tidak cocok dengan satu shift tertentu: {{codes}}',
    ],
  },
  roster_errors: {
    wording: [
      'Nothing was saved. Row {{row}}: {{message}}',
      'Tidak ada yang disimpan. Baris {{row}}: {{message}}',
    ],
  },
});

export const sheetCalls = endpoints({
  import: {
    method: 'POST',
    path: '/admin/roster/import',
    summary:
      'Read a sheet with a row per person, a column per date and shift codes. An empty cell changes nothing.',
    access: 'approver',
    query: FillOptions,
    upload: {
      files: { file: 1 },
      maxBytes: MAX_FILE_BYTES,
      jsonField: 'reading',
    },
    body: SheetReading,
    response: RosterImport,
  },
  export: {
    method: 'GET',
    path: '/admin/roster/export',
    summary: 'The roster as a workbook, in the form that the import reads',
    access: 'approver',
    query: RosterView,
    download: true,
  },
});
