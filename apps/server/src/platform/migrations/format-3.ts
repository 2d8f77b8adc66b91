import { dialectOf, type Db } from '../database/database';
import { createTables } from '../schema/columns';
import { run } from './changes';
import { FORMAT_1_TABLES } from './format-1-tables';
import { indexDaysByPerson } from './format-2';

/** Puts the date first in the keys of days and punches. */
export async function toFormat3(tx: Db): Promise<void> {
  // SQLite cannot change a table's key in place.
  await run(
    tx,
    'create table "keptDays" as select * from "days"',
    'drop table "days"',
  );
  await createTables(tx, dialectOf(tx), {
    days: {
      ...FORMAT_1_TABLES.days,
      primaryKey: ['companyId', 'date', 'employeeId'],
      indexes: [],
    },
  });
  await run(
    tx,
    'insert into "days" select * from "keptDays"',
    'drop table "keptDays"',
  );
  await indexDaysByPerson(tx);
  // PostgreSQL logs rows where SQLite logs pages, so its punches stay in the order that reads best.
  if (dialectOf(tx) === 'postgres') return;
  await run(
    tx,
    'drop index "punches_employeeId_workDate_at"',
    'create index "punches_workDate_employeeId_at" on "punches" ("workDate", "employeeId", "at")',
  );
}
