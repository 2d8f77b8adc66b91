import type {
  RosterChange,
  RotationChange,
  RotationFields,
  SavedRotation,
} from '@attendance/contract';
import {
  addDays,
  datesIn,
  daysBetween,
  rotationShift,
  spanOf,
  type DateRange,
  type Rotation,
  type RotationStep,
} from '@attendance/rules';
import { randomUUID } from 'node:crypto';
import { audit } from '../../organisation/audit/audit';
import {
  isOnStaff,
  loadPeople,
  type Person,
} from '../../organisation/people/person';
import {
  may,
  mayForEveryone,
} from '../../organisation/permissions/permissions';
import { chunksOf } from '../../platform/database/prepared';
import { conflict, invalid, orNotFound } from '../../platform/refusal';
import { bit } from '../../platform/schema/columns';
import type { Row } from '../../platform/schema/tables';
import { giveWay } from '../../platform/tasks/give-way';
import { assertIdFree } from './calendar';
import {
  assertInUse,
  fillRoster,
  loadRostered,
  noChange,
  type Rostering,
} from './fill';
import { toPersonRow } from './grid';
import { deleteRotation, rotationsOf } from './queries';

type StoredRotation = Row<'rotations'>;

const crewIdsOf = (row: StoredRotation): string[][] =>
  JSON.parse(row.crews) as string[][];

function cycleOf(row: StoredRotation): Rotation & { steps: RotationStep[] } {
  const steps = JSON.parse(row.steps) as RotationStep[];
  return {
    from: row.fromDate,
    steps,
    offsetDays: row.offsetDays,
    crewCount: crewIdsOf(row).length,
  };
}

/** Each member's crew, counted from 0. */
function crewNumbers(crews: string[][]): Map<string, number> {
  const numbers = new Map(
    crews.flatMap((ids, crew) => ids.map(id => [id, crew])),
  );
  if (numbers.size < crews.flat().length)
    throw invalid('crews', [
      'Someone is listed twice',
      'Ada karyawan yang tercantum dua kali',
    ]);
  return numbers;
}

/**
 * A rotation's crews without those who have left the company, or the team of the manager who saved it.
 * For any other user it is undefined, unless they may roster them all.
 */
async function crewsFor(
  { db, user, company, now }: Rostering,
  row: StoredRotation,
): Promise<Person[][] | undefined> {
  const today = company.today(now);
  const crews = crewIdsOf(row);
  const members = new Map<string, Person>();
  for (const [index, ids] of chunksOf(crews.flat()).entries()) {
    if (index > 0) await giveWay();
    for (const person of await loadPeople(db.read, user.companyId, ids)) {
      if (!isOnStaff(person, today)) continue;
      if (may(user, 'roster.plan', person)) members.set(person.id, person);
      else if (row.savedBy !== user.id) return undefined;
    }
  }
  if (members.size === 0 && !mayForEveryone(user, 'roster.plan'))
    return undefined;
  return crews.map(ids => ids.flatMap(id => members.get(id) ?? []));
}

async function ownRotation(
  rostering: Rostering,
  id: string,
): Promise<{ row: StoredRotation; crews: string[][] }> {
  const all = await rotationsOf(rostering.db.read, rostering.company.id);
  const row = orNotFound(all.find(each => each.id === id));
  const crews = orNotFound(await crewsFor(rostering, row));
  return { row, crews: crews.map(crew => crew.map(person => person.id)) };
}

/** Two saved rotations would overwrite each other's dates at every extension. */
async function assertInNoOther(
  rostering: Rostering,
  id: string,
  members: ReadonlyMap<string, number>,
  { from, to }: DateRange,
): Promise<void> {
  for (const other of await rotationsOf(
    rostering.db.read,
    rostering.company.id,
  )) {
    if (
      other.id === id ||
      other.toDate < from ||
      to < other.fromDate ||
      to < from
    )
      continue;
    const shared = crewIdsOf(other)
      .flat()
      .find(member => members.has(member));
    if (!shared) continue;
    const { fullName } = orNotFound(
      (await loadRostered(rostering, [shared]))[0],
    );
    throw conflict([
      `${fullName} is in the rotation ${other.name} on these dates. Take them out of it first, or ask HR to.`,
      `${fullName} termasuk rotasi ${other.name} pada tanggal ini. Keluarkan dahulu dari rotasi itu, atau minta bantuan HRD.`,
    ]);
  }
}

