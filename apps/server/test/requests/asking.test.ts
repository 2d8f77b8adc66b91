import {
  MAX_FILE_BYTES,
  approvalCalls,
  fileCalls,
  leaveKindCalls,
  monthCalls,
  requestCalls,
} from '@attendance/contract';
import { describe, expect, it } from 'vitest';
import { erasePersonalData } from '../../src/workflows/records/erasure';
import { newCompany, serverForFile, setTime } from '../support';
import {
  PDF,
  approve,
  ask,
  balance,
  inbox,
  leave,
  newTeam,
  outcome,
  overtime,
  read,
  tryAsk,
  tryDecide,
  upload,
} from './team';

const server = serverForFile();

describe('a request', () => {
  it("is closed to a colleague, another team's manager and another company", async () => {
    const { employee, hire, manager } = await newTeam(server);
    const params = { id: (await ask(employee, leave('2027-03-08'))).id };
    const colleague = await hire({ managerId: manager.id });
    const outsiders = [
      colleague,
      await hire({ role: 'approver' }),
      (await newCompany(server)).hr,
    ];
    for (const outsider of outsiders) {
      for (const endpoint of [
        requestCalls.read,
        requestCalls.briefing,
        requestCalls.cancel,
      ]) {
        expect([403, 404]).toContain(
          (await outsider.try(endpoint, { params })).status,
        );
      }
      expect([403, 404]).toContain((await tryDecide(outsider, params)).status);
      expect((await outsider.call(requestCalls.list)).items).toEqual([]);
    }
    expect(
      outcome(
        await manager.try(requestCalls.update, {
          params,
          body: leave('2027-03-09'),
        }),
      ),
    ).toBe('forbidden');
    expect((await colleague.call(approvalCalls.inbox)).items).toEqual([]);
    expect(outcome(await manager.try(approvalCalls.all))).toBe('forbidden');
  });

  it('is previewed with its cost, the balance after it and its deciders, and then waits at level 1', async () => {
    const { employee } = await newTeam(server);
    const body = leave('2027-03-05', '2027-03-08');
    expect(await employee.call(requestCalls.preview, { body })).toMatchObject({
      days: 2,
      balances: [{ year: 2027, remaining: 12, after: 10 }],
      chain: [{ approverName: 'Made' }, { seat: 'hr' }],
    });
    expect(await ask(employee, body)).toMatchObject({
      status: 'pending',
      currentLevel: 1,
      days: 2,
      start: '2027-03-05',
      end: '2027-03-08',
    });
    expect(await balance(employee)).toMatchObject({
      entitled: 12,
      used: 0,
      pending: 2,
      remaining: 12,
    });
  });

  it('is stored once however often its id is sent', async () => {
    const { employee, manager } = await newTeam(server);
    const body = { ...leave('2027-03-08'), id: crypto.randomUUID() };
    const answers = await Promise.all(
      [1, 2, 3].map(() => tryAsk(employee, body)),
    );
    expect(answers.map(outcome).sort()).toEqual([200, 200, 201]);
    expect(await inbox(manager)).toEqual([body.id]);
    expect(outcome(await tryAsk(manager, body))).toBe('conflict');
  });

  it('is refused with the reason', async () => {
    const { employee } = await newTeam(server);
    await ask(employee, leave('2027-03-08', '2027-03-19'));
    const cases = [
      [leave('2027-04-02', '2027-04-01'), 'invalid'],
      [leave('2027-02-30'), 'invalid'],
      [leave('2027-04-01', '2099-01-01'), 'invalid'],
      [leave('2027-04-01', '2027-04-02', { halfDay: 'first' }), 'invalid'],
      [
        leave('2027-04-01', '2027-04-01', { reason: '  too short  ' }),
        'invalid',
      ],
      [
        leave('2027-04-01', '2027-04-01', { reason: 'x'.repeat(501) }),
        'invalid',
      ],
      [leave('2027-04-01', '2027-04-01', { type: 'holiday' }), 'invalid'],
      [
        leave('2027-04-01', '2027-04-01', {
          type: 'other',
          kindId: 'sabbatical',
        }),
        'invalid',
      ],
      [leave('soon', 'later'), 'invalid'],
      [leave('2027-04-03', '2027-04-04'), 'no_working_days'],
      [leave('2027-03-19', '2027-03-22', { type: 'sick' }), 'overlap'],
      [leave('2027-04-05', '2027-04-07'), 'balance'],
      [
        leave('2027-04-05', '2027-04-06', { type: 'sick' }),
        'attachment_required',
      ],
      [
        leave('2027-04-05', '2027-04-08', { type: 'other', kindId: 'wedding' }),
        'kind_limit',
      ],
      [overtime('2027-04-05 16:00', '2027-04-05 19:00'), 'overlap'],
      [overtime('2027-04-05 19:00', '2027-04-05 18:00'), 'invalid'],
      [
        {
          type: 'correction',
          workDate: '2027-02-26',
          reason: 'I forgot to clock',
        },
        'invalid',
      ],
    ];
    for (const [body, code] of cases) {
      expect([body, outcome(await tryAsk(employee, body))]).toEqual([
        body,
        code,
      ]);
    }
    expect((await employee.call(requestCalls.list)).items).toHaveLength(1);
  });

  it('restarts its chain when edited, and refuses a decision on what the approver saw before', async () => {
    const { employee, manager, hr } = await newTeam(server);
    const request = await approve(
      manager,
      await ask(employee, leave('2027-03-08', '2027-03-19')),
    );
    const params = { id: request.id };
    const edited = await employee.call(requestCalls.update, {
      params,
      body: leave('2027-03-08', '2027-03-23'),
    });
    expect(edited).toMatchObject({
      days: 12,
      currentLevel: 1,
      revision: 2,
      earlierDecisions: [{ approverName: 'Made' }],
    });
    expect([await inbox(manager), await inbox(hr)]).toEqual([[request.id], []]);
    expect(outcome(await tryDecide(manager, request, { revision: 1 }))).toBe(
      'not_pending',
    );
    expect(outcome(await tryDecide(manager, request, { revision: 2 }))).toBe(
      200,
    );
  });

  it('frees its dates and its balance when cancelled', async () => {
    const { employee, manager } = await newTeam(server);
    const body = leave('2027-03-08', '2027-03-23');
    const params = { id: (await ask(employee, body)).id };
    expect((await employee.call(requestCalls.cancel, { params })).status).toBe(
      'cancelled',
    );
    expect(
      outcome(await employee.try(requestCalls.update, { params, body })),
    ).toBe('not_pending');
    expect((await read(manager, params)).status).toBe('cancelled');
    const again = await ask(employee, body);
    const { items } = await employee.call(requestCalls.list, {
      query: { status: 'pending' },
    });
    expect(items.map(({ id }) => id)).toEqual([again.id]);
  });

  it('cannot be made, moved, decided, cancelled or revoked in a closed month', async () => {
    const { employee, manager, hr, granted } = await newTeam(server);
    const approved = await granted(leave('2027-03-10'));
    const march = await ask(employee, leave('2027-03-30', '2027-03-31'));
    const april = await ask(employee, leave('2027-04-12'));
    setTime('2027-04-02 13:00');
    await hr.call(monthCalls.close, {
      params: { month: '2027-03' },
      body: { override: true },
    });
    const answers = [
      await tryAsk(employee, leave('2027-03-06')),
      await employee.try(requestCalls.update, {
        params: march,
        body: leave('2027-04-05'),
      }),
      await employee.try(requestCalls.update, {
        params: april,
        body: leave('2027-03-15'),
      }),
      await employee.try(requestCalls.cancel, { params: march }),
      await tryDecide(manager, march, { decision: 'rejected' }),
      await hr.try(approvalCalls.revoke, {
        params: approved,
        body: { reason: 'By mistake' },
      }),
    ];
    expect(answers.map(outcome)).toEqual(answers.map(() => 'month_locked'));
  });
});

