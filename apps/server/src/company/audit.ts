import type { Db } from '../database/database';
import { insertAuditEntries } from './queries';

/** Who acts. The id is null for the command line and for jobs. */
export interface Actor {
  companyId: string;
  id: string | null;
}

/** Adds to the audit log, which nothing changes or deletes. `action` reads `noun.verb`. Keep personal data out of `detail`. */
export async function audit(
  tx: Db,
  { companyId, id: actorId }: Actor,
  action: string,
  subjectId: string | null,
  detail: object = {},
): Promise<void> {
  await insertAuditEntries(tx, [
    {
      companyId,
      at: Date.now(),
      actorId,
      action,
      subjectId,
      detail: JSON.stringify(detail),
    },
  ]);
}
