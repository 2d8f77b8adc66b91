import type { ChangeEffect } from '@attendance/contract';
import {
  addDays,
  datesIn,
  dayOn,
  employedOn,
  totalsOf,
  type DateRange,
  type Day,
  type Instant,
} from '@attendance/rules';
import { loadLedger, timelineOf } from '../../days/ledger';
import { countWorkedDays } from '../../days/worked';
import type { PersonInCompany } from '../../organisation/people/person';
import type { Db } from '../../platform/database/database';
import { redate, type PersonChange } from './dating';

/** As far ahead as approved leave is looked for. */
const DAYS_AHEAD = 366;

/** What counts for a person in those of the ranges in which they are employed. */
export async function countedIn(
  db: Db,
  { company, person }: PersonInCompany,
  ranges: readonly DateRange[],
  now: Instant,
): Promise<ChangeEffect['dropped']> {
  const horizon = addDays(company.today(now), DAYS_AHEAD);
  const days: Day[] = [];
  for (const { from, to } of ranges) {
    const range = {
      from: from > company.startsOn ? from : company.startsOn,
      to: to < horizon ? to : horizon,
    };
    if (range.from > range.to || !employedOn(person, from)) continue;
    const timeline = timelineOf(
      await loadLedger(db, company, person, range),
      now,
    );
    days.push(...datesIn(range).map(date => dayOn(timeline, date)));
  }
  const { absentDays, leaveDays, overtimeHours } = totalsOf(days);
  const workedDays = days.filter(
    day => day.presentDays || (day.firstIn ?? day.lastOut),
  ).length;
  return { workedDays, absentDays, leaveDays, overtimeHours };
}

export async function effectOf(
  db: Db,
  owner: PersonInCompany,
  change: PersonChange,
  now: Instant,
): Promise<ChangeEffect> {
  const { company } = owner;
  const {
    person,
    moved,
    rescheduledFrom: from,
  } = redate(company, owner.person, change, now);
  const worked = from
    ? await countWorkedDays(db, company, { from, employeeId: person.id })
    : undefined;
  return {
    recountedDays: worked?.days ?? 0,
    dropped: await countedIn(db, owner, moved, now),
    addedAbsences: (await countedIn(db, { company, person }, moved, now))
      .absentDays,
  };
}
