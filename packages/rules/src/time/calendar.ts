// The ten-year data is enough: Indonesia's zones have had one offset since 1964.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range.js';
import 'moment/locale/id.js';

moment.locale('en');

/** Epoch milliseconds. */
export type Instant = number;
/** `YYYY-MM-DD` on a branch's wall calendar. Dates sort as text. */
export type LocalDate = string;
/** `YYYY-MM`. */
export type Month = string;
/** `HH:mm`. */
export type TimeOfDay = string;
export type Language = 'en' | 'id';

export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const ZONES = [
  'Asia/Jakarta',
  'Asia/Makassar',
  'Asia/Jayapura',
] as const;
export type Zone = (typeof ZONES)[number];

const ZONE_ALIASES = new Map<string, Zone>([
  ['Asia/Pontianak', 'Asia/Jakarta'],
  ['Asia/Ujung_Pandang', 'Asia/Makassar'],
]);

/** Date arithmetic runs dozens of times per punch, on the same few values. */
function remembered<Key, Value>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return key => {
    let value = known.get(key);
    if (value === undefined) {
      if (known.size > 20_000) known.clear();
      known.set(key, (value = compute(key)));
    }
    return value;
  };
}

const dayNumber = remembered(
  (date: LocalDate) => moment.utc(date).valueOf() / DAY,
);
const dateOfDay = remembered((day: number) =>
  moment.utc(day * DAY).format('YYYY-MM-DD'),
);
const sinceMidnight = remembered((time: TimeOfDay) =>
  moment.duration(time).asMilliseconds(),
);

/** Milliseconds east of UTC. */
export const zoneOffset: (zone: Zone) => number = remembered(
  zone => moment.tz('2026-01-01', zone).utcOffset() * MINUTE,
);

/** WIB, WITA or WIT. */
export const zoneLabel: (zone: Zone) => string = remembered(zone =>
  moment.tz('2026-01-01', zone).zoneAbbr(),
);

export function sameZone(deviceZone: string, branchZone: Zone): boolean {
  return (ZONE_ALIASES.get(deviceZone) ?? deviceZone) === branchZone;
}

export function dateAt(instant: Instant, zone: Zone): LocalDate {
  return dateOfDay(Math.floor((instant + zoneOffset(zone)) / DAY));
}

/** `time` may also carry seconds. */
export function instantAt(
  date: LocalDate,
  time: TimeOfDay,
  zone: Zone,
): Instant {
  return dayNumber(date) * DAY + sinceMidnight(time) - zoneOffset(zone);
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return dateOfDay(dayNumber(date) + days);
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return dayNumber(to) - dayNumber(from);
}

/** Monday is 1 and Sunday 7. */
export function isoWeekday(date: LocalDate): number {
  return ((((dayNumber(date) + 3) % 7) + 7) % 7) + 1;
}

export function datesIn({ from, to }: DateRange): LocalDate[] {
  const dates: LocalDate[] = [];
  for (let day = dayNumber(from); day <= dayNumber(to); day++) {
    dates.push(dateOfDay(day));
  }
  return dates;
}

export function inRange(date: LocalDate, { from, to }: DateRange): boolean {
  return date >= from && date <= to;
}

export function widen({ from, to }: DateRange, days: number): DateRange {
  return { from: addDays(from, -days), to: addDays(to, days) };
}

/** The smallest range that holds every date. */
export function spanOf(dates: readonly LocalDate[]): DateRange {
  return {
    from: dates.reduce((a, b) => (b < a ? b : a)),
    to: dates.reduce((a, b) => (b > a ? b : a)),
  };
}

export function addMonths(month: Month, months: number): Month {
  return moment.utc(month).add(months, 'months').format('YYYY-MM');
}

/** The dates that payroll counts as `month`. With cut-off 20, January is 21 December to 20 January. */
export function monthRange(month: Month, cutoffDay: number | null): DateRange {
  if (cutoffDay === null) {
    return {
      from: `${month}-01`,
      to: addDays(`${addMonths(month, 1)}-01`, -1),
    };
  }
  return {
    from: addDays(`${addMonths(month, -1)}-01`, cutoffDay),
    to: addDays(`${month}-01`, cutoffDay - 1),
  };
}

export function monthOf(date: LocalDate, cutoffDay: number | null): Month {
  const month = date.slice(0, 7);
  const pastCutoff = cutoffDay !== null && Number(date.slice(8)) > cutoffDay;
  return pastCutoff ? addMonths(month, 1) : month;
}

export function toIso(instant: Instant): string {
  return new Date(instant).toISOString();
}

/** Prints a date or a month with moment's tokens, such as `ddd, D MMM`. */
export function formatDate(
  date: LocalDate | Month,
  pattern: string,
  language: Language,
): string {
  return moment.utc(date).locale(language).format(pattern);
}

/** Prints an instant on a branch's clock. The token `z` gives WIB, WITA or WIT. */
export function formatInstant(
  instant: Instant | string,
  zone: Zone,
  pattern: string,
  language: Language = 'en',
): string {
  return moment.tz(instant, zone).locale(language).format(pattern);
}

/** Reads wall-clock text strictly, as `YYYY-MM-DD HH:mm:ss`; undefined when no pattern fits a real date. */
export function parseWallTime(
  text: string,
  patterns: string[],
  language: Language = 'en',
): string | undefined {
  const parsed = moment.utc(text, patterns, language, true);
  return parsed.isValid() ? parsed.format('YYYY-MM-DD HH:mm:ss') : undefined;
}
