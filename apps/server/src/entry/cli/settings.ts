import { existsSync } from 'node:fs';
import { join } from 'node:path';
import {
  DATABASE_FILE,
  openStorage,
  type Storage,
  type StorageSettings,
} from '../../platform/storage';

/** Where the environment says that a data folder's database and files are. */
export function storageSettings(
  data: string,
  { create }: { create?: boolean },
): StorageSettings {
  const databaseUrl = process.env.DATABASE_URL || undefined;
  // A mistyped folder must not start an empty company.
  if (!create && !databaseUrl && !existsSync(join(data, DATABASE_FILE))) {
    throw new Error(
      `${data} holds no database. Check the path, or run "attendance-hris init" first.`,
    );
  }
  return { data, databaseUrl, s3: s3Settings() };
}

function s3Settings(): StorageSettings['s3'] {
  if (!process.env.S3_BUCKET) return undefined;
  const setting = (name: string): string => {
    const value = process.env[name];
    if (!value) throw new Error(`S3_BUCKET is set, so ${name} is needed too.`);
    return value;
  };
  return {
    bucket: setting('S3_BUCKET'),
    endpoint: setting('S3_ENDPOINT'),
    accessKeyId: setting('S3_ACCESS_KEY_ID'),
    secretAccessKey: setting('S3_SECRET_ACCESS_KEY'),
    region: process.env.S3_REGION || 'us-east-1',
  };
}

export async function withStorage<Result>(
  data: string,
  options: { create?: boolean },
  work: (storage: Storage) => Promise<Result>,
): Promise<Result> {
  const storage = await openStorage(storageSettings(data, options));
  return work(storage).finally(() => storage.db.close());
}
