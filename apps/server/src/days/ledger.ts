import {
  Timeline,
  widen,
  withoutActivity,
  type DateRange,
  type Facts,
  type Instant,
  type Schedule,
} from '@attendance/rules';
import type { Company } from '../organisation/company/company';
import type { Db } from '../platform/database/database';
import { groupBy } from '../platform/database/prepared';
import { orNotFound } from '../platform/refusal';
import type { Employed, Person } from '../organisation/people/person';
import {
  approvedRequestsIn,
  assignmentsIn,
  punchesIn,
  type ApprovedRequest,
  type LedgerPunch,
} from './queries';

/** A punch can move to the date before or after, whose window depends on its own neighbours. */
const MARGIN_DAYS = 2;

/** One person's stored facts around some dates. */
export interface Ledger {
  company: Company;
  person: Person;
  schedule: Schedule;
  /** Without the voided ones. */
  punches: LedgerPunch[];
  requests: ApprovedRequest[];
}

const byEmployee = <Row extends { employeeId: string }>(
  rows: Row[],
): Map<string, Row[]> => groupBy(rows, row => row.employeeId);

/** The schedules of up to a few hundred people, good for `range`, in the order given. */
export async function loadSchedules(
  db: Db,
  company: Company,
  people: readonly Employed[],
  range: DateRange,
): Promise<Schedule[]> {
  if (people.length === 0) return [];
  const ids = people.map(person => person.id);
  const rows = byEmployee(
    await assignmentsIn(db, {
      companyId: company.id,
      ids,
      ...widen(range, MARGIN_DAYS),
    }),
  );
  return people.map(person => ({
    calendar: company,
    employment: person,
    assignments: new Map(
      rows.get(person.id)?.map(row => [row.date, row.shiftId]),
    ),
  }));
}

/** The ledgers of up to a few hundred people, good for `range` and the date on each side of it. */
export async function loadLedgers(
  db: Db,
  company: Company,
  people: readonly Person[],
  range: DateRange,
): Promise<Ledger[]> {
  if (people.length === 0) return [];
  const around = widen(range, MARGIN_DAYS);
  const slice = {
    companyId: company.id,
    ids: people.map(person => person.id),
    ...around,
  };
  const schedules = await loadSchedules(db, company, people, around);
  const punches = byEmployee(await punchesIn(db, slice));
  const requests = byEmployee(await approvedRequestsIn(db, slice));
  return people.map((person, index) => ({
    company,
    person,
    schedule: orNotFound(schedules[index]),
    punches: punches.get(person.id) ?? [],
    requests: requests.get(person.id) ?? [],
  }));
}

export async function loadLedger(
  db: Db,
  company: Company,
  person: Person,
  range: DateRange,
): Promise<Ledger> {
  return orNotFound((await loadLedgers(db, company, [person], range))[0]);
}

function factsOf({ company, schedule, punches, requests }: Ledger): Facts {
  return {
    ...withoutActivity(schedule),
    punches: punches.map(({ id, at, type, status, source, workDate }) => ({
      id,
      at,
      type: source === 'terminal' ? null : type,
      flagged: status === 'flagged',
      lockedOn: company.lockOn(workDate) && workDate,
    })),
    leave: requests
      .filter(({ type }) => type !== 'overtime' && type !== 'correction')
      .map(({ id, type, kindId, fromDate, toDate, halfDay }) => ({
        requestId: id,
        kind: type === 'other' ? (kindId ?? type) : type,
        from: fromDate,
        to: toDate,
        half: halfDay,
      })),
    overtime: requests
      .filter(({ type }) => type === 'overtime')
      .map(({ fromDate, startAt, endAt }) => ({
        date: fromDate,
        start: startAt ?? 0,
        end: endAt ?? 0,
      })),
    corrections: requests
      .filter(({ type }) => type === 'correction')
      .map(({ fromDate, startAt, endAt, askedAt }) => ({
        date: fromDate,
        inAt: startAt,
        outAt: endAt,
        askedAt,
      })),
  };
}

export function timelineOf(ledger: Ledger, now: Instant): Timeline {
  return new Timeline(factsOf(ledger), now);
}
