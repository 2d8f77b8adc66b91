import {
  apiKeyCalls,
  exportCalls,
  monthCalls,
  recapCalls,
  summaryCalls,
} from '@attendance/contract';
import { HOUR, monthOf, type Month } from '@attendance/rules';
import type { FastifyInstance } from 'fastify';
import { companyScope, maySee, type Caller } from '../accounts/callers';
import { forbidden } from '../http/refusal';
import { download, route } from '../http/route';
import { loadPerson } from '../people/person';
import { todayOf } from '../punches/context';
import { issueApiKey, revokeApiKey, toApiKey } from './api-keys';
import { readChecklist } from './checklist';
import { FREEZE_JOB, closeMonth, freezeMonth, reopenMonth } from './close';
import { exportMonth } from './export/service';
import { loadPeriod, periodOf, toMonthState, type Period } from './period';
import { liveApiKeys } from './queries';
import { branchTotals, recapGrid } from './recap';
import { purgeOldSelfies } from './retention';
import { readSummary } from './summary';

/** HR sees the company, and an approver their reports. */
const managerIn = ({ id, role }: Caller): string | undefined =>
  role === 'hr' ? undefined : id;

export function monthRoutes(app: FastifyInstance): void {
  const { db } = app.services;
  const periodFor = (
    caller: { companyId: string },
    params: { month: Month },
  ): Promise<Period> => loadPeriod(db.read, caller.companyId, params.month);

  app.jobs.handle<{ companyId: string; month: Month }>(
    FREEZE_JOB,
    ({ companyId, month }) => freezeMonth(db, companyId, month),
  );
  app.jobs.every('purge-selfies', HOUR, () =>
    purgeOldSelfies(app.services, Date.now()),
  );

  route(app, summaryCalls.read, async ({ caller, query, now }) => {
    const { person, company } = await loadPerson(
      db.read,
      caller.companyId,
      query.employeeId ?? caller.id,
    );
    if (!maySee(caller, person)) throw forbidden();
    const month =
      query.month ??
      monthOf(todayOf(company, person, now), company.settings.cutoffDay);
    return readSummary(db, periodOf(company, month), person, now);
  });

  route(app, recapCalls.grid, async ({ caller, params, query, now }) =>
    recapGrid(
      db,
      await periodFor(caller, params),
      { ...query, managerId: managerIn(caller) },
      now,
    ),
  );

  route(app, recapCalls.branches, async ({ caller, params, now }) => ({
    items: await branchTotals(
      db,
      await periodFor(caller, params),
      managerIn(caller),
      now,
    ),
    next: null,
  }));

  route(app, monthCalls.read, async ({ caller, params }) =>
    toMonthState(db.read, await periodFor(caller, params)),
  );

  route(app, monthCalls.checklist, async ({ caller, params, now }) =>
    readChecklist(db, await periodFor(caller, params), now),
  );

  route(app, monthCalls.close, async ({ caller, params, body, now }) => {
    await closeMonth(db, caller, params.month, body, now);
    return toMonthState(db.read, await periodFor(caller, params));
  });

  route(app, monthCalls.reopen, async ({ caller, params, body, now }) => {
    await reopenMonth(db, caller, params.month, body.reason, now);
    return toMonthState(db.read, await periodFor(caller, params));
  });

  route(
    app,
    exportCalls.download,
    async ({ caller, params, query, language, now, reply }) =>
      download(
        reply,
        await exportMonth(
          db,
          caller,
          await periodFor(caller, params),
          { ...query, language },
          now,
        ),
      ),
  );

  route(app, apiKeyCalls.list, async ({ caller }) => ({
    items: (await liveApiKeys(db.read, caller.companyId)).map(toApiKey),
    next: null,
  }));

  route(app, apiKeyCalls.create, ({ caller, body, now }) =>
    db.write(companyScope(caller), tx =>
      issueApiKey(tx, caller, body.name, now),
    ),
  );

  route(app, apiKeyCalls.revoke, ({ caller, params, now }) =>
    db.write(companyScope(caller), tx =>
      revokeApiKey(tx, caller, params.id, now),
    ),
  );
}
