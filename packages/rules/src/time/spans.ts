import { MINUTE, type Instant } from './calendar';

export interface Span {
  start: Instant;
  end: Instant;
}

export function midpoint({ start, end }: Span): Instant {
  return (start + end) / 2;
}

/** From the first start to the last end of some spans, and null if there is none. */
export function hullOf(
  first: Span | null,
  others: readonly Span[],
): Span | null {
  return others.reduce<Span | null>(
    (hull, span) =>
      hull
        ? {
            start: Math.min(hull.start, span.start),
            end: Math.max(hull.end, span.end),
          }
        : span,
    first,
  );
}

export function lengthOf(spans: readonly Span[]): number {
  return spans.reduce((sum, { start, end }) => sum + end - start, 0);
}

/** A length of time, cut to the whole minute and never below zero. */
export function wholeMinutes(length: number): number {
  return Math.max(0, Math.floor(length / MINUTE));
}

/** The parts of `spans` that lie between two instants. */
export function between(
  spans: readonly Span[],
  from: Instant,
  to: Instant,
): Span[] {
  const parts: Span[] = [];
  for (const span of spans) {
    const start = Math.max(span.start, from);
    const end = Math.min(span.end, to);
    if (start < end) parts.push({ start, end });
  }
  return parts;
}

/** The parts of `spans` that none of `gaps` covers. */
export function without(
  spans: readonly Span[],
  gaps: readonly Span[],
): readonly Span[] {
  for (const gap of gaps) {
    const left: Span[] = [];
    for (const { start, end } of spans) {
      if (start < Math.min(end, gap.start))
        left.push({ start, end: Math.min(end, gap.start) });
      if (end > Math.max(start, gap.end))
        left.push({ start: Math.max(start, gap.end), end });
    }
    spans = left;
  }
  return spans;
}
