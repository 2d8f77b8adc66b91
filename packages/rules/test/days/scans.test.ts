import { expect, test } from 'vitest';
import {
  at,
  clockIn,
  clockOut,
  dayOf,
  scan,
  scheduleOf,
  timelineOf,
} from '../schedules';

const typesOf = (punches, now?: string) =>
  timelineOf({ punches }, now).marks.map(mark =>
    mark.merged ? 'merged' : mark.type,
  );

test('scans up to 15 minutes apart are one arrival', () => {
  const punches = ['08:05:00', '08:20:00', '08:35:01'].map(time =>
    scan(`03-01 ${time}`),
  );
  expect(typesOf(punches)).toEqual(['in', 'merged', 'out']);
  expect(typesOf([clockIn('03-01 08:00'), scan('03-01 08:01')])).toEqual([
    'in',
    'merged',
  ]);
});

test('of two ins in a row the first counts, and of two outs the last', () => {
  const punches = [
    scan('03-01 07:50'),
    clockIn('03-01 08:30'),
    scan('03-01 16:00'),
    clockOut('03-01 17:05'),
  ];
  expect(dayOf('03-01', { punches })).toMatchObject({
    status: 'present',
    firstIn: at('03-01 07:50'),
    lastOut: at('03-01 17:05'),
    workedMinutes: 555,
  });
});

test('a third scan becomes the out only once the window has closed', () => {
  const punches = ['08:00', '12:00', '17:00'].map(time =>
    scan(`03-01 ${time}`),
  );
  expect(typesOf(punches, '03-01 22:59')).toEqual(['in', 'out', 'in']);
  expect(dayOf('03-01', { punches }, '03-01 23:01')).toMatchObject({
    status: 'present',
    lastOut: at('03-01 17:00'),
  });
});

test("a lone scan after the shift's midpoint is an out, with no lateness", () => {
  expect(dayOf('03-01', { punches: [scan('03-01 12:31')] })).toMatchObject({
    status: 'incomplete',
    firstIn: null,
    lateMinutes: 0,
  });
  expect(dayOf('03-01', { punches: [scan('03-01 12:29')] })).toMatchObject({
    status: 'incomplete',
    lastOut: null,
    lateMinutes: 259,
  });
});

test('a forgotten scan spoils one day and not the next', () => {
  const punches = ['03-01 08:00', '03-02 07:55', '03-02 17:00'].map(time =>
    scan(time),
  );
  expect(
    ['03-01', '03-02'].map(date => dayOf(date, { punches }).status),
  ).toEqual(['incomplete', 'present']);
});

test('with no shift, scans group by calendar date', () => {
  const punches = [scan('03-06 22:00'), scan('03-07 02:00')];
  expect(timelineOf({ punches }).marks.map(mark => mark.date)).toEqual([
    '2027-03-06',
    '2027-03-07',
  ]);
});

test("approved overtime holds a rest day's scans together across midnight", () => {
  const facts = {
    punches: [scan('03-06 22:00'), scan('03-07 02:00')],
    overtime: [
      { date: '2027-03-06', start: at('03-06 22:00'), end: at('03-07 02:00') },
    ],
  };
  expect(dayOf('03-06', facts)).toMatchObject({
    status: 'present',
    overtimeMinutes: 240,
  });
});

test('a quick change from night to afternoon gives two present days', () => {
  const facts = {
    schedule: scheduleOf({
      assignments: { '2027-03-01': 'night', '2027-03-02': 'afternoon' },
    }),
    punches: ['03-01 21:55', '03-02 06:05', '03-02 13:50', '03-02 22:05'].map(
      time => scan(time),
    ),
  };
  expect(['03-01', '03-02'].map(date => dayOf(date, facts).status)).toEqual([
    'present',
    'present',
  ]);
});

test("a stray scan after the window does not take the next shift's first scan", () => {
  const punches = ['03-01 23:30', '03-02 07:55', '03-02 17:00'].map(time =>
    scan(time),
  );
  expect(dayOf('03-02', { punches })).toMatchObject({
    status: 'present',
    lateMinutes: 0,
  });
});
