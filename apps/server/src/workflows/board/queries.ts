import type { Topic } from '@attendance/contract';
import type { LocalDate } from '@attendance/rules';
import type { Db } from '../../platform/database/database';
import { ofCompany, prepared } from '../../platform/database/prepared';

export const daysOnDate = prepared(
  (db, { companyId, date }: { companyId: string; date: LocalDate }) =>
    db
      .selectFrom('days')
      .select([
        'employeeId',
        'date',
        'status',
        'branchId',
        'shiftId',
        'firstIn',
        'lastOut',
        'lateMinutes',
        'leaveDays',
        'permitMinutes',
        'tripZone',
      ])
      .where('companyId', '=', companyId)
      .where('date', '=', date),
);

export const flaggedSince = prepared(
  (db, { companyId, since }: { companyId: string; since: LocalDate }) =>
    db
      .selectFrom('punches')
      .select(['employeeId', 'workDate'])
      .where('companyId', '=', companyId)
      .where('status', '=', 'flagged')
      .where('workDate', '>=', since),
);

export async function reportIds(
  db: Db,
  companyId: string,
  managerId: string,
): Promise<string[]> {
  const rows = await db
    .selectFrom('employees')
    .select('id')
    .where('managerId', '=', managerId)
    .where(ofCompany('employees', companyId))
    .execute();
  return rows.map(row => row.id);
}

export async function newestEventId(
  db: Db,
  companyId: string,
): Promise<number> {
  const row = await db
    .selectFrom('events')
    .select('id')
    .where('companyId', '=', companyId)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.id ?? 0;
}

/** The topics that have had events after an id, each with its newest. */
export function topicsAfter(
  db: Db,
  companyId: string,
  id: number,
): Promise<{ topic: Topic; newest: number }[]> {
  return db
    .selectFrom('events')
    .select(eb => ['topic', eb.fn.max('id').as('newest')])
    .where('id', '>', id)
    .where('companyId', '=', companyId)
    .groupBy('topic')
    .execute();
}

export function headcount(
  db: Db,
  companyId: string,
): Promise<{ accounts: number; activated: number }> {
  return db
    .selectFrom('accounts')
    .select(({ fn }) => [
      fn.countAll<number>().as('accounts'),
      fn.count<number>('passwordHash').as('activated'),
    ])
    .where('companyId', '=', companyId)
    .executeTakeFirstOrThrow();
}

export async function hasAny(
  db: Db,
  table: 'shiftAssignments' | 'punches',
  companyId: string,
): Promise<boolean> {
  const rows = await db
    .selectFrom(table)
    .select('companyId')
    .where('companyId', '=', companyId)
    .limit(1)
    .execute();
  return rows.length > 0;
}
