import type { Day } from '../days/day';
import type { Employment } from '../days/schedule';
import { totalsOf, type Totals } from '../days/totals';
import { inRange, type DateRange, type LocalDate } from '../time/calendar';
import { valueOn } from '../time/history';
import type { OvertimeDay, OvertimeDayType } from './overtime';

/** Everything that payroll needs from one person's month. */
export interface PayrollFigures extends Totals {
  scheduledDays: number;
  lateDays: number;
  earlyLeaveMinutes: number;
  workedMinutes: number;
  /** Days by `annual`, `sick`, or the id of one of the company's own kinds. */
  leaveByKind: Record<string, number>;
  overtime: OvertimeDay[];
}

export function payrollFigures(
  days: readonly Day[],
  dayTypeOn: (date: LocalDate) => OvertimeDayType,
): PayrollFigures {
  const leaveByKind: Record<string, number> = {};
  for (const day of days) {
    for (const { kind, days: taken } of day.leave)
      leaveByKind[kind] = (leaveByKind[kind] ?? 0) + taken;
  }
  return Object.assign(totalsOf(days), {
    scheduledDays: days.filter(day => day.shiftId !== null).length,
    lateDays: days.filter(day => day.lateMinutes > 0).length,
    earlyLeaveMinutes: days.reduce(
      (sum, day) => sum + day.earlyLeaveMinutes,
      0,
    ),
    workedMinutes: days.reduce((sum, day) => sum + day.workedMinutes, 0),
    leaveByKind,
    overtime: days
      .filter(day => day.overtimeMinutes > 0)
      .map(({ date, overtimeMinutes }) => ({
        date,
        dayType: dayTypeOn(date),
        minutes: overtimeMinutes,
      })),
  });
}

const PLAIN_FIGURES = [
  'presentDays',
  'scheduledDays',
  'lateDays',
  'lateMinutes',
  'earlyLeaveMinutes',
  'workedMinutes',
] as const;

/** Adds the sums of present days that had no leave and no overtime. */
export function withPlainDays(
  figures: PayrollFigures,
  plain: Record<(typeof PLAIN_FIGURES)[number], number>,
): PayrollFigures {
  const sum = { ...figures };
  for (const name of PLAIN_FIGURES) sum[name] += plain[name];
  return sum;
}

/** Whether a person is on the staff on any date of a range. */
export function employedIn(
  { joinDate, leaveDate, terms }: Employment,
  range: DateRange,
): boolean {
  const from = joinDate > range.from ? joinDate : range.from;
  const to = leaveDate !== null && leaveDate < range.to ? leaveDate : range.to;
  return (
    from <= to &&
    (valueOn(terms, from).active ||
      terms.some(term => term.active && inRange(term.from, { from, to })))
  );
}

/** A leaver's or newcomer's month still goes to payroll if anything is counted in it. */
export function onPayroll(
  employment: Employment,
  days: readonly Day[],
  month: DateRange,
): boolean {
  return (
    employedIn(employment, month) ||
    days.some(
      day =>
        day.firstIn !== null || day.lastOut !== null || day.overtimeMinutes > 0,
    )
  );
}
