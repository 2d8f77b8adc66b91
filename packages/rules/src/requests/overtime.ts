import { withoutActivity } from '../days/facts';
import { planFor, type Schedule, type Span } from '../days/schedule';
import { Timeline } from '../days/timeline';
import { toHours } from '../days/totals';
import {
  MINUTE,
  addDays,
  datesIn,
  inRange,
  isoWeekday,
  widen,
  type DateRange,
  type Instant,
  type LocalDate,
} from '../time/calendar';
import { overtimeSpan, spansOverlap, type Claim } from './claim';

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

/** Overtime belongs to the work date where it starts: after a night shift, that is yesterday. */
export function overtimeDate(schedule: Schedule, start: Instant): LocalDate {
  return new Timeline(withoutActivity(schedule), start).workDateAt(start);
}

/** On a public holiday the whole shift is overtime, so it is no obstacle. */
export function overlapsShift(
  schedule: Schedule,
  date: LocalDate,
  span: Span,
): boolean {
  return datesIn(widen({ from: date, to: date }, 2))
    .map(nearby => planFor(schedule, nearby))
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
    .map(overtimeSpan)
    .map(span => (span ? Math.floor((span.end - span.start) / MINUTE) : 0));
  return toHours(minutes.reduce((sum, each) => sum + each, 0));
}

/** A date's and its week's overtime, if all of `claims` stand. */
export function overtimeLoad(
  schedule: Schedule,
  date: LocalDate,
  claims: readonly Claim[],
): OvertimeLoad {
  const week = claims.filter(claim => inRange(claim.from, weekAround(date)));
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
