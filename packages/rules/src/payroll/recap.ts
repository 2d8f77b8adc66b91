import type { Day } from '../days/day';
import type { DayStatus } from '../days/status';

/** Hadir, dinas luar, sakit, izin, cuti, alpa and libur, then tidak lengkap and perlu ditinjau. */
export const RECAP_LETTERS = [
  'H',
  'DL',
  'S',
  'I',
  'C',
  'A',
  'L',
  'TL',
  'PT',
] as const;
export type RecapLetter = (typeof RECAP_LETTERS)[number];

const BY_STATUS: Record<Exclude<DayStatus, 'leave'>, RecapLetter | null> = {
  present: 'H',
  absent: 'A',
  off: 'L',
  holiday: 'L',
  incomplete: 'TL',
  review: 'PT',
  working: null,
  upcoming: null,
};

/** A day as an Indonesian recap sheet marks it. One that is not over, or lies outside employment, has no letter. */
export function recapLetter(
  day: Pick<Day, 'status' | 'leave' | 'employed' | 'tripDays'>,
): RecapLetter | null {
  if (!day.employed) return null;
  if (day.status === 'present' && day.tripDays > 0) return 'DL';
  if (day.status !== 'leave') return BY_STATUS[day.status];
  const kinds = day.leave.map(taken => taken.kind);
  if (kinds.includes('sick')) return 'S';
  return kinds.includes('annual') ? 'C' : 'I';
}
