import type { WorkedDays, WorkedDaysFilter } from '@attendance/contract';
import { addDays } from '@attendance/rules';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Company } from '../organisation/company/company';
import type { Db } from '../platform/database/database';
import { nextStoredDate, whoWorkedOn } from './worked-queries';

/** The people and worked days in open months that a change would recount. It reads one date to a turn, so call it outside a transaction. */
export async function countWorkedDays(
  db: Db,
  company: Company,
  filter: WorkedDaysFilter & { employeeIds?: readonly string[] },
): Promise<WorkedDays> {
  const only = filter.employeeIds && new Set(filter.employeeIds);
  const people = new Set<string>();
  let days = 0;
  let date = await nextStoredDate(db, company.id, filter.from);
  while (date && date <= (filter.to ?? date)) {
    const lock = company.lockOn(date);
    const ids = lock
      ? []
      : await whoWorkedOn(db, company.id, date, filter, filter.employeeId);
    for (const id of ids) {
      if (only && !only.has(id)) continue;
      people.add(id);
      days++;
    }
    await nextTurn();
    date = await nextStoredDate(
      db,
      company.id,
      addDays(lock?.toDate ?? date, 1),
    );
  }
  return { people: people.size, days };
}
