import { requestRefusals } from '@attendance/contract';
import { addDays, covers, type Instant } from '@attendance/rules';
import { claimOf } from '../../days/leave/claims';
import { changeRequest } from '../../days/leave/queries';
import {
  assertMay,
  type User,
} from '../../organisation/permissions/permissions';
import { Refusal, orNotFound } from '../../platform/refusal';
import { withRequest, type Transactions } from './access';
import { auditChange } from './audit';
import { assess, daysAskedFor } from './checks';
import {
  carryOut,
  dossierOn,
  narrowedTo,
  recountFor,
  takeDatesOff,
  type Change,
} from './effects';
import { findRequest, type RequestRow } from './queries';
import { swapBack } from './swaps';
import { notifyAbout, publishChange } from './waiting';
import { openDatesOrRefuse } from './withdrawals';

/** Undoes an approved request, for its dates in open months. */
export function revoke(
  db: Transactions,
  hr: User,
  id: string,
  reason: string,
  now: Instant,
): Promise<RequestRow> {
  return withRequest(db, hr, id, now, async (change, row) => {
    const { tx, chains } = change;
    const owner = chains.person(row.employeeId);
    if (covers(row, 'shifts', 'request'))
      chains.company.assertOpen(claimOf(row));
    if (row.status !== 'approved')
      throw new Refusal(requestRefusals.not_approved);
    await assertMay(tx, hr, 'request.revoke', owner);

    const dates = openDatesOrRefuse(chains.company, claimOf(row));
    const revoked = await takeDatesOff(change, row, dates, {
      revokeReason: reason,
    });
    if (covers(row, 'shifts'))
      await swapBack(await dossierOn(change, row), owner, row);
    if (row.withdrawsId) await giveDatesBack(change, row, row.withdrawsId);
    await notifyAbout(
      tx,
      chains,
      {
        row: { ...row, ...narrowedTo(row, dates) },
        to: [row.employeeId],
        code: 'request_revoked',
        values: { by: chains.person(hr.id).fullName },
      },
      { row, to: [row.colleagueId], code: 'swap_ended' },
    );
    return revoked;
  });
}

/** Puts withdrawn dates back on their request, under the checks of a final approval. */
async function giveDatesBack(
  change: Change,
  { companyId, fromDate, toDate }: RequestRow,
  requestId: string,
): Promise<void> {
  const { tx, chains } = change;
  const request = orNotFound(await findRequest(tx, companyId, requestId));
  const owner = chains.person(request.employeeId);
  const shortened =
    request.status === 'approved' && addDays(request.toDate, 1) === fromDate;
  const cancelled =
    request.cancelledBy === 'withdrawal' && request.fromDate === fromDate;
  if (!shortened && !cancelled)
    throw new Refusal(requestRefusals.cannot_restore);

  const withdrawn = { ...request, fromDate, toDate };
  const dossier = await dossierOn(change, withdrawn);
  await assess(dossier, owner, withdrawn, 'approving');
  const restored = await changeRequest(tx, request, {
    ...narrowedTo(request, { from: request.fromDate, to: toDate }),
    status: 'approved',
    cancelledBy: null,
    days:
      (shortened ? request.days : 0) + daysAskedFor(dossier, owner, withdrawn),
  });
  await carryOut(change, dossier, withdrawn);
  await auditChange(change, 'request.restore', request, restored);
  await recountFor(change, [restored]);
  await publishChange(tx, chains, restored);
}