export async function listRotations(
  rostering: Rostering,
): Promise<SavedRotation[]> {
  const { db, company, now } = rostering;
  const today = company.today(now);
  const listed: SavedRotation[] = [];
  for (const rows of chunksOf(await rotationsOf(db.read, company.id), 10)) {
    for (const row of rows) {
      const crews = (await crewsFor(rostering, row))?.map(crew =>
        crew.map(person => toPersonRow(company, person, today)),
      );
      const { id, name, fromDate: from, toDate: to, offsetDays } = row;
      if (crews)
        listed.push({
          id,
          name,
          from,
          to,
          offsetDays,
          crews,
          steps: cycleOf(row).steps,
          keepHolidays: row.keepHolidays === 1,
        });
    }
    await giveWay();
  }
  return listed;
}

export async function rotateCrews(
  rostering: Rostering,
  fields: RotationFields,
): Promise<RosterChange> {
  const { db, user, company } = rostering;
  const {
    id = randomUUID(),
    name,
    crews,
    steps,
    from,
    to,
    keepHolidays,
    offsetDays = null,
  } = fields;
  if ((await rotationsOf(db.read, company.id)).some(row => row.id === id))
    return noChange();
  company.assertOpen({ from, to });
  const crewOf = crewNumbers(crews);
  for (const { shiftId } of steps) assertInUse(company, shiftId);
  await assertIdFree(db.read, 'rotations', id);
  if (name) await assertInNoOther(rostering, id, crewOf, fields);
  const row = {
    id,
    companyId: company.id,
    name: name ?? '',
    fromDate: from,
    toDate: to,
    steps: JSON.stringify(steps),
    crews: JSON.stringify(crews),
    offsetDays,
    keepHolidays: bit(keepHolidays),
    savedBy: user.id,
  };
  const cycle = cycleOf(row);
  return fillRoster(rostering, {
    action: 'roster.rotate',
    employeeIds: [...crewOf.keys()],
    dates: datesIn(fields),
    keepHolidays,
    choose: (person, { date }) => ({
      shiftId: rotationShift(cycle, orNotFound(crewOf.get(person.id)), date),
    }),
    rotation: name ? { row, trail: { after: { from, to } } } : undefined,
  });
}

/** Fills only the new dates, and those of people who join, leave or change crew, so that changes by hand stay. */
export async function changeRotation(
  rostering: Rostering,
  id: string,
  change: RotationChange,
): Promise<RosterChange> {
  const { user, company, now } = rostering;
  const { row: old, crews: oldCrews } = await ownRotation(rostering, id);
  const {
    name = old.name,
    to = old.toDate,
    crews = oldCrews,
    from = addDays(company.today(now), 1),
  } = change;
  if (crews.length !== oldCrews.length)
    throw invalid('crews', [
      `This rotation has ${oldCrews.length} crews`,
      `Rotasi ini memiliki ${oldCrews.length} regu`,
    ]);
  const [crewBefore, crewOf] = [crewNumbers(oldCrews), crewNumbers(crews)];
  const everyone = [...new Set([...crewOf.keys(), ...crewBefore.keys()])];
  const moved = everyone.filter(
    member => crewOf.get(member) !== crewBefore.get(member),
  );
  const ends = spanOf([to, old.toDate]);
  const range = {
    from: spanOf([
      from,
      moved.length > 0 ? old.fromDate : addDays(ends.from, 1),
    ]).to,
    to: ends.to,
  };
  if (to < old.fromDate || daysBetween(range.from, range.to) >= 366)
    throw invalid('to', [
      'End on or after the start, and fill at most 366 days at once',
      'Akhiri pada atau setelah tanggal mulai, dan isi paling banyak 366 hari sekaligus',
    ]);
  await assertInNoOther(rostering, id, crewOf, { from: range.from, to });

  const cycle = cycleOf(old);
  return fillRoster(rostering, {
    action: 'roster.rotate',
    employeeIds: to === old.toDate ? moved : everyone,
    dates: datesIn(range),
    keepHolidays: old.keepHolidays === 1,
    choose(person, { date }) {
      const before = date <= old.toDate ? crewBefore.get(person.id) : undefined;
      const crew = date <= to ? crewOf.get(person.id) : undefined;
      if (crew === before) return undefined;
      return crew === undefined
        ? { usual: true }
        : { shiftId: rotationShift(cycle, crew, date) };
    },
    rotation: {
      row: {
        ...old,
        name,
        toDate: to,
        crews: JSON.stringify(crews),
        savedBy: user.id,
      },
      trail: {
        before: { name: old.name, to: old.toDate },
        after: { name, to },
      },
    },
  });
}

export async function forgetRotation(
  rostering: Rostering,
  id: string,
): Promise<void> {
  const { db, user, company } = rostering;
  const { name } = (await ownRotation(rostering, id)).row;
  await db.write({ companyId: company.id }, async tx => {
    await deleteRotation(tx, company.id, id);
    await audit(tx, user, 'rotation.delete', id, { name });
  });
}
