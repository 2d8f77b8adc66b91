import { describeRequest, requestCalls } from '@attendance/contract';
import { describe, expect, it } from 'vitest';
import { iso, serverForFile, setTime } from '../support';
import { addTerminal } from '../terminals/site';
import {
  REASON,
  ask,
  balance,
  leave,
  newTeam,
  outcome,
  overtime,
  read,
  tryAsk,
  tryDecide,
  work,
} from './team';

const server = serverForFile();

const permit = (start: string, end: string) => ({
  ...overtime(start, end),
  type: 'permit',
});
const trip = (start: string, end: string, fields = {}) =>
  leave(start, end, { type: 'trip', ...fields });

describe('overtime', () => {
  it('takes the date of the shift that it adjoins, else its own, and follows the roster', async () => {
    const { employee, assign, night, granted, dayOf } = await newTeam(server);
    await assign(employee, ['2027-03-05'], night.id);
    const after = await granted(
      overtime('2027-03-06 06:00', '2027-03-06 08:00'),
    );
    const apart = await granted(
      overtime('2027-03-06 11:00', '2027-03-06 21:00'),
    );
    expect([after.workDate, apart.workDate]).toEqual([
      '2027-03-05',
      '2027-03-06',
    ]);
    expect(describeRequest(after, 'en')).toBe(
      '5 Mar 2027, 06:00–08:00 (6 Mar) WIB',
    );
    await assign(employee, ['2027-03-05'], null);
    expect((await read(employee, after)).workDate).toBe('2027-03-06');
    expect((await dayOf(employee, '2027-03-06')).overtimeHours).toBe(12);
  });

  it('keeps the window open while it is pending', async () => {
    const { employee } = await newTeam(server);
    await work(employee, '2027-03-02', '08:00');
    await ask(employee, overtime('2027-03-02 17:00', '2027-03-02 23:30'));
    setTime('2027-03-02 23:35');
    expect((await employee.clock('out')).workDate).toBe('2027-03-02');
  });

  it('shows the approver a scan after midnight, and lets go of it when rejected', async () => {
    const team = await newTeam(server);
    const { employee, manager, change, dayOf } = team;
    await change(employee, { employeeNumber: '7' });
    const terminal = await addTerminal(server, team);
    setTime('2027-03-03 03:00');
    await terminal.push(['7 03-02 07:55', '7 03-03 00:35']);
    const before = await dayOf(employee, '2027-03-02');
    const request = await ask(
      employee,
      overtime('2027-03-02 17:00', '2027-03-03 00:30'),
    );
    const { punches } = await manager.call(requestCalls.briefing, {
      params: request,
    });
    expect(punches).toMatchObject([
      { type: 'in', at: iso('2027-03-02 07:55') },
      { type: 'out', at: iso('2027-03-03 00:35') },
    ]);
    await tryDecide(manager, request, {
      decision: 'rejected',
      comment: 'Not ordered',
    });
    expect(await dayOf(employee, '2027-03-02')).toEqual(before);
  });
});

describe('a correction', () => {
  it("shows the out's date and the resulting hours, to the owner and the approver", async () => {
    const { employee, manager } = await newTeam(server);
    setTime('2027-03-04 07:00');
    const body = {
      type: 'correction',
      workDate: '2027-03-02',
      inAt: iso('2027-03-02 08:00'),
      outAt: iso('2027-03-03 05:00'),
      reason: REASON,
    };
    const preview = await employee.call(requestCalls.preview, { body });
    const request = await ask(employee, body);
    expect(preview.day.workedMinutes).toBe(1260);
    expect(
      (await manager.call(requestCalls.briefing, { params: request })).day,
    ).toEqual(preview.day);
    expect(describeRequest(request, 'en')).toBe(
      '2 Mar 2027, in 08:00, out 05:00 (3 Mar) WIB',
    );
  });

  it('cannot make a day longer than 24 hours', async () => {
    const { employee, assign, night } = await newTeam(server);
    await assign(employee, ['2027-03-02'], night.id);
    setTime('2027-03-04 07:00');
    const { body } = await tryAsk(employee, {
      type: 'correction',
      workDate: '2027-03-02',
      inAt: iso('2027-03-02 00:30'),
      outAt: iso('2027-03-03 06:00'),
      reason: REASON,
    });
    expect(body.message).toBe(
      'That would make the day 29 hours long. Check the date of each time.',
    );
  });
});

describe('a permit', () => {
  it('excuses lateness and costs no leave', async () => {
    const { employee, granted, dayOf } = await newTeam(server);
    await work(employee, '2027-03-02', '10:00', '17:00');
    const body = permit('2027-03-02 08:00', '2027-03-02 10:00');
    expect(await employee.call(requestCalls.preview, { body })).toMatchObject({
      hours: 2,
      overtime: null,
      day: { lateMinutes: 0 },
    });
    expect((await dayOf(employee, '2027-03-02')).lateMinutes).toBe(110);
    await granted(body);
    expect(await dayOf(employee, '2027-03-02')).toMatchObject({
      status: 'present',
      lateMinutes: 0,
      leaveDays: 0,
      overtimeHours: 0,
    });
    expect((await balance(employee)).remaining).toBe(12);
  });

  it('is for a part of a shift that nothing else covers', async () => {
    const { employee } = await newTeam(server);
    await ask(employee, leave('2027-03-03'));
    await ask(employee, permit('2027-03-02 08:00', '2027-03-02 10:00'));
    const answers = [];
    for (const [start, end] of [
      ['02 09:00', '02 11:00'],
      ['03 09:00', '03 11:00'],
      ['02 17:00', '02 19:00'],
      ['06 09:00', '06 11:00'],
      ['04 08:00', '04 17:00'],
      ['02 15:00', '02 17:00'],
    ])
      answers.push(
        outcome(
          await tryAsk(employee, permit(`2027-03-${start}`, `2027-03-${end}`)),
        ),
      );
    expect(answers).toEqual([
      'overlap',
      'overlap',
      'no_working_days',
      'no_working_days',
      'whole_shift',
      201,
    ]);
  });
});

describe('a trip', () => {
  it('makes its working days present, costs no leave, and cannot stand beside leave', async () => {
    const { employee, granted, summary } = await newTeam(server);
    expect(await granted(trip('2027-03-01', '2027-03-08'))).toMatchObject({
      days: 6,
      mustClock: false,
    });
    setTime('2027-03-09 06:00');
    expect(await summary(employee)).toMatchObject({
      presentDays: 6,
      leaveDays: 0,
      absentDays: 0,
    });
    expect((await balance(employee)).remaining).toBe(12);
    expect(outcome(await tryAsk(employee, leave('2027-03-08')))).toBe(
      'overlap',
    );
  });

  it('lends its zone to the overtime on it', async () => {
    const { employee, granted } = await newTeam(server);
    await granted(
      trip('2027-03-02', '2027-03-03', {
        timeZone: 'Asia/Makassar',
        mustClock: true,
      }),
    );
    const request = await ask(
      employee,
      overtime('2027-03-02 16:00', '2027-03-02 18:00'),
    );
    expect(describeRequest(request, 'en')).toBe('2 Mar 2027, 17:00–19:00 WITA');
  });
});
