import type { Page, Punch, PunchCase } from '@attendance/contract';
import { flaggedForPlaceAlone } from '@attendance/rules';
import {
  loadCompany,
  type Company,
} from '../../../organisation/company/company';
import { loadPeople, type Person } from '../../../organisation/people/person';
import {
  hasSoleHr,
  may,
  type User,
} from '../../../organisation/permissions/permissions';
import type { Db } from '../../../platform/database/database';
import { orNotFound } from '../../../platform/refusal';
import { enrolledPhotos } from '../faces/queries';
import type { PunchRow } from '../punches/queries';
import { splitCodes, toPunch } from '../punches/views';
import { namesOf } from './names';
import { storedPhones, type Phone } from './phone-queries';
import { evidenceOf, type Evidence } from './review-queries';

export interface Case {
  row: PunchRow;
  punch: Punch;
  owner: Person;
  evidence: Evidence | undefined;
  mayReview: boolean;
}

export async function loadCases(
  db: Db,
  company: Company,
  reviewer: User,
  rows: PunchRow[],
): Promise<Case[]> {
  const people = await loadPeople(
    db,
    company.id,
    rows.map(row => row.employeeId),
  );
  const owners = new Map(people.map(person => [person.id, person]));
  const known = await evidenceOf(
    db,
    company.id,
    rows.map(row => row.id),
  );
  const soleHr = await hasSoleHr(db, company.id);
  return rows.map(row => {
    const punch = toPunch(company, row);
    const owner = orNotFound(owners.get(row.employeeId));
    const evidence = known.get(row.id);
    // A manager may change their own decision, and never HR's.
    const forManager =
      flaggedForPlaceAlone(punch.flags) &&
      (row.reviewedAt === null || evidence?.reviewerId === reviewer.id);
    const permission = forManager ? 'punch.review_place' : 'punch.review';
    const mayReview = may(reviewer, permission, owner, { soleHr });
    return { row, punch, owner, evidence, mayReview };
  });
}

/** A key's faults are among the flags, and a key that has been replaced is forgotten. */
function keyAttestedIn(
  { punch, evidence }: Case,
  phones: Phone[],
): boolean | null {
  const phone = phones.find(
    ({ employeeId, keyHash }) =>
      employeeId === punch.employeeId &&
      keyHash &&
      keyHash === evidence?.keyHash,
  );
  return phone && !phone.keyFaults && punch.method !== 'selfie'
    ? phone.keyAttested === 1
    : null;
}

/** Punches with all that their reviewer needs and may see. */
export async function listCases(
  db: Db,
  reviewer: User,
  { items: rows, next }: Page<PunchRow>,
): Promise<Page<PunchCase>> {
  if (rows.length === 0) return { items: [], next };
  const { companyId } = reviewer;
  const company = await loadCompany(db, companyId);
  const cases = await loadCases(db, company, reviewer, rows);
  const ids = [...new Set(rows.map(row => row.employeeId))];
  const named = await namesOf(
    db,
    companyId,
    cases.flatMap(({ evidence }) => splitCodes(evidence?.sharedWith)),
  );
  const photos = await enrolledPhotos(db, companyId, ids);
  const phones = await storedPhones(db, { companyId, ids });
  const items = cases.map(one => {
    const { punch, owner, evidence, mayReview } = one;
    const branch = company.branches.get(punch.branchId ?? '');
    return {
      ...punch,
      employeeName: owner.fullName,
      branch: branch
        ? {
            name: branch.name,
            lat: branch.lat,
            lng: branch.lng,
            radiusM: branch.radiusM,
          }
        : null,
      hints: splitCodes(evidence?.hints),
      faceFault: evidence?.faceFault ?? null,
      ...(may(reviewer, 'record.handle', owner)
        ? {
            turnedRef: evidence?.turnedRef ?? null,
            enrolledRef: photos.get(owner.id) ?? null,
          }
        : { turnedRef: null, enrolledRef: null, selfieRef: null }),
      sharedWith: splitCodes(evidence?.sharedWith).map(named),
      keyAttested: keyAttestedIn(one, phones),
      mayReview,
    };
  });
  return { items, next };
}
