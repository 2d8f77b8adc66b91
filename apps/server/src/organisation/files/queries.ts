import type { Db } from '../../platform/database/database';
import {
  chunksOf,
  inserter,
  ofCompany,
} from '../../platform/database/prepared';
import type { Row } from '../../platform/schema/tables';
import type { PersonRef } from '../people/queries';
import type { FilePurpose } from '../../platform/schema/files';

export type FileRow = Row<'files'>;

export const insertFiles = inserter('files');

/** A file that has not been discarded. */
export async function findFile(
  db: Db,
  companyId: string,
  id: string,
): Promise<FileRow | undefined> {
  const file = await db
    .selectFrom('files')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .executeTakeFirst();
  return file && (file.discardAt ?? Infinity) > Date.now() ? file : undefined;
}

/** A person's files, or those of one purpose, also the ones that no record has claimed. */
export async function fileIdsOf(
  db: Db,
  { id, companyId }: PersonRef,
  purpose?: FilePurpose,
): Promise<string[]> {
  let query = db
    .selectFrom('files')
    .select('id')
    .where('ownerId', '=', id)
    .where(ofCompany('files', companyId));
  if (purpose) query = query.where('purpose', '=', purpose);
  return (await query.execute()).map(row => row.id);
}

async function setDiscardAt(
  db: Db,
  companyId: string,
  ids: readonly string[],
  discardAt: number | null,
): Promise<void> {
  for (const chunk of chunksOf(ids)) {
    await db
      .updateTable('files')
      .set({ discardAt })
      .where('companyId', '=', companyId)
      .where('id', 'in', chunk)
      .execute();
  }
}

/** Keeps saved files for good, in the transaction that stores the record which needs them. */
export function keepFiles(
  tx: Db,
  companyId: string,
  ids: readonly string[],
): Promise<void> {
  return setDiscardAt(tx, companyId, ids, null);
}

/** The files are gone to readers at once, and their bytes within a minute. */
export function discardFiles(
  tx: Db,
  companyId: string,
  ids: readonly string[],
): Promise<void> {
  return setDiscardAt(tx, companyId, ids, 0);
}

export async function discardedFileIds(db: Db, now: number): Promise<string[]> {
  const rows = await db
    .selectFrom('files')
    .select('id')
    .where('discardAt', '<=', now)
    .limit(500)
    .execute();
  return rows.map(row => row.id);
}

export async function deleteFileRows(db: Db, ids: string[]): Promise<void> {
  await db.deleteFrom('files').where('id', 'in', ids).execute();
}
