import { say, type Wording } from '@attendance/contract';
import type { Language } from '@attendance/rules';
import { writeXlsx, type Column } from '../../platform/spreadsheets/write';
import type { Lookups } from './cells';
import { COLUMNS, DATE_FIELDS, FIELDS } from './columns';

/** It has no example row, which could be imported by mistake. Text columns keep Excel off the NIKs. */
export function writeTemplate(
  { branches, shifts }: Lookups,
  language: Language,
): Promise<Buffer> {
  const column = (
    title: Wording,
    width: number,
    kind: Column['kind'] = 'text',
  ): Column => ({
    title: say(title, language),
    kind,
    width,
  });
  return writeXlsx([
    {
      name: say(['Employees', 'Karyawan'], language),
      columns: FIELDS.map(field =>
        column(
          COLUMNS[field].title,
          22,
          DATE_FIELDS.includes(field) ? 'date' : 'text',
        ),
      ),
      rows: [],
    },
    {
      name: say(['Guide', 'Panduan'], language),
      columns: [
        column(['Column', 'Kolom'], 24),
        column(['What to write', 'Cara mengisi'], 90),
      ],
      rows: FIELDS.map(field => [
        say(COLUMNS[field].title, language),
        say(COLUMNS[field].help, language),
      ]),
    },
    {
      name: say(['Names', 'Daftar nama'], language),
      columns: [
        column(['Your branches', 'Cabang Anda'], 40),
        column(['Your shifts', 'Shift Anda'], 30),
      ],
      rows: Array.from(
        { length: Math.max(branches.length, shifts.length) },
        (_, index) => [
          branches[index]?.name ?? null,
          shifts[index]?.name ?? null,
        ],
      ),
    },
  ]);
}
