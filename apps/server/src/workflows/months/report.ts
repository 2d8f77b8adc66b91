import type {
  BranchTotals,
  ReportRow,
  ReportScope,
} from '@attendance/contract';
import {
  addMonths,
  monthOf,
  totalsOf,
  valueOn,
  type DateRange,
  type DayFigures,
  type Instant,
} from '@attendance/rules';
import { recountOutdatedDays } from '../../days/catch-up';
import type { Company } from '../../organisation/company/company';
import type { Database } from '../../platform/database/database';
import { groupBy } from '../../platform/database/prepared';
import { giveWay } from '../../platform/tasks/give-way';
import { payrollLines, staffInTurns, type PayrollLine } from './figures';
import { listedOn, periodOf, type Period } from './period';

/** A range cut at the ends of its payroll months. */
function monthsOf(company: Company, { from, to }: DateRange): Period[] {
  const { cutoffDay } = company.settings;
  const last = monthOf(to, cutoffDay);
  const parts: Period[] = [];
  for (
    let month = monthOf(from, cutoffDay);
    month <= last;
    month = addMonths(month, 1)
  ) {
    const whole = periodOf(company, month);
    const range = {
      from: from > whole.range.from ? from : whole.range.from,
      to: to < whole.range.to ? to : whole.range.to,
    };
    parts.push({ ...whole, range });
  }
  return parts;
}

/** Each month is read as its export reads it, so the two cannot disagree. */
export async function reportRows(
  db: Database,
  company: Company,
  { by, branchId, managerId, ...during }: ReportScope & { managerId?: string },
  now: Instant,
): Promise<ReportRow[]> {
  await recountOutdatedDays(db, now, { companyId: company.id, range: during });
  const months = monthsOf(company, during);
  const rows: ReportRow[] = [];
  for await (const people of staffInTurns(db.read, company.id, {
    branchId,
    managerId,
    during,
  })) {
    const lines: (PayrollLine & { at: string })[] = [];
    for (const part of months) {
      const date = listedOn(part, now);
      for (const line of await payrollLines(db.read, part, people, now))
        lines.push({ ...line, at: valueOn(line.person.terms, date).branchId });
      if (part !== months.at(-1)) await giveWay();
    }
    const linesOf = groupBy(
      lines.filter(({ at }) => at === (branchId ?? at)),
      line => line.person.id,
    );
    for (const { id: employeeId, fullName, employeeNumber } of people) {
      for (const [at, own] of groupBy(
        linesOf.get(employeeId) ?? [],
        line => line.at,
      )) {
        rows.push({
          employeeId,
          fullName,
          employeeNumber,
          branchId: at,
          branchName: company.branches.get(at)?.name ?? null,
          ...totalsOf(own.map(line => line.figures)),
        });
      }
    }
  }
  return rows.sort((a, b) => b[by] - a[by]);
}

/** In the order of the company's branches, without those that have nobody. */
export function totalsByBranch<Line>(
  company: Company,
  lines: readonly Line[],
  branchOf: (line: Line) => string,
  figuresOf: (line: Line) => DayFigures,
): BranchTotals[] {
  const byBranch = groupBy(lines, branchOf);
  return [...company.branches.values()].flatMap(({ id, name }) => {
    const staff = byBranch.get(id);
    return staff
      ? { branchId: id, branchName: name, ...totalsOf(staff.map(figuresOf)) }
      : [];
  });
}

export function reportBranches(
  company: Company,
  rows: readonly ReportRow[],
): BranchTotals[] {
  return totalsByBranch(
    company,
    rows,
    row => row.branchId,
    row => row,
  );
}
