import type {
  RequestBriefing,
  RequestImpact,
  RequestPeriod,
  RequestPreview,
  WorkDay,
} from '@attendance/contract';
import {
  claimedHours,
  costIn,
  isLeave,
  leaveCosts,
  needsAttachment,
  overtimeLoad,
  planFor,
  sumDays,
  toIso,
  weekAround,
  type Instant,
  type LocalDate,
  type RequestStatus,
} from '@attendance/rules';
import type { Caller } from '../../organisation/accounts/callers';
import type { Database, Db } from '../../platform/database/database';
import { readDays, toDayView } from '../../days/read';
import { orNotFound } from '../../platform/refusal';
import {
  loadPerson,
  type PersonInCompany,
} from '../../organisation/people/person';
import { punchesOf } from '../clocking/punches/queries';
import { toPunch } from '../clocking/punches/views';
import { openRequest } from './access';
import { assess, balancesFor, columnsOf, type Asked } from './checks';
import { teamLeavePage } from './list-queries';
import type { RequestRow } from './queries';
import { newChain } from './service';
import { may } from '../../organisation/permissions/permissions';
import { standingRequests } from '../../days/leave/queries';
import { claimOf, scheduleOf } from '../../days/leave/claims';

const MOST_COLLEAGUES = 100;

async function impactOf(
  db: Db,
  owner: PersonInCompany,
  asked: Asked,
  status: RequestStatus,
): Promise<RequestImpact> {
  if (status === 'rejected' || status === 'cancelled')
    return { balances: [], overtime: null };
  const claim = claimOf(asked);
  if (claim.type === 'overtime') {
    const week = weekAround(claim.from);
    const standing = await standingRequests(db, {
      companyId: owner.company.id,
      employeeId: owner.person.id,
      ...week,
    });
    const claims = [
      claim,
      ...standing.filter(row => row.id !== asked.id).map(claimOf),
    ];
    return {
      balances: [],
      overtime: overtimeLoad(
        await scheduleOf(db, owner, week),
        claim.from,
        claims,
      ),
    };
  }
  const costs =
    status === 'pending'
      ? leaveCosts(await scheduleOf(db, owner, claim), claim)
      : [];
  const balances = (await balancesFor(db, owner, asked)).map(balance => {
    const cost = costIn(balance.year, costs);
    return { ...balance, cost, after: balance.remaining - cost };
  });
  return { balances, overtime: null };
}

/** What sending would do. It refuses as sending would, the attachment aside. */
export async function previewRequest(
  db: Db,
  caller: Caller,
  period: RequestPeriod,
  replaces: string | undefined,
  now: Instant,
): Promise<RequestPreview> {
  const owner = await loadPerson(db, caller.companyId, caller.id);
  const asked = { id: replaces ?? '', ...(await columnsOf(db, owner, period)) };
  const { costs, kind } = await assess(db, owner, asked, 'sending', now);
  const { chains, steps } = await newChain(db, owner, now);
  const days = sumDays(costs);
  return {
    ...(await impactOf(db, owner, asked, 'pending')),
    days,
    hours: claimedHours([claimOf(asked)]),
    attachmentRequired: needsAttachment(period.type, days, kind),
    chain: steps.map(step => chains.openLevel(step)),
  };
}

export async function briefingOn(
  db: Db,
  caller: Caller,
  id: string,
  now: Instant,
): Promise<RequestBriefing> {
  const { row, owner } = await openRequest(db, caller, id, now);
  const impact = await impactOf(db, owner, row, row.status);
  if (isLeave(row.type)) {
    // A deputy or a higher manager may read this request, but not the rest of its team's.
    const wanted =
      row.status === 'pending' &&
      caller.id !== row.employeeId &&
      may(caller, 'attendance.read', owner.person);
    return {
      ...impact,
      punches: [],
      othersOff: wanted ? await othersOff(db, owner, row) : null,
    };
  }
  const punches = (await punchesOf(db, owner.person, claimOf(row))).map(
    punch => {
      const { type, at, timeZone, status } = toPunch(owner.company, punch);
      return { type, at, timeZone, status };
    },
  );
  return { ...impact, punches, othersOff: null };
}

/** The team is those under the same manager, or with no manager, the branch. */
async function othersOff(
  db: Db,
  { person }: PersonInCompany,
  row: RequestRow,
): Promise<RequestBriefing['othersOff']> {
  const { companyId, managerId, branchId } = person;
  const team = managerId
    ? { companyId, managerId }
    : { companyId, branchId: branchId ?? undefined };
  const { items } = await teamLeavePage(db, team, claimOf(row), {
    limit: MOST_COLLEAGUES,
  });
  return items
    .filter(({ employeeId }) => employeeId !== person.id)
    .map(({ employeeName, fromDate: start, toDate: end, status }) => ({
      employeeName,
      start,
      end,
      status,
    }));
}

export async function workDayOf(
  db: Database,
  caller: Caller,
  date: LocalDate,
  now: Instant,
): Promise<WorkDay> {
  const owner = await loadPerson(db.read, caller.companyId, caller.id);
  const range = { from: date, to: date };
  const [days] = await readDays(db, owner.company, [owner.person], range, now);
  const { shift } = planFor(await scheduleOf(db.read, owner, range), date);
  return {
    day: toDayView(owner.company, orNotFound(days?.[0])),
    shift: shift && { start: toIso(shift.start), end: toIso(shift.end) },
  };
}
