import {
  EMPTY_CELL,
  type UploadedCell,
  type UploadedSheet,
  type UploadedRow,
} from './sheet';

const ROWS_SEARCHED = 30;

export interface Table<Column extends string> {
  header: UploadedRow;
  /** Where each known column stands. */
  columns: Partial<Record<Column, number>>;
  /** The rows under the header, without any repeat of it. */
  rows: UploadedRow[];
}

/** `No. ID`, `no_id` and `No.ID *` are one name. */
export function headerKey(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/**
 * Finds the header under any title rows: the first row that names the most known columns.
 * `names` lists each column's spellings, and an earlier spelling wins where a row has two.
 */
export function findTable<Column extends string>(
  sheet: UploadedSheet,
  names: Record<Column, readonly string[]>,
): Table<Column> | undefined {
  const spellings = Object.entries<readonly string[]>(names);
  let best: Omit<Table<Column>, 'rows'> | undefined;
  let mostNamed = 0;
  for (const header of sheet.slice(0, ROWS_SEARCHED)) {
    const keys = header.cells.map(cell => headerKey(cell.text));
    const found = spellings.flatMap(([column, known]) =>
      known
        .map(name => [column, keys.indexOf(headerKey(name))] as const)
        .filter(([, index]) => index >= 0)
        .slice(0, 1),
    );
    if (found.length <= mostNamed) continue;
    mostNamed = found.length;
    best = {
      header,
      columns: Object.fromEntries(found) as Table<Column>['columns'],
    };
  }
  if (!best) return undefined;
  const { number, cells } = best.header;
  const repeatsHeader = (row: UploadedRow): boolean =>
    cells.every((cell, index) => cell.text === (row.cells[index]?.text ?? ''));
  return {
    ...best,
    rows: sheet.filter(row => row.number > number && !repeatsHeader(row)),
  };
}

/** A row's cell in a column, or an empty one where the file lacks either. */
export function cellAt(
  row: UploadedRow,
  index: number | undefined,
): UploadedCell {
  return (index !== undefined && row.cells[index]) || EMPTY_CELL;
}
