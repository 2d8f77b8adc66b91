import { DAY, type Instant } from '@attendance/rules';
import type { Db } from '../../platform/database/database';

const KEPT_FOR = 90 * DAY;
const UNDOABLE_FOR = 366 * DAY;

/** Forgets, in every company, old commands and imports, and the untrusted addresses that hold no scan. */
export async function sweepTerminals(tx: Db, now: Instant): Promise<void> {
  const old = now - KEPT_FOR;
  await tx
    .deleteFrom('terminalCommands')
    .where('createdAt', '<', old)
    .where(eb => eb('dueAt', 'is', null).or('dueAt', '<', old))
    .execute();
  await tx
    .deleteFrom('terminalImports')
    .where('at', '<', now - UNDOABLE_FOR)
    .execute();
  await tx
    .deleteFrom('terminalAddresses')
    .where('trusted', '=', 0)
    .where('seenAt', '<', old)
    .where(
      'address',
      'not in',
      tx.selectFrom('scans').select('address').where('hold', '=', 'address'),
    )
    .execute();
}
