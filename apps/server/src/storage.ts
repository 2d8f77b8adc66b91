import { join } from 'node:path';
import { mkdir } from 'node:fs/promises';
import type { Database } from './database/database';
import { migrate } from './database/migrations';
import { openPostgres } from './database/postgres';
import { IN_MEMORY, openSqlite } from './database/sqlite';
import { folderStore, memoryStore, type FileStore } from './files/store';

export interface Storage {
  db: Database;
  files: FileStore;
}

export interface StorageSettings {
  /** The data folder. Without one, everything is held in memory. */
  data?: string;
  databaseUrl?: string;
}

export const DATABASE_FILE = 'attendance.sqlite';

export async function openStorage({
  data,
  databaseUrl,
}: StorageSettings): Promise<Storage> {
  if (data) await mkdir(data, { recursive: true, mode: 0o700 });
  const db = databaseUrl
    ? openPostgres(databaseUrl)
    : openSqlite(data ? join(data, DATABASE_FILE) : IN_MEMORY);
  const files = data ? folderStore(join(data, 'files')) : memoryStore();
  await migrate(db, async () => undefined);
  return { db, files };
}
