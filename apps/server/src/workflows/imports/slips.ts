import type { Activation, ActivationSlip } from '@attendance/contract';
import { issueCodes } from '../../organisation/accounts/sessions';
import { audit, type Author } from '../../organisation/audit/audit';
import { loadCompany } from '../../organisation/company/company';
import { chunksOf } from '../../platform/database/prepared';
import { giveWay } from '../../platform/tasks/give-way';
import type { Database } from '../../platform/database/database';
import { orNotFound } from '../../platform/refusal';
import { unactivated } from './queries';

/** Codes are stored as digests, so a new slip always means a new code. */
export async function issueSlips(
  db: Database,
  actor: Author,
  branchId?: string | null,
): Promise<ActivationSlip[]> {
  const company = await loadCompany(db.read, actor.companyId);
  const branch = branchId
    ? orNotFound(company.branches.get(branchId)).name
    : undefined;
  const people = await unactivated(db.read, company.id, branchId);
  const scope = { companyId: company.id };
  await db.write(scope, tx =>
    audit(tx, actor, 'employee.slips', branchId ?? null, {
      people: people.length,
      branch,
    }),
  );
  const codes: Activation[] = [];
  for (const chunk of chunksOf(people)) {
    codes.push(...(await db.write(scope, tx => issueCodes(tx, chunk))));
    await giveWay();
  }
  return people.map(({ id, companyId, ...person }, index) => ({
    employeeId: id,
    ...person,
    ...orNotFound(codes[index]),
  }));
}
