import Sqlite from 'better-sqlite3';
import { fsyncSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { join } from 'node:path';
import { SYSTEM, type Database } from './database';
import { formatOf, migrate } from '../migrations/migrate';
import { chunksOf } from './prepared';
import { openSqlite } from './sqlite';
import type { FileStore } from '../stores/store';
import { copyRows, sqliteFileOf } from './copy-queries';
import { withScratchFolder } from '../scratch';

/** Copies a database as it stands at one moment, in its own format, into an empty one of either kind. */
export async function copyDatabase(
  from: Database,
  to: Database,
): Promise<void> {
  await migrate(to, { to: await formatOf(from.read) });
  await from.snapshot(batchesOf =>
    to.write(SYSTEM, tx => copyRows(batchesOf, tx)),
  );
}

const PAGES_PER_SYNC = 2000;

/** Syncs as it goes, since one sync of the whole copy would keep the disk from a punch's. */
async function copyPages(from: Database, file: string): Promise<void> {
  const copy = await open(file, 'wx');
  const source = new Sqlite(await sqliteFileOf(from.read), { readonly: true });
  try {
    // An open read keeps one moment in view. Without it, each new punch would restart the copy.
    source.exec('begin; select 1 from sqlite_master');
    await source.backup(file, {
      progress() {
        fsyncSync(copy.fd);
        return PAGES_PER_SYNC;
      },
    });
    await copy.sync();
  } finally {
    source.close();
    await copy.close();
  }
}

/** Every backup is a SQLite file, so that it can be restored to either kind of database. */
export async function copyToSqlite(
  from: Database,
  file: string,
): Promise<void> {
  if (from.dialect === 'sqlite') return copyPages(from, file);
  const to = openSqlite(file);
  await copyDatabase(from, to).finally(() => to.close());
}

/** `copyDatabase` in the last format. The source stays as it is: a copy in `folder` is migrated. */
export async function copyUpgraded(
  from: Database,
  to: Database,
  folder: string,
): Promise<void> {
  await withScratchFolder(folder, async scratch => {
    const file = join(scratch, 'copy.sqlite');
    await copyToSqlite(from, file);
    const copy = openSqlite(file);
    await migrate(copy)
      .then(() => copyDatabase(copy, to))
      .finally(() => copy.close());
  });
}

/** Gives the ids that could not be read. */
export async function copyFiles(
  ids: string[],
  from: FileStore,
  to: FileStore,
): Promise<string[]> {
  const unread: string[] = [];
  for (const group of chunksOf(ids, 16)) {
    await Promise.all(
      group.map(id =>
        from.get(id).then(
          bytes => to.put(id, bytes),
          () => unread.push(id),
        ),
      ),
    );
  }
  return unread;
}
