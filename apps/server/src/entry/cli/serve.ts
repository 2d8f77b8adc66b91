import { join } from 'node:path';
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
  backups?: string;
  keepBackups: number;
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
  const {
    data,
    backups: folder = join(data, 'backups'),
    keepBackups: keep,
  } = options;
  const settings = storageSettings(data, {});
  const storage = await openStorage(settings);
  const server = await listen(storage, {
    ...options,
    https,
    nightlyBackups: keep > 0 ? { of: settings, folder, keep } : undefined,
    pages: PAGES,
    logger: { level: 'warn' },
  });
  stopOnSignal(server);
  console.log(
    `Listening on ${server.url}\nBack office: ${server.url}/office/\nSelf-service: ${server.url}/me/`,
  );
  if (server.terminalUrl) console.log(`Terminals alone: ${server.terminalUrl}`);
}
