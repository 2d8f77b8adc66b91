import type { Updateable } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Db } from '../../platform/database/database';
import { inserter, prepared } from '../../platform/database/prepared';
import type { Row, Tables } from '../../platform/schema/tables';

export const insertCompanies = inserter('companies');
export const insertBranches = inserter('branches');

export const revisionOf = prepared((db, { id }: { id: string }) =>
  db.selectFrom('companies').select('revision').where('id', '=', id),
);

export interface CompanyRows {
  company: Row<'companies'>;
  branches: Row<'branches'>[];
  shifts: Row<'shifts'>[];
  holidays: Row<'holidays'>[];
  locks: Row<'monthLocks'>[];
}

export async function companyRows(db: Db, id: string): Promise<CompanyRows> {
  return {
    company: await db
      .selectFrom('companies')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow(),
    branches: await db
      .selectFrom('branches')
      .selectAll()
      .where('companyId', '=', id)
      .execute(),
    shifts: await db
      .selectFrom('shifts')
      .selectAll()
      .where('companyId', '=', id)
      .execute(),
    holidays: await db
      .selectFrom('holidays')
      .selectAll()
      .where('companyId', '=', id)
      .orderBy('date')
      .orderBy('id')
      .execute(),
    locks: await db
      .selectFrom('monthLocks')
      .selectAll()
      .where('companyId', '=', id)
      .orderBy('month')
      .execute(),
  };
}

export async function allCompanyIds(db: Db): Promise<string[]> {
  return (await db.selectFrom('companies').select('id').execute()).map(
    row => row.id,
  );
}

/** Every update takes a new revision, so that each server reads the company again. */
export async function updateCompany(
  db: Db,
  id: string,
  change: Updateable<Tables['companies']>,
): Promise<void> {
  await db
    .updateTable('companies')
    .set({ ...change, revision: randomUUID() })
    .where('id', '=', id)
    .execute();
}

export async function updateBranch(
  db: Db,
  branch: Row<'branches'>,
): Promise<void> {
  await db
    .updateTable('branches')
    .set(branch)
    .where('companyId', '=', branch.companyId)
    .where('id', '=', branch.id)
    .execute();
}

/** Ids come from clients, so one that is new to a company may still be another's. */
export async function isIdTaken(
  db: Db,
  table: 'branches' | 'shifts' | 'holidays' | 'rotations',
  id: string,
): Promise<boolean> {
  return (
    (await db
      .selectFrom(table)
      .select('id')
      .where('id', '=', id)
      .executeTakeFirst()) !== undefined
  );
}
