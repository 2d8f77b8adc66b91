import { HOUR, type Instant, type LocalDate } from '../time/calendar';
import type { Span } from '../time/spans';
import type { Agenda } from './agenda';
import type { CorrectionFact } from './facts';
import { REPEAT_WITHIN, type Passage } from './passages';

/** A scan this close to a corrected time may well be the one that it corrects. */
const NEAR = 2 * HOUR;

/** One correction for each date, with the latest in and the latest out that were asked for. */
export function latestCorrections(
  corrections: readonly CorrectionFact[],
): CorrectionFact[] {
  const latest = new Map<LocalDate, CorrectionFact>();
  for (const fact of [...corrections].sort((a, b) => a.askedAt - b.askedAt)) {
    const earlier = latest.get(fact.date) ?? fact;
    latest.set(fact.date, {
      ...fact,
      inAt: fact.inAt ?? earlier.inAt,
      outAt: fact.outAt ?? earlier.outAt,
    });
  }
  return [...latest.values()];
}

/** A punch at a corrected time, or between the two, belongs to the corrected date. */
export function claims({ inAt, outAt }: CorrectionFact, at: Instant): boolean {
  return (
    at >= (inAt ?? outAt ?? Infinity) - REPEAT_WITHIN &&
    at <= (outAt ?? inAt ?? -Infinity) + REPEAT_WITHIN
  );
}

/** A date's passages without those that its corrected times overrule or stand in for. They come typed as if nothing were corrected. */
export function leftByCorrection(
  agenda: Agenda,
  { date, inAt, outAt, askedAt }: CorrectionFact,
  passages: readonly Passage[],
): Passage[] {
  const afterIn = ({ start }: Span): number => start - (inAt ?? -Infinity);
  const beforeOut = ({ end }: Span): number => (outAt ?? Infinity) - end;
  const overruledBy = (distance: (passage: Span) => number): Passage[] =>
    passages.filter(
      each =>
        (distance(each) <= 0 && each.start <= askedAt) ||
        (each.scanned && Math.abs(distance(each)) <= REPEAT_WITHIN),
    );
  const gone = [...overruledBy(afterIn), ...overruledBy(beforeOut)];

  const [first, last] = [passages[0], passages.at(-1)];
  if (!first || !last) return [];
  const [arrival, departure] = [inAt !== null && first, outAt !== null && last];
  let replaced: (Passage | false)[] = [];
  if (first === last) {
    // With no shift, a lone scan's type is a mere guess.
    const distance = first.type === 'in' ? afterIn(first) : beforeOut(first);
    if (agenda.windowOn(date) ? distance < Infinity : distance <= NEAR)
      replaced = [first];
  }
  if (pairUp(passages)) {
    const onlyBreak =
      arrival &&
      departure &&
      Math.min(afterIn(first), beforeOut(last)) > HOUR &&
      last.end - first.start <= longestBreak(agenda, date);
    if (!onlyBreak) replaced = [arrival, departure];
  } else if (
    arrival &&
    departure &&
    gone.length === 0 &&
    passages.length % 2 === 1
  ) {
    replaced = [afterIn(first) < beforeOut(last) ? first : last];
  }
  return passages.filter(
    each =>
      !gone.includes(each) &&
      !(each.scanned && each.start <= askedAt && replaced.includes(each)),
  );
}

function pairUp(passages: readonly Passage[]): boolean {
  return (
    passages.length % 2 === 0 &&
    passages.every(({ type }, index) => type === (index % 2 ? 'out' : 'in'))
  );
}

function longestBreak(agenda: Agenda, date: LocalDate): number {
  const pause = agenda.planOn(date).shift?.break;
  return HOUR + (pause ? pause.end - pause.start : HOUR);
}
