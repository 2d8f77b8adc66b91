import {
  approvalCalls,
  companyCalls,
  fileCalls,
  leaveKindCalls,
  requestCalls,
  teamRequestCalls,
} from '@attendance/contract';
import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import {
  SUBMISSIONS_PER_STEP,
  enterRequests,
} from '../../src/features/requests/entry';
import { instant, iso, serverForFile, setTime } from '../support';
import {
  REASON,
  approve,
  ask,
  balance,
  enter,
  inbox,
  leave,
  newTeam,
  notices,
  outcome,
  overtime,
  read,
  sick,
  tryAsk,
  tryEnter,
  upload,
} from './team';

const server = serverForFile();
const all = async hr => (await hr.call(approvalCalls.all)).items;

describe("HR's entry", () => {
  it('is approved at once, tells the employee, and says who entered it', async () => {
    const { hr, employee, add, summary } = await newTeam(server);
    const noApp = await add();
    const items = await enter(
      hr,
      [employee, noApp],
      leave('2027-03-08', '2027-03-09'),
    );
    expect(items).toMatchObject(
      [employee, noApp].map(({ id }) => ({
        employeeId: id,
        status: 'approved',
        days: 2,
        enteredByName: 'Hana HR',
      })),
    );
    expect((await summary(noApp)).leaveDays).toBe(2);
    expect((await balance(employee)).remaining).toBe(10);
    expect(await notices(employee)).toEqual([
      'Hana HR entered and approved a request for you: Annual leave, 8–9 Mar 2027',
    ]);
    const log = await hr.call(companyCalls.audit, {
      query: { employeeId: employee.id },
    });
    expect(log.items[0].action).toBe('request.enter');
  });

  it("mends a leaver's past day, and no day after they left", async () => {
    const { hr, employee, change, dayOf } = await newTeam(server);
    await change(employee, { leaveDate: '2027-03-05' });
    setTime('2027-03-10 09:00');
    await enter(hr, [employee], {
      type: 'correction',
      workDate: '2027-03-04',
      inAt: iso('2027-03-04 08:00'),
      outAt: iso('2027-03-04 17:00'),
      reason: REASON,
    });
    expect(await dayOf(employee, '2027-03-04')).toMatchObject({
      status: 'present',
      workedMinutes: 540,
    });
    expect(outcome(await tryEnter(hr, [employee], leave('2027-03-08')))).toBe(
      'no_working_days',
    );
  });

  it('saves all or none, and a refusal names the person', async () => {
    const { hr, employee, add } = await newTeam(server);
    const short = await add({ fullName: 'Tono', annualLeaveDays: 1 });
    const fields = leave('2027-03-08', '2027-03-09');
    const { body } = await tryEnter(hr, [employee, short], fields);
    expect(body).toMatchObject({ code: 'balance', employeeId: short.id });
    expect(body.message).toMatch(/^Tono: Not enough/);
    expect(await all(hr)).toEqual([]);
    const preview = await hr.call(teamRequestCalls.preview, {
      body: { ...fields, employeeIds: [employee.id, short.id] },
    });
    expect(preview).toMatchObject({
      items: [{ employeeName: 'Eka', days: 2, chain: [] }],
      refused: [{ message: body.message }],
    });
  });

  it('saves all or none also in several steps, with a clash that arrives after the check', async () => {
    const { hr, employee, add, summary } = await newTeam(server);
    const line = [];
    for (let n = 0; n <= SUBMISSIONS_PER_STEP; n++) line.push(await add());
    const hours = overtime('2027-03-08 17:00', '2027-03-08 19:00');
    const write = vi
      .spyOn(server.db, 'write')
      .mockImplementationOnce(async (...args) => {
        write.mockRestore();
        await ask(employee, leave('2027-03-08'));
        return server.db.write(...args);
      });
    expect((await tryEnter(hr, [...line, employee], hours)).body).toMatchObject(
      { code: 'overlap', employeeId: employee.id },
    );
    expect(await all(hr)).toHaveLength(1);

    const fields = { ...hours, id: randomUUID() };
    const answers = await Promise.all(
      [1, 2].map(() => tryEnter(hr, line, fields)),
    );
    expect(answers.map(outcome).sort()).toEqual([200, 201]);
    expect(answers[0].body).toEqual(answers[1].body);
    expect(await all(hr)).toHaveLength(line.length + 1);
    expect((await summary(line.at(-1))).overtimeHours).toBe(2);
  });

  it("checks one person's items beside each other", async () => {
    const { hr, employee, change } = await newTeam(server);
    await change(employee, { annualLeaveDays: 3 });
    const enterAll = (...periods) =>
      server.db.write(hr.employee, tx =>
        enterRequests(
          tx,
          hr.employee,
          periods.map(fields => ({
            id: randomUUID(),
            employeeId: employee.id,
            fields,
          })),
          instant('2027-03-01 09:00'),
        ),
      );
    const first = leave('2027-03-08', '2027-03-09');
    await expect(enterAll(first, leave('2027-03-09'))).rejects.toThrow(
      /already covers/,
    );
    await expect(
      enterAll(first, leave('2027-03-15', '2027-03-16')),
    ).rejects.toThrow(/Not enough/);
    expect(await enterAll(first, leave('2027-03-15'))).toHaveLength(2);
  });

  it("needs the sick note, which becomes the employee's own", async () => {
    const { hr, employee, hire } = await newTeam(server);
    const fields = sick('2027-03-02', '2027-03-03');
    expect(outcome(await tryEnter(hr, [employee], fields))).toBe(
      'attachment_required',
    );
    const stranger = await hire();
    expect(
      outcome(
        await tryEnter(hr, [employee], {
          ...fields,
          attachmentRef: await upload(stranger),
        }),
      ),
    ).toBe('forbidden');
    const fileRef = await upload(hr);
    await enter(hr, [employee], { ...fields, attachmentRef: fileRef });
    const fetched = async who =>
      (await who.try(fileCalls.download, { params: { fileRef } })).status;
    expect([await fetched(employee), await fetched(stranger)]).toEqual([
      200, 403,
    ]);
    const file = await server.db.read
      .selectFrom('files')
      .select('ownerId')
      .where('id', '=', fileRef)
      .executeTakeFirst();
    expect(file.ownerId).toBe(employee.id);
  });

  it("leaves HR's own to their chain, and keeps out of a closed month", async () => {
    const { hr, employee, hire, closeMarch } = await newTeam(server);
    const second = await hire({ role: 'hr' });
    const [own, other] = await enter(
      second,
      [second, employee],
      leave('2027-04-05'),
    );
    expect([own.status, own.enteredBy, other.status]).toEqual([
      'pending',
      null,
      'approved',
    ]);
    expect(await inbox(hr)).toEqual([own.id]);
    setTime('2027-04-02 13:00');
    await closeMarch();
    expect(outcome(await tryEnter(hr, [employee], leave('2027-03-08')))).toBe(
      'month_locked',
    );
  });
});

