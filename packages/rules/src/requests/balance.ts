import type { DateRange, LocalDate } from '../time/calendar';
import { sumDays, type DateCost } from './claim';

export function yearOf(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

export function yearRange(year: number): DateRange {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

export function yearsIn({ from, to }: DateRange): number[] {
  const first = yearOf(from);
  return Array.from({ length: yearOf(to) - first + 1 }, (_, n) => first + n);
}

/** Each date belongs to its own year. */
export function costIn(year: number, costs: readonly DateCost[]): number {
  return sumDays(costs.filter(cost => yearOf(cost.date) === year));
}
