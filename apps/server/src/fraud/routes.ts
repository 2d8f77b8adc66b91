import { reviewCalls, signalCalls } from '@attendance/contract';
import type { FastifyInstance } from 'fastify';
import { companyScope } from '../accounts/callers';
import { route } from '../http/route';
import { listAttempts } from './attempts';
import { listCases } from './cases';
import { readOverview } from './overview';
import { allowPair, listPairs } from './pairs';
import { reviewMany, reviewOne } from './review';
import { countFlagged } from './review-queries';

export function fraudRoutes(app: FastifyInstance): void {
  const { db } = app.services;

  route(app, reviewCalls.punches, ({ caller, query }) =>
    listCases(db.read, caller, query),
  );

  route(app, reviewCalls.review, ({ caller, params, body, now }) =>
    db.write(companyScope(caller), tx =>
      reviewOne(tx, caller, params.id, body, now),
    ),
  );

  route(app, reviewCalls.reviewMany, ({ caller, body, now }) =>
    db.write(companyScope(caller), tx =>
      reviewMany(tx, caller, body.ids, body, now),
    ),
  );

  route(app, signalCalls.waiting, ({ caller }) =>
    countFlagged(db.read, caller.companyId),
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
