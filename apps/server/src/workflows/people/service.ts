import {
  DEFAULT_LEAVE_DAYS,
  type Activation,
  type EmployeeChange,
  type EmployeeFields,
} from '@attendance/contract';
import {
  pinKey,
  startHistory,
  type Instant,
  type JobTerms,
} from '@attendance/rules';
import { randomUUID } from 'node:crypto';
import { issueCodes } from '../../organisation/accounts/sessions';
import { audit, type Author } from '../../organisation/audit/audit';
import { loadCompany, type Company } from '../../organisation/company/company';
import type { Db } from '../../platform/database/database';
import { HR, publish, watchersOf } from '../../organisation/events/publish';
import { bit } from '../../platform/schema/columns';
import { orNotFound } from '../../platform/refusal';
import { onOrganisationChanged } from '../../features/requests/hooks';
import { onHoldsMayLift } from '../../features/terminals/hooks';
import { applyChanges } from './changes';
import { assertJoinsBeforeLeaving, checkEmployee } from './checks';
import { loadPerson } from '../../organisation/people/person';
import {
  insertEmployees,
  type EmployeeRow,
} from '../../organisation/people/queries';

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
  const terms: JobTerms = {
    managerId: employee.managerId ?? null,
    annualLeaveDays: employee.annualLeaveDays ?? DEFAULT_LEAVE_DAYS,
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
    managerId: terms.managerId,
    jobTitle: employee.jobTitle ?? null,
    department: employee.department ?? null,
    leaveDate: employee.leaveDate ?? null,
    annualLeaveDays: terms.annualLeaveDays,
    phoneNumber: employee.phoneNumber ?? null,
    birthDate: employee.birthDate ?? null,
    nationalId: employee.nationalId ?? null,
    address: employee.address ?? null,
    activeDeviceId: null,
    changesAt: null,
    movedOn: null,
    earlierPeriods: '[]',
    fieldWorker: bit(employee.fieldWorker ?? false),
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

export async function hireEmployee(
  tx: Db,
  actor: Author,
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
  return { ...orNotFound(activation), id };
}

export async function changeEmployee(
  tx: Db,
  actor: Author,
  id: string,
  change: EmployeeChange,
  now: Instant,
): Promise<void> {
  const { person: before, company } = await loadPerson(tx, actor.companyId, id);
  const { managerId = before.managerId } = change;
  // A leaver's manager may have been demoted since.
  const returns = before.status === 'inactive' && change.status === 'active';
  await checkEmployee(tx, company, id, {
    ...change,
    managerId:
      returns || managerId !== before.managerId ? managerId : undefined,
  });
  const person = orNotFound(
    (await applyChanges(tx, company, [{ before, change }], now))[0],
  );
  const { role, status } = change;
  await audit(tx, actor, 'employee.change', id, {
    name: person.fullName,
    fields: Object.keys(change),
    role,
    status,
  });
  await publish(tx, company.id, 'people', [
    ...watchersOf(person),
    before.managerId,
  ]);
}
