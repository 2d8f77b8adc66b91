import {
  balanceCalls,
  companyCalls,
  documentCalls,
  educationCalls,
  peopleCalls,
} from '@attendance/contract';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { Actor, JAKARTA, newCompany, serverForFile } from '../support';
import { SCHOOLING, pdf } from './samples';

const server = serverForFile();
const change = (hr, { id }, body) =>
  hr.try(peopleCalls.update, { params: { id }, body });

test('HR cannot reset their own access, and stays signed in', async () => {
  const { hr } = await newCompany(server);
  expect(
    (await hr.try(peopleCalls.resetAccess, { params: { id: hr.id } })).body
      .code,
  ).toBe('own_reset');
  expect((await hr.try(peopleCalls.profile)).status).toBe(200);
});

test.each([
  { annualLeaveDays: 30 },
  { annualLeaveDays: 30, from: '2028-01-01' },
  { fieldWorker: true },
])('only a sole HR user can give themselves %j', async body => {
  const { hr, add } = await newCompany(server);
  const colleague = await add({ role: 'hr' });
  expect((await change(hr, hr, body)).body.detail).toBe('own_record');
  expect(
    (await change(hr, hr, { annualLeaveDays: 12, fieldWorker: false })).status,
  ).toBe(200);
  await change(hr, colleague, { status: 'inactive' });
  expect((await change(hr, hr, body)).status).toBe(200);
});

test('an HR user cannot raise their allowance while stepping down', async () => {
  const { hr, add } = await newCompany(server);
  await add({ role: 'hr' });
  const body = { annualLeaveDays: 30, role: 'approver' };
  expect((await change(hr, hr, body)).body.detail).toBe('own_record');
});

test('the numbers 7 and 007 cannot both be given', async () => {
  const { hr, add } = await newCompany(server);
  const budi = await add({ fullName: 'Budi', employeeNumber: '7' });
  await expect(add({ employeeNumber: '007' })).rejects.toThrow(
    /409.*Budi has the employee number 7/,
  );
  expect((await change(hr, budi, { employeeNumber: '007' })).status).toBe(200);
});

test('a birth date in the future is refused', async () => {
  const { hr, add } = await newCompany(server);
  const body = { birthDate: '2027-03-02' };
  await expect(add(body)).rejects.toThrow(/400.*future/);
  expect((await hr.try(peopleCalls.updateProfile, { body })).body.field).toBe(
    'birthDate',
  );
});

test('nobody is put in an inactive branch', async () => {
  const { hr, add } = await newCompany(server);
  const { id } = await hr.call(companyCalls.createBranch, {
    body: { ...JAKARTA, name: 'Closed', active: false },
  });
  await expect(add({ branchId: id })).rejects.toThrow(/400.*inactive/);
});

test('someone with no email gets a login name that works, and a namesake another', async () => {
  const { add } = await newCompany(server);
  const first = await add({
    fullName: 'Ma’ruf Amín Santoso',
    email: undefined,
  });
  const second = await add({ fullName: 'MARUF AMIN', email: ' ' });
  expect([first.email, second.email]).toEqual([
    'maruf.amin@tokouji',
    'maruf.amin2@tokouji',
  ]);
  expect(
    (await new Actor(server.url).activate(first.email, first.activationCode))
      .id,
  ).toBe(first.id);
});

describe('a repeated create', () => {
  async function twice(actor, call, input) {
    const answers = await Promise.all([
      actor.try(call, input),
      actor.try(call, input),
    ]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 201]);
    return answers.map(({ body }) => body);
  }

  test('adds one employee, with one code', async () => {
    const { hr, branch } = await newCompany(server);
    const body = {
      id: randomUUID(),
      fullName: 'Sari',
      role: 'employee',
      branchId: branch.id,
      joinDate: '2027-03-01',
    };
    const [first, second] = await twice(hr, peopleCalls.create, { body });
    expect(second.activationCode).toBe(first.activationCode);
    const sari = await new Actor(server.url).activate(
      first.email,
      first.activationCode,
    );
    await hr.call(peopleCalls.create, { body });
    expect((await sari.signIn()).id).toBe(body.id);
    expect(
      (await (await newCompany(server)).hr.try(peopleCalls.create, { body }))
        .status,
    ).toBe(409);
  });

  test('adds one education entry and one document, and gives a colleague neither', async () => {
    const { hire } = await newCompany(server);
    const [sari, colleague] = [await hire(), await hire()];
    for (const [create, list, input] of [
      [
        educationCalls.create,
        educationCalls.list,
        { body: { ...SCHOOLING, id: randomUUID() } },
      ],
      [
        documentCalls.upload,
        documentCalls.list,
        { body: { id: randomUUID() }, files: { file: pdf() } },
      ],
    ]) {
      const [first, second] = await twice(sari, create, input);
      expect([second, ...(await sari.call(list)).items]).toEqual([
        first,
        first,
      ]);
      expect((await colleague.try(create, input)).status).toBe(409);
    }
  });

  test('adjusts a balance once', async () => {
    const { hr, add } = await newCompany(server);
    const body = {
      id: randomUUID(),
      employeeId: (await add()).id,
      year: 2027,
      days: 3,
      reason: 'A reward',
    };
    expect(await twice(hr, balanceCalls.adjust, { body })).toMatchObject([
      { entitled: 15 },
      { entitled: 15 },
    ]);
  });
});
