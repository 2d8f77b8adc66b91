import { describe, expect, test } from 'vitest';
import {
  at,
  clockIn,
  clockOut,
  dayOf,
  scheduleOf,
  timelineOf,
} from '../schedules';

const night = scheduleOf({ shift: 'night' });
const leave = (half: 'first' | 'second' | null = null, to = '2027-03-01') => ({
  requestId: `leave ${half}`,
  kind: 'annual',
  from: '2027-03-01',
  to,
  half,
});

describe('lateness', () => {
  test.each([
    ['08:10:00', 0],
    ['08:10:59', 0],
    ['08:11:00', 1],
    ['08:25:59', 15],
    ['05:00:00', 0],
  ])('of an in at %s is %d minutes', (time, lateMinutes) => {
    const punches = [clockIn(`03-01 ${time}`), clockOut('03-01 17:00')];
    expect(dayOf('03-01', { punches })).toMatchObject({
      status: 'present',
      lateMinutes,
    });
  });

  test('still counts on an incomplete day', () => {
    expect(dayOf('03-01', { punches: [clockIn('03-01 08:40')] })).toMatchObject(
      { status: 'incomplete', lateMinutes: 30, lastOut: null },
    );
  });

  test('never counts with no shift', () => {
    const punches = [clockIn('03-06 11:00'), clockOut('03-06 12:00')];
    expect(dayOf('03-06', { punches })).toMatchObject({
      status: 'present',
      lateMinutes: 0,
    });
  });

  test('counts from the midpoint after a first half of leave', () => {
    const punches = [clockIn('03-01 12:45'), clockOut('03-01 17:00')];
    expect(dayOf('03-01', { punches, leave: [leave('first')] })).toMatchObject({
      status: 'present',
      lateMinutes: 5,
      leave: [{ days: 0.5 }],
    });
  });
});

describe('a day with no punch', () => {
  test('turns absent only when its shift has ended', () => {
    expect(dayOf('03-01', {}, '03-01 16:59')).toMatchObject({
      status: 'upcoming',
      changesAt: at('03-01 17:00'),
    });
    expect(dayOf('03-01', {}, '03-01 17:01').status).toBe('absent');
  });

  test.each([
    ['no shift', { shift: null }, 'off'],
    ['a rostered day off', { assignments: { '2027-03-01': null } }, 'off'],
    ['a holiday', { holidays: ['2027-03-01'] }, 'holiday'],
    ['a company that starts later', { startsOn: '2027-03-02' }, 'off'],
    ['a later join date', { joinDate: '2027-03-02' }, 'off'],
  ])('is no absence with %s', (_, setup, status) => {
    expect(dayOf('03-01', { schedule: scheduleOf(setup) }).status).toBe(status);
  });

  test('is leave only on the working days of the request', () => {
    const facts = { leave: [leave(null, '2027-03-08')] };
    expect(dayOf('03-05', facts)).toMatchObject({
      status: 'leave',
      leave: [{ days: 1 }],
    });
    expect(dayOf('03-06', facts)).toMatchObject({ status: 'off', leave: [] });
  });

  test('is leave when both halves are, and absent when one is', () => {
    expect(
      dayOf('03-01', { leave: [leave('first'), leave('second')] }).status,
    ).toBe('leave');
    expect(dayOf('03-01', { leave: [leave('first')] })).toMatchObject({
      status: 'absent',
      leave: [{ days: 0.5 }],
    });
  });
});

