import type { DateRange } from '@attendance/rules';
import type { Db } from '../../../platform/database/database';
import {
  chunksOf,
  ofCompany,
  prepared,
} from '../../../platform/database/prepared';
import type { Row } from '../../../platform/schema/tables';
import { daysByPerson, workDateIn } from '../../../days/indexes';
import type { PersonRef } from '../../../organisation/people/queries';

export type PunchRow = Row<'punches'>;

/** Ids are made by phones, so this looks across companies. Check whose each is. */
export const punchesWithIds = prepared((db, { ids }: { ids: string[] }) =>
  db.selectFrom('punches').selectAll().where('id', 'in', ids),
);

/** The same, with only what every new punch needs. */
export const placesOfPunches = prepared((db, { ids }: { ids: string[] }) =>
  db
    .selectFrom('punches')
    .select(['id', 'at', 'branchId', 'lat', 'lng', 'accuracyM'])
    .where('id', 'in', ids),
);
export type PunchPlace = Awaited<ReturnType<typeof placesOfPunches>>[number];

export const lastPunchOf = prepared((db, { id, companyId }: PersonRef) =>
  db
    .selectFrom('punches')
    .selectAll()
    .where('employeeId', '=', id)
    .where(
      'workDate',
      'in',
      daysByPerson(db).select('date').where('employeeId', '=', id),
    )
    .where('merged', '=', 0)
    .where('status', '!=', 'voided')
    .where(ofCompany('punches', companyId))
    .orderBy('workDate', 'desc')
    .orderBy('at', 'desc')
    .limit(1),
);

/** The punches that people see: voided ones too, but no scan that merged into another. */
export function punchesOf(
  db: Db,
  person: PersonRef,
  range: DateRange,
): Promise<PunchRow[]> {
  return db
    .selectFrom('punches')
    .selectAll()
    .where('employeeId', '=', person.id)
    .where(workDateIn(db, range))
    .where('merged', '=', 0)
    .where(ofCompany('punches', person.companyId))
    .orderBy('workDate')
    .orderBy('at')
    .execute();
}

export async function updatePunches(
  tx: Db,
  companyId: string,
  ids: readonly string[],
  change: Partial<
    Pick<
      PunchRow,
      'status' | 'flags' | 'selfieRef' | 'reviewedAt' | 'reviewReason'
    >
  >,
): Promise<void> {
  for (const chunk of chunksOf(ids)) {
    await tx
      .updateTable('punches')
      .set(change)
      .where('id', 'in', chunk)
      .where(ofCompany('punches', companyId))
      .execute();
  }
}
