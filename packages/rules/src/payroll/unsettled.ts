// What an unsettled day's facts suggest for mending it. HR sees each suggestion, and decides.
import { expectedSpans, workedSpans, type Day } from '../days/day';
import { shiftWorked } from '../days/doubts';
import { shiftOn, type DayPlan } from '../days/schedule';
import type { Timeline } from '../days/timeline';
import { HOUR, MINUTE, addDays, type Instant } from '../time/calendar';
import { between, hullOf, without, type Span } from '../time/spans';

/** A punch this near to a shift's start or end is the arrival or the departure, and no sign of a missing one. */
const NEAR = 2 * HOUR;
/** Nobody is paid for arriving a little early or leaving a little late. */
const LEAST_OVERTIME = 30 * MINUTE;

/** The law pays all work on a public holiday as overtime, yet only approved hours are exported. */
export function isUnpaidHolidayWork(
  day: Pick<Day, 'firstIn' | 'lastOut' | 'overtimeMinutes'>,
  plan: Pick<DayPlan, 'holiday'>,
): boolean {
  const worked = day.firstIn !== null || day.lastOut !== null;
  return worked && plan.holiday !== null && day.overtimeMinutes === 0;
}

function beginsWithLastNight(timeline: Timeline, { date }: Day): boolean {
  const before = timeline.planOn(addDays(date, -1));
  const id = shiftWorked(timeline, before.date);
  const [first] = timeline.marksOn(date);
  if (!id || !first) return false;
  return (
    first.at <= shiftOn(timeline.facts.schedule.calendar, id, before).end + NEAR
  );
}

/** The due times of a day's in and out, where no punch stands for them. Work in another shift gets none. */
export function shiftTimeFor(
  timeline: Timeline,
  day: Day,
): { inAt: Instant | null; outAt: Instant | null } | null {
  const due = hullOf(null, expectedSpans(timeline, day.date));
  if (!due || timeline.now <= due.end) return null;
  if (day.status === 'absent') return { inAt: due.start, outAt: due.end };

  const marks = timeline.marksOn(day.date);
  const [first, last] = [marks[0], marks.at(-1)];
  const lacking =
    day.status === 'incomplete' || day.doubts.includes('unpaired_scans');
  if (!first || !last || !lacking) return null;
  if (day.doubts.includes('other_shift') || beginsWithLastNight(timeline, day))
    return null;
  const inAt =
    first.at > due.start + (first.type === 'in' ? NEAR : 0) ? due.start : null;
  const outAt =
    last.at < due.end - (last.type === 'out' ? NEAR : 0) ? due.end : null;
  // A real late arrival or early departure stays, so only the end that the day lacks is filled.
  const times =
    day.status === 'incomplete'
      ? {
          inAt: day.firstIn === null ? inAt : null,
          outAt: day.lastOut === null ? outAt : null,
        }
      : { inAt, outAt };
  return times.inAt === null && times.outAt === null ? null : times;
}

const toWholeMinutes = ({ start, end }: Span): Span => ({
  start: start - (start % MINUTE),
  end: end - (end % MINUTE),
});

/**
 * The overtime that a finished day's punches bear out: the worked part of what they leave
 * uncovered, or where none was asked for, the work outside the shift, and on a holiday inside it too.
 */
export function overtimeWorked(timeline: Timeline, day: Day): Span[] | null {
  if (['incomplete', 'working', 'upcoming'].includes(day.status)) return null;
  const worked = workedSpans(timeline, day.date).map(toWholeMinutes);
  const lasts = ({ start, end }: Span): boolean =>
    end - start >= LEAST_OVERTIME;
  const asked = timeline.askedOvertimeOn(day.date);
  if (day.uncoveredOvertime.length > 0) {
    return asked
      .filter(({ start }) => day.uncoveredOvertime.includes(start))
      .flatMap(({ start, end }) => between(worked, start, end))
      .filter(lasts);
  }
  if (
    asked.length > 0 ||
    day.leaveDays > 0 ||
    day.doubts.includes('other_shift')
  )
    return null;
  const { shift, holiday, working } = timeline.planOn(day.date);
  // With no shift, a working day has no hours that could be exceeded.
  if (working && !shift && holiday === null) return null;
  const hours = [
    ...(shift && holiday !== null
      ? between(worked, shift.start, shift.end)
      : []),
    ...without(worked, shift ? [shift] : []).filter(lasts),
  ];
  return hours.length > 0 ? hours.sort((a, b) => a.start - b.start) : null;
}
