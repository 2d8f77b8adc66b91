import {
  accountCalls,
  apiKeyCalls,
  approvalCalls,
  companyCalls,
  employmentCalls,
  importCalls,
  leavingCalls,
  monthCalls,
  noticeCalls,
  peopleCalls,
  requestCalls,
  rosterCalls,
  setupCalls,
  summaryCalls,
} from '@attendance/contract';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  Actor,
  JAKARTA,
  PASSWORD,
  iso,
  newCompany,
  serverForFile,
  setTime,
} from '../support';

const server = serverForFile();
const about = ({ id }, body?) => ({ params: { id }, body });
const change = (hr, person, body) =>
  hr.try(peopleCalls.update, about(person, body));
const statusOf = async actor => (await actor.try(peopleCalls.profile)).status;
const json = async (actor, path) => (await actor.fetch(path)).json();
const names = async (actor, path, name) =>
  (await (await actor.fetch(path)).text()).includes(name);
const addBranch = (hr, name) =>
  hr.call(companyCalls.createBranch, { body: { ...JAKARTA, name } });
const ask = (actor, start, end = start, type = 'annual') =>
  actor.call(requestCalls.create, {
    body: { id: randomUUID(), type, start, end, reason: 'A matter at home' },
  });
const approve = (actor, request) =>
  actor.call(approvalCalls.decide, about(request, { decision: 'approved' }));

async function work(actor, date) {
  setTime(`${date} 08:00`);
  await actor.clock('in');
  setTime(`${date} 17:00`);
  await actor.clock('out');
}

test('through hire, move, leaving and rehire, every read agrees on branch, manager and access', async () => {
  const { hr, hire, branch: jakarta, summary } = await newCompany(server);
  const bogor = await addBranch(hr, 'Bogor');
  const [ani, budi] = [
    await hire({ role: 'approver' }),
    await hire({ role: 'approver' }),
  ];
  const sari = await hire({
    fullName: 'Sari',
    joinDate: '2027-03-01',
    managerId: ani.id,
  });
  await ask(sari, '2027-04-12');
  await change(hr, sari, {
    branchId: bogor.id,
    managerId: budi.id,
    from: '2027-04-01',
  });
  await change(hr, sari, { leaveDate: '2027-04-15' });

  async function expectOn(time, branch, manager, { employed = true } = {}) {
    setTime(time);
    const [date, month] = [time.slice(0, 10), time.slice(0, 7)];
    const standing = {
      branchId: branch.id,
      managerId: manager.id,
      status: employed ? 'active' : 'inactive',
    };
    for (const each of [ani, budi]) {
      const sees = await each.try(summaryCalls.read, {
        query: { month, employeeId: sari.id },
      });
      expect(sees.status, time).toBe(each === manager ? 200 : 403);
      expect(await names(each, '/team/today', 'Sari'), time).toBe(
        employed && each === manager,
      );
      expect(await names(each, '/approvals', 'Sari'), time).toBe(
        each === manager,
      );
    }
    expect(await hr.call(peopleCalls.read, about(sari))).toMatchObject({
      ...standing,
      left: !employed,
    });
    expect(await sari.try(peopleCalls.profile), time).toMatchObject(
      employed ? { body: standing } : { status: 401 },
    );
    for (const { id } of [jakarta, bogor]) {
      const here = id === branch.id;
      expect(
        await names(hr, `/admin/employees?branchId=${id}`, 'Sari'),
        time,
      ).toBe(here);
      for (const path of [
        `/team/today?`,
        `/admin/roster?from=${date}&to=${date}&`,
      ])
        expect(
          await names(hr, `${path}branchId=${id}`, 'Sari'),
          `${path} ${time}`,
        ).toBe(here && employed);
      // March is past or present at each of these times, and she spent it in Jakarta.
      expect(
        await names(hr, `/team/months/2027-03/recap?branchId=${id}`, 'Sari'),
        time,
      ).toBe(id === jakarta.id);
    }
  }

  await expectOn('2027-03-01 09:00', jakarta, ani);
  await expectOn('2027-03-31 23:58', jakarta, ani);
  await expectOn('2027-04-01 00:01', bogor, budi);
  await expectOn('2027-04-15 23:58', bogor, budi);
  await expectOn('2027-04-16 00:01', bogor, budi, { employed: false });

  setTime('2027-05-10 06:00');
  await hr.call(monthCalls.close, {
    params: { month: '2027-03' },
    body: { override: true },
  });
  const back = await hr.call(
    employmentCalls.rehire,
    about(sari, { from: '2027-05-10' }),
  );
  expect(back).toMatchObject({
    joinDate: '2027-05-10',
    leaveDate: null,
    earlierPeriods: [{ from: '2027-03-01', to: '2027-04-15' }],
  });
  await expect(sari.signIn()).rejects.toThrow(/no_account/);
  await sari.activate(back.email, back.activationCode);
  await expectOn('2027-05-11 09:00', bogor, budi);
  const absences = async month => (await summary(sari, month)).absentDays;
  expect([
    await absences('2027-03'),
    await absences('2027-04'),
    await absences('2027-05'),
  ]).toEqual([23, 11, 1]);
});

