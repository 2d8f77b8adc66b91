import {
  approvalCalls,
  companyCalls,
  requestCalls,
} from '@attendance/contract';
import { describe, expect, it } from 'vitest';
import { serverForFile, setTime } from '../support';
import {
  approve,
  ask,
  balance,
  inbox,
  leave,
  newTeam,
  notices,
  outcome,
  read,
  tryAsk,
  tryDecide,
} from './team';

const server = serverForFile();
const TWO_DAYS = leave('2027-03-08', '2027-03-09');
const names = request => request.chain.map(level => level.approverName ?? 'HR');

describe('two levels', () => {
  it('go from the manager to HR, tell each in turn, and lower the balance only at the end', async () => {
    const { employee, manager, hr } = await newTeam(server);
    const [managerStream, ownStream] = [
      await manager.listen(),
      await employee.listen(),
    ];
    const request = await ask(employee, TWO_DAYS);
    expect(await managerStream.next('notice')).toMatchObject({
      code: 'request_waiting',
      link: { id: request.id },
    });
    expect(outcome(await tryDecide(hr, request))).toBe('forbidden');

    expect(await approve(manager, request)).toMatchObject({
      status: 'pending',
      currentLevel: 2,
    });
    expect((await ownStream.next('notice')).code).toBe('request_advanced');
    expect((await balance(employee)).remaining).toBe(12);
    expect(await notices(hr)).toEqual([
      'Eka needs your decision: Annual leave, 8–9 Mar 2027',
    ]);
    expect(outcome(await tryDecide(manager, request))).toBe('forbidden');

    expect(await approve(hr, request)).toMatchObject({
      status: 'approved',
      chain: [{ decision: 'approved' }, { approverName: 'Hana HR' }],
    });
    expect(await balance(employee)).toMatchObject({
      used: 2,
      pending: 0,
      remaining: 10,
    });
    expect((await manager.call(approvalCalls.decided)).items).toMatchObject([
      { id: request.id },
    ]);
    const { items } = await hr.call(companyCalls.audit, {
      query: { subjectId: request.id },
    });
    expect(items.map(entry => entry.action)).toEqual([
      'request.approve',
      'request.approve',
    ]);
    managerStream.close();
    ownStream.close();
  });

  it('end at a rejection, which needs a comment that is not blank', async () => {
    const { employee, manager, hr } = await newTeam(server);
    const request = await ask(employee, TWO_DAYS);
    for (const comment of [undefined, null, ' \n ']) {
      expect(
        outcome(
          await tryDecide(manager, request, { decision: 'rejected', comment }),
        ),
      ).toBe('comment_required');
    }
    const { body } = await tryDecide(manager, request, {
      decision: 'rejected',
      comment: 'Stocktaking',
    });
    expect(body).toMatchObject({
      status: 'rejected',
      chain: [{ decision: 'rejected', comment: 'Stocktaking' }],
    });
    expect(outcome(await tryDecide(hr, request))).toBe('not_pending');
    expect((await balance(employee)).pending).toBe(0);
  });
});

