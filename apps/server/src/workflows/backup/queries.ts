import type { Db } from '../../platform/database/database';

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
