import { companyCalls, rosterCalls } from '@attendance/contract';
import { datesIn } from '@attendance/rules';
import { describe, expect, test } from 'vitest';
import { work } from '../months/payroll';
import { JAKARTA, iso, newCompany, serverForFile, setTime } from '../support';
import { addHoliday, gridOf, noticesOf, approved } from './helpers';

const server = serverForFile();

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
    expect(await company.hr.call(rosterCalls.clear, { body })).toMatchObject({
      assigned: 0,
      cleared: 1,
    });
    expect((await company.summary(sari)).days[0].shiftName).toBe('Day');
  });

  test('say what was set and what was skipped, and leave a shift that is on a kept holiday', async () => {
    const company = await newCompany(server);
    const sari = await company.add({ leaveDate: '2027-03-10' });
    await addHoliday(company, '2027-03-09');
    await company.assign(sari, ['2027-03-09'], company.day.id);
    const dates = datesIn({ from: '2027-03-08', to: '2027-03-12' });
    const answer = await company.hr.call(rosterCalls.assign, {
      body: {
        employeeIds: [sari.id],
        dates,
        shiftId: company.night.id,
        keepHolidays: true,
      },
    });
    expect(answer).toMatchObject({
      assigned: 2,
      skipped: { holiday: 1, notEmployed: 2 },
    });
    expect(answer.items.map(item => item.date)).toEqual([
      '2027-03-08',
      '2027-03-10',
    ]);
    expect(await gridOf(company, '2027-03-08', '2027-03-12')).toEqual([
      'NDN--',
    ]);
  });

  test('are previewed with the worked days that they recount, exactly as they are then saved', async () => {
    const company = await newCompany(server);
    const sari = await company.hire();
    await work(sari, '03-01 08:00', '03-01 17:00');
    const body = {
      employeeIds: [sari.id],
      dates: ['2027-03-01', '2027-03-02'],
      shiftId: company.night.id,
    };
    const preview = await company.hr.call(rosterCalls.assign, {
      body,
      query: { preview: true },
    });
    expect(preview.recounted).toEqual({ people: 1, days: 1 });
    expect(await gridOf(company, '2027-03-01', '2027-03-02')).toEqual(['DD']);
    expect(await company.hr.call(rosterCalls.assign, { body })).toEqual(
      preview,
    );
  });

  test('name the approved overtime that a new shift takes over', async () => {
    const company = await newCompany(server);
    const sari = await company.hire();
    const overtime = {
      type: 'overtime',
      start: iso('2027-03-06 08:00'),
      end: iso('2027-03-06 17:00'),
    };
    await approved(company, sari, overtime);
    expect(
      (await company.assign(sari, ['2027-03-06'], company.night.id)).overtime,
    ).toEqual([]);
    expect(
      (await company.assign(sari, ['2027-03-06'], company.day.id)).overtime,
    ).toMatchObject([
      { employeeId: sari.id, start: overtime.start, end: overtime.end },
    ]);
  });

  test('give one notice where coming days change, and none for the past or for no change', async () => {
    const company = await newCompany(server);
    const sari = await company.hire();
    setTime('2027-03-03 06:00');
    await company.assign(sari, ['2027-03-01'], null);
    await company.assign(sari, ['2027-03-04'], company.day.id);
    expect(await noticesOf(sari)).toEqual([]);
    await company.assign(
      sari,
      ['2027-03-02', '2027-03-08', '2027-03-12'],
      company.night.id,
    );
    expect(await noticesOf(sari)).toEqual([
      'Your schedule has changed between 8 Mar 2027 and 12 Mar 2027',
    ]);
  });

  test('are in the audit log of each person, with the old shift and the new', async () => {
    const company = await newCompany(server);
    const [sari, budi] = [await company.add(), await company.add()];
    await company.hr.call(rosterCalls.assign, {
      body: {
        employeeIds: [sari.id, budi.id],
        dates: ['2027-03-04', '2027-03-05', '2027-03-06'],
        shiftId: company.night.id,
      },
    });
    const [entry] = (
      await company.hr.call(companyCalls.audit, {
        query: { subjectId: budi.id },
      })
    ).items;
    expect(entry).toMatchObject({
      action: 'roster.assign',
      detail: { people: 2 },
      changes: [
        { field: '2027-03-04/2027-03-05', from: 'Day', to: 'Night' },
        { field: '2027-03-06', from: null, to: 'Night' },
      ],
    });
  });

  test('that take many steps are stored whole, or refused whole for their last person', async () => {
    const company = await newCompany(server);
    const employeeIds = [];
    for (let n = 0; n < 10; n++) employeeIds.push((await company.add()).id);
    const body = {
      employeeIds,
      dates: datesIn({ from: '2027-03-01', to: '2027-12-31' }),
      shiftId: company.night.id,
    };
    const refused = await company.hr.try(rosterCalls.assign, {
      body: { ...body, employeeIds: [...employeeIds, 'nobody'] },
    });
    expect(refused.status).toBe(404);
    expect(await gridOf(company, '2027-12-31', '2027-12-31')).toEqual(
      Array(10).fill('D'),
    );
    expect((await company.hr.call(rosterCalls.assign, { body })).assigned).toBe(
      3060,
    );
    expect(await gridOf(company, '2027-12-31', '2027-12-31')).toEqual(
      Array(10).fill('N'),
    );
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
    expect(await hr.call(rosterCalls.rotate, { body })).toMatchObject({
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

  test('are working days at a branch that works on them, from the day it says so', async () => {
    const company = await newCompany(server);
    const { hr, branch, night } = company;
    const sari = await company.add();
    for (const date of ['2027-03-01', '2027-03-03', '2027-03-04'])
      await addHoliday(company, date);
    await addHoliday(company, '2027-03-05', { branchId: branch.id });
    setTime('2027-03-02 06:00');
    await hr.call(companyCalls.updateBranch, {
      params: branch,
      body: { worksOnHolidays: true },
    });
    await hr.call(rosterCalls.assign, {
      body: {
        employeeIds: [sari.id],
        dates: ['2027-03-04', '2027-03-05'],
        shiftId: night.id,
        keepHolidays: true,
      },
    });
    expect(await gridOf(company, '2027-03-01', '2027-03-05')).toEqual([
      '-DDN-',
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
