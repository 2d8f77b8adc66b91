import type { HalfDay } from '../days/facts';
import { planFor, type Schedule } from '../days/schedule';
import {
  datesIn,
  inRange,
  type DateRange,
  type Instant,
  type LocalDate,
} from '../time/calendar';
import type { Span } from '../time/spans';
import {
  REQUEST_RULES,
  covers,
  isLeave,
  type RequestCover,
  type RequestType,
} from './types';

/** The time that a request asks about. Hours and punch times have one work date. */
export interface Claim extends DateRange {
  type: RequestType;
  half: HalfDay | null;
  /** The start of its hours, or a corrected in. */
  startAt: Instant | null;
  /** The end of its hours, or a corrected out. */
  endAt: Instant | null;
  kindId?: string | null;
  withdrawsId?: string | null;
}

export interface DateCost {
  date: LocalDate;
  days: number;
}

/** The working days among a request's dates. Half a day is 0.5. */
export function workingDaysOf(schedule: Schedule, claim: Claim): DateCost[] {
  return datesIn(claim)
    .filter(date => planFor(schedule, date).working)
    .map(date => ({ date, days: claim.half ? 0.5 : 1 }));
}

export function leaveCosts(schedule: Schedule, claim: Claim): DateCost[] {
  return isLeave(claim.type) ? workingDaysOf(schedule, claim) : [];
}

export function sumDays(costs: readonly { days: number }[]): number {
  return costs.reduce((sum, cost) => sum + cost.days, 0);
}

export function claimedSpan(claim: Claim): Span | null {
  const { type, startAt: start, endAt: end } = claim;
  return REQUEST_RULES[type].sends === 'hours' && start !== null && end !== null
    ? { start, end }
    : null;
}

export function spansOverlap(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end;
}

export function sharedDates(a: DateRange, b: DateRange): DateRange | undefined {
  const from = a.from > b.from ? a.from : b.from;
  const to = a.to < b.to ? a.to : b.to;
  return from <= to ? { from, to } : undefined;
}

type Clash = (a: Claim, b: Claim, schedule: Schedule) => boolean;

const sameDates: Clash = (a, b) =>
  sharedDates(a, b) !== undefined &&
  (a.half === null || b.half === null || a.half === b.half);

const sameHours: Clash = (a, b) => {
  const [spanA, spanB] = [claimedSpan(a), claimedSpan(b)];
  return spanA !== null && spanB !== null && spansOverlap(spanA, spanB);
};

/** A rest day inside a stretch of leave is still free for overtime. */
const onWholeDayOff: Clash = (hours, leave, schedule) =>
  leave.half === null &&
  inRange(hours.from, leave) &&
  planFor(schedule, hours.from).working;

const samePunch: Clash = (a, b) =>
  a.from === b.from &&
  ((a.startAt !== null && b.startAt !== null) ||
    (a.endAt !== null && b.endAt !== null));

/** Each pair stands once, under either of the two. */
const CLASHES: Record<RequestCover, Partial<Record<RequestCover, Clash>>> = {
  'days off': { 'days off': sameDates },
  'days elsewhere': { 'days elsewhere': sameDates, 'days off': sameDates },
  'extra hours': { 'extra hours': sameHours, 'days off': onWholeDayOff },
  'shift hours': {
    'shift hours': sameHours,
    'extra hours': sameHours,
    'days off': onWholeDayOff,
  },
  punches: { punches: samePunch },
  // A swap changes its first and its last date, and none between them.
  shifts: {
    shifts: (a, b) =>
      [a.from, a.to].some(date => date === b.from || date === b.to),
  },
  request: { request: (a, b) => a.withdrawsId === b.withdrawsId },
};

/** Whether two of one person's requests cannot both stand. */
export function claimsClash(schedule: Schedule, a: Claim, b: Claim): boolean {
  const clashes = (one: Claim, other: Claim): boolean =>
    CLASHES[REQUEST_RULES[one.type].covers][REQUEST_RULES[other.type].covers]?.(
      one,
      other,
      schedule,
    ) ?? false;
  return clashes(a, b) || clashes(b, a);
}

/** Another of the person's pending or approved requests. */
export interface StandingClaim extends Claim {
  approved: boolean;
  /** Whether punches show work within its hours. */
  worked?: boolean;
  /** The half of the shift that its hours lie next to. */
  besideHalf?: HalfDay;
}

/** Sickness takes dates from approved annual leave, and lets overtime that nobody worked lapse. */
export function takesOver(claim: Claim, other: StandingClaim): boolean {
  if (!REQUEST_RULES[claim.type].takesOver?.includes(other.type)) return false;
  if (!sharedDates(claim, other)) return false;
  return covers(other, 'days off')
    ? other.approved
    : !other.worked && (claim.half === null || claim.half === other.besideHalf);
}
