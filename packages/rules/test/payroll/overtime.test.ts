import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  OVERTIME_DAY_TYPES,
  OVERTIME_RATES,
  minutesAtRate,
  overLegalLimit,
  overtimeDayType,
  payrollFigures,
  weightedHours,
} from '../../src';
import { at, dayOf, hours, scans, scheduleOf } from '../schedules';

const MARCH = { from: '2027-03-01', to: '2027-03-31' };

describe('weighted hours under PP 35/2021', () => {
  test.each([
    ['workday', 0.5, 0.75],
    ['workday', 1, 1.5],
    ['workday', 1.5, 2.5],
    ['workday', 3, 5.5],
    ['workday', 4, 7.5],
    ['workday', 5, 9.5],
    ['rest_day_5', 8, 16],
    ['rest_day_5', 8.5, 17.5],
    ['rest_day_5', 10, 23],
    ['rest_day_5', 12, 31],
    ['rest_day_5', 13, 35],
    ['rest_day_6', 7, 14],
    ['rest_day_6', 8, 17],
    ['rest_day_6', 11, 29],
    ['holiday_on_short_day', 5, 10],
    ['holiday_on_short_day', 7, 17],
    ['holiday_on_short_day', 9, 25],
  ] as const)('a %s of %d hours weighs %d', (dayType, hours, weighted) => {
    expect(weightedHours([{ dayType, minutes: hours * 60 }])).toBe(weighted);
  });

  const weigh = (spans: [date: string, from: string, to: string][]) => {
    const overtime = spans.map(([date, from, to]) => ({
      date: `2027-${date}`,
      start: at(`${date} ${from}`),
      end: at(`${date} ${to}`),
    }));
    const dates = [...new Set(spans.map(([date]) => date))];
    const days = dates.map(date => dayOf(date, { overtime }));
    return weightedHours(payrollFigures(days, () => 'workday').overtime);
  };

  test('the tiers restart on each date', () => {
    const dates = ['03-01', '03-02', '03-03'];
    expect(weigh(dates.map(date => [date, '17:00', '18:00']))).toBe(4.5);
  });

  test('two requests on one date add up before the tiers apply', () => {
    expect(
      weigh([
        ['03-01', '07:00', '08:00'],
        ['03-01', '17:00', '18:00'],
      ]),
    ).toBe(3.5);
  });

  test('a week over the cap keeps all of its hours', () => {
    const dates = ['03-01', '03-02', '03-03', '03-04', '03-05'];
    expect(weigh(dates.map(date => [date, '17:00', '21:00']))).toBe(37.5);
  });

  test('single minutes are rounded once, at the end', () => {
    const minute = { dayType: 'rest_day_5', minutes: 1 } as const;
    expect(weightedHours(Array(30).fill(minute))).toBe(1);
  });

  test('only time past the cap is marked', () => {
    expect(overLegalLimit({ dayType: 'workday', minutes: 240 })).toBe(false);
    expect(overLegalLimit({ dayType: 'workday', minutes: 241 })).toBe(true);
    expect(overLegalLimit({ dayType: 'rest_day_5', minutes: 720 })).toBe(false);
  });

  test('every minute is paid at exactly one rate', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...OVERTIME_DAY_TYPES),
        fc.nat(24 * 60),
        (dayType, minutes) => {
          const parts = OVERTIME_RATES.map(rate =>
            minutesAtRate({ dayType, minutes }, rate),
          );
          expect(parts.reduce((a, b) => a + b)).toBe(minutes);
        },
      ),
      { seed: 35 },
    );
  });
});

describe('the day type', () => {
  const sixDays = [1, 2, 3, 4, 5, 6];
  const shortSaturdays = { '2027-03-20': 'short', '2027-03-13': 'short' };

  test.each([
    ['a Monday', '03-01', {}, 'workday'],
    ['a Saturday in a five-day week', '03-06', {}, 'rest_day_5'],
    [
      'a rostered Saturday',
      '03-06',
      { assignments: { '2027-03-06': 'day' } },
      'workday',
    ],
    [
      'a rostered day off',
      '03-03',
      { assignments: { '2027-03-03': null } },
      'rest_day_5',
    ],
    ['a Saturday in a six-day week', '03-06', { workWeek: sixDays }, 'workday'],
    [
      'a Sunday in a six-day week',
      '03-07',
      { workWeek: sixDays },
      'rest_day_6',
    ],
    [
      'a rostered holiday',
      '03-03',
      { holidays: ['2027-03-03'], assignments: { '2027-03-03': 'day' } },
      'rest_day_5',
    ],
    [
      'a Saturday holiday among equal shifts',
      '03-06',
      { workWeek: sixDays, holidays: ['2027-03-06'] },
      'rest_day_6',
    ],
    [
      'a holiday on the short Saturday',
      '03-06',
      {
        workWeek: sixDays,
        holidays: ['2027-03-06'],
        assignments: shortSaturdays,
      },
      'holiday_on_short_day',
    ],
    [
      'a holiday on a full day beside short Saturdays',
      '03-10',
      {
        workWeek: sixDays,
        holidays: ['2027-03-10'],
        assignments: shortSaturdays,
      },
      'rest_day_6',
    ],
  ])('of %s', (_, date, setup, dayType) => {
    expect(overtimeDayType(scheduleOf(setup), `2027-${date}`, MARCH)).toBe(
      dayType,
    );
  });
});

test.each([
  ['06:30 19:00', true],
  ['08:00 18:50', true],
  ['08:00 18:00', false],
  ['08:00 17:00', false],
  ['08:00', false],
])('scans at %s cover overtime of 17:00-19:00: %s', (times, covers) => {
  const { uncoveredOvertime } = dayOf('03-01', {
    punches: scans(`03-01 ${times}`),
    overtime: [hours('03-01 17:00', '03-01 19:00')],
  });
  expect(uncoveredOvertime).toEqual(covers ? [] : [at('03-01 17:00')]);
});
