import type { DateRange } from '@attendance/rules';
import type { Db } from '../../platform/database/database';
import { inserter } from '../../platform/database/prepared';
import type { Row } from '../../platform/schema/tables';

export const insertHolidays = inserter('holidays');
export const insertShifts = inserter('shifts');
export const insertRotations = inserter('rotations');

export async function updateShift(db: Db, shift: Row<'shifts'>): Promise<void> {
  await db
    .updateTable('shifts')
    .set(shift)
    .where('companyId', '=', shift.companyId)
    .where('id', '=', shift.id)
    .execute();
}

const deleterOf =
  (table: 'holidays' | 'rotations') =>
  async (db: Db, companyId: string, id: string): Promise<void> => {
    await db
      .deleteFrom(table)
      .where('companyId', '=', companyId)
      .where('id', '=', id)
      .execute();
  };
export const deleteHoliday = deleterOf('holidays');
export const deleteRotation = deleterOf('rotations');

export function rotationsOf(
  db: Db,
  companyId: string,
): Promise<Row<'rotations'>[]> {
  return db
    .selectFrom('rotations')
    .selectAll()
    .where('companyId', '=', companyId)
    .orderBy('name')
    .execute();
}

export async function idsLentTo(
  db: Db,
  companyId: string,
  branchId: string,
  { from, to }: DateRange,
): Promise<string[]> {
  const rows = await db
    .selectFrom('lendings')
    .select('employeeId')
    .distinct()
    .where('companyId', '=', companyId)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .where('branchId', '=', branchId)
    .execute();
  return rows.map(row => row.employeeId);
}

export async function idsWithOvertimeIn(
  db: Db,
  companyId: string,
  { from, to }: DateRange,
): Promise<string[]> {
  const rows = await db
    .selectFrom('requests')
    .select('employeeId')
    .distinct()
    .where('companyId', '=', companyId)
    .where('toDate', '>=', from)
    .where('toDate', '<=', to)
    .where('type', '=', 'overtime')
    .execute();
  return rows.map(row => row.employeeId);
}
