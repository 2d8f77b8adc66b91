import {
  Timeline,
  datesIn,
  dayOn,
  onPayroll,
  overtimeDayType,
  payrollFigures,
  planFor,
  withoutActivity,
  type Day,
  type Instant,
  type PayrollFigures,
} from '@attendance/rules';
import type { Db } from '../../platform/database/database';
import { groupBy } from '../../platform/database/prepared';
import { loadSchedules } from '../../days/ledger';
import { toDay } from '../../days/rows';
import { orNotFound } from '../../platform/refusal';
import type { Employed } from '../../organisation/people/person';
import type { Period } from './period';
import { unusualDaysIn, ordinaryDaySums } from './tally-queries';

/**
 * Sums people's days, in the order given, with undefined for someone who is
 * not on the month's payroll. The stored days must be up to date.
 */
export async function tallyFigures(
  db: Db,
  { company, range, lock }: Period,
  people: readonly Employed[],
  now: Instant,
): Promise<(PayrollFigures | undefined)[]> {
  if (people.length === 0) return [];
  const ids = people.map(person => person.id);
  const slice = { companyId: company.id, ids, ...range };
  // In this order, a day that a clock-out makes ordinary between the two reads is not missed.
  const others = groupBy(await unusualDaysIn(db, slice), row => row.employeeId);
  const tallies = await ordinaryDaySums(db, slice);
  const tallyOf = new Map(tallies.map(tally => [tally.employeeId, tally]));
  const schedules = await loadSchedules(db, company, people, range);
  const dates = datesIn(range).map(date => ({
    date,
    bit: 1 << (Number(date.slice(8)) - 1),
  }));

  return people.map((person, index) => {
    const schedule = orNotFound(schedules[index]);
    const tally = tallyOf.get(person.id);
    const rosterAlone = new Timeline(
      withoutActivity(schedule),
      lock?.closedAt ?? now,
    );
    const stored = others.get(person.id);
    const days: Day[] = [];
    for (const { date, bit } of dates) {
      if (tally && tally.dayBits & bit) continue;
      const row = stored?.find(each => each.date === date);
      if (row) days.push(toDay(row));
      // A day off on which nothing happened adds nothing.
      else if (planFor(schedule, date).working)
        days.push(dayOn(rosterAlone, date));
    }
    if (!tally && !onPayroll(person, days, range)) return undefined;
    return payrollFigures(
      days,
      date => overtimeDayType(schedule, date, range),
      tally,
    );
  });
}
