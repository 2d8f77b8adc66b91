import type { EmployeeFilter, Page } from '@attendance/contract';
import { sql, type Updateable } from 'kysely';
import type { Db } from '../../platform/database/database';
import { contains, readPage } from '../../platform/database/paging';
import {
  chunksOf,
  inserter,
  ofCompany,
  prepared,
} from '../../platform/database/prepared';
import type { Row, Tables } from '../../platform/schema/tables';

export type EmployeeRow = Row<'employees'>;
export type PersonRef = Pick<EmployeeRow, 'id' | 'companyId'>;

export const PERSON_COLUMNS = [
  'companyId',
  'fullName',
  'employeeNumber',
  'role',
  'status',
  'managerId',
  'branchId',
  'extraBranchIds',
  'annualLeaveDays',
  'joinDate',
  'leaveDate',
  'earlierPeriods',
  'fieldWorker',
  'terms',
] as const;
export type StoredPerson = Pick<
  EmployeeRow,
  'id' | (typeof PERSON_COLUMNS)[number]
>;

export const insertEmployees = inserter('employees');

export const personRows = prepared(
  (db, { companyId, ids }: { companyId: string; ids: string[] }) =>
    db
      .selectFrom('employees')
      .innerJoin('companies', 'companies.id', 'employees.companyId')
      .select(['employees.id', ...PERSON_COLUMNS, 'revision'])
      .where('employees.id', 'in', ids)
      .where(ofCompany('employees', companyId)),
);

export const employeeRows = prepared(
  (db, { companyId, ids }: { companyId: string; ids: string[] }) =>
    db
      .selectFrom('employees')
      .selectAll()
      .where('id', 'in', ids)
      .where(ofCompany('employees', companyId)),
);

export const personRowsAfter = prepared(
  (db, after: { companyId: string; nameKey: string; id: string }) =>
    db
      .selectFrom('employees')
      .select(['id', 'nameKey', ...PERSON_COLUMNS])
      .where('companyId', '=', after.companyId)
      .where(eb =>
        eb(
          eb.refTuple('nameKey', 'id'),
          '>',
          eb.tuple(after.nameKey, after.id),
        ),
      )
      .orderBy('nameKey')
      .orderBy('id')
      .limit(256),
);

export type EmployeeViewRow = EmployeeRow & {
  managerName: string | null;
  passwordHash: string | null;
};

function employeeViews(db: Db, companyId: string) {
  return db
    .selectFrom('employees')
    .leftJoin('employees as manager', 'manager.id', 'employees.managerId')
    .leftJoin('accounts', 'accounts.employeeId', 'employees.id')
    .selectAll('employees')
    .select(['manager.fullName as managerName', 'accounts.passwordHash'])
    .where('employees.companyId', '=', companyId);
}

export function findEmployee(
  db: Db,
  companyId: string,
  id: string,
): Promise<EmployeeViewRow | undefined> {
  return employeeViews(db, companyId)
    .where('employees.id', '=', id)
    .executeTakeFirst();
}

export function employeePage(
  db: Db,
  companyId: string,
  filter: EmployeeFilter,
): Promise<Page<EmployeeViewRow>> {
  const { search, branchId, role, managers, status } = filter;
  let query = employeeViews(db, companyId);
  if (branchId) query = query.where('employees.branchId', '=', branchId);
  if (role) query = query.where('employees.role', '=', role);
  if (managers) query = query.where('employees.role', '!=', 'employee');
  if (status) query = query.where('employees.status', '=', status);
  if (search) {
    const columns = ['nameKey', 'email', 'employeeNumber'];
    query = query.where(eb =>
      eb.or(columns.map(column => contains(`employees.${column}`, search))),
    );
  }
  return readPage(query, ['employees.nameKey', 'employees.id'], 'asc', filter);
}

export async function updateEmployee(
  db: Db,
  { id, companyId }: PersonRef,
  change: Updateable<Tables['employees']>,
): Promise<void> {
  await db
    .updateTable('employees')
    .set({ ...change, id })
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .execute();
}

export async function placeUnplacedEmployees(
  db: Db,
  companyId: string,
  branchId: string,
): Promise<void> {
  await db
    .updateTable('employees')
    .set({
      branchId,
      terms: sql`replace("terms", '"branchId":""', ${`"branchId":"${branchId}"`})`,
    })
    .where('companyId', '=', companyId)
    .where('branchId', 'is', null)
    .execute();
}

/** An email is a login name, so it is unique across companies. */
export async function holderOfEmail(
  db: Db,
  email: string,
): Promise<string | undefined> {
  return (
    await db
      .selectFrom('employees')
      .select('id')
      .where('email', '=', email)
      .executeTakeFirst()
  )?.id;
}

const emailHolders = prepared((db, { emails }: { emails: string[] }) =>
  db.selectFrom('employees').select('email').where('email', 'in', emails),
);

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

export async function emailsAt(db: Db, domain: string): Promise<string[]> {
  const rows = await db
    .selectFrom('employees')
    .select('email')
    .where('email', 'like', `%@${domain}`)
    .execute();
  return rows.map(row => row.email);
}

/** A colleague whose number is the same to a terminal. */
export function holderOfNumber(
  db: Db,
  { id, companyId }: PersonRef,
  numberKey: string,
): Promise<Pick<EmployeeRow, 'fullName' | 'employeeNumber'> | undefined> {
  return db
    .selectFrom('employees')
    .select(['fullName', 'employeeNumber'])
    .where('companyId', '=', companyId)
    .where('numberKey', '=', numberKey)
    .where('id', '!=', id)
    .executeTakeFirst();
}

/** The people who report to a manager today, and some more who are waiting for a change. */
export function possibleReports(
  db: Db,
  manager: PersonRef,
): Promise<StoredPerson[]> {
  return db
    .selectFrom('employees')
    .select(['id', ...PERSON_COLUMNS])
    .where(eb =>
      eb.or([eb('managerId', '=', manager.id), eb('changesAt', '>=', 0)]),
    )
    .where(contains('terms', manager.id))
    .where(ofCompany('employees', manager.companyId))
    .orderBy('nameKey')
    .execute();
}

/** Some of those, in any company, whose branch, manager or access may no longer be today's. */
export const peopleDue = prepared((db, { now }: { now: number }) =>
  db
    .selectFrom('employees')
    .select(['id', 'companyId'])
    .where('changesAt', '<=', now)
    .limit(32),
);

/** Whether the company has an active HR user with no last working date. */
export async function hasLastingHr(
  db: Db,
  companyId: string,
): Promise<boolean> {
  const row = await activeHr(db, companyId)
    .where('leaveDate', 'is', null)
    .executeTakeFirst();
  return row !== undefined;
}

function activeHr(db: Db, companyId: string) {
  return db
    .selectFrom('employees')
    .select('id')
    .where('companyId', '=', companyId)
    .where('role', '=', 'hr')
    .where('status', '=', 'active');
}

export async function activeHrIds(
  db: Db,
  companyId: string,
): Promise<string[]> {
  return (await activeHr(db, companyId).execute()).map(row => row.id);
}
