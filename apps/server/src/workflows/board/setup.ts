import type { SetupStep } from '@attendance/contract';
import { latestValue } from '@attendance/rules';
import { loadCompany } from '../../organisation/company/company';
import type { Db } from '../../platform/database/database';
import { everyone } from '../../organisation/people/person';
import { hasAny, headcount } from './queries';

async function anyoneHasDefaultShift(
  db: Db,
  companyId: string,
): Promise<boolean> {
  for await (const people of everyone(db, companyId)) {
    if (people.some(({ terms }) => latestValue(terms).defaultShiftId))
      return true;
  }
  return false;
}

/** The first HR user counts for none of the steps. */
export async function setupProgress(
  db: Db,
  companyId: string,
): Promise<Record<SetupStep, boolean>> {
  const { branches, shifts } = await loadCompany(db, companyId);
  const { accounts, activated } = await headcount(db, companyId);
  return {
    branches: branches.size > 0,
    shifts: shifts.size > 0,
    employees: accounts > 1,
    schedule:
      (await hasAny(db, 'shiftAssignments', companyId)) ||
      (await anyoneHasDefaultShift(db, companyId)),
    activation: activated > 1,
    clocking: await hasAny(db, 'punches', companyId),
  };
}
