import type {
  Page,
  PeopleFilter,
  ListedEmployee,
  RosterRow,
} from '@attendance/contract';
import {
  datesIn,
  employedIn,
  planFor,
  valueOn,
  type DateRange,
  type LocalDate,
} from '@attendance/rules';
import type { Company } from '../../organisation/company/company';
import type { Db } from '../../platform/database/database';
import { loadSchedules } from '../../days/ledger';
import { orNotFound } from '../../platform/refusal';
import type { Person } from '../../organisation/people/person';
import { staffPage } from '../../organisation/people/staff-queries';

export function toPersonRow(
  company: Company,
  person: Person,
  date: LocalDate,
): ListedEmployee {
  const { id: employeeId, fullName, employeeNumber, terms } = person;
  const branchName =
    company.branches.get(valueOn(terms, date).branchId)?.name ?? null;
  return { employeeId, fullName, employeeNumber, branchName };
}

/** Reads on past pages whose people were all left out, so that an empty page means the end. */
export async function firstFilledPage<Item>(
  start: string | undefined,
  read: (cursor: string | undefined) => Promise<Page<Item>>,
): Promise<Page<Item>> {
  let page = await read(start);
  while (page.items.length === 0 && page.next) page = await read(page.next);
  return page;
}

export function rosterGrid(
  db: Db,
  company: Company,
  query: PeopleFilter & DateRange,
): Promise<Page<RosterRow>> {
  const range = { from: query.from, to: query.to };
  const dates = datesIn(range);
  return firstFilledPage(query.cursor, async cursor => {
    const { items, next } = await staffPage(db, company.id, {
      ...query,
      cursor,
    });
    const people = items.filter(person => employedIn(person, range));
    const schedules = await loadSchedules(db, company, people, range);
    const rows = people.map((person, index) => {
      const schedule = orNotFound(schedules[index]);
      const days = dates.map(date => {
        const { shift, working, holiday } = planFor(schedule, date);
        return {
          date,
          shiftId: shift?.id ?? null,
          working,
          assigned: schedule.assignments.has(date),
          holiday,
        };
      });
      return { ...toPersonRow(company, person, range.to), days };
    });
    return { items: rows, next };
  });
}
