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
import { loadPerson, type Person } from '../../organisation/people/person';
import { deputiesAround, standsInNow } from './chains';
import { deleteDeputy, insertDeputies } from './deputy-queries';
import type { Inbox } from './list-queries';
import { anyHrOf } from '../../platform/schema/requests';
import { type User, may } from '../../organisation/permissions/permissions';

const isApprover = ({ role, status }: Person): boolean =>
  role === 'approver' && status === 'active';

function assertMayName(caller: User, approverId: string): void {
  if (!may(caller, 'deputy.name', { id: approverId })) throw forbidden();
}

export async function nameDeputy(
  tx: Db,
  caller: User,
  fields: DeputyFields,
  now: Instant,
): Promise<Deputy> {
  const { companyId } = caller;
  const { approverId = caller.id, deputyId, from, to } = fields;
  assertMayName(caller, approverId);
  const { person: approver } = await loadPerson(tx, companyId, approverId);
  const { person: deputy, company } = await loadPerson(tx, companyId, deputyId);
  if (!isApprover(approver) || !isApprover(deputy) || approverId === deputyId) {
    throw new Refusal(
      requestRefusals.cannot_deputise,
      {},
      { field: 'deputyId' },
    );
  }
  if (to < dateAt(now, company.zoneOf(deputy.branchId)))
    throw new Refusal(requestRefusals.deputy_in_past, {}, { field: 'to' });

  const id = randomUUID();
  const name = approver.fullName;
  await insertDeputies(tx, [
    { id, companyId, approverId, deputyId, fromDate: from, toDate: to },
  ]);
  await audit(tx, caller, 'deputy.create', approverId, {
    name,
    deputy: deputy.fullName,
    from,
    to,
  });
  await notify(tx, companyId, [deputyId], {
    code: 'deputy_named',
    values: { name, from, to },
    link: { to: 'approvals' },
  });
  await publish(tx, companyId, 'request', [approverId, deputyId, HR]);
  return {
    id,
    approverId,
    approverName: name,
    deputyId,
    deputyName: deputy.fullName,
    from,
    to,
  };
}

/** The approver or HR may end it, and the deputy may step down. */
export async function removeDeputy(
  tx: Db,
  caller: User,
  id: string,
): Promise<void> {
  const { companyId, approverId, deputyId } = orNotFound(
    await deleteDeputy(tx, caller.companyId, id),
  );
  if (caller.id !== deputyId) assertMayName(caller, approverId);
  const { person: approver } = await loadPerson(tx, companyId, approverId);
  const { person: deputy } = await loadPerson(tx, companyId, deputyId);
  await audit(tx, caller, 'deputy.delete', approverId, {
    name: approver.fullName,
    deputy: deputy.fullName,
  });
  await publish(tx, companyId, 'request', [approverId, deputyId, HR]);
}

/** Whose waiting levels the caller may decide now. Deputies are read by date, so that no timer has to start or end one. */
export async function inboxOf(
  db: Db,
  { id, companyId, role }: User,
  now: Instant,
): Promise<Inbox> {
  if (role === 'hr')
    return {
      companyId,
      deciderId: id,
      own: [id, anyHrOf(companyId)],
      standsInFor: [],
    };
  const { company, person } = await loadPerson(db, companyId, id);
  const deputies = await deputiesAround(db, company, now);
  const standsInFor = deputies
    .filter(
      row => row.deputyId === id && standsInNow(company, row, person, now),
    )
    .map(row => row.approverId);
  return { companyId, deciderId: id, own: [id], standsInFor };
}