describe.each([
  [1, ['HR'], ['HR']],
  [2, ['Made', 'HR'], ['HR']],
  [3, ['Made', 'Sari', 'HR'], ['Sari', 'HR']],
])('with %i levels', (levels, usual, withoutManager) => {
  async function company() {
    const team = await newTeam(server);
    const senior = await team.hire({ role: 'approver', fullName: 'Sari' });
    await team.change(team.manager, { managerId: senior.id });
    await team.setLevels(levels);
    const deciders = { Made: team.manager, Sari: senior, HR: team.hr };
    /** Approves along `chain`, checking that each level is in exactly its decider's inbox. */
    async function walk(request, chain: string[]) {
      for (const name of chain) {
        expect(await inbox(deciders[name])).toContain(request.id);
        if (name !== 'HR')
          expect(await inbox(team.hr)).not.toContain(request.id);
        await approve(deciders[name], request);
      }
      expect(await read(team.hr, request)).toMatchObject({
        status: 'approved',
        currentLevel: chain.length,
      });
    }
    return { ...team, walk };
  }

  it('a request goes up the line, and straight to HR with no manager or one who is HR', async () => {
    const { employee, hr, change, walk } = await company();
    await walk(await ask(employee, leave('2027-03-08')), usual);
    await change(employee, { managerId: null });
    await walk(await ask(employee, leave('2027-03-09')), ['HR']);
    await change(employee, { managerId: hr.id });
    await walk(await ask(employee, leave('2027-03-10')), ['HR']);
  });

  it('a manager who is deactivated midway drops out', async () => {
    const { employee, manager, change, walk } = await company();
    const request = await ask(employee, TWO_DAYS);
    await change(manager, { status: 'inactive' });
    expect(names(await read(employee, request))).toEqual(withoutManager);
    await walk(request, withoutManager);
  });

  it("a sole HR's request needs a manager, and ends with them", async () => {
    const { hr, manager, change, walk } = await company();
    expect(outcome(await tryAsk(hr, TWO_DAYS))).toBe('no_approver');
    await change(hr, { managerId: manager.id });
    const request = await ask(hr, TWO_DAYS);
    expect(outcome(await tryDecide(hr, request))).toBe('forbidden');
    await walk(request, ['Made']);
  });
});

describe('the waiting level', () => {
  it('moves to a new manager, while a decision already made stays', async () => {
    const { employee, manager, hire, change } = await newTeam(server);
    const successor = await hire({ role: 'approver', fullName: 'Dewi' });
    const decided = await approve(
      manager,
      await ask(employee, leave('2027-03-15')),
    );
    const waiting = await ask(employee, TWO_DAYS);
    await change(employee, { managerId: successor.id });
    expect([await inbox(manager), await inbox(successor)]).toEqual([
      [],
      [waiting.id],
    ]);
    expect(await notices(successor)).toHaveLength(1);
    expect(outcome(await tryDecide(manager, waiting))).toBe('forbidden');
    expect(names(await read(employee, decided))).toEqual(['Made', 'HR']);
  });

  it('is open to a deputy between their dates only', async () => {
    const { employee, manager, hr, hire } = await newTeam(server);
    const deputy = await hire({ role: 'approver', fullName: 'Dewi' });
    const body = { deputyId: deputy.id, from: '2027-03-02', to: '2027-03-03' };
    expect(
      outcome(
        await deputy.try(approvalCalls.nameDeputy, {
          body: { ...body, approverId: manager.id },
        }),
      ),
    ).toBe('forbidden');
    expect(
      outcome(
        await manager.try(approvalCalls.nameDeputy, {
          body: { ...body, deputyId: employee.id },
        }),
      ),
    ).toBe('cannot_deputise');
    const named = await manager.call(approvalCalls.nameDeputy, { body });
    expect((await hr.call(approvalCalls.deputies)).items).toEqual([named]);
    const [first, second] = [
      await ask(employee, TWO_DAYS),
      await ask(employee, leave('2027-03-15')),
    ];
    expect(await inbox(deputy)).toEqual([]);

    setTime('2027-03-03 23:58');
    expect(await inbox(deputy)).toEqual([first.id, second.id]);
    expect((await approve(deputy, first)).chain[0]).toMatchObject({
      approverName: 'Dewi',
      onBehalfOfName: 'Made',
    });
    setTime('2027-03-04 00:01');
    expect(await inbox(deputy)).toEqual([]);
    expect(outcome(await tryDecide(deputy, second))).toBe('forbidden');
  });

  it('is listed for HR after two days, who can hand it to someone else or take it on', async () => {
    const { employee, manager, hr, hire } = await newTeam(server);
    const other = await hire({ role: 'approver' });
    const request = await ask(employee, TWO_DAYS);
    const overdue = async () => (await hr.call(approvalCalls.overdue)).total;
    const reassign = (approverId: string) =>
      hr.try(approvalCalls.reassign, {
        params: request,
        body: { approverId, reason: 'Made is ill' },
      });
    setTime('2027-03-03 05:50');
    expect(await overdue()).toBe(0);
    setTime('2027-03-03 06:10');
    expect(await overdue()).toBe(1);

    expect(outcome(await reassign(employee.id))).toBe('cannot_take_level');
    expect(outcome(await reassign('nobody'))).toBe('cannot_take_level');
    await reassign(other.id);
    expect([await inbox(manager), await inbox(other), await overdue()]).toEqual(
      [[], [request.id], 0],
    );
    await reassign(hr.id);
    expect((await approve(hr, request)).status).toBe('approved');
  });

  it('is shown to HR as stuck when the only HR user left has decided it already', async () => {
    const { employee, manager, hr, hire, change } = await newTeam(server);
    const request = await approve(manager, await ask(employee, TWO_DAYS));
    const other = await hire({ role: 'approver' });
    await change(manager, { role: 'hr' });
    await manager.signIn();
    expect(await inbox(manager)).toEqual([]);
    await change(hr, { role: 'employee' });

    expect((await manager.call(approvalCalls.overdue)).items).toMatchObject([
      { id: request.id, stuck: true },
    ]);
    expect(outcome(await tryDecide(manager, request))).toBe('forbidden');
    await manager.call(approvalCalls.reassign, {
      params: request,
      body: { approverId: other.id, reason: 'No other HR' },
    });
    expect((await approve(other, request)).status).toBe('approved');
  });
});

