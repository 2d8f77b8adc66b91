import { requestRefusals, type RequestFields } from '@attendance/contract';
import { sends, type Instant } from '@attendance/rules';
import { randomUUID } from 'node:crypto';
import { claimOf, periodColumnsOf } from '../../days/leave/claims';
import { changeRequest } from '../../days/leave/queries';
import { ownScope } from '../../organisation/accounts/callers';
import type { User } from '../../organisation/permissions/permissions';
import type { Db } from '../../platform/database/database';
import { Refusal, forbidden, orNotFound } from '../../platform/refusal';
import { idInUse } from '../../platform/repeats';
import { assertPending, withRequest, type Transactions } from './access';
import { claimAttachments, releaseAttachment } from './attachments';
import { auditChange } from './audit';
import { assertAccepted, draftRequests } from './drafts';
import { recountFor } from './effects';
import { enterRequests } from './entry';
import { findRequest, keepDecidedTerms, type RequestRow } from './queries';
import { callToDecide, endedAs, notifyAbout, publishChange } from './waiting';

interface Filed {
  row: RequestRow;
  created: boolean;
}

function assertOwn(user: User, { employeeId }: RequestFields): void {
  if ((employeeId ?? user.id) !== user.id)
    throw new Refusal(
      requestRefusals.not_your_request,
      {},
      { field: 'employeeId' },
    );
}

/** Stores the user's own request. The same id again gives the stored one, before any check. */
export async function fileOwnRequest(
  tx: Db,
  user: User,
  fields: RequestFields,
  now: Instant,
): Promise<Filed> {
  assertOwn(user, fields);
  if (sends(fields, 'request')) {
    const named = await findRequest(tx, user.companyId, fields.requestId);
    if (orNotFound(named).employeeId !== user.id) throw forbidden();
  }
  const { id = randomUUID() } = fields;
  const submission = { id, employeeId: user.id, fields };
  const [row] = await enterRequests(tx, user, [submission], now);
  if (row) return { row, created: true };
  const stored = orNotFound(await findRequest(tx, user.companyId, id));
  if (sends(fields, 'request') && stored.withdrawsId !== fields.requestId)
    throw idInUse();
  return { row: stored, created: false };
}

export function createRequest(
  db: Transactions,
  user: User,
  fields: RequestFields,
  now: Instant,
): Promise<Filed> {
  return db.write(ownScope(user), tx => fileOwnRequest(tx, user, fields, now));
}

export function editRequest(
  db: Transactions,
  user: User,
  id: string,
  fields: RequestFields,
  now: Instant,
): Promise<RequestRow> {
  return withRequest(db, user, id, now, async (change, before) => {
    const { tx } = change;
    if (before.employeeId !== user.id) throw forbidden();
    assertOwn(user, fields);
    change.chains.company.assertOpen(claimOf(before));
    const submission = { id, employeeId: user.id, fields, replaces: before };
    const drafted = await draftRequests(tx, user, [submission], now);
    // A closed month comes before every other rule, on the new dates too.
    if (drafted.refused[0]?.refusal.kind.code !== 'month_locked')
      assertPending(before);
    assertAccepted(user, drafted);

    const { chains } = drafted;
    const { row, steps } = orNotFound(drafted.drafts[0]);
    await claimAttachments(tx, user, [row]);
    await changeRequest(tx, before, row);
    await keepDecidedTerms(tx, before, {
      ...periodColumnsOf(before),
      days: before.days,
    });
    if (before.attachmentRef)
      await releaseAttachment(tx, row.companyId, before.attachmentRef);
    await recountFor(change, [before, row]);
    await notifyAbout(tx, chains, callToDecide(row, orNotFound(steps[0])));
    await publishChange(tx, chains, row, before);
    return row;
  });
}

export function cancelRequest(
  db: Transactions,
  user: User,
  id: string,
  now: Instant,
): Promise<RequestRow> {
  return withRequest(db, user, id, now, async (change, row) => {
    const { tx, chains } = change;
    if (!chains.mayCancel(user, row)) throw forbidden();
    assertPending(row);
    const cancelled = await changeRequest(tx, row, endedAs('cancelled', row));
    await recountFor(change, [row]);
    if (user.id !== row.employeeId) {
      await auditChange(change, 'request.cancel', row, cancelled);
      await notifyAbout(tx, chains, {
        row,
        to: [row.employeeId],
        code: 'request_cancelled',
        values: { by: chains.person(user.id).fullName },
      });
    }
    await notifyAbout(tx, chains, {
      row,
      to: [row.colleagueId],
      code: 'swap_ended',
    });
    await publishChange(tx, chains, cancelled, row);
    return cancelled;
  });
}
