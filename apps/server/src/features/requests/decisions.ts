import {
  requestRefusals,
  type DecisionFields,
  type ReassignFields,
  commonRefusals,
} from '@attendance/contract';
import {
  mayTakeSeat,
  stepsAhead,
  sumDays,
  type ChainProgress,
  type ChainStep,
  type Instant,
} from '@attendance/rules';
import { audit } from '../../organisation/audit/audit';
import type { Db } from '../../platform/database/database';
import { recount } from '../../days/recount';
import { Refusal, orNotFound } from '../../platform/refusal';
import {
  assertPending,
  withRequest,
  type Opened,
  type Transactions,
} from './access';
import { Chains } from './chains';
import { assess } from './checks';
import { findRequest, insertApprovals, type RequestRow } from './queries';
import {
  askDeciders,
  endedAs,
  notifyAbout,
  publishChange,
  waitingAt,
} from './waiting';
import {
  type User,
  assertMay,
} from '../../organisation/permissions/permissions';
import { changeRequest } from '../../days/leave/queries';
import { claimOf } from '../../days/leave/claims';

/** What the audit log says of the request. Its reason may be medical, and stays out. */
function subjectOf({ row, owner }: Opened): object {
  return {
    name: owner.person.fullName,
    type: row.type,
    from: row.fromDate,
    to: row.toDate,
  };
}

export function decide(
  db: Transactions,
  caller: User,
  id: string,
  fields: DecisionFields,
  now: Instant,
): Promise<RequestRow> {
  return withRequest(db, caller, id, now, async (tx, opened) => {
    const { row, chains } = opened;
    const [step, ...later] = chains.stepsAhead(row);
    assertMayDecide(caller, row, step, fields);
    const { decision, comment = null } = fields;
    const { level, seat } = step;
    const onBehalfOf = step.approverId === caller.id ? null : step.approverId;
    await insertApprovals(tx, [
      {
        companyId: row.companyId,
        requestId: id,
        revision: row.revision,
        level,
        seat,
        approverId: caller.id,
        onBehalfOf,
        decision,
        comment,
        at: now,
      },
    ]);
    await audit(
      tx,
      caller,
      decision === 'approved' ? 'request.approve' : 'request.reject',
      id,
      { ...subjectOf(opened), level },
    );

    const changed =
      decision === 'rejected'
        ? await reject(tx, opened, caller.id)
        : later.length > 0
          ? await advance(tx, opened, { seat, approverId: caller.id }, now)
          : await approveFinally(tx, opened, now);
    await publishChange(tx, chains, changed, row);
    return changed;
  });
}

function assertMayDecide(
  caller: User,
  row: RequestRow,
  step: ChainStep,
  { level, revision, decision, comment }: DecisionFields,
): void {
  assertPending(row);
  if (
    (level ?? step.level) !== step.level ||
    (revision ?? row.revision) !== row.revision
  ) {
    throw new Refusal(requestRefusals.moved_on);
  }
  if (!step.deciderIds.includes(caller.id))
    throw new Refusal(requestRefusals.not_your_level);
  if (decision === 'rejected' && !comment)
    throw new Refusal(
      requestRefusals.comment_required,
      {},
      { field: 'comment' },
    );
}

async function reject(
  tx: Db,
  { row, chains }: Opened,
  approverId: string,
): Promise<RequestRow> {
  await notifyAbout(tx, chains, row, [row.employeeId], 'request_rejected', {
    by: chains.person(approverId).fullName,
  });
  return changeRequest(tx, row, endedAs('rejected', row));
}

async function advance(
  tx: Db,
  { row, chains }: Opened,
  approval: ChainProgress['decided'][number],
  now: Instant,
): Promise<RequestRow> {
  const progress = chains.progressOf(row);
  const [next] = stepsAhead(chains.organisation, {
    ...progress,
    decided: [...progress.decided, approval],
  });
  await notifyAbout(tx, chains, row, [row.employeeId], 'request_advanced', {
    by: chains.person(approval.approverId).fullName,
    level: next.level,
  });
  await askDeciders(tx, chains, row, next);
  return changeRequest(tx, row, {
    ...waitingAt(row.companyId, next),
    waitingSince: now,
  });
}

async function approveFinally(
  tx: Db,
  { row, chains, owner }: Opened,
  now: Instant,
): Promise<RequestRow> {
  const { costs } = await assess(tx, owner, row, 'approving', now);
  await changeRequest(tx, row, {
    ...endedAs('approved', row),
    days: sumDays(costs),
  });
  await recount(tx, owner.company, [owner.person], claimOf(row), now);
  await notifyAbout(tx, chains, row, [row.employeeId], 'request_approved');
  // The recount gives back any day that was worked after all.
  return orNotFound(await findRequest(tx, row.companyId, row.id));
}

export function reassign(
  db: Transactions,
  hr: User,
  id: string,
  { approverId, reason }: ReassignFields,
  now: Instant,
): Promise<RequestRow> {
  return withRequest(db, hr, id, now, async (tx, opened) => {
    const { row, chains: before } = opened;
    assertPending(row);
    if (row.employeeId === hr.id) throw new Refusal(commonRefusals.own_record);
    const [{ seat, level }] = before.stepsAhead(row);
    const progress = before.progressOf(row);
    const reassigned = JSON.stringify({
      ...progress.reassigned,
      [seat]: approverId,
    });
    const chains = await Chains.load(
      tx,
      before.company,
      [{ ...row, reassigned }, row],
      now,
    );
    if (!mayTakeSeat(chains.organisation, progress, seat, approverId)) {
      throw new Refusal(
        requestRefusals.cannot_take_level,
        {},
        { field: 'approverId' },
      );
    }
    const [step] = chains.stepsAhead({ ...row, reassigned });
    const changed = await changeRequest(tx, row, {
      ...waitingAt(row.companyId, step),
      reassigned,
      waitingSince: now,
    });
    await audit(tx, hr, 'request.reassign', id, {
      ...subjectOf(opened),
      level,
      approver: chains.person(approverId).fullName,
      reason,
    });
    await askDeciders(tx, chains, changed, step);
    await publishChange(tx, chains, changed, row);
    return changed;
  });
}

export function revoke(
  db: Transactions,
  hr: User,
  id: string,
  reason: string,
  now: Instant,
): Promise<RequestRow> {
  return withRequest(db, hr, id, now, async (tx, opened) => {
    const { row, chains, owner } = opened;
    if (row.status !== 'approved')
      throw new Refusal(requestRefusals.not_approved);
    await assertMay(tx, hr, 'request.revoke', owner.person);
    const own = hr.id === row.employeeId;
    const changed = await changeRequest(tx, row, {
      status: 'cancelled',
      revokedBy: hr.id,
      revokedAt: now,
      revokeReason: reason,
    });
    await recount(tx, owner.company, [owner.person], claimOf(row), now);
    await audit(tx, hr, 'request.revoke', id, {
      ...subjectOf(opened),
      reason,
      ...(own && { own }),
    });
    await notifyAbout(tx, chains, row, [row.employeeId], 'request_revoked', {
      by: chains.person(hr.id).fullName,
    });
    await publishChange(tx, chains, changed);
    return changed;
  });
}
