import { peopleCalls } from '@attendance/contract';
import type { FastifyInstance } from 'fastify';
import { ownScope } from '../../organisation/accounts/callers';
import { loadCompany } from '../../organisation/company/company';
import { mapPage } from '../../platform/database/paging';
import { HR, publish } from '../../organisation/events/publish';
import { changeStaff } from '../../workflows/people/staff-lock';
import { route } from '../http/route';
import { employmentRoutes } from './employment';
import { withNormalPhone } from '../../organisation/people/phone-numbers';
import {
  employeePage,
  updateEmployee,
} from '../../organisation/people/queries';
import { changeEmployee, resetAccessFor } from '../../workflows/people/editing';
import { handOverReports } from '../../workflows/people/handover';
import { hireEmployee } from '../../workflows/people/service';
import { readEmployee, toEmployee } from '../../organisation/people/views';

export function peopleRoutes(app: FastifyInstance): void {
  const { db } = app.services;

  route(app, peopleCalls.profile, ({ caller }) =>
    readEmployee(db.read, caller.companyId, caller.id),
  );

  route(app, peopleCalls.updateProfile, ({ caller, body }) =>
    db.write(ownScope(caller), async tx => {
      await updateEmployee(tx, caller, withNormalPhone(body));
      await publish(tx, caller.companyId, 'people', [caller.id, HR]);
      return readEmployee(tx, caller.companyId, caller.id);
    }),
  );

  route(app, peopleCalls.list, async ({ caller, query }) => {
    const page = await employeePage(db.read, caller.companyId, query);
    const company = await loadCompany(db.read, caller.companyId);
    return mapPage(page, row => toEmployee(company, row));
  });

  route(app, peopleCalls.read, ({ caller, params }) =>
    readEmployee(db.read, caller.companyId, params.id),
  );

  route(app, peopleCalls.create, ({ caller, body, now, reply }) =>
    changeStaff(db, caller, async tx => {
      const { id, activation, created } = await hireEmployee(
        tx,
        caller,
        withNormalPhone(body),
        now,
      );
      if (!created) void reply.code(200);
      return {
        ...(await readEmployee(tx, caller.companyId, id)),
        ...activation,
      };
    }),
  );

  route(app, peopleCalls.update, ({ caller, params: { id }, body, now }) =>
    changeStaff(db, caller, async tx => {
      const changed = await changeEmployee(
        tx,
        caller,
        id,
        withNormalPhone(body),
        now,
      );
      if (changed.before.leaveDate !== changed.after.leaveDate)
        await handOverReports(tx, caller, changed, undefined, now);
      return readEmployee(tx, caller.companyId, id);
    }),
  );

  route(app, peopleCalls.resetAccess, ({ caller, params, now }) =>
    changeStaff(db, caller, tx => resetAccessFor(tx, caller, params.id, now)),
  );

  employmentRoutes(app);
}
