import {
  companyCalls,
  noticeCalls,
  peopleCalls,
  rosterCalls,
} from '@attendance/contract';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { work } from '../months/payroll';
import { JAKARTA, iso, newCompany, serverForFile, setTime } from '../support';
import { approved, gridOf, noticesOf, scheduleOf } from './helpers';

const server = serverForFile();
const EARLY = { name: 'Early', start: '06:00', end: '14:00', graceMin: 0 };

async function withDayShift() {
  const company = await newCompany(server);
  const sari = await company.hire();
  return {
    ...company,
    sari,
    change: body =>
      company.hr.call(rosterCalls.updateShift, { params: company.day, body }),
    hoursOn: (...dates: string[]) =>
      Promise.all(
        dates.map(async date => {
          const [{ shift }] = await scheduleOf(sari, `2027-${date}`);
          return `${shift.start}-${shift.end}`;
        }),
      ),
  };
}

describe('a shift', () => {
  test('with new times leaves past days alone, unless HR dates the change back', async () => {
    const { sari, change, summary } = await withDayShift();
    await work(sari, '03-01 08:40', '03-01 17:00');
    setTime('2027-03-02 06:00');
    await change({ start: '08:30' });
    expect((await summary(sari)).lateMinutes).toBe(30);
    await change({ start: '08:30', from: '2027-03-01' });
    expect((await summary(sari)).lateMinutes).toBe(0);
  });

  test("is listed with today's hours, and its planned ones wait for their date", async () => {
    const { sari, change, hoursOn } = await withDayShift();
    await change({ start: '07:00', end: '15:00', from: '2027-04-01' });
    expect(await change({ name: 'Office' })).toMatchObject({
      start: '08:00',
      planned: [{ from: '2027-04-01', start: '07:00', end: '15:00' }],
    });
    expect(await hoursOn('03-31', '04-01')).toEqual([
      '08:00-17:00',
      '07:00-15:00',
    ]);
    expect(await noticesOf(sari)).toEqual([
      'Your schedule changes from 1 Apr 2027',
    ]);
  });

  test('keeps Ramadan hours through a change of the usual ones, until they are cancelled', async () => {
    const { hr, day, change, hoursOn } = await withDayShift();
    await change({
      start: '07:00',
      end: '15:00',
      from: '2027-04-01',
      until: '2027-04-29',
    });
    await change({ start: '08:30' });
    expect(await hoursOn('03-31', '04-29', '04-30')).toEqual([
      '08:30-17:00',
      '07:00-15:00',
      '08:30-17:00',
    ]);
    const cancel = (from: string) =>
      hr.try(rosterCalls.cancelPlannedTimes, { params: { id: day.id, from } });
    expect((await cancel('2027-03-01')).status).toBe(404);
    expect((await cancel('2027-04-01')).body.planned).toEqual([]);
    expect(await hoursOn('04-29')).toEqual(['08:30-17:00']);
  });

  test('can last 24 hours, and have a break and other hours on a weekday', async () => {
    const { hr, day, sari, change, hoursOn } = await withDayShift();
    await change({
      end: '08:00',
      break: { start: '01:00', end: '02:00' },
      weekdays: { 5: { start: '08:00', end: '11:30' } },
    });
    expect(await hoursOn('03-04', '03-05')).toEqual([
      '08:00-08:00',
      '08:00-11:30',
    ]);
    const [thursday, friday] = await scheduleOf(
      sari,
      '2027-03-04',
      '2027-03-05',
    );
    expect(thursday.shift).toMatchObject({
      endsAt: '2027-03-05T01:00:00.000Z',
      break: { start: '01:00', clocked: false },
    });
    expect(friday.shift.break).toBeNull();

    const fieldAt = async body =>
      (await hr.try(rosterCalls.updateShift, { params: day, body })).body.field;
    expect(await fieldAt({ end: '17:00' })).toBe('break.end');
    expect(
      await fieldAt({
        weekdays: {
          6: {
            start: '08:00',
            end: '12:00',
            break: { start: '12:00', end: '13:00' },
          },
        },
      }),
    ).toBe('weekdays.6.break.end');
  });

  test("cannot take another's name or code, however it is typed", async () => {
    const { hr, night } = await newCompany(server);
    await hr.call(rosterCalls.updateShift, {
      params: night,
      body: { code: 'M' },
    });
    const refusalOf = async fields =>
      (await hr.try(rosterCalls.createShift, { body: { ...EARLY, ...fields } }))
        .body;
    expect(await refusalOf({ name: ' dAY ' })).toMatchObject({
      code: 'conflict',
      field: 'name',
    });
    expect(await refusalOf({ code: 'm' })).toMatchObject({
      code: 'conflict',
      field: 'code',
    });
    expect(await refusalOf({ code: 'Off' })).toMatchObject({
      code: 'invalid',
      field: 'code',
    });
  });

  test('is retired once nobody has it ahead, and then stays only on past days', async () => {
    const company = await newCompany(server);
    const { hr, day, night } = company;
    const sari = await company.add();
    await company.assign(sari, ['2027-03-02'], night.id);
    const retire = shift =>
      hr.try(rosterCalls.updateShift, {
        params: shift,
        body: { active: false },
      });
    expect((await retire(day)).body.message).toContain(sari.fullName);
    expect((await retire(night)).status).toBe(409);
    setTime('2027-03-03 09:00');
    expect((await retire(night)).body.active).toBe(false);
    await expect(
      company.assign(sari, ['2027-03-04'], night.id),
    ).rejects.toThrow('shift_retired');
    expect(await gridOf(company, '2027-03-01', '2027-03-04')).toEqual(['DNDD']);
  });

  test('has its old and new values in the audit log', async () => {
    const { hr, change } = await withDayShift();
    await change({ name: 'Office', start: '07:00' });
    expect((await hr.call(companyCalls.audit)).items[0].changes).toEqual(
      expect.arrayContaining([
        { field: 'name', from: 'Day', to: 'Office' },
        { field: 'start', from: '08:00', to: '07:00' },
      ]),
    );
  });
});

