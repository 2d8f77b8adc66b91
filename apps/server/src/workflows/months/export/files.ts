import type { Readable } from 'node:stream';
import {
  CSV_MIME,
  XLSX_MIME,
  writeCsv,
  type ExportSheet,
} from '../../../platform/spreadsheets/write';
import { writeXlsxApart } from '../../../platform/spreadsheets/write-apart';

export interface FileContent {
  mime: string;
  content: Buffer | Readable;
}

export interface ExportFile extends FileContent {
  name: string;
}

export async function asCsv(
  sheet: Omit<ExportSheet, 'name'>,
): Promise<FileContent> {
  return { mime: CSV_MIME, content: await writeCsv(sheet) };
}

export async function asWorkbook(sheets: ExportSheet[]): Promise<FileContent> {
  return { mime: XLSX_MIME, content: await writeXlsxApart(sheets) };
}

/** A list as the API gives one. It is written a batch at a time, since the whole would hold up punches. */
export async function asJson(
  batches: AsyncIterable<object[]>,
): Promise<FileContent> {
  const parts = [Buffer.from('{"items":[')];
  for await (const batch of batches) {
    const items = JSON.stringify(batch).slice(1, -1);
    if (items) parts.push(Buffer.from(parts.length > 1 ? `,${items}` : items));
  }
  parts.push(Buffer.from('],"next":null}'));
  return {
    mime: 'application/json; charset=utf-8',
    content: Buffer.concat(parts),
  };
}
