import {
  companyCalls,
  punchCalls,
  rosterCalls,
  summaryCalls,
} from '@attendance/contract';
import { datesIn, isoWeekday, pointNorthOf } from '@attendance/rules';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { JAKARTA, iso, newCompany, serverForFile, setTime } from '../support';
import { close, work } from './payroll';

const server = serverForFile();

test("a summary is closed to a colleague and to another company's HR", async () => {
  const [company, other] = [await newCompany(server), await newCompany(server)];
  const query = { month: '2027-03', employeeId: (await company.add()).id };
  expect(
    (await (await company.hire()).try(summaryCalls.read, { query })).status,
  ).toBe(403);
  expect((await other.hr.try(summaryCalls.read, { query })).status).toBe(404);
});

describe.each(['UTC', 'America/Los_Angeles'])(
  'with the process in %s',
  zone => {
    beforeAll(() => void vi.stubEnv('TZ', zone));
    afterAll(() => void vi.unstubAllEnvs());

    async function oneWorker(shift: 'day' | 'night' = 'day') {
      const company = await newCompany(server);
      const sari = await company.hire({ defaultShiftId: company[shift].id });
      return {
        ...company,
        sari,
        month: (month?: string) => company.summary(sari, month),
      };
    }

    test('20 valid days with two late arrivals show 20 present days and 45 late minutes', async () => {
      const { sari, month } = await oneWorker();
      const dates = datesIn({ from: '2027-03-01', to: '2027-03-26' }).filter(
        date => isoWeekday(date) < 6,
      );
      for (const [index, date] of dates.entries()) {
        const day = date.slice(5);
        await work(
          sari,
          `${day} ${['08:25', '08:40'][index] ?? '07:55'}`,
          `${day} 17:00`,
        );
      }
      const summary = await month();
      expect(summary).toMatchObject({
        presentDays: 20,
        lateMinutes: 45,
        absentDays: 0,
      });
      expect(summary.punches).toHaveLength(40);
    });

    test("a forgotten out leaves its day incomplete and tomorrow's in free", async () => {
      const { sari, month } = await oneWorker();
      await work(sari, '03-01 08:00');
      setTime('2027-03-02 07:55');
      expect((await sari.call(punchCalls.today)).next).toBe('in');
      await sari.clock('in');
      expect((await month()).days[0].status).toBe('incomplete');
    });

    test('a rostered day off is no absence', async () => {
      const { sari, month, assign } = await oneWorker();
      await assign(sari, ['2027-03-03'], null);
      await work(
        sari,
        '03-01 08:00',
        '03-01 17:00',
        '03-02 08:00',
        '03-02 17:00',
      );
      setTime('2027-03-04 07:00');
      expect((await month()).absentDays).toBe(0);
    });

    test('no punch is an absence at 17:01, and not at 16:59', async () => {
      const { month } = await oneWorker();
      setTime('2027-03-01 16:59');
      expect((await month()).absentDays).toBe(0);
      setTime('2027-03-01 17:01');
      expect((await month()).absentDays).toBe(1);
    });

    test('in at one branch and out at another, 12 km away, is one present day', async () => {
      const company = await newCompany(server);
      const body = {
        ...JAKARTA,
        name: 'Ancol',
        ...pointNorthOf(JAKARTA, 12_000),
      };
      const ancol = await company.hr.call(companyCalls.createBranch, { body });
      const sari = await company.hire({ extraBranchIds: [ancol.id] });
      await work(sari, '03-01 08:00');
      setTime('2027-03-01 17:00');
      await sari.clock('out', { metres: 12_030 });
      expect(await company.summary(sari)).toMatchObject({
        presentDays: 1,
        punches: [{ status: 'valid' }, { status: 'valid', branchId: ancol.id }],
      });
    });

    test("the month's last night belongs wholly to that month", async () => {
      const { sari, month } = await oneWorker('night');
      await work(sari, '03-31 22:25', '04-01 06:02');
      expect(await month()).toMatchObject({ presentDays: 1, lateMinutes: 15 });
      expect(await month('2027-04')).toMatchObject({
        presentDays: 0,
        lateMinutes: 0,
        incompleteDays: 0,
        punches: [],
      });
    });

    test('a night with a break is one day, late from the first in only, with no overtime', async () => {
      const { sari, month } = await oneWorker('night');
      await work(
        sari,
        '03-01 22:00',
        '03-02 01:00',
        '03-02 01:30',
        '03-02 06:00',
      );
      expect(await month()).toMatchObject({
        presentDays: 1,
        lateMinutes: 0,
        overtimeHours: 0,
      });
    });

    test("a night's out counts at 11:59, and with none by 12:00 the day is incomplete", async () => {
      const { sari, month } = await oneWorker('night');
      await work(sari, '03-01 22:00', '03-02 11:59', '03-02 22:00');
      setTime('2027-03-03 12:00:01');
      expect((await month()).days.slice(0, 2).map(day => day.status)).toEqual([
        'present',
        'incomplete',
      ]);
    });

    test('an early in on 1 April is accepted with March locked, and counts in April', async () => {
      const { hr, sari, month, assign } = await oneWorker();
      const body = {
        name: 'Morning',
        start: '06:00',
        end: '14:00',
        graceMin: 10,
      };
      await assign(
        sari,
        ['2027-04-01'],
        (await hr.call(rosterCalls.createShift, { body })).id,
      );
      setTime('2027-04-01 05:00');
      await close(hr);
      await work(sari, '04-01 05:55', '04-01 14:00');
      expect((await month('2027-04')).presentDays).toBe(1);
      expect((await month()).punches).toEqual([]);
    });

    test('a day with a lunch break ends at its last out', async () => {
      const { sari, month } = await oneWorker();
      await work(
        sari,
        '03-01 08:00',
        '03-01 12:00',
        '03-01 13:00',
        '03-01 17:30',
      );
      const { presentDays, days } = await month();
      expect(presentDays).toBe(1);
      expect(days[0].lastOut?.slice(0, 16)).toBe(
        iso('2027-03-01 17:30').slice(0, 16),
      );
    });
  },
);
