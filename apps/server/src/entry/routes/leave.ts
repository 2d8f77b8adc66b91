import { approvalCalls, leaveKindCalls } from '@attendance/contract';
import { monthRange } from '@attendance/rules';
import type { FastifyInstance } from 'fastify';
import { companyScope } from '../../organisation/accounts/callers';
import { mapPage } from '../../platform/database/paging';
import { route } from '../http/route';
import {
  addKind,
  changeKind,
  leaveKinds,
  titleOf,
} from '../../features/requests/kinds';
import { teamLeavePage } from '../../features/requests/list-queries';
import { limitedTo } from '../../organisation/permissions/permissions';
import { balanceRoutes } from './balance';

export function leaveRoutes(app: FastifyInstance): void {
  const { db } = app.services;

  balanceRoutes(app);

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
