import {
  companyCalls,
  faceCalls,
  noticeCalls,
  noticeText,
  punchCalls,
  reviewCalls,
  signalCalls,
} from '@attendance/contract';
import { expect, it } from 'vitest';
import { pruneSignals } from '../../src/features/clocking/fraud/pruning';
import { punchesWithIds } from '../../src/features/clocking/punches/queries';
import { reopen } from '../months/payroll';
import { newCompany, serverForFile, setTime } from '../support';
import {
  FIELD_DUTY,
  casesOf,
  closeMarch,
  onAnotherPhone,
  outcome,
  reasonsSeenBy,
  review,
} from './support';

const server = serverForFile();

async function flaggedDay() {
  const company = await newCompany(server, { now: '2027-03-01 08:00' });
  const sari = await company.hire({ fullName: 'Sari' });
  const punch = await sari.clock('in', FIELD_DUTY);
  setTime('2027-03-01 17:00');
  const out = await sari.clock('out');
  return { ...company, sari, punch, out };
}

const noticesOf = async actor =>
  (await actor.call(noticeCalls.list)).items.map(notice =>
    noticeText(notice, 'en'),
  );
const auditOf = async (hr, subjectId) =>
  (await hr.call(companyCalls.audit, { query: { subjectId } })).items;

it('is closed to approvers and to other companies', async () => {
  const { hire, sari, punch } = await flaggedDay();
  const approver = await hire({ role: 'approver' });
  const calls = [
    reviewCalls.punches,
    ...Object.values(signalCalls).filter(call => call !== signalCalls.waiting),
    faceCalls.toConfirm,
    faceCalls.confirm,
    faceCalls.readFor,
    faceCalls.reset,
  ];
  for (const call of calls) {
    expect(
      (await approver.try(call, { params: { id: punch.id } })).status,
    ).toBe(403);
  }
  expect(outcome(await review(approver, punch))).toBe('403 forbidden');
  const { hr: stranger } = await newCompany(server);
  expect(outcome(await review(stranger, punch))).toBe('404 not_found');
  for (const call of [faceCalls.readFor, faceCalls.reset]) {
    expect((await stranger.try(call, { params: { id: sari.id } })).status).toBe(
      404,
    );
  }
});

it('lists a flagged punch with its evidence, and pages and filters the rest', async () => {
  const { hr, sari, punch, out, branch } = await flaggedDay();
  expect(await casesOf(hr, { status: 'flagged' })).toMatchObject([
    {
      id: punch.id,
      employeeName: 'Sari',
      note: 'Delivery',
      flags: ['outside_radius'],
      branch: { radiusM: 100 },
      mayReview: true,
    },
  ]);
  for (const filter of [
    {},
    { employeeId: sari.id },
    { branchId: branch.id, to: '2027-03-01' },
  ]) {
    const first = await hr.call(reviewCalls.punches, {
      query: { ...filter, limit: 1 },
    });
    const rest = await casesOf(hr, { ...filter, cursor: first.next });
    expect([...first.items, ...rest].map(one => one.id)).toEqual([
      out.id,
      punch.id,
    ]);
  }
  expect(await casesOf(hr, { from: '2027-03-02' })).toEqual([]);
  expect(await hr.call(signalCalls.waiting)).toEqual({ count: 1 });
});

it('makes the day present on acceptance, and tells the employee at once', async () => {
  const { hr, sari, punch, summary } = await flaggedDay();
  expect(await summary(sari)).toMatchObject({ reviewDays: 1, presentDays: 0 });
  const stream = await sari.listen();
  expect((await review(hr, punch)).body.status).toBe('valid');
  expect(await stream.next('punch')).toMatchObject({
    id: punch.id,
    status: 'valid',
  });
  stream.close();
  expect(await summary(sari)).toMatchObject({ reviewDays: 0, presentDays: 1 });
  expect(await noticesOf(sari)).toEqual([
    'Your punch of 1 Mar 2027 at 08:00 WIB was accepted.',
  ]);
  expect(await auditOf(hr, punch.id)).toMatchObject([
    { action: 'punch.accept', actorId: hr.id },
  ]);
});

it('voids only with a reason, which the employee reads', async () => {
  const { hr, sari, punch, summary } = await flaggedDay();
  expect((await review(hr, punch, 'void', ' ')).body).toMatchObject({
    code: 'invalid',
    field: 'reason',
  });
  await review(hr, punch, 'void', 'No delivery that day');
  setTime('2027-03-02 06:00');
  expect(await summary(sari)).toMatchObject({
    incompleteDays: 1,
    presentDays: 0,
  });
  expect(await sari.call(punchCalls.read, { params: punch })).toMatchObject({
    status: 'voided',
    reviewReason: 'No delivery that day',
  });
  expect((await noticesOf(sari))[0]).toContain('voided: No delivery that day.');
});

it('frees the sequence when an open clock-in is voided', async () => {
  const { hr, hire } = await newCompany(server, { now: '2027-03-01 08:00' });
  const sari = await hire();
  await review(hr, await sari.clock('in', FIELD_DUTY), 'void', 'Not on duty');
  expect(outcome(await sari.tryClock('in'))).toBe('valid');
});

it('lets exactly one of two reviewers win who saw the same flagged punch', async () => {
  const { hr, punch } = await flaggedDay();
  const answers = await Promise.all(
    ['accept', 'void'].map(decision =>
      hr.try(reviewCalls.review, {
        params: punch,
        body: { decision, reason: 'No', ifStatus: 'flagged' },
      }),
    ),
  );
  expect(answers.map(answer => answer.status).sort()).toEqual([200, 409]);
});

