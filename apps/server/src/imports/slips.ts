import type { ActivationSlip } from '@attendance/contract';
import { issueCodes } from '../accounts/sessions';
import { audit, type Actor } from '../company/audit';
import { loadCompany } from '../company/company';
import type { Db } from '../database/database';
import { found } from '../http/refusal';
import { unactivated } from './queries';

/** Codes are stored as digests, so a new slip always means a new code. */
export async function issueSlips(
  tx: Db,
  actor: Actor,
  branchId?: string | null,
): Promise<ActivationSlip[]> {
  const company = await loadCompany(tx, actor.companyId);
  const branch = branchId
    ? found(company.branches.get(branchId)).name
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
    ...found(codes[index]),
  }));
}
