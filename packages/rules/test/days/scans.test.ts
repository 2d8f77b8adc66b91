import { describe, expect, test } from 'vitest';
import {
  at,
  clockIn,
  clockOut,
  dayOf,
  scan,
  scans,
  hours,
  correction,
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

test.each([
  ['07:55 07:58 17:00 17:03', 548],
  ['06:40 07:20 07:59 17:00', 620],
  ['08:00 12:00 12:04 13:00 13:09 17:00', 484],
])(
  'an arrival takes its first scan and a departure its last: %s',
  (times, workedMinutes) => {
    expect(dayOf('03-01', { punches: scans(`03-01 ${times}`) })).toMatchObject({
      status: 'present',
      workedMinutes,
      doubts: [],
    });
  },
);

test('overtime that ends well before the shift keeps its own out', () => {
  const facts = {
    punches: scans('03-01 04:00 06:00 07:55 17:00'),
    overtime: [hours('03-01 04:00', '03-01 06:00')],
  };
  expect(dayOf('03-01', facts)).toMatchObject({
    workedMinutes: 665,
    uncoveredOvertime: [],
  });
});

test('two scans between shifts that meet are an out and an in', () => {
  const facts = {
    schedule: scheduleOf({ shift: 'watch' }),
    punches: scans('03-01 07:55', '03-02 08:03 08:04', '03-03 08:00'),
  };
  expect(
    ['03-01', '03-02'].map(date => dayOf(date, facts).workedMinutes),
  ).toEqual([1448, 1436]);
});

describe('a correction', () => {
  test("of both times keeps a pause between the app's out and a scan", () => {
    const facts = {
      punches: [clockOut('03-01 12:40'), scan('03-01 13:40')],
      corrections: [correction('03-01 08:00', '03-01 17:00')],
    };
    expect(dayOf('03-01', facts).workedMinutes).toBe(480);
  });

  test.each([
    ['09:00 12:00 13:00 17:00', '08:00', null, 480],
    ['12:00 13:00 17:00', '08:00', null, 480],
    ['17:00', '08:00', null, 540],
    ['08:00 12:00 13:00 16:00', null, '17:00', 480],
    ['08:00 12:00 13:00', null, '17:00', 480],
    ['08:00 08:03', null, '17:00', 540],
    ['09:00 16:00', '08:00', '17:00', 540],
    ['09:00', '08:00', '17:00', 540],
    ['12:00 13:00 16:30', '08:00', '17:00', 480],
    ['12:00 13:00', '08:00', '17:00', 480],
    ['14:30 15:30', '08:00', '17:00', 480],
    ['09:00 10:00', '08:00', '17:00', 540],
  ])(
    'beside scans at %s, of the in to %s and the out to %s, makes %d minutes',
    (times, inAt, outAt, workedMinutes) => {
      const facts = {
        punches: scans(`03-01 ${times}`),
        corrections: [
          correction(inAt && `03-01 ${inAt}`, outAt && `03-01 ${outAt}`),
        ],
      };
      expect(dayOf('03-01', facts)).toMatchObject({
        status: 'present',
        workedMinutes,
        lateMinutes: 0,
        doubts: [],
      });
    },
  );

  test('of a lone in does not turn that scan into an out', () => {
    const facts = {
      punches: scans('03-01 09:00'),
      corrections: [correction('03-01 08:00')],
    };
    expect(dayOf('03-01', facts)).toMatchObject({
      status: 'incomplete',
      lateMinutes: 0,
    });
  });

  test("adds the in to a free day's lone scan", () => {
    const facts = {
      punches: scans('03-06 12:00'),
      corrections: [correction('03-06 08:00')],
    };
    expect(dayOf('03-06', facts).workedMinutes).toBe(240);
  });

  test('takes back a scan that had fallen to the next date', () => {
    const facts = {
      punches: scans('03-01 07:55', '03-02 00:35 07:55 17:00'),
      corrections: [{ ...correction(null, '03-02 00:30'), date: '2027-03-01' }],
    };
    expect(dayOf('03-01', facts)).toMatchObject({
      workedMinutes: 995,
      doubts: [],
    });
    expect(dayOf('03-02', facts)).toMatchObject({
      workedMinutes: 545,
      doubts: [],
    });
  });
});

describe('on a date with no shift', () => {
  const night = (more = {}) => scheduleOf({ shift: 'night', ...more });

  test('two nights in a row pair as the usual shift does, and are never late', () => {
    const facts = {
      schedule: night(),
      punches: scans('03-06 22:40', '03-07 06:00 22:00', '03-08 06:00'),
    };
    expect(dayOf('03-06', facts)).toMatchObject({
      workedMinutes: 440,
      lateMinutes: 0,
      doubts: [],
    });
    expect(dayOf('03-07', facts)).toMatchObject({
      workedMinutes: 480,
      doubts: [],
    });
    expect(dayOf('03-08', facts).status).toBe('absent');
  });

  test('a shift is usual if it is rostered within a week', () => {
    const workedWith = (date: string) =>
      dayOf('03-13', {
        schedule: scheduleOf({ shift: null, assignments: { [date]: 'night' } }),
        punches: scans('03-13 22:00', '03-14 06:00'),
      }).workedMinutes;
    expect(['2027-03-05', '2027-03-06', '2027-03-20'].map(workedWith)).toEqual([
      0, 480, 480,
    ]);
  });

  test("a night's lone out does not spill into the rostered night after it", () => {
    const facts = {
      schedule: night(),
      punches: scans('03-08 06:00 22:00', '03-09 06:00'),
    };
    expect(dayOf('03-07', facts)).toMatchObject({
      status: 'incomplete',
      firstIn: null,
    });
    expect(dayOf('03-08', facts)).toMatchObject({
      workedMinutes: 480,
      doubts: [],
    });
  });

  test.each([
    ['morning', '05:55 14:00', 485],
    ['day', '06:30 17:00', 630],
    ['day', '06:00 07:55 17:00', 545],
  ])(
    'a scan at night leaves the rostered %s shift its own of %s',
    (shift, times, workedMinutes) => {
      const facts = {
        schedule: night({ assignments: { '2027-03-08': shift } }),
        punches: scans('03-07 22:00', `03-08 ${times}`),
      };
      expect(dayOf('03-08', facts)).toMatchObject({
        workedMinutes,
        doubts: [],
      });
    },
  );

  test('a closed month takes no scan from the open one', () => {
    const schedule = night();
    schedule.calendar.lockOn = date => (date <= '2027-03-06' ? {} : undefined);
    expect(
      dayOf('03-07', { schedule, punches: scans('03-07 06:00') }).status,
    ).toBe('incomplete');
  });
});