describe("a manager's entry", () => {
  it('reaches their own people only', async () => {
    const { manager, employee, add, hr } = await newTeam(server);
    const stranger = await add({ fullName: 'Tono' });
    for (const [who, people] of [
      [manager, [employee, stranger]],
      [manager, [manager]],
      [employee, [employee]],
    ]) {
      const { status, body } = await tryEnter(who, people, leave('2027-03-08'));
      expect([status, body.message.includes('Tono')]).toEqual([403, false]);
    }
    expect(await all(hr)).toEqual([]);
    const { items } = await manager.call(teamRequestCalls.people);
    expect(items.map(person => person.fullName)).toEqual(['Eka']);
  });

  it('counts as their approval, and HR decides the whole order at once', async () => {
    const { hr, manager, employee, add, summary } = await newTeam(server);
    const line = [
      employee,
      await add({ managerId: manager.id, fullName: 'Tono' }),
    ];
    const fields = {
      ...overtime('2027-03-02 17:00', '2027-03-02 19:00'),
      id: randomUUID(),
    };
    const items = await enter(manager, line, fields);
    expect(items[0]).toMatchObject({
      status: 'pending',
      currentLevel: 2,
      entry: { id: fields.id, size: 2 },
      chain: [{ approverName: 'Made', decision: 'approved' }, { seat: 'hr' }],
    });
    const again = await tryEnter(manager, line, fields);
    expect([again.status, again.body.items]).toEqual([200, items]);
    expect(await notices(hr)).toEqual([
      'Made needs your decision for 2 people: Overtime, 2 Mar 2027, 17:00–19:00 WIB',
    ]);

    const later = await ask(manager, leave('2027-03-08'));
    expect(
      await hr.call(approvalCalls.inbox, { query: { oncePerEntry: true } }),
    ).toMatchObject({
      items: [{ entry: { id: fields.id } }, { id: later.id }],
      total: 2,
    });

    const params = { id: fields.id };
    const decideAll = decision =>
      hr.try(teamRequestCalls.decideEntry, { params, body: { decision } });
    expect(outcome(await decideAll('rejected'))).toBe('comment_required');
    expect((await decideAll('approved')).body.decided).toHaveLength(2);
    expect((await decideAll('approved')).body.decided).toEqual([]);
    expect((await summary(line[1])).overtimeHours).toBe(2);
    const sheet = await manager.call(teamRequestCalls.entry, { params });
    expect(
      sheet.items.map(each => `${each.employeeName} ${each.status}`),
    ).toEqual(['Eka approved', 'Tono approved']);
  });

  it('is approved for the rest when one of its people no longer passes', async () => {
    const { hr, manager, employee, add, change } = await newTeam(server);
    const tono = await add({ managerId: manager.id });
    const [kept, short] = await enter(
      manager,
      [employee, tono],
      leave('2027-03-08'),
    );
    await change(tono, { annualLeaveDays: 0 });
    expect(
      await hr.call(teamRequestCalls.decideEntry, {
        params: kept.entry,
        body: { decision: 'approved' },
      }),
    ).toMatchObject({
      decided: [kept.id],
      refused: [{ id: short.id, code: 'balance' }],
    });
    expect((await balance(employee)).used).toBe(1);
    expect(await inbox(hr)).toEqual([short.id]);
  });

  it('goes on through three levels, and to HR alone with one', async () => {
    const { hr, manager, employee, hire, change, setLevels } =
      await newTeam(server);
    const senior = await hire({ role: 'approver' });
    await change(manager, { managerId: senior.id });
    await setLevels(3);
    const [long] = await enter(manager, [employee], leave('2027-03-08'));
    await approve(senior, long);
    expect((await approve(hr, long)).status).toBe('approved');
    await setLevels(1);
    const [short] = await enter(manager, [employee], leave('2027-03-10'));
    expect(short).toMatchObject({
      status: 'pending',
      chain: [{ seat: 'hr', level: 1 }],
    });
    await manager.call(requestCalls.cancel, { params: short });
    expect((await read(employee, short)).status).toBe('cancelled');
  });
});

