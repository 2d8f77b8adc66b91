import {
  MAX_ASSIGNMENTS,
  type Assignment,
  type RotationFields,
  type WeekCopy,
  type AuditAction,
} from '@attendance/contract';
import {
  addDays,
  datesIn,
  rotationShift,
  sameWeekdayIn,
  spanOf,
  valueOn,
  type Instant,
  type LocalDate,
} from '@attendance/rules';
import { audit, type Author } from '../../organisation/audit/audit';
import { loadCompany, type Company } from '../../organisation/company/company';
import type { Db } from '../../platform/database/database';
import { chunksOf, groupBy } from '../../platform/database/prepared';
import type { Row } from '../../platform/schema/tables';
import { assignmentsIn } from '../../days/queries';
import { PEOPLE_PER_BATCH, recountStored } from '../../days/recount';
import { EVERYONE, publish } from '../../organisation/events/publish';
import { orNotFound, invalid, tooLarge } from '../../platform/refusal';
import { loadPeople, type Person } from '../../organisation/people/person';
import { deleteAssignments, saveAssignments } from './queries';

/** A shift's id, null for a day off, or undefined for no assignment. */
type Choice = (
  employeeId: string,
  date: LocalDate,
) => string | null | undefined;

interface Fill {
  employeeIds: readonly string[];
  dates: readonly LocalDate[];
  keepHolidays?: boolean;
}

interface Target extends Fill {
  company: Company;
  people: Person[];
}

export interface Filled {
  assigned: Row<'shiftAssignments'>[];
  cleared: number;
}

async function checkedTarget(
  tx: Db,
  { companyId }: Author,
  fill: Fill,
): Promise<Target> {
  const dates = [...new Set(fill.dates)];
  const ids = [...new Set(fill.employeeIds)];
  const company = await loadCompany(tx, companyId);
  company.assertOpen(...dates);
  if (ids.length * dates.length > MAX_ASSIGNMENTS) {
    throw tooLarge([
      `${MAX_ASSIGNMENTS} people times dates at once`,
      `${MAX_ASSIGNMENTS} karyawan kali tanggal sekaligus`,
    ]);
  }
  const people = await loadPeople(tx, companyId, ids);
  orNotFound(people[ids.length - 1]);
  return { ...fill, dates, company, people };
}

/** Gives each person on each date what `choose` says, and recounts the days that this touches. */
async function fillRoster(
  tx: Db,
  actor: Author,
  { company, people, dates, keepHolidays }: Target,
  {
    action,
    choose,
    detail,
  }: { action: AuditAction; choose: Choice; detail?: object },
  now: Instant,
): Promise<Filled> {
  const companyId = company.id;
  const range = spanOf(dates);
  const filled: Filled = { assigned: [], cleared: 0 };
  for (const batch of chunksOf(people, PEOPLE_PER_BATCH)) {
    const rows: Filled['assigned'] = [];
    for (const date of dates) {
      const ids: string[] = [];
      for (const { id, terms } of batch) {
        const keptFree =
          keepHolidays &&
          company.holidayOn(date, valueOn(terms, date).branchId);
        const shiftId = keptFree ? undefined : choose(id, date);
        if (shiftId === undefined) ids.push(id);
        else rows.push({ companyId, employeeId: id, date, shiftId });
      }
      if (ids.length > 0)
        filled.cleared += (
          await deleteAssignments(tx, { companyId, ids, date })
        ).length;
    }
    await saveAssignments(tx, rows);
    await recountStored(tx, company, range, now, batch);
    filled.assigned = filled.assigned.concat(rows);
  }
  const only = people.length === 1 ? people[0] : undefined;
  await audit(tx, actor, action, only?.id ?? null, {
    people: people.length,
    name: only?.fullName,
    ...range,
    ...detail,
  });
  await publish(tx, companyId, 'roster', [EVERYONE]);
  return filled;
}

export async function assignShift(
  tx: Db,
  actor: Author,
  fields: Assignment,
  now: Instant,
): Promise<Filled> {
  const { shiftId } = fields;
  const target = await checkedTarget(tx, actor, fields);
  const detail = {
    shift: shiftId && orNotFound(target.company.shifts.get(shiftId)).name,
  };
  return fillRoster(
    tx,
    actor,
    target,
    { action: 'roster.assign', choose: () => shiftId, detail },
    now,
  );
}

export async function clearAssignments(
  tx: Db,
  actor: Author,
  fields: Fill,
  now: Instant,
): Promise<Filled> {
  const target = await checkedTarget(tx, actor, fields);
  return fillRoster(
    tx,
    actor,
    target,
    { action: 'roster.clear', choose: () => undefined },
    now,
  );
}

export async function copyWeek(
  tx: Db,
  actor: Author,
  fields: WeekCopy,
  now: Instant,
): Promise<Filled> {
  const { weekStart } = fields;
  const target = await checkedTarget(tx, actor, {
    ...fields,
    dates: datesIn(fields),
  });
  const week = {
    companyId: actor.companyId,
    from: weekStart,
    to: addDays(weekStart, 6),
  };
  const source = new Map<
    string,
    { date: LocalDate; shiftId: string | null }[]
  >();
  for (const ids of chunksOf(target.people.map(person => person.id))) {
    const rows = await assignmentsIn(tx, { ...week, ids });
    for (const [id, own] of groupBy(rows, row => row.employeeId))
      source.set(id, own);
  }
  if (source.size === 0) {
    throw invalid('weekStart', [
      'These people have no assignments in that week',
      'Karyawan ini tidak memiliki jadwal khusus pada minggu itu',
    ]);
  }
  const choose: Choice = (id, date) => {
    const copied = sameWeekdayIn(weekStart, date);
    return source.get(id)?.find(row => row.date === copied)?.shiftId;
  };
  return fillRoster(
    tx,
    actor,
    target,
    { action: 'roster.copy_week', choose, detail: { weekStart } },
    now,
  );
}

export async function rotateCrews(
  tx: Db,
  actor: Author,
  fields: RotationFields,
  now: Instant,
): Promise<Filled> {
  const { crews, steps } = fields;
  const employeeIds = crews.flat();
  const target = await checkedTarget(tx, actor, {
    ...fields,
    employeeIds,
    dates: datesIn(fields),
  });
  if (target.people.length < employeeIds.length) {
    throw invalid('crews', [
      'Someone is listed twice',
      'Ada karyawan yang tercantum dua kali',
    ]);
  }
  for (const { shiftId } of steps)
    if (shiftId) orNotFound(target.company.shifts.get(shiftId));
  const rotation = { ...fields, crewCount: crews.length };
  const crewOf = new Map(
    crews.flatMap((ids, crew) => ids.map(id => [id, crew])),
  );
  const choose: Choice = (id, date) =>
    rotationShift(rotation, orNotFound(crewOf.get(id)), date);
  return fillRoster(
    tx,
    actor,
    target,
    { action: 'roster.rotate', choose, detail: { crews: crews.length } },
    now,
  );
}
