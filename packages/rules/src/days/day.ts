import {
  MINUTE,
  type Instant,
  type LocalDate,
  type Zone,
} from '../time/calendar';
import { lengthOf, wholeMinutes, without, type Span } from '../time/spans';
import { doubtsOn, type Doubt } from './doubts';
import { dueSpans, earlyMinutesOf, lateMinutesOf, workingSpans } from './due';
import { employedOn } from './employment';
import { tripOn, withoutActivity } from './facts';
import type { DayFigures } from './figures';
import { pairsOf } from './pairing';
import { statusOn, type DayStatus } from './status';
import { Timeline } from './timeline';

/** Nobody clocks on the very minute that their overtime begins or ends. */
const COVER_TOLERANCE = 15 * MINUTE;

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
  const { schedule } = timeline.facts;
  // Work done before a deactivation that same day still counts.
  const employed =
    timeline.planOn(date).employed ||
    (timeline.marksOn(date).length > 0 &&
      employedOn(schedule.employment, date));
  if (employed) return countDay(timeline, date);
  const blank = countDay(
    new Timeline(withoutActivity(schedule), timeline.now),
    date,
  );
  return { ...blank, status: 'off', employed };
}

function countDay(timeline: Timeline, date: LocalDate): Day {
  const { branchId, shift, working } = timeline.planOn(date);
  const due = timeline.dueOn(date);
  const trip = tripOn(timeline.facts, date);
  const marks = timeline.marksOn(date);
  const [first, last] = [marks[0], marks.at(-1)];
  const lastOut = last?.type === 'out' ? last.at : null;
  const worked = workedSpans(timeline, date);
  const { status, until } = statusOn(timeline, date, worked);
  const overtime = timeline.facts.overtime.filter(span => span.date === date);
  const lateMinutes = due ? lateMinutesOf(due, marks) : 0;

  const leave = timeline
    .leaveOn(date)
    // Being present gives a full day back.
    .filter(({ half }) => half !== null || status !== 'present')
    .map(({ requestId, kind, half }) => ({
      requestId,
      kind,
      days: half ? 0.5 : 1,
    }));
  const leaveDays = leave.reduce((sum, taken) => sum + taken.days, 0);

  const punchesDecide =
    last &&
    status !== 'working' &&
    status !== 'leave' &&
    !(working && trip?.mustClock === false);
  const doubts = punchesDecide ? doubtsOn(timeline, date) : [];
  // Someone who is out for lunch has not had a short day.
  const doubtedAfter =
    doubts.length > 0 && due && timeline.now <= due.end ? due.end : null;

  return {
    date,
    status,
    employed: true,
    branchId,
    tripZone: trip?.zone ?? null,
    shiftId: shift?.id ?? null,
    firstIn: first?.type === 'in' ? first.at : null,
    lastOut,
    scheduledDays: Number(shift !== null),
    presentDays: Number(status === 'present'),
    lateDays: Number(lateMinutes > 0),
    lateMinutes,
    earlyLeaveMinutes: due && lastOut ? earlyMinutesOf(due, lastOut) : 0,
    absentDays: status === 'absent' ? 1 - leaveDays : 0,
    incompleteDays: Number(status === 'incomplete'),
    reviewDays: Number(status === 'review'),
    workedMinutes: wholeMinutes(lengthOf(worked)),
    overtimeMinutes: wholeMinutes(
      lengthOf(timeline.outsideShifts(date, overtime)),
    ),
    leaveDays,
    tripDays: trip && status === 'present' ? 1 - leaveDays : 0,
    permitMinutes: due?.excused.length
      ? wholeMinutes(lengthOf(workingSpans(due)) - lengthOf(dueSpans(due)))
      : 0,
    leave,
    uncoveredOvertime: overtime
      .filter(span => !isCovered(timeline, date, span))
      .map(span => span.start),
    doubts: doubtedAfter ? [] : doubts,
    confirmed: false,
    corrected: marks.some(mark => mark.punchId === null),
    changesAt: until ?? doubtedAfter,
  };
}

const breaksOn = (timeline: Timeline, date: LocalDate): Span[] => {
  const pause = timeline.planOn(date).shift?.break;
  return pause ? [pause] : [];
};

/** A date's counted work: from each in to its out, less the shift's break. */
export function workedSpans(
  timeline: Timeline,
  date: LocalDate,
): readonly Span[] {
  return without(pairsOf(timeline.marksOn(date)), breaksOn(timeline, date));
}

/** When the person should be at work on a date: the shift, less its break, leave and permits. */
export function expectedSpans(
  timeline: Timeline,
  date: LocalDate,
): readonly Span[] {
  return dueSpans(timeline.dueOn(date));
}

function isCovered(
  timeline: Timeline,
  date: LocalDate,
  overtime: Span,
): boolean {
  const paid = timeline.outsideShifts(date, [overtime]);
  const missing = lengthOf(
    without(paid, [
      ...workedSpans(timeline, date),
      ...breaksOn(timeline, date),
    ]),
  );
  return (
    missing === 0 || (missing <= COVER_TOLERANCE && missing < lengthOf(paid))
  );
}
