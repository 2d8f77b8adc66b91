import {
  companyCalls,
  peopleCalls,
  punchCalls,
  requestCalls,
  rosterCalls,
} from '@attendance/contract';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { JAKARTA, iso, newCompany, serverForFile, setTime } from '../support';
import { approved, gridOf, noticesOf, scheduleOf } from './helpers';

const server = serverForFile();
const WEEK = { from: '2027-03-08', to: '2027-03-14' };

async function outlet() {
  const company = await newCompany(server);
  const manager = await company.hire({
    role: 'approver',
    fullName: 'Mira Manager',
  });
  const [sari, budi] = [
    await company.hire({ managerId: manager.id }),
    await company.add({ managerId: manager.id }),
  ];
  const stranger = await company.add({ fullName: 'Stranger' });
  const tryAssign = async (person, dates: string[], shiftId, query = {}) =>
    (
      await manager.try(rosterCalls.assign, {
        query,
        body: { employeeIds: [person.id], dates, shiftId },
      })
    ).body;
  return { ...company, manager, sari, budi, stranger, tryAssign };
}

describe('a manager', () => {
  test('sees and rosters their own people, never themselves or strangers', async () => {
    const { manager, sari, budi, stranger, night, tryAssign } = await outlet();
    expect((await tryAssign(manager, ['2027-03-08'], null)).code).toBe(
      'forbidden',
    );
    expect((await tryAssign(stranger, ['2027-03-08'], null)).code).toBe(
      'forbidden',
    );
    expect((await tryAssign(sari, ['2027-03-08'], night.id)).assigned).toBe(1);
    const { items } = await manager.call(rosterCalls.grid, { query: WEEK });
    expect(items.map(row => row.employeeId)).toEqual([sari.id, budi.id]);
  });

  test('leaves to HR a date that has begun, has a punch or has an approved request', async () => {
    const company = await outlet();
    const { manager, sari, budi, day, night, tryAssign } = company;
    await approved(company, sari, {
      type: 'annual',
      start: '2027-03-04',
      end: '2027-03-04',
    });
    await company.assign(budi, ['2027-03-03'], night.id);
    setTime('2027-03-02 07:40');
    await sari.clock('in');
    expect((await tryAssign(sari, ['2027-03-01'], null)).detail).toBe(
      'date_begun',
    );
    expect((await tryAssign(sari, ['2027-03-02'], night.id)).detail).toBe(
      'date_punch',
    );
    expect(
      (await tryAssign(sari, ['2027-03-03', '2027-03-04'], null)).detail,
    ).toBe('date_request');
    setTime('2027-03-02 08:01');
    expect((await tryAssign(budi, ['2027-03-02'], night.id)).detail).toBe(
      'date_begun',
    );
    setTime('2027-03-03 09:00');
    expect((await tryAssign(budi, ['2027-03-03'], day.id)).detail).toBe(
      'date_begun',
    );
    const cleared = await manager.try(rosterCalls.clear, {
      body: { employeeIds: [budi.id], dates: ['2027-03-03'] },
    });
    expect(cleared.status).toBe(403);
    expect(await gridOf(company, '2027-03-01', '2027-03-05')).toEqual([
      'DDDDD',
      'DDNDD',
    ]);

    expect(
      await tryAssign(sari, ['2027-03-04', '2027-03-05'], null, {
        skipFixed: true,
      }),
    ).toMatchObject({ assigned: 1, skipped: { fixed: 1 } });
    const { items } = await manager.call(rosterCalls.grid, {
      query: { from: '2027-03-03', to: '2027-03-05' },
    });
    expect(items.map(row => row.days.map(cell => cell.fixed))).toEqual([
      [true, true, false],
      [false, false, false],
    ]);
  });

  test("cannot draw a late arrival onto tomorrow's shift", async () => {
    const { hr, sari, day, night, assign, tryAssign } = await outlet();
    const midnight = await hr.call(rosterCalls.createShift, {
      body: { name: 'Midnight', start: '00:00', end: '08:00', graceMin: 10 },
    });
    await assign(sari, ['2027-03-02'], night.id);
    setTime('2027-03-02 23:30');
    await sari.clock('in');
    expect((await tryAssign(sari, ['2027-03-03'], midnight.id)).detail).toBe(
      'date_punch',
    );
    expect((await tryAssign(sari, ['2027-03-03'], day.id)).assigned).toBe(1);
  });
});

