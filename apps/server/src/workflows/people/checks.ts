import { peopleRefusals, type EmployeeFields } from '@attendance/contract';
import {
  approves,
  pinKey,
  plannedChanges,
  termsChanges,
  valueOn,
  type LocalDate,
} from '@attendance/rules';
import type { Company } from '../../organisation/company/company';
import type { Db } from '../../platform/database/database';
import { Refusal, invalid } from '../../platform/refusal';
import {
  assertMay,
  type User,
} from '../../organisation/permissions/permissions';
import {
  isOnStaff,
  loadPeople,
  toPerson,
  type Person,
} from '../../organisation/people/person';
import {
  hasLastingHr,
  possibleReports,
  holderOfEmail,
  holderOfNumber,
} from '../../organisation/people/queries';
import { anyDiffers, type Changed } from './standing';

export function assertReferencesExist(
  company: Company,
  fields: Partial<EmployeeFields>,
): void {
  const { branchId, extraBranchIds = [], defaultShiftId } = fields;
  const unknownBranch = ['No such branch', 'Cabang tidak ditemukan'] as const;
  if (branchId && !company.branches.has(branchId))
    throw invalid('branchId', unknownBranch);
  if (branchId && !company.branches.get(branchId)?.active) {
    throw invalid('branchId', [
      'This branch is inactive, so nobody can clock there',
      'Cabang ini nonaktif, jadi tidak dapat dipakai untuk absen',
    ]);
  }
  if (extraBranchIds.some(id => !company.branches.has(id)))
    throw invalid('extraBranchIds', unknownBranch);
  if (defaultShiftId && !company.shifts.has(defaultShiftId)) {
    throw invalid('defaultShiftId', ['No such shift', 'Shift tidak ditemukan']);
  }
  if (defaultShiftId && !company.shifts.get(defaultShiftId)?.active) {
    throw invalid('defaultShiftId', [
      'This shift is retired',
      'Shift ini sudah tidak dipakai',
    ]);
  }
}

export async function assertEmailFree(
  db: Db,
  email: string,
  ownId?: string,
): Promise<void> {
  if (((await holderOfEmail(db, email)) ?? ownId) !== ownId) {
    throw new Refusal(peopleRefusals.email_taken, {}, { field: 'email' });
  }
}

async function assertMayManage(
  db: Db,
  company: Company,
  id: string,
  managerId: string,
  from: LocalDate,
): Promise<void> {
  const field = { field: 'managerId' };
  if (managerId === id)
    throw new Refusal(peopleRefusals.manager_loop, {}, field);
  const [manager] = await loadPeople(db, company.id, [managerId]);
  if (!manager)
    throw invalid('managerId', [
      'No such employee',
      'Karyawan tidak ditemukan',
    ]);
  if (!approves(manager))
    throw new Refusal(peopleRefusals.manager_role, {}, field);
  const { fullName: name, leaveDate: date } = manager;
  if (date && date < from)
    throw new Refusal(peopleRefusals.manager_left, { name, date }, field);
}

/** Refuses if someone stands above themselves today, or will once a planned change begins. */
export async function assertNoLoop(
  db: Db,
  person: Person,
  today: LocalDate,
): Promise<void> {
  const dates = new Set([today]);
  for (const date of dates) {
    const line = new Set<string>();
    for (let above: Person | undefined = person; above;) {
      if (line.has(above.id))
        throw new Refusal(
          peopleRefusals.manager_loop,
          {},
          { field: 'managerId' },
        );
      line.add(above.id);
      for (const { from } of plannedChanges(above.terms, today))
        dates.add(from);
      const managerId: string | null = valueOn(above.terms, date).managerId;
      [above] = managerId
        ? await loadPeople(db, person.companyId, [managerId])
        : [];
    }
  }
}

/** The dates from which someone reports to a manager, on `date` or later. */
export function reportingDates(
  { terms }: Person,
  managerId: string,
  date: LocalDate,
): LocalDate[] {
  return [
    { ...valueOn(terms, date), from: date },
    ...plannedChanges(terms, date),
  ]
    .filter(term => term.managerId === managerId)
    .map(({ from }) => from);
}

/** Those who report to a manager, or are to. */
export async function reportsOf(
  db: Db,
  manager: Person,
  today: LocalDate,
): Promise<Person[]> {
  return (await possibleReports(db, manager))
    .map(toPerson)
    .filter(
      person =>
        isOnStaff(person, today) &&
        reportingDates(person, manager.id, today).length > 0,
    );
}

/** Refuses a stored change that has left the company without HR, or a team under a plain employee. */
export async function assertStillGoverned(
  db: Db,
  changed: Changed,
  today: LocalDate,
): Promise<void> {
  const { before, after } = changed;
  if (
    before.role === 'hr' &&
    anyDiffers([changed], 'role', 'status', 'leaveDate') &&
    !(await hasLastingHr(db, after.companyId))
  )
    throw new Refusal(peopleRefusals.last_hr);
  if (!approves(before) || approves(after)) return;
  const { length: reports } = await reportsOf(db, after, today);
  if (reports > 0) {
    throw new Refusal(
      peopleRefusals.has_reports,
      { name: after.fullName, reports },
      { field: 'role' },
    );
  }
}

/** The refusal for a number that a colleague has, or that a terminal would take for theirs. */
export function numberClash(
  wanted: string,
  holder: Pick<Person, 'fullName' | 'employeeNumber'>,
): Refusal {
  const number = holder.employeeNumber ?? '';
  return new Refusal(
    peopleRefusals[number === wanted ? 'number_taken' : 'number_alike'],
    { name: holder.fullName, number },
    { field: 'employeeNumber' },
  );
}

/** What an HR user may not give themselves while they have a colleague. */
export async function assertMayChange(
  db: Db,
  user: User,
  before: Person,
  after: Pick<Person, 'terms'> & { fieldWorker?: boolean },
): Promise<void> {
  const allowances = ({ terms }: typeof after): string =>
    termsChanges(terms)
      .flatMap(({ from, annualLeaveDays: days }) =>
        days === undefined ? [] : [from, days],
      )
      .join();
  if (allowances(after) !== allowances(before))
    await assertMay(db, user, 'leave.adjust', before);
  if (after.fieldWorker && !before.fieldWorker)
    await assertMay(db, user, 'field_worker.mark', before);
}

/** Checks the given fields of one employee against the rest of the company. */
export async function checkEmployee(
  db: Db,
  company: Company,
  id: string,
  fields: Partial<EmployeeFields>,
  from: LocalDate,
): Promise<void> {
  const { email, employeeNumber, managerId } = fields;
  assertReferencesExist(company, fields);
  if (email) await assertEmailFree(db, email, id);
  if (employeeNumber) {
    const holder = await holderOfNumber(
      db,
      { id, companyId: company.id },
      pinKey(employeeNumber),
    );
    if (holder) throw numberClash(employeeNumber, holder);
  }
  if (managerId) await assertMayManage(db, company, id, managerId, from);
}
