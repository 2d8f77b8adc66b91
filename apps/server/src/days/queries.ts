import { FIGURE_NAMES, type DateRange } from '@attendance/rules';
import { sql } from 'kysely';
import { inserter, ofCompany, prepared } from '../platform/database/prepared';
import type { Row } from '../platform/schema/tables';
import { daysByPerson, workDateIn } from './indexes';

export interface Slice extends DateRange {
  companyId: string;
  ids: string[];
}

export const punchesIn = prepared((db, { companyId, ids, from, to }: Slice) =>
  db
    .selectFrom('punches')
    .select([
      'id',
      'employeeId',
      'at',
      'type',
      'workDate',
      'merged',
      'status',
      'source',
    ])
    .where('employeeId', 'in', ids)
    .where(workDateIn(db, { from, to }))
    .where('status', '!=', 'voided')
    .where(ofCompany('punches', companyId)),
);
export type LedgerPunch = Awaited<ReturnType<typeof punchesIn>>[number];

export const standingRequestsIn = prepared(
  (db, { companyId, ids, from, to }: Slice) =>
    db
      .selectFrom('requests')
      .select([
        'id',
        'employeeId',
        'type',
        'status',
        'fromDate',
        'toDate',
        'startAt',
        'endAt',
        'halfDay',
        'kindId',
        'askedAt',
        'timeZone',
        'mustClock',
      ])
      .where('employeeId', 'in', ids)
      .where('toDate', '>=', from)
      .where('fromDate', '<=', to)
      .where(eb => eb(eb.cast('status', 'text'), 'in', ['pending', 'approved']))
      .where(ofCompany('requests', companyId)),
);
export type LedgerRequest = Awaited<
  ReturnType<typeof standingRequestsIn>
>[number];

export const daysIn = prepared((db, { companyId, ids, from, to }: Slice) =>
  daysByPerson(db)
    .select(STORED_DAY)
    .where('employeeId', 'in', ids)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .where(ofCompany('days', companyId)),
);

export const DERIVED = [
  'status',
  'employed',
  'branchId',
  'tripZone',
  'shiftId',
  'firstIn',
  'lastOut',
  ...FIGURE_NAMES,
  'leave',
  'uncoveredOvertime',
  'doubts',
  'corrected',
  'changesAt',
] as const;
export const STORED_DAY = [
  'employeeId',
  'date',
  'confirmed',
  ...DERIVED,
] as const;
export type StoredDay = Pick<Row<'days'>, (typeof STORED_DAY)[number]>;

const derivedOf = (table: string) =>
  sql`(${sql.join(DERIVED.map(column => sql.ref(`${table}.${column}`)))})`;

/** A day that has changed is no longer the one that HR marked as right. */
export const saveDays = inserter('days', insert =>
  insert.onConflict(conflict =>
    conflict
      .columns(['companyId', 'date', 'employeeId'])
      .doUpdateSet(eb =>
        Object.fromEntries(
          ([...DERIVED, 'ordinary', 'confirmed'] as const).map(column => [
            column,
            eb.ref(`excluded.${column}`),
          ]),
        ),
      )
      .where(derivedOf('days'), 'is distinct from', derivedOf('excluded')),
  ),
);

export const deleteDay = prepared(
  (db, day: { companyId: string; id: string; date: string }) =>
    db
      .deleteFrom('days')
      .where('companyId', '=', day.companyId)
      .where('date', '=', day.date)
      .where('employeeId', '=', day.id),
);

export const insertPunches = inserter('punches');

export const movePunch = prepared(
  (db, punch: Pick<Row<'punches'>, 'id' | 'type' | 'workDate' | 'merged'>) =>
    db
      .updateTable('punches')
      .set({ type: punch.type, workDate: punch.workDate, merged: punch.merged })
      .where('id', '=', punch.id),
);

export const setConfirmed = prepared(
  (
    db,
    day: Pick<Row<'days'>, 'companyId' | 'employeeId' | 'date' | 'confirmed'>,
  ) =>
    db
      .updateTable('days')
      .set({ confirmed: day.confirmed })
      .where('companyId', '=', day.companyId)
      .where('date', '=', day.date)
      .where('employeeId', '=', day.employeeId)
      .where('confirmed', '!=', day.confirmed)
      .returning(['employeeId', 'date']),
);
