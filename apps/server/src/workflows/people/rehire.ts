import {
  employmentRefusals,
  type Activation,
  type RehireFields,
} from '@attendance/contract';
import {
  addDays,
  approves,
  plannedChanges,
  termsChanges,
  type Instant,
  type LocalDate,
} from '@attendance/rules';
import type { Caller } from '../../organisation/accounts/callers';
import { findAccount } from '../../organisation/accounts/queries';
import { repeatableCode } from '../../organisation/accounts/secrets';
import { resetAccess } from '../../organisation/accounts/sessions';
import {
  departureOf,
  loadPeople,
  loadPerson,
  type Person,
  type PersonInCompany,
} from '../../organisation/people/person';
import type { User } from '../../organisation/permissions/permissions';
import type { Db } from '../../platform/database/database';
import { Refusal, invalid } from '../../platform/refusal';
import { listApiKeys, revokeApiKey } from '../months/api-keys';
import { assertNotLeft, changeEmployee } from './editing';
import { returnInstant } from './standing';

/** Where a period ended. Someone who was only deactivated left on that day. */
function endOfPeriod(owner: PersonInCompany, now: Instant): LocalDate {
  const departure = departureOf(owner, now);
  if (departure?.returnsOn) assertNotLeft(owner, now);
  if (departure) return departure.leftOn;
  const { fullName: name, joinDate, status, terms } = owner.person;
  if (status === 'active')
    throw new Refusal(employmentRefusals.not_left, { name });
  const stopped =
    termsChanges(terms).findLast(({ active }) => active === false)?.from ?? '';
  return stopped > joinDate ? addDays(stopped, -1) : joinDate;
}

async function startPeriod(
  tx: Db,
  user: User,
  owner: PersonInCompany,
  fields: RehireFields,
  now: Instant,
): Promise<Person> {
  const { company, person } = owner;
  const to = endOfPeriod(owner, now);
  if (fields.from <= to)
    throw invalid('from', [
      'Must be after the last working date',
      'Harus setelah tanggal keluar',
    ]);

  const [manager] = await loadPeople(tx, company.id, [person.managerId ?? '']);
  const stillManages =
    manager &&
    approves(manager) &&
    (manager.leaveDate ?? fields.from) >= fields.from;
  const change = {
    managerId: stillManages ? manager.id : null,
    ...fields,
    status: 'active' as const,
    joinDate: fields.from,
    leaveDate: null,
    earlierPeriods: [...person.earlierPeriods, { from: person.joinDate, to }],
  };
  // Keys that stopped when they left must not wake with them.
  for (const key of await listApiKeys(tx, company.id, person.id))
    await revokeApiKey(tx, user, key.id, now);
  return (
    await changeEmployee(tx, user, person.id, change, now, 'employee.rehire')
  ).after;
}

/** Starts a new period. The earlier ones keep their days, and the gap counts for nothing. A repeat gives the same code. */
export async function rehire(
  tx: Db,
  caller: Caller,
  id: string,
  fields: RehireFields,
  now: Instant,
): Promise<Activation> {
  const owner = await loadPerson(tx, caller.companyId, id);
  const isRepeat =
    owner.person.earlierPeriods.length > 0 &&
    owner.person.joinDate === fields.from &&
    owner.person.leaveDate === null &&
    !(await findAccount(tx, 'id', id))?.passwordHash;
  const person = isRepeat
    ? owner.person
    : await startPeriod(tx, caller, owner, fields, now);
  const code = repeatableCode(caller.secret, `${id} ${fields.from}`);
  return resetAccess(
    tx,
    { ...person, code },
    returnInstant({ ...owner, person }),
  );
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
    unplan: plannedChanges(person.terms, period.to).map(({ from }) => from),
  };
  await changeEmployee(tx, user, id, change, now, 'employee.undo_rehire');
}
