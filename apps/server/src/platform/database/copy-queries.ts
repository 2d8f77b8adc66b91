import { sql } from 'kysely';
import type { Tables } from '../schema/tables';
import {
  dialectOf,
  type Db,
  type TableReader,
  type Database,
} from './database';
import { inserter } from './prepared';

/** Fills every table of `tx`, which must be empty and in the source's format. */
export async function copyRows(batchesOf: TableReader, tx: Db): Promise<void> {
  for (const { name, columns } of await tx.introspection.getTables()) {
    if (name === 'format') continue;
    const insert = inserter(name as keyof Tables);
    await tx.deleteFrom(name as keyof Tables).execute();
    for await (const rows of batchesOf(name)) await insert(tx, rows as never);
    const serial = columns.find(column => column.isAutoIncrementing)?.name;
    if (serial && dialectOf(tx) === 'postgres') {
      await sql`select setval(pg_get_serial_sequence(${`"${name}"`}, ${serial}), max(${sql.ref(serial)})) from ${sql.table(name)}`.execute(
        tx,
      );
    }
  }
}

export async function sqliteFileOf(db: Db): Promise<string | undefined> {
  const { rows } = await sql<{
    file: string;
  }>`select file from pragma_database_list`.execute(db);
  return rows[0]?.file;
}

/** Rewrites a SQLite file without its free pages, in which erased text may still stand. Nothing else may be using it. */
export async function compact(database: Database): Promise<void> {
  if (database.dialect !== 'sqlite') return;
  for (const statement of [
    'pragma temp_store = FILE',
    'vacuum',
    'pragma temp_store = MEMORY',
  ])
    await sql.raw(statement).execute(database.read);
  await database.forgetDeleted();
}
