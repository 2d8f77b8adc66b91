import { describe, expect, it } from 'vitest';
import { currentDay, standingOn, type DayStatus } from '../../src';

const day = (
  status: DayStatus,
  firstIn: number | null = null,
  lastOut: number | null = null,
) => ({ status, firstIn, lastOut });

describe('the current day', () => {
  it('is yesterday while its night shift runs, clocked in or not', () => {
    for (const yesterday of [day('working', 1), day('upcoming')]) {
      expect(currentDay(yesterday, day('upcoming'), day('upcoming'))).toBe(
        yesterday,
      );
    }
  });

  it('is today once yesterday is over', () => {
    const today = day('upcoming');
    expect(currentDay(day('present', 1, 2), today, day('upcoming'))).toBe(
      today,
    );
  });

  it("is today once it has a punch, though yesterday's out is missing", () => {
    const today = day('working', 3);
    expect(currentDay(day('working', 1), today, day('upcoming'))).toBe(today);
  });

  it('is tomorrow for someone who came early for a shift just after midnight', () => {
    const tomorrow = day('working', 3);
    expect(currentDay(day('off'), day('present', 1, 2), tomorrow)).toBe(
      tomorrow,
    );
  });
});

describe('a standing', () => {
  it('is under review from a flagged clock-in onward', () => {
    expect(standingOn(day('working', 1), true)).toBe('review');
    expect(standingOn(day('working', 1), false)).toBe('in');
  });

  it('is out after a lone clock-out', () => {
    expect(standingOn(day('working', null, 2), false)).toBe('out');
  });

  it('is on a trip, and not gone home, on a day that is present with no out', () => {
    expect(standingOn(day('present'), false)).toBe('trip');
    expect(standingOn(day('present', 1, 2), false)).toBe('out');
  });

  it('counts a holiday as a day off', () => {
    expect(standingOn(day('holiday'), false)).toBe('off');
  });
});
