import type { DayPlan, Schedule } from '../days/schedule';
import { dateAt, type Instant, type LocalDate } from '../time/calendar';

export type RosterChoice =
  /** Null is a day off. */
  | { shiftId: string | null }
  /** Back to the work week and the default shift. */
  | { usual: true }
  /** Null is back to their own branch. */
  | { lentTo: string | null };

/** One change to one person's date. */
export type RosterEntry = {
  employeeId: string;
  date: LocalDate;
} & RosterChoice;

/** Whether someone must be at work at the same time and place under both plans. */
export function sameDuty(a: DayPlan, b: DayPlan): boolean {
  if (!a.working || !b.working) return a.working === b.working;
  return (
    a.branchId === b.branchId &&
    JSON.stringify(a.shift) === JSON.stringify(b.shift)
  );
}

/** One person's schedule as their entries would leave it. */
export function withEntries(
  schedule: Schedule,
  entries: readonly RosterEntry[],
): Schedule {
  const assignments = new Map(schedule.assignments);
  const lentTo = new Map(schedule.lentTo);
  for (const entry of entries) {
    if ('usual' in entry) assignments.delete(entry.date);
    else if ('shiftId' in entry) assignments.set(entry.date, entry.shiftId);
    else if (entry.lentTo) lentTo.set(entry.date, entry.lentTo);
    else lentTo.delete(entry.date);
  }
  return { ...schedule, assignments, lentTo };
}

/** A working day with no shift begins at midnight. A day off can take a shift until it is over. */
export function hasBegun(
  { date, zone, shift, working }: DayPlan,
  now: Instant,
): boolean {
  if (shift) return shift.start <= now;
  return working ? date <= dateAt(now, zone) : date < dateAt(now, zone);
}
