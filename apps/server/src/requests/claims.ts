import type { RequestPeriod } from '@attendance/contract';
import {
  isLeave,
  toIso,
  valueOn,
  type Claim,
  type DateRange,
  type Schedule,
  type Zone,
} from '@attendance/rules';
import type { Caller } from '../accounts/callers';
import type { Company } from '../company/company';
import type { Db } from '../database/database';
import { loadSchedules } from '../days/ledger';
import { found } from '../http/refusal';
import type { Person } from '../people/person';
import type { RequestRow } from './queries';

/** Who asks or decides. */
export type Acting = Pick<Caller, 'id' | 'companyId' | 'role'>;

/** Whose request it is. */
export interface Owner {
  company: Company;
  person: Person;
}

export type PeriodColumns = Pick<
  RequestRow,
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

/** The period as the contract writes it. */
export function periodOfRow(row: PeriodColumns): RequestPeriod {
  const { type, fromDate, halfDay, kindId } = row;
  if (isLeave(type))
    return { type, start: fromDate, end: row.toDate, halfDay, kindId };
  const [inAt, outAt] = [row.startAt, row.endAt].map(at =>
    at === null ? null : toIso(at),
  );
  return type === 'overtime'
    ? { type, start: found(inAt), end: found(outAt) }
    : { type, workDate: fromDate, inAt, outAt };
}

/** The zone of the branch where the person works on a date. */
export function zoneOn({ company, person }: Owner, date: string): Zone {
  return company.zoneOf(valueOn(person.terms, date).branchId);
}

export async function scheduleOf(
  db: Db,
  { company, person }: Owner,
  range: DateRange,
): Promise<Schedule> {
  return found((await loadSchedules(db, company, [person], range))[0]);
}
