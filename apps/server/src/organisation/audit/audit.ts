import type { AuditAction } from '@attendance/contract';
import type { Db } from '../../platform/database/database';
import { insertAuditEntries } from '../company/queries';

/** Whom the audit log names for a change. The id is null for the command line and for jobs. */
export interface Author {
  companyId: string;
  id: string | null;
}

/** Adds to the audit log, which nothing changes or deletes. Keep personal data out of `detail`. */
export async function audit(
  tx: Db,
  { companyId, id: actorId }: Author,
  action: AuditAction,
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
