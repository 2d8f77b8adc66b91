import type { NamedPerson } from '@attendance/contract';
import type { Db } from '../../../platform/database/database';
import { loadPeople } from '../../../organisation/people/person';

/** Loads some people's names at once, and gives a way to look each one up. */
export async function namesOf(
  db: Db,
  companyId: string,
  ids: readonly string[],
): Promise<(id: string) => NamedPerson> {
  const people = await loadPeople(db, companyId, ids);
  const names = new Map(people.map(person => [person.id, person.fullName]));
  return id => ({ id, fullName: names.get(id) ?? '' });
}
