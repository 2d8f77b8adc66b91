import { MAX_ASSIGNMENTS, rosterCalls } from '@attendance/contract';
import { changedFrom, spanOf, startHistory } from '@attendance/rules';
import type { FastifyInstance } from 'fastify';
import { randomUUID } from 'node:crypto';
import { companyScope } from '../accounts/callers';
import { audit } from '../company/audit';
import { loadCompany, reviseCompany } from '../company/company';
import { mapPage, slicePage } from '../database/paging';
import { recount, recountFrom, recountStored } from '../days/recount';
import { EVERYONE, publish } from '../events/publish';
import { found, tooLarge } from '../http/refusal';
import { route } from '../http/route';
import { loadPeople } from '../people/person';
import {
  deleteHoliday,
  insertHolidays,
  saveAssignments,
  saveShifts,
} from './queries';

export function rosterRoutes(app: FastifyInstance): void {
  const { db } = app.services;

  route(app, rosterCalls.shifts, async ({ caller, query }) => {
    const company = await loadCompany(db.read, caller.companyId);
    return mapPage(slicePage([...company.shifts.keys()], query), id =>
      company.shift(id),
    );
  });

  route(app, rosterCalls.createShift, ({ caller, body }) =>
    db.write(companyScope(caller), async tx => {
      const { companyId } = caller;
      const { name, ...times } = body;
      const id = randomUUID();
      await saveShifts(tx, [
        { id, companyId, name, times: JSON.stringify(startHistory(times)) },
      ]);
      await audit(tx, caller, 'shift.create', id, body);
      await publish(tx, companyId, 'roster', [EVERYONE]);
      return (await reviseCompany(tx, companyId)).shift(id);
    }),
  );

  route(app, rosterCalls.updateShift, ({ caller, params: { id }, body, now }) =>
    db.write(companyScope(caller), async tx => {
      const { companyId } = caller;
      const before = await loadCompany(tx, companyId);
      const shift = found(before.shifts.get(id));
      const { name = shift.name, from: given, ...times } = body;
      const from = before.changeDate(given, now);
      await saveShifts(tx, [
        {
          id,
          companyId,
          name,
          times: JSON.stringify(changedFrom(shift.times, from, times)),
        },
      ]);
      const company = await reviseCompany(tx, companyId);
      await recountFrom(tx, company, from, now);
      await audit(tx, caller, 'shift.change', id, body);
      await publish(tx, companyId, 'roster', [EVERYONE]);
      return company.shift(id);
    }),
  );

  route(app, rosterCalls.assign, ({ caller, body, now }) =>
    db.write(companyScope(caller), async tx => {
      const { companyId } = caller;
      const { employeeIds, shiftId } = body;
      const dates = [...new Set(body.dates)];
      const company = await loadCompany(tx, companyId);
      company.assertOpen(...dates);
      if (employeeIds.length * dates.length > MAX_ASSIGNMENTS)
        throw tooLarge(String(MAX_ASSIGNMENTS));
      if (shiftId) found(company.shifts.get(shiftId));
      const people = await loadPeople(tx, companyId, employeeIds);
      found(people[new Set(employeeIds).size - 1]);
      const rows = people.flatMap(({ id: employeeId }) =>
        dates.map(date => ({ companyId, employeeId, date, shiftId })),
      );
      await saveAssignments(tx, rows);
      await recount(tx, company, people, spanOf(dates), now);
      await audit(tx, caller, 'roster.assign', shiftId, {
        people: people.length,
        ...spanOf(dates),
      });
      await publish(tx, companyId, 'roster', [EVERYONE]);
      return {
        items: rows.map(({ companyId: _, ...row }) => ({
          ...row,
          id: `${row.employeeId}_${row.date}`,
        })),
        next: null,
      };
    }),
  );

  route(app, rosterCalls.holidays, async ({ caller, query }) => {
    const { holidays } = await loadCompany(db.read, caller.companyId);
    const inYear = holidays.filter(({ date }) =>
      date.startsWith(String(query.year ?? '')),
    );
    return mapPage(
      slicePage(inYear, query),
      ({ companyId, ...holiday }) => holiday,
    );
  });

  route(
    app,
    rosterCalls.createHoliday,
    ({ caller, body: { date, name, branchId = null }, now }) =>
      db.write(companyScope(caller), async tx => {
        const { companyId } = caller;
        const before = await loadCompany(tx, companyId);
        before.assertOpen(date);
        if (branchId) found(before.branches.get(branchId));
        const holiday = { id: randomUUID(), date, name, branchId };
        await insertHolidays(tx, [{ ...holiday, companyId }]);
        await recountStored(
          tx,
          await reviseCompany(tx, companyId),
          { from: date, to: date },
          now,
        );
        await audit(tx, caller, 'holiday.create', holiday.id, { date, name });
        await publish(tx, companyId, 'roster', [EVERYONE]);
        return holiday;
      }),
  );

  route(app, rosterCalls.deleteHoliday, ({ caller, params: { id }, now }) =>
    db.write(companyScope(caller), async tx => {
      const { companyId } = caller;
      const before = await loadCompany(tx, companyId);
      const { date, name } = found(
        before.holidays.find(holiday => holiday.id === id),
      );
      before.assertOpen(date);
      await deleteHoliday(tx, companyId, id);
      await recountStored(
        tx,
        await reviseCompany(tx, companyId),
        { from: date, to: date },
        now,
      );
      await audit(tx, caller, 'holiday.delete', id, { date, name });
      await publish(tx, companyId, 'roster', [EVERYONE]);
    }),
  );
}
