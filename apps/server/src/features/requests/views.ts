import type {
  LeaveKind,
  LeaveRequest,
  Page,
  StoredFile,
} from '@attendance/contract';
import {
  claimedHours,
  isLeave,
  isSoleHr,
  isWithdrawable,
  leaveCosts,
  spanOf,
  sumDays,
  toIso,
  type ChainStep,
  type Instant,
} from '@attendance/rules';
import { claimOf, termsOf } from '../../days/leave/claims';
import { loadSchedules } from '../../days/ledger';
import { loadCompany } from '../../organisation/company/company';
import { toStoredFile } from '../../organisation/files/service';
import { may, type User } from '../../organisation/permissions/permissions';
import type { Db } from '../../platform/database/database';
import { chunksOf } from '../../platform/database/prepared';
import { orNotFound } from '../../platform/refusal';
import { giveWay } from '../../platform/tasks/give-way';
import { Chains } from './chains';
import { kindsNamedBy, titleOf } from './kinds';
import type { ListedRow } from './list-queries';
import { attachmentsWithIds, type RequestRow } from './queries';
import { namedExchanges } from './swaps';
import { openDatesOf } from './withdrawals';

const VIEWS_AT_ONCE = 256;

interface Surroundings {
  chains: Chains;
  kinds: LeaveKind[];
  attachments: Map<string, StoredFile>;
  pendingDays: Map<string, number>;
}

async function surroundingsOf(
  db: Db,
  companyId: string,
  rows: RequestRow[],
  now: Instant,
): Promise<Surroundings> {
  const company = await loadCompany(db, companyId);
  const chains = await Chains.load(db, company, rows, now);
  const ids = rows.flatMap(row => row.attachmentRef ?? []);
  const files =
    ids.length > 0 ? await attachmentsWithIds(db, { companyId, ids }) : [];
  return {
    chains,
    kinds: await kindsNamedBy(db, companyId, rows),
    attachments: new Map(files.map(file => [file.id, toStoredFile(file)])),
    pendingDays: await pendingDays(db, chains, rows),
  };
}

/** Requests as `user` sees them, in a fixed number of queries for a page. */
export async function viewAll(
  db: Db,
  user: User,
  rows: readonly ListedRow[],
  now: Instant,
): Promise<LeaveRequest[]> {
  const views: LeaveRequest[] = [];
  for (const chunk of chunksOf(rows, VIEWS_AT_ONCE)) {
    if (views.length > 0) await giveWay();
    const surroundings = await surroundingsOf(db, user.companyId, chunk, now);
    for (const row of chunk) {
      const whole = wholeView(user, row, surroundings);
      const shown = !row.setAside && surroundings.chains.shownTo(user, row);
      const cut = shown === 'outline' ? outlineOf : ownDecisionOn;
      views.push(shown === 'whole' ? whole : cut(whole, user));
    }
  }
  return views;
}

export async function viewRequest(
  db: Db,
  user: User,
  row: RequestRow,
  now: Instant,
): Promise<LeaveRequest> {
  return orNotFound((await viewAll(db, user, [row], now))[0]);
}

export async function viewPage<Rows extends Page<RequestRow>>(
  db: Db,
  user: User,
  page: Rows,
  now: Instant,
): Promise<Omit<Rows, 'items'> & Page<LeaveRequest>> {
  return { ...page, items: await viewAll(db, user, page.items, now) };
}

/** Pending leave has no stored days, so its cost is read off today's roster. */
async function pendingDays(
  db: Db,
  chains: Chains,
  rows: RequestRow[],
): Promise<Map<string, number>> {
  const leave = rows.filter(
    row => row.status === 'pending' && isLeave(row.type),
  );
  if (leave.length === 0) return new Map();
  const range = spanOf(leave.flatMap(row => [row.fromDate, row.toDate]));
  const owners = leave.map(row => chains.person(row.employeeId));
  const schedules = await loadSchedules(db, chains.company, owners, range);
  return new Map(
    leave.map((row, index) => [
      row.id,
      sumDays(leaveCosts(orNotFound(schedules[index]), claimOf(row))),
    ]),
  );
}

