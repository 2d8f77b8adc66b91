import {
  describeDates,
  describeDays,
  type Wording,
} from '@attendance/contract';
import {
  drawsOnBalance,
  inRange,
  isLeave,
  leaveCosts,
  planFor,
  sumDays,
  yearsIn,
  type DateRange,
  type Day,
  type Language,
} from '@attendance/rules';
import type { Company } from '../../organisation/company/company';
import {
  HR,
  notify,
  publish,
  watchersOf,
} from '../../organisation/events/publish';
import type { Person } from '../../organisation/people/person';
import type { Db } from '../../platform/database/database';
import { orNotFound } from '../../platform/refusal';
import type { Row } from '../../platform/schema/tables';
import type { Ledger } from '../ledger';
import { balanceOf } from './balance';
import { leaveTaken } from './balance-book';
import { claimOf, scheduleOf } from './claims';
import { changeRequest, requestsWithIds, standingRequestsOf } from './queries';

/** Approved leave costs exactly what its stored days have taken. */
export async function storedCostOf(
  db: Db,
  person: Person,
  row: Row<'requests'>,
): Promise<number> {
  const taken = await leaveTaken(db, person, claimOf(row));
  return sumDays(taken.filter(({ requestId }) => requestId === row.id));
}

/** Tells the owner of some leave if it no longer costs what they last saw. */
export async function tellOfNewCost(
  tx: Db,
  row: Row<'requests'>,
  cost: number,
): Promise<void> {
  if (!isLeave(row.type) || cost === row.days) return;
  const inBoth = (words: (language: Language) => string): Wording => [
    words('en'),
    words('id'),
  ];
  await notify(tx, row.companyId, [row.employeeId], {
    code: 'leave_cost_changed',
    link: { to: 'request', id: row.id },
    values: {
      period: inBoth(language => describeDates(claimOf(row), language)),
      before: inBoth(language => describeDays(row.days, language)),
      after: inBoth(language => describeDays(cost, language)),
    },
  });
}

/** Runs after some people's roster has changed. Pending leave has no stored days, so no recount reaches it. */
export async function repricePendingLeave(
  tx: Db,
  company: Company,
  people: readonly Person[],
  { from, to }: DateRange,
): Promise<void> {
  const ids = people.map(({ id }) => id);
  if (ids.length === 0) return;
  const slice = { companyId: company.id, ids, from, to };
  for (const row of await standingRequestsOf(tx, slice)) {
    if (row.status !== 'pending' || !isLeave(row.type)) continue;
    const person = orNotFound(people.find(({ id }) => id === row.employeeId));
    const schedule = await scheduleOf(tx, { company, person }, claimOf(row));
    const days = sumDays(leaveCosts(schedule, claimOf(row)));
    if (days === row.days) continue;
    await tellOfNewCost(tx, row, days);
    await changeRequest(tx, row, { days });
  }
}

/** Runs after days have been stored again. It keeps the cost of the approved leave on them true. */
export async function updateLeaveCosts(
  tx: Db,
  ledger: Ledger,
  days: Day[],
): Promise<void> {
  const { company, person } = ledger;
  const ids = ledger.requests
    .filter(
      ({ type, status, fromDate: from, toDate: to }) =>
        status === 'approved' &&
        isLeave(type) &&
        days.some(day => inRange(day.date, { from, to })),
    )
    .map(({ id }) => id);
  if (ids.length === 0) return;
  const dearerYears = new Set<number>();
  for (const row of await requestsWithIds(tx, { companyId: company.id, ids })) {
    const cost = await storedCostOf(tx, person, row);
    const givenBack = await tellOfWorkedDays(tx, ledger, row, days);
    if (cost === row.days && givenBack === row.givenBack) continue;
    await tellOfNewCost(tx, row, cost);
    await changeRequest(tx, row, { days: cost, givenBack });
    await publish(tx, company.id, 'request', watchersOf(person), {
      id: row.id,
    });
    if (drawsOnBalance(row.type) && cost > row.days)
      yearsIn(claimOf(row)).forEach(year => dearerYears.add(year));
  }
  for (const year of dearerYears) {
    const { remaining } = await balanceOf(tx, ledger, year);
    if (remaining >= 0) continue;
    await notify(tx, company.id, [HR], {
      code: 'balance_overdrawn',
      values: { name: person.fullName, year, remaining },
      link: { to: 'employee', id: person.id },
    });
  }
}

/** Tells HR, once, of each whole day of leave that was worked. It gives the request's new `givenBack`. */
async function tellOfWorkedDays(
  tx: Db,
  { person, schedule }: Ledger,
  row: Row<'requests'>,
  days: Day[],
): Promise<string | null> {
  const told = JSON.parse(row.givenBack ?? '[]') as string[];
  const worked = days.filter(
    ({ date, status }) =>
      status === 'present' &&
      row.halfDay === null &&
      inRange(date, claimOf(row)) &&
      planFor(schedule, date).working &&
      !told.includes(date),
  );
  for (const { date } of worked) {
    await notify(tx, row.companyId, [HR], {
      code: 'leave_given_back',
      values: { name: person.fullName, date },
      link: { to: 'request', id: row.id },
    });
  }
  return worked.length > 0
    ? JSON.stringify([...told, ...worked.map(day => day.date)])
    : row.givenBack;
}
