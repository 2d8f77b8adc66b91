import {
  requestRefusals,
  type LeaveBalance,
  type LeaveKind,
  type RequestPeriod,
} from '@attendance/contract';
import {
  claimRefusal,
  dateAt,
  dayOn,
  leaveCosts,
  overtimeDate,
  widen,
  yearsIn,
  type Claim,
  type DateCost,
  type Day,
  type Instant,
  type Schedule,
} from '@attendance/rules';
import type { Db } from '../../platform/database/database';
import { loadLedger, timelineOf } from '../../days/ledger';
import { Refusal } from '../../platform/refusal';
import { leaveKinds } from './kinds';
import { standingRequests } from '../../days/leave/queries';
import type { PersonInCompany } from '../../organisation/people/person';
import {
  type PeriodColumns,
  claimOf,
  scheduleOf,
} from '../../days/leave/claims';
import { balanceOf } from '../../days/leave/balance';

/** A request as it is stored, or would be. */
export type Asked = PeriodColumns & { id: string };

export interface Assessment {
  costs: DateCost[];
  kind: LeaveKind | undefined;
}

export async function columnsOf(
  db: Db,
  owner: PersonInCompany,
  period: RequestPeriod,
): Promise<PeriodColumns> {
  const blank = {
    type: period.type,
    startAt: null,
    endAt: null,
    halfDay: null,
    kindId: null,
  };
  const instant = (text: string | null | undefined): Instant | null =>
    text ? Date.parse(text) : null;
  switch (period.type) {
    case 'overtime': {
      const startAt = Date.parse(period.start);
      const nearby = dateAt(
        startAt,
        owner.company.zoneOf(owner.person.branchId),
      );
      const date = overtimeDate(
        await scheduleOf(db, owner, widen({ from: nearby, to: nearby }, 1)),
        startAt,
      );
      return {
        ...blank,
        fromDate: date,
        toDate: date,
        startAt,
        endAt: instant(period.end),
      };
    }
    case 'correction':
      return {
        ...blank,
        fromDate: period.workDate,
        toDate: period.workDate,
        startAt: instant(period.inAt),
        endAt: instant(period.outAt),
      };
    default:
      return {
        ...blank,
        fromDate: period.start,
        toDate: period.end,
        halfDay: period.halfDay ?? null,
        kindId: period.type === 'other' ? (period.kindId ?? null) : null,
      };
  }
}

/** The balances that annual leave draws on, without the request itself among the pending ones. */
export async function balancesFor(
  db: Db,
  owner: PersonInCompany,
  asked: Asked,
): Promise<LeaveBalance[]> {
  const balances: LeaveBalance[] = [];
  for (const year of asked.type === 'annual' ? yearsIn(claimOf(asked)) : []) {
    const { history, ...balance } = await balanceOf(db, owner, year, asked.id);
    balances.push(balance);
  }
  return balances;
}

/**
 * Refuses a request that breaks a rule. When it is sent it must fit beside the
 * pending ones. At its final approval only the approved ones count: if a balance has
 * shrunk, the first to be approved gets what is left.
 */
export async function assess(
  db: Db,
  owner: PersonInCompany,
  asked: Asked,
  stage: 'sending' | 'approving',
  now: Instant,
): Promise<Assessment> {
  const { company, person } = owner;
  const claim = claimOf(asked);
  company.assertOpen(claim);
  const sending = stage === 'sending';
  const kind = asked.kindId
    ? (await leaveKinds(db, company.id)).find(({ id }) => id === asked.kindId)
    : undefined;
  if (asked.kindId && sending && !kind?.active)
    throw new Refusal(requestRefusals.unknown_kind, {}, { field: 'kindId' });

  // Overtime can run into the work dates on either side of its own.
  const standing = await standingRequests(db, {
    companyId: company.id,
    employeeId: person.id,
    ...widen(claim, 2),
  });
  const balances = await balancesFor(db, owner, asked);
  const { schedule, day } = await scheduleAndDay(db, owner, claim, now);
  const refusal = claimRefusal(claim, {
    now,
    schedule,
    kind,
    day,
    others: standing
      .filter(
        row => row.id !== asked.id && (sending || row.status === 'approved'),
      )
      .map(row => ({ ...claimOf(row), approved: row.status === 'approved' })),
    balances: sending
      ? balances
      : balances.map(balance => ({ ...balance, pending: 0 })),
  });
  if (refusal)
    throw new Refusal(requestRefusals[refusal.reason], refusal.values);
  return { costs: leaveCosts(schedule, claim), kind };
}

async function scheduleAndDay(
  db: Db,
  owner: PersonInCompany,
  claim: Claim,
  now: Instant,
): Promise<{ schedule: Schedule; day?: Day }> {
  if (claim.type !== 'correction')
    return { schedule: await scheduleOf(db, owner, claim) };
  const ledger = await loadLedger(db, owner.company, owner.person, claim);
  return {
    schedule: ledger.schedule,
    day: dayOn(timelineOf(ledger, now), claim.from),
  };
}
