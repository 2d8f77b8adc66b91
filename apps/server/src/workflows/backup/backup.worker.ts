import { statSync } from 'node:fs';
import { mkdir, readdir, rm, statfs } from 'node:fs/promises';
import { join } from 'node:path';
import type { NightlyBackups } from '../../platform/services';
import { backUp } from './service';
import { DATABASE_FILE } from '../../platform/storage';

const NIGHTLY = /^nightly-\d{4}-\d\d-\d\d$/;

/** The backups may share the database's disk, where punches fail if they fill it. */
async function assertRoom(
  folder: string,
  ...copies: (string | undefined)[]
): Promise<void> {
  const sizes = copies.map(
    data =>
      statSync(join(data ?? '', DATABASE_FILE), { throwIfNoEntry: false })
        ?.size ?? 0,
  );
  const { bavail, bsize } = await statfs(folder);
  if (bavail * bsize < 2 * Math.max(...sizes))
    throw new Error("The disk has less than twice the database's size free");
}

/** Old backups go only once a new one is whole. It gives the cause of a failure, which a thread cannot throw intact. */
export default async function backUpNight({
  of,
  folder,
  keep,
  name,
}: NightlyBackups & { name: string }): Promise<string | null> {
  try {
    await mkdir(folder, { recursive: true });
    const earlier = (await readdir(folder))
      .filter(each => NIGHTLY.test(each))
      .sort()
      .reverse();
    if (earlier.includes(name)) return null;
    const last = earlier[0] && join(folder, earlier[0]);
    await assertRoom(folder, of.data, last);
    const { missing } = await backUp(of, join(folder, name), last);
    for (const old of earlier.slice(keep - 1))
      await rm(join(folder, old), { recursive: true });
    return missing.length > 0
      ? `${missing.length} files could not be read and were left out`
      : null;
  } catch (error) {
    return (error as Error).message;
  }
}
