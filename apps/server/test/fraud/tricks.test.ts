// One test for each row of the table of tricks in docs/fraud.md.
import { punchCalls, signalCalls } from '@attendance/contract';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { beforeAll, expect, it } from 'vitest';
import { JAKARTA, iso, newCompany, serverForFile, setTime } from '../support';
import {
  COLLEAGUE,
  FIELD_DUTY,
  OWN,
  casesOf,
  enrol,
  onAnotherPhone,
  opposite,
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

async function atWork({ enrolled = false } = {}) {
  const company = await newCompany(server, { now: '2027-03-01 08:00' });
  const sari = await company.hire({ fullName: 'Sari' });
  if (enrolled) await enrol(sari);
  return { ...company, sari };
}

it('a mock-location app is blocked, even on field duty, and HR sees it', async () => {
  const { sari, hr } = await atWork();
  expect(
    outcome(await sari.tryClock('in', { ...FIELD_DUTY, mockDetected: true })),
  ).toBe('422 mock');
  expect(await reasonsSeenBy(hr)).toEqual(['mock_provider']);
});

it('a hidden mock app is flagged when both kinds of hint meet, and passes with either alone', async () => {
  const { sari, hr } = await atWork();
  const pin = { lat: JAKARTA.lat, lng: JAKARTA.lng };
  const hints = ['developer_options'];
  expect(outcome(await sari.tryClock('in', pin))).toBe('valid');
  expect(outcome(await sari.tryClock('out', { hints }))).toBe('valid');
  const both = await sari.tryClock('in', { ...pin, hints });
  expect(outcome(both)).toBe('flagged hints');
  expect((await casesOf(hr))[0].hints).toEqual([
    'developer_options',
    'on_branch_pin',
  ]);
  await review(hr, both.body);
  expect(outcome(await sari.tryClock('out', { ...pin, hints }))).toBe('valid');
  expect(
    outcome(await sari.tryClock('in', { ...pin, hints: ['emulator'] })),
  ).toBe('flagged hints');
});

it('teleporting is blocked, and the refused fix is no baseline for the next', async () => {
  const { sari, hr } = await atWork();
  const previousFix = {
    lat: -6.9,
    lng: 107.6,
    accuracyM: 10,
    fixTime: iso('2027-03-01 07:59'),
  };
  expect(outcome(await sari.tryClock('in', { previousFix }))).toBe('422 mock');
  await sari.clock('in');
  setTime('2027-03-01 08:10');
  expect(
    outcome(await sari.tryClock('out', { ...FIELD_DUTY, metres: 100_000 })),
  ).toBe('422 mock');
  expect(outcome(await sari.tryClock('out'))).toBe('valid');
  expect(await reasonsSeenBy(hr)).toEqual([
    'impossible_travel',
    'impossible_travel',
  ]);
});

it('a changed clock or zone is blocked, and a small change wins no minute', async () => {
  const { sari, summary } = await atWork();
  setTime('2027-03-01 08:14');
  const at = time => ({
    deviceTime: iso(`2027-03-01 ${time}`),
    fixTime: iso(`2027-03-01 ${time}`),
  });
  expect(outcome(await sari.tryClock('in', at('07:59')))).toBe(
    '422 timezone clock_skew',
  );
  expect(outcome(await sari.tryClock('in', { deviceTz: 'Asia/Dhaka' }))).toBe(
    '422 timezone',
  );
  await sari.clock('in', at('08:10'));
  expect((await summary(sari)).lateMinutes).toBe(4);
});

it('a replayed request makes no second punch', async () => {
  const { sari, hr } = await atWork();
  const body = await sari.punchBody('in');
  await sari.call(punchCalls.create, { body });
  const replay = change =>
    sari.try(punchCalls.create, { body: { ...body, ...change } });
  expect(outcome(await replay({ id: randomUUID(), type: 'out' }))).toBe(
    '422 bad_proof',
  );
  setTime('2027-03-02 08:00');
  expect((await replay({})).status).toBe(200);
  const { signature, ...today } = await sari.punchBody('in');
  expect(outcome(await replay(today))).toBe('422 bad_proof');
  expect(await casesOf(hr)).toHaveLength(1);
});

it('a shared password signs the owner out, and flags the other phone until HR accepts one punch', async () => {
  const { sari, hr } = await atWork();
  await sari.clock('in');
  const other = await onAnotherPhone(sari);
  expect(outcome(await sari.try(punchCalls.today))).toBe('401 other_device');
  const first = await other.tryClock('out');
  expect(outcome(first)).toBe('flagged new_device');
  await review(hr, first.body, 'void', 'Not her phone');
  const second = await other.tryClock('out');
  expect(outcome(second)).toBe('flagged new_device');
  await review(hr, second.body);
  expect(outcome(await other.tryClock('in'))).toBe('valid');
});

it("a colleague's finger added to the phone is flagged, and their face cannot vouch for it", async () => {
  const { sari } = await atWork();
  await sari.registerKey();
  expect(await sari.registerKey()).toMatchObject({ trusted: false });
  await enrol(sari, COLLEAGUE);
  await trySelfie(sari, 'in', { person: COLLEAGUE });
  expect(outcome(await sari.tryClock('out'))).toBe('flagged new_device');
});

it('a shared phone or key is flagged for both people, until HR allows the pair', async () => {
  const { sari, hr, hire } = await atWork();
  const budi = await onAnotherPhone(
    await hire({ fullName: 'Budi' }),
    sari.deviceId,
  );
  expect(outcome(await sari.tryClock('in'))).toBe('valid');
  expect(outcome(await budi.tryClock('in'))).toBe('flagged shared_device');
  expect(outcome(await sari.tryClock('out'))).toBe('flagged shared_device');
  expect((await casesOf(hr))[0].sharedWith).toEqual([
    { id: budi.id, fullName: 'Budi' },
  ]);
  const [pair] = (await hr.call(signalCalls.pairs)).items;
  await hr.call(signalCalls.allowPair, {
    params: pair,
    body: { allowed: true },
  });
  expect(outcome(await budi.tryClock('out'))).toBe('valid');

  const agus = Object.assign(await hire(), { key: sari.key });
  await agus.call(punchCalls.registerKey, {
    body: { publicKey: `${sari.key.publicKey}\n` },
  });
  expect(outcome(await agus.tryClock('in'))).toBe('flagged shared_device');
});

it("a colleague's face is refused twice, then saved for HR beside the enrolled one", async () => {
  const { sari, hr } = await atWork({ enrolled: true });
  const tries = [];
  for (let n = 0; n < 3; n++)
    tries.push(outcome(await trySelfie(sari, 'in', { person: COLLEAGUE })));
  expect(tries).toEqual([
    '422 face_check no_match',
    '422 face_check no_match',
    'flagged face_check',
  ]);
  const ref = expect.any(String);
  expect(await casesOf(hr)).toMatchObject([
    { faceFault: 'no_match', selfieRef: ref, turnedRef: ref, enrolledRef: ref },
  ]);
  expect(await reasonsSeenBy(hr)).toEqual(['no_match', 'no_match']);
});

it('one face enrolled for two people is shown to HR', async () => {
  const { hr, hire } = await atWork({ enrolled: true });
  await enrol(await hire({ fullName: 'Agus' }), COLLEAGUE);
  await enrol(await hire({ fullName: 'Budi' }), OWN);
  await server.app.jobs.runDue();
  expect((await hr.call(signalCalls.pairs)).items).toMatchObject([
    {
      kind: 'face',
      allowed: false,
      people: [{ fullName: 'Budi' }, { fullName: 'Sari' }],
    },
  ]);
});

it('a flat photo shows no turn, however it is swung', async () => {
  const { sari } = await atWork({ enrolled: true });
  for (const shear of [0.15, -0.15]) {
    const front = await portrait();
    const turned = await sharp(front)
      .affine([0.75, shear, 0, 1])
      .jpeg()
      .toBuffer();
    expect(outcome(await trySelfie(sari, 'in', { front, turned }))).toBe(
      '422 face_check no_turn',
    );
  }
});

it('a re-used selfie is always refused, and a cropped or mirrored one is caught', async () => {
  const { sari } = await atWork({ enrolled: true });
  const front = await portrait();
  expect(outcome(await trySelfie(sari, 'in', { front }))).toBe('valid');
  const cropped = await sharp(front)
    .extract({ left: 30, top: 40, width: 420, height: 540 })
    .jpeg()
    .toBuffer();
  const mirrored = await sharp(front).flop().jpeg().toBuffer();
  for (const again of [front, front, front, cropped, mirrored, front]) {
    expect(outcome(await trySelfie(sari, 'out', { front: again }))).toBe(
      '422 face_check reused',
    );
  }
});

it('a video passes if it shows the turn that is asked for', async () => {
  const { sari } = await atWork({ enrolled: true });
  const otherWay = { turned: turn => portrait(OWN, opposite(turn)) };
  expect(outcome(await trySelfie(sari, 'in', otherWay))).toBe(
    '422 face_check wrong_turn',
  );
  // Frames of a recording are just new photos of the right person.
  expect(
    outcome(await sari.try(punchCalls.create, await selfieOf(sari, 'in'))),
  ).toBe('valid');
});
