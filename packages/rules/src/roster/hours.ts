import type { TimeOfDay } from '../time/calendar';

interface Hours {
  start: TimeOfDay;
  end: TimeOfDay;
}

const MINUTES_A_DAY = 24 * 60;

const minuteOf = (time: TimeOfDay): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** An end that is not after the start is on the next day, so equal times make 24 hours. */
export function minutesLong({ start, end }: Hours): number {
  return (
    (minuteOf(end) - minuteOf(start) + MINUTES_A_DAY) % MINUTES_A_DAY ||
    MINUTES_A_DAY
  );
}

/** A break has work before it and after it. */
export function breakFits(shift: Hours, pause: Hours): boolean {
  const before = minutesLong({ start: shift.start, end: pause.start });
  return before + minutesLong(pause) < minutesLong(shift);
}
