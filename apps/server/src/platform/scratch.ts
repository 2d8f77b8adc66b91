import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

const PREFIX = '.attendance-partial-';

function isAnotherLiveProcess(pid: number): boolean {
  try {
    // In a container every run has the same id.
    return pid !== process.pid && process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EPERM';
  }
}

/** Gives `work` a new folder within `parent`, and removes it afterwards. Those that killed runs left there go first. */
export async function withScratchFolder<Result>(
  parent: string,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const remove = (folder: string) =>
    rm(folder, { recursive: true, force: true });
  await mkdir(parent, { recursive: true });
  for (const name of await readdir(parent)) {
    if (
      name.startsWith(PREFIX) &&
      !isAnotherLiveProcess(parseInt(name.slice(PREFIX.length)))
    )
      await remove(join(parent, name));
  }
  const folder = await mkdtemp(join(parent, `${PREFIX}${process.pid}-`));
  return work(folder).finally(() => remove(folder));
}
