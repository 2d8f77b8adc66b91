import type { ScanImport } from '@attendance/contract';
import { ZONES } from '@attendance/rules';
import type {
  UploadedCell,
  UploadedSheet,
} from '../../../platform/spreadsheets/sheet';
import { headerlessScans } from './headerless';
import { plainText, type RejectedLine } from './reading';
import { dailyDetail, standardReport } from './reports';
import { aligned, readTable, scanTable } from './tables';
import { readWallTime } from './wall-time';
import { clockIn, type WrittenScan, type WrittenSheet } from './written';

const PLACES_NAMED = 20;

/** Every time in a file is in one of these three. */
export interface WrittenFile {
  scansBySheet: WrittenScan[][];
  otherTimes: ScanImport['otherTimes'];
  unused: RejectedLine[];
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

/** Finds the scans of a sheet by its header, or by position where it has none. */
function readSheet(sheet: UploadedSheet): WrittenSheet {
  const table = scanTable(sheet);
  const { pin, dateTime, date, time } = table?.columns ?? {};
  const named = pin !== undefined && (dateTime ?? date ?? time) !== undefined;
  if (table && named) return readTable(aligned(table));
  // Under a header with no PIN, the first column is more likely a row number.
  return Object.keys(table?.columns ?? {}).length > 1
    ? (dailyDetail(sheet) ?? { scans: [], others: new Map() })
    : { scans: headerlessScans(sheet), others: new Map() };
}

/** Beside a standard report's log, the other sheets sum it up. */
function asSummary(sheet: UploadedSheet): WrittenSheet {
  const cells = sheet.flatMap(row => row.cells).filter(cell => cell.text);
  const title = cells[0]?.text ?? '';
  return { scans: [], others: new Map(cells.map(cell => [cell, title])) };
}

/** A row may give its scan's time twice, with and without the date. */
function repeats(cell: UploadedCell, { time }: WrittenScan): boolean {
  const dated = readWallTime(cell.text, ZONES[0]);
  return dated
    ? dated === readWallTime(time, ZONES[0])
    : clockIn(cell) === clockIn({ ...cell, text: time });
}

export function writtenFile(uploaded: UploadedSheet[]): WrittenFile {
  const sheets = uploaded.map(withoutLeadingColumns);
  const logs = sheets.map(standardReport);
  const counts = new Map<string, number>();
  const unused: RejectedLine[] = [];
  const scansBySheet = sheets.map((sheet, index) => {
    const { scans, others } =
      logs[index] ?? (logs.some(Boolean) ? asSummary : readSheet)(sheet);
    let next = 0;
    for (const { number: row, cells } of sheet) {
      const first = next;
      while (scans[next]?.row === row) next++;
      const own = scans.slice(first, next);
      for (const cell of cells) {
        if (own.some(scan => scan.cell === cell || scan.pin === cell)) continue;
        const clock = clockIn(cell);
        if (!clock) continue;
        const place = others.get(cell);
        if (place !== undefined)
          counts.set(place, (counts.get(place) ?? 0) + 1);
        else if (!own.some(scan => repeats(cell, scan))) {
          const text = cell.kind === 'text' ? plainText(cell.text, 80) : clock;
          unused.push({ row, code: 'unused_time', text });
        }
      }
    }
    return scans;
  });
  const otherTimes = [...counts]
    .slice(0, PLACES_NAMED)
    .map(([place, times]) => ({ place: plainText(place, 60), times }));
  return { scansBySheet, otherTimes, unused };
}
