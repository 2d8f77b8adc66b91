import type { Page, PunchCase, PunchFilter } from '@attendance/contract';
import type { Caller } from '../../../organisation/accounts/callers';
import { loadCompany } from '../../../organisation/company/company';
import type { Db } from '../../../platform/database/database';
import { mapPage } from '../../../platform/database/paging';
import { enrolledPhotos } from '../faces/queries';
import { splitCodes, toPunch } from '../punches/views';
import { namesOf } from './names';
import { evidenceOf, punchPage } from './review-queries';
import { hasSoleHr, may } from '../../../organisation/permissions/permissions';

/** Punches with all that their reviewer needs. */
export async function listCases(
  db: Db,
  caller: Caller,
  filter: PunchFilter,
): Promise<Page<PunchCase>> {
  const { companyId } = caller;
  const company = await loadCompany(db, companyId);
  const page = await punchPage(db, companyId, filter);
  const owners = page.items.map(row => row.employeeId);
  const evidence = await evidenceOf(
    db,
    companyId,
    page.items.map(row => row.id),
  );
  const sharers = [...evidence.values()].flatMap(one =>
    splitCodes(one.sharedWith),
  );
  const named = await namesOf(db, companyId, [...owners, ...sharers]);
  const photos = await enrolledPhotos(db, companyId, owners);
  const soleHr = await hasSoleHr(db, companyId);
  return mapPage(page, row => {
    const known = evidence.get(row.id);
    const branch = company.branches.get(row.branchId ?? '');
    return {
      ...toPunch(company, row),
      employeeName: named(row.employeeId).fullName,
      branch: branch
        ? {
            name: branch.name,
            lat: branch.lat,
            lng: branch.lng,
            radiusM: branch.radiusM,
          }
        : null,
      hints: splitCodes(known?.hints),
      faceFault: known?.faceFault ?? null,
      turnedRef: known?.turnedRef ?? null,
      enrolledRef: photos.get(row.employeeId) ?? null,
      sharedWith: splitCodes(known?.sharedWith).map(named),
      mayReview: may(
        caller,
        'punch.review',
        { id: row.employeeId },
        { soleHr },
      ),
    };
  });
}