test('a planned work week waits for its date, and can be cancelled', async () => {
  const company = await newCompany(server);
  await company.add();
  const plan = { from: '2027-03-08', days: [1, 2, 3, 4, 5, 6] };
  expect(
    await company.hr.call(companyCalls.update, {
      body: { workWeek: plan.days, from: plan.from },
    }),
  ).toMatchObject({
    workWeek: [1, 2, 3, 4, 5],
    plannedWorkWeeks: [plan],
  });
  expect(await gridOf(company, '2027-03-06', '2027-03-13')).toEqual([
    '--DDDDDD',
  ]);
  await company.hr.call(companyCalls.cancelWorkWeek, {
    params: { date: plan.from },
  });
  expect(await gridOf(company, '2027-03-06', '2027-03-13')).toEqual([
    '--DDDDD-',
  ]);
});

test('a branch stays active while anyone belongs, will move or is lent to it', async () => {
  const { hr, branch, add } = await newCompany(server);
  const sari = await add();
  const newBranch = (name: string) =>
    hr.call(companyCalls.createBranch, { body: { ...JAKARTA, name } });
  const [next, host, empty] = [
    await newBranch('Next'),
    await newBranch('Host'),
    await newBranch('Empty'),
  ];
  await hr.call(peopleCalls.update, {
    params: sari,
    body: { branchId: next.id, from: '2027-05-01' },
  });
  await hr.call(rosterCalls.lend, {
    body: { employeeIds: [sari.id], dates: ['2027-03-09'], branchId: host.id },
  });
  const statuses = [];
  for (const params of [branch, next, host, empty])
    statuses.push(
      (
        await hr.try(companyCalls.updateBranch, {
          params,
          body: { active: false },
        })
      ).status,
    );
  expect(statuses).toEqual([409, 409, 409, 200]);
});

test.each([
  ['shift', rosterCalls.createShift, EARLY],
  [
    'holiday',
    rosterCalls.createHoliday,
    { date: '2027-08-17', name: 'Merdeka' },
  ],
  ['branch', companyCalls.createBranch, { ...JAKARTA, name: 'Bogor' }],
])(
  "a %s that is sent twice is stored once, and its id is no other company's to use",
  async (_, endpoint, fields) => {
    const [{ hr }, other] = [
      await newCompany(server),
      await newCompany(server),
    ];
    const body = { ...fields, id: randomUUID() };
    const [first, second] = await Promise.all([
      hr.try(endpoint, { body }),
      hr.try(endpoint, { body }),
    ]);
    expect([first.status, second.status].sort()).toEqual([200, 201]);
    expect(second.body).toEqual(first.body);
    expect((await other.hr.try(endpoint, { body })).status).toBe(409);
  },
);

test('HR is told when longer hours take part of approved overtime', async () => {
  const company = await newCompany(server);
  const { hr, day } = company;
  const sari = await company.add({ fullName: 'Sari' });
  await approved(company, sari, {
    type: 'overtime',
    start: iso('2027-03-02 17:00'),
    end: iso('2027-03-02 19:00'),
  });
  for (const body of [{ start: '07:00' }, { end: '18:00' }])
    await hr.call(rosterCalls.updateShift, { params: day, body });
  expect((await company.summary(sari)).overtimeHours).toBe(1);
  expect((await hr.call(noticeCalls.list)).items).toMatchObject([
    {
      code: 'overtime_shortened',
      values: { names: 'Sari', from: '2027-03-02' },
    },
  ]);
});
