import type { Day } from '../days/day';
import type { Schedule } from '../days/schedule';
import { totalsOf, type Totals } from '../days/totals';
import { overtimeDayType, type OvertimeDay } from './overtime';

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
  schedule: Schedule,
): PayrollFigures {
  const leaveByKind: Record<string, number> = {};
  for (const { kind, days: taken } of days.flatMap(day => day.leave)) {
    leaveByKind[kind] = (leaveByKind[kind] ?? 0) + taken;
  }
  return {
    ...totalsOf(days),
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
        dayType: overtimeDayType(schedule, date),
        minutes: overtimeMinutes,
      })),
  };
}
