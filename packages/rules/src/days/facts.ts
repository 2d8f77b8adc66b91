import type { PunchType } from '../punches/checks';
import {
  inRange,
  type DateRange,
  type Instant,
  type LocalDate,
  type Zone,
} from '../time/calendar';
import type { Span } from '../time/spans';
import type { Schedule } from './schedule';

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

/** A punch or a corrected time, placed on its work date. */
export interface Mark {
  /** Null for a corrected time. */
  punchId: string | null;
  at: Instant;
  date: LocalDate;
  type: PunchType;
  scanned: boolean;
  flagged: boolean;
  /** A scan that only repeats another punch. */
  merged: boolean;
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

export interface TripFact extends DateRange {
  /** Null where the trip keeps the branch's zone. */
  zone: Zone | null;
  mustClock: boolean;
}

/** Hours of a work date's shift that are excused. */
export interface PermitFact extends Span {
  date: LocalDate;
}

/** What a person's requests say. All but `pendingOvertime` are approved. */
export interface RequestFacts {
  leave: readonly LeaveFact[];
  overtime: readonly OvertimeFact[];
  /** It counts for nothing yet, and only keeps its date's window open. */
  pendingOvertime: readonly OvertimeFact[];
  corrections: readonly CorrectionFact[];
  trips: readonly TripFact[];
  permits: readonly PermitFact[];
}

/** Everything that one person's days are derived from. */
export interface Facts extends RequestFacts {
  schedule: Schedule;
  punches: readonly PunchFact[];
}

export function tripOn(
  { trips }: Pick<Facts, 'trips'>,
  date: LocalDate,
): TripFact | undefined {
  return trips.find(trip => inRange(date, trip));
}

export function withoutActivity(schedule: Schedule): Facts {
  return {
    schedule,
    punches: [],
    leave: [],
    overtime: [],
    pendingOvertime: [],
    corrections: [],
    trips: [],
    permits: [],
  };
}
