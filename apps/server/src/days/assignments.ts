import {
  dateAt,
  planFor,
  sameDuty,
  spanOf,
  type Instant,
  type LocalDate,
  type RosterEntry,
  type Schedule,
} from '@attendance/rules';
import type { Company } from '../organisation/company/company';
import {
  notifyAll,
  publish,
  watchersOf,
  type NewNotice,
} from '../organisation/events/publish';
import { loadPeople } from '../organisation/people/person';
import type { Db } from '../platform/database/database';
import { chunksOf, groupBy } from '../platform/database/prepared';
import { orNotFound } from '../platform/refusal';
import type { Row } from '../platform/schema/tables';
import { repricePendingLeave } from './leave/costs';
import { loadSchedules } from './ledger';
import { PEOPLE_PER_BATCH, recountStored } from './recount';
import {
  deleteAssignment,
  deleteLending,
  saveAssignments,
  saveLendings,
} from './roster-queries';

async function writeEntries(
  tx: Db,
  companyId: string,
  entries: readonly RosterEntry[],
): Promise<void> {
  const assignments: Row<'shiftAssignments'>[] = [];
  const lendings: Row<'lendings'>[] = [];
  for (const entry of entries) {
    const day = { companyId, employeeId: entry.employeeId, date: entry.date };
    if ('usual' in entry) await deleteAssignment(tx, day);
    else if ('shiftId' in entry)
      assignments.push({ ...day, shiftId: entry.shiftId });
    else if (entry.lentTo) lendings.push({ ...day, branchId: entry.lentTo });
    else await deleteLending(tx, day);
  }
  await saveAssignments(tx, assignments);
  await saveLendings(tx, lendings);
}

/** Those of the dates, from today on, on which a person's duty is no longer the same. */
export function changedComingDates(
  before: Schedule,
  after: Schedule,
  dates: readonly LocalDate[],
  now: Instant,
): LocalDate[] {
  return dates.filter(date => {
    const plan = planFor(after, date);
    return (
      date >= dateAt(now, plan.zone) && !sameDuty(planFor(before, date), plan)
    );
  });
}

function noticeOf(dates: readonly LocalDate[]): NewNotice {
  const { from, to } = spanOf(dates);
  return {
    code: from === to ? 'schedule_day_changed' : 'schedule_changed',
    values: { from, to },
    link: { to: 'schedule', id: from },
  };
}

/**
 * Changes the roster, recounts the days that this touches, and gives one notice to each person
 * whose coming days change. The caller has checked who may; a person's date takes one entry of a kind.
 */
export async function storeAssignments(
  tx: Db,
  company: Company,
  entries: readonly RosterEntry[],
  now: Instant,
  { tell = true } = {},
): Promise<void> {
  company.assertOpen(...new Set(entries.map(entry => entry.date)));
  const entriesOf = groupBy(entries, entry => entry.employeeId);
  const datesOf = (id: string): LocalDate[] =>
    orNotFound(entriesOf.get(id)).map(entry => entry.date);
  for (const ids of chunksOf([...entriesOf.keys()], PEOPLE_PER_BATCH)) {
    const people = await loadPeople(tx, company.id, ids);
    const range = spanOf(ids.flatMap(datesOf));
    const before = await loadSchedules(tx, company, people, range, 0);
    await writeEntries(
      tx,
      company.id,
      people.flatMap(({ id }) => entriesOf.get(id) ?? []),
    );
    await recountStored(tx, company, range, now, people);
    await repricePendingLeave(tx, company, people, range);
    await publish(tx, company.id, 'roster', people.flatMap(watchersOf));
    if (!tell) continue;
    const after = await loadSchedules(tx, company, people, range, 0);
    const notices = people.flatMap(({ id }, index) => {
      const dates = changedComingDates(
        orNotFound(before[index]),
        orNotFound(after[index]),
        datesOf(id),
        now,
      );
      return dates.length > 0 ? { to: [id], notice: noticeOf(dates) } : [];
    });
    await notifyAll(tx, company.id, notices);
  }
}
