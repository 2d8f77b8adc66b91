import { sheetRefusals } from '@attendance/contract';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { Refusal } from '../refusal';
import { readDelimited, type TextOptions } from './delimited';
import { type UploadedSheet } from './sheet';
import { readXls, readXlsx } from './workbook';

const ZIP = '504b0304';
/** Excel 95 to 2003, or the bare records that desktop attendance programs write. */
const XLS = /^(d0cf11e0|090[0248](0[468]|10)00)$/;

/** A terminal's text can hold a stray control byte, whereas a picture or an archive is full of them. */
function isBinary(start: string): boolean {
  const controls = start.match(/[^\P{Cc}\t\n\r\f](?=.)/gsu)?.length ?? 0;
  const undecoded = start.split('\uFFFD').length - 1;
  return controls > 0 && controls + undecoded > start.length / 10;
}

function readText(
  bytes: Buffer,
  maxRows: number,
  options: TextOptions,
): UploadedSheet {
  // Terminals pad names, and the end of a file, with NUL.
  const decoded = legacyHookDecode(bytes, 'utf-8').replaceAll('\0', '');
  const start = decoded.slice(0, 1000);
  if (
    /^\s*<(!doctype|\?xml|html|head|body|table|meta|style|div)/i.test(start)
  ) {
    throw new Refusal(sheetRefusals.web_page);
  }
  if (start.startsWith('%PDF') || isBinary(start)) {
    throw new Refusal(sheetRefusals.not_a_table);
  }
  return readDelimited(decoded, maxRows, options);
}

/** Tells a workbook from delimited text by its content. Only a worker calls this. */
export function parseSheets(
  bytes: Buffer,
  maxRows: number,
  options: TextOptions = {},
): UploadedSheet[] {
  const signature = bytes.toString('hex', 0, 4);
  const all = XLS.test(signature)
    ? readXls(bytes)
    : signature === ZIP
      ? readXlsx(bytes)
      : [readText(bytes, maxRows, options)];
  const sheets = all.filter(sheet => sheet.length > 0);
  if (sheets.length === 0) throw new Refusal(sheetRefusals.empty_file);
  if (sheets.reduce((sum, sheet) => sum + sheet.length, 0) > maxRows) {
    throw new Refusal(sheetRefusals.too_many_rows, { limit: maxRows });
  }
  return sheets;
}
