import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  breakFits,
  datesIn,
  replanned,
  startHistory,
  valueOn,
  withoutPlan,
  zonesAt,
} from '../../src';

const today = '2027-03-10';
const PARTS = [['start'], ['graceMin']] as const;
const USUAL = startHistory({ start: '08:00', graceMin: 10 });
const DATES = datesIn({ from: '2027-02-25', to: '2027-04-30' });

const date = fc.integer({ min: -9, max: 30 }).map(days => addDays(today, days));
const edit = fc.record({
  change: fc.oneof(
    fc.record({ start: fc.constantFrom('07:00', '08:00', '09:00') }),
    fc.record({ graceMin: fc.constantFrom(0, 10) }),
  ),
  from: date,
  days: fc.option(fc.nat(10), { nil: undefined }),
});
const apply = (history, { change, from, days }) =>
  replanned(
    history,
    change,
    {
      from,
      today,
      until: days === undefined ? undefined : addDays(from, days),
    },
    PARTS,
  );
const valuesOn = (history, day) => {
  const { from, ...values } = valueOn(history, day);
  return values;
};

test('a change holds on its first date, and a temporary one touches no date outside it', () => {
  fc.assert(
    fc.property(fc.array(edit, { maxLength: 5 }), edit, (earlier, last) => {
      const before = earlier.reduce(apply, USUAL);
      const after = apply(before, last);
      const through = addDays(last.from, last.days ?? 0);
      for (const day of DATES.filter(
        each => each <= through || last.days !== undefined,
      )) {
        const within = last.from <= day && day <= through;
        expect(valuesOn(after, day)).toEqual({
          ...valuesOn(before, day),
          ...(within && last.change),
        });
      }
    }),
    { seed: 7 },
  );
});

test('cancelling a plan leaves no trace of it, and spares a later one with the same hours', () => {
  const ramadan = { change: { start: '07:00' }, days: 5 };
  const later = apply(USUAL, { ...ramadan, from: '2027-04-10' });
  expect(
    withoutPlan(
      apply(later, { ...ramadan, from: '2027-03-20' }),
      '2027-03-20',
      PARTS,
    ),
  ).toEqual(later);
});

test('hours and the return from them can be entered in either order', () => {
  const edits = [
    { change: { start: '07:00' }, from: '2027-03-20' },
    { change: { start: '08:00' }, from: '2027-04-20' },
  ];
  expect(edits.toReversed().reduce(apply, USUAL)).toEqual(
    edits.reduce(apply, USUAL),
  );
});

test.each([
  ['08:00-17:00', '12:00-13:00', true],
  ['22:00-06:00', '23:30-00:30', true],
  ['07:00-07:00', '05:00-06:00', true],
  ['08:00-17:00', '08:00-09:00', false],
  ['08:00-17:00', '16:00-17:00', false],
  ['08:00-17:00', '13:00-12:00', false],
  ['08:00-17:00', '12:00-12:00', false],
])('in %s, a break of %s fits: %s', (shift, pause, fits) => {
  const hours = (text: string) => ({
    start: text.slice(0, 5),
    end: text.slice(6),
  });
  expect(breakFits(hours(shift), hours(pause))).toBe(fits);
});

test.each([
  ['Padang', 100.35, ['Asia/Jakarta']],
  ['Banyuwangi', 114.37, ['Asia/Jakarta', 'Asia/Makassar']],
  ['Makassar', 119.43, ['Asia/Makassar']],
  ['Ternate', 127.38, ['Asia/Makassar', 'Asia/Jayapura']],
  ['Jayapura', 140.7, ['Asia/Jayapura']],
  ['a latitude', -6.2, []],
])('the longitude of %s allows its zone', (_, longitude, zones) => {
  expect(zonesAt(longitude)).toEqual(zones);
});
