import {
  commonRefusals,
  reviewRefusals,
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
import { defineTask, runTask, startTask } from '../../../platform/tasks/tasks';
import { setLearned } from '../faces/queries';
import { changePunches, tellOwners } from '../punches/changes';
import { toPunch } from '../punches/views';
import { loadCases, type Case } from './cases';
import { punchesByIds, unreviewedIn, updateEvidence } from './review-queries';
import { applyAccepts } from './trust';

const PUNCHES_PER_STEP = 64;
const FLAGS_PER_STEP = 256;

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

interface Moving {
  author: Author;
  range: DateRange;
  from: Punch['status'];
  to: Punch['status'];
  now: Instant;
}

/** Nobody has looked at these punches, so no phone gains or loses trust by them. */
const moveFlagsTask = defineTask(
  'move-flags',
  async (
    tx,
    { ids, author, range, from, to, now }: Moving & { ids: string[] },
    companyId,
  ) => {
    const company = await loadCompany(tx, companyId);
    const punches = (await punchesByIds(tx, companyId, ids)).filter(
      ({ status, reviewedAt, workDate }) =>
        status === from && reviewedAt === null && !company.lockOn(workDate),
    );
    await changePunches(tx, company, punches, { status: to }, now);
    await audit(
      tx,
      author,
      to === 'valid' ? 'punch.accept_remaining' : 'punch.review_again',
      null,
      { ...range, count: punches.length },
      {
        employeeIds: [...new Set(punches.map(punch => punch.employeeId))],
        before: { status: from },
        after: { status: to },
      },
    );
  },
);

/** Moves the punches of some dates whose flags nobody has decided. Many follow the transaction, as a task. */
function movingFlags(from: Punch['status'], to: Punch['status']) {
  return async (
    tx: Db,
    { id: companyId }: Company,
    { id }: Author,
    range: DateRange,
    now: Instant,
  ): Promise<void> => {
    const moving = { author: { id, companyId }, range, from, to, now };
    const punchIds = (await unreviewedIn(tx, companyId, range))
      .filter(punch => punch.status === from)
      .map(punch => punch.id);
    const steps = chunksOf(punchIds, FLAGS_PER_STEP).map(ids => ({
      ids,
      ...moving,
    }));
    await startTask(tx, moveFlagsTask, companyId, steps);
  };
}

/** For a month that is closed with the override. */
export const acceptFlagsIn = movingFlags('flagged', 'valid');

/** Undoes that, once the month's lock is gone. */
export const restoreFlagsIn = movingFlags('valid', 'flagged');
