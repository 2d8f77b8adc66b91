import {
  requestCalls,
  type LeaveRequest,
  type RequestFields,
} from '@attendance/contract';
import type { FastifyInstance } from 'fastify';
import { route, type Call } from '../http/route';
import { openRequest } from '../../features/requests/access';
import { approvalRoutes } from './approvals';
import {
  briefingOn,
  colleaguesOn,
  previewRequest,
  workDayOf,
} from '../../features/requests/briefing';
import { leaveRoutes } from './leave';
import { teamRequestRoutes } from './requests-team';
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

  async function create(
    {
      caller,
      now,
      reply,
    }: Pick<Call<typeof requestCalls.create>, 'caller' | 'now' | 'reply'>,
    fields: RequestFields,
  ): Promise<LeaveRequest> {
    const { row, created } = await createRequest(db, caller, fields, now);
    if (!created) void reply.code(200);
    return viewRequest(db.read, caller, row, now);
  }

  route(app, requestCalls.create, call => create(call, call.body));

  route(app, requestCalls.withdraw, call =>
    create(call, {
      ...call.body,
      type: 'withdrawal',
      requestId: call.params.id,
    }),
  );

  route(app, requestCalls.preview, ({ caller, body, query, now }) =>
    previewRequest(db.read, caller, body, query.replaces, now),
  );

  route(app, requestCalls.workDay, ({ caller, params, query, now }) =>
    workDayOf(db, caller, query.employeeId ?? caller.id, params.date, now),
  );

  route(app, requestCalls.colleagues, ({ caller, query }) =>
    colleaguesOn(db.read, caller, query),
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
  teamRequestRoutes(app);
}
