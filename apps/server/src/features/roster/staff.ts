import {
  valueOn,
  type DateRange,
  type Instant,
  type LocalDate,
  type Schedule,
} from '@attendance/rules';
import { loadSchedules } from '../../days/ledger';
import { loadCompany, type Company } from '../../organisation/company/company';
import {
  everyone,
  isOnStaff,
  type Person,
} from '../../organisation/people/person';
import type { Db } from '../../platform/database/database';
import { orNotFound } from '../../platform/refusal';
import { giveWay } from '../../platform/tasks/give-way';

export const onwardFrom = (from: LocalDate): DateRange => ({
  from,
  to: '2200-01-01',
});

export async function* staffWithSchedules(
  db: Db,
  company: Company,
  range: DateRange,
  today: LocalDate,
): AsyncGenerator<[Person, Schedule][]> {
  for await (const batch of everyone(db, company.id)) {
    const people = batch.filter(person => isOnStaff(person, today));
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
    today,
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
