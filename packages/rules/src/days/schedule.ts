import { isoWeekday, type LocalDate, type Zone } from '../time/calendar';
import { valueOn, type History } from '../time/history';
import { employedOn, type Employment } from './employment';
import { plannedShift, type PlannedShift, type ShiftTimes } from './shifts';

export interface CompanyCalendar {
  startsOn: LocalDate;
  workWeeks: History<{ days: number[] }>;
  /** By id. */
  shifts: ReadonlyMap<string, unknown>;
  shiftTimes(shiftId: string): History<ShiftTimes>;
  zoneOf(branchId: string): Zone;
  holidayOn(date: LocalDate, branchId: string): string | undefined;
  /** Where true, a holiday frees nobody from their work week. */
  worksOnHolidays(branchId: string, date: LocalDate): boolean;
  /** The closed month that holds a date. */
  lockOn(date: LocalDate): object | undefined;
}

export interface Schedule {
  calendar: CompanyCalendar;
  employment: Employment;
  /** A shift's id, or null for a rostered day off. */
  assignments: ReadonlyMap<LocalDate, string | null>;
  /** The branch that the person is lent to, by date. */
  lentTo?: ReadonlyMap<LocalDate, string>;
}

export interface DayPlan {
  date: LocalDate;
  branchId: string;
  zone: Zone;
  /** Within a period of employment, and not deactivated. */
  employed: boolean;
  /** A working day costs leave, with or without a shift. */
  working: boolean;
  shift: PlannedShift | null;
  /** The holiday's name, also when the roster has the person work on it. */
  holiday: string | null;
  workWeek: number[];
}

/** What a date holds for one person: its assignment, else a holiday, else the work week. */
export function planFor(
  schedule: Schedule,
  date: LocalDate,
  tripZone?: Zone | null,
): DayPlan {
  const { calendar, employment } = schedule;
  const terms = valueOn(employment.terms, date);
  const branchId = schedule.lentTo?.get(date) ?? terms.branchId;
  const zone = tripZone ?? calendar.zoneOf(branchId);
  const holiday = calendar.holidayOn(date, branchId) ?? null;
  const workWeek = terms.workWeek ?? valueOn(calendar.workWeeks, date).days;
  const assigned = schedule.assignments.get(date);
  const employed = terms.active && employedOn(employment, date);
  const closed = holiday !== null && !calendar.worksOnHolidays(branchId, date);
  const working =
    employed &&
    (assigned === undefined
      ? !closed && workWeek.includes(isoWeekday(date))
      : assigned !== null);
  const id = working ? (assigned ?? terms.defaultShiftId) : null;
  const shift = id ? shiftOn(calendar, id, { date, zone }) : null;
  return { date, branchId, zone, employed, working, shift, holiday, workWeek };
}

/** One of the company's shifts, as it would run on a date. */
export function shiftOn(
  calendar: CompanyCalendar,
  id: string,
  { date, zone }: Pick<DayPlan, 'date' | 'zone'>,
): PlannedShift {
  return plannedShift(id, valueOn(calendar.shiftTimes(id), date), date, zone);
}
