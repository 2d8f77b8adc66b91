// The keys of punches and days start with the date, so that one date's writes share a few pages
// where each person's would have their own. A query for some people's rows must go through this file.
import type { DateRange } from '@attendance/rules';
import {
  sql,
  type RawBuilder,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import { dialectOf, type Db } from '../database/database';
import type { Tables } from '../database/tables';

/**
 * Present, with no leave and no overtime: nearly every stored day, and one that needs only adding up.
 * The indexes `days_plain` and `days_other` serve only this very wording.
 */
export const PLAIN = sql<SqlBool>`("status" = 'present' and "leave" is null and "overtimeMinutes" = 0)`;
export const NOT_PLAIN = sql<SqlBool>`not ${PLAIN}`;

/** All of `days`, through the two indexes that start with the person. */
export function daysByPerson(
  db: Db,
): SelectQueryBuilder<Tables, 'days', object> {
  const days = db.selectFrom('days').selectAll();
  return db.selectFrom(
    days.where(PLAIN).unionAll(days.where(NOT_PLAIN)).as('days'),
  );
}

/** Bounds some people's punches. SQLite gets each date that has punches, so that it can seek the people within it. */
export function workDateIn(
  db: Db,
  { from = '0000-01-01', to = '9999-12-31' }: Partial<DateRange>,
): RawBuilder<SqlBool> {
  if (dialectOf(db) === 'postgres')
    return sql`"workDate" between ${from} and ${to}`;
  return sql`"workDate" in (
    with recursive "worked"("date") as (
      select min("workDate") from "punches" where "workDate" >= ${from}
      union all
      select (select min("workDate") from "punches" where "workDate" > "date")
      from "worked" where "date" < ${to})
    select "date" from "worked" where "date" <= ${to})`;
}
