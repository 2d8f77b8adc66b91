import {
  OVERDUE_AFTER_MS,
  approvalCalls,
  type BulkOutcome,
} from '@attendance/contract';
import { dateAt } from '@attendance/rules';
import type { FastifyInstance } from 'fastify';
import { ownScope } from '../../organisation/accounts/callers';
import { Refusal } from '../../platform/refusal';
import { route } from '../http/route';
import { decide, reassign, revoke } from '../../features/requests/decisions';
import {
  inboxOf,
  nameDeputy,
  removeDeputy,
} from '../../features/requests/deputies';
import {
  approverPage,
  deputyPage,
} from '../../features/requests/deputy-queries';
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

  route(app, approvalCalls.inbox, async ({ caller, query, now }) =>
    viewPage(
      db.read,
      caller,
      await inboxPage(db.read, await inboxOf(db.read, caller, now), query),
      now,
    ),
  );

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

  route(app, approvalCalls.overdue, async ({ caller, query, now }) =>
    viewPage(
      db.read,
      caller,
      await overduePage(
        db.read,
        caller.companyId,
        now - OVERDUE_AFTER_MS,
        query,
      ),
      now,
    ),
  );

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
      const outcome: BulkOutcome = { approved: [], refused: [] };
      for (const { id, ...seen } of body.requests) {
        try {
          await decide(db, caller, id, { decision: 'approved', ...seen }, now);
          outcome.approved.push(id);
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
          outcome.refused.push({ ...error.bodyIn(language), id });
        }
      }
      return outcome;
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

  route(app, approvalCalls.nameDeputy, ({ caller, body, now }) =>
    db.write(ownScope(caller), tx => nameDeputy(tx, caller, body, now)),
  );

  route(app, approvalCalls.removeDeputy, ({ caller, params }) =>
    db.write(ownScope(caller), tx => removeDeputy(tx, caller, params.id)),
  );
}
