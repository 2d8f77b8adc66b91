import {
  companyCalls,
  monthCalls,
  peopleCalls,
  punchCalls,
  recapCalls,
  requestCalls,
  reviewCalls,
  rosterCalls,
  terminalCalls,
} from '@attendance/contract';
import { describe, expect, test } from 'vitest';
import { ask, leave, newTeam, outcome, overtime } from '../requests/team';
import { newCompany, serverForFile, setTime } from '../support';
import {
  FIELD_DUTY,
  close,
  itemOf,
  newScanner,
  reopen,
  tryClose,
  work,
} from './payroll';

const server = serverForFile();
const params = { month: '2027-03' };
const counts = groups =>
  Object.fromEntries(groups.map(({ kind, count }) => [kind, count]));

test('only HR closes, reopens or reads the checklist', async () => {
  const { manager } = await newTeam(server);
  for (const call of [monthCalls.close, monthCalls.reopen]) {
    expect(
      (await manager.try(call, { params, body: { reason: 'Why not' } })).status,
    ).toBe(403);
  }
  expect((await manager.try(monthCalls.checklist, { params })).status).toBe(
    403,
  );
});

test('a month that has not begun cannot be closed, whatever is confirmed', async () => {
  const { hr } = await newCompany(server, { now: '2027-03-31 23:00' });
  const all = { override: true, stopClocking: true };
  expect(outcome(await tryClose(hr, all, '2027-04'))).toBe('month_not_begun');
  setTime('2027-04-01 00:01');
  expect(outcome(await tryClose(hr, all, '2027-04'))).toBe(200);
});

describe('a month that is still running', () => {
  test('needs its own confirmation, and then stops clocking', async () => {
    const company = await newCompany(server);
    const sari = await company.hire();
    setTime('2027-03-15 07:00');
    expect(outcome(await tryClose(company.hr, { override: true }))).toBe(
      'month_running',
    );
    const { absentDays } = await company.summary(sari);
    await close(company.hr, { stopClocking: true });
    expect(outcome(await sari.tryClock('in'))).toBe('month_locked');
    setTime('2027-04-02 09:00');
    expect(await company.summary(sari)).toMatchObject({
      locked: true,
      absentDays,
    });
    expect((await itemOf(company.hr, sari)).absentDays).toBe(absentDays);
  });

  test('runs until the window of its last night has closed', async () => {
    const company = await newCompany(server);
    await company.add({ defaultShiftId: company.night.id });
    setTime('2027-04-01 11:59');
    expect(outcome(await tryClose(company.hr))).toBe('month_running');
    setTime('2027-04-01 12:01');
    expect(outcome(await tryClose(company.hr))).toBe(200);
  });

  test('runs while someone with no shift is still clocked in', async () => {
    const company = await newCompany(server);
    await work(await company.hire({ defaultShiftId: null }), '03-31 20:00');
    setTime('2027-04-01 03:00');
    expect(outcome(await tryClose(company.hr, { override: true }))).toBe(
      'month_running',
    );
  });
});

test('unsettled things are listed, and the override is recorded and accepts the flags', async () => {
  const team = await newTeam(server);
  const { hr, employee: eka } = team;
  const scan = await newScanner(team);
  await team.add({ employeeNumber: '7' });
  await hr.call(rosterCalls.createHoliday, {
    body: { date: '2027-03-04', name: 'Pilkada' },
  });
  await work(eka, '03-01 08:00');
  await work(eka, '03-02 08:00');
  setTime('2027-03-02 17:00');
  await eka.clock('out', FIELD_DUTY);
  await work(eka, '03-03 08:00', '03-03 17:00', '03-04 08:00', '03-04 12:00');
  await team.granted(overtime('2027-03-03 17:00', '2027-03-03 19:00'));
  const pending = await ask(eka, leave('2027-03-31', '2027-04-01'));
  await ask(eka, leave('2027-04-05'));
  await scan('7', '03-03 08:00', '03-03 17:00');
  await scan('99', '03-03 08:00');

  setTime('2027-04-02 09:00');
  const { body } = await tryClose(hr, { stopClocking: true });
  const expected = {
    pending_requests: 1,
    flagged_punches: 1,
    incomplete_days: 1,
    uncovered_overtime: 1,
    holiday_work: 1,
    held_scans: 1,
    unconfirmed_pins: 1,
    silent_terminals: 1,
  };
  expect([body.code, counts(body.unsettled)]).toEqual(['unsettled', expected]);
  expect(body.unsettled[0].items).toEqual([
    {
      id: pending.id,
      employeeId: eka.id,
      name: 'Eka',
      date: '2027-03-31',
      branchId: team.branch.id,
    },
  ]);
  expect(await hr.call(monthCalls.checklist, { params })).toEqual({
    running: false,
    unsettled: body.unsettled,
  });
  expect(await team.summary(eka)).toMatchObject({
    locked: false,
    presentDays: 2,
    reviewDays: 1,
  });

  expect(await close(hr, { override: true })).toMatchObject({
    locked: true,
    override: true,
    closedByName: 'Hana HR',
  });
  const settled = {
    locked: true,
    presentDays: 3,
    reviewDays: 0,
    incompleteDays: 1,
  };
  expect(await team.summary(eka)).toMatchObject(settled);
  expect(await itemOf(hr, eka)).toMatchObject(settled);
  const { items } = await hr.call(companyCalls.audit, {
    query: { subjectId: '2027-03' },
  });
  expect(items.at(-1)).toMatchObject({
    action: 'month.close',
    detail: { override: true, unsettled: expected },
  });
});

