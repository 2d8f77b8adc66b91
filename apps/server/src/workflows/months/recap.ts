import type { BranchTotals, Page, RecapRow } from '@attendance/contract';
import {
  leaveDaysOf,
  recapLetter,
  toHours,
  totalsOf,
  valueOn,
  type Instant,
  type PayrollFigures,
} from '@attendance/rules';
import type { Database } from '../../platform/database/database';
import { groupBy } from '../../platform/database/prepared';
import { firstFilledPage, toPersonRow } from '../../features/roster/grid';
import {
  staffPage,
  type StaffFilter,
} from '../../organisation/people/staff-queries';
import { figuresById, payrollDays } from './figures';
import type { Period } from './period';

export function recapGrid(
  db: Database,
  period: Period,
  filter: StaffFilter,
  now: Instant,
): Promise<Page<RecapRow>> {
  const { company, range } = period;
  return firstFilledPage(filter.cursor, async cursor => {
    const { items, next } = await staffPage(db.read, company.id, {
      ...filter,
      cursor,
    });
    const rows = (await payrollDays(db, period, items, now)).map(
      ({ person, days }) => ({
        ...toPersonRow(company, person, range.to),
        ...totalsOf(days),
        days: days.map(day => ({
          date: day.date,
          status: day.status,
          letter: recapLetter(day),
          lateMinutes: day.lateMinutes,
          halfDayLeave: leaveDaysOf(day) === 0.5,
        })),
      }),
    );
    return { items: rows, next };
  });
}

export async function branchTotals(
  db: Database,
  period: Period,
  managerId: string | undefined,
  now: Instant,
): Promise<BranchTotals[]> {
  const byBranch = groupBy(
    await figuresById(db, period, now, managerId),
    ({ person }) => valueOn(person.terms, period.range.to).branchId,
  );
  return [...period.company.branches.values()].flatMap(({ id, name }) => {
    const staff = byBranch.get(id);
    if (!staff) return [];
    const sum = (of: (figures: PayrollFigures) => number): number =>
      staff.reduce((total, { figures }) => total + of(figures), 0);
    return {
      branchId: id,
      branchName: name,
      presentDays: sum(each => each.presentDays),
      lateDays: sum(each => each.lateDays),
      lateMinutes: sum(each => each.lateMinutes),
      absentDays: sum(each => each.absentDays),
      leaveDays: sum(each => each.leaveDays),
      overtimeHours: toHours(sum(each => Math.round(each.overtimeHours * 60))),
      incompleteDays: sum(each => each.incompleteDays),
      reviewDays: sum(each => each.reviewDays),
    };
  });
}
