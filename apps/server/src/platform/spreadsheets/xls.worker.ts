import { read, set_cptable, type CellObject, type WorkBook } from '@e965/xlsx';
import * as codePages from '@e965/xlsx/dist/cpexcel';
import {
  EMPTY_CELL,
  MAX_COLUMNS,
  hasContent,
  toCell,
  type UploadedCell,
  type UploadedSheet,
} from './sheet';

export type XlsReading =
  | { sheets: UploadedSheet[] }
  | {
      refused: 'damaged_workbook' | 'locked_workbook' | 'too_many_columns';
      values?: { limit: number };
    };

set_cptable(codePages);

function cellOf(
  stored: CellObject | undefined,
  from1904?: boolean,
): UploadedCell {
  if (stored?.v === undefined || stored.t === 'e') return EMPTY_CELL;
  const { v: value } = stored;
  if (typeof value !== 'number') return toCell(value);
  // The format holds no more digits than this, so a longer number is marked as shortened.
  const exact = Math.abs(value) <= Number.MAX_SAFE_INTEGER;
  return {
    text: exact ? String(value) : value.toExponential(),
    kind: 'number',
    ...(from1904 && { from1904 }),
  };
}

function readXls(bytes: Uint8Array): XlsReading {
  let book: WorkBook;
  try {
    book = read(Buffer.from(bytes), {
      dense: true,
      cellDates: true,
      cellFormula: false,
      cellText: false,
      UTC: true,
    });
  } catch (error) {
    const locked = /password|encrypt/i.test(String(error));
    return { refused: locked ? 'locked_workbook' : 'damaged_workbook' };
  }
  const from1904 = book.Workbook?.WBProps?.date1904;
  const sheets = Object.values(book.Sheets).map(sheet =>
    (sheet['!data'] ?? [])
      .map((row, index) => ({
        number: index + 1,
        cells: Array.from(row, cell => cellOf(cell, from1904)),
      }))
      .filter(hasContent),
  );
  return sheets.flat().some(row => row.cells.length > MAX_COLUMNS)
    ? { refused: 'too_many_columns', values: { limit: MAX_COLUMNS } }
    : { sheets };
}

process.on('message', (bytes: Uint8Array) => process.send?.(readXls(bytes)));
