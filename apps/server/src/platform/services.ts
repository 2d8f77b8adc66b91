import type { FastifyBaseLogger } from 'fastify';
import type { Database } from './database/database';
import type { FileStore } from './stores/store';

/** What routes, services and jobs work with. */
export interface Services {
  db: Database;
  files: FileStore;
  log: FastifyBaseLogger;
  terminalPort?: number;
}
