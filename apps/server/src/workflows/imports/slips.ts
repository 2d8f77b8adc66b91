import type { ActivationSlip } from '@attendance/contract';
import { issueCodes } from '../../organisation/accounts/sessions';
import { audit, type Author } from '../../organisation/audit/audit';
import { loadCompany } from '../../organisation/company/company';
import type { Db } from '../../platform/database/database';
import { orNotFound } from '../../platform/refusal';
import { unactivated } from './queries';

/** Codes are stored as digests, so a new slip always means a new code. */
export async function issueSlips(
  tx: Db,
  actor: Author,
  branchId?: string | null,
): Promise<ActivationSlip[]> {
  const company = await loadCompany(tx, actor.companyId);
  const branch = branchId
    ? orNotFound(company.branches.get(branchId)).name
    : undefined;
  const people = await unactivated(tx, company.id, branchId);
  const codes = await issueCodes(tx, people);
  await audit(tx, actor, 'employee.slips', branchId ?? null, {
    people: people.length,
    branch,
  });
  return people.map(({ id, companyId, ...person }, index) => ({
    employeeId: id,
    ...person,
    ...orNotFound(codes[index]),
  }));
}
