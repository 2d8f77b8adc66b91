import { expect, test } from 'vitest';
import { recapLetter } from '../../src';

test.each([
  ['present', [], 'H'],
  ['present', ['annual'], 'H'],
  ['leave', ['sick'], 'S'],
  ['leave', ['wedding'], 'I'],
  ['leave', ['annual'], 'C'],
  ['absent', [], 'A'],
  ['off', [], 'L'],
  ['holiday', [], 'L'],
  ['incomplete', [], 'TL'],
  ['review', [], 'PT'],
  ['upcoming', [], null],
] as const)(
  'a day of %s with leave %j is marked %s',
  (status, kinds, letter) => {
    const leave = kinds.map(kind => ({ requestId: 'request', kind, days: 1 }));
    expect(recapLetter({ status, leave, employed: true, tripDays: 0 })).toBe(
      letter,
    );
  },
);

test('a trip has its own mark, and a date outside employment has none', () => {
  const day = {
    status: 'present',
    leave: [],
    employed: true,
    tripDays: 1,
  } as const;
  expect(recapLetter(day)).toBe('DL');
  expect(recapLetter({ ...day, status: 'incomplete' })).toBe('TL');
  expect(recapLetter({ ...day, status: 'off', employed: false })).toBeNull();
});
