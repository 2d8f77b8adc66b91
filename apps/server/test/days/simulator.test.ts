import { rosterCalls } from '@attendance/contract';
import {
  Timeline,
  dayOn,
  formatInstant,
  totalsOf,
  withoutActivity,
} from '@attendance/rules';
import { expect, test } from 'vitest';
import {
  dateOf,
  factsOf,
  instantOf,
  timesOf,
} from '../../../../bench/simulator/counting';
import { lifeOf } from '../../../../bench/simulator/habits';
import { simulate } from '../../../../bench/simulator/score';
import { DAY, WORKPLACES } from '../../../../bench/simulator/workplaces';
import { groupBy } from '../../src/platform/database/prepared';
import { newScanner } from '../months/payroll';
import { newCompany, serverForFile, setTime } from '../support';

const server = serverForFile();
const wallTime = (minutes: number, pattern: string) =>
  formatInstant(instantOf(minutes), 'Asia/Jakarta', pattern);

test('of 8,000 simulated days none is silently wrong, and under 1% are doubted needlessly', () => {
  const { wrong, needless, countable } = simulate('quick', 80);
  const unshown = wrong.filter(({ verdict }) => !verdict.startsWith('shown'));
  expect(wrong.length).toBeGreaterThan(200);
  expect(unshown.filter(({ verdict }) => verdict === 'silentlyWrong')).toEqual(
    [],
  );
  expect(unshown.length).toBeLessThan(25);
  expect(needless.length / countable).toBeLessThan(0.01);
});

test.each(
  WORKPLACES.flatMap(({ name, fixedWeek }, person) =>
    fixedWeek ? [] : [{ name, person }],
  ),
)(
  'the server stores the days that the rules give, though scans come singly and late: $name',
  async ({ person }) => {
    const life = lifeOf('backlogs', person, 24);
    const company = await newCompany(server);
    const sari = await company.add({
      employeeNumber: '7',
      defaultShiftId: null,
    });
    const push = await newScanner(company);
    for (const [name, days] of groupBy(
      life.days,
      ({ day }) => life.roster[day],
    )) {
      const shift =
        name &&
        (await company.hr.call(rosterCalls.createShift, {
          body: {
            name: `The ${name}`,
            ...timesOf(life.workplace.shifts[name]),
          },
        }));
      await company.assign(
        sari,
        days.map(({ day }) => dateOf(day)),
        shift?.id ?? null,
      );
    }

    const scans = life.days
      .flatMap(day => [...day.clocked.flat(), ...day.idle])
      .map(({ at }, index) => ({
        at: Math.floor(at),
        arrives: at + (index % 3) ** 2 * DAY,
      }));
    for (const { at, arrives } of scans.toSorted(
      (a, b) => a.arrives - b.arrives,
    )) {
      setTime(wallTime(arrives, 'YYYY-MM-DD HH:mm'));
      await push('7', wallTime(at, 'MM-DD HH:mm'));
    }

    setTime('2027-04-05 09:00');
    const punches = scans.map(({ at }, id) => ({
      id: `${id}`,
      at: instantOf(at),
      type: null,
      flagged: false,
    }));
    const timeline = new Timeline(
      { ...withoutActivity(factsOf(life).schedule), punches },
      Date.now(),
    );
    const expected = life.days.map(({ day }) => dayOn(timeline, dateOf(day)));
    expect((await company.summary(sari)).days.slice(0, 24)).toMatchObject(
      expected.map(day => ({ date: day.date, ...totalsOf([day]) })),
    );
  },
);
