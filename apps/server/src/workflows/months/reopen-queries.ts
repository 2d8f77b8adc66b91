import { addDays, datesIn } from '@attendance/rules';
import type { MonthLock } from '../../organisation/company/company';
import type { Db } from '../../platform/database/database';
import { ofCompany } from '../../platform/database/prepared';

/** A day is derived from its own facts and those of this many dates on each side. */
const BESIDE_DAYS = 2;

/** The close's place in the audit log. */
export async function closeEntryId(
  db: Db,
  { companyId, month }: MonthLock,
): Promise<number> {
  const entry = await db
    .selectFrom('auditLog')
    .select('id')
    .where('subjectId', '=', month)
    .where('action', '=', 'month.close')
    .where(ofCompany('auditLog', companyId))
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return entry?.id ?? 0;
}

/** Those whom the audit log names after an entry. */
export async function peopleLoggedAfter(
  db: Db,
  companyId: string,
  entryId: number,
): Promise<string[]> {
  const rows = await db
    .selectFrom('employees')
    .select('id')
    .where('companyId', '=', companyId)
    .where(eb =>
      eb.or([
        eb.exists(
          eb
            .selectFrom('auditLog')
            .select('auditLog.id')
            .whereRef('subjectId', '=', 'employees.id')
            .where('auditLog.id', '>', entryId),
        ),
        eb.exists(
          eb
            .selectFrom('auditPeople')
            .select('entryId')
            .whereRef('employeeId', '=', 'employees.id')
            .where('entryId', '>', entryId),
        ),
      ]),
    )
    .execute();
  return rows.map(row => row.id);
}

/** Punches and asking for overtime are not logged. They reach over a month's end only from a day that is not plainly right. */
export async function peopleUnclearAtTheEnds(
  db: Db,
  { companyId, fromDate, toDate }: MonthLock,
): Promise<string[]> {
  const dates = [fromDate, addDays(toDate, 1)].flatMap(first =>
    datesIn({
      from: addDays(first, -BESIDE_DAYS),
      to: addDays(first, BESIDE_DAYS - 1),
    }),
  );
  const rows = await db
    .selectFrom('days')
    .select('employeeId')
    .where('companyId', '=', companyId)
    .where('date', 'in', dates)
    .where(eb =>
      eb.or([
        eb('status', 'not in', ['present', 'leave']),
        eb('doubts', 'is not', null),
        eb('shiftId', 'is', null),
      ]),
    )
    .union(
      db
        .selectFrom('requests')
        .select('employeeId')
        .where('companyId', '=', companyId)
        .where('toDate', 'in', dates)
        .where('type', '=', 'overtime'),
    )
    .execute();
  return rows.map(row => row.employeeId);
}
