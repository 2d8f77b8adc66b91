/** The phone's files, as path and size. */
export const disk = new Map<string, number>();

function sizeOf(path: string): number {
  if (!disk.has(path)) throw new Error(`ENOENT: no such file, open '${path}'`);
  return disk.get(path);
}

export const fs = {
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/caches',
  mkdir: async () => undefined,
  stat: async path => ({ size: sizeOf(path) }),
  async moveFile(from, to) {
    disk.set(to, sizeOf(from));
    disk.delete(from);
  },
  async unlink(path) {
    const inside = [...disk.keys()].filter(file => file.startsWith(path));
    if (inside.length === 0) sizeOf(path);
    inside.forEach(file => disk.delete(file));
  },
  downloadFile: jest.fn(),
};
