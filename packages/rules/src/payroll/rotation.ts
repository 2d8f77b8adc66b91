import { addDays, daysBetween, type LocalDate } from '../time/calendar';

/** A run of days on one shift, or off. */
export interface RotationStep {
  shiftId: string | null;
  days: number;
}

export interface Rotation {
  /** The date on which the first crew begins the first step. */
  from: LocalDate;
  steps: readonly RotationStep[];
  crewCount: number;
  /** How far each crew runs ahead of the one before it. Left out, the crews spread evenly. */
  offsetDays?: number | null;
}

function cycleDays(steps: readonly RotationStep[]): number {
  return steps.reduce((sum, step) => sum + step.days, 0);
}

const wrap = (value: number, size: number): number =>
  ((value % size) + size) % size;

/** The shift of a crew, counted from 0, on a date. Null is a day off. */
export function rotationShift(
  { from, steps, crewCount, offsetDays }: Rotation,
  crew: number,
  date: LocalDate,
): string | null {
  const cycle = cycleDays(steps);
  const ahead =
    offsetDays == null
      ? Math.floor((crew * cycle) / crewCount)
      : crew * offsetDays;
  let position = wrap(daysBetween(from, date) + ahead, cycle);
  const step = steps.find(({ days }) => (position -= days) < 0);
  return step?.shiftId ?? null;
}

/** The date with the same weekday in the seven days that begin on `weekStart`. */
export function sameWeekdayIn(
  weekStart: LocalDate,
  date: LocalDate,
): LocalDate {
  return addDays(weekStart, wrap(daysBetween(weekStart, date), 7));
}
