import { addDays, formatDate, type Language } from '../time/calendar';

const A_SUNDAY = '2023-12-31';

/** The short name of an ISO weekday. */
export function formatWeekday(day: number, language: Language): string {
  return formatDate(addDays(A_SUNDAY, day), 'ddd', language);
}
