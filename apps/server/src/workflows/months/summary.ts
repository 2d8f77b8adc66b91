import type { Summary } from '@attendance/contract';
import { addDays, totalsOf, type Instant } from '@attendance/rules';
import type { Database } from '../../platform/database/database';
import { readDays, toDayView } from '../../days/read';
import { orNotFound } from '../../platform/refusal';
import type { Person } from '../../organisation/people/person';
import { punchesOf } from '../../features/clocking/punches/queries';
import { toPunch } from '../../features/clocking/punches/views';
import { payrollDays, toMonthSummary } from './figures';
import type { Period } from './period';

export async function readSummary(
  db: Database,
  period: Period,
  person: Person,
  now: Instant,
): Promise<Summary> {
  const { company, range } = period;
  const [counted] = await payrollDays(db, period, [person], now);
  const notYetJoined = {
    ...person,
    joinDate: addDays(range.to, 1),
    earlierPeriods: [],
  };
  const days =
    counted?.days ??
    orNotFound((await readDays(db, company, [notYetJoined], range, now))[0]);
  const punches = await punchesOf(db.read, person, range);
  return {
    ...toMonthSummary(period, person.id, totalsOf(days)),
    days: days.map(day => toDayView(company, day)),
    punches: punches.map(row => toPunch(company, row)),
  };
}
