import {
  monthRefusals,
  type CloseChoices,
  type UnsettledGroup,
} from '@attendance/contract';
import {
  MINUTE,
  inRange,
  spanOf,
  type Instant,
  type Month,
} from '@attendance/rules';
import {
  companyScope,
  ownScope,
  type Caller,
} from '../../organisation/accounts/callers';
import { audit } from '../../organisation/audit/audit';
import { loadCompany, reviseCompany } from '../../organisation/company/company';
import { bit } from '../../platform/schema/columns';
import type {
  Database,
  Db,
  WriteScope,
} from '../../platform/database/database';
import { recount, recountStored } from '../../days/recount';
import {
  EVERYONE,
  HR,
  notify,
  publish,
} from '../../organisation/events/publish';
import { acceptFlagsIn } from '../../features/clocking/fraud/review';
import { Refusal } from '../../platform/refusal';
import { enqueue } from '../../platform/jobs/jobs';
import { loadPeople, loadPerson } from '../../organisation/people/person';
import { leaveKinds } from '../../features/requests/kinds';
import { onHoldsMayLift } from '../../features/terminals/hooks';
import { readChecklist, undecidedIn } from './checklist';
import { outdatedDays } from './checklist-queries';
import { figuresInTurns, staffInTurns } from './figures';
import {
  hasBegun,
  loadPeriod,
  periodOf,
  stillStands,
  type Period,
} from './period';
import {
  deleteLockAndFigures,
  insertLocks,
  saveFigures,
  updateLock,
} from './queries';

/** Punches wait for each of these transactions, and a whole month is slow to recount. */
const RECOUNTED_PER_TURN = 16;

function unsettledRefusal(unsettled: UnsettledGroup[]): Refusal {
  const count = unsettled.reduce((sum, group) => sum + group.count, 0);
  return new Refusal(monthRefusals.unsettled, { count }, { unsettled });
}

/** Recounts the days whose window closed while the checklist was being read. */
async function recountLastDays(
  tx: Db,
  { company, range }: Period,
  now: Instant,
): Promise<void> {
  const days = (await outdatedDays(tx, company.id, now)).filter(day =>
    inRange(day.date, range),
  );
  if (days.length === 0) return;
  const people = await loadPeople(
    tx,
    company.id,
    days.map(day => day.employeeId),
  );
  await recount(tx, company, people, spanOf(days.map(day => day.date)), now);
}

/** Punches wait for this transaction, so each is either before the lock and counted, or refused. */
async function lockMonth(
  tx: Db,
  caller: Caller,
  seen: Period,
  choices: CloseChoices,
  unsettled: UnsettledGroup[],
): Promise<void> {
  const now = Date.now();
  const period = await loadPeriod(tx, caller.companyId, seen.month);
  const { company, month, range } = period;
  const companyId = company.id;
  if (period.lock) throw new Refusal(monthRefusals.already_closed);
  if (!stillStands(seen, period))
    throw new Refusal(monthRefusals.month_changed);
  const undecided = await undecidedIn(tx, period, now);
  if (undecided.length > 0 && !choices.override)
    throw unsettledRefusal(undecided);

  await acceptFlagsIn(tx, company, caller, range, now);
  await recountLastDays(tx, period, now);
  const overridden = [...unsettled, ...undecided].map(({ kind, count }) => [
    kind,
    count,
  ]);
  const override = overridden.length > 0;
  await insertLocks(tx, [
    {
      companyId,
      month,
      fromDate: range.from,
      toDate: range.to,
      closedAt: now,
      closedBy: caller.id,
      override: bit(override),
      leaveKinds: JSON.stringify(await leaveKinds(tx, companyId)),
      frozen: 0,
      exportedAt: null,
      selfiesPurged: 0,
    },
  ]);
  await reviseCompany(tx, companyId);
  // The close freezes the figures itself. The job finishes that if the server dies first.
  await enqueue(tx, {
    id: `freeze-month:${companyId}:${month}:${now}`,
    kind: 'freeze-month',
    payload: { companyId, month },
    runAt: now + MINUTE,
  });
  await audit(tx, caller, 'month.close', month, {
    month,
    ...range,
    override,
    stopClocking: choices.stopClocking === true,
    unsettled: Object.fromEntries(overridden),
  });
  await publish(tx, companyId, 'month', [EVERYONE], { month, locked: true });
}

