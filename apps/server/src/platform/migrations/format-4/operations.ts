import { dialectOf } from '../../database/database';
import { createTables } from '../../schema/columns';
import { type Step, run } from '../changes';

export const operations: Step[] = [
  // Recurring jobs are stored again at the start, under today's names.
  tx => run(tx, 'delete from "jobs" where "id" = "kind"'),
  tx =>
    run(
      tx,
      `update "jobs" set "kind" = 'check-selfie' where "kind" = 'settle-selfie'`,
    ),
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
