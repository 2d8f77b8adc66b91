import { peopleRefusals, type EmployeeFields } from '@attendance/contract';
import type { Company } from '../company/company';
import type { Db } from '../database/database';
import { Refusal, conflict, invalid } from '../http/refusal';
import { loadPeople } from './person';
import { holderOfEmail, holderOfNumber } from './queries';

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
    throw conflict(
      ['That email is already in use', 'Email itu sudah dipakai'],
      'email',
    );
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
    throw conflict(
      [
        'That employee number is already in use',
        'Nomor karyawan itu sudah dipakai',
      ],
      'employeeNumber',
    );
  }
  if (managerId) await assertMayManage(db, company.id, id, managerId);
}
