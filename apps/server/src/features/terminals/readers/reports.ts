// Reports that name each person once, above their scans.
import { addDays, datesIn, type LocalDate } from '@attendance/rules';
import { cellAt, headerKey } from '../../../platform/spreadsheets/header';
import {
  EMPTY_CELL,
  type UploadedCell,
  type UploadedRow,
  type UploadedSheet,
} from '../../../platform/spreadsheets/sheet';
import { tidierFor } from './excel-times';
import {
  COLUMNS,
  dayColumns,
  readTable,
  scanTable,
  type ScanTable,
} from './tables';
import { readDate } from './wall-time';
import { scansOfDay, type WrittenScan, type WrittenSheet } from './written';

const PIN_LABELS = COLUMNS.pin.map(headerKey);
const NAME_LABELS = COLUMNS.name.map(headerKey);
const DATE_LABELS = COLUMNS.date.map(headerKey);
const OTHER_LABEL = /:$|^(nama|name|dep(t|art)|period|tanggal|date|tgl)/i;

const isFilled = ({ text }: UploadedCell): boolean => !/^:?$/.test(text);

/** The value after a label's colon, or to its right, or on the row below. Undefined where the row has no such label. */
function labelled(
  labels: string[],
  row: UploadedRow,
  below?: UploadedRow,
): UploadedCell | undefined {
  const at = row.cells.findIndex(
    ({ text }) =>
      /^\p{L}/u.test(text) &&
      labels.includes(headerKey(text.replace(/:.*/, ''))),
  );
  if (at < 0) return undefined;
  const label = cellAt(row, at);
  const inside = { ...label, text: label.text.replace(/^[^:]*/, '') };
  const near = [[inside, ...row.cells.slice(at + 1)], below?.cells.slice(at)]
    .flatMap(cells => cells?.find(isFilled) ?? [])
    .filter(cell => !OTHER_LABEL.test(cell.text));
  // A remark may stand far to the right of a PIN's label.
  const value =
    near.find(cell => labels === NAME_LABELS || /\d/.test(cell.text)) ??
    near[0];
  return value
    ? { ...value, text: value.text.replace(/^: */, '') }
    : EMPTY_CELL;
}

/** The date of each column, if the row holds the day numbers of a period that opens with `start`. */
function datesUnder(
  start: string,
  { cells }: UploadedRow,
): LocalDate[] | undefined {
  const days = cells.filter(isFilled).map(cell => Number(cell.text));
  const dayOf = (date: LocalDate): number => Number(date.slice(8));
  const from = [
    readDate(start, 'day_first'),
    readDate(start, 'month_first'),
  ].find(date => date !== '' && dayOf(date) === days[0]);
  if (!from || !days.every(Number.isInteger)) return undefined;
  const dates = datesIn({ from, to: addDays(from, days.length) });
  // A number out of turn, such as the 31 after a short month, dates nothing.
  return cells.map(({ text }) =>
    Number(text) === dayOf(dates[0] ?? '') ? (dates.shift() ?? '') : '',
  );
}

/** The log in `StandardReport.xls`: a period, its day numbers, then for each person an `ID:` row and a cell for each day. */
export function standardReport(sheet: UploadedSheet): WrittenSheet | undefined {
  const start = sheet
    .slice(0, 10)
    .flatMap(row => row.cells)
    .find(cell => /\d *~ *\d/.test(cell.text))
    ?.text.replace(/^\D*| *~.*/g, '');
  if (!start) return undefined;
  const days: (Pick<WrittenScan, 'row' | 'pin' | 'name' | 'cell'> & {
    date: string;
  })[] = [];
  let dates: LocalDate[] | undefined;
  let person: Pick<WrittenScan, 'pin' | 'name'> | undefined;
  for (const row of sheet) {
    const opening = row.cells.find(isFilled)?.text ?? '';
    const pin = opening.includes(':') && labelled([...PIN_LABELS, 'no'], row);
    const dated = datesUnder(start, row);
    if (pin) person = { pin, name: labelled(NAME_LABELS, row)?.text };
    else if (dated) dates = dated;
    else {
      row.cells.forEach((cell, at) => {
        const date = dates?.[at];
        if (person && date)
          days.push({ ...person, row: row.number, cell, date });
      });
    }
  }
  if (!dates || !person) return undefined;
  const tidy = tidierFor(days.map(day => [day.cell]));
  return {
    scans: days.flatMap(({ date, cell, ...scan }) =>
      scansOfDay(scan, { text: date, kind: 'text' }, [cell], tidy),
    ),
    others: new Map(),
  };
}

/** "Laporan Detail Harian": for each person a page, with their labelled PIN and name above a table of days. */
export function dailyDetail(sheet: UploadedSheet): WrittenSheet | undefined {
  const pages: { pin: UploadedCell; name?: string; table: ScanTable }[] = [];
  let pin: UploadedCell | undefined;
  let name: string | undefined;
  sheet.forEach((row, index) => {
    const last = pages.at(-1);
    const table = labelled(DATE_LABELS, row) && scanTable([row]);
    if (table && dayColumns(table).length > 0) {
      // A page that names nobody goes on with the person before.
      const goesOn = last && !pin && (name ?? last.name) === last.name;
      pages.push(
        goesOn ? { ...last, table } : { pin: pin ?? EMPTY_CELL, name, table },
      );
      pin = name = undefined;
      return;
    }
    pin = labelled(PIN_LABELS, row, sheet[index + 1]) ?? pin;
    name = labelled(NAME_LABELS, row, sheet[index + 1])?.text ?? name;
    const dated = /\d/.test(cellAt(row, last?.table.columns.date).text);
    if (dated && !pin && name === undefined) last?.table.rows.push(row);
  });
  if (!pages.some(page => page.pin.text)) return undefined;
  const read = pages.map(({ table, ...person }) => ({
    person,
    ...readTable(table),
  }));
  return {
    scans: read.flatMap(({ person, scans }) =>
      scans.map(scan => ({ ...scan, ...person })),
    ),
    others: new Map(read.flatMap(page => [...page.others])),
  };
}
