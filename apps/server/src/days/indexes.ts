// The keys of punches and days start with the date, so that one date's writes share a few pages
// where each person's would have their own. A query for some people's rows must go through this file.
import type { DateRange } from '@attendance/rules';
import {
  sql,
  type RawBuilder,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import { dialectOf, type Db } from '../platform/database/database';
import type { Tables } from '../platform/schema/tables';

/** The indexes that start with the person serve only this very wording. */
export const ORDINARY_DAY = sql<SqlBool>`"ordinary" = 1`;
export const UNUSUAL_DAY = sql<SqlBool>`"ordinary" = 0`;

/** All of `days`, through the two indexes that start with the person. */
export function daysByPerson(
  db: Db,
): SelectQueryBuilder<Tables, 'days', object> {
  const days = db.selectFrom('days').selectAll();
  return db.selectFrom(
    days.where(ORDINARY_DAY).unionAll(days.where(UNUSUAL_DAY)).as('days'),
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