describe('an approver', () => {
  it('pages through the inbox oldest first, and approves several at once', async () => {
    const { employee, manager } = await newTeam(server);
    const requests = [];
    for (const day of [10, 11, 12])
      requests.push(await ask(employee, leave(`2027-03-${day}`)));
    const first = await manager.call(approvalCalls.inbox, {
      query: { limit: 2 },
    });
    const rest = await manager.call(approvalCalls.inbox, {
      query: { cursor: first.next },
    });
    expect([first.total, rest.total]).toEqual([3, 3]);
    expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual(
      requests.map(({ id }) => id),
    );

    await employee.call(requestCalls.cancel, { params: requests[1] });
    expect(
      await manager.call(approvalCalls.approveMany, { body: { requests } }),
    ).toMatchObject({
      approved: [requests[0].id, requests[2].id],
      refused: [{ id: requests[1].id, code: 'not_pending' }],
    });
  });

  it('sees the balance and who else in the team is off, which the owner does not', async () => {
    const { employee, manager, hr, hire } = await newTeam(server);
    await ask(
      await hire({ managerId: manager.id, fullName: 'Putu' }),
      leave('2027-03-09', '2027-03-10'),
    );
    await ask(await hire({ fullName: 'Zul' }), TWO_DAYS);
    const params = await ask(employee, TWO_DAYS);
    expect(await manager.call(requestCalls.briefing, { params })).toMatchObject(
      {
        balances: [{ remaining: 12, pending: 0, after: 10 }],
        othersOff: [{ employeeName: 'Putu', status: 'pending' }],
      },
    );
    expect(
      (await employee.call(requestCalls.briefing, { params })).othersOff,
    ).toBeNull();
    const calendar = async who =>
      (
        await who.call(approvalCalls.calendar, { query: { month: '2027-03' } })
      ).items.map(each => each.employeeName);
    expect([await calendar(manager), await calendar(hr)]).toEqual([
      ['Eka', 'Putu'],
      ['Eka', 'Putu', 'Zul'],
    ]);
  });

  it("does not see another manager's team as a deputy or from a higher level", async () => {
    const { employee, manager, hr, hire, change, setLevels } =
      await newTeam(server);
    const senior = await hire({ role: 'approver' });
    const deputy = await hire({ role: 'approver' });
    await setLevels(3);
    await change(manager, { managerId: senior.id });
    await manager.call(approvalCalls.nameDeputy, {
      body: { deputyId: deputy.id, from: '2027-01-01', to: '2027-03-31' },
    });
    await ask(await hire({ managerId: manager.id }), TWO_DAYS);
    const params = await ask(employee, TWO_DAYS);
    const seen = await Promise.all(
      [manager, hr, senior, deputy].map(who =>
        who.call(requestCalls.briefing, { params }),
      ),
    );
    expect(seen.map(({ othersOff }) => othersOff?.length ?? null)).toEqual([
      1,
      1,
      null,
      null,
    ]);
  });
});
