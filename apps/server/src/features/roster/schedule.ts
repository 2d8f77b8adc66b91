import type { ScheduledDay } from '@attendance/contract';
import {
  clockTimes,
  datesIn,
  inRange,
  planFor,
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
  const { schedule, trips, permits } = timelineOf(
    await loadLedger(db, company, person, range),
    now,
  ).facts;
  const awayOn = await loadTimeAway(db, company.id, [person], range);
  return datesIn(range).map(date => {
    const trip = trips.find(each => inRange(date, each));
    const plan = planFor(schedule, date, trip?.zone);
    const { shift, working, holiday, zone: timeZone } = plan;
    const branch = company.branches.get(plan.branchId);
    const leave = awayOn(person.id, plan);
    const timeOff =
      leave?.status === 'approved' && leave.type !== 'trip' ? leave : undefined;
    const free = timeOff?.halfDay === null || trip?.mustClock === false;
    const due =
      shift && !free
        ? clockTimes(shift, timeOff?.halfDay ?? null, permits)
        : [];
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
      lent: schedule.lentTo?.has(date) ?? false,
      leave,
      clockTimes: due.map(({ start, end }) => ({
        inAt: toIso(start),
        outAt: toIso(end),
      })),
    };
  });
}
