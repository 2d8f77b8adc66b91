import { expect, test } from 'vitest';
import { shiftWorked } from '../../src';
import {
  at,
  clockIn,
  clockOut,
  dayOf,
  hours,
  scans,
  scheduleOf,
  timelineOf,
} from '../schedules';

const doubtsOf = (shift: string, times: string) =>
  dayOf('03-01', {
    schedule: scheduleOf({ shift }),
    punches: scans(`03-01 ${times}`),
  }).doubts;

test.each([
  ['day', '12:00 13:00 17:00', 'unpaired_scans'],
  ['day', '08:00 12:00 17:00', 'unpaired_scans'],
  ['day', '12:00 13:00', 'short_day'],
  ['day', '08:00 10:00 13:00 17:00', 'short_day'],
  ['day', '06:05 21:55', 'long_day'],
  ['morning', '13:55 22:05', 'other_shift'],
  ['afternoon', '05:55 13:58', 'other_shift'],
  ['day', '05:55 14:05', 'other_shift'],
  ['split', '10:00 22:00', 'break_not_clocked'],
  ['split', '10:58 12:23 14:07 22:22', 'break_not_clocked'],
  ['day', '10:44 17:12', 'short_day'],
  ['day', '07:55 14:30', 'short_day'],
])('on the %s shift, scans at %s are doubted as %s', (shift, times, doubt) => {
  expect(doubtsOf(shift, times)).toContain(doubt);
});

test.each([
  '08:45 17:00',
  '10:30 12:00 13:00 17:05',
  '07:00 17:00',
  '07:55 15:30',
  '07:55 20:30',
])('lateness, leaving early and staying on are no doubt: %s', times =>
  expect(doubtsOf('day', times)).toEqual([]),
);

test('pressing both buttons in the app betrays a forgotten punch, except between a shift and its overtime', () => {
  const punches = [
    clockIn('03-01 08:00'),
    clockOut('03-01 17:00'),
    clockIn('03-01 17:01'),
    clockOut('03-01 19:00'),
  ];
  expect(dayOf('03-01', { punches }).doubts).toEqual(['unpaired_scans']);
  const overtime = [hours('03-01 17:00', '03-01 19:00')];
  expect(dayOf('03-01', { punches, overtime }).doubts).toEqual([]);
});

test('someone who is out for lunch is doubted only when the shift is over', () => {
  const facts = { punches: scans('03-01 08:00 10:30') };
  expect(dayOf('03-01', facts, '03-01 12:30')).toMatchObject({
    doubts: [],
    changesAt: at('03-01 17:00'),
  });
  expect(dayOf('03-01', facts, '03-01 17:01').doubts).toEqual(['short_day']);
});

test('an untold swap into the night is doubted on both dates, and names the shift', () => {
  const facts = {
    schedule: scheduleOf({ shift: 'morning' }),
    punches: scans('03-05 21:55', '03-06 02:00 06:05'),
  };
  expect(dayOf('03-05', facts)).toMatchObject({
    status: 'incomplete',
    doubts: ['other_shift'],
  });
  expect(dayOf('03-06', facts).doubts).toEqual(['night_before']);
  expect(shiftWorked(timelineOf(facts), '2027-03-05')).toBe('night');
});

test("a forgotten out is not taken for a 24-hour shift that ends with tomorrow's in", () => {
  const punches = scans('03-01 07:55', '03-02 07:58 17:00');
  expect(dayOf('03-01', { punches })).toMatchObject({
    status: 'incomplete',
    doubts: [],
  });
});

test("the end of an untold night is not taken silently for the next day's arrival", () => {
  const punches = scans('03-01 21:55', '03-02 06:05 07:55 17:00');
  expect(dayOf('03-02', { punches }).doubts).toEqual(['night_before']);
});

test('a free night whose last punch fell to the next date is doubted itself', () => {
  const facts = {
    schedule: scheduleOf({ shift: 'night' }),
    punches: [
      clockIn('03-06 21:45'),
      clockOut('03-07 01:03'),
      clockIn('03-07 06:05'),
    ],
  };
  expect(dayOf('03-06', facts).doubts).toContain('morning_after');
});

test("an in at dawn is not taken for the end of the eve's usual night", () => {
  const facts = {
    schedule: scheduleOf({ shift: 'night' }),
    punches: [clockIn('03-07 06:55'), clockOut('03-07 12:42')],
  };
  expect(dayOf('03-06', facts).status).toBe('off');
  expect(dayOf('03-07', facts).workedMinutes).toBe(347);
});
