import { workerFile } from '../workers';
import { readerApart } from './apart';
import type { UploadedRow, UploadedSheet } from './sheet';

export interface SheetsAsked {
  bytes: Buffer;
  maxRows: number;
}

export interface SomeRows {
  sheet: number;
  rows: UploadedRow[];
}

const readRows = readerApart<SheetsAsked, SomeRows>(
  workerFile(import.meta.url, 'sheets'),
);

/** Reads an xlsx or xls workbook, or delimited text. Gives each sheet that holds anything. */
export async function readSheets(
  bytes: Buffer,
  maxRows: number,
): Promise<UploadedSheet[]> {
  const sheets: UploadedSheet[] = [];
  for (const { sheet, rows } of await readRows({ bytes, maxRows }))
    (sheets[sheet] ??= []).push(...rows);
  return sheets;
}
