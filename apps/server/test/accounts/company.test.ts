import { companyCalls, peopleCalls, supportCalls } from '@attendance/contract';
import { expect, test } from 'vitest';
import { JAKARTA, newCompany, serverForFile, setTime } from '../support';

const server = serverForFile();

test('a new company has two levels, works Monday to Friday and starts on the day of init', async () => {
  const { hr, branch } = await newCompany(server);
  expect(await hr.call(companyCalls.read)).toMatchObject({
    approvalLevels: 2,
    workWeek: [1, 2, 3, 4, 5],
    startsOn: '2027-03-01',
    cutoffDay: null,
  });
  expect((await hr.call(peopleCalls.profile)).branchId).toBe(branch.id);
});

test.each([
  { approvalLevels: 4 },
  { workWeek: [] },
  { workWeek: [0] },
  { cutoffDay: 29 },
  { startsOn: '2027-02-31' },
])('the setting %j is refused by name', async body => {
  const { hr } = await newCompany(server);
  const answer = await hr.try(companyCalls.update, { body });
  expect(answer.status).toBe(400);
  expect(answer.body.message).toContain(Object.keys(body)[0]);
});

test('a new work week leaves past days as they were', async () => {
  const company = await newCompany(server);
  const sari = await company.add();
  setTime('2027-03-08 06:00');
  await company.hr.call(companyCalls.update, {
    body: { workWeek: [1, 2, 3, 4, 5, 6] },
  });
  setTime('2027-03-14 06:00');
  const { days } = await company.summary(sari);
  expect(
    ['2027-03-06', '2027-03-13'].map(
      date => days.find(day => day.date === date).status,
    ),
  ).toEqual(['off', 'absent']);
});

test('a branch needs a radius of 50 to 1000 m, an Indonesian zone and a name of its own', async () => {
  const { hr } = await newCompany(server);
  const add = fields =>
    hr.try(companyCalls.createBranch, {
      body: { ...JAKARTA, name: 'Depok', ...fields },
    });
  for (const fields of [
    { radiusM: 49 },
    { radiusM: 1001 },
    { lat: 106.8 },
    { timeZone: 'Asia/Singapore' },
  ]) {
    expect((await add(fields)).body).toMatchObject({
      code: 'invalid',
      field: Object.keys(fields)[0],
    });
  }
  expect((await add({ name: 'JAKARTA' })).status).toBe(409);
  expect(await add({ radiusM: 50 })).toMatchObject({
    status: 201,
    body: { active: true },
  });
});

test('a leave policy is changed part by part, and the audit log has each old value', async () => {
  const { hr } = await newCompany(server);
  const change = async leavePolicy =>
    (await hr.call(companyCalls.update, { body: { leavePolicy } })).leavePolicy;
  await change({ carryOverDays: 6, carryOverUntil: '03-31' });
  expect(await change({ prorate: true })).toEqual({
    waitingMonths: 0,
    prorate: true,
    carryOverDays: 6,
    carryOverUntil: '03-31',
  });
  expect((await hr.call(companyCalls.audit)).items[0]).toMatchObject({
    action: 'company.change',
    actorName: 'Hana HR',
    changes: [{ field: 'prorate', from: false, to: true }],
  });
  await expect(change({ carryOverUntil: '02-29' })).rejects.toThrow('MM-DD');
  expect(await change(null)).toMatchObject({
    prorate: false,
    carryOverDays: 0,
  });
});

test("the audit log names who changed what, and holds no personal field's value", async () => {
  const { hr, add } = await newCompany(server);
  const { id } = await add({ fullName: 'Sari' });
  await hr.call(peopleCalls.update, {
    params: { id },
    body: { nationalId: '3201014508900001' },
  });
  const { items } = await hr.call(companyCalls.audit, {
    query: { subjectId: id },
  });
  expect(items).toMatchObject([
    {
      action: 'employee.change',
      actorName: 'Hana HR',
      detail: { name: 'Sari', fields: ['nationalId'] },
    },
    { action: 'employee.create' },
  ]);
  expect(JSON.stringify(items)).not.toContain('3201014508900001');
});

test("another company's branch, shift or manager cannot be given to an employee", async () => {
  const [ours, theirs] = [await newCompany(server), await newCompany(server)];
  const { id } = await ours.add();
  for (const body of [
    { branchId: theirs.branch.id },
    { extraBranchIds: [theirs.branch.id] },
    { defaultShiftId: theirs.day.id },
    { managerId: theirs.hr.id },
  ]) {
    expect(
      (await ours.hr.try(peopleCalls.update, { params: { id }, body })).body,
    ).toMatchObject({ code: 'invalid', field: Object.keys(body)[0] });
  }
});

test("a stream carries nothing of a colleague's or another company's", async () => {
  const [ours, theirs] = [await newCompany(server), await newCompany(server)];
  const [sari, colleague] = [await ours.hire(), await ours.hire()];
  const streams = [await colleague.listen(), await theirs.hr.listen()];
  await sari.clock('in');
  await sari.call(supportCalls.send, { body: { text: 'Private' } });

  for (const { hr } of [ours, theirs])
    await hr.call(companyCalls.update, { body: { name: 'Renamed' } });
  for (const stream of streams) {
    await stream.next('company');
    expect(stream.seen).toEqual(['hello', 'company']);
    stream.close();
  }
});