describe('the last working date', () => {
  test('ends sessions, streams, codes, slips and API keys, with no job and no action by HR', async () => {
    const { hr, hire, add } = await newCompany(server);
    const leaver = await hire({ role: 'hr', leaveDate: '2027-03-02' });
    const waiting = await add({ leaveDate: '2027-03-02' });
    const { token } = await leaver.call(apiKeyCalls.create, {
      body: { name: 'Payroll' },
    });
    const stream = await leaver.listen();

    setTime('2027-03-03 00:01');
    expect(await stream.next('session')).toEqual({ code: 'signed_out' });
    expect(await statusOf(leaver)).toBe(401);
    const payroll = Object.assign(new Actor(server.url), { token });
    expect(
      (await payroll.fetch('/admin/months/2027-03/export?format=json')).status,
    ).toBe(401);
    await expect(leaver.signIn()).rejects.toThrow(/no_account/);
    const body = { email: leaver.employee.email, password: PASSWORD };
    expect((await leaver.try(accountCalls.signInOffice, { body })).status).toBe(
      401,
    );
    await expect(
      new Actor(server.url).activate(waiting.email, waiting.activationCode),
    ).rejects.toThrow(/no_account/);
    expect((await hr.call(setupCalls.issueSlips, { body: {} })).items).toEqual(
      [],
    );
    expect(
      (await hr.try(peopleCalls.resetAccess, about(waiting))).body.code,
    ).toBe('has_left');
    expect((await change(hr, waiting, { status: 'active' })).body.code).toBe(
      'has_left',
    );
  });

  test('lets someone on a last night shift clock out the next morning', async () => {
    const { hire, night, summary } = await newCompany(server);
    const guard = await hire({
      defaultShiftId: night.id,
      leaveDate: '2027-03-02',
    });
    setTime('2027-03-02 22:00');
    await guard.clock('in');
    setTime('2027-03-03 06:00');
    expect((await guard.clock('out')).workDate).toBe('2027-03-02');
    setTime('2027-03-03 12:01');
    expect(await statusOf(guard)).toBe(401);
    expect((await summary(guard)).presentDays).toBe(1);
  });

  test("passes a former manager's requests on to HR", async () => {
    const { hr, hire } = await newCompany(server);
    const manager = await hire({ role: 'approver', leaveDate: '2027-03-02' });
    const request = await ask(
      await hire({ managerId: manager.id }),
      '2027-03-15',
    );
    expect((await hr.call(approvalCalls.inbox)).items).toEqual([]);
    setTime('2027-03-03 08:00');
    expect((await hr.call(approvalCalls.inbox)).items).toMatchObject([
      { id: request.id },
    ]);
    expect((await change(hr, hr, { managerId: manager.id })).body.detail).toBe(
      'manager_left',
    );
  });

  test("ends a deputy's turn, so that nothing waits for them", async () => {
    const { hr, hire, add } = await newCompany(server);
    const manager = await hire({ role: 'approver' });
    const deputy = await add({ role: 'approver', leaveDate: '2027-03-02' });
    await manager.call(approvalCalls.nameDeputy, {
      body: { deputyId: deputy.id, from: '2027-03-01', to: '2027-03-05' },
    });
    await approve(hr, await ask(manager, '2027-03-01', '2027-03-05'));
    await ask(await hire({ managerId: manager.id }), '2027-03-15');
    expect((await hr.call(approvalCalls.inbox)).items).toHaveLength(0);
    setTime('2027-03-03 08:00');
    expect((await hr.call(approvalCalls.inbox)).items).toHaveLength(1);
  });

  test('gives access back when it is mended', async () => {
    const { hr, hire } = await newCompany(server);
    const sari = await hire();
    await change(hr, sari, { leaveDate: '2026-03-31' });
    expect(await statusOf(sari)).toBe(401);
    await change(hr, sari, { leaveDate: '2027-03-31' });
    expect(await statusOf(await sari.signIn())).toBe(200);
  });

  test('cannot be given to the last HR user who has none', async () => {
    const { hr, hire } = await newCompany(server);
    const leaving = { leaveDate: '2027-06-30' };
    expect((await change(hr, hr, leaving)).body.code).toBe('last_hr');
    await hire({ role: 'hr', leaveDate: '2027-12-31' });
    for (const body of [leaving, { role: 'approver' }])
      expect((await change(hr, hr, body)).body.code).toBe('last_hr');
  });

  test('does not lock out a company whose only HR user was given one by an earlier release', async () => {
    const { hr, companyId } = await newCompany(server);
    await server.db.write({ companyId }, tx =>
      tx
        .updateTable('employees')
        .set({ leaveDate: '2027-03-01', changesAt: 0 })
        .where('id', '=', hr.id)
        .execute(),
    );
    setTime('2027-03-10 08:00');
    expect((await change(hr, hr, { leaveDate: null })).body).toMatchObject({
      status: 'active',
      leaveDate: null,
    });
  });

  test('drops what lies after it, and HR is told before and after', async () => {
    const { hr, hire, summary } = await newCompany(server);
    const sari = await hire();
    await work(sari, '2027-03-01');
    await work(sari, '2027-03-02');
    await approve(
      hr,
      await ask(
        sari,
        iso('2027-03-02 17:00'),
        iso('2027-03-02 19:00'),
        'overtime',
      ),
    );
    await approve(hr, await ask(sari, '2027-03-10'));
    setTime('2027-03-04 09:00');

    const preview = body => hr.call(employmentCalls.preview, about(sari, body));
    const dropped = { workedDays: 1, leaveDays: 1, overtimeHours: 2 };
    expect((await preview({ leaveDate: '2027-03-01' })).dropped).toEqual({
      ...dropped,
      absentDays: 1,
    });
    await change(hr, sari, { leaveDate: '2027-03-01' });
    const counted = {
      presentDays: 1,
      absentDays: 0,
      leaveDays: 0,
      overtimeHours: 0,
    };
    expect(await summary(sari)).toMatchObject(counted);
    const { items } = await json(
      hr,
      '/admin/months/2027-03/export?format=json',
    );
    expect(items.find(line => line.employeeId === sari.id)).toMatchObject(
      counted,
    );
    expect(
      (await hr.call(noticeCalls.list)).items.find(
        ({ code }) => code === 'days_dropped',
      ).values,
    ).toMatchObject(dropped);

    expect((await preview({ leaveDate: null })).addedAbsences).toBe(1);
    await change(hr, sari, { leaveDate: null });
    expect(await summary(sari)).toMatchObject({
      presentDays: 2,
      leaveDays: 1,
      overtimeHours: 2,
    });
  });
});

