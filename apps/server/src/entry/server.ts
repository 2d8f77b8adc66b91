import type { FastifyInstance } from 'fastify';
import { buildApp, buildTerminalApp, type AppOptions } from './app';
import type { Storage } from '../platform/storage';

export interface ListenOptions extends AppOptions {
  host: string;
  port: number;
}

export interface RunningServer {
  url: string;
  terminalUrl?: string;
  /** Finishes the calls and jobs under way, then closes the storage. */
  stop(): Promise<void>;
}

/** Closing ends only the connections that are idle already. A busy one must not then wait for another call. */
function drain(app: FastifyInstance): Promise<undefined> {
  app.server.keepAliveTimeout = 1;
  return app.close();
}

/** Starts the server and its jobs. `extend` may add routes first. */
export async function listen(
  storage: Storage,
  options: ListenOptions,
  extend?: (app: FastifyInstance) => Promise<void>,
): Promise<RunningServer> {
  const { host, port, terminalPort } = options;
  const terminals =
    terminalPort === undefined
      ? undefined
      : await buildTerminalApp(storage, options);
  const terminalUrl = await terminals?.listen({ host, port: terminalPort });
  const app = await buildApp(storage, {
    ...options,
    terminalPort: terminalUrl
      ? Number(new URL(terminalUrl).port || 80)
      : undefined,
  });
  await extend?.(app);
  await app.jobs.start();
  const url = await app.listen({ host, port, backlog: 4096 });
  return {
    url,
    terminalUrl,
    async stop() {
      await Promise.all([drain(app), terminals && drain(terminals)]);
      await storage.db.close();
    },
  };
}