/** Stores each person's figures. The lock holds their facts still, so this needs no long transaction. */
export async function freezeMonth(
  db: Database,
  companyId: string,
  month: Month,
): Promise<void> {
  const period = await loadPeriod(db.read, companyId, month);
  const { lock } = period;
  if (!lock || lock.frozen) return;
  const unlessReopened = (
    scope: WriteScope,
    work: (tx: Db) => Promise<unknown>,
  ): Promise<void> =>
    db.write(scope, async tx => {
      if (stillStands(period, await loadPeriod(tx, companyId, month)))
        await work(tx);
    });
  for await (const batch of figuresInTurns(db, period, lock.closedAt)) {
    const rows = batch.map(({ person, figures }) => ({
      companyId,
      month,
      employeeId: person.id,
      figures: JSON.stringify(figures),
    }));
    // One person's scope keeps a reopening out, and lets punches by.
    await unlessReopened(ownScope({ companyId, id: lock.closedBy }), tx =>
      saveFigures(tx, rows),
    );
  }
  await unlessReopened(companyScope(lock), async tx => {
    await updateLock(tx, lock, { frozen: 1 });
    await reviseCompany(tx, companyId);
  });
}

export async function closeMonth(
  db: Database,
  caller: Caller,
  month: Month,
  choices: CloseChoices,
  now: Instant,
): Promise<void> {
  const period = await loadPeriod(db.read, caller.companyId, month);
  if (period.lock) throw new Refusal(monthRefusals.already_closed);
  if (!hasBegun(period, now))
    throw new Refusal(monthRefusals.month_not_begun, {
      from: period.range.from,
    });
  const { running, unsettled } = await readChecklist(db, period, now);
  if (running && !choices.stopClocking) {
    throw new Refusal(
      monthRefusals.month_running,
      { to: period.range.to },
      { unsettled },
    );
  }
  if (unsettled.length > 0 && !choices.override)
    throw unsettledRefusal(unsettled);
  await db.write(companyScope(caller), tx =>
    lockMonth(tx, caller, period, choices, unsettled),
  );
  await freezeMonth(db, caller.companyId, month);
}

export async function reopenMonth(
  db: Database,
  caller: Caller,
  month: Month,
  reason: string,
  now: Instant,
): Promise<void> {
  const { companyId } = caller;
  const scope = companyScope(caller);
  const range = await db.write(scope, async tx => {
    const { person, company } = await loadPerson(tx, companyId, caller.id);
    const { lock, range: dates } = periodOf(company, month);
    if (!lock) throw new Refusal(monthRefusals.not_closed);
    await deleteLockAndFigures(tx, lock);
    await onHoldsMayLift(tx, await reviseCompany(tx, companyId), now);
    await audit(tx, caller, 'month.reopen', month, { month, reason });
    await notify(tx, companyId, [HR], {
      code: 'month_reopened',
      values: { name: person.fullName, reason, ...dates },
      link: { to: 'months' },
    });
    await publish(tx, companyId, 'month', [EVERYONE], { month, locked: false });
    return dates;
  });
  // The lock kept out changes from beside the month, such as the next shift or a branch's zone.
  for await (const batch of staffInTurns(db.read, companyId, {
    limit: RECOUNTED_PER_TURN,
  })) {
    await db.write(scope, async tx => {
      const people = await loadPeople(
        tx,
        companyId,
        batch.map(person => person.id),
      );
      await recountStored(
        tx,
        await loadCompany(tx, companyId),
        range,
        Date.now(),
        people,
      );
    });
  }
}