describe('recording a leaving', () => {
  test('shows what is left behind, and settles it from the last date', async () => {
    const { hr, hire, add } = await newCompany(server);
    const leaver = await hire({ role: 'hr', managerId: hr.id });
    const heir = await add({
      fullName: 'Heir',
      role: 'approver',
      managerId: leaver.id,
    });
    const sari = await add({ fullName: 'Sari', managerId: leaver.id });
    const [straddling, later] = [
      await ask(leaver, '2027-03-09', '2027-03-12'),
      await ask(leaver, '2027-03-22'),
    ];
    await approve(hr, straddling);
    await leaver.call(apiKeyCalls.create, { body: { name: 'Payroll' } });

    const lastDate = '2027-03-10';
    const briefing = await hr.call(leavingCalls.briefing, {
      ...about(leaver),
      query: { lastDate },
    });
    expect(briefing).toMatchObject({
      reports: ['Heir', 'Sari'],
      leaveLeft: 10,
      apiKeys: [{ name: 'Payroll' }],
      dropped: { leaveDays: 2 },
    });
    expect(briefing.requests).toHaveLength(2);
    await hr.call(
      leavingCalls.record,
      about(leaver, { lastDate, successorId: heir.id }),
    );

    const managerOf = async person =>
      (await hr.call(peopleCalls.read, about(person))).managerId;
    expect(await managerOf(sari)).toBe(leaver.id);
    expect(await hr.call(requestCalls.read, about(straddling))).toMatchObject({
      status: 'approved',
      days: 2,
    });
    expect((await hr.call(requestCalls.read, about(later))).status).toBe(
      'cancelled',
    );
    expect((await hr.call(apiKeyCalls.list)).items).toEqual([]);
    setTime('2027-03-11 06:00');
    expect([await managerOf(sari), await managerOf(heir)]).toEqual([
      heir.id,
      hr.id,
    ]);
  });

  test('moves the handover with the last date, and drops it when they stay', async () => {
    const { hr, add } = await newCompany(server);
    const [leaver, heir] = [
      await add({ role: 'approver' }),
      await add({ role: 'approver' }),
    ];
    const sari = await add({ managerId: leaver.id });
    const planned = async () =>
      (await hr.call(employmentCalls.planned, about(sari))).items;
    const record = (lastDate, { id }) =>
      hr.call(
        leavingCalls.record,
        about(leaver, { lastDate, successorId: id }),
      );

    await record('2027-03-10', heir);
    await change(hr, leaver, { leaveDate: '2027-03-31' });
    expect(await planned()).toMatchObject([
      { from: '2027-04-01', managerId: heir.id },
    ]);
    await record('2027-03-19', hr);
    expect(await planned()).toMatchObject([
      { from: '2027-03-20', managerId: hr.id },
    ]);
    await change(hr, leaver, { leaveDate: null });
    expect(await planned()).toEqual([]);
  });

  test('answers once a team too large for one step is handed over', async () => {
    const { hr, add, branch } = await newCompany(server);
    const leaver = await add({ fullName: 'Zul', role: 'approver' });
    const rows = Array.from({ length: 40 }, (_, index) => `Kru ${index},Zul`);
    await hr.call(importCalls.employees, {
      query: { branchId: branch.id, joinDate: '2027-03-01' },
      files: { file: Buffer.from(['Nama,Atasan', ...rows].join('\n')) },
    });
    await hr.call(
      leavingCalls.record,
      about(leaver, { lastDate: '2027-02-26', successorId: hr.id }),
    );
    const { items } = await hr.call(peopleCalls.list, {
      query: { search: 'kru' },
    });
    expect(items.map(({ managerId }) => managerId)).toEqual(
      rows.map(() => hr.id),
    );
  });

  test('can keep an API key working under whoever records it', async () => {
    const { hr, hire } = await newCompany(server);
    const leaver = await hire({ role: 'hr' });
    const { token } = await leaver.call(apiKeyCalls.create, {
      body: { name: 'Payroll' },
    });
    await hr.call(
      leavingCalls.record,
      about(leaver, { lastDate: '2027-02-26', revokeKeys: false }),
    );
    const payroll = Object.assign(new Actor(server.url), { token });
    expect(
      (await payroll.fetch('/admin/months/2027-03/export?format=json')).status,
    ).toBe(200);
  });
});

