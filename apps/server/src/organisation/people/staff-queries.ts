import type { Page, PeopleFilter } from '@attendance/contract';
import { atBranchDuring, type DateRange } from '@attendance/rules';
import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import type { Db } from '../../platform/database/database';
import { contains, mapPage, readPage } from '../../platform/database/paging';
import { ofCompany } from '../../platform/database/prepared';
import type { Tables } from '../../platform/schema/tables';
import { toPerson, type Employed, type Person } from './person';
import { PERSON_COLUMNS } from './queries';

export interface StaffFilter extends PeopleFilter {
  /** Only this manager's reports of today, who are the people that they may see. */
  managerId?: string;
  /** With it, `branchId` finds who belongs to the branch on any of these dates, and not today. */
  during?: DateRange;
}

export interface StaffMember extends Person {
  nationalId: string | null;
  department: string | null;
}

/** A condition on `employees`: those who belong to a branch today, or on any date of `during`. */
export async function ofBranch(
  db: Db,
  companyId: string,
  branchId: string,
  during?: DateRange,
): Promise<Expression<SqlBool>> {
  const eb = expressionBuilder<Tables, 'employees'>();
  const today = eb('employees.branchId', '=', branchId);
  if (!during) return today;
  // Only someone who has moved since, or is yet to, can have been elsewhere than they are today.
  const movers = await db
    .selectFrom('employees')
    .select(['id', 'branchId', 'terms'])
    .where(eb.or([eb('movedOn', '>', during.from), eb('changesAt', '>=', 0)]))
    .where(ofCompany('employees', companyId))
    .where(contains('terms', branchId))
    .execute();
  const unlikeToday = movers.filter(
    row =>
      (row.branchId === branchId) !==
      atBranchDuring(
        JSON.parse(row.terms) as Employed['terms'],
        branchId,
        during,
      ),
  );
  const idsOf = (hereToday: boolean): string[] =>
    unlikeToday
      .filter(row => (row.branchId === branchId) === hereToday)
      .map(row => row.id)
      .concat('');
  if (unlikeToday.length === 0) return today;
  return eb.or([
    eb.and([today, eb('employees.id', 'not in', idsOf(true))]),
    eb('employees.id', 'in', idsOf(false)),
  ]);
}

async function staffWhere(
  db: Db,
  companyId: string,
  { search, branchId, managerId, during }: StaffFilter,
): Promise<Expression<SqlBool>> {
  const eb = expressionBuilder<Tables, 'employees'>();
  const all: Expression<SqlBool>[] = [eb('companyId', '=', companyId)];
  if (branchId) all.push(await ofBranch(db, companyId, branchId, during));
  if (managerId) all.push(eb('managerId', '=', managerId));
  if (search)
    all.push(
      eb.or([contains('nameKey', search), contains('employeeNumber', search)]),
    );
  return eb.and(all);
}

/** People by name, leavers included. */
export async function staffPage(
  db: Db,
  companyId: string,
  filter: StaffFilter,
): Promise<Page<StaffMember>> {
  const query = db
    .selectFrom('employees')
    .select(['id', 'nameKey', 'nationalId', 'department', ...PERSON_COLUMNS])
    .where(await staffWhere(db, companyId, filter));
  const page = await readPage(query, ['nameKey', 'id'], 'asc', filter);
  return mapPage(page, row =>
    Object.assign(toPerson(row), {
      nationalId: row.nationalId,
      department: row.department,
    }),
  );
}

/** The same people, for sums that name nobody. */
export async function employedPage(
  db: Db,
  companyId: string,
  filter: StaffFilter,
): Promise<Page<Employed>> {
  const query = db
    .selectFrom('employees')
    .select([
      'id',
      'nameKey',
      'joinDate',
      'leaveDate',
      'earlierPeriods',
      'terms',
    ])
    .where(await staffWhere(db, companyId, filter));
  const page = await readPage(query, ['nameKey', 'id'], 'asc', filter);
  return mapPage(page, row => ({
    ...row,
    earlierPeriods: JSON.parse(row.earlierPeriods) as DateRange[],
    terms: JSON.parse(row.terms) as Employed['terms'],
  }));
}
