import { peopleCalls } from '@attendance/contract';
import { expect, test } from 'vitest';
import { newCompany, serverForFile, setTime } from '../support';
import { credentials, post } from './attempts';

const server = serverForFile();

const signIn = async (email, address, rest = {}) =>
  (await post(server, '/auth/sign-in', credentials(email, rest), address))
    .status;
/** A wrong code counts as a wrong password does, and costs no hashing. */
const guess = async (email, address) =>
  (
    await post(
      server,
      '/auth/activate',
      credentials(email, { code: '00000000' }),
      address,
    )
  ).status;
const times = (count, attempt) =>
  Promise.all(Array.from({ length: count }, (_, index) => attempt(index)));

test('five failures hold an account back at that address for 15 minutes', async () => {
  const { hire } = await newCompany(server);
  const [{ email }, colleague] = [
    (await hire()).employee,
    (await hire()).employee,
  ];
  expect(
    await times(5, () => signIn(email, '10.1.0.1', { password: 'wrong' })),
  ).toEqual(Array(5).fill(401));

  expect(
    await post(server, '/auth/sign-in', credentials(email), '10.1.0.1'),
  ).toMatchObject({
    status: 429,
    body: {
      code: 'too_many_attempts',
      message: expect.stringContaining('15 min'),
    },
  });
  expect(await signIn(email, '10.1.0.2')).toBe(200);
  expect(await signIn(colleague.email, '10.1.0.1')).toBe(200);
  setTime('2027-03-01 06:16');
  expect(await signIn(email, '10.1.0.1')).toBe(200);
});

test('successful sign-ins are never counted', async () => {
  const { email } = (await (await newCompany(server)).hire()).employee;
  expect(await times(8, () => signIn(email, '10.2.0.1'))).toEqual(
    Array(8).fill(200),
  );
});

test('guesses sent at once get no more than five tries', async () => {
  const { email } = await (await newCompany(server)).add();
  const statuses = await times(20, () => guess(email, '10.3.0.1'));
  expect(statuses.filter(status => status === 401)).toHaveLength(5);
});

test('an unknown email is throttled as a known one is', async () => {
  await times(5, () => guess('nobody@test.example', '10.4.0.1'));
  expect(await guess('nobody@test.example', '10.4.0.1')).toBe(429);
});

test('30 failures in a day hold an account back everywhere, except on its own phone', async () => {
  const sari = await (await newCompany(server)).hire();
  const { email } = sari.employee;
  await times(30, index => guess(email, `10.5.0.${index}`));
  setTime('2027-03-02 05:00');
  expect(await signIn(email, '10.5.1.1')).toBe(429);
  expect(await signIn(email, '10.5.1.1', { deviceId: sari.deviceId })).toBe(
    200,
  );
  setTime('2027-03-02 06:01');
  expect(await signIn(email, '10.5.1.1')).toBe(200);
});

test('500 failures in an hour hold an address back, except for phones that it knows', async () => {
  const sari = await (await newCompany(server)).hire();
  const { email } = sari.employee;
  await times(499, index => guess(`guess${index}@test.example`, '10.6.0.1'));
  expect(await signIn(email, '10.6.0.1')).toBe(200);
  await guess('last@test.example', '10.6.0.1');
  expect(await signIn(email, '10.6.0.1')).toBe(429);
  expect(await signIn(email, '10.6.0.1', { deviceId: sari.deviceId })).toBe(
    200,
  );
  setTime('2027-03-01 07:01');
  expect(await signIn(email, '10.6.0.1')).toBe(200);
});

test('a forwarding header from an untrusted caller is no way round the limit', async () => {
  const { email } = await (await newCompany(server)).add();
  await times(5, () => guess(email, '10.7.0.1'));
  const { statusCode } = await server.app.inject({
    method: 'POST',
    url: '/auth/sign-in',
    payload: credentials(email),
    remoteAddress: '10.7.0.1',
    headers: { 'x-forwarded-for': '10.7.0.2' },
  });
  expect(statusCode).toBe(429);
});

test("HR's new code works at once for someone who was held back", async () => {
  const { hr, add } = await newCompany(server);
  const { id, email } = await add();
  await times(5, () => guess(email, '10.8.0.1'));
  const { activationCode: code } = await hr.call(peopleCalls.resetAccess, {
    params: { id },
  });
  expect(
    (
      await post(
        server,
        '/auth/activate',
        credentials(email, { code }),
        '10.8.0.1',
      )
    ).status,
  ).toBe(200);
});
