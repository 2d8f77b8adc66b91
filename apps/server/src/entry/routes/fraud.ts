import { reviewCalls, signalCalls } from '@attendance/contract';
import type { FastifyInstance } from 'fastify';
import { companyScope } from '../../organisation/accounts/callers';
import { route } from '../http/route';
import { listAttempts } from '../../features/clocking/fraud/attempts';
import { listCases } from '../../features/clocking/fraud/cases';
import { readOverview } from '../../features/clocking/fraud/overview';
import { allowPair, listPairs } from '../../features/clocking/fraud/pairs';
import { reviewMany, reviewOne } from '../../features/clocking/fraud/review';
import {
  countFlagged,
  punchPage,
  queuePage,
  type Reviewer,
} from '../../features/clocking/fraud/review-queries';
import {
  limitedTo,
  type User,
} from '../../organisation/permissions/permissions';

const reachOf = (user: User): Reviewer => ({
  companyId: user.companyId,
  managerId: limitedTo(user, 'punch.review_place'),
});

export function fraudRoutes(app: FastifyInstance): void {
  const { db } = app.services;

  route(app, reviewCalls.punches, async ({ caller, query }) =>
    listCases(
      db.read,
      caller,
      await punchPage(db.read, caller.companyId, query),
    ),
  );

  route(app, reviewCalls.queue, async ({ caller, query }) =>
    listCases(
      db.read,
      caller,
      await queuePage(db.read, reachOf(caller), query),
    ),
  );

  route(app, reviewCalls.review, ({ caller, params, body, now }) =>
    db.write(companyScope(caller), tx =>
      reviewOne(tx, caller, params.id, body, now),
    ),
  );

  route(app, reviewCalls.undo, ({ caller, params, now }) =>
    db.write(companyScope(caller), tx =>
      reviewOne(tx, caller, params.id, { decision: 'undo' }, now),
    ),
  );

  route(app, reviewCalls.reviewMany, ({ caller, body, now }) =>
    reviewMany(db, caller, body.ids, body, now),
  );

  route(app, signalCalls.waiting, ({ caller }) =>
    countFlagged(db.read, reachOf(caller)),
  );

  route(app, signalCalls.attempts, ({ caller, query }) =>
    listAttempts(db.read, caller.companyId, query),
  );

  route(app, signalCalls.overview, ({ caller, query, now }) =>
    readOverview(db.read, caller.companyId, query.days, now),
  );

  route(app, signalCalls.pairs, ({ caller, query }) =>
    listPairs(db.read, caller.companyId, query),
  );

  route(app, signalCalls.allowPair, ({ caller, params, body }) =>
    db.write(companyScope(caller), tx =>
      allowPair(tx, caller, params.id, body.allowed),
    ),
  );
}
