import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  HOUR,
  MINUTE,
  Timeline,
  dateAt,
  datesIn,
  dayOn,
  planFor,
  withoutActivity,
  type Facts,
} from '../../src';
import { SHIFTS, at, scheduleOf } from '../schedules';

const WEEK = datesIn({ from: '2027-03-01', to: '2027-03-07' });
const AROUND = datesIn({ from: '2027-02-27', to: '2027-03-09' });
const options = { seed: 2027, numRuns: 300 };

const rosterOf = (shifts: string[]) =>
  fc
    .dictionary(fc.constantFrom(...WEEK), fc.constantFrom(null, ...shifts))
    .map(assignments => scheduleOf({ assignments }));
const instants = fc
  .nat(7 * 24 * 12)
  .map(step => at('03-01 00:00') + step * 5 * MINUTE);
const punches = fc
  .array(
    fc.record({
      at: instants,
      type: fc.constantFrom(null, null, 'in', 'out'),
      flagged: fc.boolean(),
    }),
    { maxLength: 40, size: 'max' },
  )
  .map(list => list.map((punch, n) => ({ ...punch, id: `p${n}` })));
const few = <Value>(value: fc.Arbitrary<Value>) =>
  fc.array(value, { maxLength: 2 });
const someHours = fc
  .tuple(instants, fc.integer({ min: 1, max: 9 }))
  .map(([start, length]) => ({
    date: dateAt(start, 'Asia/Jakarta'),
    start,
    end: start + length * HOUR,
  }));
const oneDate = fc
  .constantFrom(...WEEK)
  .map(date => ({ from: date, to: date }));
const uncorrected: fc.Arbitrary<Facts> = fc.record({
  schedule: rosterOf(Object.keys(SHIFTS)),
  punches,
  leave: few(
    fc
      .tuple(oneDate, fc.constantFrom(null, 'first', 'second'))
      .map(([dates, half]) => ({
        ...dates,
        half,
        requestId: 'r',
        kind: 'annual',
      })),
  ),
  overtime: few(someHours),
  pendingOvertime: few(someHours),
  permits: few(someHours),
  trips: few(
    fc
      .tuple(oneDate, fc.boolean())
      .map(([dates, mustClock]) => ({ ...dates, mustClock, zone: null })),
  ),
  corrections: fc.constant([]),
});
const corrections = few(
  fc
    .tuple(someHours, fc.constantFrom('in', 'out', 'both'), instants)
    .map(([{ date, start, end }, which, askedAt]) => ({
      date,
      inAt: which === 'out' ? null : start,
      outAt: which === 'in' ? null : end,
      askedAt,
    })),
);
const anyFacts = fc
  .tuple(uncorrected, corrections)
  .map(([facts, list]) => ({ ...facts, corrections: list }));

const daysAt = (facts: Facts, now: number) => {
  const timeline = new Timeline(facts, now);
  return AROUND.map(date => dayOn(timeline, date));
};

test('the order in which punches arrive changes nothing', () => {
  fc.assert(
    fc.property(anyFacts, instants, (facts, now) => {
      const reversed = { ...facts, punches: facts.punches.toReversed() };
      expect(daysAt(reversed, now)).toEqual(daysAt(facts, now));
    }),
    options,
  );
});

test('every punch stands on exactly one date, unless it merged', () => {
  fc.assert(
    fc.property(uncorrected, instants, (facts, now) => {
      const timeline = new Timeline(facts, now);
      const placed = AROUND.flatMap(date => timeline.marksOn(date));
      const merged = timeline.marks.filter(mark => mark.merged);
      expect([...placed, ...merged].map(mark => mark.punchId).sort()).toEqual(
        facts.punches.map(punch => punch.id).sort(),
      );
    }),
    options,
  );
});

test('a day stays the same until the instant that it names', () => {
  fc.assert(
    fc.property(anyFacts, instants, instants, (facts, a, b) => {
      const [now, later] = [Math.min(a, b), Math.max(a, b)];
      const laterDays = daysAt(facts, later);
      daysAt(facts, now).forEach((day, index) => {
        if (later <= (day.changesAt ?? Infinity))
          expect(laterDays[index]).toEqual(day);
      });
    }),
    options,
  );
});

test('someone who scans near both ends of every shift is always present', () => {
  const drift = fc.integer({ min: -45, max: 45 });
  fc.assert(
    fc.property(
      rosterOf(['day', 'night', 'afternoon', 'short']),
      drift,
      drift,
      (schedule, early, late) => {
        const shifts = WEEK.flatMap(date => {
          const { shift } = planFor(schedule, date);
          return shift ? [{ date, ...shift }] : [];
        });
        const scans = shifts
          .flatMap(({ start, end }) => [
            start + early * MINUTE,
            end + late * MINUTE,
          ])
          .map(time => ({
            id: `${time}`,
            at: time,
            type: null,
            flagged: false,
          }));
        const timeline = new Timeline(
          { ...withoutActivity(schedule), punches: scans },
          at('04-01 00:00'),
        );
        for (const { date } of shifts) {
          expect(dayOn(timeline, date)).toMatchObject({
            status: 'present',
            lateMinutes: Math.max(0, early - 10),
          });
        }
      },
    ),
    options,
  );
});
