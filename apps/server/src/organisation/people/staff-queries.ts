import type { Page, PeopleFilter } from '@attendance/contract';
import type { Db } from '../../platform/database/database';
import { contains, mapPage, readPage } from '../../platform/database/paging';
import { toPerson, type Employed, type Person } from './person';
import { PERSON_COLUMNS } from './queries';

export interface StaffFilter extends PeopleFilter {
  /** Only this manager's reports. */
  managerId?: string;
}

export interface StaffMember extends Person {
  nationalId: string | null;
  department: string | null;
}

function staffOf(
  db: Db,
  companyId: string,
  { search, branchId, managerId }: StaffFilter,
) {
  let query = db
    .selectFrom('employees')
    .select(['id', 'nameKey'])
    .where('companyId', '=', companyId);
  if (branchId) query = query.where('branchId', '=', branchId);
  if (managerId) query = query.where('managerId', '=', managerId);
  if (search) {
    query = query.where(eb =>
      eb.or([contains('nameKey', search), contains('employeeNumber', search)]),
    );
  }
  return query;
}

/** People by name, leavers included. */
export async function staffPage(
  db: Db,
  companyId: string,
  filter: StaffFilter,
): Promise<Page<StaffMember>> {
  const query = staffOf(db, companyId, filter).select([
    'nationalId',
    'department',
    ...PERSON_COLUMNS,
  ]);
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
  const query = staffOf(db, companyId, filter).select([
    'joinDate',
    'leaveDate',
    'terms',
  ]);
  const page = await readPage(query, ['nameKey', 'id'], 'asc', filter);
  return mapPage(page, row => ({
    ...row,
    terms: JSON.parse(row.terms) as Employed['terms'],
  }));
}
