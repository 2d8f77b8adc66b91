import { dialectOf } from '../../database/database';
import { createTables } from '../../schema/columns';
import type { Step } from '../changes';

export const operations: Step[] = [
  tx =>
    createTables(tx, dialectOf(tx), {
      nightlyBackup: {
        columns: { dueAt: 'instant', lastAt: 'instant?', failure: 'text?' },
      },
      tasks: {
        columns: {
          id: 'text',
          companyId: 'text',
          kind: 'text',
          total: 'int',
          done: 'int',
          ready: 'int',
          touchedAt: 'instant',
          resumed: 'int',
        },
        primaryKey: ['id'],
      },
      taskSteps: {
        columns: { taskId: 'text', position: 'int', payload: 'text' },
        primaryKey: ['taskId', 'position'],
      },
    }),
];
