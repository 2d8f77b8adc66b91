import { companyCalls } from '@attendance/contract';
import type { FastifyInstance } from 'fastify';
import { companyScope } from '../../organisation/accounts/callers';
import { readAuditLog } from '../../organisation/audit/log';
import { loadCompany } from '../../organisation/company/company';
import { slicePage } from '../../platform/database/paging';
import { addBranch, changeBranch } from '../../workflows/settings/branches';
import {
  cancelWorkWeek,
  changeSettings,
} from '../../workflows/settings/service';
import { route } from '../http/route';

export function companyRoutes(app: FastifyInstance): void {
  const { db } = app.services;

  route(app, companyCalls.read, async ({ caller, now }) =>
    (await loadCompany(db.read, caller.companyId)).settingsAt(now),
  );

  route(app, companyCalls.update, ({ caller, body, now }) =>
    changeSettings(db, caller, body, now),
  );

  route(app, companyCalls.cancelWorkWeek, ({ caller, params, now }) =>
    cancelWorkWeek(db, caller, params.date, now),
  );

  route(app, companyCalls.branches, async ({ caller, query }) => {
    const { branches } = await loadCompany(db.read, caller.companyId);
    return slicePage([...branches.values()], query);
  });

  route(app, companyCalls.createBranch, ({ caller, body, reply }) =>
    db.write(companyScope(caller), async tx => {
      const { branches } = await loadCompany(tx, caller.companyId);
      if (branches.has(body.id ?? '')) void reply.code(200);
      return addBranch(tx, caller, body);
    }),
  );

  route(app, companyCalls.updateBranch, ({ caller, params, body, now }) =>
    changeBranch(db, caller, params.id, body, now),
  );

  route(app, companyCalls.audit, ({ caller, query }) =>
    readAuditLog(db.read, caller.companyId, query),
  );
}
