import type { BoardCounts, BoardState } from '@attendance/contract';
import { useMatches } from '@mantine/core';
import type { Tone } from '../../kit';

export const STATE_TONES: Record<BoardState, Tone> = {
  in: 'good',
  late: 'warn',
  overdue: 'bad',
  expected: 'muted',
  leave: 'info',
  trip: 'info',
  review: 'warn',
  out: 'good',
  absent: 'bad',
  incomplete: 'bad',
  off: 'muted',
};

/** The counts that the board shows, in its order. */
export const SHOWN_STATES = [
  'in',
  'late',
  'expected',
  'overdue',
  'leave',
  'review',
  'out',
  'absent',
] as const;

/** What a phone has room for in the table of branches. */
export const NARROW_STATES = ['late', 'overdue'] as const;

export function useNarrow(): boolean {
  return useMatches(
    { base: true, xs: false },
    { getInitialValueInEffect: false },
  );
}

/** Which people a click on the board asks for. */
export interface Selection {
  branchId?: string;
  state?: BoardState;
}

/** A shift can end with no event to tell of it. */
export const CLOCK_REFRESH = { refetchInterval: 30_000 };

export function turnoutOf(counts: BoardCounts): {
  arrived: number;
  due: number;
} {
  const due = counts.people - counts.off - counts.leave - counts.trip;
  return { arrived: due - counts.expected - counts.absent, due };
}
