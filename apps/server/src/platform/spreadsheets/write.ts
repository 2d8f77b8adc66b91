import { Zip } from 'fflate';
import { setImmediate as nextTurn } from 'node:timers/promises';
import Papa from 'papaparse';
import { SHEET_END, bodyWriter, sheetStart, workbookParts } from './xlsx-parts';
import type { ExportCell, ExportSheet } from './xlsx-parts';
import { ZipEntry } from './zip-entry';

export type { ExportCell, Column, ExportSheet } from './xlsx-parts';

export const XLSX_MIME =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
export const CSV_MIME = 'text/csv; charset=utf-8';

const ROWS_PER_TURN = 250;
const RUNS_AS_FORMULA = /^[=+\-@\t\r]/;

/** Gives the event loop a turn between batches, so that clocking carries on. */
export async function* inBatches(
  rows: ExportSheet['rows'],
): AsyncGenerator<ExportCell[][]> {
  let batch: ExportCell[][] = [];
  for await (const read of Symbol.iterator in rows ? [rows] : rows) {
    for (const row of read) {
      if (batch.push(row) < ROWS_PER_TURN) continue;
      yield batch;
      batch = [];
      await nextTurn();
    }
  }
  if (batch.length > 0) yield batch;
}

/**
 * Compresses rows as they come. A library that takes whole sheets needs about
 * a gigabyte for the days of 10,000 people, and blocks while it works.
 */
export async function streamXlsx(
  sheets: readonly ExportSheet[],
  onBytes: (bytes: Uint8Array) => void,
): Promise<void> {
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    onBytes(bytes);
  });
  for (const [path, xml] of Object.entries(workbookParts(sheets)))
    await new ZipEntry(zip, path).add(xml).end();
  for (const [index, { columns, rows }] of sheets.entries()) {
    const file = new ZipEntry(zip, `xl/worksheets/sheet${index + 1}.xml`);
    const toXml = bodyWriter(columns);
    file.add(sheetStart(columns));
    for await (const batch of inBatches(rows)) {
      for (const cells of batch) file.add(toXml(cells));
      await file.flushIfFull();
    }
    await file.add(SHEET_END).end();
  }
  zip.end();
}

export async function writeXlsx(
  sheets: readonly ExportSheet[],
): Promise<Buffer> {
  const output: Uint8Array[] = [];
  await streamXlsx(sheets, bytes => output.push(bytes));
  return Buffer.concat(output);
}

/** Comma-separated UTF-8. Text that a spreadsheet would run gets a leading apostrophe. */
export async function writeCsv({
  columns,
  rows,
}: Omit<ExportSheet, 'name'>): Promise<Buffer> {
  const toLines = (batch: ExportCell[][]): Buffer =>
    Buffer.from(
      `${Papa.unparse(batch, { escapeFormulae: RUNS_AS_FORMULA })}\r\n`,
    );
  const output = [toLines([columns.map(column => column.title)])];
  for await (const batch of inBatches(rows)) output.push(toLines(batch));
  return Buffer.concat(output);
}
