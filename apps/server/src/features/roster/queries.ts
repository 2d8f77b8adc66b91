import type { TimeAway } from '@attendance/contract';
import type { DateRange } from '@attendance/rules';
import type { Slice } from '../../days/queries';
import type { Db } from '../../platform/database/database';
import {
  inserter,
  ofCompany,
  prepared,
} from '../../platform/database/prepared';
import type { Row } from '../../platform/schema/tables';

export const insertHolidays = inserter('holidays');
export const insertShifts = inserter('shifts');
export const insertRotations = inserter('rotations');

export async function updateShift(db: Db, shift: Row<'shifts'>): Promise<void> {
  await db
    .updateTable('shifts')
    .set(shift)
    .where('companyId', '=', shift.companyId)
    .where('id', '=', shift.id)
    .execute();
}

const deleterOf =
  (table: 'holidays' | 'rotations') =>
  async (db: Db, companyId: string, id: string): Promise<void> => {
    await db
      .deleteFrom(table)
      .where('companyId', '=', companyId)
      .where('id', '=', id)
      .execute();
  };
export const deleteHoliday = deleterOf('holidays');
export const deleteRotation = deleterOf('rotations');

export function rotationsOf(
  db: Db,
  companyId: string,
): Promise<Row<'rotations'>[]> {
  return db
    .selectFrom('rotations')
    .selectAll()
    .where('companyId', '=', companyId)
    .orderBy('name')
    .execute();
}

export async function idsLentTo(
  db: Db,
  companyId: string,
  branchId: string,
  { from, to }: DateRange,
): Promise<string[]> {
  const rows = await db
    .selectFrom('lendings')
    .select('employeeId')
    .distinct()
    .where('companyId', '=', companyId)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .where('branchId', '=', branchId)
    .execute();
  return rows.map(row => row.employeeId);
}

/** The casts keep SQLite on the index that starts with the person. */
export const timeAwayIn = prepared((db, { companyId, ids, from, to }: Slice) =>
  db
    .selectFrom('requests')
    .select([
      'id as requestId',
      'employeeId',
      'type',
      'status',
      'halfDay',
      'fromDate',
      'toDate',
    ])
    .where('employeeId', 'in', ids)
    .where('toDate', '>=', from)
    .where('fromDate', '<=', to)
    .where(eb => eb(eb.cast('status', 'text'), 'in', ['approved', 'pending']))
    .where(eb =>
      eb(eb.cast('type', 'text'), 'in', ['annual', 'sick', 'other', 'trip']),
    )
    .where(ofCompany('requests', companyId))
    .$castTo<
      TimeAway & Pick<Row<'requests'>, 'employeeId' | 'fromDate' | 'toDate'>
    >(),
);
