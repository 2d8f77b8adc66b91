import {
  inRange,
  planFor,
  sumDays,
  yearsIn,
  type Day,
} from '@attendance/rules';
import type { Db } from '../../platform/database/database';
import type { Ledger } from '../ledger';
import type { ApprovedRequest } from '../queries';
import {
  HR,
  notify,
  publish,
  watchersOf,
} from '../../organisation/events/publish';
import { requestsWithIds, changeRequest } from './queries';
import { claimOf } from './claims';
import { leaveTaken, balanceOf } from './balance';
import type { Row } from '../../platform/schema/tables';

/** Runs after days that approved leave covers have been stored again. It keeps each request's cost true. */
export async function updateLeaveCosts(
  tx: Db,
  ledger: Ledger,
  leave: ApprovedRequest[],
  days: Day[],
): Promise<void> {
  const { company, person } = ledger;
  const dearerYears = new Set<number>();
  for (const row of await requestsWithIds(tx, {
    companyId: company.id,
    ids: leave.map(({ id }) => id),
  })) {
    const taken = await leaveTaken(tx, person, claimOf(row));
    const cost = sumDays(taken.filter(({ requestId }) => requestId === row.id));
    const givenBack = await tellOfWorkedDays(tx, ledger, row, days);
    if (cost === row.days && givenBack === row.givenBack) continue;
    await changeRequest(tx, row, { days: cost, givenBack });
    await publish(tx, company.id, 'request', watchersOf(person), {
      id: row.id,
    });
    if (row.type === 'annual' && cost > row.days)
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
