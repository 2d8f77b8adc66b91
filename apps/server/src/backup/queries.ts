import { sql } from 'kysely';
import { dialectOf, type Db, type TableReader } from '../database/database';
import { inserter } from '../database/prepared';
import type { Tables } from '../database/tables';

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

/** The files that records still need, or may yet claim. */
export async function liveFileIds(db: Db, now: number): Promise<string[]> {
  const rows = await db
    .selectFrom('files')
    .select('id')
    .where(eb =>
      eb.or([eb('discardAt', 'is', null), eb('discardAt', '>', now)]),
    )
    .execute();
  return rows.map(row => row.id);
}

export async function vacuumInto(db: Db, file: string): Promise<void> {
  await sql`vacuum into ${file}`.execute(db);
}
