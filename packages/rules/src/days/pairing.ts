import type { Instant, LocalDate } from '../time/calendar';
import { hullOf, midpoint, type Span } from '../time/spans';
import type { Agenda } from './agenda';
import { leftByCorrection } from './corrections';
import { dueSpans } from './due';
import type { CorrectionFact, Mark } from './facts';
import { alternate, passageOf, passagesOf, type Passage } from './passages';
import type { WorkWindow } from './windows';

/** The punches and corrected times that one work date has gathered, in time order. */
export interface DatedMarks {
  date: LocalDate;
  marks: readonly Mark[];
  window: WorkWindow | null;
  correction: CorrectionFact | undefined;
}

export const isCorrected = (mark: Mark): boolean => mark.punchId === null;

/** A date's arrivals and departures that count, each with its type. */
export function countedPassages(
  agenda: Agenda,
  { date, marks, window, correction }: DatedMarks,
): Passage[] {
  const punches = correction ? marks.filter(mark => !isCorrected(mark)) : marks;
  const passages = passagesOf(punches, window);
  alternate(passages);
  const [lone, second] = passages;
  if (lone?.scanned && !second && window) {
    const hours = hullOf(null, dueSpans(agenda.dueOn(date))) ?? window;
    if (lone.start > midpoint(hours)) lone.type = 'out';
  }
  if (!correction) return passages;

  // An overruled scan keeps the type that it had before.
  countedMarksOf(passages);
  const corrected = [
    ...marks.filter(isCorrected).map(passageOf),
    ...leftByCorrection(agenda, correction, passages),
  ].sort((a, b) => a.start - b.start);
  alternate(corrected);
  return corrected;
}

/** Gives each scan its passage's type. An arrival counts by its first scan and a departure by its last. */
export function countedMarksOf(passages: readonly Passage[]): Mark[] {
  const counted: Mark[] = [];
  for (const { marks, type } of passages) {
    const taken = type === 'in' ? marks[0] : marks.at(-1);
    for (const mark of marks) {
      mark.type = type;
      mark.merged = mark.scanned && mark !== taken;
      if (!mark.merged) counted.push(mark);
    }
  }
  return counted;
}

/** The stretches from an in to an out. Of two ins in a row the first counts, and of two outs the last. */
export function pairsOf(marks: readonly Mark[]): Span[] {
  const pairs: Span[] = [];
  let start: Instant | undefined;
  marks.forEach((mark, index) => {
    if (mark.type === 'in') {
      start ??= mark.at;
    } else if (start !== undefined && marks[index + 1]?.type !== 'out') {
      pairs.push({ start, end: mark.at });
      start = undefined;
    }
  });
  return pairs;
}
