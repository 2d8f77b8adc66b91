import { balanceCalls } from '@attendance/contract';
import { dateAt, yearOf, yearRange } from '@attendance/rules';
import type { FastifyInstance } from 'fastify';
import { balanceOf } from '../../days/leave/balance';
import { adjustmentWithId } from '../../days/leave/balance-queries';
import { readDays } from '../../days/read';
import { adjustBalance } from '../../features/requests/adjustments';
import { loadPerson } from '../../organisation/people/person';
import { assertMay } from '../../organisation/permissions/permissions';
import { isRepeat } from '../../platform/repeats';
import { route } from '../http/route';

export function balanceRoutes(app: FastifyInstance): void {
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

  route(app, balanceCalls.adjust, ({ caller, body, now, reply }) => {
    const { companyId } = caller;
    const { id = '', employeeId, year } = body;
    return db.write({ companyId, employeeIds: [employeeId] }, async tx => {
      await assertMay(tx, caller, 'leave.adjust', { id: employeeId });
      if (!isRepeat(await adjustmentWithId(tx, id), employeeId))
        return adjustBalance(tx, caller, body, now);
      void reply.code(200);
      return balanceOf(tx, await loadPerson(tx, companyId, employeeId), year);
    });
  });
}
