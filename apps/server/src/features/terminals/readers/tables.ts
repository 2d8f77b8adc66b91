import {
  cellAt,
  findTable,
  headerKey,
  type Table,
} from '../../../platform/spreadsheets/header';
import type {
  UploadedCell,
  UploadedRow,
  UploadedSheet,
} from '../../../platform/spreadsheets/sheet';
import { asMoment, joined, tidierFor, withoutMidnight } from './excel-times';
import {
  HAS_CLOCK,
  scansOfDay,
  type WrittenScan,
  type WrittenSheet,
} from './written';

export const COLUMNS = {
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
  firstScan: ['Scan Masuk', 'Clock In', 'Scan 1', 'Masuk'],
  lastScan: [
    'Scan Pulang',
    'Scan Keluar',
    'Clock Out',
    'Scan 2',
    'Pulang',
    'Keluar',
  ],
  name: ['Nama', 'Name'],
  status: ['Status', 'I/O', 'IOMd', 'IN/OUT'],
  verify: ['Verifikasi', 'Mode', 'VerifyCode'],
  serial: ['SN'],
};
type Column = keyof typeof COLUMNS;
export type ScanTable = Table<Column>;

/** The headings of a day's scans. Beside the first kind, the second may be the shift's hours. */
const SURE_SCANS =
  /^(scan(masuk|pulang|keluar|istirahat|kembali|in|out|\d)|(clock|check)(in|out))\d?$/;
const LIKELY_SCANS = /^(masuk|pulang|keluar|in|out)\d?$/;
const HOURS_OR_TOTALS =
  /^(jam(masuk|pulang|keluar|kerja)|o(n|ff)duty|shift|jadwal|timetable|terlambat|telat|late|early|plgc|pulangcepat|lembur|overtime|(ot|work|att)time|jml|jumlah|total|dura)/;

const headed = ({ header }: ScanTable, kind: RegExp): number[] =>
  header.cells.flatMap((cell, index) =>
    kind.test(headerKey(cell.text)) ? index : [],
  );

/** In the day's order, which is the columns' own unless their headings number them or say in and out. */
export function dayColumns(table: ScanTable): number[] {
  const sure = headed(table, SURE_SCANS);
  const { dateTime, time } = table.columns;
  const found =
    sure.length > 0 || (dateTime ?? time) !== undefined
      ? sure
      : headed(table, LIKELY_SCANS);
  const placeOf = (at: number): number => {
    const key = headerKey(cellAt(table.header, at).text);
    const side = /masuk|in/.test(key)
      ? 0
      : /pulang|keluar|out/.test(key)
        ? 2
        : 1;
    return 3 * Number(key.replace(/\D/g, '')) + side;
  };
  const allDiffer = new Set(found.map(placeOf)).size === found.length;
  return allDiffer ? found.sort((a, b) => placeOf(a) - placeOf(b)) : found;
}

function tableScans(table: ScanTable): WrittenScan[] {
  const { columns, rows } = table;
  const daily = dayColumns(table);
  const timesOf = (row: UploadedRow): UploadedCell[] =>
    (daily.length > 0 ? daily : [columns.time]).map(at => cellAt(row, at));
  const tidy = tidierFor(rows.map(timesOf));
  const dateOf = (row: UploadedRow): UploadedCell =>
    cellAt(row, columns.dateTime ?? columns.date ?? columns.time);
  const datesAreBare = !rows.some(row =>
    HAS_CLOCK.test(withoutMidnight(asMoment(dateOf(row)).text)),
  );
  const timeApart =
    (columns.dateTime === undefined
      ? columns.date !== undefined
      : datesAreBare) && (daily[0] ?? columns.time) !== undefined;
  return rows.flatMap(row => {
    const textOf = (column: Column): string =>
      cellAt(row, columns[column]).text;
    const cell = dateOf(row);
    const { text, kind } = asMoment(cell);
    const scan = {
      row: row.number,
      pin: cellAt(row, columns.pin),
      cell,
      time: datesAreBare ? withoutMidnight(text) : text,
      converted: kind === 'date',
      name: textOf('name'),
      status: textOf('status'),
      verify: textOf('verify'),
      serial: textOf('serial'),
    };
    if (!timeApart) return scan;
    const scans = scansOfDay(scan, cell, timesOf(row), tidy);
    // A day may have no scan, but a scan's row must have its time.
    return scans.length > 0 || daily.length > 0
      ? scans
      : { ...scan, time: joined(cell, cellAt(row, columns.time)) };
  });
}

export function readTable(table: ScanTable): WrittenSheet {
  const others = headed(table, HOURS_OR_TOTALS).flatMap(at =>
    table.rows.map(
      row => [cellAt(row, at), cellAt(table.header, at).text] as const,
    ),
  );
  return { scans: tableScans(table), others: new Map(others) };
}

/** `No.` is a row number, except in the English export of ZKTeco's desktop software, where it follows the name. */
export function scanTable(sheet: UploadedSheet): ScanTable | undefined {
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
export function aligned(table: ScanTable): ScanTable {
  const header: UploadedRow = {
    ...table.header,
    cells: table.header.cells.filter(cell => cell.text !== ''),
  };
  const closedUp = {
    ...table,
    columns: scanTable([header])?.columns ?? {},
  };
  const timesIn = (candidate: ScanTable): number =>
    tableScans({ ...candidate, rows: table.rows.slice(0, 20) }).filter(scan =>
      HAS_CLOCK.test(scan.time),
    ).length;
  return timesIn(closedUp) > timesIn(table) ? closedUp : table;
}