test("reopening puts the flags that the override accepted back under review, and leaves HR's own decisions", async () => {
  const team = await newTeam(server);
  const { hr, employee } = team;
  const flagged = [];
  for (const date of ['03-01', '03-02']) {
    await work(employee, `${date} 08:00`);
    setTime(`2027-${date} 17:00`);
    flagged.push(await employee.clock('out', FIELD_DUTY));
  }
  await hr.call(reviewCalls.review, {
    params: flagged[0],
    body: { decision: 'accept' },
  });
  setTime('2027-04-02 09:00');
  await close(hr, { override: true });
  expect(await itemOf(hr, employee)).toMatchObject({
    presentDays: 2,
    reviewDays: 0,
  });
  await reopen(hr);
  expect(await itemOf(hr, employee)).toMatchObject({
    presentDays: 1,
    reviewDays: 1,
  });
  const { unsettled } = await hr.call(monthCalls.checklist, { params });
  expect(unsettled).toMatchObject([
    { kind: 'flagged_punches', items: [{ id: flagged[1].id }] },
  ]);
});

test('reopening gives the scans of a PIN that was mended meanwhile to their real owner', async () => {
  const company = await newCompany(server);
  const { hr, add } = company;
  const [wrong, right] = [await add({ employeeNumber: '7' }), await add()];
  await (
    await newScanner(company)
  )('7', '03-01 05:00');
  const [{ id: terminalId }] = (await hr.call(terminalCalls.list)).items;
  setTime('2027-04-02 09:00');
  await close(hr, { override: true });
  await hr.call(terminalCalls.mapPins, {
    body: { items: [{ terminalId, pin: '7', employeeId: right.id }] },
  });
  const incomplete = async () => [
    (await itemOf(hr, wrong)).incompleteDays,
    (await itemOf(hr, right)).incompleteDays,
  ];
  expect(await incomplete()).toEqual([1, 0]);
  await reopen(hr);
  expect(await incomplete()).toEqual([0, 1]);
});

describe('reopening recounts what the lock kept out', () => {
  test("a branch's mended zone", async () => {
    const { hr, employee, branch } = await newTeam(server);
    await work(employee, '03-10 08:00', '03-10 17:00');
    setTime('2027-04-02 09:00');
    await close(hr);
    await hr.call(companyCalls.updateBranch, {
      params: { id: branch.id },
      body: { timeZone: 'Asia/Makassar', lat: -5.1, lng: 119.43 },
    });
    expect((await itemOf(hr, employee)).lateMinutes).toBe(0);
    await reopen(hr);
    expect((await itemOf(hr, employee)).lateMinutes).toBe(50);
  });

  test("the next month's roster, which makes a free night's scans a pair", async () => {
    const company = await newCompany(server);
    const { hr, add, assign, night } = company;
    const person = await add({ employeeNumber: '7' });
    setTime('2027-04-02 09:00');
    await (
      await newScanner(company)
    )('7', '03-27 22:00', '03-28 06:00');
    await close(hr, { override: true });
    await assign(person, ['2027-04-01', '2027-04-02'], night.id);
    const doubted = async () =>
      (await company.summary(person)).days
        .slice(26, 28)
        .map(({ status, doubts }) => [status, ...doubts].join());
    expect(await doubted()).not.toEqual(['present', 'off']);
    await reopen(hr);
    expect(await doubted()).toEqual(['present', 'off']);
  });

  test('a scan in the small hours of the next month, which puts its eve in doubt', async () => {
    const company = await newCompany(server);
    const person = await company.add({ employeeNumber: '7' });
    const scan = await newScanner(company);
    setTime('2027-04-02 09:00');
    await scan('7', '03-31 08:00', '03-31 21:50');
    await close(company.hr, { override: true });
    await scan('7', '04-01 01:00');
    const doubts = async () => (await company.summary(person)).days[30].doubts;
    expect(await doubts()).toEqual([]);
    await reopen(company.hr);
    expect(await doubts()).toEqual(['morning_after']);
  });
});

