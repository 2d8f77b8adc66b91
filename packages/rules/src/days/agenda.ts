import {
  addDays,
  dateAt,
  inRange,
  instantAt,
  type Instant,
  type LocalDate,
} from '../time/calendar';
import { without, type Span } from '../time/spans';
import { dueHours, type DueHours } from './due';
import { tripOn, type Facts, type LeaveFact } from './facts';
import { planFor, type DayPlan } from './schedule';
import { windowFor, type WorkWindow } from './windows';

/** What one person's roster and requests put on each date, before any punch is looked at. */
export class Agenda {
  private readonly plans = new Map<LocalDate, DayPlan>();
  private readonly windows = new Map<LocalDate, WorkWindow | null>();

  constructor(readonly facts: Facts) {}

  planOn(date: LocalDate): DayPlan {
    let plan = this.plans.get(date);
    if (!plan) {
      plan = planFor(this.facts.schedule, date, tripOn(this.facts, date)?.zone);
      this.plans.set(date, plan);
    }
    return plan;
  }

  leaveOn(date: LocalDate): LeaveFact[] {
    return this.facts.leave.filter(
      fact => inRange(date, fact) && this.planOn(date).working,
    );
  }

  /** Null with no shift, on a full day of leave, and on a trip that needs no punches. */
  dueOn(date: LocalDate): DueHours | null {
    const { shift } = this.planOn(date);
    if (!shift || tripOn(this.facts, date)?.mustClock === false) return null;
    const permits = this.facts.permits.filter(permit => permit.date === date);
    return dueHours(shift, this.leaveOn(date), permits);
  }

  /** No hour is both shift and overtime, except on a public holiday, where the law makes the whole shift overtime. */
  outsideShifts(date: LocalDate, overtime: readonly Span[]): readonly Span[] {
    if (overtime.length === 0) return overtime;
    const shifts = [-1, 0, 1]
      .map(offset => this.planOn(addDays(date, offset)))
      .flatMap(({ shift, holiday }) => (shift && !holiday ? shift : []));
    return without(overtime, shifts);
  }

  /** A date's overtime, approved or pending. */
  askedOvertimeOn(date: LocalDate): readonly Span[] {
    const { overtime, pendingOvertime } = this.facts;
    return this.outsideShifts(
      date,
      overtime.concat(pendingOvertime).filter(span => span.date === date),
    );
  }

  windowOn(date: LocalDate): WorkWindow | null {
    let window = this.windows.get(date);
    if (window === undefined) {
      window = this.windowAround(this.planOn(date));
      this.windows.set(date, window);
    }
    return window;
  }

  /** The window that a shift has, or would have, on a date. */
  windowAround(day: Pick<DayPlan, 'date' | 'shift'>): WorkWindow | null {
    const next = addDays(day.date, 1);
    return windowFor(
      day,
      this.planOn(next),
      this.askedOvertimeOn(day.date),
      this.askedOvertimeOn(next),
    );
  }

  calendarDateAt(at: Instant): LocalDate {
    const nearby = dateAt(at, 'Asia/Makassar');
    return dateAt(at, this.planOn(nearby).zone);
  }

  /** A calendar date's last instant. */
  endOf(date: LocalDate): Instant {
    return instantAt(date, '24:00', this.planOn(date).zone) - 1;
  }
}
