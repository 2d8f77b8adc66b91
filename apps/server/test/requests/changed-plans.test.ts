import { monthCalls, requestCalls, rosterCalls } from '@attendance/contract';
import { datesIn } from '@attendance/rules';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { serverForFile, setTime } from '../support';
import {
  REASON,
  approve,
  ask,
  balance,
  enter,
  leave,
  newTeam,
  notices,
  outcome,
  overtime,
  read,
  sick,
  tryAsk,
  tryRevoke,
  upload,
  work,
} from './team';

const server = serverForFile();

const tryWithdraw = (who, { id }, fields = {}) =>
  who.try(requestCalls.withdraw, {
    params: { id },
    body: { reason: REASON, ...fields },
  });
const withdrawal = ({ id }, from?: string) => ({
  type: 'withdrawal',
  requestId: id,
  from,
  reason: REASON,
});
const left = async who => (await balance(who)).remaining;

describe('a withdrawal', () => {
  it('goes through the chain, and only then gives the days back', async () => {
    const { hr, manager, employee, granted, summary } = await newTeam(server);
    const week = await granted(leave('2027-03-08', '2027-03-12'));
    const id = randomUUID();
    const { status, body } = await tryWithdraw(employee, week, { id });
    expect([status, body.status, body.title[0], body.days]).toEqual([
      201,
      'pending',
      'Withdrawal: Annual leave',
      5,
    ]);
    expect([
      outcome(await tryWithdraw(employee, week, { id })),
      outcome(await tryWithdraw(employee, week)),
      outcome(await tryWithdraw(employee, week, { id: week.id })),
      outcome(await tryWithdraw(manager, week, { id })),
      outcome(await tryWithdraw(employee, body)),
    ]).toEqual([200, 'overlap', 'conflict', 'forbidden', 'not_approved']);
    await approve(manager, body);
    expect(await left(employee)).toBe(7);
    await approve(hr, body);
    expect([await left(employee), (await summary(employee)).leaveDays]).toEqual(
      [12, 0],
    );
    expect(await read(employee, week)).toMatchObject({
      status: 'cancelled',
      cancelledBy: 'withdrawal',
    });
    expect(outcome(await tryAsk(employee, leave('2027-03-08')))).toBe(201);
  });

  it('can give up the dates from one day on, and HR can undo that', async () => {
    const { hr, employee, granted } = await newTeam(server);
    const week = await granted(leave('2027-03-08', '2027-03-12'));
    expect(
      (await tryWithdraw(employee, week, { from: '2027-03-13' })).body.detail,
    ).toBe('withdraws_nothing');
    const back = await granted(withdrawal(week, '2027-03-11'));
    expect(await read(employee, week)).toMatchObject({
      status: 'approved',
      end: '2027-03-10',
      days: 3,
      askedFor: { end: '2027-03-12' },
    });
    expect(await left(employee)).toBe(9);
    expect(outcome(await tryRevoke(hr, back))).toBe(200);
    expect(await read(employee, week)).toMatchObject({
      end: '2027-03-12',
      days: 5,
      askedFor: null,
    });
    expect(await left(employee)).toBe(7);
    expect(
      (await notices(employee)).filter(text => text.includes('now costs')),
    ).toEqual([]);
  });

  it('ends when HR revokes what it is about', async () => {
    const { hr, employee, granted } = await newTeam(server);
    const day = await granted(leave('2027-03-08'));
    const pending = await ask(employee, withdrawal(day));
    await tryRevoke(hr, day);
    expect((await read(employee, pending)).status).toBe('cancelled');
  });
});

