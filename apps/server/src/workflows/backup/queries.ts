import type { Db } from '../../platform/database/database';
import type { Row } from '../../platform/schema/tables';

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

export function nightlyState(
  db: Db,
): Promise<Row<'nightlyBackup'> | undefined> {
  return db.selectFrom('nightlyBackup').selectAll().executeTakeFirst();
}

export async function saveNightlyState(
  tx: Db,
  state: Row<'nightlyBackup'>,
): Promise<void> {
  await tx.deleteFrom('nightlyBackup').execute();
  await tx.insertInto('nightlyBackup').values(state).execute();
}
