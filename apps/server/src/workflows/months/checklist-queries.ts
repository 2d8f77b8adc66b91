import type { DateRange, Instant, LocalDate } from '@attendance/rules';
import type { Db } from '../../platform/database/database';
import { ofCompany, prepared } from '../../platform/database/prepared';

/** A thing to settle, before its person's name is looked up. */
export interface Loose {
  id: string | null;
  employeeId: string;
  date: LocalDate;
}

export function flaggedPunchesIn(
  db: Db,
  companyId: string,
  { from, to }: DateRange,
): Promise<Loose[]> {
  return db
    .selectFrom('punches')
    .select(['id', 'employeeId', 'workDate as date'])
    .where('companyId', '=', companyId)
    .where('status', '=', 'flagged')
    .where('workDate', '>=', from)
    .where('workDate', '<=', to)
    .execute();
}

export interface ApprovedOvertime extends Loose {
  startAt: Instant | null;
  endAt: Instant | null;
}

export function approvedOvertimeIn(
  db: Db,
  companyId: string,
  { from, to }: DateRange,
): Promise<ApprovedOvertime[]> {
  return db
    .selectFrom('requests')
    .select(['id', 'employeeId', 'fromDate as date', 'startAt', 'endAt'])
    .where('companyId', '=', companyId)
    .where('toDate', '>=', from)
    .where('toDate', '<=', to)
    .where('type', '=', 'overtime')
    .where(eb => eb(eb.cast('status', 'text'), '=', 'approved'))
    .execute();
}

/** A date's days that are unfinished or have overtime, and with `all` as 1 every stored one. */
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
      .select([
        'employeeId',
        'status',
        'branchId',
        'firstIn',
        'lastOut',
        'overtimeMinutes',
      ])
      .where('companyId', '=', companyId)
      .where('date', '=', date)
      .where(eb =>
        eb.or([
          eb('status', 'in', ['incomplete', 'working']),
          eb('overtimeMinutes', '>', 0),
          eb(eb.val(all), '=', eb.lit(1)),
        ]),
      ),
);

/** The stored days that time has changed since they were counted. */
export function outdatedDays(
  db: Db,
  companyId: string,
  now: Instant,
): Promise<Omit<Loose, 'id'>[]> {
  return db
    .selectFrom('days')
    .select(['employeeId', 'date'])
    .where('changesAt', '<', now)
    .where(ofCompany('days', companyId))
    .execute();
}
