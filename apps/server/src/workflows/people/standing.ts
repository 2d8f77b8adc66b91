import {
  DAY,
  addDays,
  dayOn,
  instantAt,
  latestValue,
  valueOn,
  type Instant,
} from '@attendance/rules';
import { loadLedger, timelineOf } from '../../days/ledger';
import { rerouteWaiting } from '../../features/requests/routing';
import { companyScope } from '../../organisation/accounts/callers';
import { endSessions } from '../../organisation/accounts/sessions';
import { loadCompany, type Company } from '../../organisation/company/company';
import { HR, publish } from '../../organisation/events/publish';
import { presentTerms } from '../../organisation/people/dated-terms';
import { loadPeople, type Person } from '../../organisation/people/person';
import {
  peopleDue,
  updateEmployee,
  type EmployeeRow,
  type PersonRef,
} from '../../organisation/people/queries';
import { hasSoleHr } from '../../organisation/permissions/permissions';
import type { Database, Db } from '../../platform/database/database';
import { groupBy } from '../../platform/database/prepared';

/** The columns that hold today's values, so that no reader has to work them out from dates. */
type Standing = Pick<
  EmployeeRow,
  'status' | 'branchId' | 'managerId' | 'annualLeaveDays' | 'changesAt'
>;

export interface Changed {
  before: Person;
  after: Person;
}

/** The end of the last working date or, once that has come, of the work that began on it. */
async function accessEnd(
  db: Db,
  company: Company,
  person: Person,
  now: Instant,
): Promise<Instant> {
  const { leaveDate: date } = person;
  if (!date) return Infinity;
  const zone = company.zoneOf(valueOn(person.terms, date).branchId);
  const midnight = instantAt(addDays(date, 1), '00:00', zone);
  if (now < midnight || now > midnight + 2 * DAY) return midnight;
  const timeline = timelineOf(
    await loadLedger(db, company, person, { from: date, to: date }),
    now,
  );
  const { status, changesAt } = dayOn(timeline, date);
  return Math.max(
    midnight,
    timeline.windowOn(date)?.closes ?? 0,
    status === 'working' ? (changesAt ?? 0) : 0,
  );
}

export async function standingOf(
  db: Db,
  company: Company,
  person: Person,
  now: Instant,
): Promise<Standing> {
  const { terms, until } = presentTerms(company, person, now);
  const end = await accessEnd(db, company, person, now);
  const changesAt = Math.min(until, now < end ? end : Infinity);
  return {
    status:
      now < end && latestValue(person.terms).active ? 'active' : 'inactive',
    branchId: terms.branchId || null,
    managerId: terms.managerId,
    annualLeaveDays: terms.annualLeaveDays,
    changesAt: changesAt === Infinity ? null : Math.ceil(changesAt),
  };
}

async function adjustSessions(
  tx: Db,
  { before, after }: Changed,
): Promise<void> {
  if (after.status === 'inactive' && before.status === 'active')
    return endSessions(tx, after);
  if (after.role === before.role) return;
  if (after.role === 'employee')
    await endSessions(tx, after, 'signed_out', ({ kind }) => kind === 'office');
  // A stream's audiences follow the role, so it must reconnect.
  await publish(tx, after.companyId, 'session', [after.id], {
    code: 'role_changed',
  });
}

export function anyDiffers(
  changed: readonly Changed[],
  ...keys: (keyof Person)[]
): boolean {
  return changed.some(({ before, after }) =>
    keys.some(key => String(after[key]) !== String(before[key])),
  );
}

/** Brings sessions, approval chains and open screens in line with who people now are. */
export async function followStanding(
  tx: Db,
  company: Company,
  changed: readonly Changed[],
  now: Instant,
): Promise<void> {
  for (const each of changed) await adjustSessions(tx, each);
  if (anyDiffers(changed, 'role', 'status', 'managerId'))
    await rerouteWaiting(tx, company, now);
  await publish(tx, company.id, 'people', [
    HR,
    ...changed.flatMap(({ before, after }) => [
      after.id,
      before.managerId,
      after.managerId,
    ]),
  ]);
}

async function refresh(
  tx: Db,
  companyId: string,
  ids: string[],
): Promise<void> {
  const now = Date.now();
  const company = await loadCompany(tx, companyId);
  const changed: Changed[] = [];
  for (const before of await loadPeople(tx, companyId, ids)) {
    let standing = await standingOf(tx, company, before, now);
    const hrLeaves =
      before.role === 'hr' &&
      before.status === 'active' &&
      standing.status === 'inactive';
    // An older format could hold a last date for every HR user, and nobody could then get in to mend it.
    if (hrLeaves && (await hasSoleHr(tx, companyId)))
      standing = { ...standing, status: 'active', changesAt: now + DAY };
    await updateEmployee(tx, before, standing);
    changed.push({ before, after: { ...before, ...standing } });
  }
  await followStanding(tx, company, changed, now);
}

async function refreshAllDue(db: Database): Promise<void> {
  for (;;) {
    const due = await peopleDue(db.read, { now: Date.now() });
    if (due.length === 0) return;
    for (const [companyId, people] of groupBy(due, each => each.companyId)) {
      const ids = people.map(({ id }) => id);
      await db.write({ companyId }, tx => refresh(tx, companyId, ids));
    }
  }
}

const lastRuns = new WeakMap<Database, Promise<void>>();

/**
 * Lets the planned changes and last working dates that have come take effect, for everyone or `only` one person.
 * Calls wait for it, so none depends on a job having run.
 */
export function applyDueChanges(db: Database, only?: PersonRef): Promise<void> {
  if (only)
    return db.write(companyScope(only), tx =>
      refresh(tx, only.companyId, [only.id]),
    );
  // One after another, so that the calls which arrive together do the work once.
  const start = (): Promise<void> => refreshAllDue(db);
  const run = lastRuns.get(db)?.then(start, start) ?? start();
  lastRuns.set(db, run);
  return run;
}
