import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { FORMAT, migrate } from '../../src/platform/migrations/migrate';
import { connectStorage } from '../../src/platform/storage';
import { newPostgresDatabase } from '../support/databases';

const INDEXES = {
  sqlite: sql`select name, tbl_name, sql, (select group_concat(name) from pragma_index_info(m.name)) as columns from sqlite_master m where type = 'index' order by name`,
  postgres: sql`select indexdef from pg_indexes where schemaname = 'public' order by indexname`,
};

/** Leaves out the order of columns and the defaults that filled old rows, on which no query relies. */
async function layoutAfter(...formats: number[]) {
  const { db } = await connectStorage({
    databaseUrl: (await newPostgresDatabase())?.url,
  });
  onTestFinished(() => db.close());
  for (const to of formats) await migrate(db, { to });
  const tables = await db.read.introspection.getTables();
  return {
    columns: tables
      .flatMap(table =>
        table.columns.map(
          ({ name, dataType, isNullable, isAutoIncrementing }) =>
            `${table.name}.${name} ${dataType} ${isNullable ? 'null' : 'not null'} ${isAutoIncrementing ? 'serial' : ''}`,
        ),
      )
      .sort(),
    indexes: (await INDEXES[db.dialect].execute(db.read)).rows,
  };
}

test('a new database and one that went through every step are alike', async () => {
  const fresh = await layoutAfter(FORMAT);
  expect(fresh.columns.length).toBeGreaterThan(300);
  expect(await layoutAfter(1, FORMAT)).toEqual(fresh);
});
