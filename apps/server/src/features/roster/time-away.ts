import type { TimeAway } from '@attendance/contract';
import { sends, type DateRange, type DayPlan } from '@attendance/rules';
import { standingRequestsIn, type LedgerRequest } from '../../days/queries';
import type { Db } from '../../platform/database/database';
import { groupBy } from '../../platform/database/prepared';

/** The pending and approved requests of up to a few hundred people, by person. */
export async function standingRequestsBy(
  db: Db,
  companyId: string,
  people: readonly { id: string }[],
  { from, to }: DateRange,
): Promise<Map<string, LedgerRequest[]>> {
  const ids = people.map(person => person.id);
  if (ids.length === 0) return new Map();
  return groupBy(
    await standingRequestsIn(db, { companyId, ids, from, to }),
    request => request.employeeId,
  );
}

/** Approved comes before pending, and sick leave before the annual leave whose dates it takes. */
const weightOf = ({ status, type }: TimeAway): number =>
  (status === 'approved' ? 2 : 0) + Number(type === 'sick');

/** The leave or trip that one person's standing requests put on a date. A day off has none. */
export function timeAwayOn(
  { date, working }: DayPlan,
  requests: readonly LedgerRequest[] = [],
): TimeAway | null {
  const [first, second] = requests
    .filter(({ fromDate, toDate }) => fromDate <= date && date <= toDate)
    .map(({ id, type, status, halfDay }) => ({
      requestId: id,
      type,
      status,
      halfDay,
    }))
    .filter((request): request is TimeAway => sends(request, 'dates'))
    .sort((a, b) => weightOf(b) - weightOf(a));
  if (!first || !working) return null;
  return second?.status === first.status ? { ...first, halfDay: null } : first;
}
