import {
  inRange,
  planFor,
  sumDays,
  yearsIn,
  type Day,
  type Instant,
} from '@attendance/rules';
import type { Caller } from '../accounts/callers';
import { loadCompany, type Company } from '../company/company';
import type { Db } from '../database/database';
import type { Ledger } from '../days/ledger';
import type { ApprovedRequest } from '../days/queries';
import { HR, notify, publish, watchersOf } from '../events/publish';
import type { FileRow } from '../files/queries';
import { balanceOf, leaveTaken } from './balance';
import { Chains } from './chains';
import { claimOf } from './claims';
import {
  changeRequest,
  pendingRequestsIn,
  requestsWithAttachment,
  requestsWithIds,
  type RequestRow,
} from './queries';
import { askDeciders, publishChange, waitingAt } from './waiting';

const ALL_TIME = { from: '0000-01-01', to: '9999-12-31' };

/** Runs after days that approved leave covers have been stored again. It keeps each request's cost true. */
export async function onLeaveRecounted(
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
  row: RequestRow,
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

/** Runs after a role, status, manager or the number of levels has changed. Each waiting level follows. */
export async function onOrganisationChanged(
  tx: Db,
  company: Company,
  now: Instant,
): Promise<void> {
  const pending = await pendingRequestsIn(tx, company.id, ALL_TIME);
  if (pending.length === 0) return;
  const chains = await Chains.load(tx, company, pending, now);
  for (const row of pending) {
    const [step] = chains.stepsAhead(row);
    const waiting = waitingAt(company.id, step);
    if (
      waiting.waitingOn === row.waitingOn &&
      waiting.waitingSeat === row.waitingSeat
    )
      continue;
    const changed = await changeRequest(tx, row, waiting);
    await askDeciders(tx, chains, changed, step);
    await publishChange(tx, chains, changed);
    await publish(tx, company.id, 'request', [row.waitingOn], { id: row.id });
  }
}

export async function standsInChainOf(
  db: Db,
  caller: Caller,
  attachment: FileRow,
): Promise<boolean> {
  const rows = await requestsWithAttachment(db, attachment);
  const chains = await Chains.load(
    db,
    await loadCompany(db, caller.companyId),
    rows,
    Date.now(),
  );
  return rows.some(row => chains.mayRead(caller, row));
}
