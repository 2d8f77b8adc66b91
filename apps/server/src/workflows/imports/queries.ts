import type { Db } from '../../platform/database/database';
import { chunksOf, prepared } from '../../platform/database/prepared';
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

const emailHolders = prepared((db, { emails }: { emails: string[] }) =>
  db.selectFrom('employees').select('email').where('email', 'in', emails),
);

/** An email is a login name, so it is unique across companies. */
export async function takenEmails(
  db: Db,
  emails: string[],
): Promise<Set<string>> {
  const taken = new Set<string>();
  for (const chunk of chunksOf(emails)) {
    for (const { email } of await emailHolders(db, { emails: chunk }))
      taken.add(email);
  }
  return taken;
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
