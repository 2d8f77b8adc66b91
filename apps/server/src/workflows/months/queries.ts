import type { Instant, Month } from '@attendance/rules';
import type { MonthLock } from '../../organisation/company/company';
import type { Db } from '../../platform/database/database';
import { inserter, prepared } from '../../platform/database/prepared';
import type { Row } from '../../platform/schema/tables';

type MonthKey = Pick<MonthLock, 'companyId' | 'month'>;

export const insertLocks = inserter('monthLocks');

export async function updateLock(
  db: Db,
  { companyId, month }: MonthKey,
  change: Partial<MonthLock>,
): Promise<void> {
  await db
    .updateTable('monthLocks')
    .set(change)
    .where('companyId', '=', companyId)
    .where('month', '=', month)
    .execute();
}

export async function deleteLockAndFigures(
  db: Db,
  { companyId, month }: MonthKey,
): Promise<void> {
  for (const table of ['monthLocks', 'monthFigures'] as const) {
    await db
      .deleteFrom(table)
      .where('companyId', '=', companyId)
      .where('month', '=', month)
      .execute();
  }
}

export const saveFigures = inserter('monthFigures', insert =>
  insert.onConflict(conflict => conflict.doNothing()),
);

export const figuresOf = prepared(
  (
    db,
    {
      companyId,
      month,
      ids,
    }: { companyId: string; month: Month; ids: string[] },
  ) =>
    db
      .selectFrom('monthFigures')
      .select(['employeeId', 'figures'])
      .where('companyId', '=', companyId)
      .where('month', '=', month)
      .where('employeeId', 'in', ids),
);

export const insertApiKeys = inserter('apiKeys');

export function liveApiKeys(
  db: Db,
  companyId: string,
): Promise<Row<'apiKeys'>[]> {
  return db
    .selectFrom('apiKeys')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('revokedAt', 'is', null)
    .orderBy('createdAt')
    .execute();
}

/** Gives the key, if it was live. */
export function updateApiKey(
  db: Db,
  companyId: string,
  id: string,
  change: { lastUsedAt: Instant } | { revokedAt: Instant },
): Promise<{ name: string } | undefined> {
  return db
    .updateTable('apiKeys')
    .set(change)
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .where('revokedAt', 'is', null)
    .returning('name')
    .executeTakeFirst();
}
