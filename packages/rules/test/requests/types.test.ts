import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  DAY,
  LEAVE_TYPES,
  REQUEST_TYPES,
  addDays,
  datesIn,
  factsOfRequests,
  formatInstant,
  inRange,
  instantAt,
  instantsOn,
} from '../../src';

const record = (type, fromDate, toDate = fromDate, fields = {}) => ({
  id: type,
  type,
  status: 'approved',
  fromDate,
  toDate,
  startAt: 0,
  endAt: 1,
  halfDay: null,
  kindId: null,
  timeZone: null,
  mustClock: 0,
  askedAt: 0,
  ...fields,
});

describe('the facts of requests', () => {
  it('count only the three kinds of leave as leave, and nothing pending but overtime', () => {
    const listsOf = (type, status) =>
      Object.entries(
        factsOfRequests([record(type, '2027-03-01', '2027-03-01', { status })]),
      )
        .filter(([, list]) => list.length > 0)
        .map(([name]) => name);
    expect(LEAVE_TYPES).toEqual(['annual', 'sick', 'other']);
    expect(
      REQUEST_TYPES.filter(type => listsOf(type, 'approved').includes('leave')),
    ).toEqual(LEAVE_TYPES);
    expect(REQUEST_TYPES.flatMap(type => listsOf(type, 'pending'))).toEqual([
      'pendingOvertime',
    ]);
  });

  it('give each half of a day to sickness, else to annual leave, and never to both', () => {
    const period = fc
      .tuple(
        fc.nat(6),
        fc.nat(4),
        fc.constantFrom(null, null, 'first', 'second'),
      )
      .map(([start, length, halfDay]) => {
        const from = addDays('2027-03-01', start);
        return {
          from,
          to: halfDay ? from : addDays(from, length),
          half: halfDay,
        };
      });
    const holds = (leave, date, half) =>
      inRange(date, leave) && (leave.half ?? half) === half;
    fc.assert(
      fc.property(period, period, (annual, sick) => {
        const { leave } = factsOfRequests([
          record('annual', annual.from, annual.to, { halfDay: annual.half }),
          record('sick', sick.from, sick.to, { halfDay: sick.half }),
        ]);
        for (const date of datesIn({ from: '2027-03-01', to: '2027-03-12' }))
          for (const half of ['first', 'second'])
            expect(
              leave
                .filter(each => holds(each, date, half))
                .map(({ kind }) => kind),
            ).toEqual(
              holds(sick, date, half)
                ? ['sick']
                : holds(annual, date, half)
                  ? ['annual']
                  : [],
            );
      }),
      { seed: 19 },
    );
  });
});

describe('times typed for 5 October', () => {
  const zone = 'Asia/Jakarta';
  const date = '2027-10-05';
  it.each([
    ['22:00-06:00', 'overtime', '06:00', '08:00', '6 06:00', '6 08:00'],
    ['22:00-06:00', 'overtime', '20:00', '22:00', '5 20:00', '5 22:00'],
    ['22:00-06:00', 'overtime', '11:00', '13:00', '5 11:00', '5 13:00'],
    ['22:00-06:00', 'permit', '04:00', '06:00', '6 04:00', '6 06:00'],
    ['22:00-06:00', 'permit', '23:00', '01:00', '5 23:00', '6 01:00'],
    ['22:00-06:00', 'correction', '00:30', null, '6 00:30', null],
    ['22:00-06:00', 'correction', null, '06:00', null, '6 06:00'],
    ['22:00-06:00', 'correction', '00:30', '06:00', '6 00:30', '6 06:00'],
    ['00:00-08:00', 'overtime', '22:00', '00:00', '4 22:00', '5 00:00'],
    ['00:00-08:00', 'correction', '23:50', '08:00', '4 23:50', '5 08:00'],
    ['08:00-17:00', 'overtime', '17:00', '00:30', '5 17:00', '6 00:30'],
    ['08:00-17:00', 'overtime', '22:00', '06:00', '5 22:00', '6 06:00'],
    ['08:00-17:00', 'correction', '08:00', '05:00', '5 08:00', '6 05:00'],
    ['07:00-07:00', 'correction', '06:55', '07:05', '5 06:55', '6 07:05'],
    ['07:00-07:00', 'overtime', '07:00', '09:00', '6 07:00', '6 09:00'],
  ])(
    'on a %s shift, %s %s to %s',
    (hours, type, startTime, endTime, ...expected) => {
      const [start, end] = hours
        .split('-')
        .map(time => instantAt(date, time, zone));
      const shift = { start, end: end > start ? end : end + DAY };
      const instants = instantsOn(
        { type, date, startTime, endTime },
        { zone, shift, firstIn: null },
      );
      expect(
        Object.values(instants).map(
          at => at && formatInstant(at, zone, 'D HH:mm'),
        ),
      ).toEqual(expected);
    },
  );
});
