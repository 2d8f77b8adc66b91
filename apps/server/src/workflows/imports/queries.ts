import type { Db } from '../../platform/database/database';
import type { Row } from '../../platform/schema/tables';

export function allEmployees(
  db: Db,
  companyId: string,
): Promise<Row<'employees'>[]> {
  return db
    .selectFrom('employees')
    .selectAll()
    .where('companyId', '=', companyId)
    .execute();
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
