import type { ScheduledDay } from '@attendance/contract';
import {
  clockTimes,
  datesIn,
  toIso,
  type DateRange,
  type Instant,
} from '@attendance/rules';
import { loadLedger, timelineOf } from '../../days/ledger';
import { loadPerson } from '../../organisation/people/person';
import type { PersonRef } from '../../organisation/people/queries';
import type { Db } from '../../platform/database/database';
import { loadTimeAway } from './time-away';

export async function readSchedule(
  db: Db,
  caller: PersonRef,
  range: DateRange,
  now: Instant,
): Promise<ScheduledDay[]> {
  const { person, company } = await loadPerson(db, caller.companyId, caller.id);
  const ledger = await loadLedger(db, company, person, range);
  const timeline = timelineOf(ledger, now);
  const awayOn = await loadTimeAway(db, company.id, [person], range);
  return datesIn(range).map(date => {
    const plan = timeline.planOn(date);
    const { shift, working, holiday, zone: timeZone } = plan;
    const branch = company.branches.get(plan.branchId);
    const due = timeline.dueOn(date);
    return {
      date,
      shift: shift && {
        ...company.shift(shift.id, date),
        startsAt: toIso(shift.start),
        endsAt: toIso(shift.end),
      },
      working,
      holiday,
      branch: branch ? { id: branch.id, name: branch.name, timeZone } : null,
      lent: ledger.schedule.lentTo?.has(date) ?? false,
      leave: awayOn(person.id, plan),
      clockTimes: (due ? clockTimes(due) : []).map(({ start, end }) => ({
        inAt: toIso(start),
        outAt: toIso(end),
      })),
    };
  });
}
