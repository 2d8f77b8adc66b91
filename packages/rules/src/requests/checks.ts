import type { Day } from '../days/day';
import { planFor, type Schedule } from '../days/schedule';
import { DAY, HOUR, instantAt, type Instant } from '../time/calendar';
import { availableOf, costIn, shortYear, type YearBalance } from './balance';
import {
  claimsClash,
  isLeave,
  leaveCosts,
  overtimeSpan,
  sumDays,
  type Claim,
  type RequestType,
} from './claim';
import { overlapsShift } from './overtime';

/** What the company has set for one of its own kinds of leave. */
export interface KindLimits {
  maxDays: number | null;
  attachmentRequired: boolean;
}

export interface ClaimContext {
  now: Instant;
  schedule: Schedule;
  /** The person's other pending and approved requests. */
  others: readonly (Claim & { approved: boolean })[];
  /** The years that annual leave draws on, without the request itself. */
  balances: readonly YearBalance[];
  kind?: KindLimits;
  /** The day that a correction is about. */
  day?: Pick<Day, 'firstIn' | 'lastOut'>;
}

export interface ClaimRefusal {
  reason:
    | 'not_employed'
    | 'no_working_days'
    | 'kind_limit'
    | 'overlaps_shift'
    | 'correction_future'
    | 'correction_date'
    | 'correction_order'
    | 'overlap'
    | 'balance';
  values?: Record<string, string | number>;
}

type Check = (claim: Claim, context: ClaimContext) => ClaimRefusal | undefined;

/** An early shift's window opens on the evening before its date. */
const EARLIEST_BEFORE_MIDNIGHT = 4 * HOUR;

/** The first rule that a request breaks. Its final approval asks again. */
export function claimRefusal(
  claim: Claim,
  context: ClaimContext,
): ClaimRefusal | undefined {
  return (
    hasWorkingDays(claim, context) ??
    withinEmployment(claim, context) ??
    outsideShifts(claim, context) ??
    correctsItsDay(claim, context) ??
    standsAlone(claim, context) ??
    fitsBalance(claim, context)
  );
}

export function needsAttachment(
  type: RequestType,
  days: number,
  kind?: KindLimits,
): boolean {
  return type === 'sick' ? days > 1 : (kind?.attachmentRequired ?? false);
}

const hasWorkingDays: Check = (claim, { schedule, kind }) => {
  if (!isLeave(claim.type)) return undefined;
  const days = sumDays(leaveCosts(schedule, claim));
  if (days === 0) return { reason: 'no_working_days' };
  const limit = kind?.maxDays ?? Infinity;
  return days > limit
    ? { reason: 'kind_limit', values: { days, limit } }
    : undefined;
};

const withinEmployment: Check = (claim, { schedule }) => {
  const { joinDate, leaveDate } = schedule.employment;
  return claim.to < joinDate || (leaveDate !== null && claim.from > leaveDate)
    ? { reason: 'not_employed' }
    : undefined;
};

const outsideShifts: Check = (claim, { schedule }) => {
  const span = overtimeSpan(claim);
  return span && overlapsShift(schedule, claim.from, span)
    ? { reason: 'overlaps_shift' }
    : undefined;
};

const correctsItsDay: Check = (claim, { now, schedule, day }) => {
  if (claim.type !== 'correction') return undefined;
  const { zone } = planFor(schedule, claim.from);
  const midnight = instantAt(claim.from, '00:00', zone);
  const times = [claim.startAt, claim.endAt].filter(at => at !== null);
  const onItsDate = (at: Instant): boolean =>
    at >= midnight - EARLIEST_BEFORE_MIDNIGHT && at < midnight + 2 * DAY;
  if (!times.every(onItsDate)) return { reason: 'correction_date' };
  if (times.some(at => at > now)) return { reason: 'correction_future' };
  const inAt = claim.startAt ?? day?.firstIn ?? -Infinity;
  const outAt = claim.endAt ?? day?.lastOut ?? Infinity;
  return inAt < outAt ? undefined : { reason: 'correction_order' };
};

const standsAlone: Check = (claim, { schedule, others }) => {
  const clash = others
    // An approved correction can itself be corrected.
    .filter(other => !(other.type === 'correction' && other.approved))
    .find(other => claimsClash(schedule, claim, other));
  return (
    clash && {
      reason: 'overlap',
      values: { date: clash.from > claim.from ? clash.from : claim.from },
    }
  );
};

const fitsBalance: Check = (claim, { schedule, balances }) => {
  if (claim.type !== 'annual') return undefined;
  const costs = leaveCosts(schedule, claim);
  const short = shortYear(balances, costs);
  return (
    short && {
      reason: 'balance',
      values: {
        year: short.year,
        days: costIn(short.year, costs),
        available: Math.max(0, availableOf(short)),
      },
    }
  );
};
