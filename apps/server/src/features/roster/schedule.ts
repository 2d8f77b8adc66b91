import type { ScheduledDay } from '@attendance/contract';
import {
  Timeline,
  clockTimes,
  datesIn,
  factsOfRequests,
  toIso,
  type DateRange,
  type Instant,
} from '@attendance/rules';
import { loadSchedules } from '../../days/ledger';
import { standingRequestsIn } from '../../days/queries';
import { loadPerson } from '../../organisation/people/person';
import type { PersonRef } from '../../organisation/people/queries';
import type { Db } from '../../platform/database/database';
import { orNotFound } from '../../platform/refusal';
import { timeAwayOn } from './time-away';

export async function readSchedule(
  db: Db,
  caller: PersonRef,
  range: DateRange,
  now: Instant,
): Promise<ScheduledDay[]> {
  const { person, company } = await loadPerson(db, caller.companyId, caller.id);
  const schedule = orNotFound(
    (await loadSchedules(db, company, [person], range, 1))[0],
  );
  const requests = await standingRequestsIn(db, {
    companyId: company.id,
    ids: [person.id],
    ...range,
  });
  const agenda = new Timeline(
    {
      ...factsOfRequests(requests),
      schedule,
      punches: [],
    },
    now,
  );
  return datesIn(range).map(date => {
    const plan = agenda.planOn(date);
    const { shift, working, holiday, zone: timeZone } = plan;
    const branch = company.branches.get(plan.branchId);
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
      leave: timeAwayOn(plan, requests),
      clockTimes: clockTimes(agenda, date).map(({ start, end }) => ({
        inAt: toIso(start),
        outAt: toIso(end),
      })),
    };
  });
}