describe('a day with punches', () => {
  test('gives back a full day of leave once it is present', () => {
    const punches = [clockIn('03-01 08:00'), clockOut('03-01 17:00')];
    expect(dayOf('03-01', { punches, leave: [leave()] })).toMatchObject({
      status: 'present',
      leave: [],
    });
    expect(
      dayOf('03-01', { punches: punches.slice(0, 1), leave: [leave()] }).leave,
    ).toHaveLength(1);
  });

  test('is under review only for a flag on its first in or last out', () => {
    const flaggedAt = (index: number) =>
      [
        clockIn('03-01 08:00'),
        clockOut('03-01 12:00'),
        clockIn('03-01 13:00'),
        clockOut('03-01 17:30'),
      ].map((punch, n) => ({ ...punch, flagged: n === index }));
    expect(
      [0, 1, 2, 3].map(
        index => dayOf('03-01', { punches: flaggedAt(index) }).status,
      ),
    ).toEqual(['review', 'present', 'present', 'review']);
  });

  test('counts a night with a break as one day', () => {
    const punches = [
      clockIn('03-01 22:15'),
      clockOut('03-02 01:00'),
      clockIn('03-02 01:30'),
      clockOut('03-02 06:00'),
    ];
    expect(dayOf('03-01', { schedule: night, punches })).toMatchObject({
      status: 'present',
      lateMinutes: 5,
      workedMinutes: 435,
    });
    expect(dayOf('03-02', { schedule: night, punches }).firstIn).toBeNull();
  });

  test('belongs to tomorrow when its in comes just before a midnight shift', () => {
    const facts = {
      schedule: scheduleOf({ shift: 'midnight' }),
      punches: [clockIn('03-01 23:50'), clockOut('03-02 08:00')],
    };
    expect(dayOf('03-02', facts)).toMatchObject({
      status: 'present',
      lateMinutes: 0,
    });
  });

  test('takes the latest correction of its in', () => {
    const corrected = (time: string, askedAt: string) => ({
      date: '2027-03-01',
      inAt: at(time),
      outAt: null,
      askedAt: at(askedAt),
    });
    const facts = {
      punches: [clockIn('03-01 08:00'), clockOut('03-01 17:00')],
      corrections: [
        corrected('03-01 09:00', '03-03 09:00'),
        corrected('03-01 10:00', '03-02 09:00'),
      ],
    };
    expect(dayOf('03-01', facts)).toMatchObject({
      status: 'present',
      lateMinutes: 50,
      corrected: true,
    });
  });
});

describe('an open in', () => {
  const next = (facts, now: string) => timelineOf(facts, now).clockState().next;

  test("expires with a night's window", () => {
    const facts = { schedule: night, punches: [clockIn('03-01 22:00')] };
    expect(next(facts, '03-02 11:59')).toBe('out');
    expect(next(facts, '03-02 12:01')).toBe('in');
    expect(dayOf('03-01', facts, '03-02 11:59').status).toBe('working');
    expect(dayOf('03-01', facts, '03-02 12:01').status).toBe('incomplete');
  });

  test('expires after 16 h with no shift', () => {
    const facts = { punches: [clockIn('03-06 20:00')] };
    expect(next(facts, '03-07 11:59')).toBe('out');
    expect(next(facts, '03-07 12:01')).toBe('in');
  });

  test('on a free day expires in time for the next shift, yet lets a night be finished', () => {
    const since = (time: string) => ({ punches: [clockIn(`03-07 ${time}`)] });
    expect(next(since('17:00'), '03-08 04:01')).toBe('in');
    expect(next(since('22:00'), '03-08 06:05')).toBe('out');
    expect(next(since('22:00'), '03-08 06:31')).toBe('in');
  });

  test('from the small hours keeps nobody from clocking in for their shift', () => {
    const timeline = timelineOf(
      { punches: [clockIn('03-02 00:35')] },
      '03-02 07:55',
    );
    expect(timeline.clockState().allowed).toContain('in');
  });

  test("made after its own day's window has closed does not block the next shift", () => {
    const punches = [
      clockIn('03-01 08:00'),
      clockOut('03-01 17:00'),
      clockIn('03-01 23:30'),
    ];
    expect(next({ punches }, '03-02 01:00')).toBe('out');
    expect(next({ punches }, '03-02 07:55')).toBe('in');
  });
});

test("an out with no in is offered from the shift's midpoint until its window closes", () => {
  const state = (now: string) =>
    timelineOf({ schedule: night }, now).clockState();
  expect(state('03-01 23:00').missedIn).toBe(false);
  expect(state('03-02 06:00')).toMatchObject({
    missedIn: true,
    date: '2027-03-01',
  });
  expect(state('03-02 12:01').missedIn).toBe(false);
});
