import { peopleRefusals } from '@attendance/contract';
import {
  addDays,
  approves,
  spanOf,
  valueOn,
  type Instant,
  type LocalDate,
} from '@attendance/rules';
import type { Author } from '../../organisation/audit/audit';
import { loadCompany, type Company } from '../../organisation/company/company';
import { presentTerms } from '../../organisation/people/dated-terms';
import type { Person } from '../../organisation/people/person';
import type { Db } from '../../platform/database/database';
import { chunksOf } from '../../platform/database/prepared';
import { Refusal } from '../../platform/refusal';
import { defineTask, startTask } from '../../platform/tasks/tasks';
import { applyChanges, type EmployeeUpdate } from './changes';
import {
  assertNoLoop,
  checkEmployee,
  reportingDates,
  reportsOf,
} from './checks';
import type { Changed } from './standing';

const CHANGES_PER_STEP = 32;

interface Handover {
  report: Person;
  changes: { managerId: string | null; from: LocalDate }[];
}

/** The day after the last date, or today if that has passed. */
const handoverDate = (lastDate: LocalDate, today: LocalDate): LocalDate =>
  spanOf([addDays(lastDate, 1), today]).to;

/**
 * What a manager's new last date means for each of their reports. A handover that was planned for the
 * old date moves with it, or goes. With no `successorId`, only such handovers change.
 */
export async function planHandover(
  db: Db,
  company: Company,
  { before, after: leaver }: Changed,
  successorId: string | null | undefined,
  now: Instant,
): Promise<Handover[]> {
  const { today } = presentTerms(company, leaver, now);
  const date = leaver.leaveDate && handoverDate(leaver.leaveDate, today);

  function plannedFor({
    terms,
  }: Person): Handover['changes'][number] | undefined {
    const { leaveDate } = before;
    if (!leaveDate || leaveDate < today) return undefined;
    const from = addDays(leaveDate, 1);
    const { managerId } = valueOn(terms, from);
    return valueOn(terms, leaveDate).managerId === leaver.id &&
      managerId !== leaver.id
      ? { managerId, from }
      : undefined;
  }

  return (await reportsOf(db, leaver, today)).flatMap(report => {
    const planned = plannedFor(report);
    const changes: Handover['changes'] = [];
    if (planned && planned.from !== date)
      changes.push({ managerId: leaver.id, from: planned.from });
    const heir = successorId === undefined ? planned?.managerId : successorId;
    if (date && heir !== undefined) {
      // A successor from within the team moves up under the leaver's own manager.
      const managerId =
        heir === report.id ? valueOn(leaver.terms, date).managerId : heir;
      for (const from of planned
        ? [date]
        : reportingDates(report, leaver.id, date))
        changes.push({ managerId, from });
    }
    return changes.length > 0 ? { report, changes } : [];
  });
}

export const handoverTask = defineTask(
  'hand-over-reports',
  async (
    tx,
    step: { authorId: Author['id']; updates: EmployeeUpdate[] },
    companyId,
  ) => {
    const company = await loadCompany(tx, companyId);
    await applyChanges(
      tx,
      { id: step.authorId, companyId },
      company,
      step.updates,
      Date.now(),
    );
  },
);

export async function handOverReports(
  tx: Db,
  author: Author,
  changed: Changed,
  successorId: string | null | undefined,
  now: Instant,
): Promise<void> {
  const company = await loadCompany(tx, author.companyId);
  const handovers = await planHandover(tx, company, changed, successorId, now);
  if (handovers.length === 0) return;
  const { id, fullName: name, leaveDate: date } = changed.after;
  const { today } = presentTerms(company, changed.after, now);
  if (date && successorId === id)
    throw new Refusal(
      peopleRefusals.manager_left,
      { name, date },
      { field: 'successorId' },
    );
  if (date)
    await checkEmployee(
      tx,
      company,
      id,
      { managerId: successorId },
      handoverDate(date, today),
    );

  const updatesOf = (managers: boolean): EmployeeUpdate[] =>
    handovers
      .filter(({ report }) => approves(report) === managers)
      .flatMap(({ report, changes }) =>
        changes.map(change => ({ id: report.id, change })),
      );
  // Only a manager can close a loop, so the others cannot be refused and may follow in steps.
  const moved = await applyChanges(tx, author, company, updatesOf(true), now);
  for (const manager of new Map(
    moved.map(({ after }) => [after.id, after]),
  ).values())
    await assertNoLoop(tx, manager, today);
  const steps = chunksOf(updatesOf(false), CHANGES_PER_STEP).map(updates => ({
    authorId: author.id,
    updates,
  }));
  await startTask(tx, handoverTask, company.id, steps);
}
