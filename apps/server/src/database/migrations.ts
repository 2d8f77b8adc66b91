import { sql } from 'kysely';
import { dayTables } from '../days/tables';
import { createTables } from './columns';
import { SYSTEM, dialectOf, type Database, type Db } from './database';
import { tableSpecs } from './tables';

export type Step = (tx: Db) => Promise<void>;

async function run(tx: Db, ...statements: string[]): Promise<void> {
  for (const statement of statements) await sql.raw(statement).execute(tx);
}

/** For a month's totals, which otherwise visit a page of `days` for each day of each person. */
function indexDaysByPerson(tx: Db): Promise<void> {
  const plain = `("status" = 'present' and "leave" is null and "overtimeMinutes" = 0)`;
  const scheduled = 'case when "shiftId" is null then 0 else 1 end';
  const dayBit = '1 << (cast(substr("date", 9) as integer) - 1)';
  return run(
    tx,
    `create index "days_plain" on "days" ("employeeId", "date", "lateMinutes", "earlyLeaveMinutes", "workedMinutes", (${scheduled}), (${dayBit})) where ${plain}`,
    `create index "days_other" on "days" ("employeeId", "date") where not ${plain}`,
  );
}

async function indexTotalsAndInbox(tx: Db): Promise<void> {
  await indexDaysByPerson(tx);
  await run(
    tx,
    'create index "approvals_approverId_seat" on "approvals" ("approverId", "seat")',
  );
}

async function putDatesFirst(tx: Db): Promise<void> {
  // SQLite cannot change a table's key in place.
  await run(
    tx,
    'create table "keptDays" as select * from "days"',
    'drop table "days"',
  );
  await createTables(tx, dialectOf(tx), {
    days: {
      ...dayTables.days,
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

/** Step n takes format n to n + 1. A released step never changes: a new column or table is a new step. */
export const STEPS: Step[] = [
  (tx: Db): Promise<void> => createTables(tx, dialectOf(tx), tableSpecs),
  indexTotalsAndInbox,
  putDatesFirst,
];

/** 0 for an empty database. A format past `steps` is refused. */
export async function formatOf(db: Db, steps: Step[]): Promise<number> {
  const tables = await db.introspection.getTables();
  if (!tables.some(table => table.name === 'format')) return 0;
  const { version } = await db
    .selectFrom('format')
    .select('version')
    .executeTakeFirstOrThrow();
  if (version > steps.length) {
    throw new Error(
      `This database has format ${version}, and this program knows only up to ${steps.length}. Install the newer release.`,
    );
  }
  return version;
}

/** Brings a database to the last format in one transaction, after `backUp` if it holds an older one. */
export async function migrate(
  database: Database,
  steps: Step[],
  backUp?: (format: number) => Promise<void>,
): Promise<void> {
  const found = await formatOf(database.read, steps);
  if (found === steps.length) return;
  if (found > 0) await backUp?.(found);
  await database.write(SYSTEM, async tx => {
    // Another server may have got here first.
    for (const step of steps.slice(await formatOf(tx, steps))) await step(tx);
    await tx.schema
      .createTable('format')
      .ifNotExists()
      .addColumn('version', 'integer')
      .execute();
    await tx.deleteFrom('format').execute();
    await tx.insertInto('format').values({ version: steps.length }).execute();
  });
}
