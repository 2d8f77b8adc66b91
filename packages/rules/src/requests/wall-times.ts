import {
  DAY,
  HOUR,
  instantAt,
  type Instant,
  type LocalDate,
  type TimeOfDay,
  type Zone,
} from '../time/calendar';
import type { Span } from '../time/spans';
import { ADJOINS_WITHIN, gapBetween } from './overtime';
import { covers, type RequestType } from './types';

/** How long before its start someone may arrive for a shift. */
const EARLIEST_ARRIVAL = 4 * HOUR;

interface TypedTimes {
  type: RequestType;
  date: LocalDate;
  startTime: TimeOfDay | null;
  endTime: TimeOfDay | null;
}

interface WorkDate {
  zone: Zone;
  shift: Span | null;
  firstIn: Instant | null;
}

/**
 * What someone means by two wall-clock times on a work date. They follow that date's shift,
 * also over midnight, and an end that reads earlier than its start is on the next day.
 */
export function instantsOn(
  typed: TypedTimes,
  { zone, shift, firstIn }: WorkDate,
): { start: Instant | null; end: Instant | null } {
  const [start = null, end = null] = [typed.startTime, typed.endTime].map(
    time => (time ? instantAt(typed.date, time, zone) : null),
  );
  const endAfter = (earlier: Instant | null): Instant | null =>
    end !== null && earlier !== null && end < earlier ? end + DAY : end;

  if (covers(typed, 'punches')) {
    const arrival = start !== null && shift ? arrivalFor(shift, start) : start;
    const began = arrival ?? firstIn ?? shift?.start ?? null;
    // After a 24-hour shift, the out reads like a time just after the in.
    const wholeDay = shift !== null && shift.end - shift.start >= DAY;
    return {
      start: arrival,
      end: endAfter(wholeDay ? shift.start + EARLIEST_ARRIVAL : began),
    };
  }
  const until = endAfter(start);
  if (start === null || until === null || !shift) return { start, end: until };
  const onDay = (days: number): Span => ({
    start: start + days * DAY,
    end: until + days * DAY,
  });
  const gapOf = (hours: Span): number => gapBetween(shift, hours);
  // Only a shift that starts around midnight is preceded by the evening before its date.
  const early =
    shift.start - instantAt(typed.date, '00:00', zone) <= ADJOINS_WITHIN;
  const choices = (early ? [0, 1, -1] : [0, 1]).map(onDay);
  const within = choices.find(hours => gapOf(hours) < 0);
  const beside = choices.find(
    hours => gapOf(hours) >= 0 && gapOf(hours) <= ADJOINS_WITHIN,
  );
  return (
    (covers(typed, 'shift hours') ? within : (beside ?? within)) ?? onDay(0)
  );
}

function arrivalFor(shift: Span, typed: Instant): Instant {
  return (
    [typed, typed + DAY, typed - DAY].find(
      at => at >= shift.start - EARLIEST_ARRIVAL && at < shift.end,
    ) ?? typed
  );
}
