import { DAY, type Instant } from '@attendance/rules';
import { allCompanyIds } from '../../../organisation/company/queries';
import { discardFiles } from '../../../organisation/files/queries';
import type { Database, Db } from '../../../platform/database/database';
import { giveWay } from '../../../platform/tasks/give-way';
import {
  deleteIdlePhones,
  deleteOldPairs,
  takeOldAttempts,
} from './pruning-queries';

const SIGNALS_KEPT = 180 * DAY;

/** Tells whether there may be more. */
async function pruneAttempts(
  tx: Db,
  companyId: string,
  before: Instant,
): Promise<boolean> {
  const attempts = await takeOldAttempts(tx, companyId, before);
  await discardFiles(
    tx,
    companyId,
    attempts.flatMap(({ selfieRef }) => selfieRef ?? []),
  );
  return attempts.length > 0;
}

/** Forgets old blocked attempts with their photos, and the phones and pairs that HR never took up. */
export async function pruneSignals(db: Database, now: Instant): Promise<void> {
  const before = now - SIGNALS_KEPT;
  for (const companyId of await allCompanyIds(db.read)) {
    while (
      await db.write({ companyId }, tx => pruneAttempts(tx, companyId, before))
    )
      await giveWay();
    await db.write({ companyId }, async tx => {
      await deleteIdlePhones(tx, companyId, before);
      await deleteOldPairs(tx, companyId, before);
    });
  }
}
