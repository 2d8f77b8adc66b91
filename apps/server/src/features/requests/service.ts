import { requestRefusals, type RequestFields } from '@attendance/contract';
import {
  needsAttachment,
  sumDays,
  type ChainStep,
  type Instant,
  type StepsAhead,
} from '@attendance/rules';
import { randomUUID } from 'node:crypto';
import { ownScope } from '../../organisation/accounts/callers';
import type { Db } from '../../platform/database/database';
import { Refusal, forbidden } from '../../platform/refusal';
import {
  loadPerson,
  type PersonInCompany,
} from '../../organisation/people/person';
import { assertPending, withRequest, type Transactions } from './access';
import { claimAttachment, releaseAttachment } from './attachments';
import { Chains, type Chained } from './chains';
import { assess, columnsOf } from './checks';
import { findRequest, insertRequests, type RequestRow } from './queries';
import { askDeciders, endedAs, publishChange, waitingAt } from './waiting';
import type { User } from '../../organisation/permissions/permissions';
import { changeRequest } from '../../days/leave/queries';
import { claimOf } from '../../days/leave/claims';

/** The whole chain of a request that nobody has decided yet, or `no_approver`. */
export async function newChain(
  db: Db,
  { company, person }: PersonInCompany,
  now: Instant,
): Promise<{ chains: Chains; steps: StepsAhead }> {
  const undecided: Chained = {
    id: '',
    employeeId: person.id,
    revision: 0,
    reassigned: null,
    revokedBy: null,
  };
  const chains = await Chains.load(db, company, [undecided], now);
  const steps = chains.stepsAhead(undecided);
  if (steps[0].deciderIds.length === 0)
    throw new Refusal(requestRefusals.no_approver);
  return { chains, steps };
}

/** Checks what was sent, and gives the row that starts at level 1. */
async function startRow(
  tx: Db,
  owner: PersonInCompany,
  fields: RequestFields,
  identity: Pick<RequestRow, 'id' | 'revision' | 'createdAt'>,
  now: Instant,
): Promise<{ row: RequestRow; chains: Chains; first: ChainStep }> {
  const asked = { ...identity, ...(await columnsOf(tx, owner, fields)) };
  const { costs, kind } = await assess(tx, owner, asked, 'sending', now);
  const days = sumDays(costs);
  const { reason, attachmentRef = null } = fields;
  if (attachmentRef) {
    await claimAttachment(tx, owner.person, attachmentRef);
  } else if (needsAttachment(fields.type, days, kind)) {
    throw new Refusal(
      requestRefusals[kind ? 'kind_needs_attachment' : 'attachment_required'],
      {},
      { field: 'attachmentRef' },
    );
  }
  const { chains, steps } = await newChain(tx, owner, now);
  const row: RequestRow = {
    ...asked,
    ...waitingAt(owner.company.id, steps[0]),
    companyId: owner.company.id,
    employeeId: owner.person.id,
    status: 'pending',
    days,
    reason,
    attachmentRef,
    askedAt: now,
    waitingSince: now,
    givenBack: null,
    endedWith: null,
    reassigned: null,
    revokedBy: null,
    revokedAt: null,
    revokeReason: null,
  };
  return { row, chains, first: steps[0] };
}

/** Stores a request. The same id again gives the stored one, before any check. */
export function createRequest(
  db: Transactions,
  caller: User,
  fields: RequestFields,
  now: Instant,
): Promise<{ row: RequestRow; created: boolean }> {
  const { id = randomUUID() } = fields;
  return db.write(ownScope(caller), async tx => {
    const stored = await findRequest(tx, caller.companyId, id);
    if (stored?.employeeId === caller.id)
      return { row: stored, created: false };
    const owner = await loadPerson(tx, caller.companyId, caller.id);
    const { row, chains, first } = await startRow(
      tx,
      owner,
      fields,
      { id, revision: 1, createdAt: now },
      now,
    );
    if ((await insertRequests(tx, [row])).length === 0)
      throw new Refusal(requestRefusals.id_taken);
    await askDeciders(tx, chains, row, first);
    await publishChange(tx, chains, row);
    return { row, created: true };
  });
}

export function editRequest(
  db: Transactions,
  caller: User,
  id: string,
  fields: RequestFields,
  now: Instant,
): Promise<RequestRow> {
  return withRequest(
    db,
    caller,
    id,
    now,
    async (tx, { row: before, chains, owner }) => {
      if (before.employeeId !== caller.id) throw forbidden();
      owner.company.assertOpen(claimOf(await columnsOf(tx, owner, fields)));
      assertPending(before);
      const identity = {
        id,
        revision: before.revision + 1,
        createdAt: before.createdAt,
      };
      const { row, first } = await startRow(tx, owner, fields, identity, now);
      await changeRequest(tx, before, row);
      if (before.attachmentRef)
        await releaseAttachment(tx, row.companyId, before.attachmentRef);
      await askDeciders(tx, chains, row, first);
      await publishChange(tx, chains, row, before);
      return row;
    },
  );
}

export function cancelRequest(
  db: Transactions,
  caller: User,
  id: string,
  now: Instant,
): Promise<RequestRow> {
  return withRequest(db, caller, id, now, async (tx, { row, chains }) => {
    if (row.employeeId !== caller.id) throw forbidden();
    assertPending(row);
    const cancelled = await changeRequest(tx, row, endedAs('cancelled', row));
    await publishChange(tx, chains, cancelled, row);
    return cancelled;
  });
}
