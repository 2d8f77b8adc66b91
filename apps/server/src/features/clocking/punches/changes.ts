import type { NoticeCode } from '@attendance/contract';
import { formatInstant, spanOf, type Instant } from '@attendance/rules';
import { recount } from '../../../days/recount';
import type { Company } from '../../../organisation/company/company';
import {
  notifyAll,
  publishAll,
  watchersOf,
} from '../../../organisation/events/publish';
import { loadPeople } from '../../../organisation/people/person';
import type { Db } from '../../../platform/database/database';
import { groupBy } from '../../../platform/database/prepared';
import { updatePunches, type PunchRow } from './queries';
import { zoneOfPunch } from './views';

/** Changes punches, recounts the days that rest on them and tells those who watch. */
export async function changePunches(
  tx: Db,
  company: Company,
  punches: readonly Pick<PunchRow, 'id' | 'employeeId' | 'workDate'>[],
  change: Parameters<typeof updatePunches>[3],
  now: Instant,
): Promise<void> {
  if (punches.length === 0) return;
  await updatePunches(
    tx,
    company.id,
    punches.map(punch => punch.id),
    change,
  );
  const byPerson = groupBy(punches, punch => punch.employeeId);
  const people = await loadPeople(tx, company.id, [...byPerson.keys()]);
  const dates = spanOf(punches.map(punch => punch.workDate));
  await recount(tx, company, people, dates, now);
  await publishAll(
    tx,
    company.id,
    'punch',
    people.map(person => ({
      to: watchersOf(person),
      data: {
        id: byPerson.get(person.id)?.[0]?.id,
        employeeId: person.id,
        status: change.status,
      },
    })),
  );
}

export function tellOwners(
  tx: Db,
  company: Company,
  punches: readonly PunchRow[],
  code: NoticeCode,
  reason = '',
): Promise<void> {
  return notifyAll(
    tx,
    company.id,
    punches.map(punch => ({
      to: [punch.employeeId],
      notice: {
        code,
        values: {
          date: punch.workDate,
          time: formatInstant(punch.at, zoneOfPunch(company, punch), 'HH:mm z'),
          reason: reason.replace(/\.$/, ''),
        },
        link: { to: 'summary', id: punch.workDate },
      },
    })),
  );
}
