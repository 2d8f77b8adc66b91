import type { Terms } from '../days/employment';
import type { DateRange, LocalDate } from '../time/calendar';
import { valueOn, type Dated, type History } from '../time/history';

/** Everything about a person that is kept with the date from which it applies. */
export interface JobTerms extends Terms {
  managerId: string | null;
  annualLeaveDays: number;
}

/** The terms that HR gives a date. Being active is not one: it changes at once. */
export const DATED_TERMS = [
  'branchId',
  'managerId',
  'defaultShiftId',
  'workWeek',
  'annualLeaveDays',
] as const;
export type DatedTerm = (typeof DATED_TERMS)[number];

export type TermsChange = Dated<Partial<JobTerms>>;

/** What each entry after the first changes. */
export function termsChanges(history: History<JobTerms>): TermsChange[] {
  return history.slice(1).flatMap((entry, index) => {
    const changed = [...DATED_TERMS, 'active' as const]
      .filter(key => String(entry[key]) !== String(history[index]?.[key]))
      .map(key => [key, entry[key]] as const);
    return changed.length > 0
      ? { ...Object.fromEntries(changed), from: entry.from }
      : [];
  });
}

function replayed(
  first: Dated<JobTerms>,
  changes: TermsChange[],
): History<JobTerms> {
  const history: History<JobTerms> = [first];
  for (const from of [...new Set(changes.map(change => change.from))].sort()) {
    const last = valueOn(history, from);
    const next = changes
      .filter(change => change.from === from)
      .reduce<Dated<JobTerms>>(
        (terms, change) => ({ ...terms, ...change }),
        last,
      );
    if (termsChanges([last, next]).length > 0) history.push(next);
  }
  return history;
}

/**
 * Sets one term from a date. A back-dated value holds through to `today`, in place
 * of what was set since. What is planned for after today stays planned.
 */
export function withTerm<Key extends keyof JobTerms>(
  history: History<JobTerms>,
  key: Key,
  value: JobTerms[Key],
  { from, today }: { from: LocalDate; today: LocalDate },
): History<JobTerms> {
  const changes = termsChanges(history);
  for (const change of changes) {
    if (change.from > from && change.from <= today) delete change[key];
  }
  return replayed(history[0], [...changes, { [key]: value, from }]);
}

/** The history as if HR had dated no change for `date`. */
export function withoutChangeOn(
  history: History<JobTerms>,
  date: LocalDate,
): History<JobTerms> {
  const changes = termsChanges(history);
  for (const change of changes.filter(({ from }) => from === date)) {
    for (const key of DATED_TERMS) delete change[key];
  }
  return replayed(history[0], changes);
}

/** The changes that HR has dated after `today`, soonest first. */
export function plannedChanges(
  history: History<JobTerms>,
  today: LocalDate,
): Dated<Partial<Pick<JobTerms, DatedTerm>>>[] {
  return termsChanges(history)
    .map(({ active, ...change }) => change)
    .filter(
      change => change.from > today && DATED_TERMS.some(key => key in change),
    );
}

/** Whether someone belongs to a branch on any date of a range. */
export function atBranchDuring(
  history: History<Terms>,
  branchId: string,
  { from, to }: DateRange,
): boolean {
  return [
    valueOn(history, from),
    ...history.filter(entry => entry.from > from && entry.from <= to),
  ].some(entry => entry.branchId === branchId);
}
