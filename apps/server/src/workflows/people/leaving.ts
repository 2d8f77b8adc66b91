import {
  peopleRefusals,
  type LeavingBriefing,
  type LeavingFields,
} from '@attendance/contract';
import {
  addDays,
  leaveYear,
  plannedChanges,
  spanOf,
  valueOn,
  yearOf,
  type Instant,
  type LocalDate,
} from '@attendance/rules';
import { loadLeaveBook } from '../../days/leave/balance-book';
import {
  endRequestsAfter,
  requestsAtLeaving,
} from '../../features/requests/leaving';
import { removeLeaversPins } from '../../features/terminals/commands';
import { presentTerms } from '../../organisation/people/dated-terms';
import {
  loadPerson,
  type PersonInCompany,
} from '../../organisation/people/person';
import type { User } from '../../organisation/permissions/permissions';
import type { Db } from '../../platform/database/database';
import { Refusal } from '../../platform/refusal';
import { listApiKeys, revokeApiKey, takeOverApiKey } from '../months/api-keys';
import { applyChanges } from './changes';
import { assertNoLoop, checkEmployee, reportsFrom } from './checks';
import { redate } from './dating';
import { changeEmployee } from './editing';
import { countedIn } from './effect';

/** The day after the last date, or today if that has passed. */
function handoverDate(
  { company, person }: PersonInCompany,
  lastDate: LocalDate,
  now: Instant,
): LocalDate {
  return spanOf([
    addDays(lastDate, 1),
    presentTerms(company, person, now).today,
  ]).to;
}

async function leaveLeftOn(
  db: Db,
  owner: PersonInCompany,
  lastDate: LocalDate,
): Promise<number> {
  const { account, used } = await loadLeaveBook(db, owner, spanOf([lastDate]));
  const taken = used.filter(({ date }) => date <= lastDate);
  const { leftAtEnd, unusedCarry, lapsesAfter } = leaveYear(
    account,
    yearOf(lastDate),
    taken,
  );
  return leftAtEnd + (lastDate <= (lapsesAfter ?? '') ? unusedCarry : 0);
}

export async function leavingBriefing(
  db: Db,
  user: User,
  id: string,
  lastDate: LocalDate,
  now: Instant,
): Promise<LeavingBriefing> {
  const owner = await loadPerson(db, user.companyId, id);
  const { company } = owner;
  const { person, moved } = redate(
    company,
    owner.person,
    { leaveDate: lastDate },
    now,
  );
  const reports = await reportsFrom(
    db,
    person,
    handoverDate(owner, lastDate, now),
  );
  return {
    dropped: await countedIn(db, owner, moved, now),
    reports: reports.map(report => report.person.fullName),
    requests: await requestsAtLeaving(db, user, person, lastDate, now),
    leaveLeft: await leaveLeftOn(db, { company, person }, lastDate),
    apiKeys: await listApiKeys(db, company.id, id),
  };
}

async function handOverReports(
  tx: Db,
  user: User,
  owner: PersonInCompany,
  { lastDate, successorId = null }: LeavingFields,
  now: Instant,
): Promise<void> {
  const { company, person: leaver } = owner;
  const date = handoverDate(owner, lastDate, now);
  const reports = await reportsFrom(tx, leaver, date);
  if (reports.length === 0) return;
  if (successorId === leaver.id)
    throw new Refusal(
      peopleRefusals.manager_left,
      { name: leaver.fullName, date: lastDate },
      { field: 'successorId' },
    );
  await checkEmployee(tx, company, leaver.id, { managerId: successorId }, date);
  const updates = reports.flatMap(({ person: { id }, dates }) => {
    // A successor from within the team moves up under the leaver's own manager.
    const managerId =
      id === successorId ? valueOn(leaver.terms, date).managerId : successorId;
    return dates.map(from => ({ id, change: { managerId, from } }));
  });
  for (const { after } of await applyChanges(tx, user, company, updates, now))
    await assertNoLoop(tx, after, date);
}

export async function recordLeaving(
  tx: Db,
  user: User,
  id: string,
  fields: LeavingFields,
  now: Instant,
): Promise<void> {
  const { lastDate, cancelPending } = fields;
  const { company, person: before } = await loadPerson(tx, user.companyId, id);
  const { today } = presentTerms(company, before, now);
  const unplan = plannedChanges(before.terms, spanOf([today, lastDate]).to).map(
    ({ from }) => from,
  );
  const person = await changeEmployee(
    tx,
    user,
    id,
    { leaveDate: lastDate, unplan },
    now,
    'employee.leave',
  );
  await handOverReports(tx, user, { company, person }, fields, now);
  await endRequestsAfter(tx, user, person, lastDate, now, { cancelPending });
  if (fields.removePins)
    await removeLeaversPins(tx, user, person, lastDate, now);
  for (const key of await listApiKeys(tx, company.id, id))
    await (fields.revokeKeys
      ? revokeApiKey(tx, user, key.id, now)
      : takeOverApiKey(tx, user, key.id));
}
