import { unzipSync } from 'fflate';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { temporaryFolder } from '../support/command';

/** Written by 0.1.0, 0.2.0 and 0.3.0, through `make-backup.ts`. */
export const RELEASED_FORMATS = [1, 2, 3];

/** A release's backup in a folder of its own, and what that release's users saw. */
export async function backupOf(format: number) {
  const folder = await temporaryFolder();
  const { 'seen.json': seen, ...files } = unzipSync(
    readFileSync(new URL(`backups/format-${format}.zip`, import.meta.url)),
  );
  for (const [name, bytes] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    writeFileSync(join(folder, name), bytes);
  }
  return {
    folder,
    seen: JSON.parse(Buffer.from(seen).toString(), (key, value) =>
      key === 'exportedAt' ? undefined : value,
    ),
  };
}
