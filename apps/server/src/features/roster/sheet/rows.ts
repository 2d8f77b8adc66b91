import { rosterSheetRefusals } from '@attendance/contract';
import type { LocalDate } from '@attendance/rules';
import { Refusal } from '../../../platform/refusal';
import { cellAt, findTable } from '../../../platform/spreadsheets/header';
import type {
  UploadedCell,
  UploadedRow,
  UploadedSheet,
} from '../../../platform/spreadsheets/sheet';
import {
  datesOfRow,
  monthsInTitle,
  type DateColumns,
  type DateHints,
} from './date-row';

/** A bare "No" only counts the rows. */
const HEADINGS = {
  name: [
    'Nama',
    'Nama Lengkap',
    'Nama Karyawan',
    'Nama Pegawai',
    'Nama Staf',
    'Karyawan',
    'Pegawai',
    'Name',
    'Full name',
    'Employee name',
    'Employee',
  ],
  number: [
    'Nomor Karyawan',
    'No Karyawan',
    'Nomor Induk',
    'No Induk',
    'Employee number',
    'Employee no',
    'ID Karyawan',
    'Employee ID',
    'NIP',
    'NIK',
    'No ID',
    'ID',
  ],
};
const MAYBE_HEADING = /nam|kary|peg|empl|induk|\bni[kp]\b|\bid\b/i;
const FOOT = /^(jumlah|jml|total|keterangan|ket|catatan|notes?)\b/i;

/** One person's row of a roster sheet. */
export interface SheetRow {
  row: number;
  name: string;
  number: UploadedCell;
  codes: [date: LocalDate, code: string][];
}

interface Heading {
  row: UploadedRow;
  dates: DateColumns;
  /** Columns among the dates whose heading gives no date of its own. */
  unread: number[];
}

function headingOf(row: UploadedRow, hints: DateHints): Heading | undefined {
  const dates = datesOfRow(row, hints);
  if (dates.size === 0) return undefined;
  const [first, last] = [Math.min(...dates.keys()), Math.max(...dates.keys())];
  const seen = new Set<LocalDate>();
  const unread = [...row.cells.entries()].filter(([column, { text }]) => {
    const date = dates.get(column);
    if (date) return seen.size === seen.add(date).size;
    // Totals stand beyond the last date, under letters.
    return (first < column && column < last) || /^\d/.test(text);
  });
  return { row, dates, unread: unread.map(([column]) => column) };
}

function codesIn(
  row: UploadedRow,
  heading: Heading | undefined,
): SheetRow['codes'] {
  return [...(heading?.dates ?? [])].flatMap(
    ([column, date]): SheetRow['codes'] => {
      const { text } = cellAt(row, column);
      return text ? [[date, text]] : [];
    },
  );
}

/** The people's rows of a sheet, which may hold titles, totals, and a table for each week or team. */
export function* rowsOfSheet(
  sheet: UploadedSheet,
  given: Pick<DateHints, 'today' | 'month'>,
): Generator<SheetRow> {
  const hints: DateHints = { ...given, titled: [] };
  let columns: Partial<Record<keyof typeof HEADINGS, number>> | undefined;
  let heading: Heading | undefined;
  let peopleSeen = false;
  for (const [index, row] of sheet.entries()) {
    const filled = row.cells.filter(cell => cell.text !== '');
    const table = filled.some(cell => MAYBE_HEADING.test(cell.text))
      ? findTable([row], HEADINGS)
      : undefined;
    const name = cellAt(row, columns?.name).text;
    const number = cellAt(row, columns?.number);
    const named = !table && Boolean(name || number.text);
    const titled =
      !table &&
      filled.length <= 3 &&
      !(named && codesIn(row, heading).length > 0)
        ? monthsInTitle(filled.map(cell => cell.text).join(' '))
        : [];
    if (titled.length > 0) {
      Object.assign(hints, { titled, above: undefined });
      continue;
    }
    if (table) [columns, heading] = [table.columns, undefined];
    if (!columns || FOOT.test(filled[0]?.text ?? '')) continue;

    // The dates stand beside the headings, under them, or in the row above.
    const fresh = named ? undefined : headingOf(row, hints);
    const over = named && !heading ? sheet[index - 2] : undefined;
    const found = fresh ?? (over && headingOf(over, hints));
    if (found) {
      [heading, peopleSeen] = [found, false];
      [hints.above] = found.dates.values();
    }
    if (!heading || fresh || !(named || peopleSeen)) continue;

    const column = heading.unread.find(each => cellAt(row, each).text !== '');
    if (column !== undefined) {
      const text = cellAt(heading.row, column).text.slice(0, 40);
      throw new Refusal(rosterSheetRefusals.unreadable_date, {
        row: heading.row.number,
        column: column + 1,
        text,
      });
    }
    peopleSeen = true;
    const codes = codesIn(row, heading);
    if (codes.length > 0) yield { row: row.number, name, number, codes };
  }
}
