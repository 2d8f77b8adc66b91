import type { Month } from '@attendance/rules';
import type { MonthLock } from '../../organisation/company/company';
import type { Db } from '../../platform/database/database';
import { inserter, prepared } from '../../platform/database/prepared';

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
