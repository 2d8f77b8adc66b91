import type { RequestPeriod } from '@attendance/contract';
import {
  sends,
  workDateOfHours,
  type Instant,
  type LocalDate,
} from '@attendance/rules';
import {
  zoneOn,
  type PeriodColumns,
  type SentColumns,
} from '../../days/leave/claims';
import type { Person } from '../../organisation/people/person';
import { bit } from '../../platform/schema/columns';
import type { Dossier } from './dossier';
import { swapColumns } from './swaps';
import { withdrawalColumns } from './withdrawals';

export const BLANK_PERIOD = {
  startAt: null,
  endAt: null,
  halfDay: null,
  kindId: null,
  timeZone: null,
  mustClock: 0,
  colleagueId: null,
  exchanges: null,
  withdrawsId: null,
  withdrawsType: null,
} as const;

const instantOf = (text: string | null | undefined): Instant | null =>
  text ? Date.parse(text) : null;

/** What was sent, as it is stored. `termsOf` is the way back. */
export function columnsOf(
  dossier: Dossier,
  person: Person,
  period: RequestPeriod,
): PeriodColumns {
  return {
    type: period.type,
    ...BLANK_PERIOD,
    ...sentColumns(dossier, person, period),
  };
}

function sentColumns(
  dossier: Dossier,
  person: Person,
  period: RequestPeriod,
): SentColumns {
  if (sends(period, 'request'))
    return withdrawalColumns(dossier, person, period);
  if (sends(period, 'colleague')) return swapColumns(dossier, person, period);
  if (sends(period, 'dates'))
    return {
      fromDate: period.start,
      toDate: period.end,
      ...('halfDay' in period && { halfDay: period.halfDay ?? null }),
      ...('timeZone' in period && { timeZone: period.timeZone ?? null }),
      ...('mustClock' in period && {
        mustClock: bit(period.mustClock ?? false),
      }),
      ...(period.type === 'other' && { kindId: period.kindId ?? null }),
    };

  const timeline = dossier.timelineOf(person);
  const on = (date: LocalDate): SentColumns => {
    const { zone } = timeline.planOn(date);
    const usual = zoneOn({ company: dossier.company, person }, date);
    return {
      fromDate: date,
      toDate: date,
      timeZone: zone === usual ? null : zone,
    };
  };
  if (sends(period, 'punch times'))
    return {
      ...on(period.workDate),
      startAt: instantOf(period.inAt),
      endAt: instantOf(period.outAt),
    };
  const [start, end] = [Date.parse(period.start), Date.parse(period.end)];
  const date = workDateOfHours(timeline, { start, end });
  return { ...on(date), startAt: start, endAt: end };
}
