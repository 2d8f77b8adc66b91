import {
  addDays,
  datesIn,
  planFor,
  shortenedOvertime,
  spanOf,
  widen,
  type DateRange,
  type Instant,
  type LocalDate,
} from '@attendance/rules';
import { changedComingDates } from '../../days/assignments';
import { loadSchedules } from '../../days/ledger';
import type { Company } from '../../organisation/company/company';
import {
  HR,
  notify,
  notifyAll,
  type NewNotice,
} from '../../organisation/events/publish';
import { loadPeople, type Person } from '../../organisation/people/person';
import type { Database } from '../../platform/database/database';
import { chunksOf } from '../../platform/database/prepared';
import { orNotFound } from '../../platform/refusal';
import { giveWay } from '../../platform/tasks/give-way';
import { idsWithOvertimeIn } from './queries';
import { someNames, staffWithSchedules } from './staff';
import { standingRequestsBy } from './time-away';

/** How far people are looked ahead for, from today or from the start of a lasting change. */
const DAYS_TOLD_OF = 31;

/** One notice for each person whose coming shifts are no longer the same. */
export async function tellOfNewShifts(
  db: Database,
  before: Company,
  after: Company,
  ranges: DateRange[],
  now: Instant,
): Promise<void> {
  const today = after.today(now);
  const dates = ranges
    .flatMap(({ from, to }) => {
      const first = from > today ? from : today;
      const horizon = addDays(from === to ? today : first, DAYS_TOLD_OF);
      return datesIn({ from: first, to: to < horizon ? to : horizon });
    })
    .sort();
  if (dates.length === 0) return;
  const code =
    dates.length === 1 ? 'schedule_day_changed' : 'schedule_changed_from';
  for await (const batch of staffWithSchedules(
    db.read,
    after,
    spanOf(dates),
    today,
  )) {
    const notices = batch.flatMap(([{ id }, schedule]) => {
      const old = { ...schedule, calendar: before };
      const from = dates.find(
        date =>
          changedComingDates(old, schedule, [date], now).length > 0 &&
          (planFor(old, date).shift ?? planFor(schedule, date).shift),
      );
      if (!from) return [];
      const notice: NewNotice = {
        code,
        values: { from },
        link: { to: 'schedule', id: from },
      };
      return { to: [id], notice };
    });
    if (notices.length > 0)
      await db.write({ companyId: after.id }, tx =>
        notifyAll(tx, after.id, notices),
      );
  }
}

/** One notice to HR where new hours or working days take hours from approved overtime. */
export async function tellOfShortenedOvertime(
  db: Database,
  before: Company,
  after: Company,
  changed: DateRange,
): Promise<void> {
  const range = widen(changed, 1);
  const affected: Person[] = [];
  const dates: LocalDate[] = [];
  for (const ids of chunksOf(
    await idsWithOvertimeIn(db.read, after.id, range),
    64,
  )) {
    const people = await loadPeople(db.read, after.id, ids);
    const schedules = await loadSchedules(db.read, after, people, range, 1);
    const requests = await standingRequestsBy(db.read, after.id, people, range);
    for (const [index, person] of people.entries()) {
      const schedule = orNotFound(schedules[index]);
      const shortened = shortenedOvertime(
        requests.get(person.id) ?? [],
        { ...schedule, calendar: before },
        schedule,
      );
      if (shortened.length > 0) affected.push(person);
      dates.push(...shortened.map(({ date }) => date));
    }
    await giveWay();
  }
  if (dates.length === 0) return;
  await db.write({ companyId: after.id }, tx =>
    notify(tx, after.id, [HR], {
      code: 'overtime_shortened',
      values: { names: someNames(affected), from: spanOf(dates).from },
      link: { to: 'months' },
    }),
  );
}
