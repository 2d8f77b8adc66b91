export const MAX_COLUMNS = 200;

export interface UploadedCell {
  /** Trimmed. A workbook's number has the digits that it stores, and its date reads `YYYY-MM-DD HH:mm:ss`. */
  text: string;
  /** Only a workbook has numbers and dates. A time with no date is dated in 1899 or 1904. */
  kind: 'text' | 'number' | 'date';
  /** On a number: its workbook counts days from 1904, as Excel for Mac once did. */
  from1904?: true;
}

export interface UploadedRow {
  /** The number that a spreadsheet shows beside the row. */
  number: number;
  cells: UploadedCell[];
}

/** The rows that hold anything, in order. */
export type UploadedSheet = UploadedRow[];

export const EMPTY_CELL: UploadedCell = { text: '', kind: 'text' };

/** A workbook stores a date as a count of days from this one. */
export const DAY_ZERO = '1899-12-30';

export function dayZeroOf({ from1904 }: UploadedCell): string {
  return from1904 ? '1904-01-01' : DAY_ZERO;
}

export function toCell(value: Date | string | boolean): UploadedCell {
  if (value instanceof Date) {
    // A date is stored as a fraction of a day, which can fall just short of its second.
    const rounded = new Date(Math.round(value.getTime() / 1000) * 1000);
    const iso = rounded.toJSON() as string | null;
    return { text: iso?.slice(0, 19).replace('T', ' ') ?? '?', kind: 'date' };
  }
  return { text: String(value).trim(), kind: 'text' };
}

export function hasContent(row: UploadedRow): boolean {
  return row.cells.some(cell => cell.text !== '');
}

/** Excel keeps 15 digits of a number, and writes a long one into a CSV as `3,20101E+15`. */
export function lostDigits({ text, kind }: UploadedCell): boolean {
  return (
    /^\d([.,]\d+)?E\+\d+$/i.test(text) ||
    (kind === 'number' && /^\d{15,}0$/.test(text))
  );
}

/** A letter that was saved in a code page, not as Unicode, cannot be told from here. */
export function lostLetters({ text }: UploadedCell): boolean {
  return text.includes('\uFFFD');
}
