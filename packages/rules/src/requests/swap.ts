import { planFor, type Schedule } from '../days/schedule';
import type { Instant, LocalDate } from '../time/calendar';

export interface SwappedShift {
  id: string;
  start: Instant;
  end: Instant;
}

/** What two people have on a date before they swap. Null is a day off. */
export interface Exchange {
  date: LocalDate;
  own: SwappedShift | null;
  colleague: SwappedShift | null;
}

/** On each of a swap's dates, each of the two takes what the other has. */
export function exchangesOn(
  dates: readonly LocalDate[],
  own: Schedule,
  colleague: Schedule,
): Exchange[] {
  const shiftOf = (
    schedule: Schedule,
    date: LocalDate,
  ): SwappedShift | null => {
    const { shift } = planFor(schedule, date);
    return shift && { id: shift.id, start: shift.start, end: shift.end };
  };
  return [...new Set(dates)].map(date => ({
    date,
    own: shiftOf(own, date),
    colleague: shiftOf(colleague, date),
  }));
}

export function changesNothing({ own, colleague }: Exchange): boolean {
  return own?.id === colleague?.id;
}

/** The first shift that is no longer the one that the two agreed on. */
export function changedSince(
  agreed: readonly Exchange[],
  today: readonly Exchange[],
): { date: LocalDate; whose: 'own' | 'colleague' } | undefined {
  for (const [index, exchange] of agreed.entries()) {
    for (const whose of ['own', 'colleague'] as const) {
      const [then, now] = [exchange[whose], today[index]?.[whose]];
      if (
        then?.id !== now?.id ||
        then?.start !== now?.start ||
        then?.end !== now?.end
      )
        return { date: exchange.date, whose };
    }
  }
  return undefined;
}
