import {
  DAY,
  HOUR,
  addDays,
  approves,
  dayOn,
  instantAt,
  latestValue,
  spanOf,
  valueOn,
  type Instant,
  type LocalDate,
  type Timeline,
} from '@attendance/rules';
import { loadLedger, timelineOf } from '../../days/ledger';
import { rerouteAround, rerouteWaiting } from '../../features/requests/routing';
import { companyScope } from '../../organisation/accounts/callers';
import { endSessions } from '../../organisation/accounts/sessions';
import { loadCompany, type Company } from '../../organisation/company/company';
import { HR, publish } from '../../organisation/events/publish';
import { presentTerms } from '../../organisation/people/dated-terms';
import {
  loadPeople,
  type Person,
  type PersonInCompany,
} from '../../organisation/people/person';
import {
  peopleDue,
  updateEmployee,
  type EmployeeRow,
  type PersonRef,
} from '../../organisation/people/queries';
import { hasSoleHr } from '../../organisation/permissions/permissions';
import type { Database, Db } from '../../platform/database/database';
import { groupBy } from '../../platform/database/prepared';

/** As long before midnight as the next day's window can open. */
const EVE = 4 * HOUR;

/** The columns that hold today's values, so that no reader has to work them out from dates. */
type Standing = Pick<
  EmployeeRow,
  'status' | 'branchId' | 'managerId' | 'annualLeaveDays' | 'changesAt'
>;

export interface Changed {
  before: Person;
  after: Person;
}

async function timelineOn(
  db: Db,
  { company, person }: PersonInCompany,
  date: LocalDate,
  now: Instant,
): Promise<Timeline> {
  return timelineOf(await loadLedger(db, company, person, spanOf([date])), now);
}

/** When a rehire's first day back begins. Someone new has never lost access, and need not wait. */
export function returnInstant({ company, person }: PersonInCompany): Instant {
  const { joinDate, earlierPeriods, terms } = person;
  const zone = company.zoneOf(valueOn(terms, joinDate).branchId);
  return earlierPeriods.length > 0 ? instantAt(joinDate, '00:00', zone) : 0;
}

/** The start of the first day back, or of its shift's window if that is sooner. The roster is only asked on the eve. */
async function accessStart(
  db: Db,
  owner: PersonInCompany,
  now: Instant,
): Promise<Instant> {
  const midnight = returnInstant(owner);
  if (now >= midnight) return midnight;
  if (now < midnight - EVE) return midnight - EVE;
  const { joinDate } = owner.person;
  const window = (await timelineOn(db, owner, joinDate, now)).windowOn(
    joinDate,
  );
  return Math.min(midnight, window?.opens ?? midnight);
}

/** The end of the last working date or, once that has come, of the work that began on it. */
async function accessEnd(
  db: Db,
  owner: PersonInCompany,
  now: Instant,
): Promise<Instant> {
  const { leaveDate: date, terms } = owner.person;
  if (!date) return Infinity;
  const zone = owner.company.zoneOf(valueOn(terms, date).branchId);
  const midnight = instantAt(addDays(date, 1), '00:00', zone);
  if (now < midnight || now > midnight + 2 * DAY) return midnight;
  const timeline = await timelineOn(db, owner, date, now);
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
  const start = await accessStart(db, { company, person }, now);
  const end = await accessEnd(db, { company, person }, now);
  const changesAt = Math.min(until, ...[start, end].filter(at => at > now));
  const active = start <= now && now < end && latestValue(person.terms).active;
  return {
    status: active ? 'active' : 'inactive',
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
  if (!approves(after))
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
  const hr = changed.filter(({ before, after }) =>
    [before.role, after.role].includes('hr'),
  );
  const movedIds = changed
    .filter(each => anyDiffers([each], 'role', 'status', 'managerId'))
    .map(({ after }) => after.id);
  // HR stands in every chain.
  if (anyDiffers(hr, 'role', 'status')) await rerouteWaiting(tx, company, now);
  else if (movedIds.length > 0) await rerouteAround(tx, company, movedIds, now);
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
