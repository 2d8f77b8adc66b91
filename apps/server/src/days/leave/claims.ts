import type { Claim, DateRange, Schedule } from '@attendance/rules';
import type { Db } from '../../platform/database/database';
import { loadSchedules } from '../ledger';
import { orNotFound } from '../../platform/refusal';
import type { PersonInCompany } from '../../organisation/people/person';
import type { Row } from '../../platform/schema/tables';

export type PeriodColumns = Pick<
  Row<'requests'>,
  'type' | 'fromDate' | 'toDate' | 'startAt' | 'endAt' | 'halfDay' | 'kindId'
>;

export function claimOf(row: PeriodColumns): Claim {
  const {
    type,
    fromDate: from,
    toDate: to,
    halfDay: half,
    startAt,
    endAt,
  } = row;
  return { type, from, to, half, startAt, endAt };
}

export async function scheduleOf(
  db: Db,
  { company, person }: PersonInCompany,
  range: DateRange,
): Promise<Schedule> {
  return orNotFound((await loadSchedules(db, company, [person], range))[0]);
}
