// Stored days go stale in two ways: time passes, or a large change leaves its recount due.
import {
  addDays,
  type DateRange,
  type Instant,
  widen,
} from '@attendance/rules';
import { loadCompany, type Company } from '../organisation/company/company';
import { loadPeople } from '../organisation/people/person';
import type { Database, Db } from '../platform/database/database';
import { groupBy } from '../platform/database/prepared';
import type { Row } from '../platform/schema/tables';
import { giveWay } from '../platform/tasks/give-way';
import {
  anyChangedByTime,
  daysChangedByTime,
  dueRecountsIn,
  everyDueRecount,
  firstDaysOf,
  takeDueRecount,
  type DayKey,
} from './due-queries';
import { DAYS_PER_STEP, recountLater, recountNow } from './recount';

type DueRecount = Row<'dueRecounts'>;

/** What a reader needs to be up to date. Without ids, it is everyone's days. */
export interface Needed {
  companyId: string;
  range: DateRange;
  ids?: readonly string[];
}

const idsOf = (due: DueRecount): string[] =>
  JSON.parse(due.employeeIds) as string[];

const lastSteps = new WeakMap<Database, Promise<unknown>>();

/** However many readers are catching up, a punch waits behind one step at most. */
function inTurn(db: Database, step: () => Promise<void>): Promise<void> {
  const own = (lastSteps.get(db) ?? Promise.resolve()).then(step);
  lastSteps.set(db, own.then(giveWay, giveWay));
  return own;
}

function openPartsOf({ locks }: Company, range: DateRange): DateRange[] {
  const parts: DateRange[] = [];
  let { from } = range;
  for (const { fromDate, toDate } of locks) {
    if (toDate < from || fromDate > range.to) continue;
    parts.push({ from, to: addDays(fromDate, -1) });
    from = addDays(toDate, 1);
  }
  return [...parts, { from, to: range.to }].filter(
    part => part.from <= part.to,
  );
}

/** Recounts as much of it as one short transaction can, and leaves the rest due. */
function workOn(db: Database, due: DueRecount, now: Instant): Promise<void> {
  const { companyId, fromDate: from, toDate: to } = due;
  const ids = idsOf(due);
  return db.write({ companyId, employeeIds: ids }, async tx => {
    if (!(await takeDueRecount(tx, due.id))) return;
    const company = await loadCompany(tx, companyId);
    const [range, ...later] = openPartsOf(company, { from, to });
    if (!range) return;
    const tooMany = async (some: string[]): Promise<boolean> =>
      (await firstDaysOf(tx, { companyId, ...range }, DAYS_PER_STEP, some))
        .length === DAYS_PER_STEP;
    let count = ids.length;
    while (count > 1 && (await tooMany(ids.slice(0, count))))
      count = Math.ceil(count / 2);
    for (const part of later) await recountLater(tx, companyId, ids, part);
    await recountLater(tx, companyId, ids.slice(count), range, count);
    const people = await loadPeople(tx, companyId, ids.slice(0, count));
    await recountNow(tx, company, people, range, now);
  });
}

async function dueFor(db: Db, needed?: Needed): Promise<DueRecount[]> {
  if (!needed) return everyDueRecount(db);
  const { companyId, range, ids } = needed;
  const due = await dueRecountsIn(db, { companyId, ...widen(range, 1) });
  if (!ids || due.length === 0) return due;
  const wanted = new Set(ids);
  return due.filter(each => idsOf(each).some(id => wanted.has(id)));
}

/** Works off the due recounts that a reader needs, or else all. Not for use inside a transaction. */
export async function finishRecounts(
  db: Database,
  now: Instant,
  needed?: Needed,
): Promise<void> {
  for (;;) {
    const due = await dueFor(db.read, needed);
    if (due.length === 0) return;
    for (const each of due) await inTurn(db, () => workOn(db, each, now));
  }
}

export async function recountDays(
  db: Database,
  companyId: string,
  days: readonly DayKey[],
  now: Instant,
): Promise<void> {
  for (const [date, own] of groupBy(days, day => day.date)) {
    const employeeIds = own.map(day => day.employeeId);
    await inTurn(db, () =>
      db.write({ companyId, employeeIds }, async tx =>
        recountNow(
          tx,
          await loadCompany(tx, companyId),
          await loadPeople(tx, companyId, employeeIds),
          { from: date, to: date },
          now,
        ),
      ),
    );
  }
}

/** Brings the stored days up to date, so that queries over their table are current. */
export async function recountOutdatedDays(
  db: Database,
  now: Instant,
  needed?: Needed,
): Promise<void> {
  await finishRecounts(db, now, needed);
  for (;;) {
    const outdated = await daysChangedByTime(db.read, { now });
    if (outdated.length === 0) return;
    for (const [companyId, days] of groupBy(outdated, day => day.companyId))
      await recountDays(db, companyId, days, now);
  }
}

/** For a close, which must not freeze a day that has yet to be recounted. */
export async function hasStaleDays(
  db: Db,
  companyId: string,
  range: DateRange,
  now: Instant,
): Promise<boolean> {
  return (
    (await dueFor(db, { companyId, range })).length > 0 ||
    anyChangedByTime(db, { companyId, ...range }, now)
  );
}

/** How many people's days have yet to be recounted. It only falls as the work goes on. */
export async function peopleToRecount(
  db: Db,
  companyId: string,
): Promise<number> {
  const due = await everyDueRecount(db);
  return new Set(
    due.filter(each => each.companyId === companyId).flatMap(idsOf),
  ).size;
}
