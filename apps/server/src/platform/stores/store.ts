import { mkdir, open, readFile, rm, writeFile, link } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** Where files' bytes live. A file is written once and never changed. */
export interface FileStore {
  /** Resolves once the bytes are durable. */
  put(id: string, bytes: Buffer): Promise<void>;
  get(id: string): Promise<Buffer>;
  remove(id: string): Promise<void>;
}

const pathIn = (folder: string, id: string): string =>
  join(folder, id.slice(0, 2), id);

/** Lets a second folder store share a file's bytes on disk. It tells whether the first had the file and could share it. */
export async function shareFile(
  id: string,
  from: string,
  to: string,
): Promise<boolean> {
  await mkdir(dirname(pathIn(to, id)), { recursive: true, mode: 0o700 });
  return link(pathIn(from, id), pathIn(to, id)).then(
    () => true,
    () => false,
  );
}

export function folderStore(folder: string): FileStore {
  const pathOf = (id: string): string => pathIn(folder, id);
  return {
    async put(id, bytes) {
      const path = pathOf(id);
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      await writeFile(path, bytes, { mode: 0o600, flush: true });
      // Windows cannot sync a folder, and needs no such sync.
      if (process.platform === 'win32') return;
      const parent = await open(dirname(path));
      await parent.sync().finally(() => parent.close());
    },
    get: id => readFile(pathOf(id)),
    remove: id => rm(pathOf(id), { force: true }),
  };
}

export function memoryStore(): FileStore {
  const files = new Map<string, Buffer>();
  return {
    put: async (id, bytes) => void files.set(id, bytes),
    get: async id =>
      files.get(id) ?? Promise.reject(new Error(`No file ${id}`)),
    remove: async id => void files.delete(id),
  };
}
