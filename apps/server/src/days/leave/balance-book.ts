import {
  leaveCosts,
  spanOf,
  yearOf,
  yearRange,
  type DateCost,
  type DateRange,
  type LeaveAccount,
  type LeaveTaken,
} from '@attendance/rules';
import type { Person, PersonInCompany } from '../../organisation/people/person';
import type { Db } from '../../platform/database/database';
import type { Row } from '../../platform/schema/tables';
import { adjustmentsOf } from './balance-queries';
import { claimOf, scheduleOf } from './claims';
import { daysWithLeave, standingRequestsOf } from './queries';

export type RequestCost = DateCost & { requestId: string };

/** A person's annual leave as it is on record. */
export interface LeaveBook {
  account: LeaveAccount;
  adjustments: Awaited<ReturnType<typeof adjustmentsOf>>;
  requests: Row<'requests'>[];
  used: RequestCost[];
  pending: RequestCost[];
}

/** What the stored days of a range have taken. Approved leave costs exactly this. */
export async function leaveTaken(
  db: Db,
  { companyId, id: employeeId }: Person,
  { from, to }: DateRange,
): Promise<(LeaveTaken & DateCost)[]> {
  const days = await daysWithLeave(db, { companyId, employeeId, from, to });
  return days.flatMap(({ date, leave }) =>
    (JSON.parse(leave ?? '[]') as LeaveTaken[]).map(taken => ({
      ...taken,
      date,
    })),
  );
}

/** As much as the years of `dates` depend on or bear on, leaving out the pending request `except`. */
export async function loadLeaveBook(
  db: Db,
  owner: PersonInCompany,
  dates: DateRange,
  except?: string,
): Promise<LeaveBook> {
  const { company, person } = owner;
  const policy = company.settings.leavePolicy;
  const [first, last] =
    policy.carryOverDays > 0
      ? [1900, 2199]
      : [yearOf(dates.from), yearOf(dates.to)];
  const range = { from: yearRange(first).from, to: yearRange(last).to };
  const whose = { companyId: company.id, employeeId: person.id };
  const adjustments = await adjustmentsOf(db, whose);
  const taken = await leaveTaken(db, person, range);
  const requests = (
    await standingRequestsOf(db, {
      companyId: company.id,
      ids: [person.id],
      ...range,
    })
  ).filter(
    ({ type, status, id }) =>
      type === 'annual' && (status !== 'pending' || id !== except),
  );
  const waiting = requests.filter(({ status }) => status === 'pending');
  const schedule =
    waiting.length > 0 &&
    (await scheduleOf(
      db,
      owner,
      spanOf(waiting.flatMap(row => [row.fromDate, row.toDate])),
    ));
  return {
    account: {
      policy,
      person,
      adjustments,
      // By adjusting an earlier year, HR puts it on record.
      firstYear: Math.min(
        yearOf(company.startsOn),
        ...adjustments.map(({ year }) => year),
      ),
    },
    adjustments,
    requests,
    used: taken.filter(({ kind }) => kind === 'annual'),
    pending: schedule
      ? waiting.flatMap(row =>
          leaveCosts(schedule, claimOf(row)).map(cost => ({
            ...cost,
            requestId: row.id,
          })),
        )
      : [],
  };
}
