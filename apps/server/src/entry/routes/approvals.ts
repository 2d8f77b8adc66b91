import { OVERDUE_AFTER_MS, approvalCalls } from '@attendance/contract';
import { dateAt } from '@attendance/rules';
import type { FastifyInstance } from 'fastify';
import { ownScope } from '../../organisation/accounts/callers';
import { route } from '../http/route';
import { decide, reassign } from '../../features/requests/decisions';
import { changeEach } from '../../features/requests/in-bulk';
import { revoke } from '../../features/requests/revoking';
import { rerouteForToday } from '../../features/requests/routing';
import { approverPage } from '../../features/requests/team-queries';
import {
  inboxOf,
  nameDeputy,
  removeDeputy,
} from '../../features/requests/deputies';
import { deputyPage } from '../../features/requests/deputy-queries';
import {
  decidedPage,
  inboxPage,
  overduePage,
  requestPage,
} from '../../features/requests/list-queries';
import { viewPage, viewRequest } from '../../features/requests/views';
import { limitedTo } from '../../organisation/permissions/permissions';

export function approvalRoutes(app: FastifyInstance): void {
  const { db } = app.services;

  route(app, approvalCalls.inbox, async ({ caller, query, now }) => {
    await rerouteForToday(db, caller.companyId, now);
    const inbox = await inboxOf(db.read, caller, now);
    return viewPage(
      db.read,
      caller,
      await inboxPage(db.read, inbox, query),
      now,
    );
  });

  route(app, approvalCalls.decided, async ({ caller, query, now }) =>
    viewPage(db.read, caller, await decidedPage(db.read, caller, query), now),
  );

  route(app, approvalCalls.all, async ({ caller, query, now }) =>
    viewPage(
      db.read,
      caller,
      await requestPage(db.read, caller.companyId, query),
      now,
    ),
  );

  route(app, approvalCalls.overdue, async ({ caller, query, now }) => {
    await rerouteForToday(db, caller.companyId, now);
    const before = now - OVERDUE_AFTER_MS;
    const page = await overduePage(db.read, caller.companyId, before, query);
    return viewPage(db.read, caller, page, now);
  });

  route(app, approvalCalls.decide, async ({ caller, params, body, now }) =>
    viewRequest(
      db.read,
      caller,
      await decide(db, caller, params.id, body, now),
      now,
    ),
  );

  route(
    app,
    approvalCalls.approveMany,
    async ({ caller, body, now, language }) => {
      const { changed, refused } = await changeEach(
        db,
        caller,
        body.requests,
        language,
        (step, { id, ...seen }) =>
          decide(step, caller, id, { ...seen, decision: 'approved' }, now),
      );
      return { approved: changed, refused };
    },
  );

  route(app, approvalCalls.reassign, async ({ caller, params, body, now }) =>
    viewRequest(
      db.read,
      caller,
      await reassign(db, caller, params.id, body, now),
      now,
    ),
  );

  route(app, approvalCalls.revoke, async ({ caller, params, body, now }) =>
    viewRequest(
      db.read,
      caller,
      await revoke(db, caller, params.id, body.reason, now),
      now,
    ),
  );

  route(app, approvalCalls.approvers, ({ caller, query }) =>
    approverPage(db.read, caller.companyId, query),
  );

  // The westernmost date, so that a deputy stays listed until their last day has ended everywhere.
  route(app, approvalCalls.deputies, ({ caller, query, now }) =>
    deputyPage(
      db.read,
      caller.companyId,
      dateAt(now, 'Asia/Jakarta'),
      limitedTo(caller, 'deputy.name'),
      query,
    ),
  );

  route(app, approvalCalls.nameDeputy, async ({ caller, body, now, reply }) => {
    const { deputy, created } = await db.write(ownScope(caller), tx =>
      nameDeputy(tx, caller, body, now),
    );
    if (!created) void reply.code(200);
    return deputy;
  });

  route(app, approvalCalls.removeDeputy, ({ caller, params, now }) =>
    db.write(ownScope(caller), tx => removeDeputy(tx, caller, params.id, now)),
  );
}
