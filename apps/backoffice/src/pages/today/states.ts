import type { BoardCounts, BoardState } from '@attendance/contract';
import type { Tone } from '../../kit';

export const STATE_TONES: Record<BoardState, Tone> = {
  in: 'good',
  late: 'warn',
  expected: 'muted',
  leave: 'info',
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
  'leave',
  'review',
  'out',
  'absent',
] as const;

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
  const due = counts.people - counts.off - counts.leave;
  return { arrived: due - counts.expected - counts.absent, due };
}