describe('a closed month', () => {
  async function closedMarch() {
    const team = await newTeam(server);
    const { hr, employee } = team;
    await work(employee, '03-01 08:25', '03-01 17:00');
    const request = await ask(employee, leave('2027-03-09'));
    const holiday = await hr.call(rosterCalls.createHoliday, {
      body: { date: '2027-03-08', name: 'Nyepi' },
    });
    setTime('2027-04-02 09:00');
    await close(hr, { override: true });
    return { ...team, request, holiday };
  }

  test('refuses every change dated in it, by old and by new dates', async () => {
    const { hr, employee, day, request, holiday, summary } =
      await closedMarch();
    const employeeIds = [employee.id];
    const span = { from: '2027-03-29', to: '2027-04-04' };
    const april = await hr.call(rosterCalls.createHoliday, {
      body: { date: '2027-04-09', name: 'Local' },
    });
    const [punch] = (await summary(employee)).punches;
    const answers = await Promise.all([
      employee.try(requestCalls.update, {
        params: request,
        body: leave('2027-04-06'),
      }),
      hr.try(reviewCalls.review, {
        params: punch,
        body: { decision: 'void', reason: 'Not there' },
      }),
      hr.try(rosterCalls.assign, {
        body: {
          employeeIds,
          dates: ['2027-04-01', '2027-03-31'],
          shiftId: 'unknown',
        },
      }),
      hr.try(rosterCalls.clear, {
        body: { employeeIds, dates: ['2027-03-31'] },
      }),
      hr.try(rosterCalls.copyWeek, {
        body: { ...span, employeeIds, weekStart: '2027-04-05' },
      }),
      hr.try(rosterCalls.rotate, {
        body: {
          ...span,
          crews: [employeeIds],
          steps: [{ shiftId: null, days: 1 }],
        },
      }),
      hr.try(rosterCalls.createHoliday, {
        body: { date: '2027-03-10', name: 'Late' },
      }),
      hr.try(rosterCalls.deleteHoliday, { params: holiday }),
      hr.try(rosterCalls.updateHoliday, {
        params: holiday,
        body: { date: '2027-04-08' },
      }),
      hr.try(rosterCalls.updateHoliday, {
        params: april,
        body: { date: '2027-03-09' },
      }),
      hr.try(rosterCalls.updateShift, {
        params: day,
        body: { start: '09:00', from: '2027-03-01' },
      }),
      tryClose(hr, { override: true }),
    ]);
    expect(answers.map(outcome)).toEqual(answers.map(() => 'month_locked'));
  });

  test('keeps its figures and its people through later changes', async () => {
    const team = await closedMarch();
    const { hr, employee } = team;
    const { exportedAt: _, ...before } = await itemOf(hr, employee);
    await hr.call(rosterCalls.updateShift, {
      params: team.day,
      body: { start: '09:00' },
    });
    await hr.call(companyCalls.update, {
      body: { workWeek: [1, 2, 3, 4, 5, 6] },
    });
    await hr.call(peopleCalls.update, {
      params: employee,
      body: { status: 'inactive' },
    });
    const veteran = await team.add({ joinDate: '2020-01-06' });

    expect(await itemOf(hr, employee)).toMatchObject(before);
    expect(await team.summary(employee)).toMatchObject({
      lateMinutes: 15,
      absentDays: before.absentDays,
    });
    expect(await itemOf(hr, veteran)).toBeUndefined();
    expect((await team.summary(veteran)).absentDays).toBe(0);
    const { items } = await hr.call(recapCalls.grid, { params });
    expect(items.map(row => row.fullName)).toEqual(['Eka', 'Hana HR', 'Made']);
  });

  test('reopens only with a reason, and then takes the scans that it held', async () => {
    const team = await closedMarch();
    const { hr, employee } = team;
    await team.change(employee, { employeeNumber: '7' });
    await (
      await newScanner(team)
    )('7', '03-02 08:00', '03-02 17:00');
    expect((await itemOf(hr, employee)).presentDays).toBe(1);
    expect(
      (await hr.try(monthCalls.reopen, { params, body: { reason: ' ' } }))
        .status,
    ).toBe(400);

    expect(await reopen(hr)).toMatchObject({ locked: false, exportedAt: null });
    expect(await team.summary(employee)).toMatchObject({
      locked: false,
      presentDays: 2,
    });
    expect(
      (await hr.try(monthCalls.reopen, { params, body: { reason: 'Again' } }))
        .status,
    ).toBe(409);
    await close(hr, { override: true });
    expect((await itemOf(hr, employee)).presentDays).toBe(2);
  });

  test('is frozen by a job if the close was cut short', async () => {
    const { hr, employee, companyId } = await closedMarch();
    const before = await itemOf(hr, employee);
    await server.db.write({ companyId }, async tx => {
      await tx
        .deleteFrom('monthFigures')
        .where('companyId', '=', companyId)
        .execute();
      await tx
        .updateTable('monthLocks')
        .set({ frozen: 0 })
        .where('companyId', '=', companyId)
        .execute();
    });
    await hr.call(companyCalls.update, { body: { name: 'Toko Baru' } });
    const same = { ...before, exportedAt: expect.any(String) };
    expect(await itemOf(hr, employee)).toEqual(same);
    setTime('2027-04-02 09:05');
    await server.app.jobs.runDue();
    const stored = await server.db.read
      .selectFrom('monthFigures')
      .selectAll()
      .where('companyId', '=', companyId)
      .execute();
    expect(stored).toHaveLength(3);
    expect(await itemOf(hr, employee)).toEqual(same);
  });
});

