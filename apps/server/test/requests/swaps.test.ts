import { approvalCalls, requestCalls } from '@attendance/contract';
import { describe, expect, it } from 'vitest';
import { serverForFile, setTime } from '../support';
import {
  REASON,
  approve,
  ask,
  enter,
  inbox,
  leave,
  newTeam,
  notices,
  outcome,
  read,
  tryAsk,
  tryDecide,
  tryEnter,
  tryRevoke,
} from './team';

const server = serverForFile();

const swap = (colleague, workDate = '2027-03-03', fields = {}) => ({
  type: 'swap',
  workDate,
  colleagueId: colleague.id,
  reason: REASON,
  ...fields,
});

/** Eka works days, and Tono nights, both under Made. */
async function newPair() {
  const team = await newTeam(server);
  const tono = await team.hire({
    fullName: 'Tono',
    managerId: team.manager.id,
    defaultShiftId: team.night.id,
  });
  const shiftsOn = async (date = '2027-03-03') => [
    (await team.dayOf(team.employee, date)).shiftName,
    (await team.dayOf(tono, date)).shiftName,
  ];
  return { ...team, tono, shiftsOn };
}

describe('a swap', () => {
  it('changes both rosters once the colleague agrees and the manager approves, and HR can undo it', async () => {
    const { hr, manager, employee, tono, shiftsOn } = await newPair();
    const request = await ask(employee, swap(tono));
    expect(request.chain.map(level => level.approverName)).toEqual([
      'Tono',
      'Made',
    ]);
    expect([await inbox(tono), await inbox(manager)]).toEqual([
      [request.id],
      [],
    ]);
    expect(outcome(await tryDecide(manager, request))).toBe('forbidden');
    await approve(tono, request);
    expect(await shiftsOn()).toEqual(['Day', 'Night']);
    expect((await approve(manager, request)).status).toBe('approved');
    expect(await shiftsOn()).toEqual(['Night', 'Day']);
    expect(await notices(tono)).toContain(
      'Your shift swap with Eka is approved, and your roster has changed: 3 Mar 2027',
    );
    await tryRevoke(hr, request);
    expect(await shiftsOn()).toEqual(['Day', 'Night']);
  });

  it("cannot be entered to give one colleague's shift to several people", async () => {
    const { hr, manager, employee, tono } = await newPair();
    expect(outcome(await tryEnter(hr, [employee, manager], swap(tono)))).toBe(
      'invalid',
    );
  });

  it('goes through the chain when HR enters it with themselves as the colleague', async () => {
    const { hr, tono, hire } = await newPair();
    const second = await hire({ role: 'hr' });
    const [request] = await enter(second, [tono], swap(second));
    expect([request.status, await inbox(hr), await inbox(second)]).toEqual([
      'pending',
      [request.id],
      [],
    ]);
  });

  it('exchanges both dates, and none between them', async () => {
    const { manager, employee, tono, shiftsOn, assign } = await newPair();
    await assign(tono, ['2027-03-05'], null);
    await assign(employee, ['2027-03-03'], null);
    const request = await ask(
      employee,
      swap(tono, '2027-03-05', { colleagueDate: '2027-03-03' }),
    );
    expect(request).toMatchObject({
      workDate: '2027-03-05',
      colleagueDate: '2027-03-03',
    });
    await approve(tono, request);
    await approve(manager, request);
    expect([
      await shiftsOn('2027-03-03'),
      await shiftsOn('2027-03-04'),
      await shiftsOn('2027-03-05'),
    ]).toEqual([
      ['Night', null],
      ['Day', 'Night'],
      [null, 'Day'],
    ]);
  });

  it('shows colleagues a name and a shift of each other, and no more', async () => {
    const { employee, tono } = await newPair();
    const { items } = await employee.call(requestCalls.colleagues, {
      query: { date: '2027-03-03', search: 'to' },
    });
    expect(items).toEqual([
      {
        id: tono.id,
        fullName: 'Tono',
        shift: expect.objectContaining({ name: 'Night' }),
      },
    ]);
    const request = await ask(employee, swap(tono));
    expect(await read(tono, request)).toMatchObject({
      shown: 'outline',
      reason: '',
      exchanges: [{ own: { name: 'Day' }, colleague: { name: 'Night' } }],
    });
    expect(
      outcome(await tono.try(requestCalls.briefing, { params: request })),
    ).toBe('forbidden');
  });

  it('goes to HR when it involves the manager, or the two have none in common', async () => {
    const { hr, manager, tono, hire, setLevels, employee } = await newPair();
    for (const colleague of [manager, await hire()]) {
      const request = await ask(
        tono,
        swap(colleague, colleague === manager ? '2027-03-03' : '2027-03-08'),
      );
      await approve(colleague, request);
      expect([await inbox(manager), await inbox(hr)]).toEqual([
        [],
        [request.id],
      ]);
      expect((await approve(hr, request)).status).toBe('approved');
    }
    await setLevels(1);
    const { chain } = await ask(employee, swap(tono, '2027-03-10'));
    expect(chain.map(level => level.seat)).toEqual(['colleague', 'manager']);
  });

  it('is refused with the cause when a shift has changed meanwhile', async () => {
    const { manager, employee, tono, assign, shiftsOn } = await newPair();
    const request = await ask(employee, swap(tono));
    await approve(tono, request);
    await assign(tono, ['2027-03-03'], null);
    expect((await tryDecide(manager, request)).body).toMatchObject({
      code: 'shift_changed',
      message: expect.stringContaining(
        'The shift of Tono on 3 Mar 2027 has changed',
      ),
    });
    expect(await shiftsOn()).toEqual(['Day', null]);
  });

  it('keeps to dates that have not begun and have no approved request, at every level', async () => {
    const { hr, manager, employee, tono } = await newPair();
    await enter(hr, [tono], leave('2027-03-08'));
    const request = await ask(employee, swap(tono));
    await approve(tono, request);
    expect([
      outcome(await tryAsk(employee, swap(tono))),
      outcome(await tryAsk(employee, swap(tono, '2027-03-08'))),
      outcome(await tryAsk(employee, swap(manager, '2027-03-09'))),
      outcome(await tryAsk(employee, swap(employee, '2027-03-09'))),
    ]).toEqual([
      'overlap',
      'swap_too_late',
      'swap_changes_nothing',
      'forbidden',
    ]);
    setTime('2027-03-03 08:30');
    expect(outcome(await tryDecide(manager, request))).toBe('swap_too_late');
  });

  it('still needs the colleague when the manager enters it, and HR can end one that nobody answers', async () => {
    const { hr, manager, employee, tono, shiftsOn } = await newPair();
    const [entered] = await enter(manager, [employee], swap(tono));
    expect((await approve(tono, entered)).status).toBe('approved');
    expect(await shiftsOn()).toEqual(['Night', 'Day']);
    const ignored = await ask(employee, swap(tono, '2027-03-09'));
    expect(
      outcome(
        await hr.try(approvalCalls.reassign, {
          params: ignored,
          body: { approverId: manager.id, reason: REASON },
        }),
      ),
    ).toBe('cannot_take_level');
    expect(
      (await hr.call(requestCalls.cancel, { params: ignored })).status,
    ).toBe('cancelled');
  });
});
