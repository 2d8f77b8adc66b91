import type { MonthSummary, Page, Paging } from '@attendance/contract';
import {
  onPayroll,
  totalsOf,
  type Day,
  type DayFigures,
  type Instant,
  type PayrollFigures,
  type Totals,
} from '@attendance/rules';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Database, Db } from '../../platform/database/database';
import { chunksOf } from '../../platform/database/prepared';
import { recountOutdatedDays } from '../../days/catch-up';
import { readDays } from '../../days/read';
import { orNotFound } from '../../platform/refusal';
import { giveWay } from '../../platform/tasks/give-way';
import type { Employed, Person } from '../../organisation/people/person';
import {
  employedPage,
  staffPage,
  type StaffFilter,
  type StaffMember,
} from '../../organisation/people/staff-queries';
import { isoOrNull, type Period } from './period';
import { figuresOf } from './queries';
import { tallyFigures } from './tally';

/** Few enough that a punch never waits long for its turn. */
const PEOPLE_PER_TURN = 256;

export type StaffScope = Partial<Omit<StaffFilter, 'cursor'>>;

async function* inTurns<Item>(
  pageAt: (paging: Paging) => Promise<Page<Item>>,
  pause: () => Promise<void> = nextTurn,
): AsyncGenerator<Item[]> {
  let cursor: string | undefined;
  do {
    const page = await pageAt({ limit: PEOPLE_PER_TURN, cursor });
    yield page.items;
    cursor = page.next ?? undefined;
    if (cursor) await pause();
  } while (cursor);
}

/** The company by name, or a manager's reports, with a turn for other work between batches. */
export function staffInTurns(
  db: Db,
  companyId: string,
  filter: StaffScope = {},
  pause = giveWay,
): AsyncGenerator<StaffMember[]> {
  return inTurns(
    paging => staffPage(db, companyId, { ...paging, ...filter }),
    pause,
  );
}

async function frozenFigures(
  db: Db,
  { company, month }: Period,
  people: readonly Employed[],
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
  read = readDays,
): Promise<{ person: Someone; days: Day[] }[]> {
  const { company, range, lock } = period;
  const frozen = lock?.frozen
    ? await frozenFigures(db.read, period, people)
    : undefined;
  const days = await read(db, company, people, range, now);
  return people
    .map((person, index) => ({ person, days: orNotFound(days[index]) }))
    .filter(
      each =>
        frozen?.has(each.person.id) ?? onPayroll(each.person, each.days, range),
    );
}

export interface PayrollLine<Someone = StaffMember> {
  person: Someone;
  figures: PayrollFigures;
}

/**
 * The figures of those who are on the month's payroll: the frozen ones, else the sum of their
 * days, which must be up to date.
 */
export async function payrollLines<Someone extends Employed>(
  db: Db,
  period: Period,
  people: readonly Someone[],
  now: Instant,
): Promise<PayrollLine<Someone>[]> {
  const { lock, range } = period;
  const frozen = lock?.frozen
    ? await frozenFigures(db, period, people)
    : undefined;
  const listed = people.filter(({ id }) => frozen?.has(id) ?? true);
  const all =
    frozen && range.from === lock?.fromDate && range.to === lock.toDate
      ? listed.map(
          ({ id }) => JSON.parse(orNotFound(frozen.get(id))) as PayrollFigures,
        )
      : await tallyFigures(db, period, listed, now);
  return listed.flatMap((person, index) => {
    const figures = all[index];
    return figures ? { person, figures } : [];
  });
}

export async function catchUp(
  db: Database,
  { company, range, lock }: Period,
  now: Instant,
): Promise<void> {
  if (!lock)
    await recountOutdatedDays(db, now, { companyId: company.id, range });
}

export async function* figuresInTurns(
  db: Database,
  period: Period,
  now: Instant,
  filter?: StaffScope,
): AsyncGenerator<PayrollLine[]> {
  await catchUp(db, period, now);
  for await (const people of staffInTurns(db.read, period.company.id, filter))
    yield payrollLines(db.read, period, people, now);
}

/** The same figures without names, read by id, as the days are stored. */
export async function figuresById(
  db: Database,
  period: Period,
  now: Instant,
  managerId?: string,
): Promise<PayrollLine<Employed>[]> {
  await catchUp(db, period, now);
  const staff: Employed[] = [];
  for await (const people of inTurns(paging =>
    employedPage(db.read, period.company.id, { ...paging, managerId }),
  ))
    staff.push(...people);
  staff.sort((a, b) => (a.id < b.id ? -1 : 1));
  const all: PayrollLine<Employed>[] = [];
  for (const people of chunksOf(staff, PEOPLE_PER_TURN)) {
    all.push(...(await payrollLines(db.read, period, people, now)));
    await nextTurn();
  }
  return all;
}

export function toMonthSummary(
  { month, range, lock }: Period,
  employeeId: string,
  figures: DayFigures,
): MonthSummary & Totals {
  return {
    id: `${employeeId}_${month}`,
    employeeId,
    month,
    from: range.from,
    to: range.to,
    ...totalsOf([figures]),
    locked: lock !== undefined,
    exportedAt: isoOrNull(lock?.exportedAt),
  };
}
