import type { DayView } from '@attendance/contract';
import {
  Timeline,
  datesIn,
  dayOn,
  hoursOn,
  toIso,
  totalsOf,
  valueOn,
  withoutActivity,
  type DateRange,
  type Day,
  type Instant,
  type Zone,
} from '@attendance/rules';
import type { Company } from '../organisation/company/company';
import type { Database, Db } from '../platform/database/database';
import { groupBy } from '../platform/database/prepared';
import { orNotFound } from '../platform/refusal';
import type { Person } from '../organisation/people/person';
import { finishRecounts, recountDays } from './catch-up';
import { loadSchedules } from './ledger';
import { daysIn } from './queries';
import { toDay } from './rows';

/**
 * Every day of `range` for up to a few hundred people, in the order given: the
 * stored ones, and the rest from the roster. A closed month stands as it was at its close.
 */
async function storedDays(
  db: Db,
  company: Company,
  people: readonly Person[],
  range: DateRange,
  now: Instant,
): Promise<Day[][]> {
  if (people.length === 0) return [];
  const ids = people.map(person => person.id);
  const rows = groupBy(
    await daysIn(db, { companyId: company.id, ids, ...range }),
    row => row.employeeId,
  );
  const schedules = await loadSchedules(db, company, people, range);
  const dates = datesIn(range).map(date => ({
    date,
    asOf: company.lockOn(date)?.closedAt ?? now,
  }));
  return people.map((person, index) => {
    const stored = new Map(rows.get(person.id)?.map(row => [row.date, row]));
    let empty: Timeline | undefined;
    return dates.map(({ date, asOf }) => {
      const row = stored.get(date);
      if (row) return toDay(row);
      if (empty?.now !== asOf)
        empty = new Timeline(
          withoutActivity(orNotFound(schedules[index])),
          asOf,
        );
      return dayOn(empty, date);
    });
  });
}

/** `storedDays`, after recounting any that are stale. Not for use inside a transaction. */
export async function readDays(
  db: Database,
  company: Company,
  people: readonly Person[],
  range: DateRange,
  now: Instant,
): Promise<Day[][]> {
  const ids = people.map(person => person.id);
  await finishRecounts(db, now, { companyId: company.id, range, ids });
  const days = await storedDays(db.read, company, people, range, now);
  const outdated = people.flatMap(({ id: employeeId }, index) =>
    orNotFound(days[index])
      .filter(
        ({ changesAt, date }) =>
          changesAt !== null && changesAt < now && !company.lockOn(date),
      )
      .map(({ date }) => ({ employeeId, date })),
  );
  if (outdated.length === 0) return days;
  await recountDays(db, company.id, outdated, now);
  return storedDays(db.read, company, people, range, now);
}

/** The clock on which a day's times are shown. */
export function zoneOfDay(
  company: Company,
  day: Pick<Day, 'branchId' | 'tripZone'>,
): Zone {
  return day.tripZone ?? company.zoneOf(day.branchId);
}

export function toDayView(company: Company, day: Day): DayView {
  const { date, shiftId, firstIn, lastOut } = day;
  const shift = company.shifts.get(shiftId ?? '');
  return Object.assign(totalsOf([day]), {
    date,
    status: day.status,
    employed: day.employed,
    timeZone: zoneOfDay(company, day),
    shiftId,
    shiftName: shift?.name ?? null,
    shiftHours: shift ? hoursOn(valueOn(shift.times, date), date) : null,
    firstIn: firstIn === null ? null : toIso(firstIn),
    lastOut: lastOut === null ? null : toIso(lastOut),
    leave: day.leave,
    doubts: day.doubts,
    confirmed: day.confirmed,
    corrected: day.corrected,
  });
}
