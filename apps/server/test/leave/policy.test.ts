import {
  approvalCalls,
  balanceCalls,
  companyCalls,
  peopleCalls,
  requestCalls,
} from '@attendance/contract';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { newCompany, serverForFile, setTime } from '../support';

const server = serverForFile();

async function under(leavePolicy, fields = {}) {
  const { hr, hire } = await newCompany(server, { now: '2027-11-01 06:00' });
  await hr.call(companyCalls.update, { body: { leavePolicy } });
  const sari = await hire(fields);
  const ask = async (start, end = start) =>
    (
      await sari.try(requestCalls.create, {
        body: {
          id: randomUUID(),
          type: 'annual',
          start,
          end,
          reason: 'A matter at home',
        },
      })
    ).body;
  return {
    hr,
    sari,
    ask,
    balance: year => sari.call(balanceCalls.read, { query: { year } }),
    async take(start, end) {
      const { id } = await ask(start, end);
      await hr.call(approvalCalls.decide, {
        params: { id },
        body: { decision: 'approved' },
      });
    },
    async travelTo(date) {
      setTime(`${date} 06:00`);
      await hr.signIn();
      await sari.signIn();
    },
  };
}

test('with no policy each year of employment has the whole allowance, and none is carried', async () => {
  const { balance } = await under({}, { joinDate: '2027-10-20' });
  expect([
    await balance(2026),
    await balance(2027),
    await balance(2028),
  ]).toMatchObject([{ entitled: 0 }, { entitled: 12 }, { entitled: 12 }]);
});

test('a changed allowance applies from its year on', async () => {
  const { hr, sari, balance } = await under({});
  const change = body =>
    hr.call(peopleCalls.update, { params: { id: sari.id }, body });
  await change({ annualLeaveDays: 18 });
  expect(
    (await change({ annualLeaveDays: 20, from: '2029-06-01' })).annualLeaveDays,
  ).toBe(18);
  const years = await Promise.all([2026, 2027, 2028, 2029].map(balance));
  expect(years.map(({ entitled }) => entitled)).toEqual([12, 18, 18, 20]);
});

test('proration counts the joining month in full', async () => {
  const { balance, ask } = await under(
    { prorate: true },
    { joinDate: '2027-10-20' },
  );
  expect([await balance(2027), await balance(2028)]).toMatchObject([
    { entitled: 3, months: 3 },
    { entitled: 12 },
  ]);
  expect((await ask('2027-11-08', '2027-11-11')).message).toMatch(
    /needs 4, and 3 can/,
  );
});

test('no annual leave is dated within the waiting time', async () => {
  const { balance, ask } = await under(
    { waitingMonths: 12, carryOverDays: 6 },
    { joinDate: '2027-10-01' },
  );
  expect(await ask('2028-09-29', '2028-10-02')).toMatchObject({
    code: 'balance',
    message: expect.stringContaining('1 Oct 2028'),
  });
  expect((await ask('2028-10-02')).status).toBe('pending');
  expect([await balance(2027), await balance(2028)]).toMatchObject([
    { entitled: 0 },
    { entitled: 12, usableFrom: '2028-10-01' },
  ]);
});

test('prorated days are earned while waiting, and can be carried', async () => {
  const { balance } = await under(
    { waitingMonths: 3, prorate: true, carryOverDays: 6 },
    { joinDate: '2027-10-20' },
  );
  expect([await balance(2027), await balance(2028)]).toMatchObject([
    { entitled: 3, usableFrom: '2028-01-20' },
    { entitled: 15 },
  ]);
});

describe('carrying 6 days until 31 March', () => {
  const CARRY = { carryOverDays: 6, carryOverUntil: '03-31' };

  test('gives 18, then 16 after leave is back-dated, then 12 once they lapse', async () => {
    const { balance, take, travelTo } = await under(CARRY);
    await take('2027-11-08', '2027-11-11');
    expect((await balance(2027)).remaining).toBe(8);
    await travelTo('2028-01-10');
    expect(await balance(2028)).toMatchObject({
      remaining: 18,
      lapsing: { days: 6, after: '2028-03-31' },
    });
    await take('2027-12-06', '2027-12-09');
    await travelTo('2028-03-31');
    expect((await balance(2028)).remaining).toBe(16);
    await travelTo('2028-04-01');
    expect(await balance(2028)).toMatchObject({
      remaining: 12,
      lapsing: null,
      history: [
        { kind: 'allowance', days: 12 },
        { kind: 'carried', days: 4 },
        { kind: 'lapsed', days: -4 },
      ],
    });
  });

  test('uses the carried days first, and only on dates before they lapse', async () => {
    const { balance, take, ask, travelTo } = await under(CARRY);
    await travelTo('2028-01-10');
    expect((await ask('2028-05-01', '2028-05-17')).message).toMatch(
      /needs 13, and 12 can/,
    );
    await take('2028-02-07', '2028-02-10');
    expect(await balance(2028)).toMatchObject({
      remaining: 14,
      lapsing: { days: 2 },
    });
    await travelTo('2028-04-01');
    expect(await balance(2028)).toMatchObject({ used: 4, remaining: 12 });
  });

  test('begins with the first year that the company counts, or that HR has adjusted', async () => {
    const { hr, sari, balance } = await under({ carryOverDays: 6 });
    expect((await balance(2027)).entitled).toBe(12);
    await hr.call(balanceCalls.adjust, {
      body: { employeeId: sari.id, year: 2026, days: -8, reason: 'Taken' },
    });
    expect((await balance(2027)).entitled).toBe(16);
  });

  test('does not let a day be spent in December and again in January', async () => {
    const { take, ask } = await under(CARRY);
    await take('2028-01-03', '2028-01-26');
    expect((await ask('2027-12-06', '2027-12-14')).detail).toBe('carried_away');
    expect((await ask('2027-12-06', '2027-12-13')).status).toBe('pending');
  });
});
