import { planFor, type DayPlan, type Schedule } from '../days/schedule';
import { toHours } from '../days/totals';
import {
  HOUR,
  MINUTE,
  addDays,
  dateAt,
  datesIn,
  inRange,
  isoWeekday,
  widen,
  type DateRange,
  type LocalDate,
} from '../time/calendar';
import type { Span } from '../time/spans';
import { claimedSpan, spansOverlap, type Claim } from './claim';
import { covers } from './types';

export const ADJOINS_WITHIN = 2 * HOUR;

/** A person's dates as they run, in a trip's zone where there is one. */
export interface Plans {
  planOn(date: LocalDate): DayPlan;
}

/** The caps of PP 35/2021. Hours above them draw a warning and still count. */
export const OVERTIME_CAP_HOURS = { day: 4, week: 18 } as const;

export interface OvertimeLoad {
  dayHours: number;
  weekHours: number;
  /** The part of `weekHours` on rest days and holidays, which the law may leave out of its caps. */
  weekRestDayHours: number;
  overDayCap: boolean;
  overWeekCap: boolean;
}

/** Below zero, it is their overlap. */
export function gapBetween(a: Span, b: Span): number {
  return Math.max(a.start, b.start) - Math.min(a.end, b.end);
}

/** Hours belong to the date of the shift that they overlap or adjoin, else to the date when they start. */
export function workDateOfHours(plans: Plans, hours: Span): LocalDate {
  const { zone } = plans.planOn(dateAt(hours.start, 'Asia/Makassar'));
  const starts = dateAt(hours.start, zone);
  let nearest = { date: starts, gap: ADJOINS_WITHIN + 1 };
  for (const date of datesIn(widen({ from: starts, to: starts }, 1))) {
    const { shift } = plans.planOn(date);
    if (!shift) continue;
    const gap = gapBetween(shift, hours);
    if (gap < nearest.gap) nearest = { date, gap };
  }
  return nearest.date;
}

/** On a public holiday the whole shift is overtime, so it is no obstacle. */
export function overlapsShift(
  plans: Plans,
  date: LocalDate,
  span: Span,
): boolean {
  return datesIn(widen({ from: date, to: date }, 2))
    .map(nearby => plans.planOn(nearby))
    .some(
      ({ shift, holiday }) => shift && !holiday && spansOverlap(shift, span),
    );
}

/** Monday to Sunday. */
export function weekAround(date: LocalDate): DateRange {
  const from = addDays(date, 1 - isoWeekday(date));
  return { from, to: addDays(from, 6) };
}

export function claimedHours(claims: readonly Claim[]): number {
  const minutes = claims
    .map(claimedSpan)
    .map(span => (span ? Math.floor((span.end - span.start) / MINUTE) : 0));
  return toHours(minutes.reduce((sum, each) => sum + each, 0));
}

/** A date's and its week's overtime, if all of `claims` stand. */
export function overtimeLoad(
  schedule: Schedule,
  date: LocalDate,
  claims: readonly Claim[],
): OvertimeLoad {
  const week = claims.filter(
    claim =>
      covers(claim, 'extra hours') && inRange(claim.from, weekAround(date)),
  );
  const dayHours = claimedHours(week.filter(claim => claim.from === date));
  const weekHours = claimedHours(week);
  return {
    dayHours,
    weekHours,
    weekRestDayHours: claimedHours(
      week.filter(claim => {
        const { working, holiday } = planFor(schedule, claim.from);
        return !working || holiday !== null;
      }),
    ),
    overDayCap: dayHours > OVERTIME_CAP_HOURS.day,
    overWeekCap: weekHours > OVERTIME_CAP_HOURS.week,
  };
}
