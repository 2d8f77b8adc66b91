import type { PunchType } from '../punches/checks';
import { addDays, type Instant, type LocalDate } from '../time/calendar';
import { midpoint } from '../time/spans';
import { Agenda } from './agenda';
import { claims, latestCorrections } from './corrections';
import { isWholeDay } from './due';
import type { CorrectionFact, Facts, Mark, PunchFact } from './facts';
import { countedMarksOf, countedPassages } from './pairing';
import { REPEAT_WITHIN, type Passage } from './passages';
import { usualWindowFor, type UsualWindow } from './usual-shifts';
import { HANDOVER, expiryOf } from './windows';

/** No day has this many punches, so looking further ahead finds nothing. */
const LOOK_AHEAD = 32;

/** A punch, or with no id a corrected time. */
type Entry = Omit<PunchFact, 'id'> & { id: string | null };

export interface ClockState {
  next: PunchType;
  allowed: PunchType[];
  date: LocalDate;
  /** The date's shift is past its midpoint and has no punch: the person may be going home, having forgotten their in. */
  missedIn: boolean;
}

/** Gives each of one person's punches its work date and direction, whatever order they arrived in. */
export class Timeline extends Agenda {
  readonly marks: Mark[] = [];
  private readonly entries: Entry[];
  private readonly corrections: CorrectionFact[];
  private readonly placed = new Map<LocalDate, Mark[]>();
  private readonly counted = new Map<LocalDate, Mark[]>();
  private readonly usual = new Map<LocalDate, UsualWindow>();

  constructor(
    facts: Facts,
    readonly now: Instant,
  ) {
    super(facts);
    this.corrections = latestCorrections(facts.corrections);
    this.entries = inTimeOrder(facts.punches, this.corrections);
    for (const entry of this.entries) this.place(entry);
    for (const date of this.placed.keys()) this.count(date);
  }

  /** The marks that count on a date, in time order: no repeats, and nothing that a correction overrules. */
  marksOn(date: LocalDate): readonly Mark[] {
    return this.counted.get(date) ?? [];
  }

  /** The usual shift as which a free date's punches were paired. */
  usualWindowOn(date: LocalDate): UsualWindow | undefined {
    return this.usual.get(date);
  }

  /** The instant after which nothing can follow `mark` on its work date. */
  closesAfter(mark: Pick<Mark, 'date' | 'at' | 'type' | 'scanned'>): Instant {
    const { date, at } = mark;
    const window = this.windowOn(date);
    if (window && at <= window.closes) return window.closes;
    return mark.type === 'in' && !mark.scanned
      ? expiryOf(at, this.windowOn(addDays(date, 1)))
      : Math.max(this.endOf(date), this.usual.get(date)?.closes ?? 0);
  }

  /** The date whose window holds an instant (the nearest start, if two do), else its calendar date. */
  workDateAt(at: Instant): LocalDate {
    return this.dateHolding({ at, type: 'in' }) ?? this.calendarDateAt(at);
  }

  /** What the person may do in the app now, and on which work date. */
  clockState(): ClockState {
    const { now } = this;
    const marks = this.marksOn(this.marks.at(-1)?.date ?? '');
    const last = marks.at(-1);
    if (last && now <= this.closesAfter(last)) {
      const { date, at, type, scanned } = last;
      const window = this.windowOn(date);
      // An in from before the window may be a stray, and a lone late scan a late arrival.
      const unsure =
        window !== null &&
        (type === 'in'
          ? at < window.opens && now >= window.opens
          : scanned && marks.length === 1 && at < window.end);
      if (type === 'in' || unsure) {
        const allowed: PunchType[] = unsure ? ['out', 'in'] : ['out'];
        return { next: 'out', allowed, date, missedIn: false };
      }
    }
    const date = this.workDateAt(now);
    const hours = this.planOn(date).shift
      ? this.dueOn(date)
      : this.windowOn(date);
    const missedIn =
      hours !== null &&
      now > midpoint(hours) &&
      this.marksOn(date).length === 0 &&
      this.dateHolding({ at: now, type: 'out' }) === date;
    return { next: 'in', allowed: ['in'], date, missedIn };
  }

  private place(entry: Entry): void {
    const { id: punchId, at, type, flagged } = entry;
    const fixed =
      entry.lockedOn ?? this.corrections.find(each => claims(each, at))?.date;
    if (fixed) this.adoptUsualShift(entry, [fixed]);
    const date = fixed ?? this.dateFor(entry);
    const mark: Mark = {
      punchId,
      at,
      date,
      type: type ?? 'in',
      scanned: type === null,
      flagged,
      merged: false,
    };
    this.marks.push(mark);
    const day = this.placed.get(date);
    if (day) day.push(mark);
    else this.placed.set(date, [mark]);
  }

