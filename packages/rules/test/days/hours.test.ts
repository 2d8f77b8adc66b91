import { describe, expect, test } from 'vitest';
import { employedIn, overtimeDayType, planFor } from '../../src';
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

const on = (shift: string, times: string, more = {}) =>
  dayOf(times.slice(0, 5), {
    schedule: scheduleOf({ shift }),
    punches: scans(times),
    ...more,
  });
const MONDAY = { from: '2027-03-01', to: '2027-03-01' };
const MARCH = { ...MONDAY, to: '2027-03-31' };

describe('a break', () => {
  test.each([
    ['08:00 17:00', 480],
    ['08:00 12:00 13:00 17:00', 480],
    ['08:00 12:10 12:45 17:00', 480],
    ['08:00 12:00 13:30 17:00', 450],
    ['08:00 12:30', 240],
  ])(
    'that is fixed comes off scans at %s once, and makes nobody late',
    (times, workedMinutes) => {
      expect(on('office', `03-01 ${times}`)).toMatchObject({
        workedMinutes,
        lateMinutes: 0,
      });
    },
  );

  test.each([
    ['10:00 14:00 17:10 22:00', 530, 0],
    ['10:00 14:20 16:40 22:00', 540, 0],
    ['10:15 14:00 17:30 22:00', 495, 25],
    ['10:00 14:00 17:00 19:00 19:30 22:00', 510, 0],
  ])(
    'that is clocked at %s gives %d minutes, %d of them late',
    (times, workedMinutes, lateMinutes) => {
      expect(on('split', `03-01 ${times}`)).toMatchObject({
        workedMinutes,
        lateMinutes,
        doubts: [],
      });
    },
  );

  test('parts the two halves of a day of leave', () => {
    const half = (which: string) => ({
      leave: [{ ...MONDAY, requestId: 'r', kind: 'annual', half: which }],
    });
    const onTime = {
      lateMinutes: 0,
      earlyLeaveMinutes: 0,
      leaveDays: 0.5,
      doubts: [],
    };
    expect(on('split', '03-01 17:05 22:00', half('first'))).toMatchObject(
      onTime,
    );
    expect(on('split', '03-01 10:00 14:00', half('second'))).toMatchObject(
      onTime,
    );
  });
});

test("a weekday's own hours replace the shift's, break and all", () => {
  expect(on('office', '03-05 07:50 12:30')).toMatchObject({
    lateMinutes: 10,
    earlyLeaveMinutes: 0,
    workedMinutes: 280,
  });
});

test('a 24-hour shift can be clocked out of, though the next begins at once', () => {
  const facts = {
    schedule: scheduleOf({ shift: 'watch' }),
    punches: [clockIn('03-01 07:55')],
  };
  expect(timelineOf(facts, '03-02 08:10').clockState().next).toBe('out');
  facts.punches.push(clockOut('03-02 08:10'));
  expect(dayOf('03-01', facts)).toMatchObject({
    workedMinutes: 1455,
    doubts: [],
  });
});

test.each([
  [
    'day',
    '08:00',
    '10:00',
    '10:05 17:00',
    { lateMinutes: 0, permitMinutes: 120 },
  ],
  ['day', '08:00', '10:00', '10:30 17:00', { lateMinutes: 20 }],
  ['day', '15:00', '17:00', '08:00 14:45', { earlyLeaveMinutes: 15 }],
  ['day', '10:00', '14:00', '08:00 10:00 14:00 17:00', { workedMinutes: 300 }],
  [
    'office',
    '08:00',
    '12:00',
    '13:00 17:00',
    { lateMinutes: 0, permitMinutes: 240 },
  ],
  [
    'split',
    '17:00',
    '18:00',
    '10:00 14:00 18:00 22:00',
    { lateMinutes: 0, permitMinutes: 60 },
  ],
])(
  'on the %s shift, a permit from %s to %s excuses its hours of %s',
  (shift, from, to, times, figures) => {
    const permits = [hours(`03-01 ${from}`, `03-01 ${to}`)];
    expect(on(shift, `03-01 ${times}`, { permits })).toMatchObject({
      ...figures,
      leaveDays: 0,
      doubts: [],
    });
  },
);