test('the roster shows approved and pending leave, and counts those who are there', async () => {
  const company = await outlet();
  const { manager, sari, budi, day, night } = company;
  await approved(company, budi, {
    type: 'annual',
    start: '2027-03-12',
    end: '2027-03-15',
  });
  await sari.call(requestCalls.create, {
    body: {
      id: randomUUID(),
      type: 'annual',
      start: '2027-03-09',
      end: '2027-03-09',
      reason: 'A family matter',
    },
  });
  await company.assign(sari, ['2027-03-08'], night.id);
  const { items } = await manager.call(rosterCalls.grid, { query: WEEK });
  expect(
    items.map(row =>
      row.days.map(cell => cell.leave?.status[0] ?? '-').join(''),
    ),
  ).toEqual(['-p-----', '----a--']);
  expect(
    (await manager.call(rosterCalls.headcount, { query: WEEK })).items,
  ).toEqual([
    { shiftId: day.id, people: [1, 2, 2, 2, 1, 0, 0] },
    { shiftId: night.id, people: [1, 0, 0, 0, 0, 0, 0] },
  ]);
});

test('someone who is lent clocks at that branch on those dates, and is on its roster', async () => {
  const { hr, manager, sari, branch } = await outlet();
  const host = await hr.call(companyCalls.createBranch, {
    body: {
      name: 'Makassar',
      lat: -5.14,
      lng: 119.43,
      radiusM: 100,
      timeZone: 'Asia/Makassar',
    },
  });
  const lend = (dates: string[], branchId) =>
    manager.call(rosterCalls.lend, {
      body: { employeeIds: [sari.id], dates, branchId },
    });
  await lend(['2027-03-08', '2027-03-09'], host.id);
  expect(await noticesOf(sari)).toHaveLength(1);
  expect((await lend(['2027-03-09'], null)).cleared).toBe(1);
  expect(await scheduleOf(sari, '2027-03-08', '2027-03-09')).toMatchObject([
    {
      lent: true,
      branch: { id: host.id },
      shift: { startsAt: '2027-03-08T00:00:00.000Z' },
    },
    { lent: false, branch: { id: branch.id } },
  ]);
  const query = { ...WEEK, branchId: host.id };
  expect((await hr.call(rosterCalls.people, { query })).items).toMatchObject([
    { employeeId: sari.id },
  ]);
  expect(
    (await hr.call(rosterCalls.headcount, { query })).items[0].people,
  ).toEqual([1, 0, 0, 0, 0, 0, 0]);

  setTime('2027-03-08 06:55');
  expect((await sari.call(punchCalls.today)).branch.id).toBe(host.id);
  expect(await sari.clock('in')).toMatchObject({
    status: 'valid',
    branchId: host.id,
  });
});

test("a planned move puts someone on the new branch's roster from its date", async () => {
  const { hr, budi } = await outlet();
  const { id: branchId } = await hr.call(companyCalls.createBranch, {
    body: { ...JAKARTA, name: 'Bekasi' },
  });
  await hr.call(peopleCalls.update, {
    params: budi,
    body: { branchId, from: '2027-03-15' },
  });
  const listed = async dates =>
    (await hr.call(rosterCalls.people, { query: { ...dates, branchId } }))
      .items;
  expect(await listed(WEEK)).toEqual([]);
  expect(await listed({ from: '2027-03-15', to: '2027-03-21' })).toMatchObject([
    { employeeId: budi.id, branchName: 'Bekasi' },
  ]);
});

