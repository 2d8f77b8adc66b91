import type { Db } from '../../platform/database/database';
import {
  inserter,
  ofCompany,
  prepared,
} from '../../platform/database/prepared';

export const insertAdjustments = inserter('leaveAdjustments');

export const adjustmentsOf = prepared(
  (db, { companyId, employeeId }: { companyId: string; employeeId: string }) =>
    db
      .selectFrom('leaveAdjustments')
      .innerJoin('employees', 'employees.id', 'byId')
      .select([
        'leaveAdjustments.id',
        'year',
        'days',
        'reason',
        'at',
        'fullName as byName',
      ])
      .where('employeeId', '=', employeeId)
      .where(ofCompany('leaveAdjustments', companyId))
      .orderBy('at'),
);

/** In any company, since an id is unique on the server. */
export function adjustmentWithId(
  db: Db,
  id: string,
): Promise<{ employeeId: string } | undefined> {
  return db
    .selectFrom('leaveAdjustments')
    .select('employeeId')
    .where('id', '=', id)
    .executeTakeFirst();
}
