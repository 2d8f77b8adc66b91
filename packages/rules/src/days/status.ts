import { HOUR, type Instant, type LocalDate } from '../time/calendar';
import { lengthOf, type Span } from '../time/spans';
import { isWholeDay, workingSpans } from './due';
import { tripOn } from './facts';
import type { Timeline } from './timeline';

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

/** What a day with no shift is measured by. */
const FULL_DAY = 8 * HOUR;

export interface Verdict {
  status: DayStatus;
  /** It may change after this instant, with no new fact. */
  until?: Instant;
}

export function statusOn(
  timeline: Timeline,
  date: LocalDate,
  worked: readonly Span[],
): Verdict {
  const { working, shift } = timeline.planOn(date);
  const punched = punchedStatus(timeline, date);
  const until = punched?.until;
  if (isWholeDay(timeline.leaveOn(date))) {
    const fullDay = shift ? lengthOf(workingSpans(shift)) : FULL_DAY;
    const paired =
      punched?.status === 'present' || punched?.status === 'review';
    return paired && lengthOf(worked) >= fullDay / 2
      ? punched
      : { status: 'leave', until };
  }
  if (working && tripOn(timeline.facts, date)?.mustClock === false)
    return { status: 'present', until };
  return punched ?? unpunchedStatus(timeline, date);
}

function punchedStatus(
  timeline: Timeline,
  date: LocalDate,
): Verdict | undefined {
  const marks = timeline.marksOn(date);
  const [first, last] = [marks[0], marks.at(-1)];
  if (!first || !last) return undefined;
  if (first.type === 'in' && last.type === 'out')
    return { status: first.flagged || last.flagged ? 'review' : 'present' };
  const closes = timeline.closesAfter(last);
  return timeline.now > closes
    ? { status: 'incomplete' }
    : { status: 'working', until: closes };
}

function unpunchedStatus(timeline: Timeline, date: LocalDate): Verdict {
  const { working, holiday, shift } = timeline.planOn(date);
  if (!working) return { status: holiday ? 'holiday' : 'off' };
  if (date < timeline.facts.schedule.calendar.startsOn)
    return { status: 'off' };
  const until = shift?.end ?? timeline.endOf(date);
  if (timeline.now <= until) return { status: 'upcoming', until };
  return { status: shift ? 'absent' : 'off' };
}
