import { rosterSheetRefusals } from '@attendance/contract';
import {
  addMonths,
  daysBetween,
  spanOf,
  type LocalDate,
  type Month,
} from '@attendance/rules';
import { Refusal } from '../../../platform/refusal';
import {
  dayZeroOf,
  type UploadedCell,
  type UploadedRow,
} from '../../../platform/spreadsheets/sheet';
import { readWrittenDate } from '../../../platform/spreadsheets/written-date';

/** A row's dates, by column. */
export type DateColumns = Map<number, LocalDate>;

/** What settles the parts of a date that a heading leaves out. */
export interface DateHints {
  today: LocalDate;
  /** The month of the first column, as the user gave it. */
  month?: Month;
  /** The months that the nearest title names. */
  titled: Month[];
  /** The first date of the table above, on a sheet with one table for each week or team. */
  above?: LocalDate;
}

const WEEKDAY =
  /\b(sen(in)?|sel(asa)?|rabu?|kam(is)?|jum(['’]?at)?|sab(tu)?|min(ggu)?|mgg?|ahad|(mon|tues?|wed(nes)?|thu(rs)?|fri|sat(ur)?|sun)(day)?)\b/gi;
const ORDERS = ['day_first', 'month_first'] as const;

const bare = ({ text }: UploadedCell): string =>
  text
    .slice(0, 100)
    .replace(WEEKDAY, '')
    .replace(/^\W+|\W+$/g, '')
    .replace(/\s+/g, ' ');

const yearOf = (date: LocalDate): number => Number(date.slice(0, 4));

const nearestTo = (
  target: LocalDate,
  dates: LocalDate[],
): LocalDate | undefined =>
  dates.sort(
    (a, b) =>
      Math.abs(daysBetween(target, a)) - Math.abs(daysBetween(target, b)),
  )[0];

/** `Jadwal Maret 2027` names one month, and `21 Des - 20 Jan 2027` two. */
export function monthsInTitle(title: string): Month[] {
  const months: Month[] = [];
  let year: number | undefined;
  for (const word of (title.match(/\p{L}+|\d+/gu) ?? []).reverse()) {
    if (/^20\d\d$/.test(word)) year = Number(word);
    const month =
      year &&
      /^\D/.test(word) &&
      readWrittenDate(`1 ${word} ${year}`, year)?.date.slice(0, 7);
    if (month)
      months.unshift(
        month > (months[0] ?? month) ? addMonths(month, -12) : month,
      );
  }
  return [...new Set(months)];
}

/** Headings such as `01/03/2027` or `1 Mar`. Neighbouring columns are neighbouring days, which settles the order of day and month. */
function writtenDates(
  { cells }: UploadedRow,
  { today, month, titled }: DateHints,
): DateColumns {
  const anchor = month ?? titled[0];
  const near = anchor ? `${anchor}-15` : today;
  const year = yearOf(near);
  const readings = ORDERS.map(order =>
    cells.flatMap((cell, column): [number, LocalDate][] => {
      const text = bare(cell);
      const read = (whole: string) =>
        readWrittenDate(whole, year + 1, dayZeroOf(cell), order)?.date;
      const date =
        read(text) ??
        nearestTo(
          near,
          [year - 1, year, year + 1].flatMap(
            each => read(`${text} ${each}`) ?? [],
          ),
        );
      return date ? [[column, date]] : [];
    }),
  );
  const widthOf = (reading: [number, LocalDate][]): number => {
    const { from, to } = spanOf([
      reading[0]?.[1] ?? today,
      ...reading.map(([, date]) => date),
    ]);
    return daysBetween(from, to);
  };
  return new Map(
    readings.sort((a, b) => b.length - a.length || widthOf(a) - widthOf(b))[0],
  );
}

/** Headings that count up day by day, into the next month at most once. */
function dayNumbers(
  row: UploadedRow,
  { month, titled, above }: DateHints,
): DateColumns {
  const days = row.cells.flatMap((cell, column) =>
    /^\d\d?$/.test(bare(cell)) ? { column, day: Number(bare(cell)) } : [],
  );
  const [first, ...rest] = days;
  const steps = rest.map(({ day }, index) => day - (days[index]?.day ?? 0));
  const turns = steps.filter(step => step < 1);
  if (!first || turns.length > 1 || turns.some(step => step > -20))
    return new Map();

  const beside =
    above &&
    nearestTo(
      above,
      [-1, 0, 1].map(
        step =>
          `${addMonths(above.slice(0, 7), step)}-${String(Math.min(first.day, 28) || 1).padStart(2, '0')}`,
      ),
    );
  // "Maret" over 21…20 may begin in February or in March.
  let current =
    beside?.slice(0, 7) ??
    month ??
    (titled.length > turns.length ? titled[0] : undefined);
  if (!current)
    throw new Refusal(rosterSheetRefusals.month_needed, { row: row.number });
  const dates: DateColumns = new Map();
  for (const [index, { column, day }] of days.entries()) {
    if ((steps[index - 1] ?? 1) < 1) current = addMonths(current, 1);
    const date = readWrittenDate(`${current}-${day}`, yearOf(current))?.date;
    if (date) dates.set(column, date);
  }
  return dates;
}

export function datesOfRow(row: UploadedRow, hints: DateHints): DateColumns {
  const written = writtenDates(row, hints);
  return written.size > 0 ? written : dayNumbers(row, hints);
}
