import type { TableSpecs } from './columns';

export interface BackupTables {
  /** One row, once a server has run with nightly backups. */
  nightlyBackup: {
    dueAt: number;
    lastAt: number | null;
    /** Why the last try failed. */
    failure: string | null;
  };
}

export const backupTables: TableSpecs = {
  nightlyBackup: {
    columns: { dueAt: 'instant', lastAt: 'instant?', failure: 'text?' },
  },
};
