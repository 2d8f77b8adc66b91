import { peopleRefusals, type EmployeeChange } from '@attendance/contract';
import {
  addDays,
  changedFrom,
  latestValue,
  pinKey,
  spanOf,
  type Instant,
  type LocalDate,
} from '@attendance/rules';
import { endSessions } from '../../organisation/accounts/sessions';
import type { Company } from '../../organisation/company/company';
import type { Db } from '../../platform/database/database';
import { groupBy } from '../../platform/database/prepared';
import { recountFrom } from '../../days/recount';
import { publish } from '../../organisation/events/publish';
import { Refusal } from '../../platform/refusal';
import { onOrganisationChanged } from '../../features/requests/hooks';
import { onHoldsMayLift } from '../../features/terminals/hooks';
import { assertJoinsBeforeLeaving, assertManagesNobody } from './checks';
import type { Person } from '../../organisation/people/person';
import { activeHrIds, updateEmployee } from '../../organisation/people/queries';

const FAR_FUTURE = '9999-12-31';

interface Applied {
  before: Person;
  after: Person;
  firstChanged?: LocalDate;
}

/** The new terms, and the first date whose day they or the employment dates change. */
export function reschedule(
  company: Company,
  person: Person,
  change: EmployeeChange,
  now: Instant,
): { terms: Person['terms']; firstChanged?: LocalDate } {
  const dates: LocalDate[] = [];
  const current = latestValue(person.terms);
  let { terms } = person;

  for (const key of ['branchId', 'defaultShiftId', 'workWeek'] as const) {
    if (
      change[key] === undefined ||
      (String(change[key]) === String(current[key]) && !change.from)
    )
      continue;
    const from = company.changeDate(change.from, now);
    terms = changedFrom(terms, from, { [key]: change[key] });
    dates.push(from);
  }
  if (change.status && change.status !== person.status) {
    const active = change.status === 'active';
    const today = company.changeDate(undefined, now);
    // The day of deactivation still counts, since it may have been worked.
    const from = active ? today : addDays(today, 1);
    terms = changedFrom(terms, from, { active });
    dates.push(from);
  }
  if (change.joinDate && change.joinDate !== person.joinDate) {
    const { from, to } = spanOf([change.joinDate, person.joinDate]);
    company.assertOpen({ from, to: addDays(to, -1) });
    dates.push(from);
  }
  if (change.leaveDate !== undefined && change.leaveDate !== person.leaveDate) {
    const { from, to } = spanOf([
      change.leaveDate ?? FAR_FUTURE,
      person.leaveDate ?? FAR_FUTURE,
    ]);
    company.assertOpen({ from: addDays(from, 1), to });
    dates.push(from);
  }
  return { terms, firstChanged: dates.sort()[0] };
}

async function store(
  tx: Db,
  company: Company,
  before: Person,
  change: EmployeeChange,
  now: Instant,
): Promise<Applied> {
  const { terms, firstChanged } = reschedule(company, before, change, now);
  const given = Object.entries(change).filter(
    ([key, value]) => key in before && value !== undefined,
  );
  const after: Person = { ...before, ...Object.fromEntries(given), terms };
  assertJoinsBeforeLeaving(after.joinDate, after.leaveDate);
  const {
    from,
    defaultShiftId,
    workWeek,
    extraBranchIds,
    fieldWorker,
    ...columns
  } = change;
  await updateEmployee(tx, before, {
    ...columns,
    fieldWorker: after.fieldWorker ? 1 : 0,
    terms: JSON.stringify(terms),
    nameKey: change.fullName?.toLowerCase(),
    numberKey: change.employeeNumber && pinKey(change.employeeNumber),
    extraBranchIds: extraBranchIds && JSON.stringify(extraBranchIds),
  });
  return { before, after, firstChanged };
}

const isHr = ({ role, status }: Person): boolean =>
  role === 'hr' && status === 'active';

async function assertStillGoverned(
  tx: Db,
  companyId: string,
  applied: Applied[],
): Promise<void> {
  const hrLost = applied.some(
    ({ before, after }) => isHr(before) && !isHr(after),
  );
  if (hrLost && (await activeHrIds(tx, companyId)).length === 0)
    throw new Refusal(peopleRefusals.last_hr);
  for (const { before, after } of applied) {
    if (before.role !== 'employee' && after.role === 'employee')
      await assertManagesNobody(tx, after);
  }
}

async function adjustSessions(
  tx: Db,
  { before, after }: Applied,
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

/**
 * Stores changes whose references have been checked, then brings sessions, days,
 * approval chains and held scans in line, once for all of them.
 */
export async function applyChanges(
  tx: Db,
  company: Company,
  changes: readonly { before: Person; change: EmployeeChange }[],
  now: Instant,
): Promise<Person[]> {
  const applied: Applied[] = [];
  for (const { before, change } of changes)
    applied.push(await store(tx, company, before, change, now));
  await assertStillGoverned(tx, company.id, applied);
  for (const each of applied) await adjustSessions(tx, each);

  for (const [from, group] of groupBy(applied, each => each.firstChanged)) {
    if (from)
      await recountFrom(
        tx,
        company,
        from,
        now,
        group.map(each => each.after),
      );
  }
  const changed = (...keys: (keyof Person)[]): boolean =>
    applied.some(({ before, after }) =>
      keys.some(key => String(after[key]) !== String(before[key])),
    );
  if (changed('role', 'status', 'managerId'))
    await onOrganisationChanged(tx, company, now);
  if (
    applied.some(each => each.firstChanged) ||
    changed('employeeNumber', 'extraBranchIds')
  ) {
    await onHoldsMayLift(tx, company, now);
  }
  return applied.map(each => each.after);
}
