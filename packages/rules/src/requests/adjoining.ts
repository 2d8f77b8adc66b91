import { planFor, type Schedule } from '../days/schedule';
import { addDays, datesIn } from '../time/calendar';
import { leaveCosts, sumDays, type Claim } from './claim';

export function sameKind(a: Claim, b: Claim): boolean {
  return a.type === b.type && (a.kindId ?? null) === (b.kindId ?? null);
}

/** The working days of some leave, with those of the same kind that no working day parts from it. */
export function daysInARow(
  schedule: Schedule,
  claim: Claim,
  others: readonly Claim[],
): number {
  const adjoin = (earlier: Claim, later: Claim): boolean =>
    !datesIn({
      from: addDays(earlier.to, 1),
      to: addDays(later.from, -1),
    }).some(date => planFor(schedule, date).working);
  const inOrder = [
    claim,
    ...others.filter(other => sameKind(claim, other)),
  ].sort((a, b) => a.from.localeCompare(b.from));

  let row: Claim[] = [];
  for (const next of inOrder) {
    const last = row.at(-1);
    if (!last || adjoin(last, next)) row.push(next);
    else if (row.includes(claim)) break;
    else row = [next];
  }
  return sumDays(row.flatMap(each => leaveCosts(schedule, each)));
}
