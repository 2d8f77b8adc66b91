import type { Day } from './day';
import { DAY_FIGURES, type DayFigures, type HoursName } from './figures';

export type Totals = DayFigures & Record<HoursName, number>;

export function leaveDaysOf(day: Pick<Day, 'leave'>, kind?: string): number {
  return day.leave
    .filter(taken => kind === undefined || taken.kind === kind)
    .reduce((sum, taken) => sum + taken.days, 0);
}

/** A month is the sum of its days, and a branch the sum of its people's months. */
export function totalsOf(parts: readonly Partial<DayFigures>[]): Totals {
  const totals = {} as Totals;
  for (const { name, asHours } of DAY_FIGURES) {
    let sum = 0;
    for (const part of parts) sum += part[name] ?? 0;
    totals[name] = sum;
    if (asHours) totals[asHours] = toHours(sum);
  }
  return totals;
}

/** Hours to four places, which keeps every minute apart. */
export function toHours(minutes: number): number {
  return Math.round((minutes / 60) * 10_000) / 10_000;
}
