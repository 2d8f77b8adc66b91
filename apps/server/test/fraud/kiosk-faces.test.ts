import { kioskCalls } from '@attendance/contract';
import { randomUUID } from 'node:crypto';
import { beforeAll, expect, it } from 'vitest';
import { Actor, newCompany, serverForFile, setTime } from '../support';
import { addTerminal } from '../terminals/site';
import {
  LOOKALIKE,
  OWN,
  casesOf,
  enrol,
  onAnotherPhone,
  patient,
  portrait,
  reasonsSeenBy,
  review,
} from './support';

const server = serverForFile();
beforeAll(() => patient(server));

async function atTheDoor() {
  const company = await newCompany(server, { now: '2027-03-01 07:55' });
  const sari = await company.hire({ employeeNumber: '7' });
  const { pairing } = await addTerminal(server, company, { kind: 'kiosk' });
  const tablet = new Actor(server.url);
  tablet.token = (await tablet.call(kioskCalls.pair, { body: pairing })).token;
  async function punch(person = OWN, front?) {
    const { challenge, turn } = await tablet.call(kioskCalls.challenge, {
      body: { number: '7' },
    });
    const { body } = await tablet.try(kioskCalls.punch, {
      body: { id: randomUUID(), number: '7', challenge },
      files: {
        front: front ?? (await portrait(person)),
        turned: await portrait(person, turn),
      },
    });
    return body.status ?? body.detail;
  }
  return { ...company, sari, punch };
}

it('flags a face that was enrolled on a new phone, until that phone is trusted', async () => {
  const { hr, sari, punch } = await atTheDoor();
  await sari.registerKey();
  const phone = await onAnotherPhone(sari);
  await enrol(phone);
  await punch();
  expect(await casesOf(hr)).toMatchObject([
    { status: 'flagged', flags: ['enrolled_on_new_device'] },
  ]);
  setTime('2027-03-01 17:00');
  await review(hr, await phone.clock('out'));
  setTime('2027-03-02 07:55');
  expect(await punch()).toBe('valid');
});

it('refuses an enrolled lookalike and a photo that has served, and shows HR both', async () => {
  const { hr, sari, hire, punch } = await atTheDoor();
  await enrol(sari);
  await enrol(await hire(), LOOKALIKE);
  const front = await portrait();
  expect([
    await punch(LOOKALIKE),
    await punch(OWN, front),
    await punch(OWN, front),
  ]).toEqual(['no_match', 'valid', 'reused']);
  expect((await reasonsSeenBy(hr)).sort()).toEqual(['no_match', 'reused']);
});
