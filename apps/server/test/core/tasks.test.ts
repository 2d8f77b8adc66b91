import { expect, test } from 'vitest';
import { forbidden } from '../../src/platform/refusal';
import { tasksOf } from '../../src/platform/tasks/queries';
import {
  defineTask,
  resumeTasks,
  runTask,
  untilTasksEnd,
  startTask,
  untilStartedTasksEnd,
} from '../../src/platform/tasks/tasks';
import { serverForFile } from '../support';

const server = serverForFile();
const quiet = { error: () => undefined };
const resume = () =>
  resumeTasks({ db: server.db, log: quiet }, Date.now() + 60_000);

function recorder(
  failure: (step: number) => Error | undefined = () => undefined,
) {
  const ran = [];
  const task = defineTask('test', async (_tx, step: number) => {
    const error = failure(step);
    if (error) throw error;
    return ran.push(step) * 10;
  });
  return { ran, task };
}

test('other transactions get their turn between the steps of a task, and a reader can wait for its end', async () => {
  const { ran, task } = recorder();
  const running = runTask(server.db, task, 'a', [1, 2, 3, 4, 5, 6, 7, 8]);
  while (ran.length === 0) await new Promise(setImmediate);
  const between = await server.db.write(
    { companyId: 'a' },
    async () => ran.length,
  );
  await untilTasksEnd(server.db, 'a');
  expect([between < 8, ran.length]).toEqual([true, 8]);
  expect(await running).toEqual([10, 20, 30, 40, 50, 60, 70, 80]);
});

test('a task that a fault cut short is finished later, each step once', async () => {
  const faults = [new Error('The disk is full')];
  const { ran, task } = recorder(step =>
    step === 3 ? faults.pop() : undefined,
  );
  await expect(runTask(server.db, task, 'b', [1, 2, 3, 4])).rejects.toThrow(
    'full',
  );
  await resume();
  expect([ran, await tasksOf(server.db.read, 'b')]).toEqual([[1, 2, 3, 4], []]);
});

test('neither a refusal nor a step that always fails keeps a task for ever', async () => {
  for (const [error, resumes] of [
    [forbidden(), 0],
    [new Error('Broken'), 6],
  ]) {
    const { ran, task } = recorder(() => error);
    await expect(runTask(server.db, task, 'c', [1, 2])).rejects.toBe(error);
    const told = [];
    for (let count = 0; count < resumes; count++)
      told.push(...(await resume()));
    expect(told).toEqual(resumes ? ['c'] : []);
    expect([ran, await tasksOf(server.db.read, 'c')]).toEqual([[], []]);
  }
});

test('a task that a transaction starts follows its commit, and is undone with it', async () => {
  const { ran, task } = recorder();
  const start = (steps, fails) =>
    server.db.write({ companyId: 'd' }, async tx => {
      await startTask(tx, task, 'd', steps);
      if (fails) throw forbidden();
    });
  await expect(start([1, 2], true)).rejects.toThrow();
  await start([3, 4], false);
  await untilStartedTasksEnd('d');
  expect(ran).toEqual([3, 4]);
});
