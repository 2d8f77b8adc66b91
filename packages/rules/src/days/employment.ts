import { inRange, type DateRange, type LocalDate } from '../time/calendar';
import { valueOn, type History } from '../time/history';

/** Where, when and under whom a person works. A null work week is the company's. */
export interface Terms {
  branchId: string;
  managerId?: string | null;
  defaultShiftId: string | null;
  workWeek: number[] | null;
  active: boolean;
}

/** `joinDate` and `leaveDate` bound the latest period. */
export interface EmploymentDates {
  joinDate: LocalDate;
  leaveDate: LocalDate | null;
  /** The periods before a rehire, oldest first. */
  earlierPeriods?: readonly DateRange[];
}

export interface Employment extends EmploymentDates {
  terms: History<Terms>;
}

/** Whether a date lies in one of a person's periods, whether or not they were deactivated. */
export function employedOn(
  { joinDate, leaveDate, earlierPeriods = [] }: EmploymentDates,
  date: LocalDate,
): boolean {
  return date >= joinDate
    ? leaveDate === null || date <= leaveDate
    : earlierPeriods.some(period => inRange(date, period));
}

/** Whether a person is on the staff, and active, on any date of a range. */
export function employedIn(
  { joinDate, leaveDate, earlierPeriods = [], terms }: Employment,
  range: DateRange,
): boolean {
  const latest = { from: joinDate, to: leaveDate ?? range.to };
  return [...earlierPeriods, latest].some(period => {
    const from = period.from > range.from ? period.from : range.from;
    const to = period.to < range.to ? period.to : range.to;
    return (
      from <= to &&
      (valueOn(terms, from).active ||
        terms.some(term => term.active && inRange(term.from, { from, to })))
    );
  });
}
