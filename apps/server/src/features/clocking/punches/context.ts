import type { Branch } from '@attendance/contract';
import {
  dateAt,
  valueOn,
  type Fix,
  type Instant,
  type LocalDate,
} from '@attendance/rules';
import type { Company } from '../../../organisation/company/company';
import type { Person } from '../../../organisation/people/person';
import type { PunchRow } from './queries';

export function todayOf(
  company: Company,
  person: Person,
  now: Instant,
): LocalDate {
  return dateAt(now, company.zoneOf(person.branchId));
}

/** The active branches where a person may clock on a date, their own first. */
export function branchesOf(
  company: Company,
  person: Person,
  date: LocalDate,
): Branch[] {
  const ids = new Set([
    valueOn(person.terms, date).branchId,
    ...person.extraBranchIds,
  ]);
  return [...ids]
    .flatMap(id => company.branches.get(id) ?? [])
    .filter(branch => branch.active);
}

/** Where a punch was made. A terminal scan stands at its branch. */
export function fixOf(company: Company, punch: PunchRow): Fix | undefined {
  const { at, lat, lng, accuracyM } = punch;
  if (lat !== null && lng !== null)
    return { at, lat, lng, accuracyM: accuracyM ?? 0 };
  const branch = company.branches.get(punch.branchId ?? '');
  return (
    branch && {
      at,
      lat: branch.lat,
      lng: branch.lng,
      accuracyM: branch.radiusM,
    }
  );
}
