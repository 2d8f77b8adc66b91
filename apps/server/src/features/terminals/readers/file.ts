import {
  MAX_SCAN_FILE_ROWS,
  scanFileRefusals,
  type DateOrder,
  type ScanImport,
} from '@attendance/contract';
import { addDays, type Zone } from '@attendance/rules';
import { Refusal } from '../../../platform/refusal';
import { readSheets } from '../../../platform/spreadsheets/read';
import { lostDigits } from '../../../platform/spreadsheets/sheet';
import { dateOrderOf, refuseSwappedDates } from './date-order';
import { writtenScans, type WrittenScan } from './layouts';
import { addScan, emptyReading, plainText, type Reading } from './reading';
import { readWallTime } from './wall-time';

export interface FileContext {
  zone: Zone;
  dateOrder?: DateOrder;
  /** The serial of the terminal that HR picked, and those of the company's others. */
  serial: string;
  otherSerials: readonly string[];
}

export type FileReading = Reading &
  Pick<ScanImport, 'assumedDateOrder' | 'otherTerminals'>;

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

export async function readScanFile(
  bytes: Buffer,
  context: FileContext,
): Promise<FileReading> {
  const sheets = await readSheets(bytes, MAX_SCAN_FILE_ROWS, {
    dropStrayQuotes: true,
  });
  const bySheet = sheets.map(writtenScans);
  bySheet.forEach(refuseSwappedDates);
  const written = bySheet.flat();
  const { own, otherTerminals } = splitBySerial(written, context);
  const { order, assumed } = dateOrderOf(written, context.dateOrder);
  const reading = emptyReading();
  for (const scan of own) {
    if (lostDigits(scan.pin)) {
      const values = { row: scan.row, text: plainText(scan.pin.text, 40) };
      throw new Refusal(scanFileRefusals.ruined_pin, values);
    }
    let wallTime = readWallTime(scan.time, context.zone, order);
    const earlier =
      scan.follows && readWallTime(scan.follows, context.zone, order);
    if (wallTime && earlier && wallTime < earlier) {
      wallTime = addDays(wallTime.slice(0, 10), 1) + wallTime.slice(10);
    }
    // Some tools write every number with a fraction.
    const pin = scan.pin.text.replace(/^(\d+)[.,]0$/, '$1');
    const { row, time, status, verify, name } = scan;
    addScan(reading, { row, pin, time, wallTime, status, verify, name });
  }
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
    assumedDateOrder: assumed ? order : null,
  };
}
