import { MINUTE, type Instant, type LocalDate } from '../time/calendar';

/** Why a scan is not a punch. `ignored` and `dismissed` are HR's own choice, and wait for nothing. */
export const HOLDS = [
  'address',
  'future',
  'before_start',
  'unknown_pin',
  'not_joined',
  'left',
  'month_locked',
  'ignored',
  'dismissed',
] as const;
export type Hold = (typeof HOLDS)[number];

export const OPEN_HOLDS: readonly Hold[] = HOLDS.filter(
  hold => hold !== 'ignored' && hold !== 'dismissed',
);

export function datedAhead(at: Instant, now: Instant): boolean {
  return at - now > 5 * MINUTE;
}

export interface ScanStanding {
  fromUntrustedAddress: boolean;
  /** It arrived dated ahead, and HR has not released it. */
  ahead: boolean;
  /** Its work date where its owner is known, else its calendar date. */
  date: LocalDate;
  /** Whose its PIN is on that date. A `newcomer` joins later, and `nobody` is HR's choice. */
  owner: 'employee' | 'newcomer' | 'leaver' | 'nobody' | 'unknown';
  startsOn: LocalDate;
  monthLocked: boolean;
}

/** The first reason to hold a scan, in the order in which HR can mend them. */
export function holdFor(scan: ScanStanding): Hold | null {
  const { owner, date } = scan;
  if (scan.fromUntrustedAddress) return 'address';
  if (owner === 'nobody') return 'ignored';
  if (scan.ahead) return 'future';
  if (date < scan.startsOn) return 'before_start';
  if (owner === 'unknown') return 'unknown_pin';
  if (owner === 'newcomer') return 'not_joined';
  if (owner === 'leaver') return 'left';
  return scan.monthLocked ? 'month_locked' : null;
}
