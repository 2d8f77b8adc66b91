import type { DateRange } from '@attendance/rules';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { ofCompany, prepared } from '../database/prepared';
import { DERIVED } from '../days/queries';

interface Slice extends DateRange {
  companyId: string;
  ids: string[];
}

/** Present, with no leave and no overtime: nearly every stored day, and one that needs only adding up. */
const PLAIN = sql<SqlBool>`("status" = 'present' and "leave" is null and "overtimeMinutes" = 0)`;

const overPlain = (value: string): RawBuilder<number> =>
  sql<number>`coalesce(sum(${sql.raw(value)}) filter (where ${PLAIN}), 0)`;

/** Each person's plain days as one row, since handing rows to JavaScript costs far more than summing them. */
export const plainDayTallies = prepared(
  (db, { companyId, ids, from, to }: Slice) =>
    db
      .selectFrom('days')
      .select(eb => [
        'employeeId',
        eb.fn.countAll<number>().as('storedDays'),
        overPlain('1').as('presentDays'),
        overPlain('case when "shiftId" is null then 0 else 1 end').as(
          'scheduledDays',
        ),
        overPlain('case when "lateMinutes" > 0 then 1 else 0 end').as(
          'lateDays',
        ),
        overPlain('"lateMinutes"').as('lateMinutes'),
        overPlain('"earlyLeaveMinutes"').as('earlyLeaveMinutes'),
        overPlain('"workedMinutes"').as('workedMinutes'),
        // Bit 0 is the 1st. No payroll month holds a day number twice.
        overPlain('1 << (cast(substr("date", 9) as integer) - 1)').as(
          'dayBits',
        ),
      ])
      .where('employeeId', 'in', ids)
      .where('date', '>=', from)
      .where('date', '<=', to)
      .where(ofCompany('days', companyId))
      .groupBy('employeeId'),
);

export const otherDaysIn = prepared((db, { companyId, ids, from, to }: Slice) =>
  db
    .selectFrom('days')
    .select(['employeeId', 'date', ...DERIVED])
    .where('employeeId', 'in', ids)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .where(sql<SqlBool>`not ${PLAIN}`)
    .where(ofCompany('days', companyId)),
);
