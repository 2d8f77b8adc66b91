import type { PunchType } from '../punches/checks';
import {
  HOUR,
  MINUTE,
  addDays,
  dateAt,
  instantAt,
  type Instant,
  type LocalDate,
} from '../time/calendar';
import { midpoint } from '../time/spans';
import type { CorrectionFact, Facts, PunchFact } from './facts';
import { planFor, windowFor, type DayPlan, type WorkWindow } from './schedule';

const MERGE_WITHIN = 2 * MINUTE;
const OPEN_WITHOUT_SHIFT = 16 * HOUR;

/** A punch or a corrected time, placed on its work date. */
export interface Mark {
  /** Null for a corrected time. */
  punchId: string | null;
  at: Instant;
  date: LocalDate;
  type: PunchType;
  scanned: boolean;
  flagged: boolean;
  /** A scan that only repeats the punch before it. */
  merged: boolean;
}

/** Gives each of one person's punches its work date and direction, whatever order they arrived in. */
export class Timeline {
  readonly marks: Mark[] = [];
  private readonly byDate = new Map<LocalDate, Mark[]>();
  private readonly plans = new Map<LocalDate, DayPlan>();
  private readonly windows = new Map<LocalDate, WorkWindow | null>();
  private last: Mark | undefined;

  constructor(
    readonly facts: Facts,
    readonly now: Instant,
  ) {
    const entries = [...facts.punches, ...correctedTimes(facts.corrections)];
    // At the same instant the app's punch goes first, so that a scan merges into it.
    entries.sort(
      (a, b) =>
        a.at - b.at ||
        Number(a.type === null) - Number(b.type === null) ||
        (a.type ?? '').localeCompare(b.type ?? '') ||
        (a.id ?? '').localeCompare(b.id ?? ''),
    );
    for (const entry of entries) this.place(entry);
    for (const marks of this.byDate.values()) this.markLastOut(marks);
  }

  /** The marks that count on a date, in time order. */
  marksOn(date: LocalDate): readonly Mark[] {
    return this.byDate.get(date) ?? [];
  }

  planOn(date: LocalDate): DayPlan {
    let plan = this.plans.get(date);
    if (!plan)
      this.plans.set(date, (plan = planFor(this.facts.schedule, date)));
    return plan;
  }

  windowOn(date: LocalDate): WorkWindow | null {
    let window = this.windows.get(date);
    if (window === undefined) {
      const { overtime } = this.facts;
      const next = addDays(date, 1);
      window = windowFor(
        this.planOn(date),
        this.planOn(next),
        overtime.filter(span => span.date === date),
        overtime.filter(span => span.date === next),
      );
      this.windows.set(date, window);
    }
    return window;
  }

  /** The instant after which nothing can follow `mark` on its work date. */
  closesAfter(mark: Mark): Instant {
    const window = this.windowOn(mark.date);
    if (window && mark.at <= window.closes) return window.closes;
    if (mark.type === 'in' && !mark.scanned) {
      // An in after the day's own window must not keep its owner out of the next shift.
      const next = window && this.windowOn(addDays(mark.date, 1));
      return Math.min(mark.at + OPEN_WITHOUT_SHIFT, next?.opens ?? Infinity);
    }
    const { zone } = this.planOn(mark.date);
    return instantAt(addDays(mark.date, 1), '00:00', zone) - 1;
  }

  /** The date whose window holds an instant (the nearest start, if two do), else its calendar date. */
  workDateAt(at: Instant): LocalDate {
    const calendarDate = this.calendarDateAt(at);
    let best = { date: calendarDate, distance: Infinity };
    for (const offset of [-1, 0, 1]) {
      const date = addDays(calendarDate, offset);
      const window = this.windowOn(date);
      if (!window || at < window.opens || at > window.closes) continue;
      const distance = Math.abs(at - window.start);
      if (distance < best.distance) best = { date, distance };
    }
    return best.date;
  }

  /** What the person may do in the app now, and on which work date. */
  clockState(): { next: PunchType; allowed: PunchType[]; date: LocalDate } {
    const last = this.marks.findLast(mark => !mark.merged);
    if (last && this.now <= this.closesAfter(last)) {
      const { date } = last;
      if (last.type === 'in') return { next: 'out', allowed: ['out'], date };
      // A lone late scan reads as an out, yet it may be a late arrival.
      if (last.scanned && this.marksOn(date).length === 1) {
        const end = this.planOn(date).shift?.end ?? 0;
        if (last.at < end) return { next: 'out', allowed: ['out', 'in'], date };
      }
    }
    return { next: 'in', allowed: ['in'], date: this.workDateAt(this.now) };
  }

  private calendarDateAt(at: Instant): LocalDate {
    const nearby = dateAt(at, 'Asia/Makassar');
    return dateAt(at, this.planOn(nearby).zone);
  }

  private place(entry: Entry): void {
    const { id: punchId, at, flagged } = entry;
    const scanned = entry.type === null;
    const previous = this.last;
    if (scanned && previous && at - previous.at <= MERGE_WITHIN) {
      const date = entry.lockedOn ?? previous.date;
      this.marks.push({
        punchId,
        at,
        scanned,
        flagged,
        date,
        type: previous.type,
        merged: true,
      });
      return;
    }
    const date =
      entry.lockedOn ??
      (previous && this.closes(previous, entry)
        ? previous.date
        : this.workDateAt(at));
    const day = this.byDate.get(date) ?? [];
    const type = entry.type ?? (day.at(-1)?.type === 'in' ? 'out' : 'in');
    this.last = { punchId, at, scanned, flagged, date, type, merged: false };
    this.marks.push(this.last);
    this.byDate.set(date, [...day, this.last]);
  }

  private closes(open: Mark, entry: Entry): boolean {
    if (open.type !== 'in' || entry.type === 'in') return false;
    if (entry.at > this.closesAfter(open)) return false;
    // With no shift, scans group by calendar date.
    return entry.type === 'out' || this.windowOn(open.date) !== null;
  }

  /** Alternation guesses wrong at the end of a day with an odd number of scans. */
  private markLastOut(marks: Mark[]): void {
    const last = marks.at(-1);
    if (!last?.scanned || last.type === 'out') return;
    const { shift } = this.planOn(last.date);
    const isOut =
      marks.length === 1
        ? shift !== null && last.at > midpoint(shift)
        : this.now > this.closesAfter(last) &&
          marks.some(mark => mark !== last && mark.type === 'in');
    if (isOut) last.type = 'out';
  }
}

type Entry = Omit<PunchFact, 'id'> & { id: string | null };

/** The latest correction of a date's in, and of its out, each as a punch of its own. */
function correctedTimes(corrections: readonly CorrectionFact[]): Entry[] {
  const latest = new Map<string, Entry>();
  const oldestFirst = [...corrections].sort((a, b) => a.askedAt - b.askedAt);
  for (const { date, inAt, outAt } of oldestFirst) {
    const entry = { id: null, flagged: false, lockedOn: date };
    if (inAt !== null)
      latest.set(`${date}<`, { ...entry, at: inAt, type: 'in' });
    if (outAt !== null) {
      latest.set(`${date}>`, { ...entry, at: outAt, type: 'out' });
    }
  }
  return [...latest.values()];
}
