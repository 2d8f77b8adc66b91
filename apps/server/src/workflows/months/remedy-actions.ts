// Each remedy is the very change that HR could make elsewhere, with its checks, audit entry and notices.
// One whose result already stands is passed over, so that a repeat answers as the first call did.
import {
  monthRefusals,
  type Remedy,
  type RemedyOutcome,
} from '@attendance/contract';
import {
  SEATS,
  planFor,
  shortenedOvertime,
  spanOf,
  toIso,
  type Instant,
} from '@attendance/rules';
import { storeAssignments } from '../../days/assignments';
import { confirmDays } from '../../days/confirm';
import { requestsWithIds } from '../../days/leave/queries';
import { loadLedgers, loadSchedules } from '../../days/ledger';
import { punchesByIds } from '../../features/clocking/fraud/review-queries';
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

/** What HR must be told, beyond that the remedies were applied. */
export type Aftermath = Pick<RemedyOutcome, 'waiting' | 'overtime'>;

type Apply<Action extends Remedy['action']> = (
  tx: Db,
  mending: Mending,
  remedies: Extract<Remedy, { action: Action }>[],
) => Promise<Partial<Aftermath> | void>;

async function storedRequest(tx: Db, { companyId }: User, id: string) {
  return orNotFound((await requestsWithIds(tx, { companyId, ids: [id] }))[0]);
}

const enter: Apply<'enter'> = async (
  tx,
  { user, orderId, reason, now },
  remedies,
) => {
  for (const id of remedies.flatMap(remedy => remedy.inPlaceOf ?? [])) {
    const { status, revokeReason } = await storedRequest(tx, user, id);
    if (status === 'approved' || revokeReason !== reason)
      await revoke(within(tx), user, id, reason, now);
  }
  const submissions = remedies.map(({ employeeId, requests }) =>
    requests.map(period => ({
      id: digest(JSON.stringify([orderId, employeeId, period])),
      employeeId,
      fields: { ...period, reason },
    })),
  );
  await enterRequests(tx, user, submissions.flat(), now);
  let waiting = 0;
  for (const [first] of submissions) {
    if (first?.employeeId !== user.id) continue;
    if ((await storedRequest(tx, user, first.id)).status === 'pending')
      waiting++;
  }
  return { waiting };
};

const roster: Apply<'roster'> = async (tx, { user, reason, now }, remedies) => {
  const company = await loadCompany(tx, user.companyId);
  const range = spanOf(remedies.map(remedy => remedy.date));
  const people = await loadPeople(
    tx,
    company.id,
    remedies.map(remedy => remedy.employeeId),
  );
  const ledgers = await loadLedgers(tx, company, people, range);
  for (const person of people) await assertMay(tx, user, 'roster.mend', person);
  // Of two remedies for one day, the later holds.
  const entries = [
    ...new Map(
      remedies.map(each => [each.employeeId + each.date, each]),
    ).values(),
  ];
  const changes = entries.map(({ employeeId, date, shiftId }) => {
    const ledger = ledgers.find(({ person }) => person.id === employeeId);
    const plan = planFor(orNotFound(ledger).schedule, date);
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
  const mended = await loadSchedules(tx, company, people, range);
  const overtime = ledgers.flatMap(({ person, requests, schedule }, index) => {
    const after = orNotFound(mended[index]);
    return shortenedOvertime(requests, schedule, after).map(hours => ({
      employeeId: person.id,
      fullName: person.fullName,
      start: toIso(hours.start),
      end: toIso(hours.end),
      timeZone: planFor(after, hours.date).zone,
    }));
  });
  return { overtime };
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
    const asked = alike.map(remedy => remedy.punchId);
    const settled = (await punchesByIds(tx, reviewer.companyId, asked))
      .filter(
        ({ status }) => status === (decision === 'accept' ? 'valid' : 'voided'),
      )
      .map(punch => punch.id);
    const ids = asked.filter(id => !settled.includes(id));
    if (ids.length === 0) continue;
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
    if ((await storedRequest(tx, user, requestId)).status === decision)
      continue;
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

/** Applies remedies of one action, all or none. */
export async function applyAlike(
  tx: Db,
  mending: Mending,
  remedies: Remedy[],
): Promise<Aftermath> {
  const apply = ACTIONS[orNotFound(remedies[0]).action] as Apply<
    Remedy['action']
  >;
  return { waiting: 0, overtime: [], ...(await apply(tx, mending, remedies)) };
}