describe('sick leave', () => {
  it('takes dates from approved annual leave, which has them back if it is revoked', async () => {
    const { hr, employee, granted, dayOf, summary } = await newTeam(server);
    const week = await granted(leave('2027-03-08', '2027-03-12'));
    const fields = sick('2027-03-09', '2027-03-10', {
      attachmentRef: await upload(employee),
    });
    expect(
      (await employee.call(requestCalls.preview, { body: fields })).takesOver
        .annualDays,
    ).toBe(2);
    const ill = await granted(fields);
    expect([
      await left(employee),
      (await read(employee, week)).days,
      (await summary(employee)).leaveDays,
    ]).toEqual([9, 3, 5]);
    expect((await dayOf(employee, '2027-03-09')).leave).toMatchObject([
      { kind: 'sick', days: 1 },
    ]);
    expect(
      await employee.call(requestCalls.preview, { body: withdrawal(week) }),
    ).toMatchObject({ days: 3, balances: [{ after: 12 }] });
    await tryRevoke(hr, ill);
    expect(await left(employee)).toBe(7);
  });

  it('takes nothing from pending annual leave or from another kind', async () => {
    const { employee, granted } = await newTeam(server);
    await ask(employee, leave('2027-03-08'));
    await granted(
      leave('2027-03-10', '2027-03-10', { type: 'other', kindId: 'wedding' }),
    );
    for (const date of ['2027-03-08', '2027-03-10'])
      expect(outcome(await tryAsk(employee, sick(date)))).toBe('overlap');
  });

  it('lets unworked overtime lapse, on a rest day too, until it is revoked', async () => {
    const { hr, employee, granted, dayOf, summary } = await newTeam(server);
    const evening = await granted(
      overtime('2027-03-02 17:00', '2027-03-02 19:00'),
    );
    await granted(overtime('2027-03-06 08:00', '2027-03-06 12:00'));
    setTime('2027-03-08 09:00');
    const ill = await granted(sick('2027-03-02'));
    await granted(sick('2027-03-06'));
    expect(await dayOf(employee, '2027-03-02')).toMatchObject({
      status: 'leave',
      overtimeHours: 0,
    });
    expect(await read(employee, evening)).toMatchObject({
      status: 'cancelled',
      cancelledBy: 'sickness',
    });
    expect((await summary(employee)).overtimeHours).toBe(0);
    await tryRevoke(hr, ill);
    expect((await summary(employee)).overtimeHours).toBe(2);
  });

  it('for half a day takes only the overtime on its own side of the shift', async () => {
    const { employee, granted, summary } = await newTeam(server);
    await granted(overtime('2027-03-02 07:00', '2027-03-02 08:00'));
    await granted(overtime('2027-03-02 17:00', '2027-03-02 19:00'));
    await granted(sick('2027-03-02', '2027-03-02', { halfDay: 'second' }));
    expect((await summary(employee)).overtimeHours).toBe(1);
  });

  it('keeps its dates when HR undoes a withdrawal of the leave under it', async () => {
    const { hr, employee, granted } = await newTeam(server);
    const week = await granted(leave('2027-03-08', '2027-03-12'));
    await granted(sick('2027-03-10'));
    const undone = await tryRevoke(hr, await granted(withdrawal(week)));
    expect([outcome(undone), await left(employee)]).toEqual([200, 8]);
  });

  it('does not take overtime that was worked', async () => {
    const { employee, granted } = await newTeam(server);
    await granted(overtime('2027-03-02 06:00', '2027-03-02 08:00'));
    await work(employee, '2027-03-02', '06:00', '09:00');
    expect(outcome(await tryAsk(employee, sick('2027-03-02')))).toBe('overlap');
  });
});

describe('requests on adjoining working days', () => {
  it('count together for a sick note', async () => {
    const { employee } = await newTeam(server);
    await ask(employee, sick('2027-03-05'));
    expect(
      (await employee.call(requestCalls.preview, { body: sick('2027-03-08') }))
        .attachmentRequired,
    ).toBe(true);
    expect([
      outcome(await tryAsk(employee, sick('2027-03-08'))),
      outcome(await tryAsk(employee, sick('2027-03-04'))),
      outcome(await tryAsk(employee, sick('2027-03-09'))),
    ]).toEqual(['attachment_required', 'attachment_required', 201]);
  });

  it("count together for a kind's limit", async () => {
    const { employee, granted } = await newTeam(server);
    const other = (kindId, start, end) =>
      leave(start, end, { type: 'other', kindId });
    await granted(other('wedding', '2027-03-10', '2027-03-12'));
    expect([
      outcome(
        await tryAsk(employee, other('wedding', '2027-03-15', '2027-03-17')),
      ),
      outcome(
        await tryAsk(
          employee,
          other('bereavement', '2027-03-15', '2027-03-16'),
        ),
      ),
    ]).toEqual(['kind_limit', 201]);
  });
});

