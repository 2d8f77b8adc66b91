import type { TimeAway } from '@attendance/contract';
import type { DateRange, DayPlan } from '@attendance/rules';
import type { Db } from '../../platform/database/database';
import { groupBy } from '../../platform/database/prepared';
import { timeAwayIn } from './queries';

/** Approved comes before pending, and sick leave before the annual leave whose dates it takes. */
const weightOf = ({ status, type }: TimeAway): number =>
  (status === 'approved' ? 2 : 0) + Number(type === 'sick');

/** Looks up the leave or trip of up to a few hundred people. A day off has none. */
export async function loadTimeAway(
  db: Db,
  companyId: string,
  people: readonly { id: string }[],
  { from, to }: DateRange,
): Promise<(employeeId: string, plan: DayPlan) => TimeAway | null> {
  const ids = people.map(person => person.id);
  const rows =
    ids.length > 0 ? await timeAwayIn(db, { companyId, ids, from, to }) : [];
  const byPerson = groupBy(
    rows.sort((a, b) => weightOf(b) - weightOf(a)),
    row => row.employeeId,
  );
  return (employeeId, { date, working }) => {
    const [first, second] =
      byPerson
        .get(employeeId)
        ?.filter(row => row.fromDate <= date && date <= row.toDate) ?? [];
    if (!first || !working) return null;
    const { requestId, type, status } = first;
    return {
      requestId,
      type,
      status,
      halfDay: second?.status === status ? null : first.halfDay,
    };
  };
}
