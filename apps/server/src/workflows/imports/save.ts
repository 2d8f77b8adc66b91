import type { Activation } from '@attendance/contract';
import type { Instant } from '@attendance/rules';
import { audit, type Author } from '../../organisation/audit/audit';
import type { Company } from '../../organisation/company/company';
import type { Db } from '../../platform/database/database';
import { HR, publish } from '../../organisation/events/publish';
import { orNotFound } from '../../platform/refusal';
import { applyChanges } from '../people/changes';
import { toPerson } from '../../organisation/people/person';
import { addEmployees, type NewEmployee } from '../people/service';
import { onOrganisationChanged } from '../../features/requests/hooks';
import { onHoldsMayLift } from '../../features/terminals/hooks';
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
    before && Object.keys(change).length > 0
      ? [{ before: toPerson(before), change }]
      : [],
  );

  const codes = await addEmployees(tx, company, hires);
  await applyChanges(tx, company, updates, now);
  if (hires.some(({ role }) => role === 'hr'))
    await onOrganisationChanged(tx, company, now);
  if (hires.some(({ employeeNumber }) => employeeNumber))
    await onHoldsMayLift(tx, company, now);

  for (const { before, change } of updates) {
    await audit(tx, actor, 'employee.change', before.id, {
      name: change.fullName ?? before.fullName,
      fields: Object.keys(change),
    });
  }
  await audit(tx, actor, 'employee.import', null, {
    file: fileName,
    created: hires.length,
    updated: updates.length,
  });
  await publish(tx, company.id, 'people', [
    HR,
    ...hires.map(({ managerId }) => managerId),
    ...updates.flatMap(({ before, change }) => [
      before.id,
      before.managerId,
      change.managerId,
    ]),
  ]);
  return new Map(hires.map(({ id }, index) => [id, orNotFound(codes[index])]));
}
