import {
  costIn,
  dateAt,
  leaveCosts,
  remainingOf,
  sumDays,
  yearRange,
  type DateRange,
  type LeaveTaken,
} from '@attendance/rules';
import type { BalanceEntry, BalanceStatement } from '@attendance/contract';
import type { Db } from '../../platform/database/database';
import type { Person, PersonInCompany } from '../../organisation/people/person';
import { adjustmentsOf, daysWithLeave, standingRequests } from './queries';
import { claimOf, scheduleOf } from './claims';
import type { Row } from '../../platform/schema/tables';

/** What the stored days of a range have taken. Approved leave costs exactly this. */
export async function leaveTaken(
  db: Db,
  { companyId, id: employeeId }: Person,
  range: DateRange,
): Promise<LeaveTaken[]> {
  const days = await daysWithLeave(db, { companyId, employeeId, ...range });
  return days.flatMap(day => JSON.parse(day.leave ?? '[]') as LeaveTaken[]);
}

/** A year's annual leave and the lines that explain it, leaving out the pending request `except`. */
export async function balanceOf(
  db: Db,
  owner: PersonInCompany,
  year: number,
  except?: string,
): Promise<BalanceStatement> {
  const { company, person } = owner;
  const range = yearRange(year);
  const whose = { companyId: company.id, employeeId: person.id };
  const adjustments = await adjustmentsOf(db, { ...whose, year });
  const taken = (await leaveTaken(db, person, range)).filter(
    ({ kind }) => kind === 'annual',
  );
  const requests = (await standingRequests(db, { ...whose, ...range })).filter(
    ({ type }) => type === 'annual',
  );
  const waiting = requests.filter(
    ({ status, id }) => status === 'pending' && id !== except,
  );
  const schedule = waiting.length > 0 && (await scheduleOf(db, owner, range));

  const costEntry = (
    kind: 'used' | 'pending',
    row: Row<'requests'>,
    days: number,
  ): BalanceEntry => ({
    id: row.id,
    kind,
    days: 0 - days,
    from: row.fromDate,
    to: row.toDate,
    reason: null,
    byName: null,
  });
  const granted: BalanceEntry[] = [
    {
      id: 'allowance',
      kind: 'allowance',
      days: person.annualLeaveDays,
      ...range,
      reason: null,
      byName: null,
    },
    ...adjustments.map<BalanceEntry>(({ at, ...adjustment }) => {
      const date = dateAt(at, company.zoneOf(person.branchId));
      return { ...adjustment, kind: 'adjustment', from: date, to: date };
    }),
  ];
  const used = requests
    .filter(({ status }) => status === 'approved')
    .map(row =>
      costEntry(
        'used',
        row,
        sumDays(taken.filter(({ requestId }) => requestId === row.id)),
      ),
    );
  const pending = schedule
    ? waiting.map(row =>
        costEntry(
          'pending',
          row,
          costIn(year, leaveCosts(schedule, claimOf(row))),
        ),
      )
    : [];

  const balance = {
    year,
    entitled: sumDays(granted),
    used: sumDays(taken),
    pending: 0 - sumDays(pending),
  };
  return {
    ...balance,
    remaining: remainingOf(balance),
    history: [...granted, ...used, ...pending],
  };
}
