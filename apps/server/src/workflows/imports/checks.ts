import { peopleRefusals } from '@attendance/contract';
import type { Instant } from '@attendance/rules';
import type { Company } from '../../organisation/company/company';
import type { Db } from '../../platform/database/database';
import { groupBy } from '../../platform/database/prepared';
import { Refusal, orNotFound } from '../../platform/refusal';
import { toPerson } from '../../organisation/people/person';
import { redate } from '../people/dating';
import { faults } from './faults';
import type { Member, Plan } from './plan';
import { takenEmails } from '../../organisation/people/queries';
import type { Remarks } from './remarks';

/** Everyone who would be above themselves. Each person is visited once, however long the chain. */
function inLoops(members: Map<string, Member>): Set<string> {
  const looped = new Set<string>();
  const visited = new Set<string>();
  for (const start of members.keys()) {
    const path: string[] = [];
    let id: string | null | undefined = start;
    for (; id && !visited.has(id); id = members.get(id)?.managerId) {
      visited.add(id);
      path.push(id);
    }
    const rejoins = id ? path.indexOf(id) : -1;
    if (rejoins >= 0) for (const each of path.slice(rejoins)) looped.add(each);
  }
  return looped;
}

/** The rules on managers and HR, judged on the company as the whole file would leave it. */
export function checkOrganisation(
  { entries, members }: Plan,
  remarks: Remarks,
): void {
  const looped = inLoops(members);
  const teams = groupBy(
    [...members.values()].filter(({ status }) => status === 'active'),
    member => member.managerId,
  );
  const hrRemains = [...members.values()].some(
    ({ role, status, leaveDate }) =>
      role === 'hr' && status === 'active' && !leaveDate,
  );
  for (const { id, row, before, changes } of entries) {
    const manager = members.get(changes.managerId ?? '');
    if (manager && looped.has(id)) {
      remarks.error(row, 'managerId', peopleRefusals.manager_loop.wording);
    } else if (manager?.role === 'employee') {
      remarks.error(row, 'managerId', faults.manager_role, {
        name: manager.fullName ?? '',
      });
    }
    if (!hrRemains && before?.role === 'hr' && before.status === 'active') {
      remarks.error(
        row,
        changes.leaveDate ? 'leaveDate' : 'role',
        peopleRefusals.last_hr.wording,
      );
    }
    const reports = teams.get(id)?.length;
    if (before && changes.role === 'employee' && reports) {
      remarks.error(row, 'role', peopleRefusals.has_reports.wording, {
        name: before.fullName,
        reports,
      });
    }
  }
}

/** Another company on this server may hold a new person's email. */
export async function checkEmails(
  db: Db,
  { entries }: Plan,
  remarks: Remarks,
): Promise<void> {
  const hires = entries.flatMap(
    ({ row, before, repeated, changes: { email } }) =>
      email && !before && !repeated ? [{ row, email }] : [],
  );
  const taken = await takenEmails(
    db,
    hires.map(({ email }) => email),
  );
  for (const { row, email } of hires) {
    if (taken.has(email))
      remarks.error(row, 'email', peopleRefusals.email_taken.wording);
  }
}

/** Employment must end after it starts, and its dates cannot move within a closed month. */
export function checkDates(
  company: Company,
  { entries, members }: Plan,
  now: Instant,
  remarks: Remarks,
): void {
  for (const { id, row, before, changes } of entries) {
    const { joinDate, leaveDate } = orNotFound(members.get(id));
    if (joinDate && leaveDate && leaveDate < joinDate) {
      remarks.error(
        row,
        changes.leaveDate ? 'leaveDate' : 'joinDate',
        faults.leaves_before_joining,
        { joinDate, leaveDate },
      );
      continue;
    }
    for (const field of ['joinDate', 'leaveDate'] as const) {
      if (!before || !changes[field]) continue;
      try {
        redate(company, toPerson(before), { [field]: changes[field] }, now);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        remarks.error(row, field, error.kind.wording, error.values);
      }
    }
  }
}
