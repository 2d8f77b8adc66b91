import { sheetRefusals } from '@attendance/contract';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { Refusal } from '../http/refusal';
import { readDelimited } from './delimited';
import { type Sheet } from './sheet';
import { readWorkbook } from './workbook';

const ZIP = '504b0304';
const OLD_OFFICE = 'd0cf11e0';

function readText(bytes: Buffer, maxRows: number): Sheet {
  const decoded = legacyHookDecode(bytes, 'utf-8');
  const start = decoded.slice(0, 1000);
  if (
    /^\s*<(!doctype|\?xml|html|head|body|table|meta|style|div)/i.test(start)
  ) {
    throw new Refusal(sheetRefusals.web_page);
  }
  if (/^%PDF|[^\P{Cc}\0\t\n\r\f]./su.test(start)) {
    throw new Refusal(sheetRefusals.not_a_table);
  }
  // Terminals pad names, and the end of a file, with NUL.
  return readDelimited(decoded.replaceAll('\0', ''), maxRows);
}

/** Reads an xlsx workbook or delimited text, told apart by content. Gives each sheet that holds anything. */
export async function readSheets(
  bytes: Buffer,
  maxRows: number,
): Promise<Sheet[]> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === OLD_OFFICE) {
    throw new Refusal(sheetRefusals.old_excel);
  }
  const all =
    signature === ZIP
      ? await readWorkbook(bytes, maxRows)
      : [readText(bytes, maxRows)];
  const sheets = all.filter(sheet => sheet.length > 0);
  if (sheets.length === 0) throw new Refusal(sheetRefusals.empty_file);
  if (sheets.reduce((sum, sheet) => sum + sheet.length, 0) > maxRows) {
    throw new Refusal(sheetRefusals.too_many_rows, { limit: maxRows });
  }
  return sheets;
}
