import { EmployeeFields, explainIssue } from '@attendance/contract';
import { nikContradictsBirthDate } from '@attendance/rules';
import { cellAt } from '../../platform/spreadsheets/header';
import {
  EMPTY_CELL,
  type UploadedRow,
} from '../../platform/spreadsheets/sheet';
import { cellReader, tidy, type Lookups } from './cells';
import { FIELDS, type Field } from './columns';
import { warnOfDateOrder, type DateSeen } from './date-order';
import { faults } from './faults';
import { inTurns } from './in-turns';
import { layoutReader, type Section } from './layout';
import type { Remarks } from './remarks';
import type { EmployeeTable } from './table';

/** One person as the file gives them. A field whose cell is empty or at fault is left out. */
export interface FileRow {
  number: number;
  fields: Partial<EmployeeFields>;
  /** The manager's name, email or employee number. */
  manager: string | undefined;
  leaveLeft: number | undefined;
  section: Section | undefined;
  /** The fields whose cells are at fault. */
  faulty: Field[];
}

const GivenFields = EmployeeFields.partial();

/** Reads every row, and notes what is wrong with each cell on its own. */
export async function readRows(
  table: EmployeeTable,
  lookups: Lookups,
  remarks: Remarks,
): Promise<FileRow[]> {
  const readCell = cellReader(lookups);
  const fields = FIELDS.filter(field => table.columns[field] !== undefined);
  const lastHeading = table.header.cells.findLastIndex(cell => cell.text);
  const lastField = fields.reduce((a, b) =>
    (table.columns[b] ?? 0) > (table.columns[a] ?? 0) ? b : a,
  );
  const dates: DateSeen[] = [];
  const place = layoutReader(
    table,
    text => {
      const reading = readCell('branchId', EMPTY_CELL, text);
      return 'value' in reading ? String(reading.value) : undefined;
    },
    remarks,
  );

  function readRow(row: UploadedRow): FileRow | undefined {
    const { number, cells } = row;
    const textOf = (field: Field): string =>
      tidy(cellAt(row, table.columns[field]));
    const placed = place(row);
    if (!placed) return undefined;
    const { section } = placed;
    // A stray separator shifts every later cell, so such a row cannot be trusted.
    if (
      cells.length > table.header.cells.length &&
      cells.slice(lastHeading + 1).some(cell => cell.text)
    ) {
      remarks.error(number, lastField, faults.extra_cells);
    }

    const given: Partial<Record<Field, string | number>> = {};
    if (section?.branchId) given.branchId = section.branchId;
    for (const field of fields) {
      const text = textOf(field);
      if (!text) {
        if (field === 'fullName') remarks.error(number, field, faults.required);
        continue;
      }
      const cell = cellAt(row, table.columns[field]);
      const reading = readCell(field, cell, text);
      if ('fault' in reading) {
        if (reading.fault === faults.unknown_branch)
          remarks.lacksBranch(text.slice(0, 200));
        remarks.error(number, field, reading.fault, {
          value: text.slice(0, 60),
          ...reading.values,
        });
        continue;
      }
      given[field] = reading.value;
      if (reading.written)
        dates.push({ row: number, field, cell, ...reading.written });
    }
    const { managerId: manager, leaveLeft, ...own } = given;
    return {
      number,
      fields: checked(number, own),
      manager: manager?.toString(),
      leaveLeft: leaveLeft as number | undefined,
      section,
      faulty: fields.filter(field => !(field in given) && textOf(field)),
    };
  }

  function checked(
    row: number,
    given: Partial<Record<Field, unknown>>,
  ): FileRow['fields'] {
    const { data, error } = GivenFields.safeParse(given);
    if (data) {
      if (
        data.nationalId &&
        data.birthDate &&
        nikContradictsBirthDate(data.nationalId, data.birthDate)
      ) {
        remarks.warn(row, 'nationalId', faults.nik_birth_date);
      }
      return data;
    }
    for (const issue of error.issues) {
      const field = issue.path[0] as Field;
      if (field in given)
        remarks.error(row, field, [
          explainIssue(issue, 'en'),
          explainIssue(issue, 'id'),
        ]);
      delete given[field];
    }
    return GivenFields.parse(given);
  }

  const rows = (await inTurns(table.rows, readRow)).filter(
    row => row !== undefined,
  );
  if (rows.length === 0)
    remarks.error(table.header.number, 'fullName', faults.no_rows);
  warnOfDateOrder(dates, remarks);
  return rows;
}
