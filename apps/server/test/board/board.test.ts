import {
  approvalCalls,
  boardCalls,
  companyCalls,
  peopleCalls,
  requestCalls,
  rosterCalls,
  setupCalls,
  teamRequestCalls,
} from '@attendance/contract';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { foundCompany } from '../../src/workflows/founding/founding';
import {
  Actor,
  JAKARTA,
  furnish,
  iso,
  newCompany,
  serverForFile,
  setTime,
} from '../support';

const server = serverForFile();

const totals = async (viewer: Actor) => {
  const board = await viewer.call(boardCalls.board);
  return Object.fromEntries(
    Object.entries(board.totals).filter(([, count]) => count > 0),
  );
};
const memberOf = async (viewer: Actor, person: { id: string }) =>
  (await viewer.call(boardCalls.team)).items.find(
    member => member.employeeId === person.id,
  );

describe('the live board', () => {
  it('is closed to a plain employee', async () => {
    const worker = await (await newCompany(server)).hire();
    expect((await worker.try(boardCalls.board)).status).toBe(403);
    expect((await worker.try(boardCalls.team)).status).toBe(403);
  });

  it('follows a working day from the first punch to the absences', async () => {
    const { hr, hire, add } = await newCompany(server);
    const [early, late, roaming] = [await hire(), await hire(), await hire()];
    const missing = await add();
    expect(await totals(hr)).toEqual({ people: 5, expected: 5 });

    setTime('2027-03-01 07:55');
    await early.clock('in');
    await roaming.clock('in', {
      metres: 500,
      fieldDuty: true,
      note: 'Visiting a supplier',
    });
    setTime('2027-03-01 08:25');
    await late.clock('in');
    expect(await totals(hr)).toEqual({
      people: 5,
      in: 2,
      late: 1,
      review: 1,
      expected: 2,
      overdue: 1,
    });
    expect(await memberOf(hr, late)).toMatchObject({
      state: 'in',
      status: 'working',
      lateMinutes: 15,
      shiftName: 'Day',
    });

    setTime('2027-03-01 16:59');
    expect((await memberOf(hr, missing)).state).toBe('expected');
    setTime('2027-03-01 17:01');
    await early.clock('out');
    expect((await memberOf(hr, missing)).state).toBe('absent');
    expect((await memberOf(hr, early)).state).toBe('out');

    setTime('2027-03-01 23:01');
    expect((await memberOf(hr, late)).state).toBe('incomplete');
    setTime('2027-03-02 00:01');
    expect(await totals(hr)).toEqual({ people: 5, expected: 5 });
  });

  it('counts approved leave', async () => {
    const { hr, hire } = await newCompany(server);
    const worker = await hire();
    await totals(hr);
    const { id } = await worker.call(requestCalls.create, {
      body: {
        id: randomUUID(),
        type: 'annual',
        start: '2027-03-01',
        end: '2027-03-01',
        reason: 'A family matter',
      },
    });
    await hr.call(approvalCalls.decide, {
      params: { id },
      body: { decision: 'approved' },
    });
    expect((await memberOf(hr, worker)).state).toBe('leave');
  });

  it('names who is overdue once their grace has run out, and waits for those who are excused', async () => {
    const { hr, add } = await newCompany(server);
    await add({ fullName: 'Ayu' });
    const enter = async (fullName, fields) =>
      hr.call(teamRequestCalls.enter, {
        body: {
          employeeIds: [(await add({ fullName })).id],
          reason: 'At the clinic first',
          ...fields,
        },
      });
    await enter('Bayu', {
      type: 'permit',
      start: iso('2027-03-01 08:00'),
      end: iso('2027-03-01 10:00'),
    });
    await enter('Citra', {
      type: 'annual',
      start: '2027-03-01',
      end: '2027-03-01',
      halfDay: 'first',
    });
    async function overdueAt(time: string) {
      setTime(`2027-03-01 ${time}`);
      const [{ overdue }] = (await hr.call(boardCalls.board)).branches;
      return overdue.map(each => `${each.fullName} ${each.overdueMinutes}`);
    }
    expect(await overdueAt('08:10')).toEqual([]);
    expect(await overdueAt('08:11')).toEqual(['Ayu 11']);
    expect(await overdueAt('10:30')).toEqual(['Ayu 150', 'Bayu 30']);
    expect(await overdueAt('12:45')).toEqual([
      'Ayu 285',
      'Bayu 165',
      'Citra 15',
    ]);
    expect(
      (await hr.call(boardCalls.team, { query: { state: 'overdue' } })).items,
    ).toHaveLength(3);
    expect(await overdueAt('17:01')).toEqual([]);
  });

  it('shows someone who is lent at the branch that has them today', async () => {
    const { hr, add } = await newCompany(server);
    const person = await add();
    const bogor = await hr.call(companyCalls.createBranch, {
      body: { ...JAKARTA, name: 'Bogor' },
    });
    await totals(hr);
    await hr.call(rosterCalls.lend, {
      body: {
        employeeIds: [person.id],
        dates: ['2027-03-01'],
        branchId: bogor.id,
      },
    });
    expect(await memberOf(hr, person)).toMatchObject({
      branchName: 'Bogor',
      lentFrom: 'Jakarta',
    });
    setTime('2027-03-02 07:00');
    expect(await memberOf(hr, person)).toMatchObject({
      branchName: 'Jakarta',
      lentFrom: null,
    });
  });

  it('keeps a night shift on its own date after midnight', async () => {
    const { hr, hire, night } = await newCompany(server);
    const [guard, missing] = [
      await hire({ defaultShiftId: night.id }),
      await hire({ defaultShiftId: night.id }),
    ];
    setTime('2027-03-01 22:00');
    await guard.clock('in');
    setTime('2027-03-02 03:00');
    expect(await memberOf(hr, guard)).toMatchObject({
      date: '2027-03-01',
      state: 'in',
    });
    expect(await memberOf(hr, missing)).toMatchObject({
      date: '2027-03-01',
      state: 'expected',
    });
  });

  it('dates each branch by its own zone', async () => {
    const { hr, add } = await newCompany(server, { now: '2027-03-05 22:30' });
    const east = await hr.call(companyCalls.createBranch, {
      body: {
        name: 'Jayapura',
        lat: -2.5,
        lng: 140.7,
        radiusM: 100,
        timeZone: 'Asia/Jayapura',
      },
    });
    const [onFriday, onSaturday] = [
      await add(),
      await add({ branchId: east.id }),
    ];
    expect(await memberOf(hr, onFriday)).toMatchObject({
      date: '2027-03-05',
      state: 'absent',
    });
    expect(await memberOf(hr, onSaturday)).toMatchObject({
      date: '2027-03-06',
      state: 'off',
      timeZone: 'Asia/Jayapura',
    });
    const { branches } = await hr.call(boardCalls.board);
    expect(branches.map(({ name, counts }) => [name, counts.people])).toEqual([
      ['Jakarta', 2],
      ['Jayapura', 1],
    ]);
  });

  it('shows a change to the roster or to people at once, and the clock going back', async () => {
    const { hr, add, assign } = await newCompany(server, {
      now: '2027-03-01 18:00',
    });
    const [first, second] = [await add(), await add()];
    expect((await memberOf(hr, first)).state).toBe('absent');
    setTime('2027-03-01 16:00');
    expect((await memberOf(hr, first)).state).toBe('expected');
    await assign(first, ['2027-03-01'], null);
    expect((await memberOf(hr, first)).state).toBe('off');
    await hr.call(peopleCalls.update, {
      params: { id: second.id },
      body: { status: 'inactive' },
    });
    expect(await memberOf(hr, second)).toBeUndefined();
  });

  it('leaves out those who have not joined yet or have left', async () => {
    const { hr, add } = await newCompany(server);
    await add({ joinDate: '2027-03-02' });
    await add({ leaveDate: '2027-02-28' });
    expect((await totals(hr)).people).toBe(1);
  });

  it('shows an approver their own reports as HR sees them, and nobody else', async () => {
    const { hr, hire, add } = await newCompany(server);
    const manager = await hire({ role: 'approver', fullName: 'Ani' });
    const report = await hire({ managerId: manager.id, fullName: 'Bayu' });
    await add();
    setTime('2027-03-01 08:30');
    await report.clock('in');
    const { items } = await manager.call(boardCalls.team);
    expect(items).toEqual([
      await memberOf(hr, manager),
      await memberOf(hr, report),
    ]);
    expect(await totals(manager)).toEqual({
      people: 2,
      in: 1,
      late: 1,
      expected: 1,
      overdue: 1,
    });
  });

  it('filters and pages the names', async () => {
    const { hr, hire, add } = await newCompany(server);
    const late = await hire({ fullName: 'Citra' });
    await add({ fullName: 'Ayu', employeeNumber: 'K-77' });
    setTime('2027-03-01 09:00');
    await late.clock('in');
    const names = async query =>
      (await hr.call(boardCalls.team, { query })).items.map(
        member => member.fullName,
      );
    expect(await names({ state: 'late' })).toEqual(['Citra']);
    expect(await names({ search: 'k-7' })).toEqual(['Ayu']);
    expect(await names({ branchId: 'elsewhere' })).toEqual([]);
    const { next } = await hr.call(boardCalls.team, { query: { limit: 2 } });
    expect(await names({ cursor: next })).toEqual(['Hana HR']);
  });
});

describe('the set-up checklist', () => {
  it('ticks each step as it is done', async () => {
    const email = `${randomUUID()}@test.example`;
    const { activationCode } = await foundCompany(server.db, {
      company: 'Baru',
      name: 'Hana',
      email,
    });
    const hr = await new Actor(server.url).activate(email, activationCode);
    const done = async () =>
      Object.entries(await hr.call(setupCalls.progress)).flatMap(
        ([step, is]) => (is ? [step] : []),
      );
    expect(await done()).toEqual([]);
    expect((await hr.call(boardCalls.board)).branches).toEqual([]);

    const { add, assign, day } = await furnish(hr);
    const person = await add({ defaultShiftId: null });
    expect(await done()).toEqual(['branches', 'shifts', 'employees']);
    await assign(person, ['2027-03-08'], day.id);
    const phone = await new Actor(server.url).activate(
      person.email,
      person.activationCode,
    );
    expect(await done()).toHaveLength(5);
    await phone.clock('in');
    expect(await done()).toHaveLength(6);
  });
});
