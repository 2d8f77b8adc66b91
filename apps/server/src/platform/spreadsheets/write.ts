import { Zip, type ZipInputFile } from 'fflate';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { crc32, createDeflateRaw } from 'node:zlib';
import Papa from 'papaparse';
import { SHEET_END, bodyWriter, sheetStart, workbookParts } from './xlsx-parts';
import type { ExportCell, ExportSheet } from './xlsx-parts';

export type { ExportCell, Column, ExportSheet } from './xlsx-parts';

export const XLSX_MIME =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
export const CSV_MIME = 'text/csv; charset=utf-8';

const ROWS_PER_TURN = 250;
const RUNS_AS_FORMULA = /^[=+\-@\t\r]/;

/** The zip format's number for its usual compression. */
const DEFLATE = 8;

/** Gives the event loop a turn between batches, so that clocking carries on. */
async function* inBatches(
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

async function* sheetXml({
  columns,
  rows,
}: ExportSheet): AsyncGenerator<string> {
  const toXml = bodyWriter(columns);
  yield sheetStart(columns);
  for await (const batch of inBatches(rows)) yield batch.map(toXml).join('');
  yield SHEET_END;
}

/** Node's zlib compresses on another thread, while this one makes the next rows. */
async function addFile(
  zip: Zip,
  filename: string,
  texts: Iterable<string> | AsyncIterable<string>,
): Promise<void> {
  const file: ZipInputFile = {
    filename,
    compression: DEFLATE,
    size: 0,
    crc: 0,
  };
  async function* measured(): AsyncGenerator<Buffer> {
    for await (const text of texts) {
      const bytes = Buffer.from(text);
      file.size += bytes.length;
      file.crc = crc32(bytes, file.crc);
      yield bytes;
    }
  }
  const compressed = await pipeline(
    Readable.from(measured(), { highWaterMark: 4 }),
    createDeflateRaw({ level: 1, chunkSize: 256 * 1024 }),
    buffer,
  );
  zip.add(file);
  file.ondata?.(null, compressed, true);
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
  for (const [path, xml] of Object.entries(workbookParts(sheets)))
    await addFile(zip, path, [xml]);
  for (const [index, sheet] of sheets.entries())
    await addFile(zip, `xl/worksheets/sheet${index + 1}.xml`, sheetXml(sheet));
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
