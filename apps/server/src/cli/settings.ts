import { existsSync } from 'node:fs';
import { join } from 'node:path';
import {
  DATABASE_FILE,
  openStorage,
  type Storage,
  type StorageSettings,
} from '../storage';

/** Where the environment says that a data folder's database and files are. */
export function storageSettings(
  data: string,
  { create = false },
): StorageSettings {
  const databaseUrl = process.env.DATABASE_URL || undefined;
  // A mistyped folder must not start an empty company.
  if (!create && !databaseUrl && !existsSync(join(data, DATABASE_FILE))) {
    throw new Error(
      `${data} holds no database. Check the path, or run "attendance-hris init" first.`,
    );
  }
  return { data, databaseUrl };
}

export async function withStorage<Result>(
  data: string,
  options: { create?: boolean },
  work: (storage: Storage) => Promise<Result>,
): Promise<Result> {
  const storage = await openStorage(storageSettings(data, options));
  return work(storage).finally(() => storage.db.close());
}
