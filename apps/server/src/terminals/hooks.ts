import type { Instant } from '@attendance/rules';
import type { Company } from '../company/company';
import type { Db } from '../database/database';

/** Runs after a change that may mend why scans are held: an employee, `startsOn` or a reopened month. */
export async function onHoldsMayLift(
  _tx: Db,
  _company: Company,
  _now: Instant,
): Promise<void> {}
