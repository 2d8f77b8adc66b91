import type { Db } from '../database/database';
import { inserter } from '../database/prepared';

export const insertHolidays = inserter('holidays');

export const saveShifts = inserter('shifts', insert =>
  insert.onConflict(conflict =>
    conflict
      .column('id')
      .doUpdateSet(eb => ({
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
