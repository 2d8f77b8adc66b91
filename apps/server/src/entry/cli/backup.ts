import {
  backUp,
  moveFromSqlite,
  restoreFrom,
  type Copied,
} from '../../workflows/backup/service';
import { storageSettings } from './settings';

function report(done: string, { files, missing }: Copied): void {
  console.log(`${done}. Files copied: ${files}.`);
  if (missing.length > 0) {
    throw new Error(
      `${missing.length} files could not be read and were left out: ${missing.slice(0, 20).join(', ')}`,
    );
  }
}

export async function backup({
  data,
  to,
}: {
  data: string;
  to: string;
}): Promise<void> {
  report(`Backed up to ${to}`, await backUp(storageSettings(data, {}), to));
}

export async function restore({
  data,
  from,
}: {
  data: string;
  from: string;
}): Promise<void> {
  report(
    `Restored from ${from}`,
    await restoreFrom(from, storageSettings(data, { create: true })),
  );
}

export async function moveToPostgres({
  data,
}: {
  data: string;
}): Promise<void> {
  const settings = storageSettings(data, {});
  if (!settings.databaseUrl)
    throw new Error('Set DATABASE_URL to an empty PostgreSQL database.');
  report('Moved to PostgreSQL', await moveFromSqlite(data, settings));
}
