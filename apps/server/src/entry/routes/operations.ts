import { operationCalls } from '@attendance/contract';
import type { FastifyInstance } from 'fastify';
import product from '../../../../../package.json' with { type: 'json' };
import { writeProbe } from '../../platform/probe';
import { tasksOf } from '../../platform/tasks/queries';
import { readBackupState } from '../../workflows/backup/nightly';
import { route } from '../http/route';
import { peopleToRecount } from '../../days/catch-up';

export function operationRoutes(app: FastifyInstance): void {
  const { db } = app.services;
  const assertWritable = writeProbe(app.services);

  route(app, operationCalls.health, async () => {
    await assertWritable();
    return { status: 'ok' as const, version: product.version };
  });

  route(app, operationCalls.backups, ({ now }) =>
    readBackupState(app.services, now),
  );

  route(app, operationCalls.progress, async ({ caller }) => {
    const tasks = await tasksOf(db.read, caller.companyId);
    const sum = (key: 'done' | 'total'): number =>
      tasks.reduce((total, task) => total + task[key], 0);
    return {
      done: sum('done'),
      total: sum('total'),
      peopleToRecount: await peopleToRecount(db.read, caller.companyId),
    };
  });
}
