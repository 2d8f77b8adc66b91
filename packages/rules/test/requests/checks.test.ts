import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  addDays,
  claimRefusal,
  claimsClash,
  costIn,
  instantAt,
  leaveCosts,
  needsAttachment,
  planFor,
  workDateOfHours,
  overtimeLoad,
  sumDays,
  type Claim,
  type ClaimContext,
  type Schedule,
} from '../../src';
import { scheduleOf } from '../schedules';

const holidays = ['2027-08-17'];
const schedule = scheduleOf({ holidays, joinDate: '2027-01-01' });
const at = (date: string, time: string) =>
  instantAt(date, time, 'Asia/Jakarta');
const leave = (from: string, to = from, half: Claim['half'] = null): Claim => ({
  type: 'annual',
  from,
  to,
  half,
  startAt: null,
  endAt: null,
});
const overtime = (date: string, start: string, end: string): Claim => ({
  ...leave(date),
  type: 'overtime',
  startAt: at(date, start),
  endAt: at(date, end),
});
const correction = (
  date: string,
  inAt: string | null,
  outAt: string | null,
): Claim => ({
  ...leave(date),
  type: 'correction',
  startAt: inAt ? at(date, inAt) : null,
  endAt: outAt ? at(date, outAt) : null,
});
const plansOf = (own: Schedule) => ({ planOn: date => planFor(own, date) });
const refusal = (claim: Claim, context: Partial<ClaimContext> = {}) =>
  claimRefusal(claim, {
    now: at('2027-03-02', '09:00'),
    schedule,
    plans: plansOf(context.schedule ?? schedule),
    others: [],
    ...context,
  })?.reason;

describe('leave', () => {
  it('costs its working days, without weekends and holidays', () => {
    expect(
      sumDays(leaveCosts(schedule, leave('2027-03-29', '2027-04-05'))),
    ).toBe(6);
    expect(
      sumDays(leaveCosts(schedule, leave('2027-08-16', '2027-08-18'))),
    ).toBe(2);
    expect(refusal(leave('2027-03-06', '2027-03-07'))).toBe('no_working_days');
  });

  it('draws each date from its own year', () => {
    const claim = leave('2027-12-30', '2028-01-05');
    const costs = leaveCosts(schedule, claim);
    expect([costIn(2027, costs), costIn(2028, costs)]).toEqual([2, 3]);
  });

  it("keeps to its kind's limit", () => {
    const kind = { maxDays: 3, attachmentRequired: false };
    expect(
      refusal(
        { ...leave('2027-03-04', '2027-03-08'), type: 'other' },
        { kind },
      ),
    ).toBeUndefined();
    expect(
      refusal(
        { ...leave('2027-03-04', '2027-03-09'), type: 'other' },
        { kind },
      ),
    ).toBe('kind_limit');
  });

  it('needs a note only for sickness over one day', () => {
    expect([1, 2].map(days => needsAttachment('sick', days))).toEqual([
      false,
      true,
    ]);
    expect(needsAttachment('annual', 5)).toBe(false);
  });

  it('costs the same whole as in two parts, and the parts never clash', () => {
    const offset = fc.nat(200);
    fc.assert(
      fc.property(offset, offset, offset, (skip, first, second) => {
        const from = addDays('2027-06-01', skip);
        const middle = addDays(from, first);
        const a = leave(from, middle);
        const b = leave(addDays(middle, 1), addDays(middle, 1 + second));
        const whole = leave(a.from, b.to);
        expect([
          ...leaveCosts(schedule, a),
          ...leaveCosts(schedule, b),
        ]).toEqual(leaveCosts(schedule, whole));
        expect(claimsClash(schedule, a, b)).toBe(false);
        expect(claimsClash(schedule, b, whole)).toBe(true);
      }),
      { seed: 4 },
    );
  });
});

