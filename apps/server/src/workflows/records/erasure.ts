import type { Db } from '../../platform/database/database';
import { HR, publish } from '../../organisation/events/publish';
import { eraseFaceData } from '../../features/clocking/faces/erasure';
import { discardFiles, fileIdsOf } from '../../organisation/files/queries';
import {
  updateEmployee,
  type PersonRef,
} from '../../organisation/people/queries';
import { detachAll } from '../../features/requests/queries';
import { deleteRowsOf } from './queries';

const ERASED_TABLES = [
  'documents',
  'education',
  'supportMessages',
  'supportThreads',
] as const;

/** Erases what payroll does not need. Punches, days, requests and totals stay. */
export async function erasePersonalData(
  tx: Db,
  owner: PersonRef,
): Promise<void> {
  await updateEmployee(tx, owner, {
    phoneNumber: null,
    birthDate: null,
    nationalId: null,
    address: null,
  });
  for (const table of ERASED_TABLES) await deleteRowsOf(tx, table, owner);
  await eraseFaceData(tx, owner);
  await detachAll(tx, owner.companyId, owner.id);
  // By owner, so that an upload which no record has claimed goes too.
  await discardFiles(tx, owner.companyId, await fileIdsOf(tx, owner));
  await publish(tx, owner.companyId, 'support', [owner.id, HR]);
}