it('lets only a sole HR user review their own, and marks that in the log', async () => {
  const { hr, hire } = await newCompany(server, { now: '2027-03-01 08:00' });
  const first = await hr.clock('in', FIELD_DUTY);
  expect((await review(hr, first)).status).toBe(200);
  expect((await auditOf(hr, first.id))[0].detail.ownPunch).toBe(true);
  const colleague = await hire({ role: 'hr' });
  const second = await hr.clock('out', FIELD_DUTY);
  expect(await casesOf(hr, { status: 'flagged' })).toMatchObject([
    { mayReview: false },
  ]);
  expect(outcome(await review(hr, second))).toBe('403 forbidden own_punch');
  expect((await review(colleague, second)).status).toBe(200);
});

it('decides many at once, and names those that it skips', async () => {
  const { hr, hire, punch, out } = await flaggedDay();
  const other = await (await hire()).clock('in', FIELD_DUTY);
  const ids = [punch.id, other.id, other.id, out.id, 'nothing'];
  expect(
    await hr.call(reviewCalls.reviewMany, {
      body: { decision: 'accept', ids },
    }),
  ).toEqual({
    reviewed: [punch.id, other.id],
    skipped: [
      { id: out.id, code: 'conflict' },
      { id: 'nothing', code: 'not_found' },
    ],
  });
  expect(await casesOf(hr, { status: 'flagged' })).toEqual([]);
});

it('accepts the remaining flags when a month is closed, and then changes nothing in it', async () => {
  const { hr, sari, punch, out, summary } = await flaggedDay();
  await closeMarch(hr);
  expect(await summary(sari)).toMatchObject({ presentDays: 1, locked: true });
  for (const one of [punch, out])
    expect(outcome(await review(hr, one, 'void', 'Late'))).toBe(
      '422 month_locked',
    );
});

it('puts the flags that only the close accepted back under review at a reopening', async () => {
  const { hr, hire, sari, punch, summary } = await flaggedDay();
  const [accepted, voided] = [
    await (await hire()).clock('in', FIELD_DUTY),
    await (await hire()).clock('in', FIELD_DUTY),
  ];
  await review(hr, accepted);
  await review(hr, voided, 'void', 'Not on a delivery');
  await closeMarch(hr);
  await reopen(hr);
  expect((await casesOf(hr, { status: 'voided' })).map(({ id }) => id)).toEqual(
    [voided.id],
  );
  expect(await casesOf(hr, { status: 'flagged' })).toMatchObject([
    { id: punch.id },
  ]);
  expect(await summary(sari)).toMatchObject({ reviewDays: 1, presentDays: 0 });
  expect(outcome(await review(hr, punch, 'void', 'Late'))).toBe(
    'voided outside_radius',
  );
  expect((await summary(sari)).presentDays).toBe(0);
});

it('accepts and restores more flags than one step holds', async () => {
  const { hr, sari, punch, summary, companyId } = await flaggedDay();
  await server.db.write({ companyId }, async tx => {
    const [row] = await punchesWithIds(tx, { ids: [punch.id] });
    const copies = Array.from({ length: 300 }, (_, n) => ({
      ...row,
      id: `${row.id}-${n}`,
      at: row.at + n + 1,
    }));
    await tx.insertInto('punches').values(copies).execute();
  });
  await closeMarch(hr);
  expect(await hr.call(signalCalls.waiting)).toEqual({ count: 0 });
  expect(await summary(sari)).toMatchObject({ presentDays: 1, locked: true });
  await reopen(hr);
  expect(await hr.call(signalCalls.waiting)).toEqual({ count: 301 });
  expect(await summary(sari)).toMatchObject({ reviewDays: 1 });
});

it('trusts no phone, and touches no other month, by closing with the override', async () => {
  const { hr, sari } = await flaggedDay();
  const other = await onAnotherPhone(sari);
  setTime('2027-03-02 08:00');
  const march = await other.clock('in');
  setTime('2027-04-01 08:00');
  const april = await other.clock('in');
  await closeMarch(hr);
  const flagged = await casesOf(hr, { status: 'flagged' });
  expect([march.status, flagged.map(({ id }) => id)]).toEqual([
    'flagged',
    [april.id],
  ]);
  expect(outcome(await other.tryClock('out'))).toBe('flagged new_device');
});

it('ranks people and branches by their signals, leaving out field duty', async () => {
  const { hr, hire, branch } = await flaggedDay();
  const [budi, agus] = [
    await hire({ fullName: 'Budi' }),
    await hire({ fullName: 'Agus' }),
  ];
  for (const person of [budi, budi, agus])
    await person.tryClock('in', { mockDetected: true });
  await budi.registerKey();
  await budi.clock('in');
  expect(await hr.call(signalCalls.overview)).toMatchObject({
    people: [
      { name: 'Budi', flagged: 1, blocked: 2 },
      { name: 'Agus', flagged: 0, blocked: 1 },
    ],
    branches: [{ id: branch.id, flagged: 1, blocked: 3 }],
  });
  setTime('2027-04-05 08:00');
  expect((await hr.call(signalCalls.overview)).people).toEqual([]);
});

it('forgets blocked attempts and a phone that was never trusted after 180 days', async () => {
  const { hr, sari } = await flaggedDay();
  await sari.tryClock('in', { mockDetected: true });
  await (await onAnotherPhone(sari)).registerKey();
  const kept = async (time: string) => {
    setTime(time);
    await pruneSignals(server.db, Date.now());
    const phones = await server.db.read
      .selectFrom('phones')
      .select('trusted')
      .where('employeeId', '=', sari.id)
      .execute();
    return [await reasonsSeenBy(await hr.signIn()), phones.length];
  };
  expect(await kept('2027-08-27 08:00')).toEqual([['mock_provider'], 2]);
  expect(await kept('2027-08-29 08:00')).toEqual([[], 1]);
  expect(await casesOf(hr)).toHaveLength(2);
});
