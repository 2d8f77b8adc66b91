import type { Db } from '../../platform/database/database';
import { prepared } from '../../platform/database/prepared';
import type { Row } from '../../platform/schema/tables';

export const storedKinds = prepared(
  (db, { companyId }: { companyId: string }) =>
    db
      .selectFrom('leaveKinds')
      .selectAll()
      .where('companyId', '=', companyId)
      .orderBy('name'),
);

export async function saveKind(tx: Db, kind: Row<'leaveKinds'>): Promise<void> {
  await tx
    .insertInto('leaveKinds')
    .values(kind)
    .onConflict(conflict =>
      conflict.columns(['companyId', 'id']).doUpdateSet(kind),
    )
    .execute();
}
