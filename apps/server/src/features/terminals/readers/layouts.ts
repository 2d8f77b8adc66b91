import {
  cellAt,
  findTable,
  type Table,
} from '../../../platform/spreadsheets/header';
import type {
  UploadedCell,
  UploadedSheet,
  UploadedRow,
} from '../../../platform/spreadsheets/sheet';
import { asMoment, joined, zeroRestorer } from './excel-times';

/** One scan as a file writes it, before its date is understood. */
export interface WrittenScan {
  row: number;
  pin: UploadedCell;
  time: string;
  /** Its date is a spreadsheet's own value, not the text that the terminal wrote. */
  converted: boolean;
  status?: string;
  verify?: string;
  name?: string;
  serial?: string;
  /** In a row for a whole day, the time that this one follows: it is on the next date if it reads earlier. */
  follows?: string;
}

const COLUMNS = {
  pin: ['PIN', 'EnNo', 'No.ID', 'AC-No', 'User ID', 'Person ID', 'ID'],
  dateTime: [
    'Tanggal scan',
    'DateTime',
    'Tgl/Waktu',
    'Tanggal/Waktu',
    'Timestamp',
  ],
  date: ['Tanggal', 'Tgl', 'Date'],
  time: ['Jam', 'Waktu', 'Time'],
  firstScan: ['Scan Masuk', 'Clock In'],
  lastScan: ['Scan Pulang', 'Scan Keluar', 'Clock Out'],
  name: ['Nama', 'Name'],
  status: ['Status', 'I/O', 'IOMd', 'IN/OUT'],
  verify: ['Verifikasi', 'Mode', 'VerifyCode'],
  serial: ['SN'],
};
type Column = keyof typeof COLUMNS;

const CLOCK = /^\d\d?[:.]\d\d([:.]\d\d)?( ?[ap]m)?$/i;
const HAS_CLOCK = /[ T]\d\d?[:.]\d\d|^\d{14}$/;

/** `attlog.dat` has no header: PIN, time, machine number, status and verify method. */
function attlogScans(sheet: UploadedSheet): WrittenScan[] {
  const scans = sheet.map(row => {
    const second = asMoment(cellAt(row, 1));
    const third = cellAt(row, 2);
    // Excel's text import puts the time in a column of its own.
    const split = third.kind === 'date' || CLOCK.test(third.text) ? 1 : 0;
    return {
      row: row.number,
      pin: cellAt(row, 0),
      time: split ? joined(second, third) : second.text,
      converted: second.kind === 'date',
      status: cellAt(row, 3 + split).text,
      verify: cellAt(row, 4 + split).text,
    };
  });
  // A sheet with no time in it is someone's notes.
  if (!scans.some(scan => HAS_CLOCK.test(scan.time))) return [];
  // Rows at the top are a title until one has a PIN, or a time with codes after it.
  const first = scans.findIndex(
    ({ pin, time, status }) =>
      (/^\S*\d\S*$/.test(pin.text) && time !== '') ||
      (HAS_CLOCK.test(time) && status !== ''),
  );
  return scans.slice(Math.max(0, first));
}

function tableScans({ columns, rows }: Table<Column>): WrittenScan[] {
  const daily = (columns.firstScan ?? columns.lastScan) !== undefined;
  const restore = zeroRestorer(
    (daily ? [columns.firstScan, columns.lastScan] : [columns.time]).flatMap(
      index => (index === undefined ? [] : rows.map(row => cellAt(row, index))),
    ),
  );
  const dated = columns.dateTime ?? columns.date ?? columns.time;
  return rows.flatMap((row): WrittenScan[] => {
    const cell = (column: Column): UploadedCell => cellAt(row, columns[column]);
    const scan = {
      row: row.number,
      pin: cell('pin'),
      converted: asMoment(cellAt(row, dated)).kind === 'date',
      name: cell('name').text,
      status: cell('status').text,
      verify: cell('verify').text,
      serial: cell('serial').text,
    };
    const on = (column: Column): string =>
      joined(cell('date'), restore(cell(column)));
    if (columns.dateTime !== undefined) {
      return [{ ...scan, time: asMoment(cell('dateTime')).text }];
    }
    if (!daily) {
      const only = cell(columns.date === undefined ? 'time' : 'date');
      const both = columns.date !== undefined && columns.time !== undefined;
      return [{ ...scan, time: both ? on('time') : asMoment(only).text }];
    }
    const scanned = (column: Column): boolean => /\d/.test(cell(column).text);
    const first = { ...scan, time: on('firstScan') };
    const last = { ...scan, time: on('lastScan'), follows: first.time };
    return [
      ...(scanned('firstScan') ? [first] : []),
      ...(scanned('lastScan') ? [last] : []),
    ];
  });
}

function withoutLeadingColumns(sheet: UploadedSheet): UploadedSheet {
  const start = sheet.reduce(
    (least, { cells }) =>
      cells.filter(cell => cell.text !== '').length > 1
        ? Math.min(
            least,
            cells.findIndex(cell => cell.text !== ''),
          )
        : least,
    Infinity,
  );
  if (start === 0 || start === Infinity) return sheet;
  return sheet.map(row => ({ ...row, cells: row.cells.slice(start) }));
}

/** `No.` is a row number, except in the English export of ZKTeco's desktop software, where it follows the name. */
function scanTable(sheet: UploadedSheet): Table<Column> | undefined {
  const { number = 0, place } =
    findTable(sheet, { number: ['No.'], place: ['Location ID'] })?.columns ??
    {};
  const desktop = number > 0 && place !== undefined;
  return findTable(
    sheet,
    desktop ? { ...COLUMNS, pin: [...COLUMNS.pin, 'No.'] } : COLUMNS,
  );
}

/** GLog headers carry extra tabs that their rows lack, whereas an untitled column of a desktop export is real. */
function aligned(table: Table<Column>): Table<Column> {
  const header: UploadedRow = {
    ...table.header,
    cells: table.header.cells.filter(cell => cell.text !== ''),
  };
  const closedUp = {
    ...table,
    columns: scanTable([header])?.columns ?? {},
  };
  const timesIn = (candidate: Table<Column>): number =>
    tableScans({ ...candidate, rows: table.rows.slice(0, 20) }).filter(scan =>
      HAS_CLOCK.test(scan.time),
    ).length;
  return timesIn(closedUp) > timesIn(table) ? closedUp : table;
}

/** Finds the scans of a sheet by its header, or by position where it has none. */
export function writtenScans(whole: UploadedSheet): WrittenScan[] {
  const sheet = withoutLeadingColumns(whole);
  const table = scanTable(sheet);
  const { pin, dateTime, date, time } = table?.columns ?? {};
  const named = pin !== undefined && (dateTime ?? date ?? time) !== undefined;
  if (table && named) return tableScans(aligned(table));
  // Under a header with no PIN, the first column is more likely a row number.
  const otherHeader = Object.keys(table?.columns ?? {}).length > 1;
  return otherHeader ? [] : attlogScans(sheet);
}
