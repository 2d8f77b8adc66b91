import type { Db } from '../../platform/database/database';
import { readPage } from '../../platform/database/paging';
import { giveWay } from '../../platform/tasks/give-way';
import type { Row } from '../../platform/schema/tables';

export async function allEmployees(
  db: Db,
  companyId: string,
): Promise<Row<'employees'>[]> {
  const query = db
    .selectFrom('employees')
    .selectAll()
    .where('companyId', '=', companyId);
  const all: Row<'employees'>[] = [];
  for (let cursor: string | undefined; ; await giveWay()) {
    const { items, next } = await readPage(query, ['nameKey', 'id'], 'asc', {
      cursor,
      limit: 1000,
    });
    all.push(...items);
    if (!next) return all;
    cursor = next;
  }
}

type Unactivated = Pick<
  Row<'employees'>,
  'id' | 'companyId' | 'fullName' | 'email' | 'employeeNumber'
> & { branchName: string | null };

/** Active people with no password, by branch and name. */
export function unactivated(
  db: Db,
  companyId: string,
  branchId?: string | null,
): Promise<Unactivated[]> {
  const query = db
    .selectFrom('employees')
    .innerJoin('accounts', 'accounts.employeeId', 'employees.id')
    .leftJoin('branches', 'branches.id', 'employees.branchId')
    .select([
      'employees.id',
      'employees.companyId',
      'fullName',
      'email',
      'employeeNumber',
      'branches.name as branchName',
    ])
    .where('employees.companyId', '=', companyId)
    .where('status', '=', 'active')
    .where('passwordHash', 'is', null)
    .orderBy('branches.name')
    .orderBy('nameKey');
  return (branchId ? query.where('branchId', '=', branchId) : query).execute();
}
