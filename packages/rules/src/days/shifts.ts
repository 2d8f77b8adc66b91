import {
  DAY,
  instantAt,
  isoWeekday,
  type Instant,
  type LocalDate,
  type TimeOfDay,
  type Zone,
} from '../time/calendar';
import type { Span } from '../time/spans';

/** Never worked time. One that is clocked makes a split shift, and a late return from it is lateness. */
export interface ShiftBreak {
  start: TimeOfDay;
  end: TimeOfDay;
  clocked: boolean;
}

/** An end that is not after the start falls on the next day, so equal times make 24 hours. */
export interface ShiftHours {
  start: TimeOfDay;
  end: TimeOfDay;
  break?: ShiftBreak | null;
}

export interface ShiftTimes extends ShiftHours {
  graceMin: number;
  /** By ISO weekday: hours that replace the shift's own, its break included. */
  weekdays?: Partial<Record<string, ShiftHours>>;
}

export interface PlannedShift extends Span {
  id: string;
  graceMin: number;
  break: (Span & { clocked: boolean }) | null;
}

/** A shift's hours on a date's weekday. */
export function hoursOn(
  times: Omit<ShiftTimes, 'graceMin'>,
  date: LocalDate,
): Required<ShiftHours> {
  const hours = times.weekdays?.[isoWeekday(date)] ?? times;
  return { start: hours.start, end: hours.end, break: hours.break ?? null };
}

export function plannedShift(
  id: string,
  times: ShiftTimes,
  date: LocalDate,
  zone: Zone,
): PlannedShift {
  const hours = hoursOn(times, date);
  const start = instantAt(date, hours.start, zone);
  const next = (time: TimeOfDay): Instant => {
    const instant = instantAt(date, time, zone);
    return instant > start ? instant : instant + DAY;
  };
  return {
    id,
    start,
    end: next(hours.end),
    graceMin: times.graceMin,
    break: hours.break && {
      start: next(hours.break.start),
      end: next(hours.break.end),
      clocked: hours.break.clocked,
    },
  };
}
