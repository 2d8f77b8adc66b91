import type { Today } from '@attendance/contract';
import {
  dateAt,
  employedOn,
  tripOn,
  valueOn,
  type Fix,
  type Instant,
  type LocalDate,
  type Timeline,
} from '@attendance/rules';
import type { Ledger } from '../../../days/ledger';
import type { Company } from '../../../organisation/company/company';
import type { Person } from '../../../organisation/people/person';
import type { PunchPlace } from './queries';

export function todayOf(
  company: Company,
  person: Person,
  now: Instant,
): LocalDate {
  return dateAt(now, company.zoneOf(person.branchId));
}

/** What the rules know of a person's next punch. The server judges by it, and the phone foresees by it. */
export type ClockingTerms = Pick<
  Today,
  | 'next'
  | 'allowed'
  | 'missedIn'
  | 'workDate'
  | 'monthLocked'
  | 'employed'
  | 'tripZone'
  | 'placeApprovedBy'
  | 'branch'
  | 'extraBranches'
>;

export function clockingTerms(
  { company, person, requests }: Ledger,
  timeline: Timeline,
): ClockingTerms {
  const { date, next, allowed, missedIn } = timeline.clockState();
  // Whoever has asked for a forgotten in need not wait for the answer to go home.
  const inIsAskedFor =
    timeline.marksOn(date).length === 0 &&
    requests.some(
      ({ type, fromDate, startAt }) =>
        type === 'correction' && fromDate === date && startAt !== null,
    );
  const trip = tripOn(timeline.facts, date);
  const branchIds = new Set([
    timeline.planOn(date).branchId,
    // Someone who is lent may still be called back to their own.
    valueOn(person.terms, date).branchId,
    ...person.extraBranchIds,
  ]);
  const [branch = null, ...extraBranches] = [...branchIds]
    .flatMap(id => company.branches.get(id) ?? [])
    .filter(({ active }) => active);
  return {
    next: inIsAskedFor ? 'out' : next,
    allowed: inIsAskedFor ? ['out', 'in'] : allowed,
    missedIn: missedIn && !inIsAskedFor,
    workDate: date,
    monthLocked: company.lockOn(date) !== undefined,
    employed: employedOn(person, date),
    tripZone: trip?.zone ?? null,
    placeApprovedBy: trip ? 'trip' : person.fieldWorker ? 'field_worker' : null,
    branch,
    extraBranches,
  };
}

/** Where a punch was made. A terminal scan stands at its branch. */
export function fixOf(company: Company, punch: PunchPlace): Fix | undefined {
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
