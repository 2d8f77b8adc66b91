import { punchCalls } from '@attendance/contract';
import { createPublicKey } from 'node:crypto';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { attestedFaults } from '../../src/features/clocking/fraud/attestation';
import { newCompany, serverForFile } from '../support';
import { newKey } from '../support/actor';
import {
  TEST_ROOTS,
  attest,
  certify,
  describeKey,
  newPair,
} from './certificates';
import { casesOf, onAnotherPhone, outcome, review } from './support';

describe('a chain', () => {
  const pair = newPair();
  const key = pair.publicKey;
  const faultsOf = (chain, more = {}) =>
    attestedFaults(chain, {
      key,
      now: Date.UTC(2027, 2),
      roots: TEST_ROOTS,
      ...more,
    });

  it.each([
    [{}, []],
    [{ level: 2 }, []],
    [{ level: 0 }, ['key_not_in_hardware']],
    [{ origin: 2 }, ['key_not_in_hardware']],
    [{ auth: 3 }, ['key_without_biometrics']],
    [{ app: 'com.example.cloner' }, ['wrong_package']],
    [{ locked: false, boot: 2 }, ['bootloader_unlocked']],
    [{ boot: 1 }, ['bootloader_unlocked']],
    [{ until: '2026-01-01', factory: true }, []],
    [{ until: '2026-01-01' }, undefined],
  ])('that says %j shows %j', (facts, faults) => {
    expect(faultsOf(attest(key, facts))).toEqual(faults);
  });

  it("may name the company's own package", () => {
    vi.stubEnv('ANDROID_APP_ID', 'id.toko.absen');
    onTestFinished(() => void vi.unstubAllEnvs());
    expect(faultsOf(attest(key, { app: 'id.toko.absen' }))).toEqual([]);
  });

  it("is unverified if it is another key's, broken, under another root, or extended by its holder", () => {
    const [leaf, phone, root] = attest(key);
    const script = newPair().publicKey;
    const extended = [
      certify(script, pair, { description: describeKey() }),
      leaf,
      phone,
      root,
    ];
    expect([
      faultsOf(attest(script)),
      faultsOf([leaf, attest(key)[1], root]),
      faultsOf([leaf]),
      faultsOf(['bm90IGEgY2VydGlmaWNhdGU=']),
      faultsOf([leaf, phone, root], { roots: undefined }),
      faultsOf(extended, { key: script }),
    ]).toEqual(Array(6).fill(['key_unverified']));
  });
});

describe('a key', () => {
  const server = serverForFile();

  function register(actor, facts) {
    const { publicKey, privateKey } = (actor.key ??= newKey());
    const attestation = attest(createPublicKey(privateKey), facts);
    return actor.call(punchCalls.registerKey, {
      body: { publicKey, attestation },
    });
  }

  it('with a fault still clocks, and is flagged until HR accepts one punch', async () => {
    const { hr, hire } = await newCompany(server, { now: '2027-03-01 08:00' });
    const sari = await hire();
    const { publicKey } = await register(sari, { level: 0 });
    await sari.call(punchCalls.registerKey, { body: { publicKey } });
    const answer = await sari.tryClock('in');
    expect(outcome(answer)).toBe('flagged key_not_in_hardware');
    await review(hr, answer.body);
    expect(outcome(await sari.tryClock('out'))).toBe('valid');
  });

  it('with no attestation clocks, stays trusted, and is shown as such on a new phone', async () => {
    const { hr, hire } = await newCompany(server, { now: '2027-03-01 08:00' });
    const sari = await hire();
    expect(outcome(await sari.tryClock('in'))).toBe('valid');
    await register(sari, { level: 0 });
    expect(outcome(await sari.tryClock('out'))).toBe('valid');
    await (await onAnotherPhone(sari)).clock('in');
    expect(await casesOf(hr, { status: 'flagged' })).toMatchObject([
      { flags: ['new_device'], keyAttested: false },
    ]);
  });
});
