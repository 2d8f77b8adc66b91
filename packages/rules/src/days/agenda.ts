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

/** A date is asked about many times, so each answer is kept. */
interface Known {
  plan: DayPlan;
  due: DueHours | null | undefined;
  window: WorkWindow | null | undefined;
}

/** What one person's roster and requests put on each date, before any punch is looked at. */
export class Agenda {
  private readonly known = new Map<LocalDate, Known>();

  constructor(readonly facts: Facts) {}

  private knownOf(date: LocalDate): Known {
    let known = this.known.get(date);
    if (!known) {
      const zone = tripOn(this.facts, date)?.zone;
      const plan = planFor(this.facts.schedule, date, zone);
      this.known.set(
        date,
        (known = { plan, due: undefined, window: undefined }),
      );
    }
    return known;
  }

  planOn(date: LocalDate): DayPlan {
    return this.knownOf(date).plan;
  }

  leaveOn(date: LocalDate): LeaveFact[] {
    return this.facts.leave.filter(
      fact => inRange(date, fact) && this.planOn(date).working,
    );
  }

  /** Null with no shift, on a full day of leave, and on a trip that needs no punches. */
  dueOn(date: LocalDate): DueHours | null {
    const known = this.knownOf(date);
    const { shift } = known.plan;
    if (!shift || tripOn(this.facts, date)?.mustClock === false) return null;
    return (known.due ??= dueHours(
      shift,
      this.leaveOn(date),
      this.facts.permits.filter(permit => permit.date === date),
    ));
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
    if (overtime.length + pendingOvertime.length === 0) return overtime;
    return this.outsideShifts(
      date,
      overtime.concat(pendingOvertime).filter(span => span.date === date),
    );
  }

  windowOn(date: LocalDate): WorkWindow | null {
    const known = this.knownOf(date);
    if (known.window === undefined)
      known.window = this.windowAround(known.plan);
    return known.window;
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
