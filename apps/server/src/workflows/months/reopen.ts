import {
  auditSentences,
  monthRefusals,
  type AuditAction,
} from '@attendance/contract';
import type { Instant, Month } from '@attendance/rules';
import {
  PEOPLE_PER_BATCH,
  recount,
  recountLater,
  recountStored,
} from '../../days/recount';
import { restoreFlagsIn } from '../../features/clocking/fraud/review';
import { rereadScans } from '../../features/terminals/reread';
import { companyScope, type Caller } from '../../organisation/accounts/callers';
import { audit } from '../../organisation/audit/audit';
import { isLoggedAfter } from '../../organisation/audit/queries';
import {
  reviseCompany,
  type Company,
  type MonthLock,
} from '../../organisation/company/company';
import {
  EVERYONE,
  HR,
  notify,
  publish,
} from '../../organisation/events/publish';
import { loadPeople, loadPerson } from '../../organisation/people/person';
import type { Database, Db } from '../../platform/database/database';
import { FORMAT } from '../../platform/migrations/migrate';
import { Refusal } from '../../platform/refusal';
import { untilTasksEnd } from '../../platform/tasks/tasks';
import { periodOf } from './period';
import { deleteLockAndFigures } from './queries';
import {
  closeEntryId,
  peopleLoggedAfter,
  peopleUnclearAtTheEnds,
} from './reopen-queries';

/** These change nobody's days, or name whose. Any other action, a new one too, may change anyone's. */
const NAMES_ITS_PEOPLE =
  /^(month|api_key|request|balance|deputy|punch|face|day|document|roster|employee)\.(?!import)/;
const COMPANY_WIDE = Object.entries(auditSentences)
  .flatMap(([noun, verbs]) => Object.keys(verbs).map(verb => `${noun}.${verb}`))
  .filter(action => !NAMES_ITS_PEOPLE.test(action)) as AuditAction[];

/**
 * The lock kept changes from the month's days: newer rules, a branch's zone, the next month's first shift.
 * Recounting everyone takes many seconds in a large company, so the audit log says who needs it.
 */
async function recountMissed(
  tx: Db,
  company: Company,
  lock: MonthLock,
  now: Instant,
): Promise<void> {
  const range = { from: lock.fromDate, to: lock.toDate };
  const closed = await closeEntryId(tx, lock);
  if (
    lock.format < FORMAT ||
    (await isLoggedAfter(tx, company.id, closed, COMPANY_WIDE))
  )
    return recountStored(tx, company, range, now);
  const ids = [
    ...new Set([
      ...(await peopleLoggedAfter(tx, company.id, closed)),
      ...(await peopleUnclearAtTheEnds(tx, lock)),
    ]),
  ];
  await (ids.length > PEOPLE_PER_BATCH
    ? recountLater(tx, company.id, ids, range)
    : recount(tx, company, await loadPeople(tx, company.id, ids), range, now));
}

export async function reopenMonth(
  db: Database,
  caller: Caller,
  month: Month,
  reason: string,
  now: Instant,
): Promise<void> {
  const { companyId } = caller;
  await db.write(companyScope(caller), async tx => {
    const { person, company: before } = await loadPerson(
      tx,
      companyId,
      caller.id,
    );
    const { lock, range } = periodOf(before, month);
    if (!lock) throw new Refusal(monthRefusals.not_closed);
    await deleteLockAndFigures(tx, lock);
    const company = await reviseCompany(tx, companyId);
    await recountMissed(tx, company, lock, now);
    await restoreFlagsIn(tx, company, caller, range, now);
    await rereadScans(tx, company, { range }, now);
    await audit(tx, caller, 'month.reopen', month, { month, reason });
    await notify(tx, companyId, [HR], {
      code: 'month_reopened',
      values: { name: person.fullName, reason, ...range },
      link: { to: 'months' },
    });
    await publish(tx, companyId, 'month', [EVERYONE], { month, locked: false });
  });
  await untilTasksEnd(db, companyId);
}
