import {
  commonRefusals,
  reviewRefusals,
  type AuditAction,
  type Punch,
  type RefusalKind,
  type Review,
  type ReviewOutcome,
} from '@attendance/contract';
import {
  flaggedForPlaceAlone,
  reviewSteps,
  statusAfter,
  type DateRange,
  type Instant,
  type ReviewStep,
} from '@attendance/rules';
import {
  audit,
  auditAll,
  type Author,
} from '../../../organisation/audit/audit';
import {
  loadCompany,
  type Company,
} from '../../../organisation/company/company';
import type { User } from '../../../organisation/permissions/permissions';
import type { Database, Db } from '../../../platform/database/database';
import { chunksOf, groupBy } from '../../../platform/database/prepared';
import { Refusal, orNotFound } from '../../../platform/refusal';
import { defineTask, runTask } from '../../../platform/tasks/tasks';
import { setLearned } from '../faces/queries';
import { changePunches, tellOwners } from '../punches/changes';
import { toPunch } from '../punches/views';
import { loadCases, type Case } from './cases';
import { punchesByIds, unreviewedIn, updateEvidence } from './review-queries';
import { applyAccepts } from './trust';

const PUNCHES_PER_STEP = 64;

const NOTICES = {
  accept: 'punch_accepted',
  void: 'punch_voided',
  undo: 'punch_review_undone',
} as const;

type Decision = Omit<Review, 'decision'> & { decision: ReviewStep };

interface Deciding extends Decision {
  reviewer: User;
  ids: string[];
  now: Instant;
}

function obstacleTo(
  { reviewer, decision, ifStatus }: Deciding,
  { punch, mayReview }: Case,
  company: Company,
): RefusalKind | undefined {
  if (!mayReview) {
    return punch.employeeId === reviewer.id
      ? reviewRefusals.own_punch
      : commonRefusals.forbidden;
  }
  if (company.lockOn(punch.workDate)) return commonRefusals.month_locked;
  const asSeen = (ifStatus ?? punch.status) === punch.status;
  if (asSeen && reviewSteps(punch).includes(decision)) return undefined;
  return reviewRefusals[
    decision === 'undo' ? 'not_reviewed' : 'already_reviewed'
  ];
}

/** Decides those of the punches that can be decided, and says why not for each of the others. */
async function decide(
  tx: Db,
  deciding: Deciding,
): Promise<Map<string, RefusalKind | undefined>> {
  const { reviewer, ids, decision, now } = deciding;
  const company = await loadCompany(tx, reviewer.companyId);
  const obstacles = new Map<string, RefusalKind | undefined>(
    ids.map(id => [id, commonRefusals.not_found]),
  );
  const asked = await loadCases(
    tx,
    company,
    reviewer,
    await punchesByIds(tx, company.id, ids),
  );
  for (const one of asked)
    obstacles.set(one.punch.id, obstacleTo(deciding, one, company));
  const cases = asked.filter(({ punch }) => !obstacles.get(punch.id));
  const rowsOf = (some: Case[]) => some.map(({ row }) => row);

  const undoing = decision === 'undo';
  const reason = deciding.reason ?? undefined;
  const review = {
    reviewedAt: undoing ? null : now,
    reviewReason: reason ?? null,
  };
  for (const [status, some] of groupBy(cases, ({ punch }) =>
    statusAfter(decision, punch),
  ))
    await changePunches(tx, company, rowsOf(some), { status, ...review }, now);
  await updateEvidence(
    tx,
    company.id,
    cases.map(({ punch }) => punch.id),
    {
      reviewerId: undoing ? null : reviewer.id,
    },
  );
  await applyAccepts(
    tx,
    company.id,
    rowsOf(cases.filter(({ punch }) => !flaggedForPlaceAlone(punch.flags))),
  );
  // A selfie or a phone that is doubted now may have taught the template.
  if (decision !== 'accept')
    await setLearned(
      tx,
      company.id,
      cases.map(({ owner }) => owner.id),
      null,
    );
  await tellOwners(tx, company, rowsOf(cases), NOTICES[decision], reason);
  await auditAll(
    tx,
    reviewer,
    cases.map(({ punch, owner }) => ({
      action: `punch.${decision}`,
      subjectId: punch.id,
      employeeIds: [owner.id],
      before: { status: punch.status },
      after: { status: statusAfter(decision, punch) },
      detail: {
        name: owner.fullName,
        date: punch.workDate,
        flags: punch.flags,
        reason,
        ...(owner.id === reviewer.id && { ownPunch: true }),
      },
    })),
  );
  return obstacles;
}

export async function reviewOne(
  tx: Db,
  reviewer: User,
  id: string,
  decision: Decision,
  now: Instant,
): Promise<Punch> {
  const { companyId } = reviewer;
  const obstacles = await decide(tx, { ...decision, reviewer, ids: [id], now });
  const obstacle = obstacles.get(id);
  if (obstacle) throw new Refusal(obstacle);
  const [punch] = await punchesByIds(tx, companyId, [id]);
  return toPunch(await loadCompany(tx, companyId), orNotFound(punch));
}

export const reviewTask = defineTask('review-punches', decide);

export async function reviewMany(
  db: Database,
  { id, companyId, role }: User,
  punchIds: string[],
  { decision, reason, ifStatus }: Review,
  now: Instant,
): Promise<ReviewOutcome> {
  const reviewer = { id, companyId, role };
  const steps = chunksOf([...new Set(punchIds)], PUNCHES_PER_STEP).map(ids => ({
    reviewer,
    ids,
    decision,
    reason,
    ifStatus,
    now,
  }));
  const outcomes = (await runTask(db, reviewTask, companyId, steps)).flatMap(
    step => [...step],
  );
  return {
    reviewed: outcomes.flatMap(([punchId, obstacle]) =>
      obstacle ? [] : [punchId],
    ),
    skipped: outcomes.flatMap(([punchId, obstacle]) =>
      obstacle ? [{ id: punchId, code: obstacle.code }] : [],
    ),
  };
}

/** Moves the punches of some dates whose flags nobody has decided. No phone gains or loses trust by it. */
function movingFlags(
  from: Punch['status'],
  to: Punch['status'],
  action: AuditAction,
) {
  return async (
    tx: Db,
    company: Company,
    author: Author,
    range: DateRange,
    now: Instant,
  ): Promise<number> => {
    const punches = (await unreviewedIn(tx, company.id, range)).filter(
      punch => punch.status === from,
    );
    const count = punches.length;
    if (count === 0) return 0;
    await changePunches(tx, company, punches, { status: to }, now);
    await audit(tx, author, action, null, { ...range, count });
    return count;
  };
}

/** For a month that is closed with the override. */
export const acceptFlagsIn = movingFlags(
  'flagged',
  'valid',
  'punch.accept_remaining',
);

/** Undoes that, for a month whose lock is gone from `company`. */
export const restoreFlagsIn = movingFlags(
  'valid',
  'flagged',
  'punch.review_again',
);
