import { SECOND, type Instant } from '@attendance/rules';
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { chunksOf } from '../database/prepared';
import { loggable } from '../logging';
import { Refusal } from '../refusal';
import type { Row } from '../schema/tables';
import type { Services } from '../services';
import { giveWay } from './give-way';
import {
  deleteTask,
  insertSteps,
  insertTasks,
  takeStep,
  tasksOf,
  tasksUntouchedSince,
  updateTask,
} from './queries';
import { databaseOf, type Database, type Db } from '../database/database';
import type { TaskKind } from './kinds';

/** A task that has made no step for this long has lost its server. */
const STALLED_AFTER = 15 * SECOND;
/** A step that fails this often never will pass, and must not keep the month from closing. */
const MOST_RESUMES = 5;
const STEPS_STORED_AT_ONCE = 16;

/** A kind of change that is too long for one transaction. Its steps are stored, so they are plain JSON. */
export interface Task<Step = never, Result = unknown> {
  kind: TaskKind;
  run(tx: Db, step: Step, companyId: string): Promise<Result>;
}

const defined = new Map<string, Task>();

/** Call it as its module loads, so that a server that has just started can finish what another began. */
export function defineTask<Step, Result>(
  kind: TaskKind,
  run: Task<Step, Result>['run'],
): Task<Step, Result> {
  defined.set(kind, { kind, run });
  return { kind, run };
}

/** A task's own rows need no lock on its company. */
const keepBooks = (
  db: Database,
  id: string,
  work: (tx: Db) => Promise<unknown>,
) => db.write({ companyId: id }, work);

function newTask(
  { kind }: Task,
  companyId: string,
  total: number,
): Row<'tasks'> {
  const id = randomUUID();
  const touchedAt = Date.now();
  return {
    id,
    companyId,
    kind,
    total,
    done: 0,
    ready: 0,
    touchedAt,
    resumed: 0,
  };
}

const stepRows = (
  taskId: string,
  steps: [number, unknown][],
): Row<'taskSteps'>[] =>
  steps.map(([position, step]) => ({
    taskId,
    position,
    payload: JSON.stringify(step),
  }));

async function storeSteps(
  db: Database,
  task: Row<'tasks'>,
  steps: readonly unknown[],
): Promise<void> {
  const { id: taskId } = task;
  await keepBooks(db, taskId, tx => insertTasks(tx, [task]));
  for (const chunk of chunksOf([...steps.entries()], STEPS_STORED_AT_ONCE)) {
    const rows = stepRows(taskId, chunk);
    await keepBooks(db, taskId, async tx => {
      await insertSteps(tx, rows);
      await updateTask(tx, taskId, {
        ready: rows.at(-1)?.position === steps.length - 1 ? 1 : 0,
      });
    });
    await giveWay();
  }
}

async function runSteps<Step, Result>(
  db: Database,
  task: Task<Step, Result>,
  { id, companyId, done, total }: Row<'tasks'>,
): Promise<Result[]> {
  const results: Result[] = [];
  try {
    for (let position = done; position < total; position++) {
      await db.write({ companyId }, async tx => {
        const step = await takeStep(tx, id, position);
        if (step === undefined) return;
        results.push(await task.run(tx, JSON.parse(step) as Step, companyId));
        await (position + 1 === total
          ? deleteTask(tx, id)
          : updateTask(tx, id, { done: position + 1, resumed: 0 }));
      });
      await giveWay();
    }
  } catch (error) {
    // A refusal would only be repeated. After a fault, the steps that are left wait for `resumeTasks`.
    if (error instanceof Refusal)
      await keepBooks(db, id, tx => deleteTask(tx, id));
    throw error;
  }
  return results;
}

/**
 * Runs each step in a transaction of its own, with other calls in between. Check the whole
 * input first: once a step has run, the rest follow even if this server is killed.
 */
export async function runTask<Step, Result>(
  db: Database,
  task: Task<Step, Result>,
  companyId: string,
  steps: readonly Step[],
): Promise<Result[]> {
  if (steps.length <= 1)
    return Promise.all(
      steps.map(step =>
        db.write({ companyId }, tx => task.run(tx, step, companyId)),
      ),
    );
  const row = newTask(task, companyId, steps.length);
  await storeSteps(db, row, steps);
  return runSteps(db, task, row);
}

/** The tasks that this server's transactions have left to run. */
const started = new Map<Promise<unknown>, { companyId: string; at: number }>();

/** `runTask` from inside a transaction. A single step runs in it; more are stored with it, and follow its commit. */
export async function startTask<Step>(
  tx: Db,
  task: Task<Step>,
  companyId: string,
  steps: readonly Step[],
): Promise<void> {
  if (steps.length <= 1) {
    for (const step of steps) await task.run(tx, step, companyId);
    return;
  }
  const row = newTask(task, companyId, steps.length);
  await insertTasks(tx, [{ ...row, ready: 1 }]);
  await insertSteps(tx, stepRows(row.id, [...steps.entries()]));
  const db = databaseOf(tx);
  const running = db
    // This waits for `tx` to end, which may yet be undone.
    .write({ companyId }, later => tasksOf(later, companyId))
    .then(async stored => {
      await giveWay();
      return stored.some(({ id }) => id === row.id) && runSteps(db, task, row);
    })
    .finally(() => started.delete(running));
  started.set(running, { companyId, at: performance.now() });
  // With nobody waiting, `resumeTasks` meets the fault again and logs it.
  running.catch(() => undefined);
}

/** Lets a call answer only once what it set going can be read. `since` is the call's own start, by `performance.now()`. */
export async function untilStartedTasksEnd(
  companyId: string,
  since = 0,
): Promise<void> {
  for (const [running, task] of started)
    if (task.companyId === companyId && task.at >= since) await running;
}

/** For whoever must not read half of a change. */
export async function untilTasksEnd(
  db: Database,
  companyId: string,
): Promise<void> {
  while ((await tasksOf(db.read, companyId)).length > 0) await setTimeout(50);
}

/**
 * Finishes the tasks that a kill or a fault cut short, and gives the companies of those that had to be given up.
 * One that was not yet stored whole changed nothing, and is simply dropped.
 */
export async function resumeTasks(
  { db, log }: Services,
  now: Instant,
): Promise<string[]> {
  const givenUp: string[] = [];
  for (const row of await tasksUntouchedSince(db.read, now - STALLED_AFTER)) {
    const { id, companyId, kind, ready, resumed } = row;
    const task = defined.get(kind);
    if (task && ready && resumed < MOST_RESUMES) {
      await keepBooks(db, id, tx =>
        updateTask(tx, id, { resumed: resumed + 1 }),
      );
      await runSteps(db, task, row).catch((error: unknown) => {
        log.error({ ...loggable(error), task: kind }, 'A task failed');
        if (error instanceof Refusal) givenUp.push(companyId);
      });
    } else {
      if (ready) givenUp.push(companyId);
      await keepBooks(db, id, tx => deleteTask(tx, id));
    }
  }
  return givenUp;
}
