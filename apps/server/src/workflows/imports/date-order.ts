import { groupBy } from '../../platform/database/prepared';
import type { UploadedCell } from '../../platform/spreadsheets/sheet';
import type { Field } from './columns';
import { faults } from './faults';
import type { Remarks } from './remarks';
import type { WrittenDate } from '../../platform/spreadsheets/written-date';

export interface DateSeen extends WrittenDate {
  row: number;
  field: Field;
  cell: UploadedCell;
}

/** One warning for each column in which day and month could be the other way round. */
export function warnOfDateOrder(dates: DateSeen[], remarks: Remarks): void {
  for (const [field, column] of groupBy(dates, date => date.field)) {
    const proven = column.some(({ order }) => order === 'proven');
    const converted = column.filter(({ cell }) => cell.kind === 'date');
    // Excel on US settings converts 01/02/2027 month first, and leaves 13/02/2027 as text.
    const swapped =
      proven && converted.every(({ date }) => Number(date.slice(8)) <= 12);
    const doubtful = proven
      ? swapped && converted[0]
      : column.find(({ order }) => order === 'assumed');
    if (!doubtful) continue;
    const { row, cell, date } = doubtful;
    remarks.warn(
      row,
      field,
      swapped ? faults.swapped_by_excel : faults.day_first,
      { value: cell.text, date },
    );
  }
}
