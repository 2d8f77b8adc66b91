import {
  Timeline,
  datesIn,
  dayOn,
  onPayroll,
  overtimeDayType,
  payrollFigures,
  withPlainDays,
  withoutActivity,
  type Instant,
  type PayrollFigures,
} from '@attendance/rules';
import type { Db } from '../database/database';
import { groupBy } from '../database/prepared';
import { loadSchedules } from '../days/ledger';
import { toDay } from '../days/read';
import { found } from '../http/refusal';
import type { Person } from '../people/person';
import type { Period } from './period';
import { otherDaysIn, plainDayTallies } from './tally-queries';

/**
 * Sums people's days, in the order given, with undefined for someone who is
 * not on the month's payroll. The stored days must be settled first.
 */
export async function tallyFigures(
  db: Db,
  { company, range, lock }: Period,
  people: readonly Person[],
  now: Instant,
): Promise<(PayrollFigures | undefined)[]> {
  if (people.length === 0) return [];
  const slice = { companyId: company.id, ...range };
  const tallies = await plainDayTallies(db, {
    ...slice,
    ids: people.map(person => person.id),
  });
  const ids = tallies
    .filter(tally => tally.storedDays > tally.presentDays)
    .map(tally => tally.employeeId);
  const others = groupBy(
    ids.length > 0 ? await otherDaysIn(db, { ...slice, ids }) : [],
    row => row.employeeId,
  );
  const tallyOf = new Map(tallies.map(tally => [tally.employeeId, tally]));
  const schedules = await loadSchedules(db, company, people, range);
  const dates = datesIn(range).map(date => ({
    date,
    bit: 1 << (Number(date.slice(8)) - 1),
  }));

  return people.map((person, index) => {
    const schedule = found(schedules[index]);
    const tally = tallyOf.get(person.id);
    const rosterAlone = new Timeline(
      withoutActivity(schedule),
      lock?.closedAt ?? now,
    );
    const days = dates
      .filter(({ bit }) => ((tally?.dayBits ?? 0) & bit) === 0)
      .map(({ date }) => {
        const row = others.get(person.id)?.find(each => each.date === date);
        return row ? toDay(row) : dayOn(rosterAlone, date);
      });
    if (!tally?.presentDays && !onPayroll(person, days, range))
      return undefined;
    const figures = payrollFigures(days, date =>
      overtimeDayType(schedule, date, range),
    );
    return tally ? withPlainDays(figures, tally) : figures;
  });
}
