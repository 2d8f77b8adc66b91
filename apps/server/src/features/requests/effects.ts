// What an approval sets in motion, and its reverse.
import {
  commonRefusals,
  periodOf,
  requestRefusals,
} from '@attendance/contract';
import {
  REQUEST_RULES,
  approves,
  covers,
  datesBeside,
  inRange,
  isLeave,
  sharedDates,
  sumDays,
  widen,
  workingDaysOf,
  type DateRange,
  type Instant,
} from '@attendance/rules';
import { claimOf, scheduleOf, termsOf } from '../../days/leave/claims';
import { storedCostOf } from '../../days/leave/costs';
import { changeRequest, standingRequestsOf } from '../../days/leave/queries';
import { recountNow } from '../../days/recount';
import type { Author } from '../../organisation/audit/audit';
import type { Db } from '../../platform/database/database';
import { groupBy } from '../../platform/database/prepared';
import { Refusal, orNotFound } from '../../platform/refusal';
import { auditChange } from './audit';
import type { Chains } from './chains';
import { assess, takenOverBy } from './checks';
import { Dossier } from './dossier';
import { lapsedRequests, type RequestRow } from './queries';
import { rerouteAround } from './routing';
import { swapShifts } from './swaps';
import { endedAs, notifyAbout, publishChange } from './waiting';

/** A transaction in which someone changes requests whose people `chains` holds. */
export interface Change {
  tx: Db;
  author: Author;
  chains: Chains;
  now: Instant;
}

export function dossierOn(
  { tx, chains, now }: Omit<Change, 'author'>,
  ...rows: RequestRow[]
): Promise<Dossier> {
  const wishes = rows.map(row => ({
    person: chains.person(row.employeeId),
    period: periodOf(termsOf(row, chains.zoneOf(row))),
  }));
  return Dossier.load(tx, chains.company, wishes, now);
}

/** Counts again the days that any of these states of some requests bear on. */
export async function recountFor(
  { tx, chains, now }: Change,
  states: readonly RequestRow[],
): Promise<void> {
  const counted = states.filter(({ type, status }) =>
    status === 'pending'
      ? REQUEST_RULES[type].whilePending
      : status === 'approved' && REQUEST_RULES[type].changes,
  );
  if (counted.length === 0) return;
  const { company } = chains;
  // Never left due, since the next request's balance is read off the stored days.
  for (const rows of groupBy(
    counted,
    row => row.fromDate + row.toDate,
  ).values()) {
    const owners = new Set(rows.map(row => chains.person(row.employeeId)));
    await recountNow(
      tx,
      company,
      [...owners],
      claimOf(orNotFound(rows[0])),
      now,
    );
  }
  const approversAway = counted
    .filter(
      row =>
        isLeave(row.type) &&
        approves(chains.person(row.employeeId)) &&
        inRange(company.today(now), widen(claimOf(row), 1)),
    )
    .map(row => row.employeeId);
  if (approversAway.length > 0)
    await rerouteAround(tx, company, approversAway, now);
}

export function changesOtherRecords({ type }: RequestRow): boolean {
  const { changes, takesOver } = REQUEST_RULES[type];
  return changes === null || takesOver !== undefined;
}

/** Changes the other records that a request changes once it is approved. */
export async function carryOut(
  change: Change,
  dossier: Dossier,
  row: RequestRow,
): Promise<void> {
  const { tx, chains } = change;
  const owner = chains.person(row.employeeId);
  if (row.withdrawsId) {
    const request = dossier.namedRequest(row.withdrawsId);
    await takeDatesOff(change, request, claimOf(row), 'withdrawal');
  }
  if (covers(row, 'shifts')) {
    await swapShifts(dossier, owner, row);
    await notifyAbout(tx, chains, {
      row,
      to: [row.colleagueId],
      code: 'swap_approved',
    });
  }
  for (const other of takenOverBy(dossier, owner, row)) {
    if (!isLeave(other.type)) await lapse(change, other);
  }
}

async function lapse(change: Change, row: RequestRow): Promise<void> {
  const { tx, chains } = change;
  const lapsed = await changeRequest(
    tx,
    row,
    row.status === 'pending'
      ? endedAs('cancelled', row)
      : { status: 'cancelled', cancelledBy: 'sickness' },
  );
  await auditChange(change, 'request.cancel', row, lapsed);
  await notifyAbout(tx, chains, {
    row,
    to: [row.employeeId],
    code: 'request_lapsed',
  });
  await publishChange(tx, chains, lapsed);
}

