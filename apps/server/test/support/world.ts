import {
  companyCalls,
  peopleCalls,
  rosterCalls,
  summaryCalls,
} from '@attendance/contract';
import type { FastifyInstance } from 'fastify';
import { randomUUID } from 'node:crypto';
import { buildApp, type AppOptions } from '../../src/entry/app';
import { foundCompany } from '../../src/workflows/founding/founding';
import { openStorage } from '../../src/platform/storage';
import { Actor } from './actor';
import { setTime } from './clock.js';
import { newPostgresDatabase } from './databases';

export { Actor, PASSWORD } from './actor';
export { instant, iso, setTime } from './clock.js';

export const JAKARTA = {
  name: 'Jakarta',
  lat: -6.2,
  lng: 106.8,
  radiusM: 100,
  timeZone: 'Asia/Jakarta',
} as const;

/** The real server on a free port, in memory or on the run's PostgreSQL. Jobs run only through `app.jobs.runDue()`. */
export async function startServer(
  options: AppOptions = {},
  extend?: (app: FastifyInstance) => Promise<void>,
) {
  const postgres = await newPostgresDatabase();
  const storage = await openStorage({ databaseUrl: postgres?.url });
  const app = await buildApp(storage, {
    logger: { level: 'error' },
    ...options,
  });
  await extend?.(app);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return {
    app,
    url,
    ...storage,
    async close() {
      app.server.closeAllConnections();
      await app.close();
      await storage.db.close();
      await postgres?.drop();
    },
  };
}

/** Gives a company's HR user a Jakarta branch, Day and Night shifts, and no holidays. */
export async function furnish(hr: Actor, { holidays = false } = {}) {
  const branch = await hr.call(companyCalls.createBranch, { body: JAKARTA });
  const shift = (name, start, end) =>
    hr.call(rosterCalls.createShift, {
      body: { name, start, end, graceMin: 10 },
    });
  const day = await shift('Day', '08:00', '17:00');
  const night = await shift('Night', '22:00', '06:00');
  for (const { id } of holidays
    ? []
    : (await hr.call(rosterCalls.holidays)).items) {
    await hr.call(rosterCalls.deleteHoliday, { params: { id } });
  }
  let hired = 0;

  /** Creates an employee on the Day shift, without activating them. */
  function add(fields = {}) {
    const body = {
      email: `${randomUUID()}@test.example`,
      fullName: `Person ${++hired}`,
      role: 'employee',
      branchId: branch.id,
      joinDate: '2026-01-05',
      defaultShiftId: day.id,
      ...fields,
    };
    return hr.call(peopleCalls.create, { body });
  }

  return {
    companyId: hr.employee.companyId as string,
    hr,
    branch,
    day,
    night,
    add,
    /** Creates an employee on the Day shift and signs their phone in. */
    async hire(fields = {}) {
      const { email, activationCode } = await add(fields);
      return new Actor(hr.url).activate(email, activationCode);
    },
    assign: (person: { id: string }, dates: string[], shiftId: string | null) =>
      hr.call(rosterCalls.assign, {
        body: { employeeIds: [person.id], dates, shiftId },
      }),
    summary: (person: { id: string }, month = '2027-03') =>
      hr.call(summaryCalls.read, { query: { month, employeeId: person.id } }),
  };
}

/** A new, separate company on `server`. It sets the clock to `now`, on whose date the company starts. */
export async function newCompany(
  server: Awaited<ReturnType<typeof startServer>>,
  { now = '2027-03-01 06:00', holidays = false } = {},
) {
  setTime(now);
  const email = `hr-${randomUUID()}@test.example`;
  const { activationCode } = await foundCompany(server.db, {
    company: 'Toko Uji',
    name: 'Hana HR',
    email,
  });
  return furnish(await new Actor(server.url).activate(email, activationCode), {
    holidays,
  });
}