it("refuses someone else's employeeId on the caller's own call", async () => {
  const { hr, manager, employee } = await newTeam(server);
  const fields = leave('2027-03-08', '2027-03-08', { employeeId: employee.id });
  expect(outcome(await tryAsk(manager, fields))).toBe('forbidden');
  expect(await all(hr)).toEqual([]);
  expect((await ask(employee, fields)).employeeId).toBe(employee.id);
});

it('stores a repeated deputy or kind of leave once', async () => {
  const { hr, manager, add } = await newTeam(server);
  const deputy = {
    id: randomUUID(),
    deputyId: (await add({ role: 'approver' })).id,
    from: '2027-03-08',
    to: '2027-03-09',
  };
  const kind = {
    id: randomUUID(),
    name: 'Umrah',
    paid: true,
    maxDays: 9,
    attachmentRequired: false,
    active: true,
  };
  for (const status of [201, 200]) {
    expect(
      (await manager.try(approvalCalls.nameDeputy, { body: deputy })).status,
    ).toBe(status);
    expect((await hr.try(leaveKindCalls.create, { body: kind })).status).toBe(
      status,
    );
  }
  expect((await hr.call(approvalCalls.deputies)).items).toHaveLength(1);
  const { items } = await hr.call(leaveKindCalls.list);
  expect(items.filter(({ name }) => name === 'Umrah')).toHaveLength(1);
  expect(
    (await hr.try(leaveKindCalls.create, { body: { ...kind, id: 'annual' } }))
      .status,
  ).toBe(409);
});
