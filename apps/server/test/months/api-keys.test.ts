import {
  apiKeyCalls,
  companyCalls,
  monthCalls,
  peopleCalls,
  requestCalls,
} from '@attendance/contract';
import { expect, test } from 'vitest';
import { Actor, newCompany, serverForFile, setTime } from '../support';
import { exported } from './payroll';

const server = serverForFile();
const params = { month: '2027-03' };

test("an API key reads its own company's exports, and nothing else, until it is revoked", async () => {
  const [{ hr }, other] = [await newCompany(server), await newCompany(server)];
  const { token, id } = await hr.call(apiKeyCalls.create, {
    body: { name: 'Payroll' },
  });
  const payroll = Object.assign(new Actor(server.url), { token });
  expect(
    (await exported(payroll, { format: 'json' })).items.map(
      item => item.employeeId,
    ),
  ).toEqual([hr.id]);
  expect((await payroll.call(monthCalls.read, { params })).locked).toBe(false);
  for (const call of [
    peopleCalls.list,
    requestCalls.list,
    apiKeyCalls.list,
    monthCalls.close,
  ]) {
    expect((await payroll.try(call, { params })).status).toBe(403);
  }
  expect((await hr.call(apiKeyCalls.list)).items).toMatchObject([
    { id, lastUsedAt: expect.any(String) },
  ]);
  expect((await hr.call(companyCalls.audit)).items[0]).toMatchObject({
    action: 'month.export',
    detail: { apiKey: 'Payroll' },
  });

  expect(
    (await other.hr.try(apiKeyCalls.revoke, { params: { id } })).status,
  ).toBe(404);
  await hr.call(apiKeyCalls.revoke, { params: { id } });
  expect((await payroll.try(monthCalls.read, { params })).status).toBe(401);
});

test.each([
  ['is deactivated', { status: 'inactive' }],
  ['is demoted', { role: 'approver' }],
  ['has passed their last working date', { leaveDate: '2027-03-01' }],
] as const)(
  'a key stops when its holder %s, until another HR user takes it over',
  async (_, body) => {
    const { hr, hire } = await newCompany(server);
    const maker = await hire({ role: 'hr', fullName: 'Wati' });
    const { token, id } = await maker.call(apiKeyCalls.create, {
      body: { name: 'Payroll' },
    });
    const payroll = Object.assign(new Actor(server.url), { token });
    const status = async () =>
      (await payroll.try(monthCalls.read, { params })).status;
    expect(await status()).toBe(200);

    await hr.call(peopleCalls.update, { params: { id: maker.id }, body });
    setTime('2027-03-03 09:00');
    expect(await status()).toBe(401);
    expect((await hr.call(apiKeyCalls.list)).items).toMatchObject([
      { holderName: 'Wati', works: false },
    ]);

    await hr.call(apiKeyCalls.takeOver, { params: { id } });
    expect(await status()).toBe(200);
    expect((await hr.call(apiKeyCalls.list)).items).toMatchObject([
      { holderId: hr.id, works: true },
    ]);
  },
);

test('issuing a key twice makes one, and shows its token once', async () => {
  const [{ hr }, other] = [await newCompany(server), await newCompany(server)];
  const body = { id: `key-of-${hr.id}`, name: 'Payroll' };
  const answers = [
    await hr.try(apiKeyCalls.create, { body }),
    await hr.try(apiKeyCalls.create, { body }),
  ];
  expect(answers).toMatchObject([
    { status: 201, body: { token: expect.any(String) } },
    { status: 200, body: { id: body.id, token: null } },
  ]);
  expect((await hr.call(apiKeyCalls.list)).items).toHaveLength(1);
  expect((await other.hr.try(apiKeyCalls.create, { body })).status).toBe(409);
});
