import {
  USUAL_WITHIN_DAYS,
  dayOn,
  inRange,
  spanOf,
  widen,
  type DateRange,
  type Instant,
  type LocalDate,
} from '@attendance/rules';
import { randomUUID } from 'node:crypto';
import type { Company } from '../organisation/company/company';
import { bit } from '../platform/schema/columns';
import type { Db } from '../platform/database/database';
import { chunksOf, groupBy } from '../platform/database/prepared';
import type { Row } from '../platform/schema/tables';
import { loadPeople, type Person } from '../organisation/people/person';
import {
  everyoneIn,
  firstDaysIn,
  firstDaysOf,
  insertDueRecounts,
} from './due-queries';
import { redateOvertime } from './leave/overtime-dates';
import { loadLedgers, timelineOf, type Ledger } from './ledger';
import {
  datesChangedBy,
  datesWithFacts,
  movesOf,
  placementOf,
  rangeBeyond,
} from './moves';
import { daysIn, insertPunches } from './queries';
import { storeDays, type RecountedDays } from './store';

export const PEOPLE_PER_BATCH = 256;
/** This many stored days are too many for one transaction, since punches wait behind it. */
export const DAYS_PER_STEP = 400;
const PEOPLE_PER_STEP = 64;

/** A punch before the recount has given it its work date. A scan's type is ignored. */
export type UnplacedPunch = Omit<Row<'punches'>, 'workDate' | 'merged'>;

const UNPLACED = { workDate: '', merged: bit(false) };

/** Derives people's days again, however many they are. Closed months stay as they are. */
export async function recountNow(
  tx: Db,
  company: Company,
  people: readonly Person[],
  range: DateRange,
  now: Instant,
): Promise<void> {
  const reach = widen(range, 1);
  const isOpen = (date: LocalDate): boolean =>
    inRange(date, reach) && !company.lockOn(date);
  for (const batch of chunksOf(people, PEOPLE_PER_BATCH)) {
    const ids = batch.map(person => person.id);
    const storedOf = groupBy(
      await daysIn(tx, { companyId: company.id, ids, ...reach }),
      day => day.employeeId,
    );
    const counted: RecountedDays[] = [];
    for (const ledger of await loadLedgers(tx, company, batch, range)) {
      await redateOvertime(tx, ledger, reach);
      const timeline = timelineOf(ledger, now);
      const moves = movesOf(ledger, timeline);
      const wider = rangeBeyond(ledger, datesChangedBy(timeline, moves));
      if (wider) {
        await recountNow(tx, company, [ledger.person], wider, now);
        continue;
      }
      const dates = datesWithFacts(timeline);
      const stored = storedOf.get(ledger.person.id) ?? [];
      counted.push({
        ledger,
        moves,
        days: [...dates].filter(isOpen).map(date => dayOn(timeline, date)),
        emptied: stored
          .map(day => day.date)
          .filter(date => isOpen(date) && !dates.has(date)),
        stored,
      });
    }
    await storeDays(tx, counted);
  }
}

/** Leaves a recount due. Readers and a job work it off in small steps. */
export async function recountLater(
  tx: Db,
  companyId: string,
  ids: readonly string[],
  { from, to }: DateRange,
  perStep = PEOPLE_PER_STEP,
): Promise<void> {
  await insertDueRecounts(
    tx,
    // Neighbouring ids share the pages of each date.
    chunksOf(ids.toSorted(), perStep).map(some => ({
      id: randomUUID(),
      companyId,
      employeeIds: JSON.stringify(some),
      fromDate: from,
      toDate: to,
    })),
  );
}

/**
 * Derives people's days again after a fact dated in `range` has changed. Call it
 * in the transaction that changed the fact. A large recount is only left due.
 */
