import type { AuditAction } from '@attendance/contract';
import {
  addDays,
  planFor,
  spanOf,
  withEntries,
  type DateRange,
  type LocalDate,
  type RosterChoice,
  type RosterEntry,
  type Schedule,
} from '@attendance/rules';
import { storeAssignments } from '../../days/assignments';
import { loadSchedules } from '../../days/ledger';
import {
  audit,
  auditAll,
  type AuditTrail,
  type NewAuditEntry,
} from '../../organisation/audit/audit';
import { loadCompany, type Company } from '../../organisation/company/company';
import { loadPeople } from '../../organisation/people/person';
import type { Db } from '../../platform/database/database';
import { groupBy } from '../../platform/database/prepared';
import { orNotFound } from '../../platform/refusal';
import type { Row } from '../../platform/schema/tables';
import { defineTask } from '../../platform/tasks/tasks';
import { deleteRotation, insertRotations } from './queries';

/** Entries with each choice written once, since a large change is stored whole before it runs. */
interface PackedEntries {
  choices: RosterChoice[];
  people: [employeeId: string, days: [date: LocalDate, choice: number][]][];
}

export interface FillStep extends PackedEntries {
  authorId: string;
  action: AuditAction;
  /** Saved with the first step, so that it never claims dates that no step will fill. */
  rotation?: { row: Row<'rotations'>; trail: AuditTrail };
}

export function packed(entries: readonly RosterEntry[]): PackedEntries {
  const texts: string[] = [];
  function dayOf({
    employeeId,
    date,
    ...choice
  }: RosterEntry): [LocalDate, number] {
    const text = JSON.stringify(choice);
    if (!texts.includes(text)) texts.push(text);
    return [date, texts.indexOf(text)];
  }
  const people: PackedEntries['people'] = [
    ...groupBy(entries, entry => entry.employeeId),
  ].map(([id, own]) => [id, own.map(dayOf)]);
  return {
    people,
    choices: texts.map(text => JSON.parse(text) as RosterChoice),
  };
}

/** The old and new shift or branch, by name, for each run of dates: `2027-03-01/2027-03-05`. */
function trailOf(
  company: Company,
  schedule: Schedule,
  entries: RosterEntry[],
): AuditTrail {
  const schedules = [schedule, withEntries(schedule, entries)];
  const runs: (DateRange & { names: (string | null)[] })[] = [];
  for (const entry of entries) {
    const { date } = entry;
    const names = schedules
      .map(each => planFor(each, date))
      .map(
        ({ shift, branchId }) =>
          ('lentTo' in entry
            ? company.branches.get(branchId)
            : company.shifts.get(shift?.id ?? '')
          )?.name ?? null,
      );
    const last = runs.at(-1);
    if (
      last?.to === addDays(date, -1) &&
      names.every((name, side) => name === last.names[side])
    )
      last.to = date;
    else runs.push({ from: date, to: date, names });
  }
  const side = (index: number): object =>
    Object.fromEntries(
      runs.map(({ from, to, names }) => [
        from === to ? from : `${from}/${to}`,
        names[index],
      ]),
    );
  return { before: side(0), after: side(1) };
}

/** People whose dates change alike, as a crew's do, share an entry. */
async function auditEntriesOf(
  tx: Db,
  company: Company,
  action: AuditAction,
  entries: RosterEntry[],
): Promise<NewAuditEntry[]> {
  const entriesOf = groupBy(entries, entry => entry.employeeId);
  const range = spanOf(entries.map(entry => entry.date));
  const people = await loadPeople(tx, company.id, [...entriesOf.keys()]);
  const schedules = await loadSchedules(tx, company, people, range, 0);
  const trails = people.map((person, index) => ({
    person,
    trail: trailOf(
      company,
      orNotFound(schedules[index]),
      entriesOf.get(person.id) ?? [],
    ),
  }));
  return [
    ...groupBy(trails, ({ trail }) => JSON.stringify(trail)).values(),
  ].map(alike => {
    const { person, trail } = orNotFound(alike[0]);
    return {
      action,
      subjectId: alike.length === 1 ? person.id : null,
      detail: { people: alike.length, ...range },
      employeeIds: alike.map(each => each.person.id),
      ...trail,
    };
  });
}

export const fillTask = defineTask(
  'fill-roster',
  async (
    tx,
    { authorId, action, choices, people, rotation }: FillStep,
    companyId,
  ) => {
    const author = { companyId, id: authorId };
    if (rotation) {
      const { row, trail } = rotation;
      await deleteRotation(tx, companyId, row.id);
      await insertRotations(tx, [row]);
      await audit(
        tx,
        author,
        'rotation.save',
        row.id,
        { name: row.name },
        trail,
      );
    }
    if (people.length === 0) return;
    const company = await loadCompany(tx, companyId);
    const entries = people.flatMap(([employeeId, days]) =>
      days.map(([date, choice]): RosterEntry => ({
        employeeId,
        date,
        ...orNotFound(choices[choice]),
      })),
    );
    await auditAll(
      tx,
      author,
      await auditEntriesOf(tx, company, action, entries),
    );
    await storeAssignments(tx, company, entries, Date.now());
  },
);
