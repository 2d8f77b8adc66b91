import {
  MAX_SCAN_FILE_ROWS,
  scanFileRefusals,
  type ScanImport,
} from '@attendance/contract';
import { addDays } from '@attendance/rules';
import { Refusal } from '../../../platform/refusal';
import { parseSheets } from '../../../platform/spreadsheets/parse';
import { lostDigits } from '../../../platform/spreadsheets/sheet';
import { dateOrderOf, refuseSwappedDates } from './date-order';
import { writtenFile } from './layouts';
import { addScan, emptyReading, plainText, type Reading } from './reading';
import type { FileContext } from './upload';
import { readWallTime } from './wall-time';
import type { WrittenScan } from './written';

export type FileReading = Reading &
  Pick<ScanImport, 'assumedDateOrder' | 'otherTerminals' | 'otherTimes'>;

/** Fingerspot's software exports all of its terminals in one file, and a PIN may be someone else on each. */
function splitBySerial(
  written: WrittenScan[],
  context: FileContext,
): { own: WrittenScan[]; otherTerminals: ScanImport['otherTerminals'] } {
  const serialOf = (scan: Pick<WrittenScan, 'serial'>): string =>
    plainText(scan.serial ?? '', 64).toUpperCase();
  const picked = serialOf(context);
  const others = new Set(context.otherSerials.map(s => s.toUpperCase()));
  const namesPicked = written.some(scan => serialOf(scan) === picked);
  const counts = new Map<string, number>();
  const own = written.filter(scan => {
    const serial = serialOf(scan);
    if (serial === '' || serial === picked) return true;
    if (!namesPicked && !others.has(serial)) return true;
    counts.set(serial, (counts.get(serial) ?? 0) + 1);
    return false;
  });
  const otherTerminals = [...counts].map(([serial, scans]) => ({
    serial,
    scans,
  }));
  return { own, otherTerminals };
}

export function readScanFile(bytes: Buffer, context: FileContext): FileReading {
  const sheets = parseSheets(bytes, MAX_SCAN_FILE_ROWS, {
    dropStrayQuotes: true,
  });
  const { scansBySheet, otherTimes, unused } = writtenFile(sheets);
  scansBySheet.forEach(refuseSwappedDates);
  const written = scansBySheet.flat();
  const { own, otherTerminals } = splitBySerial(written, context);
  const { order, assumed } = dateOrderOf(written, context.dateOrder);
  const reading = emptyReading();
  let earlier = '';
  for (const scan of own) {
    if (lostDigits(scan.pin)) {
      const values = { row: scan.row, text: plainText(scan.pin.text, 40) };
      throw new Refusal(scanFileRefusals.ruined_pin, values);
    }
    let wallTime = readWallTime(scan.time, context.zone, order);
    if (!scan.follows) earlier = '';
    if (wallTime && wallTime < earlier) {
      wallTime = addDays(wallTime.slice(0, 10), 1) + wallTime.slice(10);
    }
    earlier = wallTime ?? earlier;
    // Some tools write every number with a fraction.
    const pin = scan.pin.text.replace(/^(\d+)[.,]0$/, '$1');
    const { row, time, status, verify, name } = scan;
    addScan(reading, { row, pin, time, wallTime, status, verify, name });
  }
  reading.rejected = reading.rejected
    .concat(unused)
    .sort((a, b) => a.row - b.row);
  if (reading.scans.length === 0 && otherTerminals.length === 0) {
    const top = sheets[0]?.[0];
    const line = top?.cells.map(cell => cell.text).join(' ') ?? '';
    const { row, text } = reading.rejected[0] ?? {
      row: top?.number ?? 1,
      text: plainText(line, 80),
    };
    throw new Refusal(scanFileRefusals.no_scans, { row, text });
  }
  return {
    ...reading,
    otherTerminals,
    otherTimes,
    assumedDateOrder: assumed ? order : null,
  };
}
