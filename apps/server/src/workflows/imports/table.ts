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
import { COLUMNS, FIELDS, REQUIRED_FIELDS, type Field } from './columns';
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
  ignoredColumns: string[];
}

const missingIn = (table?: FoundTable): Field[] =>
  REQUIRED_FIELDS.filter(field => table?.columns[field] === undefined);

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

/** Finds the one sheet that lists employees, and which field each of its columns fills. */
export function findEmployeeTable(
  sheets: UploadedSheet[],
  remarks: Remarks,
): EmployeeTable {
  const [table, rival] = sheets
    .flatMap(sheet => findTable(sheet, SPELLINGS) ?? [])
    .sort(
      (a, b) =>
        missingIn(a).length - missingIn(b).length ||
        b.rows.length - a.rows.length,
    );
  const at = table?.header.number ?? sheets[0]?.[0]?.number ?? 1;
  for (const field of missingIn(table)) {
    remarks.error(at, field, faults.missing_column, {
      column: COLUMNS[field].title,
    });
  }
  if (!table) throw remarks.refusal();

  const { nik, ...columns } = table.columns;
  const nikField = meaningOfNik(table);
  if (nikField) columns[nikField] = nik;
  const headings = table.header.cells.map(cell => cell.text);
  for (const field of FIELDS) {
    const heading = headings[columns[field] ?? -1];
    if (heading === undefined) continue;
    remarks.headings[field] = heading;
    if (
      headings.filter(other => headerKey(other) === headerKey(heading)).length >
      1
    ) {
      remarks.error(at, field, faults.repeated_column);
    }
  }
  if (nikField === 'employeeNumber' && columns.nationalId === undefined) {
    remarks.warn(at, nikField, faults.nik_as_number);
  }
  if (rival && missingIn(rival).length === 0 && rival.rows.length > 0) {
    remarks.error(rival.header.number, 'fullName', faults.several_sheets);
  }
  remarks.refuseIfAny();

  const used = new Set(Object.values(columns));
  const ignoredColumns = headings.filter(
    (heading, index) =>
      !used.has(index) && !ROW_COUNTERS.includes(headerKey(heading)),
  );
  return { ...table, columns, ignoredColumns };
}
