import { rosterCalls } from '@attendance/contract';
import { datesIn, dayOn } from '@attendance/rules';
import { expect, test } from 'vitest';
import { loadLedger, timelineOf } from '../../src/days/ledger';
import { toDayView } from '../../src/days/read';
import { loadPerson } from '../../src/organisation/people/person';
import { newScanner } from '../months/payroll';
import { newCompany, serverForFile, setTime } from '../support';
import { oneWorker } from './worker';

const server = serverForFile();
const MARCH = { from: '2027-03-01', to: '2027-03-31' };

const addShift = (hr, start: string, end: string) =>
  hr.call(rosterCalls.createShift, {
    body: { name: `${start}-${end}`, start, end, graceMin: 10 },
  });

/** A fact is a date of March with a scan's time, or with the hours that it is rostered. */
test.each([
  {
    effect: 'a doubt two dates on',
    person: { shift: 'night', workWeek: [1] },
    facts:
      '10 08:00, 11 22:00, 11 08:00, 10 06:00, 12 14:00, 12 08:00, 10 14:00, 10 22:00',
  },
  {
    effect: 'a punch two dates on',
    person: { shift: 'night', workWeek: [1] },
    facts:
      '10 14:00-22:00, 11 22:30, 10 21:50, 13 06:05, 11 08:00-08:00, 10 05:58, 12 05:58, 11 05:58',
  },
  {
    effect: 'a date that had no punch',
    person: { shift: 'day', workWeek: [1] },
    facts: '10 08:00, 11 08:00, 10 14:00-22:00, 13 22:00-06:00',
  },
])(
  'stored days equal days from scratch where a late fact changes $effect',
  async ({ person: { shift, workWeek }, facts }) => {
    const world = await newCompany(server);
    const sari = await world.add({
      employeeNumber: '7',
      defaultShiftId: world[shift].id,
      workWeek,
    });
    const push = await newScanner(world);
    setTime('2027-04-05 09:00');
    for (const fact of facts.split(', ')) {
      const [date, start, end] = fact.split(/[ -]/);
      if (end)
        await world.assign(
          sari,
          [`2027-03-${date}`],
          (await addShift(world.hr, start, end)).id,
        );
      else await push('7', `03-${fact}`);

      const { company, person } = await loadPerson(
        server.db.read,
        world.companyId,
        sari.id,
      );
      const timeline = timelineOf(
        await loadLedger(server.db.read, company, person, MARCH),
        Date.now(),
      );
      expect((await world.summary(sari)).days).toEqual(
        datesIn(MARCH).map(each => toDayView(company, dayOn(timeline, each))),
      );
    }
  },
);

test('a shift that is made later is known to the days already worked', async () => {
  const { hr, scan, dayOf } = await oneWorker(server);
  await scan('03-01 09:55 19:02');
  expect((await dayOf('03-01')).doubts).toEqual([]);
  await addShift(hr, '10:00', '19:00');
  expect((await dayOf('03-01')).doubts).toEqual(['other_shift']);
});
