import { EVERYDAY_FIGURES } from '@attendance/rules';
import { sql } from 'kysely';
import { ORDINARY_DAY, UNUSUAL_DAY } from '../../days/indexes';
import { STORED_DAY, type Slice } from '../../days/queries';
import { ofCompany, prepared } from '../../platform/database/prepared';
import { DAY_BIT_SQL } from '../../platform/schema/days';

/** Each person's ordinary days as one row, since handing rows to JavaScript costs far more than summing them. */
export const ordinaryDaySums = prepared(
  (db, { companyId, ids, from, to }: Slice) =>
    db
      .selectFrom('days')
      .select('employeeId')
      .select(eb =>
        EVERYDAY_FIGURES.map(name => eb.fn.sum<number>(name).as(name)),
      )
      .select(sql<number>`sum(${sql.raw(DAY_BIT_SQL)})`.as('dayBits'))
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

export const unusualDaysIn = prepared(
  (db, { companyId, ids, from, to }: Slice) =>
    db
      .selectFrom('days')
      .select(STORED_DAY)
      .where('employeeId', 'in', ids)
      .where('date', '>=', from)
      .where('date', '<=', to)
      .where(UNUSUAL_DAY)
      .where(ofCompany('days', companyId)),
);
