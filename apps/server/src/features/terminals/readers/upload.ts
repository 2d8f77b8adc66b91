import type { DateOrder, ScanImport } from '@attendance/contract';
import type { LocalDate, Zone } from '@attendance/rules';
import { readerApart } from '../../../platform/spreadsheets/apart';
import { workerFile } from '../../../platform/workers';
import type { Scan } from './reading';

export interface FileContext {
  zone: Zone;
  dateOrder?: DateOrder;
  /** The serial of the terminal that HR picked, and those of the company's others. */
  serial: string;
  otherSerials: readonly string[];
}

/** What a file holds, whatever is stored already. */
export interface FileSummary extends Omit<
  ScanImport,
  'importId' | 'added' | 'duplicates' | 'held' | 'pins'
> {
  pins: {
    pin: string;
    name: string | null;
    scans: number;
    lastOn: LocalDate;
  }[];
  /** No time in it has seconds. */
  toTheMinute: boolean;
  /** Of its scans, to know the same file again. */
  digest: string;
}

export type ScanFile = [summary: FileSummary, ...steps: Scan[][]];

const read = readerApart(workerFile(import.meta.url, 'scan-file'));

/** The steps follow `pinOrder`, since people with neighbouring ids share the pages of each date. */
export function readUploadedScans(
  bytes: Buffer,
  context: FileContext,
  pinOrder: string[],
): Promise<ScanFile> {
  return read([bytes, context, pinOrder]) as Promise<ScanFile>;
}
