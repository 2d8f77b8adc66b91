import type { Role } from '@attendance/contract';
import {
  dateAt,
  type DateRange,
  type Employment,
  type History,
  type Instant,
  type JobTerms,
  type LocalDate,
} from '@attendance/rules';
import { loadCompany, type Company } from '../company/company';
import type { Db } from '../../platform/database/database';
import { chunksOf } from '../../platform/database/prepared';
import { orNotFound } from '../../platform/refusal';
import { personRows, personRowsAfter, type StoredPerson } from './queries';

/** As much of an employee as a schedule needs. */
export interface Employed extends Employment {
  id: string;
}

/** An employee as attendance needs them, without their personal data. Status, branch, manager and allowance are today's. */
export interface Person extends Employed {
  companyId: string;
  fullName: string;
  employeeNumber: string | null;
  role: Role;
  status: 'active' | 'inactive';
  managerId: string | null;
  branchId: string | null;
  extraBranchIds: string[];
  annualLeaveDays: number;
  fieldWorker: boolean;
  terms: History<JobTerms>;
  earlierPeriods: DateRange[];
}

export function toPerson(row: StoredPerson): Person {
  return {
    ...row,
    terms: JSON.parse(row.terms) as Person['terms'],
    earlierPeriods: JSON.parse(row.earlierPeriods) as DateRange[],
    fieldWorker: row.fieldWorker === 1,
    extraBranchIds: JSON.parse(row.extraBranchIds) as string[],
  };
}

/** A person and their company in one query, or a 404. */
export async function loadPerson(
  db: Db,
  companyId: string,
  id: string,
): Promise<PersonInCompany> {
  const row = orNotFound((await personRows(db, { companyId, ids: [id] }))[0]);
  return {
    person: toPerson(row),
    company: await loadCompany(db, companyId, row.revision),
  };
}

/** Those of the ids that are the company's, in no set order. */
export async function loadPeople(
  db: Db,
  companyId: string,
  ids: readonly string[],
): Promise<Person[]> {
  const people: Person[] = [];
  for (const chunk of chunksOf([...new Set(ids)])) {
    people.push(
      ...(await personRows(db, { companyId, ids: chunk })).map(toPerson),
    );
  }
  return people;
}

/** Everyone in the company, leavers included, by name and a few hundred at a time. */
export async function* everyone(
  db: Db,
  companyId: string,
): AsyncGenerator<Person[]> {
  for (let after = { nameKey: '', id: '' }; ;) {
    const rows = await personRowsAfter(db, {
      companyId,
      nameKey: after.nameKey,
      id: after.id,
    });
    const last = rows.at(-1);
    if (!last) return;
    yield rows.map(toPerson);
    after = last;
  }
}

export interface PersonInCompany {
  company: Company;
  person: Person;
}

/** Whether someone has been rehired from a date that is still to come. */
export function isDueBack(person: Person, today: LocalDate): boolean {
  return person.earlierPeriods.length > 0 && today < person.joinDate;
}

/** Whether plans must reckon with someone: they have access, or are due back. */
export function isOnStaff(person: Person, today: LocalDate): boolean {
  return person.status === 'active' || isDueBack(person, today);
}

/** For someone who is without access because a last working date is over: that date, and their first day back. */
export function departureOf(
  { company, person }: PersonInCompany,
  now: Instant,
): { leftOn: LocalDate; returnsOn: LocalDate | null } | undefined {
  if (person.status === 'active') return undefined;
  const today = dateAt(now, company.zoneOf(person.branchId));
  const returnsOn = isDueBack(person, today) ? person.joinDate : null;
  const leftOn = returnsOn
    ? person.earlierPeriods.at(-1)?.to
    : person.leaveDate;
  return leftOn && (returnsOn || leftOn < today)
    ? { leftOn, returnsOn }
    : undefined;
}
