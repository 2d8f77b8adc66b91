import { DAY, type Instant } from '@attendance/rules';
import { companyScope } from '../../organisation/accounts/callers';
import { audit } from '../../organisation/audit/audit';
import { loadCompany, reviseCompany } from '../../organisation/company/company';
import { allCompanyIds } from '../../organisation/company/queries';
import { purgeSelfies } from '../../features/clocking/faces/erasure';
import type { Services } from '../../platform/services';
import { updateLock } from './queries';

/** Erases the selfies of every month that has been closed for its company's retention time. */
export async function purgeOldSelfies(
  services: Services,
  now: Instant,
): Promise<void> {
  const { db } = services;
  for (const companyId of await allCompanyIds(db.read)) {
    const { locks, settings } = await loadCompany(db.read, companyId);
    const closedBefore = now - settings.selfieRetentionDays * DAY;
    for (const lock of locks.filter(
      each => !each.selfiesPurged && each.closedAt <= closedBefore,
    )) {
      const { month, fromDate: from, toDate: to } = lock;
      await purgeSelfies(services, companyId, { from, to });
      await db.write(companyScope(lock), async tx => {
        await updateLock(tx, lock, { selfiesPurged: 1 });
        await reviseCompany(tx, companyId);
        await audit(tx, { companyId, id: null }, 'month.purge_selfies', month, {
          month,
        });
      });
    }
  }
}
