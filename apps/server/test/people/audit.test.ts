import {
  approvalCalls,
  companyCalls,
  reviewCalls,
  peopleCalls,
  requestCalls,
  rosterCalls,
} from '@attendance/contract';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { JAKARTA, newCompany, serverForFile, setTime } from '../support';

const server = serverForFile();

test('a change keeps its old and new values, with names for ids, and no personal value', async () => {
  const { hr, add, branch } = await newCompany(server);
  const bogor = await hr.call(companyCalls.createBranch, {
    body: { ...JAKARTA, name: 'Bogor' },
  });
  const { id } = await add({
    jobTitle: 'Kasir',
    department: 'Toko',
    address: 'Jl. Lama 1',
  });
  await hr.call(peopleCalls.update, {
    params: { id },
    body: {
      jobTitle: 'Kepala',
      department: 'Toko',
      branchId: bogor.id,
      managerId: hr.id,
      address: 'Jl. Baru 2',
    },
  });
  const { items } = await hr.call(companyCalls.audit, {
    query: { action: 'employee.change' },
  });
  expect(items).toHaveLength(1);
  expect(items[0].changes).toEqual([
    { field: 'address', from: null, to: null, withheld: true },
    { field: 'branchId', from: branch.id, to: bogor.id },
    { field: 'managerId', from: null, to: hr.id },
    { field: 'jobTitle', from: 'Kasir', to: 'Kepala' },
  ]);
  expect(items[0].names).toEqual({
    [branch.id]: 'Jakarta',
    [bogor.id]: 'Bogor',
    [hr.id]: 'Hana HR',
  });
});

test("a person's filter finds reviews, decisions and rosters, and narrows by action and by who acted", async () => {
  const { hr, hire, assign, night } = await newCompany(server);
  const manager = await hire({ role: 'approver' });
  const sari = await hire({ managerId: manager.id });
  setTime('2027-03-01 08:00');
  const punch = await sari.clock('in', {
    metres: 500,
    fieldDuty: true,
    note: 'At a client',
  });
  await hr.call(reviewCalls.review, {
    params: { id: punch.id },
    body: { decision: 'accept' },
  });
  const { id } = await sari.call(requestCalls.create, {
    body: {
      id: randomUUID(),
      type: 'annual',
      start: '2027-03-15',
      end: '2027-03-15',
      reason: 'A matter at home',
    },
  });
  await manager.call(approvalCalls.decide, {
    params: { id },
    body: { decision: 'approved' },
  });
  await assign(sari, ['2027-03-08'], night.id);
  await assign(manager, ['2027-03-08'], night.id);

  const actions = async query =>
    (await hr.call(companyCalls.audit, { query })).items.map(
      ({ action }) => action,
    );
  const subjectId = sari.id;
  expect(await actions({ subjectId })).toEqual([
    'roster.assign',
    'request.approve',
    'punch.accept',
    'employee.create',
  ]);
  expect(await actions({ subjectId, action: 'punch' })).toEqual([
    'punch.accept',
  ]);
  expect(await actions({ actorId: manager.id })).toEqual(['request.approve']);
});

test('an entry about several people names them', async () => {
  const { hr, add, night } = await newCompany(server);
  const people = [
    await add({ fullName: 'Ani' }),
    await add({ fullName: 'Budi' }),
  ];
  await hr.call(rosterCalls.assign, {
    body: {
      employeeIds: people.map(({ id }) => id),
      dates: ['2027-03-08'],
      shiftId: night.id,
    },
  });
  const [entry] = (await hr.call(companyCalls.audit)).items;
  expect(entry.employeeNames.sort()).toEqual(['Ani', 'Budi']);
});
