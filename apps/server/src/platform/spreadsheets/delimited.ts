import { sheetRefusals } from '@attendance/contract';
import Papa from 'papaparse';
import { Refusal } from '../refusal';
import {
  EMPTY_CELL,
  MAX_COLUMNS,
  hasContent,
  type UploadedCell,
  type UploadedSheet,
  type UploadedRow,
} from './sheet';

const SEPARATORS = ['\t', ';', ',', '|'];
const SEPARATOR_LINE = /^"?sep=(.)"?[ \t]*\n/i;
const MAX_ROW_NUMBER = 1_048_576;

/** The separator that splits the most rows alike. Papa's own guess is misled by title rows. */
function likeliestSeparator(text: string): string {
  const sample = text.trimStart().slice(0, 20_000);
  const scores = SEPARATORS.map(delimiter => {
    const cellsByWidth = new Map<number, number>();
    for (const { length } of Papa.parse<string[]>(sample, { delimiter }).data) {
      cellsByWidth.set(length, (cellsByWidth.get(length) ?? 0) + length - 1);
    }
    return Math.max(0, ...cellsByWidth.values());
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ',';
}

function toCell(value: string): UploadedCell {
  // ="007" is how exports stop Excel from dropping zeros.
  const trimmed = value.trim();
  const text = trimmed.startsWith('=')
    ? trimmed.replace(/^="(.*)"$/, '$1')
    : trimmed;
  return text === '' ? EMPTY_CELL : { text, kind: 'text' };
}

function parseRows(
  text: string,
  delimiter: string,
  maxRows: number,
): UploadedSheet {
  const rows: UploadedSheet = [];
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data, errors }) => {
      number += 1;
      if (errors.length > 0) {
        throw new Refusal(sheetRefusals.open_quote, { row: number });
      }
      if (data.findLastIndex(value => value !== '') >= MAX_COLUMNS) {
        throw new Refusal(sheetRefusals.too_many_columns, {
          limit: MAX_COLUMNS,
        });
      }
      const row = { number, cells: data.slice(0, MAX_COLUMNS).map(toCell) };
      if (hasContent(row)) rows.push(row);
      if (rows.length > maxRows || number > MAX_ROW_NUMBER) {
        throw new Refusal(sheetRefusals.too_many_rows, {
          limit: maxRows,
        });
      }
    },
  });
  return rows;
}

export interface TextOptions {
  /** For text from a machine, which writes a name's quotation marks as they were typed. */
  dropStrayQuotes?: boolean;
}

function withoutStrayQuotes(
  text: string,
  delimiter: string,
  maxRows: number,
): string {
  const lines = text.split('\n', MAX_ROW_NUMBER + 1);
  if (lines.filter(line => line.includes('"')).length > maxRows)
    throw new Refusal(sheetRefusals.too_many_rows, { limit: maxRows });
  const quotesIn = (part: string): number => part.split('"').length - 1;
  // Marks that may enclose a separator stay, since dropping them would shift the row's cells.
  const isStray = (line: string): boolean =>
    line.includes('"') &&
    Papa.parse(line, { delimiter, newline: '\n' }).errors.length > 0 &&
    (quotesIn(line) === 1 ||
      line.split(delimiter).every(part => quotesIn(part) % 2 === 0));
  return lines
    .map(line => (isStray(line) ? line.replaceAll('"', '') : line))
    .join('\n');
}

/** Two stray marks on different lines pair up, and make one cell of all that lies between them. */
const swallowsRows = ({ cells }: UploadedRow, delimiter: string): boolean =>
  cells.some(
    ({ text }) =>
      text.includes('\n') && text.split(delimiter).length >= cells.length,
  );

export function readDelimited(
  source: string,
  maxRows: number,
  { dropStrayQuotes }: TextOptions,
): UploadedSheet {
  const whole = source.replace(/\r\n?/g, '\n');
  const declared = SEPARATOR_LINE.exec(whole);
  // Excel hides that line, so it takes no row number.
  const text = whole.slice(declared?.[0].length ?? 0).trimEnd();
  try {
    const delimiter = declared?.[1] ?? likeliestSeparator(text);
    const rows = parseRows(text, delimiter, maxRows);
    if (!dropStrayQuotes || !rows.some(row => swallowsRows(row, delimiter)))
      return rows;
  } catch (error) {
    const stray =
      error instanceof Refusal && error.kind === sheetRefusals.open_quote;
    if (!stray || !dropStrayQuotes) throw error;
  }
  const delimiter =
    declared?.[1] ?? likeliestSeparator(text.replaceAll('"', ''));
  return parseRows(
    withoutStrayQuotes(text, delimiter, maxRows),
    delimiter,
    maxRows,
  );
}
