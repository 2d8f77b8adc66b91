import { companyCalls, type AuditEntry } from '@attendance/contract';
import { toIso } from '@attendance/rules';
import type { FastifyInstance } from 'fastify';
import { companyScope } from '../../organisation/accounts/callers';
import { mapPage, slicePage } from '../../platform/database/paging';
import { route } from '../http/route';
import { loadCompany } from '../../organisation/company/company';
import { auditPage } from '../../organisation/company/queries';
import {
  addBranch,
  changeBranch,
  changeSettings,
} from '../../workflows/settings/service';

export function companyRoutes(app: FastifyInstance): void {
  const { db } = app.services;

  route(
    app,
    companyCalls.read,
    async ({ caller }) =>
      (await loadCompany(db.read, caller.companyId)).settings,
  );

  route(app, companyCalls.update, ({ caller, body, now }) =>
    db.write(companyScope(caller), tx => changeSettings(tx, caller, body, now)),
  );

  route(app, companyCalls.branches, async ({ caller, query }) => {
    const { branches } = await loadCompany(db.read, caller.companyId);
    return slicePage([...branches.values()], query);
  });

  route(app, companyCalls.createBranch, ({ caller, body }) =>
    db.write(companyScope(caller), tx => addBranch(tx, caller, body)),
  );

  route(app, companyCalls.updateBranch, ({ caller, params, body, now }) =>
    db.write(companyScope(caller), tx =>
      changeBranch(tx, caller, params.id, body, now),
    ),
  );

  route(app, companyCalls.audit, async ({ caller, query }) =>
    mapPage(
      await auditPage(db.read, caller.companyId, query),
      ({ companyId, ...row }) => ({
        ...row,
        at: toIso(row.at),
        detail: JSON.parse(row.detail) as AuditEntry['detail'],
      }),
    ),
  );
}
