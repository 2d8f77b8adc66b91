import {
  HOUR,
  addDays,
  datesIn,
  widen,
  type Instant,
  type LocalDate,
} from '../time/calendar';
import { valueOn } from '../time/history';
import { hullOf } from '../time/spans';
import type { Agenda } from './agenda';
import type { PunchFact } from './facts';
import { shiftOn, type Schedule } from './schedule';
import type { WorkWindow } from './windows';

/** A change to the roster can change the days this far from it. */
export const USUAL_WITHIN_DAYS = 7;

/** A punch this close to a shift's start or end fits it. */
export const FITS_WITHIN = 2 * HOUR;
const LATEST_DEPARTURE = 3 * HOUR;
export const SHORTEST_REST = 10 * HOUR;
/** A scan this soon before a rostered shift or its overtime is always that day's. */
const KEPT_FOR_ROSTER = HOUR;
/** A shift that fits at both ends outranks one that fits the arrival, which outranks one that fits the departure. */
const MISFIT = { arrival: 9 * HOUR, departure: 5 * HOUR };

type Timed = Pick<PunchFact, 'at' | 'type'>;

/** The window of a shift that someone worked on a date where the roster has none. */
export interface UsualWindow extends WorkWindow {
  date: LocalDate;
  shiftId: string;
}

/** A person's default shift, and those that they are rostered on within a week of a date. */
export function usualShiftIds(
  { employment, assignments }: Schedule,
  date: LocalDate,
): string[] {
  const ids = new Set([valueOn(employment.terms, date).defaultShiftId]);
  if (assignments.size > 0) {
    for (const each of datesIn(
      widen({ from: date, to: date }, USUAL_WITHIN_DAYS),
    ))
      ids.add(assignments.get(each) ?? null);
  }
  return [...ids].filter(id => id !== null);
}

/** Whether a punch after midnight is the next day's arrival, to judge by the punch that follows it. */
function beginsNextDay(
  agenda: Agenda,
  date: LocalDate,
  at: Instant,
  following: Instant,
): boolean {
  if (at <= agenda.endOf(date)) return false;
  const next = agenda.windowOn(addDays(date, 1));
  if (!next || following < next.opens) return following - at <= SHORTEST_REST;
  const lacksArrival =
    following > next.start + FITS_WITHIN && following <= next.closes;
  return lacksArrival && at >= next.opens;
}

/** How far some punches, from the first on, are from a shift. Infinity if they cannot be its own. */
function misfitOf(
  agenda: Agenda,
  { date, start, end, closes }: UsualWindow,
  punches: readonly Timed[],
): number {
  const [first] = punches;
  const last = punches.findLast(({ at }) => at <= closes);
  if (!first || !last || last.at > end + LATEST_DEPARTURE) return Infinity;
  const offStart = first.at - start;
  const offEnd = last.type === 'in' ? Infinity : Math.abs(last.at - end);
  if (Math.min(offStart, offEnd) > FITS_WITHIN) return Infinity;

  const nextOpens = agenda.windowOn(addDays(date, 1))?.opens ?? Infinity;
  if (offStart > FITS_WITHIN && last.at >= nextOpens) return Infinity;
  const following = punches.find(({ at }) => at > closes)?.at ?? Infinity;
  if (beginsNextDay(agenda, date, last.at, following)) return Infinity;
  return (
    (offStart > FITS_WITHIN ? MISFIT.arrival : Math.abs(offStart)) +
    (offEnd > FITS_WITHIN ? MISFIT.departure : offEnd)
  );
}

/**
 * The usual shift, on one of some free dates, that best fits some punches, from the first on.
 * With `wholly`, it must fit at both ends.
 */
export function usualWindowFor(
  agenda: Agenda,
  dates: readonly LocalDate[],
  punches: readonly Timed[],
  wholly: boolean,
): UsualWindow | undefined {
  const { schedule } = agenda.facts;
  const arrival = punches[0]?.at ?? Infinity;
  let best: UsualWindow | undefined;
  let least = wholly ? MISFIT.departure : Infinity;
  for (const date of dates) {
    for (const shiftId of usualShiftIds(schedule, date)) {
      const shift = shiftOn(schedule.calendar, shiftId, agenda.planOn(date));
      const near =
        arrival >= shift.start - FITS_WITHIN &&
        arrival <= shift.end + FITS_WITHIN;
      const own = near && agenda.windowAround({ date, shift });
      if (!own) continue;
      const next = addDays(date, 1);
      const nextStart =
        hullOf(agenda.windowOn(next), agenda.askedOvertimeOn(next))?.start ??
        Infinity;
      const closes = Math.min(own.closes, nextStart - KEPT_FOR_ROSTER);
      const window = Object.assign(own, { closes, date, shiftId });
      const misfit = misfitOf(agenda, window, punches);
      if (misfit < least) [best, least] = [window, misfit];
    }
  }
  return best;
}
