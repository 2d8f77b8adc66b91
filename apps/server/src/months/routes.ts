import { summaryCalls } from '@attendance/contract';
import { monthOf, monthRange, toIso, totalsOf } from '@attendance/rules';
import type { FastifyInstance } from 'fastify';
import { maySee } from '../accounts/callers';
import { readDays, toDayView } from '../days/read';
import { forbidden } from '../http/refusal';
import { route } from '../http/route';
import { loadPerson } from '../people/person';
import { todayOf } from '../punches/context';
import { punchesOf } from '../punches/queries';
import { toPunch } from '../punches/views';

export function monthRoutes(app: FastifyInstance): void {
  const { db } = app.services;

  route(app, summaryCalls.read, async ({ caller, query, now }) => {
    const { person, company } = await loadPerson(
      db.read,
      caller.companyId,
      query.employeeId ?? caller.id,
    );
    if (!maySee(caller, person)) throw forbidden();
    const { cutoffDay } = company.settings;
    const month =
      query.month ?? monthOf(todayOf(company, person, now), cutoffDay);
    const range = monthRange(month, cutoffDay);
    const [days = []] = await readDays(db, company, [person], range, now);
    const lock = company.lockOn(range.from);
    return {
      id: `${person.id}_${month}`,
      employeeId: person.id,
      month,
      ...range,
      ...totalsOf(days),
      locked: lock !== undefined,
      exportedAt: lock?.exportedAt ? toIso(lock.exportedAt) : null,
      days: days.map(day => toDayView(company, day)),
      punches: (await punchesOf(db.read, person, range)).map(row =>
        toPunch(company, row),
      ),
    };
  });
}
