import { accountCalls, peopleCalls } from '@attendance/contract';
import { expect, test } from 'vitest';
import {
  Actor,
  PASSWORD,
  newCompany,
  serverForFile,
  setTime,
} from '../support';
import { credentials } from './attempts';

const server = serverForFile();
const activate = (email, code, rest = {}) =>
  new Actor(server.url).try(accountCalls.activate, {
    body: credentials(email, { code, ...rest }),
  });
const signIn = (email, rest = {}) =>
  new Actor(server.url).try(accountCalls.signIn, {
    body: credentials(email, rest),
  });

test('a code of 8 digits sets the password, once', async () => {
  const { email, activationCode, activated } = await (
    await newCompany(server)
  ).add();
  expect(activationCode).toMatch(/^\d{8}$/);
  expect(activated).toBe(false);
  expect((await signIn(email)).status).toBe(401);

  const first = await activate(email, activationCode.replace(/(....)/, '$1 '));
  expect(first.body.employee).toMatchObject({ email, activated: true });
  expect(
    (await activate(email, activationCode, { password: 'taken over' })).status,
  ).toBe(401);
  expect((await signIn(email)).status).toBe(200);
});

test('of two activations with one code at the same moment, one wins', async () => {
  const { email, activationCode } = await (await newCompany(server)).add();
  const answers = await Promise.all(
    ['first password', 'second password'].map(password =>
      activate(email, activationCode, { password }),
    ),
  );
  expect(answers.map(answer => answer.status).sort()).toEqual([200, 401]);
});

test('a code lasts 14 days, and opens no other account', async () => {
  const { add } = await newCompany(server);
  const [early, late] = [await add(), await add()];
  expect((await activate(late.email, early.activationCode)).status).toBe(401);
  setTime('2027-03-15 05:59');
  expect((await activate(early.email, early.activationCode)).status).toBe(200);
  setTime('2027-03-15 06:01');
  expect((await activate(late.email, late.activationCode)).status).toBe(401);
});

test('a password under 8 characters is refused, and the code stays good', async () => {
  const { email, activationCode } = await (await newCompany(server)).add();
  expect(
    await activate(email, activationCode, { password: '1234567' }),
  ).toMatchObject({
    status: 400,
    body: { code: 'invalid', field: 'password' },
  });
  expect(
    (await activate(email, activationCode, { password: '12345678' })).status,
  ).toBe(200);
});

test('the email is trimmed and read in any letter case', async () => {
  await (await newCompany(server)).hire({ email: ' Sari.Dewi@Toko ' });
  expect((await signIn('  SARI.dewi@toko')).body.employee.email).toBe(
    'sari.dewi@toko',
  );
});

test('an unknown email, a deactivated employee and a wrong password get the same refusal', async () => {
  const { hr, hire, add } = await newCompany(server);
  const [leaver, worker, unused] = [
    await hire(),
    await hire(),
    await add({ status: 'inactive' }),
  ];
  await hr.call(peopleCalls.update, {
    params: { id: leaver.id },
    body: { status: 'inactive' },
  });
  for (const { status, body } of [
    await signIn('nobody@test.example'),
    await signIn(leaver.employee.email),
    await signIn(worker.employee.email, { password: 'not the password' }),
    await activate(unused.email, unused.activationCode),
  ]) {
    expect([status, body]).toEqual([
      401,
      {
        code: 'no_account',
        message: 'Use the account your company created for you',
      },
    ]);
  }
});

test('resetting access ends the session, the password and any earlier code', async () => {
  const { hr, hire } = await newCompany(server);
  const sari = await hire();
  const { email } = sari.employee;
  const reset = () =>
    hr.call(peopleCalls.resetAccess, { params: { id: sari.id } });
  const [earlier, latest] = [await reset(), await reset()];

  expect((await sari.try(peopleCalls.profile)).body.code).toBe('signed_out');
  expect((await signIn(email)).status).toBe(401);
  expect((await activate(email, earlier.activationCode)).status).toBe(401);
  expect((await activate(email, latest.activationCode)).status).toBe(200);
});

test('a new password needs the current one, and replaces it', async () => {
  const sari = await (await newCompany(server)).hire();
  const change = currentPassword =>
    sari.try(accountCalls.changePassword, {
      body: { currentPassword, newPassword: 'battery staple' },
    });
  expect(await change('a guess')).toMatchObject({
    status: 422,
    body: { code: 'wrong_password' },
  });
  expect((await change(PASSWORD)).status).toBe(204);
  expect((await sari.try(peopleCalls.profile)).status).toBe(200);
  expect((await signIn(sari.employee.email)).status).toBe(401);
  expect(
    (await signIn(sari.employee.email, { password: 'battery staple' })).status,
  ).toBe(200);
});

test('the database holds no password, code or token', async () => {
  const { add, hire } = await newCompany(server);
  const secrets = [
    PASSWORD,
    (await add()).activationCode,
    (await hire()).token,
  ];
  const stored = JSON.stringify(
    await Promise.all(
      (['accounts', 'sessions', 'auditLog', 'events'] as const).map(table =>
        server.db.read.selectFrom(table).selectAll().execute(),
      ),
    ),
  );
  for (const secret of secrets) expect(stored).not.toContain(`"${secret}`);
});
