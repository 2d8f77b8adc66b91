import { scanFileRefusals } from '@attendance/contract';
import { Refusal } from '../../../platform/refusal';
import { cellAt } from '../../../platform/spreadsheets/header';
import type {
  UploadedRow,
  UploadedSheet,
} from '../../../platform/spreadsheets/sheet';
import { asMoment, tidierFor, withoutMidnight } from './excel-times';
import { HAS_CLOCK, clockIn, scansOfDay, type WrittenScan } from './written';

/** Such as 0.75, 17,05 or 1700. In a column of times it is read or reported, and anywhere else it would be lost. */
const TIME_AS_NUMBER = /^(\d\d?[.,]\d*[1-9]\d*|([01]\d|2[0-3]),?[0-5]\d)$/;

const dateIn = (row: UploadedRow): string => asMoment(cellAt(row, 1)).text;
const hasBareDate = (row: UploadedRow): boolean =>
  !HAS_CLOCK.test(withoutMidnight(dateIn(row)));

/** Rows at the top are a title until one has a PIN, or a time with codes after it. */
function withoutTitle(sheet: UploadedSheet): UploadedSheet {
  const first = sheet.findIndex(
    row =>
      (/^\S*\d\S*$/.test(cellAt(row, 0).text) && dateIn(row) !== '') ||
      (row.cells.slice(1, 3).some(clockIn) && cellAt(row, 3).text !== ''),
  );
  return sheet.slice(Math.max(0, first));
}

/** An in and an out, or more times in rising order. Others could as well be a shift's hours or a total. */
function timeColumns(days: UploadedRow[]): number[] {
  const columns = new Set<number>();
  let falling: UploadedRow | undefined;
  for (const row of days) {
    let last = '';
    row.cells.forEach((cell, index) => {
      if (index < 2) return;
      const clock = clockIn(cell);
      if (clock || TIME_AS_NUMBER.test(cell.text)) columns.add(index);
      if (!clock) return;
      if (clock < last) falling ??= row;
      last = clock;
    });
  }
  if (columns.size > 2 && falling)
    throw new Refusal(scanFileRefusals.unnamed_times, { row: falling.number });
  return [...columns].sort((a, b) => a - b);
}

/**
 * `attlog.dat` has PIN, time, machine number, status and verify method. After a bare date,
 * the times stand in columns of their own: one from Excel's text import, or a whole day's.
 */
export function headerlessScans(sheet: UploadedSheet): WrittenScan[] {
  const rows = withoutTitle(sheet);
  const days = new Set(rows.filter(hasBareDate));
  const columns = timeColumns([...days]);
  // A sheet with no time in it is someone's notes.
  if (days.size === rows.length && columns.length === 0) return [];
  const timesOf = (row: UploadedRow) => columns.map(at => cellAt(row, at));
  const tidy = tidierFor([...days].map(timesOf));
  return rows.flatMap(row => {
    const split = columns.length > 0 && days.has(row);
    const lastTime = split ? Math.max(...columns) : 1;
    const cell = cellAt(row, 1);
    const { text, kind } = asMoment(cell);
    const scan = {
      row: row.number,
      pin: cellAt(row, 0),
      cell,
      time: text,
      converted: kind === 'date',
      status: cellAt(row, lastTime + 2).text,
      verify: cellAt(row, lastTime + 3).text,
    };
    return split ? scansOfDay(scan, cell, timesOf(row), tidy) : scan;
  });
}
