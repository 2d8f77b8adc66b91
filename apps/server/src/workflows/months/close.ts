import {
  monthRefusals,
  type CloseChoices,
  type UnsettledGroup,
  type UnsettledKind,
} from '@attendance/contract';
import { MINUTE, type Instant, type Month } from '@attendance/rules';
import {
  companyScope,
  ownScope,
  type Caller,
} from '../../organisation/accounts/callers';
import { audit } from '../../organisation/audit/audit';
import { reviseCompany } from '../../organisation/company/company';
import { bit } from '../../platform/schema/columns';
import type {
  Database,
  Db,
  WriteScope,
} from '../../platform/database/database';
import { hasStaleDays } from '../../days/catch-up';
import { EVERYONE, publish } from '../../organisation/events/publish';
import {
  acceptFlagsIn,
  restoreFlagsIn,
} from '../../features/clocking/fraud/review';
import { FORMAT } from '../../platform/migrations/migrate';
import { Refusal } from '../../platform/refusal';
import { enqueue } from '../../platform/jobs/jobs';
import { leaveKinds } from '../../features/requests/kinds';
import { tasksOf } from '../../platform/tasks/queries';
import { untilTasksEnd } from '../../platform/tasks/tasks';
import { readChecklist, toChecklistGroup, undecidedIn } from './checklist';
import { figuresInTurns } from './figures';
import { hasBegun, loadPeriod, stillStands, type Period } from './period';
import { insertLocks, saveFigures, updateLock } from './queries';

const MOST_TRIES = 5;

function unsettledRefusal(unsettled: UnsettledGroup[]): Refusal {
  const count = unsettled.reduce((sum, group) => sum + group.count, 0);
  return new Refusal(monthRefusals.unsettled, { count }, { unsettled });
}

/** How many things of each kind a close has passed over. */
type Overridden = Partial<Record<UnsettledKind, number>>;

const countsOf = (groups: UnsettledGroup[]): Overridden =>
  Object.fromEntries(groups.map(({ kind, count }) => [kind, count]));

/**
 * Punches wait for this transaction, so each is either before the lock and counted, or refused.
 * It gives false, and locks nothing, while a change or a recount is half made.
 */
async function lockMonth(
  tx: Db,
  caller: Caller,
  seen: Period,
  choices: CloseChoices,
  listed: Overridden,
): Promise<boolean> {
  const now = Date.now();
  const period = await loadPeriod(tx, caller.companyId, seen.month);
  const { company, month, range } = period;
  const companyId = company.id;
  if (period.lock) throw new Refusal(monthRefusals.already_closed);
  if (!stillStands(seen, period))
    throw new Refusal(monthRefusals.month_changed);
  const undecided = await undecidedIn(tx, period, now);
  if (undecided.length > 0 && !choices.override)
    throw unsettledRefusal(undecided.map(toChecklistGroup));

  await acceptFlagsIn(tx, company, caller, range, now);
  const halfMade =
    (await tasksOf(tx, companyId)).length > 0 ||
    (await hasStaleDays(tx, companyId, range, now));
  if (halfMade) return false;
  const overridden = { ...listed, ...countsOf(undecided) };
  const override = Object.keys(overridden).length > 0;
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
      format: FORMAT,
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
    unsettled: overridden,
  });
  await publish(tx, companyId, 'month', [EVERYONE], { month, locked: true });
  return true;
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

/** Flags are accepted ahead of the lock, and must not stay so in a month that stays open. */
async function giveFlagsBack(
  db: Database,
  caller: Caller,
  { month }: Period,
): Promise<void> {
  await untilTasksEnd(db, caller.companyId);
  await db.write(companyScope(caller), async tx => {
    const { company, range, lock } = await loadPeriod(
      tx,
      caller.companyId,
      month,
    );
    if (!lock) await restoreFlagsIn(tx, company, caller, range, Date.now());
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
  const listed: Overridden = {};
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    const { running, unsettled } = await readChecklist(db, period, Date.now());
    if (running && !choices.stopClocking) {
      throw new Refusal(
        monthRefusals.month_running,
        { to: period.range.to },
        { unsettled },
      );
    }
    if (unsettled.length > 0 && !choices.override)
      throw unsettledRefusal(unsettled);
    Object.assign(listed, countsOf(unsettled));
    const locked = await db.write(companyScope(caller), tx =>
      lockMonth(tx, caller, period, choices, listed),
    );
    if (locked) return freezeMonth(db, caller.companyId, month);
  }
  await giveFlagsBack(db, caller, period);
  throw new Refusal(monthRefusals.month_changed);
}
