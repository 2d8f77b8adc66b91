import type { DeletionRequest } from '@attendance/contract';
import { toIso, type Instant } from '@attendance/rules';
import { randomUUID } from 'node:crypto';
import { audit, type Author } from '../../organisation/audit/audit';
import type { Db } from '../../platform/database/database';
import { HR, notify } from '../../organisation/events/publish';
import { conflict, forbidden, orNotFound } from '../../platform/refusal';
import type { PersonRef } from '../../organisation/people/queries';
import { erasePersonalData } from './erasure';
import { announceRecordChange } from './owner';
import {
  deleteRecord,
  findDeletion,
  insertDeletionRequests,
  latestDeletion,
  markDeletionDone,
  type DeletionRow,
} from './queries';

export function toDeletion({
  companyId,
  at,
  doneAt,
  ...row
}: DeletionRow): DeletionRequest {
  return {
    ...row,
    at: toIso(at),
    doneAt: doneAt === null ? null : toIso(doneAt),
  };
}

/** A person has one open request at most, so asking twice gives the same one. */
export async function requestDeletion(
  tx: Db,
  owner: PersonRef,
  now: Instant,
): Promise<{ request: DeletionRequest; created: boolean }> {
  const { companyId } = owner;
  const latest = await latestDeletion(tx, owner);
  if (latest?.status === 'open')
    return { request: toDeletion(latest), created: false };

  const id = randomUUID();
  await insertDeletionRequests(tx, [
    {
      id,
      companyId,
      employeeId: owner.id,
      at: now,
      status: 'open',
      doneAt: null,
    },
  ]);
  const request = toDeletion(orNotFound(await findDeletion(tx, companyId, id)));
  await notify(tx, companyId, [HR], {
    code: 'deletion_requested',
    values: { name: request.employeeName },
    link: { to: 'deletions' },
  });
  await announceRecordChange(tx, owner);
  return { request, created: true };
}

async function openDeletion(
  tx: Db,
  companyId: string,
  id: string,
  mustBelongTo?: string,
): Promise<DeletionRow> {
  const row = orNotFound(await findDeletion(tx, companyId, id));
  if (mustBelongTo && row.employeeId !== mustBelongTo) throw forbidden();
  if (row.status === 'done')
    throw conflict([
      'This data has already been erased',
      'Data ini sudah dihapus',
    ]);
  return row;
}

export async function withdrawDeletion(
  tx: Db,
  owner: PersonRef,
  id: string,
): Promise<void> {
  await deleteRecord(
    tx,
    'deletionRequests',
    await openDeletion(tx, owner.companyId, id, owner.id),
  );
  await announceRecordChange(tx, owner);
}

export async function completeDeletion(
  tx: Db,
  actor: Author,
  id: string,
  now: Instant,
): Promise<DeletionRequest> {
  const { companyId } = actor;
  const row = await openDeletion(tx, companyId, id);
  const owner = { id: row.employeeId, companyId };
  await erasePersonalData(tx, owner);
  await markDeletionDone(tx, row, now);
  await audit(tx, actor, 'deletion.complete', owner.id, {
    name: row.employeeName,
  });
  await notify(tx, companyId, [owner.id], { code: 'deletion_done' });
  await announceRecordChange(tx, owner);
  return toDeletion({ ...row, status: 'done', doneAt: now });
}
