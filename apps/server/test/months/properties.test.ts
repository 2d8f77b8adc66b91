import { rosterCalls } from '@attendance/contract';
import { datesIn, dayOn } from '@attendance/rules';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { loadLedger, timelineOf } from '../../src/days/ledger';
import { toDayView } from '../../src/days/read';
import { loadPerson } from '../../src/organisation/people/person';
import { approve, ask, leave, overtime } from '../requests/team';
import { newCompany, serverForFile, setTime } from '../support';
import { close, itemOf, newScanner } from './payroll';

const server = serverForFile();
const MARCH = { from: '2027-03-01', to: '2027-03-31' };

/** Around the month's end, where a night crosses into April. */
const dates = fc.constantFrom(
  '03-27',
  '03-28',
  '03-29',
  '03-30',
  '03-31',
  '04-01',
);
const times = fc.constantFrom(
  '01:00',
  '05:58',
  '06:05',
  '07:55',
  '07:56',
  '08:40',
  '12:00',
  '13:00',
  '17:05',
  '21:50',
  '22:30',
);
const few = <Value>(value: fc.Arbitrary<Value>, maxLength: number, selector?) =>
  fc.uniqueArray(value, { maxLength, selector, size: 'max' });

const facts = fc
  .record({
    scans: few(
      fc.tuple(dates, times).map(parts => parts.join(' ')),
      14,
    ),
    shifts: few(
      fc.tuple(dates, fc.constantFrom('day', 'night', null)),
      4,
      ([date]) => date,
    ),
    holidays: few(dates, 1),
  })
  .map(({ scans, shifts, holidays }) => [
    ...scans.map(time => ({ scan: time })),
    ...shifts.map(([date, shift]) => ({ date, shift })),
    ...holidays.map(holiday => ({ holiday })),
    // Both are allowed whatever the roster says, so they can come at any point.
    { request: leave('2027-03-26', '2027-03-30') },
    { request: overtime('2027-03-31 18:00', '2027-03-31 19:20') },
  ]);
const twoOrders = facts.chain(list =>
  fc.tuple(
    ...[0, 1].map(() => fc.shuffledSubarray(list, { minLength: list.length })),
  ),
);

/** A new company to which the facts happen, in the order given. */
async function live(order) {
  const company = await newCompany(server);
  const { hr } = company;
  const sari = await company.hire({ employeeNumber: '7' });
  const scan = await newScanner(company);
  setTime('2027-04-05 09:00');
  for (const fact of order) {
    if (fact.scan) await scan('7', fact.scan);
    if (fact.date)
      await company.assign(
        sari,
        [`2027-${fact.date}`],
        fact.shift && company[fact.shift].id,
      );
    if (fact.holiday)
      await hr.call(rosterCalls.createHoliday, {
        body: { date: `2027-${fact.holiday}`, name: 'Local' },
      });
    if (fact.request) await approve(hr, await ask(sari, fact.request));
  }
  return { ...company, sari, march: await company.summary(sari) };
}

const comparable = ({ days, punches }) => ({
  days: days.map(({ shiftId: _, leave: __, ...day }) => day),
  punches: punches.map(({ at, type, workDate }) => ({ at, type, workDate })),
});

test('in any order of facts, stored days equal days from scratch, and the month equals their sum and its export', async () => {
  await fc.assert(
    fc.asyncProperty(twoOrders, async ([one, another]) => {
      const other = await live(another);
      const { hr, sari, march, companyId, summary } = await live(one);
      expect(comparable(march)).toEqual(comparable(other.march));

      const { company, person } = await loadPerson(
        server.db.read,
        companyId,
        sari.id,
      );
      const timeline = timelineOf(
        await loadLedger(server.db.read, company, person, MARCH),
        Date.now(),
      );
      expect(march.days).toEqual(
        datesIn(MARCH).map(date => toDayView(company, dayOn(timeline, date))),
      );

      const sum = of =>
        march.days.reduce((total, day) => total + Number(of(day)), 0);
      const totals = {
        presentDays: sum(day => day.status === 'present'),
        absentDays: sum(day => day.status === 'absent'),
        incompleteDays: sum(day => day.status === 'incomplete'),
        lateMinutes: sum(day => day.lateMinutes),
        leaveDays: sum(day => day.leaveDays),
        overtimeHours: sum(day => day.overtimeHours),
      };
      expect(march).toMatchObject(totals);
      const item = {
        ...totals,
        scheduledDays: sum(day => day.shiftId !== null),
        lateDays: sum(day => day.lateMinutes > 0),
        earlyLeaveMinutes: sum(day => day.earlyLeaveMinutes),
        workedHours: expect.closeTo(sum(day => day.workedMinutes) / 60, 3),
      };
      expect(await itemOf(hr, sari)).toMatchObject(item);
      await close(hr, { override: true });
      expect(await summary(sari)).toMatchObject({
        ...totals,
        days: march.days,
      });
      expect(await itemOf(hr, sari)).toMatchObject(item);
    }),
    { seed: 2027, numRuns: 10, endOnFailure: true },
  );
});
