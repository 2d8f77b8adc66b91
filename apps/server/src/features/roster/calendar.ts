import {
  addDays,
  datesIn,
  planFor,
  spanOf,
  valueOn,
  type DateRange,
  type Instant,
  type LocalDate,
  type Schedule,
} from '@attendance/rules';
import { changedComingDates } from '../../days/assignments';
import { loadSchedules } from '../../days/ledger';
import { recountStored } from '../../days/recount';
import {
  loadCompany,
  reviseCompany,
  type Company,
} from '../../organisation/company/company';
import { isIdTaken } from '../../organisation/company/queries';
import {
  EVERYONE,
  notifyAll,
  publish,
  type NewNotice,
} from '../../organisation/events/publish';
import { everyone, type Person } from '../../organisation/people/person';
import type { Database, Db } from '../../platform/database/database';
import { conflict, orNotFound } from '../../platform/refusal';
import { giveWay } from '../../platform/tasks/give-way';

const END_OF_TIME = '2200-01-01';
/** How far people are looked ahead for, from today or from the start of a lasting change. */
const DAYS_TOLD_OF = 31;

export const onwardFrom = (from: LocalDate): DateRange => ({
  from,
  to: END_OF_TIME,
});

/** A create's answer. `created` is false where its id was stored before. */
export interface Created<Entity> {
  entity: Entity;
  created: boolean;
}

export async function assertIdFree(
  ...args: Parameters<typeof isIdTaken>
): Promise<void> {
  if (await isIdTaken(...args))
    throw conflict(['That id is taken', 'Id itu sudah dipakai'], 'id');
}

async function* staffWithSchedules(
  db: Db,
  company: Company,
  range: DateRange,
): AsyncGenerator<[Person, Schedule][]> {
  for await (const batch of everyone(db, company.id)) {
    const people = batch.filter(person => person.status === 'active');
    const schedules = await loadSchedules(db, company, people, range, 0);
    yield people.map((person, index) => [person, orNotFound(schedules[index])]);
    await giveWay();
  }
}

/** Those whose terms or roster, today or later, name a shift or a branch. Not for use inside a transaction. */
export async function peopleStillUsing(
  db: Db,
  companyId: string,
  id: string,
  now: Instant,
): Promise<Person[]> {
  const company = await loadCompany(db, companyId);
  const today = company.today(now);
  const users: Person[] = [];
  for await (const batch of staffWithSchedules(
    db,
    company,
    onwardFrom(today),
  )) {
    for (const [person, { assignments, lentTo = [] }] of batch) {
      const since = valueOn(person.terms, today).from;
      const inTerms = person.terms.some(
        ({ from, branchId, defaultShiftId }) =>
          from >= since && (branchId === id || defaultShiftId === id),
      );
      if (
        inTerms ||
        [...assignments, ...lentTo].some(
          ([date, used]) => date >= today && used === id,
        )
      )
        users.push(person);
    }
  }
  return users;
}

export function someNames(people: readonly Person[]): string {
  const names = people.slice(0, 3).map(person => person.fullName);
  return (
    names.join(', ') +
    (people.length > names.length ? ` (+${people.length - names.length})` : '')
  );
}

/** One notice for each person whose coming shifts are no longer the same. */
async function tellOfChange(
  db: Database,
  before: Company,
  after: Company,
  ranges: DateRange[],
  now: Instant,
): Promise<void> {
  const today = after.today(now);
  const dates = ranges
    .flatMap(({ from, to }) => {
      const first = from > today ? from : today;
      const horizon = addDays(from === to ? today : first, DAYS_TOLD_OF);
      return datesIn({ from: first, to: to < horizon ? to : horizon });
    })
    .sort();
  if (dates.length === 0) return;
  const code =
    dates.length === 1 ? 'schedule_day_changed' : 'schedule_changed_from';
  for await (const batch of staffWithSchedules(db.read, after, spanOf(dates))) {
    const notices = batch.flatMap(([{ id }, schedule]) => {
      const old = { ...schedule, calendar: before };
      const from = dates.find(
        date =>
          changedComingDates(old, schedule, [date], now).length > 0 &&
          (planFor(old, date).shift ?? planFor(schedule, date).shift),
      );
      if (!from) return [];
      const notice: NewNotice = {
        code,
        values: { from },
        link: { to: 'schedule', id: from },
      };
      return { to: [id], notice };
    });
    if (notices.length > 0)
      await db.write({ companyId: after.id }, tx =>
        notifyAll(tx, after.id, notices),
      );
  }
}

/**
 * Runs a change to shifts, holidays, branches or settings, which gives the dates that it touches.
 * Those are recounted, and whoever's coming shifts change is told.
 */
export async function changeCalendar(
  db: Database,
  companyId: string,
  now: Instant,
  change: (tx: Db, before: Company) => Promise<DateRange[]>,
): Promise<Company> {
  const { before, after, ranges } = await db.write({ companyId }, async tx => {
    const before = await loadCompany(tx, companyId);
    const ranges = await change(tx, before);
    const after = await reviseCompany(tx, companyId);
    for (const range of ranges) await recountStored(tx, after, range, now);
    await publish(tx, companyId, 'roster', [EVERYONE]);
    return { before, after, ranges };
  });
  await tellOfChange(db, before, after, ranges, now);
  return after;
}
