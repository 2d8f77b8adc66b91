import type { DateOrder } from '@attendance/contract';
import { addDays, type LocalDate } from '@attendance/rules';
import { DAY_ZERO } from './sheet';

/** Each month in Indonesian and English, with its older and shortened spellings. */
const MONTHS = [
  /^jan(uar[iy])?$/,
  /^[fp]eb(r|ruar[iy])?$/,
  /^mar(et|ch)?$/,
  /^apr(il)?$/,
  /^(mei|may)$/,
  /^jun[ie]?$/,
  /^jul[iy]?$/,
  /^(agu(s|st|stus)?|ags?t?|aug(ust)?)$/,
  /^sep(t|tember)?$/,
  /^o[kc]t(ober)?$/,
  /^no[vp](ember)?$/,
  /^de[sc](ember)?$/,
];
const TIME_OF_DAY =
  /(?:t|,? )\d{1,2}(?::\d\d(?::\d\d(?:\.\d+)?)?|(?<=\d{4} \d\d)\.\d\d(?:\.\d\d)?) ?(?:[ap]m|z|wi(?:b|ta?)|[+-]\d\d:?\d\d)?$/;
/** A weekday, or the birthplace that shares a cell with the date. */
const LEAD_IN =
  /^([^\d,]+, ?|(sen|sel|rab|kam|jum|sab|min|ahad|mon|tue|wed|thu|fri|sat|sun)[a-z'’.]* )/;

export interface WrittenDate {
  date: LocalDate;
  /** Set when the order of day and month matters. It is assumed in 01/02/2027, and proven by 13/02/2027. */
  order?: 'assumed' | 'proven';
}

function realDate(
  year: number,
  month: number,
  day: number,
): LocalDate | undefined {
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists ? date.toISOString().slice(0, 10) : undefined;
}

/** Reads a date as people write it. A two-digit year is the latest one up to `lastYear`. */
export function readWrittenDate(
  text: string,
  lastYear: number,
  dayZero: LocalDate = DAY_ZERO,
  order: DateOrder = 'day_first',
): WrittenDate | undefined {
  if (text.length > 100) return undefined;
  const bare = text.toLowerCase().replace(TIME_OF_DAY, '').replace(LEAD_IN, '');
  // A date cell that lost its format shows its count of days.
  if (/^\d{5}(\.0+)?$/.test(bare))
    return { date: addDays(dayZero, Number(bare)) };

  const parts =
    /^(\d{4})(\d\d)(\d\d)$/.exec(bare)?.slice(1) ??
    bare.replace(/(?<=\d)(st|nd|rd|th)\b/, '').match(/\d+|\p{L}+/gu) ??
    [];
  if (parts.length !== 3) return undefined;
  const [first = '', second = '', third = ''] = parts;
  const yearFirst = /^\d{4}$/.test(first);
  const [day, month, year] = yearFirst
    ? [third, second, first]
    : /^\D/.test(first) || (order === 'month_first' && /^\d/.test(second))
      ? [second, first, third]
      : [first, second, third];
  if (!/^\d\d?$/.test(day) || !/^(\d\d|(19|20|21)\d\d)$/.test(year))
    return undefined;

  const numeric = /^\d\d?$/.test(month);
  const date = realDate(
    year.length === 2
      ? lastYear - ((lastYear - Number(year)) % 100)
      : Number(year),
    numeric ? Number(month) : MONTHS.findIndex(name => name.test(month)) + 1,
    Number(day),
  );
  if (!date) return undefined;
  if (yearFirst || !numeric || Number(day) === Number(month)) return { date };
  return { date, order: Number(day) > 12 ? 'proven' : 'assumed' };
}
