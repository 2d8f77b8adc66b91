import { useLanguage } from '@attendance/client';
import {
  dateAt,
  formatDate,
  formatInstant,
  formatWeekday,
  monthOf,
  type LocalDate,
  type Month,
  type Zone,
} from '@attendance/rules';
import { useMe } from './me';

const NUMBERS = {
  en: new Intl.NumberFormat('en', { maximumFractionDigits: 2 }),
  id: new Intl.NumberFormat('id', { maximumFractionDigits: 2 }),
};

export interface Formats {
  /** Today and this payroll month, at the viewer's branch. */
  today: LocalDate;
  thisMonth: Month;
  date(date: LocalDate, pattern?: string): string;
  month(month: Month): string;
  weekday(isoWeekday: number): string;
  /** Instants are shown on a branch's clock: the viewer's, unless one is given. */
  time(instant: string, zone?: Zone): string;
  instant(instant: string, zone?: Zone): string;
  number(value: number): string;
}

export function useFormat(): Formats {
  const language = useLanguage();
  const { timeZone, cutoffDay } = useMe();
  const today = dateAt(Date.now(), timeZone);
  return {
    today,
    thisMonth: monthOf(today, cutoffDay),
    date: (date, pattern = 'D MMM YYYY') => formatDate(date, pattern, language),
    month: month => formatDate(month, 'MMMM YYYY', language),
    weekday: day => formatWeekday(day, language),
    time: (instant, zone = timeZone) => formatInstant(instant, zone, 'HH:mm z'),
    instant: (instant, zone = timeZone) =>
      formatInstant(instant, zone, 'D MMM YYYY, HH:mm z', language),
    number: NUMBERS[language].format,
  };
}
