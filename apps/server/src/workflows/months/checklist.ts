import {
  UNSETTLED_SHOWN,
  UnsettledKind,
  type Checklist,
  type UnsettledGroup,
} from '@attendance/contract';
import {
  addDays,
  dateAt,
  datesIn,
  isUnpaidHolidayWork,
  planFor,
  punchesCover,
  windowFor,
  type Instant,
  type Span,
} from '@attendance/rules';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Database, Db } from '../../platform/database/database';
import { groupBy } from '../../platform/database/prepared';
import { loadSchedules } from '../../days/ledger';
import { recountOutdatedDays } from '../../days/read';
import { orNotFound } from '../../platform/refusal';
import { loadPeople } from '../../organisation/people/person';
import { pendingRequestsIn } from '../../features/requests/queries';
import { unsettledIn as unsettledOnTerminals } from '../../features/terminals/unsettled';
import {
  approvedOvertimeIn,
  flaggedPunchesIn,
  notableDaysOn,
  type ApprovedOvertime,
  type Loose,
} from './checklist-queries';
import { staffInTurns } from './figures';
import type { Period } from './period';

/** No window of a date outlasts the second day after it. */
const WINDOW_REACH_DAYS = 2;

const toSpan = ({ startAt, endAt }: ApprovedOvertime): Span => ({
  start: orNotFound(startAt),
  end: orNotFound(endAt),
});

async function toGroup(
  db: Db,
  { company }: Period,
  kind: UnsettledKind,
  things: Loose[],
): Promise<UnsettledGroup> {
  const shown = things
    .sort((a, b) => a.date.localeCompare(b.date))
    .slice(0, UNSETTLED_SHOWN);
  const people = await loadPeople(
    db,
    company.id,
    shown.map(thing => thing.employeeId),
  );
  const items = shown.map(({ id, employeeId, date }) => {
    const name = orNotFound(
      people.find(person => person.id === employeeId),
    ).fullName;
    return { id, employeeId, name, date };
  });
  return { kind, count: things.length, items };
}

/** What waits for someone's decision. It is quick enough to ask again under the close's lock. */
export async function undecidedIn(
  db: Db,
  period: Period,
  now: Instant,
): Promise<UnsettledGroup[]> {
  const { company, range } = period;
  const pending = await pendingRequestsIn(db, company.id, range);
  const groups = [
    await toGroup(
      db,
      period,
      'pending_requests',
      pending.map(({ id, employeeId, fromDate }) => ({
        id,
        employeeId,
        date: fromDate,
      })),
    ),
    await toGroup(
      db,
      period,
      'flagged_punches',
      await flaggedPunchesIn(db, company.id, range),
    ),
    ...(await unsettledOnTerminals(db, company, range, now)),
  ];
  return groups.filter(group => group.count > 0);
}

/** Goes through the stored days, one date to a turn. */
async function faultyDays(
  db: Db,
  period: Period,
  overtime: ApprovedOvertime[],
): Promise<{ groups: UnsettledGroup[]; someoneIn: boolean }> {
  const { company, range } = period;
  const overtimeByDate = groupBy(overtime, each => each.date);
  const faults = {
    incomplete_days: [] as Loose[],
    uncovered_overtime: [] as Loose[],
    holiday_work: [] as Loose[],
  };
  let someoneIn = false;
  for (const date of datesIn(range)) {
    const all = Number(company.holidays.some(holiday => holiday.date === date));
    const approved = groupBy(
      overtimeByDate.get(date) ?? [],
      each => each.employeeId,
    );
    for (const day of await notableDaysOn(db, {
      companyId: company.id,
      date,
      all,
    })) {
      const thing = { id: null, employeeId: day.employeeId, date };
      const holiday = company.holidayOn(date, day.branchId) ?? null;
      const uncovered = approved
        .get(day.employeeId)
        ?.filter(each => !punchesCover(day, toSpan(each)));
      if (day.status === 'working') someoneIn = true;
      if (day.status === 'incomplete') faults.incomplete_days.push(thing);
      if (isUnpaidHolidayWork(day, { holiday }))
        faults.holiday_work.push(thing);
      faults.uncovered_overtime.push(...(uncovered ?? []));
    }
    await nextTurn();
  }
  const groups: UnsettledGroup[] = [];
  for (const [kind, things] of Object.entries(faults)) {
    if (things.length > 0)
      groups.push(await toGroup(db, period, UnsettledKind.parse(kind), things));
  }
  return { groups, someoneIn };
}

/** Whether a punch made now or later could still fall on the month's last date, for anyone. */
async function lastDateIsOpen(
  db: Db,
  { company, range }: Period,
  overtime: ApprovedOvertime[],
  now: Instant,
): Promise<boolean> {
  const last = range.to;
  if (company.today(now) <= last) return true;
  if (company.today(now) > addDays(last, WINDOW_REACH_DAYS)) return false;
  const approved = groupBy(
    overtime.filter(each => each.date === last),
    each => each.employeeId,
  );
  for await (const people of staffInTurns(db, company.id)) {
    const schedules = await loadSchedules(db, company, people, {
      from: last,
      to: last,
    });
    const open = people.some(({ id }, index) => {
      const schedule = orNotFound(schedules[index]);
      const plan = planFor(schedule, last);
      const window = windowFor(
        plan,
        planFor(schedule, addDays(last, 1)),
        approved.get(id)?.map(toSpan) ?? [],
      );
      return (
        dateAt(now, plan.zone) <= last ||
        (window !== null && now <= window.closes)
      );
    });
    if (open) return true;
  }
  return false;
}

export async function readChecklist(
  db: Database,
  period: Period,
  now: Instant,
): Promise<Checklist> {
  await recountOutdatedDays(db, now);
  const overtime = await approvedOvertimeIn(
    db.read,
    period.company.id,
    period.range,
  );
  const { groups, someoneIn } = await faultyDays(db.read, period, overtime);
  const order = ({ kind }: UnsettledGroup): number =>
    UnsettledKind.options.indexOf(kind);
  return {
    running:
      someoneIn || (await lastDateIsOpen(db.read, period, overtime, now)),
    unsettled: [...groups, ...(await undecidedIn(db.read, period, now))].sort(
      (a, b) => order(a) - order(b),
    ),
  };
}
