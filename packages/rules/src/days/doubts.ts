import {
  HOUR,
  MINUTE,
  addDays,
  type Instant,
  type LocalDate,
} from '../time/calendar';
import { between, lengthOf, without, type Span } from '../time/spans';
import { dueSpans, type DueHours } from './due';
import type { Mark } from './facts';
import { ORDINARY_LATENESS, betterShift, nightAcross } from './other-shift';
import { isCorrected, pairsOf } from './pairing';
import { REPEAT_WITHIN } from './passages';
import type { Timeline } from './timeline';
import { FITS_WITHIN, SHORTEST_REST, usualShiftIds } from './usual-shifts';
import { EARLY_ARRIVAL } from './windows';

/** Why a day's figures may not be what really happened. A doubt changes no figure. */
export const DOUBTS = [
  'unpaired_scans',
  'other_shift',
  'short_day',
  'long_day',
  'break_not_clocked',
  'night_before',
  'morning_after',
] as const;
export type Doubt = (typeof DOUBTS)[number];

/** The share of the due hours that may be missing. Half a day is what a forgotten pair of scans leaves. */
const MOST_MISSING = 0.35;
const MEAL = HOUR;
/** An absence for less of a clocked break than this share was something else. */
const LEAST_OF_BREAK = 0.25;
const LONGEST_ABSENCE = 2 * HOUR;
/** Time at work outside the shift and its overtime, on a day with a shift and on one without. */
const MOST_UNASKED = { shift: 5 * HOUR, none: 13 * HOUR };
const SMALL_HOURS = 4 * HOUR;
/** Whoever finds the wrong button in the app presses both within this time. */
const BOTH_BUTTONS = 2 * MINUTE;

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

/** Whether two punches in a row betray that another was forgotten. */
function hidesAPunch(
  { timeline, date }: Attendance,
  before: Mark,
  mark: Mark,
): boolean {
  const apart = mark.at - before.at;
  if (before.type !== mark.type) {
    const { shift } = timeline.planOn(date);
    const atAnEnd = ({ start, end }: Span): boolean =>
      [start, end].some(at => Math.abs(at - mark.at) <= REPEAT_WITHIN);
    const partsShiftFromOvertime =
      mark.type === 'in' &&
      shift &&
      atAnEnd(shift) &&
      timeline.askedOvertimeOn(date).some(atAnEnd);
    return apart <= BOTH_BUTTONS && !partsShiftFromOvertime;
  }
  if (apart <= REPEAT_WITHIN) return false;
  // A corrected time only moves the app's punch beside it.
  return mark.type === 'in'
    ? !isCorrected(before) &&
        mark.at > (timeline.windowOn(date)?.arrivalUntil ?? 0)
    : !isCorrected(mark) || before.scanned;
}

function lacksAPunch(day: Attendance): boolean {
  return day.marks.some((mark, index) => {
    const before = day.marks[index - 1];
    return before !== undefined && hidesAPunch(day, before, mark);
  });
}

/** What lies before a corrected in or after a corrected out has been vouched for. */
function isShort({ due, firstIn, lastOut, atWork }: Attendance): boolean {
  const hours = dueSpans(due);
  const missing = between(
    without(hours, atWork),
    isCorrected(firstIn) ? firstIn.at : -Infinity,
    isCorrected(lastOut) ? lastOut.at : Infinity,
  );
  const absences = between(missing, firstIn.at, lastOut.at);
  const meal = due?.break ? 0 : Math.min(lengthOf(absences), MEAL);
  return (
    lengthOf(missing) - meal >
      Math.max(MOST_MISSING * lengthOf(hours), LONGEST_ABSENCE) ||
    lengthOf(between(missing, -Infinity, firstIn.at)) > ORDINARY_LATENESS ||
    lengthOf(between(missing, lastOut.at, Infinity)) > LONGEST_ABSENCE ||
    absences.some(({ start, end }) => end - start > LONGEST_ABSENCE)
  );
}

