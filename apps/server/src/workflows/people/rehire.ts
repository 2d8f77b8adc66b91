import {
  employmentRefusals,
  type Activation,
  type RehireFields,
} from '@attendance/contract';
import {
  addDays,
  termsChanges,
  type Instant,
  type LocalDate,
} from '@attendance/rules';
import { resetAccess } from '../../organisation/accounts/sessions';
import { presentTerms } from '../../organisation/people/dated-terms';
import {
  loadPeople,
  loadPerson,
  type Person,
} from '../../organisation/people/person';
import type { User } from '../../organisation/permissions/permissions';
import type { Db } from '../../platform/database/database';
import { Refusal, invalid } from '../../platform/refusal';
import { changeEmployee } from './editing';

/** Where a period ended. Someone who was only deactivated left on that day. */
function endOfPeriod(person: Person, today: LocalDate): LocalDate | undefined {
  const { leaveDate, joinDate, status, terms } = person;
  if (leaveDate && leaveDate < today) return leaveDate;
  if (status === 'active') return undefined;
  const stopped =
    termsChanges(terms).findLast(({ active }) => active === false)?.from ?? '';
  return stopped > joinDate ? addDays(stopped, -1) : joinDate;
}

/** Starts a new period. The earlier ones keep their days, and the gap counts for nothing. */
export async function rehire(
  tx: Db,
  user: User,
  id: string,
  fields: RehireFields,
  now: Instant,
): Promise<Activation> {
  const { company, person } = await loadPerson(tx, user.companyId, id);
  const to = endOfPeriod(person, presentTerms(company, person, now).today);
  if (!to)
    throw new Refusal(employmentRefusals.not_left, { name: person.fullName });
  if (fields.from <= to)
    throw invalid('from', [
      'Must be after the last working date',
      'Harus setelah tanggal keluar',
    ]);

  const [manager] = await loadPeople(tx, company.id, [person.managerId ?? '']);
  const stillManages =
    manager &&
    manager.role !== 'employee' &&
    (manager.leaveDate ?? fields.from) >= fields.from;
  const change = {
    managerId: stillManages ? manager.id : null,
    ...fields,
    status: 'active' as const,
    joinDate: fields.from,
    leaveDate: null,
    earlierPeriods: [...person.earlierPeriods, { from: person.joinDate, to }],
  };
  await changeEmployee(tx, user, id, change, now, 'employee.rehire');
  return resetAccess(tx, person);
}

export async function undoRehire(
  tx: Db,
  user: User,
  id: string,
  now: Instant,
): Promise<void> {
  const { person } = await loadPerson(tx, user.companyId, id);
  const period = person.earlierPeriods.at(-1);
  if (!period)
    throw new Refusal(employmentRefusals.not_rehired, {
      name: person.fullName,
    });
  const change = {
    joinDate: period.from,
    leaveDate: period.to,
    earlierPeriods: person.earlierPeriods.slice(0, -1),
  };
  await changeEmployee(tx, user, id, change, now, 'employee.undo_rehire');
}
