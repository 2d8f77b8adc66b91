import type { ImportColumn } from '@attendance/contract';
import { orNotFound } from '../../platform/refusal';
import {
  cellAt,
  findTable,
  headerKey,
  type Table,
} from '../../platform/spreadsheets/header';
import {
  lostDigits,
  type UploadedSheet,
} from '../../platform/spreadsheets/sheet';
import { COLUMNS, FIELDS, type Field } from './columns';
import { faults } from './faults';
import type { Remarks } from './remarks';

type FoundTable = Table<Field | 'nik'>;

const SPELLINGS = {
  ...(Object.fromEntries(
    FIELDS.map(field => [
      field,
      [...COLUMNS[field].title, ...COLUMNS[field].also.split(', ')],
    ]),
  ) as Record<Field, string[]>),
  nik: ['NIK'],
};
const ROW_COUNTERS = ['', 'no', 'nomor', 'nourut'];

export interface EmployeeTable extends Table<Field> {
  /** The rows above the header. */
  titles: UploadedSheet;
  /** The column that numbers the rows. */
  counter: number | undefined;
  ignoredColumns: string[];
}

/** How much a sheet looks like a staff list. */
const likeness = ({ columns }: FoundTable): number =>
  columns.fullName === undefined ? 0 : Object.keys(columns).length;

/** "NIK" is the national id in one company and the employee number in the next. */
function meaningOfNik({ columns, rows }: FoundTable): Field | undefined {
  const { nik, nationalId, employeeNumber } = columns;
  if (nik === undefined) return undefined;
  if (nationalId !== undefined)
    return employeeNumber === undefined ? 'employeeNumber' : undefined;
  if (employeeNumber !== undefined) return 'nationalId';
  const cells = rows.map(row => cellAt(row, nik)).filter(cell => cell.text);
  const long = cells.some(
    cell => lostDigits(cell) || cell.text.replace(/\D/g, '').length >= 14,
  );
  return long || cells.length === 0 ? 'nationalId' : 'employeeNumber';
}

/** With no known heading at all, HR can still say what the first sheet's columns are. */
function bareTable([sheet = []]: UploadedSheet[]): FoundTable {
  const header =
    sheet.find(row => row.cells.filter(cell => cell.text).length > 1) ??
    orNotFound(sheet[0]);
  return {
    header,
    columns: {},
    rows: sheet.filter(row => row.number > header.number),
  };
}

function fieldsByColumn(
  table: FoundTable,
  chosen: string | undefined,
  remarks: Remarks,
): ImportColumn[] {
  const { nik, ...known } = table.columns;
  const nikField = meaningOfNik(table);
  if (nikField) known[nikField] = nik;
  for (const choice of chosen?.split(',') ?? []) {
    const [index, field] = choice.split(':') as [string, Field | ''];
    for (const other of FIELDS)
      if (known[other] === Number(index)) delete known[other];
    if (field) known[field] = Number(index);
  }
  remarks.columns = table.header.cells
    .map(({ text: heading }, index) => ({
      index,
      heading,
      field: FIELDS.find(field => known[field] === index) ?? null,
    }))
    .filter(({ heading, field }) => heading || field);
  if (
    nikField === 'employeeNumber' &&
    known.employeeNumber === nik &&
    known.nationalId === undefined
  )
    remarks.warn(table.header.number, nikField, faults.nik_as_number);
  return remarks.columns;
}

/** Finds the one sheet that lists employees, and which field each of its columns fills. `chosen` is what HR has said of them. */
export function findEmployeeTable(
  sheets: UploadedSheet[],
  remarks: Remarks,
  chosen?: string,
): EmployeeTable {
  const [table = bareTable(sheets), rival] = sheets
    .flatMap(sheet => findTable(sheet, SPELLINGS) ?? [])
    .sort((a, b) => likeness(b) - likeness(a) || b.rows.length - a.rows.length);
  const at = table.header.number;
  const all = fieldsByColumn(table, chosen, remarks);
  const columns: EmployeeTable['columns'] = {};
  for (const { index, heading, field } of all) {
    if (!field) continue;
    columns[field] = index;
    const twins = all.filter(
      other => headerKey(other.heading) === headerKey(heading),
    );
    const settled = twins.some(twin =>
      `,${chosen}`.includes(`,${twin.index}:`),
    );
    if (twins.length > 1 && !settled)
      remarks.error(at, field, faults.repeated_column);
  }
  if (columns.fullName === undefined)
    remarks.error(at, 'fullName', faults.missing_column, {
      column: COLUMNS.fullName.title,
    });
  if (rival && rival.rows.length > 0 && likeness(rival) > 0) {
    if (likeness(rival) >= Math.min(3, likeness(table)))
      remarks.error(rival.header.number, 'fullName', faults.several_sheets);
    else if (likeness(rival) > 1)
      remarks.warn(at, 'fullName', faults.other_sheet);
  }
  remarks.refuseIfAny();

  const unread = all.filter(({ field }) => !field);
  const counter = unread.find(({ heading }) =>
    ROW_COUNTERS.includes(headerKey(heading)),
  );
  return {
    ...table,
    columns,
    titles:
      sheets
        .find(sheet => sheet.includes(table.header))
        ?.filter(row => row.number < at) ?? [],
    counter: counter?.index,
    ignoredColumns: unread
      .filter(column => column !== counter)
      .map(({ heading }) => heading),
  };
}
