import type { DateOrder } from '@attendance/contract';
import {
  MINUTE,
  toIso,
  zoneOffset,
  type LocalDate,
  type Zone,
} from '@attendance/rules';
import { LRUCache } from 'lru-cache';
import { DAY_ZERO } from '../../../platform/spreadsheets/sheet';
import { readWrittenDate } from '../../../platform/spreadsheets/written-date';

const DATE_AND_TIME =
  /^(.+?)(?:[ ,]+|T)(\d\d?)[:.](\d\d)(?:[:.](\d\d)(?:[.,]\d+)?)? ?(?:([ap])\.?m\.?)? ?(Z|[+-]\d\d:?\d\d)?$/i;
const AS_STORED = /^\d{4}-\d\d-\d\d (?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d$/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)$/;
const NUMERIC_DATE = /^(\d\d?)[-/.](\d\d?)[-/.](?:\d\d){1,2}\b/;

/** Terminals count from 1970, so a two-digit year is no earlier. */
const LAST_SHORT_YEAR = 2069;

const knownDates = new LRUCache<string, LocalDate>({ max: 5000 });

/** Gives '' for what is no date. A backlog repeats few dates, so each is parsed once. */
export function readDate(text: string, order: DateOrder): LocalDate {
  const key = `${order} ${text}`;
  let date = knownDates.get(key);
  if (date === undefined) {
    const read = readWrittenDate(text, LAST_SHORT_YEAR, DAY_ZERO, order)?.date;
    date = read && read > '1970' ? read : '';
    knownDates.set(key, date);
  }
  return date;
}

/** Milliseconds east of UTC, where the text ends in an offset. */
export function offsetIn(text: string): number | undefined {
  const match = /:\d\d(?:\.\d+)? ?(?:Z|([+-])(\d\d):?(\d\d))\s*$/i.exec(text);
  if (!match) return undefined;
  const [, sign, hours = 0, minutes = 0] = match;
  return (sign === '-' ? -1 : 1) * (+hours * 60 + +minutes) * MINUTE;
}

/** Reads a date with a time, in any spelling that terminals and their software use, onto the branch's clock. */
export function readWallTime(
  written: string,
  zone: Zone,
  order: DateOrder = 'day_first',
): string | undefined {
  if (written.length > 60) return undefined;
  if (AS_STORED.test(written))
    return readDate(written.slice(0, 10), order) ? written : undefined;
  const text = written
    .trim()
    .replace(/\s+/g, ' ')
    .replace(COMPACT, '$1-$2-$3 $4:$5:$6');
  const match = DATE_AND_TIME.exec(text);
  if (!match) return undefined;
  const [, day = '', shown = '', minute = '', second = '00', half] = match;
  const afternoon = half?.toLowerCase() === 'p' ? 12 : 0;
  const hour = half && +shown <= 12 ? (+shown % 12) + afternoon : +shown;
  const date = readDate(day, order);
  if (date === '' || hour > 23 || +minute > 59 || +second > 59) {
    return undefined;
  }
  const time = `${String(hour).padStart(2, '0')}:${minute}:${second}`;
  const offset = offsetIn(text);
  if (offset === undefined) return `${date} ${time}`;
  const shifted = Date.parse(`${date}T${time}Z`) - offset + zoneOffset(zone);
  return toIso(shifted).slice(0, 19).replace('T', ' ');
}

/** What one written date says about the order of day and month. */
export function orderShownBy(text: string): DateOrder | 'either' | undefined {
  const [, first = 0, second = 0] = NUMERIC_DATE.exec(text) ?? [];
  if (+first === +second || Math.min(+first, +second) > 12) return undefined;
  if (+first > 12) return 'day_first';
  return +second > 12 ? 'month_first' : 'either';
}
