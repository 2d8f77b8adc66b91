import { sheetRefusals } from '@attendance/contract';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import { Refusal } from '../refusal';
import {
  MAX_COLUMNS,
  hasContent,
  toCell,
  type UploadedCell,
  type UploadedSheet,
} from './sheet';

const MAX_UNZIPPED_MB = 100;
const MAX_GRID_CELLS = 10_000_000;
const ZIP_STEP = 16 * 1024;

/** Counts the bytes as they unpack, since an archive can lie about its sizes. */
function unpack(bytes: Uint8Array): Record<string, Buffer> {
  const parts: Record<string, Buffer> = {};
  let size = 0;
  const archive = new Unzip(file => {
    if (!/\.(xml|rels)$/.test(file.name)) return;
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, final) => {
      if (error) throw error;
      size += chunk.length;
      if (size > MAX_UNZIPPED_MB * 1024 * 1024) {
        throw new Refusal(sheetRefusals.workbook_too_large, {
          limit: MAX_UNZIPPED_MB,
        });
      }
      chunks.push(chunk);
      if (final) parts[file.name] = Buffer.concat(chunks);
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += ZIP_STEP) {
    const end = at + ZIP_STEP;
    archive.push(bytes.subarray(at, end), end >= bytes.length);
  }
  return parts;
}

const ADDRESS =
  /<(?:\w+:)?(?:c|row)\s[^<>]*?\br=["']([A-Z]*)([^"'<>]*)["'][^<>]*>/g;

/** The reader fills the whole grid up to the farthest cell, so a tiny file can ask for gigabytes. */
function checkExtents(parts: Buffer[], maxRows: number): void {
  let gridCells = 0;
  for (const part of parts) {
    let [rows, columns] = [0, 1];
    const addresses = part.toString('latin1').matchAll(ADDRESS);
    for (const [tag, letters = '', digits] of addresses) {
      rows = Math.max(rows, Number(digits));
      if (tag.endsWith('/>')) continue;
      const column = [...letters].reduce(
        (sum, letter) => sum * 26 + letter.charCodeAt(0) - 64,
        0,
      );
      columns = Math.max(columns, column);
    }
    if (columns > MAX_COLUMNS) {
      throw new Refusal(sheetRefusals.too_many_columns, {
        limit: MAX_COLUMNS,
      });
    }
    gridCells += rows * columns;
    if (!(gridCells <= MAX_GRID_CELLS)) {
      throw new Refusal(sheetRefusals.too_many_rows, { limit: maxRows });
    }
  }
}

/** Writers store a long whole number as `3.2010145089E+15`, and some store 7 as `7.0`. */
function numberCell(stored: string): UploadedCell {
  const value = Number(stored);
  const plain = /^-?\d+$/.test(stored) || !Number.isFinite(value);
  return { text: plain ? stored : String(value), kind: 'number' };
}

const SETTINGS = 'xl/workbook.xml';
const FROM_1904 = /\bdate1904=["'](1|true)["']/;

export async function readWorkbook(
  bytes: Uint8Array,
  maxRows: number,
): Promise<UploadedSheet[]> {
  const { default: readXlsxFile } = await import('read-excel-file/node');
  try {
    const parts = unpack(bytes);
    checkExtents(Object.values(parts), maxRows);
    const settings = String(parts[SETTINGS]);
    const from1904 = FROM_1904.test(settings);
    // The reader knows only one of the flag's two spellings.
    if (from1904)
      parts[SETTINGS] = Buffer.from(
        settings.replace(FROM_1904, 'date1904="1"'),
      );
    const sheets = await readXlsxFile(
      Buffer.from(zipSync(parts, { level: 0 })),
      {
        parseNumber: (stored): UploadedCell =>
          from1904 ? { ...numberCell(stored), from1904 } : numberCell(stored),
      },
    );
    return sheets.map(({ data }) =>
      data
        .map((row, index) => ({ number: index + 1, cells: row.map(toCell) }))
        .filter(hasContent),
    );
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal(sheetRefusals.damaged_workbook);
  }
}
