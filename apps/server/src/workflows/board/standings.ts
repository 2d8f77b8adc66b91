import {
  currentDay,
  dateAt,
  datesIn,
  daysBetween,
  employedOn,
  standingOn,
  valueOn,
  type Instant,
} from '@attendance/rules';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Caller } from '../../organisation/accounts/callers';
import type { Company } from '../../organisation/company/company';
import type { Database } from '../../platform/database/database';
import { chunksOf, groupBy } from '../../platform/database/prepared';
import { recountOutdatedDays } from '../../days/catch-up';
import { readDays } from '../../days/read';
import { PEOPLE_PER_BATCH } from '../../days/recount';
import { orNotFound } from '../../platform/refusal';
import { loadPeople, type Person } from '../../organisation/people/person';
import { markOverdue } from './overdue';
import type { BoardDay, PersonNow } from './person-now';
import { flaggedSince, daysOnDate, reportIds } from './queries';
import { datesAround, rosteredDays } from './rostered';
import { mayForEveryone } from '../../organisation/permissions/permissions';

/** A person's days, one for each of `datesAround`. */
interface PersonDays {
  person: Person;
  days: BoardDay[];
}

async function companyDays(
  db: Database,
  company: Company,
  now: Instant,
): Promise<PersonDays[]> {
  await recountOutdatedDays(db, now, {
    companyId: company.id,
    range: datesAround(now),
  });
  const rostered = await rosteredDays(db.read, company, now);
  const stored: Map<string, BoardDay>[] = [];
  for (const date of datesIn(datesAround(now))) {
    const rows = await daysOnDate(db.read, { companyId: company.id, date });
    stored.push(new Map(rows.map(row => [row.employeeId, row])));
    await nextTurn();
  }
  return rostered.map(({ person, days }) => ({
    person,
    days: days.map((day, index) => stored[index]?.get(person.id) ?? day),
  }));
}

async function teamDays(
  db: Database,
  company: Company,
  managerId: string,
  now: Instant,
): Promise<PersonDays[]> {
  const ids = [managerId, ...(await reportIds(db.read, company.id, managerId))];
  const people = (await loadPeople(db.read, company.id, ids))
    .filter(person => person.status === 'active')
    .sort(
      (a, b) =>
        a.fullName.localeCompare(b.fullName) || a.id.localeCompare(b.id),
    );
  const team: PersonDays[] = [];
  for (const batch of chunksOf(people, PEOPLE_PER_BATCH)) {
    const days = await readDays(db, company, batch, datesAround(now), now);
    team.push(
      ...batch.map((person, index) => ({
        person,
        days: orNotFound(days[index]),
      })),
    );
    await nextTurn();
  }
  return team;
}

/** Where each employed person whom the caller may see stands now, by name. */
export async function standingsFor(
  db: Database,
  company: Company,
  caller: Caller,
  now: Instant,
): Promise<PersonNow[]> {
  const seen = mayForEveryone(caller, 'attendance.read')
    ? await companyDays(db, company, now)
    : await teamDays(db, company, caller.id, now);
  const { from } = datesAround(now);
  const flagged = groupBy(
    await flaggedSince(db.read, { companyId: company.id, since: from }),
    punch => punch.employeeId,
  );
  const companyToday = company.today(now);
  const standings = seen.flatMap(({ person, days }) => {
    const zone = company.zoneOf(valueOn(person.terms, companyToday).branchId);
    const at = daysBetween(from, dateAt(now, zone));
    const day = currentDay(days[at - 1], orNotFound(days[at]), days[at + 1]);
    if (!company.branches.has(day.branchId) || !employedOn(person, day.date))
      return [];
    const hasFlagged =
      flagged.get(person.id)?.some(punch => punch.workDate === day.date) ??
      false;
    return [
      { person, day, standing: standingOn(day, hasFlagged), overdueMinutes: 0 },
    ];
  });
  await markOverdue(db.read, company, standings, now);
  return standings;
}
