import { say, type Wording } from '@attendance/contract';
import {
  toHours,
  type DAY_FIGURES,
  type DayFigures,
  type Language,
} from '@attendance/rules';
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

export interface Who {
  employeeId: string;
  employeeNumber: string | null;
  fullName: string;
}

export const WHO: Field<Who>[] = [
  own('employeeNumber', 'text', ['Employee number', 'No. karyawan']),
  own('fullName', 'text', ['Name', 'Nama'], 28),
];
export const EMPLOYEE_ID = own<Who>(
  'employeeId',
  'text',
  ['System id', 'Id sistem'],
  38,
);
export const BRANCH = own<{ branchName: string | null }>(
  'branchName',
  'text',
  ['Branch', 'Cabang'],
  22,
);
export const WORK_DATE = own<{ date: string }>('date', 'date', [
  'Work date',
  'Tanggal kerja',
]);

export function figureField({
  name,
  title,
  asHours,
}: (typeof DAY_FIGURES)[number]): Field<DayFigures> {
  return {
    key: asHours ?? name,
    kind: 'number',
    title,
    value: line => (asHours ? toHours(line[name]) : line[name]),
  };
}

/** They are read only when their sheet is written. */
export type Batches<Line> = Iterable<Line>[] | AsyncIterable<Iterable<Line>>;

export function sheetOf<Line>(
  reader: Reader,
  name: Wording,
  fields: Field<Line>[],
  batches: Batches<Line>,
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
