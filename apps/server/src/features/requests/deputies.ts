import {
  requestRefusals,
  type Deputy,
  type DeputyFields,
} from '@attendance/contract';
import { dateAt, type Instant } from '@attendance/rules';
import { randomUUID } from 'node:crypto';
import { audit } from '../../organisation/audit/audit';
import type { Db } from '../../platform/database/database';
import { HR, notify, publish } from '../../organisation/events/publish';
import { Refusal, forbidden, orNotFound } from '../../platform/refusal';
import { idInUse } from '../../platform/repeats';
import { loadPerson, type Person } from '../../organisation/people/person';
import { deputiesAround, standsInNow } from './stand-ins';
import { deleteDeputy, findDeputy, insertDeputies } from './deputy-queries';
import type { Inbox } from './list-queries';
import { rerouteAround } from './routing';
import { anyHrOf } from '../../platform/schema/requests';
import {
  type User,
  may,
  mayForEveryone,
} from '../../organisation/permissions/permissions';

const isApprover = ({ role, status }: Person): boolean =>
  role === 'approver' && status === 'active';

function assertMayName(user: User, approverId: string): void {
  if (!may(user, 'deputy.name', { id: approverId })) throw forbidden();
}

/** The same id again gives the stored deputy. */
export async function nameDeputy(
  tx: Db,
  user: User,
  fields: DeputyFields,
  now: Instant,
): Promise<{ deputy: Deputy; created: boolean }> {
  const { companyId } = user;
  const { id = randomUUID() } = fields;
  const stored = await findDeputy(tx, companyId, id);
  const row = stored ?? {
    id,
    companyId,
    approverId: fields.approverId ?? user.id,
    deputyId: fields.deputyId,
    fromDate: fields.from,
    toDate: fields.to,
  };
  const { approverId, deputyId, fromDate: from, toDate: to } = row;
  assertMayName(user, approverId);
  const { person: approver } = await loadPerson(tx, companyId, approverId);
  const { person, company } = await loadPerson(tx, companyId, deputyId);
  const [name, deputyName] = [approver.fullName, person.fullName];
  const deputy = {
    id,
    approverId,
    approverName: name,
    deputyId,
    deputyName,
    from,
    to,
  };
  if (stored) return { deputy, created: false };

  const serves = (each: Person): boolean =>
    isApprover(each) && from <= (each.leaveDate ?? from);
  if (!serves(approver) || !serves(person) || approverId === deputyId) {
    throw new Refusal(
      requestRefusals.cannot_deputise,
      {},
      { field: 'deputyId' },
    );
  }
  if (to < dateAt(now, company.zoneOf(person.branchId)))
    throw new Refusal(requestRefusals.deputy_in_past, {}, { field: 'to' });
  if ((await insertDeputies(tx, [row])).length === 0) throw idInUse();
  await audit(
    tx,
    user,
    'deputy.create',
    approverId,
    { name, deputy: deputyName, from, to },
    { employeeIds: [approverId, deputyId], after: { deputyId } },
  );
  await notify(tx, companyId, [deputyId], {
    code: 'deputy_named',
    values: { name, from, to },
    link: { to: 'approvals' },
  });
  await rerouteAround(tx, company, [approverId], now);
  await publish(tx, companyId, 'request', [approverId, deputyId, HR]);
  return { deputy, created: true };
}

/** The approver or HR may end it, and the deputy may step down. */
export async function removeDeputy(
  tx: Db,
  user: User,
  id: string,
  now: Instant,
): Promise<void> {
  const { companyId, approverId, deputyId, fromDate, toDate } = orNotFound(
    await deleteDeputy(tx, user.companyId, id),
  );
  if (user.id !== deputyId) assertMayName(user, approverId);
  const { person: approver } = await loadPerson(tx, companyId, approverId);
  const { person, company } = await loadPerson(tx, companyId, deputyId);
  await audit(
    tx,
    user,
    'deputy.delete',
    approverId,
    {
      name: approver.fullName,
      deputy: person.fullName,
      from: fromDate,
      to: toDate,
    },
    {
      employeeIds: [approverId, deputyId],
      before: { deputyId },
      after: { deputyId: null },
    },
  );
  await rerouteAround(tx, company, [approverId], now);
  await publish(tx, companyId, 'request', [approverId, deputyId, HR]);
}

/** Whose waiting levels the caller may decide now. Deputies are read by date, so that no timer has to start or end one. */
export async function inboxOf(
  db: Db,
  user: User,
  now: Instant,
): Promise<Inbox> {
  const { id, companyId } = user;
  if (mayForEveryone(user, 'request.oversee'))
    return {
      companyId,
      deciderId: id,
      own: [id, anyHrOf(companyId)],
      standsInFor: [],
    };
  const { company, person } = await loadPerson(db, companyId, id);
  const deputies = isApprover(person)
    ? await deputiesAround(db, company, now)
    : [];
  const standsInFor = deputies
    .filter(
      row => row.deputyId === id && standsInNow(company, row, person, now),
    )
    .map(row => row.approverId);
  return { companyId, deciderId: id, own: [id], standsInFor };
}
