import type { Instant } from '@attendance/rules';
import { toPerson } from '../../organisation/people/person';
import type { Db } from '../../platform/database/database';
import { chunksOf } from '../../platform/database/prepared';
import { giveWay } from '../../platform/tasks/give-way';
import { effectOf } from '../people/effect';
import { faults } from './faults';
import { touchesDays, type Plan } from './plan';
import type { Remarks } from './remarks';

const PEOPLE_PER_TURN = 4;

/** Says in a preview what the employee's own form would ask about: days that are dropped, added or recounted. */
export async function warnOfEffects(
  db: Db,
  { company, entries }: Plan,
  remarks: Remarks,
  now: Instant,
): Promise<void> {
  const redated = entries.flatMap(({ row, before, changes }) =>
    before && touchesDays(changes) ? { row, before, changes } : [],
  );
  for (const chunk of chunksOf(redated, PEOPLE_PER_TURN)) {
    for (const { row, before, changes } of chunk) {
      const owner = { company, person: toPerson(before) };
      const { dropped, addedAbsences, recountedDays } = await effectOf(
        db,
        owner,
        changes,
        now,
      );
      const date = changes.leaveDate ? 'leaveDate' : 'joinDate';
      const term = changes.branchId ? 'branchId' : 'defaultShiftId';
      if (Object.values(dropped).some(Boolean))
        remarks.warn(row, date, faults.drops_days, dropped);
      if (addedAbsences > 0)
        remarks.warn(row, date, faults.adds_absences, { addedAbsences });
      if (recountedDays > 0)
        remarks.warn(row, term, faults.recounts_days, { recountedDays });
    }
    await giveWay();
  }
}
