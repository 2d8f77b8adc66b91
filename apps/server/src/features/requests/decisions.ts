import {
  commonRefusals,
  requestRefusals,
  type DecisionFields,
  type ReassignFields,
} from '@attendance/contract';
import {
  covers,
  mayTakeSeat,
  stepsAhead,
  type ChainStep,
  type Instant,
} from '@attendance/rules';
import { claimOf } from '../../days/leave/claims';
import { tellOfNewCost } from '../../days/leave/costs';
import { changeRequest } from '../../days/leave/queries';
import { auditAll } from '../../organisation/audit/audit';
import type { User } from '../../organisation/permissions/permissions';
import { Refusal, orNotFound } from '../../platform/refusal';
import { assertPending, withRequest, type Transactions } from './access';
import { auditChange, auditEntryOf } from './audit';
import { Chains, approvalOf } from './chains';
import { assess, daysAskedFor } from './checks';
import {
  carryOut,
  dossierOn,
  narrowedTo,
  recountFor,
  type Change,
} from './effects';
import { findRequest, insertApprovals, type RequestRow } from './queries';
import { assertSwappable } from './swaps';
import {
  callToDecide,
  endedAs,
  notifyAbout,
  publishChange,
  waitingAt,
} from './waiting';
import { openDatesOrRefuse } from './withdrawals';

export function decide(
  db: Transactions,
  user: User,
  id: string,
  fields: DecisionFields,
  now: Instant,
): Promise<RequestRow> {
  return withRequest(db, user, id, now, async (change, row) => {
    const { tx, chains } = change;
    const [step, ...later] = chains.stepsAhead(row);
    assertMayDecide(user, row, step, fields);
    await insertApprovals(tx, [approvalOf(row, step, user, fields, now)]);
    const rejects = fields.decision === 'rejected';
    const changed = rejects
      ? await reject(change, row, user)
      : later.length > 0
        ? await advance(change, row, user, step)
        : await approveFinally(change, row);
    const action = rejects ? 'request.reject' : 'request.approve';
    await auditChange(change, action, row, changed, { level: step.level });
    await publishChange(tx, chains, changed, row);
    return changed;
  });
}

export function assertReasoned({ decision, comment }: DecisionFields): void {
  if (decision === 'rejected' && !comment)
    throw new Refusal(
      requestRefusals.comment_required,
      {},
      { field: 'comment' },
    );
}

function assertMayDecide(
  user: User,
  row: RequestRow,
  step: ChainStep,
  fields: DecisionFields,
): void {
  assertPending(row);
  if (
    (fields.level ?? step.level) !== step.level ||
    (fields.revision ?? row.revision) !== row.revision
  ) {
    throw new Refusal(requestRefusals.moved_on);
  }
  if (!step.deciderIds.includes(user.id))
    throw new Refusal(requestRefusals.not_your_level);
  assertReasoned(fields);
}

async function reject(
  change: Change,
  row: RequestRow,
  user: User,
): Promise<RequestRow> {
  const { tx, chains } = change;
  const rejected = await changeRequest(tx, row, endedAs('rejected', row));
  await recountFor(change, [row]);
  const values = { by: chains.person(user.id).fullName };
  const colleague = [row.colleagueId].filter(id => id !== user.id);
  await notifyAbout(
    tx,
    chains,
    { row, to: [row.employeeId], code: 'request_rejected', values },
    { row, to: colleague, code: 'swap_ended' },
  );
  return rejected;
}

async function advance(
  change: Change,
  row: RequestRow,
  user: User,
  { seat }: ChainStep,
): Promise<RequestRow> {
  const { tx, chains, now } = change;
  // Nobody should agree to shifts that are no longer on the roster.
  if (covers(row, 'shifts')) {
    const owner = chains.person(row.employeeId);
    assertSwappable(await dossierOn(change, row), owner, row);
  }
  const progress = chains.progressOf(row);
  const [next] = stepsAhead(chains.organisation, {
    ...progress,
    decided: [...progress.decided, { seat, approverId: user.id }],
  });
  const values = { by: chains.person(user.id).fullName, level: next.level };
  await notifyAbout(
    tx,
    chains,
    { row, to: [row.employeeId], code: 'request_advanced', values },
    callToDecide(row, next),
  );
  return changeRequest(tx, row, {
    ...waitingAt(row.companyId, next),
    waitingSince: now,
  });
}

/** A request that straddles a closed month is approved for its open dates. */
async function approveFinally(
  change: Change,
  pending: RequestRow,
): Promise<RequestRow> {
  const { tx, chains } = change;
  const owner = chains.person(pending.employeeId);
  const open = covers(pending, 'shifts')
    ? {}
    : narrowedTo(pending, openDatesOrRefuse(chains.company, claimOf(pending)));
  const asked = { ...pending, ...open };
  const dossier = await dossierOn(change, asked);
  await assess(dossier, owner, asked, 'approving');
  const row = await changeRequest(tx, pending, {
    ...open,
    ...endedAs('approved', pending),
    days: daysAskedFor(dossier, owner, asked),
  });
  await carryOut(change, dossier, row);
  await tellOfNewCost(tx, pending, row.days);
  await recountFor(change, [row]);
  await notifyAbout(tx, chains, {
    row,
    to: [row.employeeId],
    code: 'request_approved',
  });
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
  return withRequest(db, hr, id, now, async (change, row) => {
    const { tx, chains: before } = change;
    assertPending(row);
    if (row.employeeId === hr.id) throw new Refusal(commonRefusals.own_record);
    const [{ seat, level, approverId: holderId }] = before.stepsAhead(row);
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
    const approver = chains.person(approverId).fullName;
    const detail = { level, approver, reason };
    await auditAll(tx, hr, [
      {
        ...auditEntryOf(change, 'request.reassign', row, changed, detail),
        before: { approverId: holderId },
        after: { approverId },
      },
    ]);
    await notifyAbout(tx, chains, callToDecide(changed, step));
    await publishChange(tx, chains, changed, row);
    return changed;
  });
}
