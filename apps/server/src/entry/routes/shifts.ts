import { rosterCalls } from '@attendance/contract';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Created } from '../../features/roster/calendar';
import {
  addHoliday,
  changeHoliday,
  holidayAdvice,
  holidaysOf,
  removeHoliday,
} from '../../features/roster/holidays';
import {
  addShift,
  cancelPlannedTimes,
  changeShift,
  listedShift,
} from '../../features/roster/shifts';
import { companyScope } from '../../organisation/accounts/callers';
import { loadCompany } from '../../organisation/company/company';
import { mapPage, slicePage } from '../../platform/database/paging';
import { route } from '../http/route';

function answered<Entity>(
  reply: FastifyReply,
  { entity, created }: Created<Entity>,
): Entity {
  if (!created) void reply.code(200);
  return entity;
}

export function shiftAndHolidayRoutes(app: FastifyInstance): void {
  const { db } = app.services;

  route(app, rosterCalls.shifts, async ({ caller, query, now }) => {
    const company = await loadCompany(db.read, caller.companyId);
    return mapPage(slicePage([...company.shifts.keys()], query), id =>
      listedShift(company, id, now),
    );
  });

  route(app, rosterCalls.createShift, async ({ caller, body, now, reply }) =>
    answered(
      reply,
      await db.write(companyScope(caller), tx =>
        addShift(tx, caller, body, now),
      ),
    ),
  );

  route(app, rosterCalls.updateShift, ({ caller, params, body, now }) =>
    changeShift(db, caller, params.id, body, now),
  );

  route(app, rosterCalls.cancelPlannedTimes, ({ caller, params, now }) =>
    cancelPlannedTimes(db, caller, params, now),
  );

  route(app, rosterCalls.holidayAdvice, async ({ caller, query }) =>
    holidayAdvice(await loadCompany(db.read, caller.companyId), query.year),
  );

  route(app, rosterCalls.holidays, async ({ caller, query }) =>
    slicePage(
      holidaysOf(await loadCompany(db.read, caller.companyId), query.year),
      query,
    ),
  );

  route(app, rosterCalls.createHoliday, async ({ caller, body, now, reply }) =>
    answered(reply, await addHoliday(db, caller, body, now)),
  );

  route(app, rosterCalls.updateHoliday, ({ caller, params, body, now }) =>
    changeHoliday(db, caller, params.id, body, now),
  );

  route(app, rosterCalls.deleteHoliday, ({ caller, params, now }) =>
    removeHoliday(db, caller, params.id, now),
  );
}
