import type { EmployeeChange } from '@attendance/contract';
import {
  addDays,
  changedFrom,
  latestValue,
  spanOf,
  termsChanges,
  withTerm,
  withoutChangeOn,
  yearOf,
  yearRange,
  type DateRange,
  type Instant,
  type LocalDate,
} from '@attendance/rules';
import { isDeepStrictEqual } from 'node:util';
import type { Company } from '../../organisation/company/company';
import { presentTerms } from '../../organisation/people/dated-terms';
import type { Person } from '../../organisation/people/person';
import { invalid } from '../../platform/refusal';

export const FAR_FUTURE = '2200-01-01';
const SCHEDULE_TERMS = ['branchId', 'defaultShiftId', 'workWeek'] as const;

export interface PersonChange extends EmployeeChange {
  /** With these, `joinDate` and `leaveDate` are those of another period. */
  earlierPeriods?: DateRange[];
  /** The dates whose planned changes go first. */
  unplan?: LocalDate[];
}

export interface Redated {
  /** Their dates and terms after the change. */
  person: Person;
  /** The first date with another branch, default shift, work week or being active. */
  rescheduledFrom: LocalDate | undefined;
  /** The dates that join the employment, or leave it. */
  moved: DateRange[];
}

export function assertDatesInOrder({
  joinDate,
  leaveDate,
  earlierPeriods,
}: Pick<PersonChange, 'leaveDate' | 'earlierPeriods'> & {
  joinDate: LocalDate;
}): void {
  if (leaveDate && leaveDate < joinDate) {
    throw invalid('leaveDate', [
      'Must not be before the join date',
      'Tidak boleh sebelum tanggal masuk',
    ]);
  }
  if (joinDate <= (earlierPeriods?.at(-1)?.to ?? '')) {
    throw invalid('joinDate', [
      'Must be after the earlier last working date',
      'Harus setelah tanggal keluar sebelumnya',
    ]);
  }
}

function movedDates(before: Person, after: Person): DateRange[] {
  const gained = after.earlierPeriods.length - before.earlierPeriods.length;
  if (gained !== 0) {
    const { joinDate, leaveDate } = gained > 0 ? after : before;
    return [{ from: joinDate, to: leaveDate ?? FAR_FUTURE }];
  }
  const starts = spanOf([before.joinDate, after.joinDate]);
  const ends = spanOf([
    before.leaveDate ?? FAR_FUTURE,
    after.leaveDate ?? FAR_FUTURE,
  ]);
  return [
    { from: starts.from, to: addDays(starts.to, -1) },
    { from: addDays(ends.from, 1), to: ends.to },
  ].filter(({ from, to }) => from <= to);
}

/** Works a change into a person's dates and terms, or refuses it if that would alter a closed month. */
export function redate(
  company: Company,
  before: Person,
  change: PersonChange,
  now: Instant,
): Redated {
  const { today } = presentTerms(company, before, now);
  const lastLocked = company.locks.at(-1)?.toDate ?? '';
  const firstOpen = today > lastLocked ? today : addDays(lastLocked, 1);
  const rescheduled: LocalDate[] = [];
  let terms = (change.unplan ?? []).reduce(withoutChangeOn, before.terms);

  for (const key of [...SCHEDULE_TERMS, 'managerId'] as const) {
    const value = change[key];
    if (value === undefined) continue;
    // A new manager changes no figure, so a month that was closed early does not put it off.
    const from = change.from ?? (key === 'managerId' ? today : firstOpen);
    const changed = withTerm(terms, key, value, { from, today });
    if (isDeepStrictEqual(termsChanges(changed), termsChanges(terms))) continue;
    terms = changed;
    if (key !== 'managerId') rescheduled.push(company.changeDate(from, now));
    else if (from < today) company.changeDate(from, now);
  }
  if (change.annualLeaveDays !== undefined) {
    const { from } = yearRange(yearOf(change.from ?? today));
    terms = withTerm(terms, 'annualLeaveDays', change.annualLeaveDays, {
      from,
      today,
    });
  }
  const {
    joinDate = before.joinDate,
    leaveDate = before.leaveDate,
    earlierPeriods = before.earlierPeriods,
  } = change;
  const active = change.status === 'active';
  if (
    change.status &&
    change.status !== before.status &&
    active !== latestValue(terms).active
  ) {
    // The day of deactivation still counts, since it may have been worked.
    const from = active
      ? change.earlierPeriods
        ? joinDate
        : firstOpen
      : addDays(firstOpen, 1);
    terms = changedFrom(terms, from, { active });
    rescheduled.push(from);
  }

  const person = { ...before, joinDate, leaveDate, earlierPeriods, terms };
  assertDatesInOrder(person);
  const moved = movedDates(before, person);
  company.assertOpen(...moved);
  return { person, moved, rescheduledFrom: rescheduled.sort()[0] };
}
