import {
  faceCalls,
  kioskCalls,
  noticeCalls,
  peopleCalls,
  terminalCalls,
} from '@attendance/contract';
import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import {
  COLLEAGUE,
  OWN,
  casesOf,
  enrol,
  patient,
  portrait,
} from '../fraud/support';
import { operationsOf, perform } from '../permissions/operations';
import {
  Actor,
  PASSWORD,
  newCompany,
  serverForFile,
  setTime,
} from '../support';
import { addTerminal } from '../terminals/site';

const server = serverForFile({ trustProxy: ['127.0.0.1'] });
beforeAll(() => patient(server));

class Tablet extends Actor {
  address = '192.0.2.10';

  override fetch(path: string, init: RequestInit = {}) {
    return super.fetch(path, {
      ...init,
      headers: { ...init.headers, 'x-forwarded-for': this.address },
    });
  }

  async pair(code: string) {
    const answer = await this.try(kioskCalls.pair, { body: { code } });
    this.token = answer.body.token;
    return answer.status;
  }

  async selfie(number = '7', person = OWN) {
    const { challenge, turn } = await this.call(kioskCalls.challenge, {
      body: { number },
    });
    return {
      body: { id: randomUUID(), number, challenge },
      files: {
        front: await portrait(person),
        turned: await portrait(person, turn),
      },
    };
  }

  async punch(number?: string, person?: number) {
    return (await this.try(kioskCalls.punch, await this.selfie(number, person)))
      .body;
  }

  witness({ employee: { email } }: Actor, password = PASSWORD) {
    return this.try(kioskCalls.witness, {
      body: { number: '7', email, password },
    });
  }

  async enrol(witness: Actor, change = {}) {
    const { witnessId, ticket } = (await this.witness(witness)).body;
    return this.try(kioskCalls.enrol, {
      body: { number: '7', witnessId, ticket, consent: true, ...change },
      files: { photo: await portrait() },
    });
  }
}

async function atTheDoor() {
  const company = await newCompany(server, { now: '2027-03-01 07:55' });
  const manager = await company.hire({ role: 'approver', employeeNumber: '8' });
  const sari = await company.hire({
    fullName: 'Sari',
    employeeNumber: '007',
    managerId: manager.id,
  });
  const kiosk = await addTerminal(server, company, { kind: 'kiosk' });
  const tablet = new Tablet(server.url);
  expect(await tablet.pair(kiosk.pairing.code)).toBe(200);
  const punches = async () => (await company.summary(sari)).punches;
  return { ...company, manager, sari, kiosk, tablet, punches };
}

describe('a kiosk', () => {
  it('opens no other call with its token, and no other token opens its calls', async () => {
    const { tablet, hr } = await atTheDoor();
    for (const operation of await operationsOf(tablet)) {
      const own = /^\/kiosk\/(?!pair)/.test(operation.path);
      if (!own && operation.access === 'public') continue;
      for (const caller of own ? [hr, new Actor(server.url)] : [tablet]) {
        expect(
          (await perform(caller, operation, () => undefined)).status,
          operation.name,
        ).toBe(401);
      }
    }
  });

  it('pairs once with a code, within the hour, and stops when HR revokes it', async () => {
    const { tablet, kiosk, hr } = await atTheDoor();
    const other = new Tablet(server.url);
    const revoke = async () =>
      (await hr.call(terminalCalls.renewSecret, { params: kiosk.params }))
        .pairing.code;
    expect(await other.pair(kiosk.pairing.code)).toBe(422);
    expect(await kiosk.read()).toMatchObject({
      status: 'online',
      pairing: { paired: true, code: null },
    });
    const lapsing = await revoke();
    expect((await tablet.try(kioskCalls.state)).status).toBe(401);
    setTime('2027-03-01 09:30');
    expect(await other.pair(lapsing)).toBe(422);
    expect(await other.pair(await revoke())).toBe(200);
    await hr.call(terminalCalls.update, {
      params: kiosk.params,
      body: { active: false },
    });
    expect((await other.try(kioskCalls.state)).status).toBe(401);
  });

  it('cannot be paired by guessing', async () => {
    const guesser = Object.assign(new Tablet(server.url), {
      address: '203.0.113.5',
    });
    const statuses = [];
    for (let guess = 0; guess < 6; guess++)
      statuses.push(await guesser.pair(`000000000${guess}`));
    expect(statuses).toEqual([422, 422, 422, 422, 422, 429]);
  });

  it('that is carried home is noticed: its punches are held, and it enrols nobody', async () => {
    const { tablet, kiosk, hr, punches } = await atTheDoor();
    tablet.address = '198.51.100.7';
    const selfie = await tablet.selfie();
    for (const status of [201, 200])
      expect(await tablet.try(kioskCalls.punch, selfie)).toMatchObject({
        status,
        body: { status: 'held' },
      });
    expect(await punches()).toEqual([]);
    expect((await tablet.witness(hr)).body.code).toBe('untrusted_address');
    expect((await hr.call(noticeCalls.list)).items).toMatchObject([
      { code: 'terminal_new_address' },
    ]);
    await hr.call(terminalCalls.decideAddress, {
      params: kiosk.params,
      body: { address: tablet.address, action: 'trust' },
    });
    expect(await punches()).toMatchObject([
      { id: selfie.body.id, status: 'flagged', flags: ['no_template'] },
    ]);
  });
});

