import { InvalidArgumentError } from 'commander';
import { fileURLToPath } from 'node:url';
import type { RunningServer } from '../server';

/** The built pages stand beside the built server. */
export const PAGES = fileURLToPath(new URL('..', import.meta.url));
export const DEFAULT_PORT = 8080;
const GRACE_MS = 20_000;

export function parsePort(text: string): number {
  if (/^\d+$/.test(text) && Number(text) <= 65_535) return Number(text);
  throw new InvalidArgumentError('A port is a number from 0 to 65535.');
}

export function parseCount(text: string): number {
  if (/^\d+$/.test(text)) return Number(text);
  throw new InvalidArgumentError('Give a whole number, such as 7.');
}

export function stopOnSignal(server: RunningServer): void {
  const stop = (): void => {
    setTimeout(() => process.exit(1), GRACE_MS);
    void server.stop().then(() => process.exit(0));
  };
  process.once('SIGINT', stop).once('SIGTERM', stop);
}
