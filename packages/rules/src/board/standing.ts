import type { Day } from '../days/day';

/** Where a person stands right now. `expected` is due today and not yet in. */
export const STANDINGS = [
  'in',
  'out',
  'expected',
  'review',
  'leave',
  'trip',
  'absent',
  'incomplete',
  'off',
] as const;
export type Standing = (typeof STANDINGS)[number];

type DaySoFar = Pick<Day, 'status' | 'firstIn' | 'lastOut'>;

const punched = (day?: DaySoFar): boolean =>
  (day?.firstIn ?? day?.lastOut ?? null) !== null;

/** The day that a person is living now, which around a night shift is not the calendar's. */
export function currentDay<D extends DaySoFar>(
  yesterday: D | undefined,
  today: D,
  tomorrow: D | undefined,
): D {
  if (tomorrow && punched(tomorrow)) return tomorrow;
  const stillRunning =
    yesterday?.status === 'working' || yesterday?.status === 'upcoming';
  return stillRunning && !punched(today) ? yesterday : today;
}

/** A flagged clock-in is under review at once, though its day says so only after the clock-out. */
export function standingOn(day: DaySoFar, hasFlaggedPunch: boolean): Standing {
  switch (day.status) {
    case 'working':
      if (hasFlaggedPunch) return 'review';
      return day.lastOut === null ? 'in' : 'out';
    case 'present':
      // Only a trip makes a day present with no out.
      return day.lastOut === null ? 'trip' : 'out';
    case 'upcoming':
      return 'expected';
    case 'holiday':
      return 'off';
    default:
      return day.status;
  }
}
