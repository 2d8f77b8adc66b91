import type { BlockedAttempt, Page, Paging } from '@attendance/contract';
import { MINUTE, deviceHints, distanceM, toIso } from '@attendance/rules';
import { randomUUID } from 'node:crypto';
import { ownScope } from '../../../organisation/accounts/callers';
import { loadCompany } from '../../../organisation/company/company';
import { bit } from '../../../platform/schema/columns';
import type { Database, Db } from '../../../platform/database/database';
import { mapPage } from '../../../platform/database/paging';
import { HR, publish } from '../../../organisation/events/publish';
import { Blocked, type PunchTry } from '../punches/admission';
import { joinCodes, splitCodes } from '../punches/views';
import { namesOf } from './names';
import { attemptPage, attemptsSince, insertAttempts } from './signal-queries';

const TRIES_WITHIN = 10 * MINUTE;
const REFUSED_TRIES = 2;
/** More in that time would tell HR nothing new, and would let one phone fill the disk. */
const MOST_KEPT = 30;

/** Whether this person's selfie has just been refused as often as it may be. */
export async function outOfTries(
  tx: Db,
  { ledger, now }: PunchTry,
): Promise<boolean> {
  const recent = await attemptsSince(tx, ledger.person, now - TRIES_WITHIN);
  return recent.filter(attempt => attempt.open).length >= REFUSED_TRIES;
}

export async function keepAttempt(
  tx: Db,
  { kind, reason, punch, selfieRef }: Blocked,
): Promise<void> {
  const { ledger, deviceId, sent, branch, workDate, now } = punch;
  const { id: employeeId, companyId } = ledger.person;
  const recent = await attemptsSince(tx, ledger.person, now - TRIES_WITHIN);
  if (!selfieRef && recent.length >= MOST_KEPT) return;
  await insertAttempts(tx, [
    {
      id: randomUUID(),
      companyId,
      employeeId,
      branchId: branch.id,
      at: now,
      workDate,
      type: sent.type,
      method: sent.method,
      code: kind.code,
      reason,
      lat: sent.lat,
      lng: sent.lng,
      distanceM: distanceM(sent, branch),
      deviceId,
      hints: joinCodes(deviceHints(sent.hints)),
      selfieRef,
      open: bit(selfieRef !== null),
    },
  ]);
  await publish(tx, companyId, 'punch', [HR], { employeeId });
}

/** A handler for a try's failure, which keeps a blocked one for HR before it passes the failure on. */
export function keepIfBlocked(
  db: Database,
): (error: unknown) => Promise<never> {
  return async error => {
    // One with a photo has been kept already, in the transaction that counted the tries.
    if (error instanceof Blocked && !error.selfieRef)
      await db.write(ownScope(error.punch.ledger.person), tx =>
        keepAttempt(tx, error),
      );
    throw error;
  };
}

export async function listAttempts(
  db: Db,
  companyId: string,
  filter: Paging & { employeeId?: string },
): Promise<Page<BlockedAttempt>> {
  const company = await loadCompany(db, companyId);
  const page = await attemptPage(db, companyId, filter);
  const named = await namesOf(
    db,
    companyId,
    page.items.map(row => row.employeeId),
  );
  return mapPage(page, ({ companyId, branchId, workDate, open, ...row }) => ({
    ...row,
    employeeName: named(row.employeeId).fullName,
    branchName: company.branches.get(branchId)?.name ?? '',
    timeZone: company.zoneOf(branchId),
    at: toIso(row.at),
    hints: splitCodes(row.hints),
  }));
}
