import { readFile } from 'node:fs/promises';
import { listen } from '../server';
import { openStorage } from '../../platform/storage';
import { PAGES, stopOnSignal } from './running';
import { storageSettings } from './settings';

export interface ServeOptions {
  data: string;
  host: string;
  port: number;
  terminalPort?: number;
  trustProxy?: string[];
  tlsCert?: string;
  tlsKey?: string;
}

async function certificate({
  tlsCert,
  tlsKey,
}: ServeOptions): Promise<{ cert: Buffer; key: Buffer } | undefined> {
  if (!tlsCert && !tlsKey) return undefined;
  if (!tlsCert || !tlsKey)
    throw new Error('Give --tls-cert and --tls-key together.');
  return { cert: await readFile(tlsCert), key: await readFile(tlsKey) };
}

export async function serve(options: ServeOptions): Promise<void> {
  const https = await certificate(options);
  const storage = await openStorage(storageSettings(options.data, {}));
  const server = await listen(storage, {
    ...options,
    https,
    pages: PAGES,
    logger: { level: 'warn' },
  });
  stopOnSignal(server);
  console.log(`Listening on ${server.url}\nBack office: ${server.url}/office/`);
  if (server.terminalUrl) console.log(`Terminals alone: ${server.terminalUrl}`);
}