describe('a rehire', () => {
  test('spans a closed month, and can be taken back', async () => {
    const { hr, add } = await newCompany(server);
    const sari = await add({ leaveDate: '2027-03-05' });
    const rehire = from =>
      hr.try(employmentCalls.rehire, about(sari, { from }));
    expect((await rehire('2027-04-05')).body.code).toBe('not_left');
    setTime('2027-04-05 09:00');
    await hr.call(monthCalls.close, {
      params: { month: '2027-03' },
      body: { override: true },
    });
    const exported = async () =>
      (await json(hr, '/admin/months/2027-03/export?format=json')).items.map(
        ({ exportedAt, ...line }) => line,
      );
    const closed = await exported();
    expect((await rehire('2027-03-05')).body.field).toBe('from');
    expect((await rehire('2027-03-29')).body.code).toBe('month_locked');
    expect((await rehire('2027-04-05')).body.status).toBe('active');
    expect(await exported()).toEqual(closed);
    expect(
      (await change(hr, sari, { managerId: hr.id, from: '2027-03-29' })).body
        .code,
    ).toBe('month_locked');
    expect(
      (await change(hr, sari, { joinDate: '2027-03-05' })).body.field,
    ).toBe('joinDate');

    await hr.call(employmentCalls.undoRehire, about(sari));
    expect(await hr.call(peopleCalls.read, about(sari))).toMatchObject({
      joinDate: sari.joinDate,
      leaveDate: '2027-03-05',
      earlierPeriods: [],
      left: true,
    });
  });

  test('from a later date gives no access until then, and its code waits', async () => {
    const { hr, hire } = await newCompany(server);
    const leaver = await hire({ role: 'hr', leaveDate: '2027-03-02' });
    await leaver.call(apiKeyCalls.create, { body: { name: 'Payroll' } });
    setTime('2027-03-04 09:00');
    const rehire = async from =>
      (await hr.try(employmentCalls.rehire, about(leaver, { from }))).body;
    const back = await rehire('2027-04-05');
    expect(back).toMatchObject({
      status: 'inactive',
      left: true,
      returnsOn: '2027-04-05',
    });
    expect((await rehire('2027-04-05')).activationCode).toBe(
      back.activationCode,
    );
    expect((await rehire('2027-04-12')).detail).toBe('not_back_yet');
    expect((await change(hr, leaver, { status: 'active' })).body.detail).toBe(
      'not_back_yet',
    );
    expect((await change(hr, hr, { leaveDate: '2027-03-31' })).body.code).toBe(
      'last_hr',
    );
    expect((await hr.call(apiKeyCalls.list)).items).toEqual([]);

    const activate = () => leaver.activate(back.email, back.activationCode);
    setTime('2027-04-04 23:58');
    await expect(activate()).rejects.toThrow(/no_account/);
    setTime('2027-04-05 00:01');
    expect((await activate()).employee).toMatchObject({
      status: 'active',
      left: false,
      returnsOn: null,
    });
  });

  test('can clock in on the eve of a first shift that begins at midnight', async () => {
    const { hr, hire } = await newCompany(server);
    const { id: defaultShiftId } = await hr.call(rosterCalls.createShift, {
      body: { name: 'Third', start: '00:00', end: '08:00', graceMin: 0 },
    });
    const guard = await hire({ leaveDate: '2027-03-01' });
    setTime('2027-03-03 09:00');
    const back = await hr.call(
      employmentCalls.rehire,
      about(guard, { from: '2027-03-09', defaultShiftId }),
    );
    setTime('2027-03-08 23:45');
    await guard.activate(back.email, back.activationCode);
    expect((await guard.clock('in')).workDate).toBe('2027-03-09');
  });

  test('ends the period of someone who was only deactivated on that day', async () => {
    const { hr, add, summary } = await newCompany(server);
    const sari = await add();
    await change(hr, sari, { status: 'inactive' });
    setTime('2027-03-17 06:00');
    const back = await hr.call(
      employmentCalls.rehire,
      about(sari, { from: '2027-03-15' }),
    );
    expect(back.earlierPeriods).toEqual([
      { from: sari.joinDate, to: '2027-03-01' },
    ]);
    expect((await summary(sari)).absentDays).toBe(3);
  });
});

