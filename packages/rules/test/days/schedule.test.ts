import { describe, expect, test } from 'vitest';
import {
  changedFrom,
  monthOf,
  monthRange,
  planFor,
  startHistory,
  datesIn,
  inRange,
} from '../../src';
import { SHIFTS, at, scheduleOf, timelineOf } from '../schedules';

describe('what a date holds', () => {
  test('an assignment outranks a holiday, which outranks the work week', () => {
    const schedule = scheduleOf({
      holidays: ['2027-03-02', '2027-03-03'],
      assignments: {
        '2027-03-03': 'night',
        '2027-03-04': null,
        '2027-03-06': 'short',
      },
    });
    const week = datesIn({ from: '2027-03-01', to: '2027-03-07' });
    expect(week.map(date => planFor(schedule, date).shift?.id ?? null)).toEqual(
      ['day', null, 'night', null, 'day', 'short', null],
    );
  });

  test('nothing is planned outside employment, even by assignment', () => {
    const schedule = scheduleOf({
      joinDate: '2027-03-02',
      leaveDate: '2027-03-03',
      assignments: { '2027-03-04': 'day' },
    });
    const days = datesIn({ from: '2027-03-01', to: '2027-03-04' });
    expect(days.map(date => planFor(schedule, date).working)).toEqual([
      false,
      true,
      true,
      false,
    ]);
  });

  test('new shift times leave earlier dates as they were', () => {
    const schedule = scheduleOf();
    schedule.calendar.shiftTimes = () =>
      changedFrom(startHistory(SHIFTS.day), '2027-03-02', { start: '09:00' });
    expect(planFor(schedule, '2027-03-01').shift?.start).toBe(
      at('03-01 08:00'),
    );
    expect(planFor(schedule, '2027-03-02').shift?.start).toBe(
      at('03-02 09:00'),
    );
  });

  test("a shift keeps its branch's clock", () => {
    const { shift } = planFor(
      scheduleOf({ zone: 'Asia/Jayapura' }),
      '2027-03-01',
    );
    expect(shift?.start).toBe(at('03-01 06:00'));
  });
});

describe('a window', () => {
  test('runs from 4 h before the shift to 6 h after it', () => {
    const timeline = timelineOf({ schedule: scheduleOf({ shift: 'night' }) });
    expect(timeline.windowOn('2027-03-01')).toMatchObject({
      opens: at('03-01 18:00'),
      closes: at('03-02 12:00'),
    });
  });

  test('closes midway to a next shift that comes sooner', () => {
    const schedule = scheduleOf({
      assignments: { '2027-03-01': 'night', '2027-03-02': 'afternoon' },
    });
    expect(timelineOf({ schedule }).windowOn('2027-03-01')?.closes).toBe(
      at('03-02 10:00'),
    );
  });

  test("closes midway to a rest day's approved overtime too", () => {
    const timeline = timelineOf({
      schedule: scheduleOf({ shift: 'night' }),
      overtime: [
        {
          date: '2027-03-06',
          start: at('03-06 10:00'),
          end: at('03-06 14:00'),
        },
      ],
    });
    expect(timeline.windowOn('2027-03-05')?.closes).toBe(at('03-06 08:00'));
    expect(timeline.windowOn('2027-03-06')?.closes).toBe(at('03-06 20:00'));
  });

  test('stretches to hold approved overtime that outruns it', () => {
    const overtime = [
      { date: '2027-03-01', start: at('03-01 20:00'), end: at('03-02 00:00') },
    ];
    expect(timelineOf({ overtime }).windowOn('2027-03-01')?.closes).toBe(
      at('03-02 02:00'),
    );
  });
});

describe('a payroll month', () => {
  test('with a cut-off of 20 runs from the 21st to the 20th', () => {
    expect(monthRange('2027-01', 20)).toEqual({
      from: '2026-12-21',
      to: '2027-01-20',
    });
  });

  test.each([null, 1, 20, 28])(
    'with a cut-off of %s holds each date exactly once',
    cutoff => {
      for (const date of datesIn({ from: '2027-01-01', to: '2028-04-01' })) {
        const range = monthRange(monthOf(date, cutoff), cutoff);
        expect(inRange(date, range)).toBe(true);
        expect(monthOf(range.from, cutoff)).toBe(monthOf(range.to, cutoff));
      }
    },
  );
});
