import type {
  Approver,
  ApproverFilter,
  NameFilter,
  Page,
  EntryPeopleFilter,
  ListedPerson,
} from '@attendance/contract';
import type { Person } from '../../organisation/people/person';
import type { Db } from '../../platform/database/database';
import { contains, mapPage, readPage } from '../../platform/database/paging';
import { chunksOf } from '../../platform/database/prepared';

const BY_NAME = ['nameKey', 'employees.id'];

function members(db: Db, companyId: string, search?: string) {
  const query = db
    .selectFrom('employees')
    .leftJoin('branches', 'branches.id', 'branchId')
    .select([
      'employees.id',
      'fullName',
      'employeeNumber',
      'jobTitle',
      'department',
      'branches.name as branchName',
    ])
    .where('employees.companyId', '=', companyId);
  const columns = ['nameKey', 'employeeNumber', 'department', 'branches.name'];
  return search
    ? query.where(eb => eb.or(columns.map(column => contains(column, search))))
    : query;
}

export async function approverPage(
  db: Db,
  companyId: string,
  { search, role, ...paging }: ApproverFilter,
): Promise<Page<Approver>> {
  const query = members(db, companyId, search)
    .select(['role', 'nameKey'])
    .where('role', 'in', role ? [role] : ['approver', 'hr'])
    .where('status', '=', 'active');
  return mapPage(
    await readPage(query, BY_NAME, 'asc', paging),
    ({ nameKey, ...approver }) => approver,
  );
}

/** A manager's active reports, or with no manager the whole company, leavers included. */
export async function teamMemberPage(
  db: Db,
  companyId: string,
  managerId: string | undefined,
  { search, branchId, ...paging }: EntryPeopleFilter,
): Promise<Page<ListedPerson & { active: boolean }>> {
  let query = members(db, companyId, search).select(['status', 'nameKey']);
  if (branchId) query = query.where('branchId', '=', branchId);
  if (managerId)
    query = query
      .where('managerId', '=', managerId)
      .where('status', '=', 'active');
  return mapPage(
    await readPage(query, BY_NAME, 'asc', paging),
    ({ nameKey, status, ...member }) => ({
      ...member,
      active: status === 'active',
    }),
  );
}

export async function teamMembersWithIds(
  db: Db,
  companyId: string,
  ids: readonly string[],
): Promise<ListedPerson[]> {
  const found: ListedPerson[] = [];
  for (const chunk of chunksOf(ids))
    found.push(
      ...(await members(db, companyId)
        .where('employees.id', 'in', chunk)
        .execute()),
    );
  return found;
}

/** Those at a person's branch, under their manager or under them, and that manager. Only names are searched, since only names are shown. */
export function colleaguePage(
  db: Db,
  { id, companyId, branchId, managerId }: Person,
  { search, ...paging }: NameFilter,
): Promise<Page<{ id: string }>> {
  let query = db
    .selectFrom('employees')
    .select(['id', 'nameKey'])
    .where('companyId', '=', companyId)
    .where('status', '=', 'active')
    .where('id', '!=', id)
    .where(eb =>
      eb('branchId', '=', branchId)
        .or('managerId', 'in', [id, managerId ?? id])
        .or('id', '=', managerId ?? id),
    );
  if (search) query = query.where(contains('nameKey', search));
  return readPage(query, BY_NAME, 'asc', paging);
}
