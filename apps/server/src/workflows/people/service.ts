import {
  DEFAULT_LEAVE_DAYS,
  type Activation,
  type EmployeeFields,
  type NewEmployeeFields,
} from '@attendance/contract';
import {
  pinKey,
  startHistory,
  toIso,
  type Instant,
  type JobTerms,
} from '@attendance/rules';
import { randomUUID } from 'node:crypto';
import { rerouteWaiting } from '../../features/requests/routing';
import { reconsiderHeldScans } from '../../features/terminals/reconsider';
import type { Caller } from '../../organisation/accounts/callers';
import { findAccount } from '../../organisation/accounts/queries';
import { repeatableCode } from '../../organisation/accounts/secrets';
import {
  issueCodes,
  type CodeHolder,
} from '../../organisation/accounts/sessions';
import { auditAll, type Author } from '../../organisation/audit/audit';
import { loadCompany, type Company } from '../../organisation/company/company';
import { HR, publish } from '../../organisation/events/publish';
import { toPerson } from '../../organisation/people/person';
import {
  insertEmployees,
  type EmployeeRow,
} from '../../organisation/people/queries';
import type { Db } from '../../platform/database/database';
import { orNotFound } from '../../platform/refusal';
import { idInUse } from '../../platform/repeats';
import { bit } from '../../platform/schema/columns';
import { checkEmployee } from './checks';
import { assertDatesInOrder } from './dating';
import { loginNamer } from './login-names';
import { standingOf } from './standing';

export type NewEmployee = Omit<EmployeeFields, 'branchId'> &
  Omit<CodeHolder, 'companyId'> & { email: string; branchId: string | null };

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
    importedLeaveLeft: null,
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
  const now = Date.now();
  const rows = employees.map(employee => toRow(company.id, employee));
  for (const row of rows.filter(({ leaveDate }) => leaveDate))
    Object.assign(row, await standingOf(tx, company, toPerson(row), now));
  await insertEmployees(tx, rows);
  if (rows.some(({ role }) => role === 'hr'))
    await rerouteWaiting(tx, company, now);
  await publish(tx, company.id, 'people', [
    HR,
    ...rows.map(row => row.managerId),
  ]);
  return issueCodes(
    tx,
    employees.map(({ id, code }) => ({ id, code, companyId: company.id })),
  );
}

export function auditHires(
  tx: Db,
  author: Author,
  hires: readonly NewEmployee[],
): Promise<void> {
  return auditAll(
    tx,
    author,
    hires.map(
      ({
        id,
        fullName: name,
        role,
        branchId,
        managerId,
        joinDate,
        annualLeaveDays,
      }) => ({
        action: 'employee.create',
        subjectId: id,
        detail: { name },
        after: { role, branchId, managerId, joinDate, annualLeaveDays },
      }),
    ),
  );
}

/** A repeat with the same id adds nobody, and gives the same code. */
export async function hireEmployee(
  tx: Db,
  caller: Caller,
  { id = randomUUID(), ...fields }: NewEmployeeFields,
  now: Instant,
): Promise<{ id: string; activation: Activation; created: boolean }> {
  const { companyId } = caller;
  const code = repeatableCode(caller.secret, id);
  const account = await findAccount(tx, 'id', id);
  if (account) {
    if (account.companyId !== companyId) throw idInUse();
    const spent = { activationCode: code, activationExpiresAt: toIso(now) };
    const [activation = spent] = account.passwordHash
      ? []
      : await issueCodes(tx, [{ id, companyId, code }]);
    return { id, activation, created: false };
  }

  const company = await loadCompany(tx, companyId);
  assertDatesInOrder(fields);
  await checkEmployee(tx, company, id, fields, company.today(now));
  const email =
    fields.email ?? (await loginNamer(tx, company))(fields.fullName);
  const hire = { ...fields, id, email, code };
  const [activation] = await addEmployees(tx, company, [hire]);
  if (fields.employeeNumber) await reconsiderHeldScans(tx, company, now);
  await auditHires(tx, caller, [hire]);
  return { id, activation: orNotFound(activation), created: true };
}
