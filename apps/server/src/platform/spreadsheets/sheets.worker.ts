import { serveReads } from './apart';
import { parseSheets } from './parse';
import type { SheetsAsked, SomeRows } from './read';

const ROWS_PER_PIECE = 200;

serveReads<SheetsAsked, SomeRows>(function* ({ bytes, maxRows }) {
  for (const [sheet, rows] of parseSheets(bytes, maxRows).entries()) {
    for (let at = 0; at < rows.length; at += ROWS_PER_PIECE)
      yield { sheet, rows: rows.slice(at, at + ROWS_PER_PIECE) };
  }
});
