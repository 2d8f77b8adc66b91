/** Why a day's figures may not be what really happened. A doubt changes no figure. */
export const DOUBTS = [
  'unpaired_scans',
  'other_shift',
  'short_day',
  'long_day',
  'break_not_clocked',
] as const;
export type Doubt = (typeof DOUBTS)[number];
