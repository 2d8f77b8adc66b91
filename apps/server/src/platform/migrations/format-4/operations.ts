import { dialectOf, type Db } from '../../database/database';
import { createTables } from '../../schema/columns';
import { type Step, run } from '../changes';

export const operations: Step[] = [
  // Recurring jobs are stored again at the start, under today's names.
  (tx: Db): Promise<void> => run(tx, 'delete from "jobs" where "id" = "kind"'),
  (tx: Db): Promise<void> =>
    run(
      tx,
      `update "jobs" set "kind" = 'check-selfie' where "kind" = 'settle-selfie'`,
    ),
  (tx: Db): Promise<void> =>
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
