import type { EmploymentDates } from '../days/employment';
import { costIn, yearOf, yearRange } from '../requests/balance';
import { sumDays, type DateCost } from '../requests/claim';
import { addDays, type DateRange, type LocalDate } from '../time/calendar';
import { valueOn, type History } from '../time/history';

export interface LeavePolicy {
  waitingMonths: number;
  prorate: boolean;
  carryOverDays: number;
  /** `MM-DD`, or null where carried days last the year. */
  carryOverUntil: string | null;
}

/** Everything that gives a person annual leave. Each year's balance is derived from it, and never copied. */
export interface LeaveAccount {
  policy: LeavePolicy;
  person: EmploymentDates & { terms: History<{ annualLeaveDays: number }> };
  /** The first year whose leave is on record. Nothing is carried out of an earlier one. */
  firstYear: number;
  adjustments: readonly { year: number; days: number }[];
}

export interface LeaveYear {
  /** After waiting and proration. */
  allowance: number;
  /** The months that the allowance is for. */
  months: number;
  adjusted: number;
  carried: number;
  /** Carried days that were not taken by `lapsesAfter`. */
  unusedCarry: number;
  lapsesAfter: LocalDate | null;
  used: number;
  /** What is left once the unused carried days are gone. */
  leftAtEnd: number;
}

function periodsOf({
  joinDate,
  leaveDate,
  earlierPeriods = [],
}: EmploymentDates): DateRange[] {
  return [...earlierPeriods, { from: joinDate, to: leaveDate ?? '9999-12-31' }];
}

const monthNumber = (date: LocalDate): number =>
  yearOf(date) * 12 + Number(date.slice(5, 7)) - 1;

/** The same day some months on, or the next month's first where that month is too short. */
function monthsLater(date: LocalDate, months: number): LocalDate {
  const firstOf = (month: number): LocalDate =>
    `${Math.floor(month / 12)}-${String((month % 12) + 1).padStart(2, '0')}-01`;
  const month = monthNumber(date) + months;
  const sameDay = addDays(firstOf(month), Number(date.slice(8)) - 1);
  return sameDay < firstOf(month + 1) ? sameDay : firstOf(month + 1);
}

/** The first date for annual leave, if the waiting time of the period that `date` is in has not ended by then. */
export function waitsUntil(
  { policy, person }: Pick<LeaveAccount, 'policy' | 'person'>,
  date: LocalDate,
): LocalDate | undefined {
  const period = periodsOf(person).findLast(({ from }) => from <= date);
  const end = period && monthsLater(period.from, policy.waitingMonths);
  return end && date < end ? end : undefined;
}

/**
 * Prorated leave is earned month by month, also while waiting: a joining month counts in full, and leaving takes
 * nothing away. Otherwise a year's leave comes whole, once the waiting time is over.
 */
function monthsEarned({ policy, person }: LeaveAccount, year: number): number {
  const range = yearRange(year);
  const periods = periodsOf(person).filter(
    ({ from, to }) => from <= range.to && to >= range.from,
  );
  if (!policy.prorate) {
    const usable = periods.some(
      ({ from, to }) =>
        monthsLater(from, policy.waitingMonths) <=
        (to < range.to ? to : range.to),
    );
    return usable ? 12 : 0;
  }
  return Array.from({ length: 12 }, (_, index) => year * 12 + index).filter(
    month =>
      periods.some(
        period =>
          monthNumber(period.from) <= month &&
          (period === periods.at(-1) || month <= monthNumber(period.to)),
      ),
  ).length;
}

function carriedInto(
  account: LeaveAccount,
  year: number,
  taken: readonly DateCost[],
): number {
  const { policy, person, firstYear } = account;
  const newYear = yearRange(year).from;
  const stayed = periodsOf(person).some(
    ({ from, to }) => from < newYear && newYear <= to,
  );
  if (policy.carryOverDays === 0 || year <= firstYear || !stayed) return 0;
  const { leftAtEnd } = leaveYear(account, year - 1, taken);
  return Math.min(policy.carryOverDays, Math.max(0, leftAtEnd));
}

/** A year's annual leave, given the leave `taken` in it and in the years that carry into it. Carried days go first. */
export function leaveYear(
  account: LeaveAccount,
  year: number,
  taken: readonly DateCost[],
): LeaveYear {
  const { policy, person, adjustments } = account;
  const months = monthsEarned(account, year);
  const { annualLeaveDays } = valueOn(person.terms, yearRange(year).to);
  // Leave is taken in half days.
  const allowance = Math.round((annualLeaveDays * months) / 6) / 2;
  const adjusted = sumDays(adjustments.filter(each => each.year === year));
  const carried = carriedInto(account, year, taken);
  const granted = allowance + adjusted + carried;

  const lapsesAfter =
    carried > 0 && policy.carryOverUntil
      ? `${year}-${policy.carryOverUntil}`
      : null;
  const inTime = costIn(
    year,
    taken.filter(({ date }) => date <= (lapsesAfter ?? '')),
  );
  const unusedCarry = lapsesAfter
    ? Math.max(0, Math.min(carried, granted) - inTime)
    : 0;
  const used = costIn(year, taken);
  const leftAtEnd = granted - used - unusedCarry;
  return {
    allowance,
    months,
    adjusted,
    carried,
    unusedCarry,
    lapsesAfter,
    used,
    leftAtEnd,
  };
}

export interface Shortfall {
  year: number;
  /** The days that the year lacks. */
  days: number;
}

/** The first year that `asked` would overdraw. That can be a later one, whose leave counts on days being carried. */
export function leaveShortfall(
  account: LeaveAccount,
  taken: readonly DateCost[],
  asked: readonly DateCost[],
): Shortfall | undefined {
  const all = [...taken, ...asked];
  for (const year of [...new Set(all.map(({ date }) => yearOf(date)))].sort()) {
    const { leftAtEnd } = leaveYear(account, year, all);
    if (leftAtEnd < Math.min(0, leaveYear(account, year, taken).leftAtEnd))
      return { year, days: -leftAtEnd };
  }
  return undefined;
}
