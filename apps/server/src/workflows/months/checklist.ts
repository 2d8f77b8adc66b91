import {
  UNSETTLED_SHOWN,
  UnsettledKind,
  type Checklist,
  type ChecklistGroup,
  type UnsettledGroup,
  type UnsettledItem,
} from '@attendance/contract';
import {
  datesIn,
  isUnpaidHolidayWork,
  valueOn,
  type Employment,
  type Instant,
} from '@attendance/rules';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { recountOutdatedDays } from '../../days/catch-up';
import { unsettledIn as unsettledOnTerminals } from '../../features/terminals/unsettled';
import type { Database, Db } from '../../platform/database/database';
import { groupBy } from '../../platform/database/prepared';
import { untilTasksEnd } from '../../platform/tasks/tasks';
import {
  approvedOvertimeOn,
  flaggedPunchesIn,
  notableDaysOn,
  pendingRequestsIn,
  type Undecided,
} from './checklist-queries';
import type { Period } from './period';
import { lastDateIsOpen } from './running';

const groupOf = (
  kind: UnsettledKind,
  items: UnsettledItem[],
): UnsettledGroup => ({
  kind,
  count: items.length,
  items,
});

function atTheirBranch({ terms, ...item }: Undecided): UnsettledItem {
  const history = JSON.parse(terms) as Employment['terms'];
  return { ...item, branchId: valueOn(history, item.date).branchId };
}

/** What waits for someone's decision. It is quick enough to ask again under the close's lock. */
export async function undecidedIn(
  db: Db,
  { company, range }: Period,
  now: Instant,
): Promise<UnsettledGroup[]> {
  const pending = await pendingRequestsIn(db, company.id, range);
  const flagged = await flaggedPunchesIn(db, company.id, range);
  return [
    groupOf('pending_requests', pending.map(atTheirBranch)),
    groupOf('flagged_punches', flagged.map(atTheirBranch)),
    ...(await unsettledOnTerminals(db, company, range, now)),
  ].filter(group => group.count > 0);
}

/** Goes through the stored days, one date to a turn. A day that HR has marked as right is settled. */
async function faultyDays(
  db: Db,
  { company, range }: Period,
): Promise<{ groups: UnsettledGroup[]; someoneIn: boolean }> {
  const incomplete: UnsettledItem[] = [];
  const doubtful: UnsettledItem[] = [];
  const uncovered: UnsettledItem[] = [];
  const onHoliday: UnsettledItem[] = [];
  let someoneIn = false;
  for (const date of datesIn(range)) {
    const on = { companyId: company.id, date };
    const all = Number(company.holidays.some(holiday => holiday.date === date));
    const days = await notableDaysOn(db, { ...on, all });
    const overtimeOf = groupBy(
      days.some(day => day.uncoveredOvertime)
        ? await approvedOvertimeOn(db, on)
        : [],
      request => request.employeeId,
    );
    for (const day of days) {
      const { employeeId, name, branchId } = day;
      const item = { id: null, employeeId, name, date, branchId };
      const holiday = company.holidayOn(date, branchId) ?? null;
      if (day.status === 'working') someoneIn = true;
      if (day.confirmed) continue;
      if (day.status === 'incomplete') incomplete.push(item);
      if (day.doubts) doubtful.push(item);
      if (isUnpaidHolidayWork(day, { holiday })) onHoliday.push(item);
      for (const start of JSON.parse(
        day.uncoveredOvertime ?? '[]',
      ) as Instant[]) {
        const request = overtimeOf
          .get(employeeId)
          ?.find(({ startAt }) => startAt === start);
        uncovered.push({ ...item, id: request?.id ?? null });
      }
    }
    await nextTurn();
  }
  const groups = [
    groupOf('incomplete_days', incomplete),
    groupOf('doubtful_days', doubtful),
    groupOf('uncovered_overtime', uncovered),
    groupOf('holiday_work', onHoliday),
  ];
  return { groups: groups.filter(group => group.count > 0), someoneIn };
}

const sortKey = ({ date, name, employeeId, id }: UnsettledItem): string =>
  `${date} ${name.toLowerCase()} ${employeeId} ${id}`;

function byDateAndName(group: UnsettledGroup): UnsettledGroup {
  const items = group.items
    .map(item => ({ item, key: sortKey(item) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1));
  return { ...group, items: items.map(({ item }) => item) };
}

/** Every item of every kind that has one, once no change is half made. */
export async function unsettledIn(
  db: Database,
  period: Period,
  now: Instant,
): Promise<{ groups: UnsettledGroup[]; someoneIn: boolean }> {
  const companyId = period.company.id;
  await untilTasksEnd(db, companyId);
  await recountOutdatedDays(db, now, { companyId, range: period.range });
  const { groups, someoneIn } = await faultyDays(db.read, period);
  const order = ({ kind }: UnsettledGroup): number =>
    UnsettledKind.options.indexOf(kind);
  return {
    someoneIn,
    groups: [...groups, ...(await undecidedIn(db.read, period, now))]
      .sort((a, b) => order(a) - order(b))
      .map(byDateAndName),
  };
}

export function toChecklistGroup({
  kind,
  count,
  items,
}: UnsettledGroup): ChecklistGroup {
  const byBranch: Record<string, number> = {};
  for (const { branchId, scans = 1 } of items)
    if (branchId) byBranch[branchId] = (byBranch[branchId] ?? 0) + scans;
  return { kind, count, byBranch, items: items.slice(0, UNSETTLED_SHOWN) };
}

export async function readChecklist(
  db: Database,
  period: Period,
  now: Instant,
): Promise<Checklist> {
  const { groups, someoneIn } = await unsettledIn(db, period, now);
  return {
    running: someoneIn || (await lastDateIsOpen(db.read, period, now)),
    unsettled: groups.map(toChecklistGroup),
  };
}
