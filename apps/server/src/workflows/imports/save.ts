import type { Activation } from '@attendance/contract';
import type { Instant } from '@attendance/rules';
import { audit, type Author } from '../../organisation/audit/audit';
import type { Company } from '../../organisation/company/company';
import type { Db } from '../../platform/database/database';
import { orNotFound } from '../../platform/refusal';
import { applyChanges } from '../people/changes';
import { addEmployees, type NewEmployee } from '../people/service';
import { reconsiderHeldScans } from '../../features/terminals/reconsider';
import type { Plan } from './plan';

/** Saves a plan that has no errors, and gives the new people's activation codes by their ids. */
export async function savePlan(
  tx: Db,
  actor: Author,
  company: Company,
  { entries }: Plan,
  fileName: string,
  now: Instant,
): Promise<Map<string, Activation>> {
  const hires = entries
    .filter(({ before }) => !before)
    .map(
      ({ id, changes }) =>
        ({ id, role: 'employee', ...changes }) as NewEmployee,
    );
  const updates = entries.flatMap(({ before, changes: change }) =>
    before && Object.keys(change).length > 0 ? [{ id: before.id, change }] : [],
  );

  const codes = await addEmployees(tx, company, hires);
  await applyChanges(tx, actor, company, updates, now);
  await reconsiderHeldScans(tx, company, now);
  await audit(tx, actor, 'employee.import', null, {
    file: fileName,
    created: hires.length,
    updated: updates.length,
  });
  return new Map(hires.map(({ id }, index) => [id, orNotFound(codes[index])]));
}
