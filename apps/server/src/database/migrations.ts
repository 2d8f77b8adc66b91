import { createTables } from './columns';
import { SYSTEM, dialectOf, type Database, type Db } from './database';
import { tableSpecs } from './tables';

/** Step n takes format n to n + 1. A released step never changes. */
const STEPS: ((tx: Db) => Promise<void>)[] = [
  tx => createTables(tx, dialectOf(tx), tableSpecs),
];

export const FORMAT_VERSION = STEPS.length;

async function storedFormat(tx: Db): Promise<number> {
  await tx.schema
    .createTable('format')
    .ifNotExists()
    .addColumn('version', 'integer', column => column.notNull())
    .execute();
  const row = await tx
    .selectFrom('format')
    .select('version')
    .executeTakeFirst();
  return row?.version ?? 0;
}

/** Brings a database to this program's format, after `backUp` if it holds an older one. */
export async function migrate(
  database: Database,
  backUp: (format: number) => Promise<void>,
  steps = STEPS,
): Promise<void> {
  const found = await database.write(SYSTEM, storedFormat);
  if (found > steps.length) {
    throw new Error(
      `This database has format ${found}, and this program knows only up to ${steps.length}. Install the newer release.`,
    );
  }
  if (found === steps.length) return;
  if (found > 0) await backUp(found);
  await database.write(SYSTEM, async tx => {
    // Another server may have got here first.
    for (const step of steps.slice(await storedFormat(tx))) await step(tx);
    await tx.deleteFrom('format').execute();
    await tx.insertInto('format').values({ version: steps.length }).execute();
  });
}
