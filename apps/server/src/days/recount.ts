import {
  addDays,
  datesIn,
  dayOn,
  inRange,
  spanOf,
  widen,
  type DateRange,
  type Day,
  type Instant,
  type LocalDate,
  type Mark,
  type Timeline,
} from '@attendance/rules';
import type { Company } from '../company/company';
import { bit } from '../database/columns';
import type { Db } from '../database/database';
import { chunksOf } from '../database/prepared';
import type { Row } from '../database/tables';
import { loadPeople, type Person } from '../people/person';
import { onLeaveRecounted } from '../requests/hooks';
import { loadLedgers, timelineOf, type Ledger } from './ledger';
import {
  deleteDays,
  insertPunches,
  lastStoredDates,
  movePunch,
  saveDays,
} from './queries';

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

interface Counted {
  ledger: Ledger;
  days: Day[];
}

async function storeDays(tx: Db, counted: Counted[]): Promise<void> {
  const rows = counted.flatMap(({ ledger: { person }, days }) =>
    days.map(day => ({
      companyId: person.companyId,
      employeeId: person.id,
      date: day.date,
      status: day.status,
      branchId: day.branchId,
      shiftId: day.shiftId,
      firstIn: day.firstIn,
      lastOut: day.lastOut,
      lateMinutes: day.lateMinutes,
      earlyLeaveMinutes: day.earlyLeaveMinutes,
      workedMinutes: day.workedMinutes,
      overtimeMinutes: day.overtimeMinutes,
      leave: day.leave.length > 0 ? JSON.stringify(day.leave) : null,
      corrected: bit(day.corrected),
      changesAt: day.changesAt,
    })),
  );
  await saveDays(tx, rows);
  for (const { ledger, days } of counted) {
    const leave = ledger.requests.filter(
      ({ type, fromDate: from, toDate: to }) =>
        type !== 'overtime' &&
        type !== 'correction' &&
        days.some(day => inRange(day.date, { from, to })),
    );
    if (leave.length > 0) await onLeaveRecounted(tx, ledger, leave, days);
  }
}

/** The parts of a range that no closed month covers. */
function openParts(company: Company, { from, to }: DateRange): DateRange[] {
  const parts: DateRange[] = [];
  let start = from;
  for (const lock of company.locks.filter(
    each => each.toDate >= from && each.fromDate <= to,
  )) {
    parts.push({ from: start, to: addDays(lock.fromDate, -1) });
    start = addDays(lock.toDate, 1);
  }
  return [...parts, { from: start, to }].filter(part => part.from <= part.to);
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
  const open = openParts(company, reach);
  for (const batch of chunksOf(people, PEOPLE_PER_BATCH)) {
    const counted: Counted[] = [];
    for (const ledger of await loadLedgers(tx, company, batch, range)) {
      const timeline = timelineOf(ledger, now);
      await movePunches(tx, ledger, timeline, reach);
      const dates = [...datesWithFacts(timeline)].filter(date =>
        open.some(part => inRange(date, part)),
      );
      counted.push({ ledger, days: dates.map(date => dayOn(timeline, date)) });
    }
    const ids = batch.map(person => person.id);
    for (const part of open)
      await deleteDays(tx, { companyId: company.id, ids, ...part });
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
  const counted: Counted[] = [];
  for (const { ledger, punches } of additions.filter(
    each => each.punches.length > 0,
  )) {
    const { company, person } = ledger;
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
    const days: Day[] = [];
    for (const date of dates) {
      if (company.lockOn(date)) continue;
      if (withFacts.has(date)) days.push(dayOn(timeline, date));
      else
        await deleteDays(tx, {
          companyId: company.id,
          ids: [person.id],
          from: date,
          to: date,
        });
    }
    counted.push({ ledger, days });
  }
  await insertPunches(tx, rows);
  await storeDays(tx, counted);
  return rows;
}
