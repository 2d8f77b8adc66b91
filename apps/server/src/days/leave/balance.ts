import {
  balanceRefusals,
  requestRefusals,
  type StatementEntry,
  type BalanceStatement,
} from '@attendance/contract';
import {
  costIn,
  dateAt,
  leaveShortfall,
  leaveYear,
  spanOf,
  sumDays,
  waitsUntil,
  yearRange,
  type DateCost,
  type DateRange,
} from '@attendance/rules';
import type { PersonInCompany } from '../../organisation/people/person';
import type { Db } from '../../platform/database/database';
import { Refusal } from '../../platform/refusal';
import { loadLeaveBook, type LeaveBook } from './balance-book';

function entry(
  kind: StatementEntry['kind'],
  days: number,
  range: DateRange,
  id: string = kind,
): StatementEntry {
  return { id, kind, days, ...range, reason: null, byName: null };
}

function requestEntries(
  book: LeaveBook,
  kind: 'used' | 'pending',
  year: number,
): StatementEntry[] {
  const { from, to } = yearRange(year);
  return book.requests
    .filter(row => (row.status === 'pending') === (kind === 'pending'))
    .filter(row => row.fromDate <= to && row.toDate >= from)
    .map(({ id, fromDate, toDate }) => {
      const costs = book[kind].filter(({ requestId }) => requestId === id);
      return entry(
        kind,
        0 - costIn(year, costs),
        { from: fromDate, to: toDate },
        id,
      );
    });
}

/** A year's annual leave as it stands today and the lines that explain it, leaving out the pending request `except`. */
export async function balanceOf(
  db: Db,
  owner: PersonInCompany,
  year: number,
  except?: string,
): Promise<BalanceStatement> {
  const zone = owner.company.zoneOf(owner.person.branchId);
  const today = dateAt(Date.now(), zone);
  const range = yearRange(year);
  const book = await loadLeaveBook(db, owner, range, except);
  const { allowance, months, carried, unusedCarry, lapsesAfter, used } =
    leaveYear(book.account, year, book.used);
  const carriedFor = { from: range.from, to: lapsesAfter ?? range.to };
  const lapsed = today > carriedFor.to ? unusedCarry : 0;
  const granted = [
    entry('allowance', allowance, range),
    ...[
      entry('carried', carried, carriedFor),
      entry('lapsed', -lapsed, carriedFor),
    ].filter(({ days }) => days),
    ...book.adjustments
      .filter(adjustment => adjustment.year === year)
      .map(({ id, days, at, reason, byName }) => ({
        ...entry('adjustment', days, spanOf([dateAt(at, zone)]), id),
        reason,
        byName,
      })),
  ];
  const entitled = sumDays(granted);
  const soonest = spanOf([today, range.from, owner.person.joinDate]).to;
  return {
    year,
    entitled,
    used,
    pending: costIn(year, book.pending),
    remaining: entitled - used,
    history: [
      ...granted,
      ...requestEntries(book, 'used', year),
      ...requestEntries(book, 'pending', year),
    ],
    months,
    lapsing:
      unusedCarry > lapsed ? { days: unusedCarry, after: carriedFor.to } : null,
    usableFrom: waitsUntil(book.account, soonest) ?? null,
  };
}

/**
 * Refuses annual leave that the policy or a year's balance does not allow. At its final approval only
 * approved leave counts beside it: if a balance has shrunk, the first to be approved gets what is left.
 */
export async function assertLeaveFits(
  db: Db,
  owner: PersonInCompany,
  { id, costs }: { id: string; costs: readonly DateCost[] },
  { besidePending }: { besidePending: boolean },
): Promise<void> {
  if (costs.length === 0) return;
  const { account, used, pending } = await loadLeaveBook(
    db,
    owner,
    spanOf(costs.map(({ date }) => date)),
    id,
  );
  const date = costs.map(cost => waitsUntil(account, cost.date)).find(Boolean);
  if (date) throw new Refusal(balanceRefusals.waiting_time, { date });

  const short = leaveShortfall(
    account,
    besidePending ? [...used, ...pending] : used,
    costs,
  );
  if (!short) return;
  const { year } = short;
  const days = costIn(year, costs);
  throw days > 0
    ? new Refusal(requestRefusals.balance, {
        year,
        days,
        available: Math.max(0, days - short.days),
      })
    : new Refusal(balanceRefusals.carried_away, { year });
}
