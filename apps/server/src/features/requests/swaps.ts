import {
  requestRefusals,
  type LeaveRequest,
  type NamedShift,
  type RequestPeriod,
} from '@attendance/contract';
import {
  changedSince,
  changesNothing,
  exchangesOn,
  planFor,
  spanOf,
  toIso,
  type Exchange,
  type LocalDate,
  type RosterEntry,
  type SwappedShift,
} from '@attendance/rules';
import { storeAssignments } from '../../days/assignments';
import { whyFixed } from '../../days/fixed-dates';
import {
  exchangesOf,
  type PeriodColumns,
  type SentColumns,
} from '../../days/leave/claims';
import type { Ledger } from '../../days/ledger';
import type { Company } from '../../organisation/company/company';
import type { Person } from '../../organisation/people/person';
import { Refusal, orNotFound } from '../../platform/refusal';
import type { Dossier } from './dossier';

type Sides = Record<'own' | 'colleague', Ledger>;

function sidesOf(
  dossier: Dossier,
  person: Person,
  { colleagueId }: Pick<PeriodColumns, 'colleagueId'>,
): Sides {
  return {
    own: dossier.ledgerOf(person),
    colleague: dossier.ledgerOf({ id: orNotFound(colleagueId) }),
  };
}

function onRoster(sides: Sides, dates: readonly LocalDate[]): Exchange[] {
  return exchangesOn(dates, sides.own.schedule, sides.colleague.schedule);
}

function areColleagues(a: Person, b: Person): boolean {
  return (
    a.id !== b.id &&
    b.status === 'active' &&
    (a.branchId === b.branchId ||
      a.managerId === b.id ||
      (b.managerId !== null && [a.id, a.managerId].includes(b.managerId)))
  );
}

export function swapColumns(
  dossier: Dossier,
  person: Person,
  period: Extract<RequestPeriod, { type: 'swap' }>,
): SentColumns {
  const { workDate, colleagueId, colleagueDate } = period;
  const dates = [workDate, colleagueDate ?? workDate];
  dossier.company.assertOpen(...dates);
  const sides = sidesOf(dossier, person, period);
  if (!areColleagues(person, sides.colleague.person))
    throw new Refusal(
      requestRefusals.not_a_colleague,
      {},
      { field: 'colleagueId' },
    );
  const { from: fromDate, to: toDate } = spanOf(dates);
  const exchanges = JSON.stringify(onRoster(sides, dates));
  return { fromDate, toDate, colleagueId, exchanges };
}

function assertRosterIs(sides: Sides, expected: readonly Exchange[]): void {
  const dates = expected.map(({ date }) => date);
  const changed = changedSince(expected, onRoster(sides, dates));
  if (changed)
    throw new Refusal(requestRefusals.shift_changed, {
      name: sides[changed.whose].person.fullName,
      date: changed.date,
    });
}

/** A swap has a manager's limit on dates, so that nobody swaps lateness away. */
export function assertSwappable(
  dossier: Dossier,
  person: Person,
  swap: PeriodColumns,
): void {
  const sides = sidesOf(dossier, person, swap);
  const agreed = exchangesOf(swap);
  assertRosterIs(sides, agreed);
  for (const entry of entriesOf(sides, crossed(agreed))) {
    const side = dossier.ledgerOf({ id: entry.employeeId });
    const values = { name: side.person.fullName, date: entry.date };
    if (!planFor(side.schedule, entry.date).employed)
      throw new Refusal(requestRefusals.swap_not_employed, values);
    if (whyFixed(side, entry, dossier.now))
      throw new Refusal(requestRefusals.swap_too_late, values);
  }
  if (agreed.every(changesNothing))
    throw new Refusal(requestRefusals.swap_changes_nothing);
}

const crossed = (exchanges: readonly Exchange[]): Exchange[] =>
  exchanges.map(({ date, own, colleague }) => ({
    date,
    own: colleague,
    colleague: own,
  }));

function entriesOf(
  sides: Sides,
  exchanges: readonly Exchange[],
): RosterEntry[] {
  return exchanges.flatMap(exchange =>
    (['own', 'colleague'] as const).map(whose => ({
      employeeId: sides[whose].person.id,
      date: exchange.date,
      shiftId: exchange[whose]?.id ?? null,
    })),
  );
}

/** The swap's own notices tell the two. */
function putOnRoster(
  { db, company, now }: Dossier,
  sides: Sides,
  exchanges: readonly Exchange[],
): Promise<void> {
  const changes = exchanges.filter(exchange => !changesNothing(exchange));
  return storeAssignments(db, company, entriesOf(sides, changes), now, {
    tell: false,
  });
}

export function swapShifts(
  dossier: Dossier,
  person: Person,
  swap: PeriodColumns,
): Promise<void> {
  const sides = sidesOf(dossier, person, swap);
  return putOnRoster(dossier, sides, crossed(exchangesOf(swap)));
}

/** Undoes a swap, unless either roster has moved on since. */
export function swapBack(
  dossier: Dossier,
  person: Person,
  swap: PeriodColumns,
): Promise<void> {
  const sides = sidesOf(dossier, person, swap);
  assertRosterIs(sides, crossed(exchangesOf(swap)));
  return putOnRoster(dossier, sides, exchangesOf(swap));
}

export function toNamedShift(
  company: Company,
  shift: SwappedShift | null,
): NamedShift {
  return (
    shift && {
      name: orNotFound(company.shifts.get(shift.id)).name,
      start: toIso(shift.start),
      end: toIso(shift.end),
    }
  );
}

export function namedExchanges(
  company: Company,
  swap: PeriodColumns,
): LeaveRequest['exchanges'] {
  return exchangesOf(swap).map(({ date, own, colleague }) => ({
    date,
    own: toNamedShift(company, own),
    colleague: toNamedShift(company, colleague),
  }));
}
