import type { Updateable } from 'kysely';
import type { Db } from '../database/database';
import { inserter } from '../database/prepared';
import type { Row, Tables } from '../schema/tables';

export const insertTasks = inserter('tasks');
export const insertSteps = inserter('taskSteps');

export async function updateTask(
  tx: Db,
  id: string,
  change: Updateable<Tables['tasks']>,
): Promise<void> {
  await tx
    .updateTable('tasks')
    .set({ ...change, touchedAt: Date.now() })
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow();
}

/** Removes a step and gives it, unless another server already has. */
export async function takeStep(
  tx: Db,
  taskId: string,
  position: number,
): Promise<string | undefined> {
  const step = await tx
    .deleteFrom('taskSteps')
    .where('taskId', '=', taskId)
    .where('position', '=', position)
    .returning('payload')
    .executeTakeFirst();
  return step?.payload;
}

export async function deleteTask(tx: Db, id: string): Promise<void> {
  await tx.deleteFrom('taskSteps').where('taskId', '=', id).execute();
  await tx.deleteFrom('tasks').where('id', '=', id).execute();
}

export function tasksOf(db: Db, companyId: string): Promise<Row<'tasks'>[]> {
  return db
    .selectFrom('tasks')
    .selectAll()
    .where('companyId', '=', companyId)
    .execute();
}

export function tasksUntouchedSince(
  db: Db,
  since: number,
): Promise<Row<'tasks'>[]> {
  return db
    .selectFrom('tasks')
    .selectAll()
    .where('touchedAt', '<', since)
    .orderBy('touchedAt')
    .execute();
}
