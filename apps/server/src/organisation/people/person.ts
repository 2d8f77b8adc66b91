import type { Role } from '@attendance/contract';
import {
  dateAt,
  type DateRange,
  type Employment,
  type History,
  type Instant,
  type JobTerms,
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

/** Whether someone is without access because their last working date is over. */
export function hasLeft(
  company: Company,
  { status, leaveDate, branchId }: Person,
  now: Instant,
): boolean {
  return (
    status === 'inactive' &&
    leaveDate !== null &&
    leaveDate < dateAt(now, company.zoneOf(branchId))
  );
}
