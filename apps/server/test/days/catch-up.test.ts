import { dayCalls, rosterCalls } from '@attendance/contract';
import { datesIn, isoWeekday } from '@attendance/rules';
import { beforeAll, expect, test } from 'vitest';
import { peopleToRecount } from '../../src/days/catch-up';
import { close, exported, newScanner, reopen } from '../months/payroll';
import { newCompany, serverForFile, setTime } from '../support';

const server = serverForFile();
const STAFF = 70;
const WORKDAYS = datesIn({ from: '2027-03-01', to: '2027-03-31' }).filter(
  date => isoWeekday(date) < 6,
);

let company;
const people = [];

beforeAll(async () => {
  company = await newCompany(server);
  const push = await newScanner(company);
  for (let number = 1; number <= STAFF; number++)
    people.push(await company.add({ employeeNumber: `${number}` }));
  setTime('2027-04-05 09:00');
  const times = WORKDAYS.flatMap(date =>
    ['08:00', '17:00'].map(time => `${date.slice(5)} ${time}`),
  );
  for (const { employeeNumber } of people) await push(employeeNumber, ...times);
});

const startAt = (start: string) =>
  company.hr.call(rosterCalls.updateShift, {
    params: { id: company.day.id },
    body: { start, from: '2027-03-01' },
  });
const left = () => peopleToRecount(server.db.read, company.companyId);
const worked = query => company.hr.call(dayCalls.worked, { query });

async function lateMinutesPerDay() {
  const { items } = await exported(company.hr, { format: 'json' });
  return [
    ...new Set(
      items
        .filter(item => item.employeeNumber)
        .map(item => item.lateMinutes / WORKDAYS.length),
    ),
  ];
}

test('HR can ask how many people and worked days a change would recount', async () => {
  expect(await worked({ from: '2027-03-29', shiftId: company.day.id })).toEqual(
    { people: STAFF, days: 3 * STAFF },
  );
  expect(
    await worked({
      from: '2027-03-01',
      to: '2027-03-07',
      employeeId: people[0].id,
    }),
  ).toEqual({ people: 1, days: 5 });
  expect(
    await worked({ from: '2027-03-01', shiftId: company.night.id }),
  ).toEqual({ people: 0, days: 0 });
});

test("a large change is left due, and one person's summary waits only for its own part", async () => {
  await startAt('07:40');
  expect(await left()).toBeGreaterThanOrEqual(STAFF);
  expect((await company.summary(people[0])).lateMinutes).toBe(
    10 * WORKDAYS.length,
  );
  expect(await left()).toBeGreaterThan(0);
  expect(await lateMinutesPerDay()).toEqual([10]);
});

test('what nobody reads is finished by the job, from the database alone', async () => {
  await startAt('07:35');
  await server.app.jobs.start();
  await server.app.jobs.stop();
  await server.app.jobs.runDue();
  expect(await left()).toBe(0);
  expect(await lateMinutesPerDay()).toEqual([15]);
});

test('a close and the readers beside it take no stale day, and a closed month is not recounted', async () => {
  await startAt('07:30');
  const [, ...summaries] = await Promise.all([
    close(company.hr, { override: true }),
    ...people.slice(0, 5).map(person => company.summary(person)),
  ]);
  expect(summaries.map(summary => summary.lateMinutes)).toEqual(
    Array(5).fill(20 * WORKDAYS.length),
  );
  expect(await lateMinutesPerDay()).toEqual([20]);
  expect(await worked({ from: '2027-03-01' })).toEqual({ people: 0, days: 0 });
  await reopen(company.hr);
  expect(await lateMinutesPerDay()).toEqual([20]);
});
