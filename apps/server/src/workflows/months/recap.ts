import type {
  BranchTotals,
  Page,
  RecapDay,
  RecapFilter,
  RecapRow,
} from '@attendance/contract';
import {
  recapLetter,
  totalsOf,
  valueOn,
  type Day,
  type Instant,
} from '@attendance/rules';
import { firstFilledPage, toPersonRow } from '../../features/roster/grid';
import {
  staffPage,
  type StaffMember,
} from '../../organisation/people/staff-queries';
import type { Database } from '../../platform/database/database';
import { slicePage } from '../../platform/database/paging';
import { unsettledIn } from './checklist';
import {
  figuresById,
  figuresInTurns,
  payrollDays,
  staffInTurns,
  type StaffScope,
} from './figures';
import { listedOn, type Period } from './period';
import { totalsByBranch } from './report';

function toRecapDay(day: Day): RecapDay {
  return {
    date: day.date,
    status: day.status,
    employed: day.employed,
    letter: recapLetter(day),
    lateMinutes: day.lateMinutes,
    permitMinutes: day.permitMinutes,
    halfDayLeave: day.leaveDays === 0.5,
    doubts: day.doubts,
  };
}

async function staffWith(
  db: Database,
  period: Period,
  only: NonNullable<RecapFilter['only']>,
  scope: StaffScope,
  now: Instant,
): Promise<StaffMember[]> {
  const found: StaffMember[] = [];
  if (only === 'absences') {
    for await (const lines of figuresInTurns(db, period, now, scope))
      found.push(
        ...lines.flatMap(line =>
          line.figures.absentDays > 0 ? line.person : [],
        ),
      );
    return found;
  }
  const { groups } = await unsettledIn(db, period, now);
  const ids = new Set(
    groups.flatMap(({ items }) => items.map(item => item.employeeId)),
  );
  for await (const people of staffInTurns(db.read, period.company.id, scope))
    found.push(...people.filter(person => ids.has(person.id)));
  return found;
}

/** A branch's recap has everyone who has belonged to it during the month. */
export async function recapGrid(
  db: Database,
  period: Period,
  {
    only,
    cursor: start,
    limit,
    ...filter
  }: RecapFilter & { managerId?: string },
  now: Instant,
): Promise<Page<RecapRow>> {
  const { company, range } = period;
  const date = listedOn(period, now);
  const scope = { ...filter, during: { from: range.from, to: date } };
  const chosen = only && (await staffWith(db, period, only, scope, now));
  return firstFilledPage(start, async cursor => {
    const { items, next } = chosen
      ? slicePage(chosen, { cursor, limit })
      : await staffPage(db.read, company.id, { ...scope, cursor, limit });
    const rows = (await payrollDays(db, period, items, now)).map(
      ({ person, days }) => ({
        ...toPersonRow(company, person, date),
        ...totalsOf(days),
        days: days.map(toRecapDay),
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
  const date = listedOn(period, now);
  return totalsByBranch(
    period.company,
    await figuresById(db, period, now, managerId),
    line => valueOn(line.person.terms, date).branchId,
    line => line.figures,
  );
}
