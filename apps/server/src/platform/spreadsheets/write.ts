import { Zip, ZipDeflate } from 'fflate';
import { setImmediate as nextTurn } from 'node:timers/promises';
import Papa from 'papaparse';
import { SHEET_END, rowXml, sheetStart, workbookParts } from './xlsx-parts';
import type { ExportCell, ExportSheet } from './xlsx-parts';

export type { ExportCell, Column, ExportSheet } from './xlsx-parts';

export const XLSX_MIME =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
export const CSV_MIME = 'text/csv; charset=utf-8';

const ROWS_PER_TURN = 250;
const RUNS_AS_FORMULA = /^[=+\-@\t\r]/;

/** Gives the event loop a turn between batches, so that clocking carries on. */
async function* inBatches(
  rows: ExportSheet['rows'],
): AsyncGenerator<ExportCell[][]> {
  let batch: ExportCell[][] = [];
  for await (const row of rows) {
    if (batch.push(row) < ROWS_PER_TURN) continue;
    yield batch;
    batch = [];
    await nextTurn();
  }
  if (batch.length > 0) yield batch;
}

/**
 * Compresses rows as they come. A library that takes whole sheets needs about
 * a gigabyte for the days of 10,000 people, and blocks while it works.
 */
export async function writeXlsx(
  sheets: readonly ExportSheet[],
): Promise<Buffer> {
  const output: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    output.push(bytes);
  });
  const open = (path: string): ZipDeflate => {
    const file = new ZipDeflate(path, { level: 1 });
    zip.add(file);
    return file;
  };
  for (const [path, xml] of Object.entries(workbookParts(sheets))) {
    open(path).push(Buffer.from(xml), true);
  }
  for (const [index, { columns, rows }] of sheets.entries()) {
    const file = open(`xl/worksheets/sheet${index + 1}.xml`);
    file.push(Buffer.from(sheetStart(columns)));
    let line = 1;
    for await (const batch of inBatches(rows)) {
      const xml = batch.map(cells => rowXml(++line, cells, columns));
      file.push(Buffer.from(xml.join('')));
    }
    file.push(Buffer.from(SHEET_END), true);
  }
  zip.end();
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
