import {
  MAX_ROSTER_CELLS,
  rosterRefusals,
  type AuditAction,
  type FillOptions,
  type RosterChange,
} from '@attendance/contract';
import {
  hasBegun,
  planFor,
  sameDuty,
  shortenedOvertime,
  spanOf,
  toIso,
  withEntries,
  daysBetween,
  type DateRange,
  type DayPlan,
  type Instant,
  type LocalDate,
  type RosterChoice,
  type RosterEntry,
  type Schedule,
} from '@attendance/rules';
import { whyFixed } from '../../days/fixed-dates';
import { loadLedgers, type Ledger } from '../../days/ledger';
import type { Company } from '../../organisation/company/company';
import { loadPeople, type Person } from '../../organisation/people/person';
import {
  assertMay,
  may,
  type User,
} from '../../organisation/permissions/permissions';
import type { Database } from '../../platform/database/database';
import { chunksOf } from '../../platform/database/prepared';
import { Refusal, orNotFound, tooLarge } from '../../platform/refusal';
import { giveWay } from '../../platform/tasks/give-way';
import { runTask } from '../../platform/tasks/tasks';
import { fillTask, packed, type FillStep } from './fill-task';

/** With these, a step takes some tens of milliseconds. */
const CELLS_PER_STEP = 600;
const PEOPLE_PER_STEP = 64;
/** A date that was worked is also recounted, which takes as long as storing this many. */
const CELLS_PER_WORKED_DATE = 3;
const OVERTIMES_LISTED = 100;

/** Who changes the roster, and how. */
export interface Rostering extends FillOptions {
  db: Database;
  user: User;
  company: Company;
  now: Instant;
}

export interface Fill {
  action: AuditAction;
  employeeIds: readonly string[];
  dates: readonly LocalDate[];
  keepHolidays?: boolean;
  /** Undefined leaves the date as it is. */
  choose(person: Person, plan: DayPlan): RosterChoice | undefined;
  /** Gets each person's entries that are not skipped. */
  onEntries?(person: Person, entries: RosterEntry[]): void;
  mostCells?: number;
  rotation?: FillStep['rotation'];
}

export const noChange = (): RosterChange => ({
  assigned: 0,
  cleared: 0,
  skipped: { holiday: 0, notEmployed: 0, fixed: 0 },
  recounted: { people: 0, days: 0 },
  overtime: [],
});

export function assertInUse(company: Company, shiftId: string | null): void {
  const shift = shiftId && orNotFound(company.shifts.get(shiftId));
  if (shift && !shift.active)
    throw new Refusal(rosterRefusals.shift_retired, { name: shift.name });
}

/** The people, or a refusal unless the user may roster each of them. */
export async function loadRostered(
  { db, user, company }: Rostering,
  ids: string[],
): Promise<Person[]> {
  const people = await loadPeople(db.read, company.id, ids);
  orNotFound(people[ids.length - 1]);
  for (const person of people)
    await assertMay(db.read, user, 'roster.plan', person);
  return people;
}

const removes = (entry: RosterEntry): boolean =>
  'usual' in entry || ('lentTo' in entry && entry.lentTo === null);

function isStored(
  { assignments, lentTo }: Schedule,
  entry: RosterEntry,
): boolean {
  if ('lentTo' in entry)
    return (lentTo?.get(entry.date) ?? null) === entry.lentTo;
  return (
    assignments.get(entry.date) ===
    ('usual' in entry ? undefined : entry.shiftId)
  );
}

