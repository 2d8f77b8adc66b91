import type { DateRange, Instant } from '@attendance/rules';
import type { Db } from '../platform/database/database';
import { inserter, ofCompany, prepared } from '../platform/database/prepared';
import type { Row } from '../platform/schema/tables';
import { daysByPerson } from './indexes';

type Dates = DateRange & { companyId: string };
export type DayKey = Pick<Row<'days'>, 'employeeId' | 'date'>;

export const insertDueRecounts = inserter('dueRecounts');

export const dueRecountsIn = prepared((db, { companyId, from, to }: Dates) =>
  db
    .selectFrom('dueRecounts')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('toDate', '>=', from)
    .where('fromDate', '<=', to),
);

export function everyDueRecount(db: Db): Promise<Row<'dueRecounts'>[]> {
  return db.selectFrom('dueRecounts').selectAll().execute();
}

/** False if someone else has taken it. */
export async function takeDueRecount(tx: Db, id: string): Promise<boolean> {
  const taken = await tx
    .deleteFrom('dueRecounts')
    .where('id', '=', id)
    .returning('id')
    .execute();
  return taken.length > 0;
}

export async function everyoneIn(db: Db, companyId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('employees')
    .select('id')
    .where('companyId', '=', companyId)
    .execute();
  return rows.map(row => row.id);
}

/** Up to `limit` of a company's stored days in a range. */
export function firstDaysIn(
  db: Db,
  { companyId, from, to }: Dates,
  limit: number,
): Promise<DayKey[]> {
  return db
    .selectFrom('days')
    .select(['employeeId', 'date'])
    .where('companyId', '=', companyId)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .limit(limit)
    .execute();
}

/** Up to `limit` of some people's stored days in a range, and of those in a wider one that may hold punches off the roster. */
export function firstDaysOf(
  db: Db,
  { companyId, from, to }: Dates,
  limit: number,
  ids: string[],
  wider: DateRange = { from, to },
): Promise<DayKey[]> {
  return daysByPerson(db)
    .select(['employeeId', 'date'])
    .where('employeeId', 'in', ids)
    .where('date', '>=', wider.from)
    .where('date', '<=', wider.to)
    .where(eb =>
      eb
        .between('date', from, to)
        .or('shiftId', 'is', null)
        .or('status', '!=', 'present')
        .or('doubts', 'is not', null),
    )
    .where(ofCompany('days', companyId))
    .limit(limit)
    .execute();
}

export const daysChangedByTime = prepared((db, { now }: { now: Instant }) =>
  db
    .selectFrom('days')
    .select(['companyId', 'employeeId', 'date'])
    .where('changesAt', '<', now)
    .where(eb =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('monthLocks')
            .select('month')
            .whereRef('monthLocks.companyId', '=', 'days.companyId')
            .whereRef('fromDate', '<=', 'days.date')
            .whereRef('toDate', '>=', 'days.date'),
        ),
      ),
    )
    .orderBy('changesAt')
    .limit(128),
);

export async function anyChangedByTime(
  db: Db,
  { companyId, from, to }: Dates,
  now: Instant,
): Promise<boolean> {
  const day = await db
    .selectFrom('days')
    .select('date')
    .where('changesAt', '<', now)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .where(ofCompany('days', companyId))
    .limit(1)
    .executeTakeFirst();
  return day !== undefined;
}
