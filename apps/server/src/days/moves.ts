// What a timeline changes about the punches and days that are stored.
import {
  addDays,
  datesIn,
  inRange,
  keptToItsHours,
  spanOf,
  widen,
  type DateRange,
  type LocalDate,
  type Mark,
  type Timeline,
} from '@attendance/rules';
import { bit } from '../platform/schema/columns';
import type { Row } from '../platform/schema/tables';
import type { Ledger } from './ledger';
import type { LedgerPunch } from './queries';

/** Few runs of free dates are longer, so one wider look nearly always ends it. */
const FURTHER_DAYS = 4;

type Placement = Pick<Row<'punches'>, 'type' | 'workDate' | 'merged'>;

/** A stored punch whose work date or direction is no longer the one that the rules give. */
export interface Move {
  punch: LedgerPunch;
  to: Placement;
}

export const placementOf = ({ type, date, merged }: Mark): Placement => ({
  type,
  workDate: date,
  merged: bit(merged),
});

/** No punch leaves or joins a closed month. */
export function movesOf(
  { company, punches }: Ledger,
  timeline: Timeline,
): Move[] {
  const marks = new Map<string | null, Mark>();
  for (const mark of timeline.marks) marks.set(mark.punchId, mark);
  const moves: Move[] = [];
  for (const punch of punches) {
    const mark = marks.get(punch.id);
    if (!mark) continue;
    const stays =
      mark.type === punch.type &&
      mark.date === punch.workDate &&
      bit(mark.merged) === punch.merged;
    if (!stays && !company.lockOn(punch.workDate) && !company.lockOn(mark.date))
      moves.push({ punch, to: placementOf(mark) });
  }
  return moves;
}

/** The open dates that punches left or joined, and those beside them whose doubts may change too. */
export function datesChangedBy(
  timeline: Timeline,
  moves: readonly Move[],
  added: readonly LocalDate[] = [],
): LocalDate[] {
  const dates = new Set(added);
  for (const { punch, to } of moves) dates.add(punch.workDate).add(to.workDate);
  const hasPunches = (date: LocalDate): boolean =>
    timeline.marksOn(date).length > 0;
  for (const date of [...dates]) {
    const [eve, next] = [addDays(date, -1), addDays(date, 1)];
    if (hasPunches(eve) && !keptToItsHours(timeline, eve)) dates.add(eve);
    if (hasPunches(next)) dates.add(next);
  }
  const { calendar } = timeline.facts.schedule;
  return [...dates].filter(date => !calendar.lockOn(date));
}

/**
 * One scan can pair a whole run of nights off the roster anew. Where changed dates
 * lie past what a ledger can tell, this is the range to recount instead.
 */
export function rangeBeyond(
  { reach }: Ledger,
  dates: readonly LocalDate[],
): DateRange | undefined {
  return dates.every(date => inRange(date, reach))
    ? undefined
    : widen(spanOf([...dates, reach.from, reach.to]), FURTHER_DAYS);
}

/** The dates that are stored: those with a punch or a request that bears on them. */
export function datesWithFacts({ marks, facts }: Timeline): Set<LocalDate> {
  const { overtime, pendingOvertime, permits, leave, trips } = facts;
  const dates = new Set([...leave, ...trips].flatMap(datesIn));
  for (const list of [marks, overtime, pendingOvertime, permits]) {
    for (const { date } of list) dates.add(date);
  }
  return dates;
}
