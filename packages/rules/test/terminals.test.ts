import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  DAY,
  HOUR,
  changedFrom,
  holdFor,
  matchByNumber,
  mayOweScans,
  pinKey,
  startHistory,
  terminalStatus,
} from '../src';

it('padding and leading zeros never change a PIN, and no two numbers share one', () => {
  fc.assert(
    fc.property(fc.bigInt(0n, 10n ** 20n), fc.nat(9), (number, zeros) => {
      expect(pinKey(`  ${'0'.repeat(zeros)}${number}`)).toBe(String(number));
    }),
    { seed: 5 },
  );
  expect(pinKey('007a')).toBe('007A');
});

it('holds come up one by one, as each cause is mended', () => {
  const mends = [
    {},
    { fromUntrustedAddress: false },
    { ahead: false },
    { startsOn: '2027-03-01' },
    { owner: 'leaver' },
    { owner: 'employee' },
    { monthLocked: false },
  ];
  const scan = {
    fromUntrustedAddress: true,
    ahead: true,
    date: '2027-03-01',
    startsOn: '2027-03-02',
    owner: 'unknown',
    monthLocked: true,
  };
  expect(mends.map(mend => holdFor(Object.assign(scan, mend)))).toEqual([
    'address',
    'future',
    'before_start',
    'unknown_pin',
    'left',
    'month_locked',
    null,
  ]);
});

it('a number matches where its holder worked that day or works now, and a colleague before a leaver', () => {
  const terms = startHistory({ branchId: 'a', active: true });
  const moved = {
    terms: changedFrom(terms, '2027-03-10', { branchId: 'b' }),
    joinDate: '2027-01-01',
    leaveDate: null,
    extraBranchIds: ['c'],
  };
  const matches = (branch: string, date: string, today = '2027-03-20') =>
    matchByNumber([moved], branch, date, today) === moved;
  expect(
    ['a', 'b', 'c', 'd'].map(branch => matches(branch, '2027-03-09')),
  ).toEqual([true, true, true, false]);
  expect(matches('a', '2027-03-10')).toBe(false);
  expect(matches('b', '2027-03-09', '2027-03-09')).toBe(false);
  const leaver = { ...moved, leaveDate: '2027-03-01' };
  expect(matchByNumber([leaver, moved], 'a', '2027-03-02', '2027-03-02')).toBe(
    moved,
  );
  expect(
    matchByNumber([leaver, moved], 'a', '2027-03-01', '2027-03-02'),
  ).toBeUndefined();
});

it('a terminal may owe scans until it has called, or its file has been imported, after the period', () => {
  const end = 100 * DAY;
  const quiet = {
    kind: 'zkteco',
    active: true,
    createdAt: 0,
    lastContactAt: end - HOUR,
    lastImportAt: null,
  };
  const owes = (change: object) =>
    mayOweScans({ ...quiet, ...change }, end, end + 2 * DAY);
  expect([{}, { lastContactAt: null }].map(owes)).toEqual([true, true]);
  expect(
    [
      { lastContactAt: end + 1 },
      { lastImportAt: end + 1 },
      { active: false },
    ].map(owes),
  ).toEqual([false, false, false]);
  expect(terminalStatus({ ...quiet, kind: 'generic' }, end + 2 * DAY)).toBe(
    'online',
  );
});
