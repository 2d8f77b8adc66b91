import {
  peopleRefusals,
  type Activation,
  type EmployeeChange,
  type EmployeeFields,
} from '@attendance/contract';
import {
  addDays,
  changedFrom,
  latestValue,
  pinKey,
  spanOf,
  startHistory,
  type Instant,
  type LocalDate,
  type Terms,
} from '@attendance/rules';
import { randomUUID } from 'node:crypto';
import { endSessions, issueCodes } from '../accounts/sessions';
import { audit, type Actor } from '../company/audit';
import { loadCompany, type Company } from '../company/company';
import type { Db } from '../database/database';
import { recountFrom } from '../days/recount';
import { HR, publish, watchersOf } from '../events/publish';
import { activeHrIds } from '../events/queries';
import { Refusal, found, invalid } from '../http/refusal';
import { onOrganisationChanged } from '../requests/hooks';
import { onHoldsMayLift } from '../terminals/hooks';
import { checkEmployee } from './checks';
import { loadPerson, type Person } from './person';
import { insertEmployees, updateEmployee, type EmployeeRow } from './queries';

const DEFAULT_LEAVE_DAYS = 12;
const FAR_FUTURE = '9999-12-31';

export type NewEmployee = Omit<EmployeeFields, 'branchId'> & {
  id: string;
  branchId: string | null;
};

function toRow(companyId: string, employee: NewEmployee): EmployeeRow {
  const {
    id,
    email,
    fullName,
    role,
    branchId,
    joinDate,
    employeeNumber = null,
    status = 'active',
  } = employee;
  const terms: Terms = {
    branchId: branchId ?? '',
    defaultShiftId: employee.defaultShiftId ?? null,
    workWeek: employee.workWeek ?? null,
    active: status === 'active',
  };
  return {
    id,
    companyId,
    email,
    fullName,
    role,
    status,
    branchId,
    joinDate,
    employeeNumber,
    nameKey: fullName.toLowerCase(),
    numberKey: employeeNumber && pinKey(employeeNumber),
    terms: JSON.stringify(startHistory(terms)),
    extraBranchIds: JSON.stringify(employee.extraBranchIds ?? []),
    managerId: employee.managerId ?? null,
    jobTitle: employee.jobTitle ?? null,
    department: employee.department ?? null,
    leaveDate: employee.leaveDate ?? null,
    annualLeaveDays: employee.annualLeaveDays ?? DEFAULT_LEAVE_DAYS,
    phoneNumber: employee.phoneNumber ?? null,
    birthDate: employee.birthDate ?? null,
    nationalId: employee.nationalId ?? null,
    address: employee.address ?? null,
    activeDeviceId: null,
  };
}

/** Stores people who have been checked, and gives their activation codes in the same order. */
export async function addEmployees(
  tx: Db,
  company: Company,
  employees: readonly NewEmployee[],
): Promise<Activation[]> {
  const rows = employees.map(employee => toRow(company.id, employee));
  await insertEmployees(tx, rows);
  return issueCodes(tx, rows);
}

function assertJoinsBeforeLeaving(
  joinDate: LocalDate,
  leaveDate?: LocalDate | null,
): void {
  if (leaveDate && leaveDate < joinDate) {
    throw invalid('leaveDate', [
      'Must not be before the join date',
      'Tidak boleh sebelum tanggal masuk',
    ]);
  }
}

export async function hireEmployee(
  tx: Db,
  actor: Actor,
  fields: EmployeeFields,
  now: Instant,
): Promise<Activation & { id: string }> {
  const id = randomUUID();
  const company = await loadCompany(tx, actor.companyId);
  assertJoinsBeforeLeaving(fields.joinDate, fields.leaveDate);
  await checkEmployee(tx, company, id, fields);
  const [activation] = await addEmployees(tx, company, [{ ...fields, id }]);
  if (fields.role === 'hr') await onOrganisationChanged(tx, company, now);
  if (fields.employeeNumber) await onHoldsMayLift(tx, company, now);
  await audit(tx, actor, 'employee.create', id, { name: fields.fullName });
  await publish(tx, company.id, 'people', [HR, fields.managerId]);
  return { ...found(activation), id };
}

/** The new terms, and the first date whose day they or the employment dates change. */
function reschedule(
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

export async function changeEmployee(
  tx: Db,
  actor: Actor,
  id: string,
  change: EmployeeChange,
  now: Instant,
): Promise<void> {
  const { person: before, company } = await loadPerson(tx, actor.companyId, id);
  const { from, defaultShiftId, workWeek, extraBranchIds, ...columns } = change;
  const { terms, firstChanged } = reschedule(company, before, change, now);
  const isHr = ({ role, status }: Person): boolean =>
    role === 'hr' && status === 'active';
  await checkEmployee(tx, company, id, {
    ...change,
    managerId:
      change.managerId === before.managerId ? undefined : change.managerId,
  });
  await updateEmployee(tx, before, {
    ...columns,
    terms: JSON.stringify(terms),
    nameKey: change.fullName?.toLowerCase(),
    numberKey: change.employeeNumber && pinKey(change.employeeNumber),
    extraBranchIds: extraBranchIds && JSON.stringify(extraBranchIds),
  });

  const { person } = await loadPerson(tx, company.id, id);
  const changed = (...keys: (keyof Person)[]): boolean =>
    keys.some(key => String(person[key]) !== String(before[key]));
  assertJoinsBeforeLeaving(person.joinDate, person.leaveDate);
  if (
    isHr(before) &&
    !isHr(person) &&
    (await activeHrIds(tx, company.id)).length === 0
  ) {
    throw new Refusal(peopleRefusals.last_hr);
  }
  if (person.status === 'inactive') await endSessions(tx, person);
  if (changed('role')) {
    if (person.role === 'employee')
      await endSessions(
        tx,
        person,
        'signed_out',
        ({ kind }) => kind === 'office',
      );
    // A stream's audiences follow the role, so it must reconnect.
    await publish(tx, company.id, 'session', [id], { code: 'role_changed' });
  }
  if (firstChanged) await recountFrom(tx, company, firstChanged, now, [person]);
  if (changed('role', 'status', 'managerId'))
    await onOrganisationChanged(tx, company, now);
  if (firstChanged || changed('employeeNumber', 'extraBranchIds'))
    await onHoldsMayLift(tx, company, now);
  await audit(tx, actor, 'employee.change', id, {
    name: person.fullName,
    fields: Object.keys(change),
  });
  await publish(tx, company.id, 'people', [
    ...watchersOf(person),
    before.managerId,
  ]);
}
