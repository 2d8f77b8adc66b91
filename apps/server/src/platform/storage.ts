import { mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { copyToSqlite } from './database/copy';
import type { Database } from './database/database';
import { migrate } from './migrations/migrate';
import { IN_MEMORY, openSqlite } from './database/sqlite';
import type { S3Settings } from './stores/s3-store';
import { folderStore, memoryStore, type FileStore } from './stores/store';
import { withScratchFolder } from './scratch';

export interface Storage {
  db: Database;
  files: FileStore;
}

export interface StorageSettings {
  /** The data folder. Without one, everything is held in memory. */
  data?: string;
  databaseUrl?: string;
  s3?: S3Settings;
}

export const DATABASE_FILE = 'attendance.sqlite';

/** Opens the database in whatever format it has. Drivers load only when used, which keeps a small server small. */
export async function connectStorage({
  data,
  databaseUrl,
  s3,
}: StorageSettings): Promise<Storage> {
  if (data) await mkdir(data, { recursive: true, mode: 0o700 });
  return {
    db: databaseUrl
      ? (await import('./database/postgres')).openPostgres(databaseUrl)
      : openSqlite(data ? join(data, DATABASE_FILE) : IN_MEMORY),
    files: s3
      ? (await import('./stores/s3-store')).s3Store(s3)
      : data
        ? folderStore(join(data, 'files'))
        : memoryStore(),
  };
}

/** Opens the storage and brings it to this program's format, keeping a copy of an older database. */
export async function openStorage(settings: StorageSettings): Promise<Storage> {
  const storage = await connectStorage(settings);
  const { data = '.' } = settings;
  const backUp = (format: number): Promise<void> =>
    withScratchFolder(data, async scratch => {
      const name = `format-${format}.sqlite`;
      // A failed upgrade's copy would otherwise need room beside this one.
      await rm(join(data, name), { force: true });
      await copyToSqlite(storage.db, join(scratch, name));
      await rename(join(scratch, name), join(data, name));
    });
  try {
    await migrate(storage.db, { backUp });
  } catch (error) {
    await storage.db.close();
    throw error;
  }
  return storage;
}