  private dateFor(entry: Entry): LocalDate {
    const held = this.dateHolding(entry);
    const previous = this.marks.at(-1);
    if (previous && previous.date !== held) {
      const repeat =
        entry.type === null && entry.at - previous.at <= REPEAT_WITHIN;
      // Between two shifts that meet, the second scan is the next one's arrival.
      const handover =
        held !== undefined &&
        held > previous.date &&
        entry.at >= (this.windowOn(held)?.start ?? 0) - HANDOVER;
      if (repeat ? !handover : this.closesOpenIn(previous.date, entry))
        return previous.date;
    }
    if (held) return held;
    const today = this.calendarDateAt(entry.at);
    const { calendar } = this.facts.schedule;
    const dates = [addDays(today, -1), addDays(today, 1)].filter(
      date => date >= calendar.startsOn && !calendar.lockOn(date),
    );
    return this.adoptUsualShift(entry, [today, ...dates]) ?? today;
  }

  /** Of two windows, an out takes the earlier, and any other punch the one with the nearest start. */
  private dateHolding({
    at,
    type,
  }: Pick<Entry, 'at' | 'type'>): LocalDate | undefined {
    const usual = this.usual.get(this.marks.at(-1)?.date ?? '');
    if (
      usual &&
      at <= (type === 'in' ? Math.min(usual.end, usual.closes) : usual.closes)
    )
      return usual.date;
    const today = this.calendarDateAt(at);
    let best: LocalDate | undefined;
    let nearest = Infinity;
    for (let offset = -1; offset <= 1; offset++) {
      const date = addDays(today, offset);
      const window = this.windowOn(date);
      if (!window || at < window.opens || at > window.closes) continue;
      if (type === 'out') return date;
      // The morning after a night of leave is a new day, where a stray punch shows.
      if (offset < 0 && at > midpoint(window) && isWholeDay(this.leaveOn(date)))
        continue;
      const distance = Math.abs(at - window.start);
      if (distance < nearest) [best, nearest] = [date, distance];
    }
    return best;
  }

  private closesOpenIn(date: LocalDate, { at, type }: Entry): boolean {
    const last = this.marks.at(-1);
    if (type === 'in' || !last || at > this.closesAfter(last)) return false;
    // With no shift to go by, a scan on the next date is more likely an arrival.
    const mayClose =
      type === 'out' || last.punchId === null || this.windowOn(date) !== null;
    return mayClose && this.passagesOn(date).at(-1)?.type === 'in';
  }

  /** Gives the first of some free dates' punches the window of the usual shift that they fit, if any. */
  private adoptUsualShift(
    entry: Entry,
    dates: readonly LocalDate[],
  ): LocalDate | undefined {
    const [own = ''] = dates;
    const free = dates.filter(
      date =>
        !this.windowOn(date) &&
        !this.usual.has(date) &&
        this.planOn(date).employed &&
        (date === own || !this.placed.has(date)),
    );
    if (entry.type === 'out' || free.length === 0) return undefined;
    const from = this.marks.length;
    const coming = this.entries.slice(from, from + LOOK_AHEAD);
    const window = usualWindowFor(this, free, coming, this.placed.has(own));
    if (window) this.usual.set(window.date, window);
    return window?.date;
  }

  private passagesOn(date: LocalDate): Passage[] {
    return countedPassages(this, {
      date,
      marks: this.placed.get(date) ?? [],
      window: this.windowOn(date) ?? this.usual.get(date) ?? null,
      correction: this.corrections.find(each => each.date === date),
    });
  }

  private count(date: LocalDate): void {
    const passages = this.passagesOn(date);
    const last = passages.at(-1);
    // Taking turns guesses wrong at the end of a day with an odd number of scans.
    if (
      last?.scanned &&
      last.type === 'in' &&
      passages.some(each => each !== last && each.type === 'in') &&
      this.now > this.closesAfter({ ...last, date, at: last.start })
    )
      last.type = 'out';
    this.counted.set(date, countedMarksOf(passages));
  }
}

function inTimeOrder(
  punches: readonly PunchFact[],
  corrections: readonly CorrectionFact[],
): Entry[] {
  const entries: Entry[] = [...punches];
  for (const { date, inAt, outAt } of corrections) {
    const entry = { id: null, flagged: false, lockedOn: date };
    if (inAt !== null) entries.push({ ...entry, at: inAt, type: 'in' });
    if (outAt !== null) entries.push({ ...entry, at: outAt, type: 'out' });
  }
  // At the same instant the app's punch goes first, so that a scan repeats it.
  return entries.sort(
    (a, b) =>
      a.at - b.at ||
      Number(a.type === null) - Number(b.type === null) ||
      (a.type ?? '').localeCompare(b.type ?? '') ||
      (a.id ?? '').localeCompare(b.id ?? ''),
  );
}
