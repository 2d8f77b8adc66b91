import type { HalfDay } from '../days/facts';
import { planFor, type Schedule, type Span } from '../days/schedule';
import {
  datesIn,
  inRange,
  type DateRange,
  type Instant,
  type LocalDate,
} from '../time/calendar';

export const LEAVE_TYPES = ['annual', 'sick', 'other'] as const;
export const REQUEST_TYPES = [
  'annual',
  'sick',
  'overtime',
  'correction',
  'other',
] as const;
export type RequestType = (typeof REQUEST_TYPES)[number];
export type LeaveType = (typeof LEAVE_TYPES)[number];

export const REQUEST_STATUSES = [
  'pending',
  'approved',
  'rejected',
  'cancelled',
] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

/** The time that a request asks about. Overtime and a correction have one work date. */
export interface Claim extends DateRange {
  type: RequestType;
  half: HalfDay | null;
  /** The start of overtime, or a corrected in. */
  startAt: Instant | null;
  /** The end of overtime, or a corrected out. */
  endAt: Instant | null;
}

export interface DateCost {
  date: LocalDate;
  days: number;
}

export function isLeave(type: RequestType): type is LeaveType {
  return type !== 'overtime' && type !== 'correction';
}

/** Leave costs its working days, and half a day costs 0.5. */
export function leaveCosts(schedule: Schedule, claim: Claim): DateCost[] {
  if (!isLeave(claim.type)) return [];
  return datesIn(claim)
    .filter(date => planFor(schedule, date).working)
    .map(date => ({ date, days: claim.half ? 0.5 : 1 }));
}

export function sumDays(costs: readonly { days: number }[]): number {
  return costs.reduce((sum, cost) => sum + cost.days, 0);
}

export function overtimeSpan(claim: Claim): Span | null {
  const { type, startAt: start, endAt: end } = claim;
  return type === 'overtime' && start !== null && end !== null
    ? { start, end }
    : null;
}

export function spansOverlap(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end;
}

/** Whether two of one person's requests cannot both stand. */
export function claimsClash(schedule: Schedule, a: Claim, b: Claim): boolean {
  const [spanA, spanB] = [overtimeSpan(a), overtimeSpan(b)];
  if (spanA && spanB) return spansOverlap(spanA, spanB);
  if (a.to < b.from || b.to < a.from) return false;
  if (isLeave(a.type) && isLeave(b.type)) {
    return a.half === null || b.half === null || a.half === b.half;
  }
  if (a.type === 'correction' && b.type === 'correction') {
    return (
      (a.startAt !== null && b.startAt !== null) ||
      (a.endAt !== null && b.endAt !== null)
    );
  }
  return (
    overtimeOnLeaveDay(schedule, a, b) || overtimeOnLeaveDay(schedule, b, a)
  );
}

/** A rest day inside a stretch of leave is still free for overtime. */
function overtimeOnLeaveDay(
  schedule: Schedule,
  overtime: Claim,
  leave: Claim,
): boolean {
  return (
    overtime.type === 'overtime' &&
    isLeave(leave.type) &&
    leave.half === null &&
    inRange(overtime.from, leave) &&
    planFor(schedule, overtime.from).working
  );
}
