import {
  approvalCalls,
  balanceCalls,
  requestCalls,
  rosterCalls,
} from '@attendance/contract';
import { describe, expect, it } from 'vitest';
import { iso, serverForFile, setTime } from '../support';
import {
  REASON,
  approve,
  ask,
  balance,
  leave,
  newTeam,
  notices,
  outcome,
  overtime,
  read,
  tryDecide,
  work,
} from './team';

const server = serverForFile();

describe('approved leave', () => {
  it('gives each date to its own month and year', async () => {
    const { employee, granted, summary } = await newTeam(server);
    await granted(leave('2027-03-29', '2027-04-05'));
    expect([
      (await summary(employee)).leaveDays,
      (await summary(employee, '2027-04')).leaveDays,
    ]).toEqual([3, 3]);
    expect((await balance(employee)).remaining).toBe(6);
    await granted(leave('2027-12-30', '2028-01-05'));
    expect([
      (await balance(employee)).remaining,
      (await balance(employee, 2028)).remaining,
    ]).toEqual([4, 9]);
  });

  it('costs a day less when a holiday is added, as does pending leave', async () => {
    const { employee, manager, hr, granted } = await newTeam(server);
    const approved = await granted(leave('2027-08-16', '2027-08-18'));
    const pending = await ask(manager, leave('2027-08-16', '2027-08-18'));
    expect(approved.days).toBe(3);
    await hr.call(rosterCalls.createHoliday, {
      body: { date: '2027-08-17', name: 'Kemerdekaan' },
    });
    expect([
      (await read(hr, approved)).days,
      (await read(hr, pending)).days,
    ]).toEqual([2, 2]);
    expect([
      (await balance(employee)).remaining,
      (await balance(manager)).pending,
    ]).toEqual([10, 2]);
  });

  it('tells HR when a roster change overdraws the balance', async () => {
    const { employee, hr, granted, assign, day } = await newTeam(server);
    await granted(leave('2027-03-08', '2027-03-23'));
    await assign(employee, ['2027-03-13'], day.id);
    expect((await balance(employee)).remaining).toBe(-1);
    expect(await notices(hr)).toContain(
      'A recount took the 2027 annual leave of Eka down to -1',
    );
  });

  it('gives back a day that was worked, and tells HR once', async () => {
    const { employee, hr, granted, assign, day } = await newTeam(server);
    const request = await granted(leave('2027-03-02', '2027-03-03'));
    await work(employee, '2027-03-02', '08:00', '17:00');
    await assign(employee, ['2027-03-02'], day.id);
    expect([
      (await read(hr, request)).days,
      (await balance(employee)).remaining,
    ]).toEqual([1, 11]);
    expect(
      (await notices(hr)).filter(text => text.includes('worked on 2 Mar 2027')),
    ).toHaveLength(1);
  });

  it('costs 0.5 for half a day, and moves the expected start to the midpoint', async () => {
    const { employee, granted, summary } = await newTeam(server);
    await granted(leave('2027-03-01', '2027-03-01', { halfDay: 'first' }));
    await work(employee, '2027-03-01', '12:45', '17:00');
    expect(await summary(employee)).toMatchObject({
      presentDays: 1,
      leaveDays: 0.5,
      lateMinutes: 5,
    });
    expect((await balance(employee)).remaining).toBe(11.5);
  });

  it('is undone when HR revokes it', async () => {
    const { employee, manager, hr, granted, summary } = await newTeam(server);
    const input = {
      params: await granted(leave('2027-03-01')),
      body: { reason: 'Entered by mistake' },
    };
    setTime('2027-03-01 18:00');
    expect(outcome(await manager.try(approvalCalls.revoke, input))).toBe(
      'forbidden',
    );
    expect(await hr.call(approvalCalls.revoke, input)).toMatchObject({
      status: 'cancelled',
      revocation: { byName: 'Hana HR' },
    });
    expect(outcome(await hr.try(approvalCalls.revoke, input))).toBe(
      'not_approved',
    );
    expect(await summary(employee)).toMatchObject({
      leaveDays: 0,
      absentDays: 1,
    });
    expect((await balance(employee)).remaining).toBe(12);
  });
});

