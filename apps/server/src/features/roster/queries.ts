import type { LocalDate } from '@attendance/rules';
import type { Db } from '../../platform/database/database';
import {
  inserter,
  ofCompany,
  prepared,
} from '../../platform/database/prepared';
import type { Row } from '../../platform/schema/tables';

export const insertHolidays = inserter('holidays');

export const insertShifts = inserter('shifts');

export const saveShifts = (
  db: Db,
  shifts: Pick<Row<'shifts'>, 'id' | 'companyId' | 'name' | 'times'>[],
) =>
  insertShifts(
    db,
    shifts.map(shift => ({
      ...shift,
      times: shift.times.replace('{', '{"break":null,"weekdays":{},'),
      code: null,
      color: 'teal',
      active: 1,
    })),
  );

export async function updateShift(db: Db, shift: Row<'shifts'>): Promise<void> {
  await db
    .updateTable('shifts')
    .set(shift)
    .where('companyId', '=', shift.companyId)
    .where('id', '=', shift.id)
    .execute();
}

export const saveAssignments = inserter('shiftAssignments', insert =>
  insert.onConflict(conflict =>
    conflict
      .columns(['employeeId', 'date'])
      .doUpdateSet(eb => ({ shiftId: eb.ref('excluded.shiftId') })),
  ),
);

export async function deleteHoliday(
  db: Db,
  companyId: string,
  id: string,
): Promise<void> {
  await db
    .deleteFrom('holidays')
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .execute();
}

/** Gives the rows that were there. */
export const deleteAssignments = prepared(
  (
    db,
    {
      companyId,
      ids,
      date,
    }: { companyId: string; ids: string[]; date: LocalDate },
  ) =>
    db
      .deleteFrom('shiftAssignments')
      .where('employeeId', 'in', ids)
      .where('date', '=', date)
      .where(ofCompany('shiftAssignments', companyId))
      .returning('employeeId'),
);
