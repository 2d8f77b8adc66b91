import type { FastifyBaseLogger } from 'fastify';
import type { Database } from './database/database';
import type { FileStore } from './stores/store';
import type { StorageSettings } from './storage';

export interface NightlyBackups {
  of: StorageSettings;
  folder: string;
  keep: number;
}

/** What routes, services and jobs work with. */
export interface Services {
  db: Database;
  files: FileStore;
  log: FastifyBaseLogger;
  terminalPort?: number;
  nightlyBackups?: NightlyBackups;
}
