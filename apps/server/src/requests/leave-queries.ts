import type { DateRange } from '@attendance/rules';
import type { Db } from '../database/database';
import { inserter, ofCompany, prepared } from '../database/prepared';
import type { Row } from '../database/tables';
import { NOT_PLAIN } from '../days/indexes';

interface Whose {
  companyId: string;
  employeeId: string;
}

export const insertAdjustments = inserter('leaveAdjustments');

export const adjustmentsOf = prepared(
  (db, { companyId, employeeId, year }: Whose & { year: number }) =>
    db
      .selectFrom('leaveAdjustments')
      .innerJoin('employees', 'employees.id', 'byId')
      .select([
        'leaveAdjustments.id',
        'days',
        'reason',
        'at',
        'fullName as byName',
      ])
      .where('employeeId', '=', employeeId)
      .where('year', '=', year)
      .where(ofCompany('leaveAdjustments', companyId))
      .orderBy('at'),
);

export const daysWithLeave = prepared(
  (db, { companyId, employeeId, from, to }: Whose & DateRange) =>
    db
      .selectFrom('days')
      .select(['date', 'leave'])
      .where('employeeId', '=', employeeId)
      .where('date', '>=', from)
      .where('date', '<=', to)
      .where(NOT_PLAIN)
      .where('leave', 'is not', null)
      .where(ofCompany('days', companyId)),
);

export const storedKinds = prepared(
  (db, { companyId }: { companyId: string }) =>
    db
      .selectFrom('leaveKinds')
      .selectAll()
      .where('companyId', '=', companyId)
      .orderBy('name'),
);

export async function saveKind(tx: Db, kind: Row<'leaveKinds'>): Promise<void> {
  await tx
    .insertInto('leaveKinds')
    .values(kind)
    .onConflict(conflict =>
      conflict.columns(['companyId', 'id']).doUpdateSet(kind),
    )
    .execute();
}
