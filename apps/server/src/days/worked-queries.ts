import type { WorkedDaysFilter } from '@attendance/contract';
import type { LocalDate } from '@attendance/rules';
import type { Db } from '../platform/database/database';

/** The first date from one on that has a stored day. */
export async function nextStoredDate(
  db: Db,
  companyId: string,
  from: LocalDate,
): Promise<LocalDate | undefined> {
  const row = await db
    .selectFrom('days')
    .select('date')
    .where('companyId', '=', companyId)
    .where('date', '>=', from)
    .orderBy('date')
    .limit(1)
    .executeTakeFirst();
  return row?.date;
}

export async function whoWorkedOn(
  db: Db,
  companyId: string,
  date: LocalDate,
  { shiftId, branchId }: Pick<WorkedDaysFilter, 'shiftId' | 'branchId'>,
  employeeId?: string,
): Promise<string[]> {
  const rows = await db
    .selectFrom('days')
    .select('employeeId')
    .where(eb => eb.and({ companyId, date, employeeId, shiftId, branchId }))
    .where(eb => eb('firstIn', 'is not', null).or('lastOut', 'is not', null))
    .execute();
  return rows.map(row => row.employeeId);
}
