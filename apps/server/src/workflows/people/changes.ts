import type { AuditAction } from '@attendance/contract';
import {
  pinKey,
  termsChanges,
  valueOn,
  type Instant,
  type LocalDate,
} from '@attendance/rules';
import { recountFrom } from '../../days/recount';
import {
  auditAll,
  type Author,
  type NewAuditEntry,
} from '../../organisation/audit/audit';
import type { Company } from '../../organisation/company/company';
import { HR, notify } from '../../organisation/events/publish';
import { presentTerms } from '../../organisation/people/dated-terms';
import { toPerson, type Person } from '../../organisation/people/person';
import {
  employeeRows,
  updateEmployee,
  type EmployeeRow,
} from '../../organisation/people/queries';
import type { Db } from '../../platform/database/database';
import { groupBy } from '../../platform/database/prepared';
import { orNotFound } from '../../platform/refusal';
import { bit } from '../../platform/schema/columns';
import { redate, type PersonChange } from './dating';
import { countedIn } from './effect';
import {
  anyDiffers,
  followStanding,
  standingOf,
  type Changed,
} from './standing';

export interface EmployeeUpdate {
  id: string;
  change: PersonChange;
  /** What the audit log calls it, if more than a change. */
  action?: AuditAction;
}

export interface Applied extends Changed {
  /** The first date whose day may now count otherwise. */
  firstChanged: LocalDate | undefined;
  rescheduledFrom: LocalDate | undefined;
}

/** A dated term's old value is the one that it had on the date of the change. */
function trailOf(
  row: EmployeeRow,
  { before, after }: Changed,
  { change, action }: EmployeeUpdate,
  today: LocalDate,
): NewAuditEntry[] {
  const { from, unplan = [], earlierPeriods, email, ...fields } = change;
  const name = after.fullName;
  const cancelled = termsChanges(before.terms)
    .filter(plan => unplan.includes(plan.from))
    .map(({ from: date, ...plan }): NewAuditEntry => {
      const stays: Record<string, unknown> = { ...valueOn(after.terms, date) };
      return {
        action: 'employee.cancel_plan',
        subjectId: row.id,
        detail: { name, from: date },
        before: plan,
        after: Object.fromEntries(
          Object.keys(plan).map(key => [key, stays[key]]),
        ),
      };
    });
  const given = { ...fields, ...(email && { email }) };
  if (Object.keys(given).length === 0) return cancelled;
  return cancelled.concat({
    action: action ?? 'employee.change',
    subjectId: row.id,
    detail: { name, from, fields: Object.keys(given) },
    before: { ...row, ...before, ...valueOn(before.terms, from ?? today) },
    after: given,
  });
}

async function store(
  tx: Db,
  company: Company,
  before: Person,
  change: PersonChange,
  now: Instant,
): Promise<Applied> {
  const { person, moved, rescheduledFrom } = redate(
    company,
    before,
    change,
    now,
  );
  const { absentDays, ...dropped } = await countedIn(
    tx,
    { company, person: before },
    moved,
    now,
  );
  if (Object.values(dropped).some(Boolean)) {
    await notify(tx, company.id, [HR], {
      code: 'days_dropped',
      values: { name: before.fullName, ...dropped },
      link: { to: 'employee', id: before.id },
    });
  }
  const { from, unplan, defaultShiftId, workWeek, ...fields } = change;
  const given = Object.entries(fields).filter(
    ([, value]) => value !== undefined,
  );
  const standing = await standingOf(tx, company, person, now);
  const after: Person = {
    ...person,
    ...Object.fromEntries(given),
    ...standing,
  };
  await updateEmployee(tx, before, {
    ...fields,
    ...standing,
    email: change.email ?? undefined,
    nameKey: change.fullName?.toLowerCase(),
    numberKey: change.employeeNumber && pinKey(change.employeeNumber),
    terms: JSON.stringify(after.terms),
    movedOn:
      termsChanges(after.terms).findLast(each => each.branchId)?.from ?? null,
    earlierPeriods: JSON.stringify(after.earlierPeriods),
    extraBranchIds: JSON.stringify(after.extraBranchIds),
    fieldWorker: bit(after.fieldWorker),
  });
  const dates = [rescheduledFrom, ...moved.map(range => range.from)];
  return { before, after, rescheduledFrom, firstChanged: dates.sort()[0] };
}

/** Stores and logs changes that have been checked, then brings sessions, chains and days in line, once for all of them. */
export async function applyChanges(
  tx: Db,
  author: Author,
  company: Company,
  updates: readonly EmployeeUpdate[],
  now: Instant,
): Promise<Applied[]> {
  const applied: Applied[] = [];
  const entries: NewAuditEntry[] = [];
  for (const update of updates) {
    const row = orNotFound(
      (await employeeRows(tx, { companyId: company.id, ids: [update.id] }))[0],
    );
    const before = toPerson(row);
    const one = await store(tx, company, before, update.change, now);
    applied.push(one);
    entries.push(
      ...trailOf(row, one, update, presentTerms(company, before, now).today),
    );
  }
  await followStanding(tx, company, applied, now);
  for (const [from, group] of groupBy(applied, each => each.firstChanged)) {
    const people = group.map(each => each.after);
    if (from) await recountFrom(tx, company, from, now, people);
  }
  await auditAll(tx, author, entries);
  return applied;
}

/** Whether a terminal's held scans could now find their owner. */
export function mayFreeScans(applied: readonly Applied[]): boolean {
  return (
    applied.some(each => each.firstChanged) ||
    anyDiffers(applied, 'employeeNumber', 'extraBranchIds')
  );
}
