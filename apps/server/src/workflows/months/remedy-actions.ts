// Each remedy is the very change that HR could make elsewhere, with its checks, audit entry and notices.
import { monthRefusals, type Remedy } from '@attendance/contract';
import { SEATS, planFor, spanOf, type Instant } from '@attendance/rules';
import { storeAssignments } from '../../days/assignments';
import { confirmDays } from '../../days/confirm';
import { loadSchedules } from '../../days/ledger';
import { reviewTask } from '../../features/clocking/fraud/review';
import { openRequest, within } from '../../features/requests/access';
import { decide, reassign } from '../../features/requests/decisions';
import { enterRequests } from '../../features/requests/entry';
import { revoke } from '../../features/requests/revoking';
import { digest } from '../../organisation/accounts/secrets';
import { auditAll } from '../../organisation/audit/audit';
import { loadCompany } from '../../organisation/company/company';
import { loadPeople } from '../../organisation/people/person';
import {
  assertMay,
  type User,
} from '../../organisation/permissions/permissions';
import type { Db } from '../../platform/database/database';
import { groupBy } from '../../platform/database/prepared';
import { Refusal, orNotFound } from '../../platform/refusal';

export interface Mending {
  user: User;
  orderId: string;
  reason: string;
  now: Instant;
}

/** It may give how many of the remedies now wait in a chain. */
type Apply<Action extends Remedy['action']> = (
  tx: Db,
  mending: Mending,
  remedies: Extract<Remedy, { action: Action }>[],
) => Promise<number | void>;

const enter: Apply<'enter'> = async (
  tx,
  { user, orderId, reason, now },
  remedies,
) => {
  for (const id of remedies.flatMap(remedy => remedy.inPlaceOf ?? []))
    await revoke(within(tx), user, id, reason, now);
  const submissions = remedies.map(({ employeeId, requests }) =>
    requests.map(period => ({
      id: digest(JSON.stringify([orderId, employeeId, period])),
      employeeId,
      fields: { ...period, reason },
    })),
  );
  const stored = await enterRequests(tx, user, submissions.flat(), now);
  const pending = stored
    .filter(row => row.status === 'pending')
    .map(row => row.id);
  return submissions.filter(own => own.some(({ id }) => pending.includes(id)))
    .length;
};

const roster: Apply<'roster'> = async (tx, { user, reason, now }, remedies) => {
  const company = await loadCompany(tx, user.companyId);
  const dates = remedies.map(remedy => remedy.date);
  const people = await loadPeople(
    tx,
    company.id,
    remedies.map(remedy => remedy.employeeId),
  );
  const schedules = await loadSchedules(tx, company, people, spanOf(dates));
  for (const person of people) await assertMay(tx, user, 'roster.mend', person);
  // Of two remedies for one day, the later holds.
  const entries = [
    ...new Map(
      remedies.map(each => [each.employeeId + each.date, each]),
    ).values(),
  ];
  const changes = entries.map(({ employeeId, date, shiftId }) => {
    const index = people.findIndex(({ id }) => id === employeeId);
    const plan = planFor(orNotFound(schedules[index]), date);
    company.assertOpen(date);
    if (shiftId) orNotFound(company.shifts.get(shiftId));
    if (!plan.employed)
      throw new Refusal(monthRefusals.not_employed_then, { date });
    return {
      action: 'month.roster_day' as const,
      subjectId: employeeId,
      detail: { date, reason },
      before: { shiftId: plan.shift?.id ?? null },
      after: { shiftId },
    };
  });
  await storeAssignments(tx, company, entries, now);
  await auditAll(tx, user, changes);
};

const confirm: Apply<'confirm'> = async (tx, { user }, days) => {
  await confirmDays(tx, await loadCompany(tx, user.companyId), user, days);
};

const review: Apply<'review'> = async (
  tx,
  { user: reviewer, reason, now },
  remedies,
) => {
  for (const [decision, alike] of groupBy(
    remedies,
    remedy => remedy.decision,
  )) {
    const ids = alike.map(remedy => remedy.punchId);
    const obstacles = await reviewTask.run(
      tx,
      { reviewer, ids, decision, reason, ifStatus: 'flagged', now },
      reviewer.companyId,
    );
    for (const obstacle of obstacles.values())
      if (obstacle) throw new Refusal(obstacle);
  }
};

/** HR stands once in a chain, at its end, so each manager's level that HR takes over drops out. */
async function takeOverLevels(
  tx: Db,
  { user, reason, now }: Mending,
  id: string,
): Promise<void> {
  for (let taken = 0; taken < SEATS.length; taken++) {
    const { row, chains } = await openRequest(tx, user, id, now);
    const [{ seat, deciderIds }] = chains.stepsAhead(row);
    // Only the colleague can agree to a swap.
    if (seat === 'colleague' || deciderIds.includes(user.id)) return;
    await reassign(within(tx), user, id, { approverId: user.id, reason }, now);
  }
}

const decideRequests: Apply<'decide'> = async (tx, mending, remedies) => {
  const { user, reason: comment, now } = mending;
  for (const { requestId, decision, revision } of remedies) {
    await takeOverLevels(tx, mending, requestId);
    await decide(
      within(tx),
      user,
      requestId,
      { decision, comment, revision },
      now,
    );
  }
};

const ACTIONS: { [Action in Remedy['action']]: Apply<Action> } = {
  enter,
  roster,
  confirm,
  review,
  decide: decideRequests,
};

/** Applies remedies of one action, all or none, and gives how many of them now wait in a chain. */
export async function applyAlike(
  tx: Db,
  mending: Mending,
  remedies: Remedy[],
): Promise<number> {
  const apply = ACTIONS[orNotFound(remedies[0]).action] as Apply<
    Remedy['action']
  >;
  return (await apply(tx, mending, remedies)) ?? 0;
}
