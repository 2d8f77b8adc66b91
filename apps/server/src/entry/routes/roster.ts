import { rosterCalls, type RosterChange } from '@attendance/contract';
import type { FastifyInstance } from 'fastify';
import { companyScope } from '../../organisation/accounts/callers';
import { loadCompany } from '../../organisation/company/company';
import { mapPage, slicePage } from '../../platform/database/paging';
import { route } from '../http/route';
import {
  assignShift,
  clearAssignments,
  copyWeek,
  rotateCrews,
  type Filled,
} from '../../features/roster/assignments';
import { rosterGrid } from '../../features/roster/grid';
import {
  addHoliday,
  changeHoliday,
  holidayAdvice,
  holidaysOf,
  removeHoliday,
} from '../../features/roster/holidays';
import {
  addShift,
  changeShift,
  listedShift,
} from '../../features/roster/shifts';

const counted = ({ assigned, cleared }: Filled): RosterChange => ({
  assigned: assigned.length,
  cleared,
});

export function rosterRoutes(app: FastifyInstance): void {
  const { db } = app.services;

  route(app, rosterCalls.shifts, async ({ caller, query, now }) => {
    const company = await loadCompany(db.read, caller.companyId);
    return mapPage(slicePage([...company.shifts.keys()], query), id =>
      listedShift(company, id, now),
    );
  });

  route(app, rosterCalls.createShift, ({ caller, body, now }) =>
    db.write(companyScope(caller), tx => addShift(tx, caller, body, now)),
  );

  route(app, rosterCalls.updateShift, ({ caller, params, body, now }) =>
    db.write(companyScope(caller), tx =>
      changeShift(tx, caller, params.id, body, now),
    ),
  );

  route(app, rosterCalls.assign, async ({ caller, body, now }) => {
    const { assigned } = await db.write(companyScope(caller), tx =>
      assignShift(tx, caller, body, now),
    );
    const items = assigned.map(({ employeeId, date, shiftId }) => ({
      id: `${employeeId}_${date}`,
      employeeId,
      date,
      shiftId,
    }));
    return { items, next: null };
  });

  route(app, rosterCalls.clear, ({ caller, body, now }) =>
    db
      .write(companyScope(caller), tx =>
        clearAssignments(tx, caller, body, now),
      )
      .then(counted),
  );

  route(app, rosterCalls.copyWeek, ({ caller, body, now }) =>
    db
      .write(companyScope(caller), tx => copyWeek(tx, caller, body, now))
      .then(counted),
  );

  route(app, rosterCalls.rotate, ({ caller, body, now }) =>
    db
      .write(companyScope(caller), tx => rotateCrews(tx, caller, body, now))
      .then(counted),
  );

  route(app, rosterCalls.grid, async ({ caller, query }) =>
    rosterGrid(db.read, await loadCompany(db.read, caller.companyId), query),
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

  route(app, rosterCalls.createHoliday, ({ caller, body, now }) =>
    db.write(companyScope(caller), tx =>
      addHoliday(tx, caller, { branchId: null, ...body }, now),
    ),
  );

  route(app, rosterCalls.updateHoliday, ({ caller, params, body, now }) =>
    db.write(companyScope(caller), tx =>
      changeHoliday(tx, caller, params.id, body, now),
    ),
  );

  route(app, rosterCalls.deleteHoliday, ({ caller, params, now }) =>
    db.write(companyScope(caller), tx =>
      removeHoliday(tx, caller, params.id, now),
    ),
  );
}
