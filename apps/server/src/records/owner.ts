import type { Caller } from '../accounts/callers';
import type { Db } from '../database/database';
import { HR, publish } from '../events/publish';
import { forbidden } from '../http/refusal';
import { loadPerson, type Person } from '../people/person';
import type { PersonRef } from '../people/queries';

/** Whose record a call concerns: the caller's own or, for HR, anyone's. A manager sees none. */
export async function recordOwner(
  db: Db,
  caller: Caller,
  employeeId = caller.id,
): Promise<Person> {
  if (employeeId !== caller.id && caller.role !== 'hr') throw forbidden();
  return (await loadPerson(db, caller.companyId, employeeId)).person;
}

export function announceRecordChange(tx: Db, owner: PersonRef): Promise<void> {
  return publish(tx, owner.companyId, 'people', [owner.id, HR]);
}
