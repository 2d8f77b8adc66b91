import type { LeavingBriefing, LeavingFields } from '@attendance/contract';
import {
  leaveYear,
  plannedChanges,
  spanOf,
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
import { listApiKeys, revokeApiKey, takeOverApiKey } from '../months/api-keys';
import { redate } from './dating';
import { changeEmployee } from './editing';
import { countedIn } from './effect';
import { handOverReports, planHandover } from './handover';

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
  const changed = { before: owner.person, after: person };
  const handovers = await planHandover(db, company, changed, null, now);
  return {
    dropped: await countedIn(db, owner, moved, now),
    reports: handovers.map(({ report }) => report.fullName),
    requests: await requestsAtLeaving(db, user, person, lastDate, now),
    leaveLeft: await leaveLeftOn(db, { company, person }, lastDate),
    apiKeys: await listApiKeys(db, company.id, id),
  };
}

export async function recordLeaving(
  tx: Db,
  user: User,
  id: string,
  fields: LeavingFields,
  now: Instant,
): Promise<void> {
  const { lastDate, cancelPending, successorId = null } = fields;
  const { company, person: before } = await loadPerson(tx, user.companyId, id);
  const { today } = presentTerms(company, before, now);
  const unplan = plannedChanges(before.terms, spanOf([today, lastDate]).to).map(
    ({ from }) => from,
  );
  const changed = await changeEmployee(
    tx,
    user,
    id,
    { leaveDate: lastDate, unplan },
    now,
    'employee.leave',
  );
  const person = changed.after;
  await handOverReports(tx, user, changed, successorId, now);
  await endRequestsAfter(tx, user, person, lastDate, now, { cancelPending });
  if (fields.removePins)
    await removeLeaversPins(tx, user, person, lastDate, now);
  for (const key of await listApiKeys(tx, company.id, id))
    await (fields.revokeKeys
      ? revokeApiKey(tx, user, key.id, now)
      : takeOverApiKey(tx, user, key.id));
}
