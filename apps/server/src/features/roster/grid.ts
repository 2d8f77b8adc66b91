import {
  MAX_PAGE,
  type Headcount,
  type ListedEmployee,
  type Page,
  type Paging,
  type RosterCell,
  type RosterRow,
  type RosterView,
} from '@attendance/contract';
import {
  atBranchDuring,
  datesIn,
  employedIn,
  hoursOn,
  planFor,
  valueOn,
  type DayPlan,
  type LocalDate,
} from '@attendance/rules';
import { whyFixed } from '../../days/fixed-dates';
import { loadLedgers, loadSchedules } from '../../days/ledger';
import type { Company } from '../../organisation/company/company';
import { loadPeople, type Person } from '../../organisation/people/person';
import { staffPage } from '../../organisation/people/staff-queries';
import {
  limitedTo,
  may,
  mayForEveryone,
} from '../../organisation/permissions/permissions';
import { mapPage } from '../../platform/database/paging';
import { orNotFound } from '../../platform/refusal';
import { giveWay } from '../../platform/tasks/give-way';
import type { Rostering } from './fill';
import { idsLentTo } from './queries';
import { standingRequestsBy, timeAwayOn } from './time-away';

/** A page holds about this many dates of people at most, so that no punch waits long behind it. */
const CELLS_PER_PAGE = 4000;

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

/** Those of other branches who are lent to the one on show. */
async function visitors(
  { db, user }: Rostering,
  view: RosterView,
): Promise<Person[]> {
  const { branchId, search = '' } = view;
  if (!branchId) return [];
  const lent = await loadPeople(
    db.read,
    user.companyId,
    await idsLentTo(db.read, user.companyId, branchId, view),
  );
  return lent
    .filter(
      person =>
        may(user, 'roster.plan', person) &&
        !atBranchDuring(person.terms, branchId, view),
    )
    .filter(({ fullName, employeeNumber }) =>
      [fullName, employeeNumber].some(text =>
        text?.toLowerCase().includes(search.toLowerCase()),
      ),
    )
    .sort((a, b) => a.fullName.localeCompare(b.fullName));
}

function peopleOnShow(
  rostering: Rostering,
  view: RosterView & Paging,
): Promise<Page<Person>> {
  const { db, user } = rostering;
  const managerId = limitedTo(user, 'roster.plan');
  const limit = Math.min(
    view.limit,
    Math.ceil(CELLS_PER_PAGE / datesIn(view).length),
  );
  return firstFilledPage(view.cursor, async cursor => {
    const { items, next } = await staffPage(db.read, user.companyId, {
      ...view,
      cursor,
      limit,
      managerId,
      during: view,
    });
    const people = next
      ? items
      : [...items, ...(await visitors(rostering, view))];
    return { items: people.filter(person => employedIn(person, view)), next };
  });
}

export async function rosterPeople(
  rostering: Rostering,
  view: RosterView & Paging,
): Promise<Page<ListedEmployee>> {
  return mapPage(await peopleOnShow(rostering, view), person =>
    toPersonRow(rostering.company, person, view.to),
  );
}

export async function rosterGrid(
  rostering: Rostering,
  view: RosterView & Paging,
): Promise<Page<RosterRow>> {
  const { db, user, company, now } = rostering;
  const { items: people, next } = await peopleOnShow(rostering, view);
  const schedules = await loadSchedules(db.read, company, people, view, 0);
  const requests = await standingRequestsBy(db.read, company.id, people, view);
  const ledgers = mayForEveryone(user, 'roster.mend')
    ? []
    : await loadLedgers(db.read, company, people, view);
  const items = people.map((person, index) => {
    const [schedule, ledger] = [orNotFound(schedules[index]), ledgers[index]];
    const days = datesIn(view).map((date): RosterCell => {
      const plan = planFor(schedule, date);
      const { employed, shift, working, holiday } = plan;
      const host = company.branches.get(schedule.lentTo?.get(date) ?? '');
      return {
        date,
        employed,
        shiftId: shift?.id ?? null,
        hours:
          shift && hoursOn(valueOn(company.shiftTimes(shift.id), date), date),
        working,
        assigned: schedule.assignments.has(date),
        holiday,
        lentTo: host ? { id: host.id, name: host.name } : null,
        leave: timeAwayOn(plan, requests.get(person.id)),
        fixed: Boolean(
          ledger &&
          whyFixed(ledger, { employeeId: person.id, date, shiftId: null }, now),
        ),
      };
    });
    return { ...toPersonRow(company, person, view.to), days };
  });
  return { items, next };
}

/** Everyone on show with their plans, a few at a time, with other calls in between. */
export async function* plansOnShow(
  rostering: Rostering,
  view: RosterView,
): AsyncGenerator<{ person: Person; plans: DayPlan[] }[]> {
  const dates = datesIn(view);
  for (let cursor: string | undefined; ; await giveWay()) {
    const { items, next } = await peopleOnShow(rostering, {
      ...view,
      cursor,
      limit: MAX_PAGE,
    });
    const schedules = await loadSchedules(
      rostering.db.read,
      rostering.company,
      items,
      view,
      0,
    );
    yield items.map((person, index) => ({
      person,
      plans: dates.map(date => planFor(orNotFound(schedules[index]), date)),
    }));
    if (!next) return;
    cursor = next;
  }
}

export async function rosterHeadcount(
  rostering: Rostering,
  view: RosterView,
): Promise<Headcount[]> {
  const { db, company } = rostering;
  const counts = new Map(
    [...company.shifts.keys()]
      .map(id => company.shift(id, view.from))
      .sort((a, b) => a.start.localeCompare(b.start))
      .map(({ id }) => [id, datesIn(view).map(() => 0)]),
  );
  for await (const rows of plansOnShow(rostering, view)) {
    const requests = await standingRequestsBy(
      db.read,
      company.id,
      rows.map(row => row.person),
      view,
    );
    for (const { person, plans } of rows) {
      const own = requests.get(person.id);
      for (const [day, plan] of plans.entries()) {
        const people = plan.shift && counts.get(plan.shift.id);
        if (!people || plan.branchId !== (view.branchId ?? plan.branchId))
          continue;
        const away = own && timeAwayOn(plan, own);
        if (away?.status !== 'approved' || away.halfDay)
          people[day] = (people[day] ?? 0) + 1;
      }
    }
  }
  return [...counts]
    .filter(([, people]) => people.some(Boolean))
    .map(([shiftId, people]) => ({ shiftId, people }));
}
