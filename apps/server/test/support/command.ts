import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';
import { Actor } from './actor';
import { newPostgresDatabase } from './databases';
import { furnish } from './world';

const COMMAND = [
  '--import',
  new URL('clock.js', import.meta.url).href,
  fileURLToPath(new URL('../../../../bin/attendance-hris.js', import.meta.url)),
];

/** The built command's clock follows this process's. */
const envWith = env => ({
  ...process.env,
  DATABASE_URL: '',
  TEST_NOW: new Date().toISOString(),
  ...env,
});

export function command(args: string[], env = {}) {
  return promisify(execFile)(process.execPath, [...COMMAND, ...args], {
    env: envWith(env),
  });
}

export async function temporaryFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'attendance-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** Runs the built `serve` until the test ends. `launcher` is a command to run it under. */
export async function spawnServer(
  data: string,
  { args = [], env = {}, launcher = [] } = {},
) {
  const [program, ...rest] = [
    ...launcher,
    process.execPath,
    ...COMMAND,
    'serve',
    '--data',
    data,
    '--port',
    '0',
    ...args,
  ];
  const child = spawn(program, rest, { env: envWith(env) });
  const exited = once(child, 'exit');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    const read = chunk => {
      const match = /Listening on (\S+)\n/.exec((output += chunk));
      if (match) resolve(match[1]);
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    void exited.then(() => reject(new Error(`The server ended: ${output}`)));
  });
  const kill = async (signal: NodeJS.Signals = 'SIGKILL') => {
    child.kill(signal);
    return (await exited)[0];
  };
  onTestFinished(() => void kill());
  return { url, pid: child.pid, kill, output: () => output };
}

/** `init` and `serve` in a new folder, on the run's database, with a furnished company. */
export async function installation(options = {}) {
  const data = options.data ?? (await temporaryFolder());
  const env = {
    DATABASE_URL: (await newPostgresDatabase())?.url ?? '',
    ...options.env,
  };
  const email = 'hr@test.example';
  const { stdout } = await command(
    [
      'init',
      '--data',
      data,
      '--company',
      'Toko Uji',
      '--name',
      'Hana HR',
      '--email',
      email,
      '--json',
    ],
    env,
  );
  const server = await spawnServer(data, { ...options, env });
  const hr = await new Actor(server.url).activate(
    email,
    JSON.parse(stdout).activationCode,
  );
  return {
    data,
    env,
    server,
    company: await furnish(hr),
    /** Starts the server again on the same port. */
    restart: () =>
      spawnServer(data, {
        env,
        args: [...(options.args ?? []), '--port', new URL(server.url).port],
      }),
  };
}