describe('an attachment', () => {
  const sick = (attachmentRef: string) =>
    leave('2027-03-08', '2027-03-09', { type: 'sick', attachmentRef });

  it("is refused when too large, not what its name says, or someone else's", async () => {
    const { employee, manager } = await newTeam(server);
    const send = (bytes: Buffer) =>
      employee.try(fileCalls.upload, {
        files: { file: new File([bytes], 'note.pdf') },
      });
    expect(outcome(await send(Buffer.concat([PDF], MAX_FILE_BYTES)))).toBe(201);
    expect(outcome(await send(Buffer.concat([PDF], MAX_FILE_BYTES + 1)))).toBe(
      'too_large',
    );
    expect(
      (await send(Buffer.concat([Buffer.from('MZ')], 4096))).body.message,
    ).toMatch(/not a photo/);
    const stolen = await tryAsk(employee, sick(await upload(manager)));
    expect([stolen.status, stolen.body.field]).toEqual([403, 'attachmentRef']);
  });

  it('is served to its owner, the chain and HR, and follows a change of manager', async () => {
    const { employee, manager, hr, hire, change } = await newTeam(server);
    const other = await hire({ role: 'approver' });
    const fileRef = await upload(employee);
    const statuses = () =>
      Promise.all(
        [employee, hr, manager, other].map(
          async who =>
            (await who.try(fileCalls.download, { params: { fileRef } })).status,
        ),
      );
    expect(await statuses()).toEqual([200, 200, 403, 403]);
    expect((await ask(employee, sick(fileRef))).attachment).toMatchObject({
      name: 'note.pdf',
      mime: 'application/pdf',
    });
    expect(await statuses()).toEqual([200, 200, 200, 403]);
    await change(employee, { managerId: other.id });
    expect(await statuses()).toEqual([200, 200, 403, 200]);
  });

  it('is gone once replaced or erased, while the request stays', async () => {
    const { employee, companyId } = await newTeam(server);
    const [first, second] = [await upload(employee), await upload(employee)];
    const status = async (fileRef: string) =>
      (await employee.try(fileCalls.download, { params: { fileRef } })).status;
    const request = await ask(employee, sick(first));
    await employee.call(requestCalls.update, {
      params: request,
      body: sick(second),
    });
    expect([await status(first), await status(second)]).toEqual([404, 200]);
    await server.db.write({ companyId }, tx =>
      erasePersonalData(tx, { id: employee.id, companyId }),
    );
    expect(await status(second)).toBe(404);
    expect(await read(employee, request)).toMatchObject({
      status: 'pending',
      attachment: null,
    });
  });
});

describe('a kind of leave', () => {
  it('is set by HR alone, spares the balance, and can be withdrawn', async () => {
    const { employee, manager, hr, granted } = await newTeam(server);
    const body = {
      name: 'Exam',
      indonesianName: 'Ujian',
      paid: false,
      maxDays: null,
      attachmentRequired: true,
      active: true,
    };
    expect(outcome(await manager.try(leaveKindCalls.create, { body }))).toBe(
      'forbidden',
    );
    const { id: kindId } = await hr.call(leaveKindCalls.create, { body });
    const exam = (date: string, attachmentRef?: string) =>
      leave(date, date, { type: 'other', kindId, attachmentRef });
    expect(outcome(await tryAsk(employee, exam('2027-03-08')))).toBe(
      'attachment_required',
    );
    expect(
      (await granted(exam('2027-03-08', await upload(employee)))).title,
    ).toEqual(['Exam', 'Ujian']);
    expect((await balance(employee)).remaining).toBe(12);
    await hr.call(leaveKindCalls.update, {
      params: { id: kindId },
      body: { ...body, active: false },
    });
    expect(
      outcome(
        await tryAsk(employee, exam('2027-03-09', await upload(employee))),
      ),
    ).toBe('invalid');
  });
});
