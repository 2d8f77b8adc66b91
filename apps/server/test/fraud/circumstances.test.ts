import {
  accountCalls,
  faceCalls,
  peopleCalls,
  punchCalls,
  requestCalls,
  approvalCalls,
} from '@attendance/contract';
import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import {
  Actor,
  PASSWORD,
  iso,
  newCompany,
  serverForFile,
  setTime,
} from '../support';
import {
  FIELD_DUTY,
  enrol,
  onAnotherPhone,
  outcome,
  patient,
  portrait,
  reasonsSeenBy,
  review,
  selfieOf,
  trySelfie,
} from './support';

const server = serverForFile();
beforeAll(() => patient(server));

const IN_MAKASSAR = {
  ...FIELD_DUTY,
  lat: -5.14,
  lng: 119.43,
  deviceTz: 'Asia/Makassar',
};

async function hired(fields = {}) {
  const company = await newCompany(server);
  const approve = ({ id }) =>
    company.hr.call(approvalCalls.decide, {
      params: { id },
      body: { decision: 'approved' },
    });
  return { ...company, approve, sari: await company.hire(fields) };
}

describe('employment', () => {
  it('must have begun', async () => {
    const { sari } = await hired({ joinDate: '2027-03-02' });
    expect(outcome(await sari.tryClock('in'))).toBe('422 not_employed');
    setTime('2027-03-02 08:00');
    expect(outcome(await sari.tryClock('in'))).toBe('valid');
  });

  it('that ends with a night shift allows its out the next morning', async () => {
    const { sari, assign, night, summary } = await hired({
      leaveDate: '2027-03-01',
    });
    await assign(sari, ['2027-03-01'], night.id);
    setTime('2027-03-01 22:00');
    await sari.clock('in');
    setTime('2027-03-02 06:00');
    expect(await sari.clock('out')).toMatchObject({
      status: 'valid',
      workDate: '2027-03-01',
    });
    expect((await summary(sari)).presentDays).toBe(1);
    setTime('2027-03-02 12:01');
    expect((await sari.try(punchCalls.today)).status).toBe(401);
  });
});

describe('going home with no in', () => {
  const correction = {
    inAt: iso('2027-03-01 08:00'),
    reason: 'Forgot to clock in',
  };

  it('stores the out together with a correction, once however often it is sent', async () => {
    const { sari, approve, summary } = await hired();
    setTime('2027-03-01 17:00');
    expect(await sari.call(punchCalls.today)).toMatchObject({
      next: 'in',
      missedIn: true,
    });
    expect(outcome(await sari.tryClock('out'))).toBe('422 sequence');
    const body = await sari.punchBody('out', { correction });
    const send = async () =>
      (await sari.try(punchCalls.create, { body })).status;
    expect([await send(), await send()]).toEqual([201, 200]);
    const { items } = await sari.call(requestCalls.list);
    expect(items).toMatchObject([{ type: 'correction', status: 'pending' }]);
    await approve(items[0]);
    expect((await summary(sari)).days[0]).toMatchObject({
      status: 'present',
      lateMinutes: 0,
      workedMinutes: 540,
    });
  });

  it('keeps every check, and stores neither half of a refused pair', async () => {
    const { sari } = await hired();
    setTime('2027-03-01 17:00');
    const statuses = [];
    for (const fault of [
      { mockDetected: true },
      { metres: 500 },
      { signature: 'AAAA' },
      { correction: { ...correction, reason: 'No' } },
      { correction: { ...correction, inAt: iso('2027-03-01 18:00') } },
    ]) {
      statuses.push(
        (await sari.tryClock('out', { correction, ...fault })).body.code,
      );
    }
    expect(statuses).toEqual([
      'mock',
      'outside_radius',
      'bad_proof',
      'invalid',
      'invalid',
    ]);
    expect((await sari.call(punchCalls.today)).lastPunch).toBeNull();
    expect((await sari.call(requestCalls.list)).items).toEqual([]);
  });

  it('works by selfie, and after a night shift', async () => {
    const { sari, assign, night } = await hired();
    await assign(sari, ['2027-03-01', '2027-03-02'], night.id);
    await enrol(sari);
    setTime('2027-03-02 06:00');
    const { body } = await trySelfie(sari, 'out', {
      correction: { ...correction, inAt: iso('2027-03-01 22:00') },
    });
    expect(body).toMatchObject({
      status: 'valid',
      type: 'out',
      workDate: '2027-03-01',
    });
    expect((await sari.call(requestCalls.list)).items).toHaveLength(1);
  });

  it('needs no second correction where one is pending', async () => {
    const { sari } = await hired();
    setTime('2027-03-01 10:00');
    await sari.call(requestCalls.create, {
      body: {
        id: randomUUID(),
        type: 'correction',
        workDate: '2027-03-01',
        ...correction,
      },
    });
    setTime('2027-03-01 17:00');
    expect(await sari.call(punchCalls.today)).toMatchObject({
      next: 'out',
      missedIn: false,
    });
    expect(outcome(await sari.tryClock('out'))).toBe('valid');
  });
});

