import { spanOf } from '@attendance/rules';
import { recount } from '../../days/recount';
import { publish, watchersOf } from '../../organisation/events/publish';
import { loadPeople } from '../../organisation/people/person';
import type { Db } from '../../platform/database/database';
import { groupBy } from '../../platform/database/prepared';
import {
  deleteScanPunches,
  shiftScanPunches,
  type AppliedScan,
  type DatedScan,
  type NewScan,
} from './scan-queries';
import type { Site } from './site';

/** Whether a scan has a punch that may still change. */
export function countsInOpenMonth(
  { company }: Site,
  scan: DatedScan,
): scan is AppliedScan {
  return scan.workDate !== null && !company.lockOn(scan.workDate);
}

async function recountDaysOf(
  tx: Db,
  { company, now }: Site,
  scans: AppliedScan[],
): Promise<void> {
  if (scans.length === 0) return;
  const people = await loadPeople(
    tx,
    company.id,
    scans.map(scan => scan.employeeId),
  );
  await recount(
    tx,
    company,
    people,
    spanOf(scans.map(scan => scan.workDate)),
    now,
  );
  await publish(tx, company.id, 'punch', people.flatMap(watchersOf));
}

export async function withdrawPunches(
  tx: Db,
  site: Site,
  scans: AppliedScan[],
): Promise<void> {
  await deleteScanPunches(
    tx,
    site.company.id,
    scans.map(scan => scan.punchId),
  );
  await recountDaysOf(tx, site, scans);
}

export interface MovedScan {
  before: AppliedScan;
  after: NewScan;
}

/** Gives punches their scans' new time and branch. They keep their ids, and so their reviews. */
export async function movePunches(
  tx: Db,
  site: Site,
  moved: MovedScan[],
): Promise<void> {
  const { company } = site;
  for (const [branchId, there] of groupBy(moved, each => each.after.branchId)) {
    const place = { branchId, deviceTz: company.zoneOf(branchId) };
    for (const [by, own] of groupBy(
      there,
      ({ before, after }) => after.at - before.at,
    )) {
      await shiftScanPunches(
        tx,
        company.id,
        own.map(each => each.before.punchId),
        by,
        place,
      );
    }
  }
  await recountDaysOf(
    tx,
    site,
    moved.map(each => each.before),
  );
}
