import { z } from 'zod';
import { DateText, Flag, Id, InstantText } from '../core/fields';
import { refusals } from '../core/refusals';
import { REJECTION_CODES } from './terminal';

export const MAX_SCAN_FILE_BYTES = 20 * 1024 * 1024;
/** Room for 200,000 scans, and their titles and headers. */
export const MAX_SCAN_FILE_ROWS = 210_000;

export const DateOrder = z.enum(['day_first', 'month_first']);
export type DateOrder = z.output<typeof DateOrder>;

export const ScanImportOptions = z.object({
  preview: Flag.optional(),
  dateOrder: DateOrder.optional(),
});
export type ScanImportOptions = z.output<typeof ScanImportOptions>;

export const ScanImport = z.object({
  /** What undoes it. A preview has none. */
  importId: Id.nullable(),
  /** Rows read. */
  scans: z.number(),
  /** New scans, held ones included. */
  added: z.number(),
  duplicates: z.number(),
  held: z.number(),
  from: DateText.nullable(),
  to: DateText.nullable(),
  /** The order that was used, when the dates could be read either way. */
  assumedDateOrder: DateOrder.nullable(),
  pins: z.array(
    z.object({
      pin: z.string(),
      name: z.string().nullable(),
      employeeId: Id.nullable(),
      fullName: z.string().nullable(),
      scans: z.number(),
    }),
  ),
  /** Rows that name another terminal's serial number, and were left out. */
  otherTerminals: z.array(z.object({ serial: z.string(), scans: z.number() })),
  /** Times that are no scans, such as a shift's hours, by the heading or sheet that holds them. */
  otherTimes: z.array(z.object({ place: z.string(), times: z.number() })),
  /** Rows that could not be read, and times that nothing explains. */
  rejected: z.number(),
  /** The first 50 of them. */
  rejectedRows: z.array(
    z.object({
      row: z.number(),
      code: z.enum(REJECTION_CODES),
      text: z.string(),
    }),
  ),
});
export type ScanImport = z.output<typeof ScanImport>;

export const PastImport = z.object({
  importId: Id,
  terminalId: Id,
  terminalName: z.string(),
  fileName: z.string(),
  scans: z.number(),
  added: z.number(),
  from: DateText.nullable(),
  to: DateText.nullable(),
  at: InstantText,
});
export type PastImport = z.output<typeof PastImport>;

const invalid = { status: 400, code: 'invalid' };

export const scanFileRefusals = refusals({
  no_scans: {
    ...invalid,
    wording: [
      'No scans were found. The file needs a PIN column (PIN, EnNo or No.ID) and a date with a time. Row {{row}} reads "{{text}}".',
      'Tidak ada data scan. Berkas harus memuat kolom PIN (PIN, EnNo, atau No.ID) serta tanggal dan jam. Baris {{row}} berisi "{{text}}".',
    ],
  },
  mixed_dates: {
    ...invalid,
    wording: [
      'Row {{dayRow}} puts the day first ({{dayText}}) and row {{monthRow}} the month ({{monthText}}). Export the file again, without opening it in Excel.',
      'Baris {{dayRow}} diawali tanggal ({{dayText}}), sedangkan baris {{monthRow}} diawali bulan ({{monthText}}). Ekspor ulang berkasnya tanpa membukanya di Excel.',
    ],
  },
  swapped_dates: {
    ...invalid,
    wording: [
      'Excel seems to have swapped days and months: row {{row}} is now dated {{text}}. Export the file again, without opening it in Excel. If its dates are right, save it as CSV.',
      'Excel tampaknya menukar tanggal dan bulan: baris {{row}} kini bertanggal {{text}}. Ekspor ulang berkasnya tanpa membukanya di Excel. Jika tanggalnya benar, simpan sebagai CSV.',
    ],
  },
  unnamed_times: {
    ...invalid,
    wording: [
      'Row {{row}} has several times, and no header says which are scans. Add one above them: PIN, Tanggal, Scan Masuk, Scan Pulang.',
      'Baris {{row}} memuat beberapa jam, tanpa judul kolom yang menunjukkan mana yang scan. Tambahkan di atasnya: PIN, Tanggal, Scan Masuk, Scan Pulang.',
    ],
  },
  ruined_pin: {
    ...invalid,
    wording: [
      'Excel has shortened the PIN in row {{row}} to {{text}}. Export the file again as text, without opening it in Excel.',
      'Excel memotong PIN di baris {{row}} menjadi {{text}}. Ekspor ulang sebagai teks tanpa membukanya di Excel.',
    ],
  },
});
