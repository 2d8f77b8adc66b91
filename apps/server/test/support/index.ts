import { afterAll, beforeAll } from 'vitest';
import { startServer } from './world';

export * from './world';

/** One server for a test file. Each test makes its own company on it with `newCompany`. */
export function serverForFile(...args: Parameters<typeof startServer>) {
  const server = {} as Awaited<ReturnType<typeof startServer>>;
  beforeAll(async () => void Object.assign(server, await startServer(...args)));
  afterAll(() => server.close());
  return server;
}
