import type { DateRange, LocalDate } from '@attendance/rules';
import { sql } from 'kysely';
import { inserter, ofCompany, prepared } from '../platform/database/prepared';

const NONE = sql<string | null>`null`;

/** Assignments and lendings in one query, since every punch reads both. A row with `lentTo` is a lending. */
export const rosterIn = prepared(
  (
    db,
    {
      companyId,
      ids,
      from,
      to,
    }: DateRange & { companyId: string; ids: string[] },
  ) =>
    db
      .selectFrom('shiftAssignments')
      .select(['employeeId', 'date', 'shiftId', NONE.as('lentTo')])
      .where('employeeId', 'in', ids)
      .where('date', '>=', from)
      .where('date', '<=', to)
      .where(ofCompany('shiftAssignments', companyId))
      .unionAll(
        db
          .selectFrom('lendings')
          .select([
            'employeeId',
            'date',
            NONE.as('shiftId'),
            'branchId as lentTo',
          ])
          .where('employeeId', 'in', ids)
          .where('date', '>=', from)
          .where('date', '<=', to)
          .where(ofCompany('lendings', companyId)),
      ),
);

export const saveAssignments = inserter('shiftAssignments', insert =>
  insert.onConflict(conflict =>
    conflict
      .columns(['employeeId', 'date'])
      .doUpdateSet(eb => ({ shiftId: eb.ref('excluded.shiftId') })),
  ),
);

export const saveLendings = inserter('lendings', insert =>
  insert.onConflict(conflict =>
    conflict
      .columns(['employeeId', 'date'])
      .doUpdateSet(eb => ({ branchId: eb.ref('excluded.branchId') })),
  ),
);

const deleterOf = (table: 'shiftAssignments' | 'lendings') =>
  prepared(
    (
      db,
      {
        companyId,
        employeeId,
        date,
      }: { companyId: string; employeeId: string; date: LocalDate },
    ) =>
      db
        .deleteFrom(table)
        .where('employeeId', '=', employeeId)
        .where('date', '=', date)
        .where(ofCompany(table, companyId)),
  );

export const deleteAssignment = deleterOf('shiftAssignments');
export const deleteLending = deleterOf('lendings');