describe('a trip', () => {
  const trip = (more = {}) => ({
    trips: [{ ...MARCH, zone: null, mustClock: false, ...more }],
  });

  test('makes its working days present, whatever is punched', () => {
    const present = {
      status: 'present',
      tripDays: 1,
      lateMinutes: 0,
      doubts: [],
    };
    expect(dayOf('03-01', trip())).toMatchObject(present);
    expect(on('day', '03-01 11:00', trip())).toMatchObject(present);
    expect(dayOf('03-06', trip())).toMatchObject({
      status: 'off',
      tripDays: 0,
    });
  });

  test("that must be clocked is counted on its own zone's clock", () => {
    const away = trip({ mustClock: true, zone: 'Asia/Makassar' });
    expect(dayOf('03-01', away)).toMatchObject({
      status: 'absent',
      tripDays: 0,
    });
    expect(on('day', '03-01 07:20 16:00', away)).toMatchObject({
      tripDays: 1,
      lateMinutes: 10,
      earlyLeaveMinutes: 0,
    });
  });
});

describe('overtime', () => {
  const overtime = [hours('03-06 08:00', '03-06 19:00')];
  const rostered = { assignments: { '2027-03-06': 'day' } };

  test('loses the hours of a shift that is rostered over it, except on a holiday', () => {
    const minutes = setup =>
      dayOf('03-06', { schedule: scheduleOf(setup), overtime }).overtimeMinutes;
    expect(
      [{}, rostered, { ...rostered, holidays: ['2027-03-06'] }].map(minutes),
    ).toEqual([660, 120, 660]);
  });

  test('is paid as in a six-day week after six rostered days, one of which may be a holiday', () => {
    const sunday = setup =>
      overtimeDayType(scheduleOf(setup), '2027-03-07', MARCH);
    expect(
      [{}, rostered, { ...rostered, holidays: ['2027-03-03'] }].map(sunday),
    ).toEqual(['rest_day_5', 'rest_day_6', 'rest_day_6']);
  });
});

test('nothing counts between two periods of employment, and everything within each', () => {
  const schedule = scheduleOf({
    joinDate: '2027-03-04',
    holidays: ['2027-03-03'],
  });
  schedule.employment.earlierPeriods = [
    { from: '2026-01-01', to: '2027-03-01' },
  ];
  const facts = {
    schedule,
    punches: scans('03-02 09:00 19:00'),
    overtime: [hours('03-02 17:00', '03-02 19:00')],
  };
  const blank = {
    employed: false,
    status: 'off',
    firstIn: null,
    workedMinutes: 0,
    overtimeMinutes: 0,
  };
  expect(
    ['03-01', '03-02', '03-03', '03-04'].map(date => dayOf(date, facts)),
  ).toMatchObject([{ status: 'absent' }, blank, blank, { status: 'absent' }]);
  expect(employedIn(schedule.employment, MONDAY)).toBe(true);
  expect(
    employedIn(schedule.employment, { from: '2027-03-02', to: '2027-03-03' }),
  ).toBe(false);
});

test('a lent date takes the clock and the holidays of the other branch', () => {
  const schedule = scheduleOf({ holidays: ['2027-03-01', '2027-03-02'] });
  schedule.lentTo = new Map([['2027-03-01', 'shop']]);
  schedule.calendar.zoneOf = id =>
    id === 'shop' ? 'Asia/Makassar' : 'Asia/Jakarta';
  schedule.calendar.worksOnHolidays = id => id === 'shop';
  expect(planFor(schedule, '2027-03-01')).toMatchObject({
    branchId: 'shop',
    holiday: 'Holiday',
    shift: { start: at('03-01 07:00') },
  });
  expect(planFor(schedule, '2027-03-02').working).toBe(false);
});
