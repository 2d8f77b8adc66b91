import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  leaveShortfall,
  leaveYear,
  plannedChanges,
  startHistory,
  valueOn,
  waitsUntil,
  withTerm,
  withoutChangeOn,
} from '../../src';

const FIRST = startHistory({
  branchId: 'a',
  managerId: null,
  defaultShiftId: null,
  workWeek: null,
  annualLeaveDays: 12,
  active: true,
});
const today = '2027-03-10';
const dateIn = (from, days) =>
  fc.integer({ min: 0, max: days }).map(offset => addDays(from, offset));
const date = dateIn('2027-03-01', 20);
const move = fc.record({
  key: fc.constantFrom('branchId', 'managerId'),
  value: fc.constantFrom('a', 'b', 'c'),
  from: date,
});
const apply = (terms, { key, value, from }) =>
  withTerm(terms, key, value, { from, today });
const history = fc
  .array(move, { maxLength: 6 })
  .map(moves => moves.reduce(apply, FIRST));

test('a dated term holds from its date through today, and touches no earlier date and no other term', () => {
  fc.assert(
    fc.property(history, move, date, (before, change, on) => {
      const [{ from: _, ...was }, { from: __, ...is }] = [
        valueOn(before, on),
        valueOn(apply(before, change), on),
      ];
      const { key, value, from } = change;
      if (on < from) expect(is).toEqual(was);
      else
        expect(is).toEqual({
          ...was,
          [key]: on === from || on <= today ? value : is[key],
        });
    }),
    { seed: 15 },
  );
});

test('planning a change and cancelling it leaves the history as it was', () => {
  fc.assert(
    fc.property(history, dateIn('2027-03-11', 20), (before, from) => {
      fc.pre(!plannedChanges(before, today).some(plan => plan.from === from));
      expect(
        withoutChangeOn(
          apply(before, { key: 'branchId', value: 'z', from }),
          from,
        ),
      ).toEqual(before);
    }),
    { seed: 15 },
  );
});

test('leave that fitted when it was asked for never overdraws any year, in whatever order it comes', () => {
  const policy = fc.record({
    waitingMonths: fc.constant(0),
    prorate: fc.boolean(),
    carryOverDays: fc.integer({ min: 0, max: 12 }),
    carryOverUntil: fc.constantFrom(null, '03-31', '06-30'),
  });
  const costs = fc.array(
    fc.record({
      date: dateIn('2027-05-01', 900),
      days: fc.constantFrom(0.5, 1, 3, 7),
    }),
    { maxLength: 25, size: 'max' },
  );
  fc.assert(
    fc.property(policy, costs, (each, asked) => {
      const account = {
        policy: each,
        person: { joinDate: '2027-05-01', leaveDate: null, terms: FIRST },
        firstYear: 2027,
        adjustments: [],
      };
      const taken = asked.reduce(
        (all, cost) =>
          leaveShortfall(account, all, [cost]) ? all : [...all, cost],
        [],
      );
      const years = [2027, 2028, 2029].map(year =>
        leaveYear(account, year, taken),
      );
      expect(
        Math.min(...years.map(year => year.leftAtEnd)),
      ).toBeGreaterThanOrEqual(0);
      expect(
        years.reduce((left, { allowance, used }) => left + allowance - used, 0),
      ).toBeGreaterThanOrEqual(0);
    }),
    { seed: 19 },
  );
});

test('a rehire waits and is prorated afresh, and a year away has no leave', () => {
  const person = {
    joinDate: '2029-08-31',
    leaveDate: null,
    earlierPeriods: [{ from: '2020-01-06', to: '2027-02-10' }],
    terms: FIRST,
  };
  const policy = {
    waitingMonths: 3,
    prorate: true,
    carryOverDays: 6,
    carryOverUntil: null,
  };
  const account = { policy, person, firstYear: 2027, adjustments: [] };
  expect(
    [2027, 2028, 2029].map(year => leaveYear(account, year, []).leftAtEnd),
  ).toEqual([12, 0, 5]);
  expect(waitsUntil(account, '2029-09-01')).toBe('2029-12-01');
});
