import { dayCalls } from '@attendance/contract';
import type { FastifyInstance } from 'fastify';
import { confirmDays } from '../../days/confirm';
import { countWorkedDays } from '../../days/worked';
import { companyScope } from '../../organisation/accounts/callers';
import { loadCompany } from '../../organisation/company/company';
import { route } from '../http/route';

export function dayRoutes(app: FastifyInstance): void {
  const { db } = app.services;

  route(app, dayCalls.worked, async ({ caller, query }) =>
    countWorkedDays(
      db.read,
      await loadCompany(db.read, caller.companyId),
      query,
    ),
  );

  route(app, dayCalls.confirm, ({ caller, body }) =>
    db.write(companyScope(caller), async tx => {
      const company = await loadCompany(tx, caller.companyId);
      return {
        changed: await confirmDays(
          tx,
          company,
          caller,
          body.days,
          body.confirmed,
        ),
      };
    }),
  );
}