/** One person's entries, less those that are skipped. Both are added to `outcome`. */
function entriesFor(
  { user, company, now, skipFixed }: Rostering,
  fill: Fill,
  ledger: Ledger,
  outcome: RosterChange,
): RosterEntry[] {
  const { person, schedule } = ledger;
  const limited = !may(user, 'roster.mend', person);

  function whySkipped(
    entry: RosterEntry,
    { date, employed, holiday, branchId }: DayPlan,
  ) {
    if (!employed && !removes(entry)) return 'notEmployed';
    if (isStored(schedule, entry)) return undefined;
    if (
      fill.keepHolidays &&
      holiday &&
      !company.worksOnHolidays(branchId, date)
    )
      return 'holiday';
    company.assertOpen(date);
    if ('shiftId' in entry) assertInUse(company, entry.shiftId);
    const cause = limited && whyFixed(ledger, entry, now);
    if (cause && !skipFixed)
      throw new Refusal(rosterRefusals[`date_${cause}`], {
        name: person.fullName,
        date,
      });
    return cause ? 'fixed' : undefined;
  }

  return fill.dates.flatMap(date => {
    const plan = planFor(schedule, date);
    const choice = fill.choose(person, plan);
    const entry = choice && { employeeId: person.id, date, ...choice };
    if (!entry || (removes(entry) && isStored(schedule, entry))) return [];
    const skipped = whySkipped(entry, plan);
    if (skipped) outcome.skipped[skipped]++;
    else outcome[removes(entry) ? 'cleared' : 'assigned']++;
    return skipped ? [] : entry;
  });
}

/** Adds to `outcome` what the entries do to the person's pay. */
function addEffects(
  { person, schedule, requests, punches }: Ledger,
  entries: RosterEntry[],
  now: Instant,
  outcome: RosterChange,
): void {
  const changed = withEntries(schedule, entries);
  let recounted = 0;
  for (const { date } of entries) {
    const [before, after] = [planFor(schedule, date), planFor(changed, date)];
    // With no shift and no punch, nothing has been counted yet.
    const begun =
      [before, after].some(plan => plan.shift && hasBegun(plan, now)) ||
      punches.some(punch => punch.workDate === date);
    if (begun && date >= schedule.calendar.startsOn && !sameDuty(before, after))
      recounted++;
  }
  for (const { date, start, end } of shortenedOvertime(
    requests,
    schedule,
    changed,
  )) {
    if (outcome.overtime.length === OVERTIMES_LISTED) break;
    outcome.overtime.push({
      employeeId: person.id,
      fullName: person.fullName,
      start: toIso(start),
      end: toIso(end),
      timeZone: planFor(changed, date).zone,
    });
  }
  outcome.recounted.days += recounted;
  if (recounted > 0) outcome.recounted.people++;
}

function peoplePerStep({ from, to }: DateRange, today: LocalDate): number {
  const cells =
    (daysBetween(from, to) + 1) * (from <= today ? CELLS_PER_WORKED_DATE : 1);
  return Math.min(PEOPLE_PER_STEP, Math.ceil(CELLS_PER_STEP / cells));
}

/** Checks a whole change of the roster, then stores it in steps that no punch waits long for. */
export async function fillRoster(
  rostering: Rostering,
  asked: Fill,
): Promise<RosterChange> {
  const { db, user, company, now, preview } = rostering;
  const { action, rotation, mostCells = MAX_ROSTER_CELLS } = asked;
  const fill = { ...asked, dates: [...new Set(asked.dates)].sort() };
  const employeeIds = [...new Set(asked.employeeIds)];
  if (employeeIds.length * fill.dates.length > mostCells)
    throw tooLarge([
      `${mostCells} people times dates at once`,
      `${mostCells} karyawan kali tanggal sekaligus`,
    ]);

  const range = spanOf(
    fill.dates.length > 0 ? fill.dates : [company.today(now)],
  );
  const perStep = peoplePerStep(range, company.today(now));
  const outcome = noChange();
  const steps: FillStep[] = [];
  const stepOf = (entries: RosterEntry[]): FillStep => ({
    authorId: user.id,
    action,
    ...packed(entries),
  });
  for (const [index, ids] of chunksOf(employeeIds, perStep).entries()) {
    if (index > 0) await giveWay();
    const people = await loadRostered(rostering, ids);
    const ledgers = await loadLedgers(db.read, company, people, range);
    const fresh = ledgers.flatMap(ledger => {
      const entries = entriesFor(rostering, fill, ledger, outcome);
      fill.onEntries?.(ledger.person, entries);
      const changes = entries.filter(
        entry => !isStored(ledger.schedule, entry),
      );
      addEffects(ledger, changes, now, outcome);
      return changes;
    });
    if (fresh.length > 0 && !preview) steps.push(stepOf(fresh));
  }
  if (preview) return outcome;
  if (rotation) steps[0] = { ...(steps[0] ?? stepOf([])), rotation };
  await runTask(db, fillTask, company.id, steps);
  return outcome;
}
