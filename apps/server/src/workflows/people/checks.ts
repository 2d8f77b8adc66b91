import { peopleRefusals, type EmployeeFields } from '@attendance/contract';
import type { LocalDate } from '@attendance/rules';
import type { Company } from '../../organisation/company/company';
import type { Db } from '../../platform/database/database';
import { Refusal, invalid } from '../../platform/refusal';
import { loadPeople, type Person } from '../../organisation/people/person';
import {
  countActiveReports,
  holderOfEmail,
  holderOfNumber,
} from '../../organisation/people/queries';

function assertReferencesExist(
  company: Company,
  fields: Partial<EmployeeFields>,
): void {
  const { branchId, extraBranchIds = [], defaultShiftId } = fields;
  const unknownBranch = ['No such branch', 'Cabang tidak ditemukan'] as const;
  if (branchId && !company.branches.has(branchId))
    throw invalid('branchId', unknownBranch);
  if (extraBranchIds.some(id => !company.branches.has(id)))
    throw invalid('extraBranchIds', unknownBranch);
  if (defaultShiftId && !company.shifts.has(defaultShiftId)) {
    throw invalid('defaultShiftId', ['No such shift', 'Shift tidak ditemukan']);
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
  companyId: string,
  id: string,
  managerId: string,
): Promise<void> {
  const field = { field: 'managerId' };
  let [above] = await loadPeople(db, companyId, [managerId]);
  if (!above)
    throw invalid('managerId', [
      'No such employee',
      'Karyawan tidak ditemukan',
    ]);
  if (above.id !== id && above.role === 'employee')
    throw new Refusal(peopleRefusals.manager_role, {}, field);
  while (above) {
    if (above.id === id)
      throw new Refusal(peopleRefusals.manager_loop, {}, field);
    [above] = above.managerId
      ? await loadPeople(db, companyId, [above.managerId])
      : [];
  }
}

export function assertJoinsBeforeLeaving(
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

export async function assertManagesNobody(
  db: Db,
  person: Person,
): Promise<void> {
  const reports = await countActiveReports(db, person);
  if (reports > 0) {
    throw new Refusal(
      peopleRefusals.has_reports,
      { name: person.fullName, reports },
      { field: 'role' },
    );
  }
}

/** Checks the given fields of one employee against the rest of the company. */
export async function checkEmployee(
  db: Db,
  company: Company,
  id: string,
  fields: Partial<EmployeeFields>,
): Promise<void> {
  const { email, employeeNumber, managerId } = fields;
  assertReferencesExist(company, fields);
  if (email) await assertEmailFree(db, email, id);
  if (
    employeeNumber &&
    ((await holderOfNumber(db, company.id, employeeNumber)) ?? id) !== id
  ) {
    throw new Refusal(
      peopleRefusals.number_taken,
      {},
      { field: 'employeeNumber' },
    );
  }
  if (managerId) await assertMayManage(db, company.id, id, managerId);
}
