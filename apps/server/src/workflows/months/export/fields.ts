import { say, type Wording } from '@attendance/contract';
import type { Language } from '@attendance/rules';
import type {
  ExportCell,
  Column,
  ExportSheet,
} from '../../../platform/spreadsheets/write';

/** A workbook is read by people, in their language. A CSV is read by programs, which get keys and codes. */
export type Reader = Language | 'program';

export interface Field<Line> {
  key: string;
  title: Wording;
  kind: Column['kind'];
  width?: number;
  value(line: Line): ExportCell;
}

export function worded(reader: Reader, code: string, wording: Wording): string {
  return reader === 'program' ? code : say(wording, reader);
}

type KeysOf<Line, Value> = {
  [Key in keyof Line]: Line[Key] extends Value ? Key : never;
}[keyof Line] &
  string;

/** A field that is one of the line's own properties. */
export function own<Line>(
  key: KeysOf<Line, ExportCell>,
  kind: Column['kind'],
  title: Wording,
  width?: number,
): Field<Line> {
  return { key, kind, title, width, value: line => line[key] as ExportCell };
}

export function sheetOf<Line>(
  reader: Reader,
  name: Wording,
  fields: Field<Line>[],
  batches: Iterable<Line>[] | AsyncIterable<Iterable<Line>>,
): ExportSheet {
  function* rowsOf(lines: Iterable<Line>): Generator<ExportCell[]> {
    for (const line of lines) yield fields.map(field => field.value(line));
  }
  async function* rows(): AsyncGenerator<Iterable<ExportCell[]>> {
    for await (const lines of batches) yield rowsOf(lines);
  }
  return {
    name: worded(reader, name[0], name),
    columns: fields.map(({ key, title, kind, width }) => ({
      title: worded(reader, key, title),
      kind,
      width,
    })),
    rows: rows(),
  };
}
