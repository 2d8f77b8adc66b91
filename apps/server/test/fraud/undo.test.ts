import { companyCalls, reviewCalls, signalCalls } from '@attendance/contract';
import { beforeAll, describe, expect, it } from 'vitest';
import { SYSTEM } from '../../src/platform/database/database';
import { clocking } from '../../src/platform/migrations/format-4/clocking';
import { newCompany, serverForFile, setTime } from '../support';
import {
  FIELD_DUTY,
  closeMarch,
  enrol,
  onAnotherPhone,
  outcome,
  patient,
  queueOf,
  review,
  trySelfie,
  undo,
} from './support';

const server = serverForFile();
beforeAll(() => patient(server));

async function atWork() {
  const company = await newCompany(server, { now: '2027-03-01 08:00' });
  const manager = await company.hire({ role: 'approver' });
  const sari = await company.hire({ managerId: manager.id });
  await sari.registerKey();
  return { ...company, manager, sari };
}

describe('a decision', () => {
  it('is replaced by its opposite or undone, each time with a recount and an audit entry', async () => {
    const { hr, sari, summary } = await atWork();
    const punch = await sari.clock('in', FIELD_DUTY);
    setTime('2027-03-01 17:00');
    await sari.clock('out');
    setTime('2027-03-02 06:00');
    const dayAfter = async answer => [
      outcome(await answer),
      (await summary(sari)).days[0].status,
    ];
    expect([
      await dayAfter(undo(hr, punch)),
      await dayAfter(review(hr, punch)),
      await dayAfter(review(hr, punch)),
      await dayAfter(review(hr, punch, 'void', 'No delivery')),
      await dayAfter(review(hr, punch)),
      await dayAfter(undo(hr, punch)),
    ]).toEqual([
      ['409 conflict not_reviewed', 'review'],
      ['valid outside_radius', 'present'],
      ['409 conflict already_reviewed', 'present'],
      ['voided outside_radius', 'incomplete'],
      ['valid outside_radius', 'present'],
      ['flagged outside_radius', 'review'],
    ]);
    const { items } = await hr.call(companyCalls.audit, {
      query: { subjectId: punch.id },
    });
    expect(items.map(entry => entry.action)).toEqual([
      'punch.undo',
      'punch.accept',
      'punch.void',
      'punch.accept',
    ]);
  });

  it('to void a punch with no flags is undone to a valid one, though not in a closed month', async () => {
    const { hr, sari } = await atWork();
    const punch = await sari.clock('in');
    await review(hr, punch, 'void', 'Wrong person');
    expect(await queueOf(hr, { decided: true })).toMatchObject([
      { id: punch.id, reviewReason: 'Wrong person' },
    ]);
    expect((await undo(hr, punch)).body).toMatchObject({
      status: 'valid',
      reviewedAt: null,
      reviewReason: null,
    });
    await review(hr, punch, 'void', 'Wrong person');
    await closeMarch(hr);
    expect(outcome(await undo(hr, punch))).toBe('422 month_locked');
  });
});

describe('the trust that an accept gave', () => {
  it('ends with it, unless another accept stands', async () => {
    const { hr, sari } = await atWork();
    const phone = await onAnotherPhone(sari);
    const [first, second] = [await phone.clock('in'), await phone.clock('out')];
    await hr.call(reviewCalls.reviewMany, {
      body: { decision: 'accept', ids: [first.id, second.id] },
    });
    await review(hr, first, 'void', 'Not at work');
    expect(outcome(await phone.tryClock('in'))).toBe('valid');
    await undo(hr, second);
    expect(outcome(await phone.tryClock('out'))).toBe('flagged new_device');
    expect(outcome(await (await sari.signIn()).tryClock('in'))).toBe('valid');
  });

  it('to a new finger ends, and the first phone keeps its own', async () => {
    const { hr, sari } = await atWork();
    await enrol(sari);
    await sari.registerKey();
    const punch = await sari.clock('in');
    await review(hr, punch);
    await undo(hr, punch);
    expect(outcome(await sari.tryClock('out'))).toBe('flagged new_device');
    await review(hr, punch);
    expect(outcome(await trySelfie(sari, 'in'))).toBe('valid');
    await undo(hr, punch);
    expect(outcome(await sari.tryClock('out'))).toBe('valid');
  });

  it('is not made lasting by a face that was enrolled on that phone', async () => {
    const { hr, sari } = await atWork();
    const phone = await onAnotherPhone(sari);
    await enrol(phone);
    const punch = await phone.clock('in');
    await review(hr, punch);
    await trySelfie(phone, 'out');
    const third = await onAnotherPhone(sari);
    expect(outcome(await trySelfie(third, 'in'))).toBe('valid');
    await undo(hr, punch);
    expect(outcome(await third.tryClock('out'))).toBe('flagged new_device');
    expect(outcome(await (await phone.signIn()).tryClock('in'))).toBe(
      'flagged new_device',
    );
  });

  it('before the upgrade ends too', async () => {
    const { hr, sari } = await atWork();
    const phone = await onAnotherPhone(sari);
    const punch = await phone.clock('in');
    await review(hr, punch);
    await server.db.write(SYSTEM, async tx => {
      await tx
        .updateTable('phones')
        .set({ trustedBy: null, keyTrustedBy: null })
        .execute();
      await clocking.at(-1)(tx);
    });
    await undo(hr, punch);
    expect(outcome(await phone.tryClock('out'))).toBe('flagged new_device');
  });

  it('to a combination of hints ends too', async () => {
    const { hr, sari, branch } = await atWork();
    const odd = { hints: ['rooted'], lat: branch.lat, lng: branch.lng };
    const punch = await sari.clock('in', odd);
    await review(hr, punch);
    expect(outcome(await sari.tryClock('out', odd))).toBe('valid');
    await review(hr, punch, 'void', 'Fake GPS');
    expect(outcome(await sari.tryClock('in', odd))).toBe('flagged hints');
  });
});

describe('a manager', () => {
  it("reviews only their own people's punches that are flagged for the place alone", async () => {
    const { manager, sari, hire } = await atWork();
    const own = await sari.clock('in', { ...FIELD_DUTY, accuracyM: 300 });
    const others = [
      await sari.clock('out'),
      await (await onAnotherPhone(sari)).clock('in', FIELD_DUTY),
      await (await hire()).clock('in', FIELD_DUTY),
      await manager.clock('in', FIELD_DUTY),
    ];
    expect(await queueOf(manager)).toMatchObject([
      { id: own.id, mayReview: true },
    ]);
    expect(await manager.call(signalCalls.waiting)).toEqual({ count: 1 });
    for (const punch of others)
      expect((await review(manager, punch, 'void', 'No')).status).toBe(403);
    const ids = [own, ...others].map(({ id }) => id);
    const { reviewed } = await manager.call(reviewCalls.reviewMany, {
      body: { decision: 'accept', ids },
    });
    expect(reviewed).toEqual([own.id]);
  });

  it("changes their own decision, and never HR's", async () => {
    const { hr, manager, sari } = await atWork();
    const punch = await sari.clock('in', FIELD_DUTY);
    await review(manager, punch);
    expect(outcome(await undo(manager, punch))).toBe('flagged outside_radius');
    await review(hr, punch, 'void', 'No delivery');
    expect(await queueOf(manager, { decided: true })).toMatchObject([
      { mayReview: false },
    ]);
    expect(outcome(await review(manager, punch))).toBe('403 forbidden');
    expect(outcome(await undo(manager, punch))).toBe('403 forbidden');
  });
});
