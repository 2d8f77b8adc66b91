import type { TableSpecs } from './columns';

export interface JobTables {
  jobs: {
    id: string;
    kind: string;
    /** JSON. */
    payload: string;
    /** A server claims a job by moving this past the time that it needs. */
    runAt: number;
    attempts: number;
  };
}

export const jobTables: TableSpecs = {
  jobs: {
    columns: {
      id: 'text',
      kind: 'text',
      payload: 'text',
      runAt: 'instant',
      attempts: 'int',
    },
    primaryKey: ['id'],
    indexes: [['runAt']],
  },
};
