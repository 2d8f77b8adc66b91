import { requestCalls } from '@attendance/contract';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route';
import { openRequest } from '../../features/requests/access';
import { approvalRoutes } from './approvals';
import {
  briefingOn,
  previewRequest,
  workDayOf,
} from '../../features/requests/briefing';
import { leaveRoutes } from './leave';
import { requestPage } from '../../features/requests/list-queries';
import {
  cancelRequest,
  createRequest,
  editRequest,
} from '../../features/requests/service';
import { viewPage, viewRequest } from '../../features/requests/views';

export function requestRoutes(app: FastifyInstance): void {
  const { db } = app.services;

  route(app, requestCalls.list, async ({ caller, query, now }) =>
    viewPage(
      db.read,
      caller,
      await requestPage(db.read, caller.companyId, {
        ...query,
        employeeId: caller.id,
      }),
      now,
    ),
  );

  route(app, requestCalls.create, async ({ caller, body, now, reply }) => {
    const { row, created } = await createRequest(db, caller, body, now);
    if (!created) void reply.code(200);
    return viewRequest(db.read, caller, row, now);
  });

  route(app, requestCalls.preview, ({ caller, body, query, now }) =>
    previewRequest(db.read, caller, body, query.replaces, now),
  );

  route(app, requestCalls.workDay, ({ caller, params, now }) =>
    workDayOf(db, caller, params.date, now),
  );

  route(app, requestCalls.read, async ({ caller, params, now }) => {
    const { row } = await openRequest(db.read, caller, params.id, now);
    return viewRequest(db.read, caller, row, now);
  });

  route(app, requestCalls.briefing, ({ caller, params, now }) =>
    briefingOn(db.read, caller, params.id, now),
  );

  route(app, requestCalls.update, async ({ caller, params, body, now }) =>
    viewRequest(
      db.read,
      caller,
      await editRequest(db, caller, params.id, body, now),
      now,
    ),
  );

  route(app, requestCalls.cancel, async ({ caller, params, now }) =>
    viewRequest(
      db.read,
      caller,
      await cancelRequest(db, caller, params.id, now),
      now,
    ),
  );

  approvalRoutes(app);
  leaveRoutes(app);
}
