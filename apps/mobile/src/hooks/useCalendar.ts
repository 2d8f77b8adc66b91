import {
  MINUTE,
  dateAt,
  monthOf,
  type LocalDate,
  type Month,
} from '@attendance/rules';
import { useMe } from './useMe';
import { useNow } from './useNow';

/** Today and this payroll month, at the person's branch. */
export function useCalendar(): { today: LocalDate; thisMonth: Month } {
  const { timeZone, cutoffDay } = useMe();
  const today = dateAt(useNow(MINUTE), timeZone);
  return { today, thisMonth: monthOf(today, cutoffDay) };
}
