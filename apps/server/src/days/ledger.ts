import {
  Timeline,
  USUAL_WITHIN_DAYS,
  factsOfRequests,
  widen,
  type DateRange,
  type Facts,
  type Instant,
  type LocalDate,
  type Schedule,
} from '@attendance/rules';
import type { Company } from '../organisation/company/company';
import type { Db } from '../platform/database/database';
import { groupBy } from '../platform/database/prepared';
import { orNotFound } from '../platform/refusal';
import type { Employed, Person } from '../organisation/people/person';
import {
  standingRequestsIn,
  punchesIn,
  type LedgerRequest,
  type LedgerPunch,
} from './queries';
import { rosterIn } from './roster-queries';

/** A punch can move to the date before or after, whose window depends on its own neighbours. */
const MARGIN_DAYS = 2;

/** One person's stored facts around some dates. */
export interface Ledger {
  company: Company;
  person: Person;
  schedule: Schedule;
  /** The dates whose days it is enough to derive. */
  reach: DateRange;
  /** Without the voided ones. */
  punches: LedgerPunch[];
  /** The pending and the approved ones. */
  requests: LedgerRequest[];
}

const byEmployee = <Row extends { employeeId: string }>(
  rows: Row[],
): Map<string, Row[]> => groupBy(rows, row => row.employeeId);

/** The schedules of up to a few hundred people, good for `range` and `margin` days on each side, in the order given. */
export async function loadSchedules(
  db: Db,
  company: Company,
  people: readonly Employed[],
  range: DateRange,
  margin = USUAL_WITHIN_DAYS,
): Promise<Schedule[]> {
  if (people.length === 0) return [];
  const ids = people.map(person => person.id);
  const rows = byEmployee(
    await rosterIn(db, {
      companyId: company.id,
      ids,
      ...widen(range, margin),
    }),
  );
  return people.map(person => {
    const assignments = new Map<LocalDate, string | null>();
    let lentTo: Map<LocalDate, string> | undefined;
    for (const row of rows.get(person.id) ?? []) {
      if (row.lentTo) (lentTo ??= new Map()).set(row.date, row.lentTo);
      else assignments.set(row.date, row.shiftId);
    }
    return { calendar: company, employment: person, assignments, lentTo };
  });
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
  const reach = widen(range, 1);
  const slice = {
    companyId: company.id,
    ids: people.map(person => person.id),
    ...around,
  };
  const schedules = await loadSchedules(db, company, people, around);
  const punches = byEmployee(await punchesIn(db, slice));
  const requests = byEmployee(await standingRequestsIn(db, slice));
  return people.map((person, index) => ({
    company,
    person,
    schedule: orNotFound(schedules[index]),
    reach,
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
  return Object.assign(factsOfRequests(requests), {
    schedule,
    punches: punches.map(({ id, at, type, status, source, workDate }) => ({
      id,
      at,
      type: source === 'terminal' ? null : type,
      flagged: status === 'flagged',
      lockedOn: company.lockOn(workDate) && workDate,
    })),
  });
}

export function timelineOf(ledger: Ledger, now: Instant): Timeline {
  return new Timeline(factsOf(ledger), now);
}

/** A closed month's scans as they were read at its close, whichever rules held then. A corrected date is read afresh. */
export function asClosed(ledger: Ledger): Ledger {
  const { corrections } = factsOfRequests(ledger.requests);
  const isSettled = ({ workDate }: LedgerPunch): boolean =>
    ledger.company.lockOn(workDate) !== undefined &&
    !corrections.some(({ date }) => date === workDate);
  const punches = ledger.punches.flatMap(punch => {
    if (!isSettled(punch)) return punch;
    // Only the app's punches keep their stored type.
    return punch.merged ? [] : { ...punch, source: 'app' as const };
  });
  return { ...ledger, punches };
}
