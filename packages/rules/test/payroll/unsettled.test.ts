import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  MINUTE,
  dayOn,
  lengthOf,
  overtimeWorked,
  shiftTimeFor,
} from '../../src';
import { at, dayOf, scan, scheduleOf, timelineOf } from '../schedules';

const date = '2027-03-01';
const RUNS = { seed: 17, numRuns: 500 };

/** Scans on the quarter hour, from 07:00 to 22:00. */
const anyScans = fc.uniqueArray(fc.nat(60), { maxLength: 5 }).map(quarters =>
  quarters.map(n =>
    scan('03-01 07:00', {
      id: `scan ${n}`,
      at: at('03-01 07:00') + n * 15 * MINUTE,
    }),
  ),
);

test("wherever the shift's time is offered, it makes a present day, and keeps the punch at the other end", () => {
  let offered = 0;
  fc.assert(
    fc.property(anyScans, punches => {
      const timeline = timelineOf({ punches });
      const times = shiftTimeFor(timeline, dayOn(timeline, date));
      if (!times) return;
      offered++;
      const mended = dayOf('03-01', {
        punches,
        corrections: [{ date, ...times, askedAt: timeline.now }],
      });
      const all = punches.map(punch => punch.at);
      expect(mended).toMatchObject({
        status: 'present',
        firstIn: times.inAt ?? Math.min(...all),
        lastOut: times.outAt ?? Math.max(...all),
      });
    }),
    RUNS,
  );
  expect(offered).toBeGreaterThan(100);
});

test('overtime that is cut to the punches is covered, and never grows', () => {
  const approved = { date, start: at('03-01 17:00'), end: at('03-01 21:00') };
  let offered = 0;
  fc.assert(
    fc.property(anyScans, punches => {
      const timeline = timelineOf({ punches, overtime: [approved] });
      const hours = overtimeWorked(timeline, dayOn(timeline, date));
      if (!hours) return;
      offered++;
      const overtime = hours.map(span => ({ date, ...span }));
      expect(dayOf('03-01', { punches, overtime }).uncoveredOvertime).toEqual(
        [],
      );
      expect(lengthOf(hours)).toBeLessThan(lengthOf([approved]));
    }),
    RUNS,
  );
  expect(offered).toBeGreaterThan(100);
});

test("a rostered holiday's overtime is the shift's hours, without the minutes of coming early and leaving late", () => {
  const schedule = scheduleOf({
    holidays: [date],
    assignments: { [date]: 'day' },
  });
  const timeline = timelineOf({
    schedule,
    punches: [scan('03-01 07:45'), scan('03-01 17:10')],
  });
  expect(overtimeWorked(timeline, dayOn(timeline, date))).toEqual([
    { start: at('03-01 08:00'), end: at('03-01 17:00') },
  ]);
});

test('nothing is offered for a shift that has not ended', () => {
  const timeline = timelineOf(
    { punches: [scan('03-01 08:00')] },
    '03-01 16:00',
  );
  expect(shiftTimeFor(timeline, dayOn(timeline, date))).toBeNull();
});
