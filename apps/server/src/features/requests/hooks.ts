import type { Instant } from '@attendance/rules';
import type { Caller } from '../../organisation/accounts/callers';
import { loadCompany, type Company } from '../../organisation/company/company';
import type { Db } from '../../platform/database/database';
import { publish } from '../../organisation/events/publish';
import type { FileRow } from '../../organisation/files/queries';
import { Chains } from './chains';
import { pendingRequestsIn, requestsWithAttachment } from './queries';
import { askDeciders, publishChange, waitingAt } from './waiting';
import { changeRequest } from '../../days/leave/queries';

const ALL_TIME = { from: '0000-01-01', to: '9999-12-31' };

/** Runs after a role, status, manager or the number of levels has changed. Each waiting level follows. */
export async function onOrganisationChanged(
  tx: Db,
  company: Company,
  now: Instant,
): Promise<void> {
  const pending = await pendingRequestsIn(tx, company.id, ALL_TIME);
  if (pending.length === 0) return;
  const chains = await Chains.load(tx, company, pending, now);
  for (const row of pending) {
    const [step] = chains.stepsAhead(row);
    const waiting = waitingAt(company.id, step);
    if (
      waiting.waitingOn === row.waitingOn &&
      waiting.waitingSeat === row.waitingSeat
    )
      continue;
    const changed = await changeRequest(tx, row, waiting);
    await askDeciders(tx, chains, changed, step);
    await publishChange(tx, chains, changed);
    await publish(tx, company.id, 'request', [row.waitingOn], { id: row.id });
  }
}

export async function standsInChainOf(
  db: Db,
  caller: Caller,
  attachment: FileRow,
): Promise<boolean> {
  const rows = await requestsWithAttachment(db, attachment);
  const chains = await Chains.load(
    db,
    await loadCompany(db, caller.companyId),
    rows,
    Date.now(),
  );
  return rows.some(row => chains.mayRead(caller, row));
}
