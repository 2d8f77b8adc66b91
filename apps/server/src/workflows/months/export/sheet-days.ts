import {
  EVERYDAY_FIGURES,
  FIGURE_NAMES,
  Timeline,
  datesIn,
  dayOn,
  withoutActivity,
  type DateRange,
  type Day,
  type DayFigures,
  type Instant,
} from '@attendance/rules';
import { loadSchedules } from '../../../days/ledger';
import { toDay } from '../../../days/rows';
import type { Company } from '../../../organisation/company/company';
import type { Person } from '../../../organisation/people/person';
import type { Database } from '../../../platform/database/database';
import { groupBy } from '../../../platform/database/prepared';
import { orNotFound } from '../../../platform/refusal';
import { unusualDaysIn } from '../tally-queries';
import { packedOrdinaryDays, type PackedDay } from './day-queries';

const ORDINARY: Day = {
  date: '',
  status: 'present',
  employed: true,
  branchId: '',
  tripZone: null,
  shiftId: null,
  firstIn: null,
  lastOut: null,
  ...(Object.fromEntries(FIGURE_NAMES.map(name => [name, 0])) as DayFigures),
  leave: [],
  uncoveredOvertime: [],
  doubts: [],
  confirmed: false,
  corrected: false,
  changesAt: null,
};

const dayOfMonth = (date: string): number => Number(date.slice(8));

/**
 * What `readDays` gives for one month, at a fraction of its cost, but for an ordinary day's
 * `confirmed` and `corrected`, which no sheet shows. The stored days must be up to date.
 */
export async function sheetDays(
  { read: db }: Database,
  company: Company,
  people: readonly Person[],
  range: DateRange,
  now: Instant,
): Promise<Day[][]> {
  if (people.length === 0) return [];
  const ids = people.map(person => person.id);
  const slice = { companyId: company.id, ids, ...range };
  const unusual = groupBy(
    await unusualDaysIn(db, slice),
    row => row.employeeId,
  );
  const ordinary = groupBy(
    await packedOrdinaryDays(db, slice),
    row => row.employeeId,
  );
  const schedules = await loadSchedules(db, company, people, range);
  // No payroll month holds a day number twice.
  const dates = new Map(datesIn(range).map(date => [dayOfMonth(date), date]));
  const numbered = [...dates];

  return ids.map((id, index) => {
    const stored: Day[] = [];
    for (const row of unusual.get(id) ?? [])
      stored[dayOfMonth(row.date)] = toDay(row);
    for (const { branchId, shiftId, days } of ordinary.get(id) ?? []) {
      for (const [number, firstIn, lastOut, ...figures] of JSON.parse(
        days,
      ) as PackedDay[]) {
        const date = orNotFound(dates.get(number));
        const day = { ...ORDINARY, date, branchId, shiftId, firstIn, lastOut };
        EVERYDAY_FIGURES.forEach((name, at) => (day[name] = figures[at] ?? 0));
        stored[number] = day;
      }
    }
    const rosterAlone = new Timeline(
      withoutActivity(orNotFound(schedules[index])),
      company.lockOn(range.from)?.closedAt ?? now,
    );
    return numbered.map(
      ([number, date]) => stored[number] ?? dayOn(rosterAlone, date),
    );
  });
}
