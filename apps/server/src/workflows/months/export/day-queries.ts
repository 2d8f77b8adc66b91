import { EVERYDAY_FIGURES } from '@attendance/rules';
import { sql } from 'kysely';
import { ORDINARY_DAY } from '../../../days/indexes';
import type { Slice } from '../../../days/queries';
import { ofCompany, prepared } from '../../../platform/database/prepared';

/** The figures are those of `EVERYDAY_FIGURES`. */
export type PackedDay = [
  dayOfMonth: number,
  firstIn: number,
  lastOut: number,
  ...figures: number[],
];

const NUMBERS = sql.join(
  ['firstIn', 'lastOut', ...EVERYDAY_FIGURES].map(name => sql.ref(name)),
);

/** Each person's ordinary days as one JSON list, since handing values to JavaScript one by one is most of an export's cost. */
export const packedOrdinaryDays = prepared(
  (db, { companyId, ids, from, to }: Slice) =>
    db
      .selectFrom('days')
      .select(['employeeId', 'branchId', 'shiftId'])
      .select(
        sql<string>`'[[' || string_agg(concat_ws(',', cast(substr("date", 9) as integer), ${NUMBERS}), '],[') || ']]'`.as(
          'days',
        ),
      )
      .where('employeeId', 'in', ids)
      .where('date', '>=', from)
      .where('date', '<=', to)
      .where(ORDINARY_DAY)
      .where(ofCompany('days', companyId))
      .groupBy(['employeeId', 'branchId', 'shiftId']),
);
