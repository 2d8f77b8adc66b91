import { DAY, type Instant } from '@attendance/rules';
import { SYSTEM, type Database } from '../../platform/database/database';
import { giveWay } from '../../platform/tasks/give-way';
import { deleteOldEvents, deleteOldNotices } from './queries';

const EVENTS_KEPT = 3 * DAY;
const NOTICES_KEPT = 366 * DAY;

export async function sweepEvents(db: Database, now: Instant): Promise<void> {
  while (await db.write(SYSTEM, tx => deleteOldEvents(tx, now - EVENTS_KEPT)))
    await giveWay();
  while (await db.write(SYSTEM, tx => deleteOldNotices(tx, now - NOTICES_KEPT)))
    await giveWay();
}
