import type { RequestTerms } from '@attendance/contract';
import {
  REQUEST_RULES,
  toIso,
  valueOn,
  type Claim,
  type DateRange,
  type Exchange,
  type LocalDate,
  type Schedule,
  type Zone,
} from '@attendance/rules';
import type { Db } from '../../platform/database/database';
import { loadSchedules } from '../ledger';
import { orNotFound } from '../../platform/refusal';
import type { PersonInCompany } from '../../organisation/people/person';
import type { Row } from '../../platform/schema/tables';

const PERIOD_COLUMNS = [
  'type',
  'fromDate',
  'toDate',
  'startAt',
  'endAt',
  'halfDay',
  'kindId',
  'timeZone',
  'mustClock',
  'colleagueId',
  'exchanges',
  'withdrawsId',
  'withdrawsType',
] as const;

/** What a stored request asks for, and when. */
export type PeriodColumns = Pick<
  Row<'requests'>,
  (typeof PERIOD_COLUMNS)[number]
>;
export type SentColumns = Partial<PeriodColumns> &
  Pick<PeriodColumns, 'fromDate' | 'toDate'>;

export function periodColumnsOf(row: PeriodColumns): Partial<PeriodColumns> {
  return Object.fromEntries(
    PERIOD_COLUMNS.map(column => [column, row[column]]),
  );
}

export function claimOf(row: PeriodColumns): Claim {
  const { type, startAt, endAt, kindId, withdrawsId } = row;
  const { fromDate: from, toDate: to, halfDay: half } = row;
  return { type, from, to, half, startAt, endAt, kindId, withdrawsId };
}

export function exchangesOf({ exchanges }: PeriodColumns): Exchange[] {
  return exchanges ? (JSON.parse(exchanges) as Exchange[]) : [];
}

/** The period as the contract writes it. */
export function termsOf(row: PeriodColumns, branchZone: Zone): RequestTerms {
  const { type, kindId, halfDay, colleagueId, withdrawsId } = row;
  const start = row.startAt === null ? null : toIso(row.startAt);
  const end = row.endAt === null ? null : toIso(row.endAt);
  const corrects = REQUEST_RULES[type].sends === 'punch times';
  const [own, second] = exchangesOf(row);
  return {
    type,
    kindId,
    start: start ?? end ?? row.fromDate,
    end: end ?? start ?? row.toDate,
    halfDay,
    workDate: (start ?? end) ? row.fromDate : (own?.date ?? null),
    inAt: corrects ? start : null,
    outAt: corrects ? end : null,
    timeZone: row.timeZone ?? branchZone,
    mustClock: row.mustClock === 1,
    colleagueId,
    colleagueDate: second?.date ?? null,
    withdrawsId,
  };
}

/** The zone of the branch to which the person belongs on a date. */
export function zoneOn(
  { company, person }: PersonInCompany,
  date: LocalDate,
): Zone {
  return company.zoneOf(valueOn(person.terms, date).branchId);
}

export async function scheduleOf(
  db: Db,
  { company, person }: PersonInCompany,
  range: DateRange,
): Promise<Schedule> {
  return orNotFound((await loadSchedules(db, company, [person], range))[0]);
}