function actionsOpenTo(
  user: User,
  row: RequestRow,
  chains: Chains,
  waiting: ChainStep | undefined,
): LeaveRequest['can'] {
  const person = chains.person(row.employeeId);
  const own = user.id === person.id;
  const pending = row.status === 'pending';
  const undoable =
    row.status === 'approved' &&
    openDatesOf(chains.company, claimOf(row)) !== undefined;
  const soleHr = isSoleHr(chains.organisation, user.id);
  return {
    edit: pending && own && row.withdrawsId === null,
    cancel: pending && chains.mayCancel(user, row),
    withdraw: undoable && own && isWithdrawable(row.type),
    decide: waiting?.deciderIds.includes(user.id) ?? false,
    reassign:
      pending &&
      !own &&
      waiting?.seat !== 'colleague' &&
      may(user, 'request.oversee', person),
    revoke: undoable && may(user, 'request.revoke', person, { soleHr }),
  };
}

function wholeView(
  user: User,
  row: RequestRow,
  { chains, kinds, attachments, pendingDays }: Surroundings,
): LeaveRequest {
  const { id, employeeId, attachmentRef, status, revision, revokedBy } = row;
  const { askedFrom, askedTo, entryId, entrySize } = row;
  const steps = status === 'pending' ? chains.stepsAhead(row) : [];
  const decisions = chains.decisionsOn(row);
  const decided = decisions.filter(decision => decision.revision === revision);
  return {
    id,
    employeeId,
    employeeName: chains.person(employeeId).fullName,
    ...termsOf(row, chains.zoneOf(row)),
    title: titleOf(row, kinds),
    shown: 'whole',
    colleagueName: chains.nameOf(row.colleagueId),
    exchanges: namedExchanges(chains.company, row),
    askedFor: askedFrom && askedTo ? { start: askedFrom, end: askedTo } : null,
    cancelledBy: row.cancelledBy,
    enteredBy: row.enteredBy,
    enteredByName: chains.nameOf(row.enteredBy),
    entry:
      entryId && entrySize && entrySize > 1
        ? { id: entryId, size: entrySize }
        : null,
    days: pendingDays.get(id) ?? row.days,
    hours: claimedHours([claimOf(row)]),
    reason: row.reason,
    attachmentRef,
    attachment: attachments.get(attachmentRef ?? '') ?? null,
    status,
    currentLevel: steps[0]?.level ?? Math.max(1, decided.length),
    revision,
    chain: [
      ...decided.map(decision => chains.decidedLevel(decision)),
      ...steps.map(step => chains.openLevel(step)),
    ],
    earlierDecisions: decisions
      .filter(decision => decision.revision < revision)
      .map(decision => chains.decidedLevel(decision)),
    revocation: revokedBy
      ? {
          byName: chains.person(revokedBy).fullName,
          reason: row.revokeReason ?? '',
          at: toIso(orNotFound(row.revokedAt)),
        }
      : null,
    waitingSince: row.waitingSince === null ? null : toIso(row.waitingSince),
    stuck: steps[0]?.deciderIds.length === 0,
    createdAt: toIso(row.createdAt),
    can: actionsOpenTo(user, row, chains, steps[0]),
  };
}

/** Without anything that someone else wrote or attached. */
function outlineOf(whole: LeaveRequest, user: User): LeaveRequest {
  return {
    ...whole,
    shown: 'outline',
    reason: '',
    attachmentRef: null,
    attachment: null,
    entry: null,
    chain: whole.chain.map(level =>
      level.approverId === user.id ? level : { ...level, comment: null },
    ),
    earlierDecisions: [],
    revocation: whole.revocation && { ...whole.revocation, reason: '' },
  };
}

/** For someone who has left the chain: what they decided, and nothing that came later. */
function ownDecisionOn(whole: LeaveRequest, user: User): LeaveRequest {
  const chain = whole.chain.filter(
    level => level.decision && level.approverId === user.id,
  );
  return {
    ...outlineOf(whole, user),
    shown: 'decision',
    chain,
    status: chain[0]?.decision ?? whole.status,
    currentLevel: chain[0]?.level ?? 1,
    askedFor: null,
    cancelledBy: null,
    revocation: null,
    waitingSince: null,
    stuck: false,
    can: {
      edit: false,
      cancel: false,
      withdraw: false,
      decide: false,
      reassign: false,
      revoke: false,
    },
  };
}
