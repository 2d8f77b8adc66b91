import { apiKeyCalls } from '@attendance/contract';
import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { tableSpecs } from '../../src/platform/schema/tables';
import { Actor, newCompany, serverForFile, setTime } from '../support';
import { operationsOf, perform } from './operations';
import { ATTENDANCE, PRIVATE, companyWithRecords } from './records';
import { listed } from './areas';

const server = serverForFile();
let operations;
beforeAll(async () => {
  operations = await operationsOf(new Actor(server.url));
});

const PUBLIC = listed('open').sort();
const OPEN_TO = {
  employee: ['employee', 'approver', 'hr'],
  phone: ['employee', 'approver', 'hr'],
  approver: ['approver', 'hr'],
  hr: ['hr'],
  payroll: ['hr', 'apiKey'],
};
/** All that a manager may do with a report's records by their id. */
const FOR_THE_MANAGER = listed('forManager');

const guarded = () => operations.filter(({ name }) => !PUBLIC.includes(name));
const namesRecord = ({ path }) => /\{(?!month|date)/.test(path);
const refused = status => status === 403 || status === 404;

/** Every stored row whose `column` has a value. */
async function rowsWith(column, value) {
  const tables = Object.keys(tableSpecs).filter(table =>
    tableSpecs[table].columns[column]?.startsWith('text'),
  );
  return Promise.all(
    tables.map(async table => [
      table,
      await server.db.read
        .selectFrom(table)
        .selectAll()
        .where(column, '=', value)
        .execute(),
    ]),
  );
}

/** Makes every call with Sari's ids, and lists those that answered or told what they should not. */
async function breaches(visitor, ours, secrets, allowed = []) {
  const found = [];
  for (const operation of guarded()) {
    if (allowed.includes(operation.name) && operation.method !== 'GET')
      continue;
    const { status, text } = await perform(
      visitor,
      operation,
      ours.idsOn(operation.path),
    );
    const answered =
      namesRecord(operation) &&
      !refused(status) &&
      !allowed.includes(operation.name);
    if (
      answered ||
      status >= 500 ||
      secrets.some(secret => secret.test(text))
    ) {
      found.push(`${operation.name}: ${status} ${text.slice(0, 200)}`);
    }
  }
  return found;
}

test('every route states a permission, and only signing in and status are public', () => {
  const named = matches =>
    operations
      .filter(matches)
      .map(({ name }) => name)
      .sort();
  expect(operations.length).toBeGreaterThan(100);
  expect(named(({ access }) => access === 'public')).toEqual(PUBLIC);
  expect(
    named(({ access }) => access !== 'public' && !(access in OPEN_TO)),
  ).toEqual([]);
  expect(
    named(
      ({ path, access }) =>
        path.startsWith('/admin/') && !['hr', 'payroll'].includes(access),
    ),
  ).toEqual(listed('adminForManagers').sort());
  expect(
    named(({ method, access }) => access === 'payroll' && method !== 'GET'),
  ).toEqual([]);
});

test('a stranger gets 401 from every other route, with or without a made-up token', async () => {
  const strangers = [undefined, 'made-up', 'key.made-up'].map(token =>
    Object.assign(new Actor(server.url), { token }),
  );
  for (const operation of guarded()) {
    for (const stranger of strangers) {
      expect
        .soft(
          (await perform(stranger, operation, () => undefined)).status,
          operation.name,
        )
        .toBe(401);
    }
  }
});

test('an HR user whose last working date is over gets 401 from every route', async () => {
  const { hire, companyId } = await newCompany(server);
  const leaver = await hire({ role: 'hr', leaveDate: '2027-03-01' });
  setTime('2027-03-02 08:00');
  for (const operation of guarded()) {
    // Each route is the first to be called since the date.
    await server.db.write({ companyId }, async tx => {
      await tx
        .updateTable('employees')
        .set({ status: 'active', changesAt: 0 })
        .where('id', '=', leaver.id)
        .execute();
      await tx
        .updateTable('sessions')
        .set({ endedBy: null })
        .where('employeeId', '=', leaver.id)
        .execute();
    });
    expect
      .soft(
        (await perform(leaver, operation, () => undefined)).status,
        operation.name,
      )
      .toBe(401);
  }
});

test('each role gets through exactly the routes that its permission names', async () => {
  const { hr, hire } = await newCompany(server);
  const { token } = await hr.call(apiKeyCalls.create, {
    body: { name: 'Payroll' },
  });
  const callers = {
    apiKey: Object.assign(new Actor(server.url), { token }),
    employee: await hire(),
    approver: await hire({ role: 'approver' }),
    hr,
  };
  for (const operation of guarded()) {
    for (const [role, caller] of Object.entries(callers)) {
      const { status } = await perform(caller, operation, field =>
        field === 'id' ? randomUUID() : undefined,
      );
      const outcome = status >= 500 || status === 401 ? status : status !== 403;
      expect
        .soft(outcome, `${operation.name} as ${role}`)
        .toBe(OPEN_TO[operation.access].includes(role));
    }
  }
});

test("a colleague and another team's manager can neither see nor change Sari's records", async () => {
  const ours = await companyWithRecords(server);
  const before = [
    await rowsWith('employeeId', ours.sari.id),
    await rowsWith('id', ours.sari.id),
  ];
  expect(await breaches(ours.colleague, ours, [PRIVATE, ATTENDANCE])).toEqual(
    [],
  );
  expect(
    await breaches(ours.otherManager, ours, [PRIVATE, ATTENDANCE]),
  ).toEqual([]);
  expect([
    await rowsWith('employeeId', ours.sari.id),
    await rowsWith('id', ours.sari.id),
  ]).toEqual(before);
});

test('her manager sees her attendance and requests, and nothing private', async () => {
  const ours = await companyWithRecords(server);
  expect(
    await breaches(ours.manager, ours, [PRIVATE], FOR_THE_MANAGER),
  ).toEqual([]);
  for (const allowed of FOR_THE_MANAGER) {
    const operation = operations.find(({ name }) => name === allowed);
    const { status } = await perform(
      ours.manager,
      operation,
      ours.idsOn(operation.path),
    );
    expect.soft(refused(status), operation.name).toBe(false);
  }
});

test("another company's HR can neither see nor change anything", async () => {
  const [theirs, ours] = [
    await newCompany(server),
    await companyWithRecords(server),
  ];
  const before = await rowsWith('companyId', ours.companyId);
  expect(
    await breaches(theirs.hr, ours, [
      PRIVATE,
      ATTENDANCE,
      new RegExp(ours.companyId),
    ]),
  ).toEqual([]);
  expect(await rowsWith('companyId', ours.companyId)).toEqual(before);
});

test('the same calls reach the records when Sari or her HR makes them', async () => {
  let ours = await companyWithRecords(server);
  for (const operation of guarded().filter(namesRecord)) {
    const attempt = () =>
      perform(
        ['employee', 'phone'].includes(operation.access) ? ours.sari : ours.hr,
        operation,
        ours.idsOn(operation.path),
      );
    let answer = await attempt();
    // An earlier call may have used the record up.
    if (answer.status > 400 && answer.status < 405) {
      ours = await companyWithRecords(server);
      answer = await attempt();
    }
    expect
      .soft([200, 201, 204, 409, 422], `${operation.name}: ${answer.text}`)
      .toContain(answer.status);
  }
});
