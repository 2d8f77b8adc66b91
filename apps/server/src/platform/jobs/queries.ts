import type { Db } from '../database/database';
import { inserter, prepared } from '../database/prepared';
import type { Row } from '../schema/tables';

export const insertJobs = inserter('jobs', insert =>
  insert.onConflict(conflict => conflict.column('id').doNothing()),
);

export const dueJobs = prepared((db, { now }: { now: number }) =>
  db
    .selectFrom('jobs')
    .selectAll()
    .where('runAt', '<=', now)
    .orderBy('runAt')
    .limit(32),
);

/** Moves a job on, unless another server already has. */
export async function claimJob(
  db: Db,
  job: Row<'jobs'>,
  until: number,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('jobs')
    .set({ runAt: until, attempts: job.attempts + 1 })
    .where('id', '=', job.id)
    .where('runAt', '=', job.runAt)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function rescheduleJob(
  db: Db,
  id: string,
  runAt: number,
): Promise<void> {
  await db.updateTable('jobs').set({ runAt }).where('id', '=', id).execute();
}

export async function deleteJob(db: Db, id: string): Promise<void> {
  await db.deleteFrom('jobs').where('id', '=', id).execute();
}