describe('a punch at a kiosk', () => {
  it("is a terminal's, at its branch, once however often it is sent", async () => {
    const { tablet, kiosk, sari, branch, summary } = await atTheDoor();
    await enrol(sari);
    const selfie = await tablet.selfie();
    for (const status of [201, 200]) {
      expect(await tablet.try(kioskCalls.punch, selfie)).toMatchObject({
        status,
        body: { type: 'in', status: 'valid', fullName: 'Sari' },
      });
    }
    setTime('2027-03-01 17:02');
    expect(await tablet.punch()).toMatchObject({ type: 'out' });
    const punch = { source: 'terminal', branchId: branch.id, status: 'valid' };
    expect(await summary(sari)).toMatchObject({
      presentDays: 1,
      punches: [punch, punch],
    });
    expect(await kiosk.pins()).toEqual([]);
  });

  it("is never valid on a number alone, or with a colleague's face", async () => {
    const { tablet, hr, sari } = await atTheDoor();
    expect(
      (
        await tablet.try(kioskCalls.punch, {
          ...(await tablet.selfie()),
          files: {},
        })
      ).status,
    ).toBe(400);
    expect(await tablet.punch('8')).toMatchObject({
      status: 'flagged',
      fullName: null,
    });
    await enrol(sari);
    const tries = [];
    for (let count = 0; count < 3; count++)
      tries.push(await tablet.punch('7', COLLEAGUE));
    expect(tries).toMatchObject([
      { code: 'face_check' },
      { code: 'face_check' },
      { status: 'flagged', fullName: null },
    ]);
    expect(await casesOf(hr)).toHaveLength(2);
  });

  it("needs that worker's own fresh challenge", async () => {
    const { tablet, punches } = await atTheDoor();
    const { body, files } = await tablet.selfie();
    const codeOf = async sent =>
      (await tablet.try(kioskCalls.punch, { body: sent, files })).body.code;
    expect(await codeOf({ ...body, number: '8' })).toBe('bad_proof');
    setTime('2027-03-01 08:10');
    expect(await codeOf(body)).toBe('bad_proof');
    expect(await punches()).toEqual([]);
  });

  it('is for those who work there now', async () => {
    const { tablet, hr, sari, add } = await atTheDoor();
    await add({ employeeNumber: '9', joinDate: '2027-04-01' });
    await hr.call(peopleCalls.update, {
      params: { id: sari.id },
      body: { leaveDate: '2027-03-01' },
    });
    setTime('2027-03-03 08:00');
    for (const number of ['7', '9', '10'])
      expect(
        (await tablet.try(kioskCalls.challenge, { body: { number } })).body
          .code,
      ).toBe('unknown_number');
  });
});

describe('enrolment at a kiosk', () => {
  it("needs HR or the worker's own manager, and the worker's consent", async () => {
    const { tablet, hr, sari, manager, hire } = await atTheDoor();
    const strangers = [
      sari,
      await hire({ role: 'approver' }),
      (await atTheDoor()).hr,
    ];
    for (const witness of strangers)
      expect((await tablet.witness(witness)).status).toBe(403);
    expect((await tablet.witness(hr, 'a wrong password')).status).toBe(403);
    expect((await tablet.enrol(manager, { witnessId: hr.id })).body.code).toBe(
      'bad_proof',
    );
    expect((await tablet.enrol(manager, { number: '8' })).body.code).toBe(
      'bad_proof',
    );
    expect((await tablet.enrol(hr, { consent: false })).status).toBe(400);
    expect(await sari.call(faceCalls.read)).toMatchObject({ state: 'none' });
  });

  it('is closed to a manager whose last date has passed', async () => {
    const { tablet, hr, manager } = await atTheDoor();
    await hr.call(peopleCalls.update, {
      params: { id: manager.id },
      body: { leaveDate: '2027-03-01' },
    });
    setTime('2027-03-03 08:00');
    expect((await tablet.witness(manager)).status).toBe(403);
  });

  it.each([
    ['hr', []],
    ['manager', ['enrolment_unconfirmed']],
  ])('by %s gives punches with the flags %j', async (witness, flags) => {
    const door = await atTheDoor();
    expect((await door.tablet.enrol(door[witness])).body).toEqual({
      awaitsHr: flags.length > 0,
    });
    await door.tablet.punch();
    expect(await door.punches()).toMatchObject([{ flags }]);
  });
});