/** The columns of a request that keeps only some of its dates. */
export function narrowedTo(
  row: RequestRow,
  { from, to }: DateRange,
): Partial<RequestRow> {
  if (from === row.fromDate && to === row.toDate) return {};
  const askedFrom = row.askedFrom ?? row.fromDate;
  const askedTo = row.askedTo ?? row.toDate;
  const whole = from === askedFrom && to === askedTo;
  return {
    fromDate: from,
    toDate: to,
    askedFrom: whole ? null : askedFrom,
    askedTo: whole ? null : askedTo,
  };
}

async function daysLeftOf(
  { tx, chains }: Change,
  row: RequestRow,
): Promise<number> {
  const person = chains.person(row.employeeId);
  if (isLeave(row.type) && row.status === 'approved')
    return storedCostOf(tx, person, row);
  const claim = claimOf(row);
  const owner = { company: chains.company, person };
  return sumDays(workingDaysOf(await scheduleOf(tx, owner, claim), claim));
}

/** Takes the first or last dates off a request, or cancels it when none are left. */
export async function takeDatesOff(
  change: Change,
  row: RequestRow,
  range: DateRange,
  cause: NonNullable<RequestRow['cancelledBy']> | { revokeReason: string },
): Promise<RequestRow> {
  const { tx, author, chains, now } = change;
  const dates = sharedDates(claimOf(row), range);
  if (!dates || !['pending', 'approved'].includes(row.status))
    throw new Refusal(requestRefusals.not_withdrawable);
  const [left, alsoLeft] = datesBeside(claimOf(row), dates);
  if (alsoLeft) throw new Refusal(commonRefusals.month_locked);

  const revoked = typeof cause === 'object';
  const narrowed = left && narrowedTo(row, left);
  const changed = await changeRequest(tx, row, {
    ...(narrowed
      ? { ...narrowed, days: await daysLeftOf(change, { ...row, ...narrowed }) }
      : { ...endedAs('cancelled', row), cancelledBy: revoked ? null : cause }),
    ...(revoked && { ...cause, revokedBy: author.id, revokedAt: now }),
  });
  await auditChange(
    change,
    revoked ? 'request.revoke' : left ? 'request.shorten' : 'request.cancel',
    row,
    changed,
    revoked ? { reason: cause.revokeReason } : {},
  );
  await endWithdrawalsOf(change, changed);
  const restored = await restoreLapsed(change, row, dates);
  await recountFor(change, [row, ...restored]);
  await publishChange(tx, chains, changed, row);
  return changed;
}

/** A pending withdrawal whose dates are gone already has nothing left to ask. */
async function endWithdrawalsOf(
  { tx, chains }: Change,
  request: RequestRow,
): Promise<void> {
  const { companyId, employeeId, fromDate, toDate } = request;
  const standing = await standingRequestsOf(tx, {
    companyId,
    ids: [employeeId],
    from: request.askedFrom ?? fromDate,
    to: request.askedTo ?? toDate,
  });
  for (const row of standing) {
    if (row.withdrawsId !== request.id || row.status !== 'pending') continue;
    if (
      request.status === 'approved' &&
      sharedDates(claimOf(row), claimOf(request))
    )
      continue;
    const ended = await changeRequest(tx, row, endedAs('cancelled', row));
    await publishChange(tx, chains, ended);
  }
}

/** Overtime that sickness let lapse stands again without it, if it still passes the checks. */
async function restoreLapsed(
  change: Change,
  taker: RequestRow,
  dates: DateRange,
): Promise<RequestRow[]> {
  if (!REQUEST_RULES[taker.type].takesOver) return [];
  const { tx, chains } = change;
  const person = chains.person(taker.employeeId);
  const restored: RequestRow[] = [];
  for (const row of await lapsedRequests(tx, person, dates)) {
    try {
      await assess(await dossierOn(change, row), person, row, 'approving');
    } catch (refusal) {
      if (refusal instanceof Refusal) continue;
      throw refusal;
    }
    const standing = await changeRequest(tx, row, {
      status: 'approved',
      cancelledBy: null,
    });
    await auditChange(change, 'request.restore', row, standing);
    restored.push(standing);
  }
  return restored;
}