describe('two requests', () => {
  const day = '2027-03-01';
  it.each<[string, Claim, Claim, boolean]>([
    [
      'the two halves of a day',
      leave(day, day, 'first'),
      leave(day, day, 'second'),
      false,
    ],
    [
      'one half twice',
      leave(day, day, 'first'),
      leave(day, day, 'first'),
      true,
    ],
    ['a half and the whole', leave(day, day, 'first'), leave(day), true],
    [
      'overtime back to back',
      overtime(day, '17:00', '18:00'),
      overtime(day, '18:00', '19:00'),
      false,
    ],
    [
      'overtime that overlaps',
      overtime(day, '17:00', '18:30'),
      overtime(day, '18:00', '19:00'),
      true,
    ],
    [
      'overtime on a day of leave',
      overtime(day, '17:00', '18:00'),
      leave(day),
      true,
    ],
    [
      'overtime on the Saturday inside leave',
      overtime('2027-03-06', '09:00', '13:00'),
      leave('2027-03-05', '2027-03-08'),
      false,
    ],
    [
      'corrections of the in and of the out',
      correction(day, '08:00', null),
      correction(day, null, '17:00'),
      false,
    ],
    [
      'two corrections of the out',
      correction(day, '08:00', '18:00'),
      correction(day, null, '17:00'),
      true,
    ],
  ])('are judged alike in either order: %s', (_, a, b, clash) => {
    expect([claimsClash(schedule, a, b), claimsClash(schedule, b, a)]).toEqual([
      clash,
      clash,
    ]);
  });
});

describe('overtime', () => {
  it('may touch the shift but not overlap it', () => {
    expect(refusal(overtime('2027-03-01', '17:00', '19:00'))).toBeUndefined();
    expect(refusal(overtime('2027-03-01', '16:59', '19:00'))).toBe(
      'overlaps_shift',
    );
  });

  it('may cover a shift that is rostered on a public holiday', () => {
    const rostered = scheduleOf({
      holidays,
      assignments: { '2027-08-17': 'day' },
    });
    expect(
      refusal(overtime('2027-08-17', '08:00', '17:00'), { schedule: rostered }),
    ).toBeUndefined();
  });

  it("belongs to the night shift's date when it follows that shift", () => {
    const night = scheduleOf({ shift: 'night' });
    const hours = {
      start: at('2027-04-01', '06:00'),
      end: at('2027-04-01', '08:00'),
    };
    expect(workDateOfHours(plansOf(night), hours)).toBe('2027-03-31');
    expect(
      refusal(overtime('2027-04-01', '05:00', '07:00'), { schedule: night }),
    ).toBe('overlaps_shift');
  });

  it('warns above 4 hours a day and 18 a week, and not at them', () => {
    const week = [1, 2, 3, 4].map(n =>
      overtime(`2027-03-0${n}`, '17:00', '21:00'),
    );
    const load = (end: string) =>
      overtimeLoad(schedule, '2027-03-06', [
        ...week,
        overtime('2027-03-06', '09:00', end),
        overtime('2027-03-08', '17:00', '21:00'),
      ]);
    expect(load('11:00')).toEqual({
      dayHours: 2,
      weekHours: 18,
      weekRestDayHours: 2,
      overDayCap: false,
      overWeekCap: false,
    });
    expect(load('13:00')).toMatchObject({
      overDayCap: false,
      overWeekCap: true,
    });
    expect(load('13:01').overDayCap).toBe(true);
  });
});

describe('a correction', () => {
  const day = { firstIn: at('2027-03-01', '08:00'), lastOut: null };

  it('must lie in the past, on its date, and after the clock-in', () => {
    expect(
      refusal(correction('2027-03-01', null, '17:00'), { day }),
    ).toBeUndefined();
    expect(refusal(correction('2027-03-01', null, '07:00'), { day })).toBe(
      'correction_order',
    );
    expect(refusal(correction('2027-03-02', null, '17:00'))).toBe(
      'correction_future',
    );
    expect(
      refusal({
        ...correction('2027-02-20', null, '17:00'),
        from: '2027-03-01',
        to: '2027-03-01',
      }),
    ).toBe('correction_date');
  });

  it('may replace an approved one, but not a pending one', () => {
    const claim = correction('2027-03-01', null, '17:00');
    expect(
      refusal(claim, { others: [{ ...claim, approved: true }] }),
    ).toBeUndefined();
    expect(refusal(claim, { others: [{ ...claim, approved: false }] })).toBe(
      'overlap',
    );
  });
});
