import type { Day, DayStatus } from './day';

export interface Totals {
  presentDays: number;
  lateMinutes: number;
  absentDays: number;
  leaveDays: number;
  overtimeHours: number;
  incompleteDays: number;
  reviewDays: number;
}

export function leaveDaysOf(day: Pick<Day, 'leave'>, kind?: string): number {
  return day.leave
    .filter(taken => kind === undefined || taken.kind === kind)
    .reduce((sum, taken) => sum + taken.days, 0);
}

/** A month is the sum of its days. */
export function totalsOf(days: readonly Day[]): Totals {
  const count = (status: DayStatus): number =>
    days.filter(day => day.status === status).length;
  const sum = (of: (day: Day) => number): number =>
    days.reduce((total, day) => total + of(day), 0);
  return {
    presentDays: count('present'),
    lateMinutes: sum(day => day.lateMinutes),
    absentDays: count('absent'),
    leaveDays: sum(day => leaveDaysOf(day)),
    overtimeHours: toHours(sum(day => day.overtimeMinutes)),
    incompleteDays: count('incomplete'),
    reviewDays: count('review'),
  };
}

/** Hours to four places, which keeps every minute apart. */
export function toHours(minutes: number): number {
  return Math.round((minutes / 60) * 10_000) / 10_000;
}
