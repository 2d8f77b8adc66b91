import { companyCalls, rosterCalls } from '@attendance/contract';
import { datesIn } from '@attendance/rules';
import { describe, expect, test } from 'vitest';
import { work } from '../months/payroll';
import { JAKARTA, newCompany, serverForFile, setTime } from '../support';

const server = serverForFile();

/** Each person's dates as the first letters of their shifts, with a dash for none. */
async function gridOf({ hr }, from: string, to: string) {
  const shifts = (await hr.call(rosterCalls.shifts)).items;
  const { items } = await hr.call(rosterCalls.grid, {
    query: { from, to, search: 'person' },
  });
  return items.map(({ days }) =>
    days
      .map(
        ({ shiftId }) =>
          shifts.find(({ id }) => id === shiftId)?.name[0] ?? '-',
      )
      .join(''),
  );
}

const addHoliday = ({ hr }, date: string, fields = {}) =>
  hr.call(rosterCalls.createHoliday, {
    body: { date, name: 'Local', ...fields },
  });

describe('assignments', () => {
  test("take only HR's own people and shifts, and save nothing otherwise", async () => {
    const [company, other] = [
      await newCompany(server),
      await newCompany(server),
    ];
    const [sari, stranger] = [await company.hire(), await other.add()];
    const body = {
      employeeIds: [sari.id],
      dates: ['2027-03-01'],
      shiftId: company.night.id,
    };
    const statusOf = async (who, change = {}) =>
      (await who.try(rosterCalls.assign, { body: { ...body, ...change } }))
        .status;
    expect(await statusOf(sari)).toBe(403);
    expect(
      await statusOf(company.hr, { employeeIds: [sari.id, stranger.id] }),
    ).toBe(404);
    expect(await statusOf(company.hr, { shiftId: other.night.id })).toBe(404);
    expect(await statusOf(company.hr, { dates: ['2027-02-30'] })).toBe(400);
    expect(
      await statusOf(company.hr, {
        employeeIds: Array.from({ length: 200 }, (_, n) => `id${n}`),
        dates: datesIn({ from: '2027-01-01', to: '2027-12-31' }),
      }),
    ).toBe(413);
    expect(await gridOf(company, '2027-03-01', '2027-03-01')).toEqual(['D']);
  });

  test('recount the days that they touch, and so does clearing them', async () => {
    const company = await newCompany(server);
    const sari = await company.hire();
    await company.assign(sari, ['2027-03-01'], company.night.id);
    await work(sari, '03-01 22:25', '03-02 06:00');
    expect((await company.summary(sari)).lateMinutes).toBe(15);
    await company.assign(sari, ['2027-03-01'], null);
    expect(await company.summary(sari)).toMatchObject({
      presentDays: 1,
      lateMinutes: 0,
    });
    const body = {
      employeeIds: [sari.id],
      dates: ['2027-03-01', '2027-03-02'],
    };
    expect(await company.hr.call(rosterCalls.clear, { body })).toEqual({
      assigned: 0,
      cleared: 1,
    });
    expect((await company.summary(sari)).days[0].shiftName).toBe('Day');
  });

  test('are copied from one week to the same weekdays, around holidays', async () => {
    const company = await newCompany(server);
    const sari = await company.add();
    await company.assign(sari, ['2027-03-01', '2027-03-06'], company.night.id);
    await company.assign(sari, ['2027-03-03', '2027-03-09'], null);
    await addHoliday(company, '2027-03-15');
    const body = {
      employeeIds: [sari.id],
      weekStart: '2027-03-01',
      from: '2027-03-08',
      to: '2027-03-21',
    };
    await company.hr.call(rosterCalls.copyWeek, { body });
    expect(await gridOf(company, '2027-03-01', '2027-03-21')).toEqual([
      'ND-DDN-' + 'ND-DDN-' + '-D-DDN-',
    ]);

    const empty = await company.hr.try(rosterCalls.copyWeek, {
      body: { ...body, weekStart: '2027-04-05' },
    });
    expect(empty.body).toMatchObject({ code: 'invalid', field: 'weekStart' });
  });

  test('rotate three crews through three shifts', async () => {
    const company = await newCompany(server);
    const { hr, day, night } = company;
    const evening = await hr.call(rosterCalls.createShift, {
      body: { name: 'Evening', start: '14:00', end: '22:00', graceMin: 0 },
    });
    const crews = [
      [(await company.add()).id],
      [(await company.add()).id],
      [(await company.add()).id],
    ];
    const steps = [day, evening, night].flatMap(({ id }) => [
      { shiftId: id, days: 5 },
      { shiftId: null, days: 2 },
    ]);
    const body = {
      crews,
      steps,
      from: '2027-03-01',
      to: '2027-03-14',
      keepHolidays: false,
    };
    await addHoliday(company, '2027-03-08');
    expect(await hr.call(rosterCalls.rotate, { body })).toEqual({
      assigned: 42,
      cleared: 0,
    });
    expect(await gridOf(company, body.from, body.to)).toEqual([
      'DDDDD--EEEEE--',
      'EEEEE--NNNNN--',
      'NNNNN--DDDDD--',
    ]);

    const fieldAt = async change =>
      (await hr.try(rosterCalls.rotate, { body: { ...body, ...change } })).body
        .field;
    expect(await fieldAt({ crews: [crews[0], crews[0]] })).toBe('crews');
    expect(await fieldAt({ to: '2027-02-28' })).toBe('to');
  });
});

