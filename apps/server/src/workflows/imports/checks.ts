import { peopleRefusals } from '@attendance/contract';
import {
  approves,
  pinKey,
  plannedChanges,
  type Dated,
  type Instant,
  type LocalDate,
} from '@attendance/rules';
import {
  isDueBack,
  isOnStaff,
  toPerson,
} from '../../organisation/people/person';
import { takenEmails } from '../../organisation/people/queries';
import {
  assertMay,
  type User,
} from '../../organisation/permissions/permissions';
import type { Db } from '../../platform/database/database';
import { chunksOf, groupBy } from '../../platform/database/prepared';
import { orNotFound } from '../../platform/refusal';
import { giveWay } from '../../platform/tasks/give-way';
import { numberClash } from '../people/checks';
import { redate } from '../people/dating';
import { faults } from './faults';
import { inTurns } from './in-turns';
import type { Entry, Member, Plan } from './plan';
import type { Remarks } from './remarks';

type Check = (entry: Entry) => void;

type PlannedManager = Dated<Pick<Member, 'id' | 'managerId'>>;

/** The managers that people are to have on later dates, soonest first. */
function plannedManagers(
  { staff, members }: Plan,
  today: LocalDate,
): PlannedManager[] {
  return staff
    .filter(({ changesAt }) => changesAt !== null)
    .map(toPerson)
    .filter(person => isOnStaff(person, today))
    .flatMap(person => {
      const { id, terms, joinDate } = person;
      const back = { from: joinDate, managerId: members.get(id)?.managerId };
      return [
        ...(isDueBack(person, today) ? [back] : []),
        ...plannedChanges(terms, today),
      ]
        .filter(({ managerId }) => managerId !== undefined)
        .map(({ from, managerId }) => ({ id, from, managerId }));
    })
    .sort((a, b) => a.from.localeCompare(b.from));
}

/** Everyone who would be above themselves, today or once a plan begins. Each date visits a person once, however long the chain. */
function inLoops(members: Member[], plans: PlannedManager[]): Set<string> {
  const looped = new Set<string>();
  const managers = new Map<string, Member['managerId']>();
  for (const movers of [
    members,
    ...groupBy(plans, ({ from }) => from).values(),
  ]) {
    for (const { id, managerId } of movers) managers.set(id, managerId);
    const visited = new Set<string>();
    for (const start of movers) {
      const path: string[] = [];
      let id: Member['managerId'] = start.id;
      for (; id && !visited.has(id); id = managers.get(id)) {
        visited.add(id);
        path.push(id);
      }
      const rejoins = id ? path.indexOf(id) : -1;
      if (rejoins >= 0)
        for (const each of path.slice(rejoins)) looped.add(each);
    }
  }
  return looped;
}

function numbersAreFree({ staff }: Plan, remarks: Remarks): Check {
  const holders = new Map(staff.map(person => [person.numberKey, person]));
  const firstRows = new Map<string, number>();
  return ({ row, changes: { employeeNumber }, repeated }) => {
    if (!employeeNumber || repeated) return;
    const key = pinKey(employeeNumber);
    const holder = holders.get(key);
    const earlier = firstRows.get(key);
    if (holder)
      remarks.refused(
        row,
        'employeeNumber',
        numberClash(employeeNumber, holder),
      );
    else if (earlier)
      remarks.error(row, 'employeeNumber', faults.repeated_number, {
        row: earlier,
      });
    else firstRows.set(key, row);
  };
}

/** The rules on managers and HR, judged on the company as the whole file would leave it. */
function organisationHolds(plan: Plan, remarks: Remarks, now: Instant): Check {
  const { company, members } = plan;
  const plans = plannedManagers(plan, company.today(now));
  const looped = inLoops([...members.values()], plans);
  const active = [...members.values()].filter(
    ({ status }) => status === 'active',
  );
  const teams = groupBy([...active, ...plans], member => member.managerId);
  const hrRemains = active.some(
    ({ role, leaveDate }) => role === 'hr' && !leaveDate,
  );
  return ({ id, row, before, changes }) => {
    const manager = members.get(changes.managerId ?? '');
    const name = manager?.fullName ?? '';
    if (manager && looped.has(id)) {
      remarks.error(row, 'managerId', peopleRefusals.manager_loop.wording);
    } else if (manager && !approves(manager)) {
      remarks.error(row, 'managerId', faults.manager_role, { name });
    } else if (manager?.status === 'inactive' && manager.leaveDate) {
      remarks.error(row, 'managerId', peopleRefusals.manager_left.wording, {
        name,
        date: manager.leaveDate,
      });
    }
    if (
      !hrRemains &&
      before?.role === 'hr' &&
      (changes.role ?? changes.leaveDate)
    )
      remarks.error(
        row,
        changes.role ? 'role' : 'leaveDate',
        peopleRefusals.last_hr.wording,
      );
    const reports = teams.get(id)?.length;
    if (before && changes.role === 'employee' && reports)
      remarks.error(row, 'role', peopleRefusals.has_reports.wording, {
        name: before.fullName,
        reports,
      });
  };
}

function placesAreInUse({ company }: Plan, remarks: Remarks): Check {
  return ({ row, changes }) => {
    const chosen = {
      branchId: company.branches.get(changes.branchId ?? ''),
      defaultShiftId: company.shifts.get(changes.defaultShiftId ?? ''),
    };
    for (const field of ['branchId', 'defaultShiftId'] as const) {
      const { active = true, name = '' } = chosen[field] ?? {};
      if (!active && !changes.leaveDate)
        remarks.error(row, field, faults.not_in_use, { value: name });
    }
  };
}

/** Employment must end after it starts, and its dates cannot move within a closed month. */
function datesFit(
  { company, members }: Plan,
  remarks: Remarks,
  now: Instant,
): Check {
  return ({ id, row, before, changes }) => {
    const { joinDate, leaveDate } = orNotFound(members.get(id));
    const field = changes.leaveDate ? 'leaveDate' : 'joinDate';
    if (joinDate && leaveDate && leaveDate < joinDate)
      return remarks.error(row, field, faults.leaves_before_joining, {
        joinDate,
        leaveDate,
      });
    if (!before || !changes[field]) return;
    try {
      redate(company, toPerson(before), { joinDate, leaveDate }, now);
    } catch (error) {
      remarks.refused(row, field, error);
    }
  };
}

/** Notes everything that would stop a row from being saved. */
export async function checkPlan(
  db: Db,
  user: User,
  plan: Plan,
  remarks: Remarks,
  now: Instant,
): Promise<void> {
  for (const check of [
    numbersAreFree,
    organisationHolds,
    placesAreInUse,
    datesFit,
  ])
    await inTurns(plan.entries, check(plan, remarks, now));

  // Another company on this server may hold an email.
  const renamed = plan.entries.filter(
    ({ repeated, changes }) => changes.email && !repeated,
  );
  for (const chunk of chunksOf(renamed)) {
    const taken = await takenEmails(
      db,
      chunk.map(({ changes }) => changes.email ?? ''),
    );
    for (const { row, changes } of chunk) {
      if (taken.has(changes.email ?? ''))
        remarks.error(row, 'email', peopleRefusals.email_taken.wording);
    }
    await giveWay();
  }

  const own = plan.entries.find(({ id }) => id === user.id);
  if (own && (own.leaveLeft ?? own.changes.annualLeaveDays) !== undefined) {
    const field = own.leaveLeft === undefined ? 'annualLeaveDays' : 'leaveLeft';
    await assertMay(db, user, 'leave.adjust', user).catch((error: unknown) =>
      remarks.refused(own.row, field, error),
    );
  }
}
