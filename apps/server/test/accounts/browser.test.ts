import {
  accountCalls,
  faceCalls,
  noticeCalls,
  peopleCalls,
  punchCalls,
  balanceCalls,
} from '@attendance/contract';
import { expect, test } from 'vitest';
import { sweepEvents } from '../../src/organisation/events/sweep';
import {
  Actor,
  PASSWORD,
  newCompany,
  serverForFile,
  setTime,
} from '../support';

const server = serverForFile();

async function inBrowser({ employee: { email } }) {
  const browser = new Actor(server.url);
  const body = {
    email,
    password: PASSWORD,
    deviceId: browser.deviceId,
    browser: true,
  };
  return Object.assign(
    browser,
    await browser.call(accountCalls.signIn, { body }),
  );
}

test("a browser is the person's one device, cannot clock, and leaves their phone trusted", async () => {
  const phone = await (await newCompany(server)).hire();
  setTime('2027-03-01 08:00');
  const punch = await phone.punchBody('in');
  const browser = await inBrowser(phone);
  expect((await phone.try(peopleCalls.profile)).body.code).toBe('other_device');
  expect((await browser.call(peopleCalls.profile)).activeDeviceId).toBe(
    browser.deviceId,
  );
  for (const [call, input] of [
    [punchCalls.create, { body: punch }],
    [punchCalls.registerKey, { body: { publicKey: phone.key.publicKey } }],
    [
      faceCalls.enrol,
      { body: { consent: true }, files: { photo: Buffer.from('photo') } },
    ],
  ])
    expect((await browser.try(call, input)).status).toBe(403);

  await phone.signIn();
  expect((await browser.try(peopleCalls.profile)).body.code).toBe(
    'other_device',
  );
  expect(await phone.clock('in')).toMatchObject({ status: 'valid', flags: [] });
});

test('the devices that someone has used, and their notices, do not pile up', async () => {
  const { hr } = await newCompany(server);
  await hr.call(balanceCalls.adjust, {
    body: { employeeId: hr.id, year: 2027, days: 1, reason: 'A reward' },
  });
  for (let visit = 0; visit < 21; visit++) await inBrowser(hr);
  const known = await server.db.read
    .selectFrom('knownPhones')
    .selectAll()
    .where('employeeId', '=', hr.id)
    .execute();
  expect(known).toHaveLength(20);

  for (const [date, left] of [
    ['2028-02-01', 1],
    ['2028-04-01', 0],
  ]) {
    setTime(`${date} 08:00`);
    await sweepEvents(server.db, Date.now());
    expect(
      (await (await hr.signIn()).call(noticeCalls.list)).items,
    ).toHaveLength(left);
  }
});