describe('a shift', () => {
  test('with new times leaves past days alone, unless HR dates the change back', async () => {
    const company = await newCompany(server);
    const sari = await company.hire();
    const change = body =>
      company.hr.call(rosterCalls.updateShift, { params: company.day, body });
    await work(sari, '03-01 08:40', '03-01 17:00');
    setTime('2027-03-02 06:00');
    await change({ start: '08:30' });
    expect((await company.summary(sari)).lateMinutes).toBe(30);
    await change({ start: '08:30', from: '2027-03-01' });
    expect((await company.summary(sari)).lateMinutes).toBe(0);
  });

  test('cannot end when it starts', async () => {
    const { hr, day } = await newCompany(server);
    const { body } = await hr.try(rosterCalls.updateShift, {
      params: day,
      body: { end: '08:00' },
    });
    expect(body).toMatchObject({ code: 'invalid', field: 'end' });
  });
});

describe('holidays', () => {
  test('come preloaded, with cuti bersama on offer and a warning for an empty year', async () => {
    const company = await newCompany(server, { holidays: true });
    const advice = (year: number) =>
      company.hr.call(rosterCalls.holidayAdvice, { query: { year } });
    expect(
      (await company.hr.call(rosterCalls.holidays, { query: { year: 2027 } }))
        .items,
    ).toHaveLength(18);
    const { offers, empty } = await advice(2027);
    expect([empty, offers.map(offer => offer.kind)]).toEqual([
      false,
      Array(8).fill('cuti_bersama'),
    ]);
    await addHoliday(company, offers[0].date);
    expect((await advice(2027)).offers).toEqual(offers.slice(1));
    expect(await advice(2028)).toEqual({ year: 2028, empty: true, offers: [] });
  });

  test("of one branch spare only that branch's people, and can be moved", async () => {
    const company = await newCompany(server);
    const { hr } = company;
    const bali = await hr.call(companyCalls.createBranch, {
      body: { ...JAKARTA, name: 'Bali' },
    });
    await company.add();
    await company.add({ branchId: bali.id });
    const holiday = await addHoliday(company, '2027-03-01', {
      branchId: bali.id,
    });
    expect(await gridOf(company, '2027-03-01', '2027-03-02')).toEqual([
      'DD',
      '-D',
    ]);
    await hr.call(rosterCalls.updateHoliday, {
      params: holiday,
      body: { date: '2027-03-02' },
    });
    expect(await gridOf(company, '2027-03-01', '2027-03-02')).toEqual([
      'DD',
      'D-',
    ]);
  });

  test('added afterwards take the lateness off a worked day', async () => {
    const company = await newCompany(server);
    const sari = await company.hire();
    await work(sari, '03-01 08:40', '03-01 17:00');
    const holiday = await addHoliday(company, '2027-03-01');
    expect(await company.summary(sari)).toMatchObject({
      presentDays: 1,
      lateMinutes: 0,
    });
    await company.hr.call(rosterCalls.deleteHoliday, { params: holiday });
    expect((await company.summary(sari)).lateMinutes).toBe(30);
  });
});