export async function recount(
  tx: Db,
  company: Company,
  people: readonly Person[],
  range: DateRange,
  now: Instant,
): Promise<void> {
  const ids = people.map(person => person.id);
  const dates = { companyId: company.id, ...widen(range, 1) };
  const large =
    ids.length > PEOPLE_PER_BATCH ||
    (ids.length > 1 &&
      (await firstDaysOf(tx, dates, DAYS_PER_STEP, ids)).length ===
        DAYS_PER_STEP);
  await (large
    ? recountLater(tx, company.id, ids, range)
    : recountNow(tx, company, people, range, now));
}

/** Recounts the stored days that a change to the roster in `range` can touch: everyone's, or some people's. */
export async function recountStored(
  tx: Db,
  company: Company,
  range: DateRange,
  now: Instant,
  only?: readonly Person[],
): Promise<void> {
  const ids = only?.map(person => person.id);
  if (ids?.length === 0) return;
  // A person's roster also says which shifts are usual on the free dates around it.
  const wider = ids ? widen(range, USUAL_WITHIN_DAYS + 1) : range;
  if (ids && ids.length > PEOPLE_PER_BATCH)
    return recountLater(tx, company.id, ids, wider);

  const dates = { companyId: company.id, ...widen(range, 1) };
  const days = await (ids
    ? firstDaysOf(tx, dates, DAYS_PER_STEP, ids, wider)
    : firstDaysIn(tx, dates, DAYS_PER_STEP));
  if (days.length === 0) return;
  const whose = [...new Set(days.map(day => day.employeeId))];
  if (days.length === DAYS_PER_STEP || whose.length > PEOPLE_PER_BATCH)
    return recountLater(
      tx,
      company.id,
      ids ?? (await everyoneIn(tx, company.id)),
      wider,
    );
  const people =
    only?.filter(({ id }) => whose.includes(id)) ??
    (await loadPeople(tx, company.id, whose));
  await recount(tx, company, people, spanOf(days.map(day => day.date)), now);
}

/** Recounts after a change that lasts from a date onward: everyone's days, or a few people's. */
export function recountFrom(
  tx: Db,
  company: Company,
  from: LocalDate,
  now: Instant,
  only?: readonly Person[],
): Promise<void> {
  return recountStored(tx, company, { from, to: '2200-01-01' }, now, only);
}

/**
 * Gives new punches their work dates and stores them, and recounts only the days that they
 * change. Each ledger must be good for the dates of its punches.
 */
export async function addPunches(
  tx: Db,
  additions: readonly { ledger: Ledger; punches: readonly UnplacedPunch[] }[],
  now: Instant,
): Promise<Row<'punches'>[]> {
  const rows: Row<'punches'>[] = [];
  const counted: RecountedDays[] = [];
  const unfinished = new Map<Ledger, DateRange>();
  for (const { ledger, punches } of additions) {
    if (punches.length === 0) continue;
    const fresh = new Map(
      punches.map(punch => [punch.id, Object.assign(punch, UNPLACED)]),
    );
    const timeline = timelineOf(
      { ...ledger, punches: [...ledger.punches, ...fresh.values()] },
      now,
    );
    const added: LocalDate[] = [];
    for (const mark of timeline.marks) {
      const punch = fresh.get(mark.punchId ?? '');
      if (!punch) continue;
      rows.push(Object.assign(punch, placementOf(mark)));
      added.push(mark.date);
    }
    const moves = movesOf(ledger, timeline);
    const dates = datesChangedBy(timeline, moves, added);
    const wider = rangeBeyond(ledger, dates);
    if (wider) {
      unfinished.set(ledger, wider);
      continue;
    }
    const withFacts = datesWithFacts(timeline);
    counted.push({
      ledger,
      moves,
      days: dates
        .filter(date => withFacts.has(date))
        .map(date => dayOn(timeline, date)),
      emptied: dates.filter(date => !withFacts.has(date)),
    });
  }
  await insertPunches(tx, rows);
  await storeDays(tx, counted);
  for (const [{ company, person }, range] of unfinished)
    await recountNow(tx, company, [person], range, now);
  return rows;
}
