import {
  expectedSpans,
  shiftOn,
  wholeMinutes,
  type Instant,
} from '@attendance/rules';
import { loadLedgers, timelineOf } from '../../days/ledger';
import { zoneOfDay } from '../../days/read';
import { PEOPLE_PER_BATCH } from '../../days/recount';
import type { Company } from '../../organisation/company/company';
import type { Db } from '../../platform/database/database';
import { chunksOf } from '../../platform/database/prepared';
import { orNotFound } from '../../platform/refusal';
import { datesAround } from './rostered';
import type { PersonNow } from './person-now';

/** Sets how long ago each person who is not in was due, once their grace has run out. */
export async function markOverdue(
  db: Db,
  company: Company,
  people: readonly PersonNow[],
  now: Instant,
): Promise<void> {
  const expected = people.filter(
    ({ standing, day }) => standing === 'expected' && day.shiftId,
  );
  // Half a day of leave or a permit can move the start. Everyone else is due with their shift.
  const excused = expected.filter(
    ({ day }) => day.leaveDays + day.permitMinutes > 0,
  );
  const movedTo = new Map<PersonNow, Instant>();
  for (const batch of chunksOf(excused, PEOPLE_PER_BATCH)) {
    const ledgers = await loadLedgers(
      db,
      company,
      batch.map(each => each.person),
      datesAround(now),
    );
    batch.forEach((each, index) => {
      const [first] = expectedSpans(
        timelineOf(orNotFound(ledgers[index]), now),
        each.day.date,
      );
      movedTo.set(each, first?.start ?? Infinity);
    });
  }
  for (const each of expected) {
    const { day } = each;
    const shift = shiftOn(company, orNotFound(day.shiftId), {
      date: day.date,
      zone: zoneOfDay(company, day),
    });
    const minutes = wholeMinutes(now - (movedTo.get(each) ?? shift.start));
    if (minutes > shift.graceMin) each.overdueMinutes = minutes;
  }
}
