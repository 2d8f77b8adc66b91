import {
  DAY,
  HOUR,
  instantAt,
  isoWeekday,
  type Instant,
  type LocalDate,
  type TimeOfDay,
  type Zone,
} from '../time/calendar';
import { valueOn, type History } from '../time/history';

export interface ShiftTimes {
  start: TimeOfDay;
  end: TimeOfDay;
  graceMin: number;
}

/** Where and when a person works. A null work week is the company's. */
export interface Terms {
  branchId: string;
  defaultShiftId: string | null;
  workWeek: number[] | null;
  active: boolean;
}

export interface CompanyCalendar {
  startsOn: LocalDate;
  workWeeks: History<{ days: number[] }>;
  shiftTimes(shiftId: string): History<ShiftTimes>;
  zoneOf(branchId: string): Zone;
  holidayOn(date: LocalDate, branchId: string): string | undefined;
}

export interface Employment {
  joinDate: LocalDate;
  leaveDate: LocalDate | null;
  terms: History<Terms>;
}

export interface Schedule {
  calendar: CompanyCalendar;
  employment: Employment;
  /** A shift's id, or null for a rostered day off. */
  assignments: ReadonlyMap<LocalDate, string | null>;
}

export interface Span {
  start: Instant;
  end: Instant;
}

export interface PlannedShift extends Span {
  id: string;
  graceMin: number;
}

export interface DayPlan {
  date: LocalDate;
  branchId: string;
  zone: Zone;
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
export function planFor(schedule: Schedule, date: LocalDate): DayPlan {
  const { calendar, employment } = schedule;
  const terms = valueOn(employment.terms, date);
  const zone = calendar.zoneOf(terms.branchId);
  const holiday = calendar.holidayOn(date, terms.branchId) ?? null;
  const workWeek = terms.workWeek ?? valueOn(calendar.workWeeks, date).days;
  const assigned = schedule.assignments.get(date);
  const employed =
    terms.active &&
    date >= employment.joinDate &&
    (employment.leaveDate === null || date <= employment.leaveDate);
  const working =
    employed &&
    (assigned === undefined
      ? holiday === null && workWeek.includes(isoWeekday(date))
      : assigned !== null);
  const shiftId = working ? (assigned ?? terms.defaultShiftId) : null;
  const shift = shiftId ? plannedShift(calendar, shiftId, date, zone) : null;
  const { branchId } = terms;
  return { date, branchId, zone, working, shift, holiday, workWeek };
}

function plannedShift(
  calendar: CompanyCalendar,
  id: string,
  date: LocalDate,
  zone: Zone,
): PlannedShift {
  const times = valueOn(calendar.shiftTimes(id), date);
  const start = instantAt(date, times.start, zone);
  const end = instantAt(date, times.end, zone);
  const { graceMin } = times;
  return { id, start, end: end > start ? end : end + DAY, graceMin };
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

export function midpoint({ start, end }: Span): Instant {
  return (start + end) / 2;
}