describe('a planned change', () => {
  test('outlives a change for today, and can be moved and cancelled', async () => {
    const { hr, add } = await newCompany(server);
    const [bogor, depok] = [
      await addBranch(hr, 'Bogor'),
      await addBranch(hr, 'Depok'),
    ];
    const sari = await add();
    const planned = async () =>
      (await hr.call(employmentCalls.planned, about(sari))).items;
    await change(hr, sari, { branchId: bogor.id, from: '2027-04-01' });
    expect(
      (await change(hr, sari, { branchId: depok.id })).body.branchName,
    ).toBe('Depok');
    expect(await planned()).toEqual([
      { from: '2027-04-01', branchId: bogor.id, branchName: 'Bogor' },
    ]);

    await hr.call(employmentCalls.replacePlanned, {
      params: { id: sari.id, date: '2027-04-01' },
      body: { branchId: bogor.id, from: '2027-05-01' },
    });
    expect(await planned()).toMatchObject([{ from: '2027-05-01' }]);
    const cancel = () =>
      hr.try(employmentCalls.cancelPlanned, {
        params: { id: sari.id, date: '2027-05-01' },
      });
    expect([(await cancel()).status, (await cancel()).status]).toEqual([
      204, 409,
    ]);
    setTime('2027-05-02 08:00');
    expect((await hr.call(peopleCalls.read, about(sari))).branchName).toBe(
      'Depok',
    );
  });

  test('cannot make a loop of managers later, and keeps its manager an approver', async () => {
    const { hr, add } = await newCompany(server);
    const [ani, budi] = [
      await add({ role: 'approver' }),
      await add({ role: 'approver' }),
    ];
    await change(hr, ani, { managerId: budi.id, from: '2027-04-01' });
    expect((await change(hr, budi, { managerId: ani.id })).body.code).toBe(
      'manager_loop',
    );
    expect((await change(hr, budi, { role: 'employee' })).body.detail).toBe(
      'has_reports',
    );
  });

  test('says how many worked days it would recount when it is back-dated', async () => {
    const { hr, hire, night } = await newCompany(server);
    const sari = await hire();
    await work(sari, '2027-03-01');
    await work(sari, '2027-03-02');
    const recounted = async body =>
      (await hr.call(employmentCalls.preview, about(sari, body))).recountedDays;
    expect(
      await recounted({ defaultShiftId: night.id, from: '2027-03-01' }),
    ).toBe(2);
    expect(
      await recounted({ defaultShiftId: night.id, from: '2027-03-03' }),
    ).toBe(0);
    expect(
      await recounted({
        jobTitle: 'Kasir',
        managerId: hr.id,
        from: '2027-03-01',
      }),
    ).toBe(0);
  });
});