test('the schedule says when to clock, around a split shift, overtime, leave and a permit', async () => {
  const company = await outlet();
  const { hr, day, sari } = company;
  await hr.call(rosterCalls.updateShift, {
    params: day,
    body: { break: { start: '12:00', end: '14:00', clocked: true } },
  });
  await approved(company, sari, {
    type: 'annual',
    start: '2027-03-09',
    end: '2027-03-09',
  });
  await approved(company, sari, {
    type: 'annual',
    start: '2027-03-10',
    end: '2027-03-10',
    halfDay: 'first',
  });
  await approved(company, sari, {
    type: 'permit',
    start: iso('2027-03-11 08:00'),
    end: iso('2027-03-11 10:00'),
  });
  await approved(company, sari, {
    type: 'trip',
    start: '2027-03-12',
    end: '2027-03-12',
  });
  await approved(company, sari, {
    type: 'overtime',
    start: iso('2027-03-08 17:00'),
    end: iso('2027-03-08 20:00'),
  });
  const hourOf = (instant: string) => new Date(instant).getUTCHours() + 7;
  const days = await scheduleOf(sari, '2027-03-08', '2027-03-13');
  expect(
    days.map(({ clockTimes }) =>
      clockTimes
        .map(({ inAt, outAt }) => `${hourOf(inAt)}-${hourOf(outAt)}`)
        .join(),
    ),
  ).toEqual(['8-12,14-20', '', '14-17', '10-12,14-17', '', '']);
  expect(days.map(({ leave }) => leave?.type)).toEqual([
    undefined,
    'annual',
    'annual',
    undefined,
    'trip',
    undefined,
  ]);
});

describe('a saved rotation', () => {
  async function rotating() {
    const company = await outlet();
    const { manager, sari, budi, day, night } = company;
    const body = {
      ...WEEK,
      id: randomUUID(),
      name: 'Kitchen',
      crews: [[sari.id], [budi.id]],
      steps: [
        { shiftId: day.id, days: 2 },
        { shiftId: night.id, days: 1 },
        { shiftId: null, days: 1 },
      ],
    };
    await manager.call(rosterCalls.rotate, { body });
    const change = fields =>
      manager.call(rosterCalls.updateRotation, { params: body, body: fields });
    return { ...company, body, change };
  }

  test('is extended in step, and keeps what was changed by hand', async () => {
    const company = await rotating();
    await company.assign(company.sari, ['2027-03-09'], null);
    await company.change({ to: '2027-03-19' });
    expect(await gridOf(company, '2027-03-08', '2027-03-19')).toEqual([
      'D-N-DDN-DDN-',
      'N-DDN-DDN-DD',
    ]);
    await company.manager.call(rosterCalls.rotate, { body: company.body });
    expect((await company.hr.call(rosterCalls.rotations)).items).toMatchObject([
      { name: 'Kitchen', to: '2027-03-19' },
    ]);
  });

  test('takes a new member and lets one go, from a date', async () => {
    const company = await rotating();
    const newcomer = await company.add({ managerId: company.manager.id });
    await company.change({
      crews: [[company.sari.id], [newcomer.id]],
      from: '2027-03-11',
    });
    expect(await gridOf(company, WEEK.from, WEEK.to)).toEqual([
      'DDN-DDN',
      'N-DDD--',
      'DDDDN-D',
    ]);
  });

  test("stays its manager's when a member moves to another team", async () => {
    const company = await rotating();
    const { hr, manager, sari, budi } = company;
    await hr.call(peopleCalls.update, {
      params: budi,
      body: { managerId: hr.id },
    });
    expect((await manager.call(rosterCalls.rotations)).items).toMatchObject([
      { crews: [[{ employeeId: sari.id }], []] },
    ]);
    await company.change({ to: '2027-03-19' });
    expect(await gridOf(company, '2027-03-15', '2027-03-19')).toEqual([
      '-DDN-',
      'DDDDD',
    ]);
  });

  test("is no other manager's to see or change, takes no stranger, and shares nobody with another", async () => {
    const { hire, manager, sari, stranger, body, change } = await rotating();
    const other = await hire({ role: 'approver' });
    expect((await other.call(rosterCalls.rotations)).items).toEqual([]);
    expect(
      (await other.try(rosterCalls.deleteRotation, { params: body })).status,
    ).toBe(404);
    await expect(change({ crews: [[sari.id], [stranger.id]] })).rejects.toThrow(
      '403',
    );
    const second = await manager.try(rosterCalls.rotate, {
      body: { ...body, id: randomUUID(), name: 'Bar' },
    });
    expect(second.body.message).toContain('is in the rotation Kitchen');
    await manager.call(rosterCalls.deleteRotation, { params: body });
    expect((await manager.call(rosterCalls.rotations)).items).toEqual([]);
  });
});
