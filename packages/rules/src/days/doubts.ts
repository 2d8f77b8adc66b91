import { HOUR, addDays, type LocalDate } from '../time/calendar';
import { between, lengthOf, without, type Span } from '../time/spans';
import { dueSpans, returnFromBreak, type DueHours } from './due';
import type { Mark } from './facts';
import { betterShift, nightAcross } from './other-shift';
import { lacksAPunch, pairsOf } from './pairing';
import type { Timeline } from './timeline';
import { usualShiftIds } from './usual-shifts';

/** Why a day's figures may not be what really happened. A doubt changes no figure. */
export const DOUBTS = [
  'unpaired_scans',
  'other_shift',
  'short_day',
  'long_day',
  'break_not_clocked',
  'night_before',
] as const;
export type Doubt = (typeof DOUBTS)[number];

/** The share of the due hours that may be missing. Half a day is what a forgotten pair of scans leaves. */
const MOST_MISSING = 0.35;
const LONGEST_ABSENCE = 2 * HOUR;
/** Time at work outside the shift and its overtime, on a day with a shift and on one without. */
const MOST_UNASKED = { shift: 5 * HOUR, none: 13 * HOUR };
const SMALL_HOURS = 4 * HOUR;

/** A day with a first in and a last out. */
interface Attendance {
  timeline: Timeline;
  date: LocalDate;
  marks: readonly Mark[];
  firstIn: Mark;
  lastOut: Mark;
  atWork: readonly Span[];
  due: DueHours | null;
}

/** What lies before a corrected in or after a corrected out has been vouched for. */
function isShort({ due, firstIn, lastOut, atWork }: Attendance): boolean {
  const hours = dueSpans(due);
  const missing = between(
    without(hours, atWork),
    firstIn.punchId === null ? firstIn.at : -Infinity,
    lastOut.punchId === null ? lastOut.at : Infinity,
  );
  return (
    lengthOf(missing) > MOST_MISSING * lengthOf(hours) ||
    between(missing, firstIn.at, lastOut.at).some(
      ({ start, end }) => end - start > LONGEST_ABSENCE,
    )
  );
}

function isLong({
  timeline,
  date,
  firstIn,
  lastOut,
  atWork,
}: Attendance): boolean {
  const { shift } = timeline.planOn(date);
  const hours = shift ?? timeline.usualWindowOn(date);
  const accounted = [...timeline.askedOvertimeOn(date)];
  if (hours ?? (firstIn.punchId === null && lastOut.punchId === null)) {
    accounted.push({
      start: hours && firstIn.punchId !== null ? hours.start : firstIn.at,
      end: hours && lastOut.punchId !== null ? hours.end : lastOut.at,
    });
  }
  return (
    lengthOf(without(atWork, accounted)) >
    (hours ? MOST_UNASKED.shift : MOST_UNASKED.none)
  );
}

function skippedBreak({ due, marks, firstIn, lastOut }: Attendance): boolean {
  return (
    due?.break?.clocked === true &&
    firstIn.at < due.break.start &&
    lastOut.at > due.break.end &&
    marks.some(mark => mark.punchId !== null) &&
    !returnFromBreak(due, marks)
  );
}

/** A shift worker's scans that begin in the small hours of a free date, and fit none of their shifts. */
function endsANight({ timeline, date, firstIn }: Attendance): boolean {
  return (
    firstIn.scanned &&
    !(timeline.windowOn(date) ?? timeline.usualWindowOn(date)) &&
    firstIn.at - timeline.endOf(addDays(date, -1)) < SMALL_HOURS &&
    usualShiftIds(timeline.facts.schedule, date).length > 0
  );
}

/** Each explains those after it, so a day gets the first that fits. */
function faultOf(day: Attendance): Doubt | undefined {
  if (lacksAPunch(day.marks, day.timeline.windowOn(day.date)))
    return 'unpaired_scans';
  if (isShort(day)) return 'short_day';
  if (isLong(day)) return 'long_day';
  if (skippedBreak(day)) return 'break_not_clocked';
  return endsANight(day) ? 'night_before' : undefined;
}

interface Findings {
  fault?: Doubt;
  otherShiftId?: string;
}

function examine(timeline: Timeline, date: LocalDate): Findings {
  const marks = timeline.marksOn(date);
  const [firstIn, lastOut] = [marks[0], marks.at(-1)];
  const complete = firstIn?.type === 'in' && lastOut?.type === 'out';
  const fault = complete
    ? faultOf({
        timeline,
        date,
        marks,
        firstIn,
        lastOut,
        atWork: pairsOf(marks),
        due: timeline.dueOn(date),
      })
    : undefined;
  const sound = complete && !fault;
  return {
    fault,
    otherShiftId:
      betterShift(timeline, date) ??
      (sound ? undefined : nightAcross(timeline, date)),
  };
}

/** What looks wrong with a date's punches, once its shift is over. */
export function doubtsOn(timeline: Timeline, date: LocalDate): Doubt[] {
  const { fault, otherShiftId } = examine(timeline, date);
  return DOUBTS.filter(
    doubt => doubt === fault || (doubt === 'other_shift' && otherShiftId),
  );
}

/** The shift that a date's punches point to, where that is not the rostered one. */
export function shiftWorked(
  timeline: Timeline,
  date: LocalDate,
): string | undefined {
  return (
    examine(timeline, date).otherShiftId ??
    timeline.usualWindowOn(date)?.shiftId
  );
}
