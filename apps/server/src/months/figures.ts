import type { MonthSummary } from '@attendance/contract';
import {
  onPayroll,
  overtimeDayType,
  payrollFigures,
  type Day,
  type Instant,
  type PayrollFigures,
  type Totals,
} from '@attendance/rules';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Database, Db } from '../database/database';
import { loadSchedules } from '../days/ledger';
import { readDays } from '../days/read';
import { found } from '../http/refusal';
import type { Person } from '../people/person';
import {
  staffPage,
  type StaffFilter,
  type StaffMember,
} from '../roster/staff-queries';
import { isoOrNull, type Period } from './period';
import { figuresOf } from './queries';

/** Small enough that a punch waits only some milliseconds for its turn. */
const PEOPLE_PER_TURN = 128;

/** The company by name, or a manager's reports, with a turn for other work between batches. */
export async function* staffInTurns(
  db: Db,
  companyId: string,
  filter: Partial<StaffFilter> = {},
): AsyncGenerator<StaffMember[]> {
  let cursor: string | undefined;
  do {
    const page = await staffPage(db, companyId, {
      limit: PEOPLE_PER_TURN,
      ...filter,
      cursor,
    });
    yield page.items;
    cursor = page.next ?? undefined;
    await nextTurn();
  } while (cursor);
}

async function frozenFigures(
  db: Db,
  { company, month }: Period,
  people: readonly Person[],
): Promise<Map<string, string>> {
  const ids = people.map(person => person.id);
  const rows =
    ids.length > 0
      ? await figuresOf(db, { companyId: company.id, month, ids })
      : [];
  return new Map(rows.map(row => [row.employeeId, row.figures]));
}

/**
 * The days of those who are on the month's payroll. Once a month is frozen,
 * someone entered later with an earlier join date stays out of it.
 */
export async function payrollDays<Someone extends Person>(
  db: Database,
  period: Period,
  people: readonly Someone[],
  now: Instant,
): Promise<{ person: Someone; days: Day[] }[]> {
  const { company, range, lock } = period;
  const frozen = lock?.frozen
    ? await frozenFigures(db.read, period, people)
    : undefined;
  const days = await readDays(db, company, people, range, now);
  return people
    .map((person, index) => ({ person, days: found(days[index]) }))
    .filter(
      each =>
        frozen?.has(each.person.id) ?? onPayroll(each.person, each.days, range),
    );
}

export interface Counted {
  person: StaffMember;
  figures: PayrollFigures;
}

/** The figures of those who are on the month's payroll: the frozen ones, else the sum of their days. */
async function countFigures(
  db: Database,
  period: Period,
  people: readonly StaffMember[],
  now: Instant,
): Promise<Counted[]> {
  const { company, range, lock } = period;
  if (lock?.frozen) {
    const frozen = await frozenFigures(db.read, period, people);
    return people.flatMap(person => {
      const stored = frozen.get(person.id);
      return stored
        ? [{ person, figures: JSON.parse(stored) as PayrollFigures }]
        : [];
    });
  }
  const counted = await payrollDays(db, period, people, now);
  // Only overtime needs the roster again, for its day type.
  const withOvertime = counted
    .filter(({ days }) => days.some(day => day.overtimeMinutes > 0))
    .map(each => each.person);
  const schedules = await loadSchedules(db.read, company, withOvertime, range);
  return counted.map(({ person, days }) => ({
    person,
    figures: payrollFigures(days, date =>
      overtimeDayType(
        found(schedules[withOvertime.indexOf(person)]),
        date,
        range,
      ),
    ),
  }));
}

export async function* figuresInTurns(
  db: Database,
  period: Period,
  now: Instant,
  managerId?: string,
): AsyncGenerator<Counted[]> {
  for await (const people of staffInTurns(db.read, period.company.id, {
    managerId,
  })) {
    yield await countFigures(db, period, people, now);
  }
}

export function toMonthSummary(
  { month, range, lock }: Period,
  employeeId: string,
  totals: Totals,
): MonthSummary {
  return {
    id: `${employeeId}_${month}`,
    employeeId,
    month,
    from: range.from,
    to: range.to,
    presentDays: totals.presentDays,
    lateMinutes: totals.lateMinutes,
    absentDays: totals.absentDays,
    leaveDays: totals.leaveDays,
    overtimeHours: totals.overtimeHours,
    incompleteDays: totals.incompleteDays,
    reviewDays: totals.reviewDays,
    locked: lock !== undefined,
    exportedAt: isoOrNull(lock?.exportedAt),
  };
}
