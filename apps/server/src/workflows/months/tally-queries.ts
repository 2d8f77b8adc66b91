import type { DateRange } from '@attendance/rules';
import { sql, type RawBuilder } from 'kysely';
import { ofCompany, prepared } from '../../platform/database/prepared';
import { UNUSUAL_DAY, ORDINARY_DAY } from '../../days/indexes';
import { DERIVED } from '../../days/queries';

interface Slice extends DateRange {
  companyId: string;
  ids: string[];
}

/** The index `days_plain` holds what is summed, in this very wording. */
const sum = (value: string): RawBuilder<number> =>
  sql<number>`sum(${sql.raw(value)})`;

/** Each person's plain days as one row, since handing rows to JavaScript costs far more than summing them. */
export const plainDayTallies = prepared(
  (db, { companyId, ids, from, to }: Slice) =>
    db
      .selectFrom('days')
      .select(eb => [
        'employeeId',
        eb.fn.countAll<number>().as('presentDays'),
        sum('case when "shiftId" is null then 0 else 1 end').as(
          'scheduledDays',
        ),
        sum('case when "lateMinutes" > 0 then 1 else 0 end').as('lateDays'),
        sum('"lateMinutes"').as('lateMinutes'),
        sum('"earlyLeaveMinutes"').as('earlyLeaveMinutes'),
        sum('"workedMinutes"').as('workedMinutes'),
        // Bit 0 is the 1st. No payroll month holds a day number twice.
        sum('1 << (cast(substr("date", 9) as integer) - 1)').as('dayBits'),
      ])
      // Scoped through the people, since the index does not hold a day's company.
      .where('employeeId', 'in', eb =>
        eb
          .selectFrom('employees')
          .select('id')
          .where('id', 'in', ids)
          .where(ofCompany('employees', companyId)),
      )
      .where('date', '>=', from)
      .where('date', '<=', to)
      .where(ORDINARY_DAY)
      .groupBy('employeeId'),
);

export const otherDaysIn = prepared((db, { companyId, ids, from, to }: Slice) =>
  db
    .selectFrom('days')
    .select(['employeeId', 'date', ...DERIVED])
    .where('employeeId', 'in', ids)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .where(UNUSUAL_DAY)
    .where(ofCompany('days', companyId)),
);
