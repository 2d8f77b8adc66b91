import type { Caller } from '../../organisation/accounts/callers';
import type { Db } from '../../platform/database/database';
import { HR, publish } from '../../organisation/events/publish';
import { loadPerson, type Person } from '../../organisation/people/person';
import type { PersonRef } from '../../organisation/people/queries';
import { assertMay } from '../../organisation/permissions/permissions';

/** Whose record a call concerns: the caller's own or, for HR, anyone's. A manager sees none. */
export async function recordOwner(
  db: Db,
  caller: Caller,
  employeeId = caller.id,
): Promise<Person> {
  await assertMay(db, caller, 'record.handle', { id: employeeId });
  return (await loadPerson(db, caller.companyId, employeeId)).person;
}

export function announceRecordChange(tx: Db, owner: PersonRef): Promise<void> {
  return publish(tx, owner.companyId, 'people', [owner.id, HR]);
}
