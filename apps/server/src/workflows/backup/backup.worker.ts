import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { NightlyBackups } from '../../platform/services';
import { backUp } from './service';

const NIGHTLY = /^nightly-\d{4}-\d\d-\d\d$/;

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
    const { missing } = await backUp(
      of,
      join(folder, name),
      earlier[0] && join(folder, earlier[0]),
    );
    for (const old of earlier.slice(keep - 1))
      await rm(join(folder, old), { recursive: true });
    return missing.length > 0
      ? `${missing.length} files could not be read and were left out`
      : null;
  } catch (error) {
    return (error as Error).message;
  }
}
