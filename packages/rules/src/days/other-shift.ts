import {
  MINUTE,
  addDays,
  type Instant,
  type LocalDate,
} from '../time/calendar';
import { hullOf, type Span } from '../time/spans';
import { dueSpans } from './due';
import { shiftOn } from './schedule';
import type { PlannedShift } from './shifts';
import type { Timeline } from './timeline';
import { FITS_WITHIN } from './usual-shifts';
import { EARLY_ARRIVAL } from './windows';

/** Traffic and errands make people this late. Past it, a forgotten punch is as likely. */
export const ORDINARY_LATENESS = 150 * MINUTE;
/** People come and go this far from their shift's times every day. */
const ON_TIME = 30 * MINUTE;
/** By how much another shift must be nearer, over both ends. */
const FAR_BETTER = 30 * MINUTE;

const distanceTo = (at: Instant, from: Instant, to: Instant): number =>
  Math.max(0, from - at, at - to);

const overBothEnds = (stay: Span, shift: Span): number =>
  Math.abs(stay.start - shift.start) + Math.abs(stay.end - shift.end);

/** Of the company's other shifts that one of some stays could be, the nearest. */
function nearestShift(
  timeline: Timeline,
  date: LocalDate,
  stays: readonly Span[],
): PlannedShift | undefined {
  const { calendar } = timeline.facts.schedule;
  const plan = timeline.planOn(date);
  let best: PlannedShift | undefined;
  let least = Infinity;
  for (const id of calendar.shifts.keys()) {
    if (id === plan.shift?.id) continue;
    const shift = shiftOn(calendar, id, plan);
    for (const stay of stays) {
      const fits =
        stay.start >= shift.start - FITS_WITHIN &&
        stay.start <= shift.start + ORDINARY_LATENESS &&
        Math.abs(stay.end - shift.end) <= FITS_WITHIN;
      if (fits && overBothEnds(stay, shift) < least)
        [best, least] = [shift, overBothEnds(stay, shift)];
    }
  }
  return best;
}

/** The shift that a rostered date's first and last punch fit far better than its own. */
export function betterShift(
  timeline: Timeline,
  date: LocalDate,
): string | undefined {
  const marks = timeline.marksOn(date);
  const [first, last] = [marks[0], marks.at(-1)];
  const least = hullOf(null, dueSpans(timeline.dueOn(date)));
  const most = hullOf(
    timeline.planOn(date).shift,
    timeline.askedOvertimeOn(date),
  );
  if (!first || !last || first === last || !least || !most) return undefined;
  const offStart = distanceTo(first.at, most.start, least.start);
  const offEnd = distanceTo(last.at, least.end, most.end);
  const offBothEnds = Math.min(offStart, offEnd) > ON_TIME;
  // Staying on, however long, is no sign of another shift.
  const hoursOff = Math.max(offStart, least.end - last.at) > FITS_WITHIN;
  const tooEarly = first.at < most.start - EARLY_ARRIVAL;
  if (!offBothEnds && !hoursOff && !tooEarly) return undefined;
  const stay = { start: first.at, end: last.at };
  const other = nearestShift(timeline, date, [stay]);
  if (!other) return undefined;
  const cameForIt =
    tooEarly &&
    distanceTo(first.at, other.start - EARLY_ARRIVAL, other.start + ON_TIME) ===
      0;
  const farBetter = overBothEnds(stay, other) < offStart + offEnd - FAR_BETTER;
  return cameForIt || farBetter ? other.id : undefined;
}

/** The night shift that fits one of a date's punches and one that fell to the next date. */
export function nightAcross(
  timeline: Timeline,
  date: LocalDate,
): string | undefined {
  const next = addDays(date, 1);
  const [own, following] = [timeline.windowOn(date), timeline.windowOn(next)];
  const near = (at: Instant, time = Infinity): boolean =>
    Math.abs(at - time) <= FITS_WITHIN;
  const stays = timeline
    .marksOn(date)
    .flatMap(({ at: start }) =>
      timeline.marksOn(next).map(({ at: end }) => ({ start, end })),
    )
    // Two punches that the roster accounts for need no other story.
    .filter(
      ({ start, end }) =>
        !near(end, following?.start) ||
        !(near(start, own?.start) || near(start, own?.end)),
    );
  return stays.length > 0 ? nearestShift(timeline, date, stays)?.id : undefined;
}
