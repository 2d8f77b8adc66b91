import { monthRefusals, type MonthState } from '@attendance/contract';
import {
  monthRange,
  toIso,
  type DateRange,
  type Instant,
  type LocalDate,
  type Month,
} from '@attendance/rules';
import {
  loadCompany,
  type Company,
  type MonthLock,
} from '../../organisation/company/company';
import type { Db } from '../../platform/database/database';
import { Refusal } from '../../platform/refusal';
import { loadPeople } from '../../organisation/people/person';

/** One payroll month of one company, or some of its dates, as it stood when it was loaded. */
export interface Period {
  company: Company;
  month: Month;
  range: DateRange;
  lock: MonthLock | undefined;
}

export function periodOf(company: Company, month: Month): Period {
  const range = monthRange(month, company.settings.cutoffDay);
  return { company, month, range, lock: company.lockOn(range.from) };
}

export async function loadPeriod(
  db: Db,
  companyId: string,
  month: Month,
): Promise<Period> {
  return periodOf(await loadCompany(db, companyId), month);
}

export function hasBegun({ company, range }: Period, now: Instant): boolean {
  return company.today(now) >= range.from;
}

/** The date whose branch a person is listed under: the last, or today while a planned move must still wait. */
export function listedOn(
  { company, range, lock }: Period,
  now: Instant,
): LocalDate {
  const today = company.today(now);
  if (lock || today > range.to) return range.to;
  return today < range.from ? range.from : today;
}

/** Whether a period is still the same dates under the same close, or still open. */
export function stillStands(before: Period, now: Period): boolean {
  return (
    before.lock?.closedAt === now.lock?.closedAt &&
    before.range.to === now.range.to
  );
}

/** The period afresh, for a transaction that ends long work done outside any lock. */
export async function reloadUnchanged(tx: Db, before: Period): Promise<Period> {
  const period = await loadPeriod(tx, before.company.id, before.month);
  if (!stillStands(before, period))
    throw new Refusal(monthRefusals.month_changed);
  return period;
}

export const isoOrNull = (
  instant: Instant | null | undefined,
): string | null => (instant == null ? null : toIso(instant));

export async function toMonthState(
  db: Db,
  period: Period,
  now: Instant,
): Promise<MonthState> {
  const { company, month, range, lock } = period;
  const [closer] = lock
    ? await loadPeople(db, company.id, [lock.closedBy])
    : [];
  return {
    month,
    ...range,
    begun: hasBegun(period, now),
    locked: lock !== undefined,
    closedAt: isoOrNull(lock?.closedAt),
    closedByName: closer?.fullName ?? null,
    override: lock?.override === 1,
    exportedAt: isoOrNull(lock?.exportedAt),
  };
}
