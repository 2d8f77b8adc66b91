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
  leaveCosts,
  spanOf,
  sumDays,
  toIso,
  type Instant,
} from '@attendance/rules';
import type { Caller } from '../../organisation/accounts/callers';
import { loadCompany } from '../../organisation/company/company';
import type { Db } from '../../platform/database/database';
import { loadSchedules } from '../../days/ledger';
import { toStoredFile } from '../../organisation/files/service';
import { orNotFound } from '../../platform/refusal';
import { Chains } from './chains';
import { zoneOn } from './claims';
import { leaveKinds, titleOf } from './kinds';
import { attachmentsWithIds, type RequestRow } from './queries';
import { may } from '../../organisation/permissions/permissions';
import { claimOf } from '../../days/leave/claims';

interface Surroundings {
  chains: Chains;
  kinds: LeaveKind[];
  attachments: Map<string, StoredFile>;
  pendingDays: Map<string, number>;
}

/** Requests as `caller` sees them, in a fixed number of queries. */
async function viewAll(
  db: Db,
  caller: Caller,
  rows: RequestRow[],
  now: Instant,
): Promise<LeaveRequest[]> {
  if (rows.length === 0) return [];
  const { companyId } = caller;
  const chains = await Chains.load(
    db,
    await loadCompany(db, companyId),
    rows,
    now,
  );
  const ids = rows.flatMap(row => row.attachmentRef ?? []);
  const files =
    ids.length > 0 ? await attachmentsWithIds(db, { companyId, ids }) : [];
  const surroundings = {
    chains,
    kinds: rows.some(row => row.kindId) ? await leaveKinds(db, companyId) : [],
    attachments: new Map(files.map(file => [file.id, toStoredFile(file)])),
    pendingDays: await pendingDays(db, chains, rows),
  };
  return rows.map(row => toView(caller, row, surroundings));
}

export async function viewRequest(
  db: Db,
  caller: Caller,
  row: RequestRow,
  now: Instant,
): Promise<LeaveRequest> {
  return orNotFound((await viewAll(db, caller, [row], now))[0]);
}

export async function viewPage<Rows extends Page<RequestRow>>(
  db: Db,
  caller: Caller,
  page: Rows,
  now: Instant,
): Promise<Omit<Rows, 'items'> & Page<LeaveRequest>> {
  return { ...page, items: await viewAll(db, caller, page.items, now) };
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

function timesOf(
  row: RequestRow,
): Pick<LeaveRequest, 'start' | 'end' | 'workDate' | 'inAt' | 'outAt'> {
  const start = row.startAt === null ? null : toIso(row.startAt);
  const end = row.endAt === null ? null : toIso(row.endAt);
  const corrects = row.type === 'correction';
  return {
    start: start ?? end ?? row.fromDate,
    end: end ?? start ?? row.toDate,
    workDate: isLeave(row.type) ? null : row.fromDate,
    inAt: corrects ? start : null,
    outAt: corrects ? end : null,
  };
}

function toView(
  caller: Caller,
  row: RequestRow,
  { chains, kinds, attachments, pendingDays }: Surroundings,
): LeaveRequest {
  const {
    id,
    employeeId,
    type,
    kindId,
    halfDay,
    reason,
    attachmentRef,
    status,
    revision,
    revokedBy,
  } = row;
  const person = chains.person(employeeId);
  const pending = status === 'pending';
  const steps = pending ? chains.stepsAhead(row) : [];
  const decisions = chains.decisionsOn(row);
  const decided = decisions.filter(decision => decision.revision === revision);
  const own = caller.id === employeeId;
  const hr = may(caller, 'request.oversee', person);
  return {
    id,
    employeeId,
    employeeName: person.fullName,
    type,
    kindId,
    title: titleOf(row, kinds),
    ...timesOf(row),
    halfDay,
    timeZone: zoneOn({ company: chains.company, person }, row.fromDate),
    days: pendingDays.get(id) ?? row.days,
    hours: claimedHours([claimOf(row)]),
    reason,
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
    can: {
      edit: pending && own,
      decide: steps[0]?.deciderIds.includes(caller.id) ?? false,
      reassign: pending && hr && !own,
      revoke:
        status === 'approved' &&
        may(caller, 'request.revoke', person, {
          soleHr: isSoleHr(chains.organisation, caller.id),
        }),
    },
  };
}
