import type { Day } from '../days/day';
import type { DayPlan } from '../days/schedule';

/** The law pays all work on a public holiday as overtime, yet only approved hours are exported. */
export function isUnpaidHolidayWork(
  day: Pick<Day, 'firstIn' | 'lastOut' | 'overtimeMinutes'>,
  plan: Pick<DayPlan, 'holiday'>,
): boolean {
  const worked = day.firstIn !== null || day.lastOut !== null;
  return worked && plan.holiday !== null && day.overtimeMinutes === 0;
}