describe('field duty', () => {
  it("on an approved trip is valid in the trip's zone, and fake GPS is still blocked", async () => {
    const { sari, approve } = await hired();
    const trip = await sari.call(requestCalls.create, {
      body: {
        id: randomUUID(),
        type: 'trip',
        start: '2027-03-02',
        end: '2027-03-03',
        timeZone: 'Asia/Makassar',
        mustClock: true,
        reason: 'Repairs for a client',
      },
    });
    setTime('2027-03-02 08:00');
    expect((await sari.tryClock('in', IN_MAKASSAR)).body).toMatchObject({
      code: 'timezone',
      message: expect.stringContaining('ask for a trip'),
    });
    await approve(trip);
    expect(outcome(await sari.tryClock('in'))).toBe('valid');

    setTime('2027-03-03 07:00');
    const away = (more = {}) =>
      sari.tryClock('in', { ...IN_MAKASSAR, ...more });
    expect(outcome(await away({ mockDetected: true }))).toBe('422 mock');
    expect(outcome(await away({ deviceTz: 'Asia/Jakarta' }))).toBe(
      '422 timezone trip_zone',
    );
    expect(outcome(await away({ fieldDuty: false }))).toBe(
      '422 outside_radius',
    );
    expect((await away()).body).toMatchObject({
      status: 'valid',
      flags: [],
      timeZone: 'Asia/Makassar',
    });
    setTime('2027-03-04 08:00');
    expect(outcome(await away())).toBe('422 timezone');
  });

  it('of a field worker needs no review for its place, though for a new phone', async () => {
    const { hr, sari } = await hired();
    await hr.call(peopleCalls.update, {
      params: { id: sari.id },
      body: { fieldWorker: true },
    });
    expect(
      outcome(await sari.tryClock('in', { ...FIELD_DUTY, accuracyM: 300 })),
    ).toBe('valid');
    const phone = await onAnotherPhone(sari);
    expect(outcome(await phone.tryClock('out', FIELD_DUTY))).toBe(
      'flagged new_device',
    );
  });
});

it('tells someone whose selfie waited too long to retake it, and HR nothing', async () => {
  const { hr, sari } = await hired();
  await enrol(sari);
  setTime('2027-03-01 08:00');
  const { challenge } = await sari.call(punchCalls.today);
  setTime('2027-03-01 08:06');
  const late = await selfieOf(sari, 'in', { challenge });
  expect(outcome(await sari.try(punchCalls.create, late))).toBe(
    '422 bad_proof selfie_lapsed',
  );
  expect(await reasonsSeenBy(hr)).toEqual([]);
});

it('lets a browser neither clock, register a key nor enrol, and leaves the first phone trusted', async () => {
  const { sari } = await hired();
  const body = await sari.punchBody('in');
  const browser = new Actor(sari.url);
  Object.assign(
    browser,
    await browser.call(accountCalls.signIn, {
      body: {
        email: sari.employee.email,
        password: PASSWORD,
        deviceId: sari.deviceId,
        browser: true,
      },
    }),
  );
  const answers = [
    await browser.try(punchCalls.create, { body }),
    await browser.try(punchCalls.registerKey, {
      body: { publicKey: sari.key.publicKey },
    }),
    await browser.try(faceCalls.enrol, {
      body: { consent: true },
      files: { photo: await portrait() },
    }),
  ];
  expect(answers.map(({ status }) => status)).toEqual([403, 403, 403]);
  expect(outcome(await (await sari.signIn()).tryClock('in'))).toBe('valid');
});

it('flags a wrong first fix only on its third day, and no more once HR has accepted that', async () => {
  const { hr, sari } = await hired();
  const hints = ['first_fix_wrong'];
  const outcomes = [];
  for (const day of [1, 2, 3]) {
    setTime(`2027-03-0${day} 08:00`);
    const answer = await sari.tryClock('in', { hints });
    if (day === 3) await review(hr, answer.body);
    outcomes.push(
      outcome(answer),
      outcome(await sari.tryClock('out', { hints })),
    );
  }
  expect(outcomes).toEqual([
    ...Array(4).fill('valid'),
    'flagged first_fix_often_wrong',
    'valid',
  ]);
});
