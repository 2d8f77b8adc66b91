import { planFor, type Schedule } from '../days/schedule';
import { toHours } from '../days/totals';
import {
  addDays,
  datesIn,
  inRange,
  isoWeekday,
  type DateRange,
  type LocalDate,
} from '../time/calendar';

export const OVERTIME_DAY_TYPES = [
  'workday',
  'rest_day_5',
  'rest_day_6',
  'holiday_on_short_day',
] as const;
export type OvertimeDayType = (typeof OVERTIME_DAY_TYPES)[number];

export const OVERTIME_RATES = [1.5, 2, 3, 4] as const;
export type OvertimeRate = (typeof OVERTIME_RATES)[number];

type Tiers = readonly (readonly [rate: OvertimeRate, hours: number])[];

/** PP 35/2021 Pasal 31. Hours past the end of its table stay at the last rate. */
const TIERS: Record<OvertimeDayType, Tiers> = {
  workday: [
    [1.5, 1],
    [2, Infinity],
  ],
  rest_day_5: [
    [2, 8],
    [3, 1],
    [4, Infinity],
  ],
  rest_day_6: [
    [2, 7],
    [3, 1],
    [4, Infinity],
  ],
  holiday_on_short_day: [
    [2, 5],
    [3, 1],
    [4, Infinity],
  ],
};

/** The daily cap on a workday, and the end of the law's table on the others. */
const LEGAL_HOURS: Record<OvertimeDayType, number> = {
  workday: 4,
  rest_day_5: 12,
  rest_day_6: 11,
  holiday_on_short_day: 9,
};

/** All of one date's overtime. The tiers restart on each date. */
export interface OvertimeDay {
  date: LocalDate;
  dayType: OvertimeDayType;
  minutes: number;
}

type Worked = Pick<OvertimeDay, 'dayType' | 'minutes'>;

export function minutesAtRate(
  { dayType, minutes }: Worked,
  rate: OvertimeRate,
): number {
  let left = minutes;
  for (const [tierRate, hours] of TIERS[dayType]) {
    const inTier = Math.min(left, hours * 60);
    if (tierRate === rate) return inTier;
    left -= inTier;
  }
  return 0;
}

/** Hours times their rates, rounded once at the end. Pay is this times the monthly wage over 173. */
export function weightedHours(days: readonly Worked[]): number {
  let weighted = 0;
  for (const day of days) {
    for (const rate of OVERTIME_RATES) {
      weighted += rate * minutesAtRate(day, rate);
    }
  }
  return toHours(weighted);
}

export function overLegalLimit({ dayType, minutes }: Worked): boolean {
  return minutes > LEGAL_HOURS[dayType] * 60;
}

/** A rest day comes from the person's roster. A holiday on one does not double the rate. */
export function overtimeDayType(
  schedule: Schedule,
  date: LocalDate,
  month: DateRange,
): OvertimeDayType {
  const plan = planFor(schedule, date);
  if (plan.working && plan.holiday === null) return 'workday';
  if (plan.workWeek.length < 6 && rosteredDays(schedule, date) < 6)
    return 'rest_day_5';
  return plan.holiday !== null && isShortestWorkday(schedule, date, month)
    ? 'holiday_on_short_day'
    : 'rest_day_6';
}

/** From Monday to Sunday. A holiday that frees a day of the work week does not shorten the week. */
function rosteredDays(schedule: Schedule, date: LocalDate): number {
  const monday = addDays(date, 1 - isoWeekday(date));
  return datesIn({ from: monday, to: addDays(monday, 6) }).filter(each => {
    const { working, employed, workWeek } = planFor(schedule, each);
    const usual =
      !schedule.assignments.has(each) && workWeek.includes(isoWeekday(each));
    return working || (employed && usual);
  }).length;
}

/**
 * Whether this weekday's shift is shorter than every other within six days of
 * it. It reads only the month's own roster, which a close holds still.
 */
function isShortestWorkday(
  schedule: Schedule,
  date: LocalDate,
  month: DateRange,
): boolean {
  const lengthsAt = (offsets: number[]): number[] =>
    offsets
      .map(offset => addDays(date, offset))
      .filter(each => inRange(each, month))
      .flatMap(each => planFor(schedule, each).shift ?? [])
      .map(shift => shift.end - shift.start);
  // The holiday itself usually has no shift, so the weeks beside it speak for it.
  const [own] = lengthsAt([0, -7, 7]);
  const others = lengthsAt([1, 2, 3, 4, 5, 6].flatMap(days => [-days, days]));
  return own !== undefined && others.length > 0 && own < Math.min(...others);
}
