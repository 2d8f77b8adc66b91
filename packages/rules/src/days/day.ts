import {
  MINUTE,
  dateAt,
  inRange,
  instantAt,
  type Instant,
  type LocalDate,
  type Zone,
} from '../time/calendar';
import type { Facts, LeaveFact } from './facts';
import type { DayFigures } from './figures';
import type { Doubt } from './doubts';
import { midpoint, wholeMinutes, type Span } from '../time/spans';
import type { DayPlan } from './schedule';
import type { Mark, Timeline } from './timeline';

export const DAY_STATUSES = [
  'incomplete',
  'review',
  'present',
  'leave',
  'absent',
  'off',
  'holiday',
  'working',
  'upcoming',
] as const;
export type DayStatus = (typeof DAY_STATUSES)[number];

export interface LeaveTaken {
  requestId: string;
  kind: string;
  days: number;
}

export interface Day extends DayFigures {
  date: LocalDate;
  status: DayStatus;
  /** False outside employment, where nothing counts and the day shows as blank. */
  employed: boolean;
  branchId: string;
  /** The zone of a trip, which stands in for the branch's. */
  tripZone: Zone | null;
  shiftId: string | null;
  firstIn: Instant | null;
  lastOut: Instant | null;
  leave: LeaveTaken[];
  /** The start of each approved overtime that the punches do not bear out. */
  uncoveredOvertime: Instant[];
  doubts: Doubt[];
  /** HR has marked the day as right, which clears its doubts until it changes. */
  confirmed: boolean;
  corrected: boolean;
  /** The day must be derived again after this instant, even if no fact changes. */
  changesAt: Instant | null;
}

/** The one place where punches, the roster and approved requests become a day. */
export function dayOn(timeline: Timeline, date: LocalDate): Day {
  const { facts, now } = timeline;
  const plan = timeline.planOn(date);
  const marks = countedMarks(timeline, date);
  const leave = plan.working
    ? facts.leave.filter(fact => inRange(date, fact))
    : [];
  const wholeDayOff = leave.length > 1 || leave[0]?.half === null;
  const expected = wholeDayOff ? null : expectedHours(plan, leave[0]);

  const [first, last] = [marks[0], marks.at(-1)];
  const firstIn = first?.type === 'in' ? first : undefined;
  const lastOut = last?.type === 'out' ? last : undefined;
  const { status, until } = last
    ? punchedStatus(firstIn, lastOut, timeline.closesAfter(last), now)
    : unpunchedStatus(facts, plan, wholeDayOff, expected, now);
  const graceMin = plan.shift?.graceMin ?? 0;
  const givenBack = status === 'present' && wholeDayOff;

  const day = {
    date,
    status,
    branchId: plan.branchId,
    shiftId: plan.shift?.id ?? null,
    firstIn: firstIn?.at ?? null,
    lastOut: lastOut?.at ?? null,
    lateMinutes:
      expected && firstIn
        ? wholeMinutes(firstIn.at - expected.start - graceMin * MINUTE)
        : 0,
    earlyLeaveMinutes:
      expected && lastOut ? wholeMinutes(expected.end - lastOut.at) : 0,
    workedMinutes: wholeMinutes(
      pairsOf(marks).reduce((sum, { start, end }) => sum + end - start, 0),
    ),
    overtimeMinutes: facts.overtime
      .filter(span => span.date === date)
      .reduce((sum, span) => sum + wholeMinutes(span.end - span.start), 0),
    leave: leave
      .filter(fact => !(givenBack && fact.half === null))
      .map(({ requestId, kind, half }) => ({
        requestId,
        kind,
        days: half ? 0.5 : 1,
      })),
    corrected: marks.some(mark => mark.punchId === null),
    changesAt: until ?? null,
  };
  return {
    ...day,
    employed: plan.employed || last !== undefined,
    tripZone: null,
    uncoveredOvertime: [],
    doubts: [],
    confirmed: false,
    scheduledDays: Number(plan.shift !== null),
    presentDays: Number(status === 'present'),
    lateDays: Number(day.lateMinutes > 0),
    absentDays: Number(status === 'absent'),
    incompleteDays: Number(status === 'incomplete'),
    reviewDays: Number(status === 'review'),
    leaveDays: day.leave.reduce((sum, taken) => sum + taken.days, 0),
    tripDays: 0,
    permitMinutes: 0,
  };
}

interface Verdict {
  status: DayStatus;
  until?: Instant;
}

function punchedStatus(
  firstIn: Mark | undefined,
  lastOut: Mark | undefined,
  closes: Instant,
  now: Instant,
): Verdict {
  if (firstIn && lastOut) {
    return {
      status: firstIn.flagged || lastOut.flagged ? 'review' : 'present',
    };
  }
  return now > closes
    ? { status: 'incomplete' }
    : { status: 'working', until: closes };
}

function unpunchedStatus(
  facts: Facts,
  plan: DayPlan,
  wholeDayOff: boolean,
  expected: Span | null,
  now: Instant,
): Verdict {
  if (wholeDayOff) return { status: 'leave' };
  if (!plan.working) return { status: plan.holiday ? 'holiday' : 'off' };
  if (plan.date < facts.schedule.calendar.startsOn) return { status: 'off' };
  if (plan.shift && expected) {
    return now > plan.shift.end
      ? { status: 'absent' }
      : { status: 'upcoming', until: plan.shift.end };
  }
  return dateAt(now, plan.zone) > plan.date
    ? { status: 'off' }
    : {
        status: 'upcoming',
        until: instantAt(plan.date, '24:00', plan.zone) - 1,
      };
}

/** Half a day of leave moves the expected start or end to the shift's midpoint. */
function expectedHours({ shift }: DayPlan, leave?: LeaveFact): Span | null {
  if (!shift) return null;
  return {
    start: leave?.half === 'first' ? midpoint(shift) : shift.start,
    end: leave?.half === 'second' ? midpoint(shift) : shift.end,
  };
}

/** A date's marks. A corrected in overrules what came before it, and a corrected out what came after. */
export function countedMarks(
  timeline: Timeline,
  date: LocalDate,
): readonly Mark[] {
  const marks = timeline.marksOn(date);
  const { corrections } = timeline.facts;
  const corrected = marks.filter(mark => mark.punchId === null);
  if (corrected.length === 0) return marks;
  const askedAt = Math.max(
    ...corrections.filter(fact => fact.date === date).map(fact => fact.askedAt),
  );
  const overruled = (mark: Mark): boolean =>
    mark.punchId !== null &&
    mark.at <= askedAt &&
    corrected.some(({ type, at }) =>
      type === 'in' ? mark.at <= at : mark.at >= at,
    );
  return marks.filter(mark => !overruled(mark));
}

/** The stretches from an in to an out. Of two ins in a row the first counts, and of two outs the last. */
export function pairsOf(marks: readonly Mark[]): Span[] {
  const pairs: Span[] = [];
  let start: Instant | undefined;
  marks.forEach((mark, index) => {
    if (mark.type === 'in') {
      start ??= mark.at;
    } else if (start !== undefined && marks[index + 1]?.type !== 'out') {
      pairs.push({ start, end: mark.at });
      start = undefined;
    }
  });
  return pairs;
}
