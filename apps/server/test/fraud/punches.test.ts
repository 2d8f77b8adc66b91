import { companyCalls, punchCalls } from '@attendance/contract';
import { pointNorthOf } from '@attendance/rules';
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { JAKARTA, iso, newCompany, serverForFile, setTime } from '../support';
import {
  FIELD_DUTY,
  casesOf,
  closeMarch,
  onAnotherPhone,
  outcome,
  reasonsSeenBy,
} from './support';

const server = serverForFile();

async function atWork(now = '2027-03-01 08:00') {
  const company = await newCompany(server, { now });
  const sari = await company.hire();
  return {
    ...company,
    sari,
    send: body => sari.try(punchCalls.create, { body }),
  };
}

describe('the rules', () => {
  it('refuse in their fixed order, and store nothing', async () => {
    const { sari, hr } = await atWork();
    const faults = [
      ['422 mock', { mockDetected: true }],
      ['422 timezone', { deviceTz: 'Asia/Makassar' }],
      ['422 timezone clock_skew', { deviceTime: iso('2027-03-01 08:06') }],
      ['422 stale_location', { fixTime: iso('2027-03-01 07:58') }],
      ['422 sequence', { type: 'out' }],
      ['422 low_accuracy', { accuracyM: 101 }],
      ['422 outside_radius', { metres: 500 }],
      ['422 bad_proof', { signature: 'AAAA' }],
    ];
    for (const [index, [expected]] of faults.entries()) {
      const remaining = Object.assign(
        {},
        ...faults.slice(index).map(([, fault]) => fault),
      );
      expect(outcome(await sari.tryClock('in', remaining))).toBe(expected);
    }
    expect(await casesOf(hr)).toEqual([]);
    expect(await reasonsSeenBy(hr)).toEqual(['mock_provider', 'bad_proof']);
  });

  it('put a closed month before everything else', async () => {
    const { sari, hr } = await atWork('2027-03-31 08:00');
    await closeMarch(hr);
    expect(outcome(await sari.tryClock('in', { mockDetected: true }))).toBe(
      '422 month_locked',
    );
    setTime('2027-04-01 05:55');
    expect(await sari.clock('in')).toMatchObject({ workDate: '2027-04-01' });
  });

  it("speak the caller's language", async () => {
    const { sari } = await atWork();
    const message = async () =>
      (await sari.tryClock('in', { mockDetected: true })).body.message;
    expect(await message()).toBe('Location could not be verified');
    sari.language = 'id';
    expect(await message()).toBe('Lokasi tidak dapat diverifikasi');
  });

  it.each([
    ['flagged outside_radius', FIELD_DUTY],
    ['flagged low_accuracy', { ...FIELD_DUTY, metres: 40, accuracyM: 300 }],
    ['valid', { ...FIELD_DUTY, metres: 40 }],
    ['422 outside_radius', { ...FIELD_DUTY, note: ' ' }],
  ])('make field duty %s', async (expected, overrides) => {
    const { sari } = await atWork();
    expect(outcome(await sari.tryClock('in', overrides))).toBe(expected);
  });

  it('let a forgotten clock-in expire, and invent no out', async () => {
    const { sari, summary } = await atWork();
    await sari.clock('in');
    expect(outcome(await sari.tryClock('in'))).toBe('422 sequence');
    setTime('2027-03-02 07:55');
    expect(outcome(await sari.tryClock('in'))).toBe('valid');
    expect(await summary(sari)).toMatchObject({
      incompleteDays: 1,
      punches: [{ type: 'in' }, { type: 'in' }],
    });
  });

  it('allow an in at one branch and an out at another', async () => {
    const { hr, hire, summary } = await atWork();
    const far = pointNorthOf(JAKARTA, 12_000);
    const second = await hr.call(companyCalls.createBranch, {
      body: { ...JAKARTA, ...far, name: 'North' },
    });
    const budi = await hire({ extraBranchIds: [second.id] });
    await budi.clock('in');
    setTime('2027-03-01 17:00');
    expect(await budi.clock('out', { metres: 12_030 })).toMatchObject({
      status: 'valid',
      branchId: second.id,
    });
    expect((await summary(budi)).presentDays).toBe(1);
  });
});

describe('sending twice', () => {
  it('stores one of twenty simultaneous clock-ins', async () => {
    const { sari, hr, send } = await atWork();
    await sari.registerKey();
    const bodies = await Promise.all(
      Array.from({ length: 20 }, () => sari.punchBody('in')),
    );
    const outcomes = (await Promise.all(bodies.map(send))).map(outcome).sort();
    expect(outcomes).toEqual([...Array(19).fill('422 sequence'), 'valid']);
    expect(await casesOf(hr)).toHaveLength(1);
  });

  it('gives the stored punch for its id, before any other check', async () => {
    const { sari, send } = await atWork();
    const body = await sari.punchBody('in');
    const answers = await Promise.all([send(body), send(body)]);
    expect(answers.map(answer => answer.status).sort()).toEqual([200, 201]);
    setTime('2027-03-02 12:00');
    expect(await send({ ...body, mockDetected: true })).toMatchObject({
      status: 200,
      body: answers[0].body,
    });
  });
});

