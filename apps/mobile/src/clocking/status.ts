import type { Punch, Today } from '@attendance/contract';
import { formatInstant, type Language } from '@attendance/rules';

export type ClockStatus = 'in' | 'out' | 'notYet';

/** It follows `next`, as the button does: an "in" that has expired no longer counts. */
export function clockStatus({ next, lastPunch, workDate }: Today): ClockStatus {
  if (next === 'out') return 'in';
  return lastPunch?.type === 'out' && lastPunch.workDate === workDate
    ? 'out'
    : 'notYet';
}

/** Always with its date, so that Friday's punch cannot pass for today's. */
export function punchTime({ at, timeZone }: Punch, language: Language): string {
  return formatInstant(at, timeZone, 'ddd D MMM, HH:mm z', language);
}
