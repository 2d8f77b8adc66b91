import type { DateRange, LocalDate } from '@attendance/rules';
import type { Db } from '../../platform/database/database';
import { prepared } from '../../platform/database/prepared';

/** A punch or request that waits for a decision, with its owner's name and stored terms. */
export interface Undecided {
  id: string;
  employeeId: string;
  date: LocalDate;
  name: string;
  terms: string;
}

export function flaggedPunchesIn(
  db: Db,
  companyId: string,
  { from, to }: DateRange,
): Promise<Undecided[]> {
  return db
    .selectFrom('punches')
    .innerJoin('employees', 'employees.id', 'punches.employeeId')
    .select([
      'punches.id',
      'employeeId',
      'workDate as date',
      'fullName as name',
      'terms',
    ])
    .where('punches.companyId', '=', companyId)
    .where('punches.status', '=', 'flagged')
    .where('workDate', '>=', from)
    .where('workDate', '<=', to)
    .execute();
}

export function pendingRequestsIn(
  db: Db,
  companyId: string,
  { from, to }: DateRange,
): Promise<Undecided[]> {
  return db
    .selectFrom('requests')
    .innerJoin('employees', 'employees.id', 'requests.employeeId')
    .select([
      'requests.id',
      'employeeId',
      'fromDate as date',
      'fullName as name',
      'terms',
    ])
    .where('requests.companyId', '=', companyId)
    .where('requests.status', '=', 'pending')
    .where('toDate', '>=', from)
    .where('fromDate', '<=', to)
    .execute();
}

/** A date's days that may need HR, and with `all` as 1 every stored one. */
export const notableDaysOn = prepared(
  (
    db,
    {
      companyId,
      date,
      all,
    }: { companyId: string; date: LocalDate; all: number },
  ) =>
    db
      .selectFrom('days')
      .innerJoin('employees', 'employees.id', 'days.employeeId')
      .select([
        'employeeId',
        'fullName as name',
        'days.status',
        'days.branchId',
        'firstIn',
        'lastOut',
        'overtimeMinutes',
        'uncoveredOvertime',
        'doubts',
        'confirmed',
      ])
      .where('days.companyId', '=', companyId)
      .where('date', '=', date)
      .where(eb =>
        eb.or([
          eb('days.status', 'in', ['incomplete', 'working']),
          eb('uncoveredOvertime', 'is not', null),
          eb('doubts', 'is not', null),
          eb(eb.val(all), '=', eb.lit(1)),
        ]),
      ),
);

export const approvedOvertimeOn = prepared(
  (db, { companyId, date }: { companyId: string; date: LocalDate }) =>
    db
      .selectFrom('requests')
      .select(['id', 'employeeId', 'startAt'])
      .where('companyId', '=', companyId)
      .where('toDate', '=', date)
      .where('type', '=', 'overtime')
      .where(eb => eb(eb.cast('status', 'text'), '=', 'approved')),
);