describe('proof', () => {
  it('fails without a key, with a foreign key, and when a signed value is changed', async () => {
    const { sari, hr, hire, send } = await atWork();
    const budi = await hire();
    const good = await sari.punchBody('in');
    const { signature: _, ...fields } = good;
    const { signature } = await budi.punchBody('in', fields);
    for (const change of [
      { signature },
      { signature: undefined },
      { id: randomUUID() },
      { lat: good.lat + 1e-6 },
      { fieldDuty: true },
    ]) {
      expect(outcome(await send({ ...good, ...change }))).toBe('422 bad_proof');
    }
    const keyless = Object.assign(await onAnotherPhone(sari), {
      key: sari.key,
    });
    expect(outcome(await keyless.tryClock('in'))).toBe('422 bad_proof');
    expect(await casesOf(hr)).toEqual([]);
  });

  it('takes a challenge for five minutes, from its own session alone', async () => {
    const { sari, hire } = await atWork();
    const foreign = (await (await hire()).call(punchCalls.today)).challenge;
    const { challenge } = await sari.call(punchCalls.today);
    expect(outcome(await sari.tryClock('in', { challenge: foreign }))).toBe(
      '422 bad_proof',
    );
    setTime('2027-03-01 08:04');
    expect(outcome(await sari.tryClock('in', { challenge }))).toBe('valid');
    setTime('2027-03-01 08:06');
    expect(outcome(await sari.tryClock('out', { challenge }))).toBe(
      '422 bad_proof lapsed',
    );
  });

  it('takes only an RSA-2048 key', async () => {
    const { sari } = await atWork();
    const weak = generateKeyPairSync('rsa', {
      modulusLength: 1024,
    }).publicKey.export({ format: 'der', type: 'spki' });
    for (const publicKey of ['not a key', weak.toString('base64')]) {
      const { body } = await sari.try(punchCalls.registerKey, {
        body: { publicKey },
      });
      expect(body).toMatchObject({ code: 'invalid', field: 'publicKey' });
    }
  });
});

describe('bad input', () => {
  it("neither shows nor overwrites another company's punch", async () => {
    const theirs = await atWork();
    const { id } = await theirs.sari.clock('in');
    const { sari, hr } = await atWork();
    expect(outcome(await sari.tryClock('in', { id }))).toBe('409 conflict');
    expect(outcome(await hr.try(punchCalls.read, { params: { id } }))).toBe(
      '404 not_found',
    );
    expect(await casesOf(hr, { employeeId: theirs.sari.id })).toEqual([]);
    expect(await casesOf(theirs.hr)).toMatchObject([
      { id, employeeId: theirs.sari.id },
    ]);
  });

  it('gets a clear refusal and changes nothing', async () => {
    const { sari, hr, send } = await atWork();
    const good = await sari.punchBody('in');
    for (const change of [
      { lat: 91 },
      { lat: '6' },
      { id: '1' },
      { method: 'terminal' },
      { fixTime: 'now' },
      { note: 'a\0' },
    ]) {
      const { status, body } = await send({ ...good, ...change });
      expect([status, body.code, body.field]).toEqual([
        400,
        'invalid',
        Object.keys(change)[0],
      ]);
    }
    const post = async body => {
      const answer = await sari.fetch('/punches', {
        method: 'POST',
        body,
        headers: { 'content-type': 'application/json' },
      });
      return [answer.status, (await answer.json()).code];
    };
    expect(await post('{"id":')).toEqual([400, 'invalid']);
    expect(
      await post(JSON.stringify({ ...good, note: 'x'.repeat(3_000_000) })),
    ).toEqual([413, 'too_large']);
    const huge = { front: Buffer.alloc(5 * 1024 * 1024 + 1) };
    expect(
      outcome(await sari.try(punchCalls.create, { body: good, files: huge })),
    ).toBe('413 too_large');
    expect(await casesOf(hr)).toEqual([]);
  });

  it('cannot flood the list of attempts', async () => {
    const { sari, hr, send } = await atWork();
    const body = await sari.punchBody('in', { mockDetected: true });
    for (let tries = 0; tries < 35; tries++)
      expect(outcome(await send(body))).toBe('422 mock');
    expect(await reasonsSeenBy(hr)).toHaveLength(30);
  });
});