describe('a request that straddles a closed month', () => {
  const STRADDLE = leave('2027-03-30', '2027-04-05');
  const byMonth = async (summary, who) => [
    (await summary(who)).leaveDays,
    (await summary(who, '2027-04')).leaveDays,
  ];

  it('is approved for its open dates, and cannot be edited', async () => {
    const { hr, manager, employee, closeMarch, summary } =
      await newTeam(server);
    const request = await ask(employee, STRADDLE);
    setTime('2027-04-01 13:00');
    await closeMarch();
    expect(
      outcome(
        await employee.try(requestCalls.update, {
          params: request,
          body: leave('2027-04-05'),
        }),
      ),
    ).toBe('month_locked');
    expect(
      await manager.call(requestCalls.briefing, { params: request }),
    ).toMatchObject({
      openDates: { from: '2027-04-01', to: '2027-04-05' },
      balances: [{ cost: 3 }],
    });
    await approve(manager, request);
    expect(await approve(hr, request)).toMatchObject({
      status: 'approved',
      start: '2027-04-01',
      days: 3,
      askedFor: { start: '2027-03-30' },
    });
    expect([await byMonth(summary, employee), await left(employee)]).toEqual([
      [0, 3],
      9,
    ]);
  });

  it.each(['withdrawn', 'revoked'])(
    'is %s for its open dates, and keeps the rest through a reopening',
    async how => {
      const { hr, employee, granted, closeMarch, summary } =
        await newTeam(server);
      const request = await granted(STRADDLE);
      setTime('2027-04-01 13:00');
      await closeMarch();
      expect(
        outcome(await tryWithdraw(employee, request, { from: '2027-03-31' })),
      ).toBe('month_locked');
      await (how === 'revoked'
        ? tryRevoke(hr, request)
        : enter(hr, [employee], withdrawal(request)));
      expect(await read(employee, request)).toMatchObject({
        status: 'approved',
        end: '2027-03-31',
        days: 2,
      });
      expect(outcome(await tryRevoke(hr, request))).toBe('month_locked');
      await hr.call(monthCalls.reopen, {
        params: { month: '2027-03' },
        body: { reason: REASON },
      });
      expect([await byMonth(summary, employee), await left(employee)]).toEqual([
        [2, 0],
        10,
      ]);
    },
  );
});

describe("leave beyond the end of a shift worker's roster", () => {
  it('can be asked for, warns that the cost may change, and tells the owner when it does', async () => {
    const { employee, manager, change, assign, day, granted } =
      await newTeam(server);
    await change(employee, { defaultShiftId: null });
    await assign(
      employee,
      datesIn({ from: '2027-03-01', to: '2027-03-06' }),
      day.id,
    );
    const week = leave('2027-04-05', '2027-04-11');
    const weekend = leave('2027-04-17', '2027-04-18');
    const preview = who => who.call(requestCalls.preview, { body: week });
    expect([await preview(employee), await preview(manager)]).toMatchObject([
      { days: 5, costMayChange: true },
      { days: 5, costMayChange: false },
    ]);
    expect(outcome(await tryAsk(manager, weekend))).toBe('no_working_days');
    await granted(week);
    await ask(employee, weekend);

    await assign(employee, ['2027-04-10', '2027-04-17'], day.id);
    expect(await notices(employee)).toEqual(
      expect.arrayContaining([
        'Your leave of 5–11 Apr 2027 now costs 6 days, in place of 5 days',
        'Your leave of 17–18 Apr 2027 now costs 1 day, in place of 0 days',
      ]),
    );
  });
});

it('tells the owner of pending leave when a new holiday changes its cost', async () => {
  const { employee, hr } = await newTeam(server);
  await ask(employee, leave('2027-04-05', '2027-04-09'));
  await hr.call(rosterCalls.createHoliday, {
    body: { date: '2027-04-07', name: 'Libur daerah' },
  });
  expect(await notices(employee)).toContain(
    'Your leave of 5–9 Apr 2027 now costs 4 days, in place of 5 days',
  );
});
