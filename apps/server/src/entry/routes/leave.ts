import {
  approvalCalls,
  balanceCalls,
  leaveKindCalls,
} from '@attendance/contract';
import { dateAt, monthRange, yearOf, yearRange } from '@attendance/rules';
import type { FastifyInstance } from 'fastify';
import { companyScope } from '../../organisation/accounts/callers';
import { mapPage } from '../../platform/database/paging';
import { readDays } from '../../days/read';
import { route } from '../http/route';
import { loadPerson } from '../../organisation/people/person';
import { adjustBalance } from '../../features/requests/adjustments';
import {
  addKind,
  changeKind,
  leaveKinds,
  titleOf,
} from '../../features/requests/kinds';
import { teamLeavePage } from '../../features/requests/list-queries';
import {
  limitedTo,
  assertMay,
} from '../../organisation/permissions/permissions';
import { balanceOf } from '../../days/leave/balance';

export function leaveRoutes(app: FastifyInstance): void {
  const { db } = app.services;

  route(app, balanceCalls.read, async ({ caller, query, now }) => {
    const owner = await loadPerson(
      db.read,
      caller.companyId,
      query.employeeId ?? caller.id,
    );
    const { company, person } = owner;
    await assertMay(db.read, caller, 'attendance.read', person);
    const year =
      query.year ?? yearOf(dateAt(now, company.zoneOf(person.branchId)));
    // A window that has closed since can turn a day of leave into a worked one.
    await readDays(db, company, [person], yearRange(year), now);
    return balanceOf(db.read, owner, year);
  });

  route(app, balanceCalls.adjust, ({ caller, body, now }) =>
    db.write(
      { companyId: caller.companyId, employeeIds: [body.employeeId] },
      tx => adjustBalance(tx, caller, body, now),
    ),
  );

  route(app, approvalCalls.calendar, async ({ caller, query }) => {
    const { companyId } = caller;
    const team = {
      companyId,
      branchId: query.branchId,
      managerId: limitedTo(caller, 'attendance.read'),
    };
    const kinds = await leaveKinds(db.read, companyId);
    return mapPage(
      await teamLeavePage(db.read, team, monthRange(query.month, null), query),
      row => {
        const { id, employeeId, employeeName, type, halfDay, status } = row;
        return {
          id,
          employeeId,
          employeeName,
          type,
          halfDay,
          status,
          title: titleOf(row, kinds),
          start: row.fromDate,
          end: row.toDate,
        };
      },
    );
  });

  route(app, leaveKindCalls.list, async ({ caller }) => ({
    items: await leaveKinds(db.read, caller.companyId),
    next: null,
  }));

  route(app, leaveKindCalls.create, async ({ caller, body, reply }) => {
    const { kind, created } = await db.write(companyScope(caller), tx =>
      addKind(tx, caller, body),
    );
    if (!created) void reply.code(200);
    return kind;
  });

  route(app, leaveKindCalls.update, ({ caller, params, body }) =>
    db.write(companyScope(caller), tx =>
      changeKind(tx, caller, params.id, body),
    ),
  );
}
