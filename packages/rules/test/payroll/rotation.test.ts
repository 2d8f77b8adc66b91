import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  datesIn,
  isoWeekday,
  rotationShift,
  sameWeekdayIn,
} from '../../src';

const from = '2027-03-01';
const weekly = {
  from,
  crewCount: 3,
  steps: ['morning', 'afternoon', 'night'].flatMap(shiftId => [
    { shiftId, days: 5 },
    { shiftId: null, days: 2 },
  ]),
};

test('three crews change shift each week and rest at the weekend', () => {
  const crews = (date: string) =>
    [0, 1, 2].map(crew => rotationShift(weekly, crew, date));
  expect(crews('2027-03-05')).toEqual(['morning', 'afternoon', 'night']);
  expect(crews('2027-03-06')).toEqual([null, null, null]);
  expect(crews('2027-03-08')).toEqual(['afternoon', 'night', 'morning']);
  expect(crews('2027-03-22')).toEqual(['morning', 'afternoon', 'night']);
});

test('four crews on a cycle of two days each cover every shift on every date', () => {
  const shifts = ['morning', 'afternoon', 'night', null];
  const rotation = {
    from,
    crewCount: 4,
    steps: shifts.map(shiftId => ({ shiftId, days: 2 })),
  };
  for (const date of datesIn({ from, to: '2027-04-30' })) {
    const worked = [0, 1, 2, 3].map(crew =>
      rotationShift(rotation, crew, date),
    );
    expect(new Set(worked)).toEqual(new Set(shifts));
  }
});

test('a stated offset overrules the even spread', () => {
  expect(rotationShift({ ...weekly, offsetDays: 5 }, 1, from)).toBeNull();
});

test('a copied date keeps its weekday, before the source week or after it', () => {
  fc.assert(
    fc.property(fc.integer({ min: -400, max: 400 }), offset => {
      const date = addDays(from, offset);
      const source = sameWeekdayIn('2027-03-03', date);
      expect(isoWeekday(source)).toBe(isoWeekday(date));
      expect(source >= '2027-03-03' && source <= '2027-03-09').toBe(true);
    }),
    { seed: 7 },
  );
});
