import Sqlite from 'better-sqlite3';
import { existsSync, readdirSync } from 'node:fs';
import { rename, access, rm } from 'node:fs/promises';
import { join, resolve, dirname } from 'node:path';
import { allCompanyIds } from '../../organisation/company/queries';
import { formatOf } from '../../platform/migrations/migrate';
import { openSqlite } from '../../platform/database/sqlite';
import { folderStore, shareFile } from '../../platform/stores/store';
import {
  DATABASE_FILE,
  connectStorage,
  type Storage,
  type StorageSettings,
} from '../../platform/storage';
import {
  copyDatabase,
  copyFiles,
  copyToSqlite,
  copyUpgraded,
} from '../../platform/database/copy';
import { liveFileIds } from './queries';
import { withScratchFolder } from '../../platform/scratch';

export interface Copied {
  files: number;
  /** Files that the database lists but that could not be read. */
  missing: string[];
}

async function using<Result>(
  settings: StorageSettings,
  work: (storage: Storage) => Promise<Result>,
): Promise<Result> {
  const storage = await connectStorage(settings);
  return work(storage).finally(() => storage.db.close());
}

/** A backup is itself a data folder. It appears under its name only once it is whole, and shares the bytes of the files that an `earlier` one has. */
export async function backUp(
  settings: StorageSettings,
  to: string,
  earlier?: string,
): Promise<Copied> {
  if (existsSync(to) && readdirSync(to).length > 0) {
    throw new Error(
      `${to} is not empty. Name a new folder, so that no earlier backup is overwritten.`,
    );
  }
  return withScratchFolder(dirname(resolve(to)), async partial => {
    const copied = await using(settings, async live => {
      if ((await formatOf(live.db.read)) === 0)
        throw new Error(
          'The database is empty, so there is nothing to back up.',
        );
      await copyToSqlite(live.db, join(partial, DATABASE_FILE));
      const ids = await using({ data: partial }, ({ db }) =>
        liveFileIds(db.read, Date.now()),
      );
      const fresh: string[] = [];
      for (const id of ids) {
        const shared =
          earlier &&
          (await shareFile(id, join(earlier, 'files'), join(partial, 'files')));
        if (!shared) fresh.push(id);
      }
      const unread = await copyFiles(
        fresh,
        live.files,
        folderStore(join(partial, 'files')),
      );
      // A file that someone deleted in the meantime is no loss.
      const stillLive = new Set(
        unread.length > 0 ? await liveFileIds(live.db.read, Date.now()) : [],
      );
      return {
        files: ids.length - unread.length,
        missing: unread.filter(id => stillLive.has(id)),
      };
    });
    // A run on another machine may have taken this folder for a killed one's.
    await access(join(partial, DATABASE_FILE));
    await rename(partial, to);
    return copied;
  });
}

/** Fills storage that holds no company. The database comes last and in one transaction, so a failure can be retried. */
export async function restoreFrom(
  from: string,
  settings: StorageSettings,
): Promise<Copied> {
  const file = join(from, DATABASE_FILE);
  if (!existsSync(file))
    throw new Error(
      `${from} holds no ${DATABASE_FILE}, so it is not a backup.`,
    );
  const source = openSqlite(file, { readonly: true });
  return using(settings, async target => {
    if (
      (await formatOf(target.db.read)) > 0 &&
      (await allCompanyIds(target.db.read)).length > 0
    ) {
      throw new Error(
        'The target already holds a company. Restore into a new folder or an empty database.',
      );
    }
    const format = await formatOf(source.read);
    const inPlace =
      !settings.s3 && resolve(from) === resolve(settings.data ?? '');
    const ids = inPlace ? [] : await liveFileIds(source.read, Date.now());
    // A bucket, or a folder that has files already, may hold the only copy of some.
    const ownFolder =
      !settings.s3 && !existsSync(join(settings.data ?? '', 'files'));
    try {
      const missing = await copyFiles(
        ids,
        folderStore(join(from, 'files')),
        target.files,
      );
      const targetIsNewer = (await formatOf(target.db.read)) > format;
      await (targetIsNewer
        ? copyUpgraded(source, target.db, settings.data ?? '')
        : copyDatabase(source, target.db));
      return { files: ids.length - missing.length, missing };
    } catch (error) {
      if (ownFolder)
        await rm(join(settings.data ?? '', 'files'), {
          recursive: true,
          force: true,
        });
      throw error;
    }
  }).finally(() => source.close());
}

/** Moves a data folder's SQLite database to PostgreSQL, and sets the old file aside so that no server starts on it. */
export async function moveFromSqlite(
  data: string,
  settings: StorageSettings,
): Promise<Copied> {
  const file = join(data, DATABASE_FILE);
  if (!existsSync(file)) throw new Error(`${data} holds no ${DATABASE_FILE}.`);
  const alone = new Sqlite(file, { timeout: 0 });
  try {
    // Leaving WAL mode works only when no other process has the file open.
    alone.pragma('journal_mode = DELETE');
  } catch {
    throw new Error(
      'A server is using this folder. Stop it first, or its new punches would be left behind.',
    );
  } finally {
    alone.close();
  }
  const copied = await restoreFrom(data, settings);
  await rename(file, `${file}.moved`);
  return copied;
}
