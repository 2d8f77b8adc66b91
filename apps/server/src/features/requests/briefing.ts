import type {
  Colleague,
  NameFilter,
  Page,
  RequestBriefing,
  RequestPeriod,
  RequestPreview,
  WorkDay,
} from '@attendance/contract';
import {
  claimedHours,
  covers,
  planFor,
  toIso,
  type Instant,
  type LocalDate,
} from '@attendance/rules';
import { claimOf, termsOf } from '../../days/leave/claims';
import { loadLedger, loadSchedules, timelineOf } from '../../days/ledger';
import { readDays, toDayView } from '../../days/read';
import {
  loadPeople,
  loadPerson,
  type Person,
} from '../../organisation/people/person';
import {
  assertMay,
  may,
  type User,
} from '../../organisation/permissions/permissions';
import type { Database, Db } from '../../platform/database/database';
import { mapPage } from '../../platform/database/paging';
import { forbidden, orNotFound } from '../../platform/refusal';
import { punchesOf } from '../clocking/punches/queries';
import { toPunch } from '../clocking/punches/views';
import { openRequest } from './access';
import { draftRequests, type Draft, type Drafted } from './drafts';
import { dossierOn } from './effects';
import { NO_IMPACT, impactOf } from './impact';
import { teamLeavePage } from './list-queries';
import { findRequest, type RequestRow } from './queries';
import { namedExchanges, toNamedShift } from './swaps';
import { colleaguePage } from './team-queries';

const MOST_COLLEAGUES = 100;

export async function previewOf(
  { chains, dossier }: Drafted,
  { row, steps, attachmentDemand }: Draft,
): Promise<RequestPreview> {
  const owner = chains.person(row.employeeId);
  const { workDate, timeZone } = termsOf(row, chains.zoneOf(row));
  return {
    ...(await impactOf(dossier, owner, { ...row, status: 'pending' })),
    days: row.days,
    hours: claimedHours([claimOf(row)]),
    workDate,
    timeZone,
    exchanges: namedExchanges(chains.company, row),
    attachmentRequired: attachmentDemand !== undefined,
    chain: steps.map(step => chains.openLevel(step)),
  };
}

/** What sending would do. It refuses as sending would, the attachment aside. */
export async function previewRequest(
  db: Db,
  user: User,
  fields: RequestPeriod,
  replacesId: string | undefined,
  now: Instant,
): Promise<RequestPreview> {
  const stored =
    replacesId && (await findRequest(db, user.companyId, replacesId));
  const replaces = stored && stored.employeeId === user.id ? stored : undefined;
  const id = replaces?.id ?? '';
  const submission = { id, employeeId: user.id, fields, replaces };
  const drafted = await draftRequests(db, user, [submission], now);
  if (drafted.refused[0]) throw drafted.refused[0].refusal;
  return previewOf(drafted, orNotFound(drafted.drafts[0]));
}

export async function briefingOn(
  db: Db,
  user: User,
  id: string,
  now: Instant,
): Promise<RequestBriefing> {
  const { row, chains } = await openRequest(db, user, id, now);
  if (chains.shownTo(user, row) !== 'whole') throw forbidden();
  const owner = chains.person(row.employeeId);
  const dossier = await dossierOn({ tx: db, chains, now }, row);
  // A deputy or a higher manager may read this request, but not the rest of its team's.
  const seesTeam =
    covers(row, 'days off', 'days elsewhere') &&
    row.status === 'pending' &&
    user.id !== owner.id &&
    may(user, 'attendance.read', owner);
  // Today's balance and totals are no business of someone whose part is done.
  const follows =
    may(user, 'attendance.read', owner) ||
    (row.status === 'pending' &&
      chains.stepsAhead(row).some(step => step.deciderIds.includes(user.id)));
  const punches = covers(row, 'extra hours', 'shift hours', 'punches')
    ? await punchesOf(db, owner, claimOf(row))
    : [];
  return {
    ...(follows ? await impactOf(dossier, owner, row) : NO_IMPACT),
    othersOff: seesTeam ? await othersOff(db, owner, row) : null,
    punches: punches.map(punch => {
      const { type, at, timeZone, status } = toPunch(chains.company, punch);
      return { type, at, timeZone, status };
    }),
  };
}

/** The team is those under the same manager, or with no manager, the branch. */
async function othersOff(
  db: Db,
  person: Person,
  row: RequestRow,
): Promise<RequestBriefing['othersOff']> {
  const { companyId, managerId, branchId } = person;
  const team = managerId
    ? { companyId, managerId }
    : { companyId, branchId: branchId ?? undefined };
  const { items } = await teamLeavePage(db, team, claimOf(row), {
    limit: MOST_COLLEAGUES,
  });
  return items
    .filter(({ employeeId }) => employeeId !== person.id)
    .map(({ employeeName, fromDate: start, toDate: end, status }) => ({
      employeeName,
      start,
      end,
      status,
    }));
}

export async function workDayOf(
  db: Database,
  user: User,
  employeeId: string,
  date: LocalDate,
  now: Instant,
): Promise<WorkDay> {
  const { read } = db;
  const { company, person } = await loadPerson(
    read,
    user.companyId,
    employeeId,
  );
  await assertMay(read, user, 'attendance.read', person);
  const range = { from: date, to: date };
  const [days] = await readDays(db, company, [person], range, now);
  const ledger = await loadLedger(read, company, person, range);
  const { shift } = timelineOf(ledger, now).planOn(date);
  return {
    day: toDayView(company, orNotFound(days?.[0])),
    shift: shift && { start: toIso(shift.start), end: toIso(shift.end) },
  };
}

/** Whom the user may swap with: a name and a shift each, and nothing of their leave or attendance. */
export async function colleaguesOn(
  db: Db,
  user: User,
  {
    date,
    employeeId = user.id,
    ...filter
  }: NameFilter & { date: LocalDate; employeeId?: string },
): Promise<Page<Colleague>> {
  const { company, person } = await loadPerson(db, user.companyId, employeeId);
  await assertMay(db, user, 'attendance.read', person);
  const page = await colleaguePage(db, person, filter);
  const ids = page.items.map(({ id }) => id);
  const people = await loadPeople(db, company.id, ids);
  const range = { from: date, to: date };
  const schedules = await loadSchedules(db, company, people, range);
  return mapPage(page, ({ id }) => {
    const index = people.findIndex(each => each.id === id);
    const { shift } = planFor(orNotFound(schedules[index]), date);
    const { fullName } = orNotFound(people[index]);
    return { id, fullName, shift: toNamedShift(company, shift) };
  });
}
