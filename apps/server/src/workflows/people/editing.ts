import {
  employmentRefusals,
  peopleRefusals,
  type Activation,
  type AuditAction,
  type PlannedChange,
  type PlannedFields,
} from '@attendance/contract';
import {
  plannedChanges,
  spanOf,
  valueOn,
  type Instant,
  type LocalDate,
} from '@attendance/rules';
import { reconsiderHeldScans } from '../../features/terminals/reconsider';
import { resetAccess } from '../../organisation/accounts/sessions';
import { audit } from '../../organisation/audit/audit';
import { notify } from '../../organisation/events/publish';
import { presentTerms } from '../../organisation/people/dated-terms';
import {
  departureOf,
  loadPeople,
  loadPerson,
  type PersonInCompany,
} from '../../organisation/people/person';
import type { User } from '../../organisation/permissions/permissions';
import type { Db } from '../../platform/database/database';
import { Refusal, orNotFound } from '../../platform/refusal';
import { applyChanges, mayFreeScans } from './changes';
import { redate, type PersonChange } from './dating';
import { returnInstant, type Changed } from './standing';
import {
  assertMayChange,
  assertNoLoop,
  assertStillGoverned,
  checkEmployee,
} from './checks';

export function assertNotLeft(owner: PersonInCompany, now: Instant): void {
  const departure = departureOf(owner, now);
  if (!departure) return;
  const { leftOn, returnsOn } = departure;
  throw new Refusal(peopleRefusals[returnsOn ? 'not_back_yet' : 'has_left'], {
    name: owner.person.fullName,
    date: returnsOn ?? leftOn,
  });
}

/** Checks and stores one person's change. */
export async function changeEmployee(
  tx: Db,
  user: User,
  id: string,
  change: PersonChange,
  now: Instant,
  action?: AuditAction,
): Promise<Changed> {
  const { person: before, company } = await loadPerson(tx, user.companyId, id);
  const { today } = presentTerms(company, before, now);
  const from = change.from ?? today;
  const old: Record<string, unknown> = {
    ...before,
    ...valueOn(before.terms, from),
  };
  const news = Object.entries(change).filter(
    ([key, value]) => value !== old[key],
  );
  // While they were away, their manager may have been demoted, their branch closed or their shift retired.
  const returns = before.status === 'inactive' && change.status === 'active';
  const {
    managerId = before.managerId,
    branchId = before.branchId ?? undefined,
    defaultShiftId = valueOn(before.terms, from).defaultShiftId,
  } = change;
  await checkEmployee(
    tx,
    company,
    id,
    {
      ...Object.fromEntries(news),
      ...(returns && { managerId, branchId, defaultShiftId }),
    },
    from,
  );
  await assertMayChange(tx, user, before, {
    ...change,
    terms: redate(company, before, change, now).person.terms,
  });

  const applied = await applyChanges(
    tx,
    user,
    company,
    [{ id, change, action }],
    now,
  );
  const { after, rescheduledFrom } = orNotFound(applied[0]);
  await assertStillGoverned(tx, { before, after }, today);
  await assertNoLoop(tx, after, today);
  if (returns && change.leaveDate === undefined)
    assertNotLeft({ company, person: after }, now);
  if (mayFreeScans(applied)) await reconsiderHeldScans(tx, company, now);
  if (rescheduledFrom && after.status === 'active' && !returns) {
    const { to: date } = spanOf([rescheduledFrom, today]);
    await notify(tx, company.id, [id], {
      code: 'schedule_changed_from',
      values: { from: date },
      link: { to: 'schedule', id: date },
    });
  }
  return { before, after };
}

export async function plannedFor(
  db: Db,
  { company, person }: PersonInCompany,
  now: Instant,
): Promise<PlannedChange[]> {
  const plans = plannedChanges(
    person.terms,
    presentTerms(company, person, now).today,
  );
  const managers = await loadPeople(
    db,
    company.id,
    plans.flatMap(plan => plan.managerId ?? []),
  );
  return plans.map(plan => ({
    ...plan,
    branchName: company.branches.get(plan.branchId ?? '')?.name,
    managerName: managers.find(({ id }) => id === plan.managerId)?.fullName,
    defaultShiftName: company.shifts.get(plan.defaultShiftId ?? '')?.name,
  }));
}

/** Cancels the change that is planned for a date, and plans `instead`, if given. */
export async function replan(
  tx: Db,
  user: User,
  { id, date }: { id: string; date: LocalDate },
  instead: PlannedFields | undefined,
  now: Instant,
): Promise<void> {
  const plans = await plannedFor(
    tx,
    await loadPerson(tx, user.companyId, id),
    now,
  );
  if (!plans.some(({ from }) => from === date))
    throw new Refusal(employmentRefusals.not_planned, { date });
  await changeEmployee(tx, user, id, { ...instead, unplan: [date] }, now);
}

export async function resetAccessFor(
  tx: Db,
  user: User,
  id: string,
  now: Instant,
): Promise<Activation> {
  if (id === user.id) throw new Refusal(peopleRefusals.own_reset);
  const owner = await loadPerson(tx, user.companyId, id);
  if (!departureOf(owner, now)?.returnsOn) assertNotLeft(owner, now);
  await audit(tx, user, 'employee.reset_access', id, {
    name: owner.person.fullName,
  });
  return resetAccess(tx, owner.person, returnInstant(owner));
}
