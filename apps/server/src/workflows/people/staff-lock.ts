import type { Database, Db } from '../../platform/database/database';
import { tasksOf } from '../../platform/tasks/queries';
import { untilTasksEnd } from '../../platform/tasks/tasks';
import { employeeImportTask } from '../imports/save';
import { handoverTask } from './handover';

const STAFF_TASKS: string[] = [employeeImportTask.kind, handoverTask.kind];

/**
 * A transaction that changes employees. It never falls between the steps of a long change to the staff,
 * which was checked whole beforehand and must not be refused halfway.
 */
export async function changeStaff<Result>(
  db: Database,
  { companyId }: { companyId: string },
  work: (tx: Db) => Promise<Result>,
): Promise<Result> {
  for (;;) {
    const done = await db.write({ companyId }, async tx => {
      const tasks = await tasksOf(tx, companyId);
      if (tasks.some(({ kind }) => STAFF_TASKS.includes(kind)))
        return undefined;
      return { result: await work(tx) };
    });
    if (done) return done.result;
    await untilTasksEnd(db, companyId);
  }
}
