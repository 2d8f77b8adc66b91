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
    expect(recapLetter({ status, leave })).toBe(letter);
  },
);
