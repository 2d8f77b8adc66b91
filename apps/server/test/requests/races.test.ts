import {
  approvalCalls,
  companyCalls,
  peopleCalls,
  requestCalls,
} from '@attendance/contract';
import { addDays } from '@attendance/rules';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { serverForFile } from '../support';
import {
  approve,
  ask,
  balance,
  leave,
  newTeam,
  outcome,
  read,
  tryAsk,
  tryDecide,
} from './team';

const server = serverForFile();
const MONDAYS = [0, 1, 2, 3, 4].map(week => addDays('2027-03-08', 7 * week));
const race = async (...calls) => (await Promise.all(calls)).map(outcome).sort();

describe('in a race', () => {
  it('one request gets the last days of a balance', async () => {
    const { employee, change } = await newTeam(server);
    await change(employee, { annualLeaveDays: 3 });
    const outcomes = await race(
      ...MONDAYS.map(monday =>
        tryAsk(employee, leave(monday, addDays(monday, 1))),
      ),
    );
    expect(outcomes).toEqual([201, 'balance', 'balance', 'balance', 'balance']);
  });

  it('no approval overdraws a balance that has shrunk', async () => {
    const { employee, hr, change, setLevels } = await newTeam(server);
    await setLevels(1);
    const requests = await Promise.all(
      MONDAYS.map(monday => ask(employee, leave(monday, addDays(monday, 1)))),
    );
    await change(employee, { annualLeaveDays: 5 });
    expect(
      await race(...requests.map(request => tryDecide(hr, request))),
    ).toEqual([200, 200, 'balance', 'balance', 'balance']);
    expect((await balance(employee)).remaining).toBe(1);
  });

  it('one of two decisions wins', async () => {
    const { employee, manager, hr, hire } = await newTeam(server);
    const secondHr = await hire({ role: 'hr' });
    for (const monday of MONDAYS) {
      const request = await ask(employee, leave(monday));
      expect(
        await race(tryDecide(manager, request), tryDecide(manager, request)),
      ).toEqual([200, 'forbidden']);
      const rejection = { decision: 'rejected', comment: 'Too busy' };
      expect(
        await race(
          tryDecide(hr, request),
          tryDecide(secondHr, request, rejection),
        ),
      ).toEqual([200, 'not_pending']);
      const { status, chain } = await read(hr, request);
      expect(chain.map(level => level.decision)).toEqual(['approved', status]);
    }
  });

  it('one of an approval and a cancellation wins, and the balance follows it', async () => {
    const { employee, manager, hr } = await newTeam(server);
    for (const [round, monday] of MONDAYS.entries()) {
      const params = await approve(manager, await ask(employee, leave(monday)));
      const rivals = [
        () => tryDecide(hr, params),
        () => employee.try(requestCalls.cancel, { params }),
      ];
      expect(
        await race(
          ...(round % 2 ? rivals.reverse() : rivals).map(start => start()),
        ),
      ).toEqual([200, 'not_pending']);
    }
    const approved = await employee.call(requestCalls.list, {
      query: { status: 'approved' },
    });
    expect(await balance(employee)).toMatchObject({
      used: approved.items.length,
      pending: 0,
    });
  });
});

describe('after any run of requests, decisions and reorganisations', () => {
  const someone = fc.nat(4);
  const action = fc.oneof(
    { weight: 3, arbitrary: fc.record({ ask: someone }) },
    { weight: 4, arbitrary: fc.record({ approve: someone }) },
    fc.record({ who: someone, manager: someone }),
    fc.record({ who: someone, role: fc.constantFrom('approver', 'hr') }),
    fc.record({ who: someone, deputy: someone }),
    fc.record({ reassignTo: someone }),
    fc.record({ levels: fc.integer({ min: 1, max: 3 }) }),
  );

  it("nobody has decided their own or twice, and each pending request is in exactly its deciders' inboxes or stuck", async () => {
    const { hr, manager, employee, hire } = await newTeam(server);
    const people = [
      hr,
      manager,
      employee,
      await hire({ role: 'approver' }),
      await hire({ role: 'approver' }),
    ];
    let asked = 0;

    for (const next of fc.sample(action, { seed: 4, numRuns: 120 })) {
      const admin = (
        await Promise.all(
          people.map(async who =>
            (await who.call(peopleCalls.profile)).role === 'hr' ? [who] : [],
          ),
        )
      ).flat()[0];
      const pending = async () =>
        (await admin.call(approvalCalls.all, { query: { status: 'pending' } }))
          .items;
      const waitingFor = async who =>
        (await who.try(approvalCalls.inbox)).body.items ?? [];
      const { items: stuck } = await admin.call(approvalCalls.overdue);
      const inboxes = await Promise.all(people.map(waitingFor));
      for (const { id } of await pending()) {
        const holders = inboxes.flat().filter(request => request.id === id);
        expect(holders.every(request => request.can.decide)).toBe(true);
        expect(holders.length === 0).toBe(
          stuck.some(request => request.id === id && request.stuck),
        );
      }

      const params = { id: people[next.who ?? 0].id };
      if ('ask' in next) {
        const date = addDays('2027-03-08', 7 * asked++);
        await tryAsk(people[next.ask], leave(date, date, { type: 'sick' }));
      } else if ('approve' in next) {
        for (const request of await pending()) {
          const listed = inboxes[next.approve].some(
            ({ id }) => id === request.id,
          );
          expect((await tryDecide(people[next.approve], request)).status).toBe(
            listed ? 200 : 403,
          );
        }
      } else if ('manager' in next) {
        await admin.try(peopleCalls.update, {
          params,
          body: { managerId: people[next.manager].id },
        });
      } else if ('role' in next) {
        await admin.try(peopleCalls.update, {
          params,
          body: { role: next.role },
        });
      } else if ('deputy' in next) {
        await admin.try(approvalCalls.nameDeputy, {
          body: {
            approverId: params.id,
            deputyId: people[next.deputy].id,
            from: '2027-03-01',
            to: '2027-03-01',
          },
        });
      } else if ('reassignTo' in next) {
        const [request = { id: 'none' }] = await pending();
        await admin.try(approvalCalls.reassign, {
          params: request,
          body: { approverId: people[next.reassignTo].id, reason: 'Away' },
        });
      } else {
        await admin.call(companyCalls.update, {
          body: { approvalLevels: next.levels },
        });
      }
    }

    const requests = (
      await Promise.all(people.map(who => who.call(requestCalls.list)))
    ).flatMap(page => page.items);
    expect(
      requests.filter(({ status }) => status === 'approved').length,
    ).toBeGreaterThan(5);
    for (const { employeeId, chain } of requests) {
      const involved = [
        employeeId,
        ...chain.filter(level => level.decision).map(level => level.approverId),
      ];
      expect(new Set(involved).size).toBe(involved.length);
    }
  });
});