test('a cut-off day moves the summary, the lock and the export', async () => {
  const company = await newCompany(server);
  const { hr } = company;
  await hr.call(companyCalls.update, { body: { cutoffDay: 20 } });
  const sari = await company.hire();
  await work(sari, '03-19 08:00', '03-19 17:00');
  setTime('2027-03-22 07:00');
  const march = { from: '2027-02-21', to: '2027-03-20' };
  expect(await close(hr)).toMatchObject(march);
  await work(sari, '03-22 08:00', '03-22 17:00');
  expect(await itemOf(hr, sari)).toMatchObject({ ...march, presentDays: 1 });
  expect(await company.summary(sari, '2027-04')).toMatchObject({
    from: '2027-03-21',
    presentDays: 1,
    locked: false,
  });
});

test('a punch that races a close is in the frozen totals or refused', async () => {
  const company = await newCompany(server);
  const people = await Promise.all(
    Array.from({ length: 8 }, () => company.hire()),
  );
  setTime('2027-03-01 08:00');
  for (const person of people) await person.clock('in');
  setTime('2027-03-01 17:00');
  const bodies = await Promise.all(
    people.map(person => person.punchBody('out')),
  );
  const send = (index: number) =>
    people[index].try(punchCalls.create, { body: bodies[index] });

  const answers = [await send(0)];
  const closing = close(company.hr, { override: true, stopClocking: true });
  for (let index = 1; index < 7; index++) answers.push(await send(index));
  await closing;
  answers.push(await send(7));

  expect(new Set(answers.map(outcome))).toEqual(new Set([201, 'month_locked']));
  for (const [index, person] of people.entries()) {
    const presentDays = answers[index].status === 201 ? 1 : 0;
    expect(await itemOf(company.hr, person)).toMatchObject({ presentDays });
    expect((await company.summary(person)).punches).toHaveLength(
      1 + presentDays,
    );
  }
});

test('of two racing closes exactly one wins', async () => {
  const { hr } = await newCompany(server);
  setTime('2027-04-02 09:00');
  const answers = await Promise.all([tryClose(hr), tryClose(hr)]);
  expect(answers.map(outcome).sort()).toEqual([200, 'month_locked']);
});

test("a month's selfies are purged once, when the retention time after its close has run out", async () => {
  const { hr } = await newCompany(server);
  await hr.call(companyCalls.update, { body: { selfieRetentionDays: 10 } });
  setTime('2027-04-12 09:00');
  await close(hr);
  async function purgesBy(time: string) {
    setTime(time);
    await server.app.jobs.start();
    await server.app.jobs.runDue();
    await server.app.jobs.stop();
    const { items } = await hr.call(companyCalls.audit);
    return items
      .filter(({ action }) => action === 'month.purge_selfies')
      .map(entry => entry.subjectId);
  }
  expect(await purgesBy('2027-04-22 07:00')).toEqual([]);
  expect(await purgesBy('2027-04-22 11:00')).toEqual(['2027-03']);
  expect(await purgesBy('2027-04-23 11:00')).toEqual(['2027-03']);
});
