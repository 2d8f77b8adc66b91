import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { delimiter, join } from 'node:path';

/** The first of these programs in the given folders or on PATH. */
export function findProgram(names, folders = []) {
  return [...folders, ...process.env.PATH.split(delimiter)]
    .flatMap(folder => names.map(name => join(folder, name)))
    .find(path => existsSync(path));
}

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}