describe('the balance', () => {
  it("is closed to colleagues, takes HR's adjustments, and is explained by its history", async () => {
    const { employee, manager, hr, hire, granted } = await newTeam(server);
    const employeeId = employee.id;
    const adjust = (who, days: number, id = employeeId) =>
      who.try(balanceCalls.adjust, {
        body: { employeeId: id, year: 2027, days, reason: 'Carry-over' },
      });
    await hire({ role: 'hr' });
    expect(
      outcome(
        await employee.try(balanceCalls.read, {
          query: { employeeId: manager.id },
        }),
      ),
    ).toBe('forbidden');
    expect([
      outcome(await adjust(manager, 3)),
      outcome(await adjust(hr, 3, hr.id)),
    ]).toEqual(['forbidden', 'forbidden']);

    await adjust(hr, 2.5);
    await granted(leave('2027-03-08', '2027-03-09'));
    await ask(employee, leave('2027-03-15'));
    expect([
      outcome(await adjust(hr, -13)),
      outcome(await adjust(hr, 0.3)),
    ]).toEqual(['balance', 'invalid']);
    const { history, ...figures } = await manager.call(balanceCalls.read, {
      query: { employeeId },
    });
    expect(figures).toMatchObject({
      year: 2027,
      entitled: 14.5,
      used: 2,
      pending: 1,
      remaining: 12.5,
    });
    expect(history.map(({ kind, days }) => [kind, days])).toEqual([
      ['allowance', 12],
      ['adjustment', 2.5],
      ['used', -2],
      ['pending', -1],
    ]);
  });

  it('is checked again at the final approval', async () => {
    const { employee, manager, hr, change } = await newTeam(server);
    const request = await approve(
      manager,
      await ask(employee, leave('2027-03-08', '2027-03-12')),
    );
    await change(employee, { annualLeaveDays: 4 });
    expect(outcome(await tryDecide(hr, request))).toBe('balance');
    expect(await read(hr, request)).toMatchObject({
      status: 'pending',
      chain: [{ decision: 'approved' }, { decision: null }],
    });
  });
});

describe('overtime', () => {
  it('counts the approved hours, whatever the punches, which the approver sees beside it', async () => {
    const { employee, manager, granted, summary } = await newTeam(server);
    await work(employee, '2027-03-01', '06:30', '19:00');
    expect((await summary(employee)).overtimeHours).toBe(0);
    const params = await granted(
      overtime('2027-03-01 17:00', '2027-03-01 19:00'),
    );
    expect(params).toMatchObject({
      hours: 2,
      workDate: '2027-03-01',
      start: iso('2027-03-01 17:00'),
    });
    expect((await summary(employee)).overtimeHours).toBe(2);
    expect(await manager.call(requestCalls.briefing, { params })).toMatchObject(
      {
        punches: [{ type: 'in' }, { type: 'out' }],
        overtime: { dayHours: 2, overDayCap: false },
      },
    );
  });

  it('warns above the caps, and is still accepted', async () => {
    const { employee, manager } = await newTeam(server);
    for (const day of [1, 2, 3])
      await ask(
        employee,
        overtime(`2027-03-0${day} 17:00`, `2027-03-0${day} 22:00`),
      );
    const params = await ask(
      employee,
      overtime('2027-03-06 09:00', '2027-03-06 13:00'),
    );
    expect(
      (await manager.call(requestCalls.briefing, { params })).overtime,
    ).toEqual({
      dayHours: 4,
      weekHours: 19,
      weekRestDayHours: 4,
      overDayCap: false,
      overWeekCap: true,
    });
  });

  it("after a night shift belongs to the shift's date and month", async () => {
    const { employee, granted, summary, assign, night } = await newTeam(server);
    await assign(employee, ['2027-03-31', '2027-04-01'], night.id);
    await granted(overtime('2027-04-01 06:00', '2027-04-01 07:30'));
    expect([
      (await summary(employee)).overtimeHours,
      (await summary(employee, '2027-04')).overtimeHours,
    ]).toEqual([1.5, 0]);
  });
});

describe('an approved correction', () => {
  it('completes a day that lacks its clock-out', async () => {
    const { employee, granted, summary } = await newTeam(server);
    await work(employee, '2027-03-01', '08:00');
    setTime('2027-03-02 07:00');
    const { day, shift } = await employee.call(requestCalls.workDay, {
      params: { date: '2027-03-01' },
    });
    expect(day.status).toBe('incomplete');
    await granted({
      type: 'correction',
      workDate: '2027-03-01',
      outAt: shift.end,
      reason: REASON,
    });
    expect(await summary(employee)).toMatchObject({
      presentDays: 1,
      incompleteDays: 0,
    });
  });

  it('sets the in to 09:00 for 50 late minutes, and keeps the original punches', async () => {
    const { employee, granted, summary } = await newTeam(server);
    await work(employee, '2027-03-01', '08:00', '17:00');
    await granted({
      type: 'correction',
      workDate: '2027-03-01',
      inAt: iso('2027-03-01 09:00'),
      reason: REASON,
    });
    const { lateMinutes, punches } = await summary(employee);
    expect([lateMinutes, punches.length]).toEqual([50, 2]);
  });
});
