// A throwaway PostgreSQL on loopback, for tests.
import { execFileSync } from 'node:child_process';
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findProgram, freePort } from './programs.js';

const DEBIAN = '/usr/lib/postgresql';
const debianFolders = existsSync(DEBIAN)
  ? readdirSync(DEBIAN).map(version => join(DEBIAN, version, 'bin'))
  : [];
const pgCtl = findProgram(['pg_ctl'], debianFolders);

export const hasPostgres = pgCtl !== undefined;

/** Without `sync` it outlives its own crash but not the machine's, which is enough for a test. */
export async function startPostgres({ sync = true } = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'postgres-'));
  // PostgreSQL refuses to run as root.
  const user =
    process.getuid?.() === 0 ? { uid: 65_534, gid: 65_534 } : undefined;
  if (user) chownSync(folder, user.uid, user.gid);
  const run = (...args) =>
    execFileSync(pgCtl, ['-s', '-D', folder, ...args], {
      cwd: folder,
      stdio: 'ignore',
      ...user,
    });
  const port = await freePort();
  const settings = `-p ${port} -k ${folder} -c listen_addresses=127.0.0.1 -c max_connections=300 -c fsync=${sync}`;
  const start = () => run('start', '-l', join(folder, 'log'), '-o', settings);
  const crash = () => run('stop', '-m', 'immediate');
  run('initdb', '-o', '-U postgres -A trust -E UTF8 --no-sync');
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    remove() {
      crash();
      rmSync(folder, { recursive: true });
    },
  };
}
