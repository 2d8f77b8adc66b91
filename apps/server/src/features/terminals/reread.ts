import type { DateRange, Instant } from '@attendance/rules';
import type { Company } from '../../organisation/company/company';
import type { Db } from '../../platform/database/database';
import { reconsiderHeldScans } from './reconsider';

/** Reads stored scans again, after a branch's zone was mended or a month reopened. */
export async function rereadScans(
  tx: Db,
  company: Company,
  _only: { branchId?: string; range?: DateRange },
  now: Instant,
): Promise<void> {
  await reconsiderHeldScans(tx, company, now);
}