function isLong({
  timeline,
  date,
  firstIn,
  lastOut,
  atWork,
}: Attendance): boolean {
  if (isCorrected(firstIn) && isCorrected(lastOut)) return false;
  const unasked = without(atWork, timeline.askedOvertimeOn(date));
  const shift = timeline.planOn(date).shift ?? timeline.usualWindowOn(date);
  if (!shift) return lengthOf(unasked) > MOST_UNASKED.none;
  const vouched = {
    start: isCorrected(firstIn) ? firstIn.at : shift.start,
    end: isCorrected(lastOut) ? lastOut.at : shift.end,
  };
  return lengthOf(without(unasked, [vouched])) > MOST_UNASKED.shift;
}

function skippedBreak({ due, marks, atWork }: Attendance): boolean {
  if (!due?.break?.clocked || marks.every(isCorrected)) return false;
  const pause = [due.break];
  return lengthOf(without(pause, atWork)) < LEAST_OF_BREAK * lengthOf(pause);
}

const isDueBy = (at: Instant, hours?: Span | null): boolean =>
  at >= (hours?.start ?? Infinity) - EARLY_ARRIVAL;

/** A date's first punch, long before its shift or overtime, or with neither. */
function comesUnasked(timeline: Timeline, { at, date }: Mark): boolean {
  return (
    !isDueBy(at, timeline.windowOn(date)) &&
    !timeline.askedOvertimeOn(date).some(hours => isDueBy(at, hours))
  );
}

/** A first punch that the date's own hours do not explain, and that a night begun on the eve would. */
function endsANight({ timeline, date, firstIn }: Attendance): boolean {
  const { at } = firstIn;
  if (isCorrected(firstIn))
    return timeline.marks.some(
      mark => mark.date === date && mark.at < at - SHORTEST_REST,
    );
  if (!comesUnasked(timeline, firstIn)) return false;
  const eve = addDays(date, -1);
  const before = timeline.marksOn(eve);
  const last = before.at(-1);
  if (last && at - last.at <= SMALL_HOURS) return true;
  if (last && before.length % 2 === 1) {
    const latestOut = Math.max(
      last.at + SHORTEST_REST,
      timeline.closesAfter(last) + FITS_WITHIN,
    );
    if (at <= latestOut || nightAcross(timeline, eve)) return true;
  }
  return (
    at < timeline.endOf(eve) + SMALL_HOURS &&
    !isDueBy(at, timeline.usualWindowOn(date)) &&
    usualShiftIds(timeline.facts.schedule, date).length > 0
  );
}

/** The same, seen from the eve: the next date begins with a punch that this day's work would explain. */
function runsOn({ timeline, date, lastOut }: Attendance): boolean {
  const after = timeline.marksOn(addDays(date, 1));
  const [next] = after;
  if (!next || isCorrected(next) || isCorrected(lastOut)) return false;
  const soon = after.length % 2 === 1 ? SHORTEST_REST : SMALL_HOURS;
  return (
    !keptToItsHours(timeline, date) &&
    comesUnasked(timeline, next) &&
    (next.at - lastOut.at <= soon || nightAcross(timeline, date) !== undefined)
  );
}

/** Each explains those after it, so a day gets the first that fits. */
function faultOf(day: Attendance): Doubt | undefined {
  if (lacksAPunch(day)) return 'unpaired_scans';
  if (isShort(day)) return 'short_day';
  if (isLong(day)) return 'long_day';
  if (skippedBreak(day)) return 'break_not_clocked';
  if (endsANight(day)) return 'night_before';
  return runsOn(day) ? 'morning_after' : undefined;
}

/** An in and an out near the two ends of the date's own hours: no punch of the next date changes how it reads. */
export function keptToItsHours(timeline: Timeline, date: LocalDate): boolean {
  const marks = timeline.marksOn(date);
  const [first, last] = [marks[0], marks.at(-1)];
  const hours = timeline.windowOn(date) ?? timeline.usualWindowOn(date);
  return (
    hours !== undefined &&
    first?.type === 'in' &&
    last?.type === 'out' &&
    Math.abs(first.at - hours.start) <= FITS_WITHIN &&
    Math.abs(last.at - hours.end) <= FITS_WITHIN
  );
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
  const sound = complete && (!fault || keptToItsHours(timeline, date));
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
  const doubts: Doubt[] = fault ? [fault] : [];
  return otherShiftId ? ['other_shift', ...doubts] : doubts;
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
