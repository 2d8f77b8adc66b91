import {
  MAX_ASSIGNMENTS,
  type Assignment,
  type Lending,
  type Page,
  type PeopleOnDates,
  type RosterChange,
  type ShiftAssignment,
  type WeekCopy,
} from '@attendance/contract';
import { addDays, datesIn, sameWeekdayIn, valueOn } from '@attendance/rules';
import { rosterIn } from '../../days/roster-queries';
import { chunksOf } from '../../platform/database/prepared';
import { invalid, orNotFound } from '../../platform/refusal';
import { giveWay } from '../../platform/tasks/give-way';
import { assertInUse, fillRoster, loadRostered, type Rostering } from './fill';

export async function assignShift(
  rostering: Rostering,
  { shiftId, ...fields }: Assignment,
): Promise<RosterChange & Page<ShiftAssignment>> {
  rostering.company.assertOpen(...fields.dates);
  assertInUse(rostering.company, shiftId);
  const items: ShiftAssignment[] = [];
  const outcome = await fillRoster(rostering, {
    ...fields,
    action: 'roster.assign',
    mostCells: MAX_ASSIGNMENTS,
    choose: () => ({ shiftId }),
    onEntries: (_, entries) =>
      items.push(
        ...entries.map(({ employeeId, date }) => ({
          id: `${employeeId}_${date}`,
          employeeId,
          date,
          shiftId,
        })),
      ),
  });
  return { ...outcome, items, next: null };
}

export function clearAssignments(
  rostering: Rostering,
  fields: PeopleOnDates,
): Promise<RosterChange> {
  rostering.company.assertOpen(...fields.dates);
  return fillRoster(rostering, {
    ...fields,
    action: 'roster.clear',
    choose: () => ({ usual: true }),
  });
}

export function lendPeople(
  rostering: Rostering,
  { branchId, ...fields }: Lending,
): Promise<RosterChange> {
  const { company } = rostering;
  company.assertOpen(...fields.dates);
  if (branchId && !orNotFound(company.branches.get(branchId)).active)
    throw invalid('branchId', [
      'That branch is not active',
      'Cabang itu tidak aktif',
    ]);
  return fillRoster(rostering, {
    ...fields,
    action: 'roster.lend',
    choose: ({ terms }, { date }) => ({
      lentTo: valueOn(terms, date).branchId === branchId ? null : branchId,
    }),
  });
}

export async function copyWeek(
  rostering: Rostering,
  { weekStart, ...fields }: WeekCopy,
): Promise<RosterChange> {
  const { db, company } = rostering;
  company.assertOpen(fields);
  const week = {
    companyId: company.id,
    from: weekStart,
    to: addDays(weekStart, 6),
  };
  const source = new Map<string, string | null>();
  for (const ids of chunksOf([...new Set(fields.employeeIds)])) {
    await loadRostered(rostering, ids);
    for (const { employeeId, date, shiftId, lentTo } of await rosterIn(
      db.read,
      { ...week, ids },
    ))
      if (lentTo === null) source.set(employeeId + date, shiftId);
    await giveWay();
  }
  if (source.size === 0) {
    throw invalid('weekStart', [
      'These people have no assignments in that week',
      'Karyawan ini tidak memiliki jadwal khusus pada minggu itu',
    ]);
  }
  return fillRoster(rostering, {
    ...fields,
    action: 'roster.copy_week',
    dates: datesIn(fields),
    choose({ id }, { date }) {
      const shiftId = source.get(id + sameWeekdayIn(weekStart, date));
      return shiftId === undefined ? { usual: true } : { shiftId };
    },
  });
}
