import type { Day } from '../days/day';
import { employedIn, type Employment } from '../days/employment';
import type { DayFigures } from '../days/figures';
import { totalsOf, type Totals } from '../days/totals';
import type { DateRange, LocalDate } from '../time/calendar';
import type { OvertimeDay, OvertimeDayType } from './overtime';

/** Everything that payroll needs from one person's month. */
export interface PayrollFigures extends Totals {
  /** Days by `annual`, `sick`, or the id of one of the company's own kinds. */
  leaveByKind: Record<string, number>;
  overtime: OvertimeDay[];
}

/** `summed` holds the figures of further days, which had no leave and no overtime. */
export function payrollFigures(
  days: readonly Day[],
  dayTypeOn: (date: LocalDate) => OvertimeDayType,
  summed: Partial<DayFigures> = {},
): PayrollFigures {
  const leaveByKind: Record<string, number> = {};
  for (const day of days) {
    for (const { kind, days: taken } of day.leave)
      leaveByKind[kind] = (leaveByKind[kind] ?? 0) + taken;
  }
  return Object.assign(totalsOf([summed, ...days]), {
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

/** A deactivated person's month still goes to payroll if anything is counted in it. */
export function onPayroll(
  employment: Employment,
  days: readonly Day[],
  month: DateRange,
): boolean {
  return employedIn(employment, month) || days.some(day => day.employed);
}
