import type { Day } from '../days/day';
import { employedIn } from '../days/employment';
import type { Schedule } from '../days/schedule';
import { DAY, HOUR, instantAt, type Instant } from '../time/calendar';
import { daysInARow } from './adjoining';
import {
  claimedSpan,
  claimsClash,
  leaveCosts,
  spansOverlap,
  sumDays,
  takesOver,
  type Claim,
  type StandingClaim,
} from './claim';
import { overlapsShift, type Plans } from './overtime';
import { covers, isLeave, type RequestType } from './types';

/** What the company has set for one of its own kinds of leave. */
export interface KindLimits {
  maxDays: number | null;
  attachmentRequired: boolean;
}

export interface ClaimContext {
  now: Instant;
  schedule: Schedule;
  plans: Plans;
  /** The person's other pending and approved requests. */
  others: readonly StandingClaim[];
  kind?: KindLimits;
  /** A shift worker's roster does not reach all of its dates yet. */
  beyondRoster?: boolean;
  /** The day that a correction is about. */
  day?: Pick<Day, 'firstIn' | 'lastOut'>;
}

export interface ClaimRefusal {
  reason:
    | 'not_employed'
    | 'no_working_days'
    | 'kind_limit'
    | 'kind_limit_in_a_row'
    | 'overlaps_shift'
    | 'outside_shift'
    | 'whole_shift'
    | 'correction_future'
    | 'correction_date'
    | 'correction_order'
    | 'correction_too_long'
    | 'overlap';
  values?: Record<string, string | number>;
}

type Check = (claim: Claim, context: ClaimContext) => ClaimRefusal | undefined;

/** An early shift's window opens on the evening before its date. */
const EARLIEST_BEFORE_MIDNIGHT = 4 * HOUR;
/** The room that a shift's window leaves around it. */
const MOST_BESIDE_SHIFT = 10 * HOUR;

/** The first rule that a request breaks. Its final approval asks again. */
export function claimRefusal(
  claim: Claim,
  context: ClaimContext,
): ClaimRefusal | undefined {
  return (
    withinEmployment(claim, context) ??
    hasWorkingDays(claim, context) ??
    withinKindLimit(claim, context) ??
    outsideShifts(claim, context) ??
    partOfShift(claim, context) ??
    correctsItsDay(claim, context) ??
    standsAlone(claim, context) ??
    withinKindLimitInARow(claim, context)
  );
}

/** `days` are the days in a row, those of adjoining requests included. */
export function needsAttachment(
  type: RequestType,
  days: number,
  kind?: KindLimits,
): boolean {
  return type === 'sick' ? days > 1 : (kind?.attachmentRequired ?? false);
}

const withinEmployment: Check = (claim, { schedule }) =>
  covers(claim, 'request') || employedIn(schedule.employment, claim)
    ? undefined
    : { reason: 'not_employed' };

const hasWorkingDays: Check = (claim, { schedule, beyondRoster, others }) =>
  !isLeave(claim.type) ||
  beyondRoster ||
  leaveCosts(schedule, claim).length > 0 ||
  others.some(other => !isLeave(other.type) && takesOver(claim, other))
    ? undefined
    : { reason: 'no_working_days' };

const withinKindLimit: Check = (claim, { schedule, kind }) => {
  const limit = kind?.maxDays ?? Infinity;
  const days = sumDays(leaveCosts(schedule, claim));
  return days > limit
    ? { reason: 'kind_limit', values: { days, limit } }
    : undefined;
};

const withinKindLimitInARow: Check = (claim, { schedule, kind, others }) => {
  const limit = kind?.maxDays;
  if (!limit) return undefined;
  const days = daysInARow(schedule, claim, others);
  return days > limit
    ? { reason: 'kind_limit_in_a_row', values: { days, limit } }
    : undefined;
};

const outsideShifts: Check = (claim, { plans }) => {
  const span = covers(claim, 'extra hours') && claimedSpan(claim);
  return span && overlapsShift(plans, claim.from, span)
    ? { reason: 'overlaps_shift' }
    : undefined;
};

const partOfShift: Check = (claim, { plans, beyondRoster }) => {
  const span = covers(claim, 'shift hours') && claimedSpan(claim);
  if (!span) return undefined;
  const { shift, working } = plans.planOn(claim.from);
  if (shift ? !spansOverlap(shift, span) : !working)
    return beyondRoster ? undefined : { reason: 'outside_shift' };
  return shift && span.start <= shift.start && span.end >= shift.end
    ? { reason: 'whole_shift' }
    : undefined;
};

const correctsItsDay: Check = (claim, { now, plans, day }) => {
  if (!covers(claim, 'punches')) return undefined;
  const { zone, shift } = plans.planOn(claim.from);
  const midnight = instantAt(claim.from, '00:00', zone);
  const times = [claim.startAt, claim.endAt].filter(at => at !== null);
  const onItsDate = (at: Instant): boolean =>
    at >= midnight - EARLIEST_BEFORE_MIDNIGHT && at < midnight + 2 * DAY;
  if (!times.every(onItsDate)) return { reason: 'correction_date' };
  if (times.some(at => at > now)) return { reason: 'correction_future' };
  const inAt = claim.startAt ?? day?.firstIn ?? null;
  const outAt = claim.endAt ?? day?.lastOut ?? null;
  if (inAt === null || outAt === null) return undefined;
  if (inAt >= outAt) return { reason: 'correction_order' };
  const planned = shift ? shift.end - shift.start : 0;
  return outAt - inAt > Math.max(DAY, planned + MOST_BESIDE_SHIFT)
    ? {
        reason: 'correction_too_long',
        values: { hours: Math.floor((outAt - inAt) / HOUR) },
      }
    : undefined;
};

const standsAlone: Check = (claim, { schedule, others }) => {
  const clash = others
    // Once approved, these have done their work, and a later one may change the same thing again.
    .filter(
      other =>
        !(other.approved && covers(other, 'punches', 'shifts', 'request')),
    )
    .find(
      other => claimsClash(schedule, claim, other) && !takesOver(claim, other),
    );
  return (
    clash && {
      reason: 'overlap',
      values: { date: clash.from > claim.from ? clash.from : claim.from },
    }
  );
};
