import { sheetRefusals } from '@attendance/contract';
import {
  read,
  set_cptable,
  utils,
  type CellObject,
  type WorkBook,
} from '@e965/xlsx';
import * as codePages from '@e965/xlsx/dist/cpexcel';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import { Refusal } from '../refusal';
import {
  EMPTY_CELL,
  MAX_COLUMNS,
  hasContent,
  toCell,
  type UploadedCell,
  type UploadedSheet,
} from './sheet';

const MAX_UNZIPPED_MB = 100;
const ZIP_STEP = 16 * 1024;

set_cptable(codePages);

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
      if (final) parts[file.name] = tidied(Buffer.concat(chunks));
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

/** Formatting a whole sheet writes a million rows that hold nothing. */
const EMPTY_CELLS = /<c r="[^<>]*\/>/g;
const EMPTY_ROWS = /<row r="[^<>]*(?:\/>|><\/row>)/g;
/** Programs other than Excel store an id of 16 digits or more as a number, which the reader would round. */
const LONG_NUMBERS = /(<c r="\w+"(?: s="\d+")?)(?: t="n")?(><v>\d{15,}[1-9]<)/g;

function tidied(sheet: Buffer): Buffer {
  const xml = sheet
    .toString('latin1')
    .replace(EMPTY_CELLS, '')
    .replace(EMPTY_ROWS, '')
    .replace(LONG_NUMBERS, '$1 t="str"$2');
  return Buffer.from(xml, 'latin1');
}

function cellOf(
  stored: CellObject | undefined,
  from1904?: boolean,
): UploadedCell {
  if (stored?.v === undefined) return EMPTY_CELL;
  if (stored.t === 'e') return toCell(utils.format_cell(stored));
  const { v: value } = stored;
  if (typeof value !== 'number') return toCell(value);
  // A number holds no more digits than this, so a longer one is marked as shortened.
  const exact = Math.abs(value) <= Number.MAX_SAFE_INTEGER;
  return {
    text: exact ? String(value) : value.toExponential(),
    kind: 'number',
    ...(from1904 && { from1904 }),
  };
}

function sheetsOf(book: WorkBook): UploadedSheet[] {
  const from1904 = book.Workbook?.WBProps?.date1904;
  return book.SheetNames.map(name => {
    const sheet = book.Sheets[name];
    if (!sheet) throw new Refusal(sheetRefusals.damaged_workbook);
    // By its entries, since the rows between them are holes.
    return Object.entries(sheet['!data'] ?? [])
      .map(([index, row]) => {
        if (row.length > MAX_COLUMNS)
          throw new Refusal(sheetRefusals.too_many_columns, {
            limit: MAX_COLUMNS,
          });
        const cells = Array.from(row, cell => cellOf(cell, from1904));
        return { number: Number(index) + 1, cells };
      })
      .filter(hasContent);
  });
}

function readWorkbook(bytesOf: () => Uint8Array): UploadedSheet[] {
  try {
    return sheetsOf(
      read(Buffer.from(bytesOf()), {
        dense: true,
        cellDates: true,
        cellFormula: false,
        cellHTML: false,
        cellText: false,
        UTC: true,
      }),
    );
  } catch (error) {
    if (error instanceof Refusal) throw error;
    const locked = /password|encrypt/i.test(String(error));
    throw new Refusal(
      sheetRefusals[locked ? 'locked_workbook' : 'damaged_workbook'],
    );
  }
}

export function readXls(bytes: Uint8Array): UploadedSheet[] {
  return readWorkbook(() => bytes);
}

export function readXlsx(bytes: Uint8Array): UploadedSheet[] {
  return readWorkbook(() => zipSync(unpack(bytes), { level: 0 }));
}
