import type { DateRange, LocalDate } from '../time/calendar';
import { sumDays, type DateCost } from './claim';

export interface YearBalance {
  year: number;
  /** The yearly allowance with HR's adjustments. */
  entitled: number;
  used: number;
  pending: number;
}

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

/** The shown balance, which falls only on final approval. */
export function remainingOf({ entitled, used }: YearBalance): number {
  return entitled - used;
}

/** What a new request must fit into. */
export function availableOf(balance: YearBalance): number {
  return remainingOf(balance) - balance.pending;
}

/** The first year whose balance cannot pay its part of `costs`. */
export function shortYear(
  balances: readonly YearBalance[],
  costs: readonly DateCost[],
): YearBalance | undefined {
  return balances.find(balance => {
    const cost = costIn(balance.year, costs);
    return cost > 0 && cost > availableOf(balance);
  });
}
