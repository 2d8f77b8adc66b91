import { approvalCalls, fileCalls, requestCalls } from '@attendance/contract';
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
  outcome,
  read,
  sick,
  tryDecide,
  upload,
} from './team';

const server = serverForFile();

const nameDeputy = (manager, deputy, from, to) =>
  manager.call(approvalCalls.nameDeputy, {
    body: { deputyId: deputy.id, from, to },
  });

describe('a manager on leave', () => {
  it('holds up no request, from the first midnight of the leave to the last', async () => {
    const { hr, manager, employee } = await newTeam(server);
    await enter(hr, [manager], leave('2027-03-02', '2027-03-03'));
    const request = await ask(employee, leave('2027-03-15'));
    const inboxes = async () => [await inbox(manager), await inbox(hr)];
    expect(await inboxes()).toEqual([[request.id], []]);
    setTime('2027-03-02 00:01');
    expect(await inboxes()).toEqual([[], [request.id]]);
    const urgent = await ask(employee, leave('2027-03-03'));
    expect((await approve(hr, urgent)).status).toBe('approved');
    setTime('2027-03-04 00:01');
    expect(await inboxes()).toEqual([[request.id], []]);
  });

  it('passes a request on as soon as the leave is approved, and to a deputy who is not away too', async () => {
    const { hr, manager, employee, hire } = await newTeam(server);
    const deputy = await hire({ role: 'approver' });
    const request = await ask(employee, leave('2027-03-15'));
    const inboxes = async () => [await inbox(deputy), await inbox(hr)];
    await enter(
      hr,
      [manager],
      leave('2027-03-01', '2027-03-01', { halfDay: 'first' }),
    );
    expect(await inboxes()).toEqual([[], []]);
    await enter(hr, [manager], sick('2027-03-01'));
    expect(await inboxes()).toEqual([[], [request.id]]);
    await nameDeputy(manager, deputy, '2027-03-01', '2027-03-02');
    expect(await inboxes()).toEqual([[request.id], []]);
    await enter(hr, [deputy], sick('2027-03-01'));
    expect(await inboxes()).toEqual([[], [request.id]]);
  });
});

describe('someone whose last working date has passed', () => {
  it('drops out of chains and is nobody’s deputy, with no job run', async () => {
    const { hr, manager, employee, hire, change } = await newTeam(server);
    const other = await hire({ role: 'approver' });
    const report = await hire({ managerId: other.id });
    await nameDeputy(other, manager, '2027-03-01', '2027-03-31');
    await nameDeputy(manager, other, '2027-03-01', '2027-03-31');
    await change(manager, { leaveDate: '2027-03-02' });
    await expect(
      nameDeputy(other, manager, '2027-04-01', '2027-04-02'),
    ).rejects.toThrow('cannot_deputise');
    const [own, theirs] = [
      await ask(employee, leave('2027-03-15')),
      await ask(report, leave('2027-03-15')),
    ];
    setTime('2027-03-03 09:00');
    expect([await inbox(hr), await inbox(other)]).toEqual([
      [own.id],
      [theirs.id],
    ]);
    expect((await read(report, theirs)).chain[0].deputyNames).toEqual([]);
    expect((await hr.call(approvalCalls.deputies)).items).toEqual([]);
    expect((await tryDecide(manager, own)).status).toBe(401);
  });
});

describe('an approver who has left the chain', () => {
  it('keeps their own decision, and nothing later', async () => {
    const { manager, employee, hire, change } = await newTeam(server);
    const request = await ask(employee, leave('2027-03-08'));
    await approve(manager, request);
    const successor = await hire({ role: 'approver' });
    await change(employee, { managerId: successor.id });
    const fileRef = await upload(employee);
    await employee.call(requestCalls.update, {
      params: request,
      body: sick('2027-03-09', '2027-03-10', {
        attachmentRef: fileRef,
        reason: 'An operation in hospital',
      }),
    });
    const reach = async who => [
      (await who.try(requestCalls.read, { params: request })).status,
      (await who.try(requestCalls.briefing, { params: request })).status,
      (await who.try(fileCalls.download, { params: { fileRef } })).status,
    ];
    expect([await reach(manager), await reach(successor)]).toEqual([
      [403, 403, 403],
      [200, 200, 200],
    ]);
    const { items } = await manager.call(approvalCalls.decided);
    expect(items).toMatchObject([
      {
        shown: 'decision',
        type: 'annual',
        start: '2027-03-08',
        days: 1,
        chain: [{ approverName: 'Made', decision: 'approved' }],
      },
    ]);
    expect(JSON.stringify(items)).not.toMatch(
      new RegExp(`sick|operation|03-09|${fileRef}`, 'i'),
    );
  });

  it("no longer follows a former report's balance through what they approved", async () => {
    const { manager, employee, change, granted } = await newTeam(server);
    const params = await granted(leave('2027-03-08'));
    const balances = async () =>
      (await manager.call(requestCalls.briefing, { params })).balances;
    expect(await balances()).toHaveLength(1);
    await change(employee, { managerId: null });
    expect(await balances()).toEqual([]);
  });

  it('reads nothing once demoted, edited or not', async () => {
    const { manager, employee, change, granted } = await newTeam(server);
    const request = await granted(leave('2027-03-08'));
    await change(employee, { managerId: null });
    await change(manager, { role: 'employee' });
    expect(
      outcome(await manager.try(requestCalls.read, { params: request })),
    ).toBe('forbidden');
    expect((await manager.call(approvalCalls.decided)).items).toMatchObject([
      { shown: 'decision', reason: '' },
    ]);
  });
});

it("shows a new manager the kind, dates and status of a report's earlier leave", async () => {
  const { employee, hire, change, granted } = await newTeam(server);
  const fileRef = await upload(employee);
  const request = await granted(
    sick('2027-03-02', '2027-03-03', { attachmentRef: fileRef }),
  );
  const successor = await hire({ role: 'approver' });
  await change(employee, { managerId: successor.id });
  expect(await read(successor, request)).toMatchObject({
    type: 'sick',
    start: '2027-03-02',
    end: '2027-03-03',
    status: 'approved',
    reason: '',
    attachmentRef: null,
  });
  expect(
    (await successor.try(fileCalls.download, { params: { fileRef } })).status,
  ).toBe(403);
});

it("keeps HR's reassignment when the owner edits", async () => {
  const { hr, manager, employee, hire } = await newTeam(server);
  const other = await hire({ role: 'approver', fullName: 'Wayan' });
  const request = await ask(employee, leave('2027-03-08'));
  await hr.call(approvalCalls.reassign, {
    params: request,
    body: { approverId: other.id, reason: REASON },
  });
  const body = leave('2027-03-09');
  const preview = await employee.call(requestCalls.preview, {
    query: { replaces: request.id },
    body,
  });
  expect(preview.chain[0].approverName).toBe('Wayan');
  await employee.call(requestCalls.update, { params: request, body });
  expect([await inbox(manager), await inbox(other)]).toEqual([
    [],
    [request.id],
  ]);
});
