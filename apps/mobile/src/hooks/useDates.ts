import { useLanguage } from '@attendance/client';
import { formatDate, formatInstant, type LocalDate } from '@attendance/rules';
import { useMe } from './useMe';

interface Dates {
  date(date: LocalDate): string;
  /** Instants are shown on the clock of the viewer's branch. */
  dayOf(instant: string): string;
  dayAndTime(instant: string): string;
}

export function useDates(): Dates {
  const language = useLanguage();
  const { timeZone } = useMe();
  return {
    date: date => formatDate(date, 'D MMM YYYY', language),
    dayOf: instant => formatInstant(instant, timeZone, 'D MMM YYYY', language),
    dayAndTime: instant =>
      formatInstant(instant, timeZone, 'D MMM, HH:mm z', language),
  };
}
