import {
  SYSTEM,
  dialectOf,
  type Database,
  type Db,
} from '../database/database';
import { createTables } from '../schema/columns';
import { tableSpecs } from '../schema/tables';
import type { Step } from './changes';
import { toFormat1 } from './format-1';
import { toFormat2 } from './format-2';
import { toFormat3 } from './format-3';
import { toFormat4 } from './format-4';
import { compact } from '../database/copy-queries';

/** A released step never changes: a new column or table is a new step, beside its change to the schema. */
const STEPS: Step[] = [toFormat1, toFormat2, toFormat3, toFormat4];
export const FORMAT = STEPS.length;

const createSchema: Step = tx => createTables(tx, dialectOf(tx), tableSpecs);

/** 0 for an empty database. A later release's format is refused. */
export async function formatOf(db: Db): Promise<number> {
  const tables = await db.introspection.getTables();
  if (!tables.some(table => table.name === 'format')) return 0;
  const { version } = await db
    .selectFrom('format')
    .select('version')
    .executeTakeFirstOrThrow();
  if (version > FORMAT) {
    throw new Error(
      `This database has format ${version}, and this program knows only up to ${FORMAT}. Install the newer release.`,
    );
  }
  return version;
}

/** Brings a database to a format in one transaction, after `backUp` if it holds an older one. */
export async function migrate(
  database: Database,
  {
    to = FORMAT,
    backUp,
  }: { to?: number; backUp?(format: number): Promise<void> } = {},
): Promise<void> {
  const stored = await formatOf(database.read);
  if (stored === to) return;
  if (stored > 0) {
    await compact(database);
    await backUp?.(stored);
  }
  await database.write(SYSTEM, async tx => {
    // Another server may have got here first.
    const from = await formatOf(tx);
    const steps =
      from === 0 && to === FORMAT ? [createSchema] : STEPS.slice(from, to);
    for (const step of steps) await step(tx);
    await tx.schema
      .createTable('format')
      .ifNotExists()
      .addColumn('version', 'integer')
      .execute();
    await tx.deleteFrom('format').execute();
    await tx.insertInto('format').values({ version: to }).execute();
  });
}
