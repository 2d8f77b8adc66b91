import type { DayCase } from '@attendance/contract';
import {
  inRange,
  overtimeWorked,
  shiftTimeFor,
  shiftWorked,
  toIso,
  type Day,
  type Instant,
  type LocalDate,
  type Span,
} from '@attendance/rules';
import { loadLedgers, timelineOf, type Ledger } from '../../days/ledger';
import { readDays, toDayView } from '../../days/read';
import type { Company } from '../../organisation/company/company';
import type { Person } from '../../organisation/people/person';
import type { Database } from '../../platform/database/database';
import { orNotFound } from '../../platform/refusal';
import { isoOrNull } from './period';

const toHours = ({ start, end }: Span) => ({
  start: toIso(start),
  end: toIso(end),
});

function toDayCase(ledger: Ledger, day: Day, now: Instant): DayCase {
  const { company } = ledger;
  const { date } = day;
  const timeline = timelineOf(ledger, now);
  const { shift } = timeline.planOn(date);
  const requests = ledger.requests.filter(({ fromDate: from, toDate: to }) =>
    inRange(date, { from, to }),
  );
  const times = shiftTimeFor(timeline, day);
  const id = shiftWorked(timeline, date);
  const overtime = overtimeWorked(timeline, day);
  return {
    day: toDayView(company, day),
    shift: shift && toHours(shift),
    punchTimes: ledger.punches
      .filter(punch => punch.workDate === date)
      .map(punch => toIso(punch.at))
      .sort(),
    requests: requests.map(each => ({
      id: each.id,
      type: each.type,
      status: each.status,
    })),
    shiftTime: times && {
      inAt: isoOrNull(times.inAt),
      outAt: isoOrNull(times.outAt),
    },
    shiftWorked: id
      ? { id, name: orNotFound(company.shifts.get(id)).name }
      : null,
    overtimeWorked: overtime && {
      hours: overtime.map(toHours),
      inPlaceOf: requests
        .filter(
          ({ type, startAt }) =>
            type === 'overtime' && day.uncoveredOvertime.includes(startAt ?? 0),
        )
        .map(request => request.id),
    },
  };
}

/** One date of up to a hundred people or so, in the order given. */
export async function dayCasesOn(
  db: Database,
  company: Company,
  people: readonly Person[],
  date: LocalDate,
  now: Instant,
): Promise<DayCase[]> {
  const range = { from: date, to: date };
  const days = await readDays(db, company, people, range, now);
  const ledgers = await loadLedgers(db.read, company, people, range);
  return ledgers.map((ledger, index) =>
    toDayCase(ledger, orNotFound(days[index]?.[0]), now),
  );
}
