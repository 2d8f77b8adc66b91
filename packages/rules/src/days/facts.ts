import type { PunchType } from '../punches/checks';
import type { Instant, LocalDate } from '../time/calendar';
import type { Schedule, Span } from './schedule';

/** A punch that has not been voided. */
export interface PunchFact {
  id: string;
  at: Instant;
  /** Null for a terminal scan, whose direction follows from the order of the day. */
  type: PunchType | null;
  flagged: boolean;
  /** Set when a locked month holds the punch in place. */
  lockedOn?: LocalDate;
}

export type HalfDay = 'first' | 'second';

export interface LeaveFact {
  requestId: string;
  /** `annual`, `sick`, or the id of one of the company's own kinds. */
  kind: string;
  from: LocalDate;
  to: LocalDate;
  half: HalfDay | null;
}

export interface OvertimeFact extends Span {
  date: LocalDate;
}

export interface CorrectionFact {
  date: LocalDate;
  inAt: Instant | null;
  outAt: Instant | null;
  /** A correction overrules only the punches made before it was asked for. */
  askedAt: Instant;
}

/** Everything that one person's days are derived from. Requests are the approved ones. */
export interface Facts {
  schedule: Schedule;
  punches: readonly PunchFact[];
  leave: readonly LeaveFact[];
  overtime: readonly OvertimeFact[];
  corrections: readonly CorrectionFact[];
}

export function withoutActivity(schedule: Schedule): Facts {
  return { schedule, punches: [], leave: [], overtime: [], corrections: [] };
}
