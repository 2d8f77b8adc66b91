import type { LocalDate } from '@attendance/rules';
import type { Db } from '../../platform/database/database';
import {
  inserter,
  ofCompany,
  prepared,
} from '../../platform/database/prepared';

export const insertHolidays = inserter('holidays');

export const saveShifts = inserter('shifts', insert =>
  insert.onConflict(conflict =>
    conflict.column('id').doUpdateSet(eb => ({
      name: eb.ref('excluded.name'),
      times: eb.ref('excluded.times'),
    })),
  ),
);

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
