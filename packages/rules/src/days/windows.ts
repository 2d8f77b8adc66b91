import { HOUR, MINUTE, type Instant } from '../time/calendar';
import { hullOf, type Span } from '../time/spans';
import type { DayPlan } from './schedule';

/** The time in which punches belong to a work date. Its span is the shift, or the overtime that serves as one. */
export interface WorkWindow extends Span {
  opens: Instant;
  closes: Instant;
  /** All scans from its opening until then are one arrival. */
  arrivalUntil: Instant;
}

const OPENS_BEFORE = 4 * HOUR;
const CLOSES_AFTER = 6 * HOUR;
/** Room to clock around overtime that outruns the shift's own window. */
const OVERTIME_MARGIN = 2 * HOUR;
/** Room to clock out of a shift that the next one follows at once. */
export const HANDOVER = 30 * MINUTE;

const OPEN_WITHOUT_SHIFT = 16 * HOUR;
const A_DAYS_WORK = 9 * HOUR;
/** Few come earlier than this for a shift. */
export const EARLY_ARRIVAL = 90 * MINUTE;

/** A date's window. With no shift, its overtime serves as one; with neither, it has none. */
export function windowFor(
  { shift }: Pick<DayPlan, 'shift'>,
  next: Pick<DayPlan, 'shift'>,
  overtime: readonly Span[],
  nextOvertime: readonly Span[] = [],
): WorkWindow | null {
  const whole = hullOf(shift, overtime);
  if (!whole) return null;
  const { start, end } = shift ?? whole;
  const nextStart = hullOf(next.shift, nextOvertime)?.start ?? Infinity;
  const leavesBeforeShift = overtime.some(span => span.end < start - HANDOVER);
  return {
    start,
    end,
    opens: Math.min(start - OPENS_BEFORE, whole.start - OVERTIME_MARGIN),
    closes: Math.min(
      Math.max(end + CLOSES_AFTER, whole.end + OVERTIME_MARGIN),
      Math.max((whole.end + nextStart) / 2, whole.end + HANDOVER),
    ),
    arrivalUntil: leavesBeforeShift ? whole.start : start,
  };
}

/** When an in that no window holds expires. It outlasts the next window's opening only to finish a day's work. */
export function expiryOf(at: Instant, next: WorkWindow | null): Instant {
  const inTime = next
    ? Math.max(
        next.opens,
        Math.min(at + A_DAYS_WORK, next.start - EARLY_ARRIVAL),
      )
    : Infinity;
  return Math.min(at + OPEN_WITHOUT_SHIFT, inTime);
}
