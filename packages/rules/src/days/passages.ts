import type { PunchType } from '../punches/checks';
import { MINUTE } from '../time/calendar';
import type { Span } from '../time/spans';
import type { Mark } from './facts';
import type { WorkWindow } from './windows';

/** People scan again when they doubt that the terminal took the first. */
export const REPEAT_WITHIN = 15 * MINUTE;

/** One arrival or departure: a punch and the scans that repeat it, from the first to the last. */
export interface Passage extends Span {
  marks: Mark[];
  /** It begins with a scan, so its type is only inferred. */
  scanned: boolean;
  type: PunchType;
}

export function passageOf(mark: Mark): Passage {
  const { at, scanned, type } = mark;
  return { start: at, end: at, marks: [mark], scanned, type };
}

/** Gathers a date's punches, given in time order. */
export function passagesOf(
  marks: readonly Mark[],
  window: WorkWindow | null,
): Passage[] {
  const passages: Passage[] = [];
  for (const mark of marks) {
    const last = passages.at(-1);
    if (last && repeats(mark, last, window)) {
      last.marks.push(mark);
      last.end = mark.at;
    } else passages.push(passageOf(mark));
  }
  return passages;
}

function repeats(
  { at, scanned }: Mark,
  last: Passage,
  window: WorkWindow | null,
): boolean {
  const stillArriving =
    window !== null &&
    last.start >= window.opens &&
    at <= window.arrivalUntil &&
    (last.scanned || last.type === 'in');
  return scanned && (at - last.end <= REPEAT_WITHIN || stillArriving);
}

/** Scans take turns as in and out, around the punches that have a type of their own. */
export function alternate(passages: readonly Passage[]): void {
  passages.forEach((passage, index) => {
    if (passage.scanned)
      passage.type = passages[index - 1]?.type === 'in' ? 'out' : 'in';
  });
}
