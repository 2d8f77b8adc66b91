import type { Day } from '../days/day';
import type { DayPlan, Span } from '../days/schedule';
import { MINUTE } from '../time/calendar';

/** Nobody clocks on the very minute that their overtime begins or ends. */
const COVER_TOLERANCE = 15 * MINUTE;

type Punched = Pick<Day, 'firstIn' | 'lastOut'>;

/** Whether the day's first in and last out bear out a span of approved overtime. */
export function punchesCover(
  { firstIn, lastOut }: Punched,
  { start, end }: Span,
): boolean {
  if (firstIn === null || lastOut === null) return false;
  const covered = Math.min(end, lastOut) - Math.max(start, firstIn);
  return covered > 0 && end - start - covered <= COVER_TOLERANCE;
}

/** The law pays all work on a public holiday as overtime, yet only approved hours are exported. */
export function isUnpaidHolidayWork(
  day: Punched & Pick<Day, 'overtimeMinutes'>,
  plan: Pick<DayPlan, 'holiday'>,
): boolean {
  const worked = day.firstIn !== null || day.lastOut !== null;
  return worked && plan.holiday !== null && day.overtimeMinutes === 0;
}
