import {
  HOUR,
  isoWeekday,
  type Instant,
  type LocalDate,
  type Zone,
} from '../time/calendar';
import { valueOn, type History } from '../time/history';
import type { Span } from '../time/spans';
import { employedOn, type Employment } from './employment';
import { plannedShift, type PlannedShift, type ShiftTimes } from './shifts';

export type { Employment, Span };

export interface CompanyCalendar {
  startsOn: LocalDate;
  workWeeks: History<{ days: number[] }>;
  shiftTimes(shiftId: string): History<ShiftTimes>;
  zoneOf(branchId: string): Zone;
  holidayOn(date: LocalDate, branchId: string): string | undefined;
  /** Where true, a holiday frees nobody from their work week. */
  worksOnHolidays?(branchId: string, date: LocalDate): boolean;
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

/** The time in which punches belong to a work date. */
export interface WorkWindow {
  start: Instant;
  opens: Instant;
  closes: Instant;
}

const OPENS_BEFORE = 4 * HOUR;
const CLOSES_AFTER = 6 * HOUR;
/** Room to clock around approved overtime that outruns the shift's own window. */
const OVERTIME_MARGIN = 2 * HOUR;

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
  const closed =
    holiday !== null && !calendar.worksOnHolidays?.(branchId, date);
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

/** A date's window. With no shift, its approved overtime serves as one; with neither, it has none. */
export function windowFor(
  { shift }: DayPlan,
  next: DayPlan,
  overtime: readonly Span[],
  nextOvertime: readonly Span[] = [],
): WorkWindow | null {
  const first = shift ?? overtime[0];
  if (!first) return null;
  const whole = { start: first.start, end: first.end };
  for (const { start, end } of overtime) {
    whole.start = Math.min(whole.start, start);
    whole.end = Math.max(whole.end, end);
  }
  const main = shift ?? whole;
  const nextStart =
    next.shift?.start ?? Math.min(...nextOvertime.map(span => span.start));
  return {
    start: main.start,
    opens: Math.min(main.start - OPENS_BEFORE, whole.start - OVERTIME_MARGIN),
    closes: Math.min(
      Math.max(main.end + CLOSES_AFTER, whole.end + OVERTIME_MARGIN),
      (whole.end + nextStart) / 2,
    ),
  };
}
