import {
  apiKeyCalls,
  exportCalls,
  monthCalls,
  recapCalls,
  remedyCalls,
  reportCalls,
  summaryCalls,
  type ReportScope,
} from '@attendance/contract';
import { monthOf, totalsOf, type Instant, type Month } from '@attendance/rules';
import type { FastifyInstance } from 'fastify';
import { companyScope, type Caller } from '../../organisation/accounts/callers';
import { loadCompany } from '../../organisation/company/company';
import { slicePage } from '../../platform/database/paging';
import { download, route } from '../http/route';
import { loadPerson } from '../../organisation/people/person';
import { todayOf } from '../../features/clocking/punches/context';
import {
  issueApiKey,
  listApiKeys,
  revokeApiKey,
  takeOverApiKey,
} from '../../workflows/months/api-keys';
import { readChecklist } from '../../workflows/months/checklist';
import { checklistItems } from '../../workflows/months/checklist-items';
import { dayCasesOn } from '../../workflows/months/day-cases';
import { applyRemedies } from '../../workflows/months/remedies';
import { orNotFound } from '../../platform/refusal';
import { closeMonth } from '../../workflows/months/close';
import { reopenMonth } from '../../workflows/months/reopen';
import { exportReport } from '../../workflows/months/export/report';
import { exportMonth } from '../../workflows/months/export/service';
import {
  loadPeriod,
  periodOf,
  toMonthState,
  type Period,
} from '../../workflows/months/period';
import { branchTotals, recapGrid } from '../../workflows/months/recap';
import { reportBranches, reportRows } from '../../workflows/months/report';
import { readSummary } from '../../workflows/months/summary';
import {
  limitedTo,
  assertMay,
} from '../../organisation/permissions/permissions';

export function monthRoutes(app: FastifyInstance): void {
  const { db } = app.services;
  const periodFor = (
    caller: { companyId: string },
    params: { month: Month },
  ): Promise<Period> => loadPeriod(db.read, caller.companyId, params.month);

  route(app, summaryCalls.read, async ({ caller, query, now }) => {
    const { person, company } = await loadPerson(
      db.read,
      caller.companyId,
      query.employeeId ?? caller.id,
    );
    await assertMay(db.read, caller, 'attendance.read', person);
    const month =
      query.month ??
      monthOf(todayOf(company, person, now), company.settings.cutoffDay);
    return readSummary(db, periodOf(company, month), person, now);
  });

  route(app, recapCalls.grid, async ({ caller, params, query, now }) =>
    recapGrid(
      db,
      await periodFor(caller, params),
      { ...query, managerId: limitedTo(caller, 'attendance.read') },
      now,
    ),
  );

  route(app, recapCalls.branches, async ({ caller, params, now }) => ({
    items: await branchTotals(
      db,
      await periodFor(caller, params),
      limitedTo(caller, 'attendance.read'),
      now,
    ),
    next: null,
  }));

  async function reportFor(
    caller: Caller,
    { from, to, branchId, by }: ReportScope,
    now: Instant,
  ) {
    const company = await loadCompany(db.read, caller.companyId);
    const managerId = limitedTo(caller, 'attendance.read');
    const scope = { from, to, branchId, by, managerId };
    return { company, rows: await reportRows(db, company, scope, now) };
  }

  route(app, reportCalls.read, async ({ caller, query, now }) => {
    const { company, rows } = await reportFor(caller, query, now);
    return {
      ...slicePage(rows, query),
      totals: totalsOf(rows),
      branches: reportBranches(company, rows),
    };
  });

  route(
    app,
    reportCalls.download,
    async ({ caller, query, language, now, reply }) => {
      const { company, rows } = await reportFor(caller, query, now);
      return download(
        reply,
        await exportReport(db, caller, company, rows, { ...query, language }),
      );
    },
  );

  route(app, monthCalls.read, async ({ caller, params, now }) =>
    toMonthState(db.read, await periodFor(caller, params), now),
  );

  route(app, monthCalls.checklist, async ({ caller, params, now }) =>
    readChecklist(db, await periodFor(caller, params), now),
  );

  route(app, remedyCalls.unsettled, async ({ caller, params, query, now }) =>
    checklistItems(db, caller, await periodFor(caller, params), query, now),
  );

  route(app, remedyCalls.day, async ({ caller, query, now }) => {
    const { person, company } = await loadPerson(
      db.read,
      caller.companyId,
      query.employeeId,
    );
    const [dayCase] = await dayCasesOn(db, company, [person], query.date, now);
    return orNotFound(dayCase);
  });

  route(app, remedyCalls.apply, ({ caller, body, language, now }) =>
    applyRemedies(db, caller, body, language, now),
  );

  route(app, monthCalls.close, async ({ caller, params, body, now }) => {
    await closeMonth(db, caller, params.month, body, now);
    return toMonthState(db.read, await periodFor(caller, params), now);
  });

  route(app, monthCalls.reopen, async ({ caller, params, body, now }) => {
    await reopenMonth(db, caller, params.month, body.reason, now);
    return toMonthState(db.read, await periodFor(caller, params), now);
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
    items: await listApiKeys(db.read, caller.companyId),
    next: null,
  }));

  route(app, apiKeyCalls.create, async ({ caller, body, now, reply }) => {
    const key = await db.write(companyScope(caller), tx =>
      issueApiKey(tx, caller, body, now),
    );
    if (key.token === null) void reply.code(200);
    return key;
  });

  route(app, apiKeyCalls.takeOver, ({ caller, params }) =>
    db.write(companyScope(caller), tx => takeOverApiKey(tx, caller, params.id)),
  );

  route(app, apiKeyCalls.revoke, ({ caller, params, now }) =>
    db.write(companyScope(caller), tx =>
      revokeApiKey(tx, caller, params.id, now),
    ),
  );
}
