import type { MonthSummary } from '@attendance/contract';
import {
  onPayroll,
  type Day,
  type Instant,
  type PayrollFigures,
  type Totals,
} from '@attendance/rules';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Database, Db } from '../database/database';
import { readDays, settleDays } from '../days/read';
import { found } from '../http/refusal';
import type { Person } from '../people/person';
import {
  staffPage,
  type StaffFilter,
  type StaffMember,
} from '../roster/staff-queries';
import { isoOrNull, type Period } from './period';
import { figuresOf } from './queries';
import { tallyFigures } from './tally';

/** Few enough that a punch never waits long for its turn. */
const PEOPLE_PER_TURN = 256;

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

async function figuresFor(
  db: Db,
  period: Period,
  people: readonly Person[],
  now: Instant,
): Promise<(PayrollFigures | undefined)[]> {
  if (!period.lock?.frozen) return tallyFigures(db, period, people, now);
  const frozen = await frozenFigures(db, period, people);
  return people.map(({ id }) => {
    const stored = frozen.get(id);
    return stored ? (JSON.parse(stored) as PayrollFigures) : undefined;
  });
}

/** The figures of those who are on the month's payroll: the frozen ones, else the sum of their days. */
export async function* figuresInTurns(
  db: Database,
  period: Period,
  now: Instant,
  managerId?: string,
): AsyncGenerator<Counted[]> {
  if (!period.lock) await settleDays(db, now);
  for await (const people of staffInTurns(db.read, period.company.id, {
    managerId,
  })) {
    const all = await figuresFor(db.read, period, people, now);
    yield people.flatMap((person, index) => {
      const figures = all[index];
      return figures ? { person, figures } : [];
    });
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
