import {
  commonRefusals,
  type Branch,
  type Company as Settings,
  type LeavePolicySettings,
  type Shift,
  type ShiftTimesFields,
} from '@attendance/contract';
import {
  addDays,
  dateAt,
  hoursOn,
  latestValue,
  plannedAfter,
  valueOn,
  type CompanyCalendar,
  type DateRange,
  type History,
  type Instant,
  type LocalDate,
  type Zone,
} from '@attendance/rules';
import { LRUCache } from 'lru-cache';
import type { Db } from '../../platform/database/database';
import type { Row } from '../../platform/schema/tables';
import { Refusal, orNotFound } from '../../platform/refusal';
import {
  companyRows,
  revisionOf,
  updateCompany,
  type CompanyRows,
} from './queries';

export type MonthLock = Row<'monthLocks'>;

export type HolidayWork = History<{ works: boolean }>;

export interface StoredShift extends Pick<
  Shift,
  'id' | 'name' | 'code' | 'color'
> {
  active: boolean;
  times: History<ShiftTimesFields>;
}

/** "Cabang 2" comes before "Cabang 10". */
const NAME_ORDER = new Intl.Collator('id', { numeric: true });
const byName = (a: { name: string }, b: { name: string }): number =>
  NAME_ORDER.compare(a.name, b.name);

/** A company's settings, branches, shifts, holidays and month locks, as one unchanging snapshot. */
export class Company implements CompanyCalendar {
  readonly id: string;
  readonly settings: Omit<Settings, 'workWeek' | 'plannedWorkWeeks'>;
  readonly startsOn: LocalDate;
  readonly workWeeks: History<{ days: number[] }>;
  readonly branches: ReadonlyMap<string, Branch>;
  readonly shifts: ReadonlyMap<string, StoredShift>;
  readonly holidays: readonly Row<'holidays'>[];
  readonly locks: readonly MonthLock[];
  readonly holidayWork = new Map<string, HolidayWork>();
  private readonly holidaysByDate = new Map<LocalDate, Row<'holidays'>[]>();

  constructor({ company, branches, shifts, holidays, locks }: CompanyRows) {
    const { workWeeks, revision, ...settings } = company;
    this.id = company.id;
    this.startsOn = company.startsOn;
    this.workWeeks = JSON.parse(workWeeks) as Company['workWeeks'];
    this.settings = {
      ...settings,
      leavePolicy: JSON.parse(company.leavePolicy) as LeavePolicySettings,
    };
    this.branches = new Map(
      branches.sort(byName).map(({ holidayWork, ...row }) => {
        const history = JSON.parse(holidayWork) as HolidayWork;
        this.holidayWork.set(row.id, history);
        return [
          row.id,
          {
            ...row,
            active: row.active === 1,
            worksOnHolidays: latestValue(history).works,
          },
        ];
      }),
    );
    this.shifts = new Map(
      shifts.sort(byName).map(({ companyId, active, times, ...shift }) => [
        shift.id,
        {
          ...shift,
          active: active === 1,
          times: JSON.parse(times) as StoredShift['times'],
        },
      ]),
    );
    this.holidays = holidays;
    this.locks = locks;
    for (const holiday of holidays) {
      this.holidaysByDate.set(holiday.date, [
        ...(this.holidaysByDate.get(holiday.date) ?? []),
        holiday,
      ]);
    }
  }

  settingsAt(now: Instant): Settings {
    const today = this.today(now);
    return {
      ...this.settings,
      workWeek: valueOn(this.workWeeks, today).days,
      plannedWorkWeeks: plannedAfter(this.workWeeks, today),
    };
  }

  shiftTimes(shiftId: string): History<ShiftTimesFields> {
    return orNotFound(this.shifts.get(shiftId)).times;
  }

  /** A shift with the hours that it has on a date. */
  shift(id: string, date: LocalDate): Shift {
    const { name, code, color, times } = orNotFound(this.shifts.get(id));
    const current = valueOn(times, date);
    const { graceMin } = current;
    return {
      id,
      companyId: this.id,
      name,
      code,
      color,
      graceMin,
      ...hoursOn(current, date),
    };
  }

  zoneOf(branchId: string | null): Zone {
    return this.branches.get(branchId ?? '')?.timeZone ?? 'Asia/Jakarta';
  }

  /** A holiday of the branch's own, such as Nyepi in Bali, closes it all the same. */
  worksOnHolidays(branchId: string, date: LocalDate): boolean {
    const history = this.holidayWork.get(branchId);
    const own = this.holidaysByDate
      .get(date)
      ?.some(holiday => holiday.branchId === branchId);
    return history !== undefined && valueOn(history, date).works && !own;
  }

  holidayOn(date: LocalDate, branchId: string): string | undefined {
    return this.holidaysByDate
      .get(date)
      ?.find(holiday => (holiday.branchId ?? branchId) === branchId)?.name;
  }

  /** The date in the easternmost branch, so that a change "from today" rewrites nobody's yesterday. */
  today(now: Instant): LocalDate {
    const zones = new Set(
      [...this.branches.values()].map(branch => branch.timeZone),
    );
    return [...zones].reduce(
      (latest, zone) =>
        dateAt(now, zone) > latest ? dateAt(now, zone) : latest,
      dateAt(now, 'Asia/Jakarta'),
    );
  }

  lockOn(date: LocalDate): MonthLock | undefined {
    return this.locks.find(
      lock => lock.fromDate <= date && date <= lock.toDate,
    );
  }

  /** Refuses with `month_locked` if a date, or any date of a range, lies in a closed month. */
  assertOpen(...touched: (LocalDate | DateRange)[]): void {
    const locked = touched.some(each => {
      const { from, to } =
        typeof each === 'string' ? { from: each, to: each } : each;
      return this.locks.some(
        lock => lock.fromDate <= to && from <= lock.toDate,
      );
    });
    if (locked) throw new Refusal(commonRefusals.month_locked);
  }

  /** The first date of a change that lasts. Left out, it is today, or the day after a month closed early. */
  changeDate(from: LocalDate | undefined, now: Instant): LocalDate {
    const lastLocked = this.locks.at(-1)?.toDate ?? '';
    if (from !== undefined && from <= lastLocked)
      throw new Refusal(commonRefusals.month_locked);
    const today = this.today(now);
    return from ?? (today > lastLocked ? today : addDays(lastLocked, 1));
  }
}

const snapshots = new LRUCache<string, Company>({ max: 200 });

/** The company as `db` sees it. It costs one small query, or none when its revision is at hand. */
export async function loadCompany(
  db: Db,
  id: string,
  knownRevision?: string,
): Promise<Company> {
  const revision =
    knownRevision ?? orNotFound((await revisionOf(db, { id }))[0]).revision;
  const cached = snapshots.get(revision);
  if (cached) return cached;
  const company = new Company(await companyRows(db, id));
  snapshots.set(revision, company);
  return company;
}

/** Call after changing a branch, shift, holiday or month lock. It gives the new snapshot. */
export async function reviseCompany(
  tx: Db,
  id: string,
  change: Parameters<typeof updateCompany>[2] = {},
): Promise<Company> {
  await updateCompany(tx, id, change);
  return loadCompany(tx, id);
}
