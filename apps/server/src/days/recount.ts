import {
  datesIn,
  dayOn,
  inRange,
  spanOf,
  widen,
  type DateRange,
  type Instant,
  type LocalDate,
  type Mark,
  type Timeline,
} from '@attendance/rules';
import type { Company } from '../organisation/company/company';
import { bit } from '../platform/schema/columns';
import type { Db } from '../platform/database/database';
import { chunksOf, groupBy } from '../platform/database/prepared';
import type { Row } from '../platform/schema/tables';
import { loadPeople, type Person } from '../organisation/people/person';
import { loadLedgers, timelineOf, type Ledger } from './ledger';
import { daysIn, insertPunches, lastStoredDates, movePunch } from './queries';
import { storeDays, type RecountedDays } from './store';

export const PEOPLE_PER_BATCH = 256;

type Placement = Pick<Row<'punches'>, 'type' | 'workDate' | 'merged'>;
/** A punch before the recount has given it its work date. A scan's type is ignored. */
export type UnplacedPunch = Omit<Row<'punches'>, 'workDate' | 'merged'>;

const UNPLACED = { workDate: '', merged: bit(false) };

const placementOf = ({ type, date, merged }: Mark): Placement => ({
  type,
  workDate: date,
  merged: bit(merged),
});

/** The dates that are stored: those with a punch or an approved request. */
function datesWithFacts({ marks, facts }: Timeline): Set<LocalDate> {
  return new Set([
    ...marks.map(mark => mark.date),
    ...facts.overtime.map(overtime => overtime.date),
    ...facts.leave.flatMap(datesIn),
  ]);
}

/** Stores the placements that changed within `range`, and gives the dates that they left and joined. */
async function movePunches(
  tx: Db,
  ledger: Ledger,
  timeline: Timeline,
  range: DateRange,
): Promise<LocalDate[]> {
  const marks = new Map(timeline.marks.map(mark => [mark.punchId, mark]));
  const touched: LocalDate[] = [];
  for (const { id, type, workDate, merged } of ledger.punches) {
    const mark = marks.get(id);
    if (
      !mark ||
      (mark.type === type &&
        mark.date === workDate &&
        bit(mark.merged) === merged)
    )
      continue;
    if (!inRange(workDate, range) && !inRange(mark.date, range)) continue;
    if (ledger.company.lockOn(workDate) ?? ledger.company.lockOn(mark.date))
      continue;
    await movePunch(tx, { id, ...placementOf(mark) });
    touched.push(workDate, mark.date);
  }
  return touched;
}

/**
 * Derives people's days again after a fact dated in `range` has changed. Call it
 * in the transaction that changed the fact. Closed months stay as they are.
 */
export async function recount(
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
      const timeline = timelineOf(ledger, now);
      await movePunches(tx, ledger, timeline, reach);
      const dates = datesWithFacts(timeline);
      const stored = storedOf.get(ledger.person.id) ?? [];
      counted.push({
        ledger,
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

/** Recounts after a change to the roster, for those who have stored days in `range`. */
export async function recountStored(
  tx: Db,
  company: Company,
  range: DateRange,
  now: Instant,
  only?: readonly Person[],
): Promise<void> {
  const ids = only?.map(person => person.id);
  const stored = await lastStoredDates(tx, company.id, widen(range, 1), ids);
  if (stored.length === 0) return;
  const people =
    only ??
    (await loadPeople(
      tx,
      company.id,
      stored.map(row => row.employeeId),
    ));
  const { to } = spanOf([range.from, ...stored.map(row => row.last)]);
  await recount(
    tx,
    company,
    people,
    { from: range.from, to: to < range.to ? to : range.to },
    now,
  );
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
  for (const { ledger, punches } of additions.filter(
    each => each.punches.length > 0,
  )) {
    const fresh = new Map(
      punches.map(punch => [punch.id, Object.assign(punch, UNPLACED)]),
    );
    const timeline = timelineOf(
      { ...ledger, punches: [...ledger.punches, ...fresh.values()] },
      now,
    );
    const dates = new Set<LocalDate>();
    for (const mark of timeline.marks) {
      const punch = fresh.get(mark.punchId ?? '');
      if (!punch) continue;
      rows.push(Object.assign(punch, placementOf(mark)));
      dates.add(mark.date);
    }
    const reach = widen(spanOf([...dates]), 1);
    for (const date of await movePunches(tx, ledger, timeline, reach))
      dates.add(date);

    const withFacts = datesWithFacts(timeline);
    const open = [...dates].filter(date => !ledger.company.lockOn(date));
    counted.push({
      ledger,
      days: open
        .filter(date => withFacts.has(date))
        .map(date => dayOn(timeline, date)),
      emptied: open.filter(date => !withFacts.has(date)),
    });
  }
  await insertPunches(tx, rows);
  await storeDays(tx, counted);
  return rows;
}
